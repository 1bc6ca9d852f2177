use chrono::{Datelike, Utc};
use rust_decimal::dec;
use serde_json::{Value, json};

use super::Scenario;
use super::fixtures::{create_plan, subscribe};
use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestInbox, TestServer, TestUser};
use crate::sessions::fixtures::ChargingFixture;
use crate::stations::collect_field;

/// Returns the user's fee receipts in the order of their numbers.
async fn list_receipts(user: &TestUser) -> Vec<Value> {
    let export = user.get("/account/export").await.expect_success();
    let mut receipts = export["feeReceipts"].as_array().unwrap().clone();
    receipts.sort_by_key(|receipt| receipt["number"].to_string());
    receipts
}

/// Runs the `receipts` subcommand `name` on the user's first fee receipt.
async fn run_receipt_command(scenario: &Scenario, name: &str) {
    let receipts = list_receipts(&scenario.user).await;
    let arguments = ["receipts", name, receipts[0]["number"].as_str().unwrap()];
    scenario.server.run_command(&arguments).await.unwrap();
}

/// Subscribes. The inbox then receives only the mail about the fee.
async fn start_with_inbox() -> (Scenario, TestInbox) {
    let (processor, inbox) = (FakeProcessor::start().await, TestInbox::start().await);
    let server = TestServer::start_with_settings(|settings| {
        processor.configure(settings);
        inbox.configure(settings);
    })
    .await;
    let scenario = Scenario::start_on_server(processor, server).await;
    inbox.take_messages(&scenario.server).await;
    subscribe(&scenario.user, &scenario.plan)
        .await
        .expect_success();
    (scenario, inbox)
}

#[tokio::test]
async fn states_the_vat_of_the_seller_country() {
    let scenario = Scenario::start_subscribed().await;

    let [receipt] = list_receipts(&scenario.user).await.try_into().unwrap();

    assert_eq!(
        ["totalEur", "vatCountryCode", "vatPct", "vatEur"].map(|field| &receipt[field]),
        [&json!(4.99), &json!("NL"), &json!(21), &json!(0.87)]
    );
}

#[tokio::test]
async fn is_mailed_as_a_pdf_file() {
    let (scenario, inbox) = start_with_inbox().await;

    let [message] = inbox
        .take_messages(&scenario.server)
        .await
        .try_into()
        .unwrap();
    let file_name = format!("ohmward-receipt-{}-000001.pdf", Utc::now().year());
    let base64_of_pdf_signature = "JVBERi0";
    for text in [&scenario.user.email, &file_name, base64_of_pdf_signature] {
        assert!(message.contains(text), "{text} is missing from {message}");
    }
}

#[tokio::test]
async fn operator_mails_it_again() {
    let (scenario, inbox) = start_with_inbox().await;
    inbox.take_messages(&scenario.server).await;

    run_receipt_command(&scenario, "mail-fee").await;

    let [message] = inbox
        .take_messages(&scenario.server)
        .await
        .try_into()
        .unwrap();
    assert!(message.contains("-000001.pdf"), "{message}");
}

#[tokio::test]
async fn renewal_gets_its_own_receipt() {
    let scenario = Scenario::start_subscribed().await;

    scenario.settle_after_days(31).await;

    let receipts = list_receipts(&scenario.user).await;
    assert_eq!(collect_field(&receipts, "isCurrent"), json!([true, true]));
}

#[tokio::test]
async fn declined_fee_gets_no_receipt() {
    let scenario = Scenario::start().await;
    scenario.processor.decline_payments();

    let response = subscribe(&scenario.user, &scenario.plan).await;

    assert_eq!(response.status, 402);
    assert!(list_receipts(&scenario.user).await.is_empty());
}

#[tokio::test]
async fn repeated_settlement_issues_no_second_receipt() {
    let scenario = Scenario::start_subscribed().await;
    let receipts = list_receipts(&scenario.user).await;

    let arguments = ["bills", "settle", receipts[0]["billId"].as_str().unwrap()];
    scenario.server.run_command(&arguments).await.unwrap();

    assert_eq!(list_receipts(&scenario.user).await, receipts);
}

#[tokio::test]
async fn refund_replaces_the_receipt() {
    let scenario = Scenario::start_subscribed().await;

    run_receipt_command(&scenario, "refund-fee").await;
    scenario.server.run_jobs().await;

    let [first, second] = list_receipts(&scenario.user).await.try_into().unwrap();
    assert_eq!(scenario.processor.list_refunds(), ["succeeded 499"]);
    assert_eq!(second["replacesNumber"], first["number"]);
    assert_eq!(second["totalEur"].as_f64(), Some(0.0));
}

#[tokio::test]
async fn a_replaced_receipt_is_not_mailed_again() {
    let (scenario, _inbox) = start_with_inbox().await;
    run_receipt_command(&scenario, "refund-fee").await;
    scenario.server.run_jobs().await;
    let receipts = list_receipts(&scenario.user).await;

    let arguments = [
        "receipts",
        "mail-fee",
        receipts[0]["number"].as_str().unwrap(),
    ];
    let error = scenario.server.run_command(&arguments).await.unwrap_err();

    assert!(error.to_string().ends_with("-000002"), "{error}");
}

#[tokio::test]
async fn continues_the_numbers_of_session_receipts() {
    let fixture = ChargingFixture::start().await;
    let plan = create_plan(&fixture.server, "Test network").await;
    fixture.complete_session(dec!(1)).await;

    subscribe(&fixture.user, &plan).await.expect_success();

    let number = &list_receipts(&fixture.user).await[0]["number"];
    assert!(number.as_str().unwrap().ends_with("-000002"), "{number}");
}
