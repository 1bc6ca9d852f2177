//! The state, events and effects of the session lifecycle.

use chrono::{DateTime, Utc};
use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::power_curve::PowerCurve;
use crate::sessions::pricing::{Cost, Tariff, Usage, calculate_cost};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "session_state", rename_all = "snake_case")]
pub enum SessionState {
    #[default]
    Pending,
    Charging,
    Stopping,
    Completed,
    Failed,
}

impl SessionState {
    pub fn is_final(self) -> bool {
        matches!(self, Self::Completed | Self::Failed)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "session_failure_reason", rename_all = "snake_case")]
pub enum SessionFailureReason {
    /// The station did not confirm within 60 s.
    Timeout,
    StartRefused,
    StationError,
    /// The driver stopped the session while it was pending.
    Cancelled,
}

/// Why an operator should review a session.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "session_flag_reason", rename_all = "snake_case")]
pub enum FlagReason {
    ImplausibleEnergy,
    ImplausibleDuration,
    ConflictingFinalValues,
    ChargeRecordCredited,
}

/// Where the session's energy figure came from, in ascending authority.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, sqlx::Type)]
#[sqlx(type_name = "session_meter_source", rename_all = "snake_case")]
pub enum MeterSource {
    #[default]
    Sample,
    FinalValues,
    ChargeRecord,
}

/// Thresholds that the server checks on each meter value.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionLimit {
    /// Stops at this battery level, if the station reports one.
    #[garde(range(min = 1, max = 100))]
    #[schema(minimum = 1, maximum = 100)]
    pub stop_at_soc_pct: Option<i32>,
    /// Stops at the first meter value whose cost reaches this amount.
    #[garde(inner(custom(validate_cost_limit)))]
    #[schema(minimum = 1, maximum = 1000)]
    pub stop_at_cost_eur: Option<Decimal>,
    /// Sends a push notification at this battery level and keeps charging.
    #[garde(range(min = 1, max = 100))]
    #[schema(minimum = 1, maximum = 100)]
    pub notify_at_soc_pct: Option<i32>,
}

fn validate_cost_limit(amount_eur: &Decimal, _context: &()) -> garde::Result {
    if (Decimal::ONE..=Decimal::ONE_THOUSAND).contains(amount_eur) {
        Ok(())
    } else {
        Err(garde::Error::new("must be between 1 and 1000"))
    }
}

/// The part of a session that is fixed when it is requested.
#[derive(Clone, Copy, Debug)]
pub struct Terms {
    pub tariff: Tariff,
    pub rated_power_kw: Option<Decimal>,
    pub is_dc: bool,
    /// The driver presented an RFID token, so the station needs no start command.
    pub is_token_start: bool,
    pub requested_at: DateTime<Utc>,
}

/// The part of a session that events change.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Progress {
    pub state: SessionState,
    /// False until the pre-authorisation succeeds. Until then the API hides the session.
    pub is_authorised: bool,
    pub failure_reason: Option<SessionFailureReason>,
    pub limit: SessionLimit,
    pub refund_eur: Decimal,

    // The server's clock.
    /// When the next `Event::Tick` is due. `None` once nothing more is expected of the station.
    pub deadline_at: Option<DateTime<Utc>>,
    pub confirmed_at: Option<DateTime<Utc>>,
    /// Set while the server waits for final values.
    pub stop_requested_at: Option<DateTime<Utc>>,
    pub is_stop_overdue: bool,
    pub finished_at: Option<DateTime<Utc>>,

    // The station's clock and meter.
    pub started_at: Option<DateTime<Utc>>,
    /// The time of the latest sample, or the end time once final values are known.
    pub metered_at: Option<DateTime<Utc>>,
    pub meter_source: MeterSource,
    pub energy_kwh: Decimal,
    pub power_kw: Option<Decimal>,
    pub start_soc_pct: Option<i32>,
    pub soc_pct: Option<i32>,
    pub power_curve: PowerCurve,
}

impl Progress {
    /// The cost of what the station has reported so far.
    pub fn get_cost(&self, terms: &Terms) -> Cost {
        // Without the station's start time, the request time still bounds the deliverable energy.
        let started_at = self.started_at.unwrap_or(terms.requested_at);
        let usage = Usage {
            energy_kwh: self.energy_kwh,
            duration: self.metered_at.unwrap_or(started_at) - started_at,
            rated_power_kw: terms.rated_power_kw,
            has_time_fee: self.state != SessionState::Failed && self.started_at.is_some(),
        };
        calculate_cost(&terms.tariff, &usage, self.refund_eur)
    }

    /// The cost to collect, or `None` while more values are expected.
    pub fn get_billable_cost(&self, terms: &Terms) -> Option<Cost> {
        (self.state.is_final() && self.deadline_at.is_none()).then(|| self.get_cost(terms))
    }
}

/// One sample of a running session. Absent quantities keep their previous value.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct MeterReading {
    pub read_at: DateTime<Utc>,
    /// Energy delivered since the start of the session.
    pub energy_kwh: Option<Decimal>,
    pub power_kw: Option<Decimal>,
    /// Ignored on AC connectors and outside 0 to 100.
    pub soc_pct: Option<Decimal>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct FinalValues {
    pub started_at: Option<DateTime<Utc>>,
    pub ended_at: DateTime<Utc>,
    pub energy_kwh: Decimal,
    pub soc_pct: Option<Decimal>,
}

/// A message from a station or its operator, with the station's own timestamps. Events may be
/// repeated, late, reordered or missing.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum StationEvent {
    StartRefused,
    Started {
        started_at: DateTime<Utc>,
    },
    /// Also confirms a pending session.
    MeterValues(MeterReading),
    /// The energy flow has ended, and final values follow.
    Ending,
    /// The first one counts. A later one with other values flags the session.
    Ended(FinalValues),
    /// A station error. Without `final_values`, billing waits for a later `Ended`.
    Faulted {
        final_values: Option<FinalValues>,
    },
    /// An OCPI CDR, which replaces all earlier values.
    ChargeRecord(FinalValues),
    /// The operator withdrew its CDR. The bill stays until a replacement or a refund.
    ChargeRecordCredited,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Event {
    Authorised,
    /// The pre-authorisation was declined, or its outcome stayed unknown.
    AuthorisationFailed,
    StopRequested,
    LimitChanged(SessionLimit),
    Refunded {
        amount_eur: Decimal,
    },
    /// `Progress::deadline_at` may have passed.
    Tick,
    Station(StationEvent),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum DriverNotice {
    Completed,
    Failed(SessionFailureReason),
    LateStart,
    StopOverdue,
    SocReached,
    ReceiptCorrected,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Effect {
    SendStart,
    SendStop,
    /// Sets the bill's total. A later one corrects it.
    Bill(Cost),
    Notify(DriverNotice),
    Flag(FlagReason),
    /// Deletes a session that was never authorised, and releases any hold.
    Discard,
}
