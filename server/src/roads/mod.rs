//! The road graph and driving directions.

mod directions;
mod import;
mod network;
mod types;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::directions::convert_routing_error;
pub use self::import::{ImportOsmArguments, import_osm};
pub use self::network::{RoadNetwork, get_graph_path, load_graph, start};
pub use self::types::{Directions, convert_to_km};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(directions::create_directions))
}
