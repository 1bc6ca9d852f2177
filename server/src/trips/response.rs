//! The body of a planning response.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::request::TripObjective;
use crate::roads::Directions;
use crate::stations::{ConnectorType, StationSummary};
use crate::venues::StopKind;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripPlan {
    pub departure_at: DateTime<Utc>,
    pub arrival_at: DateTime<Utc>,
    pub distance_km: f64,
    /// Driving, charging, and 5 minutes for each stop.
    pub duration_min: f64,
    pub charge_min: f64,
    pub start_soc_pct: f64,
    pub min_arrival_soc_pct: f64,
    /// At the destination.
    pub arrival_soc_pct: f64,
    /// The cost of all stops. Null when no station has a known price.
    #[schema(required)]
    pub cost_eur: Option<Decimal>,
    /// Whether a stop with an unknown price is counted at the median price.
    pub is_cost_estimated: bool,
    pub stops: Vec<TripStop>,
    pub waypoints: Vec<WaypointArrival>,
    /// One leg to each stop and waypoint, and one to the destination, in travel order.
    pub legs: Vec<Directions>,
    /// The totals of the best plan for each objective.
    pub objectives: Vec<ObjectiveSummary>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripStop {
    pub station_id: Uuid,
    /// Its counts cover the points that fit the car.
    pub station: StationSummary,
    /// The number of waypoints before the stop.
    pub section_index: u32,
    /// The index of the leg that ends here.
    pub leg_index: u32,
    pub distance_from_start_km: f64,
    /// The distance by road that the stop adds.
    pub detour_km: f64,
    pub arrival_at: DateTime<Utc>,
    pub arrival_soc_pct: f64,
    pub charge_to_pct: f64,
    pub charge_min: f64,
    pub energy_kwh: f64,
    pub power_kw: f64,
    #[schema(required)]
    pub connector_type: Option<ConnectorType>,
    #[schema(required)]
    pub cost_eur: Option<Decimal>,
    pub is_cost_estimated: bool,
    /// False when the source gives no plug type and CCS is assumed.
    pub is_plug_confirmed: bool,
    pub is_startable: bool,
    /// The kinds of places that are open and within walking distance during the charge.
    pub nearby: Vec<StopKind>,
    /// Null when no other station can be reached from this one with 3 percent left.
    #[schema(required)]
    pub backup: Option<BackupStation>,
    /// Stations that can replace this stop while the other stops stay, best first.
    pub alternatives: Vec<StopAlternative>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BackupStation {
    pub station: StationSummary,
    /// By road from the stop.
    pub distance_km: f64,
    pub arrival_soc_pct: f64,
    #[schema(required)]
    pub connector_type: Option<ConnectorType>,
    pub is_plug_confirmed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopAlternative {
    pub station: StationSummary,
    pub section_index: u32,
    pub power_kw: f64,
    pub arrival_soc_pct: f64,
    /// The change of the trip's duration.
    pub extra_min: f64,
    /// The change of the trip's cost.
    #[schema(required)]
    pub extra_cost_eur: Option<Decimal>,
    pub is_plug_confirmed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WaypointArrival {
    /// The index of the leg that ends here.
    pub leg_index: u32,
    pub distance_from_start_km: f64,
    pub arrival_at: DateTime<Utc>,
    pub arrival_soc_pct: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ObjectiveSummary {
    pub objective: TripObjective,
    pub duration_min: f64,
    #[schema(required)]
    pub cost_eur: Option<Decimal>,
    pub stop_count: u32,
}
