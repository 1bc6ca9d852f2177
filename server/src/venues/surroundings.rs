//! Derives each station's highway flag, road number and host venue.

use futures::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;
use ohmward_places::station_text::find_motorway_mention;
use ohmward_routing::{Coordinate, RoadGraph};
use rayon::prelude::*;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::host::{Host, find_host, is_hospitality, load_nearby_businesses};
use super::storage::upsert_venues;
use crate::notifications;
use crate::places::IndexOutdated;
use crate::stations::publish_station_changes;

const MAX_EXIT_DISTANCE_M: f64 = 2_000.0;
const BATCH_SIZE: usize = 20_000;
const CONCURRENT_BATCH_COUNT: usize = 3;

pub(super) struct StationRow {
    pub id: Uuid,
    pub name: String,
    pub operator: Option<String>,
    pub host_name: Option<String>,
    pub facilities: Vec<String>,
    pub lat: f64,
    pub lon: f64,
    address: String,
    source_says_on_highway: bool,
    is_at_service_area: bool,
    service_area_road_number: Option<String>,
}

struct Surroundings {
    station_id: Uuid,
    on_highway: bool,
    road_number: Option<String>,
    is_hospitality: bool,
    host: Option<Host>,
}

/// Updates `station_ids`, or all stations for `None`, and makes their names searchable.
pub async fn update_station_surroundings(
    pool: &PgPool,
    graph: Option<&RoadGraph>,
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
        .map(|batch| derive_batch(pool, graph, batch))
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

async fn derive_batch(
    pool: &PgPool,
    graph: Option<&RoadGraph>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Surroundings>> {
    let mut connection = pool.acquire().await?;
    let stations = load_stations(&mut connection, ids).await?;
    let businesses = load_nearby_businesses(&mut connection, &stations).await?;
    Ok(stations
        .par_iter()
        .map(|station| {
            let host = find_host(
                station,
                businesses.get(&station.id).map_or(&[], Vec::as_slice),
            );
            derive_surroundings(station, graph, host)
        })
        .collect())
}

fn derive_surroundings(
    station: &StationRow,
    graph: Option<&RoadGraph>,
    host: Option<Host>,
) -> Surroundings {
    let host_name = station.host_name.as_deref().unwrap_or_default();
    let mention =
        find_motorway_mention(&format!("{} {host_name} {}", station.name, station.address));
    let exit = graph
        .and_then(|graph| graph.find_motorway_exit(Coordinate::new(station.lat, station.lon)))
        .filter(|exit| exit.distance_m <= MAX_EXIT_DISTANCE_M);

    let is_stated = station.source_says_on_highway || mention.is_on_motorway;
    Surroundings {
        station_id: station.id,
        on_highway: is_stated || station.is_at_service_area || exit.is_some(),
        road_number: (station.service_area_road_number.clone())
            .or(exit.and_then(|exit| exit.road_number))
            .or(mention.road_number.filter(|_| is_stated))
            .map(|road_number| road_number.replace(' ', "")),
        is_hospitality: is_hospitality(station, host.as_ref()),
        host,
    }
}

async fn load_stations(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<StationRow>> {
    sqlx::query_as!(
        StationRow,
        r#"SELECT id, name, operator, host_name, facilities, lat, lon, address,
               on_highway AS source_says_on_highway, area.bounds IS NOT NULL AS "is_at_service_area!",
               area.road_number AS "service_area_road_number?"
           FROM stations
           LEFT JOIN LATERAL (
               SELECT * FROM motorway_service_areas WHERE bounds && box(point(lon, lat)) LIMIT 1
           ) AS area ON true
           WHERE id = ANY($1) ORDER BY id"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the ids of the stations whose surroundings changed.
async fn save_surroundings(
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
