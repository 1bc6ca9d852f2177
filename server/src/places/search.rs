//! Search for cities, streets, addresses, postcodes and stations.

use std::collections::HashMap;

use axum::extract::State;
use garde::Validate;
use geo::Point;
use itertools::Itertools;
use ohmward_places::search::{SearchOptions, list_address_queries, split_terms};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;

use super::index::PlaceIndex;
use super::place::{Place, PlaceKind, PlaceRow};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::geography::check_finite;
use crate::i18n::Language;
use crate::state::AppState;

const MAX_RESULTS: usize = 10;
const MAX_TERMS: usize = 12;
const MAX_ADDRESS_QUERIES: usize = 4;
/// Added to a street's score when it has the queried house number, and subtracted when it has not.
const HOUSE_NUMBER_WEIGHT: f32 = 1.0;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParameters {
    #[garde(length(chars, max = 200))]
    #[param(max_length = 200)]
    query: String,
    /// With `lon`: among equal matches, those nearer to this position come first.
    #[garde(range(min = -90.0, max = 90.0), inner(custom(check_finite)))]
    #[param(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0), inner(custom(check_finite)))]
    #[param(minimum = -180, maximum = 180)]
    lon: Option<f64>,
}

struct Candidate {
    id: Uuid,
    /// Normalised. Set when `id` is a street that was found by an address query.
    house_number: Option<String>,
    score: f32,
}

/// Finds up to 10 places by name, best first.
///
/// Matches prefixes, ignores case and accents, and tolerates one typo in a word.
#[utoipa::path(get, path = "/places", params(SearchParameters), responses((status = OK, body = Vec<Place>)))]
pub async fn search_places(
    State(state): State<AppState>,
    language: Language,
    Query(parameters): Query<SearchParameters>,
) -> ApiResult<Json<Vec<Place>>> {
    let origin = match (parameters.lat, parameters.lon) {
        (Some(lat), Some(lon)) => Some(Point::new(lon, lat)),
        (None, None) => None,
        (Some(_), None) => return Err(ApiError::invalid_field("lon", "is required with lat")),
        (None, Some(_)) => return Err(ApiError::invalid_field("lat", "is required with lon")),
    };

    let task_state = state.clone();
    let candidates = tokio::task::spawn_blocking(move || {
        let index = &task_state.place_index;
        let candidates = find_candidates(index, &parameters.query, origin);
        match parameters.query.rsplit_once(',') {
            // A pasted address often ends in a region or country that the index does not hold.
            Some((head, _)) if candidates.is_empty() => find_candidates(index, head, origin),
            _ => candidates,
        }
    })
    .await?;
    let rows = load_best_rows(&state.pool, &candidates).await?;
    Ok(Json(
        rows.into_iter()
            .map(|row| Place::new(row, language))
            .collect(),
    ))
}

fn find_candidates(index: &PlaceIndex, query: &str, origin: Option<Point>) -> Vec<Candidate> {
    let mut terms = split_terms(query);
    terms.truncate(MAX_TERMS);
    let options = SearchOptions {
        origin,
        streets_only: false,
        limit: MAX_RESULTS,
        minimum_score: f32::MIN,
    };

    let mut candidates: Vec<_> = index
        .search(&terms, options)
        .into_iter()
        .map(|found| Candidate {
            id: found.id,
            house_number: None,
            score: found.score,
        })
        .collect();
    for address in list_address_queries(&terms)
        .into_iter()
        .take(MAX_ADDRESS_QUERIES)
    {
        let streets = index.search(
            &address.street_terms,
            SearchOptions {
                streets_only: true,
                ..options
            },
        );
        candidates.extend(streets.into_iter().map(|street| Candidate {
            id: street.id,
            house_number: Some(address.house_number.clone()),
            score: street.score,
        }));
    }
    candidates
}

async fn load_best_rows(pool: &PgPool, candidates: &[Candidate]) -> sqlx::Result<Vec<PlaceRow>> {
    let mut rows = load_rows(pool, candidates).await?;
    let scored_rows = candidates
        .iter()
        .enumerate()
        .filter_map(|(index, candidate)| {
            let row = rows.remove(&index)?;
            let score = match (&candidate.house_number, &row.house_number) {
                (None, _) => candidate.score,
                (Some(_), Some(_)) => candidate.score + HOUSE_NUMBER_WEIGHT,
                (Some(_), None) => candidate.score - HOUSE_NUMBER_WEIGHT,
            };
            Some((score, row))
        });
    Ok(scored_rows
        .sorted_by(|left, right| right.0.total_cmp(&left.0))
        .unique_by(|(_, row)| (row.id, row.house_number.clone()))
        .take(MAX_RESULTS)
        .map(|(_, row)| row)
        .collect())
}

/// Returns the rows by index into `candidates`. A candidate removed since indexing has none.
async fn load_rows(
    pool: &PgPool,
    candidates: &[Candidate],
) -> sqlx::Result<HashMap<usize, PlaceRow>> {
    let (ids, house_numbers): (Vec<_>, Vec<_>) = candidates
        .iter()
        .map(|candidate| (candidate.id, candidate.house_number.clone()))
        .unzip();
    // House number 12 also matches "12a" and "12-14", but not "120".
    let rows = sqlx::query!(
        r#"SELECT ordinality AS "ordinality!", candidate.id AS "id!", kind AS "kind!: PlaceKind",
               name AS "name!", house_number, locality, country_code, lat AS "lat!", lon AS "lon!"
           FROM unnest($1::uuid[], $2::text[]) WITH ORDINALITY AS candidate (id, number),
           LATERAL (
               SELECT CASE WHEN house_number IS NULL THEN kind ELSE 'address' END AS kind, name,
                   house_number, concat_ws(' ', postcode, locality) AS locality, country_code,
                   coalesce(address.lat, places.lat) AS lat, coalesce(address.lon, places.lon) AS lon
               FROM places
               LEFT JOIN LATERAL (
                   SELECT * FROM addresses
                   WHERE street_id = places.id
                       AND normalized_house_number BETWEEN number AND number || '~'
                       AND substr(normalized_house_number, length(number) + 1, 1) !~ '[0-9]'
                   ORDER BY normalized_house_number LIMIT 1
               ) AS address ON true
               WHERE places.id = candidate.id
               UNION ALL
               SELECT 'station', name, NULL, concat_ws(', ', nullif(address, ''), city),
                   country_code, lat, lon
               FROM visible_stations WHERE visible_stations.id = candidate.id
           ) AS found"#,
        &ids,
        &house_numbers as &[Option<String>],
    )
    .fetch_all(pool)
    .await?;

    Ok(rows
        .into_iter()
        .map(|row| {
            let place = PlaceRow {
                id: row.id,
                kind: row.kind,
                name: row.name,
                house_number: row.house_number,
                locality: row.locality,
                country_code: row.country_code,
                lat: row.lat,
                lon: row.lon,
            };
            (row.ordinality as usize - 1, place)
        })
        .collect())
}
