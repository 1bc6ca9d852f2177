//! What holds for a file of any format.

use ohmward_server::import::StationFormat::{self, Irve, OcmCsv, Ocpi};
use ohmward_server::import::{ImportStationsArguments, import_station_file};
use serde_json::json;

use super::ocm::HEADER;
use super::ocpi::create_location;
use super::{create_arguments, import, list_details, write_file};
use crate::harness::TestServer;
use crate::stations::collect_field;

fn create_csv(row_count: u32) -> String {
    let rows = (0..row_count).map(|id| {
        format!(
            "{id},Site {id},,IT,{},12.5,1,22\n",
            42.0 + f64::from(id) / 1000.0
        )
    });
    format!("{HEADER}\n{}", rows.collect::<String>())
}

/// Asserts that the error names the file and `reason`, and that the stations stay as they were.
async fn assert_refused(server: &TestServer, format: StationFormat, content: &str, reason: &str) {
    let details = list_details(server).await;
    let file = write_file(content);

    let error = import_station_file(&server.state, create_arguments(format, &file))
        .await
        .unwrap_err();

    let message = format!("{error:#}");
    assert!(
        message.contains(file.path().to_str().unwrap()) && message.contains(reason),
        "{message}"
    );
    assert_eq!(list_details(server).await, details);
}

#[tokio::test]
async fn a_second_import_changes_nothing() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(2)).await.unwrap();

    let report = import(&server, OcmCsv, create_csv(2)).await.unwrap();

    assert_eq!(
        [
            report.added_count,
            report.updated_count,
            report.removed_count,
            report.unchanged_count
        ],
        [0, 0, 0, 2]
    );
}

#[tokio::test]
async fn an_updated_station_keeps_its_id() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(1)).await.unwrap();
    let id = list_details(&server).await[0]["id"].clone();

    let report = import(&server, OcmCsv, create_csv(1).replace(",22", ",50"))
        .await
        .unwrap();

    assert_eq!(
        (report.updated_count, &list_details(&server).await[0]["id"]),
        (1, &id)
    );
}

#[tokio::test]
async fn a_station_that_the_file_no_longer_has_disappears() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(2)).await.unwrap();

    import(&server, OcmCsv, create_csv(1)).await.unwrap();

    assert_eq!(
        collect_field(&list_details(&server).await, "name"),
        json!(["Site 0"])
    );
}

#[tokio::test]
async fn reads_other_delimiters_title_rows_and_column_orders() {
    let server = TestServer::start().await;
    let file = "Export\n\nName;ID;Longitude;Latitude;Power kW;Ports;Country code\r\nPiazza;1;12,5;41,9;22;1;IT\r\n;;;;;;\r\n";

    let report = import(&server, OcmCsv, file).await.unwrap();

    assert_eq!(
        (
            report.rejections.len(),
            &list_details(&server).await[0]["lat"]
        ),
        (0, &json!(41.9))
    );
}

#[tokio::test]
async fn refuses_a_csv_file_cut_within_a_row() {
    let server = TestServer::start().await;
    let file = create_csv(3);
    import(&server, OcmCsv, &file).await.unwrap();

    assert_refused(
        &server,
        OcmCsv,
        &file[..file.find("Site 1").unwrap()],
        "truncated",
    )
    .await;
}

#[tokio::test]
async fn refuses_a_truncated_json_file() {
    let server = TestServer::start().await;
    import(&server, Ocpi, json!([create_location("A")]).to_string())
        .await
        .unwrap();
    let file = json!([create_location("B"), create_location("C")]).to_string();

    assert_refused(&server, Ocpi, &file[..file.len() - 20], "truncated").await;
}

#[tokio::test]
async fn refuses_a_file_of_another_format() {
    let server = TestServer::start().await;

    assert_refused(&server, Irve, &create_csv(1), "id_pdc_itinerance").await;
    assert_refused(
        &server,
        Ocpi,
        &create_csv(1),
        "not an uncompressed OCPI JSON file",
    )
    .await;
}

#[tokio::test]
async fn refuses_a_file_without_stations() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(1)).await.unwrap();

    assert_refused(&server, OcmCsv, &create_csv(0), "no stations").await;
}

#[tokio::test]
async fn refuses_a_file_that_drops_much_of_its_source() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(110)).await.unwrap();

    assert_refused(
        &server,
        OcmCsv,
        &create_csv(5),
        "105 of the source's 110 stations",
    )
    .await;
}

#[tokio::test]
async fn a_mass_removal_can_be_confirmed() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(110)).await.unwrap();
    let file = write_file(create_csv(5));

    let arguments = ImportStationsArguments {
        allow_mass_removal: true,
        ..create_arguments(OcmCsv, &file)
    };
    let report = import_station_file(&server.state, arguments).await.unwrap();

    assert_eq!(report.removed_count, 105);
}

#[tokio::test]
async fn refuses_a_csv_file_cut_within_the_last_cell_of_a_row() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(3)).await.unwrap();

    let cut_file = create_csv(2);

    assert_refused(
        &server,
        OcmCsv,
        cut_file.strip_suffix("2\n").unwrap(),
        "truncated",
    )
    .await;
}

#[tokio::test]
async fn a_rejected_csv_row_keeps_its_stored_station() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(2)).await.unwrap();
    let expected = list_details(&server).await;

    let file = create_csv(2).replacen(",1,22", ",-4,22", 1);
    let report = import(&server, OcmCsv, file).await.unwrap();

    assert_eq!(
        (report.rejections.len(), list_details(&server).await),
        (1, expected)
    );
}

#[tokio::test]
async fn a_rejected_location_keeps_its_stored_station() {
    let server = TestServer::start().await;
    let mut locations = json!([create_location("A"), create_location("B")]);
    import(&server, Ocpi, locations.to_string()).await.unwrap();
    let expected = list_details(&server).await;

    locations[0]["coordinates"] = json!(null);
    let report = import(&server, Ocpi, locations.to_string()).await.unwrap();

    assert_eq!(
        (report.rejections.len(), list_details(&server).await),
        (1, expected)
    );
}

#[tokio::test]
async fn a_file_cut_after_its_first_batch_changes_nothing() {
    let server = TestServer::start().await;
    import(&server, OcmCsv, create_csv(2)).await.unwrap();
    // 30 sites of 1,000 points fill one batch.
    let rows = create_csv(31).replace(",1,22\n", ",1000,22\n");

    assert_refused(&server, OcmCsv, &format!("{rows}31,Site"), "truncated").await;
}
