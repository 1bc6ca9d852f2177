//! A route as the API returns it.

use ohmward_routing::{Coordinate, Maneuver, RoadPoint, Route, Step};
use serde::Serialize;
use utoipa::ToSchema;

use crate::geography::Coordinates;
use crate::stations::IndexedStation;

const POLYLINE_PRECISION: u32 = 5;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Directions {
    /// The steps plus the access at both ends.
    pub distance_km: f64,
    pub duration_min: f64,
    /// The part of `distanceKm` on ferries and car trains.
    pub ferry_distance_km: f64,
    pub has_toll: bool,
    /// The roads of the route, without the access, as an encoded polyline of precision 5.
    pub polyline: String,
    /// Begins with `depart` and ends with `arrive`.
    pub steps: Vec<DirectionsStep>,
    /// Each entry applies from its point up to the next entry.
    pub speed_limits: Vec<SpeedLimitChange>,
    pub origin_access: RoadAccess,
    pub destination_access: RoadAccess,
}

/// A manoeuvre and the drive from there to the next one. The road is the one after the manoeuvre.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectionsStep {
    pub maneuver: Maneuver,
    /// Index of the manoeuvre's position among the points of the polyline.
    pub point_index: u32,
    pub location: Coordinates,
    pub distance_km: f64,
    pub duration_min: f64,
    #[schema(required)]
    pub road_name: Option<String>,
    #[schema(required)]
    pub road_number: Option<String>,
    #[schema(required)]
    pub exit_number: Option<String>,
    /// The places on the signpost.
    #[schema(required)]
    pub destination: Option<String>,
    /// Counted from 1.
    #[schema(required)]
    pub roundabout_exit: Option<u8>,
    #[schema(required)]
    pub speed_limit_kmh: Option<u8>,
    pub is_left_hand_traffic: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpeedLimitChange {
    pub point_index: u32,
    /// Null where there is no limit or it is unknown.
    #[schema(required)]
    pub speed_limit_kmh: Option<u8>,
}

/// The estimated way between a requested position and the nearest known road. It is not a road.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoadAccess {
    pub location: Coordinates,
    pub road_location: Coordinates,
    pub distance_km: f64,
    pub duration_min: f64,
}

impl From<Route> for Directions {
    fn from(route: Route) -> Self {
        let points = route
            .geometry
            .into_iter()
            .map(|point| geo::Point::from(point).0);
        Self {
            distance_km: convert_to_km(route.travel.distance_m),
            duration_min: convert_to_min(route.travel.duration_s),
            ferry_distance_km: convert_to_km(route.travel.ferry_distance_m),
            has_toll: route.has_toll,
            polyline: polyline::encode_coordinates(points, POLYLINE_PRECISION)
                .expect("road coordinates are within range"),
            steps: route.steps.into_iter().map(DirectionsStep::from).collect(),
            speed_limits: route
                .speed_limits
                .into_iter()
                .map(|limit| SpeedLimitChange {
                    point_index: limit.point_index as u32,
                    speed_limit_kmh: limit.limit_kmh,
                })
                .collect(),
            origin_access: route.origin.into(),
            destination_access: route.destination.into(),
        }
    }
}

impl From<Step> for DirectionsStep {
    fn from(step: Step) -> Self {
        Self {
            maneuver: step.maneuver,
            point_index: step.point_index as u32,
            location: step.coordinate.into(),
            distance_km: convert_to_km(step.distance_m),
            duration_min: convert_to_min(step.duration_s),
            road_name: step.road_name,
            road_number: step.road_number,
            exit_number: step.exit_number,
            destination: step.destination,
            roundabout_exit: step.roundabout_exit,
            speed_limit_kmh: step.speed_limit_kmh,
            is_left_hand_traffic: step.is_left_hand_traffic,
        }
    }
}

impl From<RoadPoint> for RoadAccess {
    fn from(point: RoadPoint) -> Self {
        let access = point.get_access();
        Self {
            location: point.coordinate.into(),
            road_location: point.road_coordinate.into(),
            distance_km: convert_to_km(access.distance_m),
            duration_min: convert_to_min(access.duration_s),
        }
    }
}

impl From<Coordinates> for Coordinate {
    fn from(Coordinates { lat, lon }: Coordinates) -> Self {
        Self { lat, lon }
    }
}

impl From<Coordinate> for Coordinates {
    fn from(Coordinate { lat, lon }: Coordinate) -> Self {
        Self { lat, lon }
    }
}

impl From<&IndexedStation> for Coordinate {
    fn from(station: &IndexedStation) -> Self {
        Self::new(station.lat, station.lon)
    }
}

/// Rounds to the metre.
pub fn convert_to_km(distance_m: f64) -> f64 {
    distance_m.round() / 1000.0
}

/// Rounds to two decimals.
fn convert_to_min(duration_s: f64) -> f64 {
    (duration_s / 60.0 * 100.0).round() / 100.0
}
