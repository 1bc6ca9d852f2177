use super::*;
use crate::sessions::pricing::Tariff;

pub(super) const START: DateTime<Utc> = DateTime::UNIX_EPOCH;
pub(super) const TERMS: Terms = Terms {
    tariff: Tariff {
        price_per_kwh: dec!(0.50),
        price_per_min: dec!(0.10),
        discount_pct: Decimal::ZERO,
    },
    rated_power_kw: Some(dec!(150)),
    is_dc: true,
    is_token_start: false,
    requested_at: START,
};

/// A session with a clock that delivers a tick at each deadline.
pub(super) struct Simulation {
    pub progress: Progress,
    pub terms: Terms,
    pub effects: Vec<Effect>,
    now: DateTime<Utc>,
}

impl Simulation {
    pub fn create_pending() -> Self {
        let progress = Progress {
            deadline_at: Some(START + START_TIMEOUT),
            ..Progress::default()
        };
        let mut simulation = Self {
            progress,
            terms: TERMS,
            effects: Vec::new(),
            now: START,
        };
        simulation.apply(Event::Authorised);
        simulation
    }

    fn create_charging() -> Self {
        let mut simulation = Self::create_pending();
        simulation.report(StationEvent::Started { started_at: START });
        simulation
    }

    pub fn apply(&mut self, event: Event) {
        let (progress, effects) = apply_event(&self.progress, &self.terms, event, self.now);
        self.progress = progress;
        self.effects.extend(effects);
    }

    fn report(&mut self, event: StationEvent) {
        self.apply(Event::Station(event));
    }

    pub fn advance(&mut self, duration: TimeDelta) {
        let end = self.now + duration;
        while let Some(deadline) = self
            .progress
            .deadline_at
            .filter(|deadline| *deadline <= end)
        {
            assert!(deadline > self.now, "the deadline did not advance");
            self.now = deadline;
            self.apply(Event::Tick);
        }
        self.now = end;
    }

    pub fn count_effects(&self, effect: Effect) -> usize {
        self.effects
            .iter()
            .filter(|other| **other == effect)
            .count()
    }

    pub fn list_billed_totals(&self) -> Vec<Decimal> {
        let get_total = |effect: &Effect| match effect {
            Effect::Bill(cost) => Some(cost.total_eur),
            _ => None,
        };
        self.effects.iter().filter_map(get_total).collect()
    }
}

pub(super) fn create_reading(
    minute: i64,
    energy_kwh: Decimal,
    soc_pct: Option<Decimal>,
) -> StationEvent {
    StationEvent::MeterValues(MeterReading {
        read_at: START + TimeDelta::minutes(minute),
        energy_kwh: Some(energy_kwh),
        power_kw: Some(dec!(50)),
        soc_pct,
    })
}

pub(super) fn create_final_values(minute: i64, energy_kwh: Decimal) -> FinalValues {
    FinalValues {
        started_at: None,
        ended_at: START + TimeDelta::minutes(minute),
        energy_kwh,
        soc_pct: None,
    }
}

#[test]
fn stays_pending_until_the_timeout() {
    let mut session = Simulation::create_pending();

    session.advance(TimeDelta::milliseconds(59_999));

    assert_eq!(session.progress.state, SessionState::Pending);
}

#[test]
fn treats_a_start_that_overtakes_the_timeout_tick_as_late() {
    let mut session = Simulation::create_pending();
    session.now += START_TIMEOUT;

    session.report(StationEvent::Started { started_at: START });

    assert_eq!(
        session.progress.failure_reason,
        Some(SessionFailureReason::Timeout)
    );
    assert_eq!(session.count_effects(Effect::SendStop), 1);
}

#[test]
fn discards_a_session_whose_authorisation_never_finished() {
    let progress = Progress {
        deadline_at: Some(START),
        ..Progress::default()
    };

    let (_, effects) = apply_event(&progress, &TERMS, Event::Tick, START);

    assert_eq!(effects, [Effect::Discard]);
}

#[test]
fn repeats_the_stop_command_every_30_seconds() {
    let mut session = Simulation::create_charging();
    session.apply(Event::StopRequested);

    session.advance(TimeDelta::seconds(95));

    assert_eq!(session.count_effects(Effect::SendStop), 4);
}

#[test]
fn tells_the_driver_once_when_the_stop_is_overdue() {
    let mut session = Simulation::create_charging();
    session.apply(Event::StopRequested);

    session.advance(TimeDelta::minutes(5));

    assert_eq!(
        session.count_effects(Effect::Notify(DriverNotice::StopOverdue)),
        1
    );
}

#[test]
fn sends_no_stop_command_when_the_station_ends_the_session() {
    let mut session = Simulation::create_charging();

    session.report(StationEvent::Ending);

    assert_eq!(session.progress.state, SessionState::Stopping);
    assert_eq!(session.count_effects(Effect::SendStop), 0);
}

#[test]
fn completes_a_session_whose_station_stays_silent() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), None));

    session.advance(SILENCE_TIMEOUT + STOP_TIMEOUT);

    assert_eq!(session.list_billed_totals(), [dec!(5)]);
}

#[test]
fn ignores_a_sample_without_new_energy_after_the_session_completed() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), None));
    session.report(StationEvent::Ending);
    session.advance(STOP_TIMEOUT);
    session.effects.clear();

    session.report(create_reading(26, dec!(8), None));
    session.advance(STOP_TIMEOUT);

    assert_eq!(session.effects, []);
}

#[test]
fn stops_a_completed_session_that_reports_power_without_energy() {
    let mut session = Simulation::create_charging();
    session.report(StationEvent::Ending);
    session.advance(STOP_TIMEOUT);
    session.effects.clear();

    session.report(StationEvent::MeterValues(MeterReading {
        read_at: START + STOP_TIMEOUT,
        energy_kwh: None,
        power_kw: Some(dec!(50)),
        soc_pct: None,
    }));

    assert_eq!(session.effects, [Effect::SendStop]);
}

#[test]
fn waits_for_final_values_after_a_fault() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), None));

    session.report(StationEvent::Faulted { final_values: None });
    session.report(StationEvent::Ended(create_final_values(11, dec!(9))));

    assert_eq!(session.list_billed_totals(), [dec!(4.50)]);
}

#[test]
fn bills_the_last_reading_when_the_final_energy_is_negative() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), None));

    session.report(StationEvent::Ended(create_final_values(10, dec!(-500))));

    assert_eq!(session.list_billed_totals(), [dec!(5)]);
}

#[test]
fn bills_no_time_without_the_station_start_time() {
    let mut session = Simulation::create_pending();

    session.report(StationEvent::Ended(create_final_values(30, dec!(20))));

    assert_eq!(session.list_billed_totals(), [dec!(10)]);
}

#[test]
fn ignores_an_older_reading() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), Some(dec!(40))));

    session.report(create_reading(5, dec!(4), Some(dec!(30))));

    assert_eq!(
        (session.progress.energy_kwh, session.progress.soc_pct),
        (dec!(8), Some(40))
    );
}

#[test]
fn final_values_do_not_lower_the_battery_level() {
    let mut session = Simulation::create_charging();
    session.report(create_reading(10, dec!(8), Some(dec!(40))));

    session.report(StationEvent::Ended(FinalValues {
        soc_pct: Some(dec!(24)),
        ..create_final_values(11, dec!(9))
    }));

    assert_eq!(session.progress.soc_pct, Some(40));
}

#[test]
fn ignores_the_battery_level_on_ac() {
    let mut session = Simulation::create_charging();
    session.terms.is_dc = false;

    session.report(create_reading(10, dec!(8), Some(dec!(40))));

    assert_eq!(session.progress.soc_pct, None);
}

#[test]
fn notifies_once_at_the_requested_battery_level() {
    let mut session = Simulation::create_charging();
    session.apply(Event::LimitChanged(SessionLimit {
        notify_at_soc_pct: Some(80),
        ..SessionLimit::default()
    }));

    for (minute, soc_pct) in [(1, 79), (2, 81), (3, 82)] {
        session.report(create_reading(minute, dec!(1), Some(soc_pct.into())));
    }

    assert_eq!(
        session.count_effects(Effect::Notify(DriverNotice::SocReached)),
        1
    );
    assert_eq!(session.progress.state, SessionState::Charging);
}

#[test]
fn flags_a_credited_charge_record() {
    let mut session = Simulation::create_charging();

    session.report(StationEvent::ChargeRecordCredited);

    assert_eq!(
        session.count_effects(Effect::Flag(FlagReason::ChargeRecordCredited)),
        1
    );
}
