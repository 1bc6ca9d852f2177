//! The station detail endpoint. It reads the database, so it is current on every instance.

use axum::extract::State;
use chrono::{DateTime, Utc};
use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::charge_points::{ChargePoint, load_charge_points};
use super::charge_time::{ExpectedCharge, estimate_charge};
use super::{Availability, OpeningStatus, PointStatus, Schedule, SourceKind, format_address};
use crate::accounts::OptionalUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::sessions::count_recent_starts;
use crate::state::AppState;
use crate::subscriptions::get_discounts;

const MIN_START_ATTEMPT_COUNT: i64 = 5;

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StationDetailQuery {
    /// The battery level from which `expectedCharge` starts. Defaults to 20.
    #[garde(range(max = 79))]
    #[param(maximum = 79)]
    from_soc_pct: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationDetail {
    /// Differs from the requested id if that station was merged into this one.
    id: Uuid,
    name: String,
    #[schema(required)]
    operator: Option<String>,
    #[schema(required)]
    network_id: Option<Uuid>,
    lat: f64,
    lon: f64,
    address: String,
    country_code: String,
    time_zone: String,
    /// OpenStreetMap `opening_hours` syntax.
    #[schema(required)]
    opening_hours: Option<String>,
    opening: OpeningStatus,
    on_highway: bool,
    /// The motorway that the station serves, such as `A3`.
    #[schema(required)]
    road_number: Option<String>,
    own_platform: bool,
    #[schema(required)]
    venue_id: Option<Uuid>,
    status: PointStatus,
    available_count: u32,
    point_count: u32,
    /// The share of confirmed starts among the last 50 attempts, from 5 attempts.
    #[schema(required)]
    start_success_pct: Option<u32>,
    #[schema(required)]
    discount: Option<StationDiscount>,
    #[schema(required)]
    expected_charge: Option<ExpectedCharge>,
    /// The name under which the station's data was imported.
    source_name: String,
    updated_at: DateTime<Utc>,
    charge_points: Vec<ChargePoint>,
}

/// The signed-in driver's subscription on the station's network.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationDiscount {
    plan_name: String,
    discount_pct: Decimal,
}

/// Returns a station with its points. A signed-in driver also gets their own prices.
#[utoipa::path(
    get,
    path = "/stations/{id}",
    params(("id" = Uuid, Path), StationDetailQuery),
    security((), ("bearer" = [])),
    responses((status = OK, body = StationDetail)),
)]
pub async fn get_station(
    State(state): State<AppState>,
    OptionalUser(user): OptionalUser,
    Path(id): Path<Uuid>,
    Query(query): Query<StationDetailQuery>,
) -> ApiResult<Json<StationDetail>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let station = sqlx::query!(
        r#"SELECT
               station.id AS "id!", station.name AS "name!", station.operator, station.network_id,
               station.lat AS "lat!", station.lon AS "lon!", station.address AS "address!", station.postal_code,
               station.city, station.country_code AS "country_code!", station.time_zone AS "time_zone!",
               station.opening_hours, station.updated_at AS "updated_at!", source.name AS "source_name!",
               source.kind AS "source_kind!: SourceKind",
               station.on_highway OR surroundings.on_highway IS TRUE AS "on_highway!",
               surroundings.road_number AS "road_number?", surroundings.venue_id AS "venue_id?"
           FROM stations AS requested
           JOIN stations AS station ON station.id = requested.primary_id
           JOIN station_sources AS source ON source.id = station.source_id
           LEFT JOIN station_surroundings AS surroundings ON surroundings.station_id = station.id
           WHERE requested.id = $1 AND station.is_listed"#,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_not_found_error(id))?;

    let user_id = user.map(|user| user.id);
    let mut discounts = get_discounts(&mut *connection, user_id, now).await?;
    let discount = station.network_id.and_then(|id| discounts.remove(&id));
    let discount_pct = discount
        .as_ref()
        .map_or(Decimal::ZERO, |discount| discount.discount_pct);
    let charge_points = load_charge_points(&mut connection, station.id, discount_pct, now).await?;
    let availability: Availability = charge_points.iter().map(|point| point.status).collect();
    let is_startable = charge_points
        .iter()
        .flat_map(|point| &point.connectors)
        .any(|connector| connector.is_startable);
    let (attempt_count, confirmed_count) = if is_startable {
        count_recent_starts(&mut *connection, station.id).await?
    } else {
        (0, 0)
    };
    let expected_charge =
        estimate_charge(&mut connection, user_id, &charge_points, query.from_soc_pct).await?;

    Ok(Json(StationDetail {
        id: station.id,
        name: station.name,
        operator: station.operator,
        network_id: station.network_id,
        lat: station.lat,
        lon: station.lon,
        address: format_address(
            &station.address,
            station.postal_code.as_deref(),
            station.city.as_deref(),
        ),
        opening: Schedule::new(
            station.opening_hours.as_deref(),
            &station.time_zone,
            &station.country_code,
        )
        .get_status(now),
        opening_hours: station.opening_hours,
        country_code: station.country_code,
        time_zone: station.time_zone,
        on_highway: station.on_highway,
        road_number: station.road_number,
        own_platform: station.source_kind == SourceKind::OwnPlatform,
        venue_id: station.venue_id,
        status: availability.status,
        available_count: availability.available_count,
        point_count: availability.point_count,
        start_success_pct: get_start_success_pct(attempt_count, confirmed_count),
        discount: discount
            .filter(|_| is_startable)
            .map(|discount| StationDiscount {
                plan_name: discount.plan_name,
                discount_pct,
            }),
        expected_charge,
        source_name: station.source_name,
        updated_at: station.updated_at,
        charge_points,
    }))
}

fn get_start_success_pct(attempt_count: i64, confirmed_count: i64) -> Option<u32> {
    (attempt_count >= MIN_START_ATTEMPT_COUNT)
        .then(|| (confirmed_count as f64 * 100.0 / attempt_count as f64).round() as u32)
}

/// Returns the id of the visible station that `id` is or was merged into, or a 404.
pub async fn resolve_station_id(executor: impl PgExecutor<'_>, id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT station.id FROM stations AS requested JOIN stations AS station ON station.id = requested.primary_id
         WHERE requested.id = $1 AND station.is_listed",
        id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| create_not_found_error(id))
}

fn create_not_found_error(id: Uuid) -> ApiError {
    ApiError::not_found("station_not_found", format!("no station has the id {id}")).with_field("id")
}
