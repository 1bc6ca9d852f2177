use futures::future::join_all;
use ohmward_server::billing::{self, ChargeOutcome, OffSessionCharge};
use rust_decimal::dec;

use super::fixtures::reconcile_bills;
use crate::card_processor::fixtures::{FakeProcessor, Fault};
use crate::harness::{TestServer, TestUser};

const KEY: &str = "fee 1";

async fn start_with_card() -> (FakeProcessor, TestServer, TestUser) {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    processor.add_card(&user).await;
    (processor, server, user)
}

async fn charge_fee(server: &TestServer, user: &TestUser) -> ChargeOutcome {
    let charge = OffSessionCharge {
        idempotency_key: KEY,
        user_id: user.id,
        amount_eur: dec!(9.99),
        description: "Plan",
    };
    billing::charge_off_session(&server.state, charge)
        .await
        .unwrap()
}

#[tokio::test]
async fn concurrent_calls_with_one_key_charge_once() {
    let (processor, server, user) = start_with_card().await;

    let outcomes = join_all((0..5).map(|_| charge_fee(&server, &user))).await;

    assert_eq!(outcomes, [ChargeOutcome::Paid; 5]);
    assert_eq!(processor.list_payments(), ["succeeded 999/999"]);
}

#[tokio::test]
async fn a_declined_fee_leaves_no_balance() {
    let (processor, server, user) = start_with_card().await;
    processor.decline_payments();

    let outcome = charge_fee(&server, &user).await;

    assert_eq!(outcome, ChargeOutcome::Declined);
    assert_eq!(
        billing::get_balance(&server.state.pool, user.id)
            .await
            .unwrap()
            .outstanding_eur,
        dec!(0)
    );
}

#[tokio::test]
async fn a_payment_that_needs_the_cardholder_is_cancelled() {
    let (processor, server, user) = start_with_card().await;
    processor.force_status(Some("requires_customer_action"));

    let outcome = charge_fee(&server, &user).await;

    assert_eq!(outcome, ChargeOutcome::Declined);
    assert_eq!(processor.list_payments(), ["cancelled 0/999"]);
}

#[tokio::test]
async fn a_second_call_resolves_an_unknown_outcome() {
    let (processor, server, user) = start_with_card().await;
    processor.inject_faults(Fault::ErrorAfter, 1);

    let outcomes = [
        charge_fee(&server, &user).await,
        charge_fee(&server, &user).await,
    ];

    assert_eq!(outcomes, [ChargeOutcome::Pending, ChargeOutcome::Paid]);
    assert_eq!(processor.list_payments(), ["succeeded 999/999"]);
}

#[tokio::test]
async fn cancelling_a_pending_fee_refunds_it() {
    let (processor, server, user) = start_with_card().await;
    processor.inject_faults(Fault::ErrorAfter, 1);
    charge_fee(&server, &user).await;

    billing::cancel_off_session_charge(&server.state, KEY)
        .await
        .unwrap();
    reconcile_bills(&server).await;

    assert_eq!(processor.list_refunds(), ["succeeded 999"]);
}
