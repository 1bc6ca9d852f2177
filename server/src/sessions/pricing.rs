//! The cost of a session. No I/O and no floats.

use chrono::TimeDelta;
use rust_decimal::{Decimal, RoundingStrategy, dec};

use super::lifecycle::FlagReason;
use crate::billing::round_to_cents;

const MILLISECONDS_PER_MINUTE: Decimal = dec!(60_000);
const MILLISECONDS_PER_HOUR: Decimal = dec!(3_600_000);
/// Billed energy may exceed what the rated power can deliver by 10%.
const RATED_POWER_TOLERANCE: Decimal = dec!(1.1);
/// More than any road vehicle's battery holds. Bounds the bill when the rated power is unknown.
const MAX_ENERGY_KWH: Decimal = dec!(1_500);
/// A longer session indicates a wrong station clock, so its time is not billed.
const MAX_DURATION: TimeDelta = TimeDelta::days(7);

/// The retail price, VAT included, frozen when the session starts.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Tariff {
    pub price_per_kwh: Decimal,
    pub price_per_min: Decimal,
    pub discount_pct: Decimal,
}

/// What the station reported.
#[derive(Clone, Copy, Debug)]
pub struct Usage {
    pub energy_kwh: Decimal,
    pub duration: TimeDelta,
    pub rated_power_kw: Option<Decimal>,
    pub has_time_fee: bool,
}

/// `energy_eur + time_eur - discount_eur - refund_eur` equals `total_eur`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Cost {
    pub energy_kwh: Decimal,
    pub duration: TimeDelta,
    pub energy_eur: Decimal,
    pub time_eur: Decimal,
    pub discount_eur: Decimal,
    pub refund_eur: Decimal,
    pub total_eur: Decimal,
    /// Set when `Usage` was implausible and was not billed as reported.
    pub flag_reason: Option<FlagReason>,
}

/// Prices `usage`, less an operator's `refund_eur`. The discounted total is rounded once, half
/// up, and the time and discount lines absorb the rounding difference.
pub fn calculate_cost(tariff: &Tariff, usage: &Usage, refund_eur: Decimal) -> Cost {
    let duration = usage.duration.clamp(TimeDelta::zero(), MAX_DURATION);
    let is_duration_plausible = duration == usage.duration;
    let max_energy_kwh = get_max_energy_kwh(usage.rated_power_kw, duration);
    let energy_kwh = usage.energy_kwh.clamp(Decimal::ZERO, max_energy_kwh);
    let billed_milliseconds = if usage.has_time_fee && is_duration_plausible {
        Decimal::from(duration.num_milliseconds())
    } else {
        Decimal::ZERO
    };

    // Dividing last keeps exact midpoints exact, since most durations are no finite decimal of minutes.
    let scaled_subtotal = energy_kwh * tariff.price_per_kwh * MILLISECONDS_PER_MINUTE
        + billed_milliseconds * tariff.price_per_min;
    let subtotal_eur = round_to_cents(scaled_subtotal / MILLISECONDS_PER_MINUTE);
    let discounted_eur =
        round_to_cents(tariff.apply_discount(scaled_subtotal) / MILLISECONDS_PER_MINUTE);
    let energy_eur = round_to_cents(energy_kwh * tariff.price_per_kwh);
    let refund_eur = refund_eur.min(discounted_eur);

    let flag_reason = if !is_duration_plausible {
        Some(FlagReason::ImplausibleDuration)
    } else if energy_kwh != usage.energy_kwh {
        Some(FlagReason::ImplausibleEnergy)
    } else {
        None
    };
    Cost {
        energy_kwh,
        duration,
        energy_eur,
        time_eur: subtotal_eur - energy_eur,
        discount_eur: subtotal_eur - discounted_eur,
        refund_eur,
        total_eur: discounted_eur - refund_eur,
        flag_reason,
    }
}

impl Cost {
    pub fn get_duration_seconds(&self) -> i32 {
        // Cannot overflow: `duration` is at most `MAX_DURATION`.
        self.duration.num_seconds() as i32
    }
}

impl Tariff {
    pub fn apply_discount(&self, amount: Decimal) -> Decimal {
        amount * (Decimal::ONE_HUNDRED - self.discount_pct) / Decimal::ONE_HUNDRED
    }
}

fn get_max_energy_kwh(rated_power_kw: Option<Decimal>, duration: TimeDelta) -> Decimal {
    let Some(power_kw) = rated_power_kw else {
        return MAX_ENERGY_KWH;
    };
    let milliseconds = Decimal::from(duration.num_milliseconds());
    (power_kw * RATED_POWER_TOLERANCE * milliseconds / MILLISECONDS_PER_HOUR)
        .round_dp_with_strategy(3, RoundingStrategy::ToZero)
        .min(MAX_ENERGY_KWH)
}

#[cfg(test)]
mod tests {
    use super::*;

    const TARIFF: Tariff = Tariff {
        price_per_kwh: dec!(0.50),
        price_per_min: Decimal::ZERO,
        discount_pct: Decimal::ZERO,
    };
    const USAGE: Usage = Usage {
        energy_kwh: dec!(20),
        duration: TimeDelta::minutes(30),
        rated_power_kw: Some(dec!(150)),
        has_time_fee: true,
    };

    fn get_cost(tariff: Tariff, usage: Usage) -> Cost {
        calculate_cost(&tariff, &usage, Decimal::ZERO)
    }

    #[test]
    fn rounds_a_midpoint_up() {
        let cost = get_cost(
            TARIFF,
            Usage {
                energy_kwh: dec!(2.01),
                ..USAGE
            },
        );

        assert_eq!(cost.total_eur, dec!(1.01));
    }

    #[test]
    fn uses_all_four_decimals_of_the_price() {
        let cost = get_cost(
            Tariff {
                price_per_kwh: dec!(0.2841),
                ..TARIFF
            },
            USAGE,
        );

        assert_eq!(cost.total_eur, dec!(5.68));
    }

    #[test]
    fn does_not_round_minutes() {
        let tariff = Tariff {
            price_per_min: dec!(0.10),
            ..TARIFF
        };
        let usage = Usage {
            duration: TimeDelta::seconds(1_830),
            ..USAGE
        };

        assert_eq!(get_cost(tariff, usage).time_eur, dec!(3.05));
    }

    #[test]
    fn rounds_once_after_the_discount() {
        let tariff = Tariff {
            discount_pct: dec!(50),
            ..TARIFF
        };
        let usage = Usage {
            energy_kwh: dec!(2.01),
            ..USAGE
        };

        let cost = get_cost(tariff, usage);

        assert_eq!(
            (cost.energy_eur, cost.discount_eur, cost.total_eur),
            (dec!(1.01), dec!(0.51), dec!(0.50))
        );
    }

    #[test]
    fn rounds_up_a_midpoint_that_arises_from_a_third_of_a_minute() {
        let tariff = Tariff {
            price_per_min: dec!(0.10),
            discount_pct: dec!(25),
            ..TARIFF
        };
        let usage = Usage {
            energy_kwh: Decimal::ZERO,
            duration: TimeDelta::seconds(20),
            ..USAGE
        };

        assert_eq!(get_cost(tariff, usage).total_eur, dec!(0.03));
    }

    #[test]
    fn bounds_energy_when_the_rated_power_is_unknown() {
        let usage = Usage {
            energy_kwh: Decimal::MAX,
            rated_power_kw: None,
            ..USAGE
        };

        let cost = get_cost(TARIFF, usage);

        assert_eq!(
            (cost.energy_kwh, cost.flag_reason),
            (MAX_ENERGY_KWH, Some(FlagReason::ImplausibleEnergy))
        );
    }

    #[test]
    fn bills_no_time_when_the_station_clock_jumped_by_years() {
        let tariff = Tariff {
            price_per_min: dec!(0.10),
            ..TARIFF
        };
        let usage = Usage {
            duration: TimeDelta::days(20_000),
            ..USAGE
        };

        let cost = get_cost(tariff, usage);

        assert_eq!(
            (cost.total_eur, cost.flag_reason),
            (dec!(10), Some(FlagReason::ImplausibleDuration))
        );
    }

    #[test]
    fn limits_a_refund_to_the_cost() {
        let cost = calculate_cost(&TARIFF, &USAGE, dec!(12));

        assert_eq!((cost.refund_eur, cost.total_eur), (dec!(10), Decimal::ZERO));
    }
}
