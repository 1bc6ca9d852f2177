use encoding_rs::WINDOWS_1252;
use ohmward_server::import::StationFormat::Bnetza;
use serde_json::{Value, json};
use sqlx::PgPool;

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

async fn import_sample(pool: PgPool) -> Value {
    let server = TestServer::start(pool).await;
    import(&server, Bnetza, format!("\u{feff}{FILE}"))
        .await
        .unwrap();
    list_details(&server).await.remove(0)
}

#[sqlx::test(migrations = false)]
async fn reads_utf8_with_a_byte_order_mark(pool: PgPool) {
    assert_eq!(
        import_sample(pool).await["address"],
        "Mühlstraße 5, 01067 Dresden"
    );
}

#[sqlx::test(migrations = false)]
async fn reads_windows_1252(pool: PgPool) {
    let server = TestServer::start(pool).await;

    import(&server, Bnetza, WINDOWS_1252.encode(FILE).0)
        .await
        .unwrap();

    assert_eq!(
        list_details(&server).await[0]["address"],
        "Mühlstraße 5, 01067 Dresden"
    );
}

#[sqlx::test(migrations = false)]
async fn reads_the_plug_lists_of_each_point(pool: PgPool) {
    let connectors = list_connector_fields(&import_sample(pool).await, &["type", "powerKw"]);

    assert_eq!(
        connectors,
        json!([["CCS", 62.5], ["Type2", 22.0], ["Schuko", 3.7]])
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_only_real_evse_ids(pool: PgPool) {
    let detail = import_sample(pool).await;

    assert_eq!(
        collect_field(detail["chargePoints"].as_array().unwrap(), "evseId"),
        json!([null, "DE*STR*E1*1"])
    );
}

#[sqlx::test(migrations = false)]
async fn converts_the_opening_hours(pool: PgPool) {
    assert_eq!(
        import_sample(pool).await["openingHours"],
        "Mo-Tu 08:00-20:00"
    );
}

#[sqlx::test(migrations = false)]
async fn the_status_is_unknown(pool: PgPool) {
    assert_eq!(import_sample(pool).await["status"], "unknown");
}

#[sqlx::test(migrations = false)]
async fn reads_an_older_edition_without_device_ids(pool: PgPool) {
    let server = TestServer::start(pool).await;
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
