//! Selects the stations whose road distance is measured, and orders them.

use std::sync::Arc;

use itertools::Itertools;
use ohmward_routing::{Avoid, Location, RoadGraph, RoutingError};

use crate::stations::IndexedStation;

/// Candidates are the nearest stations in any direction, in front of the car, and in front of it on
/// a motorway, so that a town beside the road does not displace the next service area.
const NEAREST_COUNT: usize = 12;
const FRONT_COUNT: usize = 20;
const FRONT_HIGHWAY_COUNT: usize = 8;
const MAX_FRONT_ANGLE_DEG: f64 = 60.0;
/// A station in front is ahead if its road distance is at most this factor of the straight
/// distance plus the allowance. A longer way means turning around.
const MAX_ROAD_FACTOR: f64 = 1.4;
const ROAD_ALLOWANCE_M: f64 = 1000.0;

/// The straight distance from the car in metres, and the station.
type NearbyStation = (f64, Arc<IndexedStation>);

pub struct RankedStation {
    pub station: Arc<IndexedStation>,
    pub road_distance_m: f64,
    /// `None` for a station that is ahead, and if the heading is unknown.
    pub detour_m: Option<f64>,
}

/// `nearby` is ordered by straight distance. Stations that no road leads to are left out.
pub fn rank_stations(
    graph: &RoadGraph,
    car: Location,
    nearby: &[NearbyStation],
) -> Result<Vec<RankedStation>, RoutingError> {
    let car_point = graph.snap_all(&[car])?[0];
    let (candidates, points): (Vec<_>, Vec<_>) = select_candidates(car, nearby)
        .into_iter()
        .filter_map(|candidate| {
            let point =
                graph.snap_to_component(candidate.1.as_ref().into(), car_point.component)?;
            Some((candidate, point))
        })
        .unzip();
    let outbound = graph.create_matrix(&[car_point], &points, Avoid::default());
    let inbound = graph.create_matrix(&points, &[car_point], Avoid::default());

    let mut ranked = Vec::new();
    for (index, (straight_distance_m, station)) in candidates.into_iter().enumerate() {
        let (Some(outbound_travel), Some(inbound_travel)) =
            (outbound.get(0, index), inbound.get(index, 0))
        else {
            continue;
        };
        let is_ahead = is_in_front(car, station)
            && outbound_travel.distance_m
                <= *straight_distance_m * MAX_ROAD_FACTOR + ROAD_ALLOWANCE_M;
        ranked.push(RankedStation {
            station: station.clone(),
            road_distance_m: outbound_travel.distance_m,
            detour_m: (car.heading.is_some() && !is_ahead)
                .then_some(outbound_travel.distance_m + inbound_travel.distance_m),
        });
    }
    ranked.sort_by(|a, b| {
        (a.detour_m.is_some().cmp(&b.detour_m.is_some()))
            .then(a.road_distance_m.total_cmp(&b.road_distance_m))
    });
    Ok(ranked)
}

fn select_candidates(car: Location, nearby: &[NearbyStation]) -> Vec<&NearbyStation> {
    let in_front = nearby
        .iter()
        .filter(|(_, station)| is_in_front(car, station))
        .take(FRONT_COUNT);
    let in_front_on_highway = nearby
        .iter()
        .filter(|(_, station)| station.on_highway && is_in_front(car, station))
        .take(FRONT_HIGHWAY_COUNT);
    nearby
        .iter()
        .take(NEAREST_COUNT)
        .chain(in_front)
        .chain(in_front_on_highway)
        .unique_by(|(_, station)| station.id)
        .collect()
}

/// True for every station if the heading is unknown.
fn is_in_front(car: Location, station: &IndexedStation) -> bool {
    car.heading.is_none_or(|heading| {
        let bearing = car.coordinate.bearing_to(station.into());
        ((bearing - heading + 180.0).rem_euclid(360.0) - 180.0).abs() <= MAX_FRONT_ANGLE_DEG
    })
}
