//! The order in which edges are contracted.
//!
//! Nested dissection is the slowest part of the build, so it gets only the core of the network:
//! dead-end trees and all but one edge of each chain are contracted first, which adds few shortcuts.

use std::collections::VecDeque;

use super::edges::Topology;
use crate::{Coordinate, network::Network};

/// Returns the rank of each routable edge; the lowest is contracted first.
pub(super) fn rank_edges(network: &Network, topology: &Topology) -> Vec<u32> {
    let mut core = Core::new(network, topology);
    let mut order = core.remove_trees_and_chains();
    order.extend(core.dissect(network));

    let mut ranks = vec![u32::MAX; network.edges.len()];
    for (rank, edge) in (0..).zip(order) {
        ranks[edge as usize] = rank;
    }
    ranks
}

/// The undirected graph of the edges that have no rank yet.
struct Core {
    edge_junctions: Vec<[u32; 2]>,
    /// By junction. A loop is listed twice.
    incident_edges: Vec<Vec<u32>>,
}

impl Core {
    fn new(network: &Network, topology: &Topology) -> Self {
        let incident_edges = topology
            .outgoing_edges
            .iter()
            .map(|edges| {
                edges
                    .iter()
                    .filter(|&&edge| network.get_edge(edge).component.is_some())
                    .map(|edge| edge.edge_index() as u32)
                    .collect()
            })
            .collect();
        Self {
            edge_junctions: topology.edge_junctions.clone(),
            incident_edges,
        }
    }

    /// Removes edges until no junction has one or two, and returns them in that order.
    fn remove_trees_and_chains(&mut self) -> Vec<u32> {
        let mut removed_edges = Vec::new();
        let mut queue: VecDeque<u32> = (0..self.incident_edges.len() as u32).collect();
        while let Some(junction) = queue.pop_front() {
            let (removed_edge, next_edge) = match self.incident_edges[junction as usize][..] {
                [edge] => (edge, None),
                [edge, other_edge] => (
                    edge,
                    Some(other_edge).filter(|&other_edge| other_edge != edge),
                ),
                _ => continue,
            };
            removed_edges.push(removed_edge);
            self.incident_edges[junction as usize].clear();
            let [start, end] = self.edge_junctions[removed_edge as usize];
            let far_junction = if start == junction { end } else { start };
            self.incident_edges[far_junction as usize].retain(|&edge| edge != removed_edge);
            queue.push_back(far_junction);

            // The next edge of a chain is extended over the removed one.
            if let Some(next_edge) = next_edge {
                let junctions = &mut self.edge_junctions[next_edge as usize];
                junctions[usize::from(junctions[1] == junction)] = far_junction;
                self.incident_edges[far_junction as usize].push(next_edge);
            }
        }
        removed_edges
    }

    /// Orders the remaining edges by nested dissection of their line graph.
    fn dissect(self, network: &Network) -> Vec<u32> {
        let mut edges: Vec<u32> = self.incident_edges.iter().flatten().copied().collect();
        edges.sort_unstable();
        edges.dedup();
        if edges.is_empty() {
            return edges;
        }

        let get_index = |edge: u32| edges.partition_point(|&other| other < edge) as u32;
        let mut pairs = Vec::new();
        for incident_edges in self.incident_edges {
            for &a in &incident_edges {
                pairs.extend(
                    incident_edges
                        .iter()
                        .filter(|&&b| a < b)
                        .map(|&b| (get_index(a), get_index(b))),
                );
            }
        }
        pairs.sort_unstable();
        pairs.dedup();
        let (tails, heads): (Vec<u32>, Vec<u32>) = pairs.into_iter().unzip();
        let (latitudes, longitudes): (Vec<f32>, Vec<f32>) = edges
            .iter()
            .map(|&edge| {
                let points = network.get_points(&network.edges[edge as usize]);
                let middle = Coordinate::from(points[points.len() / 2]);
                (
                    middle.lat as f32,
                    (middle.lon * middle.lat.to_radians().cos()) as f32,
                )
            })
            .unzip();

        cch::inertial_order(edges.len() as u32, &tails, &heads, &latitudes, &longitudes)
            .into_iter()
            .map(|index| edges[index as usize])
            .collect()
    }
}
