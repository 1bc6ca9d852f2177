use reqwest::Method;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::{TestResponse, TestServer};

pub async fn get_station(
    server: &TestServer,
    partner: &FakePartner,
    location_id: &str,
) -> TestResponse {
    server
        .guest()
        .get(&format!(
            "/stations/{}",
            partner.derive_station_id(location_id)
        ))
        .await
}

/// Returns the first point of the location `L1`, as the app sees it.
pub async fn get_point(server: &TestServer, partner: &FakePartner) -> Value {
    get_station(server, partner, "L1").await.expect_success()["chargePoints"][0].clone()
}

async fn start_with_station() -> (TestServer, FakePartner) {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    partner.push_station().await;
    (server, partner)
}

#[tokio::test]
async fn pushed_location_is_startable_at_its_tariff() {
    let (server, partner) = start_with_station().await;

    let connector = &get_point(&server, &partner).await["connectors"][0];

    assert_eq!(
        (&connector["isStartable"], &connector["pricePerKwh"]),
        (&json!(true), &json!(0.5))
    );
}

#[tokio::test]
async fn put_answers_created_and_then_ok() {
    let (_server, partner) = start_with_station().await;

    let first = partner
        .put_object("locations", partner.create_location("L2"))
        .await;
    let second = partner
        .put_object("locations", partner.create_location("L2"))
        .await;

    assert_statuses(&first, 201, 1000);
    assert_statuses(&second, 200, 1000);
}

#[tokio::test]
async fn status_patch_changes_the_point() {
    let (server, partner) = start_with_station().await;

    expect_data(partner.push_status("CHARGING").await);

    assert_eq!(get_point(&server, &partner).await["status"], "occupied");
}

#[tokio::test]
async fn get_returns_the_latest_status_whatever_the_case_of_the_ids() {
    let (_server, partner) = start_with_station().await;
    expect_data(partner.push_status("CHARGING").await);

    let evse = expect_data(
        partner
            .send(Method::GET, "locations/de/cpo/l1/e1", Value::Null)
            .await,
    );

    assert_eq!(evse["status"], "CHARGING");
}

#[tokio::test]
async fn connector_patch_keeps_the_latest_status() {
    let (server, partner) = start_with_station().await;
    expect_data(partner.push_status("CHARGING").await);
    let patch = json!({ "max_electric_power": 50_000, "last_updated": server.state.clock.now() });

    expect_data(
        partner
            .send(Method::PATCH, "locations/DE/CPO/L1/E1/1", patch)
            .await,
    );

    let point = get_point(&server, &partner).await;
    assert_eq!(
        (&point["status"], &point["connectors"][0]["powerKw"]),
        (&json!("occupied"), &json!(50.0))
    );
}

#[tokio::test]
async fn removed_evse_hides_its_station_until_it_returns() {
    let (server, partner) = start_with_station().await;

    expect_data(partner.push_status("REMOVED").await);
    let while_removed = get_station(&server, &partner, "L1").await.status;
    expect_data(partner.push_status("AVAILABLE").await);

    assert_eq!(while_removed, 404);
    assert_eq!(get_point(&server, &partner).await["status"], "available");
}

#[tokio::test]
async fn changed_tariff_reprices_its_locations() {
    let (server, partner) = start_with_station().await;

    expect_data(
        partner
            .put_object("tariffs", partner.create_tariff(0.6))
            .await,
    );

    assert_eq!(
        get_point(&server, &partner).await["connectors"][0]["pricePerKwh"],
        0.75
    );
}

#[tokio::test]
async fn changed_tariff_reprices_a_location_that_is_being_saved() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    expect_data(
        partner
            .put_object("tariffs", partner.create_tariff(0.4))
            .await,
    );
    // Blocks the location's push after it has read the tariff.
    let lock = server
        .begin_with_statement("LOCK TABLE ocpi_locations IN SHARE MODE")
        .await;
    let change_tariff = async {
        server.wait_for_blocked_statements(1).await;
        expect_data(
            partner
                .put_object("tariffs", partner.create_tariff(0.6))
                .await,
        );
    };
    let release_lock = async {
        server.wait_for_blocked_statements(2).await;
        lock.rollback().await.unwrap();
    };

    let push_location = partner.put_object("locations", partner.create_location("L1"));
    tokio::join!(push_location, change_tariff, release_lock);

    assert_eq!(
        get_point(&server, &partner).await["connectors"][0]["pricePerKwh"],
        0.75
    );
}

#[tokio::test]
async fn deleted_tariff_makes_the_price_unknown() {
    let (server, partner) = start_with_station().await;

    expect_data(
        partner
            .send(Method::DELETE, "tariffs/DE/CPO/T1", Value::Null)
            .await,
    );

    assert_eq!(
        get_point(&server, &partner).await["connectors"][0]["pricePerKwh"],
        Value::Null
    );
}

#[tokio::test]
async fn patch_without_last_updated_is_invalid() {
    let (_server, partner) = start_with_station().await;

    let response = partner
        .send(
            Method::PATCH,
            "locations/DE/CPO/L1/E1",
            json!({ "status": "CHARGING" }),
        )
        .await;

    assert_statuses(&response, 200, 2001);
}

#[tokio::test]
async fn patch_of_an_unknown_evse_is_an_unknown_location() {
    let (server, partner) = start_with_station().await;
    let patch = json!({ "status": "CHARGING", "last_updated": server.state.clock.now() });

    let response = partner
        .send(Method::PATCH, "locations/DE/CPO/L1/E2", patch)
        .await;

    assert_statuses(&response, 404, 2003);
}

#[tokio::test]
async fn invalid_location_changes_nothing() {
    let (server, partner) = start_with_station().await;
    let patch = json!({
        "name": "Moved",
        "coordinates": { "latitude": "0", "longitude": "0" },
        "last_updated": server.state.clock.now(),
    });

    let response = partner
        .send(Method::PATCH, "locations/DE/CPO/L1", patch)
        .await;

    assert_statuses(&response, 200, 2001);
    assert_eq!(
        get_station(&server, &partner, "L1").await.body["name"],
        "Location L1"
    );
}

#[tokio::test]
async fn unparsable_body_is_a_bad_request() {
    let (server, partner) = start_with_station().await;
    let request = build_ocpi_request(
        &server.guest(),
        Method::PUT,
        "2.2.1/locations/DE/CPO/L1",
        &partner.token,
    );

    let response = TestResponse::receive(request.body("{")).await;

    assert_statuses(&response, 400, 2001);
}

#[tokio::test]
async fn partner_cannot_use_the_urls_of_another_party() {
    let (server, partner) = start_with_station().await;
    let other_partner = FakePartner::register_party(&server, "OTH").await;
    let patch = json!({ "status": "OUTOFORDER", "last_updated": server.state.clock.now() });

    let response = other_partner
        .send(Method::PATCH, "locations/DE/CPO/L1/E1", patch)
        .await;

    assert_statuses(&response, 404, 2000);
    assert_eq!(get_point(&server, &partner).await["status"], "available");
}

#[tokio::test]
async fn body_must_name_the_party_of_the_url() {
    let (server, partner) = start_with_station().await;
    let other_partner = FakePartner::register_party(&server, "OTH").await;

    let response = other_partner
        .send(Method::PUT, "tariffs/DE/OTH/T1", partner.create_tariff(0.1))
        .await;

    assert_statuses(&response, 200, 2001);
}

#[tokio::test]
async fn tariff_of_another_partner_with_the_same_id_does_not_apply() {
    let (server, partner) = start_with_station().await;
    let other_partner = FakePartner::register_party(&server, "OTH").await;
    expect_data(
        other_partner
            .put_object("tariffs", other_partner.create_tariff(0.1))
            .await,
    );

    expect_data(
        partner
            .send(Method::DELETE, "tariffs/DE/CPO/T1", Value::Null)
            .await,
    );

    assert_eq!(
        get_point(&server, &partner).await["connectors"][0]["pricePerKwh"],
        Value::Null
    );
}
