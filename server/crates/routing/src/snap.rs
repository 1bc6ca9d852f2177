//! Finds the point of the road network at which a trip starts or ends.

use geo_index::rtree::{NeighborsOptions, RTree, RTreeBuilder, RTreeIndex, sort::HilbertSort};

use crate::{
    ComponentId, Coordinate, RoadGraph, RoutingError, Travel,
    coordinate::{FixedCoordinate, UNITS_PER_DEGREE, get_bearing_change, measure_length},
    network::{DirectedEdge, Edge, Network, Road, RoadClass},
};

/// Greatest straight distance between a location and its road.
pub const MAX_SNAP_DISTANCE_M: f64 = 15_000.0;
/// The way between a location and its road is estimated from the straight distance.
const ACCESS_DETOUR_FACTOR: f64 = 1.4;
const ACCESS_SPEED_KMH: f64 = 30.0;

// A place beside a motorway is not reached across its verge, so such roads count as farther away
// than they are, unless the location is on the road itself.
const MOTORWAY_PENALTY_M: f64 = 500.0;
const LIMITED_ACCESS_PENALTY_M: f64 = 100.0;
const ON_ROAD_DISTANCE_M: f64 = 12.0;
/// A car that moves along a road is on it within the error of satellite positioning.
const MOVING_ON_ROAD_DISTANCE_M: f64 = 35.0;

const HEADING_TOLERANCE_DEGREES: i32 = 60;
const HEADING_MISMATCH_PENALTY_M: f64 = 50.0;

const METRES_PER_UNIT: f64 = 111_195.0 / UNITS_PER_DEGREE;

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

/// One R-tree of edges for each component, by [`ComponentId`].
pub(crate) struct SnapIndex(Vec<ComponentIndex>);

struct ComponentIndex {
    bounds: Bounds,
    tree: RTree<i32>,
    /// By item of `tree`.
    edge_indexes: Vec<u32>,
}

/// West, south, east and north, in the units of [`FixedCoordinate`].
type Bounds = [i32; 4];

fn get_bounds<'a>(points: impl IntoIterator<Item = &'a FixedCoordinate>) -> Bounds {
    points.into_iter().fold(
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

    pub fn count_components(&self) -> usize {
        self.0.len()
    }
}

impl RoadGraph {
    /// Snaps `locations` to the component that is nearest to them in total.
    pub fn snap_all(&self, locations: &[Location]) -> Result<Vec<RoadPoint>, RoutingError> {
        let queries: Vec<SnapQuery> = locations
            .iter()
            .map(|&location| SnapQuery::new(self, location))
            .collect();
        let sum_scores =
            |snaps: &[(RoadPoint, f64)]| snaps.iter().map(|&(_, score)| score).sum::<f64>();
        let best_snaps = self
            .list_components()
            .filter(|&component| queries.iter().all(|query| query.is_near(component)))
            .filter_map(|component| {
                queries
                    .iter()
                    .map(|query| query.snap(component))
                    .collect::<Option<Vec<_>>>()
            })
            .min_by(|a, b| sum_scores(a).total_cmp(&sum_scores(b)));
        if let Some(snaps) = best_snaps {
            return Ok(snaps.into_iter().map(|(point, _)| point).collect());
        }
        Err(queries
            .iter()
            .position(|query| {
                self.list_components()
                    .all(|component| query.snap(component).is_none())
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
            .snap(component)
            .map(|(point, _)| point)
    }

    fn list_components(&self) -> impl Iterator<Item = ComponentId> {
        (0..self.snap_index.0.len() as u32).map(ComponentId)
    }
}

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
struct SnapQuery<'a> {
    network: &'a Network,
    index: &'a SnapIndex,
    location: Location,
    origin: FixedCoordinate,
    metres_per_lon_unit: f64,
}

impl<'a> SnapQuery<'a> {
    fn new(graph: &'a RoadGraph, location: Location) -> Self {
        Self {
            network: &graph.data.network,
            index: &graph.snap_index,
            location,
            origin: location.coordinate.into(),
            metres_per_lon_unit: METRES_PER_UNIT * location.coordinate.lat.to_radians().cos(),
        }
    }

    fn is_near(&self, component: ComponentId) -> bool {
        self.measure_distance(self.index.0[component.0 as usize].bounds) <= MAX_SNAP_DISTANCE_M
    }

    /// The best point of `component`, and its score.
    fn snap(&self, component: ComponentId) -> Option<(RoadPoint, f64)> {
        let index = &self.index.0[component.0 as usize];
        let mut best: Option<(usize, Projection)> = None;
        let mut best_score = MAX_SNAP_DISTANCE_M + MOTORWAY_PENALTY_M + HEADING_MISMATCH_PENALTY_M;
        index.tree.neighbors_with_callbacks(
            NeighborsOptions::k(1).max_distance(best_score),
            |bounds| self.measure_distance(bounds),
            |item, bounds| {
                if self.measure_distance(bounds) >= best_score {
                    return None;
                }
                let edge_index = index.edge_indexes[item as usize] as usize;
                let projection = self
                    .project(&self.network.edges[edge_index])
                    .filter(|found| found.score < best_score)?;
                best_score = projection.score;
                best = Some((edge_index, projection));
                Some(best_score)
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
        let nearest = FixedCoordinate {
            lat: self.origin.lat.clamp(south, north),
            lon: self.origin.lon.clamp(west, east),
        };
        let [x, y] = self.to_plane(nearest);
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
