//! An own-platform station, and a WebSocket client that acts as its charger.

use std::collections::VecDeque;
use std::time::Duration;

use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use futures::{SinkExt, StreamExt};
use ohmward_server::stations::{Source, derive_station_id};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use uuid::Uuid;

use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestResponse, TestServer, TestUser};

pub const IDENTITY: &str = "CP-1";
pub const PASSWORD: &str = "00ff10ee20dd30cc40bb50aa60997088";
pub const V16: &str = "ocpp1.6";
pub const V201: &str = "ocpp2.0.1";
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

/// A station with one charger, whose one 150 kW CCS point has the number 1.
pub fn create_station_record() -> Value {
    let connector = json!({ "type": "CCS", "currentType": "DC", "powerKw": 150 });
    json!({
        "id": "S1", "name": "Own Hub", "operator": "Ohmward", "address": "Hauptstraße 1",
        "countryCode": "DE", "lat": 50.38, "lon": 8.09, "openingHours": "24/7",
        "chargers": [{
            "identity": IDENTITY,
            "password": PASSWORD,
            "points": [{ "number": 1, "evseId": "DE*OHM*E0001", "connectors": [connector] }],
        }],
    })
}

pub async fn import_stations(server: &TestServer, records: Value) -> anyhow::Result<()> {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, records.to_string()).unwrap();
    server
        .run_command(&["own-stations", "import", file.path().to_str().unwrap()])
        .await
}

pub async fn start_with_station() -> TestServer {
    let server = TestServer::start().await;
    import_stations(&server, json!([create_station_record()]))
        .await
        .unwrap();
    server
}

pub async fn get_station(server: &TestServer) -> TestResponse {
    let station_id = derive_station_id(Source::own_platform().id, "", "S1");
    server.guest().get(&format!("/stations/{station_id}")).await
}

pub async fn get_point(server: &TestServer) -> Value {
    get_station(server).await.expect_success()["chargePoints"][0].clone()
}

pub struct TestCharger {
    socket: WebSocketStream<MaybeTlsStream<TcpStream>>,
    protocol: Option<&'static str>,
    /// The server's requests that arrived while the charger waited for a result.
    received_calls: VecDeque<Value>,
}

impl TestCharger {
    pub async fn try_connect(
        server: &TestServer,
        identity: &str,
        password: &[u8],
        protocol: Option<&'static str>,
    ) -> Result<Self, Error> {
        let url = format!("{}/ocpp/{identity}", server.url.replace("http", "ws"));
        let mut request = url.into_client_request()?;
        let credentials = BASE64_STANDARD.encode([identity.as_bytes(), b":", password].concat());
        let headers = request.headers_mut();
        headers.insert(
            "Authorization",
            format!("Basic {credentials}").parse().unwrap(),
        );
        if let Some(protocol) = protocol {
            headers.insert("Sec-WebSocket-Protocol", protocol.parse().unwrap());
        }
        let (socket, _) = connect_async(request).await?;
        Ok(Self {
            socket,
            protocol,
            received_calls: VecDeque::new(),
        })
    }

    pub async fn connect(server: &TestServer, protocol: &'static str) -> Self {
        let mut charger = Self::try_connect(server, IDENTITY, PASSWORD.as_bytes(), Some(protocol))
            .await
            .unwrap();
        charger.call("Heartbeat", json!({})).await;
        charger
    }

    pub async fn send_text(&mut self, text: &str) {
        self.socket.send(Message::text(text)).await.unwrap();
    }

    /// Sends a request and returns the whole frame that answers it.
    pub async fn send_request(&mut self, action: &str, payload: Value) -> Value {
        self.send_text(&json!([2, Uuid::new_v4(), action, payload]).to_string())
            .await;
        loop {
            let frame = self.receive_frame().await.expect("the connection is open");
            if frame[0] != 2 {
                return frame;
            }
            self.received_calls.push_back(frame);
        }
    }

    /// Sends a request and returns its result.
    pub async fn call(&mut self, action: &str, payload: Value) -> Value {
        let frame = self.send_request(action, payload).await;
        assert_eq!(frame[0], 3, "frame: {frame}");
        frame[2].clone()
    }

    /// Answers the server's next request, which must be `action`, and returns its payload.
    pub async fn answer_call(&mut self, action: &str, status: &str) -> Value {
        let frame = match self.received_calls.pop_front() {
            Some(frame) => frame,
            None => self.receive_frame().await.expect("the connection is open"),
        };
        assert_eq!(frame[2], action);
        self.send_text(&json!([3, frame[1], { "status": status }]).to_string())
            .await;
        frame[3].clone()
    }

    pub fn count_received_calls(&self) -> usize {
        self.received_calls.len()
    }

    pub async fn report_status(&mut self, status: &str) {
        let payload = match self.protocol {
            Some(V201) => json!({ "evseId": 1, "connectorId": 1, "connectorStatus": status }),
            _ => json!({ "connectorId": 1, "errorCode": "NoError", "status": status }),
        };
        self.call("StatusNotification", payload).await;
    }

    /// Returns `None` once the server has closed the connection.
    pub async fn receive_frame(&mut self) -> Option<Value> {
        let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.socket.next())
            .await
            .expect("a frame arrives");
        serde_json::from_str(message?.ok()?.to_text().ok()?).ok()
    }
}

/// A driver with a card at an available own-platform point that costs €0.50 per kWh.
pub struct OwnCharge {
    pub server: TestServer,
    pub processor: FakeProcessor,
    pub user: TestUser,
    pub charger: TestCharger,
    started_at: DateTime<Utc>,
    session_path: String,
}

impl OwnCharge {
    pub async fn prepare(protocol: &'static str) -> Self {
        let (processor, server) = FakeProcessor::start_with_server().await;
        import_stations(&server, json!([create_station_record()]))
            .await
            .unwrap();
        let arguments = [
            "price-lists",
            "set",
            "--network",
            "Ohmward",
            "--current-type",
            "DC",
            "--per-kwh",
            "0.5",
        ];
        server.run_command(&arguments).await.unwrap();
        let user = server.create_user().await;
        processor.add_card(&user).await;
        let mut charger = TestCharger::connect(&server, protocol).await;
        charger.report_status("Available").await;
        let started_at = server.state.clock.now();
        Self {
            server,
            processor,
            user,
            charger,
            started_at,
            session_path: String::new(),
        }
    }

    /// Returns the time on the charger's clock, `minute` after the start of the test.
    pub fn get_time(&self, minute: i64) -> DateTime<Utc> {
        self.started_at + TimeDelta::minutes(minute)
    }

    pub async fn request_start(&mut self) {
        let body = json!({ "connectorId": get_point(&self.server).await["connectors"][0]["id"] });
        let session = self.user.post("/sessions", body).await.expect_success();
        self.session_path = format!("/sessions/{}", session["id"].as_str().unwrap());
    }

    pub async fn request_stop(&self) {
        self.user
            .post(&format!("{}/stop", self.session_path), json!({}))
            .await
            .expect_success();
    }

    /// Follows the session that an RFID token has started.
    pub async fn open_active_session(&mut self) {
        let active = self.user.get("/sessions/active").await.expect_success();
        self.session_path = format!("/sessions/{}", active["session"]["id"].as_str().unwrap());
    }

    pub async fn get_session(&self) -> Value {
        self.user.get(&self.session_path).await.expect_success()
    }

    pub async fn list_payments(&self) -> Vec<String> {
        self.server.run_jobs().await;
        self.processor.list_payments()
    }
}
