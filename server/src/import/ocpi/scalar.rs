//! OCPI values as feeds really send them.

use chrono::{DateTime, Datelike, NaiveDateTime, SubsecRound, Utc};
use rust_decimal::Decimal;
use serde::de::{DeserializeOwned, Error};
use serde::{Deserialize, Deserializer};
use serde_json::Value;

use crate::import::values::{clean_text, parse_number};

const MAX_ID_BYTES: usize = 255;

/// A string or a number, which feeds exchange freely.
#[derive(Clone, Debug)]
pub struct Scalar(String);

impl<'de> Deserialize<'de> for Scalar {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        match Value::deserialize(deserializer)? {
            Value::String(text) => Ok(Self(text)),
            Value::Number(number) => Ok(Self(number.to_string())),
            _ => Err(D::Error::custom("expected a string or a number")),
        }
    }
}

impl Scalar {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn to_text(&self) -> Option<String> {
        clean_text(&self.0)
    }

    /// Returns an id unchanged, because commands must repeat it exactly.
    pub fn into_id(self, field: &str) -> Result<String, String> {
        let is_valid =
            !self.0.trim().is_empty() && self.0.len() <= MAX_ID_BYTES && !self.0.contains('\0');
        if is_valid {
            Ok(self.0)
        } else {
            Err(format!(
                "{field} must be 1 to {MAX_ID_BYTES} bytes without U+0000"
            ))
        }
    }

    pub fn to_positive_number(&self) -> Option<f64> {
        parse_number("", &self.0)
            .ok()
            .filter(|number| *number > 0.0)
    }

    pub fn to_decimal(&self) -> Option<Decimal> {
        let text = self.0.trim().replace(',', ".");
        text.parse()
            .or_else(|_| Decimal::from_scientific(&text))
            .ok()
    }
}

/// Parses an OCPI timestamp, which is in UTC if it has no zone. Placeholders such as `0001-01-01` give `None`.
pub fn parse_timestamp(text: &str) -> Option<DateTime<Utc>> {
    let time = text
        .parse::<DateTime<Utc>>()
        .or_else(|_| text.parse::<NaiveDateTime>().map(|time| time.and_utc()));
    time.ok()
        .map(|time| time.trunc_subsecs(3))
        .filter(|time| (2000..=9999).contains(&time.year()))
}

/// Parses one object. The error names the path of the invalid field.
pub fn parse_object<T: DeserializeOwned>(json: &str) -> Result<T, String> {
    // Tracking the path allocates for every key, so it is done only after a failure.
    if let Ok(object) = serde_json::from_str(json) {
        return Ok(object);
    }
    serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(json)).map_err(
        |error| {
            // The line and column would count from the start of the object, not of the file.
            let message = error.to_string();
            message
                .rsplit_once(" at line ")
                .map_or(message.as_str(), |(reason, _)| reason)
                .to_owned()
        },
    )
}

/// Returns the party as in `NL*ALL`. Some feeds omit either part.
pub fn format_party(country_code: Option<&Scalar>, party_id: Option<&Scalar>) -> String {
    let [country_code, party_id] =
        [country_code, party_id].map(|part| part.and_then(Scalar::to_text).unwrap_or_default());
    format!("{country_code}*{party_id}")
}
