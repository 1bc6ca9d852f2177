//! A motorway that runs due north, on which a position is its distance from the southern end.

use ohmward_routing::fixtures::OsmFixture;
use ohmward_server::stations::{ConnectorType, PointStatus};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{TestResponse, TestServer};
use crate::stations::fixtures::StationFixture;

const KM_PER_DEGREE: f64 = 111.195;
pub const MOTORWAY_TAGS: &[(&str, &str)] = &[("highway", "motorway"), ("oneway", "no")];

/// Returns the latitude and longitude `north_km` along the motorway and `east_km` beside it.
pub fn get_position(north_km: f64, east_km: f64) -> (f64, f64) {
    let lat = 48.0 + north_km / KM_PER_DEGREE;
    (
        lat,
        10.0 + east_km / (KM_PER_DEGREE * lat.to_radians().cos()),
    )
}

pub fn add_road(osm: &mut OsmFixture, points_km: &[(f64, f64)], tags: &[(&str, &str)]) {
    let positions: Vec<_> = points_km
        .iter()
        .map(|&(north_km, east_km)| get_position(north_km, east_km))
        .collect();
    osm.add_way(&positions, tags);
}

/// 700 km, with a node every 10 km.
pub fn create_motorway() -> OsmFixture {
    let mut osm = OsmFixture::new();
    let points_km: Vec<_> = (0..=70)
        .map(|index| (f64::from(index) * 10.0, 0.0))
        .collect();
    add_road(&mut osm, &points_km, MOTORWAY_TAGS);
    osm
}

/// Two carriageways 80 m apart, with crossings at both ends and at km 195 and km 204.
pub fn create_divided_motorway() -> OsmFixture {
    let mut osm = OsmFixture::new();
    let crossings_km = [0.0, 195.0, 204.0, 400.0];
    let northbound = crossings_km.map(|north_km| (north_km, 0.0));
    let mut southbound = crossings_km.map(|north_km| (north_km, -0.08));
    southbound.reverse();
    add_road(&mut osm, &northbound, &[("highway", "motorway")]);
    add_road(&mut osm, &southbound, &[("highway", "motorway")]);
    for north_km in crossings_km {
        add_road(
            &mut osm,
            &[(north_km, 0.0), (north_km, -0.08)],
            &[("highway", "motorway_link"), ("oneway", "no")],
        );
    }
    osm
}

pub async fn start_server() -> TestServer {
    start_server_with_roads(create_motorway()).await
}

pub async fn start_server_with_roads(osm: OsmFixture) -> TestServer {
    let server = TestServer::start().await;
    server.state.road_network.set_graph(osm.build_graph());
    server
}

/// A station with two available CCS points.
pub fn create_station_beside(north_km: f64, east_km: f64, power_kw: f64) -> StationFixture {
    let (lat, lon) = get_position(north_km, east_km);
    StationFixture::new(lat, lon)
        .with_point(ConnectorType::Ccs, power_kw, PointStatus::Available)
        .with_point(ConnectorType::Ccs, power_kw, PointStatus::Available)
}

pub fn create_station(north_km: f64, power_kw: f64) -> StationFixture {
    create_station_beside(north_km, 0.0, power_kw)
}

pub fn create_place(north_km: f64, east_km: f64) -> Value {
    let (lat, lon) = get_position(north_km, east_km);
    json!({ "lat": lat, "lon": lon })
}

/// A trip from 80 percent in a car that uses 0.3 percent a kilometre, with `overrides` applied.
pub fn create_request(length_km: f64, overrides: Value) -> Value {
    let mut request = json!({
        "origin": create_place(0.0, 0.0),
        "destination": create_place(length_km, 0.0),
        "vehicle": { "batteryKwh": 60, "consumptionKwhPer100km": 18, "connectorTypes": ["Type2", "CCS"] },
        "startSocPct": 80,
    });
    request
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    request
}

pub async fn request_plan(server: &TestServer, length_km: f64, overrides: Value) -> TestResponse {
    server
        .guest()
        .post("/routes", create_request(length_km, overrides))
        .await
}

pub async fn plan_trip(server: &TestServer, length_km: f64, overrides: Value) -> Value {
    request_plan(server, length_km, overrides)
        .await
        .expect_success()
}

pub fn list_stop_ids(plan: &Value) -> Vec<Uuid> {
    let stops = plan["stops"].as_array().unwrap();
    stops
        .iter()
        .map(|stop| stop["stationId"].as_str().unwrap().parse().unwrap())
        .collect()
}

/// Allows for the difference between the fixture's flat distances and those on the globe.
#[track_caller]
pub fn assert_near(actual: &Value, expected: f64) {
    let difference = (actual.as_f64().unwrap() - expected).abs();
    assert!(difference < 0.3, "expected {expected}, got {actual}");
}
