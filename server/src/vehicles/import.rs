//! `import vehicles`: loads the catalogue from an Open EV Data file.

use std::path::PathBuf;

use anyhow::{Context, ensure};
use garde::Validate;
use itertools::Itertools;
use ohmward_routing::planner::{ChargingCurve, CurvePoint};
use serde::Deserialize;
use serde_json::value::RawValue;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::VehicleSpecification;
use super::catalogue::create_search_text;
use crate::state::AppState;
use crate::stations::ConnectorType;

/// The most that a Type 2 connection delivers. Some records hold the DC power in the AC field.
const MAX_AC_POWER_KW: f64 = 43.0;

#[derive(Debug, clap::Args)]
pub struct ImportVehiclesArguments {
    /// The file `ev-data.json` of Open EV Data
    file: PathBuf,
}

#[derive(Deserialize)]
struct SourceFile {
    data: Vec<Box<RawValue>>,
}

#[derive(Deserialize)]
struct SourceModel {
    /// Formatted like a UUID, but often without a valid version.
    id: String,
    brand: String,
    model: String,
    variant: Option<String>,
    vehicle_type: Option<String>,
    release_year: Option<i32>,
    usable_battery_size: f64,
    energy_consumption: SourceConsumption,
    ac_charger: SourceCharger,
    dc_charger: Option<SourceCharger>,
}

#[derive(Deserialize)]
struct SourceConsumption {
    average_consumption: f64,
}

#[derive(Deserialize)]
struct SourceCharger {
    ports: Vec<String>,
    max_power: f64,
    charging_curve: Option<Vec<SourceCurvePoint>>,
}

#[derive(Deserialize)]
struct SourceCurvePoint {
    percentage: f64,
    power: f64,
}

struct CatalogueModel {
    name: String,
    release_year: Option<i32>,
    specification: VehicleSpecification,
    max_ac_power_kw: f64,
    dc_curve: Option<ChargingCurve>,
}

/// Adds or updates every valid car of the file, and prints the counts and each rejection.
pub async fn import_vehicles(
    state: &AppState,
    arguments: ImportVehiclesArguments,
) -> anyhow::Result<()> {
    let path = arguments.file.display();
    let text = tokio::fs::read_to_string(&arguments.file)
        .await
        .with_context(|| format!("cannot read {path}"))?;
    let file: SourceFile = serde_json::from_str(&text)
        .with_context(|| format!("{path} is not an Open EV Data file"))?;

    let (mut imported_count, mut skipped_count, mut rejected_count) = (0, 0, 0);
    let mut transaction = state.pool.begin().await?;
    for (index, record) in file.data.iter().enumerate() {
        match parse_model(record) {
            Ok(Some(model)) => {
                upsert_model(&mut transaction, model).await?;
                imported_count += 1;
            }
            Ok(None) => skipped_count += 1,
            Err(error) => {
                eprintln!(
                    "Rejected record {}: {}",
                    index + 1,
                    format!("{error:#}").trim_end()
                );
                rejected_count += 1;
            }
        }
    }
    transaction.commit().await?;
    println!(
        "Vehicle models: {imported_count} imported, {skipped_count} motorbikes skipped, {rejected_count} rejected"
    );
    Ok(())
}

/// Returns `None` for a motorbike.
fn parse_model(record: &RawValue) -> anyhow::Result<Option<CatalogueModel>> {
    let source: SourceModel = serde_json::from_str(record.get())?;
    if source.vehicle_type.as_deref() == Some("motorbike") {
        return Ok(None);
    }
    let name_parts = [
        source.brand,
        source.model,
        source.variant.unwrap_or_default(),
    ];
    let name = name_parts
        .iter()
        .flat_map(|part| part.split_whitespace())
        .join(" ");
    let chargers = [Some(&source.ac_charger), source.dc_charger.as_ref()];
    let ports = chargers
        .into_iter()
        .flatten()
        .flat_map(|charger| &charger.ports);
    let specification = VehicleSpecification {
        model_id: Some(Uuid::new_v5(&Uuid::NAMESPACE_OID, source.id.as_bytes())),
        battery_kwh: source.usable_battery_size,
        consumption_kwh_per_100km: source.energy_consumption.average_consumption,
        connector_types: ports.filter_map(|port| map_port(port)).unique().collect(),
        max_dc_power_kw: source.dc_charger.as_ref().map(|charger| charger.max_power),
    };
    specification.validate().with_context(|| name.clone())?;
    ensure!(
        source.ac_charger.max_power > 0.0,
        "{name}: ac_charger.max_power is not positive"
    );

    Ok(Some(CatalogueModel {
        name,
        release_year: source.release_year,
        specification,
        max_ac_power_kw: source.ac_charger.max_power.min(MAX_AC_POWER_KW),
        dc_curve: source
            .dc_charger
            .and_then(|charger| map_curve(charger.charging_curve?)),
    }))
}

fn map_port(port: &str) -> Option<ConnectorType> {
    match port {
        // A car with a Type 1 inlet charges at Type 2 sockets with its own cable.
        "type1" | "type2" => Some(ConnectorType::Type2),
        "ccs" | "tesla_ccs" => Some(ConnectorType::Ccs),
        "chademo" => Some(ConnectorType::Chademo),
        _ => None,
    }
}

fn map_curve(points: Vec<SourceCurvePoint>) -> Option<ChargingCurve> {
    let points = points.iter().map(|point| CurvePoint {
        soc_pct: point.percentage,
        power_kw: point.power,
    });
    ChargingCurve::new(points.collect())
}

async fn upsert_model(connection: &mut PgConnection, model: CatalogueModel) -> sqlx::Result<()> {
    let specification = model.specification;
    sqlx::query!(
        "INSERT INTO vehicle_models (id, name, search_text, release_year, battery_kwh,
             consumption_kwh_per_100km, connector_types, max_ac_power_kw, max_dc_power_kw, dc_charging_curve)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE SET name = $2, search_text = $3, release_year = $4,
             battery_kwh = $5, consumption_kwh_per_100km = $6, connector_types = $7,
             max_ac_power_kw = $8, max_dc_power_kw = $9, dc_charging_curve = $10",
        specification.model_id,
        model.name,
        create_search_text(&model.name),
        model.release_year,
        specification.battery_kwh,
        specification.consumption_kwh_per_100km,
        specification.connector_types as Vec<ConnectorType>,
        model.max_ac_power_kw,
        specification.max_dc_power_kw,
        model.dc_curve.map(Json) as Option<Json<ChargingCurve>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}
