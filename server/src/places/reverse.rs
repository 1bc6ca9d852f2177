//! The name of a position.

use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;

use super::place::{Place, PlaceKind, PlaceRow};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::geography::check_finite;
use crate::i18n::Language;

/// Less than the height of one latitude band of `addresses_position_index`.
const ADDRESS_RADIUS_M: f64 = 100.0;
const FALLBACK_RADII_M: [(PlaceKind, f64); 2] =
    [(PlaceKind::Street, 300.0), (PlaceKind::City, 30_000.0)];

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReverseParameters {
    #[garde(range(min = -90.0, max = 90.0), custom(check_finite))]
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[garde(range(min = -180.0, max = 180.0), custom(check_finite))]
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
}

/// Returns the nearest address within 100 m, else street within 300 m, else city within 30 km.
#[utoipa::path(get, path = "/places/reverse", params(ReverseParameters), responses((status = OK, body = Place)))]
pub async fn reverse_geocode(
    State(pool): State<PgPool>,
    language: Language,
    Query(position): Query<ReverseParameters>,
) -> ApiResult<Json<Place>> {
    if let Some(address) = find_nearest_address(&pool, &position).await? {
        return Ok(Json(Place::new(address, language)));
    }
    for (kind, radius_m) in FALLBACK_RADII_M {
        if let Some(place) = find_nearest_place(&pool, &position, kind, radius_m).await? {
            return Ok(Json(Place::new(place, language)));
        }
    }
    Err(ApiError::not_found(
        "place_not_found",
        "no known place is near lat and lon",
    ))
}

async fn find_nearest_address(
    pool: &PgPool,
    position: &ReverseParameters,
) -> sqlx::Result<Option<PlaceRow>> {
    sqlx::query_as!(
        PlaceRow,
        r#"SELECT id, 'address'::place_kind AS "kind!: PlaceKind", name, house_number AS "house_number?",
               concat_ws(' ', postcode, locality) AS locality, country_code, addresses.lat, addresses.lon
           FROM (SELECT floor($1::float8 * 1000)::integer AS band, create_search_box($1, $2, $3) AS bounds) AS area
           JOIN addresses ON floor(addresses.lat * 1000)::integer = ANY (ARRAY[band - 1, band, band + 1])
               AND addresses.lon BETWEEN (bounds[1])[0] AND (bounds[0])[0]
           JOIN places ON id = street_id
           WHERE get_distance_m($1, $2, addresses.lat, addresses.lon) <= $3
           ORDER BY get_distance_m($1, $2, addresses.lat, addresses.lon) LIMIT 1"#,
        position.lat,
        position.lon,
        ADDRESS_RADIUS_M,
    )
    .fetch_optional(pool)
    .await
}

async fn find_nearest_place(
    pool: &PgPool,
    position: &ReverseParameters,
    kind: PlaceKind,
    radius_m: f64,
) -> sqlx::Result<Option<PlaceRow>> {
    sqlx::query_as!(
        PlaceRow,
        r#"SELECT id, kind AS "kind: PlaceKind", name, NULL AS house_number, locality, country_code, lat, lon
           FROM places
           WHERE kind = $4 AND point(lon, lat) <@ create_search_box($1, $2, $3)
               AND get_distance_m($1, $2, lat, lon) <= $3
           ORDER BY get_distance_m($1, $2, lat, lon) LIMIT 1"#,
        position.lat,
        position.lon,
        radius_m,
        kind as PlaceKind,
    )
    .fetch_optional(pool)
    .await
}
