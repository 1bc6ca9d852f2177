use chrono::TimeDelta;
use ohmward_server::sessions::{self, StationEvent};
use rust_decimal::dec;
use serde_json::json;

use super::fixtures::{reconcile_bills, send_webhook};
use crate::card_processor::fixtures::{Fault, WEBHOOK_KEY};
use crate::sessions::fixtures::{ChargingFixture, create_station};

/// Leaves €10 outstanding.
async fn start_with_balance() -> ChargingFixture {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    fixture.processor.decline_payments();
    session.end(60, dec!(120)).await;
    fixture
}

#[tokio::test]
async fn charges_the_cost_above_the_hold_separately() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_price(dec!(0.79), dec!(0))).await;

    let session = fixture.complete_session(dec!(70)).await.get().await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["succeeded 5000/5000", "succeeded 530/530"]
    );
    assert_eq!(
        [
            &session["receipt"]["totalEur"],
            &session["payment"]["paidEur"]
        ],
        [55.3, 55.3]
    );
}

#[tokio::test]
async fn a_declined_remainder_becomes_the_balance() {
    let fixture = start_with_balance().await;

    let wallet = fixture.user.get("/wallet").await.expect_success();

    assert_eq!(wallet["balance"]["outstandingEur"], 10.0);
}

#[tokio::test]
async fn no_session_starts_until_the_balance_is_paid() {
    let fixture = start_with_balance().await;
    fixture.processor.approve_payments();

    fixture
        .request_start(json!({}))
        .await
        .assert_error(402, "balance_outstanding");
    fixture
        .user
        .post("/balance/payments", json!({}))
        .await
        .expect_success();
    fixture.request_start(json!({})).await.expect_success();
}

#[tokio::test]
async fn paying_the_balance_with_a_declining_card_answers_402() {
    let fixture = start_with_balance().await;

    let response = fixture.user.post("/balance/payments", json!({})).await;

    response.assert_error(402, "payment_refused");
}

#[tokio::test]
async fn simultaneous_payments_of_the_balance_charge_once() {
    let fixture = start_with_balance().await;
    fixture.processor.approve_payments();

    futures::future::join_all((0..5).map(|_| fixture.user.post("/balance/payments", json!({}))))
        .await;

    assert_eq!(
        fixture.processor.list_payments(),
        [
            "succeeded 5000/5000",
            "failed 0/1000",
            "succeeded 1000/1000"
        ]
    );
}

#[tokio::test]
async fn repeats_a_capture_that_the_processor_did_not_carry_out() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    fixture.processor.inject_faults(Fault::ErrorBefore, 1);
    session.end(60, dec!(20)).await;

    reconcile_bills(&fixture.server).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn a_webhook_resolves_a_capture_whose_answer_was_lost() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    fixture.processor.inject_faults(Fault::ErrorAfter, 1);
    session.end(60, dec!(20)).await;
    let unresolved = session.get().await;

    send_webhook(
        &fixture.server,
        WEBHOOK_KEY,
        unresolved["preauthId"].as_str().unwrap(),
    )
    .await;
    fixture.server.run_jobs().await;

    assert_eq!(
        [
            &unresolved["payment"]["status"],
            &session.get().await["payment"]["status"]
        ],
        ["processing", "paid"]
    );
    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn charges_separately_when_the_hold_has_expired() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    fixture.processor.set_status(
        session.get().await["preauthId"].as_str().unwrap(),
        "expired",
    );

    session.end(60, dec!(20)).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["expired 0/5000", "succeeded 1000/1000"]
    );
}

#[tokio::test]
async fn late_final_values_add_a_payment() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    session.report_reading(10, dec!(16), None).await;
    session.stop().await;
    fixture.advance_clock(TimeDelta::minutes(15)).await;

    session.end(12, dec!(19)).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 800/5000", "succeeded 150/150"]
    );
}

#[tokio::test]
async fn a_lower_charge_record_refunds_the_difference_once() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    fixture.processor.inject_faults(Fault::ErrorAfter, 1);

    session.correct_energy(dec!(18)).await;
    reconcile_bills(&fixture.server).await;

    assert_eq!(fixture.processor.list_refunds(), ["succeeded 100"]);
    assert_eq!(session.get().await["payment"]["paidEur"], 9.0);
}

#[tokio::test]
async fn a_failed_refund_does_not_reduce_the_paid_amount() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    fixture.processor.set_next_refund_status("failed");

    session.correct_energy(dec!(18)).await;

    let payment = &session.get().await["payment"];
    assert_eq!(payment["status"], "processing");
    assert_eq!(payment["paidEur"], 10.0);
}

#[tokio::test]
async fn a_failed_refund_is_replaced_by_a_new_one() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    fixture.processor.set_next_refund_status("failed");
    session.correct_energy(dec!(18)).await;

    reconcile_bills(&fixture.server).await;

    assert_eq!(
        fixture.processor.list_refunds(),
        ["failed 100", "succeeded 100"]
    );
    assert_eq!(session.get().await["payment"]["paidEur"], 9.0);
}

#[tokio::test]
async fn a_pending_refund_is_not_duplicated() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    fixture.processor.set_next_refund_status("pending");
    session.correct_energy(dec!(18)).await;

    reconcile_bills(&fixture.server).await;

    assert_eq!(fixture.processor.list_refunds(), ["pending 100"]);
}

#[tokio::test]
async fn an_operator_refund_is_spread_over_both_payments() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(120)).await;

    fixture
        .server
        .run_command(&[
            "sessions",
            "refund",
            &session.id.to_string(),
            "--amount",
            "12,50",
        ])
        .await
        .unwrap();
    fixture.server.run_jobs().await;

    assert_eq!(
        fixture.processor.list_refunds(),
        ["succeeded 1000", "succeeded 250"]
    );
}

#[tokio::test]
async fn an_operator_cannot_refund_more_than_the_total() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;

    let result = fixture
        .server
        .run_command(&[
            "sessions",
            "refund",
            &session.id.to_string(),
            "--amount",
            "10.01",
        ])
        .await;

    assert!(
        result
            .unwrap_err()
            .to_string()
            .contains("exceeds the remaining total")
    );
}

#[tokio::test]
async fn an_operator_clears_a_flag_by_receipt_number() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(900)).await;
    let number = session.get().await["receipt"]["number"].clone();

    fixture
        .server
        .run_command(&["sessions", "clear-flag", number.as_str().unwrap()])
        .await
        .unwrap();

    assert_eq!(session.get_flag_reason().await, None);
}

#[tokio::test]
async fn a_session_is_unsettled_until_its_capture() {
    let fixture = ChargingFixture::start().await;
    let is_unsettled = async || {
        sessions::has_unsettled_sessions(&fixture.server.state.pool, fixture.user.id)
            .await
            .unwrap()
    };
    let session = fixture.start_charging().await;
    let while_charging = is_unsettled().await;

    session
        .report(StationEvent::Ended(
            session.create_final_values(60, dec!(20)),
        ))
        .await;
    let before_capture = is_unsettled().await;
    fixture.server.run_jobs().await;

    assert_eq!(
        [while_charging, before_capture, is_unsettled().await],
        [true, true, false]
    );
}

#[tokio::test]
async fn a_correction_after_the_card_was_removed_becomes_the_balance() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    fixture
        .user
        .delete(&format!("/payment-methods/{}", fixture.card_id))
        .await
        .expect_success();

    session.correct_energy(dec!(22)).await;

    assert_eq!(session.get().await["payment"]["outstandingEur"], 1.0);
}
