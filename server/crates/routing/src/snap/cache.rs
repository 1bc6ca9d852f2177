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
        let lock_cache = || {
            self.snap_cache
                .lock()
                .unwrap_or_else(PoisonError::into_inner)
        };
        let get_key = |coordinate: Coordinate| (coordinate.into(), component);
        let lookups: Vec<_> = {
            let cache = lock_cache();
            coordinates
                .map(|coordinate| cache.get(&get_key(coordinate)).copied().ok_or(coordinate))
                .collect()
        };
        // Missing positions are snapped without the lock, so that other threads do not wait for them.
        let snap_missing = |coordinate| {
            let point = self.snap_to_component(coordinate, component);
            lock_cache().insert(get_key(coordinate), point);
            point
        };
        lookups
            .into_iter()
            .map(|lookup| lookup.unwrap_or_else(snap_missing))
            .collect()
    }
}
