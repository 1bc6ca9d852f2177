//! A client of the Firebase Cloud Messaging HTTP v1 API.

use anyhow::{Context, anyhow, bail};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::StatusCode;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::bearer_token::{BearerToken, BearerTokenCache};
use super::delivery::{Attempt, Outcome, is_transient};
use super::{REQUEST_TIMEOUT, Settings};
use crate::outbound::parse_secure_url;

const SCOPE: &str = "https://www.googleapis.com/auth/firebase.messaging";
const ASSERTION_LIFETIME: TimeDelta = TimeDelta::hours(1);
const RENEWAL_MARGIN: TimeDelta = TimeDelta::minutes(5);

pub struct FcmClient {
    http: reqwest::Client,
    send_url: Url,
    token_url: Url,
    client_email: String,
    key: EncodingKey,
    access_token: BearerTokenCache,
}

#[derive(Deserialize)]
struct ServiceAccount {
    project_id: String,
    client_email: String,
    private_key: String,
    token_uri: String,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

impl FcmClient {
    pub fn new(url: Url, settings: &Settings) -> anyhow::Result<Self> {
        let path = settings
            .fcm_service_account_file
            .as_ref()
            .context("FCM_URL requires FCM_SERVICE_ACCOUNT_FILE")?;
        let json = std::fs::read(path).context("cannot read FCM_SERVICE_ACCOUNT_FILE")?;
        let account: ServiceAccount = serde_json::from_slice(&json)
            .context("FCM_SERVICE_ACCOUNT_FILE is not a service account key")?;
        Ok(Self {
            http: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            send_url: url.join(&format!(
                "/v1/projects/{}/messages:send",
                account.project_id
            ))?,
            token_url: parse_secure_url(&account.token_uri)
                .map_err(|reason| anyhow!("token_uri in FCM_SERVICE_ACCOUNT_FILE: {reason}"))?,
            client_email: account.client_email,
            key: EncodingKey::from_rsa_pem(account.private_key.as_bytes())
                .context("private_key in FCM_SERVICE_ACCOUNT_FILE is not an RSA key")?,
            access_token: BearerTokenCache::default(),
        })
    }

    /// Returns an error for a failure that a later attempt may not have.
    pub async fn send_notification(&self, attempt: &Attempt<'_>) -> anyhow::Result<Outcome> {
        let now = attempt.now;
        let access_token = self
            .access_token
            .get_or_create(now, self.request_access_token(now))
            .await?;
        let response = self
            .http
            .post(self.send_url.clone())
            .bearer_auth(&access_token)
            .json(&build_payload(attempt))
            .send()
            .await?;

        let status = response.status();
        if status.is_success() {
            return Ok(Outcome::Accepted);
        }
        let body: Value = response.json().await.unwrap_or_default();
        let error_code = find_error_code(&body["error"]).unwrap_or_default();
        let description = format!("FCM answered {status}: {error_code}");
        if error_code == "UNREGISTERED" {
            return Ok(Outcome::TokenUnregistered { since: now });
        }
        if status == StatusCode::UNAUTHORIZED {
            self.access_token.discard(&access_token).await;
            bail!(description);
        }
        if is_transient(status) {
            bail!(description);
        }
        Ok(Outcome::Refused { description })
    }

    async fn request_access_token(&self, now: DateTime<Utc>) -> anyhow::Result<BearerToken> {
        let claims = json!({
            "iss": self.client_email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        let assertion = jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.key)?;
        let form = [
            ("grant_type", "urn:ietf:params:oauth:grant-type:jwt-bearer"),
            ("assertion", &assertion),
        ];
        let response = self
            .http
            .post(self.token_url.clone())
            .form(&form)
            .send()
            .await?;
        let token: TokenResponse = response.error_for_status()?.json().await?;
        Ok(BearerToken {
            value: token.access_token,
            renew_at: now + TimeDelta::seconds(token.expires_in.into()) - RENEWAL_MARGIN,
        })
    }
}

/// After a tap, expo-notifications reads the title from `data.title`, the text from
/// `data.message`, and the data from the JSON string in `data.body`.
fn build_payload(attempt: &Attempt) -> Value {
    let Attempt {
        device_token,
        message,
        expires_at,
        now,
    } = *attempt;
    let subject = message.subject;
    json!({
        "message": {
            "token": device_token,
            "notification": { "title": message.title, "body": message.body },
            "android": {
                "priority": "HIGH",
                "ttl": format!("{}s", (expires_at - now).num_seconds()),
                "notification": { "channel_id": subject.get_channel_id(), "tag": subject.get_id() },
            },
            "data": {
                "title": message.title,
                "message": message.body,
                "body": json!(subject).to_string(),
            },
        }
    })
}

fn find_error_code(error: &Value) -> Option<&str> {
    let mut details = error["details"].as_array().into_iter().flatten();
    details
        .find_map(|detail| detail["errorCode"].as_str())
        .or(error["status"].as_str())
}
