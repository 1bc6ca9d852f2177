//! Dynamic programming over the legs of a trip.
//!
//! The charging rule makes the state of charge at both ends of a leg depend on that leg alone, so
//! one label per leg (the best way to have driven it) is enough for an exact result, and a charger
//! keeps only the labels that no other dominates. Opening hours are checked on those labels only:
//! the search never takes a worse way in order to arrive at another time.

use std::cmp::Ordering;

use super::{Leg, Plan, Problem, STOP_OVERHEAD_MIN, Stop};

/// The value of a minute under [`Objective::Cheapest`]. It decides between plans of nearly equal
/// cost, so that no plan trades an hour for a few cents.
pub const COST_PER_MINUTE: f64 = 0.01;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Objective {
    Fastest,
    Cheapest,
    /// The fastest of the plans with the fewest stops.
    FewestStops,
}

/// Compared field by field; lower is better.
#[derive(Clone, Copy, Default)]
struct Score {
    fallback_count: u32,
    /// Zero unless the objective is [`Objective::FewestStops`].
    stop_count: u32,
    value: f64,
}

impl Score {
    fn compare(&self, other: &Self) -> Ordering {
        (self.fallback_count, self.stop_count)
            .cmp(&(other.fallback_count, other.stop_count))
            .then(self.value.total_cmp(&other.value))
    }

    fn add_time(mut self, objective: Objective, minutes: f64) -> Self {
        self.value += match objective {
            Objective::Cheapest => minutes * COST_PER_MINUTE,
            Objective::Fastest | Objective::FewestStops => minutes,
        };
        self
    }

    fn add_stop(mut self, objective: Objective, problem: &Problem, stop: &Stop) -> Self {
        let charger = &problem.chargers[stop.charger_index];
        self.fallback_count += u32::from(charger.is_fallback);
        match objective {
            Objective::Cheapest => self.value += stop.cost,
            Objective::FewestStops => self.stop_count += 1,
            Objective::Fastest => {}
        }
        self.add_time(
            objective,
            STOP_OVERHEAD_MIN + stop.charge_min + charger.penalty_min,
        )
    }
}

/// A way to arrive at a node.
#[derive(Clone, Copy)]
struct Label {
    score: Score,
    arrival_min: f64,
    arrival_soc_pct: f64,
    previous_node: usize,
    /// Index among the arrivals of `previous_node`.
    previous_index: usize,
}

/// The labels of a node that a best plan may need, with their ranks, in ascending rank.
type Arrivals = Vec<(Score, Label)>;

impl Problem<'_> {
    /// The best plan under `objective`, or `None` if the destination cannot be reached.
    pub fn find_best_plan(&self, objective: Objective) -> Option<Plan> {
        let arrivals = self.compute_arrivals(objective);
        let (_, mut label) = *arrivals[self.legs.get_destination_node()].first()?;
        let mut charger_indexes = Vec::new();
        while label.previous_node != 0 {
            charger_indexes.push(label.previous_node - 1);
            (_, label) = arrivals[label.previous_node][label.previous_index];
        }
        charger_indexes.reverse();
        self.evaluate_stops(&charger_indexes)
    }

    /// The indexes of the chargers that the car can reach while they are open, in ascending order.
    pub fn list_reachable_chargers(&self) -> Vec<usize> {
        let arrivals = self.compute_arrivals(Objective::Fastest);
        (0..self.chargers.len())
            .filter(|index| !arrivals[index + 1].is_empty())
            .collect()
    }

    /// The lowest whole start state of charge above the current one for which a plan exists.
    pub fn find_required_start_soc_pct(&self) -> Option<u8> {
        let higher_levels: Vec<u8> = (1..=100)
            .filter(|&level| f64::from(level) > self.start_soc_pct)
            .collect();
        let first_feasible_index = higher_levels.partition_point(|&level| {
            let problem = Problem {
                start_soc_pct: f64::from(level),
                ..*self
            };
            problem.find_best_plan(Objective::Fastest).is_none()
        });
        higher_levels.get(first_feasible_index).copied()
    }

    /// Returns the arrivals of each node.
    fn compute_arrivals(&self, objective: Objective) -> Vec<Arrivals> {
        let destination_node = self.legs.get_destination_node();
        let mut arrivals = vec![Arrivals::new(); destination_node + 1];
        for from_node in 0..destination_node {
            for (to_node, leg) in self.legs.list_from(from_node) {
                if let Some(label) = self.drive_leg(objective, from_node, &arrivals[from_node], leg)
                {
                    self.add_arrival(objective, to_node, &mut arrivals[to_node], label);
                }
            }
        }
        arrivals
    }

    /// The best way to drive `leg` after one of the `arrivals` at `from_node`.
    fn drive_leg(
        &self,
        objective: Objective,
        from_node: usize,
        arrivals: &Arrivals,
        leg: Leg,
    ) -> Option<Label> {
        let soc = self.get_leg_soc(from_node, leg)?;
        let (previous_index, score, departure_min) = match from_node.checked_sub(1) {
            None => (0, Score::default(), 0.0),
            Some(charger_index) => {
                let index = arrivals
                    .iter()
                    .position(|(_, arrival)| arrival.arrival_soc_pct < soc.departure_pct)?;
                let (_, arrival) = arrivals[index];
                let stop = self.create_stop(
                    charger_index,
                    arrival.arrival_min,
                    arrival.arrival_soc_pct,
                    soc.departure_pct,
                );
                (
                    index,
                    arrival.score.add_stop(objective, self, &stop),
                    arrival.arrival_min + (STOP_OVERHEAD_MIN + stop.charge_min),
                )
            }
        };
        Some(Label {
            score: score.add_time(objective, leg.duration_min),
            arrival_min: departure_min + leg.duration_min,
            arrival_soc_pct: soc.arrival_pct,
            previous_node: from_node,
            previous_index,
        })
    }

    /// Adds `label` to the `arrivals` of `node`, unless the charger is closed or another dominates it.
    ///
    /// At a charger, the rank is the score after a full charge. Charge time and cost are differences
    /// of cumulative functions, so that order is the same for every departure state of charge. A
    /// label of a worse rank is needed only where the better one has nothing to charge.
    fn add_arrival(
        &self,
        objective: Objective,
        node: usize,
        arrivals: &mut Arrivals,
        label: Label,
    ) {
        let charger_index = node - 1;
        let charger = self.chargers.get(charger_index);
        let rank = charger.map_or(label.score, |_| {
            let stop = self.create_stop(charger_index, 0.0, label.arrival_soc_pct, 100.0);
            label.score.add_stop(objective, self, &stop)
        });
        let can_replace = |better: &Label, worse: &Label| {
            better.arrival_soc_pct <= worse.arrival_soc_pct
                || charger.is_none_or(|charger| better.arrival_soc_pct < charger.target_soc_pct)
        };

        let index = arrivals.partition_point(|(other_rank, _)| other_rank.compare(&rank).is_le());
        let is_dominated = arrivals[..index]
            .iter()
            .any(|(_, better)| can_replace(better, &label));
        // Opening hours are slow to evaluate, so they come last.
        if is_dominated || charger.is_some() && !(self.is_open)(charger_index, label.arrival_min) {
            return;
        }
        arrivals.retain(|(other_rank, other)| {
            other_rank.compare(&rank).is_le() || !can_replace(&label, other)
        });
        arrivals.insert(index, (rank, label));
    }
}
