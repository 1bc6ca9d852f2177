use super::ChargeTimes;

/// Time at a stop besides charging: parking, plugging in and starting.
pub const STOP_OVERHEAD_MIN: f64 = 5.0;

/// The state of charge that a DC stop charges to unless the next leg needs more.
pub const DC_TARGET_SOC_PCT: f64 = 80.0;

/// The road between two nodes of a trip.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Leg {
    pub duration_min: f64,
    /// The distance that uses energy, which excludes ferries.
    pub driven_km: f64,
}

impl std::ops::Add for Leg {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            duration_min: self.duration_min + other.duration_min,
            driven_km: self.driven_km + other.driven_km,
        }
    }
}

/// Legs between the nodes of a trip. Node 0 is the origin, node `i + 1` is charger `i`, and the
/// last node is the destination.
#[derive(Clone, Debug, Default)]
pub struct LegMatrix {
    rows: Vec<Vec<Option<Leg>>>,
}

impl LegMatrix {
    /// `rows` has one entry per node: its legs to the following nodes, beginning with the next.
    /// The nodes beyond the end of a row are not connected to it.
    pub fn new(rows: Vec<Vec<Option<Leg>>>) -> Self {
        Self { rows }
    }

    /// Returns `None` unless `to_node` follows `from_node` and is connected to it.
    pub fn get(&self, from_node: usize, to_node: usize) -> Option<Leg> {
        *self.rows[from_node].get(to_node.checked_sub(from_node + 1)?)?
    }

    /// The legs that leave `from_node`, each with the node that it leads to.
    pub(super) fn list_from(&self, from_node: usize) -> impl Iterator<Item = (usize, Leg)> {
        (from_node + 1..)
            .zip(&self.rows[from_node])
            .filter_map(|(to_node, leg)| Some((to_node, (*leg)?)))
    }

    pub fn get_destination_node(&self) -> usize {
        self.rows.len() - 1
    }
}

/// A connector at which the car can stop.
#[derive(Clone, Debug)]
pub struct Charger {
    pub charge_times: ChargeTimes,
    /// The car leaves with at least this state of charge. Zero charges only what the next leg needs.
    pub target_soc_pct: f64,
    pub price_per_kwh: f64,
    pub price_per_min: f64,
    /// Minutes that count against the stop in the ranking, but not in the plan's duration.
    pub penalty_min: f64,
    /// The plan with the fewest stops at such chargers wins under every objective.
    pub is_fallback: bool,
}

#[derive(Clone, Copy)]
pub struct Problem<'a> {
    pub battery_kwh: f64,
    pub consumption_kwh_per_100km: f64,
    pub start_soc_pct: f64,
    pub min_arrival_soc_pct: f64,
    /// In travel order: a plan visits a subsequence of them.
    pub chargers: &'a [Charger],
    pub legs: &'a LegMatrix,
    /// Whether the charger with this index is open this many minutes after the departure.
    pub is_open: &'a dyn Fn(usize, f64) -> bool,
}

/// The state of charge at both ends of a leg.
#[derive(Clone, Copy)]
pub(super) struct LegSoc {
    pub departure_pct: f64,
    pub arrival_pct: f64,
}

impl Problem<'_> {
    pub fn get_soc_drop_pct(&self, driven_km: f64) -> f64 {
        let energy_kwh = driven_km * self.consumption_kwh_per_100km / 100.0;
        energy_kwh / self.battery_kwh * 100.0
    }

    pub(super) fn get_energy_kwh(&self, from_soc_pct: f64, to_soc_pct: f64) -> f64 {
        (to_soc_pct - from_soc_pct) / 100.0 * self.battery_kwh
    }

    /// Applies the charging rule to a leg that leaves `from_node`. Returns `None` if the car would
    /// arrive below the minimum.
    pub(super) fn get_leg_soc(&self, from_node: usize, leg: Leg) -> Option<LegSoc> {
        let drop_pct = self.get_soc_drop_pct(leg.driven_km);
        let required_pct = self.min_arrival_soc_pct + drop_pct;
        let departure_pct = match from_node {
            0 => self.start_soc_pct,
            _ => self.chargers[from_node - 1]
                .target_soc_pct
                .max(required_pct)
                .min(100.0),
        };
        (departure_pct >= required_pct).then(|| LegSoc {
            departure_pct,
            // `max` absorbs the rounding error of adding and subtracting `drop_pct`.
            arrival_pct: (departure_pct - drop_pct).max(self.min_arrival_soc_pct),
        })
    }
}
