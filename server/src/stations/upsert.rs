//! Writes the records of a source. Rows that are unchanged are not rewritten.

use std::collections::{BTreeMap, HashMap, HashSet};

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::events::publish_station_changes;
use super::networks::insert_networks;
use super::source::normalize_evse_id;
use super::status::{StatusUpdate, apply_status_updates};
use super::{
    Source, SourceConnector, SourceKind, SourcePoint, SourceStation, derive_connector_id,
    derive_point_id, find_time_zone,
};

/// The ids of the stations that an upsert changed, not counting changes of status.
#[derive(Debug, Default)]
pub struct UpsertOutcome {
    pub added_ids: Vec<Uuid>,
    pub updated_ids: Vec<Uuid>,
    pub removed_ids: Vec<Uuid>,
}

/// A record with its derived id and the id of its parent row.
struct Row<'a, T> {
    id: Uuid,
    parent_id: Uuid,
    record: &'a T,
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
    let (stations, unlisted): (Vec<_>, Vec<_>) = stations_by_id
        .into_iter()
        .map(|(id, record)| Row {
            id,
            parent_id: source.id,
            record,
        })
        .partition(|row| row.record.is_listed());
    let points = list_children(
        &stations,
        |station| &station.points,
        |id, point| derive_point_id(id, &point.reference),
    );
    let connectors = list_children(
        &points,
        |point| &point.connectors,
        |id, connector| derive_connector_id(id, &connector.reference),
    );

    let existing_ids: HashSet<Uuid> = sqlx::query_scalar!(
        "SELECT id FROM stations WHERE id = ANY($1)",
        &collect_ids(&stations)
    )
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .collect();

    let mut changed_ids = write_station_rows(connection, source.id, &stations, now).await?;
    changed_ids.extend(write_point_rows(connection, &points, now).await?);
    let changed_point_ids = write_connector_rows(connection, &connectors).await?;
    let station_ids_by_point: HashMap<Uuid, Uuid> =
        points.iter().map(|row| (row.id, row.parent_id)).collect();
    changed_ids.extend(
        changed_point_ids
            .iter()
            .map(|point_id| station_ids_by_point[point_id]),
    );

    if !existing_ids.is_empty() {
        let station_ids = existing_ids.iter().copied().collect_vec();
        changed_ids
            .extend(remove_dropped_children(connection, &station_ids, &points, &connectors).await?);
        let updates = points
            .iter()
            .filter(|row| existing_ids.contains(&row.parent_id))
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
    }

    let (updated_ids, added_ids): (Vec<_>, Vec<_>) = changed_ids
        .into_iter()
        .unique()
        .partition(|id| existing_ids.contains(id));
    sqlx::query!(
        "UPDATE stations SET updated_at = $2 WHERE id = ANY($1) AND updated_at <> $2",
        &updated_ids,
        now
    )
    .execute(&mut *connection)
    .await?;
    let removed_ids = unlist_stations(connection, &collect_ids(&unlisted)).await?;
    Ok(UpsertOutcome {
        added_ids,
        updated_ids,
        removed_ids,
    })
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
    let dropped_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM stations WHERE source_id = $1 AND is_listed EXCEPT SELECT unnest($2::uuid[])"#,
        source_id,
        station_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    remove_stations(connection, &dropped_ids).await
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

/// Lists the children of `parents`. Of two children with the same id, the first is kept.
fn list_children<'a, P, C>(
    parents: &[Row<'a, P>],
    get_children: impl Fn(&'a P) -> &'a Vec<C>,
    derive_id: impl Fn(Uuid, &C) -> Uuid,
) -> Vec<Row<'a, C>> {
    let mut rows = Vec::new();
    for parent in parents {
        for record in get_children(parent.record) {
            rows.push(Row {
                id: derive_id(parent.id, record),
                parent_id: parent.id,
                record,
            });
        }
    }
    rows.sort_by_key(|row| row.id);
    rows.dedup_by_key(|row| row.id);
    rows
}

fn collect_ids<T>(rows: &[Row<T>]) -> Vec<Uuid> {
    rows.iter().map(|row| row.id).collect()
}

fn collect_parent_ids<T>(rows: &[Row<T>]) -> Vec<Uuid> {
    rows.iter().map(|row| row.parent_id).collect()
}

fn collect_column<'a, T, V>(rows: &[Row<'a, T>], get_value: impl Fn(&'a T) -> V) -> Vec<V> {
    rows.iter().map(|row| get_value(row.record)).collect()
}

/// Returns the ids of the stations that were inserted or changed.
async fn write_station_rows(
    connection: &mut PgConnection,
    source_id: Uuid,
    rows: &[Row<'_, SourceStation>],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let operators = collect_column(rows, |station| station.operator.as_deref());
    let network_ids = insert_networks(connection, &operators).await?;
    sqlx::query_scalar!(
        "INSERT INTO stations AS old (
             id, party, reference, name, operator, network_id, address, postal_code, city, country_code,
             time_zone, lat, lon, opening_hours, on_highway, host_name, facilities, source_id, updated_at
         )
         SELECT
             id, party, reference, name, operator, network_id, address, postal_code, city, country_code,
             time_zone, lat, lon, opening_hours, on_highway, host_name, string_to_array(facilities, ','), $18, $19
         FROM unnest(
             $1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[], $6::uuid[], $7::text[], $8::text[],
             $9::text[], $10::text[], $11::text[], $12::float8[], $13::float8[], $14::text[], $15::bool[],
             $16::text[], $17::text[]
         ) AS input (
             id, party, reference, name, operator, network_id, address, postal_code, city, country_code,
             time_zone, lat, lon, opening_hours, on_highway, host_name, facilities
         )
         ON CONFLICT (id) DO UPDATE SET
             party = excluded.party, reference = excluded.reference, name = excluded.name,
             operator = excluded.operator, network_id = excluded.network_id, address = excluded.address,
             postal_code = excluded.postal_code, city = excluded.city, country_code = excluded.country_code,
             time_zone = excluded.time_zone, lat = excluded.lat, lon = excluded.lon,
             opening_hours = excluded.opening_hours, on_highway = excluded.on_highway,
             host_name = excluded.host_name, facilities = excluded.facilities, is_listed = true,
             updated_at = excluded.updated_at
         WHERE (
             old.party, old.reference, old.name, old.operator, old.address, old.postal_code, old.city,
             old.country_code, old.lat, old.lon, old.opening_hours, old.on_highway, old.host_name,
             old.facilities, old.is_listed
         ) IS DISTINCT FROM (
             excluded.party, excluded.reference, excluded.name, excluded.operator, excluded.address,
             excluded.postal_code, excluded.city, excluded.country_code, excluded.lat, excluded.lon,
             excluded.opening_hours, excluded.on_highway, excluded.host_name, excluded.facilities, true
         )
         RETURNING id",
        &collect_ids(rows),
        collect_column(rows, |station| station.party.as_str()) as _,
        collect_column(rows, |station| station.reference.as_str()) as _,
        collect_column(rows, SourceStation::get_display_name) as _,
        operators as _,
        network_ids as _,
        collect_column(rows, |station| station.address.as_str()) as _,
        collect_column(rows, |station| station.postal_code.as_deref()) as _,
        collect_column(rows, |station| station.city.as_deref()) as _,
        collect_column(rows, |station| station.country_code.as_str()) as _,
        collect_column(rows, |station| find_time_zone(station.lat, station.lon)) as _,
        &collect_column(rows, |station| station.lat),
        &collect_column(rows, |station| station.lon),
        collect_column(rows, |station| station.opening_hours.as_deref()) as _,
        &collect_column(rows, |station| station.on_highway),
        collect_column(rows, |station| station.host_name.as_deref()) as _,
        &collect_column(rows, |station| station.facilities.join(",")),
        source_id,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Returns the station ids of the points that were inserted or changed. A status that has a
/// timestamp is left to `apply_status_updates`.
async fn write_point_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourcePoint>],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO charge_points AS old (
             id, station_id, reference, evse_id, evse_key, label, is_listed, status, status_updated_at
         )
         SELECT * FROM unnest(
             $1::uuid[], $2::uuid[], $3::text[], $4::text[], $5::text[], $6::text[], $7::bool[],
             $8::point_status[], $9::timestamptz[]
         )
         ON CONFLICT (id) DO UPDATE SET
             reference = excluded.reference, evse_id = excluded.evse_id, evse_key = excluded.evse_key,
             label = excluded.label, is_listed = excluded.is_listed,
             status = CASE WHEN coalesce(old.status_updated_at, excluded.status_updated_at) IS NULL
                 THEN excluded.status ELSE old.status END
         WHERE (old.reference, old.evse_id, old.label, old.is_listed)
             IS DISTINCT FROM (excluded.reference, excluded.evse_id, excluded.label, excluded.is_listed)
             OR (old.status <> excluded.status AND coalesce(old.status_updated_at, excluded.status_updated_at) IS NULL)
         RETURNING station_id",
        &collect_ids(rows),
        &collect_parent_ids(rows),
        collect_column(rows, |point| point.reference.as_str()) as _,
        collect_column(rows, |point| point.evse_id.as_deref()) as _,
        collect_column(rows, |point| point.evse_id.as_deref().and_then(normalize_evse_id)) as _,
        collect_column(rows, |point| point.label.as_deref()) as _,
        &collect_column(rows, SourcePoint::is_visible),
        collect_column(rows, |point| point.status) as _,
        collect_column(rows, |point| point.status_updated_at.map(|time| time.min(now))) as _,
    )
    .fetch_all(connection)
    .await
}

/// Returns the point ids of the connectors that were inserted or changed.
async fn write_connector_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourceConnector>],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO connectors AS old (
             id, charge_point_id, reference, connector_type, current_type, power_kw, tariff_per_kwh, tariff_per_min
         )
         SELECT * FROM unnest(
             $1::uuid[], $2::uuid[], $3::text[], $4::connector_type[], $5::current_type[], $6::float8[],
             $7::numeric[], $8::numeric[]
         )
         ON CONFLICT (id) DO UPDATE SET
             reference = excluded.reference, connector_type = excluded.connector_type,
             current_type = excluded.current_type, power_kw = excluded.power_kw,
             tariff_per_kwh = excluded.tariff_per_kwh, tariff_per_min = excluded.tariff_per_min
         WHERE old IS DISTINCT FROM excluded
         RETURNING charge_point_id",
        &collect_ids(rows),
        &collect_parent_ids(rows),
        collect_column(rows, |connector| connector.reference.as_str()) as _,
        collect_column(rows, |connector| connector.connector_type) as _,
        collect_column(rows, |connector| connector.current_type) as _,
        collect_column(rows, |connector| connector.power_kw) as _,
        collect_column(rows, |connector| connector.price.map(|price| price.per_kwh)) as _,
        collect_column(rows, |connector| connector.price.map(|price| price.per_min)) as _,
    )
    .fetch_all(connection)
    .await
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
