use chrono::TimeDelta;
use rust_decimal::dec;
use serde_json::Value;

use super::get_detail;
use crate::sessions::fixtures::ChargingFixture;

async fn complete_sessions(fixture: &ChargingFixture, count: usize) {
    for _ in 0..count {
        fixture.complete_session(dec!(1)).await;
    }
}

async fn get_start_success_pct(fixture: &ChargingFixture) -> Value {
    get_detail(&fixture.server, fixture.station.id).await["startSuccessPct"].clone()
}

#[tokio::test]
async fn is_hidden_below_5_attempts() {
    let fixture = ChargingFixture::start().await;

    complete_sessions(&fixture, 4).await;

    assert_eq!(get_start_success_pct(&fixture).await, Value::Null);
}

#[tokio::test]
async fn is_the_share_of_confirmed_starts() {
    let fixture = ChargingFixture::start().await;
    complete_sessions(&fixture, 4).await;

    fixture.start_pending().await;
    fixture.advance_clock(TimeDelta::seconds(61)).await;

    assert_eq!(get_start_success_pct(&fixture).await, 80);
}
