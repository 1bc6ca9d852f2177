//! A client of the Apple Push Notification service.

use anyhow::{Context, bail};
use chrono::serde::ts_milliseconds_option;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::StatusCode;
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::bearer_token::{BearerToken, BearerTokenCache};
use super::delivery::{Attempt, Outcome, is_transient};
use super::{REQUEST_TIMEOUT, Settings};

/// APNs refuses a provider token after 60 minutes, and renewals within 20.
const PROVIDER_TOKEN_RENEWAL_INTERVAL: TimeDelta = TimeDelta::minutes(50);

pub struct ApnsClient {
    http: reqwest::Client,
    url: Url,
    key: EncodingKey,
    key_id: String,
    team_id: String,
    topic: String,
    provider_token: BearerTokenCache,
}

#[derive(Default, Deserialize)]
struct ErrorResponse {
    reason: String,
    /// With status 410: when the device token stopped being valid.
    #[serde(default, with = "ts_milliseconds_option")]
    timestamp: Option<DateTime<Utc>>,
}

impl ApnsClient {
    pub fn new(url: Url, settings: &Settings) -> anyhow::Result<Self> {
        let key_file = settings
            .apns_key_file
            .as_ref()
            .context("APNS_URL requires APNS_KEY_FILE")?;
        let pem = std::fs::read(key_file).context("cannot read APNS_KEY_FILE")?;
        Ok(Self {
            http: reqwest::Client::builder()
                .http2_prior_knowledge()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            url,
            key: EncodingKey::from_ec_pem(&pem).context("APNS_KEY_FILE is not a PKCS #8 EC key")?,
            key_id: settings
                .apns_key_id
                .clone()
                .context("APNS_URL requires APNS_KEY_ID")?,
            team_id: settings
                .apns_team_id
                .clone()
                .context("APNS_URL requires APNS_TEAM_ID")?,
            topic: settings
                .apns_topic
                .clone()
                .context("APNS_URL requires APNS_TOPIC")?,
            provider_token: BearerTokenCache::default(),
        })
    }

    /// Returns an error for a failure that a later attempt may not have.
    pub async fn send_notification(&self, attempt: &Attempt<'_>) -> anyhow::Result<Outcome> {
        let Attempt {
            device_token,
            message,
            expires_at,
            now,
        } = *attempt;
        let provider_token = self
            .provider_token
            .get_or_create(now, async { self.sign_provider_token(now) })
            .await?;
        // expo-notifications reads the data from the top-level `body` key only.
        let payload = json!({
            "aps": { "alert": { "title": message.title, "body": message.body }, "sound": "default" },
            "body": message.subject,
        });
        let response = self
            .http
            .post(self.url.join(&format!("/3/device/{device_token}"))?)
            .bearer_auth(&provider_token)
            .header("apns-topic", &self.topic)
            .header("apns-push-type", "alert")
            .header("apns-expiration", expires_at.timestamp())
            .header("apns-collapse-id", message.subject.get_id().to_string())
            .json(&payload)
            .send()
            .await
            // The URL holds the device token, which stays out of logs.
            .map_err(reqwest::Error::without_url)?;

        let status = response.status();
        if status.is_success() {
            return Ok(Outcome::Accepted);
        }
        let error: ErrorResponse = response.json().await.unwrap_or_default();
        let description = format!("APNs answered {status}: {}", error.reason);
        if status == StatusCode::GONE {
            return Ok(Outcome::TokenUnregistered {
                since: error.timestamp.unwrap_or(now),
            });
        }
        if error.reason == "ExpiredProviderToken" {
            self.provider_token.discard(&provider_token).await;
            bail!(description);
        }
        if is_transient(status) {
            bail!(description);
        }
        Ok(Outcome::Refused { description })
    }

    fn sign_provider_token(&self, now: DateTime<Utc>) -> anyhow::Result<BearerToken> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let claims = json!({ "iss": self.team_id, "iat": now.timestamp() });
        Ok(BearerToken {
            value: jsonwebtoken::encode(&header, &claims, &self.key)?,
            renew_at: now + PROVIDER_TOKEN_RENEWAL_INTERVAL,
        })
    }
}
