//! Travel between two points by way of each of many others.

use crate::{
    Avoid, RoadGraph, RoadPoint, Travel,
    graph::GraphData,
    matrix::{get_cost_before, list_departure_vertices},
    network::Cost,
};

/// The way from an origin to a destination through one point, with the access at each of them.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ViaTravel {
    pub to_point: Travel,
    pub from_point: Travel,
    /// The seconds that count against this way besides its duration, less those of the direct way:
    /// many times the time on an avoided road, and some minutes for U-turns, service roads and roads
    /// that are closed to through traffic.
    pub added_penalty_s: f64,
}

impl RoadGraph {
    /// Returns one entry for each of `points`: `None` if no road leads there and on to `destination`.
    /// For thousands of points, this is far faster than a [`TravelMatrix`](crate::TravelMatrix).
    pub fn find_via_travels(
        &self,
        origin: &RoadPoint,
        destination: &RoadPoint,
        points: &[RoadPoint],
        avoid: Avoid,
    ) -> Vec<Option<ViaTravel>> {
        let GraphData {
            network, hierarchy, ..
        } = &self.data;
        let list_vertices = |point: &RoadPoint| network.edges[point.edge_index].vertices.clone();
        let subtree = hierarchy.create_subtree(points.iter().flat_map(list_vertices));
        let costs_from_origin = subtree.sweep(&self.search_from(origin, avoid));
        let costs_to_destination = subtree.sweep(&self.search_to(destination, avoid));

        // The matrix knows the cases of two points on one edge.
        let find_single_cost = |from: &RoadPoint, to: &RoadPoint| {
            self.create_matrix(&[*from], &[*to], avoid).find_cost(0, 0)
        };
        let find_cost_to = |point: &RoadPoint| {
            if point.edge_index == origin.edge_index {
                return find_single_cost(origin, point);
            }
            let costs = list_vertices(point).filter_map(|vertex| {
                Some(
                    *costs_from_origin.get(&vertex)?
                        + get_cost_before(network, point, vertex, avoid),
                )
            });
            costs.min_by_key(|cost| cost.weight)
        };
        let find_cost_from = |point: &RoadPoint| {
            if point.edge_index == destination.edge_index {
                return find_single_cost(point, destination);
            }
            let costs = list_departure_vertices(network, point).filter_map(|vertex| {
                Some(
                    *costs_to_destination.get(&vertex)?
                        + -get_cost_before(network, point, vertex, avoid),
                )
            });
            costs.min_by_key(|cost| cost.weight)
        };

        let direct_cost = find_single_cost(origin, destination);
        let find_travel = |point: &RoadPoint| {
            let (to_point, from_point) = (find_cost_to(point)?, find_cost_from(point)?);
            let Cost { weight, totals } = to_point + from_point + -direct_cost?;
            Some(ViaTravel {
                to_point: origin.get_access() + to_point.totals.into() + point.get_access(),
                from_point: point.get_access()
                    + from_point.totals.into()
                    + destination.get_access(),
                added_penalty_s: f64::from(weight - totals.duration_ds) / 10.0,
            })
        };
        points.iter().map(find_travel).collect()
    }
}
