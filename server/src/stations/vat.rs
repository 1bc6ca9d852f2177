//! VAT rates by country.

use rust_decimal::{Decimal, dec};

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
