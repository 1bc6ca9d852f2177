use std::fs;

use ohmward_routing::fixtures::OsmFixture;
use ohmward_server::roads::{get_graph_path, load_graph};
use serde_json::Value;
use sqlx::PgPool;
use tempfile::{NamedTempFile, TempDir};

use super::{create_request, create_streets};
use crate::harness::{TestServer, wait_until};

async fn import_file(server: &TestServer, file: &NamedTempFile) -> anyhow::Result<()> {
    server
        .run_command(&["import", "osm", file.path().to_str().unwrap()])
        .await
}

async fn import_fixture(server: &TestServer, osm: &OsmFixture) {
    let file = NamedTempFile::new().unwrap();
    osm.write(file.path());
    import_file(server, &file).await.unwrap();
}

async fn start_with_storage(pool: PgPool, storage_directory: &TempDir) -> TestServer {
    TestServer::start_with_settings(pool, |settings| {
        settings.storage_directory = storage_directory.path().into()
    })
    .await
}

async fn get_first_road_name(server: &TestServer) -> Value {
    server
        .guest()
        .post("/directions", create_request())
        .await
        .body["steps"][0]["roadName"]
        .clone()
}

#[sqlx::test(migrations = false)]
async fn a_server_loads_the_imported_graph_at_start(pool: PgPool) {
    let storage_directory = TempDir::new().unwrap();
    import_fixture(
        &start_with_storage(pool.clone(), &storage_directory).await,
        &create_streets("Noordweg"),
    )
    .await;

    let server = start_with_storage(pool, &storage_directory).await;

    assert_eq!(get_first_road_name(&server).await, "Noordweg");
}

#[sqlx::test(migrations = false)]
async fn a_running_server_picks_up_a_replaced_graph(pool: PgPool) {
    let storage_directory = TempDir::new().unwrap();
    let importer = start_with_storage(pool.clone(), &storage_directory).await;
    import_fixture(&importer, &create_streets("Old name")).await;
    let server = start_with_storage(pool, &storage_directory).await;

    import_fixture(&importer, &create_streets("New name")).await;

    wait_until("the new graph is in use", async || {
        get_first_road_name(&server).await == "New name"
    })
    .await;
}

#[sqlx::test(migrations = false)]
async fn a_failed_import_keeps_the_previous_graph(pool: PgPool) {
    let server = TestServer::start(pool).await;
    import_fixture(&server, &create_streets("Noordweg")).await;
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, "not a PBF file").unwrap();

    let error = import_file(&server, &file).await.unwrap_err();

    assert!(
        error.to_string().contains(file.path().to_str().unwrap()),
        "{error}"
    );
    assert!(
        load_graph(&server.state.settings.storage_directory)
            .unwrap()
            .is_some()
    );
}

#[sqlx::test(migrations = false)]
async fn a_server_with_an_unreadable_graph_starts_and_answers_503(pool: PgPool) {
    let storage_directory = TempDir::new().unwrap();
    fs::write(get_graph_path(storage_directory.path()), "not a graph").unwrap();

    let server = start_with_storage(pool, &storage_directory).await;

    server
        .guest()
        .post("/directions", create_request())
        .await
        .assert_error(503, "road_graph_unavailable");
}
