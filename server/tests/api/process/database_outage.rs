use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::database_proxy::DatabaseProxy;
use super::fixtures::{BlockedRequest, ServerProcess, sign_up};
use crate::harness::{TestInbox, TestServer, TestSocket, acquire_database, wait_until};
use crate::stations::EUROPE;
use crate::stations::fixtures::StationFixture;

const APPLICATION_NAME: (&str, &str) = ("PGAPPNAME", "server under test");
const LISTENER_LOST: &str = "lost the database connection for notifications";

/// Terminates the backends of the process that was started with `APPLICATION_NAME`.
async fn terminate_connections(pool: &PgPool) {
    let statement = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1";
    let result = sqlx::query(statement)
        .bind(APPLICATION_NAME.1)
        .execute(pool)
        .await;
    assert!(result.unwrap().rows_affected() > 0);
}

async fn wait_for_pin(server: &ServerProcess, station_id: Uuid) {
    let client = server.create_client().await;
    wait_until("the map shows the station", async || {
        let response = client.get(&format!("/stations?bbox={EUROPE}")).await;
        response.body["stations"][0]["id"] == json!(station_id)
    })
    .await;
}

#[tokio::test]
async fn request_answers_503() {
    let pool = acquire_database().await;
    let (proxy, server) = DatabaseProxy::start_with_server(&pool).await;

    proxy.disconnect();

    let response = sign_up(&server.create_client().await).await;
    response.assert_error(503, "database_unavailable");
}

#[tokio::test]
async fn health_check_fails_and_then_recovers() {
    let pool = acquire_database().await;
    let (proxy, server) = DatabaseProxy::start_with_server(&pool).await;
    let client = server.create_client().await;

    proxy.disconnect();
    wait_until("the health check answers 503", async || {
        client.get("/health").await.status == 503
    })
    .await;
    proxy.reconnect();

    assert_eq!(client.get("/health").await.status, 200);
}

#[tokio::test]
async fn request_whose_connection_is_terminated_answers_503() {
    let pool = acquire_database().await;
    let server = ServerProcess::spawn(&pool, &[APPLICATION_NAME]).await;
    let request = BlockedRequest::start(&pool, server.create_client().await).await;

    terminate_connections(&pool).await;

    let response = request.finish().await;
    response.assert_error(503, "database_unavailable");
}

#[tokio::test]
async fn requests_and_jobs_resume_after_the_connections_are_terminated() {
    let pool = acquire_database().await;
    let inbox = TestInbox::start().await;
    let environment = [
        APPLICATION_NAME,
        ("SMTP_URL", &inbox.url),
        ("MAIL_FROM", "hello@example.com"),
    ];
    let server = ServerProcess::spawn(&pool, &environment).await;
    let client = server.create_client().await;

    terminate_connections(&pool).await;

    wait_until("a sign-up succeeds", async || {
        sign_up(&client).await.status.is_success()
    })
    .await;
    wait_until("the verification mail arrives", async || {
        inbox.count_messages() == 1
    })
    .await;
}

#[tokio::test]
async fn map_shows_a_station_that_was_added_during_the_outage() {
    let other_instance = TestServer::start().await;
    let (proxy, server) = DatabaseProxy::start_with_server(&other_instance.state.pool).await;
    proxy.disconnect();
    server.wait_for_log(LISTENER_LOST).await;
    let station = StationFixture::new(52.0, 5.0).insert(&other_instance).await;

    proxy.reconnect();

    wait_for_pin(&server, station.id).await;
}

#[tokio::test]
async fn map_shows_a_station_that_was_added_while_the_listener_was_silent() {
    let other_instance = TestServer::start().await;
    let (proxy, server) = DatabaseProxy::start_with_server(&other_instance.state.pool).await;

    proxy.stall_listeners();
    let station = StationFixture::new(52.0, 5.0).insert(&other_instance).await;

    server.wait_for_log(LISTENER_LOST).await;
    wait_for_pin(&server, station.id).await;
}

#[tokio::test]
async fn connected_app_is_told_to_refetch() {
    let pool = acquire_database().await;
    let server = ServerProcess::spawn(&pool, &[APPLICATION_NAME]).await;
    let url = server.wait_for_url().await;
    let mut socket = TestSocket::connect_to_url(&url, "/stations", json!({}))
        .await
        .unwrap();
    socket
        .emit_with_ack("watch", json!({ "bbox": EUROPE }))
        .await;

    terminate_connections(&pool).await;

    assert_eq!(socket.receive_event("refetch").await, json!(null));
}
