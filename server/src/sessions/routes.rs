//! Reading and controlling one session.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::apply_event;
use super::lifecycle::{Event, SessionLimit};
use super::resource::{Session, create_resource};
use super::store::load_user_session;
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct ActiveSession {
    #[schema(required)]
    session: Option<Session>,
}

/// Returns the user's latest session that is pending, charging or stopping.
#[utoipa::path(get, path = "/sessions/active", security(("bearer" = [])), responses((status = OK, body = ActiveSession)))]
pub async fn get_active_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<ActiveSession>> {
    let session_id = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE user_id = $1 AND is_authorised AND finished_at IS NULL ORDER BY id DESC LIMIT 1",
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let session = match session_id {
        Some(id) => Some(load_resource(&state, user.id, id).await?),
        None => None,
    };
    Ok(Json(ActiveSession { session }))
}

#[utoipa::path(
    get, path = "/sessions/{id}", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = Session)),
)]
pub async fn get_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Session>> {
    Ok(Json(load_resource(&state, user.id, id).await?))
}

/// Asks the station to stop, or cancels a pending session. Safe to repeat.
#[utoipa::path(
    post, path = "/sessions/{id}/stop", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = Session)),
)]
pub async fn stop_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Session>> {
    load_user_session(&state.pool, user.id, id).await?;
    apply_event(&state, id, Event::StopRequested).await?;
    Ok(Json(load_resource(&state, user.id, id).await?))
}

/// Replaces the session's limit. Answers 409 `session_finished` once it has ended.
#[utoipa::path(
    put, path = "/sessions/{id}/limit", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = Session)),
)]
pub async fn set_session_limit(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(limit): Json<SessionLimit>,
) -> ApiResult<Json<Session>> {
    if load_user_session(&state.pool, user.id, id)
        .await?
        .progress
        .state
        .is_final()
    {
        return Err(ApiError::conflict(
            "session_finished",
            "the session has ended",
        ));
    }
    apply_event(&state, id, Event::LimitChanged(limit)).await?;
    Ok(Json(load_resource(&state, user.id, id).await?))
}

pub async fn load_resource(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<Session> {
    let record = load_user_session(&state.pool, user_id, id).await?;
    create_resource(state, record).await
}
