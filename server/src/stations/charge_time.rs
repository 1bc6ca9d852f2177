//! Charge time estimates for the station detail.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::charge_points::{ChargePoint, Connector};
use super::{CarReading, ConnectorType, CurrentType, PointStatus};
use crate::vehicles::{ChargingProfile, get_default_charging_profile};

const DEFAULT_FROM_SOC_PCT: u32 = 20;
const TO_SOC_PCT: u32 = 80;
/// A car that draws less is pausing, so its power says nothing about the rest of its charge.
const MIN_CHARGING_POWER_KW: f64 = 5.0;

/// A charge at the fastest connector in service that fits the car.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpectedCharge {
    minutes: u32,
    from_soc_pct: u32,
    to_soc_pct: u32,
    /// False when the estimate is for a typical car, because the driver has saved none.
    is_for_own_vehicle: bool,
}

/// Returns `None` when no connector of known power fits the user's default vehicle.
pub(super) async fn estimate_charge(
    connection: &mut PgConnection,
    user_id: Option<Uuid>,
    points: &[ChargePoint],
    from_soc_pct: Option<u32>,
) -> sqlx::Result<Option<ExpectedCharge>> {
    let vehicle = match user_id {
        Some(user_id) => load_default_vehicle(connection, user_id).await?,
        None => None,
    };
    let is_for_own_vehicle = vehicle.is_some();
    let (profile, connector_types) = vehicle.unzip();
    let profile = profile.unwrap_or_else(ChargingProfile::typical);
    let from_soc_pct = from_soc_pct.unwrap_or(DEFAULT_FROM_SOC_PCT);

    let minutes = points
        .iter()
        .filter(|point| point.status != PointStatus::OutOfService)
        .flat_map(|point| &point.connectors)
        .filter(|connector| {
            connector_types.as_ref().is_none_or(|types| {
                connector
                    .connector_type
                    .is_some_and(|value| types.contains(&value))
            })
        })
        .filter_map(|connector| Some((connector.current_type?, connector.power_kw?)))
        .unique_by(|&(current_type, power_kw)| (current_type, power_kw.to_bits()))
        .map(|(current_type, power_kw)| {
            profile.estimate_charge_minutes(
                current_type,
                power_kw,
                from_soc_pct.into(),
                TO_SOC_PCT.into(),
            )
        })
        .reduce(f64::min);
    Ok(minutes.map(|minutes| ExpectedCharge {
        minutes: (minutes.round() as u32).max(1),
        from_soc_pct,
        to_soc_pct: TO_SOC_PCT,
        is_for_own_vehicle,
    }))
}

async fn load_default_vehicle(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<(ChargingProfile, Vec<ConnectorType>)>> {
    let connector_types = sqlx::query_scalar!(
        r#"SELECT connector_types AS "connector_types: Vec<ConnectorType>" FROM vehicles WHERE user_id = $1 AND is_default"#,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    Ok(get_default_charging_profile(connection, user_id)
        .await?
        .zip(connector_types))
}

/// Estimates when the car at a DC point reaches 80%. The car is unknown, so it counts as a typical
/// one that never draws more than it does now.
pub(super) fn estimate_done_at(
    reading: CarReading,
    connectors: &[Connector],
) -> Option<DateTime<Utc>> {
    let connector = connectors
        .iter()
        .find(|connector| connector.current_type == Some(CurrentType::Dc))?;
    let power_kw = reading
        .power_kw
        .filter(|power_kw| *power_kw >= MIN_CHARGING_POWER_KW)
        .or(connector.power_kw)?;
    let to_soc_pct = f64::from(TO_SOC_PCT);
    if reading.soc_pct >= to_soc_pct {
        return None;
    }
    let minutes = ChargingProfile::typical().estimate_charge_minutes(
        CurrentType::Dc,
        power_kw,
        reading.soc_pct,
        to_soc_pct,
    );
    reading
        .read_at
        .checked_add_signed(TimeDelta::try_seconds((minutes * 60.0).round() as i64)?)
}
