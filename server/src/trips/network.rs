//! The candidate stations of a trip in travel order, with the road legs between them.

use itertools::Itertools;
use ohmward_routing::planner::{Charger, Leg, LegMatrix, Problem};
use ohmward_routing::{Route, Travel, TravelMatrix};

use super::candidates::Candidate;
use super::request::ChosenStop;
use super::trip::Trip;

/// Legs are measured up to this multiple of the longest possible one. The margin covers a leg that
/// is shorter than the progress it makes along the fastest route.
const MEASURED_LEG_FACTOR: f64 = 1.15;

/// The origin, the destination or a candidate.
#[derive(Clone, Copy)]
pub struct Node {
    section_index: usize,
    /// The index of its road point in the travel matrix.
    point_index: usize,
    from_section_start: Leg,
    to_section_end: Leg,
}

pub struct Network<'a> {
    trip: &'a Trip,
    travel_matrix: TravelMatrix<'a>,
    section_legs: Vec<Leg>,
    pub candidates: Vec<Candidate>,
    /// By candidate.
    pub nodes: Vec<Node>,
    chargers: Vec<Charger>,
    legs: LegMatrix,
}

pub fn convert_to_leg(travel: Travel) -> Leg {
    Leg {
        duration_min: travel.duration_s / 60.0,
        driven_km: (travel.distance_m - travel.ferry_distance_m) / 1000.0,
    }
}

impl<'a> Network<'a> {
    /// `sections` are the direct routes between consecutive places of the trip.
    pub fn new(trip: &'a Trip, sections: &[Route], candidates: Vec<Candidate>) -> Self {
        let candidates: Vec<Candidate> = candidates
            .into_iter()
            .unique_by(|candidate| (candidate.section_index, candidate.offer.station.id))
            .sorted_by(compare_travel_order)
            .collect();
        // The places come first, so section `i` runs from point `i` to point `i + 1`.
        let mut points = vec![sections[0].origin];
        points.extend(sections.iter().map(|route| route.destination));
        points.extend(candidates.iter().map(|candidate| candidate.road_point));
        let travel_matrix = trip.graph.create_matrix(&points, &points, trip.get_avoid());

        let create_node = |(point_index, candidate): (usize, Candidate)| {
            let section_index = candidate.section_index;
            let node = Node {
                section_index,
                point_index,
                from_section_start: convert_to_leg(travel_matrix.get(section_index, point_index)?),
                to_section_end: convert_to_leg(travel_matrix.get(point_index, section_index + 1)?),
            };
            Some((candidate, node))
        };
        let (candidates, nodes): (Vec<_>, Vec<_>) = (sections.len() + 1..)
            .zip(candidates)
            .filter_map(create_node)
            .unzip();
        let create_charger = |candidate: &Candidate| {
            let offer = &candidate.offer;
            offer.create_charger(trip, candidate.drive_min, candidate.is_fallback())
        };
        let mut network = Self {
            trip,
            travel_matrix,
            section_legs: sections
                .iter()
                .map(|route| convert_to_leg(route.travel))
                .collect(),
            chargers: candidates.iter().map(create_charger).collect(),
            candidates,
            nodes,
            legs: LegMatrix::default(),
        };
        network.legs = network.create_leg_matrix();
        network
    }

    /// Calls `solve` with the planner's view of this network.
    pub fn with_problem<T>(&self, solve: impl FnOnce(&Problem) -> T) -> T {
        let is_open = |index: usize, arrival_min: f64| {
            self.candidates[index]
                .offer
                .station
                .schedule
                .is_open_at(self.trip.get_time_after(arrival_min))
        };
        solve(&Problem {
            battery_kwh: self.trip.vehicle.battery_kwh,
            consumption_kwh_per_100km: self.trip.get_consumption_kwh_per_100km(),
            start_soc_pct: self.trip.request.start_soc_pct,
            min_arrival_soc_pct: self.trip.request.min_arrival_soc_pct,
            chargers: &self.chargers,
            legs: &self.legs,
            is_open: &is_open,
        })
    }

    pub fn find_candidate_index(&self, stop: &ChosenStop) -> Option<usize> {
        let station_id = self
            .trip
            .state
            .stations
            .read_index()
            .get_station(stop.station_id)?
            .id;
        self.candidates.iter().position(|candidate| {
            candidate.offer.station.id == station_id
                && candidate.section_index == stop.section_index as usize
        })
    }

    pub fn get_origin(&self) -> Node {
        Node {
            section_index: 0,
            point_index: 0,
            from_section_start: Leg::default(),
            to_section_end: self.section_legs[0],
        }
    }

    pub fn get_destination(&self) -> Node {
        let section_index = self.section_legs.len() - 1;
        Node {
            section_index,
            point_index: section_index + 1,
            from_section_start: self.section_legs[section_index],
            to_section_end: Leg::default(),
        }
    }

    /// The leg to a later node, through every waypoint between the two.
    pub fn get_leg(&self, from: Node, to: Node) -> Option<Leg> {
        if from.section_index == to.section_index {
            return self
                .travel_matrix
                .get(from.point_index, to.point_index)
                .map(convert_to_leg);
        }
        let sections_between = &self.section_legs[from.section_index + 1..to.section_index];
        Some(
            sections_between
                .iter()
                .fold(from.to_section_end, |sum, &leg| sum + leg)
                + to.from_section_start,
        )
    }

    pub fn get_leg_from_origin(&self, node: Node) -> Leg {
        self.section_legs[..node.section_index]
            .iter()
            .fold(node.from_section_start, |sum, &leg| sum + leg)
    }

    fn create_leg_matrix(&self) -> LegMatrix {
        let nodes: Vec<(Node, f64)> = [self.get_origin()]
            .into_iter()
            .chain(self.nodes.iter().copied())
            .chain([self.get_destination()])
            .map(|node| (node, self.get_leg_from_origin(node).driven_km))
            .collect();
        let max_progress_km = self.trip.get_max_leg_km() * MEASURED_LEG_FACTOR;
        let rows = nodes.iter().enumerate().map(|(index, &(from, from_km))| {
            let is_in_range = |&(_, to_km): &(Node, f64)| to_km - from_km <= max_progress_km;
            let later_nodes = &nodes[index + 1..];
            let row_length = later_nodes
                .iter()
                .rposition(is_in_range)
                .map_or(0, |last| last + 1);
            later_nodes[..row_length]
                .iter()
                .map(|&(to, _)| self.get_leg(from, to))
                .collect()
        });
        LegMatrix::new(rows.collect())
    }
}

/// Orders by section, then by the point at which the way to the station leaves the direct route.
fn compare_travel_order(left: &Candidate, right: &Candidate) -> std::cmp::Ordering {
    let get_progress_min = |candidate: &Candidate| candidate.drive_min - candidate.detour_min / 2.0;
    (left.section_index.cmp(&right.section_index))
        .then(get_progress_min(left).total_cmp(&get_progress_min(right)))
        .then(left.offer.station.id.cmp(&right.offer.station.id))
}
