use crate::support::*;

/// Whether the shortcut is driven eastward and westward. It is a residential street unless `tags` say otherwise.
fn get_driven_directions(tags: Tags) -> [bool; 2] {
    let graph = create_shortcut_network(&[tags, STREET].concat()).build_graph();
    [(WEST, EAST), (EAST, WEST)]
        .map(|(from, to)| passes_through(&find_route(&graph, from, to), SHORTCUT_MIDDLE))
}

fn is_node_passable(tags: Tags) -> bool {
    let mut osm = create_shortcut_network(STREET);
    osm.add_node(to_position(SHORTCUT_MIDDLE), tags);
    passes_through(&find_route(&osm.build_graph(), WEST, EAST), SHORTCUT_MIDDLE)
}

#[test]
fn drives_an_untagged_street_in_both_directions() {
    assert_eq!(get_driven_directions(&[]), [true, true]);
}

#[test]
fn excludes_ways_that_are_not_for_cars() {
    for highway in [
        "footway",
        "cycleway",
        "pedestrian",
        "track",
        "busway",
        "construction",
    ] {
        assert_eq!(
            get_driven_directions(&[("highway", highway)]),
            [false, false],
            "{highway}"
        );
    }
}

#[test]
fn excludes_ways_whose_access_tags_forbid_cars() {
    for tag in [
        ("access", "private"),
        ("vehicle", "no"),
        ("motor_vehicle", "agricultural;forestry"),
        ("motorcar", "no"),
    ] {
        assert_eq!(get_driven_directions(&[tag]), [false, false], "{tag:?}");
    }
}

#[test]
fn prefers_the_most_specific_access_tag() {
    assert_eq!(
        get_driven_directions(&[("access", "no"), ("motorcar", "yes")]),
        [true, true]
    );
    assert_eq!(
        get_driven_directions(&[("access", "yes"), ("motor_vehicle", "no")]),
        [false, false]
    );
}

#[test]
fn applies_access_tags_for_one_direction() {
    assert_eq!(
        get_driven_directions(&[("motor_vehicle:forward", "no")]),
        [false, true]
    );
}

#[test]
fn follows_one_way_tags() {
    assert_eq!(get_driven_directions(&[("oneway", "yes")]), [true, false]);
    assert_eq!(get_driven_directions(&[("oneway", "-1")]), [false, true]);
    assert_eq!(
        get_driven_directions(&[("oneway", "reversible")]),
        [false, false]
    );
}

#[test]
fn treats_motorways_and_roundabouts_as_one_way_by_default() {
    assert_eq!(
        get_driven_directions(&[("highway", "motorway")]),
        [true, false]
    );
    assert_eq!(
        get_driven_directions(&[("junction", "roundabout")]),
        [true, false]
    );
    assert_eq!(
        get_driven_directions(&[("highway", "motorway"), ("oneway", "no")]),
        [true, true]
    );
}

#[test]
fn keeps_through_traffic_off_a_destination_only_street() {
    assert_eq!(
        get_driven_directions(&[("motor_vehicle", "destination")]),
        [false, false]
    );
}

#[test]
fn reaches_a_destination_on_a_destination_only_street() {
    let graph = create_shortcut_network(&[("highway", "residential"), ("access", "destination")])
        .build_graph();

    let route = find_route(&graph, WEST, (600, 0));

    assert_near(route.travel.distance_m, 1000.0, 1.0);
}

#[test]
fn stops_at_barriers() {
    assert!(!is_node_passable(&[("barrier", "bollard")]));
    assert!(!is_node_passable(&[
        ("barrier", "gate"),
        ("access", "private")
    ]));
    assert!(!is_node_passable(&[("barrier", "gate"), ("locked", "yes")]));
}

#[test]
fn passes_open_barriers() {
    assert!(is_node_passable(&[("barrier", "gate")]));
    assert!(is_node_passable(&[("barrier", "toll_booth")]));
    assert!(is_node_passable(&[
        ("barrier", "bollard"),
        ("motor_vehicle", "yes")
    ]));
}

#[test]
fn drives_up_to_a_barrier_from_the_correct_side() {
    let mut osm = create_shortcut_network(STREET);
    osm.add_node(to_position(SHORTCUT_MIDDLE), &[("barrier", "bollard")]);

    let route = find_route(&osm.build_graph(), WEST, (600, 0));

    assert_near(route.travel.distance_m, 4800.0, 2.0);
}
