//! `GET /stations/ahead`: the stations around a moving car, by road distance.

mod ranking;

use axum::extract::State;
use garde::Validate;
use ohmward_routing::{Coordinate, Location};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::accounts::OptionalUser;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::geography::check_finite;
use crate::roads::{convert_routing_error, convert_to_km};
use crate::state::AppState;
use crate::stations::{StationFilters, StationSummary};
use crate::subscriptions::get_discounts;

const RADIUS_M: f64 = 30_000.0;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_stations_ahead))
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct StationsAheadQuery {
    #[garde(range(min = -90.0, max = 90.0), custom(check_finite))]
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[garde(range(min = -180.0, max = 180.0), custom(check_finite))]
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
    /// Direction of travel, in degrees clockwise from north.
    #[garde(range(min = 0.0, max = 360.0), inner(custom(check_finite)))]
    #[param(minimum = 0, maximum = 360)]
    heading: Option<f64>,
    /// `StationFilters` as JSON.
    filters: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationAhead {
    station: StationSummary,
    road_distance_km: f64,
    /// The drive to the station and back to the car's position. Null for a station that is ahead,
    /// and without `heading`.
    #[schema(required)]
    detour_km: Option<f64>,
}

/// Lists matching stations within 30 km: those ahead first, each group by road distance.
#[utoipa::path(
    get,
    path = "/stations/ahead",
    params(StationsAheadQuery),
    security((), ("bearer" = [])),
    responses((status = OK, body = Vec<StationAhead>)),
)]
pub async fn list_stations_ahead(
    State(state): State<AppState>,
    OptionalUser(user): OptionalUser,
    Query(query): Query<StationsAheadQuery>,
) -> ApiResult<Json<Vec<StationAhead>>> {
    let filters = StationFilters::parse(query.filters.as_deref())?;
    let graph = state.road_network.get_graph()?;
    let now = state.clock.now();
    let discounts = get_discounts(&state.pool, user.map(|user| user.id), now).await?;
    let car = Location {
        coordinate: Coordinate::new(query.lat, query.lon),
        heading: query.heading,
    };
    let nearby = state
        .stations
        .read_index()
        .list_near(query.lat, query.lon, RADIUS_M, &filters);
    let ranked = tokio::task::spawn_blocking(move || ranking::rank_stations(&graph, car, &nearby))
        .await?
        .map_err(|error| convert_routing_error(error, &["lat"]))?;

    let stations = ranked
        .iter()
        .map(|entry| StationAhead {
            station: StationSummary::new(&entry.station, &filters, &discounts, now),
            road_distance_km: convert_to_km(entry.road_distance_m),
            detour_km: entry.detour_m.map(convert_to_km),
        })
        .collect();
    Ok(Json(stations))
}
