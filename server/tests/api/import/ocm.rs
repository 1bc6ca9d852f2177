use ohmward_server::import::StationFormat::OcmCsv;
use serde_json::json;

use super::{import, list_connector_fields, list_details};
use crate::harness::TestServer;

pub const HEADER: &str = "id,name,city,country_code,latitude,longitude,ports,power_kw";

#[tokio::test]
async fn creates_a_point_of_unknown_plug_type_for_each_port() {
    let server = TestServer::start().await;

    import(
        &server,
        OcmCsv,
        format!("{HEADER}\n1,Piazza,Roma,IT,41.9,12.5,2,150.0\n"),
    )
    .await
    .unwrap();

    let connectors = list_connector_fields(
        &list_details(&server).await[0],
        &["type", "currentType", "powerKw"],
    );
    assert_eq!(
        connectors,
        json!([[null, "DC", 150.0], [null, "DC", 150.0]])
    );
}

#[tokio::test]
async fn omits_the_placeholder_city() {
    let server = TestServer::start().await;

    import(
        &server,
        OcmCsv,
        format!("{HEADER}\n1,Piazza,Unknown City,IT,41.9,12.5,1,\n"),
    )
    .await
    .unwrap();

    assert_eq!(list_details(&server).await[0]["address"], "");
}

#[tokio::test]
async fn rejects_an_implausible_port_count() {
    let server = TestServer::start().await;
    let file = format!(
        "{HEADER}\n1,A,,IT,41.9,12.5,1,22\n2,B,,IT,42.9,12.5,-4,22\n3,C,,IT,43.9,12.5,1e9,22\n"
    );

    let report = import(&server, OcmCsv, file).await.unwrap();

    assert_eq!(
        report
            .rejections
            .iter()
            .map(|note| note.row_number)
            .collect::<Vec<_>>(),
        [3, 4]
    );
}

#[tokio::test]
async fn an_id_that_a_spreadsheet_saved_as_a_decimal_is_the_same_station() {
    let server = TestServer::start().await;
    import(
        &server,
        OcmCsv,
        format!("{HEADER}\n1234,A,,IT,41.9,12.5,1,\n"),
    )
    .await
    .unwrap();

    let report = import(
        &server,
        OcmCsv,
        format!("{HEADER}\n1234.0,A,,IT,41.9,12.5,1.0,NaN\n"),
    )
    .await
    .unwrap();

    assert_eq!(report.unchanged_count, 1);
}
