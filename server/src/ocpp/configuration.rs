//! The settings that a charger receives after its first boot.

use serde_json::json;

use super::charger::Charger;
use super::frame::{Call, Version};
use crate::state::AppState;

const AC_MEASURANDS: &str = "Energy.Active.Import.Register,Power.Active.Import";
const DC_MEASURANDS: &str = "Energy.Active.Import.Register,Power.Active.Import,SoC";
const SAMPLE_INTERVAL_SECONDS: &str = "10";
/// Shorter than a session's start timeout, so that the charger stops waiting for the cable first.
const CABLE_TIMEOUT_SECONDS: &str = "50";

/// Returns the configuration calls once per charger, because some reboot when they receive them.
pub async fn take_pending_configuration(
    state: &AppState,
    charger: &Charger,
    version: Version,
) -> sqlx::Result<Vec<Call>> {
    let has_dc_connector = sqlx::query_scalar!(
        "UPDATE ocpp_chargers SET is_configured = true WHERE identity = $1 AND NOT is_configured
         RETURNING has_dc_connector",
        charger.identity,
    )
    .fetch_optional(&state.pool)
    .await?;
    let measurands = match has_dc_connector {
        Some(true) => DC_MEASURANDS,
        Some(false) => AC_MEASURANDS,
        None => return Ok(Vec::new()),
    };

    let calls = match version {
        Version::V16 => [
            create_configuration_call("MeterValuesSampledData", measurands),
            create_configuration_call("MeterValueSampleInterval", SAMPLE_INTERVAL_SECONDS),
            create_configuration_call("ConnectionTimeOut", CABLE_TIMEOUT_SECONDS),
        ],
        Version::V201 => [
            create_variable_call("SampledDataCtrlr", "TxUpdatedMeasurands", measurands),
            create_variable_call(
                "SampledDataCtrlr",
                "TxUpdatedInterval",
                SAMPLE_INTERVAL_SECONDS,
            ),
            create_variable_call("TxCtrlr", "EVConnectionTimeOut", CABLE_TIMEOUT_SECONDS),
        ],
    };
    Ok(calls.into())
}

fn create_configuration_call(key: &str, value: &str) -> Call {
    Call {
        action: "ChangeConfiguration",
        payload: json!({ "key": key, "value": value }),
    }
}

fn create_variable_call(component: &str, variable: &str, value: &str) -> Call {
    let data = json!({
        "component": { "name": component },
        "variable": { "name": variable },
        "attributeValue": value,
    });
    Call {
        action: "SetVariables",
        payload: json!({ "setVariableData": [data] }),
    }
}
