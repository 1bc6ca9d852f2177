use serde_json::json;

use super::fixtures::send_webhook;
use crate::card_processor::fixtures::{FakeProcessor, WEBHOOK_KEY};

#[tokio::test]
async fn rejects_a_wrong_signature() {
    let (_processor, server) = FakeProcessor::start_with_server().await;

    let response = send_webhook(&server, "another key", "pay_1").await;

    response.assert_error(401, "invalid_signature");
}

#[tokio::test]
async fn acknowledges_an_unknown_payment() {
    let (_processor, server) = FakeProcessor::start_with_server().await;

    let response = send_webhook(&server, WEBHOOK_KEY, "pay_1").await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn repeated_events_save_the_card_once() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let (_, payment_id) = processor.create_setup(&user).await;
    processor.enter_card(&payment_id);

    for _ in 0..3 {
        send_webhook(&server, WEBHOOK_KEY, &payment_id)
            .await
            .expect_success();
    }
    server.run_jobs().await;

    assert_eq!(
        user.get("/payment-methods")
            .await
            .body
            .as_array()
            .unwrap()
            .len(),
        1
    );
}

#[tokio::test]
async fn saves_no_card_when_only_the_event_reports_success() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let (_, payment_id) = processor.create_setup(&user).await;

    send_webhook(&server, WEBHOOK_KEY, &payment_id)
        .await
        .expect_success();
    server.run_jobs().await;

    assert_eq!(user.get("/payment-methods").await.body, json!([]));
}
