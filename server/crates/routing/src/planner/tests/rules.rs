use super::*;

fn assert_close(actual: f64, expected: f64) {
    assert!(
        (actual - expected).abs() < 1e-6,
        "expected {expected}, got {actual}"
    );
}

#[test]
fn makes_no_stop_when_the_destination_is_in_range() {
    let road = Road::new(200.0, vec![create_site(100.0, 150.0)]);

    let plan = road.find_plan(Objective::Fastest).unwrap();

    assert_eq!(plan.stops, []);
    assert_close(plan.arrival_soc_pct, 20.0);
}

#[test]
fn charges_to_80_percent() {
    let road = Road::new(300.0, vec![create_site(200.0, 150.0)]);

    assert_close(
        road.find_plan(Objective::Fastest).unwrap().stops[0].charge_to_pct,
        80.0,
    );
}

#[test]
fn charges_above_80_percent_when_the_next_leg_needs_it() {
    let road = Road::new(480.0, vec![create_site(200.0, 150.0)]);

    assert_close(
        road.find_plan(Objective::Fastest).unwrap().stops[0].charge_to_pct,
        94.0,
    );
}

#[test]
fn charges_only_for_the_next_leg_without_a_target() {
    let mut road = Road::new(300.0, vec![create_site(200.0, 150.0)]);
    road.sites[0].charger.target_soc_pct = 0.0;

    assert_close(
        road.find_plan(Objective::Fastest).unwrap().stops[0].charge_to_pct,
        40.0,
    );
}

#[test]
fn counts_driving_overhead_and_charging_in_the_duration() {
    let road = Road::new(300.0, vec![create_site(200.0, 50.0)]);

    assert_close(
        road.find_plan(Objective::Fastest).unwrap().duration_min,
        150.0 + 5.0 + 43.2,
    );
}

#[test]
fn prices_energy_and_minutes() {
    let mut road = Road::new(300.0, vec![create_site(200.0, 50.0)]);
    road.sites[0].charger.price_per_min = 0.1;

    assert_close(
        road.find_plan(Objective::Fastest).unwrap().get_cost(),
        18.0 + 4.32,
    );
}

#[test]
fn fastest_prefers_an_earlier_fast_charger_to_the_last_reachable_one() {
    let road = Road::new(
        400.0,
        vec![create_site(180.0, 150.0), create_site(230.0, 50.0)],
    );

    assert_eq!(road.find_stops(Objective::Fastest), [0]);
}

#[test]
fn cheapest_accepts_a_slower_charger() {
    let mut road = Road::new(
        400.0,
        vec![create_site(200.0, 150.0), create_site(201.0, 50.0)],
    );
    road.sites[1].charger.price_per_kwh = 0.3;

    assert_eq!(road.find_stops(Objective::Cheapest), [1]);
}

#[test]
fn fewest_stops_accepts_a_long_charge() {
    let sites = vec![
        create_site(150.0, 150.0),
        create_site(200.0, 50.0),
        create_site(320.0, 150.0),
    ];
    let road = Road::new(490.0, sites);

    assert_eq!(road.find_stops(Objective::Fastest), [0, 2]);
    assert_eq!(road.find_stops(Objective::FewestStops), [1]);
}

#[test]
fn prefers_a_slow_charger_to_a_fast_fallback() {
    let mut road = Road::new(
        400.0,
        vec![create_site(200.0, 150.0), create_site(201.0, 50.0)],
    );
    road.sites[0].charger.is_fallback = true;

    assert_eq!(road.find_stops(Objective::Fastest), [1]);
}

#[test]
fn avoids_a_charger_with_a_penalty() {
    let mut road = Road::new(
        400.0,
        vec![create_site(200.0, 150.0), create_site(201.0, 150.0)],
    );
    road.sites[0].charger.penalty_min = 3.0;

    assert_eq!(road.find_stops(Objective::Fastest), [1]);
}

#[test]
fn skips_a_charger_that_has_closed_by_the_arrival() {
    let road = Road::new(
        400.0,
        vec![create_site(200.0, 150.0), create_site(201.0, 50.0)],
    );
    let is_open = |index: usize, arrival_min: f64| index == 1 || arrival_min < 90.0;

    let plan = road.with_problem(|problem| {
        Problem {
            is_open: &is_open,
            ..problem
        }
        .find_best_plan(Objective::Fastest)
    });

    assert_eq!(plan.unwrap().get_charger_indexes(), [1]);
}

#[test]
fn lists_the_chargers_before_a_gap_as_reachable() {
    let sites = vec![
        create_site(100.0, 150.0),
        create_site(300.0, 150.0),
        create_site(650.0, 150.0),
    ];

    let reachable =
        Road::new(700.0, sites).with_problem(|problem| problem.list_reachable_chargers());

    assert_eq!(reachable, [0, 1]);
}

#[test]
fn finds_the_start_charge_that_reaches_the_first_charger() {
    let road = Road::new(400.0, vec![create_site(255.0, 150.0)]);

    assert_eq!(
        road.with_problem(|problem| problem.find_required_start_soc_pct()),
        Some(87)
    );
}

#[test]
fn finds_no_start_charge_for_a_gap_beyond_the_full_range() {
    let road = Road::new(700.0, vec![create_site(100.0, 150.0)]);

    assert_eq!(
        road.with_problem(|problem| problem.find_required_start_soc_pct()),
        None
    );
}
