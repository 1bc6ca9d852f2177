//! The end-to-end tests cover the whole flow against a real provider.

use serde_json::json;

use crate::harness::TestServer;

/// Returns the address to which the provider's redirect with `query` sends the browser.
async fn get_return_url(query: &str) -> String {
    let server = TestServer::start().await;
    let statement = "INSERT INTO provider_sign_ins (state, code_challenge, provider_id, nonce, return_url, expires_at)
         VALUES ('state', 'challenge', 'example', 'nonce', 'ohmward://return', 'infinity')";
    sqlx::query(statement)
        .execute(&server.state.pool)
        .await
        .unwrap();
    let path = format!("/auth/providers/callback?state=state&{query}");
    let response = server.guest().get(&path).await;
    response.headers["location"].to_str().unwrap().to_owned()
}

#[tokio::test]
async fn lists_no_provider_unless_configured() {
    let server = TestServer::start().await;

    let config = server.guest().get("/app-config").await.expect_success();

    assert_eq!(config["identityProviders"], json!([]));
}

#[tokio::test]
async fn start_rejects_an_unknown_provider() {
    let server = TestServer::start().await;
    let request = json!({ "providerId": "example", "returnUrl": "ohmward://sign-in" });

    server
        .guest()
        .post("/auth/providers/start", request)
        .await
        .assert_error(404, "provider_not_found");
}

#[tokio::test]
async fn completion_rejects_an_unknown_verifier() {
    let server = TestServer::start().await;
    let request = json!({ "code": "code", "codeVerifier": "v".repeat(43) });

    server
        .guest()
        .post("/auth/providers/complete", request)
        .await
        .assert_error(422, "provider_sign_in_failed");
}

#[tokio::test]
async fn callback_forwards_an_error_of_the_provider() {
    assert_eq!(
        get_return_url("error=invalid_scope").await,
        "ohmward://return?error=invalid_scope"
    );
}

#[tokio::test]
async fn callback_forwards_no_error_when_the_driver_declined() {
    assert_eq!(
        get_return_url("error=access_denied").await,
        "ohmward://return"
    );
}
