mod optimality;
mod rules;

use super::*;

/// A straight road driven at 120 km/h by a car with 60 kWh that uses 18 kWh/100 km, which is
/// 0.3 percent a kilometre.
#[derive(Clone, Debug)]
struct Road {
    length_km: f64,
    start_soc_pct: f64,
    min_arrival_soc_pct: f64,
    sites: Vec<Site>,
}

#[derive(Clone, Debug)]
struct Site {
    position_km: f64,
    /// One-way length of the spur from the road to the charger.
    spur_km: f64,
    charger: Charger,
}

const BATTERY_KWH: f64 = 60.0;

fn create_site(position_km: f64, power_kw: f64) -> Site {
    let charger = Charger {
        charge_times: ChargeTimes::new(BATTERY_KWH, &ChargingCurve::generic(150.0), power_kw),
        target_soc_pct: DC_TARGET_SOC_PCT,
        price_per_kwh: 0.5,
        price_per_min: 0.0,
        penalty_min: 0.0,
        is_fallback: false,
    };
    Site {
        position_km,
        spur_km: 0.0,
        charger,
    }
}

impl Road {
    fn new(length_km: f64, sites: Vec<Site>) -> Self {
        Self {
            length_km,
            start_soc_pct: 80.0,
            min_arrival_soc_pct: 10.0,
            sites,
        }
    }

    fn create_legs(&self) -> LegMatrix {
        let sites = self
            .sites
            .iter()
            .map(|site| (site.position_km, site.spur_km));
        let nodes: Vec<_> = [(0.0, 0.0)]
            .into_iter()
            .chain(sites)
            .chain([(self.length_km, 0.0)])
            .collect();
        let rows = nodes.iter().enumerate().map(|(from_node, from)| {
            let legs = nodes[from_node + 1..].iter().map(|to| {
                let driven_km = to.0 - from.0 + from.1 + to.1;
                Some(Leg {
                    duration_min: driven_km / 2.0,
                    driven_km,
                })
            });
            legs.collect()
        });
        LegMatrix::new(rows.collect())
    }

    fn with_problem<T>(&self, solve: impl FnOnce(Problem) -> T) -> T {
        let chargers: Vec<_> = self.sites.iter().map(|site| site.charger.clone()).collect();
        solve(Problem {
            battery_kwh: BATTERY_KWH,
            consumption_kwh_per_100km: 18.0,
            start_soc_pct: self.start_soc_pct,
            min_arrival_soc_pct: self.min_arrival_soc_pct,
            chargers: &chargers,
            legs: &self.create_legs(),
            is_open: &|_, _| true,
        })
    }

    fn find_plan(&self, objective: Objective) -> Option<Plan> {
        self.with_problem(|problem| problem.find_best_plan(objective))
    }

    fn find_stops(&self, objective: Objective) -> Vec<usize> {
        self.find_plan(objective).unwrap().get_charger_indexes()
    }
}
