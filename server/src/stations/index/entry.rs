//! A compact record per station, so that filtering a continent reads contiguous memory only.

use std::sync::Arc;

use uuid::Uuid;

use super::IndexedStation;
use crate::stations::{ConnectorType, PointStatus, StationFilters};

/// One slot for each `ConnectorType`, and the last for an unknown type.
const SLOT_COUNT: usize = 6;

/// The highest power of each connector type: 0 for no connector, otherwise 1 plus tenths of a kW.
type PowerLevels = [u16; SLOT_COUNT];

pub(super) struct Entry {
    pub lat: f64,
    pub lon: f64,
    power_levels: PowerLevels,
    available_power_levels: PowerLevels,
    network_prefix: u32,
    on_highway: bool,
    is_hospitality: bool,
    pub station: Arc<IndexedStation>,
}

impl Entry {
    pub fn new(station: Arc<IndexedStation>) -> Self {
        let mut entry = Self {
            lat: station.lat,
            lon: station.lon,
            power_levels: PowerLevels::default(),
            available_power_levels: PowerLevels::default(),
            network_prefix: station.network_id.map_or(0, get_prefix),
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
    /// Set when the minimum power falls between two levels, which the levels cannot decide.
    needs_exact_power: bool,
    network_prefixes: Vec<u32>,
}

impl<'a> EntryFilter<'a> {
    pub fn new(filters: &'a StationFilters) -> Self {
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
            needs_exact_power: filters
                .min_power_kw
                .is_some_and(|power_kw| power_kw.fract() != 0.0),
            network_prefixes: filters
                .network_ids
                .iter()
                .copied()
                .map(get_prefix)
                .collect(),
        }
    }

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
        if !levels
            .iter()
            .zip(&self.min_power_levels)
            .any(|(level, min_level)| level >= min_level)
        {
            return false;
        }
        if self.network_prefixes.is_empty() {
            return !self.needs_exact_power || filters.matches_station(&entry.station);
        }
        self.network_prefixes.contains(&entry.network_prefix)
            && filters.matches_station(&entry.station)
    }
}

fn get_slot(connector_type: Option<ConnectorType>) -> usize {
    connector_type.map_or(SLOT_COUNT - 1, |connector_type| connector_type as usize)
}

/// Unknown power gets the lowest level. The highest is reserved for types that a filter excludes.
fn get_power_level(power_kw: Option<f64>) -> u16 {
    ((power_kw.unwrap_or(0.0) * 10.0 + 1.0) as u16).min(u16::MAX - 1)
}

fn get_prefix(network_id: Uuid) -> u32 {
    network_id.as_fields().0
}
