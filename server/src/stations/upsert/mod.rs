//! Writes the records of a source. Rows that are unchanged are not rewritten.

mod rows;

use std::collections::{BTreeMap, HashMap, HashSet};

use chrono::{DateTime, Utc};
use itertools::{Either, Itertools};
use sqlx::PgConnection;
use uuid::Uuid;

use self::rows::{
    Row, collect_ids, insert_connector_rows, insert_point_rows, list_children,
    upsert_connector_rows, upsert_point_rows, upsert_station_rows,
};
use super::events::publish_station_changes;
use super::status::{StatusUpdate, apply_status_updates};
use super::{
    Source, SourceConnector, SourceKind, SourcePoint, SourceStation, derive_connector_id,
    derive_point_id,
};

/// The ids of the stations by what an upsert did to them. A change of status is no update.
#[derive(Debug, Default)]
pub struct UpsertOutcome {
    /// The records that are older than the stored ones, and were ignored.
    pub outdated_ids: Vec<Uuid>,
    pub added_ids: Vec<Uuid>,
    pub updated_ids: Vec<Uuid>,
    pub removed_ids: Vec<Uuid>,
}

impl UpsertOutcome {
    pub fn extend(&mut self, other: Self) {
        self.outdated_ids.extend(other.outdated_ids);
        self.added_ids.extend(other.added_ids);
        self.updated_ids.extend(other.updated_ids);
        self.removed_ids.extend(other.removed_ids);
    }
}

/// Adds or replaces `stations`, leaves the source's other stations alone, and notifies all instances.
pub async fn upsert_stations(
    connection: &mut PgConnection,
    source: &Source,
    stations: &[SourceStation],
    now: DateTime<Utc>,
) -> sqlx::Result<UpsertOutcome> {
    let outcome = write_stations(connection, source, stations, now).await?;
    let changed_ids = [
        &outcome.added_ids[..],
        &outcome.updated_ids,
        &outcome.removed_ids,
    ]
    .concat();
    publish_station_changes(connection, &changed_ids).await?;
    Ok(outcome)
}

/// Like [`upsert_stations`], for a caller that publishes the changes of many batches at once.
pub async fn write_stations(
    connection: &mut PgConnection,
    source: &Source,
    stations: &[SourceStation],
    now: DateTime<Utc>,
) -> sqlx::Result<UpsertOutcome> {
    insert_source(connection, source).await?;
    let stations_by_id: BTreeMap<Uuid, &SourceStation> = stations
        .iter()
        .map(|station| (station.derive_id(source.id), station))
        .collect();
    let revised_ids = stations_by_id
        .iter()
        .filter_map(|(&id, record)| record.revised_at.map(|_| id));
    let stored_times: HashMap<Uuid, DateTime<Utc>> = sqlx::query!(
        "SELECT id, updated_at FROM stations WHERE id = ANY($1) AND is_listed",
        &revised_ids.collect_vec(),
    )
    .map(|row| (row.id, row.updated_at))
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .collect();
    let (current, outdated): (Vec<_>, Vec<_>) = stations_by_id
        .into_iter()
        .map(|(id, record)| Row {
            id,
            parent_id: source.id,
            record,
        })
        .partition(|row| row.record.revised_at >= stored_times.get(&row.id).copied());
    let (stations, unlisted): (Vec<_>, Vec<_>) =
        current.into_iter().partition(|row| row.record.is_listed());

    let written = upsert_station_rows(connection, source.id, &stations, now).await?;
    let (added_ids, mut updated_ids): (Vec<_>, Vec<_>) = written.iter().partition_map(|station| {
        if station.is_inserted {
            Either::Left(station.id)
        } else {
            Either::Right(station.id)
        }
    });
    let added_id_set: HashSet<&Uuid> = added_ids.iter().collect();
    let (added, existing): (Vec<_>, Vec<_>) = stations
        .into_iter()
        .partition(|row| added_id_set.contains(&row.id));

    if !added.is_empty() {
        let (points, connectors) = list_points_and_connectors(&added);
        insert_point_rows(connection, &points, now).await?;
        insert_connector_rows(connection, &connectors).await?;
    }
    if !existing.is_empty() {
        updated_ids.extend(update_children(connection, source, &existing, now).await?);
        updated_ids = updated_ids.into_iter().unique().collect();
        set_update_times(connection, &existing, &updated_ids, now).await?;
    }
    let removed_ids = unlist_stations(connection, &collect_ids(&unlisted)).await?;
    Ok(UpsertOutcome {
        outdated_ids: collect_ids(&outdated),
        added_ids,
        updated_ids,
        removed_ids,
    })
}

fn list_points_and_connectors<'a>(
    stations: &[Row<'a, SourceStation>],
) -> (Vec<Row<'a, SourcePoint>>, Vec<Row<'a, SourceConnector>>) {
    let points = list_children(
        stations,
        |station| &station.points,
        |id, point| derive_point_id(id, &point.reference),
    );
    let connectors = list_children(
        &points,
        |point| &point.connectors,
        |id, connector| derive_connector_id(id, &connector.reference),
    );
    (points, connectors)
}

/// Updates the points and connectors of existing `stations`. Returns the ids of the stations that
/// changed in more than a status, with repetitions.
async fn update_children(
    connection: &mut PgConnection,
    source: &Source,
    stations: &[Row<'_, SourceStation>],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let (points, connectors) = list_points_and_connectors(stations);
    let mut changed_ids = upsert_point_rows(connection, &points, now).await?;
    let changed_point_ids = upsert_connector_rows(connection, &connectors).await?;
    let station_ids_by_point: HashMap<Uuid, Uuid> =
        points.iter().map(|row| (row.id, row.parent_id)).collect();
    changed_ids.extend(
        changed_point_ids
            .iter()
            .map(|point_id| station_ids_by_point[point_id]),
    );
    changed_ids.extend(
        remove_dropped_children(connection, &collect_ids(stations), &points, &connectors).await?,
    );

    let updates = points
        .iter()
        .filter_map(|row| {
            Some(StatusUpdate {
                point_id: row.id,
                status: row.record.status,
                updated_at: row.record.status_updated_at?,
            })
        })
        .collect_vec();
    let is_live = matches!(source.kind, SourceKind::OwnPlatform | SourceKind::Partner);
    apply_status_updates(connection, &updates, is_live, now).await?;
    Ok(changed_ids)
}

/// Hides the stations and returns the ids of those that were listed.
pub async fn remove_stations(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let removed_ids = unlist_stations(connection, station_ids).await?;
    publish_station_changes(connection, &removed_ids).await?;
    Ok(removed_ids)
}

/// Hides every station of the source except `station_ids`, and returns the ids of those it hid.
pub async fn retain_stations(
    connection: &mut PgConnection,
    source_id: Uuid,
    station_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let mut dropped_ids = sqlx::query_scalar!(
        "SELECT id FROM stations WHERE source_id = $1 AND is_listed",
        source_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let retained_ids: HashSet<&Uuid> = station_ids.iter().collect();
    dropped_ids.retain(|id| !retained_ids.contains(id));
    remove_stations(connection, &dropped_ids).await
}

/// Covers the stations of which only a point or a connector changed. `rows` is in id order.
async fn set_update_times(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourceStation>],
    station_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let indexes = station_ids
        .iter()
        .filter_map(|id| rows.binary_search_by_key(id, |row| row.id).ok());
    let (ids, times): (Vec<_>, Vec<_>) = indexes
        .map(|index| (rows[index].id, rows[index].record.get_update_time(now)))
        .unzip();
    sqlx::query!(
        "UPDATE stations SET updated_at = input.time FROM unnest($1::uuid[], $2::timestamptz[]) AS input (id, time)
         WHERE stations.id = input.id AND updated_at <> input.time",
        &ids,
        &times,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn unlist_stations(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE stations SET is_listed = false WHERE id = ANY($1) AND is_listed RETURNING id",
        station_ids,
    )
    .fetch_all(connection)
    .await
}

async fn insert_source(connection: &mut PgConnection, source: &Source) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO station_sources (id, name, kind) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        source.id,
        source.name,
        source.kind as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Unlists the points and deletes the connectors of `station_ids` that the source no longer has.
/// Returns the ids of the affected stations.
async fn remove_dropped_children(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
    points: &[Row<'_, SourcePoint>],
    connectors: &[Row<'_, SourceConnector>],
) -> sqlx::Result<Vec<Uuid>> {
    let stored = sqlx::query!(
        "SELECT charge_points.station_id, connectors.charge_point_id, connectors.id
         FROM charge_points JOIN connectors ON connectors.charge_point_id = charge_points.id
         WHERE charge_points.station_id = ANY($1)",
        station_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let point_ids: HashSet<Uuid> = points.iter().map(|row| row.id).collect();
    let connector_ids: HashSet<Uuid> = connectors.iter().map(|row| row.id).collect();
    let dropped = stored
        .iter()
        .filter(|row| !connector_ids.contains(&row.id))
        .collect_vec();
    if dropped.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query!(
        "WITH unlisted AS (UPDATE charge_points SET is_listed = false WHERE id = ANY($1))
         DELETE FROM connectors WHERE id = ANY($2)",
        &dropped
            .iter()
            .map(|row| row.charge_point_id)
            .filter(|id| !point_ids.contains(id))
            .collect_vec(),
        &dropped.iter().map(|row| row.id).collect_vec(),
    )
    .execute(connection)
    .await?;
    Ok(dropped.iter().map(|row| row.station_id).collect())
}
