//! Activating, blocking and looking up tokens.

use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::orders::{RfidOrder, load_order};
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivateRfidTokenRequest {
    /// The number printed on the token. Case and separators do not matter.
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(min_length = 1, max_length = 40)]
    token_uid: String,
}

/// Activates a shipped token. Fails with 422 `wrong_token_number`.
#[utoipa::path(
    post,
    path = "/rfid-orders/{id}/activation",
    params(("id" = Uuid, Path)),
    security(("bearer" = [])),
    responses((status = OK, body = RfidOrder)),
)]
pub async fn activate_rfid_token(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<ActivateRfidTokenRequest>,
) -> ApiResult<Json<RfidOrder>> {
    let update = sqlx::query!(
        "UPDATE rfid_orders SET status = 'activated', updated_at = $4
         WHERE id = $1 AND user_id = $2 AND token_uid = $3 AND blocked_at IS NULL",
        id,
        user.id,
        normalize_uid(&request.token_uid),
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;

    let order = load_order(&state.pool, user.id, id).await?;
    if update.rows_affected() == 0 {
        let message = "tokenUid is not the number of this order's token, or the token is blocked";
        return Err(ApiError::unprocessable("wrong_token_number", message).with_field("tokenUid"));
    }
    Ok(Json(order))
}

/// Blocks a token for good, at once. An order that has not shipped is withdrawn.
#[utoipa::path(
    post,
    path = "/rfid-orders/{id}/block",
    params(("id" = Uuid, Path)),
    security(("bearer" = [])),
    responses((status = OK, body = RfidOrder)),
)]
pub async fn block_rfid_token(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RfidOrder>> {
    sqlx::query!(
        "UPDATE rfid_orders SET blocked_at = $3, updated_at = $3
         WHERE id = $1 AND user_id = $2 AND blocked_at IS NULL",
        id,
        user.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_order(&state.pool, user.id, id).await?))
}

/// Returns the id of the user whose activated, unblocked token has `uid`, unless that account awaits
/// deletion.
pub async fn find_token_owner(
    executor: impl PgExecutor<'_>,
    uid: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM rfid_orders JOIN users ON users.id = user_id
         WHERE token_uid = $1 AND status = 'activated' AND blocked_at IS NULL
           AND deletion_requested_at IS NULL",
        normalize_uid(uid),
    )
    .fetch_optional(executor)
    .await
}

/// Converts `04:a2:2b 9c` to `04A22B9C`.
pub fn normalize_uid(input: &str) -> String {
    input
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .collect::<String>()
        .to_ascii_uppercase()
}
