//! Accounts: sign-in, session tokens and the profile.

mod authentication;
mod credentials;
mod email_codes;
mod login;
mod passwords;
mod profile;
mod provider_sign_in;
mod providers;
mod rate_limits;
mod tokens;
mod verification;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::authentication::{AuthenticatedUser, OptionalUser, authenticate_token};
pub use self::credentials::EmailAddress;
pub use self::email_codes::{CodePurpose, redeem_code, send_code};
pub use self::profile::{User, load_user, lock_user};
pub use self::providers::{IdentityProviderSummary, Settings, list_identity_providers};
pub use self::rate_limits::AuthRateLimits;
pub use self::tokens::{TokenKeys, revoke_tokens};
use crate::jobs;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(login::sign_up))
        .routes(routes!(login::log_in))
        .routes(routes!(login::log_out))
        .routes(routes!(passwords::request_password_reset))
        .routes(routes!(passwords::reset_password))
        .routes(routes!(passwords::change_password))
        .routes(routes!(profile::get_account, profile::update_account))
        .routes(routes!(provider_sign_in::start_provider_sign_in))
        .routes(routes!(provider_sign_in::complete_provider_sign_in))
        .routes(routes!(verification::request_email_verification))
        .routes(routes!(verification::verify_email))
        .route(
            providers::CALLBACK_PATH,
            axum::routing::get(provider_sign_in::return_to_app),
        )
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(
        state,
        "delete_expired_credentials",
        "0 17 * * * *",
        delete_expired_credentials,
    )
    .await
}

async fn delete_expired_credentials(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH tokens AS (DELETE FROM auth_sessions WHERE expires_at <= $1),
              codes AS (DELETE FROM email_codes WHERE expires_at <= $1)
         DELETE FROM provider_sign_ins WHERE expires_at <= $1",
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
