//! Recognises two nearby sites on opposite sides of a divided road.

use deunicode::deunicode;
use ohmward_routing::{Avoid, Coordinate, RoadGraph};

use super::rules::Record;

/// One-way streets cause detours of a few hundred metres; a motorway causes several kilometres.
const MAX_DETOUR_M: f64 = 2_000.0;
/// Beyond this, the graph does not contain the road that serves the site.
const MAX_ACCESS_DISTANCE_M: f64 = 150.0;
/// Sites closer than this cannot have a divided road between them.
const MIN_ROAD_WIDTH_M: f64 = 15.0;

/// Service areas are named after their side of the motorway.
const OPPOSITE_SIDES: [[&[&str]; 2]; 2] = [
    [
        &[
            "north",
            "northbound",
            "nord",
            "noord",
            "noordzijde",
            "norte",
            "nordseite",
        ],
        &[
            "south",
            "southbound",
            "sud",
            "sued",
            "zuid",
            "zuidzijde",
            "sur",
            "sudseite",
        ],
    ],
    [
        &[
            "east",
            "eastbound",
            "ost",
            "oost",
            "oostzijde",
            "est",
            "este",
            "ostseite",
        ],
        &[
            "west",
            "westbound",
            "westzijde",
            "ouest",
            "oeste",
            "ovest",
            "westseite",
        ],
    ],
];

pub fn is_across_divided_road(graph: Option<&RoadGraph>, a: &Record, b: &Record) -> bool {
    have_opposite_names(&a.name, &b.name)
        || (a.position.get_distance_km(b.position) * 1000.0 >= MIN_ROAD_WIDTH_M
            && graph
                .and_then(|graph| get_detour_m(graph, a, b))
                .is_some_and(|detour_m| detour_m > MAX_DETOUR_M))
}

fn have_opposite_names(a: &str, b: &str) -> bool {
    let [a, b] = [a, b].map(|name| deunicode(name).to_ascii_lowercase());
    OPPOSITE_SIDES.iter().any(|sides| {
        let find_sides = |name: &str| {
            sides.map(|words| {
                name.split(|character: char| !character.is_ascii_alphabetic())
                    .any(|word| words.contains(&word))
            })
        };
        matches!(
            (find_sides(&a), find_sides(&b)),
            ([true, false], [false, true]) | ([false, true], [true, false])
        )
    })
}

/// Returns the shorter of the two driving distances between the sites. On one side of a motorway
/// only one direction is long; across it, both are.
fn get_detour_m(graph: &RoadGraph, a: &Record, b: &Record) -> Option<f64> {
    let locations =
        [a, b].map(|record| Coordinate::new(record.position.lat, record.position.lon).into());
    let points = graph.snap_all(&locations).ok()?;
    if points
        .iter()
        .any(|point| point.access_distance_m > MAX_ACCESS_DISTANCE_M)
    {
        return None;
    }
    let matrix = graph.create_matrix(&points, &points, Avoid::default());
    Some(
        matrix
            .get(0, 1)?
            .distance_m
            .min(matrix.get(1, 0)?.distance_m),
    )
}
