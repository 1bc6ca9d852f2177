//! Lists the stations at which a trip could stop, each with its real detour.

use std::sync::Arc;

use itertools::Itertools;
use ohmward_routing::{Avoid, Coordinate, RoadPoint, Route, Travel};

use super::network::convert_to_leg;
use super::offers::{Offer, PowerClass};
use super::search_area::{Ellipse, Plane, list_corridor_boxes};
use super::trip::Trip;
use crate::stations::IndexedStation;

pub const MAX_DETOUR_MIN: f64 = 60.0;
const MAX_GAP_DETOUR_MIN: f64 = 300.0;
/// The straight detour, beyond that of the route itself, within which stations are measured.
const SEARCH_MARGIN_KM: f64 = 60.0;
/// The same for passing a gap, as a share of the route's length.
const GAP_MARGIN_SHARE: f64 = 0.5;
const MIN_GAP_MARGIN_KM: f64 = 200.0;
const MAX_GAP_MARGIN_KM: f64 = 400.0;
/// A stretch of the route with this many fast chargers needs no slow ones.
const SUFFICIENT_FAST_CHARGER_COUNT: usize = 10;
/// A router penalty that only a minute or more on an avoided toll road or ferry causes.
const AVOIDED_ROAD_PENALTY_MIN: f64 = 50.0;

/// The second scope is tried only when the first gives no plan.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum SearchScope {
    /// Fast chargers within `MAX_DETOUR_MIN`.
    FastChargers,
    /// Fast chargers in a wide region, and slow ones along the route.
    Region,
}

#[derive(Clone)]
pub struct Candidate {
    pub offer: Offer,
    pub road_point: RoadPoint,
    /// Measures straight distances near the station.
    pub plane: Plane,
    pub section_index: usize,
    /// From the origin of the trip, without stops.
    pub drive_min: f64,
    pub drive_km: f64,
    /// What passing the station adds to the direct route.
    pub detour_min: f64,
    pub detour_km: f64,
    /// Whether passing the station takes the car onto a road that the request avoids.
    needs_avoided_road: bool,
}

impl Candidate {
    /// A plan stops at a fallback only where no other station will do.
    pub fn is_fallback(&self) -> bool {
        self.needs_avoided_road || !self.offer.is_plug_confirmed()
    }
}

/// `sections` are the direct routes between consecutive places of the trip.
pub fn list_candidates(trip: &Trip, sections: &[Route], scope: SearchScope) -> Vec<Candidate> {
    let mut candidates = Vec::new();
    for (section_index, route) in sections.iter().enumerate() {
        let measure_section_stations = |stations, max_detour_min| {
            measure_stations(trip, sections, section_index, stations, max_detour_min)
        };
        match scope {
            SearchScope::FastChargers => {
                let stations = list_fast_stations(trip, route, SEARCH_MARGIN_KM);
                let measured = measure_section_stations(stations, MAX_DETOUR_MIN);
                candidates.extend(
                    measured.filter(|candidate| PowerClass::Fast.includes(&candidate.offer)),
                );
            }
            SearchScope::Region => {
                let margin_km = (route.travel.distance_m / 1000.0 * GAP_MARGIN_SHARE)
                    .clamp(MIN_GAP_MARGIN_KM, MAX_GAP_MARGIN_KM);
                let stations = list_fast_stations(trip, route, margin_km)
                    .into_iter()
                    .chain(list_stations_in_gaps(trip, route))
                    .unique_by(|station| station.id);
                candidates.extend(measure_section_stations(
                    stations.collect(),
                    MAX_GAP_DETOUR_MIN,
                ));
            }
        }
    }
    candidates
}

/// The candidates of the request's `chosen_stops` that exist and that the car can use.
pub fn list_chosen_candidates(trip: &Trip, sections: &[Route]) -> Vec<Candidate> {
    let chosen_stops = trip.request.chosen_stops.iter().flatten();
    chosen_stops
        .filter(|stop| (stop.section_index as usize) < sections.len())
        .flat_map(|stop| {
            let station = trip
                .state
                .stations
                .read_index()
                .get_station(stop.station_id)
                .cloned();
            let section_index = stop.section_index as usize;
            measure_stations(
                trip,
                sections,
                section_index,
                Vec::from_iter(station),
                f64::INFINITY,
            )
        })
        .collect()
}

/// Returns those of `stations` that the car can use within `max_detour_min` in one section.
pub fn measure_stations(
    trip: &Trip,
    sections: &[Route],
    section_index: usize,
    stations: Vec<Arc<IndexedStation>>,
    max_detour_min: f64,
) -> impl Iterator<Item = Candidate> {
    let route = &sections[section_index];
    let coordinates = stations.iter().map(|station| station.as_ref().into());
    let snaps = trip
        .graph
        .snap_recurring(coordinates, route.origin.component);
    let (stations, points): (Vec<_>, Vec<_>) = stations
        .into_iter()
        .zip(snaps)
        .filter_map(|(station, point)| Some((station, point?)))
        .unzip();
    let avoid = trip.get_avoid();
    let travels = trip
        .graph
        .find_via_travels(&route.origin, &route.destination, &points, avoid);

    let direct_leg = convert_to_leg(route.travel);
    let earlier_travel = sections[..section_index]
        .iter()
        .fold(Travel::default(), |sum, route| sum + route.travel);
    itertools::izip!(stations, points, travels).filter_map(move |(station, road_point, travel)| {
        let travel = travel?;
        let via_leg = convert_to_leg(travel.to_point + travel.from_point);
        let detour_min = via_leg.duration_min - direct_leg.duration_min;
        if detour_min > max_detour_min {
            return None;
        }
        let drive = convert_to_leg(earlier_travel + travel.to_point);
        Some(Candidate {
            offer: Offer::new(trip, station)?,
            road_point,
            plane: Plane::new(road_point.coordinate.lat),
            section_index,
            drive_min: drive.duration_min,
            drive_km: drive.driven_km,
            detour_min,
            detour_km: via_leg.driven_km - direct_leg.driven_km,
            needs_avoided_road: avoid != Avoid::default()
                && travel.added_penalty_s / 60.0 >= AVOIDED_ROAD_PENALTY_MIN,
        })
    })
}

fn list_fast_stations(trip: &Trip, route: &Route, margin_km: f64) -> Vec<Arc<IndexedStation>> {
    let ellipse = Ellipse::enclose_route(route, margin_km);
    let mut stations = (trip.state.stations.read_index())
        .list_within(&ellipse.get_bounds(), &PowerClass::Fast.create_filters());
    stations.retain(|station| ellipse.contains(Coordinate::from(station.as_ref())));
    stations
}

/// The stations of any power beside the start of `route`, and wherever it has few fast chargers.
fn list_stations_in_gaps(trip: &Trip, route: &Route) -> Vec<Arc<IndexedStation>> {
    let list_within = |area, power_class: PowerClass| {
        (trip.state.stations.read_index()).list_within(area, &power_class.create_filters())
    };
    let has_fast_chargers = |area| {
        list_within(area, PowerClass::Fast)
            .into_iter()
            .filter_map(|station| Offer::new(trip, station))
            .filter(|offer| PowerClass::Fast.includes(offer))
            .nth(SUFFICIENT_FAST_CHARGER_COUNT - 1)
            .is_some()
    };
    let areas = list_corridor_boxes(route);
    (areas.iter().enumerate())
        .filter(|&(index, area)| index == 0 || !has_fast_chargers(area))
        .flat_map(|(_, area)| list_within(area, PowerClass::Any))
        .collect()
}
