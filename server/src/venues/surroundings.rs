//! Derives each station's highway flag, road number and host venue.

use std::collections::HashMap;
use std::sync::Arc;

use futures::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;
use ohmward_places::station_text::find_motorway_mention;
use ohmward_routing::{Coordinate, RoadGraph};
use rayon::prelude::*;
use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::host::{Host, find_host, is_hospitality, load_nearby_businesses};
use super::site::{StationSite, collect_positions, load_sites};
use super::storage::upsert_venues;
use crate::notifications;
use crate::places::IndexOutdated;
use crate::stations::publish_station_changes;

const MAX_EXIT_DISTANCE_M: f64 = 2_000.0;
const BATCH_SIZE: usize = 20_000;
const CONCURRENT_BATCH_COUNT: usize = 3;

struct ServiceArea {
    station_id: Uuid,
    road_number: Option<String>,
}

pub struct Surroundings {
    pub station_id: Uuid,
    on_highway: bool,
    road_number: Option<String>,
    is_hospitality: bool,
    host: Option<Host>,
}

/// Updates `station_ids`, or all stations for `None`, and makes their names searchable.
pub async fn update_station_surroundings(
    pool: &PgPool,
    graph: Option<&Arc<RoadGraph>>,
    station_ids: Option<&[Uuid]>,
) -> anyhow::Result<()> {
    // In id order, so that concurrent updates lock rows in the same order.
    let ids: Vec<Uuid> = match station_ids {
        Some(ids) => ids.iter().copied().sorted().dedup().collect(),
        None => {
            sqlx::query_scalar!("SELECT id FROM stations WHERE is_listed ORDER BY id")
                .fetch_all(pool)
                .await?
        }
    };
    let derivations = ids
        .chunks(BATCH_SIZE)
        .map(|batch| async {
            derive_surroundings(pool, graph, load_sites(pool, batch).await?).await
        })
        .collect_vec();
    let batches: Vec<_> = stream::iter(derivations)
        .buffered(CONCURRENT_BATCH_COUNT)
        .try_collect()
        .await?;

    let mut transaction = pool.begin().await?;
    let mut changed_ids = Vec::new();
    for batch in batches {
        changed_ids.extend(save_surroundings(&mut transaction, batch).await?);
    }
    publish_station_changes(&mut transaction, &changed_ids).await?;
    notifications::publish(&mut *transaction, &IndexOutdated::Stations).await?;
    transaction.commit().await?;
    Ok(())
}

/// Reads only committed venues and service areas, so the stations need not be stored yet.
pub async fn derive_surroundings(
    pool: &PgPool,
    graph: Option<&Arc<RoadGraph>>,
    sites: Vec<StationSite>,
) -> anyhow::Result<Vec<Surroundings>> {
    let businesses = load_nearby_businesses(pool, &sites).await?;
    let service_areas = load_service_areas(pool, &sites).await?;
    let graph = graph.cloned();
    let derivation = spawn_blocking(move || {
        let surroundings = sites.par_iter().map(|site| {
            let host = find_host(site, businesses.get(&site.id).map_or(&[], Vec::as_slice));
            derive_site_surroundings(site, graph.as_deref(), service_areas.get(&site.id), host)
        });
        surroundings.collect()
    });
    Ok(derivation.await?)
}

fn derive_site_surroundings(
    site: &StationSite,
    graph: Option<&RoadGraph>,
    service_area: Option<&ServiceArea>,
    host: Option<Host>,
) -> Surroundings {
    let host_name = site.host_name.as_deref().unwrap_or_default();
    let mention = find_motorway_mention(&format!("{} {host_name} {}", site.name, site.address));
    let exit = graph
        .and_then(|graph| graph.find_motorway_exit(Coordinate::new(site.lat, site.lon)))
        .filter(|exit| exit.distance_m <= MAX_EXIT_DISTANCE_M);

    let is_stated = site.source_says_on_highway || mention.is_on_motorway;
    Surroundings {
        station_id: site.id,
        on_highway: is_stated || service_area.is_some() || exit.is_some(),
        road_number: service_area
            .and_then(|area| area.road_number.clone())
            .or(exit.and_then(|exit| exit.road_number))
            .or(mention.road_number.filter(|_| is_stated))
            .map(|road_number| road_number.replace(' ', "")),
        is_hospitality: is_hospitality(site, host.as_ref()),
        host,
    }
}

/// Returns the motorway service area of each site that lies in one, by station id.
async fn load_service_areas(
    pool: &PgPool,
    sites: &[StationSite],
) -> sqlx::Result<HashMap<Uuid, ServiceArea>> {
    let (ids, lats, lons) = collect_positions(sites);
    let areas = sqlx::query_as!(
        ServiceArea,
        r#"SELECT station.id AS "station_id!", road_number
           FROM unnest($1::uuid[], $2::float8[], $3::float8[]) AS station (id, lat, lon),
               LATERAL (SELECT * FROM motorway_service_areas WHERE bounds && box(point(lon, lat)) LIMIT 1) AS area"#,
        &ids,
        &lats,
        &lons,
    )
    .fetch_all(pool)
    .await?;
    Ok(areas
        .into_iter()
        .map(|area| (area.station_id, area))
        .collect())
}

/// Returns the ids of the stations whose surroundings changed.
pub async fn save_surroundings(
    connection: &mut PgConnection,
    batch: Vec<Surroundings>,
) -> sqlx::Result<Vec<Uuid>> {
    let mut stated_venues = Vec::new();
    let (station_ids, highway_flags, road_numbers, venue_ids, hospitality_flags): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = batch
        .into_iter()
        .map(|item| {
            let venue_id = item.host.as_ref().map(Host::get_venue_id);
            if let Some(Host::Stated(venue)) = item.host {
                stated_venues.push(venue);
            }
            (
                item.station_id,
                item.on_highway,
                item.road_number,
                venue_id,
                item.is_hospitality,
            )
        })
        .multiunzip();
    let stated_venue_ids = stated_venues.iter().map(|venue| venue.id).collect_vec();
    upsert_venues(connection, stated_venues).await?;

    let changed_ids = sqlx::query_scalar!(
        "INSERT INTO station_surroundings (station_id, on_highway, road_number, venue_id, is_hospitality)
         SELECT new.*
         FROM unnest($1::uuid[], $2::boolean[], $3::text[], $4::uuid[], $5::boolean[])
             AS new (station_id, on_highway, road_number, venue_id, is_hospitality)
         LEFT JOIN station_surroundings AS old USING (station_id)
         WHERE (new.on_highway, new.road_number, new.venue_id, new.is_hospitality) IS DISTINCT FROM
             (old.on_highway IS TRUE, old.road_number, old.venue_id, old.is_hospitality IS TRUE)
         ORDER BY station_id
         ON CONFLICT (station_id) DO UPDATE SET on_highway = excluded.on_highway,
             road_number = excluded.road_number, venue_id = excluded.venue_id,
             is_hospitality = excluded.is_hospitality
         RETURNING station_id",
        &station_ids,
        &highway_flags,
        &road_numbers as &[Option<String>],
        &venue_ids as &[Option<Uuid>],
        &hospitality_flags,
    )
    .fetch_all(&mut *connection)
    .await?;

    sqlx::query!(
        "DELETE FROM venues WHERE source_station_id = ANY($1) AND id <> ALL($2)",
        &changed_ids,
        &stated_venue_ids,
    )
    .execute(connection)
    .await?;
    Ok(changed_ids)
}
