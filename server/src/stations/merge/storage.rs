//! Reads the records that a merge compares, and writes its marks.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rules::Record;
use crate::database::read_next_row;
use crate::geography::Coordinates;
use crate::stations::{BoundingBox, SourceKind};

/// What the database holds for the record at the same index.
#[derive(Default)]
pub struct StoredState {
    pub merged_into_id: Option<Uuid>,
    /// The id and `is_duplicate` of each listed point.
    pub points: Vec<(Uuid, bool)>,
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

pub async fn load_records(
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

pub async fn write_changes(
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
