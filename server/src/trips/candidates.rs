//! Picks the stations that the planner considers.
//!
//! A long route passes thousands of stations. They are divided into groups by position, and each
//! group keeps its best few: first by an estimated detour, then, in `network`, by the real one.

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use geo::{
    BoundingRect, Densify, Distance, Euclidean, Haversine, LineString, Point, Rect, Simplify,
};
use itertools::Itertools;
use ohmward_routing::planner::COST_PER_MINUTE;
use ohmward_routing::{Coordinate, Route};

use super::offers::{Offer, PowerClass};
use super::trip::Trip;
use crate::stations::{BoundingBox, ConnectorType, IndexedStation, Schedule};

const KM_PER_DEGREE: f64 = 111.2;
const CORRIDOR_RADIUS_KM: f64 = 15.0;
/// Corridor groups along the distance that a full battery covers.
const GROUPS_PER_LEG: f64 = 24.0;
/// Bounds the planner's input for very long trips and very short ranges.
const MAX_GROUP_COUNT: f64 = 240.0;
const MIN_GROUP_SIZE_KM: f64 = 2.0;
/// How far the search leaves the route to pass a gap, as a share of the route's length.
const REGION_MARGIN_SHARE: f64 = 0.5;
const MIN_REGION_MARGIN_KM: f64 = 100.0;
const MAX_REGION_MARGIN_KM: f64 = 300.0;
/// Minutes of detour for each straight kilometre from the route: there and back on local roads.
const DETOUR_MIN_PER_KM: f64 = 4.0;
/// The detour assumed for a station outside the corridor that is not on a highway.
const OFF_HIGHWAY_DETOUR_MIN: f64 = 10.0;
/// Stations nearest to the origin that are always considered, for a start with a low battery.
const NEAREST_STATION_COUNT: usize = 3;
/// Stations that a group keeps for their speed before the real detours are known.
const SHORTLIST_FASTEST_COUNT: usize = 4;

/// Each scope is tried only when the one before it gives no plan.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum SearchScope {
    NoStops,
    /// Fast chargers along the direct route.
    Corridor,
    /// Chargers of any power in a wide region around the route.
    Region,
}

/// Stations near each other, in one section of the trip.
pub struct CandidateGroup {
    pub section_index: usize,
    pub offers: Vec<Offer>,
}

pub fn list_candidate_groups(
    trip: &Trip,
    sections: &[Route],
    scope: SearchScope,
) -> Vec<CandidateGroup> {
    let power_class = match scope {
        SearchScope::NoStops => return Vec::new(),
        SearchScope::Corridor => PowerClass::Fast,
        SearchScope::Region => PowerClass::Any,
    };
    let total_km = sections
        .iter()
        .map(|route| route.travel.distance_m / 1000.0)
        .sum::<f64>();
    let group_size_km = (trip.get_max_leg_km() / GROUPS_PER_LEG)
        .max(total_km / MAX_GROUP_COUNT)
        .max(MIN_GROUP_SIZE_KM);

    let mut groups = list_chosen_stations(trip);
    groups.extend(list_nearest_stations(
        trip,
        sections[0].origin.coordinate,
        power_class,
    ));
    for (section_index, route) in sections.iter().enumerate() {
        let mut station_groups = group_along_route(trip, route, group_size_km, power_class);
        if scope == SearchScope::Region {
            station_groups.extend(group_in_region(
                trip,
                route,
                MAX_GROUP_COUNT / sections.len() as f64,
            ));
        }
        let shortlists = station_groups
            .into_iter()
            .map(|stations| create_shortlist(trip, stations, power_class));
        groups.extend(shortlists.map(|offers| CandidateGroup {
            section_index,
            offers,
        }));
    }
    groups
}

/// Returns the indexes of the `fastest_count` fastest offers, and of those that may be needed for
/// another reason: the nearest, the fastest that never closes, and the cheapest. Each offer comes
/// with the minutes that reaching it adds.
pub fn select_best_offers(
    trip: &Trip,
    offers: &[(&Offer, f64)],
    fastest_count: usize,
) -> Vec<usize> {
    let select = |count: usize, get_score: &dyn Fn(&Offer, f64) -> f64| {
        let get_key = |index: usize| {
            let (offer, added_min) = offers[index];
            (!offer.is_plug_confirmed(), get_score(offer, added_min))
        };
        (0..offers.len()).k_smallest_by(count, |&left, &right| {
            let (left, right) = (get_key(left), get_key(right));
            left.0.cmp(&right.0).then(left.1.total_cmp(&right.1))
        })
    };
    let fastest = select(fastest_count, &|offer, added_min| {
        offer.reference_min + added_min
    });
    let nearest =
        (0..offers.len()).min_by(|&left, &right| offers[left].1.total_cmp(&offers[right].1));
    let always_open = select(1, &|offer, added_min| match offer.station.schedule {
        Schedule::Limited(..) => f64::INFINITY,
        Schedule::AlwaysOpen | Schedule::Unknown => offer.reference_min + added_min,
    });
    let cheapest = select(1, &|offer, added_min| {
        // A detour covers about one kilometre a minute.
        let detour_cost = offer.reference_cost * added_min / trip.get_range_km(100.0);
        offer.reference_cost + detour_cost + (offer.reference_min + added_min) * COST_PER_MINUTE
    });
    fastest
        .chain(nearest)
        .chain(always_open)
        .chain(cheapest)
        .unique()
        .collect()
}

/// Stations with their estimated detours in minutes.
type StationGroup = Vec<(Arc<IndexedStation>, f64)>;

fn create_shortlist(
    trip: &Trip,
    mut stations: StationGroup,
    power_class: PowerClass,
) -> Vec<Offer> {
    // A fixed order makes ties, and therefore plans, repeatable.
    stations.sort_unstable_by_key(|(station, _)| station.id);
    let offers: Vec<(Offer, f64)> = stations
        .into_iter()
        .filter_map(|(station, detour_min)| Some((Offer::new(trip, station)?, detour_min)))
        .filter(|(offer, _)| power_class.includes(offer))
        .collect();
    let scored: Vec<_> = offers
        .iter()
        .map(|(offer, detour_min)| (offer, *detour_min))
        .collect();
    let indexes = select_best_offers(trip, &scored, SHORTLIST_FASTEST_COUNT);
    indexes
        .into_iter()
        .map(|index| offers[index].0.clone())
        .collect()
}

fn list_chosen_stations(trip: &Trip) -> Vec<CandidateGroup> {
    let chosen_stops = trip.request.chosen_stops.iter().flatten();
    chosen_stops
        .filter(|stop| stop.section_index as usize <= trip.request.waypoints.len())
        .filter_map(|stop| {
            let station = trip
                .state
                .stations
                .read_index()
                .get_station(stop.station_id)?
                .clone();
            let offers = vec![Offer::new(trip, station)?];
            Some(CandidateGroup {
                section_index: stop.section_index as usize,
                offers,
            })
        })
        .collect()
}

fn list_nearest_stations(
    trip: &Trip,
    origin: Coordinate,
    power_class: PowerClass,
) -> Vec<CandidateGroup> {
    let filters = power_class.create_filters();
    let stations = trip.state.stations.read_index().list_near(
        origin.lat,
        origin.lon,
        CORRIDOR_RADIUS_KM * 1000.0,
        &filters,
    );
    let offers = stations
        .into_iter()
        .filter_map(|(_, station)| Offer::new(trip, station));
    offers
        .filter(|offer| power_class.includes(offer))
        .take(NEAREST_STATION_COUNT)
        .map(|offer| CandidateGroup {
            section_index: 0,
            offers: vec![offer],
        })
        .collect()
}

/// Cuts the route into pieces and assigns each station in the corridor to its nearest piece.
fn group_along_route(
    trip: &Trip,
    route: &Route,
    group_size_km: f64,
    power_class: PowerClass,
) -> Vec<StationGroup> {
    let filters = power_class.create_filters();
    let pieces = split_route(route, group_size_km);
    let mut nearest_pieces = HashMap::new();
    for (piece_index, piece) in pieces.iter().enumerate() {
        let Some(bounds) = piece.bounding_rect() else {
            continue;
        };
        let lon_scale = bounds.center().y.to_radians().cos();
        let project = |lon: f64, lat: f64| Point::new(lon * lon_scale, lat) * KM_PER_DEGREE;
        let line: LineString = piece
            .coords()
            .map(|coord| project(coord.x, coord.y))
            .collect();
        let search_area = expand_bounds(bounds, CORRIDOR_RADIUS_KM);
        let stations = trip
            .state
            .stations
            .read_index()
            .list_within(&search_area, &filters);
        for station in stations {
            let offset_km = Euclidean.distance(&project(station.lon, station.lat), &line);
            let nearest =
                nearest_pieces
                    .entry(station.id)
                    .or_insert((station, piece_index, offset_km));
            if offset_km < nearest.2 {
                (nearest.1, nearest.2) = (piece_index, offset_km);
            }
        }
    }
    let mut groups = vec![StationGroup::new(); pieces.len()];
    for (station, piece_index, offset_km) in nearest_pieces.into_values() {
        groups[piece_index].push((station, offset_km * DETOUR_MIN_PER_KM));
    }
    groups
}

/// Divides the region around the route into about `cell_count` grid cells.
fn group_in_region(trip: &Trip, route: &Route, cell_count: f64) -> Vec<StationGroup> {
    let Some(bounds) = create_line(route).bounding_rect() else {
        return Vec::new();
    };
    let margin_km = (route.travel.distance_m / 1000.0 * REGION_MARGIN_SHARE)
        .clamp(MIN_REGION_MARGIN_KM, MAX_REGION_MARGIN_KM);
    let region = expand_bounds(bounds, margin_km);
    let cell_size_degrees =
        ((region.east - region.west) * (region.north - region.south) / cell_count).sqrt();
    let can_charge_fast = trip.accepts(ConnectorType::Ccs) || trip.accepts(ConnectorType::Chademo);
    let power_class = if can_charge_fast {
        PowerClass::Fast
    } else {
        PowerClass::Any
    };
    let stations = trip
        .state
        .stations
        .read_index()
        .list_within(&region, &power_class.create_filters());

    let mut cells: BTreeMap<_, StationGroup> = BTreeMap::new();
    for station in stations {
        let cell =
            [station.lat, station.lon].map(|degrees| (degrees / cell_size_degrees).floor() as i32);
        let detour_min = if station.on_highway {
            0.0
        } else {
            OFF_HIGHWAY_DETOUR_MIN
        };
        cells.entry(cell).or_default().push((station, detour_min));
    }
    cells.into_values().collect()
}

fn create_line(route: &Route) -> LineString {
    let coordinates = [&route.origin.coordinate]
        .into_iter()
        .chain(&route.geometry)
        .chain([&route.destination.coordinate]);
    coordinates
        .map(|coordinate| (coordinate.lon, coordinate.lat))
        .collect()
}

/// Returns consecutive pieces of about `piece_km`, simplified to a tolerance of 100 m.
fn split_route(route: &Route, piece_km: f64) -> Vec<LineString> {
    let line = Haversine.densify(
        &create_line(route).simplify(0.1 / KM_PER_DEGREE),
        piece_km * 1000.0 / 4.0,
    );
    let mut pieces = Vec::new();
    let (mut start_index, mut length_km) = (0, 0.0);
    for (index, segment) in line.lines().enumerate() {
        length_km += Haversine.distance(segment.start_point(), segment.end_point()) / 1000.0;
        if length_km >= piece_km || index + 2 == line.0.len() {
            pieces.push(LineString::new(line.0[start_index..=index + 1].to_vec()));
            (start_index, length_km) = (index + 1, 0.0);
        }
    }
    pieces
}

fn expand_bounds(bounds: Rect, margin_km: f64) -> BoundingBox {
    let (min, max) = (bounds.min(), bounds.max());
    BoundingBox {
        west: min.x,
        south: min.y,
        east: max.x,
        north: max.y,
    }
    .expand(margin_km * 1000.0)
}
