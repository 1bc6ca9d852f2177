//! Registration of a device's push token.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;

#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "push_platform", rename_all = "lowercase")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PushTokenRequest {
    #[garde(skip)]
    platform: PushPlatform,
    /// The native token: hexadecimal from APNs, or an FCM registration token.
    #[garde(ascii, length(min = 1, max = 1024))]
    #[schema(min_length = 1, max_length = 1024)]
    token: String,
}

/// Sends the user's notifications to this device until it signs out.
#[utoipa::path(put, path = "/push-token", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn register_push_token(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<PushTokenRequest>,
) -> ApiResult<StatusCode> {
    let PushTokenRequest { platform, token } = request;
    if platform == PushPlatform::Ios && hex::decode(&token).is_err() {
        return Err(ApiError::invalid_field(
            "token",
            "must be hexadecimal for platform ios",
        ));
    }
    let is_configured = match platform {
        PushPlatform::Ios => state.push_sender.apns.is_some(),
        PushPlatform::Android => state.push_sender.fcm.is_some(),
    };
    if !is_configured {
        return Err(ApiError::unavailable(
            "push_unavailable",
            "the push service of this platform is not configured",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    // The app registers at launch and on each token change, possibly both at once.
    sqlx::query!(
        "SELECT id FROM auth_sessions WHERE id = $1 FOR UPDATE",
        user.auth_session_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::unauthorized("unauthenticated", "the bearer token is revoked"))?;
    sqlx::query!(
        "DELETE FROM push_tokens WHERE auth_session_id = $1",
        user.auth_session_id
    )
    .execute(&mut *transaction)
    .await?;
    // A device that signed out while offline still has its token under the previous sign-in.
    sqlx::query!(
        "INSERT INTO push_tokens (auth_session_id, platform, token, registered_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (token) DO UPDATE SET auth_session_id = $1, platform = $2, registered_at = $4",
        user.auth_session_id,
        platform as PushPlatform,
        token,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stops notifications to this device.
#[utoipa::path(delete, path = "/push-token", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn delete_push_token(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM push_tokens WHERE auth_session_id = $1",
        user.auth_session_id
    )
    .execute(&pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
