//! Verification of the account's e-mail address.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::AuthenticatedUser;
use super::email_codes::{CodePurpose, EmailCode, redeem_code, send_code};
use super::profile::{User, load_user};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct VerifyEmailRequest {
    #[garde(dive)]
    code: EmailCode,
}

/// Mails a new verification code.
#[utoipa::path(post, path = "/account/email-verification/code", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn request_email_verification(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    state.mailer.check_configured()?;
    let mut transaction = state.pool.begin().await?;
    let account = load_user(&mut *transaction, user.id).await?;
    send_code(
        &state,
        &mut transaction,
        &account.email,
        CodePurpose::Verification,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks the address as verified. Fails with 422 `invalid_code`.
#[utoipa::path(post, path = "/account/email-verification", security(("bearer" = [])), responses((status = OK, body = User)))]
pub async fn verify_email(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<VerifyEmailRequest>,
) -> ApiResult<Json<User>> {
    let account = load_user(&state.pool, user.id).await?;
    let (transaction, _) = redeem_code(
        &state,
        &account.email,
        CodePurpose::Verification,
        &request.code.0,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(load_user(&state.pool, user.id).await?))
}
