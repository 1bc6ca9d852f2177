//! Place search and reverse geocoding.

mod geonames;
mod index;
mod osm;
mod place;
mod reverse;
mod search;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::geonames::{ImportPlacesArguments, import_places};
pub use self::index::{IndexOutdated, PlaceIndex, start};
pub use self::osm::import_osm;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search::search_places))
        .routes(routes!(reverse::reverse_geocode))
}
