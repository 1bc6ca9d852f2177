use std::sync::Arc;

use serde::{Deserialize, Serialize};

/// Shape of the curve assumed for a car without a measured one: (state of charge in percent,
/// share of the peak power).
const GENERIC_CURVE_SHAPE: [(f64, f64); 4] = [(0.0, 1.0), (40.0, 1.0), (80.0, 0.5), (100.0, 0.15)];

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CurvePoint {
    pub soc_pct: f64,
    pub power_kw: f64,
}

/// The power that a car accepts at each state of charge, linear between its points.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(transparent)]
pub struct ChargingCurve {
    points: Vec<CurvePoint>,
}

impl ChargingCurve {
    /// Returns `None` unless `points` ascend from 0 to 100 percent and every power is positive.
    pub fn new(points: Vec<CurvePoint>) -> Option<Self> {
        let is_valid = points.first()?.soc_pct == 0.0
            && points.last()?.soc_pct == 100.0
            && points.is_sorted_by(|left, right| left.soc_pct < right.soc_pct)
            && points.iter().all(|point| point.power_kw > 0.0);
        is_valid.then_some(Self { points })
    }

    /// A typical DC curve that peaks at `peak_power_kw`.
    pub fn generic(peak_power_kw: f64) -> Self {
        let points = GENERIC_CURVE_SHAPE.map(|(soc_pct, share)| CurvePoint {
            soc_pct,
            power_kw: peak_power_kw * share,
        });
        Self {
            points: points.to_vec(),
        }
    }

    /// The curve of an on-board AC charger, which delivers `power_kw` at every state of charge.
    pub fn constant(power_kw: f64) -> Self {
        let points = [0.0, 100.0].map(|soc_pct| CurvePoint { soc_pct, power_kw });
        Self {
            points: points.to_vec(),
        }
    }

    pub fn get_peak_power_kw(&self) -> f64 {
        self.points
            .iter()
            .map(|point| point.power_kw)
            .fold(0.0, f64::max)
    }

    fn get_power_kw(&self, soc_pct: f64) -> f64 {
        let upper_index = self
            .points
            .partition_point(|point| point.soc_pct <= soc_pct);
        let (lower, upper) = (self.points[upper_index - 1], self.points[upper_index]);
        let fraction = (soc_pct - lower.soc_pct) / (upper.soc_pct - lower.soc_pct);
        lower.power_kw + fraction * (upper.power_kw - lower.power_kw)
    }
}

/// Charge times of one car at one connector. Clones share their table.
#[derive(Clone, Debug)]
pub struct ChargeTimes {
    /// Minutes from an empty battery to each whole percentage.
    cumulative_min: Arc<[f64; 101]>,
}

impl ChargeTimes {
    /// Integrates `curve`, capped at `connector_power_kw`, in steps of one percent.
    pub fn new(battery_kwh: f64, curve: &ChargingCurve, connector_power_kw: f64) -> Self {
        let step_kwh = battery_kwh / 100.0;
        let mut cumulative_min = [0.0; 101];
        for step in 0..100 {
            let power_kw = curve
                .get_power_kw(step as f64 + 0.5)
                .min(connector_power_kw);
            cumulative_min[step + 1] = cumulative_min[step] + step_kwh / power_kw * 60.0;
        }
        Self {
            cumulative_min: Arc::new(cumulative_min),
        }
    }

    /// Minutes from `from_soc_pct` to `to_soc_pct`; zero when the battery is already at the target.
    pub fn get_minutes(&self, from_soc_pct: f64, to_soc_pct: f64) -> f64 {
        (self.get_cumulative_min(to_soc_pct) - self.get_cumulative_min(from_soc_pct)).max(0.0)
    }

    fn get_cumulative_min(&self, soc_pct: f64) -> f64 {
        let soc_pct = soc_pct.clamp(0.0, 100.0);
        let step = (soc_pct as usize).min(99);
        let (lower, upper) = (self.cumulative_min[step], self.cumulative_min[step + 1]);
        lower + (soc_pct - step as f64) * (upper - lower)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_curve(points: &[(f64, f64)]) -> Option<ChargingCurve> {
        let points = points
            .iter()
            .map(|&(soc_pct, power_kw)| CurvePoint { soc_pct, power_kw });
        ChargingCurve::new(points.collect())
    }

    #[test]
    fn caps_the_curve_at_the_connector_power() {
        let times = ChargeTimes::new(60.0, &ChargingCurve::constant(150.0), 50.0);

        assert!((times.get_minutes(10.0, 60.0) - 36.0).abs() < 1e-9);
    }

    #[test]
    fn matches_the_analytic_integral_of_a_falling_curve() {
        let curve = create_curve(&[(0.0, 200.0), (100.0, 50.0)]).unwrap();
        let expected_min = 60.0 * 75.0 / 150.0 * (200.0_f64 / 50.0).ln();

        let minutes = ChargeTimes::new(75.0, &curve, 350.0).get_minutes(0.0, 100.0);

        assert!((minutes - expected_min).abs() < 0.01);
    }

    #[test]
    fn takes_no_time_above_the_target() {
        let times = ChargeTimes::new(60.0, &ChargingCurve::generic(120.0), 150.0);

        assert_eq!(times.get_minutes(90.0, 80.0), 0.0);
    }

    #[test]
    fn rejects_a_curve_that_ends_before_a_full_battery() {
        assert_eq!(create_curve(&[(0.0, 100.0), (80.0, 50.0)]), None);
    }

    #[test]
    fn rejects_a_curve_with_zero_power() {
        assert_eq!(create_curve(&[(0.0, 100.0), (100.0, 0.0)]), None);
    }
}
