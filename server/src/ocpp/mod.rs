//! OCPP 1.6J and 2.0.1 in the central system role.
//!
//! A charger is a device with its own connection, which OCPP calls a charge point (1.6) or a
//! charging station (2.0.1). One of our stations has one or more chargers.

mod authorization;
mod charger;
mod cli;
mod configuration;
mod connection;
mod dispatch;
mod fields;
mod frame;
mod handshake;
mod meter_values;
mod station_file;
mod statuses;
mod transactions;
mod v16;
mod v201;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

pub use self::charger::expire_silent_chargers;
pub use self::cli::{Command, run_command};
pub use self::dispatch::{StationConnections, send_start, send_stop};
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/ocpp/{identity}", get(handshake::connect_charger))
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let subscription = state.notifications.subscribe();
    let task_state = state.clone();
    tokio::spawn(async move {
        let forwarding = dispatch::forward_commands(&task_state, subscription);
        task_state.shutdown.run_until_cancelled(forwarding).await
    });
    jobs::schedule_task(
        state,
        "expire_silent_chargers",
        "20 * * * * *",
        expire_silent_chargers,
    )
    .await
}
