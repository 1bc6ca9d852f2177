//! Reduces the stations in a map viewport to a bounded number of pins and clusters.

use std::sync::Arc;

use serde::Serialize;
use utoipa::ToSchema;

use super::entry::Entry;
use super::{IndexedStation, StationIndex};
use crate::stations::{BoundingBox, StationFilters};

/// More pins than this overlap on a phone, so they are clustered.
const MAX_PIN_COUNT: usize = 80;
/// At street level clusters could not be opened by zooming further, so more pins are allowed.
const MAX_STREET_LEVEL_PIN_COUNT: usize = 300;
const STREET_LEVEL_DEGREES: f64 = 0.005;

/// The most cells that fit across a portrait screen. The grid adds a partial cell on each axis.
const MAX_COLUMN_COUNT: f64 = 7.0;
const MAX_ROW_COUNT: f64 = 12.0;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationCluster {
    /// Stays the same while the map is panned at one zoom level.
    pub id: String,
    pub lat: f64,
    pub lon: f64,
    pub station_count: u32,
    /// The extent of the cluster's stations.
    pub bounds: BoundingBox,
}

/// Every matching station is either in `stations` or counted in one of `clusters`.
pub struct Viewport {
    pub stations: Vec<Arc<IndexedStation>>,
    pub clusters: Vec<StationCluster>,
}

/// One axis of a grid that is anchored at 0°, so that panning does not move its cells.
struct GridAxis {
    /// The cell size is 2 to the power of half of this.
    level: i32,
    cells_per_degree: f64,
    first_cell: f64,
    cell_count: usize,
}

impl GridAxis {
    fn new(start: f64, end: f64, max_cell_count: f64) -> Self {
        let level = (((end - start).max(1e-6) / max_cell_count).log2() * 2.0).ceil();
        let cells_per_degree = (-level / 2.0).exp2();
        let first_cell = (start * cells_per_degree).floor();
        let cell_count = (end * cells_per_degree - first_cell) as usize + 1;
        Self {
            level: level as i32,
            cells_per_degree,
            first_cell,
            cell_count,
        }
    }

    fn get_index(&self, degrees: f64) -> usize {
        (degrees * self.cells_per_degree - self.first_cell) as u32 as usize
    }

    fn format_cell(&self, index: usize) -> String {
        format!("{}:{}", self.level, self.first_cell + index as f64)
    }
}

#[derive(Clone)]
struct Cell<'a> {
    first_entry: &'a Entry,
    station_count: u32,
    lat_sum: f64,
    lon_sum: f64,
    bounds: BoundingBox,
}

impl<'a> Cell<'a> {
    fn new(first_entry: &'a Entry) -> Self {
        let bounds = BoundingBox::from_position(first_entry.lat, first_entry.lon);
        Self {
            first_entry,
            station_count: 0,
            lat_sum: 0.0,
            lon_sum: 0.0,
            bounds,
        }
    }

    fn add(&mut self, entry: &Entry) {
        self.station_count += 1;
        self.lat_sum += entry.lat;
        self.lon_sum += entry.lon;
    }

    fn to_cluster(&self, id: String) -> StationCluster {
        let get_mean = |sum: f64| (sum / f64::from(self.station_count) * 1e6).round() / 1e6;
        StationCluster {
            id,
            lat: get_mean(self.lat_sum),
            lon: get_mean(self.lon_sum),
            station_count: self.station_count,
            bounds: self.bounds,
        }
    }
}

impl StationIndex {
    pub(in crate::stations) fn get_viewport(
        &self,
        area: &BoundingBox,
        filters: &StationFilters,
    ) -> Viewport {
        let is_street_level = area.north - area.south <= STREET_LEVEL_DEGREES;
        let max_pin_count = if is_street_level {
            MAX_STREET_LEVEL_PIN_COUNT
        } else {
            MAX_PIN_COUNT
        };
        let columns = GridAxis::new(area.west, area.east, MAX_COLUMN_COUNT);
        let rows = GridAxis::new(area.south, area.north, MAX_ROW_COUNT);

        let mut cells: Vec<Option<Cell>> = vec![None; columns.cell_count * rows.cell_count];
        let mut cell_index = 0;
        let mut first_entries = Vec::with_capacity(max_pin_count + 1);
        self.visit_entries(area, filters, |entry| {
            if first_entries.len() <= max_pin_count {
                first_entries.push(entry);
            }
            // Consecutive entries are close together, so most lie among the previous cell's stations.
            match &mut cells[cell_index] {
                Some(cell) if cell.bounds.contains(entry.lat, entry.lon) => cell.add(entry),
                _ => {
                    cell_index = rows.get_index(entry.lat) * columns.cell_count
                        + columns.get_index(entry.lon);
                    let cell = cells[cell_index].get_or_insert_with(|| Cell::new(entry));
                    cell.bounds.include(entry.lat, entry.lon);
                    cell.add(entry);
                }
            }
        });

        let mut viewport = Viewport {
            stations: Vec::new(),
            clusters: Vec::new(),
        };
        if first_entries.len() <= max_pin_count {
            viewport
                .stations
                .extend(first_entries.iter().map(|entry| entry.station.clone()));
            return viewport;
        }
        for (index, cell) in cells.iter().enumerate() {
            match cell {
                Some(cell) if cell.station_count == 1 => {
                    viewport.stations.push(cell.first_entry.station.clone())
                }
                Some(cell) => {
                    let (row, column) = (index / columns.cell_count, index % columns.cell_count);
                    let id = format!("{}:{}", rows.format_cell(row), columns.format_cell(column));
                    viewport.clusters.push(cell.to_cluster(id));
                }
                None => {}
            }
        }
        viewport
    }
}
