//! Numbers and times in a driver's language.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use rust_decimal::Decimal;
use rust_i18n::t;

/// Shows at least `min_decimal_count` decimals, and every further one that is not zero.
pub fn format_number(number: Decimal, min_decimal_count: u32, locale: &str) -> String {
    let number = number.normalize();
    let precision = number.scale().max(min_decimal_count) as usize;
    format!("{number:.precision$}").replace('.', &t!("receipts.decimal_separator", locale = locale))
}

pub fn format_euros(amount: Decimal, locale: &str) -> String {
    let sign = if amount < Decimal::ZERO { "−" } else { "" };
    let magnitude = format_number(amount.abs(), 2, locale);
    format!(
        "{sign}{}",
        t!("receipts.euros", locale = locale, amount = magnitude)
    )
}

/// Formats `time` in the IANA zone `time_zone` with the strftime `pattern`.
pub fn format_local_time(time: DateTime<Utc>, time_zone: &str, pattern: &str) -> String {
    time.with_timezone(&time_zone.parse().unwrap_or(Tz::UTC))
        .format(pattern)
        .to_string()
}

pub fn format_receipt_time(time: DateTime<Utc>, time_zone: &str, locale: &str) -> String {
    format_local_time(
        time,
        time_zone,
        &t!("receipts.time_format", locale = locale),
    )
}

/// Puts the translation of `label_key` before `value`.
pub fn add_label(label_key: &str, value: &str, locale: &str) -> String {
    format!("{} {value}", t!(label_key, locale = locale))
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn shows_all_four_decimals_of_a_unit_price() {
        assert_eq!(format_euros(dec!(0.2841), "en"), "€0.2841");
    }

    #[test]
    fn pads_an_amount_to_cents() {
        assert_eq!(format_euros(dec!(-8), "de"), "−8,00 €");
    }
}
