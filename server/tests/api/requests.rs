//! Behaviour that every route shares.

use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::harness::{PASSWORD, TestResponse, TestServer};

#[sqlx::test(migrations = false)]
async fn health_answers_200(pool: PgPool) {
    let server = TestServer::start(pool).await;

    assert_eq!(server.guest().get("/health").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn rejects_malformed_json(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let request = server
        .guest()
        .build_request(Method::POST, "/auth/login")
        .body("{\"email\":");

    TestResponse::receive(request)
        .await
        .assert_error(400, "invalid_json");
}

#[sqlx::test(migrations = false)]
async fn names_a_missing_field(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let response = server
        .guest()
        .post("/auth/login", json!({ "email": "driver@example.com" }))
        .await;

    response.assert_invalid_field("password");
}

#[sqlx::test(migrations = false)]
async fn names_a_field_that_contains_nul(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let request =
        json!({ "email": "driver@example.com", "password": PASSWORD, "displayName": "a\0b" });

    server
        .guest()
        .post("/auth/signup", request)
        .await
        .assert_invalid_field("displayName");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_body_over_the_size_limit(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let response = server
        .guest()
        .post("/auth/login", json!({ "email": "a".repeat(70_000) }))
        .await;

    response.assert_error(413, "body_too_large");
}

#[sqlx::test(migrations = false)]
async fn unknown_route_answers_with_an_error_code(pool: PgPool) {
    let server = TestServer::start(pool).await;

    server
        .guest()
        .get("/unknown")
        .await
        .assert_error(404, "route_not_found");
}
