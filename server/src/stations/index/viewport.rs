//! Reduces the stations in a map viewport to a bounded number of pins and clusters.

use std::sync::Arc;

use serde::Serialize;
use utoipa::ToSchema;

use super::cell::PositionSummary;
use super::entry::Entry;
use super::{CELLS_PER_DEGREE, IndexedStation, StationIndex};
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
    /// The cell size is about 2 to the power of half of this.
    level: i32,
    cells_per_degree: f64,
    first_cell: f64,
    cell_count: usize,
}

impl GridAxis {
    fn new(start: f64, end: f64, max_cell_count: f64) -> Self {
        let level = (((end - start).max(1e-6) / max_cell_count).log2() * 2.0).ceil();
        let cells_per_degree = 1.0 / align_with_index_cells((level / 2.0).exp2());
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
        format!("{}:{}", self.level, self.first_cell as i64 + index as i64)
    }
}

/// Rounds a large size up to whole cells of the index, which a cluster can add without reading them.
fn align_with_index_cells(size_degrees: f64) -> f64 {
    let index_cell_count = size_degrees * CELLS_PER_DEGREE;
    if index_cell_count < 2.0 {
        size_degrees
    } else {
        index_cell_count.ceil() / CELLS_PER_DEGREE
    }
}

/// The stations of one cell of the cluster grid.
#[derive(Clone, Copy)]
struct Group<'a> {
    first_entry: &'a Entry,
    summary: PositionSummary,
}

struct ClusterGrid<'a> {
    columns: GridAxis,
    rows: GridAxis,
    groups: Vec<Option<Group<'a>>>,
    last_index: usize,
}

impl<'a> ClusterGrid<'a> {
    fn new(area: &BoundingBox) -> Self {
        let columns = GridAxis::new(area.west, area.east, MAX_COLUMN_COUNT);
        let rows = GridAxis::new(area.south, area.north, MAX_ROW_COUNT);
        let groups = vec![None; columns.cell_count * rows.cell_count];
        Self {
            columns,
            rows,
            groups,
            last_index: 0,
        }
    }

    fn get_index(&self, lat: f64, lon: f64) -> usize {
        self.rows.get_index(lat) * self.columns.cell_count + self.columns.get_index(lon)
    }

    /// Whether all of `bounds`, which lies within the grid, belongs to one group.
    fn is_within_one_group(&self, bounds: &BoundingBox) -> bool {
        self.get_index(bounds.south, bounds.west) == self.get_index(bounds.north, bounds.east)
    }

    fn add_entry(&mut self, entry: &'a Entry) {
        // Consecutive entries are close together, so most lie among the last group's stations.
        match &mut self.groups[self.last_index] {
            Some(Group { summary, .. }) if summary.bounds.contains(entry.lat, entry.lon) => {
                summary.station_count += 1;
                summary.lat_sum += entry.lat;
                summary.lon_sum += entry.lon;
            }
            _ => self.add_stations(entry, PositionSummary::from_entry(entry)),
        }
    }

    /// Adds the stations of `summary` to the group of `entry`, which is one of them.
    fn add_stations(&mut self, entry: &'a Entry, summary: PositionSummary) {
        self.last_index = self.get_index(summary.bounds.south, summary.bounds.west);
        match &mut self.groups[self.last_index] {
            Some(group) => group.summary = group.summary.merge(summary),
            empty => {
                *empty = Some(Group {
                    first_entry: entry,
                    summary,
                })
            }
        }
    }

    fn to_viewport(&self) -> Viewport {
        let mut viewport = Viewport {
            stations: Vec::new(),
            clusters: Vec::new(),
        };
        for (index, group) in self.groups.iter().enumerate() {
            match group {
                Some(group) if group.summary.station_count == 1 => {
                    viewport.stations.push(group.first_entry.station.clone())
                }
                Some(group) => viewport
                    .clusters
                    .push(self.create_cluster(index, &group.summary)),
                None => {}
            }
        }
        viewport
    }

    fn create_cluster(&self, index: usize, summary: &PositionSummary) -> StationCluster {
        let column_count = self.columns.cell_count;
        let get_mean = |sum: f64| (sum / f64::from(summary.station_count) * 1e6).round() / 1e6;
        StationCluster {
            id: format!(
                "{}:{}",
                self.rows.format_cell(index / column_count),
                self.columns.format_cell(index % column_count)
            ),
            lat: get_mean(summary.lat_sum),
            lon: get_mean(summary.lon_sum),
            station_count: summary.station_count,
            bounds: summary.bounds,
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
        let filter = self.create_filter(filters);
        let is_unfiltered = *filters == StationFilters::default();

        let mut grid = ClusterGrid::new(area);
        let mut first_entries = Vec::with_capacity(max_pin_count + 1);
        for cell in self.iter_cells(area) {
            if let Some(summary) = cell.summary
                && is_unfiltered
                && first_entries.len() > max_pin_count
                && area.contains_box(&summary.bounds)
                && grid.is_within_one_group(&summary.bounds)
            {
                grid.add_stations(&cell.entries[0], summary);
                continue;
            }
            for entry in &cell.entries {
                if area.contains(entry.lat, entry.lon) && filter.matches(entry) {
                    if first_entries.len() <= max_pin_count {
                        first_entries.push(entry);
                    }
                    grid.add_entry(entry);
                }
            }
        }

        if first_entries.len() > max_pin_count {
            return grid.to_viewport();
        }
        Viewport {
            stations: first_entries
                .iter()
                .map(|entry| entry.station.clone())
                .collect(),
            clusters: Vec::new(),
        }
    }
}
