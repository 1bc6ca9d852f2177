use super::{Problem, STOP_OVERHEAD_MIN};

#[derive(Clone, Debug, PartialEq)]
pub struct Stop {
    pub charger_index: usize,
    /// Minutes after the departure from the origin.
    pub arrival_min: f64,
    pub arrival_soc_pct: f64,
    pub charge_to_pct: f64,
    pub charge_min: f64,
    pub energy_kwh: f64,
    pub cost: f64,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Plan {
    pub stops: Vec<Stop>,
    /// Driving, charging and the overhead of every stop.
    pub duration_min: f64,
    pub arrival_soc_pct: f64,
}

impl Plan {
    pub fn get_cost(&self) -> f64 {
        self.stops.iter().map(|stop| stop.cost).sum()
    }

    pub fn get_charger_indexes(&self) -> Vec<usize> {
        self.stops.iter().map(|stop| stop.charger_index).collect()
    }
}

impl Problem<'_> {
    /// The plan that stops at exactly `charger_indexes`. Returns `None` if a leg is missing, an
    /// arrival is below the minimum, a charger is closed or a stop has nothing to charge.
    pub fn evaluate_stops(&self, charger_indexes: &[usize]) -> Option<Plan> {
        let stop_nodes = charger_indexes.iter().map(|index| index + 1);
        let mut plan = Plan {
            stops: Vec::new(),
            duration_min: 0.0,
            arrival_soc_pct: 0.0,
        };
        let mut from_node = 0;
        for to_node in stop_nodes.chain([self.legs.get_destination_node()]) {
            let leg = self.legs.get(from_node, to_node)?;
            let soc = self.get_leg_soc(from_node, leg)?;
            if let Some(charger_index) = from_node.checked_sub(1) {
                let stop = self.create_stop(
                    charger_index,
                    plan.duration_min,
                    plan.arrival_soc_pct,
                    soc.departure_pct,
                );
                if stop.energy_kwh <= 0.0 || !(self.is_open)(charger_index, stop.arrival_min) {
                    return None;
                }
                plan.duration_min += STOP_OVERHEAD_MIN + stop.charge_min;
                plan.stops.push(stop);
            }
            plan.duration_min += leg.duration_min;
            plan.arrival_soc_pct = soc.arrival_pct;
            from_node = to_node;
        }
        Some(plan)
    }

    pub(super) fn create_stop(
        &self,
        charger_index: usize,
        arrival_min: f64,
        arrival_soc_pct: f64,
        charge_to_pct: f64,
    ) -> Stop {
        let charger = &self.chargers[charger_index];
        let charge_min = charger
            .charge_times
            .get_minutes(arrival_soc_pct, charge_to_pct);
        let energy_kwh = self.get_energy_kwh(arrival_soc_pct, charge_to_pct);
        Stop {
            charger_index,
            arrival_min,
            arrival_soc_pct,
            charge_to_pct,
            charge_min,
            energy_kwh,
            cost: energy_kwh * charger.price_per_kwh + charge_min * charger.price_per_min,
        }
    }
}
