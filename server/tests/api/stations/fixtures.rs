//! Builds stations through the same functions that imports and protocols use.

use ohmward_server::stations::{
    self, ConnectorType, PointStatus, Price, Source, SourceConnector, SourceKind, SourcePoint,
    SourceStation, StatusUpdate,
};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use crate::harness::{TestServer, wait_until};

/// By default an own-platform station with one available 150 kW CCS point at €0.50 per kWh.
#[derive(Clone)]
pub struct StationFixture {
    pub source: Source,
    pub station: SourceStation,
    price: Option<Price>,
}

pub struct InsertedStation {
    pub id: Uuid,
    pub network_id: Uuid,
    pub point_ids: Vec<Uuid>,
    /// The first connector of each point.
    pub connector_ids: Vec<Uuid>,
}

impl StationFixture {
    pub fn new(lat: f64, lon: f64) -> Self {
        let station = SourceStation {
            reference: Uuid::new_v4().simple().to_string(),
            is_published: true,
            name: Some("Test station".to_owned()),
            operator: Some("Test network".to_owned()),
            address: "Test street 1".to_owned(),
            country_code: stations::find_country(lat, lon).unwrap_or("DE").to_owned(),
            lat,
            lon,
            ..SourceStation::default()
        };
        Self {
            source: Source::own_platform(),
            station,
            price: Price::new(dec!(0.5), dec!(0)),
        }
    }

    /// Changes any field of the record.
    pub fn with(mut self, change: impl FnOnce(&mut SourceStation)) -> Self {
        change(&mut self.station);
        self
    }

    pub fn with_name(self, name: &str) -> Self {
        self.with(|station| station.name = Some(name.to_owned()))
    }

    pub fn with_operator(self, operator: &str) -> Self {
        self.with(|station| station.operator = Some(operator.to_owned()))
    }

    pub fn with_opening_hours(self, hours: &str) -> Self {
        self.with(|station| station.opening_hours = Some(hours.to_owned()))
    }

    pub fn with_source(mut self, source: Source) -> Self {
        self.source = source;
        self
    }

    pub fn with_source_kind(self, kind: SourceKind) -> Self {
        self.with_source(Source::for_file(&format!("{kind:?}"), kind))
    }

    /// Sets the price of every connector.
    pub fn with_price(mut self, per_kwh: Decimal, per_min: Decimal) -> Self {
        self.price = Price::new(per_kwh, per_min);
        self
    }

    pub fn without_price(mut self) -> Self {
        self.price = None;
        self
    }

    /// Adds a point with one connector. The first call replaces the default point.
    pub fn with_point(
        self,
        connector_type: ConnectorType,
        power_kw: f64,
        status: PointStatus,
    ) -> Self {
        self.with(|station| {
            station.points.push(SourcePoint {
                reference: (station.points.len() + 1).to_string(),
                is_listed: true,
                status,
                connectors: vec![SourceConnector {
                    reference: "1".to_owned(),
                    connector_type: Some(connector_type),
                    current_type: connector_type.get_current_type(),
                    power_kw: Some(power_kw),
                    price: None,
                }],
                ..SourcePoint::default()
            })
        })
    }

    /// Adds an available 150 kW CCS point with an EVSE id.
    pub fn with_evse(self, evse_id: &str) -> Self {
        self.with_point(ConnectorType::Ccs, 150.0, PointStatus::Available)
            .with(|station| station.points.last_mut().unwrap().evse_id = Some(evse_id.to_owned()))
    }

    /// Stores the station and waits until the server's index has it.
    pub async fn insert(mut self, server: &TestServer) -> InsertedStation {
        if self.station.points.is_empty() {
            self = self.with_point(ConnectorType::Ccs, 150.0, PointStatus::Available);
        }
        let Self {
            source,
            mut station,
            price,
        } = self;
        for connector in station
            .points
            .iter_mut()
            .flat_map(|point| &mut point.connectors)
        {
            connector.price = connector.price.or(price);
        }

        let state = &server.state;
        let id = station.derive_id(source.id);
        let mut transaction = state.pool.begin().await.unwrap();
        stations::write_stations(
            &mut transaction,
            &source,
            std::slice::from_ref(&station),
            state.clock.now(),
        )
        .await
        .unwrap();
        transaction.commit().await.unwrap();
        stations::update_merges_and_surroundings(&state.pool, None, &[id])
            .await
            .unwrap();
        stations::publish_station_changes(&mut state.pool.acquire().await.unwrap(), &[id])
            .await
            .unwrap();
        wait_until("the index has the station", async || {
            state.stations.read_index().get_station(id).is_some()
        })
        .await;

        let point_ids: Vec<Uuid> = station
            .points
            .iter()
            .map(|point| stations::derive_point_id(id, &point.reference))
            .collect();
        let connector_ids = (point_ids.iter().zip(&station.points)).map(|(&point_id, point)| {
            stations::derive_connector_id(point_id, &point.connectors[0].reference)
        });
        InsertedStation {
            id,
            network_id: stations::derive_network_id(
                station.operator.as_deref().unwrap_or_default(),
            ),
            connector_ids: connector_ids.collect(),
            point_ids,
        }
    }
}

impl InsertedStation {
    /// Reports a live status and waits until the server's index has it.
    pub async fn set_status(&self, server: &TestServer, point_index: usize, status: PointStatus) {
        let point_id = self.point_ids[point_index];
        let update = StatusUpdate {
            point_id,
            status,
            updated_at: server.state.clock.now(),
        };
        assert!(server.state.stations.report_status(update).await.unwrap());
        wait_until("the index has the status", async || {
            let index = server.state.stations.read_index();
            index
                .get_station(self.id)
                .unwrap()
                .points
                .iter()
                .any(|point| point.id == point_id && point.status == status)
        })
        .await;
    }
}
