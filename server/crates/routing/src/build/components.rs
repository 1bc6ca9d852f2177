//! Separates routable components, such as a mainland or an island, from fragments, such as a gated
//! car park or a road that the border of an extract cuts off.

use std::cmp::Reverse;

use petgraph::{
    algo::kosaraju_scc,
    graph::{DiGraph, NodeIndex},
};
use rustc_hash::FxHashSet;

use crate::network::{ComponentId, Network, RoadClass};

/// A smaller component is a fragment, unless it is the largest within a cell's distance. The size is
/// the length of its roads, counted in each direction.
const MIN_COMPONENT_SIZE_DM: i64 = 100_000;
/// Service roads count this many times less, so that a large private site remains a fragment.
const SERVICE_ROAD_DIVISOR: i64 = 20;
/// 0.05 degrees, in the units of a fixed coordinate.
const CELL_SIZE: i32 = 500_000;

/// Row and column in a grid over the Earth.
type Cell = (i32, i32);

/// Sets the component of each routable edge, and returns the vertices of the routable components.
pub(super) fn assign_components(network: &mut Network) -> Vec<u32> {
    let turn_graph: DiGraph<(), ()> =
        DiGraph::from_edges((0..network.vertices.len() as u32).flat_map(|vertex| {
            network
                .get_turns(vertex)
                .iter()
                .map(move |turn| (vertex, turn.to_vertex))
        }));
    let has_cycle = |vertices: &[NodeIndex]| {
        vertices.len() > 1 || turn_graph.contains_edge(vertices[0], vertices[0])
    };
    let mut components: Vec<(i64, Vec<NodeIndex>)> = kosaraju_scc(&turn_graph)
        .into_iter()
        .filter(|vertices| has_cycle(vertices))
        .map(|vertices| (measure_size_dm(network, &vertices), vertices))
        .collect();

    components.sort_by_key(|&(size_dm, _)| Reverse(size_dm));

    let mut routable_vertices = Vec::new();
    let mut occupied_cells = FxHashSet::default();
    let mut component_count = 0;
    for (size_dm, vertices) in components {
        let cells = list_cells(network, &vertices);
        let is_remote = || {
            !cells
                .iter()
                .flat_map(list_neighbor_cells)
                .any(|cell| occupied_cells.contains(&cell))
        };
        if size_dm >= MIN_COMPONENT_SIZE_DM || size_dm > 0 && is_remote() {
            for vertex in vertices {
                let edge_index = network.vertices[vertex.index()].edge_index();
                network.edges[edge_index].component = Some(ComponentId(component_count));
                routable_vertices.push(vertex.index() as u32);
            }
            occupied_cells.extend(cells);
            component_count += 1;
        }
    }
    routable_vertices
}

fn list_cells(network: &Network, vertices: &[NodeIndex]) -> FxHashSet<Cell> {
    vertices
        .iter()
        .flat_map(|vertex| network.get_points(network.get_edge(network.vertices[vertex.index()])))
        .map(|point| {
            (
                point.lat.div_euclid(CELL_SIZE),
                point.lon.div_euclid(CELL_SIZE),
            )
        })
        .collect()
}

/// The cell itself and the eight around it.
fn list_neighbor_cells(&(row, column): &Cell) -> impl Iterator<Item = Cell> {
    (row - 1..=row + 1)
        .flat_map(move |row| (column - 1..=column + 1).map(move |column| (row, column)))
}

fn measure_size_dm(network: &Network, vertices: &[NodeIndex]) -> i64 {
    vertices
        .iter()
        .map(|vertex| {
            let edge = network.vertices[vertex.index()];
            let length_dm = i64::from(network.get_edge(edge).length_dm);
            match network.get_road(edge).class {
                RoadClass::Ferry => 0,
                RoadClass::Service => length_dm / SERVICE_ROAD_DIVISOR,
                _ => length_dm,
            }
        })
        .sum()
}
