//! Deletion requests, and the timed job that carries them out.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::{AuthenticatedUser, revoke_tokens};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::{billing, reports, sessions};

/// The time in which the driver can cancel a request.
pub const GRACE_PERIOD: TimeDelta = TimeDelta::days(14);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountDeletion {
    deletion_requested_at: DateTime<Utc>,
    deletes_at: DateTime<Utc>,
}

/// Signs the user out everywhere, stops renewals and alerts, and deletes the account after 14 days.
#[utoipa::path(post, path = "/account/deletion", security(("bearer" = [])), responses((status = OK, body = AccountDeletion)))]
pub async fn request_account_deletion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<AccountDeletion>> {
    let mut transaction = state.pool.begin().await?;
    let deletion = schedule_deletion(&mut transaction, user.id, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(Json(deletion))
}

/// Keeps the account. Renewals and alerts stay off until the driver turns them on again.
#[utoipa::path(delete, path = "/account/deletion", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn cancel_account_deletion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    // The new `updated_at` tells roaming partners that the RFID tokens are valid again.
    sqlx::query!(
        "WITH tokens AS (UPDATE rfid_orders SET updated_at = $2 WHERE user_id = $1)
         UPDATE users SET deletion_requested_at = NULL WHERE id = $1",
        user.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn schedule_deletion(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<AccountDeletion> {
    let requested_at = sqlx::query_scalar!(
        r#"WITH renewals AS (UPDATE subscriptions SET is_renewing = false WHERE user_id = $1),
                alerts AS (DELETE FROM alert_settings WHERE user_id = $1),
                watches AS (DELETE FROM station_watches WHERE user_id = $1)
           UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1
           RETURNING deletion_requested_at AS "requested_at!""#,
        user_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    revoke_tokens(connection, user_id, None).await?;
    Ok(AccountDeletion {
        deletion_requested_at: requested_at,
        deletes_at: requested_at + GRACE_PERIOD,
    })
}

pub async fn delete_due_accounts(state: AppState) -> anyhow::Result<()> {
    let requested_before = state.clock.now() - GRACE_PERIOD;
    let user_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE deletion_requested_at <= $1",
        requested_before
    )
    .fetch_all(&state.pool)
    .await?;
    for user_id in user_ids {
        if let Err(error) = delete_account(&state, user_id, requested_before).await {
            tracing::error!("cannot delete account {user_id}: {error:#}");
        }
    }
    Ok(())
}

/// Deletes the account, or leaves it for the next run while one of its sessions is unsettled.
/// Foreign keys delete the personal rows and detach the receipts.
async fn delete_account(
    state: &AppState,
    user_id: Uuid,
    requested_before: DateTime<Utc>,
) -> anyhow::Result<()> {
    // The row lock excludes other instances, and makes a cancellation wait for the outcome.
    let mut transaction = state.pool.begin().await?;
    let is_due = sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deletion_requested_at <= $2 FOR NO KEY UPDATE SKIP LOCKED",
        user_id,
        requested_before,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .is_some();
    if !is_due || sessions::has_unsettled_sessions(&mut *transaction, user_id).await? {
        return Ok(());
    }

    billing::delete_customer(state, user_id).await?;
    reports::delete_user_photos(state, user_id).await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}
