//! What depends on the signed-in driver.

use ohmward_server::stations::ConnectorType::{Ccs, Chademo, Type2};
use ohmward_server::stations::PointStatus::Available;
use ohmward_server::stations::SourceKind;
use serde_json::{Value, json};

use super::fixtures::{InsertedStation, StationFixture};
use super::get_detail;
use crate::harness::{TestServer, TestUser};

/// Returns a user with a discount of 20% on the network of `station`.
async fn create_subscriber(server: &TestServer, station: &InsertedStation) -> TestUser {
    let user = server.create_user().await;
    let statement = "WITH plan AS (
             INSERT INTO subscription_plans (network_id, name, discount_pct, monthly_eur) VALUES ($2, 'Plus', 20, 5) RETURNING *
         )
         INSERT INTO subscriptions (user_id, plan_id, network_id, discount_pct, monthly_eur, started_on, paid_month_count)
         SELECT $1, id, network_id, discount_pct, monthly_eur, current_date, 1 FROM plan";
    sqlx::query(statement)
        .bind(user.id)
        .bind(station.network_id)
        .execute(&server.state.pool)
        .await
        .unwrap();
    user
}

/// Returns a user whose 60 kWh car has CCS and Type 2.
async fn create_driver(server: &TestServer) -> TestUser {
    let user = server.create_user().await;
    let vehicle = json!({ "model": "Car", "batteryKwh": 60, "consumptionKwhPer100km": 18, "connectorTypes": ["CCS", "Type2"] });
    user.post("/vehicles", vehicle).await.expect_success();
    user
}

async fn get_own_detail(user: &TestUser, station: &InsertedStation) -> Value {
    user.get(&format!("/stations/{}", station.id))
        .await
        .expect_success()
}

#[tokio::test]
async fn a_subscriber_sees_the_discounted_price_beside_the_list_price() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let user = create_subscriber(&server, &station).await;

    let connector = &get_own_detail(&user, &station).await["chargePoints"][0]["connectors"][0];

    assert_eq!(
        [&connector["pricePerKwh"], &connector["ownPricePerKwh"]],
        [0.5, 0.4]
    );
}

#[tokio::test]
async fn the_nearby_list_shows_the_discounted_price() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let user = create_subscriber(&server, &station).await;

    let body = user
        .get("/stations/nearby?lat=52.09&lon=5.12")
        .await
        .expect_success();

    assert_eq!(body["stations"][0]["pricePerKwh"], 0.4);
}

#[tokio::test]
async fn no_discount_applies_where_the_driver_pays_at_the_station() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12)
        .with_source_kind(SourceKind::Feed)
        .insert(&server)
        .await;
    let user = create_subscriber(&server, &station).await;

    let detail = get_own_detail(&user, &station).await;

    assert_eq!(
        [
            &detail["discount"],
            &detail["chargePoints"][0]["connectors"][0]["ownPricePerKwh"]
        ],
        [&json!(null), &json!(0.5)]
    );
}

#[tokio::test]
async fn the_expected_charge_uses_the_fastest_connector_that_fits_the_car() {
    let server = TestServer::start().await;
    let fixture = StationFixture::new(52.09, 5.12).with_point(Chademo, 100.0, Available);
    let station = fixture
        .with_point(Ccs, 24.0, Available)
        .with_point(Type2, 11.0, Available)
        .insert(&server)
        .await;

    let detail = get_own_detail(&create_driver(&server).await, &station).await;

    assert_eq!(
        detail["expectedCharge"],
        json!({ "minutes": 90, "fromSocPct": 20, "toSocPct": 80, "isForOwnVehicle": true })
    );
}

#[tokio::test]
async fn there_is_no_expected_charge_when_no_connector_fits() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12)
        .with_point(Chademo, 50.0, Available)
        .insert(&server)
        .await;

    let detail = get_own_detail(&create_driver(&server).await, &station).await;

    assert_eq!(detail["expectedCharge"], Value::Null);
}

#[tokio::test]
async fn a_guest_gets_the_expected_charge_of_a_typical_car() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;

    assert_eq!(
        get_detail(&server, station.id).await["expectedCharge"]["isForOwnVehicle"],
        false
    );
}
