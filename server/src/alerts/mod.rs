//! Free-station alerts: within a radius of the driver, and for a watched station.

mod fan_out;
mod radius;
mod sending;
mod settings;
mod watches;

use chrono::TimeDelta;
use graphile_worker::WorkerOptions;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::fan_out::{FreedPoint, enqueue_fan_out};

use crate::jobs;
use crate::state::AppState;

const POSITION_LIFETIME: TimeDelta = TimeDelta::hours(2);
/// The period of the limits per station and per driver.
const LIMIT_PERIOD: TimeDelta = TimeDelta::hours(1);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            settings::get_alert_settings,
            settings::update_alert_settings
        ))
        .routes(routes!(settings::update_alert_position))
        .routes(routes!(watches::list_station_watches))
        .routes(routes!(watches::watch_station, watches::unwatch_station))
}

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<fan_out::FanOutAlerts>()
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "delete_expired_alert_data",
        "0 * * * * *",
        delete_expired_data,
    )
    .await
}

/// Deletes what says where a driver was as soon as no rule needs it.
pub async fn delete_expired_data(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sqlx::query!(
        "UPDATE alert_settings SET lat = NULL, lon = NULL, position_updated_at = NULL
         WHERE user_id IN (
             SELECT user_id FROM alert_settings WHERE position_updated_at <= $1 FOR UPDATE SKIP LOCKED
         )",
        now - POSITION_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    sqlx::query!("DELETE FROM station_watches WHERE expires_at <= $1", now)
        .execute(&state.pool)
        .await?;
    sqlx::query!(
        "DELETE FROM sent_alerts WHERE sent_at <= $1",
        now - LIMIT_PERIOD
    )
    .execute(&state.pool)
    .await?;
    Ok(radius::reset_expired_limits(&state.pool, now).await?)
}
