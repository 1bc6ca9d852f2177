//! The messages of OCPP 1.6J.

use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::{Value, json};

use super::authorization::{TokenStatus, authorize_transaction, check_id_tag};
use super::charger::Charger;
use super::fields::{Identifier, Timestamp};
use super::frame::{Call, CallError, parse_payload};
use super::meter_values::MeterValues;
use super::statuses::{handle_status_notification, record_car_reading};
use super::transactions::Transaction;
use crate::state::AppState;

/// OCPP 1.6 has no EVSE level, so each `connectorId` is a point with this one connector.
const CONNECTOR_NUMBER: i32 = 1;
const FAULT_REASONS: [&str; 5] = [
    "EmergencyStop",
    "PowerLoss",
    "HardReset",
    "SoftReset",
    "Reboot",
];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct StatusNotification {
    connector_id: i16,
    status: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Authorize {
    id_tag: Identifier,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct StartTransaction {
    connector_id: i32,
    id_tag: Identifier,
    meter_start: Decimal,
    #[serde(default)]
    timestamp: Timestamp,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MeterValuesRequest {
    connector_id: i32,
    transaction_id: Option<i32>,
    #[serde(default)]
    meter_value: MeterValues,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct StopTransaction {
    transaction_id: i32,
    meter_stop: Decimal,
    #[serde(default)]
    timestamp: Timestamp,
    reason: Option<String>,
    #[serde(default)]
    transaction_data: MeterValues,
}

pub fn create_start_call(point_number: i32, id_tag: &str) -> Call {
    Call {
        action: "RemoteStartTransaction",
        payload: json!({ "connectorId": point_number, "idTag": id_tag }),
    }
}

pub fn create_stop_call(transaction_id: i32) -> Call {
    Call {
        action: "RemoteStopTransaction",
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
            let status = check_id_tag(state, charger, &request.id_tag.to_id_tag()).await?;
            Ok(json!({ "idTagInfo": format_id_tag_info(status) }))
        }
        "StatusNotification" => handle_status(state, charger, parse_payload(payload)?).await,
        "StartTransaction" => handle_start(state, charger, parse_payload(payload)?).await,
        "MeterValues" => handle_meter_values(state, charger, parse_payload(payload)?).await,
        "StopTransaction" => handle_stop(state, charger, parse_payload(payload)?).await,
        "DiagnosticsStatusNotification"
        | "FirmwareStatusNotification"
        | "SecurityEventNotification" => Ok(json!({})),
        _ => Err(CallError::NotImplemented),
    }
}

async fn handle_status(
    state: &AppState,
    charger: &Charger,
    request: StatusNotification,
) -> Result<Value, CallError> {
    let point_number = request.connector_id.into();
    handle_status_notification(
        state,
        charger,
        point_number,
        CONNECTOR_NUMBER,
        &request.status,
    )
    .await?;
    Ok(json!({}))
}

async fn handle_start(
    state: &AppState,
    charger: &Charger,
    request: StartTransaction,
) -> Result<Value, CallError> {
    let StartTransaction {
        connector_id,
        meter_start,
        timestamp,
        ..
    } = request;
    let id_tag = request.id_tag.to_id_tag();
    let charger_key = format!("{connector_id} {id_tag} {meter_start} {timestamp}");
    // Without a time, the next charge of a charger whose meter starts at zero has the same key.
    if timestamp.is_undated() {
        Transaction::release_ended_key(&state.pool, charger, &charger_key).await?;
    }
    let mut transaction = Transaction::find_or_create(&state.pool, charger, &charger_key).await?;
    transaction.point_number = Some(connector_id);
    transaction.id_tag = Some(id_tag);
    transaction.meter_start_wh = Some(meter_start);
    transaction
        .started_at
        .get_or_insert(timestamp.unwrap_or(state.clock.now()));

    let status = match authorize_transaction(state, charger, &mut transaction).await? {
        Some(TokenStatus::Accepted) if transaction.report_start(state).await? => {
            TokenStatus::Accepted
        }
        Some(TokenStatus::Accepted) | None => TokenStatus::Invalid,
        Some(refusal) => refusal,
    };
    Ok(json!({ "transactionId": transaction.id, "idTagInfo": format_id_tag_info(status) }))
}

async fn handle_meter_values(
    state: &AppState,
    charger: &Charger,
    request: MeterValuesRequest,
) -> Result<Value, CallError> {
    let readings = request.meter_value.to_readings(state.clock.now());
    let transaction = match request.transaction_id {
        Some(id) => Transaction::find_by_id(&state.pool, charger, id).await?,
        None => Transaction::find_running(&state.pool, charger, request.connector_id).await?,
    };
    if let Some(transaction) = transaction {
        transaction.report_readings(state, &readings).await?;
    }
    record_car_reading(state, charger, request.connector_id, &readings).await?;
    Ok(json!({}))
}

/// An unknown `transactionId` is acknowledged, because the charger would only repeat the message.
async fn handle_stop(
    state: &AppState,
    charger: &Charger,
    request: StopTransaction,
) -> Result<Value, CallError> {
    let transaction_id = request.transaction_id;
    let Some(mut transaction) =
        Transaction::find_by_id(&state.pool, charger, transaction_id).await?
    else {
        tracing::warn!(
            charger = charger.identity,
            transaction_id,
            "ignored the end of an unknown transaction"
        );
        return Ok(json!({}));
    };
    transaction.record_end(
        request.timestamp.unwrap_or(state.clock.now()),
        Some(request.meter_stop),
        request
            .reason
            .is_some_and(|reason| FAULT_REASONS.contains(&reason.as_str())),
    );
    transaction.save(&state.pool).await?;
    let readings = request.transaction_data.to_readings(state.clock.now());
    transaction.report_end(state, &readings).await?;
    Ok(json!({}))
}

fn format_id_tag_info(status: TokenStatus) -> Value {
    let status = match status {
        TokenStatus::Accepted => "Accepted",
        TokenStatus::Invalid => "Invalid",
        TokenStatus::NoCredit => "Blocked",
        TokenStatus::ConcurrentTransaction => "ConcurrentTx",
    };
    json!({ "status": status })
}
