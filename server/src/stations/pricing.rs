use rust_decimal::{Decimal, RoundingStrategy, dec};

const MAX_PRICE_PER_KWH: Decimal = dec!(5);
const MAX_PRICE_PER_MIN: Decimal = dec!(1);

/// A retail price in EUR, VAT included, with at most four decimals.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct Price {
    pub per_kwh: Decimal,
    pub per_min: Decimal,
}

impl Price {
    /// Returns `None` for a negative price and for one so high that it must be a data error.
    pub fn new(per_kwh: Decimal, per_min: Decimal) -> Option<Self> {
        let is_plausible = (Decimal::ZERO..=MAX_PRICE_PER_KWH).contains(&per_kwh)
            && (Decimal::ZERO..=MAX_PRICE_PER_MIN).contains(&per_min);
        is_plausible.then(|| Self {
            per_kwh: round_unit_price(per_kwh),
            per_min: round_unit_price(per_min),
        })
    }

    pub(super) fn from_columns(per_kwh: Option<Decimal>, per_min: Option<Decimal>) -> Option<Self> {
        Self::new(per_kwh?, per_min?)
    }

    /// Returns the unit prices to display to a subscriber. A bill discounts the total instead.
    pub fn apply_discount(self, discount_pct: impl Into<Decimal>) -> Self {
        let factor = Decimal::ONE - discount_pct.into() / Decimal::ONE_HUNDRED;
        Self {
            per_kwh: round_unit_price(self.per_kwh * factor),
            per_min: round_unit_price(self.per_min * factor),
        }
    }
}

fn round_unit_price(price: Decimal) -> Decimal {
    price
        .round_dp_with_strategy(4, RoundingStrategy::MidpointAwayFromZero)
        .normalize()
}

/// Returns the standard VAT rate, as of 2026, for an ISO 3166-1 alpha-2 code.
pub fn get_standard_vat_pct(country_code: &str) -> Option<Decimal> {
    Some(match country_code {
        "GG" | "GI" | "SJ" => dec!(0),
        "AD" => dec!(4.5),
        "JE" => dec!(5),
        "CH" | "LI" => dec!(8.1),
        "BA" | "LU" | "SM" => dec!(17),
        "MK" | "MT" | "XK" => dec!(18),
        "CY" | "DE" => dec!(19),
        "AL" | "AT" | "BG" | "BY" | "FR" | "GB" | "IM" | "MC" | "MD" | "RS" | "TR" | "UA" => {
            dec!(20)
        }
        "BE" | "CZ" | "ES" | "LT" | "LV" | "ME" | "NL" | "RO" => dec!(21),
        "IT" | "SI" => dec!(22),
        "IE" | "PL" | "PT" | "SK" => dec!(23),
        "EE" | "GR" | "IS" => dec!(24),
        "DK" | "FO" | "HR" | "NO" | "SE" => dec!(25),
        "AX" | "FI" => dec!(25.5),
        "HU" => dec!(27),
        _ => return None,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_price_limits_are_inclusive() {
        assert!(Price::new(dec!(5), dec!(1)).is_some());
    }

    #[test]
    fn a_price_outside_the_limits_is_unknown() {
        assert_eq!(Price::new(dec!(5.01), dec!(0)), None);
        assert_eq!(Price::new(dec!(0.5), dec!(1.01)), None);
        assert_eq!(Price::new(dec!(-0.1), dec!(0)), None);
    }

    #[test]
    fn a_discount_applies_to_both_unit_prices() {
        let price = Price::new(dec!(0.59), dec!(0.05)).unwrap();

        assert_eq!(
            Some(price.apply_discount(20)),
            Price::new(dec!(0.472), dec!(0.04))
        );
    }
}
