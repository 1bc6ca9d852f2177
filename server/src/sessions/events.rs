//! Applies lifecycle events to stored sessions and carries out their effects.

use futures::StreamExt;
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::lifecycle::{self, DriverNotice, Effect, Event, FlagReason, SessionState, StationEvent};
use super::live::SessionChanged;
use super::pricing::Cost;
use super::receipts::{self, Issuance};
use super::store::{self, SessionRecord};
use super::{notices, station_commands};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::{billing, notifications};

const DEADLINE_BATCH_SIZE: i64 = 500;
const DEADLINE_CONCURRENCY: usize = 4;

/// Applies a station's `event`, commits, and returns the session's state. Fails with 404 for an
/// unknown `session_id`.
pub async fn apply_station_event(
    state: &AppState,
    session_id: Uuid,
    event: StationEvent,
) -> ApiResult<SessionState> {
    let (record, _) = apply_event(state, session_id, Event::Station(event)).await?;
    Ok(record.progress.state)
}

/// Handles every session whose deadline has passed: timeouts and repeated stop commands.
pub async fn process_deadlines(state: AppState) -> anyhow::Result<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions WHERE deadline_at <= $1 ORDER BY deadline_at LIMIT $2",
        state.clock.now(),
        DEADLINE_BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;
    let state = &state;
    futures::stream::iter(session_ids)
        .for_each_concurrent(DEADLINE_CONCURRENCY, |session_id| async move {
            if let Err(error) = apply_event(state, session_id, Event::Tick).await {
                tracing::error!("cannot handle the deadline of session {session_id}: {error}");
            }
        })
        .await;
    Ok(())
}

/// Commits the transition together with its bill, receipt and notifications, and then sends any
/// stop command. Returns the new record and the effects. `Effect::SendStart` is left to the
/// caller, which holds the connector's details.
pub async fn apply_event(
    state: &AppState,
    session_id: Uuid,
    event: Event,
) -> ApiResult<(SessionRecord, Vec<Effect>)> {
    let mut transaction = state.pool.begin().await?;
    let mut record = store::lock_session(&mut transaction, session_id).await?;
    let (progress, effects) =
        lifecycle::apply_event(&record.progress, &record.terms, event, state.clock.now());

    if progress != record.progress {
        store::save_progress(&mut transaction, session_id, &progress).await?;
        record.progress = progress;
        record.revision += 1;
        if let Some(user_id) = record.user_id {
            notifications::publish(
                &mut *transaction,
                &SessionChanged {
                    session_id,
                    user_id,
                },
            )
            .await?;
        }
    }
    for &effect in &effects {
        record_effect(state, &mut transaction, &record, effect).await?;
    }
    transaction.commit().await?;

    if effects.contains(&Effect::SendStop) {
        tokio::spawn(station_commands::send_stop(
            state.clone(),
            session_id,
            record.is_own_platform,
        ));
    }
    Ok((record, effects))
}

async fn record_effect(
    state: &AppState,
    connection: &mut PgConnection,
    record: &SessionRecord,
    effect: Effect,
) -> anyhow::Result<()> {
    match effect {
        Effect::SendStart | Effect::SendStop => Ok(()),
        Effect::Bill(cost) => bill_session(state, connection, record, &cost).await,
        Effect::Notify(notice) => notices::send_notice(state, connection, record, notice).await,
        Effect::Flag(reason) => Ok(flag_session(connection, record.id, reason).await?),
        Effect::Discard => {
            sqlx::query!("DELETE FROM sessions WHERE id = $1", record.id)
                .execute(&mut *connection)
                .await?;
            billing::set_bill_total(state, connection, record.id, Decimal::ZERO).await
        }
    }
}

async fn bill_session(
    state: &AppState,
    connection: &mut PgConnection,
    record: &SessionRecord,
    cost: &Cost,
) -> anyhow::Result<()> {
    if let Some(reason) = cost.flag_reason {
        flag_session(connection, record.id, reason).await?;
    }
    billing::set_bill_total(state, connection, record.id, cost.total_eur).await?;
    // A station that never started sold nothing, so there is no receipt.
    if record.progress.confirmed_at.is_some()
        && receipts::issue_receipt(state, connection, record, cost).await? == Issuance::Corrected
    {
        notices::send_notice(state, connection, record, DriverNotice::ReceiptCorrected).await?;
    }
    Ok(())
}

async fn flag_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    reason: FlagReason,
) -> sqlx::Result<()> {
    tracing::warn!("session {session_id} is flagged: {reason:?}");
    sqlx::query!(
        "UPDATE sessions SET flag_reason = $2 WHERE id = $1",
        session_id,
        reason as FlagReason
    )
    .execute(connection)
    .await?;
    Ok(())
}
