use rust_decimal::dec;
use serde_json::json;

use crate::sessions::fixtures::ChargingFixture;

/// Gives the driver 20% off at the fixture's station.
async fn insert_subscription(fixture: &ChargingFixture) {
    let statement = "WITH plan AS (
             INSERT INTO subscription_plans (network_id, name, discount_pct, monthly_eur)
             VALUES ($2, 'Highway Plus', 20, 9.99) RETURNING *
         )
         INSERT INTO subscriptions (user_id, plan_id, network_id, discount_pct, monthly_eur, started_on, paid_month_count)
         SELECT $1, id, network_id, discount_pct, monthly_eur, current_date, 1 FROM plan";
    let query = sqlx::query(statement)
        .bind(fixture.user.id)
        .bind(fixture.station.network_id);
    query.execute(&fixture.server.state.pool).await.unwrap();
}

#[tokio::test]
async fn a_subscription_discounts_the_receipt() {
    let fixture = ChargingFixture::start().await;
    insert_subscription(&fixture).await;

    let receipt = &fixture.complete_session(dec!(20)).await.get().await["receipt"];

    assert_eq!(
        [&receipt["lines"][1]["amountEur"], &receipt["totalEur"]],
        [-2.0, 8.0]
    );
}

#[tokio::test]
async fn the_price_and_discount_are_frozen_at_the_start() {
    let fixture = ChargingFixture::start().await;
    insert_subscription(&fixture).await;
    let session = fixture.start_charging().await;

    sqlx::query("DELETE FROM subscriptions")
        .execute(&fixture.server.state.pool)
        .await
        .unwrap();
    let arguments = [
        "price-lists",
        "set",
        "--network=Test network",
        "--current-type=DC",
        "--per-kwh=0.99",
    ];
    fixture.server.run_command(&arguments).await.unwrap();
    session.end(60, dec!(20)).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 800/5000"]
    );
}

#[tokio::test]
async fn rejects_a_confirmed_discount_that_has_ended() {
    let fixture = ChargingFixture::start().await;
    let confirmed_price = json!({ "pricePerKwh": 0.5, "pricePerMin": 0, "discountPct": 20 });

    let response = fixture
        .request_start(json!({ "confirmedPrice": confirmed_price }))
        .await;

    response.assert_error(409, "price_changed");
}
