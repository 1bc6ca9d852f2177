use std::str::FromStr;

use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ConnectorType, IndexedConnector, IndexedStation, PointStatus};
use crate::error::ApiResult;
use crate::extract::parse_json;

/// An absent or empty filter matches everything. The connector filters must all hold for one connector.
#[derive(Clone, Debug, Default, PartialEq, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase", default, deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct StationFilters {
    #[garde(length(max = 10))]
    pub connector_types: Vec<ConnectorType>,
    /// Inclusive. A connector of unknown power matches no minimum above 0.
    #[garde(range(min = 0.0, max = 5000.0))]
    #[schema(minimum = 0, maximum = 5000)]
    pub min_power_kw: Option<f64>,
    pub highway_only: bool,
    pub available_only: bool,
    pub hospitality_only: bool,
    #[garde(length(max = 100))]
    #[schema(max_items = 100)]
    pub network_ids: Vec<Uuid>,
}

impl StationFilters {
    /// Parses the `filters` query parameter.
    pub fn parse(json: Option<&str>) -> ApiResult<Self> {
        match json {
            None | Some("") => Ok(Self::default()),
            Some(json) => parse_json(json.as_bytes(), "filters"),
        }
    }

    /// Checks type and power, but not availability, so that "1/2 free" counts the occupied point.
    pub fn matches_connector(&self, connector: &IndexedConnector) -> bool {
        let matches_type = self.connector_types.is_empty()
            || connector
                .connector_type
                .is_some_and(|connector_type| self.connector_types.contains(&connector_type));
        matches_type && get_power_level(connector.power_kw) >= get_power_level(self.min_power_kw)
    }

    pub fn matches_station(&self, station: &IndexedStation) -> bool {
        (!self.highway_only || station.on_highway)
            && (!self.hospitality_only || station.is_hospitality)
            && (self.network_ids.is_empty()
                || station
                    .network_id
                    .is_some_and(|id| self.network_ids.contains(&id)))
            && station.points.iter().any(|point| {
                (!self.available_only || point.status == PointStatus::Available)
                    && point
                        .connectors
                        .iter()
                        .any(|connector| self.matches_connector(connector))
            })
    }
}

/// Powers are compared in tenths of a kW, as the app shows them. Returns 1 for unknown power, and
/// never 0 or `u16::MAX`, which the index reserves.
pub(super) fn get_power_level(power_kw: Option<f64>) -> u16 {
    ((power_kw.unwrap_or(0.0) * 10.0).round() as u16).min(u16::MAX - 2) + 1
}

/// An area in WGS 84 degrees, edges included.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct BoundingBox {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl BoundingBox {
    /// Slightly under the true length of a degree of latitude, so that expanded boxes err on the large side.
    const METRES_PER_DEGREE: f64 = 110_500.0;

    pub fn from_position(lat: f64, lon: f64) -> Self {
        Self {
            west: lon,
            south: lat,
            east: lon,
            north: lat,
        }
    }

    pub fn contains(&self, lat: f64, lon: f64) -> bool {
        lat >= self.south && lat <= self.north && lon >= self.west && lon <= self.east
    }

    pub fn contains_box(&self, other: &Self) -> bool {
        self.contains(other.south, other.west) && self.contains(other.north, other.east)
    }

    pub fn include(&mut self, lat: f64, lon: f64) {
        self.west = self.west.min(lon);
        self.south = self.south.min(lat);
        self.east = self.east.max(lon);
        self.north = self.north.max(lat);
    }

    /// Returns a box that contains every position within `distance_m` of this one.
    pub fn expand(&self, distance_m: f64) -> Self {
        let lat_margin = distance_m / Self::METRES_PER_DEGREE;
        let (south, north) = (
            (self.south - lat_margin).max(-90.0),
            (self.north + lat_margin).min(90.0),
        );
        let lon_margin = lat_margin / south.abs().max(north.abs()).to_radians().cos();
        Self {
            west: (self.west - lon_margin).max(-180.0),
            south,
            east: (self.east + lon_margin).min(180.0),
            north,
        }
    }
}

impl FromStr for BoundingBox {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let numbers = text
            .split(',')
            .map(|part| part.trim().parse::<f64>())
            .collect_tuple();
        let Some((Ok(west), Ok(south), Ok(east), Ok(north))) = numbers else {
            return Err("must be four numbers: west,south,east,north");
        };
        if !(-180.0 <= west && west <= east && east <= 180.0) {
            return Err("must satisfy -180 <= west <= east <= 180");
        }
        if !(-90.0 <= south && south <= north && north <= 90.0) {
            return Err("must satisfy -90 <= south <= north <= 90");
        }
        Ok(Self {
            west,
            south,
            east,
            north,
        })
    }
}
