use ohmward_server::stations::SourceKind;
use rust_decimal::dec;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::StationFixture;
use super::get_detail;
use crate::harness::TestServer;

async fn get_first_connector(server: &TestServer, fixture: StationFixture) -> Value {
    let station = fixture.insert(server).await;
    get_detail(server, station.id).await["chargePoints"][0]["connectors"][0].clone()
}

#[tokio::test]
async fn returns_points_with_their_connectors() {
    let server = TestServer::start().await;
    let fixture = StationFixture::new(52.09, 5.12)
        .with_evse("NL*OHM*E1")
        .with_price(dec!(0.2841), dec!(0.02));
    let station = fixture.insert(&server).await;

    let point = &get_detail(&server, station.id).await["chargePoints"][0];

    assert_eq!(
        [&point["evseId"], &point["status"]],
        ["NL*OHM*E1", "available"]
    );
    assert_eq!(
        point["connectors"],
        json!([{
            "id": station.connector_ids[0], "chargePointId": station.point_ids[0],
            "type": "CCS", "currentType": "DC", "powerKw": 150.0,
            "pricePerKwh": 0.2841, "pricePerMin": 0.02, "ownPricePerKwh": 0.2841, "ownPricePerMin": 0.02,
            "isStartable": true,
        }]),
    );
}

#[tokio::test]
async fn a_register_station_is_not_startable() {
    let server = TestServer::start().await;

    let connector = get_first_connector(
        &server,
        StationFixture::new(52.09, 5.12).with_source_kind(SourceKind::Register),
    )
    .await;

    assert_eq!(connector["isStartable"], false);
}

#[tokio::test]
async fn a_connector_without_a_price_is_not_startable() {
    let server = TestServer::start().await;

    let connector =
        get_first_connector(&server, StationFixture::new(52.09, 5.12).without_price()).await;

    assert_eq!(
        [&connector["pricePerKwh"], &connector["isStartable"]],
        [&json!(null), &json!(false)]
    );
}

#[tokio::test]
async fn evaluates_opening_hours_in_the_time_zone_of_the_station() {
    let server = TestServer::start().await;
    let lisbon_station = StationFixture::new(38.72, -9.14)
        .with_opening_hours("08:00-22:00")
        .insert(&server)
        .await;
    server.set_clock("2027-01-15T21:30:00Z".parse().unwrap());

    let opening = &get_detail(&server, lisbon_station.id).await["opening"];

    assert_eq!(
        [&opening["state"], &opening["nextChangeLocalTime"]],
        ["open", "22:00"]
    );
}

#[tokio::test]
async fn an_unknown_id_is_not_found() {
    let server = TestServer::start().await;

    server
        .guest()
        .get(&format!("/stations/{}", Uuid::new_v4()))
        .await
        .assert_error(404, "station_not_found");
}

#[tokio::test]
async fn a_malformed_id_is_refused() {
    let server = TestServer::start().await;

    server
        .guest()
        .get("/stations/42")
        .await
        .assert_invalid_field("id");
}
