use ohmward_routing::Maneuver::*;
use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{Maneuver, RoadGraph};

use crate::support::*;

fn build_streets(streets: &[(&str, &[Offset])]) -> RoadGraph {
    let mut osm = OsmFixture::new();
    for (name, offsets) in streets {
        add_road(
            &mut osm,
            offsets,
            &[("highway", "residential"), ("name", name)],
        );
    }
    osm.build_graph()
}

fn get_maneuvers(graph: &RoadGraph, from: Offset, to: Offset) -> Vec<Maneuver> {
    list_maneuvers(&find_route(graph, from, to))
}

fn build_crossroads() -> RoadGraph {
    build_streets(&[
        ("North Street", &[(0, -500), (0, 0), (0, 500)]),
        ("East Street", &[(-500, 0), (0, 0), (500, 0)]),
    ])
}

/// An anticlockwise roundabout with arms to the south, east, north and west, and a driveway.
fn build_roundabout() -> RoadGraph {
    let mut osm = OsmFixture::new();
    let ring = [(0, -30), (21, -21), (30, 0), (0, 30), (-30, 0), (0, -30)];
    add_road(
        &mut osm,
        &ring,
        &[("highway", "tertiary"), ("junction", "roundabout")],
    );
    add_road(&mut osm, &[(21, -21), (60, -60)], &[("highway", "service")]);
    for (name, (x, y)) in [
        ("South", (0, -30)),
        ("East", (30, 0)),
        ("North", (0, 30)),
        ("West", (-30, 0)),
    ] {
        add_road(
            &mut osm,
            &[(x, y), (x * 20, y * 20)],
            &[("highway", "tertiary"), ("name", name)],
        );
    }
    osm.build_graph()
}

#[test]
fn announces_turns_by_side() {
    assert_eq!(
        get_maneuvers(&build_crossroads(), (0, -400), (-300, 0)),
        [Depart, TurnLeft, Arrive]
    );
    assert_eq!(
        get_maneuvers(&build_crossroads(), (0, -400), (300, 0)),
        [Depart, TurnRight, Arrive]
    );
}

#[test]
fn says_nothing_when_crossing_straight_on() {
    assert_eq!(
        get_maneuvers(&build_crossroads(), (0, -400), (0, 300)),
        [Depart, Arrive]
    );
}

#[test]
fn a_step_has_the_position_road_and_distance_after_its_maneuver() {
    let route = find_route(&build_crossroads(), (0, -400), (300, 0));

    let step = &route.steps[1];
    assert_near(
        route.geometry[step.point_index].distance_to(to_coordinate((0, 0))),
        0.0,
        0.1,
    );
    assert_eq!(step.road_name.as_deref(), Some("East Street"));
    assert_near(step.distance_m, 300.0, 1.0);
}

#[test]
fn says_nothing_at_a_bend() {
    let graph = build_streets(&[
        ("Bend", &[(0, -500), (0, 0)]),
        ("Bend", &[(0, 0), (500, 0)]),
    ]);

    assert_eq!(get_maneuvers(&graph, (0, -400), (300, 0)), [Depart, Arrive]);
}

#[test]
fn announces_a_turn_that_the_named_road_makes_at_an_intersection() {
    let graph = build_streets(&[
        ("Corner", &[(0, -500), (0, 0), (500, 0)]),
        ("Ahead", &[(0, 0), (0, 500)]),
    ]);

    assert_eq!(
        get_maneuvers(&graph, (0, -400), (300, 0)),
        [Depart, TurnRight, Arrive]
    );
}

#[test]
fn continues_onto_a_road_with_another_name() {
    let graph = build_streets(&[
        ("First", &[(0, -500), (0, 0)]),
        ("Second", &[(0, 0), (0, 500)]),
    ]);

    assert_eq!(
        get_maneuvers(&graph, (0, -400), (0, 300)),
        [Depart, Continue, Arrive]
    );
}

#[test]
fn announces_the_branch_of_a_fork() {
    let graph = build_streets(&[
        ("Stem", &[(0, -500), (0, 0)]),
        ("Left", &[(0, 0), (-100, 500)]),
        ("Right", &[(0, 0), (100, 500)]),
    ]);

    assert_eq!(
        get_maneuvers(&graph, (0, -400), (-80, 400)),
        [Depart, KeepLeft, Arrive]
    );
    assert_eq!(
        get_maneuvers(&graph, (0, -400), (80, 400)),
        [Depart, KeepRight, Arrive]
    );
}

#[test]
fn counts_roundabout_exits_without_driveways() {
    let graph = build_roundabout();

    let exits = [(400, 0), (0, 400), (-400, 0)]
        .map(|to| find_route(&graph, (0, -400), to).steps[1].roundabout_exit);

    assert_eq!(exits, [Some(1), Some(2), Some(3)]);
}

#[test]
fn a_roundabout_is_one_step_that_names_the_exit_road() {
    let route = find_route(&build_roundabout(), (0, -400), (-400, 0));

    assert_eq!(list_maneuvers(&route), [Depart, Roundabout, Arrive]);
    assert_eq!(route.steps[1].road_name.as_deref(), Some("West"));
}

#[test]
fn announces_the_exit_of_a_roundabout_in_which_the_route_starts() {
    assert_eq!(
        get_maneuvers(&build_roundabout(), (15, 15), (-400, 0)),
        [Depart, LeaveRoundabout, Arrive]
    );
}

#[test]
fn two_left_turns_across_a_median_are_one_u_turn() {
    let mut osm = OsmFixture::new();
    let avenue = [
        ("highway", "primary"),
        ("name", "Avenue"),
        ("oneway", "yes"),
    ];
    add_road(
        &mut osm,
        &[
            (0, -500),
            (0, 0),
            (0, 500),
            (-25, 500),
            (-25, 0),
            (-25, -500),
            (0, -500),
        ],
        &avenue,
    );
    add_road(&mut osm, &[(300, 0), (0, 0), (-25, 0), (-300, 0)], STREET);

    assert_eq!(
        get_maneuvers(&osm.build_graph(), (0, -200), (-25, -200)),
        [Depart, UTurn, Arrive]
    );
}

#[test]
fn announces_no_turn_at_the_junction_where_the_route_starts_or_ends() {
    let graph = build_crossroads();

    for offset in [(0, -400), (0, 400), (-400, 0), (400, 0)] {
        assert_eq!(get_maneuvers(&graph, (0, 0), offset), [Depart, Arrive]);
        assert_eq!(get_maneuvers(&graph, offset, (0, 0)), [Depart, Arrive]);
    }
}
