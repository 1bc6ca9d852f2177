use ohmward_routing::fixtures::{OsmFixture, Position};
use ohmward_routing::{Avoid, Coordinate, Location, Maneuver, RoadGraph, Route};

/// Metres east and north of [`GERMANY`].
pub type Offset = (i32, i32);
pub type Tags<'a> = &'a [(&'a str, &'a str)];

pub const GERMANY: Position = (51.0, 10.0);
pub const STREET: Tags = &[("highway", "residential")];
pub const ONE_WAY_STREET: Tags = &[("highway", "residential"), ("oneway", "yes")];

const METRES_PER_DEGREE: f64 = 111_195.0;

pub fn offset_position((lat, lon): Position, (east_m, north_m): Offset) -> Position {
    (
        lat + f64::from(north_m) / METRES_PER_DEGREE,
        lon + f64::from(east_m) / METRES_PER_DEGREE / lat.to_radians().cos(),
    )
}

pub fn to_position(offset: Offset) -> Position {
    offset_position(GERMANY, offset)
}

pub fn to_coordinate(offset: Offset) -> Coordinate {
    let (lat, lon) = to_position(offset);
    Coordinate::new(lat, lon)
}

pub fn add_road(osm: &mut OsmFixture, offsets: &[Offset], tags: Tags) -> i64 {
    osm.add_way(
        &offsets.iter().copied().map(to_position).collect::<Vec<_>>(),
        tags,
    )
}

pub fn find_route(graph: &RoadGraph, from: Offset, to: Offset) -> Route {
    find_route_with(graph, to_coordinate(from).into(), to, Avoid::default())
}

pub fn find_route_with(graph: &RoadGraph, from: Location, to: Offset, avoid: Avoid) -> Route {
    let points = graph.snap_all(&[from, to_coordinate(to).into()]).unwrap();
    graph.find_route(&points[0], &points[1], avoid).unwrap()
}

pub fn passes_through(route: &Route, offset: Offset) -> bool {
    route
        .geometry
        .iter()
        .any(|point| point.distance_to(to_coordinate(offset)) < 1.0)
}

pub fn list_maneuvers(route: &Route) -> Vec<Maneuver> {
    route.steps.iter().map(|step| step.maneuver).collect()
}

#[track_caller]
pub fn assert_near(actual: f64, expected: f64, tolerance: f64) {
    assert!(
        (actual - expected).abs() <= tolerance,
        "expected {expected} ± {tolerance}, got {actual}"
    );
}

pub const WEST: Offset = (-400, 0);
pub const EAST: Offset = (1400, 0);
pub const SHORTCUT_MIDDLE: Offset = (500, 0);

/// [`WEST`] and [`EAST`], joined by a 1 km eastward way with `shortcut_tags` and by a 4 km street.
pub fn create_shortcut_network(shortcut_tags: Tags) -> OsmFixture {
    let mut osm = OsmFixture::new();
    add_road(
        &mut osm,
        &[
            (-500, 0),
            (0, 0),
            (0, 1500),
            (1000, 1500),
            (1000, 0),
            (1500, 0),
        ],
        STREET,
    );
    add_road(
        &mut osm,
        &[(0, 0), SHORTCUT_MIDDLE, (1000, 0)],
        shortcut_tags,
    );
    osm
}
