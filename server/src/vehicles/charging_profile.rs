//! How fast a car charges.

use garde::Validate;
use ohmward_routing::planner::{ChargeTimes, ChargingCurve};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::stations::{ConnectorType, CurrentType};

const TYPICAL_BATTERY_KWH: f64 = 65.0;
const TYPICAL_AC_POWER_KW: f64 = 11.0;
/// Peak DC power per kWh of battery, assumed when neither the catalogue nor the driver gives one.
const TYPICAL_C_RATE: f64 = 2.0;

/// The figures of a car that planning needs.
#[derive(Debug, Clone, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleSpecification {
    /// The catalogue model whose charging curve applies.
    #[garde(skip)]
    pub model_id: Option<Uuid>,
    /// Usable capacity.
    #[garde(range(min = 5.0, max = 300.0))]
    #[schema(minimum = 5, maximum = 300)]
    pub battery_kwh: f64,
    #[garde(range(min = 5.0, max = 60.0))]
    #[schema(minimum = 5, maximum = 60)]
    pub consumption_kwh_per_100km: f64,
    #[garde(length(min = 1, max = 5))]
    #[schema(min_items = 1, max_items = 5)]
    pub connector_types: Vec<ConnectorType>,
    /// Scales a generic charging curve when the catalogue has none for this car.
    #[garde(range(min = 10.0, max = 1000.0))]
    #[schema(minimum = 10, maximum = 1000)]
    pub max_dc_power_kw: Option<f64>,
}

#[derive(Debug, Clone)]
pub struct ChargingProfile {
    battery_kwh: f64,
    ac_curve: ChargingCurve,
    dc_curve: ChargingCurve,
}

impl ChargingProfile {
    /// The profile assumed for guests and for drivers without a vehicle.
    pub fn typical() -> Self {
        Self::new(TYPICAL_BATTERY_KWH, None, None, None)
    }

    fn new(
        battery_kwh: f64,
        max_ac_power_kw: Option<f64>,
        max_dc_power_kw: Option<f64>,
        dc_curve: Option<Json<ChargingCurve>>,
    ) -> Self {
        let peak_power_kw = max_dc_power_kw.unwrap_or(battery_kwh * TYPICAL_C_RATE);
        Self {
            battery_kwh,
            ac_curve: ChargingCurve::constant(max_ac_power_kw.unwrap_or(TYPICAL_AC_POWER_KW)),
            dc_curve: dc_curve.map_or_else(|| ChargingCurve::generic(peak_power_kw), |json| json.0),
        }
    }

    /// Charge times along the car's curve, capped at the connector's `power_kw`.
    pub fn create_charge_times(&self, current_type: CurrentType, power_kw: f64) -> ChargeTimes {
        ChargeTimes::new(self.battery_kwh, self.get_curve(current_type), power_kw)
    }

    pub fn get_peak_power_kw(&self, current_type: CurrentType) -> f64 {
        self.get_curve(current_type).get_peak_power_kw()
    }

    fn get_curve(&self, current_type: CurrentType) -> &ChargingCurve {
        match current_type {
            CurrentType::Ac => &self.ac_curve,
            CurrentType::Dc => &self.dc_curve,
        }
    }

    pub fn estimate_charge_minutes(
        &self,
        current_type: CurrentType,
        power_kw: f64,
        from_soc_pct: f64,
        to_soc_pct: f64,
    ) -> f64 {
        self.create_charge_times(current_type, power_kw)
            .get_minutes(from_soc_pct, to_soc_pct)
    }
}

/// Returns the profile of the user's default vehicle, or `None` if the user has no vehicle.
pub async fn get_default_charging_profile(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<ChargingProfile>> {
    let row = sqlx::query!(
        r#"SELECT vehicle.battery_kwh, vehicle.max_dc_power_kw,
                  model.max_ac_power_kw AS "max_ac_power_kw?",
                  model.dc_charging_curve AS "dc_curve?: Json<ChargingCurve>"
           FROM vehicles vehicle LEFT JOIN vehicle_models model ON model.id = vehicle.model_id
           WHERE vehicle.user_id = $1 AND vehicle.is_default"#,
        user_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| {
        ChargingProfile::new(
            row.battery_kwh,
            row.max_ac_power_kw,
            row.max_dc_power_kw,
            row.dc_curve,
        )
    }))
}

/// Returns `None` if the catalogue has no model with `vehicle.model_id`.
pub async fn load_charging_profile(
    executor: impl PgExecutor<'_>,
    vehicle: &VehicleSpecification,
) -> sqlx::Result<Option<ChargingProfile>> {
    let create_profile = |max_ac_power_kw, dc_curve| {
        ChargingProfile::new(
            vehicle.battery_kwh,
            max_ac_power_kw,
            vehicle.max_dc_power_kw,
            dc_curve,
        )
    };
    let Some(model_id) = vehicle.model_id else {
        return Ok(Some(create_profile(None, None)));
    };
    let model = sqlx::query!(
        r#"SELECT max_ac_power_kw, dc_charging_curve AS "dc_curve: Json<ChargingCurve>"
           FROM vehicle_models WHERE id = $1"#,
        model_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(model.map(|model| create_profile(Some(model.max_ac_power_kw), model.dc_curve)))
}
