//! `POST /directions`.

use axum::extract::State;
use garde::Validate;
use ohmward_routing::{Avoid, Location, MAX_SNAP_DISTANCE_M, RoadGraph, RoutingError};
use serde::Deserialize;
use utoipa::ToSchema;

use super::Directions;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::geography::Coordinates;
use crate::state::AppState;

/// A shorter trip takes well under a millisecond, so moving it to another thread would only add latency.
const MAX_INLINE_DISTANCE_KM: f64 = 50.0;

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectionsRequest {
    #[garde(dive)]
    origin: Coordinates,
    #[garde(dive)]
    destination: Coordinates,
    /// Direction of travel at the origin, in degrees clockwise from north. Send it only while the car moves.
    #[garde(range(min = 0.0, max = 360.0))]
    #[schema(minimum = 0, maximum = 360)]
    heading: Option<f64>,
    #[serde(default)]
    #[garde(skip)]
    avoid_tolls: bool,
    #[serde(default)]
    #[garde(skip)]
    avoid_ferries: bool,
}

/// Finds the fastest way by car between two positions.
#[utoipa::path(
    post,
    path = "/directions",
    request_body = DirectionsRequest,
    responses((status = OK, body = Directions)),
)]
pub async fn create_directions(
    State(state): State<AppState>,
    Json(request): Json<DirectionsRequest>,
) -> ApiResult<Json<Directions>> {
    let graph = state.road_network.get_graph()?;
    let result = if request.origin.get_distance_km(request.destination) <= MAX_INLINE_DISTANCE_KM {
        find_directions(&graph, &request)
    } else {
        tokio::task::spawn_blocking(move || find_directions(&graph, &request)).await?
    };
    result
        .map(Json)
        .map_err(|error| convert_routing_error(error, &["origin", "destination"]))
}

fn find_directions(
    graph: &RoadGraph,
    request: &DirectionsRequest,
) -> Result<Directions, RoutingError> {
    let points = graph.snap_all(&[
        Location {
            coordinate: request.origin.into(),
            heading: request.heading,
        },
        Location {
            coordinate: request.destination.into(),
            heading: None,
        },
    ])?;
    let avoid = Avoid {
        tolls: request.avoid_tolls,
        ferries: request.avoid_ferries,
    };
    graph
        .find_route(&points[0], &points[1], avoid)
        .map(Directions::from)
}

/// `location_fields` names the request field of each location that was snapped.
pub fn convert_routing_error(error: RoutingError, location_fields: &[impl AsRef<str>]) -> ApiError {
    match error {
        RoutingError::FarFromRoad { location_index } => {
            let field = location_fields[location_index].as_ref();
            let message = format!(
                "{field} is more than {} km from every known road",
                MAX_SNAP_DISTANCE_M / 1000.0
            );
            ApiError::unprocessable("no_road_nearby", message).with_field(field)
        }
        RoutingError::NotConnected => ApiError::unprocessable("no_route", error.to_string()),
    }
}
