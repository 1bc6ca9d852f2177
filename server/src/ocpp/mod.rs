//! OCPP 1.6J and 2.0.1 in the central system role.

use graphile_worker::WorkerOptions;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub struct StationConnections {}

impl StationConnections {
    pub fn new(_settings: &crate::settings::Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options
}

pub async fn start(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}

#[derive(Debug, clap::Subcommand)]
pub enum Command {}

pub async fn run_command(_state: &AppState, command: Command) -> anyhow::Result<()> {
    match command {}
}
