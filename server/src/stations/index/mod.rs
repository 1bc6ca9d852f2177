//! The in-memory spatial index of visible stations. PostgreSQL remains the source of truth.

mod cell;
mod entry;
pub(super) mod load;
mod station;
#[cfg(test)]
mod tests;
pub(super) mod viewport;

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use rust_decimal::Decimal;
use uuid::Uuid;

use self::cell::Cell;
use self::entry::{Entry, EntryFilter};
pub use self::station::{IndexedConnector, IndexedPoint, IndexedStation};
use super::networks::normalize_network_name;
use super::{BoundingBox, CurrentType, PointStatus, StationFilters};
use crate::geography::Coordinates;

const CELLS_PER_DEGREE: f64 = 4.0;

/// Row and column in the grid.
type CellKey = (i16, i16);

#[derive(Default)]
pub struct StationIndex {
    cells: BTreeMap<CellKey, Cell>,
    /// The cell of each station and its index in that cell.
    slots: HashMap<Uuid, (CellKey, u32)>,
    /// The visible station of each merged station.
    primary_ids: HashMap<Uuid, Uuid>,
    networks: HashMap<Uuid, IndexedNetwork>,
    /// The number of connectors at each known price per kWh.
    price_counts: HashMap<CurrentType, BTreeMap<Decimal, u32>>,
}

pub struct IndexedNetwork {
    /// Stands for the id in the compact records. Counts from 1.
    number: u32,
    pub name: Arc<str>,
    pub search_key: String,
    pub station_count: u32,
}

impl StationIndex {
    /// Returns the station, or the one into which it was merged.
    pub fn get_station(&self, id: Uuid) -> Option<&Arc<IndexedStation>> {
        let (key, index) = self.slots.get(self.primary_ids.get(&id).unwrap_or(&id))?;
        Some(&self.cells[key].entries[*index as usize].station)
    }

    pub fn list_within(
        &self,
        area: &BoundingBox,
        filters: &StationFilters,
    ) -> Vec<Arc<IndexedStation>> {
        let mut stations = Vec::new();
        self.visit_entries(area, filters, |entry| stations.push(entry.station.clone()));
        stations
    }

    /// Returns the matching stations within `radius_m`, nearest first, each with its distance in metres.
    pub fn list_near(
        &self,
        lat: f64,
        lon: f64,
        radius_m: f64,
        filters: &StationFilters,
    ) -> Vec<(f64, Arc<IndexedStation>)> {
        self.list_nearest(Coordinates { lat, lon }, radius_m, filters, usize::MAX)
            .0
    }

    /// Returns the first `limit` results of [`Self::list_near`], and the number of all results.
    pub fn list_nearest(
        &self,
        centre: Coordinates,
        radius_m: f64,
        filters: &StationFilters,
        limit: usize,
    ) -> (Vec<(f64, Arc<IndexedStation>)>, usize) {
        let area = BoundingBox::from_position(centre.lat, centre.lon).expand(radius_m);
        let mut matches = Vec::new();
        self.visit_entries(&area, filters, |entry| {
            let distance_m = centre.get_distance_km(Coordinates {
                lat: entry.lat,
                lon: entry.lon,
            }) * 1000.0;
            if distance_m <= radius_m {
                matches.push((distance_m, &entry.station));
            }
        });
        let total_count = matches.len();
        if limit < total_count {
            matches.select_nth_unstable_by(limit, |a, b| a.0.total_cmp(&b.0));
            matches.truncate(limit);
        }
        matches.sort_by(|a, b| a.0.total_cmp(&b.0));
        (
            matches
                .into_iter()
                .map(|(distance_m, station)| (distance_m, station.clone()))
                .collect(),
            total_count,
        )
    }

    /// Returns the median over the connectors whose price is known.
    pub fn get_median_price_per_kwh(&self, current_type: CurrentType) -> Option<Decimal> {
        let counts = self.price_counts.get(&current_type)?;
        let half_count = counts.values().sum::<u32>() / 2;
        let mut cumulative_count = 0;
        counts.iter().find_map(|(price, count)| {
            cumulative_count += count;
            (cumulative_count > half_count).then_some(*price)
        })
    }

    pub(super) fn iter_networks(&self) -> impl Iterator<Item = (&Uuid, &IndexedNetwork)> {
        self.networks
            .iter()
            .filter(|(_, network)| network.station_count > 0)
    }

    fn visit_entries<'a>(
        &'a self,
        area: &BoundingBox,
        filters: &StationFilters,
        mut visit: impl FnMut(&'a Entry),
    ) {
        let filter = self.create_filter(filters);
        for entry in self.iter_cells(area).flat_map(|cell| &cell.entries) {
            if area.contains(entry.lat, entry.lon) && filter.matches(entry) {
                visit(entry);
            }
        }
    }

    fn create_filter<'a>(&self, filters: &'a StationFilters) -> EntryFilter<'a> {
        let networks = filters
            .network_ids
            .iter()
            .filter_map(|id| self.networks.get(id));
        EntryFilter::new(filters, networks.map(|network| network.number).collect())
    }

    /// Iterates over the cells that overlap `area`.
    fn iter_cells(&self, area: &BoundingBox) -> impl Iterator<Item = &Cell> {
        let (first_row, first_column) = get_cell_key(area.south, area.west);
        let (last_row, last_column) = get_cell_key(area.north, area.east);
        (first_row..=last_row)
            .filter(move |_| first_column <= last_column)
            .flat_map(move |row| self.cells.range((row, first_column)..=(row, last_column)))
            .map(|(_, cell)| cell)
    }

    /// Returns false if the index has no such point.
    pub(super) fn set_point_status(
        &mut self,
        station_id: Uuid,
        point_id: Uuid,
        status: PointStatus,
    ) -> bool {
        let Some((key, index)) = self.slots.get(&station_id) else {
            return false;
        };
        self.cells
            .get_mut(key)
            .is_some_and(|cell| cell.entries[*index as usize].set_point_status(point_id, status))
    }

    /// The caller removes any previous version of `station` first.
    fn insert_station(&mut self, station: IndexedStation) {
        self.update_counts(&station, 1);
        let key = get_cell_key(station.lat, station.lon);
        let cell = self.cells.entry(key).or_default();
        self.slots
            .insert(station.id, (key, cell.entries.len() as u32));
        let network = station.network_id.and_then(|id| self.networks.get(&id));
        cell.push_entry(Entry::new(
            Arc::new(station),
            network.map_or(0, |network| network.number),
        ));
    }

    fn remove_station(&mut self, id: Uuid) -> Option<Arc<IndexedStation>> {
        self.primary_ids.remove(&id);
        let (key, index) = self.slots.remove(&id)?;
        let cell = self.cells.get_mut(&key)?;
        let station = cell.remove_entry(index as usize).station;
        if let Some(moved) = cell.entries.get(index as usize) {
            self.slots.insert(moved.station.id, (key, index));
        }
        self.update_counts(&station, -1);
        Some(station)
    }

    fn update_counts(&mut self, station: &IndexedStation, increment: i32) {
        if let (Some(id), Some(name)) = (station.network_id, &station.operator) {
            let number = self.networks.len() as u32 + 1;
            let network = self.networks.entry(id).or_insert_with(|| IndexedNetwork {
                number,
                name: name.clone(),
                search_key: normalize_network_name(name),
                station_count: 0,
            });
            network.station_count = network.station_count.saturating_add_signed(increment);
        }
        for connector in station.iter_connectors() {
            if let (Some(current_type), Some(price)) = (connector.current_type, connector.price) {
                let count = self
                    .price_counts
                    .entry(current_type)
                    .or_default()
                    .entry(price.per_kwh)
                    .or_default();
                *count = count.saturating_add_signed(increment);
            }
        }
    }
}

fn get_cell_key(lat: f64, lon: f64) -> CellKey {
    (
        (lat * CELLS_PER_DEGREE).floor() as i16,
        (lon * CELLS_PER_DEGREE).floor() as i16,
    )
}
