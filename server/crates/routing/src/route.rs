use std::iter;

use crate::{
    Avoid, Coordinate, Maneuver, RoadGraph, RoadPoint, RoutingError, Step, Travel,
    matrix::get_cost_before,
    network::{Cost, DirectedEdge, Network, Road, Totals},
    steps::create_steps,
};

#[derive(Clone, Debug, PartialEq)]
pub struct Route {
    /// Includes the access at both ends, which `geometry` and `steps` leave out.
    pub travel: Travel,
    pub origin: RoadPoint,
    pub destination: RoadPoint,
    /// From the road coordinate of `origin` to that of `destination`; at least two points.
    pub geometry: Vec<Coordinate>,
    pub steps: Vec<Step>,
    pub speed_limits: Vec<SpeedLimit>,
    pub has_toll: bool,
}

/// Applies from a point of the geometry up to the next entry.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct SpeedLimit {
    pub point_index: usize,
    /// `None` where there is no limit or it is unknown.
    pub limit_kmh: Option<u8>,
}

/// The part of a route on one edge.
pub(crate) struct Traversal<'a> {
    pub vertex: u32,
    pub edge: DirectedEdge,
    pub road: &'a Road,
    /// What the driver is told at the turn onto the edge.
    pub maneuver: Option<Maneuver>,
    /// Index in the geometry at which it begins.
    pub point_index: usize,
    /// Includes the turn onto the edge.
    pub totals: Totals,
}

impl RoadGraph {
    pub fn find_route(
        &self,
        origin: &RoadPoint,
        destination: &RoadPoint,
        avoid: Avoid,
    ) -> Result<Route, RoutingError> {
        let network = &self.data.network;
        let path = self
            .create_matrix(&[*origin], &[*destination], avoid)
            .find_path(0, 0)
            .ok_or(RoutingError::NotConnected)?;
        let mut traversals = list_traversals(network, &path);
        set_edge_totals(network, &mut traversals, origin, destination);
        add_turns(self, &path, &mut traversals);
        let geometry = trace_geometry(network, &mut traversals, origin, destination);

        let totals = traversals
            .iter()
            .fold(Totals::default(), |sum, traversal| sum + traversal.totals);
        let mut speed_limits: Vec<SpeedLimit> = traversals
            .iter()
            .map(|traversal| SpeedLimit {
                point_index: traversal.point_index,
                limit_kmh: traversal.road.directions[traversal.edge.direction()]
                    .as_ref()
                    .and_then(|signage| signage.speed_limit_kmh),
            })
            .collect();
        speed_limits.dedup_by_key(|limit| limit.limit_kmh);
        Ok(Route {
            travel: origin.get_access() + totals.into() + destination.get_access(),
            origin: *origin,
            destination: *destination,
            steps: create_steps(network, &traversals, &geometry),
            geometry,
            speed_limits,
            has_toll: traversals
                .iter()
                .any(|traversal| traversal.road.is_toll && !traversal.road.is_ferry()),
        })
    }
}

// The edges of a path are scattered in memory. Short loops, each over one kind of record, let their
// cache misses overlap.

fn list_traversals<'a>(network: &'a Network, path: &[u32]) -> Vec<Traversal<'a>> {
    let create_traversal = |&vertex: &u32| {
        let edge = network.get_directed_edge(vertex);
        Traversal {
            vertex,
            edge,
            road: network.get_road(edge),
            maneuver: None,
            point_index: 0,
            totals: Totals::default(),
        }
    };
    path.iter().map(create_traversal).collect()
}

fn set_edge_totals(
    network: &Network,
    traversals: &mut [Traversal],
    origin: &RoadPoint,
    destination: &RoadPoint,
) {
    // Totals are the same under every setting; only weights differ.
    let avoid = Avoid::default();
    for traversal in traversals.iter_mut() {
        traversal.totals = network.get_cost(traversal.vertex, avoid).totals;
    }
    let last = &mut traversals[traversals.len() - 1];
    last.totals = get_cost_before(network, destination, last.vertex, avoid).totals;
    let first = &mut traversals[0];
    first.totals = first.totals + (-get_cost_before(network, origin, first.vertex, avoid)).totals;
}

fn add_turns(graph: &RoadGraph, path: &[u32], traversals: &mut [Traversal]) {
    let network = &graph.data.network;
    for (vertices, traversal) in path.windows(2).zip(&mut traversals[1..]) {
        let turn_index = network
            .find_turn_index(vertices[0], vertices[1])
            .expect("consecutive vertices of a path are joined by a turn");
        traversal.maneuver = graph.maneuvers[turn_index];
        traversal.totals = traversal.totals + Cost::from(network.turns[turn_index]).totals;
    }
}

/// Returns the points of the route, and sets the `point_index` of each traversal.
fn trace_geometry(
    network: &Network,
    traversals: &mut [Traversal],
    origin: &RoadPoint,
    destination: &RoadPoint,
) -> Vec<Coordinate> {
    let last_index = traversals.len() - 1;
    let mut point_indexes = Vec::new();
    for (index, traversal) in traversals.iter_mut().enumerate() {
        let edge = traversal.edge;
        let points = network.get_edge(edge).points.clone();
        let start = match index {
            0 => origin.count_passed_points(edge, points.len()),
            _ => 1,
        };
        let end = if index == last_index {
            destination.count_passed_points(edge, points.len())
        } else {
            points.len()
        };
        traversal.point_index = point_indexes.len();
        point_indexes.extend(
            (start as u32..end as u32).map(|offset| match edge.direction() {
                0 => points.start + offset,
                _ => points.end - 1 - offset,
            }),
        );
    }
    let points = point_indexes
        .into_iter()
        .map(|index| Coordinate::from(network.points[index as usize]));
    iter::once(origin.road_coordinate)
        .chain(points)
        .chain([destination.road_coordinate])
        .collect()
}
