//! The body of a planning request.

use garde::Validate;
use ohmward_routing::planner::Objective;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::vehicles::VehicleSpecification;

#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteRequest {
    #[garde(dive)]
    pub origin: TripPlace,
    #[garde(dive)]
    pub destination: TripPlace,
    /// Visited in this order. They divide the trip into sections.
    #[serde(default)]
    #[garde(length(max = 8), dive)]
    #[schema(max_items = 8)]
    pub waypoints: Vec<TripPlace>,
    /// A vehicle of the authenticated user. Give either this or `vehicle`.
    #[garde(skip)]
    pub vehicle_id: Option<Uuid>,
    #[garde(dive)]
    pub vehicle: Option<VehicleSpecification>,
    #[garde(range(min = 1.0, max = 100.0))]
    #[schema(minimum = 1, maximum = 100)]
    pub start_soc_pct: f64,
    /// Applies to every stop and to the destination.
    #[serde(default = "get_default_min_arrival_soc_pct")]
    #[garde(range(min = 0.0, max = 99.0))]
    #[schema(minimum = 0, maximum = 99, default = 10)]
    pub min_arrival_soc_pct: f64,
    #[serde(default)]
    #[garde(skip)]
    pub objective: TripObjective,
    /// Charge only what the next leg needs, instead of at least 80 percent.
    #[serde(default)]
    #[garde(skip)]
    pub shorter_stops: bool,
    #[serde(default)]
    #[garde(range(min = 0.0, max = 150.0))]
    #[schema(minimum = 0, maximum = 150)]
    pub extra_consumption_pct: f64,
    /// Stop only where a charge can be started in the app.
    #[serde(default)]
    #[garde(skip)]
    pub startable_only: bool,
    #[serde(default)]
    #[garde(skip)]
    pub avoid_tolls: bool,
    #[serde(default)]
    #[garde(skip)]
    pub avoid_ferries: bool,
    /// Stop at exactly these stations, in this order, instead of the best ones for `objective`.
    #[garde(length(max = 100))]
    #[schema(max_items = 100)]
    pub chosen_stops: Option<Vec<ChosenStop>>,
}

#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
pub struct TripPlace {
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
    #[garde(length(chars, max = 200))]
    #[schema(max_length = 200)]
    pub name: Option<String>,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChosenStop {
    pub station_id: Uuid,
    /// The number of waypoints before the stop.
    #[serde(default)]
    pub section_index: u32,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TripObjective {
    #[default]
    Fastest,
    Cheapest,
    FewestStops,
}

impl TripObjective {
    pub const ALL: [Self; 3] = [Self::Fastest, Self::Cheapest, Self::FewestStops];
}

impl From<TripObjective> for Objective {
    fn from(objective: TripObjective) -> Self {
        match objective {
            TripObjective::Fastest => Self::Fastest,
            TripObjective::Cheapest => Self::Cheapest,
            TripObjective::FewestStops => Self::FewestStops,
        }
    }
}

impl RouteRequest {
    /// The origin, the waypoints and the destination.
    pub fn list_places(&self) -> impl Iterator<Item = &TripPlace> {
        [&self.origin]
            .into_iter()
            .chain(&self.waypoints)
            .chain([&self.destination])
    }

    /// The request field of each place in `list_places`.
    pub fn list_place_fields(&self) -> Vec<String> {
        let waypoint_fields = (0..self.waypoints.len()).map(|index| format!("waypoints[{index}]"));
        ["origin".to_owned()]
            .into_iter()
            .chain(waypoint_fields)
            .chain(["destination".to_owned()])
            .collect()
    }
}

fn get_default_min_arrival_soc_pct() -> f64 {
    10.0
}
