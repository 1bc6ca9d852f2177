//! Describes a plan: its legs on the road, its stops and their alternatives.

use itertools::Itertools;
use ohmward_routing::planner::{Plan, STOP_OVERHEAD_MIN};
use ohmward_routing::{RoadPoint, Route};

use super::backups::find_backup;
use super::network::{Network, convert_to_leg};
use super::request::TripObjective;
use super::response::{ObjectiveSummary, StopAlternative, TripPlan, TripStop, WaypointArrival};
use super::trip::Trip;
use crate::error::{ApiError, ApiResult};
use crate::roads::Directions;

const MAX_ALTERNATIVE_COUNT: usize = 5;

/// The legs driven so far, and the state of the car at their end.
struct Progress<'a> {
    trip: &'a Trip,
    legs: Vec<Directions>,
    point: RoadPoint,
    distance_km: f64,
    elapsed_min: f64,
    soc_pct: f64,
}

impl Progress<'_> {
    fn drive_to(&mut self, point: RoadPoint) -> ApiResult<()> {
        // The planner has measured this leg, so a failure is a defect.
        let route = self
            .trip
            .graph
            .find_route(&self.point, &point, self.trip.get_avoid())
            .map_err(ApiError::internal)?;
        let leg = convert_to_leg(route.travel);
        self.point = point;
        self.distance_km += route.travel.distance_m / 1000.0;
        self.elapsed_min += leg.duration_min;
        self.soc_pct -= leg.driven_km / self.trip.get_range_km(1.0);
        self.legs.push(route.into());
        Ok(())
    }

    fn get_leg_index(&self) -> u32 {
        self.legs.len() as u32 - 1
    }
}

pub fn create_trip_plan(
    trip: &Trip,
    sections: &[Route],
    network: &Network,
    plan: &Plan,
    objectives: Vec<ObjectiveSummary>,
) -> ApiResult<TripPlan> {
    let mut progress = Progress {
        trip,
        legs: Vec::new(),
        point: sections[0].origin,
        distance_km: 0.0,
        elapsed_min: 0.0,
        soc_pct: trip.request.start_soc_pct,
    };
    let (mut stops, mut waypoints) = (Vec::new(), Vec::new());
    for (section_index, section) in sections.iter().enumerate() {
        for (stop_index, stop) in plan.stops.iter().enumerate() {
            let candidate = &network.candidates[stop.charger_index];
            if candidate.section_index == section_index {
                progress.drive_to(candidate.road_point)?;
                stops.push(create_stop(&progress, network, plan, stop_index));
                progress.elapsed_min += STOP_OVERHEAD_MIN + stop.charge_min;
                progress.soc_pct = stop.charge_to_pct;
            }
        }
        progress.drive_to(section.destination)?;
        if section_index + 1 < sections.len() {
            waypoints.push(WaypointArrival {
                leg_index: progress.get_leg_index(),
                distance_from_start_km: progress.distance_km,
                arrival_at: trip.get_time_after(progress.elapsed_min),
                arrival_soc_pct: progress.soc_pct,
            });
        }
    }

    Ok(TripPlan {
        departure_at: trip.departure_at,
        arrival_at: trip.get_time_after(plan.duration_min),
        distance_km: progress.distance_km,
        duration_min: plan.duration_min,
        charge_min: plan
            .stops
            .iter()
            .fold(0.0, |sum, stop| sum + stop.charge_min),
        start_soc_pct: trip.request.start_soc_pct,
        min_arrival_soc_pct: trip.request.min_arrival_soc_pct,
        arrival_soc_pct: plan.arrival_soc_pct,
        cost_eur: trip.get_plan_cost(plan),
        is_cost_estimated: stops.iter().any(|stop| stop.is_cost_estimated),
        stops,
        waypoints,
        legs: progress.legs,
        objectives,
    })
}

fn create_stop(progress: &Progress, network: &Network, plan: &Plan, stop_index: usize) -> TripStop {
    let trip = progress.trip;
    let stop = &plan.stops[stop_index];
    let candidate = &network.candidates[stop.charger_index];
    let offer = &candidate.offer;
    TripStop {
        station_id: offer.station.id,
        station: offer.create_summary(trip),
        section_index: candidate.section_index as u32,
        leg_index: progress.get_leg_index(),
        distance_from_start_km: progress.distance_km,
        detour_km: get_detour_km(network, plan, stop_index).unwrap_or_default(),
        arrival_at: trip.get_time_after(stop.arrival_min),
        arrival_soc_pct: stop.arrival_soc_pct,
        charge_to_pct: stop.charge_to_pct,
        charge_min: stop.charge_min,
        energy_kwh: stop.energy_kwh,
        power_kw: offer.connector.power_kw,
        connector_type: offer.connector.connector_type,
        cost_eur: trip.convert_cost(stop.cost),
        is_cost_estimated: offer.connector.list_price.is_none(),
        is_plug_confirmed: offer.is_plug_confirmed(),
        is_startable: offer.connector.is_startable,
        nearby: Vec::new(),
        backup: find_backup(trip, candidate, stop),
        alternatives: list_alternatives(trip, network, plan, stop_index),
    }
}

/// The distance through the stop, less the distance between its neighbours without it.
fn get_detour_km(network: &Network, plan: &Plan, stop_index: usize) -> Option<f64> {
    let get_node = |index: usize| Some(network.nodes[plan.stops.get(index)?.charger_index]);
    let node = get_node(stop_index)?;
    let previous = stop_index
        .checked_sub(1)
        .and_then(get_node)
        .unwrap_or(network.get_origin());
    let next = get_node(stop_index + 1).unwrap_or(network.get_destination());
    let through_stop = network.get_leg(previous, node)? + network.get_leg(node, next)?;
    Some((through_stop.driven_km - network.get_leg(previous, next)?.driven_km).max(0.0))
}

fn list_alternatives(
    trip: &Trip,
    network: &Network,
    plan: &Plan,
    stop_index: usize,
) -> Vec<StopAlternative> {
    let mut indexes = plan.get_charger_indexes();
    let current_index = indexes[stop_index];
    let first_index = stop_index
        .checked_sub(1)
        .map_or(0, |previous| indexes[previous] + 1);
    let end_index = indexes
        .get(stop_index + 1)
        .copied()
        .unwrap_or(network.candidates.len());
    let get_score = |plan: &Plan| match trip.request.objective {
        TripObjective::Cheapest => plan.get_cost(),
        TripObjective::Fastest | TripObjective::FewestStops => plan.duration_min,
    };

    let other_plans = network.with_problem(|problem| {
        (first_index..end_index)
            .filter(|&index| index != current_index)
            .filter_map(|index| {
                indexes[stop_index] = index;
                problem.evaluate_stops(&indexes)
            })
            .k_smallest_by(MAX_ALTERNATIVE_COUNT, |left, right| {
                get_score(left).total_cmp(&get_score(right))
            })
    });
    other_plans
        .map(|other_plan| {
            let stop = &other_plan.stops[stop_index];
            let candidate = &network.candidates[stop.charger_index];
            let costs = trip
                .get_plan_cost(&other_plan)
                .zip(trip.get_plan_cost(plan));
            StopAlternative {
                station: candidate.offer.create_summary(trip),
                section_index: candidate.section_index as u32,
                power_kw: candidate.offer.connector.power_kw,
                arrival_soc_pct: stop.arrival_soc_pct,
                extra_min: other_plan.duration_min - plan.duration_min,
                extra_cost_eur: costs.map(|(other_cost, cost)| other_cost - cost),
                is_plug_confirmed: candidate.offer.is_plug_confirmed(),
            }
        })
        .collect()
}
