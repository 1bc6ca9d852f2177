//! Turns the sampled values of either OCPP version into readings in fixed units. No I/O.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use serde_with::{DefaultOnError, VecSkipError, serde_as};

use super::fields::Timestamp;

const ENERGY_REGISTER: &str = "Energy.Active.Import.Register";
const POWER: &str = "Power.Active.Import";
const STATE_OF_CHARGE: &str = "SoC";
const PHASES: [&str; 3] = ["L1", "L2", "L3"];
pub const KILO: Decimal = dec!(1000);
/// Larger quantities are data errors, and sums of them could overflow.
const MAX_QUANTITY: Decimal = dec!(1e15);

/// The `meterValue` field of a message. An unreadable sample is skipped.
#[serde_as]
#[derive(Default, Deserialize)]
pub struct MeterValues(#[serde_as(as = "DefaultOnError<VecSkipError<_>>")] Vec<MeterValue>);

#[serde_as]
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MeterValue {
    #[serde(default)]
    timestamp: Timestamp,
    #[serde_as(as = "VecSkipError<_>")]
    sampled_value: Vec<Sample>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Sample {
    /// A string in OCPP 1.6 and a number in 2.0.1.
    value: Decimal,
    measurand: Option<String>,
    phase: Option<String>,
    context: Option<String>,
    location: Option<String>,
    /// OCPP 1.6 only.
    format: Option<String>,
    /// OCPP 1.6 only.
    unit: Option<String>,
    /// OCPP 2.0.1 only.
    unit_of_measure: Option<UnitOfMeasure>,
}

#[derive(Deserialize)]
struct UnitOfMeasure {
    unit: Option<String>,
    multiplier: Option<i8>,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Reading {
    pub read_at: DateTime<Utc>,
    pub register_wh: Option<Decimal>,
    /// Whether `register_wh` is the value at the start of the transaction.
    pub is_transaction_begin: bool,
    pub power_kw: Option<Decimal>,
    pub soc_pct: Option<Decimal>,
}

impl MeterValues {
    /// Returns one reading per timestamp, oldest first.
    pub fn to_readings(&self, received_at: DateTime<Utc>) -> Vec<Reading> {
        let readings = self.0.iter().map(|value| value.to_reading(received_at));
        readings.sorted_by_key(|reading| reading.read_at).collect()
    }
}

impl MeterValue {
    fn to_reading(&self, received_at: DateTime<Utc>) -> Reading {
        let valid_soc_range = Decimal::ZERO..=Decimal::ONE_HUNDRED;
        Reading {
            read_at: self.timestamp.unwrap_or(received_at),
            register_wh: self.get_total(ENERGY_REGISTER),
            is_transaction_begin: self
                .list_samples(ENERGY_REGISTER)
                .any(|sample| sample.context.as_deref() == Some("Transaction.Begin")),
            power_kw: self.get_total(POWER).map(|watts| watts / KILO),
            soc_pct: self
                .get_total(STATE_OF_CHARGE)
                .filter(|soc| valid_soc_range.contains(soc)),
        }
    }

    /// Returns the sample without a phase, or else the sum of the phases.
    fn get_total(&self, measurand: &str) -> Option<Decimal> {
        let get_quantity = |phase: Option<&str>| {
            self.list_samples(measurand)
                .filter(|sample| {
                    sample
                        .phase
                        .as_deref()
                        .map(|name| name.trim_end_matches("-N"))
                        == phase
                })
                .find_map(Sample::get_base_quantity)
        };
        get_quantity(None).or_else(|| {
            PHASES
                .iter()
                .filter_map(|phase| get_quantity(Some(phase)))
                .sum1()
        })
    }

    /// Excludes the meter at the grid inlet, which includes the charger's own consumption.
    fn list_samples(&self, measurand: &str) -> impl Iterator<Item = &Sample> {
        self.sampled_value.iter().filter(move |sample| {
            sample.measurand.as_deref().unwrap_or(ENERGY_REGISTER) == measurand
                && sample.format.as_deref() != Some("SignedData")
                && sample.location.as_deref() != Some("Inlet")
        })
    }
}

impl Sample {
    /// Returns the quantity in Wh, W or percent.
    fn get_base_quantity(&self) -> Option<Decimal> {
        let (unit, multiplier) = match &self.unit_of_measure {
            Some(measure) => (&measure.unit, measure.multiplier.unwrap_or(0)),
            None => (&self.unit, 0),
        };
        let unit_factor = match unit.as_deref().map(str::to_ascii_lowercase).as_deref() {
            None | Some("wh" | "w" | "percent") => Decimal::ONE,
            Some("kwh" | "kw") => KILO,
            Some(_) => return None,
        };
        let multiplier_factor = Decimal::from_scientific(&format!("1e{multiplier}")).ok()?;
        let quantity = self
            .value
            .checked_mul(unit_factor)?
            .checked_mul(multiplier_factor)?;
        (quantity.abs() < MAX_QUANTITY).then_some(quantity)
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    fn read_samples(samples: Value) -> Reading {
        let json = json!([{ "timestamp": "2027-01-01T10:00:00", "sampledValue": samples }]);
        MeterValues::deserialize(json)
            .unwrap()
            .to_readings(Utc::now())[0]
    }

    fn read_soc(value: &str) -> Option<Decimal> {
        read_samples(json!([{ "measurand": "SoC", "unit": "Percent", "value": value }])).soc_pct
    }

    #[test]
    fn kwh_and_wh_give_the_same_energy() {
        let in_kwh = read_samples(json!([{ "value": "5.146", "unit": "kWh" }]));
        let in_wh = read_samples(json!([{ "value": "5146", "unit": "Wh" }]));

        assert_eq!(
            (in_kwh.register_wh, in_wh.register_wh),
            (Some(dec!(5146)), Some(dec!(5146)))
        );
    }

    #[test]
    fn multiplier_scales_the_value() {
        let samples = json!([{ "value": 5.146, "unitOfMeasure": { "multiplier": 3 } }]);

        assert_eq!(read_samples(samples).register_wh, Some(dec!(5146)));
    }

    #[test]
    fn phases_are_not_added_to_their_total() {
        let samples = json!([
            { "value": "1715", "phase": "L1" },
            { "value": "1715", "phase": "L2" },
            { "value": "1715", "phase": "L3" },
            { "value": "5146" },
        ]);

        assert_eq!(read_samples(samples).register_wh, Some(dec!(5146)));
    }

    #[test]
    fn phases_without_a_total_are_summed() {
        let samples = json!([
            { "measurand": POWER, "value": "3600", "phase": "L1-N" },
            { "measurand": POWER, "value": "3700", "phase": "L2-N" },
            { "measurand": POWER, "value": "3.7", "unit": "kW", "phase": "L3-N" },
        ]);

        assert_eq!(read_samples(samples).power_kw, Some(dec!(11)));
    }

    #[test]
    fn missing_soc_is_absent() {
        assert_eq!(read_samples(json!([{ "value": "5146" }])).soc_pct, None);
    }

    #[test]
    fn blank_soc_is_absent() {
        assert_eq!(read_soc(""), None);
    }

    #[test]
    fn soc_within_range_is_kept() {
        assert_eq!(read_soc("55"), Some(dec!(55)));
    }

    #[test]
    fn soc_above_100_is_ignored() {
        assert_eq!(read_soc("255"), None);
    }

    #[test]
    fn unreadable_samples_do_not_lose_the_energy() {
        let samples = json!([
            { "measurand": "Frequency", "unit": "Hertz", "value": "50" },
            { "value": "0A1B", "format": "SignedData" },
            { "value": 1e28, "unitOfMeasure": { "multiplier": 20 } },
            null,
            { "value": "5146" },
        ]);

        assert_eq!(read_samples(samples).register_wh, Some(dec!(5146)));
    }
}
