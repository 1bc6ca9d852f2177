use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::harness::TestServer;

#[sqlx::test(migrations = false)]
async fn sign_out_stops_queued_notification(pool: PgPool) {
    let (push, server) = PushService::start_with_server(pool).await;
    let user = server.create_user().await;
    register_device(&user).await;
    enqueue_message(&server, &user).await;

    user.post("/auth/logout", json!({})).await.expect_success();
    server.run_jobs().await;

    assert!(push.list_notifications().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn deleting_token_stops_notifications(pool: PgPool) {
    let (push, server) = PushService::start_with_server(pool).await;
    let user = server.create_user().await;
    register_device(&user).await;

    user.delete("/push-token").await.expect_success();
    send_message(&server, &user).await;

    assert!(push.list_notifications().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn new_token_replaces_previous_one(pool: PgPool) {
    let (push, server) = PushService::start_with_server(pool).await;
    let user = server.create_user().await;
    register_device(&user).await;

    let token = register_device(&user).await;
    send_message(&server, &user).await;

    let requests = push.list_requests(APNS_PATH).await;
    let paths: Vec<_> = requests.iter().map(|request| request.url.path()).collect();
    assert_eq!(paths, [format!("{APNS_PATH}{token}")]);
}

#[sqlx::test(migrations = false)]
async fn device_stops_receiving_for_previous_user(pool: PgPool) {
    let (push, server) = PushService::start_with_server(pool).await;
    let (previous_user, user) = (server.create_user().await, server.create_user().await);
    let token = register_device(&previous_user).await;

    user.put("/push-token", json!({ "platform": "ios", "token": token }))
        .await
        .expect_success();
    send_message(&server, &previous_user).await;

    assert!(push.list_notifications().await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn rejects_ios_token_that_is_not_hexadecimal(pool: PgPool) {
    let (_push, server) = PushService::start_with_server(pool).await;
    let user = server.create_user().await;

    let response = user
        .put("/push-token", json!({ "platform": "ios", "token": "a/b" }))
        .await;

    response.assert_invalid_field("token");
}

#[sqlx::test(migrations = false)]
async fn answers_503_when_platform_is_not_configured(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let user = server.create_user().await;

    let response = user
        .put("/push-token", json!({ "platform": "ios", "token": "ab" }))
        .await;

    response.assert_error(503, "push_unavailable");
}
