use super::fixtures::{ServerProcess, sign_up};
use crate::harness::{PASSWORD, TestClient, acquire_database};

#[tokio::test]
async fn a_debug_log_holds_no_password_token_or_position() {
    let pool = acquire_database().await;
    let server = ServerProcess::spawn(&pool, &[("RUST_LOG", "debug")]).await;
    let sign_in = sign_up(&server.create_client().await)
        .await
        .expect_success();
    let token = sign_in["token"].as_str().unwrap();
    let client = TestClient::new(&server.wait_for_url().await, Some(token));

    client
        .get("/stations/nearby?lat=52.0907123&lon=5.1214456")
        .await
        .expect_success();
    server.send_sigterm().await;
    server.wait_for_log("shutting down").await;

    let log = server.get_log();
    assert!(log.contains("/stations/nearby"), "{log}");
    for secret in [PASSWORD, token, "52.0907123"] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}
