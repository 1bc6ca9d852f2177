//! OCPI objects as JSON, and the keys that identify them.

use std::fmt;

use axum::extract::{FromRequest, Request};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::de::{DeserializeOwned, Error};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::{Map, Value};

use super::response::{OcpiError, OcpiResult};
use crate::extract::Json;
use crate::import::ocpi::parse_timestamp;
use crate::state::AppState;

/// OCPI allows 36 or 39 characters, which some partners exceed.
const MAX_ID_LENGTH: usize = 100;

pub type Object = Map<String, Value>;

/// A request body that is a JSON object.
#[derive(Deserialize, Validate)]
#[serde(transparent)]
pub struct Document(#[garde(skip)] pub Object);

impl FromRequest<AppState> for Document {
    type Rejection = OcpiError;

    async fn from_request(request: Request, state: &AppState) -> OcpiResult<Self> {
        Ok(Json::<Self>::from_request(request, state).await?.0)
    }
}

/// A party's country code and id in upper case, as in `NL*ABC`.
#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub struct Party(String);

impl Party {
    pub fn new(country_code: &str, party_id: &str) -> OcpiResult<Self> {
        if country_code.len() != 2 || party_id.len() != 3 {
            return Err(OcpiError::invalid(
                "country_code must have 2 characters and party_id 3",
            ));
        }
        Ok(Self::from_text(&format!("{country_code}*{party_id}")))
    }

    pub fn from_text(text: &str) -> Self {
        Self(text.to_uppercase())
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Returns the country code and the party id.
    pub fn split(&self) -> (&str, &str) {
        self.0.split_once('*').unwrap_or((&self.0, ""))
    }
}

/// The identity of a Location, Tariff, Session or CDR.
#[derive(Debug, PartialEq, Eq, Hash, Clone)]
pub struct ObjectKey {
    pub party: Party,
    /// In upper case.
    pub id: String,
}

#[derive(Deserialize)]
struct KeyFields {
    country_code: String,
    party_id: String,
    id: String,
}

impl ObjectKey {
    pub fn new(country_code: &str, party_id: &str, id: &str) -> OcpiResult<Self> {
        if !(1..=MAX_ID_LENGTH).contains(&id.len()) {
            return Err(OcpiError::invalid(format!(
                "id must have 1 to {MAX_ID_LENGTH} characters"
            )));
        }
        Ok(Self {
            party: Party::new(country_code, party_id)?,
            id: id.to_uppercase(),
        })
    }

    /// Reads the key of the object in the JSON text `document`.
    pub fn parse(document: &str) -> OcpiResult<Self> {
        if document.contains("\\u0000") {
            return Err(OcpiError::invalid("the object contains U+0000"));
        }
        let fields: KeyFields = parse_document(document)?;
        Self::new(&fields.country_code, &fields.party_id, &fields.id)
    }

    /// Fails unless the object in the JSON text `document` has this key.
    pub fn check_document(&self, document: &str) -> OcpiResult<()> {
        if Self::parse(document)? == *self {
            return Ok(());
        }
        Err(OcpiError::invalid(
            "country_code, party_id and id must equal those in the URL",
        ))
    }
}

impl fmt::Display for ObjectKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.party.0, self.id)
    }
}

/// Deserializes the JSON text `document`. The error names the invalid field.
pub fn parse_document<T: DeserializeOwned>(document: &str) -> OcpiResult<T> {
    serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(document))
        .map_err(|error| OcpiError::invalid(error.to_string()))
}

pub fn parse_object<T: DeserializeOwned>(object: &Object) -> OcpiResult<T> {
    serde_path_to_error::deserialize(object).map_err(|error| OcpiError::invalid(error.to_string()))
}

pub fn format_object(object: &Object) -> String {
    serde_json::to_string(object).expect("a JSON object can be serialized")
}

pub fn get_text<'a>(object: &'a Object, field: &str) -> Option<&'a str> {
    object.get(field)?.as_str()
}

pub fn get_last_updated(object: &Object) -> Option<DateTime<Utc>> {
    parse_timestamp(get_text(object, "last_updated")?)
}

pub fn require_last_updated(object: &Object) -> OcpiResult<DateTime<Utc>> {
    get_last_updated(object).ok_or_else(|| OcpiError::invalid("last_updated must be a DateTime"))
}

/// An OCPI DateTime, which may lack the zone designator.
#[derive(Debug, Clone, Copy, PartialEq, PartialOrd, Serialize)]
pub struct Timestamp(pub DateTime<Utc>);

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        parse_timestamp(&String::deserialize(deserializer)?)
            .map(Self)
            .ok_or_else(|| D::Error::custom("expected a DateTime"))
    }
}
