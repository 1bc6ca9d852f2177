//! Collects the stations that a format reader produces, and passes them on in batches.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Utc};
use tokio::sync::mpsc;
use uuid::Uuid;

use super::report::RowNote;
use crate::stations::{
    BoundingBox, SourceStation, VerifiedPosition, derive_station_id, verify_position,
};
use crate::venues::StationSite;

/// A batch is written in id order, so a larger one visits each index page less often.
const BATCH_POINT_COUNT: usize = 30_000;

#[derive(Default)]
pub struct Batch {
    pub stations: Vec<SourceStation>,
    /// The sites of the listed `stations`, by id.
    pub sites: BTreeMap<Uuid, StationSite>,
}

/// What a reader found besides the stations themselves.
#[derive(Default)]
pub struct ReadOutcome {
    pub stations: HashMap<Uuid, StationRow>,
    /// The area of the listed stations.
    pub extent: Option<BoundingBox>,
    pub corrections: Vec<RowNote>,
    pub rejections: Vec<RowNote>,
    /// The stations of rejected rows, which stay as they are stored.
    pub retained_ids: Vec<Uuid>,
    /// Such a file may have been cut within its last cell.
    pub lacks_final_line_break: bool,
}

/// The row that describes a station.
pub struct StationRow {
    number: u64,
    revised_at: Option<DateTime<Utc>>,
    /// 0 for a station that is not listed.
    pub point_count: usize,
}

pub struct StationSink {
    source_id: Uuid,
    sender: mpsc::Sender<Batch>,
    batch: Batch,
    batch_point_count: usize,
    outcome: ReadOutcome,
}

impl StationSink {
    pub fn new(source_id: Uuid, sender: mpsc::Sender<Batch>) -> Self {
        Self {
            source_id,
            sender,
            batch: Batch::default(),
            batch_point_count: 0,
            outcome: ReadOutcome::default(),
        }
    }

    /// False once the database writer has failed, which makes further reading pointless.
    pub fn is_open(&self) -> bool {
        !self.sender.is_closed()
    }

    /// Of two stations with one id, keeps the one revised later, or else the first.
    pub fn add_station(&mut self, row_number: u64, station: SourceStation) -> Result<(), String> {
        let id = station.derive_id(self.source_id);
        if let Some(earlier) = self.outcome.stations.get(&id) {
            let format_reason = |kept_row_number| {
                format!("id repeats row {kept_row_number}: {:?}", station.reference)
            };
            if earlier.revised_at >= station.revised_at {
                return Err(format_reason(earlier.number));
            }
            self.reject_row(earlier.number, format_reason(row_number));
        }
        let point_count = station
            .points
            .iter()
            .filter(|point| station.is_published && point.is_visible())
            .count();
        self.outcome.stations.insert(
            id,
            StationRow {
                number: row_number,
                revised_at: station.revised_at,
                point_count,
            },
        );
        self.add_to_batch(id, station);
        Ok(())
    }

    fn add_to_batch(&mut self, id: Uuid, station: SourceStation) {
        if station.is_listed() {
            let position = BoundingBox::from_position(station.lat, station.lon);
            self.outcome.extent = Some(self.outcome.extent.unwrap_or(position).union(position));
            self.batch.sites.insert(id, StationSite::new(id, &station));
        } else {
            // The batch may hold an earlier revision that was listed.
            self.batch.sites.remove(&id);
        }
        self.batch_point_count += station.points.len().max(1);
        self.batch.stations.push(station);
        if self.batch_point_count >= BATCH_POINT_COUNT {
            self.send_batch();
        }
    }

    /// Verifies a row's position and reports a correction.
    pub fn verify_position(
        &mut self,
        row_number: u64,
        lat: f64,
        lon: f64,
        country: &str,
    ) -> Result<VerifiedPosition, String> {
        let position = verify_position(lat, lon, country)?;
        if position.was_swapped {
            self.report_swap(row_number, position.lat, position.lon);
        }
        Ok(position)
    }

    pub fn report_swap(&mut self, row_number: u64, lat: f64, lon: f64) {
        let reason = format!("latitude and longitude were swapped: now {lat}, {lon}");
        self.outcome
            .corrections
            .push(RowNote { row_number, reason });
    }

    pub fn reject_row(&mut self, row_number: u64, reason: String) {
        self.outcome.rejections.push(RowNote { row_number, reason });
    }

    /// Keeps the stored version of a station whose row is rejected.
    pub fn retain_station(&mut self, party: &str, reference: &str) {
        let id = derive_station_id(self.source_id, party, reference);
        self.outcome.retained_ids.push(id);
    }

    pub fn report_missing_final_line_break(&mut self) {
        self.outcome.lacks_final_line_break = true;
    }

    pub fn finish(mut self) -> ReadOutcome {
        self.send_batch();
        self.outcome.rejections.sort_by_key(|note| note.row_number);
        self.outcome
    }

    fn send_batch(&mut self) {
        self.batch_point_count = 0;
        // Sending fails only when the writer has failed, and the writer reports its own error.
        self.sender
            .blocking_send(std::mem::take(&mut self.batch))
            .ok();
    }
}
