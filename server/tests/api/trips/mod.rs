mod failures;
mod fixtures;
mod planning;
mod roads;
mod saved_routes;
mod stops;
