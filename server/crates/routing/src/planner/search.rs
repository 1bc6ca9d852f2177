//! Dynamic programming over the legs of a trip.
//!
//! The charging rule makes the state of charge at both ends of a leg depend on that leg alone, so
//! one label per leg (the best way to have driven it) is enough for an exact result. Opening hours
//! are checked on those labels only: the search never takes a worse way in order to arrive at
//! another time.

use std::cell::LazyCell;
use std::cmp::Ordering;

use super::{Plan, Problem, STOP_OVERHEAD_MIN, Stop};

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
    unconfirmed_plug_count: u32,
    /// Zero unless the objective is [`Objective::FewestStops`].
    stop_count: u32,
    value: f64,
}

impl Score {
    fn compare(&self, other: &Self) -> Ordering {
        (self.unconfirmed_plug_count, self.stop_count)
            .cmp(&(other.unconfirmed_plug_count, other.stop_count))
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
        self.unconfirmed_plug_count += u32::from(!charger.is_plug_confirmed);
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

/// The best way to arrive at a node from one previous node.
#[derive(Clone, Copy)]
struct Label {
    score: Score,
    arrival_min: f64,
    arrival_soc_pct: f64,
    previous_node: usize,
    /// Index among the labels of `previous_node`.
    previous_label_index: usize,
}

impl Problem<'_> {
    /// The best plan under `objective`, or `None` if the destination cannot be reached.
    pub fn find_best_plan(&self, objective: Objective) -> Option<Plan> {
        let labels = self.compute_labels(objective);
        let mut label = labels[self.legs.get_destination_node()]
            .iter()
            .min_by(|left, right| left.score.compare(&right.score))?;
        let mut charger_indexes = Vec::new();
        while label.previous_node != 0 {
            charger_indexes.push(label.previous_node - 1);
            label = &labels[label.previous_node][label.previous_label_index];
        }
        charger_indexes.reverse();
        self.evaluate_stops(&charger_indexes)
    }

    /// The indexes of the chargers that the car can reach while they are open, in ascending order.
    pub fn list_reachable_chargers(&self) -> Vec<usize> {
        let labels = self.compute_labels(Objective::Fastest);
        let is_reachable = |index: &usize| {
            labels[index + 1]
                .iter()
                .any(|label| (self.is_open)(*index, label.arrival_min))
        };
        (0..self.chargers.len()).filter(is_reachable).collect()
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

    /// Returns the labels of each node.
    fn compute_labels(&self, objective: Objective) -> Vec<Vec<Label>> {
        let destination_node = self.legs.get_destination_node();
        let mut labels = vec![Vec::new(); destination_node + 1];
        for (to_node, node_labels) in labels.iter_mut().enumerate().skip(1) {
            node_labels.extend(self.create_first_label(objective, to_node));
        }
        for from_node in 1..destination_node {
            let (visited, remaining) = labels.split_at_mut(from_node + 1);
            let arrivals = &mut visited[from_node];
            self.sort_arrivals(objective, from_node - 1, arrivals);
            self.extend_arrivals(objective, from_node, arrivals, remaining);
        }
        labels
    }

    fn create_first_label(&self, objective: Objective, to_node: usize) -> Option<Label> {
        let leg = self.legs.get(0, to_node)?;
        Some(Label {
            score: Score::default().add_time(objective, leg.duration_min),
            arrival_min: leg.duration_min,
            arrival_soc_pct: self.get_leg_soc(0, leg)?.arrival_pct,
            previous_node: 0,
            previous_label_index: 0,
        })
    }

    /// Sorts by the score after a full charge. Charge time and cost are differences of cumulative
    /// functions, so this order is the same for every departure state of charge.
    fn sort_arrivals(&self, objective: Objective, charger_index: usize, arrivals: &mut Vec<Label>) {
        let mut scored: Vec<(Score, Label)> = arrivals
            .drain(..)
            .map(|label| {
                let stop = self.create_stop(charger_index, 0.0, label.arrival_soc_pct, 100.0);
                (label.score.add_stop(objective, self, &stop), label)
            })
            .collect();
        scored.sort_by(|left, right| left.0.compare(&right.0));
        arrivals.extend(scored.into_iter().map(|(_, label)| label));
    }

    /// Continues the first usable label of the sorted `arrivals` to each later node.
    fn extend_arrivals(
        &self,
        objective: Objective,
        from_node: usize,
        arrivals: &[Label],
        later_labels: &mut [Vec<Label>],
    ) {
        let charger_index = from_node - 1;
        // Opening hours are slow to evaluate, and most arrivals are never used.
        let is_open: Vec<_> = arrivals
            .iter()
            .map(|label| LazyCell::new(|| (self.is_open)(charger_index, label.arrival_min)))
            .collect();
        let create_label = |to_node: usize| {
            let leg = self.legs.get(from_node, to_node)?;
            let soc = self.get_leg_soc(from_node, leg)?;
            let (label_index, arrival) = arrivals.iter().enumerate().find(|(index, label)| {
                label.arrival_soc_pct < soc.departure_pct && *is_open[*index]
            })?;
            let stop = self.create_stop(
                charger_index,
                arrival.arrival_min,
                arrival.arrival_soc_pct,
                soc.departure_pct,
            );
            let departure_min = arrival.arrival_min + (STOP_OVERHEAD_MIN + stop.charge_min);
            let score = arrival.score.add_stop(objective, self, &stop);
            Some(Label {
                score: score.add_time(objective, leg.duration_min),
                arrival_min: departure_min + leg.duration_min,
                arrival_soc_pct: soc.arrival_pct,
                previous_node: from_node,
                previous_label_index: label_index,
            })
        };
        for (to_node, node_labels) in (from_node + 1..).zip(later_labels) {
            node_labels.extend(create_label(to_node));
        }
    }
}
