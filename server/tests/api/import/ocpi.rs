use ohmward_server::import::StationFormat::Ocpi;
use ohmward_server::import::{ImportStationsArguments, import_station_file};
use serde_json::{Value, json};

use super::{create_arguments, import, list_connector_fields, list_details, write_file};
use crate::harness::{TestServer, wait_until};
use crate::stations::{collect_field, list_pins};

pub fn create_evse(uid: &str) -> Value {
    json!({
        "uid": uid, "evse_id": format!("NL*AAA*E{uid}"), "status": "AVAILABLE", "last_updated": "2026-09-01T10:00:00Z",
        "connectors": [{
            "id": "1", "standard": "IEC_62196_T2_COMBO", "power_type": "DC", "max_electric_power": 150_000, "tariff_ids": ["T1"],
        }],
    })
}

pub fn create_location(id: &str) -> Value {
    json!({
        "country_code": "NL", "party_id": "AAA", "id": id, "publish": true, "name": id, "address": "Domplein 1",
        "postal_code": "3512 JC", "city": "Utrecht", "country": "NLD", "operator": { "name": "Ampera" },
        "coordinates": { "latitude": "52.0907", "longitude": "5.1214" }, "evses": [create_evse("1")],
    })
}

async fn import_locations(server: &TestServer, locations: &[Value]) -> Vec<Value> {
    import(server, Ocpi, json!(locations).to_string())
        .await
        .unwrap();
    list_details(server).await
}

async fn import_price(server: &TestServer, currency: &str, price: f64) -> Value {
    let tariffs = json!([{
        "country_code": "NL", "party_id": "AAA", "id": "T1", "currency": currency,
        "elements": [{ "price_components": [{ "type": "ENERGY", "price": price, "step_size": 1 }] }],
    }]);
    let (locations, tariffs) = (
        write_file(json!([create_location("A")]).to_string()),
        write_file(tariffs.to_string()),
    );
    let arguments = ImportStationsArguments {
        tariffs: Some(tariffs.path().to_owned()),
        ..create_arguments(Ocpi, &locations)
    };
    import_station_file(&server.state, arguments).await.unwrap();
    list_connector_fields(&list_details(server).await[0], &["pricePerKwh"])
}

#[tokio::test]
async fn an_imported_location_appears_on_the_map_of_a_running_server() {
    let server = TestServer::start().await;
    let file = write_file(json!([create_location("A")]).to_string());

    let arguments = [
        "import",
        "stations",
        "--format",
        "ocpi",
        "--source",
        "nl",
        file.path().to_str().unwrap(),
    ];
    server.run_command(&arguments).await.unwrap();

    wait_until("the pin appears", async || {
        collect_field(&list_pins(&server, json!({})).await, "name") == json!(["A"])
    })
    .await;
}

#[tokio::test]
async fn takes_power_from_watts_or_from_voltage_and_current() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    location["evses"][0]["connectors"] = json!([
        { "id": 1, "power_type": "DC", "max_electric_power": 150_000 },
        { "id": 2, "power_type": "AC_3_PHASE", "max_voltage": 230, "max_amperage": 32, "max_electric_power": null },
        { "id": 3, "power_type": "AC_3_PHASE", "max_voltage": 400, "max_amperage": 16, "max_electric_power": 0 },
        { "id": 4, "power_type": "AC_3_PHASE" },
    ]);

    let details = import_locations(&server, &[location]).await;

    assert_eq!(
        list_connector_fields(&details[0], &["powerKw"]),
        json!([[150.0], [22.0], [11.0], [null]])
    );
}

#[tokio::test]
async fn hides_a_removed_evse() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    location["evses"] = json!([create_evse("1"), create_evse("2")]);
    location["evses"][0]["status"] = json!("REMOVED");

    let details = import_locations(&server, &[location]).await;

    assert_eq!(
        collect_field(details[0]["chargePoints"].as_array().unwrap(), "evseId"),
        json!(["NL*AAA*E2"])
    );
}

#[tokio::test]
async fn hides_a_location_that_is_no_longer_published() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    import_locations(&server, &[location.clone()]).await;
    location["publish"] = json!(false);

    assert!(import_locations(&server, &[location]).await.is_empty());
}

#[tokio::test]
async fn hides_a_point_that_the_source_has_dropped() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    location["evses"] = json!([create_evse("1"), create_evse("2")]);
    import_locations(&server, &[location]).await;

    assert_eq!(
        import_locations(&server, &[create_location("A")]).await[0]["pointCount"],
        1
    );
}

#[tokio::test]
async fn a_later_edition_updates_the_status() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    import_locations(&server, &[location.clone()]).await;
    location["evses"][0]["status"] = json!("FAULTED");
    location["evses"][0]["last_updated"] = json!("2026-09-02T10:00:00");

    assert_eq!(
        import_locations(&server, &[location]).await[0]["status"],
        "out_of_service"
    );
}

#[tokio::test]
async fn equal_ids_of_two_parties_are_two_stations() {
    let server = TestServer::start().await;
    let mut other_location = create_location("A");
    other_location["party_id"] = json!("BBB");

    assert_eq!(
        import_locations(&server, &[create_location("A"), other_location])
            .await
            .len(),
        2
    );
}

#[tokio::test]
async fn a_euro_tariff_gives_a_price_with_vat() {
    let server = TestServer::start().await;

    assert_eq!(import_price(&server, "EUR", 0.5).await, json!([[0.605]]));
}

#[tokio::test]
async fn a_tariff_in_another_currency_gives_no_price() {
    let server = TestServer::start().await;

    for price in [5.9, 0.5] {
        assert_eq!(import_price(&server, "SEK", price).await, json!([[null]]));
    }
}

#[tokio::test]
async fn reads_an_envelope_with_numeric_coordinates_and_a_text_operator() {
    let server = TestServer::start().await;
    let location = json!({
        "id": 7, "country": "ESP", "coordinates": { "latitude": 27.84, "longitude": -15.46 }, "operator": "Carga SL",
        "parking_type": "EX_OTHER", "evses": [create_evse("1")],
    });

    import(
        &server,
        Ocpi,
        json!({ "data": [location], "timestamp": "2026-12-21" }).to_string(),
    )
    .await
    .unwrap();

    let detail = &list_details(&server).await[0];
    assert_eq!(
        [&detail["operator"], &detail["timeZone"]],
        ["Carga SL", "Atlantic/Canary"]
    );
}

#[tokio::test]
async fn reports_a_bad_location_by_number_and_field_and_loads_the_rest() {
    let server = TestServer::start().await;
    let mut bad_location = create_location("B");
    bad_location["evses"][0]["uid"] = json!(true);

    let report = import(
        &server,
        Ocpi,
        json!([create_location("A"), bad_location]).to_string(),
    )
    .await
    .unwrap();

    assert_eq!(report.added_count, 1);
    assert!(
        report
            .to_string()
            .contains("rejected row 2: evses[0].uid: expected a string or a number\n"),
        "{report}"
    );
}

#[tokio::test]
async fn keeps_the_later_revision_of_a_repeated_id() {
    let server = TestServer::start().await;
    let revisions =
        [("a", "2026-08-30T00:00:00Z"), ("A", "2026-08-31T00:00:00Z")].map(|(id, time)| {
            let mut location = create_location(id);
            location["last_updated"] = json!(time);
            location
        });

    for revisions in [&revisions[..], &revisions[..1]] {
        assert_eq!(
            collect_field(&import_locations(&server, revisions).await, "name"),
            json!(["A"])
        );
    }
}

#[tokio::test]
async fn derives_the_highway_flag_from_the_imported_name() {
    let server = TestServer::start().await;
    let mut location = create_location("A");
    location["name"] = json!("Raststätte Spessart Nord A3");

    let details = import_locations(&server, &[location]).await;

    assert_eq!(details[0]["onHighway"], true);
}

#[tokio::test]
async fn an_outdated_revision_does_not_change_the_highway_flag() {
    let server = TestServer::start().await;
    let mut current = create_location("A");
    current["last_updated"] = json!("2026-08-31T00:00:00Z");
    let mut outdated = current.clone();
    outdated["last_updated"] = json!("2026-08-30T00:00:00Z");
    outdated["name"] = json!("Raststätte Spessart Nord A3");
    import_locations(&server, &[current]).await;

    let details = import_locations(&server, &[outdated]).await;

    assert_eq!(details[0]["onHighway"], false);
}
