//! Loads and saves session rows.

use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::lifecycle::{
    MeterSource, PowerCurve, PowerSample, Progress, SessionFailureReason, SessionLimit,
    SessionState, Terms,
};
use super::pricing::Tariff;
use super::quote::ChargingLocation;
use crate::error::{ApiError, ApiResult};
use crate::stations::{ConnectorType, CurrentType};

pub struct SessionRecord {
    pub id: Uuid,
    /// `None` once the account is deleted.
    pub user_id: Option<Uuid>,
    pub vehicle_id: Option<Uuid>,
    pub connector_id: Uuid,
    pub is_own_platform: bool,
    pub location: ChargingLocation,
    pub plan_name: Option<String>,
    pub terms: Terms,
    pub progress: Progress,
    pub bill: BillSummary,
    /// Increases with every change of the session or its bill.
    pub revision: i32,
}

pub struct BillSummary {
    pub preauthorisation_id: String,
    pub card_brand: Option<String>,
    pub card_last4: Option<String>,
    /// The bill has no total yet.
    pub is_open: bool,
    pub is_settling: bool,
    pub paid_cents: i32,
    pub outstanding_cents: i32,
    pub released_cents: i32,
}

fn create_not_found_error() -> ApiError {
    ApiError::not_found("session_not_found", "no session has this id").with_field("id")
}

/// Loads a session that the API shows to `user_id`.
pub async fn load_user_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<SessionRecord> {
    let record = load_sessions(executor, &[id]).await?.pop();
    record
        .filter(|record| record.user_id == Some(user_id) && record.progress.is_authorised)
        .ok_or_else(create_not_found_error)
}

/// Locks the session until the transaction ends, and loads it.
pub async fn lock_session(connection: &mut PgConnection, id: Uuid) -> ApiResult<SessionRecord> {
    sqlx::query!(
        "SELECT id FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    load_sessions(connection, &[id])
        .await?
        .pop()
        .ok_or_else(create_not_found_error)
}

/// Returns the sessions that exist among `ids`, newest first.
pub async fn load_sessions(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<SessionRecord>> {
    sqlx::query!(
        r#"SELECT s.id, s.user_id, vehicle_id, is_token_start, requested_at, station_id, connector_id,
               is_own_platform, station_name, station_address, country_code, time_zone, point_label,
               connector_type AS "connector_type: ConnectorType", current_type AS "current_type: CurrentType",
               rated_power_kw, price_per_kwh, price_per_min, discount_pct, plan_name,
               state AS "state: SessionState", is_authorised, failure_reason AS "failure_reason: SessionFailureReason",
               stop_at_soc_pct, stop_at_cost_eur, notify_at_soc_pct, refund_eur, deadline_at, confirmed_at,
               stop_requested_at, is_stop_overdue, finished_at, started_at, metered_at,
               meter_source AS "meter_source: MeterSource", energy_kwh, power_kw, start_soc_pct, soc_pct,
               power_samples AS "power_samples: Json<Vec<PowerSample>>",
               s.revision + b.revision AS "revision!",
               b.total_cents, b.next_attempt_at, b.paid_cents, b.outstanding_cents,
               p.id AS preauthorisation_id, p.card_brand, p.card_last4,
               CASE WHEN p.status = 'authorised' THEN 0 ELSE p.amount_cents - p.captured_cents END AS "released_cents!"
           FROM sessions s
           JOIN bills b ON b.id = s.id
           JOIN payments p ON p.bill_id = s.id AND p.kind = 'preauthorisation'
           WHERE s.id = ANY($1) ORDER BY s.id DESC"#,
        ids,
    )
    .map(|row| SessionRecord {
        id: row.id,
        user_id: row.user_id,
        vehicle_id: row.vehicle_id,
        connector_id: row.connector_id,
        is_own_platform: row.is_own_platform,
        location: ChargingLocation {
            station_id: row.station_id,
            station_name: row.station_name,
            address: row.station_address,
            country_code: row.country_code,
            time_zone: row.time_zone,
            point_label: row.point_label,
            connector_type: row.connector_type,
            current_type: row.current_type,
            power_kw: row.rated_power_kw,
        },
        plan_name: row.plan_name,
        terms: Terms {
            tariff: Tariff { price_per_kwh: row.price_per_kwh, price_per_min: row.price_per_min, discount_pct: row.discount_pct },
            rated_power_kw: row.rated_power_kw,
            is_dc: row.current_type == Some(CurrentType::Dc),
            is_token_start: row.is_token_start,
            requested_at: row.requested_at,
        },
        progress: Progress {
            state: row.state,
            is_authorised: row.is_authorised,
            failure_reason: row.failure_reason,
            limit: SessionLimit {
                stop_at_soc_pct: row.stop_at_soc_pct,
                stop_at_cost_eur: row.stop_at_cost_eur,
                notify_at_soc_pct: row.notify_at_soc_pct,
            },
            refund_eur: row.refund_eur,
            deadline_at: row.deadline_at,
            confirmed_at: row.confirmed_at,
            stop_requested_at: row.stop_requested_at,
            is_stop_overdue: row.is_stop_overdue,
            finished_at: row.finished_at,
            started_at: row.started_at,
            metered_at: row.metered_at,
            meter_source: row.meter_source,
            energy_kwh: row.energy_kwh,
            power_kw: row.power_kw,
            start_soc_pct: row.start_soc_pct,
            soc_pct: row.soc_pct,
            power_curve: PowerCurve(row.power_samples.0),
        },
        bill: BillSummary {
            preauthorisation_id: row.preauthorisation_id,
            card_brand: row.card_brand,
            card_last4: row.card_last4,
            is_open: row.total_cents.is_none(),
            is_settling: row.next_attempt_at.is_some(),
            paid_cents: row.paid_cents,
            outstanding_cents: row.outstanding_cents,
            released_cents: row.released_cents,
        },
        revision: row.revision,
    })
    .fetch_all(executor)
    .await
}

pub async fn save_progress(
    connection: &mut PgConnection,
    id: Uuid,
    progress: &Progress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET state = $2, is_authorised = $3, failure_reason = $4, stop_at_soc_pct = $5,
             stop_at_cost_eur = $6, notify_at_soc_pct = $7, refund_eur = $8, deadline_at = $9, confirmed_at = $10,
             stop_requested_at = $11, is_stop_overdue = $12, finished_at = $13, started_at = $14, metered_at = $15,
             meter_source = $16, energy_kwh = $17, power_kw = $18, start_soc_pct = $19, soc_pct = $20,
             power_samples = $21, revision = revision + 1
         WHERE id = $1",
        id,
        progress.state as SessionState,
        progress.is_authorised,
        progress.failure_reason as Option<SessionFailureReason>,
        progress.limit.stop_at_soc_pct,
        progress.limit.stop_at_cost_eur,
        progress.limit.notify_at_soc_pct,
        progress.refund_eur,
        progress.deadline_at,
        progress.confirmed_at,
        progress.stop_requested_at,
        progress.is_stop_overdue,
        progress.finished_at,
        progress.started_at,
        progress.metered_at,
        progress.meter_source as MeterSource,
        progress.energy_kwh,
        progress.power_kw,
        progress.start_soc_pct,
        progress.soc_pct,
        Json(&progress.power_curve.0) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
