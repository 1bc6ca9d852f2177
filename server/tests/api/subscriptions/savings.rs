//! The plan costs €4.99 a month and gives 20% off. The station's price is €0.50 per kWh.

use chrono::TimeDelta;
use rust_decimal::dec;

use super::NETWORK;
use super::fixtures::{create_plan, subscribe};
use crate::harness::TestUser;
use crate::sessions::fixtures::{ChargingFixture, create_station};
use crate::stations::fixtures::StationFixture;

async fn start_at_network() -> ChargingFixture {
    ChargingFixture::start_with_station(create_station().with_operator(NETWORK)).await
}

async fn get_savings_eur(user: &TestUser) -> Option<f64> {
    let plans = user.get("/subscription-plans").await.expect_success();
    plans[0].get("savedLast3MonthsEur").unwrap().as_f64()
}

#[tokio::test]
async fn savings_are_the_discount_less_three_fees() {
    let fixture = start_at_network().await;
    create_plan(&fixture.server, NETWORK).await;

    fixture.complete_session(dec!(80)).await;
    fixture.complete_session(dec!(90)).await;

    assert_eq!(get_savings_eur(&fixture.user).await, Some(2.03));
}

#[tokio::test]
async fn savings_of_a_subscriber_use_the_undiscounted_price() {
    let fixture = start_at_network().await;
    let plan = create_plan(&fixture.server, NETWORK).await;
    subscribe(&fixture.user, &plan).await.expect_success();

    fixture.complete_session(dec!(20)).await;

    assert_eq!(get_savings_eur(&fixture.user).await, Some(-12.97));
}

#[tokio::test]
async fn savings_exclude_sessions_older_than_three_months() {
    let fixture = start_at_network().await;
    create_plan(&fixture.server, NETWORK).await;
    fixture.complete_session(dec!(20)).await;

    fixture.server.advance_clock(TimeDelta::days(93));

    assert_eq!(get_savings_eur(&fixture.user).await, None);
}

#[tokio::test]
async fn savings_exclude_sessions_on_other_networks() {
    let fixture = ChargingFixture::start().await;
    StationFixture::new(52.0, 5.0)
        .with_operator(NETWORK)
        .insert(&fixture.server)
        .await;
    create_plan(&fixture.server, NETWORK).await;

    fixture.complete_session(dec!(20)).await;

    assert_eq!(get_savings_eur(&fixture.user).await, None);
}
