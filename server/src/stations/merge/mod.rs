//! Merges the records of different sources that describe one physical station. Merging only marks
//! rows, so a record reappears when the one that it joined is dropped.

mod divided_road;
mod rules;
mod storage;

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use itertools::Itertools;
use ohmward_routing::RoadGraph;
use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use self::divided_road::is_across_divided_road;
use self::rules::{MAX_EVSE_DISTANCE_M, Record, decide_merges};
pub use self::storage::find_extent;
use self::storage::{StoredState, load_records, write_changes};
use super::{BoundingBox, publish_station_changes};
use crate::database::{AdvisoryLock, acquire_lock, try_acquire_lock};
use crate::venues::update_station_surroundings;

const RETRY_DELAY: Duration = Duration::from_millis(500);
const LOCK_POLL_INTERVAL: Duration = Duration::from_millis(20);

#[derive(Default)]
pub struct MergeOutcome {
    pub changed_ids: Vec<Uuid>,
    /// By source: its stations in the area that have joined another, and those that have joined them.
    pub merged_counts: HashMap<Uuid, usize>,
}

struct MergeChanges {
    /// The id and new `merged_into_id` of each station that changes.
    stations: Vec<(Uuid, Option<Uuid>)>,
    /// The id and new `is_duplicate` of each point that changes.
    points: Vec<(Uuid, bool)>,
    outcome: MergeOutcome,
}

/// Derives what depends on other data, after changes to `station_ids` have been committed.
pub async fn update_merges_and_surroundings(
    pool: &PgPool,
    graph: Option<&Arc<RoadGraph>>,
    station_ids: &[Uuid],
) -> anyhow::Result<()> {
    while let Err(error) = try_update_merges(pool, graph, station_ids).await {
        if !is_lock_timeout(&error) {
            return Err(error);
        }
        tracing::info!("a merge waits for an import or another merge");
        tokio::time::sleep(RETRY_DELAY).await;
    }
    update_station_surroundings(pool, graph, Some(station_ids)).await
}

/// An import locks its rows before it takes the merge lock, so this transaction times out rather
/// than wait for one of them while it holds that lock.
async fn try_update_merges(
    pool: &PgPool,
    graph: Option<&Arc<RoadGraph>>,
    station_ids: &[Uuid],
) -> anyhow::Result<()> {
    let mut transaction = pool
        .begin_with("BEGIN; SET LOCAL lock_timeout = '100ms'")
        .await?;
    let Some(area) = find_extent(&mut transaction, station_ids).await? else {
        return Ok(transaction.commit().await?);
    };
    acquire_lock(&mut transaction, AdvisoryLock::Merge).await?;
    let outcome = write_merges(&mut transaction, graph, area).await?;
    publish_station_changes(&mut transaction, &outcome.changed_ids).await?;
    Ok(transaction.commit().await?)
}

fn is_lock_timeout(error: &anyhow::Error) -> bool {
    const LOCK_NOT_AVAILABLE: &str = "55P03";
    matches!(
        error.downcast_ref(),
        Some(sqlx::Error::Database(cause)) if cause.code().as_deref() == Some(LOCK_NOT_AVAILABLE)
    )
}

/// Updates the merges within `area`, in the transaction of an import that has locked its rows.
pub async fn merge_stations(
    connection: &mut PgConnection,
    graph: Option<&Arc<RoadGraph>>,
    area: Option<BoundingBox>,
) -> anyhow::Result<MergeOutcome> {
    let Some(area) = area else {
        return Ok(MergeOutcome::default());
    };
    // The holder may be waiting for one of those rows. Waiting for it in PostgreSQL would form a
    // deadlock, which could abort the import.
    while !try_acquire_lock(connection, AdvisoryLock::Merge).await? {
        tokio::time::sleep(LOCK_POLL_INTERVAL).await;
    }
    write_merges(connection, graph, area).await
}

/// Updates the merges that changes to the stations within `area` can affect. Needs the merge lock.
async fn write_merges(
    connection: &mut PgConnection,
    graph: Option<&Arc<RoadGraph>>,
    area: BoundingBox,
) -> anyhow::Result<MergeOutcome> {
    // The records in the outer margin are read only as targets of those inside.
    let area = area.expand(MAX_EVSE_DISTANCE_M);
    let (records, states) = load_records(connection, &area.expand(MAX_EVSE_DISTANCE_M)).await?;
    let graph = graph.cloned();
    let changes =
        spawn_blocking(move || find_changes(&records, &states, &area, graph.as_deref())).await?;
    write_changes(connection, changes.stations, changes.points).await?;
    Ok(changes.outcome)
}

/// Compares the merges that the rules give within `area` with the stored ones.
fn find_changes(
    records: &[Record],
    states: &[StoredState],
    area: &BoundingBox,
    graph: Option<&RoadGraph>,
) -> MergeChanges {
    let decisions = decide_merges(records, |a, b| is_across_divided_road(graph, a, b));

    let mut station_changes = Vec::new();
    let mut point_changes = Vec::new();
    let mut changed_ids = Vec::new();
    let mut merged_counts = HashMap::new();
    for ((record, state), decision) in records.iter().zip(states).zip(&decisions) {
        if !area.contains(record.position.lat, record.position.lon) {
            continue;
        }
        if let Some(index) = decision.primary_index {
            for source_id in [record.source_id, records[index].source_id]
                .into_iter()
                .dedup()
            {
                *merged_counts.entry(source_id).or_default() += 1;
            }
        }
        let merged_into_id = decision.primary_index.map(|index| records[index].id);
        if merged_into_id != state.merged_into_id {
            station_changes.push((record.id, merged_into_id));
            changed_ids.extend(
                [Some(record.id), state.merged_into_id]
                    .into_iter()
                    .flatten(),
            );
        }
        for (index, &(point_id, was_duplicate)) in state.points.iter().enumerate() {
            if decision.duplicate_indexes.contains(&index) != was_duplicate {
                point_changes.push((point_id, !was_duplicate));
                changed_ids.push(record.id);
            }
        }
    }
    MergeChanges {
        stations: station_changes,
        points: point_changes,
        outcome: MergeOutcome {
            changed_ids: changed_ids.into_iter().unique().collect(),
            merged_counts,
        },
    }
}
