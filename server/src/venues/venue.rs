//! A business that hosts a station.

use axum::extract::State;
use ohmward_places::osm::VenueType;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::stations::{OpeningStatus, Schedule};

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "venue_category", rename_all = "lowercase")]
pub enum VenueCategory {
    Hotel,
    Restaurant,
    Shop,
    Other,
}

impl VenueCategory {
    /// Returns `None` for a type that is not a business.
    pub fn from_type(venue_type: VenueType) -> Option<Self> {
        match venue_type {
            VenueType::Hotel => Some(Self::Hotel),
            VenueType::Restaurant | VenueType::Cafe => Some(Self::Restaurant),
            VenueType::WalkInShop | VenueType::OtherShop => Some(Self::Shop),
            VenueType::OtherBusiness => Some(Self::Other),
            VenueType::Toilets | VenueType::Playground | VenueType::Park => None,
        }
    }

    pub fn is_hospitality(self) -> bool {
        matches!(self, Self::Hotel | Self::Restaurant)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Venue {
    id: Uuid,
    name: String,
    category: VenueCategory,
    /// Stars, from 1 to 5.
    #[schema(required)]
    rating: Option<f32>,
    /// In OpenStreetMap `opening_hours` syntax.
    #[schema(required)]
    hours: Option<String>,
    opening_status: OpeningStatus,
    lat: f64,
    lon: f64,
}

/// Returns the venue that a station's `venueId` names.
#[utoipa::path(get, path = "/venues/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Venue)))]
pub async fn get_venue(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Venue>> {
    let row = sqlx::query!(
        r#"SELECT name AS "name!", category AS "category!: VenueCategory", rating, hours,
               time_zone, country_code, lat, lon
           FROM venues WHERE id = $1 AND category IS NOT NULL"#,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        ApiError::not_found("venue_not_found", "no venue has this id").with_field("id")
    })?;

    let schedule = Schedule::new(row.hours.as_deref(), &row.time_zone, &row.country_code);
    Ok(Json(Venue {
        id,
        name: row.name,
        category: row.category,
        rating: row.rating,
        hours: row.hours,
        opening_status: schedule.get_status(state.clock.now()),
        lat: row.lat,
        lon: row.lon,
    }))
}
