//! "Tell me when it's free": one alert for one station.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sending::{Alert, send_alerts};
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::i18n::Language;
use crate::state::AppState;
use crate::stations::{ConnectorType, resolve_station_id};

const WATCH_DURATION: TimeDelta = TimeDelta::hours(2);
const MAX_WATCHES: i64 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationWatch {
    station_id: Uuid,
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateWatchRequest {
    /// Only a point with one of these connectors ends the watch. Empty or absent means any.
    #[serde(default)]
    #[garde(length(max = 5))]
    #[schema(max_items = 5)]
    connector_types: Vec<ConnectorType>,
}

/// Lists the user's running watches.
#[utoipa::path(get, path = "/alerts/watches", security(("bearer" = [])), responses((status = OK, body = Vec<StationWatch>)))]
pub async fn list_station_watches(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<StationWatch>>> {
    let watches = sqlx::query_as!(
        StationWatch,
        "SELECT primary_id AS station_id, expires_at FROM station_watches JOIN stations ON stations.id = station_id
         WHERE user_id = $1 AND expires_at > $2 ORDER BY expires_at",
        user.id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(watches))
}

/// Watches a station for 2 hours, until the first alert. A user has at most 10 watches.
#[utoipa::path(
    put,
    path = "/alerts/watches/{stationId}",
    security(("bearer" = [])),
    params(("stationId" = Uuid, Path)),
    responses((status = OK, body = StationWatch))
)]
pub async fn watch_station(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(station_id): Path<Uuid>,
    Json(request): Json<CreateWatchRequest>,
) -> ApiResult<Json<StationWatch>> {
    let station_id = resolve_station_id(&state.pool, station_id).await?;
    let now = state.clock.now();
    let watch = sqlx::query_as!(
        StationWatch,
        "INSERT INTO station_watches (user_id, station_id, connector_types, expires_at)
         SELECT $1, $2, $3, $4
         WHERE (SELECT count(*) FROM station_watches WHERE user_id = $1 AND station_id <> $2 AND expires_at > $5) < $6
         ON CONFLICT (user_id, station_id) DO UPDATE SET connector_types = $3, expires_at = $4
         RETURNING station_id, expires_at",
        user.id,
        station_id,
        &request.connector_types as &[ConnectorType],
        now + WATCH_DURATION,
        now,
        MAX_WATCHES,
    )
    .fetch_optional(&state.pool)
    .await?;
    watch.map(Json).ok_or_else(|| {
        ApiError::conflict(
            "too_many_watches",
            format!("a user can watch at most {MAX_WATCHES} stations"),
        )
    })
}

/// Ends the watch of a station, if there is one.
#[utoipa::path(
    delete,
    path = "/alerts/watches/{stationId}",
    security(("bearer" = [])),
    params(("stationId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn unwatch_station(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Path(station_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM station_watches USING stations AS watched, stations AS requested
         WHERE user_id = $1 AND watched.id = station_id AND requested.id = $2
             AND watched.primary_id = requested.primary_id",
        user.id,
        station_id
    )
    .execute(&pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Ends the watches that the still available ones of `point_ids` satisfy, and alerts their users.
/// The driver asked for this alert, so no hourly limit withholds it.
pub async fn send_watch_alerts(state: &AppState, point_ids: &[Uuid]) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let alerts = sqlx::query_as!(
        Alert,
        r#"DELETE FROM station_watches AS watches
           USING visible_connectors AS connectors, stations, stations AS watched, users
           WHERE connectors.charge_point_id = ANY($1) AND connectors.status = 'available'
               AND stations.id = connectors.station_id AND watched.primary_id = stations.id
               AND watches.station_id = watched.id
               AND users.id = user_id AND watches.expires_at > $2
               AND (watches.connector_types = '{}' OR connector_type = ANY(watches.connector_types))
           RETURNING user_id, stations.id AS station_id, stations.name AS station_name,
               connector_type AS "connector_type: ConnectorType", power_kw, NULL::float8 AS distance_m,
               language AS "language: Language""#,
        point_ids,
        state.clock.now(),
    )
    .fetch_all(&mut *transaction)
    .await?;

    send_alerts(state, &mut transaction, &alerts).await?;
    Ok(transaction.commit().await?)
}
