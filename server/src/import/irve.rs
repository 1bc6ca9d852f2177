//! The French consolidated IRVE file: one row per point, in no particular order.

use std::collections::{BTreeMap, HashMap};
use std::io::Read;
use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::hours::normalize_hours;
use super::sink::StationSink;
use super::table::{Column, Row, Table};
use super::values::{get_plug_power_kw, parse_boolean, parse_number, parse_power_kw};
use crate::geography::Coordinates;
use crate::stations::{
    ConnectorType, SourceConnector, SourcePoint, SourceStation, VerifiedPosition, normalize_evse_id,
};

const REQUIRED_COLUMNS: [&str; 6] = [
    "id_station_itinerance",
    "id_pdc_itinerance",
    "coordonneesXY",
    "puissance_nominale",
    "prise_type_2",
    "prise_type_combo_ccs",
];
const PLUG_COLUMNS: [(&str, ConnectorType); 5] = [
    ("prise_type_combo_ccs", ConnectorType::Ccs),
    ("prise_type_chademo", ConnectorType::Chademo),
    ("prise_type_2", ConnectorType::Type2),
    ("prise_type_ef", ConnectorType::Schuko),
    ("prise_type_autre", ConnectorType::Other),
];
/// Some publishers give one station id to all of their sites.
const MAX_STATION_RADIUS_KM: f64 = 0.3;

/// The address column ends with the postal code and the city.
static ADDRESS: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(.*?)[\s,-]*\b([0-9]{5}),? ([^0-9,]+?)(?:,? France)?$").expect("valid pattern")
});

struct Columns {
    station_id: Column,
    point_id: Column,
    local_point_id: Column,
    name: Column,
    operator: Column,
    brand: Column,
    address: Column,
    position: Column,
    power: Column,
    hours: Column,
    updated_on: Column,
    plugs: [(Column, ConnectorType); 5],
}

/// The row that currently describes a point.
struct PointRow {
    row_number: u64,
    updated_on: String,
    station_reference: String,
    point: SourcePoint,
}

/// The newest row of a station, which gives its name, address and hours.
struct StationRow {
    row_number: u64,
    updated_on: String,
    station: SourceStation,
}

/// The stations and points read so far. Only these are held in memory, not the file's rows.
#[derive(Default)]
struct Register {
    stations: BTreeMap<String, StationRow>,
    points: HashMap<String, PointRow>,
}

pub fn read_stations(input: impl Read, sink: &mut StationSink) -> anyhow::Result<()> {
    let table = Table::open(input, &REQUIRED_COLUMNS)?;
    let columns = Columns {
        station_id: table.get_column("id_station_itinerance"),
        point_id: table.get_column("id_pdc_itinerance"),
        local_point_id: table.get_column("id_pdc_local"),
        name: table.get_column("nom_station"),
        operator: table.get_column("nom_operateur"),
        brand: table.get_column("nom_enseigne"),
        address: table.get_column("adresse_station"),
        position: table.get_column("coordonneesXY"),
        power: table.get_column("puissance_nominale"),
        hours: table.get_column("horaires"),
        updated_on: table.get_column("date_maj"),
        plugs: PLUG_COLUMNS.map(|(name, connector_type)| (table.get_column(name), connector_type)),
    };
    let mut register = Register::default();
    table.read_rows(
        sink,
        |row| get_roaming_id(row, &columns.station_id),
        |row, sink| register.add_row(row, &columns, sink),
    )?;

    for row in register.points.into_values() {
        if let Some(StationRow { station, .. }) = register.stations.get_mut(&row.station_reference)
        {
            station.points.push(row.point);
        }
    }
    for StationRow {
        row_number,
        station,
        ..
    } in register
        .stations
        .into_values()
        .filter(|row| !row.station.points.is_empty())
    {
        if let Err(reason) = sink.add_station(row_number, station) {
            sink.reject_row(row_number, reason);
        }
    }
    Ok(())
}

impl Register {
    fn add_row(
        &mut self,
        row: &Row,
        columns: &Columns,
        sink: &mut StationSink,
    ) -> Result<(), String> {
        let connectors = read_connectors(row, columns)?;
        let (lon, lat) = row.parse_cell(&columns.position, parse_position)?;
        let position = sink.verify_position(row.number, lat, lon, "FR")?;
        let station_reference = self.find_station_reference(row, columns, position);
        // ISO dates compare as text.
        let updated_on = row.get_cell(&columns.updated_on).to_owned();
        let earlier_station = self.stations.get(&station_reference);
        if earlier_station.is_none_or(|earlier| earlier.updated_on < updated_on) {
            let station_row = StationRow {
                row_number: row.number,
                updated_on: updated_on.clone(),
                station: read_station(row, columns, &station_reference, position),
            };
            self.stations.insert(station_reference.clone(), station_row);
        }

        let (key, reference) = match get_roaming_id(row, &columns.point_id) {
            Some(key) => (key.clone(), key),
            None => self.create_local_point_key(row, columns, &station_reference),
        };
        let point = SourcePoint {
            evse_id: row.get_text(&columns.point_id).filter(|_| key == reference),
            reference,
            is_listed: true,
            connectors,
            ..SourcePoint::default()
        };
        let format_reason =
            |kept_row_number| format!("id_pdc_itinerance repeats row {kept_row_number}: {key:?}");
        if let Some(earlier) = self.points.get(&key) {
            if earlier.updated_on >= updated_on {
                sink.reject_row(row.number, format_reason(earlier.row_number));
                return Ok(());
            }
            sink.reject_row(earlier.row_number, format_reason(row.number));
        }
        self.points.insert(
            key,
            PointRow {
                row_number: row.number,
                updated_on,
                station_reference,
                point,
            },
        );
        Ok(())
    }

    fn find_station_reference(
        &self,
        row: &Row,
        columns: &Columns,
        position: VerifiedPosition,
    ) -> String {
        let VerifiedPosition { lat, lon, .. } = position;
        let Some(id) = get_roaming_id(row, &columns.station_id) else {
            return format!(
                "{}@{lat:.4},{lon:.4}",
                row.get_text(&columns.operator)
                    .unwrap_or_default()
                    .to_ascii_uppercase()
            );
        };
        let is_other_site = self
            .stations
            .get(&id)
            .is_some_and(|StationRow { station, .. }| {
                Coordinates { lat, lon }.get_distance_km(Coordinates {
                    lat: station.lat,
                    lon: station.lon,
                }) > MAX_STATION_RADIUS_KM
            });
        if is_other_site {
            format!("{id}@{lat:.4},{lon:.4}")
        } else {
            id
        }
    }

    /// Returns the file-wide key and the reference of a point without a roaming id.
    fn create_local_point_key(
        &self,
        row: &Row,
        columns: &Columns,
        station_reference: &str,
    ) -> (String, String) {
        let local_id = row
            .get_text(&columns.local_point_id)
            .unwrap_or_default()
            .to_ascii_uppercase();
        let mut number = 1;
        loop {
            let reference = format!("{local_id}#{number}");
            let key = format!("{station_reference}/{reference}");
            if !self.points.contains_key(&key) {
                return (key, reference);
            }
            number += 1;
        }
    }
}

/// Publishers without roaming write `Non concerné`.
fn get_roaming_id(row: &Row, column: &Column) -> Option<String> {
    normalize_evse_id(row.get_cell(column)).filter(|id| !id.starts_with("NONCONCERN"))
}

/// Parses `[lon, lat]`.
fn parse_position(field: &str, text: &str) -> Result<(f64, f64), String> {
    let numbers = text
        .trim_matches(['[', ']', '"', ' '])
        .split(',')
        .collect_tuple();
    let (lon, lat) =
        numbers.ok_or_else(|| format!("{field} is not [longitude, latitude]: {text:?}"))?;
    Ok((parse_number(field, lon)?, parse_number(field, lat)?))
}

fn read_station(
    row: &Row,
    columns: &Columns,
    reference: &str,
    position: VerifiedPosition,
) -> SourceStation {
    let name = row.get_text(&columns.name);
    let full_address = row.get_text(&columns.address).unwrap_or_default();
    let (address, postal_code, city) = match ADDRESS.captures(&full_address) {
        Some(parts) => (
            parts[1].to_owned(),
            Some(parts[2].to_owned()),
            Some(parts[3].to_owned()),
        ),
        None => (full_address, None, None),
    };
    // Some operators append their roaming id, as in `Freshmile | FR*FR1`.
    let operator = row
        .get_text(&columns.operator)
        .map(|name| name.split(" | ").take(1).collect());
    SourceStation {
        reference: reference.to_owned(),
        is_published: true,
        name,
        operator: operator.or_else(|| row.get_text(&columns.brand)),
        address,
        postal_code,
        city,
        country_code: position.country_code.to_owned(),
        lat: position.lat,
        lon: position.lon,
        opening_hours: normalize_hours(row.get_cell(&columns.hours)),
        ..SourceStation::default()
    }
}

/// A row without any plug still describes a point, whose plug is unknown.
fn read_connectors(row: &Row, columns: &Columns) -> Result<Vec<SourceConnector>, String> {
    let stated_power_kw = row.parse_cell(&columns.power, parse_power_kw)?;
    let mut connector_types = Vec::new();
    for (column, connector_type) in &columns.plugs {
        if row.parse_cell(column, parse_boolean)? {
            connector_types.push(Some(*connector_type));
        }
    }
    if connector_types.is_empty() {
        connector_types.push(None);
    }
    let connectors = connector_types.iter().map(|&connector_type| {
        let current_type = connector_type.and_then(ConnectorType::get_current_type);
        let power_kw = get_plug_power_kw(
            stated_power_kw,
            connector_type,
            current_type,
            connector_types.len() > 1,
        );
        let reference = connector_type
            .map(|connector_type| format!("{connector_type:?}"))
            .unwrap_or_default();
        SourceConnector {
            reference,
            connector_type,
            current_type,
            power_kw,
            price: None,
        }
    });
    Ok(connectors.collect())
}
