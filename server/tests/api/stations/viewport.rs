use ohmward_server::stations::ConnectorType::{Ccs, Type2};
use ohmward_server::stations::PointStatus::{Available, Occupied};
use ohmward_server::stations::{Source, SourceStation, upsert_stations};
use serde_json::json;

use super::fixtures::StationFixture;
use super::{EUROPE, collect_field, get_with_query, list_pins};
use crate::harness::{TestServer, wait_until};

#[tokio::test]
async fn returns_only_the_stations_inside_the_bbox() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12)
        .with_name("Inside")
        .insert(&server)
        .await;
    StationFixture::new(52.11, 5.12)
        .with_name("Outside")
        .insert(&server)
        .await;

    let body = server
        .guest()
        .get("/stations?bbox=5.1,52.0,5.2,52.1")
        .await
        .expect_success();

    assert_eq!(
        collect_field(body["stations"].as_array().unwrap(), "name"),
        json!(["Inside"])
    );
}

#[tokio::test]
async fn a_pin_counts_only_matching_points_and_minimum_power_is_inclusive() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12)
        .with_point(Ccs, 150.0, Available)
        .with_point(Ccs, 150.0, Occupied)
        .with_point(Type2, 22.0, Available)
        .insert(&server)
        .await;

    let pins = list_pins(
        &server,
        json!({ "connectorTypes": ["CCS"], "minPowerKw": 150 }),
    )
    .await;

    assert_eq!([&pins[0]["availableCount"], &pins[0]["pointCount"]], [1, 2]);
}

#[tokio::test]
async fn a_pin_shows_the_highest_matching_power() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12)
        .with_point(Ccs, 150.0, Available)
        .with_point(Type2, 22.0, Available)
        .insert(&server)
        .await;

    let pins = list_pins(&server, json!({ "connectorTypes": ["Type2"] })).await;

    assert_eq!(pins[0]["maxPowerKw"], 22.0);
}

#[tokio::test]
async fn all_connector_filters_must_hold_for_one_connector() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12)
        .with_point(Ccs, 150.0, Occupied)
        .with_point(Ccs, 50.0, Available)
        .insert(&server)
        .await;

    let pins = list_pins(
        &server,
        json!({ "connectorTypes": ["CCS"], "minPowerKw": 150, "availableOnly": true }),
    )
    .await;

    assert!(pins.is_empty());
}

#[tokio::test]
async fn highway_only_keeps_highway_stations() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12).insert(&server).await;
    StationFixture::new(52.19, 5.12)
        .with(|station| station.on_highway = true)
        .insert(&server)
        .await;

    let pins = list_pins(&server, json!({ "highwayOnly": true })).await;

    assert_eq!(collect_field(&pins, "onHighway"), json!([true]));
}

#[tokio::test]
async fn hospitality_only_keeps_stations_at_a_hotel() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12).insert(&server).await;
    let hotel = StationFixture::new(52.19, 5.12).with_name("Hotel Lindenhof");
    hotel
        .with(|station| station.facilities = vec!["HOTEL".to_owned()])
        .insert(&server)
        .await;

    let pins = list_pins(&server, json!({ "hospitalityOnly": true })).await;

    assert_eq!(collect_field(&pins, "name"), json!(["Hotel Lindenhof"]));
}

#[tokio::test]
async fn network_ids_keep_the_stations_of_those_networks() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12)
        .with_operator("Ampera")
        .insert(&server)
        .await;
    let station = StationFixture::new(52.19, 5.12)
        .with_operator("Voltera")
        .insert(&server)
        .await;

    let pins = list_pins(&server, json!({ "networkIds": [station.network_id] })).await;

    assert_eq!(collect_field(&pins, "id"), json!([station.id]));
}

#[tokio::test]
async fn a_continent_is_covered_by_at_most_300_markers() {
    let server = TestServer::start().await;
    let stations: Vec<SourceStation> = (0..900)
        .map(|index| StationFixture::new(40.0 + f64::from(index / 30) * 0.7, f64::from(index % 30)))
        .map(|fixture| fixture.with_point(Ccs, 50.0, Available).station)
        .collect();
    let mut connection = server.state.pool.acquire().await.unwrap();
    upsert_stations(
        &mut connection,
        &Source::own_platform(),
        &stations,
        server.state.clock.now(),
    )
    .await
    .unwrap();

    let mut marker_count = 0;
    wait_until("the markers cover all stations", async || {
        let body = get_with_query(&server, "/stations", &[("bbox", EUROPE)])
            .await
            .expect_success();
        let (pins, clusters) = (
            body["stations"].as_array().unwrap(),
            body["clusters"].as_array().unwrap(),
        );
        marker_count = pins.len() + clusters.len();
        pins.len() as u64
            + clusters
                .iter()
                .map(|cluster| cluster["stationCount"].as_u64().unwrap())
                .sum::<u64>()
            == 900
    })
    .await;

    assert!(marker_count <= 300, "{marker_count}");
}

#[tokio::test]
async fn an_invalid_bbox_is_refused() {
    let server = TestServer::start().await;

    for bbox in [
        "",
        "1,2,3",
        "a,b,c,d",
        "NaN,0,1,1",
        "5,53,6,52",
        "6,52,5,53",
        "0,0,181,1",
        "1,2,3,4,5",
    ] {
        get_with_query(&server, "/stations", &[("bbox", bbox)])
            .await
            .assert_invalid_field("bbox");
    }
}

#[tokio::test]
async fn an_invalid_filter_is_refused_by_name() {
    let server = TestServer::start().await;
    let cases = [
        ("{", "filters"),
        (r#"{"minPowerKw":-1}"#, "minPowerKw"),
        (r#"{"highwayOnly":"yes"}"#, "highwayOnly"),
        (r#"{"connectorTypes":["Plug"]}"#, "connectorTypes[0]"),
    ];

    for (filters, field) in cases {
        get_with_query(
            &server,
            "/stations",
            &[("bbox", EUROPE), ("filters", filters)],
        )
        .await
        .assert_invalid_field(field);
    }
}
