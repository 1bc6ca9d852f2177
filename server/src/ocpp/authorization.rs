//! Decides whether a token may charge, and links a transaction to its session.

use super::charger::Charger;
use super::dispatch::{ChargerCommand, publish_command};
use super::transactions::Transaction;
use crate::error::{ApiError, ApiResult};
use crate::sessions::{self, TokenRefusal};
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq)]
pub enum TokenStatus {
    Accepted,
    Invalid,
    NoCredit,
    ConcurrentTransaction,
}

impl From<TokenRefusal> for TokenStatus {
    fn from(refusal: TokenRefusal) -> Self {
        match refusal {
            TokenRefusal::UnknownToken | TokenRefusal::NotStartable => Self::Invalid,
            TokenRefusal::NoCredit => Self::NoCredit,
            TokenRefusal::SessionInProgress => Self::ConcurrentTransaction,
        }
    }
}

/// Checks a token before its point is known. No money is reserved until a transaction starts.
pub async fn check_id_tag(
    state: &AppState,
    charger: &Charger,
    id_tag: &str,
) -> ApiResult<TokenStatus> {
    let remote_start_id = sqlx::query_scalar!(
        "SELECT id FROM ocpp_remote_starts WHERE identity = $1 AND id_tag = $2 AND created_at > $3",
        charger.identity,
        id_tag,
        state.clock.now() - sessions::START_TIMEOUT,
    )
    .fetch_optional(&state.pool)
    .await?;
    if remote_start_id.is_some() {
        return Ok(TokenStatus::Accepted);
    }
    let result = sessions::check_token(state, id_tag).await?;
    Ok(result.map_or_else(TokenStatus::from, |_| TokenStatus::Accepted))
}

/// Gives `transaction` the session of its remote start or a new one for its RFID token, or else
/// refuses and stops it. Returns `None` while the transaction names too little to decide.
pub async fn authorize_transaction(
    state: &AppState,
    charger: &Charger,
    transaction: &mut Transaction,
) -> ApiResult<Option<TokenStatus>> {
    if transaction.session_id.is_some() {
        return Ok(Some(TokenStatus::Accepted));
    }
    if transaction.is_refused {
        return Ok(Some(TokenStatus::Invalid));
    }
    let Some(point_number) = transaction.point_number else {
        return Ok(None);
    };

    let remote_session_id = sqlx::query_scalar!(
        "SELECT session_id FROM ocpp_remote_starts AS start
         WHERE identity = $1 AND point_number = $2 AND (id = $3 OR id_tag = $4)
             AND NOT EXISTS (SELECT FROM ocpp_transactions WHERE session_id = start.session_id)",
        charger.identity,
        point_number,
        transaction.remote_start_id,
        transaction.id_tag,
    )
    .fetch_optional(&state.pool)
    .await?;
    let point = charger.find_point(&state.pool, point_number).await?;
    let result = match (remote_session_id, &transaction.id_tag, point) {
        (Some(session_id), _, _) => Ok(session_id),
        (None, Some(id_tag), Some(point)) => {
            let reference = format!("ocpp-{}", transaction.id);
            let connector_id = point.token_connector_id;
            match sessions::start_token_session(state, id_tag, connector_id, &reference).await {
                // An error reply would not stop the energy that has just begun to flow. For an older
                // transaction it is better, because the charger's next attempt can still be billed.
                Err(error)
                    if is_processor_outage(&error) && has_just_started(state, transaction) =>
                {
                    Err(TokenRefusal::NotStartable)
                }
                result => result?,
            }
        }
        (None, Some(_), None) => Err(TokenRefusal::NotStartable),
        (None, None, _) => return Ok(None),
    };

    transaction.session_id = result.as_ref().ok().copied();
    transaction.is_refused = result.is_err();
    transaction.save(&state.pool).await?;
    // A refusal alone ends the transaction only if the charger is configured that way.
    if transaction.is_refused && transaction.ended_at.is_none() {
        let command = ChargerCommand::Stop {
            transaction_id: transaction.id,
            charger_key: transaction.charger_key.clone(),
        };
        publish_command(&state.pool, &charger.identity, command).await?;
    }
    Ok(Some(
        result.map_or_else(TokenStatus::from, |_| TokenStatus::Accepted),
    ))
}

fn is_processor_outage(error: &ApiError) -> bool {
    matches!(
        error.code(),
        "card_processor_unavailable" | "card_processor_not_configured"
    )
}

fn has_just_started(state: &AppState, transaction: &Transaction) -> bool {
    let earliest_start = state.clock.now() - sessions::START_TIMEOUT;
    transaction.ended_at.is_none()
        && transaction
            .started_at
            .is_none_or(|time| time > earliest_start)
}
