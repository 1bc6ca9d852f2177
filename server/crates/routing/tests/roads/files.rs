use std::fs;

use ohmward_routing::fixtures::OsmFixture;
use ohmward_routing::{BuildError, GraphFileError, RoadGraph};
use tempfile::{NamedTempFile, TempDir};

use crate::support::*;

fn build_from_files(fixtures: &[&OsmFixture]) -> Result<RoadGraph, BuildError> {
    let files: Vec<NamedTempFile> = fixtures
        .iter()
        .map(|_| NamedTempFile::new().unwrap())
        .collect();
    for (fixture, file) in fixtures.iter().zip(&files) {
        fixture.write(file.path());
    }
    RoadGraph::build(&files, |_| {})
}

fn load_modified_graph(modify: impl FnOnce(&mut Vec<u8>)) -> Result<RoadGraph, GraphFileError> {
    let directory = TempDir::new().unwrap();
    let path = directory.path().join("roads.graph");
    create_shortcut_network(STREET)
        .build_graph()
        .save(&path)
        .unwrap();
    let mut bytes = fs::read(&path).unwrap();
    modify(&mut bytes);
    fs::write(&path, bytes).unwrap();
    RoadGraph::load(&path)
}

#[test]
fn a_loaded_graph_gives_the_same_route() {
    let expected = find_route(&create_shortcut_network(STREET).build_graph(), WEST, EAST);

    let loaded_graph = load_modified_graph(|_| {}).unwrap();

    assert_eq!(find_route(&loaded_graph, WEST, EAST), expected);
}

#[test]
fn rejects_a_graph_of_another_format_version() {
    let result = load_modified_graph(|bytes| bytes[8] = 0);

    assert!(matches!(
        result,
        Err(GraphFileError::UnsupportedVersion { actual: 0, .. })
    ));
}

#[test]
fn rejects_a_truncated_graph() {
    let result = load_modified_graph(|bytes| bytes.truncate(bytes.len() / 2));

    assert!(matches!(result, Err(GraphFileError::Encoding(_))));
}

#[test]
fn rejects_an_empty_graph_file() {
    assert!(matches!(
        load_modified_graph(Vec::clear),
        Err(GraphFileError::UnknownFormat)
    ));
}

#[test]
fn names_an_input_file_that_is_not_pbf() {
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, "<?xml version=\"1.0\"?><osm></osm>").unwrap();

    let result = RoadGraph::build(&[&file], |_| {});

    assert!(matches!(result, Err(BuildError::UnreadableFile { path, .. }) if path == file.path()));
}

#[test]
fn rejects_input_without_roads() {
    let mut osm = OsmFixture::new();
    add_road(&mut osm, &[(0, 0), (100, 0)], &[("highway", "footway")]);

    assert!(matches!(
        build_from_files(&[&osm]),
        Err(BuildError::NoRoads)
    ));
}

#[test]
fn does_not_bridge_a_missing_node() {
    let mut osm = create_shortcut_network(STREET);
    osm.omit_node(to_position(SHORTCUT_MIDDLE));

    let route = find_route(&osm.build_graph(), WEST, EAST);

    assert_near(route.travel.distance_m, 4800.0, 2.0);
}

#[test]
fn joins_adjoining_extracts_that_cut_the_same_way() {
    let create_extract = |omitted_offset| {
        let mut osm = OsmFixture::new();
        add_road(&mut osm, &[(0, 0), (1000, 0), (2000, 0)], STREET);
        osm.omit_node(to_position(omitted_offset));
        osm
    };

    let graph = build_from_files(&[&create_extract((2000, 0)), &create_extract((0, 0))]).unwrap();

    assert_near(
        find_route(&graph, (100, 0), (1900, 0)).travel.distance_m,
        1800.0,
        1.0,
    );
}

#[test]
fn counts_a_way_that_two_files_contain_once() {
    let osm = create_shortcut_network(STREET);

    let graph = build_from_files(&[&osm, &osm]).unwrap();

    assert_eq!(graph.get_statistics(), osm.build_graph().get_statistics());
}

#[test]
fn keeps_unrelated_files_with_equal_ids_apart() {
    let [near, far] = [0, 100_000].map(|north_m| {
        let mut osm = OsmFixture::new();
        add_road(&mut osm, &[(0, north_m), (8000, north_m)], STREET);
        osm
    });

    let graph = build_from_files(&[&near, &far]).unwrap();

    assert_eq!(graph.get_statistics().component_count, 2);
}
