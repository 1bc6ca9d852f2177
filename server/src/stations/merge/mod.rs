//! Merges the records of different sources that describe one physical station. Merging only marks
//! rows, so a record reappears when the one that it joined is dropped.

mod divided_road;
mod rules;

use std::collections::HashMap;
use std::sync::Arc;

use itertools::Itertools;
use ohmward_routing::RoadGraph;
use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use self::divided_road::is_across_divided_road;
use self::rules::{MAX_EVSE_DISTANCE_M, Record, decide_merges};
use super::{BoundingBox, SourceKind, publish_station_changes};
use crate::database::read_next_row;
use crate::geography::Coordinates;
use crate::venues::update_station_surroundings;

/// The key of the advisory lock that makes merges run one at a time.
const MERGE_LOCK_KEY: i64 = 0x5354_4154_494f_4e53;

/// What the database holds for the record at the same index.
#[derive(Default)]
struct StoredState {
    merged_into_id: Option<Uuid>,
    /// The id and `is_duplicate` of each listed point.
    points: Vec<(Uuid, bool)>,
}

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
    let mut transaction = pool.begin().await?;
    let area = find_extent(&mut transaction, station_ids).await?;
    let outcome = merge_stations(&mut transaction, graph, area).await?;
    publish_station_changes(&mut transaction, &outcome.changed_ids).await?;
    transaction.commit().await?;
    update_station_surroundings(pool, graph, Some(station_ids)).await
}

/// Updates the merges that changes to the stations within `area` can affect.
pub async fn merge_stations(
    connection: &mut PgConnection,
    graph: Option<&Arc<RoadGraph>>,
    area: Option<BoundingBox>,
) -> anyhow::Result<MergeOutcome> {
    let Some(area) = area else {
        return Ok(MergeOutcome::default());
    };
    sqlx::query!("SELECT pg_advisory_xact_lock($1)", MERGE_LOCK_KEY)
        .execute(&mut *connection)
        .await?;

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

/// Includes the stations merged into `station_ids`, which stay behind when their target moves.
pub async fn find_extent(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
) -> sqlx::Result<Option<BoundingBox>> {
    let extent = sqlx::query!(
        "SELECT min(lon) AS west, min(lat) AS south, max(lon) AS east, max(lat) AS north
         FROM stations WHERE id = ANY($1) OR primary_id = ANY($1)",
        station_ids,
    )
    .fetch_one(connection)
    .await?;
    let (Some(west), Some(south), Some(east), Some(north)) =
        (extent.west, extent.south, extent.east, extent.north)
    else {
        return Ok(None);
    };
    Ok(Some(BoundingBox {
        west,
        south,
        east,
        north,
    }))
}

async fn load_records(
    connection: &mut PgConnection,
    area: &BoundingBox,
) -> sqlx::Result<(Vec<Record>, Vec<StoredState>)> {
    let mut records = Vec::new();
    let mut states = Vec::new();
    let mut station_rows = sqlx::query!(
        r#"SELECT station.id, source_id, source.kind AS "kind: SourceKind", network_id, lat, lon, station.name, merged_into_id
           FROM stations AS station JOIN station_sources AS source ON source.id = source_id
           WHERE is_listed AND lat BETWEEN $1 AND $2 AND lon BETWEEN $3 AND $4"#,
        area.south,
        area.north,
        area.west,
        area.east,
    )
    .fetch(&mut *connection);
    while let Some(row) = read_next_row(&mut station_rows).await? {
        states.push(StoredState {
            merged_into_id: row.merged_into_id,
            points: Vec::new(),
        });
        records.push(Record {
            id: row.id,
            source_id: row.source_id,
            source_kind: row.kind,
            network_id: row.network_id,
            position: Coordinates {
                lat: row.lat,
                lon: row.lon,
            },
            name: row.name,
            evse_keys: Vec::new(),
        });
    }
    drop(station_rows);

    let has_one_source = records.iter().map(|record| record.source_id).all_equal();
    let has_merges = states.iter().any(|state| state.merged_into_id.is_some());
    if has_one_source
        && !has_merges
        && records
            .iter()
            .all(|record| record.source_kind != SourceKind::Register)
    {
        // Nothing can be merged, so the points need not be read.
        return Ok(Default::default());
    }

    let indexes: HashMap<Uuid, usize> = records
        .iter()
        .enumerate()
        .map(|(index, record)| (record.id, index))
        .collect();
    let mut point_rows = sqlx::query!(
        "SELECT point.id, station_id, evse_key, is_duplicate
         FROM charge_points AS point JOIN stations AS station ON station.id = station_id
         WHERE point.is_listed AND lat BETWEEN $1 AND $2 AND lon BETWEEN $3 AND $4",
        area.south,
        area.north,
        area.west,
        area.east,
    )
    .fetch(connection);
    while let Some(row) = read_next_row(&mut point_rows).await? {
        if let Some(&index) = indexes.get(&row.station_id) {
            records[index].evse_keys.push(row.evse_key);
            states[index].points.push((row.id, row.is_duplicate));
        }
    }
    Ok((records, states))
}

async fn write_changes(
    connection: &mut PgConnection,
    station_changes: Vec<(Uuid, Option<Uuid>)>,
    point_changes: Vec<(Uuid, bool)>,
) -> sqlx::Result<()> {
    let (station_ids, merged_into_ids): (Vec<_>, Vec<_>) = station_changes.into_iter().unzip();
    sqlx::query!(
        "UPDATE stations SET merged_into_id = input.merged_into_id
         FROM unnest($1::uuid[], $2::uuid[]) AS input (id, merged_into_id) WHERE stations.id = input.id",
        &station_ids,
        merged_into_ids as _,
    )
    .execute(&mut *connection)
    .await?;

    let (point_ids, duplicate_flags): (Vec<_>, Vec<_>) = point_changes.into_iter().unzip();
    sqlx::query!(
        "UPDATE charge_points SET is_duplicate = input.is_duplicate
         FROM unnest($1::uuid[], $2::bool[]) AS input (id, is_duplicate) WHERE charge_points.id = input.id",
        &point_ids,
        &duplicate_flags,
    )
    .execute(connection)
    .await?;
    Ok(())
}
