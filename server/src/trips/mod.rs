//! Trip plans with charging stops, and saved routes.
//!
//! `offers` reduces a station to the connector that the car would use, `candidates` picks the
//! stations worth considering, `network` measures the roads between them, the routing crate's
//! planner chooses the stops, and `itinerary` describes the result.

mod backups;
mod candidates;
mod gap;
mod itinerary;
mod network;
mod offers;
mod planning;
mod request;
mod response;
mod saved_routes;
mod stop_statuses;
mod trip;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::planning::TripPlanner;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(planning::plan_route))
        .routes(routes!(stop_statuses::list_stop_statuses))
        .routes(routes!(
            saved_routes::list_saved_routes,
            saved_routes::save_route
        ))
        .routes(routes!(saved_routes::delete_saved_route))
}
