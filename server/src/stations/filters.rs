//! The filters of the map and of station lists.

use garde::Validate;
use serde::Deserialize;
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
