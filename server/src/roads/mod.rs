//! The road graph and driving directions.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub struct RoadNetwork {}

impl RoadNetwork {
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

#[derive(Debug, clap::Args)]
pub struct ImportOsmArguments {}

pub async fn import_osm(_state: &AppState, _arguments: ImportOsmArguments) -> anyhow::Result<()> {
    anyhow::bail!("import_osm is not implemented")
}
