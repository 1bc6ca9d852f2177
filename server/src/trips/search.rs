//! Finds the best plan for each objective, in the narrowest scope that has one.

use itertools::Itertools;
use ohmward_routing::planner::{Objective, Plan, Problem};
use ohmward_routing::{Coordinate, Location, Route, RoutingError};

use super::candidates::{
    Candidate, MAX_DETOUR_MIN, SearchScope, list_candidates, list_chosen_candidates,
};
use super::gap::{ChargingGap, find_gap};
use super::network::Network;
use super::request::TripObjective;
use super::selection::Selector;
use super::trip::Trip;
use crate::error::ApiResult;
use crate::roads;

const RELAXED_RANGE_FACTOR: f64 = 1.05;

/// In the order of `TripObjective::ALL`.
pub type BestPlans = Vec<(TripObjective, Plan)>;

pub fn search_plans<'a>(
    trip: &'a Trip,
    sections: &[Route],
) -> Result<(Network<'a>, BestPlans), ChargingGap> {
    let chosen = list_chosen_candidates(trip, sections);
    if chosen.is_empty()
        && let Ok(solution) = solve_network(Network::new(trip, sections, Vec::new()))
    {
        return Ok(solution);
    }
    search_scope(trip, sections, &chosen, SearchScope::FastChargers)
        .or_else(|_| search_scope(trip, sections, &chosen, SearchScope::Region))
        .map_err(|network| find_gap(trip, &network))
}

/// Plans on a coarse selection of the candidates, and then on a dense one around the stops of those
/// plans. Returns the coarse network as the error if there is no plan.
fn search_scope<'a>(
    trip: &'a Trip,
    sections: &[Route],
    chosen: &[Candidate],
    scope: SearchScope,
) -> Result<(Network<'a>, BestPlans), Box<Network<'a>>> {
    let candidates = list_candidates(trip, sections, scope);
    let selector = Selector::new(trip, sections, scope);
    let coarse_candidates = [selector.select_coarse(&candidates), chosen.to_vec()].concat();
    let mut coarse = Network::new(trip, sections, coarse_candidates);
    if scope == SearchScope::Region {
        let mut previous_gap_km = f64::NEG_INFINITY;
        while let Some(last_reachable) = find_last_before_gap(&coarse)
            && last_reachable.drive_km > previous_gap_km + selector.get_max_replacement_km()
        {
            previous_gap_km = last_reachable.drive_km;
            let edges = selector.select_gap_edges(last_reachable, &candidates);
            coarse = Network::new(trip, sections, [coarse.candidates, edges].concat());
        }
    }

    let stops: Vec<&Candidate> = coarse
        .with_problem(list_promising_chargers)
        .into_iter()
        .map(|index| &coarse.candidates[index])
        .chain(chosen)
        .collect();
    let fine_candidates = selector.select_around(&stops, &coarse.candidates, &candidates);
    solve_network(Network::new(trip, sections, fine_candidates)).or_else(|_| solve_network(coarse))
}

/// The last candidate near the route that the car reaches. Returns `None` if the network has a plan.
fn find_last_before_gap<'a>(network: &'a Network) -> Option<&'a Candidate> {
    let indexes = network.with_problem(|problem| {
        let has_gap = problem.find_best_plan(Objective::Fastest).is_none();
        has_gap.then(|| problem.list_reachable_chargers())
    })?;
    let mut reachable = indexes.into_iter().map(|index| &network.candidates[index]);
    reachable.rfind(|candidate| candidate.detour_min <= MAX_DETOUR_MIN)
}

/// The stops of the best plans, and of those that a slightly longer range would allow: a station that
/// the coarse selection left out may bring such a plan within range.
fn list_promising_chargers(problem: &Problem) -> Vec<usize> {
    let relaxed_problem = Problem {
        consumption_kwh_per_100km: problem.consumption_kwh_per_100km / RELAXED_RANGE_FACTOR,
        ..*problem
    };
    [problem, &relaxed_problem]
        .into_iter()
        .filter_map(find_best_plans)
        .flatten()
        .flat_map(|(_, plan)| plan.get_charger_indexes())
        .unique()
        .collect()
}

fn solve_network(network: Network) -> Result<(Network, BestPlans), Box<Network>> {
    match network.with_problem(find_best_plans) {
        Some(plans) => Ok((network, plans)),
        None => Err(Box::new(network)),
    }
}

/// The direct routes between consecutive places.
pub fn find_sections(trip: &Trip) -> ApiResult<Vec<Route>> {
    let places = trip.request.list_places();
    let locations: Vec<Location> = places
        .map(|place| Coordinate::new(place.lat, place.lon).into())
        .collect();
    let convert_error =
        |error| roads::convert_routing_error(error, &trip.request.list_place_fields());
    let points = trip.graph.snap_all(&locations).map_err(convert_error)?;
    let routes = points
        .iter()
        .tuple_windows()
        .map(|(from, to)| trip.graph.find_route(from, to, trip.get_avoid()));
    routes
        .collect::<Result<_, RoutingError>>()
        .map_err(convert_error)
}

pub fn find_best_plans(problem: &Problem) -> Option<BestPlans> {
    let find_plan =
        |objective: TripObjective| Some((objective, problem.find_best_plan(objective.into())?));
    TripObjective::ALL.into_iter().map(find_plan).collect()
}
