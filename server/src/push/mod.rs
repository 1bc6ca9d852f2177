//! Push notifications through APNs and FCM.

use graphile_worker::WorkerOptions;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {}

pub struct PushSender {}

impl PushSender {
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
