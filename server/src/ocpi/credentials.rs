//! The credentials module: registration in both directions, token rotation and removal.

use std::collections::BTreeMap;

use anyhow::Context;
use axum::extract::State;
use axum::http::{Method, StatusCode};
use serde::de::IgnoredAny;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use url::Url;
use uuid::Uuid;

use super::authentication::{TokenHolder, create_unauthorized_error, hash_token};
use super::client::{AccessToken, send_request};
use super::document::{Document, Party, parse_object};
use super::location_store::finish_locations;
use super::partners::{ModuleUrls, Partner};
use super::response::{Acknowledgement, Data, OcpiError, OcpiResult};
use super::versions::{VERSIONS_PATH, build_own_url, discover_modules};
use crate::database::{AdvisoryLock, acquire_lock};
use crate::error::{ApiError, ConstraintResult};
use crate::state::AppState;
use crate::stations;

#[derive(Serialize, Deserialize)]
pub struct Credentials {
    token: String,
    url: String,
    roles: Vec<Role>,
}

#[derive(Serialize, Deserialize)]
struct Role {
    role: String,
    country_code: String,
    party_id: String,
    business_details: BusinessDetails,
}

#[derive(Serialize, Deserialize)]
struct BusinessDetails {
    name: String,
}

/// What both sides agreed on in a credentials exchange.
struct Registration {
    partner_id: Uuid,
    /// Our token under which the exchange ran. A removal or another exchange may have revoked it.
    exchange_token: String,
    inbound_token: String,
    partner_credentials: Credentials,
    module_urls: ModuleUrls,
}

/// Creates the partner `name` unless it exists. Returns its id and a new registration token.
pub async fn issue_registration_token(
    state: &AppState,
    name: &str,
    expects_raw_token: bool,
) -> anyhow::Result<(Uuid, String)> {
    let token = generate_token();
    let partner_id = sqlx::query_scalar!(
        "INSERT INTO ocpi_partners (name, registration_token_hash, expects_raw_token)
         VALUES ($1, $2, $3)
         ON CONFLICT (name) DO UPDATE SET registration_token_hash = $2, expects_raw_token = $3
         RETURNING id",
        name,
        hash_token(&token),
        expects_raw_token,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok((partner_id, token))
}

/// Starts a credentials exchange: `POST` to register, `PUT` to rotate the tokens.
pub async fn send_credentials(
    state: &AppState,
    method: Method,
    name: &str,
    versions_url: &Url,
    token: &AccessToken,
) -> anyhow::Result<()> {
    let module_urls = discover_modules(state, versions_url, token).await?;
    // The partner reads our versions with this token while our request is open.
    let (partner_id, inbound_token) = issue_registration_token(state, name, token.is_raw).await?;
    let url = module_urls["credentials"].clone();
    let request = state
        .ocpi_client
        .build_request(method, url, token, None)
        .json(&create_own_credentials(state, &inbound_token));
    let partner_credentials = send_request(request)
        .await
        .context("the credentials exchange failed")?;

    let registration = Registration {
        partner_id,
        exchange_token: inbound_token.clone(),
        inbound_token,
        partner_credentials,
        module_urls,
    };
    Ok(save_registration(state, &registration).await?)
}

/// Ends the registration on our side. The partner's stations disappear and its CDRs stay.
pub async fn delete_registration(state: &AppState, partner_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    acquire_lock(&mut transaction, AdvisoryLock::Partner(partner_id)).await?;
    sqlx::query!(
        "WITH parties AS (DELETE FROM ocpi_parties WHERE partner_id = $1),
              pulls AS (DELETE FROM ocpi_pulls WHERE partner_id = $1),
              tariffs AS (DELETE FROM ocpi_tariffs WHERE partner_id = $1),
              locations AS (DELETE FROM ocpi_locations WHERE partner_id = $1)
         UPDATE ocpi_partners
         SET registration_token_hash = NULL, inbound_token_hash = NULL, outbound_token = NULL,
             poll_due_at = NULL, pull_due_at = NULL
         WHERE id = $1",
        partner_id,
    )
    .execute(&mut *transaction)
    .await?;
    let dropped_ids = stations::retain_stations(&mut transaction, partner_id, &[]).await?;
    transaction.commit().await?;
    state.ocpi_client.partner_cache.clear();
    finish_locations(state, &dropped_ids).await
}

/// Tells the partner that the registration has ended.
pub async fn send_deletion(state: &AppState, partner: &Partner) -> anyhow::Result<()> {
    let url = partner.module_urls["credentials"].clone();
    let request = state
        .ocpi_client
        .build_request(Method::DELETE, url, &partner.token, None);
    send_request::<IgnoredAny>(request).await?;
    Ok(())
}

pub async fn get_credentials(
    State(state): State<AppState>,
    holder: TokenHolder,
) -> Data<Credentials> {
    Data(create_own_credentials(&state, &holder.token))
}

/// Handles `POST`, which registers, and `PUT`, which rotates the tokens.
pub async fn receive_credentials(
    State(state): State<AppState>,
    method: Method,
    holder: TokenHolder,
    Document(body): Document,
) -> OcpiResult<Data<Credentials>> {
    check_method(&method, &holder)?;
    let partner_credentials: Credentials = parse_object(&body)?;
    let token = AccessToken::new(&partner_credentials.token, holder.expects_raw_token);
    let versions_url = parse_versions_url(&partner_credentials)?;
    let registration = Registration {
        partner_id: holder.partner_id,
        exchange_token: holder.token,
        inbound_token: generate_token(),
        module_urls: discover_modules(&state, &versions_url, &token).await?,
        partner_credentials,
    };
    save_registration(&state, &registration).await?;
    Ok(Data(create_own_credentials(
        &state,
        &registration.inbound_token,
    )))
}

pub async fn delete_credentials(
    State(state): State<AppState>,
    holder: TokenHolder,
) -> OcpiResult<Acknowledgement> {
    check_method(&Method::DELETE, &holder)?;
    delete_registration(&state, holder.partner_id).await?;
    Ok(Acknowledgement::Updated)
}

fn check_method(method: &Method, holder: &TokenHolder) -> OcpiResult<()> {
    let message = match (method == Method::POST, holder.has_inbound_token) {
        (true, true) => "already registered: use PUT",
        (false, false) => "not registered: use POST",
        _ => return Ok(()),
    };
    Err(OcpiError::with_http_status(
        StatusCode::METHOD_NOT_ALLOWED,
        message,
    ))
}

async fn save_registration(state: &AppState, registration: &Registration) -> OcpiResult<()> {
    let credentials = &registration.partner_credentials;
    let is_hub = credentials.roles.iter().any(|role| role.role == "HUB");
    let parties = collect_party_names(credentials, if is_hub { "HUB" } else { "CPO" })?;
    if parties.is_empty() {
        return Err(OcpiError::invalid("roles must include a CPO or a HUB"));
    }
    let (parties, party_names): (Vec<String>, Vec<String>) = parties.into_iter().unzip();

    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "WITH parties AS (DELETE FROM ocpi_parties WHERE partner_id = $1),
              pulls AS (DELETE FROM ocpi_pulls WHERE partner_id = $1)
         UPDATE ocpi_partners
         SET registration_token_hash = NULL, inbound_token_hash = $2, outbound_token = $3,
             versions_url = $4, module_urls = $5, is_hub = $6, last_contact_at = $7, is_lost = false,
             poll_due_at = $7, pull_due_at = $7, polled_until = coalesce(polled_until, $7)
         WHERE id = $1 AND $8 IN (inbound_token_hash, registration_token_hash) RETURNING id",
        registration.partner_id,
        hash_token(&registration.inbound_token),
        credentials.token,
        parse_versions_url(credentials)?.to_string(),
        Json(&registration.module_urls) as _,
        is_hub,
        state.clock.now(),
        hash_token(&registration.exchange_token),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_unauthorized_error)?;
    sqlx::query!(
        "INSERT INTO ocpi_parties (partner_id, party, name)
         SELECT $1, * FROM unnest($2::text[], $3::text[])",
        registration.partner_id,
        &parties,
        &party_names,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("ocpi_parties_one_partner", || {
        ApiError::invalid_field("roles", "a party belongs to another partner")
    })?;
    transaction.commit().await?;
    state.ocpi_client.partner_cache.clear();
    Ok(())
}

/// Returns the business name of each party that has the role `role_name`.
fn collect_party_names(
    credentials: &Credentials,
    role_name: &str,
) -> OcpiResult<BTreeMap<String, String>> {
    let mut names = BTreeMap::new();
    for role in credentials
        .roles
        .iter()
        .filter(|role| role.role == role_name)
    {
        let party = Party::new(&role.country_code, &role.party_id)?;
        names
            .entry(party.as_str().to_owned())
            .or_insert_with(|| role.business_details.name.clone());
    }
    Ok(names)
}

fn parse_versions_url(credentials: &Credentials) -> OcpiResult<Url> {
    Url::parse(&credentials.url).map_err(|error| OcpiError::invalid(format!("url: {error}")))
}

fn create_own_credentials(state: &AppState, token: &str) -> Credentials {
    let settings = &state.settings.ocpi;
    Credentials {
        token: token.to_owned(),
        url: build_own_url(&state.settings, VERSIONS_PATH),
        roles: vec![Role {
            role: "EMSP".to_owned(),
            country_code: settings.ocpi_country_code.clone(),
            party_id: settings.ocpi_party_id.clone(),
            business_details: BusinessDetails {
                name: settings.ocpi_business_name.clone(),
            },
        }],
    }
}

fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 24]>())
}
