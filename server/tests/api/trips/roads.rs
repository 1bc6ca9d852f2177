use ohmward_routing::fixtures::OsmFixture;
use serde_json::json;

use super::fixtures::*;

const SERVICE_TAGS: &[(&str, &str)] = &[("highway", "service")];
const FERRY_TAGS: &[(&str, &str)] = &[("route", "ferry"), ("motorcar", "yes")];
const TOLL_TAGS: &[(&str, &str)] = &[("highway", "motorway"), ("oneway", "no"), ("toll", "yes")];

#[tokio::test]
async fn prefers_a_station_ahead_to_one_across_the_motorway() {
    let server = start_server_with_roads(create_divided_motorway()).await;
    create_station_beside(200.0, -0.08, 150.0)
        .insert(&server)
        .await;
    let ahead = create_station(212.0, 150.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 399.0, json!({})).await),
        [ahead.id]
    );
}

#[tokio::test]
async fn a_station_across_the_motorway_costs_its_real_detour() {
    let server = start_server_with_roads(create_divided_motorway()).await;
    create_station_beside(200.0, -0.08, 150.0)
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 399.0, json!({})).await;

    assert_near(&plan["stops"][0]["detourKm"], 18.2);
}

#[tokio::test]
async fn counts_the_energy_of_the_service_road_to_a_station_beside_the_motorway() {
    let mut osm = create_motorway();
    add_road(
        &mut osm,
        &[(210.0, 0.0), (210.0, 0.04), (199.9, 0.04)],
        SERVICE_TAGS,
    );
    let server = start_server_with_roads(osm).await;
    create_station_beside(200.0, 0.04, 150.0)
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 400.0, json!({})).await;

    assert_near(&plan["stops"][0]["distanceFromStartKm"], 220.0);
    assert_near(&plan["stops"][0]["arrivalSocPct"], 14.0);
}

#[tokio::test]
async fn the_way_to_a_station_off_the_known_roads_counts_140_percent_of_its_straight_distance() {
    let server = start_server().await;
    create_station_beside(200.0, 5.0, 150.0)
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 400.0, json!({})).await;

    assert_near(&plan["legs"][0]["destinationAccess"]["distanceKm"], 7.0);
    assert_near(&plan["distanceKm"], 414.0);
}

#[tokio::test]
async fn leaves_the_direct_route_when_it_has_no_charger() {
    let mut osm = create_motorway();
    add_road(
        &mut osm,
        &[(10.0, 0.0), (200.0, 70.0), (390.0, 0.0)],
        MOTORWAY_TAGS,
    );
    let server = start_server_with_roads(osm).await;
    let station = create_station_beside(200.0, 70.0, 150.0)
        .insert(&server)
        .await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [station.id]
    );
}

#[tokio::test]
async fn drives_back_to_a_station_when_none_ahead_is_in_reach() {
    let server = start_server().await;
    let behind = create_station(5.0, 150.0).insert(&server).await;

    let plan = plan_trip(
        &server,
        200.0,
        json!({ "origin": create_place(10.0, 0.0), "startSocPct": 13 }),
    )
    .await;

    assert_eq!(list_stop_ids(&plan), [behind.id]);
}

#[tokio::test]
async fn a_ferry_uses_no_energy() {
    let mut osm = OsmFixture::new();
    add_road(&mut osm, &[(0.0, 0.0), (50.0, 0.0)], MOTORWAY_TAGS);
    add_road(&mut osm, &[(50.0, 0.0), (350.0, 0.0)], FERRY_TAGS);
    add_road(&mut osm, &[(350.0, 0.0), (400.0, 0.0)], MOTORWAY_TAGS);
    let server = start_server_with_roads(osm).await;

    assert_near(
        &plan_trip(&server, 400.0, json!({})).await["arrivalSocPct"],
        50.0,
    );
}

#[tokio::test]
async fn avoids_a_toll_road_on_request() {
    let mut osm = OsmFixture::new();
    add_road(&mut osm, &[(0.0, 0.0), (10.0, 0.0)], MOTORWAY_TAGS);
    add_road(&mut osm, &[(10.0, 0.0), (90.0, 0.0)], TOLL_TAGS);
    add_road(
        &mut osm,
        &[(10.0, 0.0), (50.0, 30.0), (90.0, 0.0), (100.0, 0.0)],
        MOTORWAY_TAGS,
    );
    let server = start_server_with_roads(osm).await;

    assert_eq!(
        plan_trip(&server, 100.0, json!({})).await["legs"][0]["hasToll"],
        true
    );
    assert_eq!(
        plan_trip(&server, 100.0, json!({ "avoidTolls": true })).await["legs"][0]["hasToll"],
        false
    );
}

#[tokio::test]
async fn avoids_a_ferry_on_request() {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[
            (0.0, 0.0),
            (10.0, 0.0),
            (10.0, 60.0),
            (15.0, 60.0),
            (15.0, 0.0),
            (25.0, 0.0),
        ],
        MOTORWAY_TAGS,
    );
    add_road(&mut osm, &[(10.0, 0.0), (15.0, 0.0)], FERRY_TAGS);
    let server = start_server_with_roads(osm).await;

    let default_plan = plan_trip(&server, 25.0, json!({})).await;
    let plan = plan_trip(&server, 25.0, json!({ "avoidFerries": true })).await;

    assert_near(&default_plan["legs"][0]["ferryDistanceKm"], 5.0);
    assert_eq!(plan["legs"][0]["ferryDistanceKm"], 0.0);
}

/// The motorway, and a toll road beside it from km 190 to km 210 that passes 5 km east of km 200.
fn create_motorway_beside_toll_road() -> OsmFixture {
    let mut osm = create_motorway();
    add_road(
        &mut osm,
        &[(190.0, 0.0), (200.0, 5.0), (210.0, 0.0)],
        TOLL_TAGS,
    );
    osm
}

#[tokio::test]
async fn prefers_a_slower_station_to_one_on_an_avoided_road() {
    let server = start_server_with_roads(create_motorway_beside_toll_road()).await;
    create_station_beside(200.0, 5.0, 150.0)
        .insert(&server)
        .await;
    let toll_free = create_station(220.0, 50.0).insert(&server).await;

    let plan = plan_trip(&server, 400.0, json!({ "avoidTolls": true })).await;

    assert_eq!(list_stop_ids(&plan), [toll_free.id]);
}

#[tokio::test]
async fn stops_on_an_avoided_road_when_there_is_no_other_station() {
    let server = start_server_with_roads(create_motorway_beside_toll_road()).await;
    let station = create_station_beside(200.0, 5.0, 150.0)
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 400.0, json!({ "avoidTolls": true })).await;

    assert_eq!(list_stop_ids(&plan), [station.id]);
}

#[tokio::test]
async fn takes_a_longer_road_whose_charger_saves_more_time() {
    let mut osm = create_motorway();
    add_road(
        &mut osm,
        &[(10.0, 0.0), (200.0, 40.0), (390.0, 0.0)],
        MOTORWAY_TAGS,
    );
    let server = start_server_with_roads(osm).await;
    create_station(200.0, 50.0).insert(&server).await;
    let faster = create_station_beside(200.0, 40.0, 150.0)
        .insert(&server)
        .await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [faster.id]
    );
}
