//! Alerts for drivers near a point that became available.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::sending::{Alert, send_alerts};
use super::{LIMIT_PERIOD, POSITION_LIFETIME};
use crate::i18n::Language;
use crate::state::AppState;
use crate::stations::ConnectorType;

const MAX_ALERTS_PER_PERIOD: i64 = 6;
const USERS_PER_TRANSACTION: usize = 100;

pub async fn send_radius_alerts(state: &AppState, point_ids: &[Uuid]) -> anyhow::Result<()> {
    let now = state.clock.now();
    let point_ids = &select_open_points(state, point_ids, now).await?;
    let due_alerts = list_due_alerts(&state.pool, point_ids, None, now).await?;
    let user_ids = due_alerts
        .iter()
        .map(|alert| alert.user_id)
        .sorted()
        .dedup()
        .collect_vec();

    for user_ids in user_ids.chunks(USERS_PER_TRANSACTION) {
        // Other jobs alert the same users, so the limits are checked again under a lock.
        let mut transaction = state.pool.begin().await?;
        sqlx::query!(
            "SELECT user_id FROM alert_settings WHERE user_id = ANY($1) ORDER BY user_id FOR UPDATE",
            user_ids,
        )
        .fetch_all(&mut *transaction)
        .await?;
        let alerts = list_due_alerts(&mut *transaction, point_ids, Some(user_ids), now).await?;
        send_alerts(state, &mut transaction, &alerts).await?;
        sqlx::query!(
            "UPDATE alert_settings SET is_at_limit = true WHERE user_id IN (
                 SELECT user_id FROM sent_alerts WHERE user_id = ANY($1) AND NOT is_for_watch AND sent_at > $2
                 GROUP BY user_id HAVING count(*) >= $3
             ) AND NOT is_at_limit",
            user_ids,
            now - LIMIT_PERIOD,
            MAX_ALERTS_PER_PERIOD,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
    }
    Ok(())
}

/// Returns those of `point_ids` whose station is not outside its opening hours.
async fn select_open_points(
    state: &AppState,
    point_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let points = sqlx::query!(
        "SELECT id, station_id FROM charge_points WHERE id = ANY($1)",
        point_ids
    )
    .fetch_all(&state.pool)
    .await?;
    let index = state.stations.read_index();
    let open_points = points.into_iter().filter(|point| {
        let station = index.get_station(point.station_id);
        station.is_none_or(|station| station.schedule.is_open_at(now))
    });
    Ok(open_points.map(|point| point.id).collect())
}

/// Returns the drivers whose oldest counted alert has expired to the fan-out.
pub async fn reset_expired_limits(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE alert_settings SET is_at_limit = false WHERE user_id IN (
             SELECT user_id FROM alert_settings AS settings
             WHERE is_at_limit AND (
                 SELECT count(*) FROM sent_alerts
                 WHERE user_id = settings.user_id AND NOT is_for_watch AND sent_at > $1
             ) < $2
             FOR UPDATE SKIP LOCKED
         )",
        now - LIMIT_PERIOD,
        MAX_ALERTS_PER_PERIOD,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the alerts that the limits allow, for `user_ids` or else all users. When a user has too
/// few left, the nearest stations are chosen.
async fn list_due_alerts(
    executor: impl PgExecutor<'_>,
    point_ids: &[Uuid],
    user_ids: Option<&[Uuid]>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Alert>> {
    sqlx::query_as!(
        Alert,
        r#"WITH matches AS (
               SELECT DISTINCT ON (user_id, stations.id) user_id, stations.id AS station_id,
                   stations.name, connector_type, power_kw, distance_m
               FROM visible_connectors AS connectors
               JOIN stations ON stations.id = connectors.station_id
               JOIN alert_settings AS settings ON enabled AND NOT is_at_limit AND position_updated_at > $3
                   AND create_search_box(settings.lat, settings.lon, radius_km * 1000)
                       && box(point(stations.lon, stations.lat)),
               get_distance_m(settings.lat, settings.lon, stations.lat, stations.lon) AS distance_m
               WHERE charge_point_id = ANY($1) AND status = 'available'
                   AND ($2::uuid[] IS NULL OR user_id = ANY($2))
                   AND distance_m <= radius_km * 1000
                   AND (connector_types = '{}' OR connector_type = ANY(connector_types))
               ORDER BY user_id, stations.id, power_kw DESC NULLS LAST
           ), ranked AS (
               SELECT matches.*,
                   sent.radius_count + row_number() OVER (PARTITION BY user_id ORDER BY distance_m) AS ordinal
               FROM matches, LATERAL (
                   SELECT count(*) FILTER (WHERE NOT is_for_watch) AS radius_count,
                       coalesce(array_agg(station_id), '{}') AS station_ids
                   FROM sent_alerts WHERE sent_alerts.user_id = matches.user_id AND sent_at > $4
               ) AS sent
               WHERE station_id <> ALL(sent.station_ids)
           )
           SELECT user_id AS "user_id!", station_id AS "station_id!", name AS "station_name!",
               connector_type AS "connector_type: ConnectorType", power_kw, distance_m,
               language AS "language: Language"
           FROM ranked JOIN users ON users.id = user_id
           WHERE ordinal <= $5 AND deletion_requested_at IS NULL
               AND NOT EXISTS (
                   SELECT FROM sessions
                   WHERE sessions.user_id = users.id AND state IN ('pending', 'charging', 'stopping')
               )"#,
        point_ids,
        user_ids,
        now - POSITION_LIFETIME,
        now - LIMIT_PERIOD,
        MAX_ALERTS_PER_PERIOD,
    )
    .fetch_all(executor)
    .await
}
