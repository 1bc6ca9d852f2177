//! Station file importers.

use crate::state::AppState;

#[derive(Debug, clap::Args)]
pub struct ImportStationsArguments {}

pub async fn import_stations(
    _state: &AppState,
    _arguments: ImportStationsArguments,
) -> anyhow::Result<()> {
    anyhow::bail!("import_stations is not implemented")
}
