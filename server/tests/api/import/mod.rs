mod bnetza;
mod files;
mod irve;
mod ocm;
mod ocpi;

use ohmward_server::import::{
    ImportReport, ImportStationsArguments, StationFormat, import_station_file,
};
use serde_json::Value;
use tempfile::NamedTempFile;
use uuid::Uuid;

use crate::harness::TestServer;
use crate::stations::get_detail;

fn write_file(content: impl AsRef<[u8]>) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    file
}

/// The source is named after the format.
fn create_arguments(format: StationFormat, file: &NamedTempFile) -> ImportStationsArguments {
    ImportStationsArguments {
        format,
        source: format!("{format:?}"),
        tariffs: None,
        allow_mass_removal: false,
        file: file.path().to_owned(),
    }
}

async fn import(
    server: &TestServer,
    format: StationFormat,
    content: impl AsRef<[u8]>,
) -> anyhow::Result<ImportReport> {
    import_station_file(
        &server.state,
        create_arguments(format, &write_file(content)),
    )
    .await
}

/// Returns the detail of every visible station, ordered by name.
async fn list_details(server: &TestServer) -> Vec<Value> {
    let query = sqlx::query_scalar("SELECT id FROM visible_stations ORDER BY name");
    let ids: Vec<Uuid> = query.fetch_all(&server.state.pool).await.unwrap();
    let mut details = Vec::new();
    for id in ids {
        details.push(get_detail(server, id).await);
    }
    details
}

/// Returns the given fields of each connector of each point.
fn list_connector_fields(detail: &Value, fields: &[&str]) -> Value {
    let connectors = detail["chargePoints"]
        .as_array()
        .unwrap()
        .iter()
        .flat_map(|point| point["connectors"].as_array().unwrap());
    connectors
        .map(|connector| {
            fields
                .iter()
                .map(|field| connector[field].clone())
                .collect::<Value>()
        })
        .collect()
}
