//! Explains why a trip has no plan.

use std::collections::BTreeMap;
use std::iter;

use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use super::candidates::Candidate;
use super::network::Network;
use super::trip::Trip;
use crate::extract::Json;

/// A station with a longer detour is not named as the start of a gap.
const MAX_ON_ROUTE_DETOUR_MIN: f64 = 45.0;

/// An error body, which for the code `no_feasible_plan` describes the gap.
#[derive(Serialize, ToSchema)]
pub struct PlanErrorBody {
    code: &'static str,
    message: String,
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, String>,
    gap: Option<ChargingGap>,
}

/// The first stretch of the trip that the car cannot cover.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChargingGap {
    /// The last station that the car can reach. Null if it reaches none.
    #[schema(required)]
    from_station: Option<GapStation>,
    /// The next station. Null if the destination comes first.
    #[schema(required)]
    to_station: Option<GapStation>,
    distance_from_start_km: f64,
    length_km: f64,
    /// How far the car gets from the start of the gap without falling below the minimum.
    range_km: f64,
    /// The lowest start state of charge that gives a plan. Null if a full battery does not.
    #[schema(required)]
    required_start_soc_pct: Option<u8>,
}

#[derive(Serialize, ToSchema)]
pub struct GapStation {
    name: String,
    lat: f64,
    lon: f64,
}

impl From<&Candidate> for GapStation {
    fn from(candidate: &Candidate) -> Self {
        let station = &candidate.offer.station;
        Self {
            name: station.name.to_string(),
            lat: station.lat,
            lon: station.lon,
        }
    }
}

pub fn find_gap(trip: &Trip, network: &Network) -> ChargingGap {
    let (reachable_indexes, required_start_soc_pct) = network.with_problem(|problem| {
        (
            problem.list_reachable_chargers(),
            problem.find_required_start_soc_pct(),
        )
    });
    let is_on_route = |candidate: &Candidate| candidate.detour_min <= MAX_ON_ROUTE_DETOUR_MIN;
    let from_index = reachable_indexes
        .into_iter()
        .rfind(|&index| is_on_route(&network.candidates[index]));
    let from = from_index.map(|index| &network.candidates[index]);
    let (from_node, range_km) = match from_index {
        Some(index) => (network.nodes[index], trip.get_max_leg_km()),
        None => (network.get_origin(), trip.get_start_range_km()),
    };

    let get_distance_km = |node| {
        network
            .get_leg(from_node, node)
            .map_or(f64::INFINITY, |leg| leg.driven_km)
    };
    let destination_km = get_distance_km(network.get_destination());
    let to = iter::zip(&network.candidates, &network.nodes)
        .skip(from_index.map_or(0, |index| index + 1))
        .filter(|(candidate, _)| is_on_route(candidate))
        .map(|(candidate, &node)| (candidate, get_distance_km(node)))
        .filter(|&(_, distance_km)| range_km < distance_km && distance_km < destination_km)
        .min_by(|left, right| left.1.total_cmp(&right.1));

    ChargingGap {
        from_station: from.map(GapStation::from),
        to_station: to.map(|(candidate, _)| candidate.into()),
        distance_from_start_km: network.get_leg_from_origin(from_node).driven_km,
        length_km: to.map_or(destination_km, |(_, distance_km)| distance_km),
        range_km,
        required_start_soc_pct,
    }
}

impl IntoResponse for ChargingGap {
    fn into_response(self) -> Response {
        let remedy = match self.required_start_soc_pct {
            Some(soc_pct) => format!("a startSocPct of {soc_pct} bridges it"),
            None => "no startSocPct bridges it".to_owned(),
        };
        let message = format!(
            "no usable charger for {:.0} km from km {:.0}, where the range is {:.0} km; {remedy}",
            self.length_km, self.distance_from_start_km, self.range_km
        );
        let body = PlanErrorBody {
            code: "no_feasible_plan",
            message,
            fields: BTreeMap::new(),
            gap: Some(self),
        };
        (StatusCode::UNPROCESSABLE_ENTITY, Json(body)).into_response()
    }
}
