//! Export and deletion of a driver's data.

mod deletion;
mod deletion_page;
mod export;

use axum::routing::{get, post};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::deletion::{GRACE_PERIOD, delete_due_accounts};
pub use self::export::EXPORTED_TABLES;
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            deletion::request_account_deletion,
            deletion::cancel_account_deletion
        ))
        .routes(routes!(export::export_account_data))
        .route(
            "/delete-account",
            get(deletion_page::show_email_form).post(deletion_page::send_deletion_code),
        )
        .route(
            "/delete-account-confirmation",
            post(deletion_page::confirm_deletion),
        )
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "delete_due_accounts",
        "0 43 * * * *",
        delete_due_accounts,
    )
    .await
}
