//! An authenticated charger, and whether it is online.

use anyhow::Context;
use chrono::TimeDelta;
use sqlx::PgPool;
use uuid::Uuid;

use super::dispatch::close_outdated_connections;
use super::statuses::{publish_statuses, publish_unknown};
use crate::state::AppState;

pub const HEARTBEAT_INTERVAL_SECONDS: i64 = 300;
/// Two missed heartbeats and a margin.
const SILENCE_TIMEOUT: TimeDelta = TimeDelta::seconds(2 * HEARTBEAT_INTERVAL_SECONDS + 60);

/// One connection of a charger.
pub struct Charger {
    pub identity: String,
    /// The stored hash with which this connection authenticated.
    pub password_hash: Vec<u8>,
    pub connection_id: Uuid,
}

pub struct Point {
    pub point_id: Uuid,
    pub token_connector_id: Uuid,
}

impl Charger {
    pub async fn find_point(&self, pool: &PgPool, number: i32) -> sqlx::Result<Option<Point>> {
        sqlx::query_as!(
            Point,
            "SELECT point_id, token_connector_id FROM ocpp_points WHERE identity = $1 AND number = $2",
            self.identity,
            number,
        )
        .fetch_optional(pool)
        .await
    }

    pub async fn list_point_numbers(&self, pool: &PgPool) -> sqlx::Result<Vec<i32>> {
        sqlx::query_scalar!(
            "SELECT number FROM ocpp_points WHERE identity = $1",
            self.identity
        )
        .fetch_all(pool)
        .await
    }

    /// Makes this connection the charger's only one, and restores the last reported statuses.
    pub async fn record_connection(&self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        sqlx::query!(
            "UPDATE ocpp_chargers SET connection_id = $2, last_seen_at = $3
             WHERE identity = $1 AND password_hash = $4 RETURNING identity",
            self.identity,
            self.connection_id,
            state.clock.now(),
            self.password_hash,
        )
        .fetch_optional(&mut *transaction)
        .await?
        .context("the charger was removed, or its password changed")?;
        publish_statuses(state, &mut transaction, &self.identity).await?;
        close_outdated_connections(&mut *transaction, &self.identity).await?;
        Ok(transaction.commit().await?)
    }

    /// Returns whether the charger's record names this connection and its password.
    pub async fn is_current(&self, pool: &PgPool) -> sqlx::Result<bool> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS (
                   SELECT FROM ocpp_chargers WHERE identity = $1 AND connection_id = $2 AND password_hash = $3
               ) AS "is_current!""#,
            self.identity,
            self.connection_id,
            self.password_hash,
        )
        .fetch_one(pool)
        .await
    }

    /// Updates `last_seen_at`. Returns `false` if the charger has a newer connection or was removed.
    pub async fn record_activity(&self, state: &AppState) -> anyhow::Result<bool> {
        let connection_id = sqlx::query_scalar!(
            "UPDATE ocpp_chargers SET last_seen_at = $2 WHERE identity = $1 RETURNING connection_id",
            self.identity,
            state.clock.now(),
        )
        .fetch_optional(&state.pool)
        .await?;
        match connection_id {
            Some(Some(connection_id)) => Ok(connection_id == self.connection_id),
            // `expire_silent_chargers` had marked the charger as offline.
            Some(None) => self.record_connection(state).await.map(|()| true),
            None => Ok(false),
        }
    }

    pub async fn record_disconnection(&self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        let result = sqlx::query!(
            "UPDATE ocpp_chargers SET connection_id = NULL WHERE identity = $1 AND connection_id = $2",
            self.identity,
            self.connection_id,
        )
        .execute(&mut *transaction)
        .await?;
        if result.rows_affected() == 1 {
            publish_unknown(state, &mut transaction, &self.identity).await?;
        }
        Ok(transaction.commit().await?)
    }
}

/// Marks as offline each charger without a message for `SILENCE_TIMEOUT`, which also covers the
/// chargers of an instance that crashed.
pub async fn expire_silent_chargers(state: AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let identities = sqlx::query_scalar!(
        "UPDATE ocpp_chargers SET connection_id = NULL
         WHERE identity IN (
             SELECT identity FROM ocpp_chargers WHERE connection_id IS NOT NULL AND last_seen_at < $1
             FOR NO KEY UPDATE SKIP LOCKED
         )
         RETURNING identity",
        state.clock.now() - SILENCE_TIMEOUT,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for identity in identities {
        publish_unknown(&state, &mut transaction, &identity).await?;
    }
    Ok(transaction.commit().await?)
}
