//! Rounding, VAT, and conversion between euros and cents.

use anyhow::Context;
use rust_decimal::prelude::ToPrimitive;
use rust_decimal::{Decimal, RoundingStrategy};

/// Rounds half up. `Decimal::round_dp` would round half to even.
pub fn round_to_cents(amount_eur: Decimal) -> Decimal {
    amount_eur.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero)
}

/// The VAT that `gross_eur` contains at `rate_pct`.
pub fn calculate_included_vat(gross_eur: Decimal, rate_pct: Decimal) -> Decimal {
    round_to_cents(gross_eur * rate_pct / (Decimal::ONE_HUNDRED + rate_pct))
}

pub fn convert_to_cents(amount_eur: Decimal) -> anyhow::Result<i32> {
    (round_to_cents(amount_eur) * Decimal::ONE_HUNDRED)
        .to_i32()
        .with_context(|| format!("amount_eur {amount_eur} is out of range"))
}

pub fn convert_to_euros(cents: impl Into<i64>) -> Decimal {
    Decimal::new(cents.into(), 2)
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn extracts_vat_from_a_gross_amount() {
        assert_eq!(calculate_included_vat(dec!(22.51), dec!(19)), dec!(3.59));
    }
}
