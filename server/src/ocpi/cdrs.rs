//! The receiver interface of the CDRs module. A CDR is the partner's final record of a charge.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgPool;
use url::Url;

use super::authentication::{OwnedObject, RegisteredPartner};
use super::authorizations::{CdrToken, ChargeReference, find_authorization};
use super::client::append_segments;
use super::document::{
    Document, Object, ObjectKey, Timestamp, format_object, parse_document, parse_object,
};
use super::partners::Partner;
use super::response::{Acknowledgement, Data, OcpiError, OcpiResult};
use super::versions::build_module_url;
use crate::sessions::{FinalValues, StationEvent, apply_station_event};
use crate::state::AppState;

#[derive(Deserialize)]
struct Cdr {
    start_date_time: Timestamp,
    end_date_time: Timestamp,
    session_id: Option<String>,
    cdr_token: CdrToken,
    authorization_reference: Option<String>,
    cdr_location: CdrLocation,
    total_energy: Decimal,
    /// Whether this CDR cancels an earlier one.
    credit: Option<bool>,
}

#[derive(Deserialize)]
struct CdrLocation {
    id: String,
    evse_uid: String,
}

impl Cdr {
    fn to_event(&self) -> StationEvent {
        if self.credit == Some(true) {
            return StationEvent::ChargeRecordCredited;
        }
        StationEvent::ChargeRecord(FinalValues {
            started_at: Some(self.start_date_time.0),
            ended_at: self.end_date_time.0,
            energy_kwh: self.total_energy,
            soc_pct: None,
        })
    }
}

pub async fn get_cdr(
    State(state): State<AppState>,
    object: OwnedObject,
) -> OcpiResult<Data<Object>> {
    let document = find_document(&state.pool, &object.partner, &object.key).await?;
    parse_document(&document.ok_or_else(|| OcpiError::not_found("CDR"))?).map(Data)
}

pub async fn post_cdr(
    State(state): State<AppState>,
    RegisteredPartner(partner): RegisteredPartner,
    Document(cdr): Document,
) -> OcpiResult<impl IntoResponse> {
    let (key, acknowledgement) = receive_cdr(&state, &partner, &cdr).await?;
    let (country_code, party_id) = key.party.split();
    let module_url = Url::parse(&build_module_url(&state, "cdrs")).map_err(anyhow::Error::from)?;
    let url = append_segments(module_url, &[country_code, party_id, &key.id]);
    Ok(([(header::LOCATION, String::from(url))], acknowledgement))
}

/// Applies a pushed or pulled CDR once. A CDR is immutable, so a repeated id changes nothing.
pub async fn receive_cdr(
    state: &AppState,
    partner: &Partner,
    object: &Object,
) -> OcpiResult<(ObjectKey, Acknowledgement)> {
    let document = format_object(object);
    let key = ObjectKey::parse(&document)?;
    partner.check_party(&key.party)?;
    let cdr: Cdr = parse_object(object)?;
    if find_document(&state.pool, partner, &key).await?.is_some() {
        return Ok((key, Acknowledgement::Updated));
    }

    let charge = ChargeReference {
        party: &key.party,
        partner_session_id: cdr.session_id.as_deref(),
        authorization_reference: cdr.authorization_reference.as_deref(),
        token: &cdr.cdr_token,
        location_id: &cdr.cdr_location.id,
        evse_uid: &cdr.cdr_location.evse_uid,
        started_at: cdr.start_date_time.0,
    };
    let authorization = find_authorization(&state.pool, partner, &charge).await?;
    let session_id = authorization.map(|authorization| authorization.session_id);
    match session_id {
        Some(session_id) => {
            apply_station_event(state, session_id, cdr.to_event()).await?;
        }
        None => tracing::warn!(partner = partner.name, "CDR {key} matches no authorisation"),
    }

    sqlx::query!(
        "INSERT INTO ocpi_cdrs (partner_id, party, id, session_id, document, received_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
        partner.id,
        key.party.as_str(),
        key.id,
        session_id,
        document,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok((key, Acknowledgement::Created))
}

async fn find_document(
    pool: &PgPool,
    partner: &Partner,
    key: &ObjectKey,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT document FROM ocpi_cdrs WHERE partner_id = $1 AND party = $2 AND id = $3",
        partner.id,
        key.party.as_str(),
        key.id,
    )
    .fetch_optional(pool)
    .await
}
