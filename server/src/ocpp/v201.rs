//! The messages of OCPP 2.0.1.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::{Value, json};

use super::authorization::{TokenStatus, authorize_transaction, check_id_tag};
use super::charger::Charger;
use super::fields::{Identifier, Timestamp};
use super::frame::{Call, CallError, parse_payload};
use super::meter_values::{MeterValues, Reading};
use super::statuses::{handle_status_notification, record_car_reading};
use super::transactions::Transaction;
use crate::sessions::StationEvent;
use crate::state::AppState;

/// The states in which the cable is in and charging is authorised.
const CHARGING_STATES: [&str; 3] = ["Charging", "SuspendedEV", "SuspendedEVSE"];
/// These end the energy flow, although the transaction may last until the cable is unplugged.
const STOP_TRIGGERS: [&str; 3] = ["RemoteStop", "StopAuthorized", "Deauthorized"];
const FAULT_REASONS: [&str; 7] = [
    "EmergencyStop",
    "GroundFault",
    "ImmediateReset",
    "OvercurrentFault",
    "PowerLoss",
    "PowerQuality",
    "Reboot",
];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct StatusNotification {
    evse_id: i16,
    connector_id: i16,
    connector_status: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Authorize {
    id_token: IdToken,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct IdToken {
    id_token: Identifier,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MeterValuesRequest {
    evse_id: i32,
    #[serde(default)]
    meter_value: MeterValues,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionEvent {
    event_type: EventType,
    #[serde(default)]
    timestamp: Timestamp,
    #[serde(default)]
    trigger_reason: String,
    transaction_info: TransactionInfo,
    evse: Option<Evse>,
    id_token: Option<IdToken>,
    #[serde(default)]
    meter_value: MeterValues,
}

#[derive(Deserialize, PartialEq)]
enum EventType {
    Started,
    Updated,
    Ended,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionInfo {
    transaction_id: Identifier,
    charging_state: Option<String>,
    stopped_reason: Option<String>,
    remote_start_id: Option<i32>,
}

#[derive(Deserialize)]
struct Evse {
    id: i32,
}

pub fn create_start_call(point_number: i32, id_tag: &str, remote_start_id: i32) -> Call {
    Call {
        action: "RequestStartTransaction",
        payload: json!({
            "evseId": point_number,
            "remoteStartId": remote_start_id,
            "idToken": { "idToken": id_tag, "type": "Central" },
        }),
    }
}

pub fn create_stop_call(transaction_id: &str) -> Call {
    Call {
        action: "RequestStopTransaction",
        payload: json!({ "transactionId": transaction_id }),
    }
}

pub async fn handle_call(
    state: &AppState,
    charger: &Charger,
    action: &str,
    payload: Value,
) -> Result<Value, CallError> {
    match action {
        "Authorize" => {
            let request: Authorize = parse_payload(payload)?;
            let id_tag = request.id_token.id_token.to_id_tag();
            Ok(format_id_token_info(
                check_id_tag(state, charger, &id_tag).await?,
            ))
        }
        "StatusNotification" => {
            let request: StatusNotification = parse_payload(payload)?;
            handle_status_notification(
                state,
                charger,
                request.evse_id.into(),
                request.connector_id.into(),
                &request.connector_status,
            )
            .await?;
            Ok(json!({}))
        }
        "MeterValues" => {
            let request: MeterValuesRequest = parse_payload(payload)?;
            let readings = request.meter_value.to_readings(state.clock.now());
            record_car_reading(state, charger, request.evse_id, &readings).await?;
            Ok(json!({}))
        }
        "TransactionEvent" => {
            handle_transaction_event(state, charger, parse_payload(payload)?).await
        }
        "FirmwareStatusNotification"
        | "LogStatusNotification"
        | "NotifyEvent"
        | "NotifyReport"
        | "SecurityEventNotification" => Ok(json!({})),
        _ => Err(CallError::NotImplemented),
    }
}

async fn handle_transaction_event(
    state: &AppState,
    charger: &Charger,
    event: TransactionEvent,
) -> Result<Value, CallError> {
    let now = state.clock.now();
    let readings = event.meter_value.to_readings(now);
    let charger_key = &event.transaction_info.transaction_id.0;
    let stored = Transaction::find_or_create(&state.pool, charger, charger_key).await?;
    let mut transaction = stored.clone();
    merge_event(
        &mut transaction,
        &event,
        &readings,
        event.timestamp.unwrap_or(now),
    );
    if transaction != stored {
        transaction.save(&state.pool).await?;
    }

    let mut status = authorize_transaction(state, charger, &mut transaction).await?;
    let is_periodic = transaction == stored && event.trigger_reason == "MeterValuePeriodic";
    if !is_periodic && transaction.ended_at.is_none() && !transaction.report_start(state).await? {
        status = Some(TokenStatus::Invalid);
    }
    transaction.report_readings(state, &readings).await?;
    if transaction.ended_at.is_some() {
        transaction.report_end(state, &readings).await?;
    } else if transaction.started_at.is_some()
        && STOP_TRIGGERS.contains(&event.trigger_reason.as_str())
    {
        transaction.apply_event(state, StationEvent::Ending).await?;
    } else if let Some(point_number) = transaction.point_number {
        record_car_reading(state, charger, point_number, &readings).await?;
    }

    let Some(IdToken { id_token }) = event.id_token else {
        return Ok(json!({}));
    };
    Ok(format_id_token_info(match status {
        Some(status) => status,
        None => check_id_tag(state, charger, &id_token.to_id_tag()).await?,
    }))
}

/// Adds what `event` tells about the transaction. Events may repeat and arrive in any order, and
/// the EVSE, token and remote start are only certain to be in the first event that knows them.
fn merge_event(
    transaction: &mut Transaction,
    event: &TransactionEvent,
    readings: &[Reading],
    timestamp: DateTime<Utc>,
) {
    let info = &event.transaction_info;
    let id_tag = event
        .id_token
        .as_ref()
        .map(|token| token.id_token.to_id_tag());
    transaction.point_number = transaction
        .point_number
        .or(event.evse.as_ref().map(|evse| evse.id));
    transaction.remote_start_id = transaction.remote_start_id.or(info.remote_start_id);
    // A token in a stop event may be another one of the same group.
    if !STOP_TRIGGERS.contains(&event.trigger_reason.as_str()) {
        transaction.id_tag = transaction.id_tag.take().or(id_tag);
    }

    if event.event_type == EventType::Ended {
        let end_readings = readings
            .iter()
            .filter(|reading| !reading.is_transaction_begin);
        let meter_stop_wh = end_readings.rev().find_map(|reading| reading.register_wh);
        let is_faulted = event.trigger_reason == "AbnormalCondition"
            || info
                .stopped_reason
                .as_deref()
                .is_some_and(|reason| FAULT_REASONS.contains(&reason));
        transaction.record_end(timestamp, meter_stop_wh, is_faulted);
    }

    let first_register_wh = readings.iter().find_map(|reading| reading.register_wh);
    let begin_register_wh = readings
        .iter()
        .filter(|reading| reading.is_transaction_begin || event.event_type == EventType::Started)
        .find_map(|reading| reading.register_wh);
    // Without a begin sample, the first sample is the start value while the transaction runs.
    transaction.meter_start_wh = begin_register_wh
        .or(transaction.meter_start_wh)
        .or(first_register_wh.filter(|_| transaction.ended_at.is_none()));

    let is_charging = info
        .charging_state
        .as_deref()
        .is_some_and(|name| CHARGING_STATES.contains(&name));
    let has_energy =
        transaction.ended_at.is_none() && first_register_wh > transaction.meter_start_wh;
    if is_charging || has_energy {
        transaction.started_at = Some(
            transaction
                .started_at
                .map_or(timestamp, |time| time.min(timestamp)),
        );
    }
}

fn format_id_token_info(status: TokenStatus) -> Value {
    let status = match status {
        TokenStatus::Accepted => "Accepted",
        TokenStatus::Invalid => "Invalid",
        TokenStatus::NoCredit => "NoCredit",
        TokenStatus::ConcurrentTransaction => "ConcurrentTx",
    };
    json!({ "idTokenInfo": { "status": status } })
}
