//! A driver's saved stations.

use axum::extract::State;
use axum::http::StatusCode;
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::stations::{StationFilters, StationSummary, resolve_station_id};
use crate::subscriptions;

const MAX_FAVOURITES: i64 = 200;

#[derive(Serialize, ToSchema)]
struct Favourite {
    #[serde(flatten)]
    summary: StationSummary,
    /// The town in the station's address.
    #[schema(required)]
    city: Option<String>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_favourites))
        .routes(routes!(add_favourite, remove_favourite))
}

/// Lists the user's favourite stations with their current status, most recently added first.
#[utoipa::path(get, path = "/favourites", security(("bearer" = [])), responses((status = OK, body = Vec<Favourite>)))]
async fn list_favourites(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<Favourite>>> {
    let now = state.clock.now();
    let rows = sqlx::query!(
        "SELECT station_id, coalesce(primary_station.city, stations.city) AS city
         FROM favourites
         JOIN stations ON stations.id = station_id
         JOIN stations AS primary_station ON primary_station.id = stations.primary_id
         WHERE user_id = $1 ORDER BY created_at DESC",
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    let discounts = subscriptions::get_discounts(&state.pool, Some(user.id), now).await?;

    // Two saved stations may have been merged since, and a source may have dropped one.
    let index = state.stations.read_index();
    let favourites = rows
        .into_iter()
        .filter_map(|row| Some((index.get_station(row.station_id)?, row.city)))
        .unique_by(|(station, _)| station.id)
        .map(|(station, city)| Favourite {
            summary: StationSummary::new(station, &StationFilters::default(), &discounts, now),
            city,
        });
    Ok(Json(favourites.collect()))
}

/// Saves a station. Saving it again changes nothing. A user has at most 200 favourites.
#[utoipa::path(
    put,
    path = "/favourites/{stationId}",
    security(("bearer" = [])),
    params(("stationId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn add_favourite(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(station_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let station_id = resolve_station_id(&state.pool, station_id).await?;
    let other_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM favourites JOIN stations ON id = station_id
           WHERE user_id = $1 AND station_id <> $2 AND is_listed"#,
        user.id,
        station_id,
    )
    .fetch_one(&state.pool)
    .await?;
    if other_count >= MAX_FAVOURITES {
        let message = format!("a user can have at most {MAX_FAVOURITES} favourites");
        return Err(ApiError::conflict("too_many_favourites", message));
    }

    sqlx::query!(
        "INSERT INTO favourites (user_id, station_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user.id,
        station_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a station from the favourites, if it is one.
#[utoipa::path(
    delete,
    path = "/favourites/{stationId}",
    security(("bearer" = [])),
    params(("stationId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn remove_favourite(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Path(station_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM favourites USING stations
         WHERE user_id = $1 AND stations.id = station_id AND $2 IN (stations.id, primary_id)",
        user.id,
        station_id,
    )
    .execute(&pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
