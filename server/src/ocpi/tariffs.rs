//! The receiver interface of the Tariffs module, and the storage of Tariffs.

use axum::extract::State;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor};

use super::authentication::OwnedObject;
use super::document::{Document, Object, ObjectKey, format_object, parse_document};
use super::location_store::reprice_locations;
use super::partners::Partner;
use super::response::{Acknowledgement, Data, OcpiError, OcpiResult};
use crate::database::{AdvisoryLock, acquire_lock};
use crate::import::ocpi::Tariff;
use crate::state::AppState;

pub struct ValidTariff<'a> {
    key: ObjectKey,
    document: &'a str,
}

impl<'a> ValidTariff<'a> {
    pub fn parse(partner: &Partner, document: &'a str) -> OcpiResult<Self> {
        let key = ObjectKey::parse(document)?;
        partner.check_party(&key.party)?;
        Tariff::parse(document)
            .map_err(|reason| OcpiError::invalid(format!("Tariff {key}: {reason}")))?;
        Ok(Self { key, document })
    }
}

/// Saves `tariffs`, except those of which a copy arrived after `received_at`.
pub async fn save_tariffs(
    connection: &mut PgConnection,
    partner: &Partner,
    tariffs: &[ValidTariff<'_>],
    received_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let tariffs = tariffs.iter().unique_by(|tariff| &tariff.key).collect_vec();
    sqlx::query!(
        "INSERT INTO ocpi_tariffs (partner_id, received_at, id, party, document)
         SELECT $1, $2, * FROM unnest($3::text[], $4::text[], $5::text[])
         ON CONFLICT (partner_id, id, party) DO UPDATE
         SET document = excluded.document, received_at = $2
         WHERE ocpi_tariffs.received_at <= $2",
        partner.id,
        received_at,
        &tariffs
            .iter()
            .map(|tariff| tariff.key.id.as_str())
            .collect_vec() as _,
        &tariffs
            .iter()
            .map(|tariff| tariff.key.party.as_str())
            .collect_vec() as _,
        &tariffs.iter().map(|tariff| tariff.document).collect_vec() as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_tariff(
    State(state): State<AppState>,
    object: OwnedObject,
) -> OcpiResult<Data<Object>> {
    let document = find_document(&state.pool, &object).await?;
    parse_document(&document.ok_or_else(|| OcpiError::not_found("Tariff"))?).map(Data)
}

pub async fn put_tariff(
    State(state): State<AppState>,
    object: OwnedObject,
    Document(tariff): Document,
) -> OcpiResult<Acknowledgement> {
    let document = format_object(&tariff);
    object.key.check_document(&document)?;
    let tariff = ValidTariff::parse(&object.partner, &document)?;

    let mut transaction = state.pool.begin().await?;
    acquire_lock(&mut transaction, AdvisoryLock::Partner(object.partner.id)).await?;
    let now = state.clock.now();
    let stored_document = find_document(&mut *transaction, &object).await?;
    save_tariffs(&mut transaction, &object.partner, &[tariff], now).await?;
    if stored_document.as_ref() != Some(&document) {
        reprice_locations(&mut transaction, &object.partner, &object.key.id, now).await?;
    }
    transaction.commit().await?;
    Ok(Acknowledgement::for_upsert(stored_document.is_some()))
}

pub async fn delete_tariff(
    State(state): State<AppState>,
    OwnedObject { partner, key, .. }: OwnedObject,
) -> OcpiResult<Acknowledgement> {
    let mut transaction = state.pool.begin().await?;
    acquire_lock(&mut transaction, AdvisoryLock::Partner(partner.id)).await?;
    let result = sqlx::query!(
        "DELETE FROM ocpi_tariffs WHERE partner_id = $1 AND id = $2 AND party = $3",
        partner.id,
        key.id,
        key.party.as_str(),
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(OcpiError::not_found("Tariff"));
    }
    reprice_locations(&mut transaction, &partner, &key.id, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(Acknowledgement::Updated)
}

async fn find_document(
    executor: impl PgExecutor<'_>,
    object: &OwnedObject,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT document FROM ocpi_tariffs WHERE partner_id = $1 AND id = $2 AND party = $3",
        object.partner.id,
        object.key.id,
        object.key.party.as_str(),
    )
    .fetch_optional(executor)
    .await
}
