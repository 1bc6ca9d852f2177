mod failures;
pub mod fixtures;
mod planning;
mod roads;
mod saved_routes;
mod stops;
