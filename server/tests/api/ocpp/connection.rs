use chrono::{DateTime, TimeDelta, Utc};
use ohmward_server::ocpp::expire_silent_chargers;
use serde_json::{Value, json};
use sqlx::postgres::{PgListener, PgNotification};
use tokio_tungstenite::tungstenite::Error;

use super::fixtures::*;
use crate::harness::{TestServer, WAIT_TIMEOUT, wait_until};

async fn get_refusal_status(server: &TestServer, identity: &str, password: &str) -> u16 {
    match TestCharger::try_connect(server, identity, password.as_bytes(), Some(V16)).await {
        Err(Error::Http(response)) => response.status().as_u16(),
        _ => panic!("expected an HTTP error"),
    }
}

async fn connect_available_charger(server: &TestServer) -> TestCharger {
    let mut charger = TestCharger::connect(server, V16).await;
    charger.report_status("Available").await;
    charger
}

/// Connects a charger, and returns the event that tells its other connections.
async fn record_connection_event(server: &TestServer) -> PgNotification {
    let mut listener = PgListener::connect_with(&server.state.pool).await.unwrap();
    listener.listen("ohmward_events").await.unwrap();
    let _charger = TestCharger::connect(server, V16).await;
    loop {
        let event = listener.recv().await.unwrap();
        if event.payload().starts_with("ocpp_command_issued") {
            return event;
        }
    }
}

async fn expire_chargers_after_minutes(server: &TestServer, minutes: i64) {
    server.advance_clock(TimeDelta::minutes(minutes));
    expire_silent_chargers(server.state.clone()).await.unwrap();
}

async fn wait_for_status(server: &TestServer, status: &str) {
    wait_until(status, async || get_point(server).await["status"] == status).await;
}

#[tokio::test]
async fn unknown_identity_is_not_found() {
    let server = start_with_station().await;

    assert_eq!(get_refusal_status(&server, "CP-2", PASSWORD).await, 404);
}

#[tokio::test]
async fn wrong_password_is_unauthorized() {
    let server = start_with_station().await;

    assert_eq!(
        get_refusal_status(&server, IDENTITY, "another password of 16").await,
        401
    );
}

#[tokio::test]
async fn hex_password_is_accepted_as_bytes() {
    let server = start_with_station().await;

    let result = TestCharger::try_connect(
        &server,
        IDENTITY,
        &hex::decode(PASSWORD).unwrap(),
        Some(V16),
    )
    .await;

    assert!(result.is_ok());
}

#[tokio::test]
async fn charger_without_a_subprotocol_uses_1_6() {
    let server = start_with_station().await;
    let mut charger = TestCharger::try_connect(&server, IDENTITY, PASSWORD.as_bytes(), None)
        .await
        .unwrap();

    charger.report_status("Charging").await;

    assert_eq!(get_point(&server).await["status"], "occupied");
}

#[tokio::test]
async fn boot_returns_the_interval_and_the_time_in_milliseconds() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V201).await;

    let result = charger.call("BootNotification", json!({})).await;

    let time_pattern = regex::Regex::new(r":\d\d(\.\d{3})?Z$").unwrap();
    assert_eq!(
        (&result["status"], &result["interval"]),
        (&json!("Accepted"), &json!(300))
    );
    assert!(time_pattern.is_match(result["currentTime"].as_str().unwrap()));
}

#[tokio::test]
async fn configuration_is_sent_after_the_first_boot_only() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;
    charger.call("BootNotification", json!({})).await;
    let first_call = charger
        .answer_call("ChangeConfiguration", "RebootRequired")
        .await;

    let mut charger = TestCharger::connect(&server, V16).await;
    charger.call("BootNotification", json!({})).await;
    charger.call("Heartbeat", json!({})).await;

    assert_eq!(first_call["key"], "MeterValuesSampledData");
    assert_eq!(charger.count_received_calls(), 0);
}

#[tokio::test]
async fn unknown_action_is_not_implemented() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;

    assert_eq!(
        charger.send_request("Unknown", json!({})).await[2],
        "NotImplemented"
    );
}

#[tokio::test]
async fn invalid_payload_gets_the_error_code_of_its_version() {
    let server = start_with_station().await;

    for (protocol, code) in [(V16, "FormationViolation"), (V201, "FormatViolation")] {
        let mut charger = TestCharger::connect(&server, protocol).await;
        assert_eq!(charger.send_request("Authorize", json!({})).await[2], code);
    }
}

#[tokio::test]
async fn invalid_json_does_not_end_the_connection() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;

    charger.send_text("[2,").await;

    assert!(charger.call("Heartbeat", Value::Null).await["currentTime"].is_string());
}

#[tokio::test]
async fn disconnection_makes_the_points_unknown() {
    let server = start_with_station().await;
    let charger = connect_available_charger(&server).await;

    drop(charger);

    wait_for_status(&server, "unknown").await;
}

#[tokio::test]
async fn reconnection_restores_the_last_reported_status() {
    let server = start_with_station().await;
    drop(connect_available_charger(&server).await);
    wait_for_status(&server, "unknown").await;

    let _charger = TestCharger::connect(&server, V16).await;

    assert_eq!(get_point(&server).await["status"], "available");
}

#[tokio::test]
async fn connection_to_another_instance_replaces_the_old_one() {
    let server = start_with_station().await;
    let other_server = server.start_other_instance(|_| {}).await;
    let mut old_charger = connect_available_charger(&server).await;

    let _new_charger = TestCharger::connect(&other_server, V16).await;

    assert_eq!(old_charger.receive_frame().await, None);
    assert_eq!(get_point(&server).await["status"], "available");
}

#[tokio::test]
async fn late_event_of_an_earlier_connection_keeps_the_current_one() {
    let mut charge = OwnCharge::prepare(V16).await;
    let earlier_event = record_connection_event(&charge.server).await;
    charge.charger = TestCharger::connect(&charge.server, V16).await;

    sqlx::query("SELECT pg_notify($1, $2)")
        .bind(earlier_event.channel())
        .bind(earlier_event.payload())
        .execute(&charge.server.state.pool)
        .await
        .unwrap();

    // Commands arrive in order, so this one shows that the connection outlived the event.
    charge.request_start().await;
    let call = charge
        .charger
        .answer_call("RemoteStartTransaction", "Accepted")
        .await;
    assert_eq!(call["connectorId"], 1);
}

#[tokio::test]
async fn disconnection_during_an_import_makes_the_points_unknown() {
    let server = start_with_station().await;
    let charger = connect_available_charger(&server).await;
    let mut import = server
        .begin_with_statement("SELECT FROM ocpp_chargers FOR UPDATE")
        .await;

    drop(charger);
    server.wait_for_blocked_statements(1).await;
    sqlx::query("UPDATE charge_points SET status_updated_at = $1")
        .bind(server.state.clock.now())
        .execute(&mut *import)
        .await
        .unwrap();
    import.commit().await.unwrap();

    wait_for_status(&server, "unknown").await;
}

#[tokio::test]
async fn expiry_skips_a_charger_that_an_import_has_locked() {
    let server = start_with_station().await;
    let _charger = connect_available_charger(&server).await;
    let _import = server
        .begin_with_statement("SELECT FROM ocpp_chargers FOR UPDATE")
        .await;

    let expiry = tokio::time::timeout(WAIT_TIMEOUT, expire_chargers_after_minutes(&server, 15));

    assert!(expiry.await.is_ok());
}

#[tokio::test]
async fn one_missed_heartbeat_keeps_the_status() {
    let server = start_with_station().await;
    let _charger = connect_available_charger(&server).await;

    expire_chargers_after_minutes(&server, 9).await;

    assert_eq!(get_point(&server).await["status"], "available");
}

#[tokio::test]
async fn charger_silent_for_15_minutes_is_unknown_with_its_last_seen_time() {
    let server = start_with_station().await;
    let mut charger = connect_available_charger(&server).await;
    server.advance_clock(TimeDelta::minutes(5));
    charger.call("Heartbeat", json!({})).await;
    let last_seen_at = server.state.clock.now();

    expire_chargers_after_minutes(&server, 15).await;

    let point = get_point(&server).await;
    let updated_at: DateTime<Utc> = point["statusUpdatedAt"].as_str().unwrap().parse().unwrap();
    assert_eq!(point["status"], "unknown");
    assert_eq!((last_seen_at - updated_at).num_minutes(), 0);
}

#[tokio::test]
async fn silent_charger_is_excluded_by_available_only() {
    let server = start_with_station().await;
    let _charger = connect_available_charger(&server).await;
    let count_available = async || {
        let path = r#"/stations?bbox=8,50.3,8.2,50.5&filters={"availableOnly":true}"#;
        server.guest().get(path).await.expect_success()["stations"]
            .as_array()
            .unwrap()
            .len()
    };
    wait_until("the station is listed", async || {
        count_available().await == 1
    })
    .await;

    expire_chargers_after_minutes(&server, 15).await;

    wait_until("the station is excluded", async || {
        count_available().await == 0
    })
    .await;
}

#[tokio::test]
async fn heartbeat_after_a_silence_restores_the_status() {
    let server = start_with_station().await;
    let mut charger = connect_available_charger(&server).await;
    expire_chargers_after_minutes(&server, 15).await;

    charger.call("Heartbeat", json!({})).await;

    assert_eq!(get_point(&server).await["status"], "available");
}
