//! The sender interface of the Tokens module: the list, and the push of changes.

use aws_lc_rs::digest::{SHA256, digest};
use axum::extract::State;
use axum::response::{AppendHeaders, IntoResponse};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use itertools::Itertools;
use reqwest::Method;
use serde::de::IgnoredAny;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::authentication::RegisteredPartner;
use super::client::{Rejection, append_segments, send_request};
use super::document::Timestamp;
use super::partners::Partner;
use super::response::{Data, OcpiResult};
use super::versions::build_module_url;
use crate::error::ApiResult;
use crate::extract::Query;
use crate::state::AppState;

const MAX_PAGE_SIZE: u32 = 1000;
/// The longest id that an OCPP 1.6 station can hold.
const APP_UID_LENGTH: usize = 20;
const CONTRACT_NUMBER_LENGTH: usize = 8;
const UID_ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
/// A change is pushed only once its transaction has had this long to commit.
const COMMIT_DELAY: TimeDelta = TimeDelta::seconds(5);

#[derive(Clone, Copy, Default, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
pub enum TokenType {
    #[default]
    Rfid,
    AppUser,
    AdHocUser,
    Other,
}

#[derive(Serialize)]
pub struct Token {
    country_code: String,
    party_id: String,
    pub uid: String,
    r#type: TokenType,
    contract_id: String,
    issuer: String,
    pub valid: bool,
    /// Always `NEVER`, the only value that guarantees a pre-authorisation before energy flows.
    whitelist: &'static str,
    last_updated: DateTime<Utc>,
}

pub struct RfidToken {
    uid: String,
    pub user_id: Uuid,
    is_valid: bool,
    updated_at: DateTime<Utc>,
    /// The number of tokens that match the filter, on all pages.
    total_count: i64,
}

struct TokenFilter<'a> {
    uid: Option<&'a str>,
    date_from: Option<DateTime<Utc>>,
    date_to: Option<DateTime<Utc>>,
}

impl Token {
    /// Returns the driver's token for starts from the app. Its uid does not reveal `user_id`.
    pub fn for_app_user(state: &AppState, user_id: Uuid) -> Self {
        let hash = digest(&SHA256, user_id.as_bytes());
        let uid: String = hash.as_ref()[..APP_UID_LENGTH]
            .iter()
            .map(|&byte| char::from(UID_ALPHABET[usize::from(byte) % UID_ALPHABET.len()]))
            .collect();
        let settings = &state.settings.ocpi;
        let (country_code, party_id) = (&settings.ocpi_country_code, &settings.ocpi_party_id);
        Self {
            country_code: country_code.clone(),
            party_id: party_id.clone(),
            contract_id: format!(
                "{country_code}{party_id}C{}",
                &uid[..CONTRACT_NUMBER_LENGTH]
            ),
            uid,
            r#type: TokenType::AppUser,
            issuer: settings.ocpi_business_name.clone(),
            valid: true,
            whitelist: "NEVER",
            last_updated: state.clock.now(),
        }
    }

    pub fn for_rfid(state: &AppState, token: RfidToken) -> Self {
        Self {
            uid: token.uid,
            r#type: TokenType::Rfid,
            valid: token.is_valid,
            last_updated: token.updated_at,
            ..Self::for_app_user(state, token.user_id)
        }
    }
}

#[derive(Serialize, Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct PageQuery {
    date_from: Option<Timestamp>,
    date_to: Option<Timestamp>,
    #[serde(default)]
    offset: u32,
    #[garde(range(min = 1))]
    limit: Option<u32>,
}

pub async fn list_tokens(
    State(state): State<AppState>,
    _: RegisteredPartner,
    query: ApiResult<Query<PageQuery>>,
) -> OcpiResult<impl IntoResponse> {
    let Query(query) = query?;
    let limit = query.limit.unwrap_or(MAX_PAGE_SIZE).min(MAX_PAGE_SIZE);
    let (date_from, date_to) = (
        query.date_from.map(|time| time.0),
        query.date_to.map(|time| time.0),
    );
    let filter = TokenFilter {
        uid: None,
        date_from,
        date_to,
    };
    let rfid_tokens = list_rfid_tokens(&state, &filter, query.offset, Some(limit)).await?;
    let total_count = rfid_tokens.first().map_or(0, |token| token.total_count);
    let tokens = rfid_tokens
        .into_iter()
        .map(|token| Token::for_rfid(&state, token))
        .collect_vec();

    let mut headers = vec![
        ("X-Total-Count", total_count.to_string()),
        ("X-Limit", MAX_PAGE_SIZE.to_string()),
    ];
    let offset = query.offset.saturating_add(limit);
    if i64::from(offset) < total_count {
        let next_query = serde_urlencoded::to_string(PageQuery { offset, ..query })
            .map_err(anyhow::Error::from)?;
        let next_url = build_module_url(&state, &format!("tokens?{next_query}"));
        headers.push(("Link", format!("<{next_url}>; rel=\"next\"")));
    }
    Ok((AppendHeaders(headers), Data(tokens)))
}

pub async fn find_rfid_token(state: &AppState, uid: &str) -> sqlx::Result<Option<RfidToken>> {
    let filter = TokenFilter {
        uid: Some(uid),
        date_from: None,
        date_to: None,
    };
    Ok(list_rfid_tokens(state, &filter, 0, None).await?.pop())
}

/// Sends the partner the RFID tokens that were activated or blocked since the last push.
pub async fn push_changed_tokens(state: &AppState, partner: &Partner) -> anyhow::Result<()> {
    let Some(module_url) = partner.module_urls.get("tokens") else {
        return Ok(());
    };
    let pushed_until = sqlx::query_scalar!(
        "SELECT tokens_pushed_until FROM ocpi_partners WHERE id = $1",
        partner.id,
    )
    .fetch_one(&state.pool)
    .await?;
    let date_to = state.clock.now() - COMMIT_DELAY;
    let filter = TokenFilter {
        uid: None,
        date_from: pushed_until,
        date_to: Some(date_to),
    };

    for rfid_token in list_rfid_tokens(state, &filter, 0, None).await? {
        let token = Token::for_rfid(state, rfid_token);
        let path = [&token.country_code, &token.party_id, &token.uid].map(String::as_str);
        let url = append_segments(module_url.clone(), &path);
        let request = state.ocpi_client.build_request(
            Method::PUT,
            url,
            &partner.token,
            partner.get_sole_party(),
        );
        match send_request::<IgnoredAny>(request.json(&token)).await {
            Ok(_) => {}
            Err(error) if error.is::<Rejection>() => {
                tracing::warn!(partner = partner.name, "a Token was not accepted: {error}");
            }
            Err(error) => return Err(error),
        }
    }
    sqlx::query!(
        "UPDATE ocpi_partners SET tokens_pushed_until = $2 WHERE id = $1",
        partner.id,
        date_to,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn list_rfid_tokens(
    state: &AppState,
    filter: &TokenFilter<'_>,
    offset: u32,
    limit: Option<u32>,
) -> sqlx::Result<Vec<RfidToken>> {
    sqlx::query_as!(
        RfidToken,
        r#"SELECT uid AS "uid!", user_id, is_valid AS "is_valid!", updated_at AS "updated_at!",
               count(*) OVER () AS "total_count!"
           FROM (
               SELECT token_uid AS uid, user_id,
                   blocked_at IS NULL AND deletion_requested_at IS NULL AS is_valid,
                   greatest(rfid_orders.updated_at, deletion_requested_at) AS updated_at
               FROM rfid_orders JOIN users ON users.id = user_id WHERE status = 'activated'
           ) AS token
           WHERE ($1::text IS NULL OR uid = upper($1))
               AND ($2::timestamptz IS NULL OR updated_at >= $2)
               AND ($3::timestamptz IS NULL OR updated_at < $3)
           ORDER BY uid OFFSET $4 LIMIT $5"#,
        filter.uid,
        filter.date_from,
        filter.date_to,
        i64::from(offset),
        limit.map(i64::from),
    )
    .fetch_all(&state.pool)
    .await
}
