use ohmward_server::stations::ConnectorType::Type2;
use ohmward_server::stations::PointStatus::Available;
use serde_json::json;

use super::fixtures::StationFixture;
use super::{collect_field, get_with_query};
use crate::harness::TestServer;

#[tokio::test]
async fn lists_the_nearest_first_with_their_distance() {
    let server = TestServer::start().await;
    StationFixture::new(52.02, 5.0).insert(&server).await;
    StationFixture::new(51.99, 5.0).insert(&server).await;

    let body = server
        .guest()
        .get("/stations/nearby?lat=52&lon=5")
        .await
        .expect_success();

    assert_eq!(
        collect_field(body["stations"].as_array().unwrap(), "distanceKm"),
        json!([1.112, 2.224])
    );
}

#[tokio::test]
async fn the_total_count_ignores_the_limit_but_not_the_radius() {
    let server = TestServer::start().await;
    for lat in [52.01, 52.02, 52.5] {
        StationFixture::new(lat, 5.0).insert(&server).await;
    }

    let body = server
        .guest()
        .get("/stations/nearby?lat=52&lon=5&radiusKm=5&limit=1")
        .await
        .expect_success();

    assert_eq!(
        (
            body["stations"].as_array().unwrap().len(),
            &body["totalCount"]
        ),
        (1, &json!(2))
    );
}

#[tokio::test]
async fn applies_the_filters() {
    let server = TestServer::start().await;
    StationFixture::new(52.01, 5.0)
        .with_point(Type2, 11.0, Available)
        .insert(&server)
        .await;
    let fast_station = StationFixture::new(52.02, 5.0).insert(&server).await;

    let parameters = [
        ("lat", "52"),
        ("lon", "5"),
        ("filters", r#"{"minPowerKw":50}"#),
    ];
    let body = get_with_query(&server, "/stations/nearby", &parameters)
        .await
        .expect_success();

    assert_eq!(
        collect_field(body["stations"].as_array().unwrap(), "id"),
        json!([fast_station.id])
    );
}

#[tokio::test]
async fn a_position_that_is_not_a_number_is_refused() {
    let server = TestServer::start().await;

    server
        .guest()
        .get("/stations/nearby?lat=NaN&lon=5")
        .await
        .assert_invalid_field("lat");
}

#[tokio::test]
async fn lists_the_networks_that_match_the_query_largest_first() {
    let server = TestServer::start().await;
    for (lat, operator) in [
        (52.0, "Énergie Sud"),
        (52.1, "Nord Energie"),
        (52.2, "Nord Energie"),
        (52.3, "Voltera"),
    ] {
        StationFixture::new(lat, 5.0)
            .with_operator(operator)
            .insert(&server)
            .await;
    }

    let body = server
        .guest()
        .get("/networks?query=energie")
        .await
        .expect_success();

    assert_eq!(
        collect_field(body.as_array().unwrap(), "name"),
        json!(["Nord Energie", "Énergie Sud"])
    );
}
