use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{Avoid, Maneuver, RoadGraph, Route};

use crate::support::*;

const TOLL_ROAD: Tags = &[("highway", "primary"), ("toll", "yes")];
const CAR_FERRY: Tags = &[
    ("route", "ferry"),
    ("motor_vehicle", "yes"),
    ("duration", "00:05"),
];
const AVOID_TOLLS: Avoid = Avoid {
    tolls: true,
    ferries: false,
};
const AVOID_FERRIES: Avoid = Avoid {
    tolls: false,
    ferries: true,
};

fn drive_east(graph: &RoadGraph, avoid: Avoid) -> Route {
    find_route_with(graph, to_coordinate(WEST).into(), EAST, avoid)
}

/// Two shores, joined by a 1 km way with `crossing_tags`.
fn create_shores(crossing_tags: Tags) -> OsmFixture {
    let mut osm = OsmFixture::new();
    add_road(&mut osm, &[(-500, 0), (0, 0)], STREET);
    add_road(&mut osm, &[(0, 0), (1000, 0)], crossing_tags);
    add_road(&mut osm, &[(1000, 0), (1500, 0)], STREET);
    osm
}

fn build_shores_with_bridge(crossing_tags: Tags) -> RoadGraph {
    let mut osm = create_shores(crossing_tags);
    add_road(
        &mut osm,
        &[(0, 0), (0, 10_000), (1000, 10_000), (1000, 0)],
        STREET,
    );
    osm.build_graph()
}

#[test]
fn takes_a_toll_road_by_default() {
    let route = drive_east(
        &create_shortcut_network(TOLL_ROAD).build_graph(),
        Avoid::default(),
    );

    assert!(route.has_toll && passes_through(&route, SHORTCUT_MIDDLE));
}

#[test]
fn avoids_a_toll_road_on_request() {
    let route = drive_east(
        &create_shortcut_network(TOLL_ROAD).build_graph(),
        AVOID_TOLLS,
    );

    assert!(!route.has_toll && !passes_through(&route, SHORTCUT_MIDDLE));
}

#[test]
fn ignores_a_toll_for_lorries() {
    let graph =
        create_shortcut_network(&[("highway", "primary"), ("toll:hgv", "yes")]).build_graph();

    assert!(passes_through(
        &drive_east(&graph, AVOID_TOLLS),
        SHORTCUT_MIDDLE
    ));
}

#[test]
fn reports_the_true_duration_of_an_unavoidable_toll_road() {
    let graph = create_shores(TOLL_ROAD).build_graph();

    let route = drive_east(&graph, AVOID_TOLLS);

    assert!(route.has_toll);
    assert_eq!(route.travel, drive_east(&graph, Avoid::default()).travel);
}

#[test]
fn reports_the_ferry_distance() {
    let route = drive_east(&build_shores_with_bridge(CAR_FERRY), Avoid::default());

    assert_near(route.travel.ferry_distance_m, 1000.0, 1.0);
    assert_near(route.travel.distance_m, 1800.0, 1.0);
}

#[test]
fn times_a_crossing_by_its_duration_tag_plus_boarding() {
    for duration in ["01:30", "90", "1:30:00", "PT1H30M"] {
        let graph = create_shores(&[("route", "ferry"), ("duration", duration)]).build_graph();

        let route = drive_east(&graph, Avoid::default());

        assert_eq!(route.steps[1].maneuver, Maneuver::Ferry);
        assert_near(route.steps[1].duration_s, 100.0 * 60.0, 1.0);
    }
}

#[test]
fn avoids_a_ferry_on_request() {
    let route = drive_east(&build_shores_with_bridge(CAR_FERRY), AVOID_FERRIES);

    assert_eq!(route.travel.ferry_distance_m, 0.0);
}

#[test]
fn excludes_a_passenger_ferry() {
    let graph =
        build_shores_with_bridge(&[("route", "ferry"), ("foot", "yes"), ("bicycle", "yes")]);

    assert_eq!(
        drive_east(&graph, Avoid::default()).travel.ferry_distance_m,
        0.0
    );
}
