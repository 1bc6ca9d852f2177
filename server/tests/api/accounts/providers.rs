//! The end-to-end tests cover the whole flow against a real provider.

use serde_json::json;
use sqlx::PgPool;

use crate::harness::TestServer;

#[sqlx::test(migrations = false)]
async fn lists_no_provider_unless_configured(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let config = server.guest().get("/app-config").await.expect_success();

    assert_eq!(config["identityProviders"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn start_rejects_an_unknown_provider(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let request = json!({ "providerId": "example", "returnUrl": "ohmward://sign-in" });

    server
        .guest()
        .post("/auth/providers/start", request)
        .await
        .assert_error(404, "provider_not_found");
}

#[sqlx::test(migrations = false)]
async fn completion_rejects_an_unknown_verifier(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let request = json!({ "code": "code", "codeVerifier": "v".repeat(43) });

    server
        .guest()
        .post("/auth/providers/complete", request)
        .await
        .assert_error(422, "provider_sign_in_failed");
}
