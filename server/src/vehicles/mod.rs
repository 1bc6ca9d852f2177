//! A driver's vehicles and the model catalogue.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(Debug, clap::Args)]
pub struct ImportVehiclesArguments {}

pub async fn import_vehicles(
    _state: &AppState,
    _arguments: ImportVehiclesArguments,
) -> anyhow::Result<()> {
    anyhow::bail!("import_vehicles is not implemented")
}
