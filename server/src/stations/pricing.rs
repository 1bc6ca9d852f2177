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

    /// A subscription discounts only the sessions that the app starts.
    pub fn get_own_price(self, is_startable: bool, discount_pct: Decimal) -> Self {
        if is_startable {
            self.apply_discount(discount_pct)
        } else {
            self
        }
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
