//! The receiver interface of the Sessions module, which translates Sessions to lifecycle events.

use axum::extract::State;
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::Value;
use sqlx::PgPool;

use super::authentication::OwnedObject;
use super::authorizations::{
    Authorization, CdrToken, ChargeReference, find_authorization, link_partner_session,
};
use super::document::{
    Document, Object, ObjectKey, Timestamp, format_object, get_last_updated, get_text,
    parse_document, parse_object, require_last_updated,
};
use super::partners::Partner;
use super::response::{Acknowledgement, Data, OcpiError, OcpiResult};
use crate::sessions::{FinalValues, MeterReading, StationEvent, apply_station_event};
use crate::state::AppState;
use crate::stations::{self, PointStatus};

#[derive(Deserialize)]
struct Session {
    id: String,
    start_date_time: Timestamp,
    end_date_time: Option<Timestamp>,
    kwh: Decimal,
    cdr_token: CdrToken,
    authorization_reference: Option<String>,
    location_id: String,
    evse_uid: String,
    charging_periods: Option<Vec<ChargingPeriod>>,
    status: SessionStatus,
    last_updated: Timestamp,
}

#[derive(Deserialize, Clone, Copy)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
enum SessionStatus {
    Pending,
    Reservation,
    Active,
    Completed,
    /// The partner will not bill the session.
    Invalid,
}

#[derive(Deserialize)]
struct ChargingPeriod {
    dimensions: Vec<Dimension>,
}

#[derive(Deserialize)]
struct Dimension {
    r#type: String,
    volume: Decimal,
}

impl Session {
    fn get_latest_volume(&self, dimension_type: &str) -> Option<Decimal> {
        let dimensions = &self.charging_periods.as_ref()?.last()?.dimensions;
        let dimension = dimensions
            .iter()
            .find(|dimension| dimension.r#type == dimension_type)?;
        Some(dimension.volume)
    }

    fn to_meter_reading(&self) -> MeterReading {
        MeterReading {
            read_at: self.last_updated.0,
            energy_kwh: Some(self.kwh),
            power_kw: self.get_latest_volume("POWER"),
            soc_pct: self.get_latest_volume("STATE_OF_CHARGE"),
        }
    }

    fn to_final_values(&self) -> FinalValues {
        FinalValues {
            started_at: Some(self.start_date_time.0),
            ended_at: self.end_date_time.unwrap_or(self.last_updated).0,
            energy_kwh: self.kwh,
            soc_pct: self.get_latest_volume("STATE_OF_CHARGE"),
        }
    }
}

pub async fn get_session(
    State(state): State<AppState>,
    object: OwnedObject,
) -> OcpiResult<Data<Object>> {
    let session = find_stored_session(&state.pool, &object.partner, &object.key).await?;
    session
        .map(Data)
        .ok_or_else(|| OcpiError::not_found("Session"))
}

pub async fn put_session(
    State(state): State<AppState>,
    object: OwnedObject,
    Document(session): Document,
) -> OcpiResult<Acknowledgement> {
    object.key.check_document(&format_object(&session))?;
    receive_session(&state, &object.partner, &session).await
}

pub async fn patch_session(
    State(state): State<AppState>,
    object: OwnedObject,
    Document(mut patch): Document,
) -> OcpiResult<Acknowledgement> {
    require_last_updated(&patch)?;
    let mut session = find_stored_session(&state.pool, &object.partner, &object.key)
        .await?
        .ok_or_else(|| OcpiError::not_found("Session"))?;
    if let Some(Value::Array(new_periods)) = patch.remove("charging_periods") {
        match session.entry("charging_periods").or_insert(Value::Null) {
            Value::Array(periods) => periods.extend(new_periods),
            periods => *periods = Value::Array(new_periods),
        }
    }
    session.extend(patch);
    object.key.check_document(&format_object(&session))?;
    receive_session(&state, &object.partner, &session).await
}

/// Applies a pushed or pulled Session. It is stored last, so a stored Session has been applied.
pub async fn receive_session(
    state: &AppState,
    partner: &Partner,
    object: &Object,
) -> OcpiResult<Acknowledgement> {
    let document = format_object(object);
    let key = ObjectKey::parse(&document)?;
    partner.check_party(&key.party)?;
    let session: Session = parse_object(object)?;

    let stored = find_stored_session(&state.pool, partner, &key).await?;
    if let Some(stored) = &stored
        && (stored == object || get_last_updated(stored) > Some(session.last_updated.0))
    {
        return Ok(Acknowledgement::Updated);
    }

    let charge = ChargeReference {
        party: &key.party,
        partner_session_id: Some(&session.id),
        authorization_reference: session.authorization_reference.as_deref(),
        token: &session.cdr_token,
        location_id: &session.location_id,
        evse_uid: &session.evse_uid,
        started_at: session.start_date_time.0,
    };
    match find_authorization(&state.pool, partner, &charge).await? {
        Some(authorization) => {
            if authorization.partner_session_id.is_none() {
                link_partner_session(&state.pool, authorization.session_id, &session.id).await?;
            }
            let was_active = stored
                .as_ref()
                .and_then(|stored| get_text(stored, "status"))
                == Some("ACTIVE");
            for event in list_events(state, &session, &authorization, was_active).await? {
                apply_station_event(state, authorization.session_id, event).await?;
            }
        }
        None if stored.is_none() => {
            tracing::warn!(
                partner = partner.name,
                "Session {key} matches no authorisation"
            );
        }
        None => {}
    }

    sqlx::query!(
        "INSERT INTO ocpi_sessions (partner_id, party, id, document) VALUES ($1, $2, $3, $4)
         ON CONFLICT (partner_id, party, id) DO UPDATE SET document = $4",
        partner.id,
        key.party.as_str(),
        key.id,
        document,
    )
    .execute(&state.pool)
    .await?;
    Ok(Acknowledgement::for_upsert(stored.is_some()))
}

async fn list_events(
    state: &AppState,
    session: &Session,
    authorization: &Authorization,
    was_active: bool,
) -> sqlx::Result<Vec<StationEvent>> {
    let started = StationEvent::Started {
        started_at: session.start_date_time.0,
    };
    let meter_values = StationEvent::MeterValues(session.to_meter_reading());
    let final_values = session.to_final_values();
    Ok(match session.status {
        SessionStatus::Pending | SessionStatus::Reservation => vec![],
        SessionStatus::Active if was_active => vec![meter_values],
        SessionStatus::Active => vec![started, meter_values],
        // OCPI has no failed status. The EVSE's status tells a fault from a normal end.
        SessionStatus::Completed if is_out_of_service(state, authorization).await? => {
            vec![StationEvent::Faulted {
                final_values: Some(final_values),
            }]
        }
        SessionStatus::Completed => vec![StationEvent::Ended(final_values)],
        SessionStatus::Invalid => {
            let final_values = Some(FinalValues {
                energy_kwh: Decimal::ZERO,
                ..final_values
            });
            vec![StationEvent::Faulted { final_values }]
        }
    })
}

async fn is_out_of_service(state: &AppState, authorization: &Authorization) -> sqlx::Result<bool> {
    let statuses = stations::list_point_statuses(&state.pool, authorization.station_id).await?;
    Ok(statuses.iter().any(|update| {
        update.point_id == authorization.point_id && update.status == PointStatus::OutOfService
    }))
}

async fn find_stored_session(
    pool: &PgPool,
    partner: &Partner,
    key: &ObjectKey,
) -> OcpiResult<Option<Object>> {
    let document = sqlx::query_scalar!(
        "SELECT document FROM ocpi_sessions WHERE partner_id = $1 AND party = $2 AND id = $3",
        partner.id,
        key.party.as_str(),
        key.id,
    )
    .fetch_optional(pool)
    .await?;
    document.as_deref().map(parse_document).transpose()
}
