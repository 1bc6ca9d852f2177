//! Stores Location documents and the station records made from them.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::authentication::create_unauthorized_error;
use super::document::ObjectKey;
use super::partners::Partner;
use super::response::{OcpiError, OcpiResult};
use crate::database::{AdvisoryLock, acquire_shared_lock};
use crate::import::ocpi::{Location, Tariff, TariffCatalog, map_location};
use crate::state::AppState;
use crate::stations::{self, SourceStation};

pub struct ParsedLocation<'a> {
    key: ObjectKey,
    document: &'a str,
    tariff_ids: Vec<String>,
    location: Location,
}

impl<'a> ParsedLocation<'a> {
    pub fn parse(partner: &Partner, document: &'a str) -> OcpiResult<Self> {
        let key = ObjectKey::parse(document)?;
        partner.check_party(&key.party)?;
        let location = Location::parse(document).map_err(OcpiError::invalid)?;
        let tariff_ids = location
            .list_tariff_ids()
            .map(str::to_uppercase)
            .unique()
            .collect();
        Ok(Self {
            key,
            document,
            tariff_ids,
            location,
        })
    }
}

#[derive(Default)]
pub struct SaveOutcome {
    pub point_count: usize,
    /// One message for each location that was not saved.
    pub rejections: Vec<String>,
}

struct MappedLocation<'a> {
    station_id: Uuid,
    document: &'a str,
    tariff_ids: Vec<String>,
    station: SourceStation,
}

pub fn derive_station_id(partner: &Partner, key: &ObjectKey) -> Uuid {
    stations::derive_station_id(partner.id, key.party.as_str(), &key.id)
}

/// Begins a transaction during which `partner` stays registered and no push changes its tariffs.
/// Otherwise a location could keep a replaced tariff's price, or outlive its partner.
pub async fn begin_for_partner(
    pool: &PgPool,
    partner: &Partner,
) -> OcpiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    acquire_shared_lock(&mut transaction, AdvisoryLock::Partner(partner.id)).await?;
    sqlx::query!(
        "SELECT id FROM ocpi_partners WHERE id = $1 AND inbound_token_hash IS NOT NULL",
        partner.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_unauthorized_error)?;
    Ok(transaction)
}

/// Saves `locations`, except those of which a copy arrived after `received_at`.
pub async fn save_locations(
    connection: &mut PgConnection,
    partner: &Partner,
    locations: Vec<ParsedLocation<'_>>,
    received_at: DateTime<Utc>,
) -> anyhow::Result<SaveOutcome> {
    let (locations, rejections) =
        map_locations(connection, partner, locations, received_at).await?;
    let locations = locations
        .into_iter()
        .sorted_by_key(|location| location.station_id)
        .dedup_by(|first, second| first.station_id == second.station_id)
        .collect_vec();

    let saved_ids = sqlx::query_scalar!(
        "INSERT INTO ocpi_locations (station_id, partner_id, tariff_ids, document, received_at)
         SELECT station_id, $1, ARRAY(SELECT jsonb_array_elements_text(tariff_ids)), document, $2
         FROM unnest($3::uuid[], $4::jsonb[], $5::text[]) AS page (station_id, tariff_ids, document)
         ON CONFLICT (station_id) DO UPDATE
         SET tariff_ids = excluded.tariff_ids, document = excluded.document, received_at = $2
         WHERE ocpi_locations.received_at <= $2
         RETURNING station_id",
        partner.id,
        received_at,
        &locations
            .iter()
            .map(|location| location.station_id)
            .collect_vec(),
        &locations
            .iter()
            .map(|location| Json(&location.tariff_ids))
            .collect_vec() as _,
        &locations
            .iter()
            .map(|location| location.document)
            .collect_vec() as _,
    )
    .fetch_all(&mut *connection)
    .await?;

    let saved_ids: HashSet<Uuid> = saved_ids.into_iter().collect();
    let records = locations
        .into_iter()
        .filter(|location| saved_ids.contains(&location.station_id))
        .map(|location| location.station)
        .collect_vec();
    stations::upsert_stations(connection, &partner.to_source(), &records, received_at).await?;
    Ok(SaveOutcome {
        point_count: records.iter().map(|station| station.points.len()).sum(),
        rejections,
    })
}

/// Recomputes the prices of the locations that refer to `tariff_id`.
pub async fn reprice_locations(
    connection: &mut PgConnection,
    partner: &Partner,
    tariff_id: &str,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let documents = sqlx::query_scalar!(
        "SELECT document FROM ocpi_locations WHERE partner_id = $1 AND tariff_ids @> ARRAY[$2]
         ORDER BY station_id FOR UPDATE",
        partner.id,
        tariff_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let locations = documents
        .iter()
        .filter_map(|document| ParsedLocation::parse(partner, document).ok())
        .collect();

    let (locations, _) = map_locations(connection, partner, locations, now).await?;
    let mut records = locations
        .into_iter()
        .map(|location| location.station)
        .collect_vec();
    // A status without a timestamp does not replace the live status.
    for point in records.iter_mut().flat_map(|station| &mut station.points) {
        point.status_updated_at = None;
    }
    stations::upsert_stations(connection, &partner.to_source(), &records, now).await?;
    Ok(())
}

/// Merges duplicates of the saved stations and derives their surroundings.
pub async fn finish_locations(state: &AppState, station_ids: &[Uuid]) -> anyhow::Result<()> {
    let road_graph = state.road_network.get_graph().ok();
    stations::update_merges_and_surroundings(&state.pool, road_graph.as_ref(), station_ids).await?;
    Ok(())
}

async fn map_locations<'a>(
    connection: &mut PgConnection,
    partner: &Partner,
    locations: Vec<ParsedLocation<'a>>,
    now: DateTime<Utc>,
) -> sqlx::Result<(Vec<MappedLocation<'a>>, Vec<String>)> {
    let tariff_ids = locations.iter().flat_map(|location| &location.tariff_ids);
    let catalog = load_tariffs(connection, partner, tariff_ids.unique().cloned().collect()).await?;

    let results = locations.into_iter().map(|parsed| {
        let default_operator = partner.get_party_name(&parsed.key.party);
        let station = map_location(parsed.location, &catalog, default_operator, now)
            .map_err(|reason| format!("Location {}: {reason}", parsed.key))?;
        Ok(MappedLocation {
            station_id: derive_station_id(partner, &parsed.key),
            document: parsed.document,
            tariff_ids: parsed.tariff_ids,
            station,
        })
    });
    Ok(results.partition_result())
}

async fn load_tariffs(
    connection: &mut PgConnection,
    partner: &Partner,
    tariff_ids: Vec<String>,
) -> sqlx::Result<TariffCatalog> {
    let documents = sqlx::query_scalar!(
        "SELECT document FROM ocpi_tariffs WHERE partner_id = $1 AND id = ANY($2)",
        partner.id,
        &tariff_ids,
    )
    .fetch_all(connection)
    .await?;
    let mut catalog = TariffCatalog::default();
    for tariff in documents
        .iter()
        .filter_map(|document| Tariff::parse(document).ok())
    {
        catalog.insert(tariff);
    }
    Ok(catalog)
}
