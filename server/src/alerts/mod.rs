//! Free-station alerts.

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
