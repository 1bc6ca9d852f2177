use rkyv::{Archive, Deserialize, Serialize};

use crate::{
    Maneuver,
    hierarchy::Hierarchy,
    maneuver::classify_turns,
    motorway_exits::MotorwayExits,
    network::Network,
    snap::{SnapCache, SnapIndex},
};

/// The part of a [`RoadGraph`] that the graph file holds.
#[derive(Archive, Serialize, Deserialize)]
pub(crate) struct GraphData {
    pub network: Network,
    pub hierarchy: Hierarchy,
    pub motorway_exits: MotorwayExits,
}

/// A road network that any number of threads can query at once.
pub struct RoadGraph {
    pub(crate) data: GraphData,
    pub(crate) snap_index: SnapIndex,
    pub(crate) snap_cache: SnapCache,
    /// By turn index.
    pub(crate) maneuvers: Vec<Option<Maneuver>>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct GraphStatistics {
    /// Routable pieces of road between junctions.
    pub edge_count: usize,
    pub turn_count: usize,
    /// Arcs of the contraction hierarchy, over all settings for tolls and ferries.
    pub arc_count: usize,
    pub component_count: usize,
}

impl RoadGraph {
    pub(crate) fn new(data: GraphData) -> Self {
        Self {
            snap_index: SnapIndex::build(&data.network),
            snap_cache: SnapCache::default(),
            maneuvers: classify_turns(&data.network),
            data,
        }
    }

    pub fn get_statistics(&self) -> GraphStatistics {
        let network = &self.data.network;
        GraphStatistics {
            edge_count: network
                .edges
                .iter()
                .filter(|edge| edge.component.is_some())
                .count(),
            turn_count: network.turns.len(),
            arc_count: self.data.hierarchy.count_arcs(),
            component_count: self.snap_index.count_components(),
        }
    }
}
