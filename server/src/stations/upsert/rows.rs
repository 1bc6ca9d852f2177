//! The statements that insert or update the rows of stations, points and connectors.
//!
//! The children of a station that was just inserted cannot exist, so their inserts skip the conflict
//! check, which takes a quarter of the time. `unnest` stands in the select lists, where it yields
//! rows directly; in `FROM` it would first copy each array into a temporary table.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::stations::networks::insert_networks;
use crate::stations::{
    ConnectorType, CurrentType, PointStatus, SourceConnector, SourcePoint, SourceStation,
    find_time_zone, get_display_name, normalize_evse_id,
};

/// A record with its derived id and the id of its parent row.
pub struct Row<'a, T> {
    pub id: Uuid,
    pub parent_id: Uuid,
    pub record: &'a T,
}

/// Lists the children of `parents`. Of two children with the same id, the first is kept.
pub fn list_children<'a, P, C>(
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

pub fn collect_ids<T>(rows: &[Row<T>]) -> Vec<Uuid> {
    rows.iter().map(|row| row.id).collect()
}

fn collect_parent_ids<T>(rows: &[Row<T>]) -> Vec<Uuid> {
    rows.iter().map(|row| row.parent_id).collect()
}

fn collect_column<'a, T, V>(rows: &[Row<'a, T>], get_value: impl Fn(&'a T) -> V) -> Vec<V> {
    rows.iter().map(|row| get_value(row.record)).collect()
}

pub struct WrittenStation {
    pub id: Uuid,
    pub is_inserted: bool,
}

/// Returns the stations that were inserted or changed.
pub async fn upsert_station_rows(
    connection: &mut PgConnection,
    source_id: Uuid,
    rows: &[Row<'_, SourceStation>],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<WrittenStation>> {
    let operators = collect_column(rows, |station| station.operator.as_deref());
    let network_ids = insert_networks(connection, &operators).await?;
    // `xmax` is 0 in a row that the statement inserted, and not in one that it updated.
    sqlx::query_as!(
        WrittenStation,
        r#"INSERT INTO stations AS old (
             id, party, reference, name, operator, network_id, address, postal_code, city, country_code,
             time_zone, lat, lon, opening_hours, on_highway, host_name, facilities, source_id, updated_at
         )
         SELECT
             unnest($1::uuid[]), unnest($2::text[]), unnest($3::text[]), unnest($4::text[]), unnest($5::text[]),
             unnest($6::uuid[]), unnest($7::text[]), unnest($8::text[]), unnest($9::text[]), unnest($10::text[]),
             unnest($11::text[]), unnest($12::float8[]), unnest($13::float8[]), unnest($14::text[]),
             unnest($15::bool[]), unnest($16::text[]), string_to_array(unnest($17::text[]), ','), $19,
             unnest($18::timestamptz[])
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
         RETURNING id, xmax = 0 AS "is_inserted!""#,
        &collect_ids(rows),
        collect_column(rows, |station| station.party.as_str()) as _,
        collect_column(rows, |station| station.reference.as_str()) as _,
        collect_column(rows, get_display_name) as _,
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
        &collect_column(rows, |station| station.get_update_time(now)),
        source_id,
    )
    .fetch_all(connection)
    .await
}

struct PointColumns<'a> {
    ids: Vec<Uuid>,
    station_ids: Vec<Uuid>,
    references: Vec<&'a str>,
    evse_ids: Vec<Option<&'a str>>,
    evse_keys: Vec<Option<String>>,
    labels: Vec<Option<&'a str>>,
    listed_flags: Vec<bool>,
    statuses: Vec<PointStatus>,
    status_times: Vec<Option<DateTime<Utc>>>,
}

impl<'a> PointColumns<'a> {
    fn new(rows: &[Row<'a, SourcePoint>], now: DateTime<Utc>) -> Self {
        Self {
            ids: collect_ids(rows),
            station_ids: collect_parent_ids(rows),
            references: collect_column(rows, |point| point.reference.as_str()),
            evse_ids: collect_column(rows, |point| point.evse_id.as_deref()),
            evse_keys: collect_column(rows, |point| {
                point.evse_id.as_deref().and_then(normalize_evse_id)
            }),
            labels: collect_column(rows, |point| point.label.as_deref()),
            listed_flags: collect_column(rows, SourcePoint::is_visible),
            statuses: collect_column(rows, |point| point.status),
            status_times: collect_column(rows, |point| {
                point.status_updated_at.map(|time| time.min(now))
            }),
        }
    }
}

pub async fn insert_point_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourcePoint>],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let columns = PointColumns::new(rows, now);
    sqlx::query!(
        "INSERT INTO charge_points (
             id, station_id, reference, evse_id, evse_key, label, is_listed, status, status_updated_at
         )
         SELECT
             unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::text[]), unnest($4::text[]), unnest($5::text[]),
             unnest($6::text[]), unnest($7::bool[]), unnest($8::point_status[]), unnest($9::timestamptz[])",
        columns.ids as _,
        columns.station_ids as _,
        columns.references as _,
        columns.evse_ids as _,
        columns.evse_keys as _,
        columns.labels as _,
        columns.listed_flags as _,
        columns.statuses as _,
        columns.status_times as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the station ids of the points that were inserted or changed. A status that has a
/// timestamp is left to `apply_status_updates`.
pub async fn upsert_point_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourcePoint>],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let columns = PointColumns::new(rows, now);
    sqlx::query_scalar!(
        "INSERT INTO charge_points AS old (
             id, station_id, reference, evse_id, evse_key, label, is_listed, status, status_updated_at
         )
         SELECT
             unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::text[]), unnest($4::text[]), unnest($5::text[]),
             unnest($6::text[]), unnest($7::bool[]), unnest($8::point_status[]), unnest($9::timestamptz[])
         ON CONFLICT (id) DO UPDATE SET
             reference = excluded.reference, evse_id = excluded.evse_id, evse_key = excluded.evse_key,
             label = excluded.label, is_listed = excluded.is_listed,
             status = CASE WHEN coalesce(old.status_updated_at, excluded.status_updated_at) IS NULL
                 THEN excluded.status ELSE old.status END
         WHERE (old.reference, old.evse_id, old.label, old.is_listed)
             IS DISTINCT FROM (excluded.reference, excluded.evse_id, excluded.label, excluded.is_listed)
             OR (old.status <> excluded.status AND coalesce(old.status_updated_at, excluded.status_updated_at) IS NULL)
         RETURNING station_id",
        columns.ids as _,
        columns.station_ids as _,
        columns.references as _,
        columns.evse_ids as _,
        columns.evse_keys as _,
        columns.labels as _,
        columns.listed_flags as _,
        columns.statuses as _,
        columns.status_times as _,
    )
    .fetch_all(connection)
    .await
}

struct ConnectorColumns<'a> {
    ids: Vec<Uuid>,
    point_ids: Vec<Uuid>,
    references: Vec<&'a str>,
    connector_types: Vec<Option<ConnectorType>>,
    current_types: Vec<Option<CurrentType>>,
    powers_kw: Vec<Option<f64>>,
    tariffs_per_kwh: Vec<Option<Decimal>>,
    tariffs_per_min: Vec<Option<Decimal>>,
}

impl<'a> ConnectorColumns<'a> {
    fn new(rows: &[Row<'a, SourceConnector>]) -> Self {
        Self {
            ids: collect_ids(rows),
            point_ids: collect_parent_ids(rows),
            references: collect_column(rows, |connector| connector.reference.as_str()),
            connector_types: collect_column(rows, |connector| connector.connector_type),
            current_types: collect_column(rows, |connector| connector.current_type),
            powers_kw: collect_column(rows, |connector| connector.power_kw),
            tariffs_per_kwh: collect_column(rows, |connector| {
                connector.price.map(|price| price.per_kwh)
            }),
            tariffs_per_min: collect_column(rows, |connector| {
                connector.price.map(|price| price.per_min)
            }),
        }
    }
}

pub async fn insert_connector_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourceConnector>],
) -> sqlx::Result<()> {
    let columns = ConnectorColumns::new(rows);
    sqlx::query!(
        "INSERT INTO connectors (
             id, charge_point_id, reference, connector_type, current_type, power_kw, tariff_per_kwh, tariff_per_min
         )
         SELECT
             unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::text[]), unnest($4::connector_type[]),
             unnest($5::current_type[]), unnest($6::float8[]), unnest($7::numeric[]), unnest($8::numeric[])",
        columns.ids as _,
        columns.point_ids as _,
        columns.references as _,
        columns.connector_types as _,
        columns.current_types as _,
        columns.powers_kw as _,
        columns.tariffs_per_kwh as _,
        columns.tariffs_per_min as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the point ids of the connectors that were inserted or changed.
pub async fn upsert_connector_rows(
    connection: &mut PgConnection,
    rows: &[Row<'_, SourceConnector>],
) -> sqlx::Result<Vec<Uuid>> {
    let columns = ConnectorColumns::new(rows);
    sqlx::query_scalar!(
        "INSERT INTO connectors AS old (
             id, charge_point_id, reference, connector_type, current_type, power_kw, tariff_per_kwh, tariff_per_min
         )
         SELECT
             unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::text[]), unnest($4::connector_type[]),
             unnest($5::current_type[]), unnest($6::float8[]), unnest($7::numeric[]), unnest($8::numeric[])
         ON CONFLICT (id) DO UPDATE SET
             reference = excluded.reference, connector_type = excluded.connector_type,
             current_type = excluded.current_type, power_kw = excluded.power_kw,
             tariff_per_kwh = excluded.tariff_per_kwh, tariff_per_min = excluded.tariff_per_min
         WHERE old IS DISTINCT FROM excluded
         RETURNING charge_point_id",
        columns.ids as _,
        columns.point_ids as _,
        columns.references as _,
        columns.connector_types as _,
        columns.current_types as _,
        columns.powers_kw as _,
        columns.tariffs_per_kwh as _,
        columns.tariffs_per_min as _,
    )
    .fetch_all(connection)
    .await
}
