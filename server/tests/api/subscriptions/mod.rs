pub mod fixtures;
mod receipts;
mod savings;

use chrono::TimeDelta;
use ohmward_server::subscriptions::{get_discounts, settle_due_subscriptions};
use serde_json::{Value, json};

use self::fixtures::{create_plan, subscribe};
use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestServer, TestUser};
use crate::stations::fixtures::StationFixture;

const NETWORK: &str = "Kestrel Charge";
const FEE_PAYMENT: &str = "succeeded 499/499";

/// A plan on offer, and a driver with a card.
struct Scenario {
    processor: FakeProcessor,
    server: TestServer,
    user: TestUser,
    plan: Value,
}

impl Scenario {
    async fn start() -> Self {
        let (processor, server) = FakeProcessor::start_with_server().await;
        Self::start_on_server(processor, server).await
    }

    async fn start_on_server(processor: FakeProcessor, server: TestServer) -> Self {
        StationFixture::new(52.0, 5.0)
            .with_operator(NETWORK)
            .insert(&server)
            .await;
        let user = server.create_user().await;
        processor.add_card(&user).await;
        let plan = create_plan(&server, NETWORK).await;
        Self {
            processor,
            server,
            user,
            plan,
        }
    }

    async fn start_subscribed() -> Self {
        let scenario = Self::start().await;
        subscribe(&scenario.user, &scenario.plan)
            .await
            .expect_success();
        scenario
    }

    async fn set_plan_fee(&self, monthly_eur: &str) -> anyhow::Result<()> {
        let command = ["plans", "set", "Plus", "--discount-pct=20"];
        let options = ["--network", NETWORK, "--monthly-eur", monthly_eur];
        self.server.run_command(&[command, options].concat()).await
    }

    async fn get_subscription(&self) -> Value {
        self.user.get("/subscriptions").await.expect_success()[0].clone()
    }

    async fn cancel_subscription(&self) {
        let id = self.get_subscription().await["id"].clone();
        self.user
            .delete(&format!("/subscriptions/{}", id.as_str().unwrap()))
            .await
            .expect_success();
    }

    async fn settle_after_days(&self, day_count: i64) {
        self.server.advance_clock(TimeDelta::days(day_count));
        settle_due_subscriptions(self.server.state.clone())
            .await
            .unwrap();
    }

    async fn has_discount(&self) -> bool {
        let state = &self.server.state;
        !get_discounts(&state.pool, Some(self.user.id), state.clock.now())
            .await
            .unwrap()
            .is_empty()
    }
}

#[tokio::test]
async fn subscribing_charges_the_fee_of_the_plan_not_of_the_request() {
    let scenario = Scenario::start().await;
    let request = json!({ "planId": scenario.plan["id"], "discountPct": 99, "monthlyEur": 0.01 });

    let subscription = scenario
        .user
        .post("/subscriptions", request)
        .await
        .expect_success();

    assert_eq!(subscription["discountPct"], 20.0);
    assert_eq!(scenario.processor.list_payments(), [FEE_PAYMENT]);
}

#[tokio::test]
async fn declined_first_payment_leaves_no_subscription() {
    let scenario = Scenario::start().await;
    scenario.processor.decline_payments();

    subscribe(&scenario.user, &scenario.plan)
        .await
        .assert_error(402, "payment_refused");

    assert_eq!(scenario.get_subscription().await, Value::Null);
}

#[tokio::test]
async fn concurrent_requests_give_one_subscription_and_one_payment() {
    let scenario = Scenario::start().await;

    let responses =
        futures::future::join_all((0..5).map(|_| subscribe(&scenario.user, &scenario.plan))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 201)
            .count(),
        1
    );
    assert_eq!(scenario.processor.list_payments(), [FEE_PAYMENT]);
}

#[tokio::test]
async fn renews_once_a_month() {
    let scenario = Scenario::start_subscribed().await;

    scenario.settle_after_days(31).await;
    scenario.settle_after_days(1).await;

    assert_eq!(
        scenario.processor.list_payments(),
        [FEE_PAYMENT, FEE_PAYMENT]
    );
}

#[tokio::test]
async fn cancelled_subscription_stays_active_for_the_paid_month() {
    let scenario = Scenario::start_subscribed().await;

    scenario.cancel_subscription().await;
    scenario.settle_after_days(26).await;

    assert_eq!(scenario.get_subscription().await["status"], "active");
    assert!(scenario.has_discount().await);
}

#[tokio::test]
async fn cancelled_subscription_ends_without_another_payment() {
    let scenario = Scenario::start_subscribed().await;

    scenario.cancel_subscription().await;
    scenario.settle_after_days(31).await;

    assert_eq!(scenario.get_subscription().await["status"], "cancelled");
    assert_eq!(scenario.processor.list_payments(), [FEE_PAYMENT]);
}

#[tokio::test]
async fn subscribing_again_within_the_paid_month_resumes_for_free() {
    let scenario = Scenario::start_subscribed().await;
    scenario.cancel_subscription().await;

    let subscription = subscribe(&scenario.user, &scenario.plan)
        .await
        .expect_success();

    assert_eq!(subscription["isRenewing"], true);
    assert_eq!(scenario.processor.list_payments(), [FEE_PAYMENT]);
}

#[tokio::test]
async fn expires_after_three_daily_declines() {
    let scenario = Scenario::start_subscribed().await;
    scenario.processor.decline_payments();

    let mut statuses = Vec::new();
    for day_count in [31, 0, 1, 1] {
        scenario.settle_after_days(day_count).await;
        statuses.push(scenario.get_subscription().await["status"].clone());
    }

    assert_eq!(statuses, ["active", "active", "active", "expired"]);
    assert!(!scenario.has_discount().await);
}

#[tokio::test]
async fn renewal_recovers_after_a_decline() {
    let scenario = Scenario::start_subscribed().await;
    scenario.processor.decline_payments();
    scenario.settle_after_days(31).await;
    assert_eq!(scenario.get_subscription().await["isPaymentOverdue"], true);

    scenario.processor.approve_payments();
    scenario.settle_after_days(1).await;

    assert_eq!(scenario.get_subscription().await["isPaymentOverdue"], false);
}

#[tokio::test]
async fn withdrawn_plan_takes_no_new_subscriber() {
    let scenario = Scenario::start().await;

    scenario
        .server
        .run_command(&["plans", "withdraw", "Plus"])
        .await
        .unwrap();

    subscribe(&scenario.user, &scenario.plan)
        .await
        .assert_error(404, "plan_not_found");
}

#[tokio::test]
async fn plan_fee_takes_a_decimal_comma() {
    let scenario = Scenario::start().await;

    scenario.set_plan_fee("7,99").await.unwrap();

    let plans = scenario
        .user
        .get("/subscription-plans")
        .await
        .expect_success();
    assert_eq!(plans[0]["monthlyEur"], 7.99);
}

#[tokio::test]
async fn plan_fee_above_the_limit_is_refused() {
    let scenario = Scenario::start().await;

    let error = scenario.set_plan_fee("1000.01").await.unwrap_err();

    assert!(error.to_string().contains("--monthly-eur"), "{error}");
}
