use serde_json::{Value, json};

use super::fixtures::*;
use crate::rfid::fixtures::create_active_token;

/// A TransactionEvent of the transaction `T1`, with a register reading.
fn create_event(
    charge: &OwnCharge,
    event_type: &str,
    trigger: &str,
    minute: i64,
    register_wh: i32,
) -> Value {
    let timestamp = charge.get_time(minute);
    json!({
        "eventType": event_type, "triggerReason": trigger, "timestamp": timestamp, "seqNo": minute,
        "transactionInfo": { "transactionId": "T1" },
        "meterValue": [{ "timestamp": timestamp, "sampledValue": [{ "value": register_wh }] }],
    })
}

async fn send_event(
    charge: &mut OwnCharge,
    event_type: &str,
    trigger: &str,
    minute: i64,
    register_wh: i32,
) {
    let event = create_event(charge, event_type, trigger, minute, register_wh);
    charge.charger.call("TransactionEvent", event).await;
}

/// Requests a start in the app, accepts the command, and returns a Started event at 1,000 Wh for it.
async fn accept_start(charge: &mut OwnCharge, charging_state: &str) -> Value {
    charge.request_start().await;
    let command = charge
        .charger
        .answer_call("RequestStartTransaction", "Accepted")
        .await;
    let mut event = create_event(charge, "Started", "RemoteStart", 0, 1000);
    event["evse"] = json!({ "id": command["evseId"] });
    event["transactionInfo"]["remoteStartId"] = command["remoteStartId"].clone();
    event["transactionInfo"]["chargingState"] = json!(charging_state);
    event
}

async fn start_charging() -> OwnCharge {
    let mut charge = OwnCharge::prepare(V201).await;
    let event = accept_start(&mut charge, "Charging").await;
    charge.charger.call("TransactionEvent", event).await;
    charge
}

#[tokio::test]
async fn charging_state_confirms_the_start() {
    let charge = start_charging().await;

    assert_eq!(charge.get_session().await["state"], "charging");
}

#[tokio::test]
async fn transaction_that_starts_before_the_cable_is_in_confirms_nothing() {
    let mut charge = OwnCharge::prepare(V201).await;
    let event = accept_start(&mut charge, "Idle").await;

    charge.charger.call("TransactionEvent", event).await;

    assert_eq!(charge.get_session().await["state"], "pending");
}

#[tokio::test]
async fn energy_confirms_the_start_without_a_charging_state() {
    let mut charge = OwnCharge::prepare(V201).await;
    let event = accept_start(&mut charge, "Idle").await;
    charge.charger.call("TransactionEvent", event).await;

    send_event(&mut charge, "Updated", "MeterValuePeriodic", 1, 1200).await;

    assert_eq!(charge.get_session().await["state"], "charging");
}

#[tokio::test]
async fn transaction_that_started_at_plug_in_joins_a_later_remote_start() {
    let mut charge = OwnCharge::prepare(V201).await;
    let mut plug_in = create_event(&charge, "Started", "CablePluggedIn", -5, 1000);
    plug_in["evse"] = json!({ "id": 1 });
    charge.charger.call("TransactionEvent", plug_in).await;
    let mut event = accept_start(&mut charge, "Charging").await;
    event["eventType"] = json!("Updated");
    event["evse"] = Value::Null;

    charge.charger.call("TransactionEvent", event).await;
    send_event(&mut charge, "Ended", "EVDeparted", 60, 21_000).await;

    let session = charge.get_session().await;
    assert_eq!(
        [&session["kwh"], &session["durationSeconds"]],
        [20.0, 3600.0]
    );
}

#[tokio::test]
async fn stop_command_names_the_transaction_of_the_charger() {
    let mut charge = start_charging().await;

    charge.request_stop().await;

    assert_eq!(
        charge
            .charger
            .answer_call("RequestStopTransaction", "Accepted")
            .await["transactionId"],
        "T1"
    );
}

#[tokio::test]
async fn stop_at_the_charger_awaits_the_final_values() {
    let mut charge = start_charging().await;

    send_event(&mut charge, "Updated", "StopAuthorized", 30, 11_000).await;

    assert_eq!(charge.get_session().await["state"], "stopping");
}

#[tokio::test]
async fn repeated_and_late_events_give_one_capture() {
    let mut charge = start_charging().await;

    send_event(&mut charge, "Ended", "EVDeparted", 60, 21_000).await;
    send_event(&mut charge, "Updated", "MeterValuePeriodic", 30, 11_000).await;
    send_event(&mut charge, "Ended", "EVDeparted", 60, 21_000).await;

    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn ended_event_sets_the_final_battery_level() {
    let mut charge = start_charging().await;
    let mut event = create_event(&charge, "Ended", "EVDeparted", 60, 21_000);
    event["meterValue"][0]["sampledValue"] =
        json!([{ "value": 21_000 }, { "value": 81, "measurand": "SoC" }]);

    charge.charger.call("TransactionEvent", event).await;

    assert_eq!(charge.get_session().await["carSocPct"], 81);
}

#[tokio::test]
async fn end_that_overtakes_the_start_is_billed_in_full() {
    let mut charge = OwnCharge::prepare(V201).await;
    let started = accept_start(&mut charge, "Charging").await;

    send_event(&mut charge, "Ended", "EVDeparted", 60, 21_000).await;
    send_event(&mut charge, "Updated", "MeterValuePeriodic", 30, 11_000).await;
    charge.charger.call("TransactionEvent", started).await;

    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn abnormal_end_fails_the_session_and_bills_the_delivered_energy() {
    let mut charge = start_charging().await;

    send_event(&mut charge, "Ended", "AbnormalCondition", 10, 5000).await;

    assert_eq!(charge.get_session().await["failureReason"], "station_error");
    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 200/5000"]
    );
}

#[tokio::test]
async fn faulted_connector_fails_the_session() {
    let mut charge = start_charging().await;

    charge.charger.report_status("Faulted").await;

    assert_eq!(charge.get_session().await["failureReason"], "station_error");
}

#[tokio::test]
async fn fault_of_the_whole_charger_fails_the_session() {
    let mut charge = start_charging().await;
    charge.charger.report_status("Occupied").await;
    let status = json!({ "evseId": 0, "connectorId": 0, "connectorStatus": "Faulted" });

    charge.charger.call("StatusNotification", status).await;

    assert_eq!(charge.get_session().await["failureReason"], "station_error");
}

#[tokio::test]
async fn fault_of_an_unused_connector_leaves_the_session_charging() {
    let mut charge = start_charging().await;
    charge.charger.report_status("Occupied").await;
    let status = json!({ "evseId": 1, "connectorId": 2, "connectorStatus": "Faulted" });

    charge.charger.call("StatusNotification", status).await;

    assert_eq!(charge.get_session().await["state"], "charging");
}

#[tokio::test]
async fn rfid_token_starts_a_session_once_its_evse_is_known() {
    let mut charge = OwnCharge::prepare(V201).await;
    create_active_token(&charge.server, &charge.user, "04A22B9C").await;
    let mut authorized = create_event(&charge, "Started", "Authorized", 0, 1000);
    authorized["idToken"] = json!({ "idToken": "04a22b9c", "type": "ISO14443" });
    let mut plug_in = create_event(&charge, "Updated", "CablePluggedIn", 0, 1000);
    plug_in["evse"] = json!({ "id": 1 });
    plug_in["transactionInfo"]["chargingState"] = json!("Charging");

    let result = charge.charger.call("TransactionEvent", authorized).await;
    charge.charger.call("TransactionEvent", plug_in).await;

    charge.open_active_session().await;
    assert_eq!(result["idTokenInfo"]["status"], "Accepted");
    assert_eq!(charge.get_session().await["state"], "charging");
}
