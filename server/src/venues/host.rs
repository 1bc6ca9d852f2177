//! Decides which business hosts a station.

use std::collections::HashMap;

use geo::Point;
use itertools::Itertools;
use ohmward_places::osm::{VenueTags, VenueType};
use ohmward_places::station_text::{find_named_venue, mentions_name};
use sqlx::PgPool;
use uuid::Uuid;

use super::site::{StationSite, collect_positions};
use super::storage::NewVenue;
use super::venue::VenueCategory;

/// For a business that the station's name or owner mentions.
const NAMED_HOST_RADIUS_M: f64 = 150.0;
/// For a business that is the only one this near. Among several, the station is just on a street.
const SOLE_HOST_RADIUS_M: f64 = 40.0;
/// OCPI `Facility` values, in order of precedence.
const FACILITY_TYPES: [(&str, VenueType); 5] = [
    ("HOTEL", VenueType::Hotel),
    ("RESTAURANT", VenueType::Restaurant),
    ("CAFE", VenueType::Cafe),
    ("MALL", VenueType::WalkInShop),
    ("SUPERMARKET", VenueType::WalkInShop),
];

pub struct NearbyBusiness {
    station_id: Uuid,
    id: Uuid,
    name: String,
    category: VenueCategory,
    distance_m: f64,
    /// A hairdresser or the like, which is a host only when the station names it.
    is_minor_shop: bool,
}

pub enum Host {
    Mapped {
        id: Uuid,
        category: VenueCategory,
    },
    /// Known only from the station's own fields.
    Stated(NewVenue),
}

impl Host {
    pub fn get_venue_id(&self) -> Uuid {
        match self {
            Self::Mapped { id, .. } | Self::Stated(NewVenue { id, .. }) => *id,
        }
    }
}

/// Returns the OpenStreetMap businesses around each station, nearest first, by station id.
pub async fn load_nearby_businesses(
    pool: &PgPool,
    stations: &[StationSite],
) -> sqlx::Result<HashMap<Uuid, Vec<NearbyBusiness>>> {
    let (ids, lats, lons) = collect_positions(stations);
    let businesses = sqlx::query_as!(
        NearbyBusiness,
        r#"SELECT station.id AS "station_id!", venues.id, name AS "name!",
               category AS "category!: VenueCategory",
               get_distance_m(station.lat, station.lon, venues.lat, venues.lon) - radius_m AS "distance_m!",
               category = 'shop' AND stop_kind IS NULL AS "is_minor_shop!"
           FROM unnest($1::uuid[], $2::float8[], $3::float8[]) AS station (id, lat, lon)
           JOIN venues ON point(venues.lon, venues.lat) <@ create_search_box(station.lat, station.lon, $4)
           WHERE category IS NOT NULL AND source_station_id IS NULL
           ORDER BY 5, venues.id"#,
        &ids,
        &lats,
        &lons,
        NAMED_HOST_RADIUS_M,
    )
    .fetch_all(pool)
    .await?;
    Ok(businesses
        .into_iter()
        .into_group_map_by(|business| business.station_id))
}

pub fn find_host(station: &StationSite, businesses: &[NearbyBusiness]) -> Option<Host> {
    let is_named = |business: &&NearbyBusiness| {
        let mut texts = [&station.name].into_iter().chain(&station.host_name);
        texts.any(|text| mentions_name(text, &business.name))
    };
    let sole_business = businesses
        .iter()
        .filter(|business| business.distance_m <= SOLE_HOST_RADIUS_M)
        .exactly_one()
        .ok()
        .filter(|business| !business.is_minor_shop);
    match businesses.iter().find(is_named).or(sole_business) {
        Some(business) => Some(Host::Mapped {
            id: business.id,
            category: business.category,
        }),
        None => find_stated_venue(station).map(Host::Stated),
    }
}

/// A station's facilities count even when nothing names the business.
pub fn is_hospitality(station: &StationSite, host: Option<&Host>) -> bool {
    let host_category = host.and_then(|host| match host {
        Host::Mapped { category, .. } => Some(*category),
        Host::Stated(venue) => VenueCategory::from_type(venue.tags.venue_type),
    });
    let facility_category = find_facility_type(station).and_then(VenueCategory::from_type);
    [host_category, facility_category]
        .into_iter()
        .flatten()
        .any(VenueCategory::is_hospitality)
}

fn find_stated_venue(station: &StationSite) -> Option<NewVenue> {
    let owner = station
        .host_name
        .as_ref()
        .filter(|name| Some(*name) != station.operator.as_ref());
    let (name, venue_type) = owner
        .into_iter()
        .chain([&station.name])
        .find_map(|text| find_named_venue(text))
        .or_else(|| owner.map(String::as_str).zip(find_facility_type(station)))?;
    Some(NewVenue {
        id: Uuid::new_v5(&station.id, b"host"),
        source_station_id: Some(station.id),
        tags: VenueTags {
            venue_type,
            name: Some(name.to_owned()),
            opening_hours: None,
            rating: None,
        },
        position: Point::new(station.lon, station.lat),
        radius_m: 0.0,
    })
}

fn find_facility_type(station: &StationSite) -> Option<VenueType> {
    let mut types = FACILITY_TYPES.into_iter();
    let (_, venue_type) =
        types.find(|(name, _)| station.facilities.iter().any(|value| value == name))?;
    Some(venue_type)
}
