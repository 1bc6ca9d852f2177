//! The result type of the place search and of reverse geocoding.

use itertools::Itertools;
use opening_hours::localization::Country;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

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
    /// Where the place is, such as "10117 Berlin, Germany".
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
    pub locality: Option<String>,
    pub country_code: Option<String>,
    pub lat: f64,
    pub lon: f64,
}

impl From<PlaceRow> for Place {
    fn from(row: PlaceRow) -> Self {
        let country_code = row.country_code.as_deref();
        let description = [row.locality.as_deref(), country_code.map(get_country_name)]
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

/// Returns the English name of the country, or else `country_code` itself.
pub fn get_country_name(country_code: &str) -> &str {
    country_code
        .parse()
        .map_or(country_code, |country: Country| country.name())
}
