//! A driver's vehicles and the model catalogue.

mod catalogue;
mod charging_profile;
mod import;
mod user_vehicles;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::charging_profile::{
    ChargingProfile, VehicleSpecification, get_default_charging_profile, load_charging_profile,
};
pub use self::import::{ImportVehiclesArguments, import_vehicles};
pub use self::user_vehicles::{
    create_unknown_model_error, create_unknown_vehicle_error, load_vehicle_specification,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(catalogue::search_vehicle_models))
        .routes(routes!(
            user_vehicles::list_vehicles,
            user_vehicles::create_vehicle
        ))
        .routes(routes!(
            user_vehicles::update_vehicle,
            user_vehicles::delete_vehicle
        ))
        .routes(routes!(user_vehicles::set_default_vehicle))
}
