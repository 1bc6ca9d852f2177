use std::sync::{Mutex, PoisonError};

use rustc_hash::FxHashMap;

use crate::{ComponentId, Coordinate, RoadGraph, RoadPoint, coordinate::FixedCoordinate};

pub(crate) type SnapCache = Mutex<FxHashMap<(FixedCoordinate, ComponentId), Option<RoadPoint>>>;

impl RoadGraph {
    /// Like [`snap_to_component`](Self::snap_to_component), but keeps each result for the life of
    /// the graph. `coordinates` must thus come from a bounded set, such as the charging stations.
    pub fn snap_recurring(
        &self,
        coordinates: impl Iterator<Item = Coordinate>,
        component: ComponentId,
    ) -> Vec<Option<RoadPoint>> {
        let mut cache = self
            .snap_cache
            .lock()
            .unwrap_or_else(PoisonError::into_inner);
        coordinates
            .map(|coordinate| {
                *cache
                    .entry((coordinate.into(), component))
                    .or_insert_with(|| self.snap_to_component(coordinate, component))
            })
            .collect()
    }
}
