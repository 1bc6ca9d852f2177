use ohmward_routing::fixtures::OsmFixture;
use serde_json::{Value, json};

use super::{create_request, create_streets};
use crate::harness::{TestResponse, TestServer};

/// Sends the default request with `changes` applied.
async fn request_directions(server: &TestServer, changes: Value) -> TestResponse {
    let mut request = create_request();
    request
        .as_object_mut()
        .unwrap()
        .extend(changes.as_object().unwrap().clone());
    server.guest().post("/directions", request).await
}

async fn start_server(osm: &OsmFixture) -> TestServer {
    let server = TestServer::start().await;
    server.state.road_network.set_graph(osm.build_graph());
    server
}

#[tokio::test]
async fn returns_the_distance_duration_and_polyline() {
    let server = start_server(&create_streets("Noordweg")).await;

    let body = request_directions(&server, json!({}))
        .await
        .expect_success();

    let expected_polyline = polyline::encode_coordinates(
        [(5.0, 52.0), (5.0, 52.01), (5.02, 52.01)].map(geo::Coord::from),
        5,
    );
    assert_eq!(body["distanceKm"], 2.481);
    assert_eq!(body["durationMin"], 4.11);
    assert_eq!(body["polyline"], expected_polyline.unwrap());
}

#[tokio::test]
async fn describes_each_step() {
    let server = start_server(&create_streets("Noordweg")).await;

    let body = request_directions(&server, json!({}))
        .await
        .expect_success();

    let expected_step = json!({
        "maneuver": "turn_right",
        "pointIndex": 1,
        "location": { "lat": 52.01, "lon": 5.0 },
        "distanceKm": 1.369,
        "durationMin": 1.33,
        "roadName": "Oostweg",
        "roadNumber": "N228",
        "exitNumber": null,
        "destination": null,
        "roundaboutExit": null,
        "speedLimitKmh": 80,
        "isLeftHandTraffic": false,
    });
    assert_eq!(body["steps"][1], expected_step);
}

#[tokio::test]
async fn reports_the_access_to_a_destination_off_the_road() {
    let server = start_server(&create_streets("Noordweg")).await;

    let body = request_directions(
        &server,
        json!({ "destination": { "lat": 52.11, "lon": 5.0 } }),
    )
    .await
    .expect_success();

    let expected_access = json!({
        "location": { "lat": 52.11, "lon": 5.0 },
        "roadLocation": { "lat": 52.02, "lon": 5.0 },
        "distanceKm": 14.011,
        "durationMin": 28.02,
    });
    assert_eq!(body["destinationAccess"], expected_access);
}

#[tokio::test]
async fn routes_a_long_trip() {
    let mut osm = OsmFixture::new();
    osm.add_way(
        &[(52.0, 5.0), (51.0, 5.0)],
        &[("highway", "motorway"), ("oneway", "no")],
    );
    let server = start_server(&osm).await;

    let body = request_directions(
        &server,
        json!({ "destination": { "lat": 51.0, "lon": 5.0 } }),
    )
    .await
    .expect_success();

    assert_eq!(body["distanceKm"], 111.195);
}

#[tokio::test]
async fn departs_in_the_direction_of_the_heading() {
    let server = start_server(&create_streets("Noordweg")).await;

    let body = request_directions(
        &server,
        json!({ "origin": { "lat": 52.005, "lon": 5.0 }, "heading": 180 }),
    )
    .await
    .expect_success();

    assert_eq!(body["steps"][1]["maneuver"], "u_turn");
}

#[tokio::test]
async fn avoids_tolls_on_request() {
    let mut osm = create_streets("Noordweg");
    osm.add_way(&[(52.0, 4.99), (52.0, 5.0)], &[("highway", "residential")]);
    osm.add_way(
        &[(52.0, 5.0), (52.01, 5.02)],
        &[("highway", "trunk"), ("toll", "yes")],
    );
    let server = start_server(&osm).await;
    let origin = json!({ "lat": 52.0, "lon": 4.995 });

    let fastest = request_directions(&server, json!({ "origin": origin }))
        .await
        .expect_success();
    let toll_free = request_directions(&server, json!({ "origin": origin, "avoidTolls": true }))
        .await
        .expect_success();

    assert_eq!([&fastest["hasToll"], &toll_free["hasToll"]], [true, false]);
}

#[tokio::test]
async fn names_the_end_that_is_far_from_every_road() {
    let server = start_server(&create_streets("Noordweg")).await;

    let response =
        request_directions(&server, json!({ "destination": { "lat": 90, "lon": 180 } })).await;

    response.assert_error(422, "no_road_nearby");
    response.assert_invalid_field("destination");
}

#[tokio::test]
async fn reports_ends_that_no_road_connects() {
    let mut osm = create_streets("Noordweg");
    osm.add_way(&[(53.0, 5.0), (53.1, 5.0)], &[("highway", "primary")]);
    let server = start_server(&osm).await;

    let response = request_directions(
        &server,
        json!({ "destination": { "lat": 53.0, "lon": 5.0 } }),
    )
    .await;

    response.assert_error(422, "no_route");
}

#[tokio::test]
async fn names_an_invalid_field() {
    let server = start_server(&create_streets("Noordweg")).await;

    for (changes, field) in [
        (json!({ "origin": { "lat": 91, "lon": 5 } }), "origin.lat"),
        (json!({ "destination": { "lat": 52 } }), "destination.lon"),
        (json!({ "heading": -1 }), "heading"),
        (json!({ "avoidFerries": "yes" }), "avoidFerries"),
    ] {
        request_directions(&server, changes)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn answers_503_without_a_graph() {
    let server = TestServer::start().await;

    request_directions(&server, json!({}))
        .await
        .assert_error(503, "road_graph_unavailable");
}
