//! Real-time authorisation: a partner asks whether a token may charge.

use axum::body::Bytes;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use chrono::TimeDelta;
use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::authentication::RegisteredPartner;
use super::authorizations::create_authorization;
use super::document::Party;
use super::partners::Partner;
use super::response::{Data, NOT_ENOUGH_INFORMATION, OcpiError, OcpiResult, UNKNOWN_TOKEN};
use super::tokens::{Token, TokenType, find_rfid_token};
use crate::error::ApiResult;
use crate::extract::{Path, Query, parse_json};
use crate::sessions::{self, TokenRefusal};
use crate::state::AppState;
use crate::stations::{self, ConnectorOffer, PointStatus};

/// A request this soon after an unused authorisation of the same token repeats it.
const REPEAT_WINDOW: TimeDelta = TimeDelta::seconds(50);

#[derive(Deserialize, Validate)]
pub struct TokenQuery {
    #[serde(default)]
    #[garde(skip)]
    r#type: TokenType,
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
struct LocationReferences {
    location_id: String,
    evse_uids: Option<Vec<String>>,
}

#[derive(Serialize)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
enum AuthorizationDecision {
    Allowed,
    Blocked,
    NoCredit,
    NotAllowed,
}

#[derive(Serialize)]
pub struct AuthorizationInfo {
    allowed: AuthorizationDecision,
    token: Token,
    #[serde(skip_serializing_if = "Option::is_none")]
    location: Option<LocationReferences>,
    #[serde(skip_serializing_if = "Option::is_none")]
    authorization_reference: Option<Uuid>,
}

impl AuthorizationInfo {
    fn refuse(token: Token, allowed: AuthorizationDecision) -> Self {
        Self {
            allowed,
            token,
            location: None,
            authorization_reference: None,
        }
    }

    fn allow(token: Token, session_id: Uuid, offer: Option<ConnectorOffer>) -> Self {
        Self {
            allowed: AuthorizationDecision::Allowed,
            token,
            location: offer.map(|offer| LocationReferences {
                location_id: offer.station_reference,
                evse_uids: Some(vec![offer.point_reference]),
            }),
            authorization_reference: Some(session_id),
        }
    }
}

struct UnusedAuthorization {
    session_id: Uuid,
    user_id: Uuid,
    point_id: Uuid,
}

pub async fn authorize_token(
    State(state): State<AppState>,
    RegisteredPartner(partner): RegisteredPartner,
    path: ApiResult<Path<String>>,
    query: ApiResult<Query<TokenQuery>>,
    headers: HeaderMap,
    body: Bytes,
) -> OcpiResult<Data<AuthorizationInfo>> {
    let (Path(uid), Query(query)) = (path?, query?);
    let info = match query.r#type {
        TokenType::Rfid => {
            authorize_rfid_token(&state, &partner, read_sender(&headers), &uid, &body).await?
        }
        TokenType::AppUser => authorize_app_token(&state, &partner, &uid).await?,
        TokenType::AdHocUser | TokenType::Other => None,
    };
    info.map(Data)
        .ok_or_else(|| OcpiError::new(StatusCode::NOT_FOUND, UNKNOWN_TOKEN, "unknown Token"))
}

fn read_sender(headers: &HeaderMap) -> Option<Party> {
    let get_header = |name: &str| headers.get(name)?.to_str().ok();
    Party::new(
        get_header("OCPI-from-country-code")?,
        get_header("OCPI-from-party-id")?,
    )
    .ok()
}

/// An app token is known only for the start command that we have just sent with it.
async fn authorize_app_token(
    state: &AppState,
    partner: &Partner,
    uid: &str,
) -> OcpiResult<Option<AuthorizationInfo>> {
    let authorization = find_unused_authorization(state, partner, uid).await?;
    Ok(authorization.map(|authorization| {
        let token = Token::for_app_user(state, authorization.user_id);
        AuthorizationInfo::allow(token, authorization.session_id, None)
    }))
}

async fn authorize_rfid_token(
    state: &AppState,
    partner: &Partner,
    sender: Option<Party>,
    uid: &str,
    body: &[u8],
) -> OcpiResult<Option<AuthorizationInfo>> {
    let Some(rfid_token) = find_rfid_token(state, uid).await? else {
        return Ok(None);
    };
    let user_id = rfid_token.user_id;
    let token = Token::for_rfid(state, rfid_token);
    if !token.valid {
        return Ok(Some(AuthorizationInfo::refuse(
            token,
            AuthorizationDecision::Blocked,
        )));
    }
    if body.is_empty() {
        let message = "location_id is required, because the price depends on it";
        return Err(OcpiError::with_code(NOT_ENOUGH_INFORMATION, message));
    }
    let Some(offer) = choose_offer(state, partner, sender, &parse_json(body, "body")?).await?
    else {
        return Ok(Some(AuthorizationInfo::refuse(
            token,
            AuthorizationDecision::NotAllowed,
        )));
    };

    if let Some(authorization) = find_unused_authorization(state, partner, uid).await?
        && authorization.point_id == offer.charge_point_id
    {
        return Ok(Some(AuthorizationInfo::allow(
            token,
            authorization.session_id,
            Some(offer),
        )));
    }
    let reference = Uuid::new_v4().to_string();
    let info =
        match sessions::start_token_session(state, uid, offer.connector_id, &reference).await? {
            Ok(session_id) => {
                create_authorization(state, session_id, user_id, uid, &offer).await?;
                AuthorizationInfo::allow(token, session_id, Some(offer))
            }
            Err(TokenRefusal::NoCredit) => {
                AuthorizationInfo::refuse(token, AuthorizationDecision::NoCredit)
            }
            Err(_) => AuthorizationInfo::refuse(token, AuthorizationDecision::NotAllowed),
        };
    Ok(Some(info))
}

/// A session has one price, so the answer names one EVSE: of those in the request, preferably an
/// available one. Its most powerful connector sets the price and the limit on billed energy.
async fn choose_offer(
    state: &AppState,
    partner: &Partner,
    sender: Option<Party>,
    references: &LocationReferences,
) -> sqlx::Result<Option<ConnectorOffer>> {
    let parties = sender.map_or_else(
        || partner.list_parties().cloned().collect(),
        |party| vec![party],
    );
    let station_ids = parties
        .iter()
        .map(|party| {
            stations::derive_station_id(partner.id, party.as_str(), &references.location_id)
        })
        .collect_vec();
    let evse_uids = references.evse_uids.as_deref().unwrap_or_default();
    let connector_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_connectors WHERE source_station_id = ANY($1)
           ORDER BY power_kw DESC NULLS LAST, id"#,
        &station_ids,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut offers = Vec::new();
    for connector_id in connector_ids {
        offers.extend(stations::get_connector_offer(&state.pool, connector_id).await?);
    }
    offers.retain(|offer| {
        let is_requested = evse_uids.is_empty()
            || evse_uids
                .iter()
                .any(|uid| uid.eq_ignore_ascii_case(&offer.point_reference));
        is_requested && offer.is_startable()
    });
    // Without a sender, the ids can match locations of several parties, whose prices differ.
    if !offers.iter().map(|offer| &offer.party).all_equal() {
        return Ok(None);
    }
    Ok(offers
        .into_iter()
        .find_or_first(|offer| offer.status == PointStatus::Available))
}

/// Finds a recent authorisation whose session is still pending, and so still has its pre-authorisation.
async fn find_unused_authorization(
    state: &AppState,
    partner: &Partner,
    token_uid: &str,
) -> sqlx::Result<Option<UnusedAuthorization>> {
    sqlx::query_as!(
        UnusedAuthorization,
        r#"SELECT session_id, user_id AS "user_id!", point_id FROM ocpi_authorizations
           WHERE partner_id = $1 AND token_uid = upper($2) AND created_at > $3
               AND partner_session_id IS NULL AND user_id IS NOT NULL
               AND EXISTS (SELECT FROM sessions WHERE sessions.id = session_id AND state = 'pending')
           ORDER BY created_at DESC LIMIT 1"#,
        partner.id,
        token_uid,
        state.clock.now() - REPEAT_WINDOW,
    )
    .fetch_optional(&state.pool)
    .await
}
