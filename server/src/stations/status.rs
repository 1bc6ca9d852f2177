//! Writes the live status of charge points and the readings of the cars that occupy them.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::PointStatus;
use super::events::{PointStatusChange, StationEvent, publish_status_changes};
use crate::alerts::{FreedPoint, enqueue_fan_out};
use crate::notifications::publish;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct StatusUpdate {
    pub point_id: Uuid,
    pub status: PointStatus,
    /// An update older than the stored status is ignored.
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug)]
pub struct CarReading {
    pub soc_pct: f64,
    pub power_kw: Option<f64>,
    pub read_at: DateTime<Utc>,
}

/// Applies live `updates` in order, and returns the ids of those points that exist and are listed.
pub async fn update_statuses(
    connection: &mut PgConnection,
    updates: &[StatusUpdate],
    now: DateTime<Utc>,
) -> sqlx::Result<HashSet<Uuid>> {
    apply_status_updates(connection, updates, true, now).await
}

/// Only updates with `is_live` cause free-station alerts.
pub(super) async fn apply_status_updates(
    connection: &mut PgConnection,
    updates: &[StatusUpdate],
    is_live: bool,
    now: DateTime<Utc>,
) -> sqlx::Result<HashSet<Uuid>> {
    let mut listed_ids = HashSet::new();
    let mut changes = Vec::new();
    let mut freed_points = Vec::new();
    for round in split_into_rounds(updates) {
        let rows = sqlx::query!(
            r#"WITH input AS (
                   SELECT * FROM unnest($1::uuid[], $2::point_status[], $3::timestamptz[]) AS input (id, status, updated_at)
               ), locked AS (
                   SELECT input.*, point.status <> input.status AS has_changed, point.status = 'unknown' AS was_unknown
                   FROM input JOIN charge_points AS point USING (id)
                   WHERE coalesce(point.status_updated_at <= input.updated_at, true)
                       AND (point.status, point.status_updated_at) IS DISTINCT FROM (input.status, input.updated_at)
                   ORDER BY id FOR NO KEY UPDATE OF point
               ), updated AS (
                   UPDATE charge_points SET status = locked.status, status_updated_at = locked.updated_at
                   FROM locked WHERE charge_points.id = locked.id
               ), cleared AS (
                   DELETE FROM car_readings USING locked WHERE charge_point_id = locked.id AND locked.status <> 'occupied'
               )
               SELECT
                   point.id AS "id!", stations.primary_id AS "primary_id!",
                   input.status AS "status!: PointStatus", input.updated_at,
                   coalesce(locked.has_changed AND NOT point.is_duplicate, false) AS "is_visible_change!",
                   coalesce(locked.was_unknown, false) AS "was_unknown!"
               FROM input
               JOIN charge_points AS point USING (id)
               LEFT JOIN locked USING (id)
               JOIN stations ON stations.id = point.station_id
               WHERE point.is_listed AND stations.is_listed"#,
            &round.iter().map(|update| update.point_id).collect_vec(),
            round.iter().map(|update| update.status).collect_vec() as _,
            // A timestamp in the future would block every later update.
            &round.iter().map(|update| update.updated_at.min(now)).collect_vec(),
        )
        .fetch_all(&mut *connection)
        .await?;
        listed_ids.extend(rows.iter().map(|row| row.id));
        for row in rows.iter().filter(|row| row.is_visible_change) {
            changes.push(PointStatusChange {
                station_id: row.primary_id,
                charge_point_id: row.id,
                status: row.status,
                status_updated_at: row.updated_at,
            });
            if is_live && row.status == PointStatus::Available {
                freed_points.push(FreedPoint {
                    id: row.id,
                    was_unknown: row.was_unknown,
                });
            }
        }
    }
    enqueue_fan_out(connection, &freed_points, now).await?;
    publish_status_changes(connection, &changes).await?;
    Ok(listed_ids)
}

/// One statement can change a row only once, so the nth update of each point goes into the nth round.
fn split_into_rounds(updates: &[StatusUpdate]) -> Vec<Vec<&StatusUpdate>> {
    let mut rounds: Vec<Vec<&StatusUpdate>> = Vec::new();
    let mut update_counts: HashMap<Uuid, usize> = HashMap::new();
    for update in updates {
        let count = update_counts.entry(update.point_id).or_default();
        if *count == rounds.len() {
            rounds.push(Vec::new());
        }
        rounds[*count].push(update);
        *count += 1;
    }
    rounds
}

/// Returns the stored status of the listed points of a source's own station record.
pub async fn list_point_statuses(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
) -> sqlx::Result<Vec<StatusUpdate>> {
    sqlx::query_as!(
        StatusUpdate,
        r#"SELECT id AS point_id, status AS "status: PointStatus", status_updated_at AS "updated_at!"
           FROM charge_points WHERE station_id = $1 AND is_listed AND status_updated_at IS NOT NULL"#,
        station_id,
    )
    .fetch_all(executor)
    .await
}

/// Keeps the timestamps, so that the statuses of a later pull apply again.
pub async fn mark_source_unknown(
    connection: &mut PgConnection,
    source_id: Uuid,
) -> sqlx::Result<()> {
    let changes = sqlx::query_as!(
        PointStatusChange,
        r#"UPDATE charge_points AS point SET status = 'unknown'
           FROM stations
           WHERE stations.id = point.station_id AND stations.source_id = $1 AND point.status <> 'unknown'
           RETURNING stations.primary_id AS station_id, point.id AS charge_point_id,
               point.status AS "status: PointStatus", point.status_updated_at"#,
        source_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_status_changes(connection, &changes).await
}

/// Ignores a state of charge outside 0 to 100, and a reading older than the stored one.
pub async fn record_car_reading(
    connection: &mut PgConnection,
    point_id: Uuid,
    reading: CarReading,
) -> sqlx::Result<()> {
    if !(0.0..=100.0).contains(&reading.soc_pct) {
        return Ok(());
    }
    let station_id = sqlx::query_scalar!(
        r#"WITH point AS (
               SELECT id, station_id FROM visible_charge_points WHERE id = $1
           ), stored AS (
               INSERT INTO car_readings AS old (charge_point_id, soc_pct, power_kw, read_at)
               SELECT id, $2, $3, $4 FROM point
               ON CONFLICT (charge_point_id) DO UPDATE SET soc_pct = $2, power_kw = $3, read_at = $4
               WHERE old.read_at <= $4
               RETURNING 1
           )
           SELECT station_id AS "station_id!" FROM point, stored"#,
        point_id,
        reading.soc_pct,
        reading.power_kw,
        reading.read_at,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match station_id {
        Some(station_id) => publish(connection, &StationEvent::CarReading { station_id }).await,
        None => Ok(()),
    }
}
