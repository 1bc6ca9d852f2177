//! The points and connectors of the station detail.

use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::charge_time::estimate_done_at;
use super::{CarReading, ConnectorType, CurrentType, PointStatus, Price, SourceKind};

const MAX_READING_AGE: TimeDelta = TimeDelta::minutes(10);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChargePoint {
    id: Uuid,
    station_id: Uuid,
    #[schema(required)]
    evse_id: Option<String>,
    /// The short name printed on the point.
    #[schema(required)]
    label: Option<String>,
    pub status: PointStatus,
    #[schema(required)]
    status_updated_at: Option<DateTime<Utc>>,
    /// The battery level of the occupying car: only on our own platform, and for less than 10 minutes.
    #[schema(required)]
    current_soc_pct: Option<f64>,
    #[schema(required)]
    soc_read_at: Option<DateTime<Utc>>,
    /// When that car should reach 80%, on a DC point.
    #[schema(required)]
    expected_done_at: Option<DateTime<Utc>>,
    pub connectors: Vec<Connector>,
}

/// Prices are in EUR, VAT included. Null means unknown.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Connector {
    id: Uuid,
    charge_point_id: Uuid,
    #[serde(rename = "type")]
    #[schema(required)]
    pub connector_type: Option<ConnectorType>,
    #[schema(required)]
    pub current_type: Option<CurrentType>,
    #[schema(required)]
    pub power_kw: Option<f64>,
    #[schema(required)]
    price_per_kwh: Option<Decimal>,
    #[schema(required)]
    price_per_min: Option<Decimal>,
    /// `pricePerKwh` after the driver's subscription discount, if any.
    #[schema(required)]
    own_price_per_kwh: Option<Decimal>,
    #[schema(required)]
    own_price_per_min: Option<Decimal>,
    /// False means that the driver pays at the station.
    pub is_startable: bool,
}

/// Returns the visible points of a station in the order of their labels.
pub(super) async fn load_charge_points(
    connection: &mut PgConnection,
    station_id: Uuid,
    discount_pct: Decimal,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ChargePoint>> {
    let rows = sqlx::query!(
        r#"SELECT
               connector.charge_point_id AS "point_id!", evse_id, label, status AS "status!: PointStatus",
               status_updated_at, id AS "id!", source_kind AS "source_kind!: SourceKind",
               connector_type AS "connector_type: ConnectorType", current_type AS "current_type: CurrentType",
               connector.power_kw, price_per_kwh, price_per_min,
               reading.soc_pct AS "soc_pct?", reading.power_kw AS "reading_power_kw?", reading.read_at AS "read_at?"
           FROM visible_connectors AS connector
           LEFT JOIN car_readings AS reading ON reading.charge_point_id = connector.charge_point_id
               AND status = 'occupied' AND source_kind = 'own_platform' AND reading.read_at > $2
           WHERE station_id = $1
           ORDER BY
               length(coalesce(label, evse_id, point_reference)), coalesce(label, evse_id, point_reference),
               connector.charge_point_id, connector.power_kw DESC NULLS LAST, reference"#,
        station_id,
        now - MAX_READING_AGE,
    )
    .fetch_all(connection)
    .await?;

    let points = rows.chunk_by(|a, b| a.point_id == b.point_id).map(|rows| {
        let connectors = rows.iter().map(|row| {
            let price = Price::from_columns(row.price_per_kwh, row.price_per_min);
            let is_startable = row.source_kind.can_start(price);
            let own_price = price.map(|price| price.get_own_price(is_startable, discount_pct));
            Connector {
                id: row.id,
                charge_point_id: row.point_id,
                connector_type: row.connector_type,
                current_type: row.current_type,
                power_kw: row.power_kw,
                price_per_kwh: price.map(|price| price.per_kwh),
                price_per_min: price.map(|price| price.per_min),
                own_price_per_kwh: own_price.map(|price| price.per_kwh),
                own_price_per_min: own_price.map(|price| price.per_min),
                is_startable,
            }
        });
        let connectors: Vec<Connector> = connectors.collect();
        let point = &rows[0];
        ChargePoint {
            id: point.point_id,
            station_id,
            evse_id: point.evse_id.clone(),
            label: point.label.clone(),
            status: point.status,
            status_updated_at: point.status_updated_at,
            current_soc_pct: point.soc_pct,
            soc_read_at: point.read_at,
            expected_done_at: point
                .soc_pct
                .zip(point.read_at)
                .and_then(|(soc_pct, read_at)| {
                    estimate_done_at(
                        CarReading {
                            soc_pct,
                            power_kw: point.reading_power_kw,
                            read_at,
                        },
                        &connectors,
                    )
                }),
            connectors,
        }
    });
    Ok(points.collect())
}
