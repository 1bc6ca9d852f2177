use serde_json::json;

use super::fixtures::*;
use crate::harness::TestServer;

#[tokio::test]
async fn sign_out_stops_queued_notification() {
    let (push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;
    register_device(&user).await;
    enqueue_message(&server, &user).await;

    user.post("/auth/logout", json!({})).await.expect_success();
    server.run_jobs().await;

    assert!(push.list_notifications().await.is_empty());
}

#[tokio::test]
async fn deleting_token_stops_notifications() {
    let (push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;
    register_device(&user).await;

    user.delete("/push-token").await.expect_success();
    send_message(&server, &user).await;

    assert!(push.list_notifications().await.is_empty());
}

#[tokio::test]
async fn new_token_replaces_previous_one() {
    let (push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;
    register_device(&user).await;

    let token = register_device(&user).await;
    send_message(&server, &user).await;

    let requests = push.list_requests(APNS_PATH).await;
    let paths: Vec<_> = requests.iter().map(|request| request.url.path()).collect();
    assert_eq!(paths, [format!("{APNS_PATH}{token}")]);
}

#[tokio::test]
async fn device_stops_receiving_for_previous_user() {
    let (push, server) = PushService::start_with_server().await;
    let (previous_user, user) = (server.create_user().await, server.create_user().await);
    let token = register_device(&previous_user).await;

    user.put("/push-token", json!({ "platform": "ios", "token": token }))
        .await
        .expect_success();
    send_message(&server, &previous_user).await;

    assert!(push.list_notifications().await.is_empty());
}

#[tokio::test]
async fn rejects_ios_token_that_is_not_hexadecimal() {
    let (_push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;

    let response = user
        .put("/push-token", json!({ "platform": "ios", "token": "a/b" }))
        .await;

    response.assert_invalid_field("token");
}

#[tokio::test]
async fn answers_503_when_platform_is_not_configured() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let response = user
        .put("/push-token", json!({ "platform": "ios", "token": "ab" }))
        .await;

    response.assert_error(503, "push_unavailable");
}
