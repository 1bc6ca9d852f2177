use std::fs;

use ohmward_routing::fixtures::OsmFixture;
use ohmward_server::roads::{get_graph_path, load_graph};
use serde_json::Value;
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

async fn start_on_shared_storage(importer: &TestServer) -> TestServer {
    let storage_directory = importer.state.settings.storage_directory.clone();
    importer
        .start_other_instance(|settings| settings.storage_directory = storage_directory)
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

#[tokio::test]
async fn a_server_loads_the_imported_graph_at_start() {
    let importer = TestServer::start().await;
    import_fixture(&importer, &create_streets("Noordweg")).await;

    let server = start_on_shared_storage(&importer).await;

    assert_eq!(get_first_road_name(&server).await, "Noordweg");
}

#[tokio::test]
async fn a_running_server_picks_up_a_replaced_graph() {
    let importer = TestServer::start().await;
    import_fixture(&importer, &create_streets("Old name")).await;
    let server = start_on_shared_storage(&importer).await;

    import_fixture(&importer, &create_streets("New name")).await;

    wait_until("the new graph is in use", async || {
        get_first_road_name(&server).await == "New name"
    })
    .await;
}

#[tokio::test]
async fn a_failed_import_keeps_the_previous_graph() {
    let server = TestServer::start().await;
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

#[tokio::test]
async fn a_server_with_an_unreadable_graph_starts_and_answers_503() {
    let storage_directory = TempDir::new().unwrap();
    fs::write(get_graph_path(storage_directory.path()), "not a graph").unwrap();

    let server = TestServer::start_with_settings(|settings| {
        settings.storage_directory = storage_directory.path().into()
    })
    .await;

    server
        .guest()
        .post("/directions", create_request())
        .await
        .assert_error(503, "road_graph_unavailable");
}
