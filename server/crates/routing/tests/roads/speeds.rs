use ohmward_routing::fixtures::{OsmFixture, Position};
use ohmward_routing::{Avoid, Coordinate, Route};

use crate::support::*;

const FRANCE: Position = (47.0, 2.0);
const ENGLAND: Position = (52.5, -1.0);
const POLAND: Position = (52.0, 19.0);

/// Drives a 1 km road at `start` in the direction of its way. It is a primary road unless `tags` say otherwise.
fn drive_road(start: Position, tags: Tags) -> Route {
    let ends = [start, offset_position(start, (1000, 0))];
    let mut osm = OsmFixture::new();
    osm.add_way(
        &ends,
        &[tags, &[("highway", "primary"), ("oneway", "no")]].concat(),
    );
    let graph = osm.build_graph();
    let points = graph
        .snap_all(&ends.map(|(lat, lon)| Coordinate::new(lat, lon).into()))
        .unwrap();
    graph
        .find_route(&points[0], &points[1], Avoid::default())
        .unwrap()
}

fn get_limit(start: Position, tags: Tags) -> Option<u8> {
    drive_road(start, tags).steps[0].speed_limit_kmh
}

#[test]
fn reads_posted_limits() {
    assert_eq!(get_limit(GERMANY, &[("maxspeed", "70")]), Some(70));
    assert_eq!(get_limit(GERMANY, &[("maxspeed", "60 km/h")]), Some(60));
    assert_eq!(get_limit(ENGLAND, &[("maxspeed", "40 mph")]), Some(64));
    assert_eq!(
        get_limit(GERMANY, &[("maxspeed", "70"), ("maxspeed:forward", "50")]),
        Some(50)
    );
}

#[test]
fn reads_zone_codes() {
    assert_eq!(get_limit(GERMANY, &[("maxspeed", "DE:rural")]), Some(100));
    assert_eq!(
        get_limit(FRANCE, &[("maxspeed:type", "FR:rural")]),
        Some(80)
    );
    assert_eq!(get_limit(GERMANY, &[("zone:maxspeed", "DE:30")]), Some(30));
    assert_eq!(
        get_limit(ENGLAND, &[("maxspeed:type", "GB:nsl_single")]),
        Some(97)
    );
}

#[test]
fn uses_the_motorway_limit_of_the_country() {
    let limits =
        [FRANCE, POLAND, GERMANY].map(|start| get_limit(start, &[("highway", "motorway")]));

    assert_eq!(limits, [Some(130), Some(140), None]);
}

#[test]
fn uses_the_urban_limit_on_a_residential_street() {
    assert_eq!(get_limit(FRANCE, STREET), Some(50));
}

#[test]
fn leaves_the_limit_unknown_where_the_tags_do_not_tell() {
    for maxspeed in ["signals", "0", "fast", "9999"] {
        assert_eq!(
            get_limit(GERMANY, &[("maxspeed", maxspeed)]),
            None,
            "{maxspeed}"
        );
    }
}

#[test]
fn drives_at_80_percent_of_the_limit() {
    assert_near(
        drive_road(GERMANY, &[("maxspeed", "50")]).travel.duration_s,
        90.0,
        0.5,
    );
}

#[test]
fn drives_slowly_on_gravel() {
    assert_near(
        drive_road(GERMANY, &[("maxspeed", "100"), ("surface", "gravel")])
            .travel
            .duration_s,
        120.0,
        0.5,
    );
}

#[test]
fn marks_left_hand_traffic() {
    let sides = [ENGLAND, FRANCE].map(|start| drive_road(start, &[]).steps[0].is_left_hand_traffic);

    assert_eq!(sides, [true, false]);
}

#[test]
fn lists_each_change_of_limit_with_its_point() {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[(0, 0), (500, 0)],
        &[("highway", "primary"), ("maxspeed", "50")],
    );
    add_road(
        &mut osm,
        &[(500, 0), (1000, 0)],
        &[("highway", "primary"), ("maxspeed", "50")],
    );
    add_road(
        &mut osm,
        &[(1000, 0), (1500, 0)],
        &[("highway", "primary"), ("maxspeed", "100")],
    );

    let route = find_route(&osm.build_graph(), (100, 0), (1400, 0));

    let limits: Vec<_> = route
        .speed_limits
        .iter()
        .map(|limit| (limit.point_index, limit.limit_kmh))
        .collect();
    assert_eq!(limits, [(0, Some(50)), (2, Some(100))]);
}
