use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{Avoid, Location, Maneuver, RoadGraph};

use crate::support::*;

const MOTORWAY: Tags = &[("highway", "motorway"), ("ref", "A 7")];
const SERVICE_ROAD: Tags = &[("highway", "service")];
const EXIT: Offset = (0, 12_000);
/// 40 m from the northbound carriageway, and 60 m from the end of the service road.
const CHARGER: Offset = (40, 11_000);

/// Carriageways at x = 0 (northbound) and x = -30, joined at both ends, with one northbound exit.
fn build_motorway() -> RoadGraph {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), EXIT, (0, 13_000), (0, 20_000)],
        MOTORWAY,
    );
    add_road(&mut osm, &[(-30, 20_000), (-30, 0)], MOTORWAY);
    add_road(&mut osm, &[(0, 20_000), (-30, 20_000)], ONE_WAY_STREET);
    add_road(&mut osm, &[(-30, 0), (0, 0)], ONE_WAY_STREET);
    osm.add_node(
        to_position(EXIT),
        &[("highway", "motorway_junction"), ("ref", "73")],
    );
    let exit_tags = [
        ("highway", "motorway_link"),
        ("oneway", "yes"),
        ("destination", "Kassel;Fulda"),
        ("destination:ref", "B 27"),
    ];
    add_road(&mut osm, &[EXIT, (100, 12_400)], &exit_tags);
    add_road(
        &mut osm,
        &[(100, 12_400), (0, 13_000)],
        &[("highway", "motorway_link"), ("oneway", "yes")],
    );
    add_road(
        &mut osm,
        &[(100, 12_400), (300, 12_400), (300, 11_000), (100, 11_000)],
        SERVICE_ROAD,
    );
    osm.build_graph()
}

#[test]
fn reaches_a_charger_beside_the_motorway_by_the_exit() {
    let route = find_route(&build_motorway(), (0, 10_000), CHARGER);

    // Motorway, slip road, service road, and 60 m of access.
    assert_near(
        route.travel.distance_m,
        2000.0 + 412.0 + 1800.0 + 60.0 * 1.4,
        3.0,
    );
}

#[test]
fn describes_an_exit_by_its_signpost() {
    let route = find_route(&build_motorway(), (0, 10_000), CHARGER);

    let step = &route.steps[1];
    assert_eq!(step.maneuver, Maneuver::ExitRight);
    assert_eq!(step.exit_number.as_deref(), Some("73"));
    assert_eq!(step.destination.as_deref(), Some("Kassel, Fulda"));
    assert_eq!(step.road_number.as_deref(), Some("B 27"));
}

#[test]
fn says_nothing_at_an_exit_that_is_passed() {
    let route = find_route(&build_motorway(), (0, 10_000), (0, 15_000));

    assert_eq!(list_maneuvers(&route), [Maneuver::Depart, Maneuver::Arrive]);
}

#[test]
fn announces_the_ramp_and_the_merge() {
    let route = find_route(&build_motorway(), (250, 12_400), (0, 15_000));

    assert_eq!(
        list_maneuvers(&route),
        [
            Maneuver::Depart,
            Maneuver::RampRight,
            Maneuver::Merge,
            Maneuver::Arrive
        ]
    );
}

#[test]
fn the_heading_selects_the_carriageway() {
    let nearer_to_southbound = Location {
        coordinate: to_coordinate((-20, 10_000)),
        heading: Some(5.0),
    };

    let route = find_route_with(
        &build_motorway(),
        nearer_to_southbound,
        (0, 15_000),
        Avoid::default(),
    );

    assert_near(route.travel.distance_m, 5000.0 + 20.0 * 1.4, 2.0);
}

#[test]
fn a_place_across_the_motorway_costs_the_detour() {
    let route = find_route(&build_motorway(), (0, 10_000), (-80, 10_000));

    assert_near(route.travel.distance_m, 20_030.0 + 50.0 * 1.4, 3.0);
}

#[test]
fn measures_the_distance_from_the_exit_by_road() {
    let exit = build_motorway()
        .find_motorway_exit(to_coordinate(CHARGER))
        .unwrap();

    assert_near(exit.distance_m, 412.0 + 1800.0 + 60.0 * 1.4, 3.0);
    assert_eq!(exit.road_number.as_deref(), Some("A 7"));
}

#[test]
fn finds_no_exit_on_a_network_without_motorways() {
    assert_eq!(
        create_shortcut_network(STREET)
            .build_graph()
            .find_motorway_exit(to_coordinate(WEST)),
        None
    );
}

#[test]
fn uses_the_access_distance_on_a_motorway_without_exits() {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), (0, 30_000)],
        &[("highway", "motorway"), ("oneway", "no")],
    );

    let exit = osm
        .build_graph()
        .find_motorway_exit(to_coordinate((1000, 500)))
        .unwrap();

    assert_near(exit.distance_m, 1400.0, 2.0);
}
