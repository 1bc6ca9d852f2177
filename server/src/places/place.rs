//! The result type of the place search and of reverse geocoding.

use itertools::Itertools;
use rust_i18n::t;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::i18n::Language;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "place_kind", rename_all = "lowercase")]
pub enum PlaceKind {
    City,
    Street,
    Postcode,
    Address,
    Station,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    kind: PlaceKind,
    name: String,
    /// Where the place is, such as "10117 Berlin, Germany", in the language of `Accept-Language`.
    description: String,
    lat: f64,
    lon: f64,
    /// Set when `kind` is `station`.
    #[schema(required)]
    station_id: Option<Uuid>,
}

/// A place as the queries return it. The `id` of an address is that of its street.
pub struct PlaceRow {
    pub id: Uuid,
    pub kind: PlaceKind,
    pub name: String,
    pub house_number: Option<String>,
    /// For a city that shares its name, the nearest large city.
    pub locality: Option<String>,
    pub country_code: Option<String>,
    pub lat: f64,
    pub lon: f64,
}

impl Place {
    pub fn new(row: PlaceRow, language: Language) -> Self {
        let locality = match (row.kind, row.locality) {
            (PlaceKind::City, Some(city)) if !city.is_empty() => {
                Some(t!("places.near_city", locale = language.code(), city = city).into_owned())
            }
            (_, locality) => locality,
        };
        let country_code = row.country_code.as_deref();
        let country_name = country_code.map(|code| get_country_name(code, language));
        let description = [locality, country_name]
            .into_iter()
            .flatten()
            .filter(|part| !part.is_empty())
            .join(", ");
        let name = match (row.house_number, country_code) {
            (None, _) => row.name,
            (Some(number), Some("FR" | "GB" | "IE" | "LU" | "MC")) => {
                format!("{number} {}", row.name)
            }
            (Some(number), _) => format!("{} {number}", row.name),
        };
        Self {
            kind: row.kind,
            name,
            description,
            lat: row.lat,
            lon: row.lon,
            station_id: (row.kind == PlaceKind::Station).then_some(row.id),
        }
    }
}

/// Returns `country_code` itself for a country outside Europe.
pub fn get_country_name(country_code: &str, language: Language) -> String {
    let key = format!("places.countries.{country_code}");
    let name = t!(key.as_str(), locale = language.code());
    if name == key {
        country_code.to_owned()
    } else {
        name.into_owned()
    }
}
