//! Chooses the best edge of one component for one location.

use std::cell::Cell;

use geo_index::rtree::{NeighborsOptions, RTreeIndex};

use super::{
    ACCESS_DETOUR_FACTOR, Location, MAX_SNAP_DISTANCE_M, RoadPoint, SnapIndex, index::Bounds,
};
use crate::{
    ComponentId, Coordinate, RoadGraph,
    coordinate::{FixedCoordinate, UNITS_PER_DEGREE, get_bearing_change, measure_length},
    network::{Edge, Network, Road, RoadClass},
};

// A place beside a motorway is not reached across its verge, so such roads count as farther away
// than they are, unless the location is on the road itself.
const MOTORWAY_PENALTY_M: f64 = 500.0;
const LIMITED_ACCESS_PENALTY_M: f64 = 100.0;
const ON_ROAD_DISTANCE_M: f64 = 12.0;
/// A car that moves along a road is on it within the error of satellite positioning.
const MOVING_ON_ROAD_DISTANCE_M: f64 = 35.0;

/// At a junction a two-way road wins the tie, because it does not force the route in one direction.
const ONE_WAY_PENALTY_M: f64 = 0.5;

const HEADING_TOLERANCE_DEGREES: i32 = 60;
const HEADING_MISMATCH_PENALTY_M: f64 = 50.0;

const MAX_SCORE: f64 =
    MAX_SNAP_DISTANCE_M + MOTORWAY_PENALTY_M + ONE_WAY_PENALTY_M + HEADING_MISMATCH_PENALTY_M;
const METRES_PER_UNIT: f64 = 111_195.0 / UNITS_PER_DEGREE;

/// The point of an edge that is nearest to a location.
struct Projection {
    segment_index: usize,
    /// Position on the segment, from 0 to 1.
    segment_fraction: f64,
    /// The direction of the edge that agrees with the location's heading.
    direction: Option<usize>,
    /// Distance in metres, plus penalties.
    score: f64,
}

/// Measures distances in a plane that is tangent to the Earth at `location`.
pub(super) struct SnapQuery<'a> {
    network: &'a Network,
    index: &'a SnapIndex,
    location: Location,
    origin: FixedCoordinate,
    metres_per_lon_unit: f64,
}

impl<'a> SnapQuery<'a> {
    pub fn new(graph: &'a RoadGraph, location: Location) -> Self {
        Self {
            network: &graph.data.network,
            index: &graph.snap_index,
            location,
            origin: location.coordinate.into(),
            metres_per_lon_unit: METRES_PER_UNIT * location.coordinate.lat.to_radians().cos(),
        }
    }

    /// The best point of `component` and its score, if that is below `max_score`.
    pub fn snap(&self, component: ComponentId, max_score: f64) -> Option<(RoadPoint, f64)> {
        let index = self.index.get_component(component);
        let max_score = max_score.min(MAX_SCORE);
        if self.measure_distance(index.bounds) >= max_score {
            return None;
        }
        let mut best: Option<(usize, Projection)> = None;
        let best_score = Cell::new(max_score);
        // A box that is farther away than the best edge so far is reported as out of range.
        let measure_box = |bounds| {
            Some(self.measure_distance(bounds)).filter(|&distance_m| distance_m < best_score.get())
        };
        index.tree.neighbors_with_callbacks(
            NeighborsOptions::k(1).max_distance(max_score),
            |bounds| measure_box(bounds).unwrap_or(f64::INFINITY),
            |item, bounds| {
                measure_box(bounds)?;
                let edge_index = index.edge_indexes[item as usize] as usize;
                let projection = self
                    .project(&self.network.edges[edge_index])
                    .filter(|projection| projection.score < best_score.get())?;
                best_score.set(projection.score);
                best = Some((edge_index, projection));
                Some(best_score.get())
            },
        );
        let (edge_index, projection) = best?;
        Some((
            self.create_road_point(component, edge_index, &projection),
            projection.score,
        ))
    }

    fn create_road_point(
        &self,
        component: ComponentId,
        edge_index: usize,
        projection: &Projection,
    ) -> RoadPoint {
        let &Projection {
            segment_index,
            segment_fraction,
            ..
        } = projection;
        let edge = &self.network.edges[edge_index];
        let points = self.network.get_points(edge);
        let [start, end] = [points[segment_index], points[segment_index + 1]].map(Coordinate::from);
        let road_coordinate = Coordinate::new(
            start.lat + (end.lat - start.lat) * segment_fraction,
            start.lon + (end.lon - start.lon) * segment_fraction,
        );
        let offset_m =
            measure_length(&points[..=segment_index]) + start.distance_to(end) * segment_fraction;
        RoadPoint {
            coordinate: self.location.coordinate,
            road_coordinate,
            access_distance_m: self.location.coordinate.distance_to(road_coordinate)
                * ACCESS_DETOUR_FACTOR,
            component,
            edge_index,
            segment_index,
            fraction: (offset_m * 10.0 / f64::from(edge.length_dm)).min(1.0),
            departure_direction: projection.direction,
        }
    }

    /// Returns `None` for an edge beyond [`MAX_SNAP_DISTANCE_M`].
    fn project(&self, edge: &Edge) -> Option<Projection> {
        let points = self.network.get_points(edge);
        let (segment_index, (segment_fraction, distance_m)) = points
            .windows(2)
            .map(|segment| project_origin(self.to_plane(segment[0]), self.to_plane(segment[1])))
            .enumerate()
            .min_by(|(_, (_, a)), (_, (_, b))| a.total_cmp(b))
            .filter(|&(_, (_, distance_m))| distance_m <= MAX_SNAP_DISTANCE_M)?;

        let direction = self.location.heading.and_then(|heading| {
            let bearing = Coordinate::from(points[segment_index])
                .bearing_to(points[segment_index + 1].into());
            edge.vertices
                .clone()
                .map(|vertex| self.network.get_directed_edge(vertex).direction())
                .find(|&direction| {
                    get_bearing_change(bearing as i32 + 180 * direction as i32, heading as i32)
                        .abs()
                        <= HEADING_TOLERANCE_DEGREES
                })
        });
        let road = &self.network.roads[edge.road as usize];
        let is_on_road = match direction {
            Some(_) => distance_m <= MOVING_ON_ROAD_DISTANCE_M,
            None => distance_m <= ON_ROAD_DISTANCE_M && !road.is_tunnel,
        };
        let mut score = distance_m;
        if road.is_one_way() {
            score += ONE_WAY_PENALTY_M;
        }
        if !is_on_road {
            score += get_roadside_penalty_m(road);
        }
        if self.location.heading.is_some() && direction.is_none() {
            score += HEADING_MISMATCH_PENALTY_M;
        }
        Some(Projection {
            segment_index,
            segment_fraction,
            direction,
            score,
        })
    }

    fn measure_distance(&self, [west, south, east, north]: Bounds) -> f64 {
        let (lon, lat) = (f64::from(self.origin.lon), f64::from(self.origin.lat));
        let x = (west - lon).max(lon - east).max(0.0) * self.metres_per_lon_unit;
        let y = (south - lat).max(lat - north).max(0.0) * METRES_PER_UNIT;
        (x * x + y * y).sqrt()
    }

    /// Metres east and north of the location.
    fn to_plane(&self, point: FixedCoordinate) -> [f64; 2] {
        [
            (f64::from(point.lon) - f64::from(self.origin.lon)) * self.metres_per_lon_unit,
            (f64::from(point.lat) - f64::from(self.origin.lat)) * METRES_PER_UNIT,
        ]
    }
}

/// The position, from 0 to 1, of the segment's point that is nearest to the origin, and its distance.
fn project_origin([start_x, start_y]: [f64; 2], [end_x, end_y]: [f64; 2]) -> (f64, f64) {
    let (delta_x, delta_y) = (end_x - start_x, end_y - start_y);
    let squared_length = (delta_x * delta_x + delta_y * delta_y).max(f64::EPSILON);
    let fraction = (-(start_x * delta_x + start_y * delta_y) / squared_length).clamp(0.0, 1.0);
    let (x, y) = (start_x + delta_x * fraction, start_y + delta_y * fraction);
    (fraction, (x * x + y * y).sqrt())
}

fn get_roadside_penalty_m(road: &Road) -> f64 {
    match road.class {
        RoadClass::Motorway if !road.is_link => MOTORWAY_PENALTY_M,
        RoadClass::Motorway => LIMITED_ACCESS_PENALTY_M,
        RoadClass::Trunk if road.is_one_way() => LIMITED_ACCESS_PENALTY_M,
        RoadClass::Service => 0.0,
        _ if road.is_tunnel => LIMITED_ACCESS_PENALTY_M,
        _ => 0.0,
    }
}
