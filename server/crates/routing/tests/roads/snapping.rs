use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{Avoid, Location, Maneuver, RoadGraph, RoadPoint, RoutingError};

use crate::support::*;

fn build_roads(roads: &[&[Offset]]) -> RoadGraph {
    let mut osm = OsmFixture::new();
    for offsets in roads {
        add_road(&mut osm, offsets, STREET);
    }
    osm.build_graph()
}

fn snap_offsets(graph: &RoadGraph, offsets: &[Offset]) -> Result<Vec<RoadPoint>, RoutingError> {
    graph.snap_all(
        &offsets
            .iter()
            .map(|&offset| to_coordinate(offset).into())
            .collect::<Vec<_>>(),
    )
}

#[track_caller]
fn assert_snapped_to(point: &RoadPoint, expected: Offset) {
    assert_near(
        point.road_coordinate.distance_to(to_coordinate(expected)),
        0.0,
        2.0,
    );
}

const MAINLAND: &[Offset] = &[(0, 0), (60_000, 0)];
const ISLAND: &[Offset] = &[(0, 3000), (8000, 3000)];

#[test]
fn snaps_to_the_middle_of_a_long_edge() {
    let points = snap_offsets(&build_roads(&[MAINLAND]), &[(25_000, -900)]).unwrap();

    assert_snapped_to(&points[0], (25_000, 0));
}

#[test]
fn counts_the_access_as_the_straight_distance_times_1_4_at_30_kmh() {
    let graph = build_roads(&[MAINLAND]);

    let on_road = find_route(&graph, (1000, 0), (2000, 0)).travel;
    let off_road = find_route(&graph, (1000, 0), (2000, -10_000)).travel;

    assert_near(off_road.distance_m - on_road.distance_m, 14_000.0, 2.0);
    assert_near(off_road.duration_s - on_road.duration_s, 28.0 * 60.0, 1.0);
}

#[test]
fn leaves_the_access_out_of_the_geometry() {
    let route = find_route(&build_roads(&[MAINLAND]), (1000, 0), (2000, -10_000));

    assert_eq!(
        route.geometry,
        [
            route.origin.road_coordinate,
            route.destination.road_coordinate
        ]
    );
}

#[test]
fn names_the_location_that_is_more_than_15_km_from_a_road() {
    let result = snap_offsets(&build_roads(&[MAINLAND]), &[(0, -14_900), (0, -15_100)]);

    assert_eq!(result, Err(RoutingError::FarFromRoad { location_index: 1 }));
}

#[test]
fn skips_a_small_fragment() {
    let graph = build_roads(&[MAINLAND, &[(1000, 500), (1300, 500)]]);

    let points = snap_offsets(&graph, &[(1000, 500), (1300, 500)]).unwrap();

    assert_snapped_to(&points[0], (1000, 0));
}

#[test]
fn keeps_a_small_network_that_is_far_from_all_others() {
    let graph = build_roads(&[MAINLAND, &[(0, 30_000), (300, 30_000)]]);

    let points = snap_offsets(&graph, &[(100, 30_000)]).unwrap();

    assert_snapped_to(&points[0], (100, 30_000));
}

#[test]
fn routes_within_an_island() {
    let points = snap_offsets(
        &build_roads(&[MAINLAND, ISLAND]),
        &[(1000, 3100), (7000, 3100)],
    )
    .unwrap();

    assert_snapped_to(&points[0], (1000, 3000));
}

#[test]
fn uses_the_component_that_both_ends_share() {
    let other_island: &[Offset] = &[(50_000, 3000), (58_000, 3000)];

    let points = snap_offsets(
        &build_roads(&[MAINLAND, ISLAND, other_island]),
        &[(1000, 3000), (55_000, 3000)],
    )
    .unwrap();

    assert_snapped_to(&points[0], (1000, 0));
    assert_snapped_to(&points[1], (55_000, 0));
}

#[test]
fn reports_ends_that_share_no_component() {
    let graph = build_roads(&[MAINLAND, &[(0, 50_000), (8000, 50_000)]]);

    assert_eq!(
        snap_offsets(&graph, &[(0, 0), (0, 50_000)]),
        Err(RoutingError::NotConnected)
    );
}

#[test]
fn snaps_to_a_given_component() {
    let graph = build_roads(&[MAINLAND, ISLAND]);
    let mainland = snap_offsets(&graph, &[(0, 0)]).unwrap()[0].component;

    let point = graph
        .snap_to_component(to_coordinate((1000, 3000)), mainland)
        .unwrap();

    assert_snapped_to(&point, (1000, 0));
}

#[test]
fn prefers_a_street_to_the_tunnel_below() {
    let mut osm = create_shortcut_network(&[("highway", "primary"), ("tunnel", "yes")]);
    add_road(&mut osm, &[(0, 1500), (500, 60)], STREET);

    let points = snap_offsets(&osm.build_graph(), &[SHORTCUT_MIDDLE]).unwrap();

    assert_snapped_to(&points[0], (500, 60));
}

#[test]
fn a_start_at_a_junction_is_not_forced_into_a_one_way_street() {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), (1000, 0), (1000, 1000), (0, 1000)],
        ONE_WAY_STREET,
    );
    add_road(&mut osm, &[(0, 0), (0, 1000)], STREET);

    let route = find_route(&osm.build_graph(), (0, 0), (0, 300));

    assert_near(route.travel.distance_m, 300.0, 1.0);
}

#[test]
fn departs_in_the_direction_of_the_heading() {
    let graph = build_roads(&[&[(0, 0), (1000, 0)]]);
    let heading_east = Location {
        coordinate: to_coordinate((600, 0)),
        heading: Some(90.0),
    };

    let route = find_route_with(&graph, heading_east, (100, 0), Avoid::default());

    assert_eq!(
        list_maneuvers(&route),
        [Maneuver::Depart, Maneuver::UTurn, Maneuver::Arrive]
    );
    assert_near(route.travel.distance_m, 1300.0, 1.0);
}

#[test]
fn ignores_a_heading_that_no_nearby_road_has() {
    let graph = build_roads(&[&[(0, 0), (1000, 0)]]);
    let heading_north = Location {
        coordinate: to_coordinate((600, 0)),
        heading: Some(0.0),
    };

    let route = find_route_with(&graph, heading_north, (100, 0), Avoid::default());

    assert_near(route.travel.distance_m, 500.0, 1.0);
}
