//! Behaviour that every route shares.

use std::num::NonZeroU32;

use reqwest::Method;
use serde_json::json;

use crate::harness::{PASSWORD, TestResponse, TestServer, TestSocket, wait_until};

#[tokio::test]
async fn health_answers_200() {
    let server = TestServer::start().await;

    assert_eq!(server.guest().get("/health").await.status, 200);
}

#[tokio::test]
async fn rejects_malformed_json() {
    let server = TestServer::start().await;
    let request = server
        .guest()
        .build_request(Method::POST, "/auth/login")
        .body("{\"email\":");

    TestResponse::receive(request)
        .await
        .assert_error(400, "invalid_json");
}

#[tokio::test]
async fn names_a_missing_field() {
    let server = TestServer::start().await;

    let response = server
        .guest()
        .post("/auth/login", json!({ "email": "driver@example.com" }))
        .await;

    response.assert_invalid_field("password");
}

#[tokio::test]
async fn names_a_field_that_contains_nul() {
    let server = TestServer::start().await;
    let request =
        json!({ "email": "driver@example.com", "password": PASSWORD, "displayName": "a\0b" });

    server
        .guest()
        .post("/auth/signup", request)
        .await
        .assert_invalid_field("displayName");
}

#[tokio::test]
async fn rejects_a_body_over_the_size_limit() {
    let server = TestServer::start().await;

    let response = server
        .guest()
        .post("/auth/login", json!({ "email": "a".repeat(70_000) }))
        .await;

    response.assert_error(413, "body_too_large");
}

#[tokio::test]
async fn unknown_route_answers_with_an_error_code() {
    let server = TestServer::start().await;

    server
        .guest()
        .get("/unknown")
        .await
        .assert_error(404, "route_not_found");
}

#[tokio::test]
async fn rate_limit_counts_the_address_that_the_trusted_proxy_appended() {
    let server = TestServer::start_with_settings(|settings| {
        settings.trusted_proxy_count = 1;
        settings.requests_per_minute = NonZeroU32::MIN;
    })
    .await;

    let mut statuses = Vec::new();
    for forwarded_for in ["192.0.2.1", "198.51.100.7, 192.0.2.1", "192.0.2.2"] {
        let request = server
            .guest()
            .build_request(Method::GET, "/health")
            .header("x-forwarded-for", forwarded_for);
        statuses.push(TestResponse::receive(request).await.status);
    }

    assert_eq!(statuses, [200, 429, 200]);
}

#[tokio::test]
async fn socket_limit_refuses_a_socket_until_another_closes() {
    let server = TestServer::start_with_settings(|settings| settings.max_sockets = 1).await;
    let connect_socket = async || TestSocket::connect(&server, "/stations", json!({})).await;
    let first_socket = connect_socket().await.unwrap();

    let refusal = connect_socket().await.err().unwrap();
    drop(first_socket);

    assert!(refusal.contains("too_many_sockets"));
    wait_until("a socket is admitted", async || {
        connect_socket().await.is_ok()
    })
    .await;
}
