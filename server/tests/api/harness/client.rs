//! An HTTP client that returns JSON bodies.

use std::sync::LazyLock;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;

/// Shared, because building a client loads the system's root certificates. Each test has its own
/// runtime, so connections are not pooled.
static HTTP_CLIENT: LazyLock<reqwest::Client> = LazyLock::new(|| {
    reqwest::Client::builder()
        .pool_max_idle_per_host(0)
        .redirect(reqwest::redirect::Policy::none())
        .build()
        .unwrap()
});

#[derive(Clone)]
pub struct TestClient {
    base_url: String,
    token: Option<String>,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl TestClient {
    pub fn new(base_url: &str, token: Option<&str>) -> Self {
        Self {
            base_url: base_url.to_owned(),
            token: token.map(str::to_owned),
        }
    }

    /// Starts a request that needs more than a JSON body; send it with `TestResponse::receive`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = HTTP_CLIENT.request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        Self {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "status {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status.as_u16(), self.body["code"].as_str()),
            (status, Some(code)),
            "body: {}",
            self.body
        );
    }

    /// Asserts a 4xx response that names `field`.
    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        assert!(
            self.status.is_client_error() && self.body["fields"][field].is_string(),
            "expected an error for {field}, got status {}: {}",
            self.status,
            self.body
        );
    }
}
