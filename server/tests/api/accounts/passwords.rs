use serde_json::json;

use crate::harness::{PASSWORD, TestClient, TestInbox, TestResponse, TestServer, TestUser};

const NEW_PASSWORD: &str = "a different password";

async fn request_reset_code(inbox: &TestInbox, server: &TestServer, user: &TestUser) -> String {
    inbox.take_messages(server).await;
    server
        .guest()
        .post("/auth/password-reset/code", json!({ "email": user.email }))
        .await
        .expect_success();
    inbox.take_code(server).await
}

async fn reset_password(server: &TestServer, user: &TestUser, code: &str) -> TestResponse {
    let request = json!({ "email": user.email, "code": code, "password": NEW_PASSWORD });
    server.guest().post("/auth/password-reset", request).await
}

#[tokio::test]
async fn reset_replaces_the_password() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let code = request_reset_code(&inbox, &server, &user).await;

    reset_password(&server, &user, &code).await.expect_success();

    server
        .log_in(&user.email, NEW_PASSWORD)
        .await
        .expect_success();
    server
        .log_in(&user.email, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[tokio::test]
async fn reset_revokes_existing_tokens() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let code = request_reset_code(&inbox, &server, &user).await;

    reset_password(&server, &user, &code).await.expect_success();

    user.get("/account")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn reset_code_works_once() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let code = request_reset_code(&inbox, &server, &user).await;
    reset_password(&server, &user, &code).await.expect_success();

    reset_password(&server, &user, &code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn verification_code_does_not_reset_the_password() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    let verification_code = inbox.take_code(&server).await;

    reset_password(&server, &user, &verification_code)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn reset_request_for_an_unknown_email_succeeds_without_a_mail() {
    let (inbox, server) = TestInbox::start_with_server().await;

    let response = server
        .guest()
        .post(
            "/auth/password-reset/code",
            json!({ "email": "unknown@example.com" }),
        )
        .await;

    assert_eq!(response.status, 204);
    assert!(inbox.take_messages(&server).await.is_empty());
}

#[tokio::test]
async fn reset_request_answers_503_without_a_mail_server() {
    let server = TestServer::start().await;

    let response = server
        .guest()
        .post(
            "/auth/password-reset/code",
            json!({ "email": "driver@example.com" }),
        )
        .await;

    response.assert_error(503, "mail_not_configured");
}

#[tokio::test]
async fn change_signs_out_other_phones_only() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let second_login = server.log_in(&user.email, PASSWORD).await.expect_success();
    let second_phone = TestClient::new(&server.url, second_login["token"].as_str());

    let request = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });
    user.put("/account/password", request)
        .await
        .expect_success();

    user.get("/account").await.expect_success();
    second_phone
        .get("/account")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn change_requires_the_current_password() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let request = json!({ "currentPassword": "wrong password", "newPassword": NEW_PASSWORD });

    user.put("/account/password", request)
        .await
        .assert_error(422, "wrong_password");
}

#[tokio::test]
async fn change_does_not_undo_a_concurrent_reset() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let reset = server
        .begin_with_statement("UPDATE users SET password_hash = 'other'")
        .await;
    let commit_reset = async {
        server.wait_for_blocked_statements(1).await;
        reset.commit().await.unwrap();
    };

    let request = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });
    let (response, ()) = tokio::join!(user.put("/account/password", request), commit_reset);

    response.assert_error(422, "wrong_password");
}
