//! Support contacts and drivers' suggestions.

mod app_config;
mod suggestions;

use url::Url;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::outbound::parse_secure_url;
use crate::state::AppState;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The 24/7 line, in international format.
    #[arg(long, env)]
    pub support_phone: Option<String>,

    /// The mailbox that receives suggestions.
    #[arg(long, env)]
    pub support_email: Option<lettre::Address>,

    #[arg(long, env, value_parser = parse_secure_url)]
    pub privacy_url: Option<Url>,

    #[arg(long, env, value_parser = parse_secure_url)]
    pub terms_url: Option<Url>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(app_config::get_app_config))
        .routes(routes!(suggestions::create_suggestion))
}
