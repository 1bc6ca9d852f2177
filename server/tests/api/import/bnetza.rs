use encoding_rs::WINDOWS_1252;
use ohmward_server::import::StationFormat::Bnetza;
use serde_json::{Value, json};

use super::{import, list_connector_fields, list_details};
use crate::harness::TestServer;
use crate::stations::collect_field;

const FILE: &str = "Ladesäulenregister Bundesnetzagentur;;;\r\n\
    ;;;\r\n\
    Ladeeinrichtungs-ID;Betreiber;Straße;Hausnummer;Postleitzahl;Ort;Breitengrad;Längengrad;Öffnungszeiten;\
    Öffnungszeiten: Wochentage;Öffnungszeiten: Tageszeiten;\
    Steckertypen1;Nennleistung Stecker1;EVSE-ID1;Steckertypen2;Nennleistung Stecker2;EVSE-ID2\r\n\
    1;Strom GmbH;Mühlstraße;5;1067;Dresden;51,05;13,73;Eingeschränkt;\"Montag; Dienstag\";\"08:00-20:00; 08:00-20:00\";\
    \"AC Typ 2 Steckdose; AC Schuko\";\"22; 22\";\"DE*STR*E1*1\n\";DC Fahrzeugkupplung Typ Combo 2 (CCS);62,5;DE STR\r\n";

async fn import_sample() -> Value {
    let server = TestServer::start().await;
    import(&server, Bnetza, format!("\u{feff}{FILE}"))
        .await
        .unwrap();
    list_details(&server).await.remove(0)
}

#[tokio::test]
async fn reads_utf8_with_a_byte_order_mark() {
    assert_eq!(
        import_sample().await["address"],
        "Mühlstraße 5, 01067 Dresden"
    );
}

#[tokio::test]
async fn reads_windows_1252() {
    let server = TestServer::start().await;

    import(&server, Bnetza, WINDOWS_1252.encode(FILE).0)
        .await
        .unwrap();

    assert_eq!(
        list_details(&server).await[0]["address"],
        "Mühlstraße 5, 01067 Dresden"
    );
}

#[tokio::test]
async fn reads_the_plug_lists_of_each_point() {
    let connectors = list_connector_fields(&import_sample().await, &["type", "powerKw"]);

    assert_eq!(
        connectors,
        json!([["CCS", 62.5], ["Type2", 22.0], ["Schuko", 3.7]])
    );
}

#[tokio::test]
async fn keeps_only_real_evse_ids() {
    let detail = import_sample().await;

    assert_eq!(
        collect_field(detail["chargePoints"].as_array().unwrap(), "evseId"),
        json!([null, "DE*STR*E1*1"])
    );
}

#[tokio::test]
async fn converts_the_opening_hours() {
    assert_eq!(import_sample().await["openingHours"], "Mo-Tu 08:00-20:00");
}

#[tokio::test]
async fn the_status_is_unknown() {
    assert_eq!(import_sample().await["status"], "unknown");
}

#[tokio::test]
async fn reads_an_older_edition_without_device_ids() {
    let server = TestServer::start().await;
    let row = "Strom GmbH;Weg;51,05;13,73;DC Kupplung Combo, DC CHAdeMO;50\n";
    let file = format!(
        "\u{feff}Betreiber;Straße;Breitengrad;Längengrad;Steckertypen1;P1 [kW]\n{row}{row}"
    );

    import(&server, Bnetza, file).await.unwrap();

    let connectors = list_connector_fields(&list_details(&server).await[0], &["type", "powerKw"]);
    assert_eq!(
        connectors,
        json!([
            ["CCS", 50.0],
            ["CHAdeMO", 50.0],
            ["CCS", 50.0],
            ["CHAdeMO", 50.0]
        ])
    );
}
