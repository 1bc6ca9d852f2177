//! APNs and FCM on a loopback port, with generated keys.

use std::sync::LazyLock;

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa;
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD, Engine};
use ohmward_server::push::{self, PushMessage, PushSubject};
use ohmward_server::settings::Settings;
use serde_json::{Value, json};
use tempfile::TempDir;
use uuid::Uuid;
use wiremock::matchers::{path, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::harness::{TestServer, TestUser};

pub const APNS_PATH: &str = "/3/device/";
pub const FCM_PATH: &str = "/v1/projects/ohmward-test/messages:send";
pub const OAUTH_PATH: &str = "/token";
pub const STATION_ID: Uuid = Uuid::from_u128(7);

static RSA_KEY: LazyLock<String> = LazyLock::new(|| {
    let key_pair = rsa::KeyPair::generate(rsa::KeySize::Rsa2048).unwrap();
    encode_pem(key_pair.as_der().unwrap().as_ref())
});

pub struct PushService {
    mock: MockServer,
    key_directory: TempDir,
}

impl PushService {
    /// Starts a service that accepts every notification.
    pub async fn start() -> Self {
        let mock = MockServer::builder().start().await;
        let access_token = json!({ "access_token": "access-token", "expires_in": 3600 });
        Mock::given(path(OAUTH_PATH))
            .respond_with(ResponseTemplate::new(200).set_body_json(access_token))
            .mount(&mock)
            .await;
        Mock::given(path_regex(format!("^({APNS_PATH}|{FCM_PATH})")))
            .respond_with(ResponseTemplate::new(200))
            .mount(&mock)
            .await;
        Self {
            mock,
            key_directory: TempDir::new().unwrap(),
        }
    }

    pub async fn start_with_server() -> (Self, TestServer) {
        let service = Self::start().await;
        let server = TestServer::start_with_settings(|settings| service.configure(settings)).await;
        (service, server)
    }

    pub fn configure(&self, settings: &mut Settings) {
        let ec_key = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let key_file = self.key_directory.path().join("apns.p8");
        std::fs::write(&key_file, encode_pem(ec_key.to_pkcs8v1().unwrap().as_ref())).unwrap();

        let account = json!({
            "project_id": "ohmward-test",
            "client_email": "push@example.com",
            "private_key": *RSA_KEY,
            "token_uri": format!("{}{OAUTH_PATH}", self.mock.uri()),
        });
        let account_file = self.key_directory.path().join("account.json");
        std::fs::write(&account_file, account.to_string()).unwrap();

        settings.push = push::Settings {
            apns_url: self.mock.uri().parse().ok(),
            apns_key_file: Some(key_file),
            apns_key_id: Some("KEY_ID".into()),
            apns_team_id: Some("TEAM_ID".into()),
            apns_topic: Some("app.ohmward".into()),
            fcm_url: self.mock.uri().parse().ok(),
            fcm_service_account_file: Some(account_file),
        };
    }

    pub async fn fail_next_request(&self, path_prefix: &str, status: u16, body: Value) {
        Mock::given(path_regex(format!("^{path_prefix}")))
            .respond_with(ResponseTemplate::new(status).set_body_json(body))
            .up_to_n_times(1)
            .with_priority(1)
            .mount(&self.mock)
            .await;
    }

    pub async fn list_requests(&self, path_prefix: &str) -> Vec<Request> {
        let mut requests = self.mock.received_requests().await.unwrap();
        requests.retain(|request| request.url.path().starts_with(path_prefix));
        requests
    }

    /// Returns the APNs payloads, which is what a device of `register_device` receives.
    pub async fn list_notifications(&self) -> Vec<Value> {
        let requests = self.list_requests(APNS_PATH).await;
        requests
            .iter()
            .map(|request| request.body_json().unwrap())
            .collect()
    }
}

/// Registers an iPhone and returns its token.
pub async fn register_device(user: &TestUser) -> String {
    let token = Uuid::new_v4().simple().to_string();
    user.put("/push-token", json!({ "platform": "ios", "token": token }))
        .await
        .expect_success();
    token
}

pub async fn enqueue_message(server: &TestServer, user: &TestUser) {
    enqueue_messages(server, user, 1).await;
}

pub async fn enqueue_messages(server: &TestServer, user: &TestUser, count: usize) {
    let message = PushMessage {
        title: "Title".into(),
        body: "Text".into(),
        subject: PushSubject::Station(STATION_ID),
    };
    let mut connection = server.state.pool.acquire().await.unwrap();
    push::enqueue_notifications(
        &server.state,
        &mut connection,
        &vec![(user.id, message); count],
    )
    .await
    .unwrap();
}

pub async fn send_message(server: &TestServer, user: &TestUser) {
    enqueue_message(server, user).await;
    server.run_jobs().await;
}

/// Returns the header and the claims of `jwt`.
pub fn decode_jwt(jwt: &str) -> [Value; 2] {
    let mut segments = jwt
        .split('.')
        .map(|segment| BASE64_URL_SAFE_NO_PAD.decode(segment).unwrap());
    std::array::from_fn(|_| serde_json::from_slice(&segments.next().unwrap()).unwrap())
}

fn encode_pem(pkcs8: &[u8]) -> String {
    let body = BASE64_STANDARD.encode(pkcs8);
    format!("-----BEGIN PRIVATE KEY-----\n{body}\n-----END PRIVATE KEY-----\n")
}
