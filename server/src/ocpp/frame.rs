//! The JSON framing that both OCPP versions share.

use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use crate::error::ApiError;

const CALL: u64 = 2;
const CALL_RESULT: u64 = 3;
const CALL_ERROR: u64 = 4;
const MAX_DESCRIPTION_LENGTH: usize = 255;

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Version {
    V16,
    V201,
}

#[derive(Debug, PartialEq)]
pub enum Frame {
    Call {
        id: String,
        action: String,
        payload: Value,
    },
    CallResult {
        id: String,
        payload: Value,
    },
    CallError {
        id: String,
        code: String,
    },
}

/// A request from the central system to a charger.
pub struct Call {
    pub action: &'static str,
    pub payload: Value,
}

/// Why a charger's request has no result. A business refusal is a result, not an error.
#[derive(Debug, thiserror::Error)]
pub enum CallError {
    #[error("unknown action")]
    NotImplemented,
    #[error("{0}")]
    InvalidPayload(String),
    /// The charger repeats a transaction message that gets this error.
    #[error("the central system failed to handle the request")]
    Internal(#[from] anyhow::Error),
}

impl From<sqlx::Error> for CallError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<ApiError> for CallError {
    fn from(error: ApiError) -> Self {
        Self::Internal(error.into())
    }
}

/// Returns `None` if `text` is not a frame, in which case there is no id to answer to.
pub fn parse_frame(text: &str) -> Option<Frame> {
    let mut items = serde_json::from_str::<Vec<Value>>(text).ok()?.into_iter();
    let message_type = items.next()?.as_u64()?;
    let id = items.next()?.as_str()?.to_owned();
    match message_type {
        CALL => Some(Frame::Call {
            id,
            action: items.next()?.as_str()?.to_owned(),
            payload: items.next().unwrap_or_default(),
        }),
        CALL_RESULT => Some(Frame::CallResult {
            id,
            payload: items.next().unwrap_or_default(),
        }),
        CALL_ERROR => Some(Frame::CallError {
            id,
            code: items.next()?.to_string(),
        }),
        _ => None,
    }
}

pub fn parse_payload<T: DeserializeOwned>(payload: Value) -> Result<T, CallError> {
    serde_path_to_error::deserialize(payload)
        .map_err(|error| CallError::InvalidPayload(error.to_string()))
}

pub fn format_call(id: &str, call: &Call) -> String {
    json!([CALL, id, call.action, call.payload]).to_string()
}

pub fn format_result(id: &str, payload: &Value) -> String {
    json!([CALL_RESULT, id, payload]).to_string()
}

pub fn format_error(id: &str, error: &CallError, version: Version) -> String {
    let code = match (error, version) {
        (CallError::NotImplemented, _) => "NotImplemented",
        (CallError::InvalidPayload(_), Version::V16) => "FormationViolation",
        (CallError::InvalidPayload(_), Version::V201) => "FormatViolation",
        (CallError::Internal(_), _) => "InternalError",
    };
    let description: String = error
        .to_string()
        .chars()
        .take(MAX_DESCRIPTION_LENGTH)
        .collect();
    json!([CALL_ERROR, id, code, description, {}]).to_string()
}
