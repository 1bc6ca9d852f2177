//! Finds the point of the road network at which a trip starts or ends.

mod cache;
mod index;
mod query;

pub(crate) use self::cache::SnapCache;
pub(crate) use self::index::SnapIndex;
use self::query::SnapQuery;
use crate::{ComponentId, Coordinate, RoadGraph, RoutingError, Travel, network::DirectedEdge};

/// Greatest straight distance between a location and its road.
pub const MAX_SNAP_DISTANCE_M: f64 = 15_000.0;
/// The way between a location and its road is estimated from the straight distance.
const ACCESS_DETOUR_FACTOR: f64 = 1.4;
const ACCESS_SPEED_KMH: f64 = 30.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Location {
    pub coordinate: Coordinate,
    /// Direction of travel of a moving car, in degrees clockwise from north.
    pub heading: Option<f64>,
}

impl From<Coordinate> for Location {
    fn from(coordinate: Coordinate) -> Self {
        Self {
            coordinate,
            heading: None,
        }
    }
}

/// A location together with its point on a road. Valid only for the graph that returned it.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RoadPoint {
    pub coordinate: Coordinate,
    pub road_coordinate: Coordinate,
    /// Estimated driving distance between `coordinate` and `road_coordinate`.
    pub access_distance_m: f64,
    pub component: ComponentId,
    pub(crate) edge_index: usize,
    segment_index: usize,
    /// Share of the edge's length between its first point and `road_coordinate`.
    fraction: f64,
    /// The only direction in which a route may depart, if the heading selects one.
    pub(crate) departure_direction: Option<usize>,
}

impl RoadPoint {
    /// The estimated way between `coordinate` and `road_coordinate`.
    pub fn get_access(&self) -> Travel {
        Travel {
            duration_s: self.access_distance_m / ACCESS_SPEED_KMH * 3.6,
            distance_m: self.access_distance_m,
            ferry_distance_m: 0.0,
        }
    }

    /// Share of the edge that a car on `edge` has driven when it reaches this point.
    pub(crate) fn get_fraction(&self, edge: DirectedEdge) -> f64 {
        if edge.direction() == 0 {
            self.fraction
        } else {
            1.0 - self.fraction
        }
    }

    /// How many of the edge's `point_count` points a car on `edge` has passed when it reaches this point.
    pub(crate) fn count_passed_points(&self, edge: DirectedEdge, point_count: usize) -> usize {
        if edge.direction() == 0 {
            self.segment_index + 1
        } else {
            point_count - 1 - self.segment_index
        }
    }
}

impl RoadGraph {
    /// Snaps `locations` to the component that is nearest to them in total.
    pub fn snap_all(&self, locations: &[Location]) -> Result<Vec<RoadPoint>, RoutingError> {
        let queries: Vec<SnapQuery> = locations
            .iter()
            .map(|&location| SnapQuery::new(self, location))
            .collect();
        // The largest component comes first, and its score spares the search in most others.
        let mut best: Option<(Vec<RoadPoint>, f64)> = None;
        for component in self.list_components() {
            let max_score = best.as_ref().map_or(f64::INFINITY, |&(_, score)| score);
            best = snap_each(&queries, component, max_score).or(best);
        }
        if let Some((points, _)) = best {
            return Ok(points);
        }
        Err(queries
            .iter()
            .position(|query| {
                self.list_components()
                    .all(|component| query.snap(component, f64::INFINITY).is_none())
            })
            .map_or(RoutingError::NotConnected, |location_index| {
                RoutingError::FarFromRoad { location_index }
            }))
    }

    /// Returns `None` if no road of `component` is within [`MAX_SNAP_DISTANCE_M`].
    pub fn snap_to_component(
        &self,
        coordinate: Coordinate,
        component: ComponentId,
    ) -> Option<RoadPoint> {
        SnapQuery::new(self, coordinate.into())
            .snap(component, f64::INFINITY)
            .map(|(point, _)| point)
    }

    fn list_components(&self) -> impl Iterator<Item = ComponentId> {
        (0..self.snap_index.count_components() as u32).map(ComponentId)
    }
}

/// The point of each query in `component` and the sum of their scores, if that is below `max_score`.
fn snap_each(
    queries: &[SnapQuery],
    component: ComponentId,
    max_score: f64,
) -> Option<(Vec<RoadPoint>, f64)> {
    let (mut points, mut total_score) = (Vec::new(), 0.0);
    for query in queries {
        let (point, score) = query.snap(component, max_score - total_score)?;
        points.push(point);
        total_score += score;
    }
    Some((points, total_score))
}
