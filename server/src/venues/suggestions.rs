//! Places where a driver can spend a charging stop.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use itertools::Itertools;
use ohmward_places::osm::VenueType;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::geography::check_finite;
use crate::state::AppState;
use crate::stations::{OpeningState, OpeningStatus, Schedule, resolve_station_id};

/// Progress along the straight line: 80 m a minute, on paths that are about 1.3 times as long.
const WALKING_SPEED_M_PER_MIN: f64 = 60.0;
const MAX_DISTANCE_M: f64 = 700.0;
/// Lets a large park be found whose centre is farther than its edge.
const EXTENT_MARGIN_M: f64 = 300.0;
const CANDIDATES_PER_KIND: i64 = 15;

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "stop_kind", rename_all = "lowercase")]
pub enum StopKind {
    Food,
    Coffee,
    Toilets,
    Shop,
    Playground,
    Park,
}

impl StopKind {
    pub(super) fn from_type(venue_type: VenueType) -> Option<Self> {
        match venue_type {
            VenueType::Restaurant => Some(Self::Food),
            VenueType::Cafe => Some(Self::Coffee),
            VenueType::Toilets => Some(Self::Toilets),
            VenueType::WalkInShop => Some(Self::Shop),
            VenueType::Playground => Some(Self::Playground),
            VenueType::Park => Some(Self::Park),
            VenueType::Hotel | VenueType::OtherShop | VenueType::OtherBusiness => None,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StopSuggestion {
    pub id: Uuid,
    pub kind: StopKind,
    /// Toilets, playgrounds and parks may have none.
    #[schema(required)]
    pub name: Option<String>,
    pub lat: f64,
    pub lon: f64,
    /// The walk there and back.
    pub walk_minutes: u32,
    /// Whether `id` is the station's `venueId`.
    pub is_host: bool,
    #[schema(required)]
    pub rating: Option<f32>,
    /// On arrival at the place. Never `closed`, and `unknown` only for a public place without hours.
    pub opening_status: OpeningStatus,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SuggestionParameters {
    /// The expected charge time.
    #[garde(range(min = 0.0, max = 10_000.0), custom(check_finite))]
    #[param(minimum = 0, maximum = 10_000)]
    charge_minutes: f64,
}

struct Candidate {
    id: Uuid,
    kind: StopKind,
    name: Option<String>,
    lat: f64,
    lon: f64,
    distance_m: f64,
    is_host: bool,
    rating: Option<f32>,
    hours: Option<String>,
    time_zone: String,
    country_code: String,
}

/// Lists the nearest open place of each kind whose walk there and back fits the charge time.
#[utoipa::path(
    get,
    path = "/stations/{id}/stop-suggestions",
    params(("id" = Uuid, Path), SuggestionParameters),
    responses((status = OK, body = Vec<StopSuggestion>))
)]
pub async fn get_stop_suggestions(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Query(parameters): Query<SuggestionParameters>,
) -> ApiResult<Json<Vec<StopSuggestion>>> {
    let station_id = resolve_station_id(&state.pool, id).await?;
    let now = state.clock.now();
    Ok(Json(
        list_stop_suggestions(&state.pool, station_id, now, parameters.charge_minutes).await?,
    ))
}

/// Returns one suggestion per kind at most: the host first, then by walking time.
pub async fn list_stop_suggestions(
    pool: &PgPool,
    station_id: Uuid,
    arrival: DateTime<Utc>,
    charge_minutes: f64,
) -> ApiResult<Vec<StopSuggestion>> {
    let max_distance_m =
        (charge_minutes.floor() / 2.0 * WALKING_SPEED_M_PER_MIN).min(MAX_DISTANCE_M);
    let candidates = load_candidates(pool, station_id, max_distance_m).await?;
    Ok(candidates
        .chunk_by(|left, right| left.kind == right.kind)
        .filter_map(|group| {
            group
                .iter()
                .find_map(|candidate| suggest_if_open(candidate, arrival))
        })
        .filter(|suggestion| f64::from(suggestion.walk_minutes) <= charge_minutes)
        .sorted_by_key(|suggestion| (!suggestion.is_host, suggestion.walk_minutes))
        .collect())
}

/// Returns the kinds of `list_stop_suggestions`, in their declared order.
pub async fn list_stop_kinds(
    pool: &PgPool,
    station_id: Uuid,
    arrival: DateTime<Utc>,
    charge_minutes: f64,
) -> ApiResult<Vec<StopKind>> {
    let suggestions = list_stop_suggestions(pool, station_id, arrival, charge_minutes).await?;
    Ok(suggestions
        .iter()
        .map(|suggestion| suggestion.kind)
        .sorted()
        .collect())
}

fn suggest_if_open(candidate: &Candidate, arrival: DateTime<Utc>) -> Option<StopSuggestion> {
    let walk_minutes = (2.0 * candidate.distance_m / WALKING_SPEED_M_PER_MIN)
        .ceil()
        .max(1.0) as u32;
    let opening_status = Schedule::new(
        candidate.hours.as_deref(),
        &candidate.time_zone,
        &candidate.country_code,
    )
    .get_status(arrival + TimeDelta::minutes(walk_minutes.into()) / 2);
    (candidate.hours.is_none() || opening_status.state == OpeningState::Open).then(|| {
        StopSuggestion {
            id: candidate.id,
            kind: candidate.kind,
            name: candidate.name.clone(),
            lat: candidate.lat,
            lon: candidate.lon,
            walk_minutes,
            is_host: candidate.is_host,
            rating: candidate.rating,
            opening_status,
        }
    })
}

/// Returns the candidates grouped by kind, best first. A business without hours is left out,
/// because it may be closed.
async fn load_candidates(
    pool: &PgPool,
    station_id: Uuid,
    max_distance_m: f64,
) -> sqlx::Result<Vec<Candidate>> {
    sqlx::query_as!(
        Candidate,
        r#"WITH nearby AS (
               SELECT venues.*, venues.id IS NOT DISTINCT FROM venue_id AS is_host,
                   get_distance_m(stations.lat, stations.lon, venues.lat, venues.lon) - radius_m AS distance_m
               FROM stations
               LEFT JOIN station_surroundings ON station_id = stations.id
               JOIN venues ON point(venues.lon, venues.lat) <@ create_search_box(stations.lat, stations.lon, $3)
               WHERE stations.id = $1 AND stop_kind IS NOT NULL AND (hours IS NOT NULL OR category IS NULL)
           ), ranked AS (
               SELECT *, row_number() OVER (PARTITION BY stop_kind ORDER BY is_host DESC, distance_m) AS rank
               FROM nearby WHERE distance_m <= $2
           )
           SELECT id AS "id!", stop_kind AS "kind!: StopKind", name, lat AS "lat!", lon AS "lon!",
               distance_m AS "distance_m!", is_host AS "is_host!", rating, hours,
               time_zone AS "time_zone!", country_code AS "country_code!"
           FROM ranked WHERE rank <= $4 ORDER BY stop_kind, rank"#,
        station_id,
        max_distance_m,
        max_distance_m + EXTENT_MARGIN_M,
        CANDIDATES_PER_KIND,
    )
    .fetch_all(pool)
    .await
}
