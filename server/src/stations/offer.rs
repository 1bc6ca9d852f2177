//! Everything needed to price and start a session on one connector.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::{ConnectorType, CurrentType, PointStatus, Price, SourceKind};

#[derive(Clone, Debug)]
pub struct ConnectorOffer {
    pub connector_id: Uuid,
    pub charge_point_id: Uuid,
    pub station_id: Uuid,
    pub station_name: String,
    pub operator: Option<String>,
    /// Street, postal code and city on one line.
    pub address: String,
    pub country_code: String,
    pub time_zone: String,
    pub network_id: Option<Uuid>,
    pub evse_id: Option<String>,
    pub point_label: Option<String>,
    pub status: PointStatus,
    pub connector_type: Option<ConnectorType>,
    pub current_type: Option<CurrentType>,
    pub power_kw: Option<f64>,
    pub price: Option<Price>,
    pub source_id: Uuid,
    pub source_kind: SourceKind,
    pub party: String,
    pub station_reference: String,
    pub point_reference: String,
    pub connector_reference: String,
}

impl ConnectorOffer {
    pub fn is_startable(&self) -> bool {
        self.source_kind.can_start(self.price)
    }
}

/// Returns `None` for a connector that is unknown or not visible.
pub async fn get_connector_offer(
    executor: impl PgExecutor<'_>,
    connector_id: Uuid,
) -> sqlx::Result<Option<ConnectorOffer>> {
    let row = sqlx::query!(
        r#"SELECT
               point.id AS charge_point_id, point.evse_id, point.label, point.reference AS point_reference,
               point.status AS "status: PointStatus",
               station.id AS station_id, station.name, station.operator, station.address, station.postal_code,
               station.city, station.country_code, station.time_zone, station.network_id,
               record.source_id, record.party, record.reference AS station_reference,
               connector.reference AS "connector_reference!", connector.source_kind AS "source_kind!: SourceKind",
               connector.connector_type AS "connector_type: ConnectorType",
               connector.current_type AS "current_type: CurrentType",
               connector.power_kw, connector.price_per_kwh, connector.price_per_min
           FROM visible_connectors AS connector
           JOIN charge_points AS point ON point.id = connector.charge_point_id
           JOIN stations AS station ON station.id = connector.station_id
           JOIN stations AS record ON record.id = connector.source_station_id
           WHERE connector.id = $1"#,
        connector_id,
    )
    .fetch_optional(executor)
    .await?;

    Ok(row.map(|row| ConnectorOffer {
        connector_id,
        charge_point_id: row.charge_point_id,
        station_id: row.station_id,
        station_name: row.name,
        operator: row.operator,
        address: format_address(
            &row.address,
            row.postal_code.as_deref(),
            row.city.as_deref(),
        ),
        country_code: row.country_code,
        time_zone: row.time_zone,
        network_id: row.network_id,
        evse_id: row.evse_id,
        point_label: row.label,
        status: row.status,
        connector_type: row.connector_type,
        current_type: row.current_type,
        power_kw: row.power_kw,
        price: Price::from_columns(row.price_per_kwh, row.price_per_min),
        source_id: row.source_id,
        source_kind: row.source_kind,
        party: row.party,
        station_reference: row.station_reference,
        point_reference: row.point_reference,
        connector_reference: row.connector_reference,
    }))
}

/// Joins the parts that are known, as in `Damrak 1, 1012 LG Amsterdam`.
pub fn format_address(street: &str, postal_code: Option<&str>, city: Option<&str>) -> String {
    let locality = [postal_code, city]
        .into_iter()
        .flatten()
        .collect::<Vec<_>>()
        .join(" ");
    if street.is_empty() || locality.is_empty() {
        format!("{street}{locality}")
    } else {
        format!("{street}, {locality}")
    }
}
