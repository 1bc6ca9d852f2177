//! Refreshes the availability of a plan's stops without planning again.

use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::offers::create_plug_filters;
use crate::extract::Json;
use crate::state::AppState;
use crate::stations::{ConnectorType, StationPin};

#[derive(Deserialize, Validate, ToSchema)]
pub struct StopStatusRequest {
    #[garde(length(max = 200))]
    #[schema(max_items = 200)]
    stops: Vec<StopReference>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopReference {
    station_id: Uuid,
    connector_type: Option<ConnectorType>,
}

/// Returns the live status of each stop's points with its plug, in the order of the request.
/// A station that no longer exists is null.
#[utoipa::path(post, path = "/routes/stop-statuses", responses((status = OK, body = Vec<Option<StationPin>>)))]
pub async fn list_stop_statuses(
    State(state): State<AppState>,
    Json(request): Json<StopStatusRequest>,
) -> Json<Vec<Option<StationPin>>> {
    let index = state.stations.read_index();
    let pins = request.stops.iter().map(|stop| {
        let station = index.get_station(stop.station_id)?;
        Some(StationPin::new(
            station,
            &create_plug_filters(stop.connector_type),
        ))
    });
    Json(pins.collect())
}
