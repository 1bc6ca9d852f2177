//! The session lifecycle as one pure function, `apply_event`.
//!
//! ```text
//! pending ──> charging ──> stopping ──> completed
//!    └───────────┴────────────┴───────> failed
//! ```
//!
//! A final state never changes, but its cost can: a station that starts or reports late is
//! stopped again, and its values correct the bill.

mod model;
mod power_curve;
#[cfg(test)]
mod property_tests;
#[cfg(test)]
mod tests;

use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::prelude::ToPrimitive;
use rust_decimal::{Decimal, dec};

pub use self::model::*;
pub use self::power_curve::{PowerCurve, PowerSample};

pub const START_TIMEOUT: TimeDelta = TimeDelta::seconds(60);
const STOP_RETRY_INTERVAL: TimeDelta = TimeDelta::seconds(30);
const STOP_OVERDUE_DELAY: TimeDelta = TimeDelta::minutes(2);
const STOP_TIMEOUT: TimeDelta = TimeDelta::minutes(15);
/// Ends a session whose station went silent, well before its pre-authorisation expires.
const SILENCE_TIMEOUT: TimeDelta = TimeDelta::hours(48);
const MAX_POWER_KW: Decimal = dec!(5_000);

/// Applies `event` to `progress` at time `now`, and returns the new progress with the effects
/// that the caller must carry out.
pub fn apply_event(
    progress: &Progress,
    terms: &Terms,
    event: Event,
    now: DateTime<Utc>,
) -> (Progress, Vec<Effect>) {
    let mut transition = Transition {
        progress: progress.clone(),
        effects: Vec::new(),
        terms,
        now,
    };
    if progress.is_authorised {
        transition.handle_event(event);
    } else {
        transition.handle_authorisation(event);
    }

    let Transition {
        progress: next,
        mut effects,
        ..
    } = transition;
    if let Some(cost) = next.get_billable_cost(terms)
        && Some(cost) != progress.get_billable_cost(terms)
    {
        effects.push(Effect::Bill(cost));
    }
    (next, effects)
}

struct Transition<'a> {
    progress: Progress,
    effects: Vec<Effect>,
    terms: &'a Terms,
    now: DateTime<Utc>,
}

impl Transition<'_> {
    fn handle_authorisation(&mut self, event: Event) {
        match event {
            Event::Authorised => {
                self.progress.is_authorised = true;
                self.progress.deadline_at = Some(self.now + START_TIMEOUT);
                if !self.terms.is_token_start {
                    self.effects.push(Effect::SendStart);
                }
            }
            Event::AuthorisationFailed => self.effects.push(Effect::Discard),
            Event::Tick if self.is_deadline_due() => self.effects.push(Effect::Discard),
            _ => {}
        }
    }

    fn handle_event(&mut self, event: Event) {
        // The start timeout must not depend on whether its tick or a late event comes first.
        if self.progress.state == SessionState::Pending && self.is_deadline_due() {
            self.fail(SessionFailureReason::Timeout);
        }
        match event {
            Event::Authorised | Event::AuthorisationFailed => {}
            Event::StopRequested if self.progress.state == SessionState::Pending => {
                self.fail(SessionFailureReason::Cancelled);
            }
            Event::StopRequested => self.stop_if_charging(),
            Event::LimitChanged(limit) => {
                self.progress.limit = limit;
                self.enforce_limit();
            }
            Event::Refunded { amount_eur } => self.progress.refund_eur += amount_eur,
            Event::Tick if self.is_deadline_due() => self.handle_deadline(),
            Event::Tick => {}
            Event::Station(event) => self.handle_station_event(event),
        }
    }

    fn handle_station_event(&mut self, event: StationEvent) {
        match event {
            StationEvent::StartRefused if self.progress.state == SessionState::Pending => {
                self.fail(SessionFailureReason::StartRefused);
            }
            StationEvent::StartRefused => {}
            StationEvent::Started { started_at } => {
                self.progress.started_at.get_or_insert(started_at);
                if self.progress.confirmed_at.is_none() {
                    self.record_activity();
                }
            }
            StationEvent::MeterValues(reading) => self.record_reading(reading),
            StationEvent::Ending if self.progress.state == SessionState::Charging => {
                self.progress.state = SessionState::Stopping;
                self.await_final_values();
            }
            StationEvent::Ending => {}
            StationEvent::Ended(values) => {
                self.record_final_values(values, MeterSource::FinalValues)
            }
            StationEvent::Faulted { final_values } => self.record_fault(final_values),
            StationEvent::ChargeRecord(values) => {
                self.record_final_values(values, MeterSource::ChargeRecord)
            }
            StationEvent::ChargeRecordCredited => self
                .effects
                .push(Effect::Flag(FlagReason::ChargeRecordCredited)),
        }
    }

    fn handle_deadline(&mut self) {
        let Some(stop_requested_at) = self.progress.stop_requested_at else {
            return self.stop_if_charging();
        };
        let waiting_time = self.now - stop_requested_at;
        if waiting_time >= STOP_TIMEOUT {
            return self.finish();
        }
        if waiting_time >= STOP_OVERDUE_DELAY && !self.progress.is_stop_overdue {
            self.progress.is_stop_overdue = true;
            self.notify_driver(DriverNotice::StopOverdue);
        }
        let retry_at = self.now + STOP_RETRY_INTERVAL;
        self.progress.deadline_at = Some(retry_at.min(stop_requested_at + STOP_TIMEOUT));
        self.effects.push(Effect::SendStop);
    }

    fn record_reading(&mut self, reading: MeterReading) {
        let progress = &mut self.progress;
        if progress.meter_source > MeterSource::Sample
            || progress.metered_at > Some(reading.read_at)
        {
            return;
        }
        // A transaction can outlast its energy flow until the cable is unplugged.
        let is_idle = match reading.energy_kwh {
            Some(energy_kwh) => energy_kwh <= progress.energy_kwh,
            None => reading.power_kw.unwrap_or_default() <= Decimal::ZERO,
        };
        if is_idle && progress.state.is_final() && progress.confirmed_at.is_some() {
            return;
        }
        let previous_values = (progress.metered_at, progress.energy_kwh);
        progress.metered_at = Some(reading.read_at);
        progress.energy_kwh = progress
            .energy_kwh
            .max(reading.energy_kwh.unwrap_or_default());
        if let Some(power_kw) = reading
            .power_kw
            .filter(|power| (Decimal::ZERO..=MAX_POWER_KW).contains(power))
        {
            progress.power_kw = Some(power_kw);
            progress.power_curve.add_sample(PowerSample {
                read_at: reading.read_at,
                power_kw,
            });
        }
        if previous_values != (progress.metered_at, progress.energy_kwh) {
            self.record_activity();
        }
        if let Some(soc_pct) = self.validate_soc(reading.soc_pct) {
            self.record_soc(soc_pct);
        }
        self.enforce_limit();
    }

    /// Returns `soc_pct` in whole percent, or `None` on an AC connector or outside 0 to 100.
    fn validate_soc(&self, soc_pct: Option<Decimal>) -> Option<i32> {
        let is_valid = |soc: &Decimal| {
            self.terms.is_dc && (Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(soc)
        };
        soc_pct.filter(is_valid)?.floor().to_i32()
    }

    fn record_soc(&mut self, soc_pct: i32) {
        let progress = &mut self.progress;
        let previous_soc_pct = progress.soc_pct.replace(soc_pct);
        progress.start_soc_pct.get_or_insert(soc_pct);
        if let Some(threshold) = progress.limit.notify_at_soc_pct
            && progress.state == SessionState::Charging
            && previous_soc_pct < Some(threshold)
            && soc_pct >= threshold
        {
            self.notify_driver(DriverNotice::SocReached);
        }
    }

    /// Handles evidence that the station is delivering energy.
    fn record_activity(&mut self) {
        self.confirm_start();
        match self.progress.state {
            SessionState::Pending | SessionState::Charging => {
                self.progress.state = SessionState::Charging;
                self.progress.deadline_at = Some(self.now + SILENCE_TIMEOUT);
            }
            SessionState::Stopping => {}
            SessionState::Completed | SessionState::Failed => self.request_stop(),
        }
    }

    fn confirm_start(&mut self) {
        if self.progress.confirmed_at.is_some() {
            return;
        }
        self.progress.confirmed_at = Some(self.now);
        if self.progress.state == SessionState::Failed {
            self.notify_driver(DriverNotice::LateStart);
        }
    }

    fn record_fault(&mut self, final_values: Option<FinalValues>) {
        let was_running = matches!(
            self.progress.state,
            SessionState::Charging | SessionState::Stopping
        );
        if self.progress.state == SessionState::Pending && final_values.is_some() {
            self.confirm_start();
        }
        if !self.progress.state.is_final() {
            self.fail(SessionFailureReason::StationError);
        }
        match final_values {
            Some(values) => self.record_final_values(values, MeterSource::FinalValues),
            None if was_running => self.request_stop(),
            None => {}
        }
    }

    fn record_final_values(&mut self, values: FinalValues, source: MeterSource) {
        let soc_pct = self.validate_soc(values.soc_pct);
        let progress = &mut self.progress;
        if source == MeterSource::FinalValues && progress.meter_source >= source {
            if progress.meter_source == source && progress.energy_kwh != values.energy_kwh {
                self.effects
                    .push(Effect::Flag(FlagReason::ConflictingFinalValues));
            }
            return;
        }
        progress.meter_source = source;
        progress.started_at = values.started_at.or(progress.started_at);
        progress.metered_at = Some(values.ended_at);
        // A final message can hold only the sample from the start.
        progress.soc_pct = progress.soc_pct.max(soc_pct);
        // Negative energy means that the meter was reset, so the last known value stands.
        if values.energy_kwh < Decimal::ZERO {
            self.effects
                .push(Effect::Flag(FlagReason::ImplausibleEnergy));
        } else {
            progress.energy_kwh = values.energy_kwh;
        }
        // Final values of an attempt that delivered nothing are no late start.
        if progress.state != SessionState::Failed || !values.energy_kwh.is_zero() {
            self.confirm_start();
        }
        self.finish();
    }

    fn enforce_limit(&mut self) {
        let SessionLimit {
            stop_at_soc_pct,
            stop_at_cost_eur,
            ..
        } = self.progress.limit;
        let cost_eur = self.progress.get_cost(self.terms).total_eur;
        if stop_at_soc_pct.is_some_and(|limit| self.progress.soc_pct >= Some(limit))
            || stop_at_cost_eur.is_some_and(|limit| cost_eur >= limit)
        {
            self.stop_if_charging();
        }
    }

    fn stop_if_charging(&mut self) {
        if self.progress.state == SessionState::Charging {
            self.progress.state = SessionState::Stopping;
            self.request_stop();
        }
    }

    fn request_stop(&mut self) {
        if self.progress.stop_requested_at.is_none()
            && self.progress.meter_source == MeterSource::Sample
        {
            self.await_final_values();
            self.effects.push(Effect::SendStop);
        }
    }

    fn await_final_values(&mut self) {
        self.progress.stop_requested_at = Some(self.now);
        self.progress.deadline_at = Some(self.now + STOP_RETRY_INTERVAL);
    }

    fn fail(&mut self, reason: SessionFailureReason) {
        self.progress.state = SessionState::Failed;
        self.progress.failure_reason = Some(reason);
        self.notify_driver(DriverNotice::Failed(reason));
        self.finish();
    }

    /// Stops waiting for the station, which makes the session billable.
    fn finish(&mut self) {
        if !self.progress.state.is_final() {
            self.progress.state = SessionState::Completed;
            self.notify_driver(DriverNotice::Completed);
        }
        self.progress.finished_at.get_or_insert(self.now);
        self.progress.deadline_at = None;
        self.progress.stop_requested_at = None;
        self.progress.is_stop_overdue = false;
    }

    fn notify_driver(&mut self, notice: DriverNotice) {
        self.effects.push(Effect::Notify(notice));
    }

    fn is_deadline_due(&self) -> bool {
        self.progress
            .deadline_at
            .is_some_and(|deadline| deadline <= self.now)
    }
}
