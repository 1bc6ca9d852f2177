//! The remaining time of a running session.

use rust_decimal::prelude::ToPrimitive;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::lifecycle::{SessionLimit, SessionState};
use super::store::SessionRecord;
use crate::error::ApiResult;
use crate::stations::CurrentType;
use crate::vehicles::{self, ChargingProfile};

const DEFAULT_TARGET_SOC_PCTS: [i32; 2] = [80, 100];

/// The time until the driver's limit, 80% or 100%, whichever is the next ahead.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionEstimate {
    target_soc_pct: i32,
    remaining_min: i32,
}

/// Returns `None` unless the session is charging with a known power and battery level.
pub async fn estimate_remaining_time(
    pool: &PgPool,
    record: &SessionRecord,
) -> ApiResult<Option<SessionEstimate>> {
    let progress = &record.progress;
    let power_kw = record
        .terms
        .rated_power_kw
        .or(progress.power_kw)
        .and_then(|power| power.to_f64())
        .filter(|power| *power > 0.0);
    let (SessionState::Charging, Some(soc_pct), Some(power_kw)) =
        (progress.state, progress.soc_pct, power_kw)
    else {
        return Ok(None);
    };
    let Some(target_soc_pct) = select_target_soc_pct(progress.limit, soc_pct) else {
        return Ok(None);
    };
    let minutes = load_profile(pool, record).await?.estimate_charge_minutes(
        CurrentType::Dc,
        power_kw,
        soc_pct.into(),
        target_soc_pct.into(),
    );
    Ok(Some(SessionEstimate {
        target_soc_pct,
        remaining_min: minutes.ceil() as i32,
    }))
}

/// Returns the lowest of the driver's thresholds above `soc_pct`, or else the next default.
fn select_target_soc_pct(limit: SessionLimit, soc_pct: i32) -> Option<i32> {
    let is_above_level = |target: &i32| *target > soc_pct;
    [limit.notify_at_soc_pct, limit.stop_at_soc_pct]
        .into_iter()
        .flatten()
        .filter(is_above_level)
        .min()
        .or_else(|| DEFAULT_TARGET_SOC_PCTS.into_iter().find(is_above_level))
}

async fn load_profile(pool: &PgPool, record: &SessionRecord) -> ApiResult<ChargingProfile> {
    let Some((user_id, vehicle_id)) = record.user_id.zip(record.vehicle_id) else {
        return Ok(ChargingProfile::typical());
    };
    let vehicle = vehicles::load_vehicle_specification(pool, user_id, vehicle_id).await?;
    let profile = vehicles::load_charging_profile(pool, &vehicle).await?;
    Ok(profile.unwrap_or_else(ChargingProfile::typical))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn targets_a_stop_limit_below_the_notification_level() {
        let limit = SessionLimit {
            stop_at_soc_pct: Some(70),
            notify_at_soc_pct: Some(90),
            ..SessionLimit::default()
        };

        assert_eq!(select_target_soc_pct(limit, 50), Some(70));
    }

    #[test]
    fn targets_100_percent_from_80_without_a_limit() {
        assert_eq!(
            select_target_soc_pct(SessionLimit::default(), 80),
            Some(100)
        );
    }
}
