//! The sender interface of the Commands module.

use axum::extract::State;
use reqwest::Method;
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::authentication::RegisteredPartner;
use super::authorizations::create_authorization;
use super::client::{Rejection, append_segments, send_request};
use super::document::{Document, Party, parse_object};
use super::partners::Partner;
use super::response::{Acknowledgement, OcpiError, OcpiResult};
use super::tokens::Token;
use super::versions::build_module_url;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::sessions::{StationEvent, apply_station_event};
use crate::state::AppState;
use crate::stations::ConnectorOffer;

const START_SESSION: &str = "START_SESSION";
const STOP_SESSION: &str = "STOP_SESSION";

/// A CommandResponse or a CommandResult.
#[derive(Deserialize)]
struct CommandOutcome {
    result: String,
}

/// Asks the partner to start charging at `offer`.
///
/// Returns `false` if the station certainly will not start, and an error if that is unknown.
pub async fn send_start(
    state: &AppState,
    session_id: Uuid,
    user_id: Uuid,
    offer: &ConnectorOffer,
) -> anyhow::Result<bool> {
    let Some(partner) = Partner::find(&state.pool, offer.source_id).await? else {
        return Ok(false);
    };
    let token = Token::for_app_user(state, user_id);
    // Committed first, because the partner's callbacks can overtake its response.
    create_authorization(state, session_id, user_id, &token.uid, offer).await?;

    let body = json!({
        "response_url": build_response_url(state, START_SESSION, session_id),
        "token": token,
        "location_id": offer.station_reference,
        "evse_uid": offer.point_reference,
        "connector_id": offer.connector_reference,
        "authorization_reference": session_id,
    });
    send_command(
        state,
        &partner,
        &Party::from_text(&offer.party),
        START_SESSION,
        &body,
    )
    .await
}

/// Asks the partner to stop charging, if it has sent the Session that the command names. Safe to
/// repeat.
pub async fn send_stop(state: &AppState, session_id: Uuid) -> anyhow::Result<()> {
    let row = sqlx::query!(
        "SELECT partner_id, party, partner_session_id FROM ocpi_authorizations
         WHERE session_id = $1 AND partner_session_id IS NOT NULL",
        session_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(()) };
    let Some(partner) = Partner::find(&state.pool, row.partner_id).await? else {
        return Ok(());
    };

    let body = json!({
        "response_url": build_response_url(state, STOP_SESSION, session_id),
        "session_id": row.partner_session_id,
    });
    send_command(
        state,
        &partner,
        &Party::from_text(&row.party),
        STOP_SESSION,
        &body,
    )
    .await?;
    Ok(())
}

/// Receives the station's answer to a command. Only a Session confirms a start or a stop.
pub async fn receive_result(
    State(state): State<AppState>,
    RegisteredPartner(partner): RegisteredPartner,
    path: ApiResult<Path<(String, Uuid, Uuid)>>,
    Document(body): Document,
) -> OcpiResult<Acknowledgement> {
    let Path((command, session_id, _command_id)) = path?;
    let CommandOutcome { result } = parse_object(&body)?;
    sqlx::query_scalar!(
        "SELECT session_id FROM ocpi_authorizations WHERE session_id = $1 AND partner_id = $2",
        session_id,
        partner.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| OcpiError::not_found("command"))?;

    // A station can still start after TIMEOUT, so the session's own timeout decides that case.
    if command == START_SESSION && !["ACCEPTED", "TIMEOUT"].contains(&result.as_str()) {
        apply_station_event(&state, session_id, StationEvent::StartRefused).await?;
    }
    Ok(Acknowledgement::Updated)
}

/// OCPI requires a different URL for every command, also for a repeated stop.
fn build_response_url(state: &AppState, command: &str, session_id: Uuid) -> String {
    build_module_url(
        state,
        &format!("commands/{command}/{session_id}/{}", Uuid::new_v4()),
    )
}

/// Returns whether the partner accepted the command.
async fn send_command(
    state: &AppState,
    partner: &Partner,
    party: &Party,
    command: &str,
    body: &Value,
) -> anyhow::Result<bool> {
    let url = append_segments(partner.module_urls["commands"].clone(), &[command]);
    let client = &state.ocpi_client;
    let request = client.build_request(Method::POST, url, &partner.token, Some(party));
    match send_request::<CommandOutcome>(request.json(body)).await {
        Ok(outcome) => Ok(outcome.result == "ACCEPTED"),
        Err(error) if error.is::<Rejection>() || is_connect_error(&error) => {
            tracing::warn!(
                partner = partner.name,
                "{command} was not accepted: {error:#}"
            );
            Ok(false)
        }
        Err(error) => Err(error),
    }
}

fn is_connect_error(error: &anyhow::Error) -> bool {
    error.downcast_ref().is_some_and(reqwest::Error::is_connect)
}
