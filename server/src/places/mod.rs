//! Place search and reverse geocoding.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub struct PlaceIndex {}

impl PlaceIndex {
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
pub struct ImportPlacesArguments {}

pub async fn import_places(
    _state: &AppState,
    _arguments: ImportPlacesArguments,
) -> anyhow::Result<()> {
    anyhow::bail!("import_places is not implemented")
}
