//! A station as a map pin and as a list row.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Availability, ConnectorType, IndexedStation, PointStatus, StationFilters};
use crate::subscriptions::Discounts;

/// The status, power and counts cover only the points that match the filters.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationPin {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    pub status: PointStatus,
    pub on_highway: bool,
    #[schema(required)]
    pub max_power_kw: Option<f64>,
    pub available_count: u32,
    pub point_count: u32,
}

impl StationPin {
    pub fn new(station: &IndexedStation, filters: &StationFilters) -> Self {
        let availability: Availability = station
            .points
            .iter()
            .filter(|point| {
                point
                    .connectors
                    .iter()
                    .any(|connector| filters.matches_connector(connector))
            })
            .map(|point| point.status)
            .collect();
        Self {
            id: station.id,
            name: station.name.to_string(),
            lat: station.lat,
            lon: station.lon,
            status: availability.status,
            on_highway: station.on_highway,
            max_power_kw: station
                .iter_connectors()
                .filter(|connector| filters.matches_connector(connector))
                .filter_map(|connector| connector.power_kw)
                .reduce(f64::max),
            available_count: availability.available_count,
            point_count: availability.point_count,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationSummary {
    #[serde(flatten)]
    pub pin: StationPin,
    #[schema(required)]
    pub operator: Option<String>,
    /// The driver's own price at the most powerful matching connectors; the lowest if they differ.
    #[schema(required)]
    pub price_per_kwh: Option<Decimal>,
    pub is_startable: bool,
    /// True also when the opening hours are unknown.
    pub is_open: bool,
    pub connector_types: Vec<ConnectorType>,
    /// The straight distance from the position in the request.
    #[schema(required)]
    pub distance_km: Option<f64>,
}

impl StationSummary {
    pub fn new(
        station: &IndexedStation,
        filters: &StationFilters,
        discounts: &Discounts,
        now: DateTime<Utc>,
    ) -> Self {
        let pin = StationPin::new(station, filters);
        let connectors = station
            .iter_connectors()
            .filter(|connector| filters.matches_connector(connector))
            .collect_vec();
        let discount = station.network_id.and_then(|id| discounts.get(&id));
        let discount_pct = discount.map_or(Decimal::ZERO, |discount| discount.discount_pct);
        let price_per_kwh = connectors
            .iter()
            .filter(|connector| connector.power_kw == pin.max_power_kw)
            .filter_map(|connector| {
                Some(
                    connector
                        .price?
                        .get_own_price(connector.is_startable, discount_pct)
                        .per_kwh,
                )
            })
            .min();
        Self {
            pin,
            operator: station.operator.as_deref().map(str::to_owned),
            price_per_kwh,
            is_startable: connectors.iter().any(|connector| connector.is_startable),
            is_open: station.schedule.is_open_at(now),
            connector_types: connectors
                .iter()
                .filter_map(|connector| connector.connector_type)
                .sorted()
                .dedup()
                .collect(),
            distance_km: None,
        }
    }
}
