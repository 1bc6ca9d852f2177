//! Operator commands for roaming partners.

use std::time::Instant;

use reqwest::Method;
use url::Url;

use super::client::AccessToken;
use super::partners::{Partner, get_partner_id};
use super::versions::{VERSIONS_PATH, build_own_url};
use super::{credentials, pull};
use crate::roads;
use crate::state::AppState;

const MAX_PRINTED_REJECTIONS: usize = 20;

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Manage OCPI roaming partners
    #[command(subcommand)]
    Partners(PartnerCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum PartnerCommand {
    /// Register with a partner that gave us its versions URL and token A. The server must be running
    Register {
        name: String,
        #[arg(long)]
        versions_url: Url,
        #[arg(long, env = "OCPI_REGISTRATION_TOKEN", hide_env_values = true)]
        token: String,
        /// Send tokens to this partner without Base64
        #[arg(long)]
        raw_token: bool,
    },
    /// Print the versions URL and a token A with which the partner registers with us
    Invite {
        name: String,
        /// Send tokens to this partner without Base64
        #[arg(long)]
        raw_token: bool,
    },
    /// Pull all Tariffs and Locations, or resume an interrupted pull, and return when done
    Pull { name: String },
    /// Replace both tokens and read the partner's endpoints again
    RotateTokens { name: String },
    /// End the registration and remove the partner's stations
    Remove { name: String },
    /// List the partners and their state
    List,
    /// Print the partner's CDRs that match no session of ours, one JSON object per line
    UnmatchedCdrs { name: String },
}

pub async fn run_command(
    state: &AppState,
    Command::Partners(command): Command,
) -> anyhow::Result<()> {
    match command {
        PartnerCommand::Register {
            name,
            versions_url,
            token,
            raw_token,
        } => {
            let token = AccessToken::new(&token, raw_token);
            credentials::send_credentials(state, Method::POST, &name, &versions_url, &token)
                .await?;
            println!("Registered {name}");
        }
        PartnerCommand::Invite { name, raw_token } => {
            let (_, token) = credentials::issue_registration_token(state, &name, raw_token).await?;
            println!(
                "Versions URL: {}",
                build_own_url(&state.settings, VERSIONS_PATH)
            );
            anstream::println!("Token A: {token}");
        }
        PartnerCommand::Pull { name } => pull_partner(state, &name).await?,
        PartnerCommand::RotateTokens { name } => {
            let Partner {
                versions_url,
                token,
                ..
            } = Partner::get_by_name(&state.pool, &name).await?;
            credentials::send_credentials(state, Method::PUT, &name, &versions_url, &token).await?;
            println!("Rotated the tokens of {name}");
        }
        PartnerCommand::Remove { name } => remove_partner(state, &name).await?,
        PartnerCommand::List => print_partners(state).await?,
        PartnerCommand::UnmatchedCdrs { name } => print_unmatched_cdrs(state, &name).await?,
    }
    Ok(())
}

async fn pull_partner(state: &AppState, name: &str) -> anyhow::Result<()> {
    let started_at = Instant::now();
    let partner = Partner::get_by_name(&state.pool, name).await?;
    if let Some(graph) = roads::load_graph(&state.settings.storage_directory)? {
        state.road_network.set_graph(graph);
    }
    let report = pull::pull_partner(state, &partner).await?;
    println!(
        "Pulled {} tariffs and {} locations with {} points in {:.1} s; rejected {} objects",
        report.tariff_count,
        report.location_count,
        report.point_count,
        started_at.elapsed().as_secs_f64(),
        report.rejections.len(),
    );
    for rejection in report.rejections.iter().take(MAX_PRINTED_REJECTIONS) {
        anstream::println!("  {}", rejection.escape_debug());
    }
    Ok(())
}

async fn remove_partner(state: &AppState, name: &str) -> anyhow::Result<()> {
    let partner_id = get_partner_id(&state.pool, name).await?;
    if let Some(partner) = Partner::find(&state.pool, partner_id).await?
        && let Err(error) = credentials::send_deletion(state, &partner).await
    {
        eprintln!("Cannot notify the partner: {error:#}");
    }
    credentials::delete_registration(state, partner_id).await?;
    println!("Removed {name}");
    Ok(())
}

async fn print_partners(state: &AppState) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT name, last_contact_at, last_pull_finished_at,
               CASE WHEN inbound_token_hash IS NULL AND registration_token_hash IS NULL THEN 'removed'
                    WHEN inbound_token_hash IS NULL THEN 'invited'
                    WHEN is_lost THEN 'lost'
                    ELSE 'registered' END AS "state!",
               (SELECT count(*) FROM ocpi_locations WHERE partner_id = partner.id) AS "location_count!",
               (SELECT count(*) FROM ocpi_cdrs WHERE partner_id = partner.id AND session_id IS NULL)
                   AS "unmatched_cdr_count!"
           FROM ocpi_partners AS partner ORDER BY name"#,
    )
    .fetch_all(&state.pool)
    .await?;

    anstream::println!("name\tstate\tlocations\tunmatched CDRs\tlast contact\tlast pull");
    for row in rows {
        let [last_contact, last_pull] = [row.last_contact_at, row.last_pull_finished_at]
            .map(|time| time.map_or_else(|| "never".to_owned(), |time| time.to_string()));
        anstream::println!(
            "{}\t{}\t{}\t{}\t{last_contact}\t{last_pull}",
            row.name,
            row.state,
            row.location_count,
            row.unmatched_cdr_count,
        );
    }
    Ok(())
}

async fn print_unmatched_cdrs(state: &AppState, name: &str) -> anyhow::Result<()> {
    let documents = sqlx::query_scalar!(
        "SELECT document FROM ocpi_cdrs WHERE partner_id = $1 AND session_id IS NULL ORDER BY received_at",
        get_partner_id(&state.pool, name).await?,
    )
    .fetch_all(&state.pool)
    .await?;
    for document in documents {
        anstream::println!("{document}");
    }
    Ok(())
}
