//! Links our charging sessions to the Sessions and CDRs of partners.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::document::Party;
use super::partners::Partner;
use crate::state::AppState;
use crate::stations::{self, ConnectorOffer};

/// How long before and after an authorisation a Session without a reference to it may start.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);
const MAX_START_DELAY: TimeDelta = TimeDelta::hours(1);

pub struct Authorization {
    pub session_id: Uuid,
    pub station_id: Uuid,
    pub point_id: Uuid,
    pub partner_session_id: Option<String>,
}

#[derive(Deserialize)]
pub struct CdrToken {
    uid: String,
}

/// What a Session or CDR says about the charge that it belongs to.
pub struct ChargeReference<'a> {
    pub party: &'a Party,
    pub partner_session_id: Option<&'a str>,
    pub authorization_reference: Option<&'a str>,
    pub token: &'a CdrToken,
    pub location_id: &'a str,
    pub evse_uid: &'a str,
    pub started_at: DateTime<Utc>,
}

pub async fn create_authorization(
    state: &AppState,
    session_id: Uuid,
    user_id: Uuid,
    token_uid: &str,
    offer: &ConnectorOffer,
) -> sqlx::Result<()> {
    let party = Party::from_text(&offer.party);
    let station_id =
        stations::derive_station_id(offer.source_id, &offer.party, &offer.station_reference);
    sqlx::query!(
        "INSERT INTO ocpi_authorizations
             (session_id, partner_id, party, user_id, token_uid, station_id, point_id, created_at)
         VALUES ($1, $2, $3, $4, upper($5), $6, $7, $8)
         ON CONFLICT (session_id) DO NOTHING",
        session_id,
        offer.source_id,
        party.as_str(),
        user_id,
        token_uid,
        station_id,
        offer.charge_point_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Finds the authorisation by the partner's Session id, by our reference, or else by token, EVSE
/// and time. Only authorisations that were given to this partner and party can match.
pub async fn find_authorization(
    pool: &PgPool,
    partner: &Partner,
    charge: &ChargeReference<'_>,
) -> sqlx::Result<Option<Authorization>> {
    let station_id =
        stations::derive_station_id(partner.id, charge.party.as_str(), charge.location_id);
    sqlx::query_as!(
        Authorization,
        "SELECT session_id, station_id, point_id, partner_session_id FROM ocpi_authorizations
         WHERE partner_id = $1 AND party = $2 AND (
             upper(partner_session_id) = upper($3)
             OR (partner_session_id IS NULL OR $3 IS NULL) AND (
                 session_id = $4
                 OR $4 IS NULL AND token_uid = upper($5) AND point_id = $6
                     AND created_at BETWEEN $7 AND $8))
         ORDER BY upper(partner_session_id) = upper($3) DESC NULLS LAST,
             created_at <= $9 DESC, created_at DESC
         LIMIT 1",
        partner.id,
        charge.party.as_str(),
        charge.partner_session_id,
        charge
            .authorization_reference
            .and_then(|text| text.parse::<Uuid>().ok()),
        charge.token.uid,
        stations::derive_point_id(station_id, charge.evse_uid),
        charge.started_at - MAX_START_DELAY,
        charge.started_at + MAX_CLOCK_SKEW,
        charge.started_at,
    )
    .fetch_optional(pool)
    .await
}

pub async fn link_partner_session(
    pool: &PgPool,
    session_id: Uuid,
    partner_session_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE ocpi_authorizations SET partner_session_id = $2 WHERE session_id = $1",
        session_id,
        partner_session_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}
