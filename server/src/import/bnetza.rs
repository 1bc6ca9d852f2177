//! The German register (Ladesäulenregister): one row per device, with a column group per point.

use std::collections::HashMap;
use std::io::Read;
use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::hours::format_weekly_hours;
use super::sink::StationSink;
use super::table::{Column, Row, Table};
use super::values::{clean_text, get_plug_power_kw, parse_power_kw};
use crate::stations::{
    ALWAYS_OPEN, ConnectorType, CurrentType, PointStatus, SourceConnector, SourcePoint,
    SourceStation,
};

const REQUIRED_COLUMNS: [&str; 5] = [
    "Betreiber",
    "Straße",
    "Breitengrad",
    "Längengrad",
    "Steckertypen1",
];
const MAX_POINT_COUNT: usize = 8;
const WEEKDAYS: [&str; 7] = [
    "Montag",
    "Dienstag",
    "Mittwoch",
    "Donnerstag",
    "Freitag",
    "Samstag",
    "Sonntag",
];

/// The column also holds remarks and bare operator ids.
static EVSE_ID: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i-u)^[a-z]{2}[* -]?[a-z0-9]{3}[* -]?[a-z0-9][a-z0-9*_.-]+$")
        .expect("valid pattern")
});

struct Columns {
    id: Column,
    operator: Column,
    display_name: Column,
    status: Column,
    street: Column,
    house_number: Column,
    postal_code: Column,
    city: Column,
    lat: Column,
    lon: Column,
    site_name: Column,
    hours_kind: Column,
    weekdays: Column,
    times: Column,
    points: Vec<PointColumns>,
}

struct PointColumns {
    plugs: Column,
    powers: Column,
    evse_id: Column,
}

impl Columns {
    fn find(table: &Table) -> Self {
        let points = (1..=MAX_POINT_COUNT).map(|number| PointColumns {
            plugs: table.get_column(&format!("Steckertypen{number}")),
            powers: table
                .get_column(&format!("Nennleistung Stecker{number}"))
                .or(table.get_column(&format!("P{number} [kW]"))),
            evse_id: table.get_column(&format!("EVSE-ID{number}")),
        });
        Self {
            id: table.get_column("Ladeeinrichtungs-ID"),
            operator: table.get_column("Betreiber"),
            display_name: table.get_column("Anzeigename (Karte)"),
            status: table.get_column("Status"),
            street: table.get_column("Straße"),
            house_number: table.get_column("Hausnummer"),
            postal_code: table.get_column("Postleitzahl"),
            city: table.get_column("Ort"),
            lat: table.get_column("Breitengrad"),
            lon: table.get_column("Längengrad"),
            site_name: table.get_column("Standortbezeichnung"),
            hours_kind: table.get_column("Öffnungszeiten"),
            weekdays: table.get_column("Öffnungszeiten: Wochentage"),
            times: table.get_column("Öffnungszeiten: Tageszeiten"),
            points: points.collect(),
        }
    }
}

pub fn read_stations(input: impl Read, sink: &mut StationSink) -> anyhow::Result<()> {
    let table = Table::open(input, &REQUIRED_COLUMNS)?;
    let columns = Columns::find(&table);
    let mut device_counts = HashMap::new();

    table.read_rows(
        sink,
        |row| row.get_code(&columns.id),
        |row, sink| {
            let points = read_points(row, &columns)?;
            let position = sink.verify_position(
                row.number,
                row.get_number(&columns.lat)?,
                row.get_number(&columns.lon)?,
                "DE",
            )?;
            // Older editions have no id, so a device is identified by its position and its order there.
            let reference = row.get_code(&columns.id).unwrap_or_else(|| {
                let key = format!("{},{}", position.lat, position.lon);
                let count = device_counts
                    .entry(key.clone())
                    .and_modify(|count| *count += 1)
                    .or_insert(1);
                format!("{key}#{count}")
            });
            let house_number = row
                .get_text(&columns.house_number)
                .filter(|number| number != "0");
            let address = [row.get_text(&columns.street), house_number]
                .into_iter()
                .flatten()
                .join(" ");
            sink.add_station(
                row.number,
                SourceStation {
                    reference,
                    is_published: true,
                    operator: row
                        .get_text(&columns.display_name)
                        .or_else(|| row.get_text(&columns.operator)),
                    // Spreadsheets drop the leading zero.
                    postal_code: row
                        .get_code(&columns.postal_code)
                        .map(|code| format!("{code:0>5}")),
                    city: row.get_text(&columns.city),
                    country_code: position.country_code.to_owned(),
                    lat: position.lat,
                    lon: position.lon,
                    opening_hours: read_hours(row, &columns),
                    name: row.get_text(&columns.site_name),
                    address,
                    points,
                    ..SourceStation::default()
                },
            )
        },
    )
}

fn read_points(row: &Row, columns: &Columns) -> Result<Vec<SourcePoint>, String> {
    let is_under_maintenance = row
        .get_cell(&columns.status)
        .eq_ignore_ascii_case("In Wartung");
    let mut points = Vec::new();
    for (point_columns, number) in columns.points.iter().zip(1..) {
        let connectors = read_connectors(row, point_columns)?;
        if !connectors.is_empty() {
            points.push(SourcePoint {
                reference: format!("{number}"),
                evse_id: clean_text(row.get_cell(&point_columns.evse_id))
                    .filter(|id| EVSE_ID.is_match(id)),
                is_listed: true,
                status: if is_under_maintenance {
                    PointStatus::OutOfService
                } else {
                    PointStatus::Unknown
                },
                connectors,
                ..SourcePoint::default()
            });
        }
    }
    if points.is_empty() {
        return Err("Steckertypen1 is empty".to_owned());
    }
    Ok(points)
}

/// Both cells are lists, as in `AC Typ 2 Steckdose; AC Schuko` and `22; 3,7`.
fn read_connectors(row: &Row, columns: &PointColumns) -> Result<Vec<SourceConnector>, String> {
    let powers: Vec<Option<f64>> = row.parse_cell(&columns.powers, |field, text| {
        text.split(';')
            .map(|part| parse_power_kw(field, part))
            .collect()
    })?;
    let mut plugs = row
        .get_cell(&columns.plugs)
        .split([';', ','])
        .map(str::trim)
        .filter(|plug| !plug.is_empty())
        .collect_vec();
    if plugs.is_empty() && powers[0].is_some() {
        plugs.push("");
    }
    let connectors = plugs.iter().enumerate().map(|(index, plug)| {
        let (connector_type, current_type) = parse_plug(plug);
        let stated_power_kw = if powers.len() == plugs.len() {
            powers[index]
        } else {
            powers.iter().flatten().copied().reduce(f64::max)
        };
        SourceConnector {
            reference: (index + 1).to_string(),
            connector_type,
            current_type,
            power_kw: get_plug_power_kw(
                stated_power_kw,
                connector_type,
                current_type,
                plugs.len() > 1,
            ),
            price: None,
        }
    });
    // A socket and a cable of the same type and power are one choice for the driver.
    Ok(connectors
        .unique_by(|connector| {
            (
                connector.connector_type,
                connector.power_kw.map(f64::to_bits),
            )
        })
        .collect())
}

fn parse_plug(text: &str) -> (Option<ConnectorType>, Option<CurrentType>) {
    let text = text.to_lowercase();
    let keywords = [
        ("combo", ConnectorType::Ccs),
        ("ccs", ConnectorType::Ccs),
        ("chademo", ConnectorType::Chademo),
        ("schuko", ConnectorType::Schuko),
        ("typ 2", ConnectorType::Type2),
    ];
    let connector_type = keywords
        .iter()
        .find(|(keyword, _)| text.contains(keyword))
        .map(|(_, connector_type)| *connector_type);
    let current_type = match text.split(' ').next() {
        Some("dc") => Some(CurrentType::Dc),
        Some("ac") => Some(CurrentType::Ac),
        _ => connector_type.and_then(ConnectorType::get_current_type),
    };
    (
        connector_type.or((!text.is_empty()).then_some(ConnectorType::Other)),
        current_type,
    )
}

/// The weekday and time cells are parallel lists.
fn read_hours(row: &Row, columns: &Columns) -> Option<String> {
    if ["247", ALWAYS_OPEN].contains(&row.get_cell(&columns.hours_kind)) {
        return Some(ALWAYS_OPEN.to_owned());
    }
    let weekdays: Vec<usize> = row
        .get_cell(&columns.weekdays)
        .split(';')
        .map(|name| {
            WEEKDAYS
                .iter()
                .position(|weekday| weekday.eq_ignore_ascii_case(name.trim()))
        })
        .collect::<Option<_>>()?;
    let times = row.get_cell(&columns.times).split(';').collect_vec();
    (times.len() == weekdays.len()).then(|| format_weekly_hours(weekdays.into_iter().zip(times)))?
}
