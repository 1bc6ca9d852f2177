//! The surroundings of stations: highways, host venues and places to spend a stop.

mod host;
mod site;
mod storage;
mod suggestions;
mod surroundings;
mod venue;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::site::StationSite;
pub use self::storage::OsmImport;
pub use self::suggestions::{StopKind, StopSuggestion, list_stop_kinds, list_stop_suggestions};
pub use self::surroundings::{derive_surroundings, save_surroundings, update_station_surroundings};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(venue::get_venue))
        .routes(routes!(suggestions::get_stop_suggestions))
}
