//! Thins out the thousands of candidates of a trip to the few hundred that the planner can compare.
//!
//! Candidates are taken best first, by time and then by cost. One is left out if a selected one near
//! it can replace it, and the worse it is, the farther away its replacement may be.

use itertools::Itertools;
use ohmward_routing::Route;
use ohmward_routing::planner::COST_PER_MINUTE;

use super::candidates::{Candidate, MAX_DETOUR_MIN, SearchScope};
use super::offers::Offer;
use super::trip::Trip;

/// Equally good candidates on the direct route that remain within the range of a full battery.
const COARSE_COUNT_PER_LEG: f64 = 20.0;
/// Bounds the planner's input for very long trips and very short ranges.
const MAX_COARSE_COUNT_PER_TRIP: f64 = 300.0;
const MIN_COARSE_SPACING_KM: f64 = 2.0;
/// The detour that doubles the spacing.
const SPACING_DETOUR_MIN: f64 = 10.0;
/// Bounds the distance to a replacement, as a multiple of the spacing.
const MAX_SPACING_FACTOR: f64 = 3.0;
const MAX_REGION_SPACING_FACTOR: f64 = 6.0;
/// The radius and the spacing of the second selection around a stop, as multiples of the coarse spacing.
const FINE_RADIUS_FACTOR: f64 = 1.5;
const FINE_SPACING_FACTOR: f64 = 0.1;
/// Coarse candidates that the second selection keeps around a stop, as its alternatives.
const ALTERNATIVE_COUNT: usize = 6;
/// The disadvantages that let a replacement be one spacing farther away.
const MINUTES_PER_SPACING: f64 = 3.0;
const EUROS_PER_SPACING: f64 = 2.0;
/// The disadvantage of a fallback, in the same unit.
const FALLBACK_SPACINGS: f64 = 10.0;
/// Charging makes an arrival up to this many times later than driving alone.
const MAX_ARRIVAL_FACTOR: f64 = 1.4;
/// Candidates that are added at each edge of a gap.
const GAP_EDGE_COUNT: usize = 20;
/// Time and cost.
const CRITERION_COUNT: usize = 2;

pub struct Selector<'a> {
    trip: &'a Trip,
    scope: SearchScope,
    spacing_km: f64,
}

/// A selected candidate, with what the comparisons need.
struct Entry<'a> {
    candidate: &'a Candidate,
    disadvantages: [f64; CRITERION_COUNT],
    is_surely_open: bool,
}

impl<'a> Selector<'a> {
    pub fn new(trip: &'a Trip, sections: &[Route], scope: SearchScope) -> Self {
        let length_m: f64 = sections.iter().map(|route| route.travel.distance_m).sum();
        Self {
            trip,
            scope,
            spacing_km: (trip.get_max_leg_km() / COARSE_COUNT_PER_LEG)
                .max(length_m / 1000.0 / MAX_COARSE_COUNT_PER_TRIP)
                .max(MIN_COARSE_SPACING_KM),
        }
    }

    /// Candidates for the whole trip. They include the nearest one, for a start with a low battery.
    pub fn select_coarse(&self, candidates: &[Candidate]) -> Vec<Candidate> {
        let nearest =
            (candidates.iter()).min_by(|left, right| left.drive_km.total_cmp(&right.drive_km));
        let selected = self.remove_replaceable_candidates(candidates.iter(), self.spacing_km);
        selected.chain(nearest).cloned().collect()
    }

    /// `stops`, their nearest neighbours in `coarse`, and a dense selection of `candidates` around them.
    pub fn select_around(
        &self,
        stops: &[&Candidate],
        coarse: &[Candidate],
        candidates: &[Candidate],
    ) -> Vec<Candidate> {
        let radius_km = self.spacing_km * FINE_RADIUS_FACTOR;
        let nearby = candidates.iter().filter(|candidate| {
            stops
                .iter()
                .any(|stop| is_within(stop, candidate, radius_km))
        });
        let alternatives = stops.iter().flat_map(|stop| {
            let get_separation_m =
                |candidate: &&Candidate| (get_separation_km(stop, candidate) * 1000.0) as u32;
            coarse
                .iter()
                .k_smallest_by_key(ALTERNATIVE_COUNT + 1, get_separation_m)
        });
        self.remove_replaceable_candidates(nearby, self.spacing_km * FINE_SPACING_FACTOR)
            .chain(alternatives)
            .chain(stops.iter().copied())
            .cloned()
            .collect()
    }

    /// The outermost candidates on both sides of the gap that follows `last_reachable`. The coarse
    /// selection may have replaced them by better ones that are farther apart.
    pub fn select_gap_edges(
        &self,
        last_reachable: &Candidate,
        candidates: &[Candidate],
    ) -> Vec<Candidate> {
        let radius_km = self.get_max_replacement_km();
        let get_progress_km = |candidate: &Candidate| candidate.drive_km - candidate.detour_km;
        let near_edge = candidates
            .iter()
            .filter(|candidate| is_within(last_reachable, candidate, radius_km))
            .k_largest_by(GAP_EDGE_COUNT, |left, right| {
                get_progress_km(left).total_cmp(&get_progress_km(right))
            });
        let far_edge = candidates
            .iter()
            .filter(|candidate| candidate.detour_min <= MAX_DETOUR_MIN)
            .filter(|candidate| candidate.drive_km > last_reachable.drive_km + radius_km)
            .k_smallest_by(GAP_EDGE_COUNT, |left, right| {
                left.drive_km.total_cmp(&right.drive_km)
            });
        near_edge.chain(far_edge).cloned().collect()
    }

    /// The greatest distance between a candidate and its replacement in the coarse selection.
    pub fn get_max_replacement_km(&self) -> f64 {
        self.spacing_km * self.get_max_spacing_factor()
    }

    fn remove_replaceable_candidates<'c>(
        &self,
        candidates: impl Iterator<Item = &'c Candidate>,
        spacing_km: f64,
    ) -> impl Iterator<Item = &'c Candidate> {
        let mut rated: Vec<_> = candidates
            .map(|candidate| (self.get_disadvantages(candidate), candidate))
            .collect();
        // In ascending `drive_km`.
        let mut selected: Vec<Entry> = Vec::new();
        for criterion in 0..CRITERION_COUNT {
            // The station id makes ties, and therefore plans, repeatable.
            rated.sort_unstable_by(|left, right| {
                (left.0[criterion].total_cmp(&right.0[criterion]))
                    .then_with(|| left.1.offer.station.id.cmp(&right.1.offer.station.id))
            });
            for &(disadvantages, candidate) in &rated {
                let can_replace = |entry: &Entry| {
                    let factor = self.get_spacing_factor(
                        candidate,
                        disadvantages[criterion] - entry.disadvantages[criterion],
                    );
                    is_within(entry.candidate, candidate, spacing_km * factor)
                        && self.is_as_usable(entry, candidate)
                };
                let find_index = |offset_km: f64| {
                    selected.partition_point(|entry| {
                        entry.candidate.drive_km < candidate.drive_km + offset_km
                    })
                };
                let max_km = spacing_km * self.get_max_spacing_factor();
                if !selected[find_index(-max_km)..find_index(max_km)]
                    .iter()
                    .any(can_replace)
                {
                    let entry = Entry {
                        candidate,
                        disadvantages,
                        is_surely_open: self.is_surely_open(candidate),
                    };
                    selected.insert(find_index(0.0), entry);
                }
            }
        }
        selected.into_iter().map(|entry| entry.candidate)
    }

    /// The time and the cost of a typical stop at `candidate`, in units of the spacing.
    fn get_disadvantages(&self, candidate: &Candidate) -> [f64; CRITERION_COUNT] {
        let offer = &candidate.offer;
        let minutes = offer.reference_min
            + candidate.detour_min
            + offer.get_occupied_penalty_min(candidate.drive_min);
        let detour_cost = offer.reference_cost * candidate.detour_km
            / self.trip.get_range_km(Offer::REFERENCE_CHARGE_PCT);
        let cost = offer.reference_cost + detour_cost + minutes * COST_PER_MINUTE;
        let fallback_spacings = if candidate.is_fallback() {
            FALLBACK_SPACINGS
        } else {
            0.0
        };
        [minutes / MINUTES_PER_SPACING, cost / EUROS_PER_SPACING]
            .map(|spacings| spacings + fallback_spacings)
    }

    /// How many spacings away a candidate can be that replaces `candidate` and is better by `advantage`.
    fn get_spacing_factor(&self, candidate: &Candidate, advantage: f64) -> f64 {
        let advantage = match self.scope {
            SearchScope::FastChargers => advantage,
            // At the edge of a gap, the position of a station matters more than its power.
            SearchScope::Region => advantage.min(0.0),
        };
        (1.0 + candidate.detour_min.max(0.0) / SPACING_DETOUR_MIN + advantage)
            .min(self.get_max_spacing_factor())
    }

    fn get_max_spacing_factor(&self) -> f64 {
        match self.scope {
            SearchScope::FastChargers => MAX_SPACING_FACTOR,
            SearchScope::Region => MAX_REGION_SPACING_FACTOR,
        }
    }

    /// Whether every plan that can stop at `candidate` can probably stop at `entry` instead.
    fn is_as_usable(&self, entry: &Entry, candidate: &Candidate) -> bool {
        (!entry.candidate.is_fallback() || candidate.is_fallback())
            && (self.is_in_start_range(entry.candidate) || !self.is_in_start_range(candidate))
            && (entry.is_surely_open || !self.is_surely_open(candidate))
    }

    fn is_in_start_range(&self, candidate: &Candidate) -> bool {
        candidate.drive_km <= self.trip.get_start_range_km()
    }

    fn is_surely_open(&self, candidate: &Candidate) -> bool {
        [1.0, MAX_ARRIVAL_FACTOR].into_iter().all(|factor| {
            let arrival_at = self.trip.get_time_after(candidate.drive_min * factor);
            candidate.offer.station.schedule.is_open_at(arrival_at)
        })
    }
}

fn is_within(left: &Candidate, right: &Candidate, distance_km: f64) -> bool {
    // The first comparison is much faster, and decides most cases.
    (left.drive_km - right.drive_km).abs() <= distance_km
        && get_separation_km(left, right) <= distance_km
}

/// The larger of the straight distance and the difference of the distances from the origin.
fn get_separation_km(left: &Candidate, right: &Candidate) -> f64 {
    if left.section_index != right.section_index {
        return f64::INFINITY;
    }
    let [from, to] = [left, right].map(|candidate| candidate.road_point.coordinate);
    let straight_km = left.plane.get_distance_km(from, to);
    straight_km.max((left.drive_km - right.drive_km).abs())
}
