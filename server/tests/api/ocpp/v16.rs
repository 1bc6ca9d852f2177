use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::card_processor::fixtures::Fault;
use crate::harness::wait_until;
use crate::rfid::fixtures::create_active_token;

const RFID_UID: &str = "04A22B9C";

/// Requests a start in the app, accepts the command, and returns its `idTag`.
async fn accept_start(charge: &mut OwnCharge) -> Value {
    charge.request_start().await;
    charge
        .charger
        .answer_call("RemoteStartTransaction", "Accepted")
        .await["idTag"]
        .clone()
}

/// Sends StartTransaction at 1,000 Wh.
async fn start_transaction(charge: &mut OwnCharge, id_tag: &Value, minute: i64) -> Value {
    let payload = json!({ "connectorId": 1, "idTag": id_tag, "meterStart": 1000, "timestamp": charge.get_time(minute) });
    charge.charger.call("StartTransaction", payload).await
}

async fn stop_transaction(
    charge: &mut OwnCharge,
    transaction_id: &Value,
    meter_stop: i32,
    reason: &str,
) {
    let payload = json!({
        "transactionId": transaction_id, "meterStop": meter_stop, "timestamp": charge.get_time(60), "reason": reason,
    });
    charge.charger.call("StopTransaction", payload).await;
}

async fn send_samples(charge: &mut OwnCharge, transaction_id: &Value, minute: i64, samples: Value) {
    let meter_value = json!([{ "timestamp": charge.get_time(minute), "sampledValue": samples }]);
    let payload =
        json!({ "connectorId": 1, "transactionId": transaction_id, "meterValue": meter_value });
    charge.charger.call("MeterValues", payload).await;
}

/// Returns a running charge and its `transactionId`.
async fn start_charging() -> (OwnCharge, Value) {
    let mut charge = OwnCharge::prepare(V16).await;
    let id_tag = accept_start(&mut charge).await;
    let transaction_id = start_transaction(&mut charge, &id_tag, 0).await["transactionId"].clone();
    (charge, transaction_id)
}

#[tokio::test]
async fn start_transaction_confirms_the_start() {
    let (charge, _) = start_charging().await;

    assert_eq!(charge.get_session().await["state"], "charging");
}

#[tokio::test]
async fn tag_of_a_remote_start_is_authorised() {
    let mut charge = OwnCharge::prepare(V16).await;
    let id_tag = accept_start(&mut charge).await;

    let result = charge
        .charger
        .call("Authorize", json!({ "idTag": id_tag }))
        .await;

    assert_eq!(result["idTagInfo"]["status"], "Accepted");
}

#[tokio::test]
async fn tag_of_a_remote_start_is_valid_once() {
    let mut charge = OwnCharge::prepare(V16).await;
    let id_tag = accept_start(&mut charge).await;
    start_transaction(&mut charge, &id_tag, 0).await;

    let result = start_transaction(&mut charge, &id_tag, 1).await;

    assert_eq!(result["idTagInfo"]["status"], "Invalid");
}

#[tokio::test]
async fn rejected_command_fails_the_session() {
    let mut charge = OwnCharge::prepare(V16).await;
    charge.request_start().await;

    charge
        .charger
        .answer_call("RemoteStartTransaction", "Rejected")
        .await;

    wait_until("the start is refused", async || {
        charge.get_session().await["failureReason"] == "start_refused"
    })
    .await;
}

#[tokio::test]
async fn charger_on_one_instance_receives_commands_from_another() {
    let mut charge = OwnCharge::prepare(V16).await;
    let other_server = charge
        .server
        .start_other_instance(|settings| charge.processor.configure(settings))
        .await;
    charge.charger = TestCharger::connect(&other_server, V16).await;
    let id_tag = accept_start(&mut charge).await;
    let transaction = start_transaction(&mut charge, &id_tag, 0).await;

    charge.request_stop().await;

    let command = charge
        .charger
        .answer_call("RemoteStopTransaction", "Accepted")
        .await;
    assert_eq!(command["transactionId"], transaction["transactionId"]);
}

#[tokio::test]
async fn meter_values_update_energy_power_and_battery_level() {
    let (mut charge, transaction_id) = start_charging().await;
    let samples = json!([
        { "value": "6.146", "unit": "kWh" },
        { "value": "120500", "measurand": "Power.Active.Import" },
        { "value": "55", "measurand": "SoC" },
    ]);

    send_samples(&mut charge, &transaction_id, 5, samples).await;

    let session = charge.get_session().await;
    assert_eq!(
        [&session["kwh"], &session["powerKw"], &session["carSocPct"]],
        [5.146, 120.5, 55.0]
    );
}

#[tokio::test]
async fn meter_values_without_a_transaction_id_reach_the_running_session() {
    let (mut charge, _) = start_charging().await;

    send_samples(&mut charge, &Value::Null, 5, json!([{ "value": "6146" }])).await;

    assert_eq!(charge.get_session().await["kwh"], 5.146);
}

#[tokio::test]
async fn battery_level_is_hidden_until_valid_and_survives_an_impossible_value() {
    let (mut charge, transaction_id) = start_charging().await;
    let mut shown_levels = Vec::new();

    for (minute, (measurand, value)) in (1..).zip([
        ("Voltage", "400"),
        ("SoC", ""),
        ("SoC", "55"),
        ("SoC", "255"),
    ]) {
        let samples = json!([{ "value": "2000" }, { "value": value, "measurand": measurand }]);
        send_samples(&mut charge, &transaction_id, minute, samples).await;
        shown_levels.push(charge.get_session().await["carSocPct"].as_i64());
    }

    assert_eq!(shown_levels, [None, None, Some(55), Some(55)]);
}

#[tokio::test]
async fn other_drivers_see_the_battery_level_at_the_point() {
    let (mut charge, transaction_id) = start_charging().await;
    charge.charger.report_status("Charging").await;

    send_samples(
        &mut charge,
        &transaction_id,
        0,
        json!([{ "value": "55", "measurand": "SoC" }]),
    )
    .await;

    assert_eq!(get_point(&charge.server).await["currentSocPct"], 55.0);
}

#[tokio::test]
async fn repeated_start_returns_the_same_transaction() {
    let mut charge = OwnCharge::prepare(V16).await;
    let id_tag = accept_start(&mut charge).await;
    let first = start_transaction(&mut charge, &id_tag, 0).await;

    let second = start_transaction(&mut charge, &id_tag, 0).await;

    assert_eq!(second, first);
}

#[tokio::test]
async fn conflicting_stops_give_one_capture_of_the_first_values() {
    let (mut charge, transaction_id) = start_charging().await;

    stop_transaction(&mut charge, &transaction_id, 21_000, "Local").await;
    stop_transaction(&mut charge, &transaction_id, 25_000, "Local").await;

    assert_eq!(charge.get_session().await["kwh"], 20.0);
    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn stop_queued_during_a_disconnection_completes_the_session() {
    let (mut charge, transaction_id) = start_charging().await;
    charge.server.advance_clock(TimeDelta::hours(3));
    charge.charger = TestCharger::connect(&charge.server, V16).await;

    stop_transaction(&mut charge, &transaction_id, 21_000, "EVDisconnected").await;

    let session = charge.get_session().await;
    assert_eq!(
        (&session["state"], &session["durationSeconds"]),
        (&json!("completed"), &json!(3600))
    );
}

#[tokio::test]
async fn transaction_data_sets_the_final_battery_level() {
    let (mut charge, transaction_id) = start_charging().await;
    let timestamp = charge.get_time(60);
    let payload = json!({
        "transactionId": transaction_id, "meterStop": 21_000, "timestamp": timestamp,
        "transactionData": [{ "timestamp": timestamp, "sampledValue": [{ "value": "81", "measurand": "SoC" }] }],
    });

    charge.charger.call("StopTransaction", payload).await;

    assert_eq!(charge.get_session().await["carSocPct"], 81);
}

#[tokio::test]
async fn stop_of_an_unknown_transaction_is_acknowledged_and_ignored() {
    let (mut charge, _) = start_charging().await;

    stop_transaction(&mut charge, &json!(-1), 21_000, "Local").await;

    assert_eq!(charge.get_session().await["state"], "charging");
}

#[tokio::test]
async fn fault_fails_the_session_and_bills_the_delivered_energy() {
    let (mut charge, transaction_id) = start_charging().await;

    charge.charger.report_status("Faulted").await;
    stop_transaction(&mut charge, &transaction_id, 5000, "Other").await;

    assert_eq!(charge.get_session().await["failureReason"], "station_error");
    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 200/5000"]
    );
}

#[tokio::test]
async fn fault_of_the_whole_charger_fails_the_session() {
    let (mut charge, _) = start_charging().await;
    let status = json!({ "connectorId": 0, "errorCode": "InternalError", "status": "Faulted" });

    charge.charger.call("StatusNotification", status).await;

    assert_eq!(charge.get_session().await["failureReason"], "station_error");
}

#[tokio::test]
async fn start_after_the_timeout_is_refused_and_stopped() {
    let mut charge = OwnCharge::prepare(V16).await;
    let id_tag = accept_start(&mut charge).await;
    charge.server.advance_clock(TimeDelta::seconds(75));

    let result = start_transaction(&mut charge, &id_tag, 1).await;

    let command = charge
        .charger
        .answer_call("RemoteStopTransaction", "Accepted")
        .await;
    assert_eq!(result["idTagInfo"]["status"], "Invalid");
    assert_eq!(command["transactionId"], result["transactionId"]);
}

#[tokio::test]
async fn rfid_token_starts_a_preauthorised_session() {
    let mut charge = OwnCharge::prepare(V16).await;
    create_active_token(&charge.server, &charge.user, RFID_UID).await;

    start_transaction(&mut charge, &json!(RFID_UID.to_lowercase()), 0).await;

    charge.open_active_session().await;
    assert_eq!(charge.get_session().await["state"], "charging");
    assert_eq!(charge.list_payments().await, ["requires_capture 0/5000"]);
}

#[tokio::test]
async fn rfid_token_with_a_declined_card_is_refused_and_stopped() {
    let mut charge = OwnCharge::prepare(V16).await;
    create_active_token(&charge.server, &charge.user, RFID_UID).await;
    charge.processor.decline_payments();

    let result = start_transaction(&mut charge, &json!(RFID_UID), 0).await;

    charge
        .charger
        .answer_call("RemoteStopTransaction", "Accepted")
        .await;
    assert_eq!(result["idTagInfo"]["status"], "Blocked");
}

#[tokio::test]
async fn rfid_token_is_refused_and_stopped_while_the_card_processor_is_unavailable() {
    let mut charge = OwnCharge::prepare(V16).await;
    create_active_token(&charge.server, &charge.user, RFID_UID).await;
    charge.processor.inject_faults(Fault::ErrorBefore, 100);

    let result = start_transaction(&mut charge, &json!(RFID_UID), 0).await;

    charge
        .charger
        .answer_call("RemoteStopTransaction", "Accepted")
        .await;
    assert_eq!(result["idTagInfo"]["status"], "Invalid");
}

#[tokio::test]
async fn queued_rfid_start_is_accepted_when_it_is_repeated_after_a_processor_outage() {
    let mut charge = OwnCharge::prepare(V16).await;
    create_active_token(&charge.server, &charge.user, RFID_UID).await;
    let payload = json!({ "connectorId": 1, "idTag": RFID_UID, "meterStart": 0, "timestamp": charge.get_time(-60) });
    charge.processor.inject_faults(Fault::ErrorBefore, 100);
    charge
        .charger
        .send_request("StartTransaction", payload.clone())
        .await;
    charge.processor.inject_faults(Fault::ErrorBefore, 0);

    let result = charge.charger.call("StartTransaction", payload).await;

    assert_eq!(result["idTagInfo"]["status"], "Accepted");
}

#[tokio::test]
async fn equal_undated_start_after_an_end_is_a_new_transaction() {
    let mut charge = OwnCharge::prepare(V16).await;
    create_active_token(&charge.server, &charge.user, RFID_UID).await;
    let payload = json!({ "connectorId": 1, "idTag": RFID_UID, "meterStart": 0, "timestamp": "" });
    let first = charge
        .charger
        .call("StartTransaction", payload.clone())
        .await;
    stop_transaction(&mut charge, &first["transactionId"], 1000, "Local").await;

    let second = charge.charger.call("StartTransaction", payload).await;

    assert_ne!(second["transactionId"], first["transactionId"]);
}

#[tokio::test]
async fn unknown_rfid_token_is_invalid() {
    let mut charge = OwnCharge::prepare(V16).await;

    let result = charge
        .charger
        .call("Authorize", json!({ "idTag": RFID_UID }))
        .await;

    assert_eq!(result["idTagInfo"]["status"], "Invalid");
}

#[tokio::test]
async fn register_that_ends_below_its_start_is_not_billed() {
    let (mut charge, transaction_id) = start_charging().await;

    stop_transaction(&mut charge, &transaction_id, 400, "Local").await;

    assert_eq!(charge.list_payments().await, ["cancelled 0/5000"]);
}
