use std::num::NonZeroU32;

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::harness::{PASSWORD, TestClient, TestServer};

fn create_sign_up_request(email: &str) -> Value {
    json!({ "email": email, "password": PASSWORD, "displayName": "Driver" })
}

#[tokio::test]
async fn sign_up_returns_a_token_for_the_account() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let account = user.get("/account").await.expect_success();

    assert_eq!(account["email"], user.email);
}

#[tokio::test]
async fn login_ignores_case_and_surrounding_spaces_of_the_email() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let response = server
        .log_in(&format!(" {} ", user.email.to_uppercase()), PASSWORD)
        .await;

    assert_eq!(response.expect_success()["user"]["id"], user.id.to_string());
}

#[tokio::test]
async fn sign_up_rejects_a_taken_email() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let response = server
        .guest()
        .post(
            "/auth/signup",
            create_sign_up_request(&user.email.to_uppercase()),
        )
        .await;

    response.assert_error(409, "email_taken");
}

#[tokio::test]
async fn sign_up_names_each_invalid_field() {
    let server = TestServer::start().await;
    let request = json!({ "email": "driver", "password": "short", "displayName": "  " });

    let response = server.guest().post("/auth/signup", request).await;

    for field in ["email", "password", "displayName"] {
        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn login_answers_alike_for_a_wrong_password_and_an_unknown_email() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let wrong_password = server.log_in(&user.email, "wrong password").await;
    let unknown_email = server.log_in("unknown@example.com", PASSWORD).await;

    wrong_password.assert_error(401, "invalid_credentials");
    assert_eq!(wrong_password.body, unknown_email.body);
}

#[tokio::test]
async fn logout_revokes_only_the_presented_token() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let second_login = server.log_in(&user.email, PASSWORD).await.expect_success();
    let second_phone = TestClient::new(&server.url, second_login["token"].as_str());

    user.post("/auth/logout", json!({})).await.expect_success();

    user.get("/account")
        .await
        .assert_error(401, "unauthenticated");
    second_phone.get("/account").await.expect_success();
}

#[tokio::test]
async fn token_expires_after_180_days() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    server.advance_clock(TimeDelta::days(180));

    user.get("/account")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn limits_attempts_per_client_address() {
    let server = TestServer::start_with_settings(|settings| {
        settings.auth_requests_per_minute = NonZeroU32::MIN
    })
    .await;
    server.log_in("first@example.com", PASSWORD).await;

    let response = server.log_in("second@example.com", PASSWORD).await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn limits_logins_per_email() {
    let server = TestServer::start().await;

    let attempts = (0..15).map(|_| server.log_in("driver@example.com", "wrong password"));
    let responses = futures::future::join_all(attempts).await;

    assert!(responses.iter().any(|response| response.status == 429));
}

#[tokio::test]
async fn updates_the_display_name() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    user.patch("/account", json!({ "displayName": " Zoë " }))
        .await
        .expect_success();

    assert_eq!(user.get("/account").await.body["displayName"], "Zoë");
}
