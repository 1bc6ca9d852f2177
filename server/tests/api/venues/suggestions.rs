use serde_json::{Value, json};

use super::move_north;
use crate::harness::TestServer;
use crate::places::fixtures::{BERLIN, create_map, import_map};
use crate::stations::fixtures::StationFixture;

/// 12:00 on a Wednesday in Berlin.
const NOON: &str = "2027-01-13T11:00:00Z";

type Tags<'a> = &'a [(&'a str, &'a str)];

fn create_cafe<'a>(name: &'a str, hours: &'a str) -> [(&'a str, &'a str); 3] {
    [
        ("amenity", "cafe"),
        ("name", name),
        ("opening_hours", hours),
    ]
}

/// Imports each place at its distance from the station, and lists the suggestions at noon.
async fn list_suggestions(places: &[(f64, Tags<'_>)], charge_minutes: u32) -> Vec<Value> {
    let server = TestServer::start().await;
    server.set_clock(NOON.parse().unwrap());
    let mut map = create_map();
    for &(distance_m, tags) in places {
        map.add_node(move_north(distance_m), tags);
    }
    import_map(&server, &map).await;
    let station = StationFixture::new(BERLIN.0, BERLIN.1)
        .insert(&server)
        .await;

    let path = format!(
        "/stations/{}/stop-suggestions?chargeMinutes={charge_minutes}",
        station.id
    );
    serde_json::from_value(server.guest().get(&path).await.expect_success()).unwrap()
}

fn get_values<'a>(suggestions: &'a [Value], field: &str) -> Vec<&'a Value> {
    suggestions
        .iter()
        .map(|suggestion| &suggestion[field])
        .collect()
}

#[tokio::test]
async fn gives_walking_time_and_local_closing_time() {
    let suggestions =
        list_suggestions(&[(290.0, &create_cafe("Domblick", "08:00-22:00"))], 24).await;

    let cafe = &suggestions[0];
    let fields = json!([
        cafe["kind"],
        cafe["walkMinutes"],
        cafe["openingStatus"]["nextChangeLocalTime"]
    ]);
    assert_eq!(fields, json!(["coffee", 10, "22:00"]));
}

#[tokio::test]
async fn omits_place_whose_walk_exceeds_charge_time() {
    let places: [(f64, Tags); 2] = [
        (290.0, &[("leisure", "park")]),
        (310.0, &[("amenity", "toilets")]),
    ];

    let suggestions = list_suggestions(&places, 10).await;

    assert_eq!(get_values(&suggestions, "kind"), ["park"]);
}

#[tokio::test]
async fn takes_nearest_open_place_of_a_kind() {
    let places: [(f64, Tags); 3] = [
        (100.0, &create_cafe("Closed", "18:00-23:00")),
        (200.0, &create_cafe("Near", "24/7")),
        (300.0, &create_cafe("Far", "24/7")),
    ];

    assert_eq!(
        get_values(&list_suggestions(&places, 30).await, "name"),
        ["Near"]
    );
}

#[tokio::test]
async fn omits_place_that_closes_during_walk() {
    let suggestions =
        list_suggestions(&[(300.0, &create_cafe("Domblick", "08:00-12:03"))], 30).await;

    assert!(suggestions.is_empty());
}

#[tokio::test]
async fn omits_business_without_readable_hours() {
    let places: [(f64, Tags); 2] = [
        (100.0, &[("amenity", "cafe"), ("name", "No hours")]),
        (200.0, &create_cafe("Free text", "sometimes")),
    ];

    assert!(list_suggestions(&places, 30).await.is_empty());
}

#[tokio::test]
async fn lists_host_first() {
    let places: [(f64, Tags); 2] = [
        (5.0, &[("amenity", "toilets")]),
        (35.0, &create_cafe("Domblick", "24/7")),
    ];

    assert_eq!(
        get_values(&list_suggestions(&places, 30).await, "isHost"),
        [true, false]
    );
}

#[tokio::test]
async fn rejects_negative_charge_time() {
    let server = TestServer::start().await;
    let station = StationFixture::new(BERLIN.0, BERLIN.1)
        .insert(&server)
        .await;

    let path = format!("/stations/{}/stop-suggestions?chargeMinutes=-1", station.id);

    server
        .guest()
        .get(&path)
        .await
        .assert_invalid_field("chargeMinutes");
}
