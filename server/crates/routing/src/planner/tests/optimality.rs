//! Compares the search with an exhaustive one, which simulates every subset of the chargers
//! without the planner's own evaluation.

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const OBJECTIVES: [Objective; 3] = [
    Objective::Fastest,
    Objective::Cheapest,
    Objective::FewestStops,
];

/// Stops at fallbacks, stops (if the objective counts them), and minutes or cost.
type Total = (usize, usize, f64);

fn simulate_stops(road: &Road, objective: Objective, indexes: &[usize]) -> Option<Total> {
    let sites: Vec<&Site> = indexes.iter().map(|&index| &road.sites[index]).collect();
    let destination = create_site(road.length_km, 1.0);
    let (mut soc_pct, mut minutes, mut cost) = (road.start_soc_pct, 0.0, 0.0);
    let mut previous: Option<&Site> = None;
    for &site in sites.iter().chain([&&destination]) {
        let start_km = previous.map_or(0.0, |previous| previous.position_km - previous.spur_km);
        let distance_km = site.position_km + site.spur_km - start_km;
        if let Some(Site { charger, .. }) = previous {
            let target_pct = charger
                .target_soc_pct
                .max(road.min_arrival_soc_pct + distance_km * 0.3);
            if target_pct > 100.0 || target_pct <= soc_pct {
                return None;
            }
            let charge_min = charger.charge_times.get_minutes(soc_pct, target_pct);
            cost += (target_pct - soc_pct) * 0.6 * charger.price_per_kwh;
            cost += charge_min * charger.price_per_min;
            minutes += 5.0 + charge_min + charger.penalty_min;
            soc_pct = target_pct;
        }
        soc_pct -= distance_km * 0.3;
        minutes += distance_km / 2.0;
        if soc_pct < road.min_arrival_soc_pct - 1e-9 {
            return None;
        }
        previous = Some(site);
    }
    let fallback_count = sites.iter().filter(|site| site.charger.is_fallback).count();
    Some(match objective {
        Objective::Fastest => (fallback_count, 0, minutes),
        Objective::Cheapest => (fallback_count, 0, cost + minutes * COST_PER_MINUTE),
        Objective::FewestStops => (fallback_count, sites.len(), minutes),
    })
}

fn search_exhaustively(road: &Road, objective: Objective) -> Option<Total> {
    let site_count = road.sites.len();
    (0..1_u32 << site_count)
        .filter_map(|subset| {
            let indexes: Vec<_> = (0..site_count)
                .filter(|index| subset >> index & 1 == 1)
                .collect();
            simulate_stops(road, objective, &indexes)
        })
        .min_by(|left, right| left.partial_cmp(right).unwrap())
}

prop_compose! {
    /// `position_km` is a fraction of the road until `generate_road` scales it.
    fn generate_site()(
        position_fraction in 0.0..1.0,
        spur_km in 0.0..15.0,
        power_kw in 11.0..350.0,
        has_target in prop::bool::weighted(0.7),
        price_per_kwh in 0.2..0.9,
        price_per_min in prop_oneof![Just(0.0), 0.0..0.3],
        penalty_min in prop_oneof![Just(0.0), Just(3.0)],
        is_fallback in prop::bool::weighted(0.15),
    ) -> Site {
        let site = create_site(position_fraction, power_kw);
        let target_soc_pct = if has_target { DC_TARGET_SOC_PCT } else { 0.0 };
        let charger = Charger {
            target_soc_pct, price_per_kwh, price_per_min, penalty_min, is_fallback, ..site.charger
        };
        Site { spur_km, charger, ..site }
    }
}

prop_compose! {
    fn generate_road()(
        length_km in 200.0..900.0,
        start_soc_pct in 25.0..=100.0,
        min_arrival_soc_pct in 0.0..25.0,
        mut sites in prop::collection::vec(generate_site(), 4..=11),
    ) -> Road {
        sites.iter_mut().for_each(|site| site.position_km *= length_km);
        sites.sort_by(|left, right| left.position_km.total_cmp(&right.position_km));
        Road { length_km, start_soc_pct, min_arrival_soc_pct, sites }
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 1000,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn total_equals_exhaustive_search(road in generate_road()) {
        for objective in OBJECTIVES {
            let expected = search_exhaustively(&road, objective);

            let plan = road.find_plan(objective);

            prop_assert_eq!(plan.is_some(), expected.is_some());
            if let (Some(plan), Some(expected)) = (plan, expected) {
                let actual = simulate_stops(&road, objective, &plan.get_charger_indexes()).unwrap();
                prop_assert_eq!((actual.0, actual.1), (expected.0, expected.1));
                prop_assert!((actual.2 - expected.2).abs() < 1e-6, "{actual:?} != {expected:?}");
            }
        }
    }

    #[test]
    fn no_arrival_is_below_the_minimum(road in generate_road()) {
        for plan in OBJECTIVES.into_iter().filter_map(|objective| road.find_plan(objective)) {
            let arrivals = plan.stops.iter().map(|stop| stop.arrival_soc_pct);
            for soc_pct in arrivals.chain([plan.arrival_soc_pct]) {
                prop_assert!(soc_pct >= road.min_arrival_soc_pct);
            }
        }
    }
}
