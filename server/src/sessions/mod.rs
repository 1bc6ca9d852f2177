//! Charging sessions and their receipts.
//!
//! `lifecycle` holds the rules, `events` applies them to the database, and OCPI and OCPP only
//! translate to `StationEvent`.

mod commands;
mod estimate;
mod events;
mod history;
mod lifecycle;
mod live;
mod notices;
mod pricing;
mod queries;
mod quote;
mod receipts;
mod resource;
mod routes;
mod start;
mod station_commands;
mod store;
mod tokens;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::commands::{Command, run_command};
pub use self::events::{apply_station_event, process_deadlines};
pub use self::lifecycle::{FinalValues, MeterReading, START_TIMEOUT, SessionState, StationEvent};
pub use self::queries::{count_recent_starts, export_sessions, has_unsettled_sessions};
pub use self::resource::Session;
pub use self::tokens::{TokenRefusal, check_token, start_token_session};
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(quote::get_charge_quote))
        .routes(routes!(start::start_session, history::list_sessions))
        .routes(routes!(routes::get_active_session))
        .routes(routes!(routes::get_session))
        .routes(routes!(routes::stop_session))
        .routes(routes!(routes::set_session_limit))
        .routes(routes!(history::get_wallet_summary))
        .routes(routes!(receipts::csv::export_receipts))
        .routes(routes!(receipts::pdf::get_receipt_pdf))
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    live::start(state);
    jobs::schedule_task(
        state,
        "process_session_deadlines",
        "* * * * * *",
        process_deadlines,
    )
    .await
}
