use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::{TestServer, TestUser};

async fn start_with_device() -> (PushService, TestServer, TestUser) {
    let (push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;
    let request = json!({ "platform": "android", "token": "device:token" });
    user.put("/push-token", request).await.expect_success();
    (push, server, user)
}

#[tokio::test]
async fn sends_notification_with_data_as_json_string() {
    let (push, server, user) = start_with_device().await;

    send_message(&server, &user).await;

    let payload: Value = push.list_requests(FCM_PATH).await[0].body_json().unwrap();
    let message = &payload["message"];
    assert_eq!(message["token"], "device:token");
    assert_eq!(
        message["notification"],
        json!({ "title": "Title", "body": "Text" })
    );
    assert_eq!(
        message["data"]["body"],
        json!({ "stationId": STATION_ID }).to_string()
    );
}

#[tokio::test]
async fn exchanges_service_account_assertion_for_access_token() {
    let (push, server, user) = start_with_device().await;

    send_message(&server, &user).await;

    let form = &push.list_requests(OAUTH_PATH).await[0].body;
    let (_, assertion) = url::form_urlencoded::parse(form)
        .find(|(name, _)| name == "assertion")
        .unwrap();
    let [header, claims] = decode_jwt(&assertion);
    assert_eq!(
        [&header["alg"], &claims["iss"]],
        ["RS256", "push@example.com"]
    );
    assert_eq!(
        push.list_requests(FCM_PATH).await[0].headers["authorization"],
        "Bearer access-token"
    );
}

#[tokio::test]
async fn reuses_access_token() {
    let (push, server, user) = start_with_device().await;

    send_message(&server, &user).await;
    send_message(&server, &user).await;

    assert_eq!(push.list_requests(OAUTH_PATH).await.len(), 1);
}

#[tokio::test]
async fn retries_with_new_access_token_after_401() {
    let (push, server, user) = start_with_device().await;
    push.fail_next_request(
        FCM_PATH,
        401,
        json!({ "error": { "status": "UNAUTHENTICATED" } }),
    )
    .await;

    send_message(&server, &user).await;
    server.advance_clock(TimeDelta::minutes(1));
    server.run_jobs().await;

    assert_eq!(push.list_requests(OAUTH_PATH).await.len(), 2);
    assert_eq!(push.list_requests(FCM_PATH).await.len(), 2);
}

#[tokio::test]
async fn deletes_unregistered_token() {
    let (push, server, user) = start_with_device().await;
    let detail = json!({
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": "UNREGISTERED",
    });
    let error = json!({ "error": { "status": "NOT_FOUND", "details": [detail] } });
    push.fail_next_request(FCM_PATH, 404, error).await;

    send_message(&server, &user).await;
    send_message(&server, &user).await;

    assert_eq!(push.list_requests(FCM_PATH).await.len(), 1);
}
