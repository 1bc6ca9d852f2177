use reqwest::Method;
use serde_json::json;

use super::database_proxy::DatabaseProxy;
use super::fixtures::{BlockedRequest, ServerProcess};
use crate::harness::{TestClient, TestSocket, acquire_database, wait_until};

async fn wait_until_health_check_is_refused(client: &TestClient) {
    wait_until("the health check's connection is refused", async || {
        let result = client.build_request(Method::GET, "/health").send().await;
        result.is_err_and(|error| error.is_connect())
    })
    .await;
}

#[tokio::test]
async fn open_request_completes_after_the_health_check_fails() {
    let pool = acquire_database().await;
    let mut server = ServerProcess::spawn(&pool, &[]).await;
    let client = server.create_client().await;
    let request = BlockedRequest::start(&pool, client.clone()).await;

    server.send_sigterm().await;
    wait_until_health_check_is_refused(&client).await;

    assert_eq!(request.finish().await.status, 200);
    assert!(server.wait_for_exit().await.success());
}

#[tokio::test]
async fn exits_while_a_socket_is_connected() {
    let pool = acquire_database().await;
    let mut server = ServerProcess::spawn(&pool, &[]).await;
    let url = server.wait_for_url().await;
    let _socket = TestSocket::connect_to_url(&url, "/stations", json!({}))
        .await
        .unwrap();

    server.send_sigterm().await;

    assert!(server.wait_for_exit().await.success());
}

#[tokio::test]
async fn exits_while_the_database_is_unavailable() {
    let pool = acquire_database().await;
    let (proxy, mut server) = DatabaseProxy::start_with_server(&pool).await;
    proxy.disconnect();

    server.send_sigterm().await;

    assert!(server.wait_for_exit().await.success());
}
