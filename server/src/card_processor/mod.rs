//! Client for the Hyperswitch API.
//!
//! Hyperswitch does not replay the response to a repeated request: it rejects the request. So
//! every operation that is rejected reads the object back, and returns its actual state.

mod types;

use std::time::Duration;

use aws_lc_rs::hmac;
use reqwest::{Method, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use serde::de::{DeserializeOwned, IgnoredAny};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

pub use self::types::*;
use crate::error::ApiError;

/// Below the common keep-alive time of 5 s, so that no request uses a connection that is closing.
const POOL_IDLE_TIMEOUT: Duration = Duration::from_secs(3);
const SETUP_EXPIRY_SECONDS: u32 = 900;
const DUPLICATE_ID_CODE: &str = "HE_01";
const LOCKED_CODE: &str = "HE_00";
const ALREADY_DELETED_CODE: &str = "IR_11";

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// Base address of the Hyperswitch API. Without it, cards and sessions answer 503.
    #[arg(long, env, value_parser = crate::outbound::parse_secure_url, requires_all = [
        "card_processor_api_key", "card_processor_webhook_key", "seller_name", "seller_address", "seller_vat_id",
    ])]
    pub card_processor_url: Option<Url>,

    #[arg(long, env)]
    pub card_processor_api_key: Option<SecretString>,

    /// The profile's `payment_response_hash_key`.
    #[arg(long, env)]
    pub card_processor_webhook_key: Option<SecretString>,

    /// Needed when the merchant account has several profiles.
    #[arg(long, env)]
    pub card_processor_profile_id: Option<String>,

    #[arg(long, env, default_value_t = 8_000)]
    pub card_processor_timeout_ms: u64,
}

#[derive(Debug, thiserror::Error)]
pub enum ProcessorError {
    #[error("CARD_PROCESSOR_URL is not set")]
    NotConfigured,
    /// The processor did not carry out the request.
    #[error("the card processor rejected the request with HTTP {status} and code {code}")]
    Rejected { status: StatusCode, code: String },
    /// The processor may or may not have carried out the request.
    #[error("the card processor gave no usable answer: {0:#}")]
    UnknownOutcome(anyhow::Error),
}

type ProcessorResult<T> = Result<T, ProcessorError>;

impl From<ProcessorError> for ApiError {
    fn from(error: ProcessorError) -> Self {
        match error {
            ProcessorError::NotConfigured => {
                Self::unavailable("card_processor_not_configured", error.to_string())
            }
            _ => Self::unavailable(
                "card_processor_unavailable",
                "the card processor cannot be reached",
            )
            .with_cause(error),
        }
    }
}

/// A merchant-initiated payment with a saved card.
pub struct OffSessionPayment<'a> {
    pub payment_id: &'a str,
    pub bill_id: Uuid,
    pub customer_id: Uuid,
    pub provider_token: &'a str,
    pub amount_cents: i32,
    pub description: &'a str,
    pub is_preauthorisation: bool,
    pub is_recurring: bool,
}

pub struct CardProcessor {
    http: reqwest::Client,
    settings: Settings,
}

/// Returns a new payment or refund id of 30 characters, the length that the API's schema demands.
pub fn generate_id(prefix: &str) -> String {
    format!("{prefix}_{}", hex::encode(rand::random::<[u8; 13]>()))
}

impl CardProcessor {
    pub fn new(settings: &crate::settings::Settings) -> anyhow::Result<Self> {
        let settings = settings.card_processor.clone();
        let http = reqwest::Client::builder()
            .timeout(Duration::from_millis(settings.card_processor_timeout_ms))
            .pool_idle_timeout(POOL_IDLE_TIMEOUT)
            .redirect(reqwest::redirect::Policy::none())
            .build()?;
        Ok(Self { http, settings })
    }

    pub fn require_configuration(&self) -> ProcessorResult<(&Url, &SecretString)> {
        let Settings {
            card_processor_url,
            card_processor_api_key,
            ..
        } = &self.settings;
        card_processor_url
            .as_ref()
            .zip(card_processor_api_key.as_ref())
            .ok_or(ProcessorError::NotConfigured)
    }

    /// Creates a zero-amount payment whose hosted page saves a card with 3-D Secure.
    pub async fn create_setup(
        &self,
        payment_id: &str,
        customer_id: Uuid,
        return_url: &str,
    ) -> ProcessorResult<Payment> {
        let body = self.add_profile(json!({
            "payment_id": payment_id,
            "amount": 0,
            "currency": "EUR",
            "customer": { "id": customer_id },
            "setup_future_usage": "off_session",
            "payment_type": "setup_mandate",
            "authentication_type": "three_ds",
            "payment_link": true,
            "return_url": return_url,
            "session_expiry": SETUP_EXPIRY_SECONDS,
            "allowed_payment_method_types": ["credit", "debit"],
            "payment_link_config": { "is_setup_mandate_flow": true },
        }));
        self.send(Method::POST, "payments", Some(body)).await
    }

    /// Safe to repeat. Returns `None` when the processor refuses to create the payment.
    pub async fn submit_payment(
        &self,
        payment: &OffSessionPayment<'_>,
    ) -> ProcessorResult<Option<Payment>> {
        let body = self.add_profile(json!({
            "payment_id": payment.payment_id,
            "amount": payment.amount_cents,
            "currency": "EUR",
            "customer": { "id": payment.customer_id },
            "confirm": true,
            "off_session": true,
            "capture_method": if payment.is_preauthorisation { "manual" } else { "automatic" },
            "mit_category": if payment.is_recurring { "recurring" } else { "unscheduled" },
            "recurring_details": { "type": "payment_method_id", "data": payment.provider_token },
            "description": payment.description,
            "metadata": { "bill_id": payment.bill_id },
        }));
        self.create_object("payments", body, &get_payment_path(payment.payment_id))
            .await
    }

    pub async fn get_payment(&self, payment_id: &str) -> ProcessorResult<Payment> {
        self.send(Method::GET, &get_payment_path(payment_id), None)
            .await
    }

    /// Safe to repeat. The result shows what was actually captured.
    pub async fn capture_payment(
        &self,
        payment_id: &str,
        amount_cents: i32,
    ) -> ProcessorResult<Payment> {
        self.update_payment(
            payment_id,
            "capture",
            json!({ "amount_to_capture": amount_cents }),
        )
        .await
    }

    /// Safe to repeat. Sends no `cancellation_reason`: with one, some acquirers keep the hold.
    pub async fn cancel_payment(&self, payment_id: &str) -> ProcessorResult<Payment> {
        self.update_payment(payment_id, "cancel", json!({})).await
    }

    /// Safe to repeat. Returns `None` when the processor refuses to create the refund.
    pub async fn submit_refund(
        &self,
        refund_id: &str,
        payment_id: &str,
        amount_cents: i32,
    ) -> ProcessorResult<Option<Refund>> {
        let body =
            json!({ "refund_id": refund_id, "payment_id": payment_id, "amount": amount_cents });
        self.create_object("refunds", body, &format!("refunds/{refund_id}"))
            .await
    }

    pub async fn delete_payment_method(&self, provider_token: &str) -> ProcessorResult<()> {
        self.delete_object(&format!("payment_methods/{provider_token}"))
            .await
    }

    /// Deletes the customer's saved cards and personal data.
    pub async fn delete_customer(&self, customer_id: Uuid) -> ProcessorResult<()> {
        self.delete_object(&format!("customers/{customer_id}"))
            .await
    }

    /// Checks, in constant time, the hex HMAC-SHA512 `signature` of a webhook's raw `body`.
    pub fn is_signature_valid(&self, body: &[u8], signature: &[u8]) -> ProcessorResult<bool> {
        let secret = self
            .settings
            .card_processor_webhook_key
            .as_ref()
            .ok_or(ProcessorError::NotConfigured)?;
        let key = hmac::Key::new(hmac::HMAC_SHA512, secret.expose_secret().as_bytes());
        Ok(hex::decode(signature).is_ok_and(|tag| hmac::verify(&key, body, &tag).is_ok()))
    }

    fn add_profile(&self, mut body: Value) -> Value {
        if let Some(profile_id) = &self.settings.card_processor_profile_id {
            body["profile_id"] = json!(profile_id);
        }
        body
    }

    async fn create_object<T: DeserializeOwned>(
        &self,
        path: &str,
        body: Value,
        object_path: &str,
    ) -> ProcessorResult<Option<T>> {
        let code = match self.send(Method::POST, path, Some(body)).await {
            Err(ProcessorError::Rejected { code, .. }) => code,
            result => return result.map(Some),
        };
        // Any rejection can hide an earlier request that succeeded, such as one with a card deleted since.
        match self.send(Method::GET, object_path, None).await {
            Err(ProcessorError::Rejected {
                status: StatusCode::NOT_FOUND,
                ..
            }) if code != DUPLICATE_ID_CODE => {
                tracing::warn!(
                    "the card processor refused to create {object_path}, with code {code}"
                );
                Ok(None)
            }
            result => result.map(Some),
        }
    }

    async fn update_payment(
        &self,
        payment_id: &str,
        action: &str,
        body: Value,
    ) -> ProcessorResult<Payment> {
        match self
            .send(
                Method::POST,
                &format!("payments/{payment_id}/{action}"),
                Some(body),
            )
            .await
        {
            Err(ProcessorError::Rejected { .. }) => self.get_payment(payment_id).await,
            result => result,
        }
    }

    async fn delete_object(&self, path: &str) -> ProcessorResult<()> {
        match self.send::<IgnoredAny>(Method::DELETE, path, None).await {
            Err(ProcessorError::Rejected { status, code })
                if status == StatusCode::NOT_FOUND || code == ALREADY_DELETED_CODE =>
            {
                Ok(())
            }
            result => result.map(drop),
        }
    }

    async fn send<T: DeserializeOwned>(
        &self,
        method: Method,
        path: &str,
        body: Option<Value>,
    ) -> ProcessorResult<T> {
        let (base_url, api_key) = self.require_configuration()?;
        let url = format!("{}/{path}", base_url.as_str().trim_end_matches('/'));
        let mut request = self
            .http
            .request(method, url)
            .header("api-key", api_key.expose_secret());
        if let Some(body) = &body {
            request = request.json(body);
        }
        let exchange = async {
            let response = request.send().await?;
            anyhow::Ok((response.status(), response.json::<Value>().await?))
        };
        let (status, body) = exchange.await.map_err(ProcessorError::UnknownOutcome)?;

        // A blocked payment is HTTP 200 with an `error` object.
        match body["error"]["code"].as_str() {
            None if status.is_success() => serde_json::from_value(body)
                .map_err(|error| ProcessorError::UnknownOutcome(error.into())),
            Some(code) if !is_transient(status, code) => Err(ProcessorError::Rejected {
                status,
                code: code.to_owned(),
            }),
            code => Err(ProcessorError::UnknownOutcome(anyhow::anyhow!(
                "HTTP {status} with code {code:?} for {path}"
            ))),
        }
    }
}

fn get_payment_path(payment_id: &str) -> String {
    format!("payments/{payment_id}?force_sync=true")
}

/// A wrong API key counts as transient, so that it never reads as a declined card.
fn is_transient(status: StatusCode, code: &str) -> bool {
    status.is_server_error()
        || matches!(
            status,
            StatusCode::UNAUTHORIZED | StatusCode::TOO_MANY_REQUESTS
        )
        || code == LOCKED_CODE
}
