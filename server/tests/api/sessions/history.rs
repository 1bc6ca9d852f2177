use chrono::TimeDelta;
use rust_decimal::dec;
use serde_json::{Value, json};

use super::fixtures::ChargingFixture;

fn list_energies(page: &Value) -> Vec<f64> {
    page["sessions"]
        .as_array()
        .unwrap()
        .iter()
        .map(|session| session["kwh"].as_f64().unwrap())
        .collect()
}

#[tokio::test]
async fn pages_through_sessions_newest_first() {
    let fixture = ChargingFixture::start().await;
    for energy_kwh in [dec!(1), dec!(2), dec!(3)] {
        fixture.complete_session(energy_kwh).await;
    }

    let first_page = fixture.user.get("/sessions?limit=2").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = fixture
        .user
        .get(&format!("/sessions?limit=2&cursor={cursor}"))
        .await
        .expect_success();

    assert_eq!(
        [list_energies(&first_page), list_energies(&second_page)],
        [vec![3.0, 2.0], vec![1.0]]
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn excludes_the_sessions_of_other_users() {
    let fixture = ChargingFixture::start().await;
    fixture.complete_session(dec!(20)).await;
    let other_user = fixture.server.create_user().await;

    assert_eq!(
        other_user.get("/sessions").await.body["sessions"],
        json!([])
    );
    assert_eq!(
        other_user.get("/wallet").await.body["month"]["sessionCount"],
        0
    );
    assert_eq!(
        other_user
            .get("/receipts.csv")
            .await
            .bytes
            .iter()
            .filter(|byte| **byte == b'\n')
            .count(),
        1
    );
}

#[tokio::test]
async fn the_month_begins_in_the_requested_time_zone() {
    let fixture = ChargingFixture::start().await;
    // 23:30 on 31 January in Berlin.
    fixture
        .server
        .set_clock("2026-01-31T22:30:00Z".parse().unwrap());
    fixture.complete_session(dec!(10)).await;
    fixture.server.advance_clock(TimeDelta::hours(1));
    fixture.complete_session(dec!(20)).await;

    let wallet = fixture
        .user
        .get("/wallet?timeZone=Europe/Berlin")
        .await
        .expect_success();

    assert_eq!(
        wallet["month"],
        json!({ "costEur": 10.0, "kwh": 20.0, "sessionCount": 1, "savedEur": 0.0 })
    );
}
