//! Delivery addresses and their postcodes.

use garde::Validate;
use regex::Regex;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::extract::deserialize_trimmed;

#[derive(Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeliveryAddress {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 100), custom(check_single_line))]
    #[schema(min_length = 1, max_length = 100)]
    pub name: String,
    /// Street and house number.
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 120), custom(check_single_line))]
    #[schema(min_length = 1, max_length = 120)]
    pub street: String,
    #[garde(length(chars, min = 1, max = 16))]
    #[schema(min_length = 1, max_length = 16)]
    pub postal_code: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 80), custom(check_single_line))]
    #[schema(min_length = 1, max_length = 80)]
    pub city: String,
    #[garde(skip)]
    pub country: DeliveryCountry,
}

/// The countries to which tokens are shipped, by ISO 3166-1 alpha-2 code.
#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
#[rustfmt::skip]
pub enum DeliveryCountry {
    AT, BE, BG, CH, CY, CZ, DE, DK, EE, ES, FI, FR, GB, GR, HR, HU,
    IE, IS, IT, LI, LT, LU, LV, MT, NL, NO, PL, PT, RO, SE, SI, SK,
}

impl DeliveryCountry {
    /// Returns the pattern of a postcode without separators, and the template of its usual form.
    /// A country prefix, as in `D-10115` or `LV-1050`, is optional.
    fn get_postal_code_format(self) -> (&'static str, &'static str) {
        use DeliveryCountry::*;
        match self {
            AT | BE | BG | CH | CY | DK | HU | LI | LU | NO | SI => ("[A-Z]{0,2}([0-9]{4})", "$1"),
            DE | EE | ES | FI | FR | HR | IT => ("[A-Z]{0,2}([0-9]{5})", "$1"),
            CZ | GR | SE | SK => ("[A-Z]{0,2}([0-9]{3})([0-9]{2})", "$1 $2"),
            GB => ("([A-Z]{1,2}[0-9][A-Z0-9]?)([0-9][A-Z]{2})", "$1 $2"),
            IE => ("([A-Z][0-9]{2}|D6W)([A-Z0-9]{4})", "$1 $2"),
            IS => ("(?:IS)?([0-9]{3})", "$1"),
            LT => ("(?:LT)?([0-9]{5})", "LT-$1"),
            LV => ("(?:LV)?([0-9]{4})", "LV-$1"),
            MT => ("([A-Z]{3})([0-9]{4})", "$1 $2"),
            NL => ("(?:NL)?([1-9][0-9]{3})([A-Z]{2})", "$1 $2"),
            PL => ("(?:PL)?([0-9]{2})([0-9]{3})", "$1-$2"),
            PT => ("(?:PT?)?([0-9]{4})([0-9]{3})", "$1-$2"),
            RO => ("(?:RO)?([0-9]{6})", "$1"),
        }
    }

    /// Returns `input` in the country's usual form, or `None` when it is no postcode there.
    pub fn normalize_postal_code(self, input: &str) -> Option<String> {
        let (pattern, template) = self.get_postal_code_format();
        let pattern = Regex::new(&format!("^{pattern}$")).expect("postcode patterns are valid");
        let compact = input
            .replace(
                |character: char| character.is_whitespace() || character == '-',
                "",
            )
            .to_uppercase();
        pattern
            .is_match(&compact)
            .then(|| pattern.replace(&compact, template).into_owned())
    }
}

impl std::fmt::Display for DeliveryAddress {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        let Self {
            name,
            street,
            postal_code,
            city,
            country,
        } = self;
        write!(
            formatter,
            "{name}\n{street}\n{postal_code} {city}\n{country:?}"
        )
    }
}

fn check_single_line(text: &str, _context: &()) -> garde::Result {
    if text.contains(char::is_control) {
        return Err(garde::Error::new(
            "must not contain line breaks or control characters",
        ));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::DeliveryCountry::*;

    #[test]
    fn normalizes_case_spacing_and_country_prefix() {
        let cases = [
            (NL, " 3511ab", "3511 AB"),
            (GB, "sw1a1aa", "SW1A 1AA"),
            (DE, "D-10115", "10115"),
            (PL, "00 950", "00-950"),
            (PT, "1000001", "1000-001"),
            (SE, "11455", "114 55"),
            (LV, "1050", "LV-1050"),
            (IE, "d02 x285", "D02 X285"),
        ];

        for (country, input, expected) in cases {
            assert_eq!(
                country.normalize_postal_code(input).as_deref(),
                Some(expected)
            );
        }
    }

    #[test]
    fn rejects_a_postcode_of_another_country() {
        assert_eq!(DE.normalize_postal_code("3511 AB"), None);
    }
}
