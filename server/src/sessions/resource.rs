//! A session as the API and the socket send it.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::estimate::{SessionEstimate, estimate_remaining_time};
use super::lifecycle::{PowerSample, SessionFailureReason, SessionLimit, SessionState};
use super::quote::{ChargingLocation, ChargingPrice};
use super::receipts::{self, Receipt};
use super::store::{BillSummary, SessionRecord};
use crate::billing::{PREAUTHORISATION_EUR, convert_to_euros};
use crate::error::ApiResult;
use crate::state::AppState;

/// Also the payload of the `session` event in the socket.io namespace `/sessions`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    id: Uuid,
    #[schema(required)]
    user_id: Option<Uuid>,
    connector_id: Uuid,
    #[schema(required)]
    vehicle_id: Option<Uuid>,
    /// Increases with each change. Ignore a copy with a lower revision than the one held.
    revision: i32,
    state: SessionState,
    #[schema(required)]
    failure_reason: Option<SessionFailureReason>,
    location: ChargingLocation,
    price: ChargingPrice,
    limit: SessionLimit,
    requested_at: DateTime<Utc>,
    /// While pending: when the session fails unless the station confirms.
    #[schema(required)]
    start_deadline_at: Option<DateTime<Utc>>,
    /// The station's start time, or `requestedAt` until it is known.
    started_at: DateTime<Utc>,
    /// Set while final values are awaited, which can also follow a failure or a late start.
    #[schema(required)]
    stop_requested_at: Option<DateTime<Utc>>,
    /// The station has not stopped after 2 minutes, so the driver should stop it on site.
    is_stop_overdue: bool,
    #[schema(required)]
    ended_at: Option<DateTime<Utc>>,
    /// From the start to the latest meter value, by the station's clock.
    duration_seconds: i32,
    kwh: Decimal,
    cost_eur: Decimal,
    #[schema(required)]
    power_kw: Option<Decimal>,
    /// At most 60, spread over the whole session.
    power_samples: Vec<PowerSample>,
    /// Only on DC connectors that report it.
    #[schema(required)]
    car_soc_pct: Option<i32>,
    #[schema(required)]
    start_soc_pct: Option<i32>,
    #[schema(required)]
    estimate: Option<SessionEstimate>,
    preauth_id: String,
    payment: SessionPayment,
    /// Present once the session is billed, unless the station never started.
    #[schema(required)]
    receipt: Option<Receipt>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SessionPaymentStatus {
    /// The pre-authorisation is held.
    Reserved,
    /// A capture, release, further payment or refund is under way.
    Processing,
    Paid,
    /// Nothing was taken.
    Released,
    /// The card refused `outstandingEur`.
    Outstanding,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionPayment {
    status: SessionPaymentStatus,
    #[schema(required)]
    brand: Option<String>,
    #[schema(required)]
    last4: Option<String>,
    preauthorisation_eur: Decimal,
    /// The part of the pre-authorisation that was given back.
    released_eur: Decimal,
    paid_eur: Decimal,
    outstanding_eur: Decimal,
}

impl BillSummary {
    pub fn get_status(&self) -> SessionPaymentStatus {
        if self.is_open {
            SessionPaymentStatus::Reserved
        } else if self.is_settling {
            SessionPaymentStatus::Processing
        } else if self.outstanding_cents > 0 {
            SessionPaymentStatus::Outstanding
        } else if self.paid_cents > 0 {
            SessionPaymentStatus::Paid
        } else {
            SessionPaymentStatus::Released
        }
    }
}

impl SessionRecord {
    pub fn get_started_at(&self) -> DateTime<Utc> {
        self.progress.started_at.unwrap_or(self.terms.requested_at)
    }

    pub fn get_ended_at(&self) -> Option<DateTime<Utc>> {
        self.progress
            .finished_at
            .map(|finished_at| self.progress.metered_at.unwrap_or(finished_at))
    }
}

pub async fn create_resource(state: &AppState, record: SessionRecord) -> ApiResult<Session> {
    let receipt = receipts::load_receipt(&state.pool, &record).await?;
    create_resource_with_receipt(state, record, receipt).await
}

/// Like `create_resource`, with one query for all receipts.
pub async fn create_resources(
    state: &AppState,
    records: Vec<SessionRecord>,
) -> ApiResult<Vec<Session>> {
    let mut receipts = receipts::load_receipts(&state.pool, &records).await?;
    let mut sessions = Vec::with_capacity(records.len());
    for record in records {
        let receipt = receipts.remove(&record.id);
        sessions.push(create_resource_with_receipt(state, record, receipt).await?);
    }
    Ok(sessions)
}

async fn create_resource_with_receipt(
    state: &AppState,
    record: SessionRecord,
    receipt: Option<Receipt>,
) -> ApiResult<Session> {
    let estimate = estimate_remaining_time(&state.pool, &record).await?;
    let (started_at, ended_at) = (record.get_started_at(), record.get_ended_at());
    let SessionRecord {
        terms,
        progress,
        bill,
        ..
    } = record;
    let cost = progress.get_cost(&terms);

    Ok(Session {
        id: record.id,
        user_id: record.user_id,
        connector_id: record.connector_id,
        vehicle_id: record.vehicle_id,
        revision: record.revision,
        state: progress.state,
        failure_reason: progress.failure_reason,
        location: record.location,
        price: ChargingPrice::new(&terms.tariff, record.plan_name),
        limit: progress.limit,
        requested_at: terms.requested_at,
        start_deadline_at: progress
            .deadline_at
            .filter(|_| progress.state == SessionState::Pending),
        started_at,
        stop_requested_at: progress.stop_requested_at,
        is_stop_overdue: progress.is_stop_overdue,
        ended_at,
        duration_seconds: cost.get_duration_seconds(),
        kwh: cost.energy_kwh,
        cost_eur: cost.total_eur,
        power_kw: progress.power_kw.filter(|_| !progress.state.is_final()),
        power_samples: progress.power_curve.0,
        car_soc_pct: progress.soc_pct,
        start_soc_pct: progress.start_soc_pct,
        estimate,
        payment: SessionPayment {
            status: bill.get_status(),
            brand: bill.card_brand,
            last4: bill.card_last4,
            preauthorisation_eur: PREAUTHORISATION_EUR,
            released_eur: convert_to_euros(bill.released_cents),
            paid_eur: convert_to_euros(bill.paid_cents),
            outstanding_eur: convert_to_euros(bill.outstanding_cents),
        },
        preauth_id: bill.preauthorisation_id,
        receipt,
    })
}
