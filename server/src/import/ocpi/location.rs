use chrono::{DateTime, Utc};
use serde::Deserialize;

use super::opening_times::OpeningTimes;
use super::scalar::{Scalar, format_party, parse_object, parse_timestamp};
use super::tariff::TariffCatalog;
use crate::import::values::{normalize_power_kw, parse_number};
use crate::stations::{
    ConnectorType, CurrentType, PointStatus, Price, SourceConnector, SourcePoint, SourceStation,
    verify_position,
};

/// An OCPI Location. Only what the mapping cannot do without is required.
#[derive(Debug, Deserialize)]
pub struct Location {
    country_code: Option<Scalar>,
    party_id: Option<Scalar>,
    id: Scalar,
    publish: Option<bool>,
    name: Option<Scalar>,
    address: Option<Scalar>,
    postal_code: Option<Scalar>,
    city: Option<Scalar>,
    country: Option<String>,
    coordinates: GeoLocation,
    parking_type: Option<String>,
    evses: Option<Vec<Evse>>,
    operator: Option<Business>,
    owner: Option<Business>,
    facilities: Option<Vec<String>>,
    opening_times: Option<OpeningTimes>,
    last_updated: Option<String>,
}

/// The fields that identify a Location, which an otherwise invalid one may still have.
#[derive(Deserialize)]
struct LocationKey {
    country_code: Option<Scalar>,
    party_id: Option<Scalar>,
    id: Scalar,
    publish: Option<bool>,
}

/// Returns the party and id of a published Location.
pub(super) fn find_published_key(json: &str) -> Option<(String, String)> {
    let key: LocationKey = parse_object(json).ok()?;
    let party = format_party(key.country_code.as_ref(), key.party_id.as_ref());
    (key.publish != Some(false)).then(|| (party, key.id.as_str().to_owned()))
}

#[derive(Debug, Deserialize)]
struct GeoLocation {
    latitude: Scalar,
    longitude: Scalar,
}

#[derive(Debug, Deserialize)]
#[serde(untagged)]
enum Business {
    Name(Scalar),
    Details { name: Option<Scalar> },
}

impl Business {
    fn get_name(&self) -> Option<String> {
        match self {
            Self::Name(name) => name.to_text(),
            Self::Details { name } => name.as_ref()?.to_text(),
        }
    }
}

#[derive(Debug, Deserialize)]
struct Evse {
    uid: Scalar,
    evse_id: Option<Scalar>,
    physical_reference: Option<Scalar>,
    status: Option<String>,
    connectors: Option<Vec<Connector>>,
    last_updated: Option<String>,
}

#[derive(Debug, Deserialize)]
struct Connector {
    id: Scalar,
    standard: Option<String>,
    power_type: Option<String>,
    max_voltage: Option<Scalar>,
    max_amperage: Option<Scalar>,
    max_electric_power: Option<Scalar>,
    tariff_ids: Option<Vec<Scalar>>,
}

impl Location {
    pub fn parse(json: &str) -> Result<Self, String> {
        parse_object(json)
    }

    /// The country code and party id, as in `NL*ALL`.
    pub fn party(&self) -> String {
        format_party(self.country_code.as_ref(), self.party_id.as_ref())
    }

    /// The tariff ids of all connectors, with repetitions.
    pub fn list_tariff_ids(&self) -> impl Iterator<Item = &str> {
        let connectors = self
            .evses
            .iter()
            .flatten()
            .flat_map(|evse| evse.connectors.iter().flatten());
        connectors
            .flat_map(|connector| connector.tariff_ids.iter().flatten())
            .map(Scalar::as_str)
    }

    pub(super) fn parse_last_updated(&self) -> Option<DateTime<Utc>> {
        self.last_updated.as_deref().and_then(parse_timestamp)
    }

    pub(super) fn parse_coordinates(&self) -> Result<(f64, f64), String> {
        Ok((
            parse_number("coordinates.latitude", self.coordinates.latitude.as_str())?,
            parse_number("coordinates.longitude", self.coordinates.longitude.as_str())?,
        ))
    }
}

/// `default_operator` is the party's business name. `now` selects the valid tariffs.
pub fn map_location(
    location: Location,
    tariffs: &TariffCatalog,
    default_operator: Option<&str>,
    now: DateTime<Utc>,
) -> Result<SourceStation, String> {
    let party = location.party();
    let (lat, lon) = location.parse_coordinates()?;
    let updated_at = location.parse_last_updated();
    let reference = location.id.into_id("id")?;
    if location.publish == Some(false) {
        // Such a location is often a private home, so nothing else of it is kept.
        return Ok(SourceStation {
            party,
            reference,
            ..SourceStation::default()
        });
    }
    let position = verify_position(lat, lon, location.country.as_deref().unwrap_or_default())?;
    let find_price = |ids: &[Scalar]| tariffs.find_price(&party, ids, position.country_code, now);
    let points = location
        .evses
        .into_iter()
        .flatten()
        .map(|evse| map_evse(evse, updated_at, &find_price))
        .collect::<Result<_, _>>()?;
    let get_text = |value: Option<Scalar>| value?.to_text();

    Ok(SourceStation {
        party,
        reference,
        is_published: true,
        name: get_text(location.name),
        operator: location
            .operator
            .and_then(|operator| operator.get_name())
            .or(default_operator.map(str::to_owned)),
        address: get_text(location.address).unwrap_or_default(),
        postal_code: get_text(location.postal_code),
        city: get_text(location.city),
        country_code: position.country_code.to_owned(),
        lat: position.lat,
        lon: position.lon,
        opening_hours: location
            .opening_times
            .and_then(|times| times.format_hours(position, now)),
        on_highway: location.parking_type.as_deref() == Some("ALONG_MOTORWAY"),
        facilities: location
            .facilities
            .into_iter()
            .flatten()
            .filter(|name| is_enum_value(name))
            .collect(),
        host_name: location.owner.and_then(|owner| owner.get_name()),
        revised_at: None,
        points,
    })
}

/// Returns `None` for a point that must not be shown.
pub fn map_status(status: &str) -> Option<PointStatus> {
    match status.trim().to_ascii_uppercase().as_str() {
        "PLANNED" | "REMOVED" => None,
        "AVAILABLE" => Some(PointStatus::Available),
        // PREPARING and FAULTED are OCPP values that some feeds pass through.
        "CHARGING" | "RESERVED" | "BLOCKED" | "PREPARING" => Some(PointStatus::Occupied),
        "OUTOFORDER" | "INOPERATIVE" | "FAULTED" => Some(PointStatus::OutOfService),
        // This includes WORKING, which does not say whether the point is free.
        _ => Some(PointStatus::Unknown),
    }
}

fn is_enum_value(text: &str) -> bool {
    !text.is_empty()
        && text
            .bytes()
            .all(|byte| byte.is_ascii_uppercase() || byte == b'_')
}

fn map_evse(
    evse: Evse,
    location_updated_at: Option<DateTime<Utc>>,
    find_price: &impl Fn(&[Scalar]) -> Option<Price>,
) -> Result<SourcePoint, String> {
    let status = map_status(evse.status.as_deref().unwrap_or_default());
    let connectors = evse.connectors.into_iter().flatten().map(|connector| {
        let connector_type = connector.standard.as_deref().map(map_standard);
        let current_type = match connector.power_type.as_deref() {
            Some("DC") => Some(CurrentType::Dc),
            Some(power_type) if power_type.starts_with("AC") => Some(CurrentType::Ac),
            _ => connector_type.and_then(ConnectorType::get_current_type),
        };
        Ok(SourceConnector {
            connector_type,
            current_type,
            power_kw: get_power_kw(&connector)
                .and_then(|power_kw| normalize_power_kw(power_kw, current_type)),
            price: find_price(connector.tariff_ids.as_deref().unwrap_or_default()),
            reference: connector.id.into_id("connectors.id")?,
        })
    });
    Ok(SourcePoint {
        connectors: connectors.collect::<Result<_, String>>()?,
        reference: evse.uid.into_id("evses.uid")?,
        evse_id: evse.evse_id.and_then(|id| id.to_text()),
        label: evse.physical_reference.and_then(|label| label.to_text()),
        is_listed: status.is_some(),
        status: status.unwrap_or_default(),
        status_updated_at: evse
            .last_updated
            .as_deref()
            .and_then(parse_timestamp)
            .or(location_updated_at),
    })
}

fn map_standard(standard: &str) -> ConnectorType {
    match standard.to_ascii_uppercase().as_str() {
        "IEC_62196_T2" => ConnectorType::Type2,
        "IEC_62196_T2_COMBO" => ConnectorType::Ccs,
        "CHADEMO" => ConnectorType::Chademo,
        "DOMESTIC_F" => ConnectorType::Schuko,
        _ => ConnectorType::Other,
    }
}

fn get_power_kw(connector: &Connector) -> Option<f64> {
    let get_number = |value: &Option<Scalar>| value.as_ref()?.to_positive_number();
    if let Some(watts) = get_number(&connector.max_electric_power) {
        // No charger has less than 1 kW, so such a value is already in kW.
        return Some(if watts < 1000.0 {
            watts
        } else {
            watts / 1000.0
        });
    }
    let (volts, amperes) = (
        get_number(&connector.max_voltage)?,
        get_number(&connector.max_amperage)?,
    );
    let phase_factor = match connector.power_type.as_deref()? {
        // OCPI asks for the line-to-neutral voltage, but some feeds send the 400 V between lines.
        "AC_3_PHASE" if volts > 300.0 => 3.0_f64.sqrt(),
        "AC_3_PHASE" => 3.0,
        "AC_2_PHASE" | "AC_2_PHASE_SPLIT" => 2.0,
        _ => 1.0,
    };
    Some(volts * amperes * phase_factor / 1000.0)
}
