//! Imports streets, addresses, postcodes and venues from OpenStreetMap files.

use std::fmt;
use std::path::PathBuf;

use anyhow::Context;
use geo::Point;
use itertools::Itertools;
use ohmward_places::osm::{Address, Postcode, Street, read_extract};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::IndexOutdated;
use super::place::PlaceKind;
use crate::stations::find_country;
use crate::{notifications, venues};

const STREETS_PER_BATCH: usize = 1_000;
const POSTCODES_PER_BATCH: usize = 10_000;

#[derive(Default)]
pub struct OsmSummary {
    street_count: usize,
    address_count: usize,
    postcode_count: usize,
    venue_count: usize,
    service_area_count: usize,
}

impl fmt::Display for OsmSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "Places: {} streets, {} addresses, {} postcodes, {} venues, {} motorway service areas",
            self.street_count,
            self.address_count,
            self.postcode_count,
            self.venue_count,
            self.service_area_count
        )
    }
}

struct NewPlace<'a> {
    id: Uuid,
    name: &'a str,
    locality: Option<&'a str>,
    postcodes: Option<String>,
    position: Point,
}

/// Replaces all OpenStreetMap data with that of `files`, in one transaction. The caller then
/// updates the station surroundings.
pub async fn import_osm(pool: &PgPool, files: &[PathBuf]) -> anyhow::Result<OsmSummary> {
    let mut transaction = pool.begin().await?;
    // Makes a concurrent import wait, and leaves searches running.
    sqlx::query!("LOCK TABLE addresses IN EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM addresses")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM places WHERE kind <> 'city'")
        .execute(&mut *transaction)
        .await?;
    let mut venue_import = venues::OsmImport::begin(&mut transaction).await?;

    let mut summary = OsmSummary::default();
    for file in files {
        let path = file.clone();
        let extract = tokio::task::spawn_blocking(move || read_extract(&path))
            .await?
            .with_context(|| {
                format!(
                    "{} is not a complete OpenStreetMap PBF file",
                    file.display()
                )
            })?;
        for streets in extract.streets.chunks(STREETS_PER_BATCH) {
            insert_streets(&mut transaction, streets).await?;
        }
        for postcodes in extract.postcodes.chunks(POSTCODES_PER_BATCH) {
            insert_postcodes(&mut transaction, postcodes).await?;
        }
        venue_import.add_extract(&mut transaction, &extract).await?;

        summary.street_count += extract.streets.len();
        summary.address_count += extract
            .streets
            .iter()
            .map(|street| street.addresses.len())
            .sum::<usize>();
        summary.postcode_count += extract.postcodes.len();
        summary.venue_count += extract.venues.len();
        summary.service_area_count += extract.service_areas.len();
    }
    venue_import.finish(&mut transaction).await?;

    sqlx::query!("ANALYZE places, addresses, venues")
        .execute(&mut *transaction)
        .await?;
    notifications::publish(&mut *transaction, &IndexOutdated::Places).await?;
    transaction.commit().await?;
    Ok(summary)
}

async fn insert_streets(connection: &mut PgConnection, streets: &[Street]) -> sqlx::Result<()> {
    let places: Vec<_> = streets
        .iter()
        .map(|street| NewPlace {
            id: Uuid::now_v7(),
            name: &street.name,
            locality: street.locality.as_deref(),
            postcodes: Some(street.postcodes.join(" ")),
            position: street.position,
        })
        .collect();
    insert_places(connection, PlaceKind::Street, &places).await?;

    let addresses = places
        .iter()
        .zip(streets)
        .flat_map(|(place, street)| street.addresses.iter().map(|address| (place.id, address)));
    insert_addresses(connection, addresses.collect()).await
}

async fn insert_postcodes(
    connection: &mut PgConnection,
    postcodes: &[Postcode],
) -> sqlx::Result<()> {
    let places = postcodes.iter().map(|postcode| NewPlace {
        id: Uuid::now_v7(),
        name: &postcode.code,
        locality: postcode.locality.as_deref(),
        postcodes: None,
        position: postcode.position,
    });
    insert_places(connection, PlaceKind::Postcode, &places.collect_vec()).await
}

async fn insert_places(
    connection: &mut PgConnection,
    kind: PlaceKind,
    places: &[NewPlace<'_>],
) -> sqlx::Result<()> {
    let (ids, names, localities, postcodes, country_codes, lats, lons): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = places
        .iter()
        .map(|place| {
            let (lon, lat) = place.position.x_y();
            (
                place.id,
                place.name,
                place.locality,
                place.postcodes.as_deref(),
                find_country(lat, lon),
                lat,
                lon,
            )
        })
        .multiunzip();
    sqlx::query!(
        "INSERT INTO places (kind, id, name, locality, postcodes, country_code, lat, lon)
         SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::text[], $7::float8[], $8::float8[])",
        kind as PlaceKind,
        &ids,
        &names as &[&str],
        &localities as &[Option<&str>],
        &postcodes as &[Option<&str>],
        &country_codes as &[Option<&str>],
        &lats,
        &lons,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_addresses(
    connection: &mut PgConnection,
    addresses: Vec<(Uuid, &Address)>,
) -> sqlx::Result<()> {
    let (street_ids, normalized_numbers, house_numbers, postcodes, lats, lons): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = addresses
        .into_iter()
        .map(|(street_id, address)| {
            let Address {
                normalized_house_number,
                house_number,
                postcode,
                position,
            } = address;
            (
                street_id,
                normalized_house_number.as_str(),
                house_number.as_str(),
                postcode.as_deref(),
                position.y(),
                position.x(),
            )
        })
        .multiunzip();
    sqlx::query!(
        "INSERT INTO addresses (street_id, normalized_house_number, house_number, postcode, lat, lon)
         SELECT * FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::float8[], $6::float8[])",
        &street_ids,
        &normalized_numbers as &[&str],
        &house_numbers as &[&str],
        &postcodes as &[Option<&str>],
        &lats,
        &lons,
    )
    .execute(connection)
    .await?;
    Ok(())
}
