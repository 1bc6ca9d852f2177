//! The endpoints that the index answers: viewport, nearby list and networks.

use std::cmp::Reverse;

use axum::extract::State;
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::index::viewport::StationCluster;
use super::networks::normalize_network_name;
use super::{BoundingBox, StationFilters, StationPin, StationSummary};
use crate::accounts::OptionalUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::geography::{Coordinates, check_finite};
use crate::state::AppState;
use crate::subscriptions::get_discounts;

const DEFAULT_RADIUS_KM: f64 = 10.0;
const DEFAULT_LIMIT: u32 = 50;
const MAX_NETWORK_COUNT: usize = 50;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ViewportQuery {
    /// `west,south,east,north` in degrees.
    bbox: String,
    /// `StationFilters` as JSON.
    filters: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct StationViewport {
    stations: Vec<StationPin>,
    clusters: Vec<StationCluster>,
}

/// Returns at most 300 pins and clusters that together cover every matching station in `bbox`.
#[utoipa::path(get, path = "/stations", params(ViewportQuery), responses((status = OK, body = StationViewport)))]
pub async fn list_stations(
    State(state): State<AppState>,
    Query(query): Query<ViewportQuery>,
) -> ApiResult<Json<StationViewport>> {
    let area: BoundingBox = query
        .bbox
        .parse()
        .map_err(|reason| ApiError::invalid_field("bbox", reason))?;
    let filters = StationFilters::parse(query.filters.as_deref())?;
    let viewport = state.stations.read_index().get_viewport(&area, &filters);
    Ok(Json(StationViewport {
        stations: viewport
            .stations
            .iter()
            .map(|station| StationPin::new(station, &filters))
            .collect(),
        clusters: viewport.clusters,
    }))
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct NearbyQuery {
    #[garde(range(min = -90.0, max = 90.0), custom(check_finite))]
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[garde(range(min = -180.0, max = 180.0), custom(check_finite))]
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
    /// Defaults to 10.
    #[garde(range(min = 0.0, max = 200.0), inner(custom(check_finite)))]
    #[param(minimum = 0, maximum = 200)]
    radius_km: Option<f64>,
    /// Defaults to 50.
    #[garde(range(min = 1, max = 300))]
    #[param(minimum = 1, maximum = 300)]
    limit: Option<u32>,
    /// `StationFilters` as JSON.
    filters: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearbyStations {
    stations: Vec<StationSummary>,
    /// The number of matching stations within the radius, regardless of `limit`.
    total_count: u32,
}

/// Lists the matching stations around a position, nearest first.
#[utoipa::path(
    get,
    path = "/stations/nearby",
    params(NearbyQuery),
    security((), ("bearer" = [])),
    responses((status = OK, body = NearbyStations)),
)]
pub async fn list_nearby_stations(
    State(state): State<AppState>,
    OptionalUser(user): OptionalUser,
    Query(query): Query<NearbyQuery>,
) -> ApiResult<Json<NearbyStations>> {
    let filters = StationFilters::parse(query.filters.as_deref())?;
    let now = state.clock.now();
    let discounts = get_discounts(&state.pool, user.map(|user| user.id), now).await?;
    let (matches, total_count) = state.stations.read_index().list_nearest(
        Coordinates {
            lat: query.lat,
            lon: query.lon,
        },
        query.radius_km.unwrap_or(DEFAULT_RADIUS_KM) * 1000.0,
        &filters,
        query.limit.unwrap_or(DEFAULT_LIMIT) as usize,
    );
    let stations = matches
        .iter()
        .map(|(distance_m, station)| StationSummary {
            distance_km: Some(distance_m.round() / 1000.0),
            ..StationSummary::new(station, &filters, &discounts, now)
        })
        .collect();
    Ok(Json(NearbyStations {
        stations,
        total_count: total_count as u32,
    }))
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NetworkQuery {
    /// Part of the name, regardless of case and accents.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    query: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Network {
    id: Uuid,
    name: String,
    station_count: u32,
}

/// Lists the 50 largest networks whose name matches `query`.
#[utoipa::path(get, path = "/networks", params(NetworkQuery), responses((status = OK, body = Vec<Network>)))]
pub async fn list_networks(
    State(state): State<AppState>,
    Query(query): Query<NetworkQuery>,
) -> Json<Vec<Network>> {
    let search_key = normalize_network_name(query.query.as_deref().unwrap_or_default());
    let index = state.stations.read_index();
    let networks = index
        .iter_networks()
        .filter(|(_, network)| network.search_key.contains(&search_key))
        .k_smallest_by_key(MAX_NETWORK_COUNT, |(id, network)| {
            (Reverse(network.station_count), **id)
        })
        .map(|(&id, network)| Network {
            id,
            name: network.name.to_string(),
            station_count: network.station_count,
        });
    Json(networks.collect())
}
