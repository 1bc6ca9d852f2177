//! The end-to-end tests cover the whole flow against a real provider.

use serde_json::json;

use crate::harness::TestServer;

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
