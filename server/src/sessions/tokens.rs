//! Sessions that a driver starts with an RFID token at the station.

use axum::http::StatusCode;
use uuid::Uuid;

use super::start::{StartAttempt, StartSessionRequest, check_start_conditions, open_session};
use crate::error::{ApiError, ApiResult};
use crate::rfid;
use crate::state::AppState;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TokenRefusal {
    /// Unknown, not activated or blocked.
    UnknownToken,
    /// No card, a declined card or an outstanding balance.
    NoCredit,
    SessionInProgress,
    NotStartable,
}

/// Returns the id of the token's user if they may start a session. Reserves nothing.
pub async fn check_token(state: &AppState, uid: &str) -> ApiResult<Result<Uuid, TokenRefusal>> {
    let mut connection = state.pool.acquire().await?;
    let Some(user_id) = rfid::find_token_owner(&mut *connection, uid).await? else {
        return Ok(Err(TokenRefusal::UnknownToken));
    };
    match check_start_conditions(&mut connection, user_id, None).await {
        Ok(_) => Ok(Ok(user_id)),
        Err(error) => convert_to_refusal(error).map(Err),
    }
}

/// Pre-authorises the default card and returns the id of a pending session, which
/// `StationEvent::Started` confirms. A repeated `reference` returns the same session.
pub async fn start_token_session(
    state: &AppState,
    uid: &str,
    connector_id: Uuid,
    reference: &str,
) -> ApiResult<Result<Uuid, TokenRefusal>> {
    let Some(user_id) = rfid::find_token_owner(&state.pool, uid).await? else {
        return Ok(Err(TokenRefusal::UnknownToken));
    };
    let attempt = StartAttempt {
        user_id,
        request: StartSessionRequest {
            connector_id,
            ..StartSessionRequest::default()
        },
        idempotency_key: Some(format!("token {reference}")),
        is_token_start: true,
    };
    match open_session(state, attempt).await {
        Ok(record) => Ok(Ok(record.id)),
        Err(error) => convert_to_refusal(error).map(Err),
    }
}

fn convert_to_refusal(error: ApiError) -> ApiResult<TokenRefusal> {
    match (error.status(), error.code()) {
        (StatusCode::PAYMENT_REQUIRED, _) => Ok(TokenRefusal::NoCredit),
        (_, "session_in_progress") => Ok(TokenRefusal::SessionInProgress),
        (status, _) if status.is_client_error() => Ok(TokenRefusal::NotStartable),
        _ => Err(error),
    }
}
