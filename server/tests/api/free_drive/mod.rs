//! Tests of the `free_drive` module.

use serde_json::{Value, json};

use crate::harness::TestServer;
use crate::stations::get_with_query;
use crate::trips::fixtures::{
    assert_near, create_divided_motorway, create_station, create_station_beside, get_position,
    start_server, start_server_with_roads,
};

const NORTHBOUND: (&str, &str) = ("heading", "0");

/// The car is at km 200 of the motorway.
async fn list_stations_ahead(server: &TestServer, parameters: &[(&str, &str)]) -> Value {
    let (lat, lon) = get_position(200.0, 0.0);
    let (lat, lon) = (lat.to_string(), lon.to_string());
    let mut query = vec![("lat", lat.as_str()), ("lon", lon.as_str())];
    query.extend_from_slice(parameters);
    get_with_query(server, "/stations/ahead", &query)
        .await
        .expect_success()
}

fn collect_ids(entries: &Value) -> Value {
    let entries = entries.as_array().unwrap();
    entries
        .iter()
        .map(|entry| entry["station"]["id"].clone())
        .collect()
}

#[tokio::test]
async fn a_station_ahead_precedes_a_nearer_one_across_the_motorway() {
    let server = start_server_with_roads(create_divided_motorway()).await;
    let across = create_station_beside(200.0, -0.08, 150.0)
        .insert(&server)
        .await;
    let ahead = create_station(212.0, 150.0).insert(&server).await;

    let entries = list_stations_ahead(&server, &[NORTHBOUND]).await;

    assert_eq!(collect_ids(&entries), json!([ahead.id, across.id]));
}

#[tokio::test]
async fn a_station_across_the_motorway_has_its_detour() {
    let server = start_server_with_roads(create_divided_motorway()).await;
    create_station_beside(200.0, -0.08, 150.0)
        .insert(&server)
        .await;

    let entries = list_stations_ahead(&server, &[NORTHBOUND]).await;

    assert_near(&entries[0]["detourKm"], 18.2);
}

#[tokio::test]
async fn a_station_ahead_has_its_road_distance_and_no_detour() {
    let server = start_server().await;
    create_station(212.0, 150.0).insert(&server).await;

    let entries = list_stations_ahead(&server, &[NORTHBOUND]).await;

    assert_near(&entries[0]["roadDistanceKm"], 12.0);
    assert_eq!(entries[0]["detourKm"], Value::Null);
}

#[tokio::test]
async fn without_a_heading_the_nearest_by_road_is_first() {
    let server = start_server().await;
    let north = create_station(212.0, 150.0).insert(&server).await;
    let south = create_station(195.0, 150.0).insert(&server).await;

    let entries = list_stations_ahead(&server, &[]).await;

    assert_eq!(collect_ids(&entries), json!([south.id, north.id]));
}

#[tokio::test]
async fn omits_stations_beyond_30_km() {
    let server = start_server().await;
    let within = create_station(229.0, 150.0).insert(&server).await;
    create_station(231.0, 150.0).insert(&server).await;

    let entries = list_stations_ahead(&server, &[NORTHBOUND]).await;

    assert_eq!(collect_ids(&entries), json!([within.id]));
}

#[tokio::test]
async fn applies_the_filters() {
    let server = start_server().await;
    create_station(205.0, 50.0).insert(&server).await;
    let fast = create_station(212.0, 150.0).insert(&server).await;

    let filters = ("filters", r#"{"minPowerKw":150}"#);
    let entries = list_stations_ahead(&server, &[NORTHBOUND, filters]).await;

    assert_eq!(collect_ids(&entries), json!([fast.id]));
}

#[tokio::test]
async fn refuses_a_heading_that_is_not_a_number() {
    let server = start_server().await;

    let path = "/stations/ahead?lat=48&lon=10&heading=NaN";
    let response = server.guest().get(path).await;

    response.assert_invalid_field("heading");
}
