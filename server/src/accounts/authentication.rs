//! Extractors that check the bearer header.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A signed-in user. Rejects every other request with 401.
#[derive(Debug, Clone, Copy)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    /// The `auth_sessions` row of the presented token.
    pub auth_session_id: Uuid,
}

/// A signed-in user, or `None` for a guest. An invalid token is still rejected with 401.
#[derive(Debug, Clone, Copy)]
pub struct OptionalUser(pub Option<AuthenticatedUser>);

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedUser> {
    let claims = state
        .token_keys
        .verify_token(token)
        .ok_or_else(create_token_error)?;
    sqlx::query_as!(
        AuthenticatedUser,
        "SELECT user_id AS id, id AS auth_session_id FROM auth_sessions
         WHERE id = $1 AND user_id = $2 AND expires_at > $3",
        claims.jti,
        claims.sub,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_token_error)
}

fn create_token_error() -> ApiError {
    ApiError::unauthorized(
        "unauthenticated",
        "the bearer token is missing, invalid, expired or revoked",
    )
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: Authorization<Bearer> =
            parts.headers.typed_get().ok_or_else(create_token_error)?;
        authenticate_token(state, header.token()).await
    }
}

impl FromRequestParts<AppState> for OptionalUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        if !parts.headers.contains_key(AUTHORIZATION) {
            return Ok(Self(None));
        }
        Ok(Self(Some(
            AuthenticatedUser::from_request_parts(parts, state).await?,
        )))
    }
}
