//! Resolves turn restrictions to sequences of edges that a route must not contain.

use super::edges::Topology;
use crate::{
    network::{DirectedEdge, Network},
    osm::{Restriction, Via},
};

pub(super) type EdgePath = Vec<DirectedEdge>;

/// Skips a restriction whose members are missing, closed to cars or ambiguous.
pub(super) fn find_forbidden_paths(
    restrictions: &[Restriction],
    network: &Network,
    topology: &Topology,
) -> Vec<EdgePath> {
    let resolver = Resolver { network, topology };
    let mut forbidden_paths = Vec::new();
    for restriction in restrictions {
        for &from_way in &restriction.from_ways {
            let paths: Vec<EdgePath> = restriction
                .to_ways
                .iter()
                .filter_map(|&to_way| resolver.resolve_path(from_way, &restriction.via, to_way))
                .collect();
            if restriction.is_mandatory {
                forbidden_paths.extend(resolver.list_deviations(&paths));
            } else {
                forbidden_paths.extend(paths);
            }
        }
    }
    forbidden_paths
}

struct Resolver<'a> {
    network: &'a Network,
    topology: &'a Topology,
}

impl Resolver<'_> {
    fn resolve_path(&self, from_way: i64, via: &Via, to_way: i64) -> Option<EdgePath> {
        let topology = self.topology;
        match via {
            Via::Node(node_id) => Some(vec![
                self.find_only_edge(from_way, |edge| {
                    topology.node_ids[topology.get_end_junction(edge)] == *node_id
                })?,
                self.find_only_edge(to_way, |edge| {
                    topology.node_ids[topology.get_start_junction(edge)] == *node_id
                })?,
            ]),
            Via::Ways(via_ways) => [0, 1].into_iter().find_map(|first_direction| {
                let mut path = self.list_way_edges(via_ways[0], first_direction)?;
                for &way in &via_ways[1..] {
                    let junction = topology.get_end_junction(*path.last()?);
                    path.extend(
                        [0, 1]
                            .into_iter()
                            .filter_map(|direction| self.list_way_edges(way, direction))
                            .find(|edges| topology.get_start_junction(edges[0]) == junction)?,
                    );
                }
                let (start, end) = (
                    topology.get_start_junction(path[0]),
                    topology.get_end_junction(*path.last()?),
                );
                path.insert(
                    0,
                    self.find_only_edge(from_way, |edge| topology.get_end_junction(edge) == start)?,
                );
                path.push(
                    self.find_only_edge(to_way, |edge| topology.get_start_junction(edge) == end)?,
                );
                Some(path)
            }),
        }
    }

    /// The edges of a way in driving order, if cars may drive it in `direction`.
    fn list_way_edges(&self, way_id: i64, direction: usize) -> Option<EdgePath> {
        let mut edges: EdgePath = self
            .topology
            .get_way_edges(way_id)
            .map(|index| DirectedEdge::new(index, direction))
            .collect();
        if direction == 1 {
            edges.reverse();
        }
        self.network.get_signage(*edges.first()?).map(|_| edges)
    }

    fn find_only_edge(
        &self,
        way_id: i64,
        is_match: impl Fn(DirectedEdge) -> bool,
    ) -> Option<DirectedEdge> {
        let mut matches = [0, 1]
            .into_iter()
            .filter_map(|direction| self.list_way_edges(way_id, direction))
            .flatten()
            .filter(|&edge| is_match(edge));
        matches.next().filter(|_| matches.next().is_none())
    }

    /// Every path that starts like one of `mandatory_paths` and then leaves all of them.
    fn list_deviations(&self, mandatory_paths: &[EdgePath]) -> Vec<EdgePath> {
        let mut deviations = Vec::new();
        for path in mandatory_paths {
            for length in 1..path.len() {
                let junction = self.topology.get_end_junction(path[length - 1]);
                deviations.extend(
                    self.topology.outgoing_edges[junction]
                        .iter()
                        .map(|&next_edge| [&path[..length], &[next_edge]].concat())
                        .filter(|candidate| {
                            !mandatory_paths
                                .iter()
                                .any(|path| path.starts_with(candidate))
                        }),
                );
            }
        }
        deviations
    }
}
