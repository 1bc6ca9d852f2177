//! Resetting and changing the password.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::AuthenticatedUser;
use super::credentials::{EmailAddress, NewPassword, hash_password, verify_password};
use super::email_codes::{CodePurpose, EmailCode, redeem_code, send_code};
use super::login::{AuthResponse, commit_sign_in};
use super::tokens::revoke_tokens;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetCodeRequest {
    #[garde(dive)]
    email: EmailAddress,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ResetPasswordRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    code: EmailCode,
    #[garde(dive)]
    password: NewPassword,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[garde(length(chars, min = 1, max = 128))]
    #[schema(min_length = 1, max_length = 128)]
    current_password: String,
    #[garde(dive)]
    new_password: NewPassword,
}

/// Mails a reset code. The answer is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/password-reset/code", responses((status = NO_CONTENT)))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<PasswordResetCodeRequest>,
) -> ApiResult<StatusCode> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    state.mailer.check_configured()?;
    let mut transaction = state.pool.begin().await?;
    send_code(
        &state,
        &mut transaction,
        &request.email.0,
        CodePurpose::PasswordReset,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the password, revokes every token and signs in. Fails with 422 `invalid_code`.
#[utoipa::path(post, path = "/auth/password-reset", responses((status = OK, body = AuthResponse)))]
pub async fn reset_password(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    let password_hash = hash_password(request.password.0).await?;
    let (mut transaction, user_id) = redeem_code(
        &state,
        &request.email.0,
        CodePurpose::PasswordReset,
        &request.code.0,
    )
    .await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    revoke_tokens(&mut *transaction, user_id, None).await?;
    commit_sign_in(&state, transaction, user_id).await
}

/// Changes the password and revokes every other token. Fails with 422 `wrong_password`.
#[utoipa::path(put, path = "/account/password", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn change_password(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    let account = sqlx::query!(
        "SELECT email, password_hash FROM users WHERE id = $1",
        user.id
    )
    .fetch_one(&state.pool)
    .await?;
    state
        .auth_rate_limits
        .password_checks_by_email
        .check(&account.email)?;
    if !verify_password(request.current_password, account.password_hash.clone()).await? {
        return Err(create_wrong_password_error());
    }

    let password_hash = hash_password(request.new_password.0).await?;
    let mut transaction = state.pool.begin().await?;
    // A reset that has committed since the verification must not be undone.
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1 AND password_hash = $3 RETURNING id",
        user.id,
        password_hash,
        account.password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_wrong_password_error)?;
    revoke_tokens(&mut *transaction, user.id, Some(user.auth_session_id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn create_wrong_password_error() -> ApiError {
    ApiError::unprocessable("wrong_password", "currentPassword is wrong")
        .with_field("currentPassword")
}
