use chrono::TimeDelta;
use serde_json::json;

use crate::harness::{PASSWORD, TestInbox, TestResponse, TestUser};

async fn verify_email(user: &TestUser, code: &str) -> TestResponse {
    user.post("/account/email-verification", json!({ "code": code }))
        .await
}

#[tokio::test]
async fn code_from_the_sign_up_mail_verifies_the_address() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;

    let response = verify_email(&user, &inbox.take_code(&server).await).await;

    assert_eq!(response.expect_success()["isEmailVerified"], true);
}

#[tokio::test]
async fn five_wrong_attempts_invalidate_the_code() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let code = inbox.take_code(&server).await;

    for _ in 0..5 {
        verify_email(&user, "123456789").await;
    }

    verify_email(&user, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_expires_after_30_minutes() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let code = inbox.take_code(&server).await;

    server.advance_clock(TimeDelta::minutes(30));

    verify_email(&user, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn limits_code_mails_per_address() {
    let (_inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    for _ in 0..5 {
        user.post("/account/email-verification/code", json!({}))
            .await
            .expect_success();
    }

    let response = user
        .post("/account/email-verification/code", json!({}))
        .await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn mail_is_in_the_language_of_the_account() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let request = json!({ "email": "driver@example.com", "password": PASSWORD, "displayName": "Driver", "language": "nl" });

    server
        .guest()
        .post("/auth/signup", request)
        .await
        .expect_success();

    assert!(inbox.take_messages(&server).await[0].contains("Subject: Bevestig je e-mailadres"));
}
