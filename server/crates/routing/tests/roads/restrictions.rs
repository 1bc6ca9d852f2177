use ohmward_routing::fixtures::{Member, OsmFixture};

use crate::support::*;

/// Streets that form the sides of a 2 by 2 grid of 500 m blocks, one way for each side.
struct Grid {
    osm: OsmFixture,
    ways: Vec<([Offset; 2], i64)>,
}

impl Grid {
    fn new() -> Self {
        let mut osm = OsmFixture::new();
        let mut ways = Vec::new();
        for line in [-500, 0, 500] {
            for start in [-500, 0] {
                for ends in [
                    [(start, line), (start + 500, line)],
                    [(line, start), (line, start + 500)],
                ] {
                    ways.push((ends, add_road(&mut osm, &ends, STREET)));
                }
            }
        }
        Self { osm, ways }
    }

    /// Restricts the path along `corners`: three give a via node, more give via ways.
    fn add_restriction(mut self, corners: &[Offset], tags: Tags) -> Self {
        let ways: Vec<Member> = corners
            .windows(2)
            .map(|side| {
                Member::Way(
                    self.ways
                        .iter()
                        .find(|(ends, _)| side.iter().all(|corner| ends.contains(corner)))
                        .unwrap()
                        .1,
                )
            })
            .collect();
        let mut members = vec![("from", ways[0]), ("to", ways[ways.len() - 1])];
        members.extend(ways[1..ways.len() - 1].iter().map(|&way| ("via", way)));
        if ways.len() == 2 {
            members.push(("via", Member::Node(to_position(corners[1]))));
        }
        self.osm
            .add_relation(&members, &[tags, &[("type", "restriction")]].concat());
        self
    }

    fn get_distance_m(&self, from: Offset, to: Offset) -> f64 {
        find_route(&self.osm.build_graph(), from, to)
            .travel
            .distance_m
    }
}

const LEFT_TURN: [Offset; 3] = [(0, -500), (0, 0), (-500, 0)];
const SOUTH_OF_CENTRE: Offset = (0, -100);
const WEST_OF_CENTRE: Offset = (-100, 0);

fn is_left_turn_allowed(tags: Tags) -> bool {
    Grid::new()
        .add_restriction(&LEFT_TURN, tags)
        .get_distance_m(SOUTH_OF_CENTRE, WEST_OF_CENTRE)
        < 201.0
}

#[test]
fn obeys_a_prohibited_turn() {
    assert!(!is_left_turn_allowed(&[("restriction", "no_left_turn")]));
    assert!(!is_left_turn_allowed(&[(
        "restriction:motorcar",
        "no_left_turn"
    )]));
}

#[test]
fn allows_the_reverse_of_a_prohibited_turn() {
    let grid = Grid::new().add_restriction(&LEFT_TURN, &[("restriction", "no_left_turn")]);

    assert_near(
        grid.get_distance_m(WEST_OF_CENTRE, SOUTH_OF_CENTRE),
        200.0,
        1.0,
    );
}

#[test]
fn ignores_restrictions_for_other_vehicles() {
    assert!(is_left_turn_allowed(&[("restriction:hgv", "no_left_turn")]));
    assert!(is_left_turn_allowed(&[
        ("restriction", "no_left_turn"),
        ("except", "bicycle; motorcar")
    ]));
    assert!(is_left_turn_allowed(&[(
        "restriction:conditional",
        "no_left_turn @ (weight>7.5)"
    )]));
}

#[test]
fn obeys_a_restriction_for_some_hours_at_all_hours() {
    assert!(!is_left_turn_allowed(&[(
        "restriction:conditional",
        "no_left_turn @ (Mo-Fr 07:00-09:00)"
    )]));
}

#[test]
fn a_mandatory_turn_forbids_the_others() {
    let grid = Grid::new().add_restriction(&LEFT_TURN, &[("restriction", "only_left_turn")]);

    assert_near(
        grid.get_distance_m(SOUTH_OF_CENTRE, WEST_OF_CENTRE),
        200.0,
        1.0,
    );
    assert!(grid.get_distance_m(SOUTH_OF_CENTRE, (0, 100)) > 1000.0);
    assert!(grid.get_distance_m(SOUTH_OF_CENTRE, (100, 0)) > 1000.0);
}

const VIA_WAY_PATH: [Offset; 4] = [(0, -500), (0, 0), (500, 0), (500, -500)];

#[test]
fn obeys_a_via_way_restriction() {
    let grid = Grid::new().add_restriction(&VIA_WAY_PATH, &[("restriction", "no_u_turn")]);

    assert_near(
        grid.get_distance_m(SOUTH_OF_CENTRE, (500, -100)),
        1300.0,
        1.0,
    );
}

#[test]
fn a_via_way_restriction_does_not_bind_traffic_from_elsewhere() {
    let grid = Grid::new().add_restriction(&VIA_WAY_PATH, &[("restriction", "no_u_turn")]);

    assert_near(grid.get_distance_m(WEST_OF_CENTRE, (500, -100)), 700.0, 1.0);
}

#[test]
fn reaches_a_destination_on_the_via_way() {
    let grid = Grid::new().add_restriction(&VIA_WAY_PATH, &[("restriction", "no_u_turn")]);

    assert_near(grid.get_distance_m(SOUTH_OF_CENTRE, (300, 0)), 400.0, 1.0);
}

#[test]
fn a_mandatory_via_way_path_forbids_leaving_it() {
    let grid = Grid::new().add_restriction(&VIA_WAY_PATH, &[("restriction", "only_u_turn")]);

    assert_near(
        grid.get_distance_m(SOUTH_OF_CENTRE, (500, -100)),
        700.0,
        1.0,
    );
    assert!(grid.get_distance_m(SOUTH_OF_CENTRE, (500, 100)) > 1000.0);
}

#[test]
fn obeys_a_restriction_with_two_via_ways() {
    let path = [(-500, -500), (-500, 0), (0, 0), (500, 0), (500, -500)];
    let grid = Grid::new().add_restriction(&path, &[("restriction", "no_u_turn")]);

    assert!(grid.get_distance_m((-500, -100), (500, -100)) > 1700.0);
}

#[test]
fn ignores_a_restriction_whose_member_is_outside_the_extract() {
    let mut grid = Grid::new();
    let from_way = grid
        .ways
        .iter()
        .find(|(ends, _)| ends == &[(0, -500), (0, 0)])
        .unwrap()
        .1;
    let members = [
        ("from", Member::Way(from_way)),
        ("via", Member::Node(to_position((0, 0)))),
        ("to", Member::Way(999)),
    ];
    grid.osm.add_relation(
        &members,
        &[("type", "restriction"), ("restriction", "only_straight_on")],
    );

    assert_near(
        grid.get_distance_m(SOUTH_OF_CENTRE, WEST_OF_CENTRE),
        200.0,
        1.0,
    );
}
