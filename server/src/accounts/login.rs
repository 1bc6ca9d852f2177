//! Sign-up, login and logout with e-mail and password.

use std::num::NonZeroU32;

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;

use super::AuthenticatedUser;
use super::credentials::{deserialize_email, hash_password, verify_password};
use super::profile::{User, load_user};
use super::tokens::issue_token;
use crate::error::{ApiError, ApiResult, ConstraintResult};
use crate::extract::{Json, deserialize_trimmed};
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::settings::Settings;
use crate::state::AppState;

const LOGINS_PER_EMAIL_PER_MINUTE: NonZeroU32 = NonZeroU32::new(10).unwrap();

pub struct AuthRateLimits {
    by_address: RateLimit<ClientAddress>,
    by_email: RateLimit<String>,
}

impl AuthRateLimits {
    pub fn new(settings: &Settings) -> Self {
        Self {
            by_address: RateLimit::per_minute(settings.auth_requests_per_minute),
            by_email: RateLimit::per_minute(LOGINS_PER_EMAIL_PER_MINUTE),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(chars, max = 254))]
    #[schema(format = Email, max_length = 254)]
    email: String,
    #[garde(length(chars, min = 8, max = 128))]
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 80))]
    #[schema(min_length = 1, max_length = 80)]
    display_name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(chars, max = 254))]
    #[schema(format = Email, max_length = 254)]
    email: String,
    #[garde(length(chars, min = 1, max = 128))]
    #[schema(min_length = 1, max_length = 128)]
    password: String,
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    token: String,
    user: User,
}

/// Creates an account and signs it in. Fails with 409 `email_taken`.
#[utoipa::path(post, path = "/auth/signup", responses((status = OK, body = AuthResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.by_address.check(&address)?;
    let password_hash = hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, display_name, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id",
        request.email,
        password_hash,
        request.display_name,
        state.clock.now(),
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("users_email_unique", || {
        ApiError::conflict("email_taken", "an account with this email exists").with_field("email")
    })?;
    let token = issue_token(&state, &mut *transaction, user_id).await?;
    transaction.commit().await?;

    Ok(Json(AuthResponse {
        token,
        user: load_user(&state.pool, user_id).await?,
    }))
}

/// Issues a new token. Fails with 401 `invalid_credentials`.
#[utoipa::path(post, path = "/auth/login", responses((status = OK, body = AuthResponse)))]
pub async fn log_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.by_address.check(&address)?;
    state.auth_rate_limits.by_email.check(&request.email)?;

    let account = sqlx::query!(
        "SELECT id, password_hash FROM users WHERE email = $1",
        request.email
    )
    .fetch_optional(&state.pool)
    .await?;
    let (user_id, password_hash) = account.map(|row| (row.id, row.password_hash)).unzip();
    let is_verified = verify_password(request.password, password_hash).await?;
    let user_id = user_id.filter(|_| is_verified).ok_or_else(|| {
        ApiError::unauthorized(
            "invalid_credentials",
            "email and password do not match an account",
        )
    })?;

    Ok(Json(AuthResponse {
        token: issue_token(&state, &state.pool, user_id).await?,
        user: load_user(&state.pool, user_id).await?,
    }))
}

/// Revokes the presented token.
#[utoipa::path(post, path = "/auth/logout", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn log_out(State(pool): State<PgPool>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM auth_sessions WHERE id = $1",
        user.auth_session_id
    )
    .execute(&pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
