//! The durable job that turns status changes into alerts.

use chrono::{DateTime, TimeDelta, Utc};
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::POSITION_LIFETIME;
use super::radius::send_radius_alerts;
use super::watches::send_watch_alerts;
use crate::jobs;
use crate::state::AppState;

/// After a backlog, an older change is no reason to interrupt a driver who did not ask for it.
const MAX_CHANGE_AGE: TimeDelta = TimeDelta::minutes(10);

#[derive(Serialize, Deserialize)]
pub struct FanOutAlerts {
    watched_point_ids: Vec<Uuid>,
    nearby_point_ids: Vec<Uuid>,
    changed_at: DateTime<Utc>,
}

/// A point that became available.
pub struct FreedPoint {
    pub id: Uuid,
    /// A charger's idle points return from unknown on each reconnection, which alerts only a watch.
    pub was_unknown: bool,
}

/// Queues one job for a batch of points that became available, with the transaction of
/// `connection`. Points that no driver is near or watches cause no job.
pub async fn enqueue_fan_out(
    connection: &mut PgConnection,
    points: &[FreedPoint],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if points.is_empty() {
        return Ok(());
    }
    let point_ids = points.iter().map(|point| point.id).collect_vec();
    let known_points = points.iter().filter(|point| !point.was_unknown);
    let known_point_ids = known_points.map(|point| point.id).collect_vec();
    let job = sqlx::query_as!(
        FanOutAlerts,
        r#"SELECT
               coalesce(array_agg(charge_points.id) FILTER (WHERE EXISTS (
                   SELECT FROM station_watches JOIN stations AS watched ON watched.id = station_watches.station_id
                   WHERE watched.primary_id = stations.primary_id
               )), '{}') AS "watched_point_ids!",
               coalesce(array_agg(charge_points.id) FILTER (WHERE charge_points.id = ANY($4) AND EXISTS (
                   SELECT FROM alert_settings AS settings
                   WHERE enabled AND NOT is_at_limit AND position_updated_at > $2
                       AND create_search_box(settings.lat, settings.lon, radius_km * 1000)
                           && box(point(stations.lon, stations.lat))
               )), '{}') AS "nearby_point_ids!",
               $3::timestamptz AS "changed_at!"
           FROM charge_points JOIN stations ON stations.id = station_id
           WHERE charge_points.id = ANY($1)"#,
        &point_ids,
        now - POSITION_LIFETIME,
        now,
        &known_point_ids,
    )
    .fetch_one(&mut *connection)
    .await?;
    if job.watched_point_ids.is_empty() && job.nearby_point_ids.is_empty() {
        return Ok(());
    }

    // Unchecked query: the job queue creates this function itself, outside the migrations.
    sqlx::query("SELECT FROM graphile_worker.add_job($1, $2::json, priority => $3)")
        .bind(FanOutAlerts::IDENTIFIER)
        .bind(Json(job))
        .bind(i32::from(jobs::ALERT_FAN_OUT_PRIORITY))
        .execute(connection)
        .await?;
    Ok(())
}

impl TaskHandler for FanOutAlerts {
    const IDENTIFIER: &'static str = "fan_out_alerts";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        fan_out_alerts(jobs::get_state(&context), &self).await
    }
}

/// Safe to repeat: each alert commits with the record that prevents a second one.
async fn fan_out_alerts(state: &AppState, job: &FanOutAlerts) -> anyhow::Result<()> {
    if !job.watched_point_ids.is_empty() {
        send_watch_alerts(state, &job.watched_point_ids).await?;
    }
    if state.clock.now() - job.changed_at < MAX_CHANGE_AGE {
        send_radius_alerts(state, &job.nearby_point_ids).await?;
    }
    Ok(())
}
