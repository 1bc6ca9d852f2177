//! A driver with a registered phone, and occupied stations around them.

use ohmward_server::stations::{ConnectorType, PointStatus};
use serde_json::{Value, json};

use crate::harness::{TestServer, TestUser};
use crate::push::fixtures::{PushService, register_device};
use crate::stations::fixtures::{InsertedStation, StationFixture};

const DRIVER_LAT: f64 = 52.0;
const DRIVER_LON: f64 = 5.0;

pub struct Scenario {
    pub push: PushService,
    pub server: TestServer,
    pub user: TestUser,
}

impl Scenario {
    pub async fn start() -> Self {
        let (push, server) = PushService::start_with_server().await;
        let user = server.create_user().await;
        register_device(&user).await;
        Self { push, server, user }
    }

    /// Starts with alerts on, for any connector within 5 km.
    pub async fn start_with_alerts() -> Self {
        let scenario = Self::start().await;
        scenario.update_settings(true, &[]).await;
        scenario.send_position().await;
        scenario
    }

    pub async fn update_settings(&self, enabled: bool, connector_types: &[&str]) {
        let settings =
            json!({ "enabled": enabled, "radiusKm": 5, "connectorTypes": connector_types });
        self.user
            .put("/alerts/settings", settings)
            .await
            .expect_success();
    }

    pub async fn send_position(&self) {
        let position = json!({ "lat": DRIVER_LAT, "lon": DRIVER_LON });
        self.user
            .put("/alerts/position", position)
            .await
            .expect_success();
    }

    pub async fn insert_occupied_station(&self, distance_km: f64) -> InsertedStation {
        Self::create_occupied_station(distance_km)
            .insert(&self.server)
            .await
    }

    /// Returns a station north-east of the driver. Point 0 is CCS and point 1 is Type 2.
    pub fn create_occupied_station(distance_km: f64) -> StationFixture {
        let offset_degrees = distance_km / 111.195 / 2_f64.sqrt();
        let lon = DRIVER_LON + offset_degrees / DRIVER_LAT.to_radians().cos();
        StationFixture::new(DRIVER_LAT + offset_degrees, lon)
            .with_name("Lage Weide")
            .with_point(ConnectorType::Ccs, 150.0, PointStatus::Occupied)
            .with_point(ConnectorType::Type2, 22.0, PointStatus::Occupied)
    }

    /// Changes a point to available, from occupied, and runs the resulting jobs.
    pub async fn free_point(&self, station: &InsertedStation, point_index: usize) {
        self.free_point_from(PointStatus::Occupied, station, point_index)
            .await;
    }

    pub async fn free_point_from(
        &self,
        previous_status: PointStatus,
        station: &InsertedStation,
        point_index: usize,
    ) {
        for status in [previous_status, PointStatus::Available] {
            station.set_status(&self.server, point_index, status).await;
        }
        self.server.run_jobs().await;
    }

    pub async fn list_notified_station_ids(&self) -> Vec<Value> {
        let notifications = self.push.list_notifications().await;
        notifications
            .iter()
            .map(|payload| payload["body"]["stationId"].clone())
            .collect()
    }

    pub async fn count_notifications(&self) -> usize {
        self.push.list_notifications().await.len()
    }
}
