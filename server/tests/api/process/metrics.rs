use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::ServerProcess;
use crate::harness::{TestClient, TestSocket, acquire_database};

async fn spawn_with_metrics(pool: &PgPool) -> ServerProcess {
    ServerProcess::spawn(pool, &[("METRICS_ADDRESS", "127.0.0.1:0")]).await
}

/// Returns the value of `series`, a metric's name with its labels.
async fn read_metric(server: &ServerProcess, series: &str) -> f64 {
    let address = server.wait_for_log("serving metrics on ").await;
    let client = TestClient::new(&format!("http://{address}"), None);
    let text = String::from_utf8(client.get("/metrics").await.bytes).unwrap();
    text.lines()
        .find_map(|line| line.strip_prefix(series)?.strip_prefix(' ')?.parse().ok())
        .unwrap_or_else(|| panic!("{series} is missing from:\n{text}"))
}

#[tokio::test]
async fn counts_requests_by_route_pattern_and_status() {
    let pool = acquire_database().await;
    let server = spawn_with_metrics(&pool).await;
    let client = server.create_client().await;

    for _ in 0..2 {
        client.get(&format!("/stations/{}", Uuid::new_v4())).await;
    }

    let series = r#"http_request_duration_seconds_count{route="GET /stations/{id}",status="404"}"#;
    assert_eq!(read_metric(&server, series).await, 2.0);
}

#[tokio::test]
async fn counts_sockets() {
    let pool = acquire_database().await;
    let server = spawn_with_metrics(&pool).await;
    let url = server.wait_for_url().await;

    let _socket = TestSocket::connect_to_url(&url, "/stations", json!({})).await;

    assert_eq!(read_metric(&server, "sockets").await, 1.0);
}

#[tokio::test]
async fn counts_database_connections() {
    let pool = acquire_database().await;
    let server = spawn_with_metrics(&pool).await;

    assert!(read_metric(&server, "database_connections").await >= 1.0);
}

#[tokio::test]
async fn public_address_serves_no_metrics() {
    let pool = acquire_database().await;
    let server = spawn_with_metrics(&pool).await;

    let response = server.create_client().await.get("/metrics").await;

    response.assert_error(404, "route_not_found");
}
