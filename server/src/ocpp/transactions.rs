//! A charger's transactions, and their translation to the events of the session lifecycle.
//!
//! A transaction keeps the first value of each field. Every message is saved before its events are
//! applied, and the lifecycle tolerates repeats, so a charger may resend any message.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sqlx::PgPool;
use uuid::Uuid;

use super::charger::Charger;
use super::meter_values::{KILO, Reading};
use crate::error::ApiResult;
use crate::sessions::{FinalValues, MeterReading, SessionState, StationEvent, apply_station_event};
use crate::state::AppState;

#[derive(Clone, PartialEq)]
pub struct Transaction {
    pub id: i32,
    pub identity: String,
    pub charger_key: String,
    pub point_number: Option<i32>,
    pub id_tag: Option<String>,
    pub remote_start_id: Option<i32>,
    pub session_id: Option<Uuid>,
    pub is_refused: bool,
    pub started_at: Option<DateTime<Utc>>,
    pub meter_start_wh: Option<Decimal>,
    pub ended_at: Option<DateTime<Utc>>,
    pub meter_stop_wh: Option<Decimal>,
    pub is_faulted: bool,
}

impl Transaction {
    pub async fn find_or_create(
        pool: &PgPool,
        charger: &Charger,
        charger_key: &str,
    ) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Self,
            r#"WITH existing AS (SELECT * FROM ocpp_transactions WHERE identity = $1 AND charger_key = $2),
                   created AS (
                       INSERT INTO ocpp_transactions (identity, charger_key)
                       SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM existing)
                       RETURNING *)
               SELECT id AS "id!", identity AS "identity!", charger_key AS "charger_key!", point_number,
                   id_tag, remote_start_id, session_id, is_refused AS "is_refused!", started_at,
                   meter_start_wh, ended_at, meter_stop_wh, is_faulted AS "is_faulted!"
               FROM (TABLE existing UNION ALL TABLE created) AS transaction"#,
            charger.identity,
            charger_key,
        )
        .fetch_one(pool)
        .await
    }

    /// Makes `charger_key` available to a new transaction if the one that has it has ended.
    pub async fn release_ended_key(
        pool: &PgPool,
        charger: &Charger,
        charger_key: &str,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE ocpp_transactions SET charger_key = charger_key || ' ' || id
             WHERE identity = $1 AND charger_key = $2 AND ended_at IS NOT NULL",
            charger.identity,
            charger_key,
        )
        .execute(pool)
        .await?;
        Ok(())
    }

    pub async fn find_by_id(
        pool: &PgPool,
        charger: &Charger,
        id: i32,
    ) -> sqlx::Result<Option<Self>> {
        sqlx::query_as!(
            Self,
            "SELECT * FROM ocpp_transactions WHERE identity = $1 AND id = $2",
            charger.identity,
            id,
        )
        .fetch_optional(pool)
        .await
    }

    /// Returns the latest transaction at the point, unless it has ended.
    pub async fn find_running(
        pool: &PgPool,
        charger: &Charger,
        point_number: i32,
    ) -> sqlx::Result<Option<Self>> {
        let latest = sqlx::query_as!(
            Self,
            "SELECT * FROM ocpp_transactions WHERE identity = $1 AND point_number = $2 ORDER BY id DESC LIMIT 1",
            charger.identity,
            point_number,
        )
        .fetch_optional(pool)
        .await?;
        Ok(latest.filter(|transaction| transaction.ended_at.is_none()))
    }

    pub async fn save(&self, pool: &PgPool) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE ocpp_transactions
             SET point_number = $2, id_tag = $3, remote_start_id = $4, session_id = $5, is_refused = $6,
                 started_at = $7, meter_start_wh = $8, ended_at = $9, meter_stop_wh = $10, is_faulted = $11
             WHERE id = $1",
            self.id,
            self.point_number,
            self.id_tag,
            self.remote_start_id,
            self.session_id,
            self.is_refused,
            self.started_at,
            self.meter_start_wh,
            self.ended_at,
            self.meter_stop_wh,
            self.is_faulted,
        )
        .execute(pool)
        .await?;
        Ok(())
    }

    /// Keeps the first end that the charger reports, and logs a later one that differs from it.
    pub fn record_end(
        &mut self,
        ended_at: DateTime<Utc>,
        meter_stop_wh: Option<Decimal>,
        is_faulted: bool,
    ) {
        if self.ended_at.is_none() {
            self.ended_at = Some(ended_at);
            self.meter_stop_wh = meter_stop_wh;
            self.is_faulted = is_faulted;
        } else if meter_stop_wh != self.meter_stop_wh {
            tracing::warn!(
                charger = self.identity,
                transaction_id = self.id,
                "ignored a conflicting end at {meter_stop_wh:?} Wh; the first was at {:?} Wh",
                self.meter_stop_wh,
            );
        }
    }

    /// Returns whether the session accepts the charge. It does not once it has failed.
    pub async fn report_start(&self, state: &AppState) -> ApiResult<bool> {
        let Some(started_at) = self.started_at else {
            return Ok(true);
        };
        let session_state = self
            .apply_event(state, StationEvent::Started { started_at })
            .await?;
        Ok(session_state != Some(SessionState::Failed))
    }

    /// Reports the latest of `readings`, if energy has started to flow and has not ended.
    pub async fn report_readings(&self, state: &AppState, readings: &[Reading]) -> ApiResult<()> {
        let (Some(latest), Some(_), None) = (readings.last(), self.started_at, self.ended_at)
        else {
            return Ok(());
        };
        // Some chargers send each measurand under its own timestamp.
        let get_latest =
            |get_value: fn(&Reading) -> Option<Decimal>| readings.iter().rev().find_map(get_value);
        let reading = MeterReading {
            read_at: latest.read_at,
            // A register below its start value counts from zero, or has been reset.
            energy_kwh: self
                .get_energy_kwh(get_latest(|reading| reading.register_wh))
                .filter(|energy| *energy >= Decimal::ZERO),
            power_kw: get_latest(|reading| reading.power_kw),
            soc_pct: get_latest(|reading| reading.soc_pct),
        };
        self.apply_event(state, StationEvent::MeterValues(reading))
            .await?;
        Ok(())
    }

    /// `readings` are those of the message that is being handled.
    pub async fn report_end(&self, state: &AppState, readings: &[Reading]) -> ApiResult<()> {
        let Some(ended_at) = self.ended_at else {
            return Ok(());
        };
        let energy_kwh = self.get_energy_kwh(self.meter_stop_wh);
        let has_energy = energy_kwh.is_some_and(|energy| !energy.is_zero());
        if self.session_id.is_none() && has_energy {
            tracing::warn!(
                charger = self.identity,
                transaction_id = self.id,
                "{energy_kwh:?} kWh belong to no session"
            );
        }
        if self.started_at.is_none() && !has_energy {
            return Ok(());
        }

        let final_values = energy_kwh.map(|energy_kwh| FinalValues {
            started_at: self.started_at,
            ended_at,
            energy_kwh,
            soc_pct: readings.iter().rev().find_map(|reading| reading.soc_pct),
        });
        let event = if self.is_faulted {
            StationEvent::Faulted { final_values }
        } else {
            final_values.map_or(StationEvent::Ending, StationEvent::Ended)
        };
        self.apply_event(state, event).await?;
        Ok(())
    }

    /// Returns the state of the session after `event`, or `None` if the transaction has no session.
    pub async fn apply_event(
        &self,
        state: &AppState,
        event: StationEvent,
    ) -> ApiResult<Option<SessionState>> {
        match self.session_id {
            Some(session_id) => apply_station_event(state, session_id, event)
                .await
                .map(Some),
            None => Ok(None),
        }
    }

    fn get_energy_kwh(&self, register_wh: Option<Decimal>) -> Option<Decimal> {
        Some(register_wh?.checked_sub(self.meter_start_wh?)? / KILO)
    }
}

/// Fails the session that is charging at a point that has reported a fault.
pub async fn report_fault(state: &AppState, charger: &Charger, point_number: i32) -> ApiResult<()> {
    if let Some(transaction) = Transaction::find_running(&state.pool, charger, point_number).await?
    {
        transaction
            .apply_event(state, StationEvent::Faulted { final_values: None })
            .await?;
    }
    Ok(())
}
