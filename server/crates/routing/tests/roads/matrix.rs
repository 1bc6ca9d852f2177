use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{Avoid, RoadGraph, Travel};

use crate::support::*;

fn get_travel(graph: &RoadGraph, from: Offset, to: Offset) -> Option<Travel> {
    let [source, target] =
        [from, to].map(|offset| graph.snap_all(&[to_coordinate(offset).into()]).unwrap());
    graph
        .create_matrix(&source, &target, Avoid::default())
        .get(0, 0)
}

/// A clockwise one-way square of 4 km that consists of a single edge.
fn build_one_way_loop() -> RoadGraph {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), (0, 1000), (1000, 1000), (1000, 0), (0, 0)],
        ONE_WAY_STREET,
    );
    add_road(&mut osm, &[(0, 0), (-500, 0)], STREET);
    osm.build_graph()
}

#[test]
fn drives_directly_to_a_target_ahead_on_the_same_edge() {
    assert_near(
        get_travel(&build_one_way_loop(), (0, 200), (0, 700))
            .unwrap()
            .distance_m,
        500.0,
        1.0,
    );
}

#[test]
fn drives_around_to_a_target_behind_on_the_same_one_way_edge() {
    assert_near(
        get_travel(&build_one_way_loop(), (0, 700), (0, 200))
            .unwrap()
            .distance_m,
        3500.0,
        2.0,
    );
}

#[test]
fn a_point_is_no_distance_from_itself() {
    assert_near(
        get_travel(&build_one_way_loop(), (0, 200), (0, 200))
            .unwrap()
            .distance_m,
        0.0,
        0.1,
    );
}

#[test]
fn has_no_travel_between_components() {
    let mut osm = OsmFixture::new();
    add_road(&mut osm, &[(0, 0), (8000, 0)], STREET);
    add_road(&mut osm, &[(0, 5000), (8000, 5000)], STREET);

    assert_eq!(get_travel(&osm.build_graph(), (100, 0), (100, 5000)), None);
}

#[test]
fn routes_on_a_loop_without_junctions() {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), (0, 1000), (1000, 1000), (1000, 0), (0, 0)],
        ONE_WAY_STREET,
    );

    assert_near(
        get_travel(&osm.build_graph(), (0, 700), (0, 200))
            .unwrap()
            .distance_m,
        3500.0,
        2.0,
    );
}
