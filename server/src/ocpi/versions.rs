//! The versions module: our endpoints, and discovery of a partner's.

use axum::extract::State;
use reqwest::Method;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use url::Url;

use super::authentication::TokenHolder;
use super::client::{AccessToken, send_request};
use super::partners::ModuleUrls;
use super::response::{
    Data, MISSING_ENDPOINTS, OcpiError, OcpiResult, UNSUPPORTED_VERSION, UNUSABLE_CLIENT_API,
};
use crate::outbound::parse_secure_url;
use crate::settings::Settings;
use crate::state::AppState;

pub const VERSIONS_PATH: &str = "/ocpi/versions";
pub const MODULES_PATH: &str = "/ocpi/2.2.1";
const VERSION: &str = "2.2.1";

/// Each module with our role in it. A partner has the opposite role.
const MODULE_ROLES: [(&str, &str); 7] = [
    ("credentials", "RECEIVER"),
    ("locations", "RECEIVER"),
    ("tariffs", "RECEIVER"),
    ("sessions", "RECEIVER"),
    ("cdrs", "RECEIVER"),
    ("tokens", "SENDER"),
    ("commands", "SENDER"),
];

/// Without these, the partner's stations could be neither shown nor started.
const REQUIRED_MODULES: [&str; 3] = ["credentials", "locations", "commands"];

#[derive(Deserialize)]
pub struct Version {
    version: String,
    url: Url,
}

#[derive(Deserialize)]
struct VersionDetails {
    endpoints: Vec<Endpoint>,
}

#[derive(Deserialize)]
struct Endpoint {
    identifier: String,
    role: Option<String>,
    url: Url,
}

impl Endpoint {
    fn is_counterpart(&self) -> bool {
        self.identifier == "credentials"
            || MODULE_ROLES.iter().any(|&(identifier, own_role)| {
                identifier == self.identifier && self.role.as_deref() != Some(own_role)
            })
    }
}

/// Returns the absolute address of `path`, which starts with `/`, as partners reach it.
pub fn build_own_url(settings: &Settings, path: &str) -> String {
    match &settings.ocpi.ocpi_public_url {
        Some(url) => format!("{}{path}", url.as_str().trim_end_matches('/')),
        None => settings.build_public_url(path),
    }
}

pub fn build_module_url(state: &AppState, path: &str) -> String {
    build_own_url(&state.settings, &format!("{MODULES_PATH}/{path}"))
}

pub async fn list_versions(State(state): State<AppState>, _: TokenHolder) -> Data<Value> {
    let url = build_own_url(&state.settings, MODULES_PATH);
    Data(json!([{ "version": VERSION, "url": url }]))
}

pub async fn get_version_details(State(state): State<AppState>, _: TokenHolder) -> Data<Value> {
    let endpoints = MODULE_ROLES.map(|(identifier, role)| {
        json!({ "identifier": identifier, "role": role, "url": build_module_url(&state, identifier) })
    });
    Data(json!({ "version": VERSION, "endpoints": endpoints }))
}

pub async fn fetch_versions(
    state: &AppState,
    versions_url: &Url,
    token: &AccessToken,
) -> OcpiResult<Vec<Version>> {
    fetch_data(state, versions_url, token).await
}

pub async fn discover_modules(
    state: &AppState,
    versions_url: &Url,
    token: &AccessToken,
) -> OcpiResult<ModuleUrls> {
    let versions = fetch_versions(state, versions_url, token).await?;
    let Some(version) = versions.iter().find(|entry| entry.version == VERSION) else {
        let message = format!("{versions_url} does not list version {VERSION}");
        return Err(OcpiError::with_code(UNSUPPORTED_VERSION, message));
    };

    let details: VersionDetails = fetch_data(state, &version.url, token).await?;
    let endpoints = details
        .endpoints
        .into_iter()
        .filter(Endpoint::is_counterpart);
    let module_urls: ModuleUrls = endpoints
        .map(|endpoint| Ok((endpoint.identifier, check_url(&endpoint.url)?)))
        .collect::<OcpiResult<_>>()?;
    match REQUIRED_MODULES
        .into_iter()
        .find(|&module| !module_urls.contains_key(module))
    {
        Some(module) => Err(OcpiError::with_code(
            MISSING_ENDPOINTS,
            format!("{} does not list the {module} module of a CPO", version.url),
        )),
        None => Ok(module_urls),
    }
}

fn check_url(url: &Url) -> OcpiResult<Url> {
    parse_secure_url(url.as_str())
        .map_err(|reason| OcpiError::with_code(UNUSABLE_CLIENT_API, reason))
}

async fn fetch_data<T: DeserializeOwned>(
    state: &AppState,
    url: &Url,
    token: &AccessToken,
) -> OcpiResult<T> {
    let client = &state.ocpi_client;
    send_request(client.build_request(Method::GET, check_url(url)?, token, None))
        .await
        .map_err(|error| {
            OcpiError::with_code(UNUSABLE_CLIENT_API, format!("cannot read {url}: {error:#}"))
        })
}
