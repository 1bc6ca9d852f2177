//! Measures what the preselection of candidates costs: compares the plans of random trips with
//! those of a search over every fast charger within a long detour. See docs/trips.md.

use anyhow::Context;
use clap::Parser;
use itertools::Itertools;
use ohmward_routing::planner::{COST_PER_MINUTE, Plan};
use ohmward_routing::{Coordinate, Route};
use ohmward_server::accounts::TokenKeys;
use ohmward_server::clock::Clock;
use ohmward_server::settings::Settings;
use ohmward_server::state::AppState;
use ohmward_server::stations::{BoundingBox, StationFilters};
use ohmward_server::trips::candidates::{Candidate, MAX_DETOUR_MIN, measure_stations};
use ohmward_server::trips::network::Network;
use ohmward_server::trips::offers::PowerClass;
use ohmward_server::trips::request::TripObjective;
use ohmward_server::trips::search::{find_best_plans, find_sections, search_plans};
use ohmward_server::trips::trip::Trip;
use ohmward_server::{database, roads, stations};
use rand::prelude::*;
use serde_json::json;

const EUROPE: BoundingBox = BoundingBox {
    west: -11.0,
    south: 35.0,
    east: 32.0,
    north: 72.0,
};
const TRIP_LENGTHS_KM: std::ops::Range<f64> = 300.0..1000.0;

#[derive(Parser)]
struct Arguments {
    #[arg(long, default_value_t = 100)]
    trips: usize,
    #[arg(long, default_value_t = 1)]
    seed: u64,
}

/// A plan as the search ranks it.
struct Score {
    fallback_count: usize,
    stop_count: usize,
    /// Minutes, or euros for the cheapest plan, with the penalties of the ranking.
    value: f64,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let state = load_state().await?;
    let mut random = StdRng::seed_from_u64(arguments.seed);
    let positions: Vec<Coordinate> = (state.stations.read_index())
        .list_within(&EUROPE, &StationFilters::default())
        .into_iter()
        .sorted_by_key(|station| station.id)
        .map(|station| station.as_ref().into())
        .collect();

    let mut comparisons = Vec::new();
    while comparisons.len() < arguments.trips {
        let trip = draw_trip(&state, &positions, &mut random).await?;
        comparisons.extend(compare_plans(&trip));
    }
    for (index, objective) in TripObjective::ALL.into_iter().enumerate() {
        print_summary(objective, comparisons.iter().map(|scores| &scores[index]));
    }
    Ok(())
}

async fn load_state() -> anyhow::Result<AppState> {
    let settings = Settings::from_environment()?;
    let graph = roads::load_graph(&settings.storage_directory)?
        .context("STORAGE_DIRECTORY has no road graph")?;
    let pool = database::connect(&settings).await?;
    let departure_at = "2027-01-13T09:00:00Z".parse()?;
    let clock = Clock::new(move || departure_at);
    let state = AppState::new(pool, settings, TokenKeys::generate()?, clock)?;
    state.road_network.set_graph(graph);
    stations::start(&state).await?;
    Ok(state)
}

/// A trip between two of `positions`, in a random car.
async fn draw_trip(
    state: &AppState,
    positions: &[Coordinate],
    random: &mut StdRng,
) -> anyhow::Result<Trip> {
    let [origin, destination] = positions
        .choose_multiple_array(random)
        .context("the database has fewer than two stations")?
        .map(|position| json!({ "lat": position.lat, "lon": position.lon }));
    let request = serde_json::from_value(json!({
        "origin": origin,
        "destination": destination,
        "vehicle": {
            "batteryKwh": random.random_range(45..=90),
            "consumptionKwhPer100km": random.random_range(16..=23),
            "connectorTypes": ["Type2", "CCS"],
        },
        "startSocPct": random.random_range(30..=100),
    }))?;
    Trip::load(state, None, request)
        .await
        .map_err(|error| anyhow::anyhow!("{error:?}"))
}

/// The scores of the planner and of the reference, by objective. Returns `None` for a trip of
/// another length, and for one that needs no stop or has no plan on fast chargers.
fn compare_plans(trip: &Trip) -> Option<Vec<(Option<Score>, Score)>> {
    let sections = find_sections(trip).ok()?;
    let length_km = sections[0].travel.distance_m / 1000.0;
    if !TRIP_LENGTHS_KM.contains(&length_km) || length_km <= trip.get_start_range_km() {
        return None;
    }
    let reference = Network::new(trip, &sections, list_all_chargers(trip, &sections));
    let reference_plans = reference.with_problem(find_best_plans)?;
    let planned = search_plans(trip, &sections).ok();

    let scores = reference_plans.iter().enumerate();
    let scores = scores.map(|(index, (objective, reference_plan))| {
        let planned_score = planned
            .as_ref()
            .map(|(network, plans)| get_score(network, *objective, &plans[index].1));
        (
            planned_score,
            get_score(&reference, *objective, reference_plan),
        )
    });
    Some(scores.collect())
}

/// Every fast charger of Europe within `MAX_DETOUR_MIN`, without a search area or a selection.
fn list_all_chargers(trip: &Trip, sections: &[Route]) -> Vec<Candidate> {
    let stations =
        (trip.state.stations.read_index()).list_within(&EUROPE, &PowerClass::Fast.create_filters());
    measure_stations(trip, sections, 0, stations, MAX_DETOUR_MIN)
        .filter(|candidate| PowerClass::Fast.includes(&candidate.offer))
        .collect()
}

fn get_score(network: &Network, objective: TripObjective, plan: &Plan) -> Score {
    network.with_problem(|problem| {
        let chargers = (plan.stops.iter()).map(|stop| &problem.chargers[stop.charger_index]);
        let penalty_min: f64 = chargers.clone().map(|charger| charger.penalty_min).sum();
        let minutes = plan.duration_min + penalty_min;
        Score {
            fallback_count: chargers.filter(|charger| charger.is_fallback).count(),
            stop_count: plan.stops.len(),
            value: match objective {
                TripObjective::Cheapest => plan.get_cost() + minutes * COST_PER_MINUTE,
                TripObjective::Fastest | TripObjective::FewestStops => minutes,
            },
        }
    })
}

fn print_summary<'a>(
    objective: TripObjective,
    comparisons: impl Iterator<Item = &'a (Option<Score>, Score)>,
) {
    let (mut missing_count, mut fallback_mismatch_count, mut extra_stop_count) = (0, 0, 0);
    let mut excesses = Vec::new();
    for (planned, reference) in comparisons {
        match planned {
            None => missing_count += 1,
            Some(planned) if planned.fallback_count != reference.fallback_count => {
                fallback_mismatch_count += 1
            }
            Some(planned)
                if objective == TripObjective::FewestStops
                    && planned.stop_count > reference.stop_count =>
            {
                extra_stop_count += 1
            }
            Some(planned) => excesses.push((planned.value - reference.value).max(0.0)),
        }
    }
    println!(
        "{objective:?}: {missing_count} without a plan, {fallback_mismatch_count} with another number of \
         fallbacks, {extra_stop_count} with an extra stop"
    );
    excesses.sort_by(f64::total_cmp);
    if let Some(max) = excesses.last() {
        println!(
            "  excess of the other {}: none in {}, mean {:.2}, p95 {:.2}, max {max:.2}",
            excesses.len(),
            excesses.partition_point(|&excess| excess < 0.005),
            excesses.iter().sum::<f64>() / excesses.len() as f64,
            excesses[(excesses.len() * 95).div_ceil(100) - 1],
        );
    }
}
