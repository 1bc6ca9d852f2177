//! Compares the hierarchy with Dijkstra's algorithm on random street grids.

use petgraph::{algo::dijkstra, graph::DiGraph};
use proptest::{collection::vec, prelude::*, sample::select, test_runner::RngSeed};

use super::Seed;
use crate::{
    Avoid, Coordinate, RoadGraph, RoadPoint, Route,
    fixtures::{Member, OsmFixture, Position},
    network::{Cost, Network},
};

const GRID_SIZE: usize = 6;
const NODE_COUNT: usize = GRID_SIZE * GRID_SIZE;
const STREET: &[(&str, &str)] = &[("highway", "residential")];
const WAY_TAGS: &[&[(&str, &str)]] = &[
    STREET,
    STREET,
    &[("highway", "primary")],
    &[("highway", "service")],
    &[("highway", "footway")],
    &[("highway", "secondary"), ("oneway", "yes")],
    &[("highway", "tertiary"), ("oneway", "-1")],
    &[("highway", "trunk"), ("toll", "yes")],
    &[("route", "ferry"), ("duration", "1")],
];

#[derive(Debug)]
struct Grid {
    /// Indexes into `WAY_TAGS`, two for each node: to its eastern and its northern neighbour.
    tag_indexes: Vec<usize>,
    /// Node sequences that a restriction forbids.
    forbidden_walks: Vec<Vec<usize>>,
}

fn get_position(node: usize) -> Position {
    (
        51.0 + (node / GRID_SIZE) as f64 * 0.003,
        10.0 + (node % GRID_SIZE) as f64 * 0.004,
    )
}

fn list_neighbors(node: usize) -> Vec<usize> {
    let get_distance = |other: usize| {
        (node / GRID_SIZE).abs_diff(other / GRID_SIZE)
            + (node % GRID_SIZE).abs_diff(other % GRID_SIZE)
    };
    (0..NODE_COUNT)
        .filter(|&other| get_distance(other) == 1)
        .collect()
}

/// A walk of two to four ways that never turns back.
fn generate_walk() -> impl Strategy<Value = Vec<usize>> {
    (0..NODE_COUNT, vec(0..12_usize, 2..=4)).prop_map(|(start, choices)| {
        let mut walk = vec![start];
        for choice in choices {
            let mut neighbors = list_neighbors(walk[walk.len() - 1]);
            neighbors.retain(|node| walk.iter().rev().nth(1) != Some(node));
            walk.push(neighbors[choice % neighbors.len()]);
        }
        walk
    })
}

fn generate_grid() -> impl Strategy<Value = Grid> {
    (
        vec(0..WAY_TAGS.len(), NODE_COUNT * 2),
        vec(generate_walk(), 0..60),
    )
        .prop_map(|(tag_indexes, forbidden_walks)| Grid {
            tag_indexes,
            forbidden_walks,
        })
}

fn generate_avoid() -> impl Strategy<Value = Avoid> {
    (select(&[false, true]), select(&[false, true]))
        .prop_map(|(tolls, ferries)| Avoid { tolls, ferries })
}

fn generate_coordinates() -> impl Strategy<Value = Vec<Coordinate>> {
    vec(
        (51.0..51.015, 10.0..10.02).prop_map(|(lat, lon)| Coordinate::new(lat, lon)),
        12,
    )
}

fn build_graph(grid: &Grid) -> RoadGraph {
    let mut osm = OsmFixture::new();
    let mut ways = Vec::new();
    for node in 0..NODE_COUNT {
        for (index, neighbor) in list_neighbors(node)
            .into_iter()
            .filter(|&neighbor| neighbor > node)
            .enumerate()
        {
            let tags = WAY_TAGS[grid.tag_indexes[node * 2 + index]];
            ways.push((
                [node, neighbor],
                osm.add_way(&[get_position(node), get_position(neighbor)], tags),
            ));
        }
    }
    for walk in &grid.forbidden_walks {
        let find_way = |pair: &[usize]| {
            ways.iter()
                .find(|(ends, _)| pair.iter().all(|node| ends.contains(node)))
                .unwrap()
                .1
        };
        let mut members: Vec<_> = walk
            .windows(2)
            .map(|pair| ("via", Member::Way(find_way(pair))))
            .collect();
        members[0].0 = "from";
        members[walk.len() - 2].0 = "to";
        if walk.len() == 3 {
            members.push(("via", Member::Node(get_position(walk[1]))));
        }
        osm.add_relation(
            &members,
            &[("type", "restriction"), ("restriction", "no_straight_on")],
        );
    }
    osm.build_graph()
}

fn get_arc_cost(network: &Network, from: u32, to: u32, avoid: Avoid) -> Cost {
    let turn = network
        .get_turns(from)
        .iter()
        .find(|turn| turn.to_vertex == to)
        .unwrap();
    network.get_cost(from, avoid) + (*turn).into()
}

fn snap_coordinates(graph: &RoadGraph, coordinates: &[Coordinate]) -> Vec<RoadPoint> {
    let locations: Vec<_> = coordinates
        .iter()
        .map(|&coordinate| coordinate.into())
        .collect();
    graph.snap_all(&locations).unwrap()
}

/// The route of each pair of `coordinates`.
fn find_all_routes(graph: &RoadGraph, coordinates: &[Coordinate], avoid: Avoid) -> Vec<Route> {
    let points = snap_coordinates(graph, coordinates);
    points
        .iter()
        .flat_map(|from| {
            points
                .iter()
                .map(move |to| graph.find_route(from, to, avoid).unwrap())
        })
        .collect()
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 48, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn every_path_has_the_weight_that_dijkstra_finds(grid in generate_grid(), avoid in generate_avoid()) {
        let graph = build_graph(&grid);
        let (network, hierarchy) = (&graph.data.network, &graph.data.hierarchy);
        let vertices = 0..network.vertices.len() as u32;
        let reference: DiGraph<(), i32> = DiGraph::from_edges(vertices.clone().flat_map(|from| {
            network.get_turns(from).iter().map(move |turn| (from, turn.to_vertex, get_arc_cost(network, from, turn.to_vertex, avoid).weight))
        }));
        let create_seeds = |vertex| vec![Seed { vertex, cost: Cost::default() }];
        let target_labels: Vec<_> = vertices.clone().map(|target| hierarchy.search_to(create_seeds(target), avoid)).collect();

        for source in vertices {
            let expected_weights = dijkstra(&reference, source.into(), None, |arc| *arc.weight());
            let label = hierarchy.search_from(create_seeds(source), avoid);
            for (target, target_label) in (0_u32..).zip(&target_labels) {
                let weight = label.find_meeting(target_label).map(|meeting| {
                    let path = label.get_path(target_label, meeting);
                    assert_eq!([path[0], path[path.len() - 1]], [source, target]);
                    path.windows(2).map(|pair| get_arc_cost(network, pair[0], pair[1], avoid).weight).sum::<i32>()
                });
                prop_assert_eq!(weight, expected_weights.get(&petgraph::graph::NodeIndex::from(target)).copied());
            }
        }
    }

    #[test]
    fn the_matrix_equals_the_routes(grid in generate_grid(), coordinates in generate_coordinates(), avoid in generate_avoid()) {
        let graph = build_graph(&grid);

        for route in find_all_routes(&graph, &coordinates, avoid) {
            prop_assert_eq!(graph.create_matrix(&[route.origin], &[route.destination], avoid).get(0, 0), Some(route.travel));
        }
    }

    #[test]
    fn via_travel_has_the_weight_of_the_matrix(grid in generate_grid(), coordinates in generate_coordinates(), avoid in generate_avoid()) {
        let graph = build_graph(&grid);
        let points = snap_coordinates(&graph, &coordinates);
        let matrix = graph.create_matrix(&points, &points, avoid);
        let get_weight_s = |from, to| f64::from(matrix.find_cost(from, to).unwrap().weight) / 10.0;
        let get_duration_s = |from, to| matrix.get(from, to).unwrap().duration_s;

        let travels = graph.find_via_travels(&points[0], &points[1], &points, avoid);

        // Paths of equal weight can differ in duration, so only the weights must agree.
        for (index, travel) in travels.into_iter().enumerate() {
            let travel = travel.unwrap();
            let access_s = 2.0 * points[index].get_access().duration_s;
            let detour_s = (travel.to_point + travel.from_point).duration_s - access_s - get_duration_s(0, 1);
            let expected_s = get_weight_s(0, index) + get_weight_s(index, 1) - get_weight_s(0, 1);
            prop_assert!((detour_s + travel.added_penalty_s - expected_s).abs() < 0.01);
        }
    }

    #[test]
    fn no_route_contains_a_forbidden_walk(grid in generate_grid(), coordinates in generate_coordinates()) {
        let find_node = |point: &Coordinate| (0..NODE_COUNT).find(|&node| {
            let (lat, lon) = get_position(node);
            point.distance_to(Coordinate::new(lat, lon)) < 0.1
        });

        for route in find_all_routes(&build_graph(&grid), &coordinates, Avoid::default()) {
            let nodes: Vec<usize> = route.geometry[1..route.geometry.len() - 1].iter().filter_map(find_node).collect();
            for walk in &grid.forbidden_walks {
                prop_assert!(!nodes.windows(walk.len()).any(|part| part == walk), "{nodes:?} contains {walk:?}");
            }
        }
    }

    #[test]
    fn each_step_is_as_long_as_its_geometry(grid in generate_grid(), coordinates in generate_coordinates()) {
        for route in find_all_routes(&build_graph(&grid), &coordinates, Avoid::default()) {
            for steps in route.steps.windows(2) {
                let points = &route.geometry[steps[0].point_index..=steps[1].point_index];
                let length_m: f64 = points.windows(2).map(|pair| pair[0].distance_to(pair[1])).sum();
                prop_assert!((steps[0].distance_m - length_m).abs() < 1.0, "{:?} has a geometry of {length_m} m", steps[0]);
            }
        }
    }
}
