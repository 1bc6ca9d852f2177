use ohmward_server::stations::ConnectorType::{Ccs, Type2};
use ohmward_server::stations::PointStatus::Available;
use serde_json::{Value, json};

use super::fixtures::{InsertedStation, StationFixture};
use super::get_detail;
use crate::harness::{TestServer, wait_until};

async fn insert_station(server: &TestServer) -> InsertedStation {
    let fixture = StationFixture::new(52.09, 5.12).with_operator("Voltera B.V.");
    fixture
        .with_point(Ccs, 150.0, Available)
        .with_point(Type2, 22.0, Available)
        .insert(server)
        .await
}

async fn set_dc_price(server: &TestServer, network: &str, per_kwh: &str) -> anyhow::Result<()> {
    server
        .run_command(&[
            "price-lists",
            "set",
            "--network",
            network,
            "--current-type",
            "DC",
            "--per-kwh",
            per_kwh,
        ])
        .await
}

async fn list_prices(server: &TestServer, station: &InsertedStation) -> Value {
    let detail = get_detail(server, station.id).await;
    detail["chargePoints"]
        .as_array()
        .unwrap()
        .iter()
        .map(|point| point["connectors"][0]["pricePerKwh"].clone())
        .collect()
}

#[tokio::test]
async fn a_price_list_replaces_the_tariff_of_its_current_type() {
    let server = TestServer::start().await;
    let station = insert_station(&server).await;

    set_dc_price(&server, "voltera", "0,69").await.unwrap();

    assert_eq!(list_prices(&server, &station).await, json!([0.69, 0.5]));
}

#[tokio::test]
async fn a_new_price_reaches_the_nearby_list() {
    let server = TestServer::start().await;
    insert_station(&server).await;

    set_dc_price(&server, "Voltera", "0.69").await.unwrap();

    wait_until("the list has the price", async || {
        server
            .guest()
            .get("/stations/nearby?lat=52.09&lon=5.12")
            .await
            .body["stations"][0]["pricePerKwh"]
            == 0.69
    })
    .await;
}

#[tokio::test]
async fn removing_a_price_restores_the_tariff() {
    let server = TestServer::start().await;
    let station = insert_station(&server).await;
    set_dc_price(&server, "Voltera", "0.69").await.unwrap();

    server
        .run_command(&[
            "price-lists",
            "remove",
            "--network",
            "Voltera",
            "--current-type",
            "dc",
        ])
        .await
        .unwrap();

    assert_eq!(list_prices(&server, &station).await, json!([0.5, 0.5]));
}

#[tokio::test]
async fn a_price_above_the_limit_is_refused() {
    let server = TestServer::start().await;
    insert_station(&server).await;

    let error = set_dc_price(&server, "Voltera", "69").await.unwrap_err();

    assert!(error.to_string().contains("--per-kwh"), "{error}");
}

#[tokio::test]
async fn an_unknown_network_is_refused() {
    let server = TestServer::start().await;

    let error = set_dc_price(&server, "Nobody", "0.69").await.unwrap_err();

    assert!(error.to_string().contains("Nobody"), "{error}");
}
