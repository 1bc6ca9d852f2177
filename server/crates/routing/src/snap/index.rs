use geo_index::rtree::{RTree, RTreeBuilder, sort::HilbertSort};

use crate::{ComponentId, coordinate::FixedCoordinate, network::Network};

/// West, south, east and north, in the units of [`FixedCoordinate`].
pub(super) type Bounds = [f64; 4];

/// One R-tree of edges for each component, by [`ComponentId`]. Ferries are left out.
pub(crate) struct SnapIndex(Vec<ComponentIndex>);

pub(super) struct ComponentIndex {
    pub bounds: Bounds,
    pub tree: RTree<f64>,
    /// By item of `tree`.
    pub edge_indexes: Vec<u32>,
}

impl SnapIndex {
    pub fn build(network: &Network) -> Self {
        let mut edges_by_component: Vec<Vec<u32>> = Vec::new();
        for (edge_index, edge) in (0..).zip(&network.edges) {
            if let Some(ComponentId(id)) = edge.component
                && !network.roads[edge.road as usize].is_ferry()
            {
                edges_by_component
                    .resize_with(edges_by_component.len().max(id as usize + 1), Vec::new);
                edges_by_component[id as usize].push(edge_index);
            }
        }
        let build_component = |edge_indexes: Vec<u32>| {
            let edge_points = edge_indexes
                .iter()
                .map(|&index| network.get_points(&network.edges[index as usize]));
            let mut tree = RTreeBuilder::new(edge_indexes.len() as u32);
            for [west, south, east, north] in edge_points.clone().map(get_bounds) {
                tree.add(west, south, east, north);
            }
            ComponentIndex {
                bounds: get_bounds(edge_points.flatten()),
                tree: tree.finish::<HilbertSort>(),
                edge_indexes,
            }
        };
        Self(
            edges_by_component
                .into_iter()
                .map(build_component)
                .collect(),
        )
    }

    pub(super) fn get_component(&self, component: ComponentId) -> &ComponentIndex {
        &self.0[component.0 as usize]
    }

    pub fn count_components(&self) -> usize {
        self.0.len()
    }
}

fn get_bounds<'a>(points: impl IntoIterator<Item = &'a FixedCoordinate>) -> Bounds {
    points
        .into_iter()
        .fold(
            [i32::MAX, i32::MAX, i32::MIN, i32::MIN],
            |[west, south, east, north], point| {
                [
                    west.min(point.lon),
                    south.min(point.lat),
                    east.max(point.lon),
                    north.max(point.lat),
                ]
            },
        )
        .map(f64::from)
}
