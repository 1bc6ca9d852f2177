//! Problem reports about stations.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(Debug, clap::Subcommand)]
pub enum Command {}

pub async fn run_command(_state: &AppState, command: Command) -> anyhow::Result<()> {
    match command {}
}
