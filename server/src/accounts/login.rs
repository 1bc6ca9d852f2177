//! Sign-up, login and logout with e-mail and password.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthenticatedUser;
use super::credentials::{EmailAddress, NewPassword, hash_password, verify_password};
use super::email_codes::{CodePurpose, send_code_without_limit};
use super::profile::{DisplayName, User, load_user};
use super::tokens::issue_token;
use crate::error::{ApiError, ApiResult, ConstraintResult};
use crate::extract::Json;
use crate::i18n::Language;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: NewPassword,
    #[garde(dive)]
    display_name: DisplayName,
    /// The language of mail, push notifications and receipts.
    #[serde(default)]
    #[garde(skip)]
    language: Language,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(length(chars, min = 1, max = 128))]
    #[schema(min_length = 1, max_length = 128)]
    password: String,
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    token: String,
    user: User,
}

/// Creates an account, mails a verification code and signs in. Fails with 409 `email_taken`.
#[utoipa::path(post, path = "/auth/signup", responses((status = OK, body = AuthResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    let password_hash = hash_password(request.password.0).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, display_name, language, created_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING id",
        request.email.0,
        password_hash,
        request.display_name.0,
        request.language as Language,
        state.clock.now(),
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("users_email_unique", || {
        ApiError::conflict("email_taken", "an account with this email exists").with_field("email")
    })?;
    send_code_without_limit(
        &state,
        &mut transaction,
        &request.email.0,
        CodePurpose::Verification,
    )
    .await?;

    commit_sign_in(&state, transaction, user_id).await
}

/// Issues a new token. Fails with 401 `invalid_credentials`.
#[utoipa::path(post, path = "/auth/login", responses((status = OK, body = AuthResponse)))]
pub async fn log_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    state
        .auth_rate_limits
        .password_checks_by_email
        .check(&request.email.0)?;
    let create_error = || {
        ApiError::unauthorized(
            "invalid_credentials",
            "email and password do not match an account",
        )
    };

    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE email = $1",
        request.email.0
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten();
    if !verify_password(request.password, password_hash.clone()).await? {
        return Err(create_error());
    }

    // The lock and the comparison keep a concurrent password reset from missing the new token.
    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        request.email.0,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_error)?;

    commit_sign_in(&state, transaction, user_id).await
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

/// Issues a token as the last step of `transaction`.
pub async fn commit_sign_in(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<Json<AuthResponse>> {
    let token = issue_token(state, &mut *transaction, user_id).await?;
    let user = load_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(AuthResponse { token, user }))
}
