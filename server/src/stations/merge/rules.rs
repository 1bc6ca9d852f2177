//! Decides which records describe the same station and which points are duplicates.

use std::collections::HashMap;

use geo_index::kdtree::{KDTreeBuilder, KDTreeIndex};
use itertools::Itertools;
use uuid::Uuid;

use crate::geography::Coordinates;
use crate::stations::{BoundingBox, SourceKind};

const MAX_SITE_DISTANCE_M: f64 = 50.0;
/// Operators reuse the id of a removed point, so an equal id farther away is another point.
pub const MAX_EVSE_DISTANCE_M: f64 = 2_000.0;

pub struct Record {
    pub id: Uuid,
    pub source_id: Uuid,
    pub source_kind: SourceKind,
    pub network_id: Option<Uuid>,
    pub position: Coordinates,
    pub name: String,
    /// The normalised EVSE id of each listed point.
    pub evse_keys: Vec<Option<String>>,
}

impl Record {
    fn has_evse_ids(&self) -> bool {
        self.evse_keys.iter().any(Option::is_some)
    }

    fn get_distance_m(&self, other: &Self) -> f64 {
        self.position.get_distance_km(other.position) * 1000.0
    }
}

#[derive(Clone, Debug, Default, PartialEq)]
pub struct Decision {
    /// The index of the visible record, if this one is merged.
    pub primary_index: Option<usize>,
    /// The indexes in `evse_keys` of the points that another record already has.
    pub duplicate_indexes: Vec<usize>,
}

/// Returns the decision for each of `records`. A record only ever joins one of higher precedence,
/// so the result does not depend on the order of imports.
pub fn decide_merges(
    records: &[Record],
    is_divided: impl Fn(&Record, &Record) -> bool,
) -> Vec<Decision> {
    if records.is_empty() {
        return Vec::new();
    }
    let mut builder = KDTreeBuilder::<f64>::new(records.len() as u32);
    for record in records {
        builder.add(record.position.lon, record.position.lat);
    }
    let tree = builder.finish();

    let order = (0..records.len()).sorted_by_key(|&index| {
        let record = &records[index];
        (
            record.source_kind,
            record.network_id.is_none(),
            record.source_id,
            record.id,
        )
    });
    let mut decisions: Vec<Option<Decision>> = vec![None; records.len()];
    let mut holders_by_key: HashMap<&str, Vec<usize>> = HashMap::new();
    for index in order {
        let record = &records[index];
        let mut decision =
            match_by_evse_id(record, records, &holders_by_key).unwrap_or_else(|| {
                let area = BoundingBox::from_position(record.position.lat, record.position.lon)
                    .expand(MAX_SITE_DISTANCE_M);
                let neighbours = tree
                    .range(area.west, area.south, area.east, area.north)
                    .into_iter()
                    .filter_map(|index| {
                        Some((index as usize, decisions[index as usize].as_ref()?))
                    });
                match_by_position(record, records, neighbours, &is_divided)
            });
        // Join the visible record, not one that is itself merged.
        decision.primary_index = decision.primary_index.map(|target| {
            decisions[target]
                .as_ref()
                .and_then(|target| target.primary_index)
                .unwrap_or(target)
        });
        for key in record.evse_keys.iter().flatten() {
            holders_by_key.entry(key).or_default().push(index);
        }
        decisions[index] = Some(decision);
    }
    decisions.into_iter().flatten().collect()
}

/// Points with an id of their own are added to the station. Those without cannot be told apart
/// from the station's, and count as duplicates.
fn match_by_evse_id(
    record: &Record,
    records: &[Record],
    holders_by_key: &HashMap<&str, Vec<usize>>,
) -> Option<Decision> {
    let find_holder = |key: &String| {
        holders_by_key
            .get(key.as_str())?
            .iter()
            .copied()
            .find(|&index| {
                records[index].source_id != record.source_id
                    && record.get_distance_m(&records[index]) <= MAX_EVSE_DISTANCE_M
            })
    };
    let target = record.evse_keys.iter().flatten().find_map(find_holder)?;
    let duplicate_indexes = record
        .evse_keys
        .iter()
        .positions(|key| key.as_ref().is_none_or(|key| find_holder(key).is_some()))
        .collect();
    Some(Decision {
        primary_index: Some(target),
        duplicate_indexes,
    })
}

/// `neighbours` are the nearby records of higher precedence, with their decisions.
fn match_by_position<'a>(
    record: &Record,
    records: &[Record],
    neighbours: impl Iterator<Item = (usize, &'a Decision)>,
    is_divided: impl Fn(&Record, &Record) -> bool,
) -> Decision {
    let target = neighbours
        .filter(|&(index, decision)| {
            let other = &records[index];
            if other.source_id == record.source_id {
                // A register lists the devices of one site separately. Requiring an unmerged
                // target keeps a street of devices from chaining into one station.
                record.source_kind == SourceKind::Register
                    && record.network_id == other.network_id
                    && decision.primary_index.is_none()
            } else {
                (record.network_id.is_none() || record.network_id == other.network_id)
                    && !(record.has_evse_ids() && other.has_evse_ids())
            }
        })
        .map(|(index, _)| {
            (
                records[index].source_id == record.source_id,
                record.get_distance_m(&records[index]),
                index,
            )
        })
        .filter(|&(_, distance_m, _)| distance_m <= MAX_SITE_DISTANCE_M)
        .sorted_by(|a, b| {
            a.0.cmp(&b.0)
                .then(a.1.total_cmp(&b.1))
                .then(records[a.2].id.cmp(&records[b.2].id))
        })
        .find(|&(_, _, index)| !is_divided(record, &records[index]));

    match target {
        None => Decision::default(),
        Some((is_same_source, _, index)) => Decision {
            primary_index: Some(index),
            duplicate_indexes: if is_same_source {
                Vec::new()
            } else {
                (0..record.evse_keys.len()).collect()
            },
        },
    }
}
