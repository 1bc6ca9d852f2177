//! Invariants of the lifecycle when a station's events are dropped, repeated, reordered and delayed.

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::tests::{Simulation, create_final_values, create_reading};
use super::*;

const LONGEST_WAIT: TimeDelta = TimeDelta::days(3);

/// One charge as it happened, and its events as the server receives them, each after a delay.
#[derive(Debug)]
struct Scenario {
    final_values: FinalValues,
    discount_pct: Decimal,
    deliveries: Vec<(TimeDelta, Event)>,
}

fn list_events(final_values: FinalValues, is_faulted: bool) -> Vec<Event> {
    let duration_min = (final_values.ended_at - tests::START).num_minutes();
    let readings = (1..4).map(|quarter| {
        let energy_kwh = final_values.energy_kwh * Decimal::from(quarter) / dec!(4);
        create_reading(duration_min * quarter / 4, energy_kwh, None)
    });
    let interruption = if is_faulted {
        StationEvent::Faulted { final_values: None }
    } else {
        StationEvent::Ending
    };
    let charge_record = FinalValues {
        started_at: Some(tests::START),
        ..final_values
    };

    [
        StationEvent::Started {
            started_at: tests::START,
        },
        StationEvent::StartRefused,
    ]
    .into_iter()
    .chain(readings)
    .chain([
        interruption,
        StationEvent::Ended(final_values),
        StationEvent::ChargeRecord(charge_record),
    ])
    .map(Event::Station)
    .chain([Event::StopRequested, Event::Authorised, Event::Tick])
    .collect()
}

fn generate_scenario() -> impl Strategy<Value = Scenario> {
    let delay = prop_oneof![8 => 0..10i64, 2 => 10..120i64, 1 => 120..2_000i64]
        .prop_map(TimeDelta::seconds);
    // Sampling with replacement drops, repeats and reorders.
    let picks = prop::collection::vec((delay, any::<prop::sample::Index>()), 0..30);
    (40..120i64, 1..100_000i64, 0..50i64, any::<bool>(), picks).prop_map(
        |(duration_min, energy_wh, discount_pct, is_faulted, picks)| {
            let final_values = create_final_values(duration_min, Decimal::new(energy_wh, 3));
            let events = list_events(final_values, is_faulted);
            let deliveries = picks
                .into_iter()
                .map(|(delay, index)| (delay, *index.get(&events)))
                .collect();
            Scenario {
                final_values,
                discount_pct: discount_pct.into(),
                deliveries,
            }
        },
    )
}

/// Runs `scenario` past every deadline, and calls `inspect` with the progress before and after each event.
fn run_scenario(
    scenario: &Scenario,
    mut inspect: impl FnMut(&Progress, Event, &mut Simulation),
) -> Simulation {
    let mut simulation = Simulation::create_pending();
    simulation.terms.tariff.discount_pct = scenario.discount_pct;
    for &(delay, event) in &scenario.deliveries {
        let previous = simulation.progress.clone();
        simulation.advance(delay);
        simulation.apply(event);
        inspect(&previous, event, &mut simulation);
    }
    simulation.advance(LONGEST_WAIT);
    simulation
}

/// The specification's formula, applied to the true values.
fn calculate_expected_total(scenario: &Scenario, state: SessionState) -> Decimal {
    let FinalValues {
        ended_at,
        energy_kwh,
        ..
    } = scenario.final_values;
    let minutes = if state == SessionState::Failed {
        0
    } else {
        (ended_at - tests::START).num_minutes()
    };
    let tariff = tests::TERMS.tariff;
    let subtotal =
        energy_kwh * tariff.price_per_kwh + Decimal::from(minutes) * tariff.price_per_min;
    crate::billing::round_to_cents(subtotal * (Decimal::ONE - scenario.discount_pct / dec!(100)))
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 1_000,
        rng_seed: RngSeed::Fixed(2027),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn every_session_ends_billed_at_its_displayed_cost(scenario in generate_scenario()) {
        let session = run_scenario(&scenario, |_, _, _| {});

        prop_assert!(session.progress.state.is_final());
        prop_assert_eq!(session.list_billed_totals().pop(), Some(session.progress.get_cost(&session.terms).total_eur));
    }

    #[test]
    fn the_state_only_moves_forward(scenario in generate_scenario()) {
        run_scenario(&scenario, |previous, _, session| {
            let state = session.progress.state;
            assert!(state == previous.state || (!previous.state.is_final() && state as u8 > previous.state as u8));
        });
    }

    #[test]
    fn a_repeated_event_has_no_effect(scenario in generate_scenario()) {
        run_scenario(&scenario, |_, event, session| {
            let expected = (session.progress.clone(), session.effects.len());
            session.apply(event);
            assert_eq!((session.progress.clone(), session.effects.len()), expected);
        });
    }

    #[test]
    fn the_station_is_started_once(scenario in generate_scenario()) {
        prop_assert_eq!(run_scenario(&scenario, |_, _, _| {}).count_effects(Effect::SendStart), 1);
    }

    #[test]
    fn no_bill_exceeds_the_true_cost(scenario in generate_scenario()) {
        let session = run_scenario(&scenario, |_, _, _| {});

        let expected_total = calculate_expected_total(&scenario, session.progress.state);
        prop_assert!(session.list_billed_totals().iter().all(|total| *total <= expected_total));
    }

    #[test]
    fn the_start_and_end_events_give_the_exact_cost_in_any_order(mut scenario in generate_scenario(), is_reversed: bool) {
        let mut events = [StationEvent::Started { started_at: tests::START }, StationEvent::Ended(scenario.final_values)];
        if is_reversed {
            events.reverse();
        }
        scenario.deliveries.extend(events.map(|event| (TimeDelta::zero(), Event::Station(event))));

        let session = run_scenario(&scenario, |_, _, _| {});

        prop_assert_eq!(session.list_billed_totals().pop(), Some(calculate_expected_total(&scenario, session.progress.state)));
    }

    #[test]
    fn the_lines_of_every_bill_add_up(scenario in generate_scenario()) {
        for effect in run_scenario(&scenario, |_, _, _| {}).effects {
            if let Effect::Bill(cost) = effect {
                prop_assert_eq!(cost.energy_eur + cost.time_eur - cost.discount_eur - cost.refund_eur, cost.total_eur);
            }
        }
    }
}
