//! Monthly plans that discount charging on one network.

mod commands;
mod discounts;
mod plans;
mod renewal;
mod routes;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::commands::{Command, run_command};
pub use self::discounts::{Discount, Discounts, get_discounts};
pub use self::renewal::settle_due_subscriptions;
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(plans::list_subscription_plans))
        .routes(routes!(
            routes::list_subscriptions,
            routes::create_subscription
        ))
        .routes(routes!(routes::cancel_subscription))
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "settle_due_subscriptions",
        "20 * * * * *",
        settle_due_subscriptions,
    )
    .await
}
