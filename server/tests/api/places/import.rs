use tempfile::NamedTempFile;

use super::fixtures::*;
use crate::harness::TestServer;

async fn list_names(server: &TestServer) -> Vec<String> {
    let query = sqlx::query_scalar("SELECT name FROM places ORDER BY name");
    query.fetch_all(&server.state.pool).await.unwrap()
}

#[tokio::test]
async fn second_import_adds_no_duplicate() {
    let server = TestServer::start().await;
    let row = create_city_row(1, "Berlin", BERLIN, 1000);

    import_geonames(&server, &row).await.unwrap();
    import_geonames(&server, row.repeat(2)).await.unwrap();

    assert_eq!(list_names(&server).await, ["Berlin"]);
}

#[tokio::test]
async fn loads_other_rows_beside_bad_row() {
    let server = TestServer::start().await;
    let rows =
        create_city_row(1, "Nowhere", (95.0, 0.0), 1) + &create_city_row(2, "Berlin", BERLIN, 1);

    import_geonames(&server, rows).await.unwrap();

    assert_eq!(list_names(&server).await, ["Berlin"]);
}

#[tokio::test]
async fn reads_utf16_with_windows_line_ends() {
    let server = TestServer::start().await;
    let text = format!(
        "\u{feff}{}",
        create_city_row(1, "Köln", BERLIN, 1).replace('\n', "\r\n")
    );
    let bytes: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    import_geonames(&server, bytes).await.unwrap();

    assert_eq!(list_names(&server).await, ["Köln"]);
}

#[tokio::test]
async fn refuses_file_of_other_format_by_name() {
    let server = TestServer::start().await;

    let error = import_geonames(&server, "name,lat,lon\n")
        .await
        .unwrap_err()
        .to_string();

    assert!(
        error.contains("cities.txt is not a GeoNames file"),
        "{error}"
    );
}

#[tokio::test]
async fn second_osm_import_replaces_streets_and_keeps_cities() {
    let server = TestServer::start().await;
    import_geonames(&server, create_city_row(1, "Berlin", BERLIN, 1))
        .await
        .unwrap();

    import_map(&server, &create_map()).await;
    import_map(&server, &create_map()).await;

    assert_eq!(list_names(&server).await, ["Berlin", "Müllerstraße"]);
}

#[tokio::test]
async fn truncated_osm_file_removes_nothing() {
    let server = TestServer::start().await;
    import_map(&server, &create_map()).await;
    let file = NamedTempFile::new().unwrap();
    create_map().write(file.path());
    let file_size = file.as_file().metadata().unwrap().len();
    file.as_file().set_len(file_size - 10).unwrap();

    let result =
        ohmward_server::places::import_osm(&server.state.pool, &[file.path().into()]).await;

    assert!(result.is_err());
    assert_eq!(list_names(&server).await, ["Müllerstraße"]);
}
