//! Operator commands for flagged sessions and refunds.

use anyhow::{Context, ensure};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::events::apply_event;
use super::lifecycle::{Event, FlagReason};
use super::resource::create_resource;
use super::store::{SessionRecord, load_sessions};
use crate::billing::round_to_cents;
use crate::cli::parse_decimal;
use crate::state::AppState;

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Review and refund charging sessions
    #[command(subcommand)]
    Sessions(SessionsCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum SessionsCommand {
    /// List the sessions that await review
    Flagged,
    /// Print a session with its receipt as JSON
    Show {
        /// A session id or receipt number
        session: String,
    },
    /// Mark a flagged session as reviewed
    ClearFlag {
        /// A session id or receipt number
        session: String,
    },
    /// Refund all or part of a session, and issue a corrected receipt
    Refund {
        /// A session id or receipt number
        session: String,
        /// Amount in euros [default: the whole remaining total]
        #[arg(long, value_parser = parse_amount)]
        amount: Option<Decimal>,
    },
}

pub async fn run_command(
    state: &AppState,
    Command::Sessions(command): Command,
) -> anyhow::Result<()> {
    match command {
        SessionsCommand::Flagged => print_flagged_sessions(state).await?,
        SessionsCommand::Show { session } => {
            let resource = create_resource(state, find_session(state, &session).await?).await?;
            anstream::println!("{}", serde_json::to_string_pretty(&resource)?);
        }
        SessionsCommand::ClearFlag { session } => {
            let id = find_session(state, &session).await?.id;
            sqlx::query!("UPDATE sessions SET flag_reason = NULL WHERE id = $1", id)
                .execute(&state.pool)
                .await?;
            println!("Cleared the flag of session {id}.");
        }
        SessionsCommand::Refund { session, amount } => {
            refund_session(state, find_session(state, &session).await?, amount).await?
        }
    }
    Ok(())
}

fn parse_amount(text: &str) -> anyhow::Result<Decimal> {
    let amount = parse_decimal(text)?;
    ensure!(
        amount > Decimal::ZERO && amount == round_to_cents(amount),
        "must be positive, with at most 2 decimals"
    );
    Ok(amount)
}

async fn find_session(state: &AppState, reference: &str) -> anyhow::Result<SessionRecord> {
    let id = match reference.parse::<Uuid>() {
        Ok(id) => Some(id),
        Err(_) => {
            sqlx::query_scalar!(
                "SELECT session_id FROM receipts WHERE number = $1",
                reference
            )
            .fetch_optional(&state.pool)
            .await?
        }
    };
    let record = load_sessions(&state.pool, id.as_slice()).await?.pop();
    record.with_context(|| format!("no session has the id or receipt number {reference}"))
}

async fn print_flagged_sessions(state: &AppState) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT id, flag_reason AS "reason!: FlagReason", station_name, sessions.energy_kwh,
               receipts.energy_kwh AS "billed_kwh?", total_eur AS "total_eur?"
           FROM sessions LEFT JOIN receipts ON session_id = id AND is_current
           WHERE flag_reason IS NOT NULL ORDER BY id"#,
    )
    .fetch_all(&state.pool)
    .await?;
    anstream::println!("session_id\treason\treported_kwh\tbilled_kwh\ttotal_eur\tstation");
    for row in rows {
        anstream::println!(
            "{}\t{:?}\t{:.3}\t{:.3}\t{:.2}\t{:?}",
            row.id,
            row.reason,
            row.energy_kwh,
            row.billed_kwh.unwrap_or_default(),
            row.total_eur.unwrap_or_default(),
            row.station_name,
        );
    }
    Ok(())
}

async fn refund_session(
    state: &AppState,
    record: SessionRecord,
    amount_eur: Option<Decimal>,
) -> anyhow::Result<()> {
    let id = record.id;
    let cost = record
        .progress
        .get_billable_cost(&record.terms)
        .with_context(|| format!("session {id} has not been billed yet"))?;
    let amount_eur = amount_eur.unwrap_or(cost.total_eur);
    ensure!(
        cost.total_eur > Decimal::ZERO,
        "session {id} has nothing left to refund"
    );
    ensure!(
        amount_eur <= cost.total_eur,
        "--amount {amount_eur} exceeds the remaining total of EUR {:.2}",
        cost.total_eur
    );

    let (record, _) = apply_event(state, id, Event::Refunded { amount_eur }).await?;
    let total_eur = record.progress.get_cost(&record.terms).total_eur;
    println!("Queued a refund of EUR {amount_eur:.2}. Session {id} now totals EUR {total_eur:.2}.");
    Ok(())
}
