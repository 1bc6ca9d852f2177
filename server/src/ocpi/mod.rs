//! OCPI 2.2.1 in the eMSP role.

mod authentication;
mod authorizations;
mod cdrs;
mod cli;
mod client;
mod commands;
mod credentials;
mod document;
mod location_store;
mod location_update;
mod locations;
mod partners;
mod poll;
mod pull;
mod response;
mod sessions;
mod tariffs;
mod token_authorization;
mod tokens;
mod versions;

use axum::extract::DefaultBodyLimit;
use axum::routing::{get, post};
use axum::{Router, middleware};
use url::Url;
use utoipa_axum::router::OpenApiRouter;

pub use self::cli::{Command, run_command};
pub use self::client::OcpiClient;
pub use self::commands::{send_start, send_stop};
pub use self::credentials::issue_registration_token;
pub use self::poll::poll_due_partners;
pub use self::pull::pull_due_partners;
use crate::jobs;
use crate::outbound::parse_secure_url;
use crate::state::AppState;

/// The largest Location in the Dutch national data has 100 kB.
const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Address at which partners reach this server. Defaults to `PUBLIC_URL`.
    #[arg(long, env, value_parser = parse_secure_url)]
    pub ocpi_public_url: Option<Url>,

    /// Country code of our OCPI party, in ISO 3166-1 alpha-2.
    #[arg(long, env, default_value = "NL")]
    pub ocpi_country_code: String,

    /// Our three-character OCPI party id.
    #[arg(long, env, default_value = "OHM")]
    pub ocpi_party_id: String,

    /// Name that partners see in our credentials and tokens.
    #[arg(long, env, default_value = "Ohmward")]
    pub ocpi_business_name: String,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    Router::new()
        .route(versions::VERSIONS_PATH, get(versions::list_versions))
        .nest(versions::MODULES_PATH, create_module_router())
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(middleware::from_fn(response::echo_headers))
        .into()
}

fn create_module_router() -> Router<AppState> {
    let credentials = get(credentials::get_credentials)
        .post(credentials::receive_credentials)
        .put(credentials::receive_credentials)
        .delete(credentials::delete_credentials);
    let location = get(locations::get_location)
        .put(locations::update_location)
        .patch(locations::update_location);
    let tariff = get(tariffs::get_tariff)
        .put(tariffs::put_tariff)
        .delete(tariffs::delete_tariff);
    let session = get(sessions::get_session)
        .put(sessions::put_session)
        .patch(sessions::patch_session);

    Router::new()
        .route("/", get(versions::get_version_details))
        .route("/credentials", credentials)
        .route(
            "/locations/{country_code}/{party_id}/{id}",
            location.clone(),
        )
        .route(
            "/locations/{country_code}/{party_id}/{id}/{evse_uid}",
            location.clone(),
        )
        .route(
            "/locations/{country_code}/{party_id}/{id}/{evse_uid}/{connector_id}",
            location,
        )
        .route("/tariffs/{country_code}/{party_id}/{id}", tariff)
        .route("/sessions/{country_code}/{party_id}/{id}", session)
        .route("/cdrs", post(cdrs::post_cdr))
        .route("/cdrs/", post(cdrs::post_cdr))
        .route("/cdrs/{country_code}/{party_id}/{id}", get(cdrs::get_cdr))
        .route("/tokens", get(tokens::list_tokens))
        .route("/tokens/", get(tokens::list_tokens))
        .route(
            "/tokens/{uid}/authorize",
            post(token_authorization::authorize_token),
        )
        .route(
            "/commands/{command}/{session_id}/{command_id}",
            post(commands::receive_result),
        )
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "poll_due_partners",
        "*/10 * * * * *",
        poll_due_partners,
    )
    .await?;
    jobs::schedule_task(
        state,
        "pull_due_partners",
        "5/10 * * * * *",
        pull_due_partners,
    )
    .await
}
