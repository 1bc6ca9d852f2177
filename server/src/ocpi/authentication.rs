//! Extractors that identify the partner behind a request and the objects it may touch.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use aws_lc_rs::digest::{SHA256, digest};
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{StatusCode, header};
use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use uuid::Uuid;

use super::document::ObjectKey;
use super::partners::Partner;
use super::response::{OcpiError, OcpiResult};
use crate::extract::Path;
use crate::state::AppState;

/// How long another instance may still accept a replaced token.
const CACHE_LIFETIME: TimeDelta = TimeDelta::seconds(5);

pub fn hash_token(token: &str) -> Vec<u8> {
    digest(&SHA256, token.as_bytes()).as_ref().to_vec()
}

struct CacheEntry {
    partner: Arc<Partner>,
    expires_at: DateTime<Utc>,
}

/// Partners by inbound token, so that a status push needs no query to authenticate.
#[derive(Default)]
pub struct PartnerCache(Mutex<HashMap<String, CacheEntry>>);

impl PartnerCache {
    pub fn clear(&self) {
        self.lock_entries().clear();
    }

    fn get_partner(&self, token: &str, now: DateTime<Utc>) -> Option<Arc<Partner>> {
        let entries = self.lock_entries();
        let entry = entries.get(token).filter(|entry| entry.expires_at > now)?;
        Some(entry.partner.clone())
    }

    fn lock_entries(&self) -> MutexGuard<'_, HashMap<String, CacheEntry>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// The holder of an inbound token or a registration token.
pub struct TokenHolder {
    pub token: String,
    pub partner_id: Uuid,
    pub expects_raw_token: bool,
    pub has_inbound_token: bool,
}

impl FromRequestParts<AppState> for TokenHolder {
    type Rejection = OcpiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> OcpiResult<Self> {
        // OCPI 2.2.1 requires Base64, but many partners send the token as it is.
        let raw_token = read_token(parts)?;
        let decoded_bytes = BASE64_STANDARD.decode(raw_token).unwrap_or_default();
        let decoded_token = String::from_utf8_lossy(decoded_bytes.trim_ascii_end());
        for token in [&decoded_token, raw_token] {
            let row = sqlx::query!(
                r#"SELECT id, expects_raw_token,
                       inbound_token_hash IS NOT DISTINCT FROM $1 AS "has_inbound_token!"
                   FROM ocpi_partners WHERE $1 IN (inbound_token_hash, registration_token_hash)"#,
                hash_token(token),
            )
            .fetch_optional(&state.pool)
            .await?;
            if let Some(row) = row {
                return Ok(Self {
                    token: token.to_owned(),
                    partner_id: row.id,
                    expects_raw_token: row.expects_raw_token,
                    has_inbound_token: row.has_inbound_token,
                });
            }
        }
        Err(create_unauthorized_error())
    }
}

pub struct RegisteredPartner(pub Arc<Partner>);

impl FromRequestParts<AppState> for RegisteredPartner {
    type Rejection = OcpiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> OcpiResult<Self> {
        let (cache, now) = (&state.ocpi_client.partner_cache, state.clock.now());
        if let Some(partner) = cache.get_partner(read_token(parts)?, now) {
            return Ok(Self(partner));
        }

        let holder = TokenHolder::from_request_parts(parts, state).await?;
        let partner = Partner::find(&state.pool, holder.partner_id)
            .await?
            .filter(|_| holder.has_inbound_token)
            .map(Arc::new)
            .ok_or_else(create_unauthorized_error)?;
        let entry = CacheEntry {
            partner: partner.clone(),
            expires_at: now + CACHE_LIFETIME,
        };
        let token = read_token(parts)?.to_owned();
        cache.lock_entries().insert(token, entry);
        Ok(Self(partner))
    }
}

/// The object that the URL names, which belongs to a party of the authenticated partner.
pub struct OwnedObject {
    pub partner: Arc<Partner>,
    pub key: ObjectKey,
    /// The EVSE uid and connector id that follow the id of a Location.
    pub child_ids: Vec<String>,
}

#[derive(Deserialize)]
struct ObjectPath {
    country_code: String,
    party_id: String,
    id: String,
    evse_uid: Option<String>,
    connector_id: Option<String>,
}

impl FromRequestParts<AppState> for OwnedObject {
    type Rejection = OcpiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> OcpiResult<Self> {
        let RegisteredPartner(partner) =
            RegisteredPartner::from_request_parts(parts, state).await?;
        let Path(path) = Path::<ObjectPath>::from_request_parts(parts, state).await?;
        let key = ObjectKey::new(&path.country_code, &path.party_id, &path.id)?;
        partner.check_party(&key.party)?;
        let child_ids = path.evse_uid.into_iter().chain(path.connector_id).collect();
        Ok(Self {
            partner,
            key,
            child_ids,
        })
    }
}

fn read_token(parts: &Parts) -> OcpiResult<&str> {
    parts
        .headers
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Token"))
        .map(|(_, token)| token)
        .ok_or_else(create_unauthorized_error)
}

pub fn create_unauthorized_error() -> OcpiError {
    let message = "the Authorization header holds no valid token for this module";
    OcpiError::with_http_status(StatusCode::UNAUTHORIZED, message)
}
