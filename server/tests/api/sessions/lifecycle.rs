use chrono::TimeDelta;
use ohmward_server::sessions::{self, StationEvent};
use ohmward_server::stations::{ConnectorType, PointStatus};
use rust_decimal::dec;
use serde_json::{Value, json};

use super::fixtures::{ChargingFixture, create_station};
use crate::harness::wait_until;

#[tokio::test]
async fn shows_live_energy_and_cost() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;

    session.report_reading(10, dec!(16), None).await;

    let active = &fixture.user.get("/sessions/active").await.body["session"];
    assert_eq!(
        [
            &active["kwh"],
            &active["costEur"],
            &active["powerSamples"][0]["powerKw"]
        ],
        [16.0, 8.0, 96.0]
    );
}

#[tokio::test]
async fn stopping_commands_the_station() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;

    assert_eq!(session.stop().await["state"], "stopping");

    session.wait_for_command("STOP_SESSION").await;
}

#[tokio::test]
async fn final_values_complete_the_session_and_capture_its_cost() {
    let fixture = ChargingFixture::start().await;

    let session = fixture.complete_session(dec!(20)).await.get().await;

    assert_eq!(
        [&session["state"], &session["payment"]["status"]],
        ["completed", "paid"]
    );
    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn notifies_the_driver_when_charging_ends() {
    let fixture = ChargingFixture::start().await;

    fixture.complete_session(dec!(20)).await;

    assert_eq!(
        fixture.list_notification_titles().await,
        ["Charging complete"]
    );
}

#[tokio::test]
async fn a_cost_of_zero_releases_the_hold() {
    let fixture = ChargingFixture::start().await;

    fixture.complete_session(dec!(0)).await;

    assert_eq!(fixture.processor.list_payments(), ["cancelled 0/5000"]);
}

#[tokio::test]
async fn fails_and_releases_the_hold_after_60_seconds() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_pending().await;

    fixture.advance_clock(TimeDelta::seconds(60)).await;

    assert_eq!(session.get().await["failureReason"], "timeout");
    assert_eq!(fixture.processor.list_payments(), ["cancelled 0/5000"]);
}

#[tokio::test]
async fn fails_at_once_when_the_partner_rejects_the_start() {
    let fixture = ChargingFixture::start().await;
    fixture.partner.answer_commands("REJECTED").await;

    let session = fixture.start_pending().await;

    wait_until("the session fails", async || {
        session.get().await["failureReason"] == "start_refused"
    })
    .await;
}

#[tokio::test]
async fn stopping_a_pending_session_releases_the_hold() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_pending().await;

    assert_eq!(session.stop().await["failureReason"], "cancelled");

    fixture.server.run_jobs().await;
    assert_eq!(fixture.processor.list_payments(), ["cancelled 0/5000"]);
}

#[tokio::test]
async fn stops_a_station_that_confirms_after_75_seconds_and_tells_the_driver() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_pending().await;
    fixture.advance_clock(TimeDelta::seconds(75)).await;

    session.confirm_start().await;

    session.wait_for_command("STOP_SESSION").await;
    assert_eq!(
        fixture.list_notification_titles().await,
        ["Charging didn't start", "The station started late"]
    );
}

#[tokio::test]
async fn bills_the_energy_of_a_late_start_as_a_separate_payment() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_price(dec!(0.5), dec!(0.1)))
            .await;
    let session = fixture.start_pending().await;
    fixture.advance_clock(TimeDelta::seconds(75)).await;

    session.confirm_start().await;
    session.end(2, dec!(1.2)).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["cancelled 0/5000", "succeeded 60/60"]
    );
}

#[tokio::test]
async fn a_station_error_bills_only_the_energy() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_price(dec!(0.5), dec!(0.1)))
            .await;
    let session = fixture.start_charging().await;

    session
        .report(StationEvent::Faulted {
            final_values: Some(session.create_final_values(10, dec!(6))),
        })
        .await;

    let session = session.get().await;
    assert_eq!(session["state"], "failed");
    assert_eq!(session["receipt"]["totalEur"], 3.0);
}

#[tokio::test]
async fn another_instance_completes_a_session_whose_final_values_never_arrive() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    session.report_reading(10, dec!(16), None).await;
    session.stop().await;

    let new_server = fixture
        .server
        .start_other_instance(|settings| fixture.processor.configure(settings))
        .await;
    new_server.advance_clock(TimeDelta::minutes(15));
    sessions::process_deadlines(new_server.state.clone())
        .await
        .unwrap();
    new_server.run_jobs().await;

    assert_eq!(session.get().await["state"], "completed");
    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 800/5000"]
    );
    fixture.request_start(json!({})).await.expect_success();
}

#[tokio::test]
async fn keeps_the_first_of_two_conflicting_final_values() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;

    session.end(30, dec!(20)).await;
    session.end(30, dec!(24)).await;

    assert_eq!(
        fixture.processor.list_payments(),
        ["partially_captured 1000/5000"]
    );
    assert_eq!(
        session.get_flag_reason().await.as_deref(),
        Some("conflicting_final_values")
    );
}

#[tokio::test]
async fn shows_only_a_plausible_battery_level() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;

    let mut levels = Vec::new();
    for (minute, soc_pct) in [(1, None), (2, Some(dec!(55))), (3, Some(dec!(255)))] {
        session.report_reading(minute, dec!(1), soc_pct).await;
        levels.push(session.get().await["carSocPct"].clone());
    }

    assert_eq!(levels, [Value::Null, json!(55), json!(55)]);
}

#[tokio::test]
async fn estimates_the_time_to_80_percent() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;

    session.report_reading(1, dec!(1), Some(dec!(64))).await;

    let estimate = &session.get().await["estimate"];
    assert_eq!(estimate["targetSocPct"], 80);
    assert!(
        (4..20).contains(&estimate["remainingMin"].as_i64().unwrap()),
        "{estimate}"
    );
}

#[tokio::test]
async fn bills_no_more_energy_than_the_connector_can_deliver() {
    let station = create_station().with_point(ConnectorType::Type2, 22.0, PointStatus::Available);
    let fixture = ChargingFixture::start_with_station(station).await;
    let session = fixture.start_charging().await;

    session.end(54, dec!(25.6)).await;

    assert_eq!(session.get().await["receipt"]["kwh"], 21.78);
    assert_eq!(
        session.get_flag_reason().await.as_deref(),
        Some("implausible_energy")
    );
}

#[tokio::test]
async fn stops_at_the_battery_limit() {
    let fixture = ChargingFixture::start().await;
    let body = fixture
        .request_start(json!({ "limit": { "stopAtSocPct": 80 } }))
        .await
        .expect_success();
    let session = fixture.open_session(body["id"].as_str().unwrap().parse().unwrap());

    session.report_reading(10, dec!(10), Some(dec!(79.9))).await;
    let state_below_limit = session.get().await["state"].clone();
    session.report_reading(11, dec!(11), Some(dec!(80))).await;

    assert_eq!(
        [&state_below_limit, &session.get().await["state"]],
        ["charging", "stopping"]
    );
}

#[tokio::test]
async fn stops_when_an_amount_limit_is_set_below_the_cost() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    session.report_reading(10, dec!(12), None).await;

    let body = fixture
        .user
        .put(
            &format!("{}/limit", session.path),
            json!({ "stopAtCostEur": 5 }),
        )
        .await
        .expect_success();

    assert_eq!(body["state"], "stopping");
}

#[tokio::test]
async fn counts_confirmed_and_failed_starts_but_not_cancelled_ones() {
    let fixture = ChargingFixture::start().await;
    fixture.complete_session(dec!(1)).await;
    fixture
        .start_pending()
        .await
        .report(StationEvent::StartRefused)
        .await;
    fixture.start_pending().await.stop().await;

    let counts = sessions::count_recent_starts(&fixture.server.state.pool, fixture.station.id)
        .await
        .unwrap();

    assert_eq!(counts, (2, 1));
}
