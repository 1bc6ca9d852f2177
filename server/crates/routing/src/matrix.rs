//! Best paths between road points.
//!
//! A search runs from the start of the source's edge to the start of the target's edge. The seeds
//! correct for that: the part of its edge before the source is subtracted, and the part before the
//! target is added.

use std::{ops::Add, sync::OnceLock};

use crate::{
    Avoid, RoadGraph, RoadPoint,
    graph::GraphData,
    hierarchy::{Label, Meeting, Seed},
    network::{Cost, Network, Totals},
};

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Travel {
    pub duration_s: f64,
    /// Includes `ferry_distance_m`.
    pub distance_m: f64,
    pub ferry_distance_m: f64,
}

impl Add for Travel {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            duration_s: self.duration_s + other.duration_s,
            distance_m: self.distance_m + other.distance_m,
            ferry_distance_m: self.ferry_distance_m + other.ferry_distance_m,
        }
    }
}

impl From<Totals> for Travel {
    fn from(totals: Totals) -> Self {
        Self {
            duration_s: f64::from(totals.duration_ds) / 10.0,
            distance_m: f64::from(totals.distance_dm) / 10.0,
            ferry_distance_m: f64::from(totals.ferry_distance_dm) / 10.0,
        }
    }
}

/// Travel between each source and each target. Creation runs one search per point, and
/// [`get`](Self::get) combines two of them on demand.
pub struct TravelMatrix<'a> {
    data: &'a GraphData,
    avoid: Avoid,
    sources: Vec<Source<'a>>,
    targets: Vec<(RoadPoint, Label<'a>)>,
}

struct Source<'a> {
    point: RoadPoint,
    label: Label<'a>,
    /// For a target behind the source on the same edge: one search for each turn at the edge's end,
    /// with the vertex before that turn.
    turn_labels: OnceLock<Vec<(u32, Label<'a>)>>,
}

enum Connection<'matrix, 'graph> {
    /// The target is ahead on the source's edge.
    SameEdge { vertex: u32 },
    /// `first_vertex` precedes the path between the labels.
    Searched {
        first_vertex: Option<u32>,
        label: &'matrix Label<'graph>,
        meeting: Meeting,
    },
}

impl RoadGraph {
    pub fn create_matrix(
        &self,
        sources: &[RoadPoint],
        targets: &[RoadPoint],
        avoid: Avoid,
    ) -> TravelMatrix<'_> {
        let create_source = |point: &RoadPoint| Source {
            point: *point,
            label: self.search_from(point, avoid),
            turn_labels: OnceLock::new(),
        };
        let create_target = |point: &RoadPoint| (*point, self.search_to(point, avoid));
        TravelMatrix {
            data: &self.data,
            avoid,
            sources: sources.iter().map(create_source).collect(),
            targets: targets.iter().map(create_target).collect(),
        }
    }

    pub(crate) fn search_from(&self, point: &RoadPoint, avoid: Avoid) -> Label<'_> {
        let network = &self.data.network;
        let seeds = list_departure_vertices(network, point).map(|vertex| Seed {
            vertex,
            cost: -get_cost_before(network, point, vertex, avoid),
        });
        self.data.hierarchy.search_from(seeds.collect(), avoid)
    }

    pub(crate) fn search_to(&self, point: &RoadPoint, avoid: Avoid) -> Label<'_> {
        let network = &self.data.network;
        let vertices = network.edges[point.edge_index].vertices.clone();
        let seeds = vertices.map(|vertex| Seed {
            vertex,
            cost: get_cost_before(network, point, vertex, avoid),
        });
        self.data.hierarchy.search_to(seeds.collect(), avoid)
    }
}

impl<'a> TravelMatrix<'a> {
    /// Includes the access at both ends. Returns `None` if no road leads from the source to the target.
    pub fn get(&self, source_index: usize, target_index: usize) -> Option<Travel> {
        let source = &self.sources[source_index].point;
        let (target, _) = &self.targets[target_index];
        let cost = self.find_cost(source_index, target_index)?;
        Some(source.get_access() + cost.totals.into() + target.get_access())
    }

    pub(crate) fn find_cost(&self, source_index: usize, target_index: usize) -> Option<Cost> {
        let source = &self.sources[source_index].point;
        let (target, target_label) = &self.targets[target_index];
        Some(match self.find_connection(source_index, target_index)? {
            Connection::SameEdge { vertex } => {
                let get_cost =
                    |point| get_cost_before(&self.data.network, point, vertex, self.avoid);
                get_cost(target) + -get_cost(source)
            }
            Connection::Searched { label, meeting, .. } => Cost {
                weight: meeting.weight,
                totals: label.get_totals(target_label, meeting),
            },
        })
    }

    /// The vertices of the best path, from the source's edge to the target's.
    pub(crate) fn find_path(&self, source_index: usize, target_index: usize) -> Option<Vec<u32>> {
        Some(match self.find_connection(source_index, target_index)? {
            Connection::SameEdge { vertex } => vec![vertex],
            Connection::Searched {
                first_vertex,
                label,
                meeting,
            } => first_vertex
                .into_iter()
                .chain(label.get_path(&self.targets[target_index].1, meeting))
                .collect(),
        })
    }

    fn find_connection(
        &self,
        source_index: usize,
        target_index: usize,
    ) -> Option<Connection<'_, 'a>> {
        let network = &self.data.network;
        let source = &self.sources[source_index];
        let (target, target_label) = &self.targets[target_index];
        if source.point.edge_index != target.edge_index {
            let meeting = source.label.find_meeting(target_label)?;
            return Some(Connection::Searched {
                first_vertex: None,
                label: &source.label,
                meeting,
            });
        }

        let is_target_ahead = |&vertex: &u32| {
            let edge = network.get_directed_edge(vertex);
            source.point.get_fraction(edge) <= target.get_fraction(edge)
        };
        if let Some(vertex) = list_departure_vertices(network, &source.point).find(is_target_ahead)
        {
            return Some(Connection::SameEdge { vertex });
        }
        source
            .turn_labels
            .get_or_init(|| self.search_after_turns(&source.point))
            .iter()
            .filter_map(|(vertex, label)| Some((*vertex, label, label.find_meeting(target_label)?)))
            .min_by_key(|(_, _, meeting)| meeting.weight)
            .map(|(vertex, label, meeting)| Connection::Searched {
                first_vertex: Some(vertex),
                label,
                meeting,
            })
    }

    fn search_after_turns(&self, point: &RoadPoint) -> Vec<(u32, Label<'a>)> {
        let GraphData {
            network, hierarchy, ..
        } = self.data;
        let mut labels = Vec::new();
        for vertex in list_departure_vertices(network, point) {
            let remaining_cost = network.get_cost(vertex, self.avoid)
                + -get_cost_before(network, point, vertex, self.avoid);
            for &turn in network.get_turns(vertex) {
                let seed = Seed {
                    vertex: turn.to_vertex,
                    cost: remaining_cost + turn.into(),
                };
                labels.push((vertex, hierarchy.search_from(vec![seed], self.avoid)));
            }
        }
        labels
    }
}

/// The least restricted vertex of each direction in which a route may leave `point`.
pub(crate) fn list_departure_vertices(
    network: &Network,
    point: &RoadPoint,
) -> impl Iterator<Item = u32> {
    [0, 1]
        .into_iter()
        .filter(|&direction| {
            point
                .departure_direction
                .is_none_or(|only| only == direction)
        })
        .filter_map(|direction| {
            let mut vertices = network.edges[point.edge_index].vertices.clone();
            vertices.find(|&vertex| network.get_directed_edge(vertex).direction() == direction)
        })
}

/// Cost of driving from the start of `vertex` to `point`, which lies on its edge.
pub(crate) fn get_cost_before(
    network: &Network,
    point: &RoadPoint,
    vertex: u32,
    avoid: Avoid,
) -> Cost {
    network
        .get_cost(vertex, avoid)
        .scale(point.get_fraction(network.get_directed_edge(vertex)))
}
