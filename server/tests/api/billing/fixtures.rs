use aws_lc_rs::hmac;
use chrono::TimeDelta;
use ohmward_server::billing;
use reqwest::Method;
use serde_json::json;

use crate::harness::{TestResponse, TestServer};

/// Moves the clock past the back-off of failed settlements, and runs them again.
pub async fn reconcile_bills(server: &TestServer) {
    server.advance_clock(TimeDelta::minutes(1));
    billing::reconcile_bills(server.state.clone())
        .await
        .unwrap();
    server.run_jobs().await;
}

pub async fn send_webhook(server: &TestServer, key: &str, payment_id: &str) -> TestResponse {
    let object = json!({ "payment_id": payment_id, "status": "succeeded" });
    let body = json!({ "event_type": "payment_succeeded", "content": { "type": "payment_details", "object": object } }).to_string();
    let signature = hmac::sign(
        &hmac::Key::new(hmac::HMAC_SHA512, key.as_bytes()),
        body.as_bytes(),
    );
    let request = server
        .guest()
        .build_request(Method::POST, "/webhooks/card-processor");
    TestResponse::receive(
        request
            .header("X-Webhook-Signature-512", hex::encode(signature))
            .body(body),
    )
    .await
}
