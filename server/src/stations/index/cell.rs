//! One cell of the index's grid.

use super::entry::Entry;
use crate::stations::BoundingBox;

/// The count, centre and extent of some stations.
#[derive(Clone, Copy)]
pub(super) struct PositionSummary {
    pub station_count: u32,
    pub lat_sum: f64,
    pub lon_sum: f64,
    pub bounds: BoundingBox,
}

impl PositionSummary {
    pub fn from_entry(entry: &Entry) -> Self {
        Self {
            station_count: 1,
            lat_sum: entry.lat,
            lon_sum: entry.lon,
            bounds: BoundingBox::from_position(entry.lat, entry.lon),
        }
    }

    pub fn merge(mut self, other: Self) -> Self {
        self.station_count += other.station_count;
        self.lat_sum += other.lat_sum;
        self.lon_sum += other.lon_sum;
        self.bounds = self.bounds.union(other.bounds);
        self
    }
}

#[derive(Default)]
pub(super) struct Cell {
    pub entries: Vec<Entry>,
    /// Of all `entries`, so that an unfiltered cluster can take them without reading them.
    pub summary: Option<PositionSummary>,
}

impl Cell {
    pub fn push_entry(&mut self, entry: Entry) {
        let added = PositionSummary::from_entry(&entry);
        self.summary = Some(self.summary.map_or(added, |summary| summary.merge(added)));
        self.entries.push(entry);
    }

    /// Moves the last entry to `index`.
    pub fn remove_entry(&mut self, index: usize) -> Entry {
        let entry = self.entries.swap_remove(index);
        let summaries = self.entries.iter().map(PositionSummary::from_entry);
        self.summary = summaries.reduce(PositionSummary::merge);
        entry
    }
}
