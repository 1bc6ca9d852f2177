mod catalogue;
pub mod fixtures;
mod user_vehicles;
