use chrono::{TimeDelta, Utc};
use serde_json::json;

use super::fixtures::*;
use crate::harness::{TestServer, TestUser};

async fn start_with_device() -> (PushService, TestServer, TestUser) {
    let (push, server) = PushService::start_with_server().await;
    let user = server.create_user().await;
    register_device(&user).await;
    (push, server, user)
}

async fn list_provider_tokens(push: &PushService) -> Vec<String> {
    let requests = push.list_requests(APNS_PATH).await;
    let headers = requests
        .iter()
        .map(|request| request.headers["authorization"].to_str().unwrap());
    headers
        .map(|header| header.replace("Bearer ", ""))
        .collect()
}

#[tokio::test]
async fn sends_alert_with_data_in_body_key() {
    let (push, server, user) = start_with_device().await;

    send_message(&server, &user).await;

    let expected = json!({
        "aps": { "alert": { "title": "Title", "body": "Text" }, "sound": "default" },
        "body": { "stationId": STATION_ID },
    });
    assert_eq!(push.list_notifications().await, [expected]);
}

#[tokio::test]
async fn signs_provider_token_with_key_and_team_id() {
    let (push, server, user) = start_with_device().await;

    send_message(&server, &user).await;

    let [header, claims] = decode_jwt(&list_provider_tokens(&push).await[0]);
    assert_eq!(
        [&header["alg"], &header["kid"], &claims["iss"]],
        ["ES256", "KEY_ID", "TEAM_ID"]
    );
}

#[tokio::test]
async fn reuses_provider_token_for_less_than_an_hour() {
    let (push, server, user) = start_with_device().await;

    for _ in 0..3 {
        send_message(&server, &user).await;
        server.advance_clock(TimeDelta::minutes(29));
    }

    let tokens = list_provider_tokens(&push).await;
    assert_eq!(tokens[0], tokens[1]);
    assert_ne!(tokens[1], tokens[2]);
}

#[tokio::test]
async fn retries_with_new_provider_token_after_expiry() {
    let (push, server, user) = start_with_device().await;
    push.fail_next_request(APNS_PATH, 403, json!({ "reason": "ExpiredProviderToken" }))
        .await;

    send_message(&server, &user).await;
    server.advance_clock(TimeDelta::minutes(1));
    server.run_jobs().await;

    let tokens = list_provider_tokens(&push).await;
    assert_ne!(tokens[0], tokens[1]);
}

#[tokio::test]
async fn retries_after_server_error() {
    let (push, server, user) = start_with_device().await;
    push.fail_next_request(APNS_PATH, 503, json!({ "reason": "ServiceUnavailable" }))
        .await;

    send_message(&server, &user).await;
    server.advance_clock(TimeDelta::minutes(1));
    server.run_jobs().await;

    assert_eq!(push.list_notifications().await.len(), 2);
}

#[tokio::test]
async fn retries_only_the_failed_alert_of_a_batch() {
    let (push, server, user) = start_with_device().await;
    push.fail_next_request(APNS_PATH, 503, json!({ "reason": "ServiceUnavailable" }))
        .await;

    enqueue_messages(&server, &user, 3).await;
    server.run_jobs().await;
    server.advance_clock(TimeDelta::minutes(1));
    server.run_jobs().await;

    assert_eq!(push.list_notifications().await.len(), 4);
}

#[tokio::test]
async fn delivers_more_alerts_than_one_batch_holds() {
    let (push, server, user) = start_with_device().await;

    enqueue_messages(&server, &user, 60).await;
    server.run_jobs().await;

    assert_eq!(push.list_notifications().await.len(), 60);
}

#[tokio::test]
async fn drops_station_alert_after_ten_minutes() {
    let (push, server, user) = start_with_device().await;

    enqueue_message(&server, &user).await;
    server.advance_clock(TimeDelta::minutes(10));
    server.run_jobs().await;

    assert!(push.list_notifications().await.is_empty());
}

#[tokio::test]
async fn deletes_unregistered_token() {
    let (push, server, user) = start_with_device().await;
    let error = json!({ "reason": "Unregistered", "timestamp": Utc::now().timestamp_millis() });
    push.fail_next_request(APNS_PATH, 410, error).await;

    send_message(&server, &user).await;
    send_message(&server, &user).await;

    assert_eq!(push.list_notifications().await.len(), 1);
}

#[tokio::test]
async fn keeps_token_registered_after_it_became_invalid() {
    let (push, server, user) = start_with_device().await;
    let yesterday = Utc::now() - TimeDelta::days(1);
    let error = json!({ "reason": "Unregistered", "timestamp": yesterday.timestamp_millis() });
    push.fail_next_request(APNS_PATH, 410, error).await;

    send_message(&server, &user).await;
    send_message(&server, &user).await;

    assert_eq!(push.list_notifications().await.len(), 2);
}

#[tokio::test]
async fn neither_retries_nor_deletes_bad_device_token() {
    let (push, server, user) = start_with_device().await;
    push.fail_next_request(APNS_PATH, 400, json!({ "reason": "BadDeviceToken" }))
        .await;

    send_message(&server, &user).await;
    server.advance_clock(TimeDelta::minutes(1));
    send_message(&server, &user).await;

    assert_eq!(push.list_notifications().await.len(), 2);
}
