//! Everything that one planning request depends on, loaded before the computation starts.

use std::cell::RefCell;
use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use ohmward_routing::planner::{ChargeTimes, Plan};
use ohmward_routing::{Avoid, RoadGraph};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::request::RouteRequest;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::stations::{ConnectorType, CurrentType};
use crate::subscriptions::{self, Discounts};
use crate::vehicles::{self, ChargingProfile, VehicleSpecification};

pub struct Trip {
    pub state: AppState,
    pub graph: Arc<RoadGraph>,
    pub request: RouteRequest,
    pub vehicle: VehicleSpecification,
    pub profile: ChargingProfile,
    pub discounts: Discounts,
    pub departure_at: DateTime<Utc>,
    /// Median prices per kWh as (AC, DC). `None` when no station has a known price.
    median_prices: Option<(Decimal, Decimal)>,
    /// By current type and the bits of the power. Thousands of stations share a few dozen entries.
    charge_times: RefCell<HashMap<(CurrentType, u64), ChargeTimes>>,
}

impl Trip {
    pub async fn load(
        state: &AppState,
        user_id: Option<Uuid>,
        request: RouteRequest,
    ) -> ApiResult<Self> {
        let departure_at = state.clock.now();
        let vehicle = load_vehicle(state, user_id, &request).await?;
        let profile = vehicles::load_charging_profile(&state.pool, &vehicle)
            .await?
            .ok_or_else(|| vehicles::create_unknown_model_error("vehicle.modelId"))?;
        let discounts = subscriptions::get_discounts(&state.pool, user_id, departure_at).await?;
        let [ac_price, dc_price] = [CurrentType::Ac, CurrentType::Dc].map(|current_type| {
            state
                .stations
                .read_index()
                .get_median_price_per_kwh(current_type)
        });

        Ok(Self {
            state: state.clone(),
            graph: state.road_network.get_graph()?,
            request,
            vehicle,
            profile,
            discounts,
            departure_at,
            median_prices: ac_price.or(dc_price).zip(dc_price.or(ac_price)),
            charge_times: RefCell::default(),
        })
    }

    pub fn get_avoid(&self) -> Avoid {
        Avoid {
            tolls: self.request.avoid_tolls,
            ferries: self.request.avoid_ferries,
        }
    }

    pub fn get_consumption_kwh_per_100km(&self) -> f64 {
        self.vehicle.consumption_kwh_per_100km * (1.0 + self.request.extra_consumption_pct / 100.0)
    }

    /// The distance that `soc_pct` percent of the battery covers.
    pub fn get_range_km(&self, soc_pct: f64) -> f64 {
        soc_pct * self.vehicle.battery_kwh / self.get_consumption_kwh_per_100km()
    }

    /// The longest distance between two stops.
    pub fn get_max_leg_km(&self) -> f64 {
        self.get_range_km(100.0 - self.request.min_arrival_soc_pct)
    }

    /// The longest distance to the first stop.
    pub fn get_start_range_km(&self) -> f64 {
        self.get_range_km((self.request.start_soc_pct - self.request.min_arrival_soc_pct).max(0.0))
    }

    pub fn get_time_after(&self, minutes: f64) -> DateTime<Utc> {
        self.departure_at + TimeDelta::seconds((minutes * 60.0) as i64)
    }

    pub fn get_charge_times(&self, current_type: CurrentType, power_kw: f64) -> ChargeTimes {
        let mut charge_times = self.charge_times.borrow_mut();
        charge_times
            .entry((current_type, power_kw.to_bits()))
            .or_insert_with(|| self.profile.create_charge_times(current_type, power_kw))
            .clone()
    }

    pub fn get_median_price_per_kwh(&self, current_type: CurrentType) -> Option<Decimal> {
        self.median_prices
            .map(|(ac_price, dc_price)| match current_type {
                CurrentType::Ac => ac_price,
                CurrentType::Dc => dc_price,
            })
    }

    /// Rounds a cost from the planner to cents. Returns `None` when no station has a known price.
    pub fn convert_cost(&self, cost: f64) -> Option<Decimal> {
        self.median_prices
            .map(|_| Decimal::new((cost * 100.0).round() as i64, 2))
    }

    /// The sum of the rounded costs of the stops, so that the listed amounts add up.
    pub fn get_plan_cost(&self, plan: &Plan) -> Option<Decimal> {
        plan.stops
            .iter()
            .map(|stop| self.convert_cost(stop.cost))
            .sum()
    }

    pub fn accepts(&self, connector_type: ConnectorType) -> bool {
        self.vehicle.connector_types.contains(&connector_type)
    }
}

async fn load_vehicle(
    state: &AppState,
    user_id: Option<Uuid>,
    request: &RouteRequest,
) -> ApiResult<VehicleSpecification> {
    match (request.vehicle_id, &request.vehicle, user_id) {
        (None, Some(vehicle), _) => Ok(vehicle.clone()),
        (Some(id), None, Some(user_id)) => {
            vehicles::load_vehicle_specification(&state.pool, user_id, id).await
        }
        (Some(id), None, None) => Err(vehicles::create_unknown_vehicle_error(id)),
        _ => Err(ApiError::invalid_field(
            "vehicle",
            "give exactly one of vehicle and vehicleId",
        )),
    }
}
