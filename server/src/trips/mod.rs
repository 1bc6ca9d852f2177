//! Trip plans with charging stops.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub struct TripPlanner {}

impl TripPlanner {
    pub fn new(_settings: &crate::settings::Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn start(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
