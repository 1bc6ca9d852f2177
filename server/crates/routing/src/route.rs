use crate::{
    Avoid, Coordinate, RoadGraph, RoadPoint, RoutingError, Step, Travel,
    matrix::get_cost_before,
    network::{Cost, DirectedEdge, Network, Totals},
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
pub(crate) struct Traversal {
    pub vertex: u32,
    pub edge: DirectedEdge,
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
        let (traversals, geometry) = trace_path(network, &path, origin, destination);

        let totals = traversals
            .iter()
            .fold(Totals::default(), |sum, traversal| sum + traversal.totals);
        let mut speed_limits: Vec<SpeedLimit> = traversals
            .iter()
            .map(|traversal| SpeedLimit {
                point_index: traversal.point_index,
                limit_kmh: network
                    .get_signage(traversal.edge)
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
                .map(|traversal| network.get_road(traversal.edge))
                .any(|road| road.is_toll && !road.is_ferry()),
        })
    }
}

fn trace_path(
    network: &Network,
    path: &[u32],
    origin: &RoadPoint,
    destination: &RoadPoint,
) -> (Vec<Traversal>, Vec<Coordinate>) {
    // Totals are the same under every setting; only weights differ.
    let avoid = Avoid::default();
    let mut traversals = Vec::with_capacity(path.len());
    let mut geometry = vec![origin.road_coordinate];
    for (index, &vertex) in path.iter().enumerate() {
        let edge = network.get_directed_edge(vertex);
        let points = network.get_points(network.get_edge(edge));
        let (entry_cost, start) = match index.checked_sub(1) {
            None => (
                -get_cost_before(network, origin, vertex, avoid),
                origin.count_passed_points(edge, points.len()),
            ),
            Some(previous) => {
                let turn = network
                    .get_turns(path[previous])
                    .iter()
                    .find(|turn| turn.to_vertex == vertex);
                (
                    Cost::from(*turn.expect("consecutive vertices of a path are joined by a turn")),
                    1,
                )
            }
        };
        let (edge_cost, end) = if index == path.len() - 1 {
            (
                get_cost_before(network, destination, vertex, avoid),
                destination.count_passed_points(edge, points.len()),
            )
        } else {
            (network.get_cost(vertex, avoid), points.len())
        };

        traversals.push(Traversal {
            vertex,
            edge,
            point_index: geometry.len() - 1,
            totals: (entry_cost + edge_cost).totals,
        });
        geometry.extend((start..end).map(|offset| {
            Coordinate::from(
                points[if edge.direction() == 0 {
                    offset
                } else {
                    points.len() - 1 - offset
                }],
            )
        }));
    }
    geometry.push(destination.road_coordinate);
    (traversals, geometry)
}
