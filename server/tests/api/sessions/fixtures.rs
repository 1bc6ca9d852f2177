//! A driver with a card at a partner's station, whose events the test reports directly.

use chrono::{DateTime, TimeDelta, Utc};
use ohmward_server::sessions::{self, FinalValues, MeterReading, StationEvent};
use reqwest::Method;
use rust_decimal::Decimal;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestResponse, TestServer, TestUser};
use crate::ocpi::fixtures::FakePartner;
use crate::push::fixtures::{PushService, register_device};
use crate::stations::fixtures::{InsertedStation, StationFixture};

pub struct ChargingFixture {
    pub server: TestServer,
    pub processor: FakeProcessor,
    pub user: TestUser,
    pub card_id: String,
    pub station: InsertedStation,
    pub partner: FakePartner,
    push: PushService,
}

pub struct TestSession<'a> {
    pub id: Uuid,
    pub path: String,
    pub started_at: DateTime<Utc>,
    fixture: &'a ChargingFixture,
}

/// A station in Germany with one 150 kW CCS point at €0.50 per kWh.
pub fn create_station() -> StationFixture {
    StationFixture::new(50.38, 8.09)
}

impl ChargingFixture {
    pub async fn start() -> Self {
        Self::start_with_station(create_station()).await
    }

    pub async fn start_with_station(station: StationFixture) -> Self {
        let (processor, push) = (FakeProcessor::start().await, PushService::start().await);
        let server = TestServer::start_with_settings(|settings| {
            processor.configure(settings);
            push.configure(settings);
        })
        .await;
        let partner = FakePartner::register(&server).await;
        let station = partner.assign_station(station).insert(&server).await;
        let user = server.create_user().await;
        register_device(&user).await;
        let card_id = processor.add_card(&user).await;
        Self {
            server,
            processor,
            user,
            card_id,
            station,
            partner,
            push,
        }
    }

    pub async fn create_user_with_card(&self) -> TestUser {
        let user = self.server.create_user().await;
        self.processor.add_card(&user).await;
        user
    }

    /// Sends `POST /sessions` for the first connector, with `fields` added to the body.
    pub async fn request_start(&self, mut fields: Value) -> TestResponse {
        fields["connectorId"] = json!(self.station.connector_ids[0]);
        self.user.post("/sessions", fields).await
    }

    pub async fn request_start_with_key(&self, connector_index: usize, key: &str) -> TestResponse {
        let request = self
            .user
            .build_request(Method::POST, "/sessions")
            .header("Idempotency-Key", key);
        TestResponse::receive(
            request.json(&json!({ "connectorId": self.station.connector_ids[connector_index] })),
        )
        .await
    }

    pub async fn start_pending(&self) -> TestSession<'_> {
        let session = self.request_start(json!({})).await.expect_success();
        self.open_session(session["id"].as_str().unwrap().parse().unwrap())
    }

    pub async fn start_charging(&self) -> TestSession<'_> {
        let session = self.start_pending().await;
        session.confirm_start().await;
        session
    }

    /// Runs and settles a session of one hour.
    pub async fn complete_session(&self, energy_kwh: Decimal) -> TestSession<'_> {
        let session = self.start_charging().await;
        session.end(60, energy_kwh).await;
        session
    }

    pub fn open_session(&self, id: Uuid) -> TestSession<'_> {
        TestSession {
            id,
            path: format!("/sessions/{id}"),
            started_at: self.server.state.clock.now(),
            fixture: self,
        }
    }

    /// Moves the clock, then handles the deadlines and jobs that have become due.
    pub async fn advance_clock(&self, duration: TimeDelta) {
        self.server.advance_clock(duration);
        sessions::process_deadlines(self.server.state.clone())
            .await
            .unwrap();
        self.server.run_jobs().await;
    }

    pub async fn list_notification_titles(&self) -> Vec<String> {
        self.server.run_jobs().await;
        let notifications = self.push.list_notifications().await;
        notifications
            .iter()
            .map(|payload| {
                payload["aps"]["alert"]["title"]
                    .as_str()
                    .unwrap()
                    .to_owned()
            })
            .collect()
    }
}

impl TestSession<'_> {
    pub async fn get(&self) -> Value {
        self.fixture.user.get(&self.path).await.expect_success()
    }

    pub async fn stop(&self) -> Value {
        self.fixture
            .user
            .post(&format!("{}/stop", self.path), json!({}))
            .await
            .expect_success()
    }

    pub async fn report(&self, event: StationEvent) {
        sessions::apply_station_event(&self.fixture.server.state, self.id, event)
            .await
            .unwrap();
    }

    pub async fn confirm_start(&self) {
        self.fixture
            .partner
            .confirm_start(self.id, self.started_at)
            .await;
    }

    pub async fn wait_for_command(&self, command: &str) {
        self.fixture
            .partner
            .wait_for_command(command, self.id)
            .await;
    }

    pub async fn report_reading(&self, minute: i64, energy_kwh: Decimal, soc_pct: Option<Decimal>) {
        self.report(StationEvent::MeterValues(MeterReading {
            read_at: self.started_at + TimeDelta::minutes(minute),
            energy_kwh: Some(energy_kwh),
            power_kw: Some(Decimal::from(96)),
            soc_pct,
        }))
        .await;
    }

    pub fn create_final_values(&self, minute: i64, energy_kwh: Decimal) -> FinalValues {
        FinalValues {
            started_at: None,
            ended_at: self.started_at + TimeDelta::minutes(minute),
            energy_kwh,
            soc_pct: None,
        }
    }

    /// Reports final values and runs the settlement.
    pub async fn end(&self, minute: i64, energy_kwh: Decimal) {
        self.report(StationEvent::Ended(
            self.create_final_values(minute, energy_kwh),
        ))
        .await;
        self.fixture.server.run_jobs().await;
    }

    /// Reports a CDR of one hour and runs the settlement.
    pub async fn correct_energy(&self, energy_kwh: Decimal) {
        self.report(StationEvent::ChargeRecord(
            self.create_final_values(60, energy_kwh),
        ))
        .await;
        self.fixture.server.run_jobs().await;
    }

    pub async fn get_flag_reason(&self) -> Option<String> {
        get_flag_reason(&self.fixture.server, self.id).await
    }
}

pub async fn get_flag_reason(server: &TestServer, session_id: Uuid) -> Option<String> {
    let query =
        sqlx::query_scalar("SELECT flag_reason::text FROM sessions WHERE id = $1").bind(session_id);
    query.fetch_one(&server.state.pool).await.unwrap()
}
