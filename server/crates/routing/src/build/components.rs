//! Separates routable components, such as a mainland or an island, from fragments, such as a gated
//! car park or a road that the border of an extract cuts off.

use petgraph::{
    algo::kosaraju_scc,
    graph::{DiGraph, NodeIndex},
};

use crate::network::{ComponentId, Network, RoadClass};

/// Smallest size of a routable component: the length of its roads, counted in each direction.
const MIN_COMPONENT_SIZE_DM: i64 = 100_000;
/// Service roads count this many times less, so that a large private site remains a fragment.
const SERVICE_ROAD_DIVISOR: i64 = 20;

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
    let components: Vec<(i64, Vec<NodeIndex>)> = kosaraju_scc(&turn_graph)
        .into_iter()
        .filter(|vertices| has_cycle(vertices))
        .map(|vertices| (measure_size_dm(network, &vertices), vertices))
        .collect();

    // In a very small extract, the largest component is routable whatever its size.
    let largest_size_dm = components
        .iter()
        .map(|&(size_dm, _)| size_dm)
        .max()
        .unwrap_or_default();
    let min_size_dm = MIN_COMPONENT_SIZE_DM.min(largest_size_dm).max(1);

    let mut routable_vertices = Vec::new();
    for (id, (_, vertices)) in (0..).zip(
        components
            .iter()
            .filter(|&&(size_dm, _)| size_dm >= min_size_dm),
    ) {
        for vertex in vertices {
            let edge_index = network.vertices[vertex.index()].edge_index();
            network.edges[edge_index].component = Some(ComponentId(id));
            routable_vertices.push(vertex.index() as u32);
        }
    }
    routable_vertices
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
