use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_SAMPLE_COUNT: usize = 60;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PowerSample {
    pub read_at: DateTime<Utc>,
    pub power_kw: Decimal,
}

/// At most `MAX_SAMPLE_COUNT` samples in time order, spread over the whole session.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct PowerCurve(pub Vec<PowerSample>);

impl PowerCurve {
    /// Appends `sample`, which must not be older than the last one.
    pub fn add_sample(&mut self, sample: PowerSample) {
        let samples = &mut self.0;
        samples.pop_if(|last| last.read_at == sample.read_at);
        samples.push(sample);
        if samples.len() <= MAX_SAMPLE_COUNT {
            return;
        }
        let densest_index = (1..samples.len() - 1)
            .min_by_key(|index| samples[index + 1].read_at - samples[index - 1].read_at);
        if let Some(index) = densest_index {
            samples.remove(index);
        }
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::*;

    #[test]
    fn thins_a_long_session_evenly() {
        let mut curve = PowerCurve::default();

        for second in 0..3_600 {
            curve.add_sample(PowerSample {
                read_at: DateTime::UNIX_EPOCH + TimeDelta::seconds(second),
                power_kw: Decimal::TEN,
            });
        }

        let largest_gap = curve
            .0
            .windows(2)
            .map(|pair| pair[1].read_at - pair[0].read_at)
            .max();
        assert_eq!(curve.0.len(), MAX_SAMPLE_COUNT);
        assert!(largest_gap < Some(TimeDelta::minutes(3)));
    }
}
