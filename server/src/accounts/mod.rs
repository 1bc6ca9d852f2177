//! Accounts: sign-up, login, session tokens and the profile.

mod authentication;
mod credentials;
mod login;
mod profile;
mod tokens;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::authentication::{AuthenticatedUser, OptionalUser, authenticate_token};
pub use self::login::AuthRateLimits;
pub use self::tokens::TokenKeys;
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(login::sign_up))
        .routes(routes!(login::log_in))
        .routes(routes!(login::log_out))
        .routes(routes!(profile::get_account, profile::update_account))
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "delete_expired_tokens",
        "0 17 3 * * *",
        tokens::delete_expired_tokens,
    )
    .await
}
