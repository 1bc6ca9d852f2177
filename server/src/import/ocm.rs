//! Open Charge Map as flat CSV: one row per site, without operator or plug types.

use std::io::Read;

use super::sink::StationSink;
use super::table::Table;
use super::values::{normalize_power_kw, parse_number, parse_power_kw};
use crate::stations::{CurrentType, SourceConnector, SourcePoint, SourceStation};

const REQUIRED_COLUMNS: [&str; 7] = [
    "id",
    "name",
    "country_code",
    "latitude",
    "longitude",
    "ports",
    "power_kw",
];
const MAX_PORT_COUNT: f64 = 1_000.0;
const MIN_DC_POWER_KW: f64 = 50.0;

pub fn read_stations(input: impl Read, sink: &mut StationSink) -> anyhow::Result<()> {
    let table = Table::open(input, &REQUIRED_COLUMNS)?;
    let [id, name, country, lat, lon, ports, power] =
        REQUIRED_COLUMNS.map(|name| table.get_column(name));
    let city = table.get_column("city");

    table.read_rows(
        sink,
        |row| row.get_code(&id),
        |row, sink| {
            let reference = row.get_code(&id).ok_or("id is empty")?;
            let port_count = row.parse_cell(&ports, parse_port_count)?;
            let power_kw = row
                .parse_cell(&power, parse_power_kw)?
                .and_then(|power_kw| normalize_power_kw(power_kw, None));
            let position = sink.verify_position(
                row.number,
                row.get_number(&lat)?,
                row.get_number(&lon)?,
                row.get_cell(&country),
            )?;
            let connector = SourceConnector {
                current_type: power_kw
                    .is_some_and(|power_kw| power_kw >= MIN_DC_POWER_KW)
                    .then_some(CurrentType::Dc),
                power_kw,
                ..SourceConnector::default()
            };
            let points = (1..=port_count).map(|number| SourcePoint {
                reference: number.to_string(),
                is_listed: true,
                connectors: vec![connector.clone()],
                ..SourcePoint::default()
            });
            sink.add_station(
                row.number,
                SourceStation {
                    reference,
                    is_published: true,
                    name: row.get_text(&name),
                    city: row.get_text(&city).filter(|city| city != "Unknown City"),
                    country_code: position.country_code.to_owned(),
                    lat: position.lat,
                    lon: position.lon,
                    points: points.collect(),
                    ..SourceStation::default()
                },
            )
        },
    )
}

/// A site whose count is empty or 0 still has one point.
fn parse_port_count(field: &str, text: &str) -> Result<u32, String> {
    let count = if text.is_empty() {
        0.0
    } else {
        parse_number(field, text)?
    };
    if !(0.0..=MAX_PORT_COUNT).contains(&count) || count.fract() != 0.0 {
        return Err(format!(
            "{field} is not a whole number from 0 to {MAX_PORT_COUNT}: {text:?}"
        ));
    }
    Ok((count as u32).max(1))
}
