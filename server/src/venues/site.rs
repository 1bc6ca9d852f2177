//! The fields of a station from which its surroundings are derived.

use sqlx::PgPool;
use uuid::Uuid;

use crate::stations::{SourceStation, get_display_name};

pub struct StationSite {
    pub(super) id: Uuid,
    pub(super) name: String,
    pub(super) operator: Option<String>,
    pub(super) host_name: Option<String>,
    pub(super) facilities: Vec<String>,
    pub(super) lat: f64,
    pub(super) lon: f64,
    pub(super) address: String,
    pub(super) source_says_on_highway: bool,
}

impl StationSite {
    /// Returns what [`load_sites`] will read once `station` is stored under `id`.
    pub fn new(id: Uuid, station: &SourceStation) -> Self {
        Self {
            id,
            name: get_display_name(station),
            operator: station.operator.clone(),
            host_name: station.host_name.clone(),
            facilities: station.facilities.clone(),
            lat: station.lat,
            lon: station.lon,
            address: station.address.clone(),
            source_says_on_highway: station.on_highway,
        }
    }
}

pub(super) async fn load_sites(pool: &PgPool, ids: &[Uuid]) -> sqlx::Result<Vec<StationSite>> {
    sqlx::query_as!(
        StationSite,
        "SELECT id, name, operator, host_name, facilities, lat, lon, address, on_highway AS source_says_on_highway
         FROM stations WHERE id = ANY($1)",
        ids,
    )
    .fetch_all(pool)
    .await
}

/// Returns the ids, latitudes and longitudes of `sites`.
pub(super) fn collect_positions(sites: &[StationSite]) -> (Vec<Uuid>, Vec<f64>, Vec<f64>) {
    sites
        .iter()
        .map(|site| (site.id, site.lat, site.lon))
        .collect()
}
