//! The candidate stations of a trip in travel order, with the road legs between them.

use itertools::Itertools;
use ohmward_routing::planner::{Charger, Leg, LegMatrix, Problem};
use ohmward_routing::{RoadPoint, Route, Travel, TravelMatrix};

use super::candidates::{CandidateGroup, select_best_offers};
use super::offers::Offer;
use super::request::ChosenStop;
use super::trip::Trip;

/// Stations that a group keeps for their speed once the real detours are known.
const FASTEST_COUNT: usize = 2;
/// Legs are measured up to this multiple of the longest possible one. The margin covers a leg that
/// is shorter than the progress it makes along the fastest route.
const MEASURED_LEG_FACTOR: f64 = 1.3;

pub struct Candidate {
    pub offer: Offer,
    pub road_point: RoadPoint,
    pub node: Node,
    /// The time that passing the station adds to the direct route.
    pub detour_min: f64,
}

/// The origin, the destination or a candidate.
#[derive(Clone, Copy)]
pub struct Node {
    pub section_index: usize,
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
    pub fn new(trip: &'a Trip, sections: &[Route], groups: Vec<CandidateGroup>) -> Self {
        // The places come first, so section `i` runs from point `i` to point `i + 1`.
        let mut points = vec![sections[0].origin];
        points.extend(sections.iter().map(|route| route.destination));
        let component = sections[0].origin.component;
        let mut snapped_groups = Vec::new();
        for group in groups {
            let mut offers = Vec::new();
            for offer in group.offers {
                if let Some(point) = trip
                    .graph
                    .snap_to_component(offer.get_coordinate(), component)
                {
                    offers.push((offer, points.len()));
                    points.push(point);
                }
            }
            snapped_groups.push((group.section_index, offers));
        }

        let mut network = Self {
            trip,
            travel_matrix: trip.graph.create_matrix(&points, &points, trip.get_avoid()),
            section_legs: sections
                .iter()
                .map(|route| convert_to_leg(route.travel))
                .collect(),
            candidates: Vec::new(),
            chargers: Vec::new(),
            legs: LegMatrix::new(0),
        };
        network.candidates = snapped_groups
            .into_iter()
            .flat_map(|(section_index, offers)| {
                network.select_candidates(section_index, offers, &points)
            })
            .unique_by(|candidate| (candidate.node.section_index, candidate.offer.station.id))
            .sorted_by(compare_travel_order)
            .collect();
        network.chargers = network
            .candidates
            .iter()
            .map(|candidate| {
                candidate.offer.create_charger(
                    trip,
                    network.get_leg_from_origin(candidate.node).duration_min,
                )
            })
            .collect();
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
                && candidate.node.section_index == stop.section_index as usize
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

    fn select_candidates(
        &self,
        section_index: usize,
        offers: Vec<(Offer, usize)>,
        points: &[RoadPoint],
    ) -> Vec<Candidate> {
        let create_candidate = |(offer, point_index): (Offer, usize)| {
            let from_section_start =
                convert_to_leg(self.travel_matrix.get(section_index, point_index)?);
            let to_section_end =
                convert_to_leg(self.travel_matrix.get(point_index, section_index + 1)?);
            Some(Candidate {
                offer,
                road_point: points[point_index],
                node: Node {
                    section_index,
                    point_index,
                    from_section_start,
                    to_section_end,
                },
                detour_min: (from_section_start + to_section_end).duration_min
                    - self.section_legs[section_index].duration_min,
            })
        };
        let candidates: Vec<Candidate> = offers.into_iter().filter_map(create_candidate).collect();
        let scored: Vec<_> = candidates
            .iter()
            .map(
                |Candidate {
                     offer,
                     node,
                     detour_min,
                     ..
                 }| {
                    (
                        offer,
                        detour_min
                            + offer.get_occupied_penalty_min(
                                self.get_leg_from_origin(*node).duration_min,
                            ),
                    )
                },
            )
            .collect();
        let selected = select_best_offers(self.trip, &scored, FASTEST_COUNT);
        let indexed = candidates.into_iter().enumerate();
        indexed
            .filter(|(index, _)| selected.contains(index))
            .map(|(_, candidate)| candidate)
            .collect()
    }

    fn create_leg_matrix(&self) -> LegMatrix {
        let candidate_nodes = self.candidates.iter().map(|candidate| candidate.node);
        let nodes: Vec<(Node, f64)> = [self.get_origin()]
            .into_iter()
            .chain(candidate_nodes)
            .chain([self.get_destination()])
            .map(|node| (node, self.get_leg_from_origin(node).driven_km))
            .collect();
        let max_progress_km = self.trip.get_max_leg_km() * MEASURED_LEG_FACTOR;
        let mut legs = LegMatrix::new(self.candidates.len());
        for ((from_index, from), (to_index, to)) in nodes.iter().enumerate().tuple_combinations() {
            if to.1 - from.1 <= max_progress_km {
                legs.set(from_index, to_index, self.get_leg(from.0, to.0));
            }
        }
        legs
    }
}

/// Orders by section, then by the point at which the way to the station leaves the direct route.
fn compare_travel_order(left: &Candidate, right: &Candidate) -> std::cmp::Ordering {
    let get_progress =
        |node: &Node| node.from_section_start.duration_min - node.to_section_end.duration_min;
    (left.node.section_index.cmp(&right.node.section_index))
        .then(get_progress(&left.node).total_cmp(&get_progress(&right.node)))
        .then(left.offer.station.id.cmp(&right.offer.station.id))
}
