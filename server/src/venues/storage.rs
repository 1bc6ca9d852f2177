//! Writes venues and motorway service areas.

use std::collections::HashSet;

use geo::Point;
use itertools::Itertools;
use ohmward_places::osm::{Extract, ServiceArea, VenueTags};
use sqlx::PgConnection;
use uuid::Uuid;

use super::StopKind;
use super::venue::VenueCategory;
use crate::stations::{find_country, find_time_zone};

const BATCH_SIZE: usize = 10_000;

pub(super) struct NewVenue {
    pub id: Uuid,
    pub source_station_id: Option<Uuid>,
    pub tags: VenueTags,
    pub position: Point,
    pub radius_m: f64,
}

/// Replaces the OpenStreetMap venues within one transaction. A venue keeps its id, and so its
/// stations, as long as its element exists.
pub struct OsmImport {
    imported_ids: HashSet<Uuid>,
}

impl OsmImport {
    pub async fn begin(connection: &mut PgConnection) -> sqlx::Result<Self> {
        sqlx::query!("DELETE FROM motorway_service_areas")
            .execute(connection)
            .await?;
        Ok(Self {
            imported_ids: HashSet::new(),
        })
    }

    pub async fn add_extract(
        &mut self,
        connection: &mut PgConnection,
        extract: &Extract,
    ) -> sqlx::Result<()> {
        for batch in extract.venues.chunks(BATCH_SIZE) {
            let venues = batch.iter().map(|venue| NewVenue {
                id: Uuid::new_v5(
                    &Uuid::NAMESPACE_URL,
                    format!("https://www.openstreetmap.org/{}", venue.element).as_bytes(),
                ),
                source_station_id: None,
                tags: venue.tags.clone(),
                position: venue.position,
                radius_m: venue.radius_m,
            });
            let new_venues = venues
                .filter(|venue| self.imported_ids.insert(venue.id))
                .collect();
            upsert_venues(connection, new_venues).await?;
        }
        insert_service_areas(connection, &extract.service_areas).await
    }

    pub async fn finish(self, connection: &mut PgConnection) -> sqlx::Result<()> {
        // The statistics do not know the venues of this transaction, so an anti join would be
        // planned as a nested loop.
        sqlx::query!(
            "DELETE FROM venues WHERE id IN (
                 SELECT id FROM venues WHERE source_station_id IS NULL EXCEPT SELECT unnest($1::uuid[])
             )",
            &self.imported_ids.into_iter().collect_vec(),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub(super) async fn upsert_venues(
    connection: &mut PgConnection,
    venues: Vec<NewVenue>,
) -> sqlx::Result<()> {
    fn get_column<'a, T>(venues: &'a [NewVenue], get_value: fn(&'a NewVenue) -> T) -> Vec<T> {
        venues.iter().map(get_value).collect()
    }

    sqlx::query!(
        "INSERT INTO venues (id, source_station_id, name, category, stop_kind, rating, hours,
             time_zone, country_code, lat, lon, radius_m)
         SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::venue_category[], $5::stop_kind[],
             $6::real[], $7::text[], $8::text[], $9::text[], $10::float8[], $11::float8[], $12::float8[])
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, category = excluded.category,
             stop_kind = excluded.stop_kind, rating = excluded.rating, hours = excluded.hours,
             time_zone = excluded.time_zone, country_code = excluded.country_code,
             lat = excluded.lat, lon = excluded.lon, radius_m = excluded.radius_m",
        get_column(&venues, |venue| venue.id) as _,
        get_column(&venues, |venue| venue.source_station_id) as _,
        get_column(&venues, |venue| venue.tags.name.as_deref()) as _,
        get_column(&venues, |venue| VenueCategory::from_type(venue.tags.venue_type)) as _,
        get_column(&venues, |venue| StopKind::from_type(venue.tags.venue_type)) as _,
        get_column(&venues, |venue| venue.tags.rating) as _,
        get_column(&venues, |venue| venue.tags.opening_hours.as_deref()) as _,
        get_column(&venues, |venue| find_time_zone(venue.position.y(), venue.position.x())) as _,
        get_column(&venues, |venue| find_country(venue.position.y(), venue.position.x()).unwrap_or_default()) as _,
        get_column(&venues, |venue| venue.position.y()) as _,
        get_column(&venues, |venue| venue.position.x()) as _,
        get_column(&venues, |venue| venue.radius_m) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_service_areas(
    connection: &mut PgConnection,
    areas: &[ServiceArea],
) -> sqlx::Result<()> {
    for ServiceArea {
        bounds,
        road_number,
    } in areas
    {
        sqlx::query!(
            "INSERT INTO motorway_service_areas (bounds, road_number)
             VALUES (box(point($1, $2), point($3, $4)), $5)",
            bounds.min().x,
            bounds.min().y,
            bounds.max().x,
            bounds.max().y,
            road_number.as_deref(),
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}
