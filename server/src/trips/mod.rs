//! Trip plans with charging stops, and saved routes.
//!
//! `offers` reduces a station to the connector that the car would use, `candidates` measures the
//! detour to each station, `selection` thins them out, `network` measures the roads between the
//! rest, `search` has the routing crate's planner choose the stops, and `itinerary` describes them.

mod backups;
pub mod candidates;
mod gap;
mod itinerary;
pub mod network;
pub mod offers;
mod planning;
pub mod request;
mod response;
mod saved_routes;
pub mod search;
mod search_area;
mod selection;
mod stop_statuses;
pub mod trip;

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
