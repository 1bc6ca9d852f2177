//! From OpenStreetMap files to a contracted graph.

mod components;
mod edges;
mod order;
mod restrictions;
mod turns;

use std::{fmt, path::Path};

use crate::{
    BuildError, RoadGraph,
    graph::GraphData,
    hierarchy::Hierarchy,
    motorway_exits::MotorwayExits,
    network::{Network, Turn},
    osm,
};

/// The stages of [`RoadGraph::build`], in order.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum BuildStage {
    ReadingFiles,
    ConnectingRoads,
    Ordering,
    Contracting,
    Indexing,
}

impl fmt::Display for BuildStage {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let description = match self {
            Self::ReadingFiles => "Reading roads",
            Self::ConnectingRoads => "Connecting roads and applying turn restrictions",
            Self::Ordering => "Computing the contraction order",
            Self::Contracting => "Contracting the graph",
            Self::Indexing => "Indexing roads and motorway exits",
        };
        write!(
            formatter,
            "[{}/{}] {description}",
            *self as u8 + 1,
            Self::Indexing as u8 + 1
        )
    }
}

impl RoadGraph {
    /// Builds the graph of the PBF files at `paths`, calling `report_stage` as each stage begins.
    pub fn build(
        paths: &[impl AsRef<Path>],
        report_stage: impl Fn(BuildStage),
    ) -> Result<Self, BuildError> {
        report_stage(BuildStage::ReadingFiles);
        let osm_data = osm::read_files(paths)?;

        report_stage(BuildStage::ConnectingRoads);
        let (mut network, topology) = edges::split_ways(&osm_data);
        let forbidden_paths =
            restrictions::find_forbidden_paths(&osm_data.restrictions, &network, &topology);
        drop(osm_data);
        turns::add_turns(&mut network, &topology, &forbidden_paths);
        let routable_vertices = components::assign_components(&mut network);
        if routable_vertices.is_empty() {
            return Err(BuildError::NoRoads);
        }

        report_stage(BuildStage::Ordering);
        let edge_ranks = order::rank_edges(&network, &topology);
        drop(topology);
        renumber_vertices(&mut network, routable_vertices, &edge_ranks);

        report_stage(BuildStage::Contracting);
        let hierarchy = Hierarchy::build(&network);

        report_stage(BuildStage::Indexing);
        let motorway_exits = MotorwayExits::build(&network);
        Ok(Self::new(GraphData {
            network,
            hierarchy,
            motorway_exits,
        }))
    }
}

/// Keeps only `kept_vertices`, and numbers them by the rank of their edge.
fn renumber_vertices(network: &mut Network, mut kept_vertices: Vec<u32>, edge_ranks: &[u32]) {
    kept_vertices.sort_unstable_by_key(|&vertex| {
        (
            edge_ranks[network.get_directed_edge(vertex).edge_index()],
            vertex,
        )
    });
    let mut new_numbers = vec![None; network.vertices.len()];
    for (new_number, &vertex) in (0..).zip(&kept_vertices) {
        new_numbers[vertex as usize] = Some(new_number);
    }

    let mut vertices = Vec::with_capacity(kept_vertices.len());
    let mut first_turn = vec![0];
    let mut turns = Vec::with_capacity(network.turns.len());
    for (new_number, &vertex) in (0..).zip(&kept_vertices) {
        let directed_edge = network.get_directed_edge(vertex);
        vertices.push(directed_edge);
        turns.extend(network.get_turns(vertex).iter().filter_map(|&turn| {
            Some(Turn {
                to_vertex: new_numbers[turn.to_vertex as usize]?,
                ..turn
            })
        }));
        first_turn.push(turns.len() as u32);

        let edge_vertices = &mut network.edges[directed_edge.edge_index()].vertices;
        let start = if edge_vertices.end == 0 {
            new_number
        } else {
            edge_vertices.start
        };
        *edge_vertices = start..new_number + 1;
    }
    network.vertices = vertices;
    network.first_turn = first_turn;
    network.turns = turns;
}
