//! The settings that the app shows.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use crate::accounts::{IdentityProviderSummary, list_identity_providers};
use crate::extract::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppConfig {
    #[schema(required)]
    support_phone: Option<String>,
    #[schema(required)]
    privacy_url: Option<String>,
    #[schema(required)]
    terms_url: Option<String>,
    identity_providers: Vec<IdentityProviderSummary>,
}

/// Returns the support line, legal links and sign-in providers. Each is absent unless configured.
#[utoipa::path(get, path = "/app-config", responses((status = OK, body = AppConfig)))]
pub async fn get_app_config(State(state): State<AppState>) -> Json<AppConfig> {
    let settings = state.settings.support.clone();
    Json(AppConfig {
        support_phone: settings.support_phone,
        privacy_url: settings.privacy_url.map(String::from),
        terms_url: settings.terms_url.map(String::from),
        identity_providers: list_identity_providers(&state),
    })
}
