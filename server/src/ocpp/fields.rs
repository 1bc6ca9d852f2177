//! Lenient field types. Chargers violate the schemas, and one bad field must not lose a message.

use std::fmt;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer};
use serde_json::Value;

use crate::import::ocpi::parse_timestamp;

const MAX_IDENTIFIER_LENGTH: usize = 36;

/// A timestamp that may be missing, unreadable or without a zone.
#[derive(Debug, Clone, Copy, Default)]
pub struct Timestamp(Option<DateTime<Utc>>);

impl Timestamp {
    pub fn is_undated(self) -> bool {
        self.0.is_none()
    }

    pub fn unwrap_or(self, received_at: DateTime<Utc>) -> DateTime<Utc> {
        self.0.unwrap_or(received_at)
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0 {
            Some(time) => time.fmt(formatter),
            None => formatter.write_str("undated"),
        }
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Ok(Self(
            Value::deserialize(deserializer)?
                .as_str()
                .and_then(parse_timestamp),
        ))
    }
}

/// A token or transaction id without control characters, cut to the longest legal length.
#[derive(Debug, Clone)]
pub struct Identifier(pub String);

impl Identifier {
    /// Tokens compare without regard to case.
    pub fn to_id_tag(&self) -> String {
        self.0.to_uppercase()
    }
}

impl<'de> Deserialize<'de> for Identifier {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?;
        let characters = text.chars().filter(|character| !character.is_control());
        Ok(Self(characters.take(MAX_IDENTIFIER_LENGTH).collect()))
    }
}
