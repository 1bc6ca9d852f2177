use std::collections::HashSet;
use std::fmt;

use super::sink::ReadOutcome;
use crate::stations::UpsertOutcome;

#[derive(Debug, PartialEq)]
pub struct RowNote {
    /// The row of a CSV file, or the position in a JSON array, from 1.
    pub row_number: u64,
    pub reason: String,
}

/// The outcome of a station import. The counts are of the source's stations, except `point_count`.
#[derive(Debug, Default)]
pub struct ImportReport {
    pub point_count: usize,
    pub added_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    pub removed_count: usize,
    /// Stations of this source that have joined another, and stations that have joined one of them.
    pub merged_count: usize,
    /// Stations that are not published or have no point in service.
    pub skipped_count: usize,
    pub corrections: Vec<RowNote>,
    pub rejections: Vec<RowNote>,
    pub tariff_rejections: Vec<RowNote>,
}

impl ImportReport {
    /// A station whose id is repeated may have been written twice, and is counted once.
    pub(super) fn new(
        read: ReadOutcome,
        written: &UpsertOutcome,
        dropped_count: usize,
        tariff_rejections: Vec<RowNote>,
    ) -> Self {
        let added_ids: HashSet<_> = written.added_ids.iter().collect();
        let updated_ids: HashSet<_> = written.updated_ids.iter().collect();
        let removed_ids: HashSet<_> = written.removed_ids.iter().collect();
        let mut report = Self {
            removed_count: dropped_count,
            corrections: read.corrections,
            rejections: read.rejections,
            tariff_rejections,
            ..Self::default()
        };
        for (id, row) in &read.stations {
            report.point_count += row.point_count;
            let count = match row.point_count {
                0 if removed_ids.contains(id)
                    && !added_ids.contains(id)
                    && !updated_ids.contains(id) =>
                {
                    &mut report.removed_count
                }
                0 => &mut report.skipped_count,
                _ if added_ids.contains(id) => &mut report.added_count,
                _ if updated_ids.contains(id) => &mut report.updated_count,
                _ => &mut report.unchanged_count,
            };
            *count += 1;
        }
        report
    }
}

impl fmt::Display for ImportReport {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let notes = [
            ("rejected tariff", &self.tariff_rejections),
            ("corrected row", &self.corrections),
            ("rejected row", &self.rejections),
        ];
        for (label, notes) in notes {
            for note in notes {
                writeln!(formatter, "{label} {}: {}", note.row_number, note.reason)?;
            }
        }
        write!(
            formatter,
            "points: {}\nadded: {}\nupdated: {}\nunchanged: {}\nremoved: {}\nmerged: {}\nskipped: {}\ncorrected: {}\nrejected: {}",
            self.point_count,
            self.added_count,
            self.updated_count,
            self.unchanged_count,
            self.removed_count,
            self.merged_count,
            self.skipped_count,
            self.corrections.len(),
            self.rejections.len(),
        )
    }
}
