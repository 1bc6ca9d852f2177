//! What other modules need to know about sessions.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::resource::{Session, create_resources};
use super::store::load_sessions;
use crate::error::ApiResult;
use crate::state::AppState;

const RECENT_START_COUNT: i64 = 50;

/// Returns the number of attempts, and of those confirmed in time, among the station's last 50.
/// Attempts that are still pending or that the driver cancelled do not count.
pub async fn count_recent_starts(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
) -> sqlx::Result<(i64, i64)> {
    let counts = sqlx::query!(
        r#"SELECT count(*) AS "attempt_count!", count(*) FILTER (WHERE is_confirmed) AS "confirmed_count!"
           FROM (
               SELECT confirmed_at IS NOT NULL AND coalesce(failure_reason = 'station_error', true) AS is_confirmed
               FROM sessions
               WHERE station_id = $1 AND state <> 'pending' AND failure_reason IS DISTINCT FROM 'cancelled'
               ORDER BY id DESC LIMIT $2
           ) attempts"#,
        station_id,
        RECENT_START_COUNT,
    )
    .fetch_one(executor)
    .await?;
    Ok((counts.attempt_count, counts.confirmed_count))
}

/// Whether a session of the user is running, or a payment or refund is under way.
pub async fn has_unsettled_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM sessions WHERE user_id = $1 AND deadline_at IS NOT NULL)
               OR EXISTS (SELECT FROM bills WHERE user_id = $1 AND next_attempt_at IS NOT NULL) AS "is_unsettled!""#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns the user's sessions, with their receipts, as the API shows them.
pub async fn export_sessions(state: &AppState, user_id: Uuid) -> ApiResult<Vec<Session>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE user_id = $1 AND is_authorised",
        user_id
    )
    .fetch_all(&state.pool)
    .await?;
    create_resources(state, load_sessions(&state.pool, &ids).await?).await
}
