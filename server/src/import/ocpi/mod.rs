//! The OCPI Location and Tariff mapping, shared by file imports and roaming partners.

mod array;
mod location;
mod opening_times;
mod scalar;
mod tariff;

use std::io::Read;

use anyhow::bail;
use chrono::{DateTime, Utc};

use self::array::read_array;
pub use self::location::{Location, map_location, map_status};
pub use self::scalar::parse_timestamp;
pub use self::tariff::{Tariff, TariffCatalog};
use super::RowNote;
use super::sink::StationSink;
use crate::stations::SourceStation;

/// Returns the valid tariffs and the reasons for the others.
pub(super) fn read_tariffs(input: impl Read) -> anyhow::Result<(TariffCatalog, Vec<RowNote>)> {
    let mut catalog = TariffCatalog::default();
    let mut rejections = Vec::new();
    let row_count = read_array(input, |row_number, json| match Tariff::parse(json) {
        Ok(tariff) => catalog.insert(tariff),
        Err(reason) => rejections.push(RowNote { row_number, reason }),
    })?;
    if let Some(note) = rejections.first()
        && rejections.len() as u64 == row_count
    {
        bail!(
            "it has no valid tariff; row {}: {}",
            note.row_number,
            note.reason
        );
    }
    Ok((catalog, rejections))
}

pub(super) fn read_locations(
    input: impl Read,
    tariffs: &TariffCatalog,
    now: DateTime<Utc>,
    sink: &mut StationSink,
) -> anyhow::Result<()> {
    read_array(input, |row_number, json| {
        let result = Location::parse(json).and_then(|location| {
            let (stated_lat, _) = location.parse_coordinates()?;
            let revised_at = location.parse_last_updated();
            let station = SourceStation {
                revised_at,
                ..map_location(location, tariffs, None, now)?
            };
            if station.is_published && station.lat != stated_lat {
                sink.report_swap(row_number, station.lat, station.lon);
            }
            sink.add_station(row_number, station)
        });
        if let Err(reason) = result {
            sink.reject_row(row_number, reason);
            if let Some((party, id)) = location::find_published_key(json) {
                sink.retain_station(&party, &id);
            }
        }
    })?;
    Ok(())
}
