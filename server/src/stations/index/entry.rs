//! A compact record per station, so that filtering a continent reads contiguous memory only.

use std::sync::Arc;

use uuid::Uuid;

use super::IndexedStation;
use crate::stations::filters::get_power_level;
use crate::stations::{ConnectorType, PointStatus, StationFilters};

/// One slot for each `ConnectorType`, and the last for an unknown type.
const SLOT_COUNT: usize = 6;

/// The highest power of each connector type: 0 for no connector, otherwise its `get_power_level`.
type PowerLevels = [u16; SLOT_COUNT];

pub(super) struct Entry {
    pub lat: f64,
    pub lon: f64,
    power_levels: PowerLevels,
    available_power_levels: PowerLevels,
    /// See `IndexedNetwork::number`; 0 for no network.
    network_number: u32,
    on_highway: bool,
    is_hospitality: bool,
    pub station: Arc<IndexedStation>,
}

impl Entry {
    pub fn new(station: Arc<IndexedStation>, network_number: u32) -> Self {
        let mut entry = Self {
            lat: station.lat,
            lon: station.lon,
            power_levels: PowerLevels::default(),
            available_power_levels: PowerLevels::default(),
            network_number,
            on_highway: station.on_highway,
            is_hospitality: station.is_hospitality,
            station,
        };
        entry.update_power_levels();
        entry
    }

    /// Returns false if the station has no such point.
    pub fn set_point_status(&mut self, point_id: Uuid, status: PointStatus) -> bool {
        let Some(index) = self
            .station
            .points
            .iter()
            .position(|point| point.id == point_id)
        else {
            return false;
        };
        Arc::make_mut(&mut self.station).points[index].status = status;
        self.update_power_levels();
        true
    }

    fn update_power_levels(&mut self) {
        self.available_power_levels = PowerLevels::default();
        for point in &self.station.points {
            for connector in point.connectors.iter() {
                let slot = get_slot(connector.connector_type);
                let level = get_power_level(connector.power_kw);
                self.power_levels[slot] = self.power_levels[slot].max(level);
                if point.status == PointStatus::Available {
                    self.available_power_levels[slot] =
                        self.available_power_levels[slot].max(level);
                }
            }
        }
    }
}

/// `StationFilters` in the terms of `Entry`.
pub(super) struct EntryFilter<'a> {
    filters: &'a StationFilters,
    min_power_levels: PowerLevels,
    network_numbers: Vec<u32>,
}

impl<'a> EntryFilter<'a> {
    pub fn new(filters: &'a StationFilters, network_numbers: Vec<u32>) -> Self {
        let min_level = get_power_level(filters.min_power_kw);
        let mut min_power_levels = [if filters.connector_types.is_empty() {
            min_level
        } else {
            u16::MAX
        }; SLOT_COUNT];
        for &connector_type in &filters.connector_types {
            min_power_levels[get_slot(Some(connector_type))] = min_level;
        }
        Self {
            filters,
            min_power_levels,
            network_numbers,
        }
    }

    #[inline]
    pub fn matches(&self, entry: &Entry) -> bool {
        let filters = self.filters;
        if (filters.highway_only && !entry.on_highway)
            || (filters.hospitality_only && !entry.is_hospitality)
        {
            return false;
        }
        let levels = if filters.available_only {
            &entry.available_power_levels
        } else {
            &entry.power_levels
        };
        levels
            .iter()
            .zip(&self.min_power_levels)
            .any(|(level, min_level)| level >= min_level)
            && (filters.network_ids.is_empty()
                || self.network_numbers.contains(&entry.network_number))
    }
}

fn get_slot(connector_type: Option<ConnectorType>) -> usize {
    connector_type.map_or(SLOT_COUNT - 1, |connector_type| connector_type as usize)
}
