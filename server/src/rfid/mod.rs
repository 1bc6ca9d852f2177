//! RFID tokens: ordering, fulfilment, activation and blocking.

mod address;
mod commands;
mod orders;
mod tokens;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::commands::{Command, run_command};
pub use self::tokens::find_token_owner;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(orders::list_rfid_orders, orders::create_rfid_order))
        .routes(routes!(tokens::activate_rfid_token))
        .routes(routes!(tokens::block_rfid_token))
}
