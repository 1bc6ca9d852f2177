use serde_json::json;
use sqlx::PgPool;

use super::fixtures::send_webhook;
use crate::card_processor::fixtures::{FakeProcessor, WEBHOOK_KEY};

#[sqlx::test(migrations = false)]
async fn rejects_a_wrong_signature(pool: PgPool) {
    let (_processor, server) = FakeProcessor::start_with_server(pool).await;

    let response = send_webhook(&server, "another key", "pay_1").await;

    response.assert_error(401, "invalid_signature");
}

#[sqlx::test(migrations = false)]
async fn acknowledges_an_unknown_payment(pool: PgPool) {
    let (_processor, server) = FakeProcessor::start_with_server(pool).await;

    let response = send_webhook(&server, WEBHOOK_KEY, "pay_1").await;

    assert_eq!(response.status, 200);
}

#[sqlx::test(migrations = false)]
async fn repeated_events_save_the_card_once(pool: PgPool) {
    let (processor, server) = FakeProcessor::start_with_server(pool).await;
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

#[sqlx::test(migrations = false)]
async fn saves_no_card_when_only_the_event_reports_success(pool: PgPool) {
    let (processor, server) = FakeProcessor::start_with_server(pool).await;
    let user = server.create_user().await;
    let (_, payment_id) = processor.create_setup(&user).await;

    send_webhook(&server, WEBHOOK_KEY, &payment_id)
        .await
        .expect_success();
    server.run_jobs().await;

    assert_eq!(user.get("/payment-methods").await.body, json!([]));
}
