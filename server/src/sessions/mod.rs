//! Charging sessions.

use graphile_worker::WorkerOptions;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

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
