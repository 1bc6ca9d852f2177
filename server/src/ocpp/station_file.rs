//! The file format of `own-stations import`.

use anyhow::{bail, ensure};
use garde::Validate;
use itertools::Itertools;
use serde::Deserialize;

use crate::extract::parse_json;
use crate::stations::{ConnectorType, CurrentType, SourceConnector, SourcePoint, SourceStation};

#[derive(Deserialize, Validate)]
#[garde(transparent)]
#[serde(transparent)]
struct StationFile(#[garde(dive)] Vec<StationRecord>);

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct StationRecord {
    #[garde(length(chars, min = 1, max = 64))]
    pub id: String,
    #[garde(length(chars, min = 1, max = 255))]
    name: String,
    /// Also the name of the network whose price list applies.
    #[garde(length(chars, min = 1, max = 100))]
    operator: String,
    address: String,
    postal_code: Option<String>,
    city: Option<String>,
    #[garde(pattern("^[A-Z]{2}$"))]
    country_code: String,
    #[garde(range(min = -90.0, max = 90.0))]
    lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    lon: f64,
    #[garde(inner(custom(check_opening_hours)))]
    opening_hours: Option<String>,
    #[serde(default)]
    on_highway: bool,
    #[garde(dive, length(min = 1))]
    pub chargers: Vec<ChargerRecord>,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ChargerRecord {
    #[garde(pattern(r"^[A-Za-z0-9*\-_=+|@.]{1,48}$"))]
    pub identity: String,
    #[garde(length(chars, min = 16, max = 40))]
    pub password: String,
    #[garde(dive, length(min = 1))]
    pub points: Vec<PointRecord>,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct PointRecord {
    #[garde(range(min = 1, max = 1000))]
    pub number: i32,
    #[garde(length(chars, min = 1, max = 48))]
    evse_id: String,
    #[garde(dive, length(min = 1))]
    connectors: Vec<ConnectorRecord>,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
struct ConnectorRecord {
    r#type: ConnectorType,
    current_type: CurrentType,
    #[garde(range(min = 1.0, max = 1500.0))]
    power_kw: f64,
}

pub fn parse_station_file(content: &[u8]) -> anyhow::Result<Vec<StationRecord>> {
    let StationFile(stations) = parse_json(content, "file")?;
    let chargers = || stations.iter().flat_map(|station| &station.chargers);
    if let Some(id) = stations
        .iter()
        .map(|station| station.id.to_uppercase())
        .duplicates()
        .next()
    {
        bail!("station id {id} occurs more than once");
    }
    if let Some(identity) = chargers()
        .map(|charger| charger.identity.to_uppercase())
        .duplicates()
        .next()
    {
        bail!("charger identity {identity} occurs more than once");
    }
    for charger in chargers() {
        ensure!(
            charger.points.iter().map(|point| point.number).all_unique(),
            "charger {} has two points with the same number",
            charger.identity
        );
    }
    Ok(stations)
}

impl StationRecord {
    pub fn to_source_station(&self) -> SourceStation {
        let points = self.chargers.iter().flat_map(|charger| {
            charger.points.iter().map(move |point| SourcePoint {
                reference: charger.format_point_reference(point),
                evse_id: Some(point.evse_id.clone()),
                is_listed: true,
                connectors: point.list_source_connectors(),
                ..Default::default()
            })
        });
        SourceStation {
            reference: self.id.clone(),
            is_published: true,
            name: Some(self.name.clone()),
            operator: Some(self.operator.clone()),
            address: self.address.clone(),
            postal_code: self.postal_code.clone(),
            city: self.city.clone(),
            country_code: self.country_code.clone(),
            lat: self.lat,
            lon: self.lon,
            opening_hours: self.opening_hours.clone(),
            on_highway: self.on_highway,
            points: points.collect(),
            ..Default::default()
        }
    }
}

impl ChargerRecord {
    pub fn format_point_reference(&self, point: &PointRecord) -> String {
        format!("{}:{}", self.identity, point.number)
    }

    pub fn has_dc_connector(&self) -> bool {
        let mut connectors = self.points.iter().flat_map(|point| &point.connectors);
        connectors.any(|connector| connector.current_type == CurrentType::Dc)
    }
}

impl PointRecord {
    /// Returns the reference of the most powerful connector, which applies to a start by RFID token.
    pub fn get_token_connector_reference(&self) -> String {
        let index = self
            .connectors
            .iter()
            .position_max_by(|a, b| a.power_kw.total_cmp(&b.power_kw));
        format_connector_reference(index.unwrap_or_default())
    }

    fn list_source_connectors(&self) -> Vec<SourceConnector> {
        let connectors = self
            .connectors
            .iter()
            .enumerate()
            .map(|(index, connector)| SourceConnector {
                reference: format_connector_reference(index),
                connector_type: Some(connector.r#type),
                current_type: Some(connector.current_type),
                power_kw: Some(connector.power_kw),
                price: None,
            });
        connectors.collect()
    }
}

fn format_connector_reference(index: usize) -> String {
    (index + 1).to_string()
}

fn check_opening_hours(text: &str, _context: &()) -> garde::Result {
    text.parse::<opening_hours::OpeningHours>()
        .map(drop)
        .map_err(|_| garde::Error::new("must be in the OpenStreetMap opening_hours syntax"))
}
