//! A charge point operator on a mock server, and the OCPI objects that it sends.

use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use ohmward_server::clock::Clock;
use ohmward_server::stations::{
    Source, SourceKind, derive_connector_id, derive_point_id, derive_station_id,
};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{method, path, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::harness::{TestClient, TestResponse, TestServer, wait_until};
use crate::stations::fixtures::StationFixture;

pub const PARTNER_NAME: &str = "CPO";
/// The token that the partner expects from us once it is registered.
pub const OUTBOUND_TOKEN: &str = "token C";
const DEFAULT_PRIORITY: u8 = 10;

/// The partner's own API, which answers every request with success unless a test overrides it.
pub struct PartnerApi {
    pub mock: MockServer,
    party_id: String,
}

/// A registered partner with the one party `DE*{party_id}`.
pub struct FakePartner {
    pub api: PartnerApi,
    pub id: Uuid,
    /// The token that the partner sends to us.
    pub token: String,
    client: TestClient,
    clock: Clock,
}

pub fn create_envelope(data: Value) -> ResponseTemplate {
    let body = json!({ "data": data, "status_code": 1000, "timestamp": Utc::now() });
    ResponseTemplate::new(200).set_body_json(body)
}

pub fn format_authorization(token: &str) -> String {
    format!("Token {}", BASE64_STANDARD.encode(token))
}

pub fn build_ocpi_request(
    client: &TestClient,
    method: Method,
    path: &str,
    token: &str,
) -> RequestBuilder {
    client
        .build_request(method, &format!("/ocpi/{path}"))
        .header("Authorization", format_authorization(token))
}

/// Asserts OCPI status 1000 and returns `data`.
#[track_caller]
pub fn expect_data(response: TestResponse) -> Value {
    assert_eq!(
        response.body["status_code"], 1000,
        "body: {}",
        response.body
    );
    response.body["data"].clone()
}

#[track_caller]
pub fn assert_statuses(response: &TestResponse, http_status: u16, ocpi_status: u64) {
    let statuses = (
        response.status.as_u16(),
        response.body["status_code"].as_u64(),
    );
    assert_eq!(
        statuses,
        (http_status, Some(ocpi_status)),
        "body: {}",
        response.body
    );
}

impl PartnerApi {
    pub async fn start(party_id: &str) -> Self {
        let api = Self {
            mock: MockServer::start().await,
            party_id: party_id.to_owned(),
        };
        api.restore_defaults().await;
        api
    }

    /// Clears the overrides and the received requests.
    pub async fn restore_defaults(&self) {
        self.mock.reset().await;
        let url = self.mock.uri();
        let endpoints = [
            ("credentials", "SENDER"),
            ("locations", "SENDER"),
            ("tariffs", "SENDER"),
            ("sessions", "SENDER"),
            ("cdrs", "SENDER"),
            ("commands", "RECEIVER"),
            ("tokens", "RECEIVER"),
        ]
        .map(|(module, role)| json!({ "identifier": module, "role": role, "url": format!("{url}/{module}") }));
        let defaults = [
            (
                "^/versions$",
                json!([{ "version": "2.2.1", "url": format!("{url}/details") }]),
            ),
            (
                "^/details$",
                json!({ "version": "2.2.1", "endpoints": endpoints }),
            ),
            ("^/credentials$", self.create_credentials()),
            ("^/(locations|tariffs|sessions|cdrs)$", json!([])),
            (
                "^/commands/",
                json!({ "result": "ACCEPTED", "timeout": 30 }),
            ),
            ("^/tokens/", Value::Null),
        ];
        for (pattern, data) in defaults {
            let mock = Mock::given(path_regex(pattern)).respond_with(create_envelope(data));
            mock.with_priority(DEFAULT_PRIORITY).mount(&self.mock).await;
        }
    }

    pub fn create_credentials(&self) -> Value {
        json!({
            "token": OUTBOUND_TOKEN,
            "url": format!("{}/versions", self.mock.uri()),
            "roles": [{
                "role": "CPO",
                "country_code": "DE",
                "party_id": self.party_id,
                "business_details": { "name": format!("Operator {}", self.party_id) },
            }],
        })
    }

    pub async fn answer_get(&self, request_path: &str, response: ResponseTemplate) {
        let mock = Mock::given(method("GET")).and(path(request_path));
        mock.respond_with(response).mount(&self.mock).await;
    }

    pub async fn list_requests(&self, request_path: &str) -> Vec<Request> {
        let mut requests = self.mock.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == request_path);
        requests
    }

    pub async fn list_bodies(&self, request_path: &str) -> Vec<Value> {
        let requests = self.list_requests(request_path).await;
        requests
            .iter()
            .map(|request| request.body_json().unwrap())
            .collect()
    }

    pub async fn run_registration(&self, server: &TestServer, name: &str) -> anyhow::Result<()> {
        let url = format!("{}/versions", self.mock.uri());
        let arguments = [
            "partners",
            "register",
            name,
            "--versions-url",
            &url,
            "--token",
            "token A",
        ];
        server.run_command(&arguments).await
    }
}

impl FakePartner {
    pub async fn register(server: &TestServer) -> Self {
        Self::register_party(server, PARTNER_NAME).await
    }

    /// The partner's name equals `party_id`.
    pub async fn register_party(server: &TestServer, party_id: &str) -> Self {
        let api = PartnerApi::start(party_id).await;
        api.run_registration(server, party_id).await.unwrap();
        let token = api.list_bodies("/credentials").await[0]["token"]
            .as_str()
            .unwrap()
            .to_owned();
        let query =
            sqlx::query_scalar("SELECT id FROM ocpi_partners WHERE name = $1").bind(party_id);
        Self {
            id: query.fetch_one(&server.state.pool).await.unwrap(),
            api,
            token,
            client: server.guest(),
            clock: server.state.clock.clone(),
        }
    }

    /// Makes `station` one of this partner's, so that its commands go to the partner.
    pub fn assign_station(&self, station: StationFixture) -> StationFixture {
        let source = Source {
            id: self.id,
            name: self.api.party_id.clone(),
            kind: SourceKind::Partner,
        };
        station
            .with_source(source)
            .with(|station| station.party = self.get_party())
    }

    pub fn derive_station_id(&self, location_id: &str) -> Uuid {
        derive_station_id(self.id, &self.get_party(), location_id)
    }

    pub fn derive_connector_id(&self, location_id: &str) -> Uuid {
        derive_connector_id(
            derive_point_id(self.derive_station_id(location_id), "E1"),
            "1",
        )
    }

    /// Sends a request to `path` below our modules' base URL. A `Null` body is left out.
    pub async fn send(&self, method: Method, path: &str, body: Value) -> TestResponse {
        let request =
            build_ocpi_request(&self.client, method, &format!("2.2.1/{path}"), &self.token);
        TestResponse::receive(if body.is_null() {
            request
        } else {
            request.json(&body)
        })
        .await
    }

    /// Pushes `object` to its own URL in `module`.
    pub async fn put_object(&self, module: &str, object: Value) -> TestResponse {
        let [party_id, id] = ["party_id", "id"].map(|field| object[field].as_str().unwrap());
        self.send(
            Method::PUT,
            &format!("{module}/DE/{party_id}/{id}"),
            object.clone(),
        )
        .await
    }

    /// Pushes the location `L1` with its tariff.
    pub async fn push_station(&self) {
        expect_data(self.put_object("tariffs", self.create_tariff(0.4)).await);
        expect_data(
            self.put_object("locations", self.create_location("L1"))
                .await,
        );
    }

    /// Pushes the status of the EVSE of the location `L1`.
    pub async fn push_status(&self, status: &str) -> TestResponse {
        let patch = json!({ "status": status, "last_updated": self.clock.now() });
        self.send(
            Method::PATCH,
            &format!("locations/DE/{}/L1/E1", self.api.party_id),
            patch,
        )
        .await
    }

    pub async fn answer_commands(&self, result: &str) {
        let response = create_envelope(json!({ "result": result, "timeout": 30 }));
        Mock::given(path_regex("^/commands/"))
            .respond_with(response)
            .mount(&self.api.mock)
            .await;
    }

    pub async fn list_commands(&self, command: &str) -> Vec<Value> {
        self.api.list_bodies(&format!("/commands/{command}")).await
    }

    /// Returns the body of the `command` for `session_id` once it has arrived.
    pub async fn wait_for_command(&self, command: &str, session_id: Uuid) -> Value {
        let find_command = async || {
            let mut commands = self.list_commands(command).await.into_iter();
            commands.find(|body| {
                body["response_url"]
                    .as_str()
                    .unwrap()
                    .contains(&session_id.to_string())
            })
        };
        wait_until(command, async || find_command().await.is_some()).await;
        find_command().await.unwrap()
    }

    /// Answers the start command of `session_id` with an active Session.
    pub async fn confirm_start(&self, session_id: Uuid, started_at: DateTime<Utc>) {
        self.wait_for_command("START_SESSION", session_id).await;
        let session = self.create_session(session_id, started_at, "ACTIVE", 0, 0.0);
        expect_data(self.put_object("sessions", session).await);
    }

    /// A location in Germany with one available 150 kW CCS point that uses the tariff `T1`.
    pub fn create_location(&self, id: &str) -> Value {
        let last_updated = self.clock.now() - TimeDelta::hours(1);
        json!({
            "country_code": "DE", "party_id": self.api.party_id, "id": id, "publish": true,
            "name": format!("Location {id}"), "address": "Hauptstraße 1", "city": "Limburg", "country": "DEU",
            "coordinates": { "latitude": "50.380000", "longitude": "8.090000" },
            "time_zone": "Europe/Berlin", "last_updated": last_updated,
            "evses": [{
                "uid": "E1", "evse_id": format!("DE*{}*E{id}", self.api.party_id),
                "status": "AVAILABLE", "last_updated": last_updated,
                "connectors": [{
                    "id": "1", "standard": "IEC_62196_T2_COMBO", "format": "CABLE", "power_type": "DC",
                    "max_voltage": 920, "max_amperage": 400, "max_electric_power": 150_000,
                    "tariff_ids": ["T1"], "last_updated": last_updated,
                }],
            }],
        })
    }

    /// The tariff `T1` with 25% VAT, so that a net price of 0.40 is €0.50 per kWh.
    pub fn create_tariff(&self, net_price_per_kwh: f64) -> Value {
        let component =
            json!({ "type": "ENERGY", "price": net_price_per_kwh, "vat": 25, "step_size": 1 });
        json!({
            "country_code": "DE", "party_id": self.api.party_id, "id": "T1", "currency": "EUR",
            "elements": [{ "price_components": [component] }], "last_updated": self.clock.now(),
        })
    }

    /// The partner's Session for `session_id` at the location `L1`, as of `minute` after its start.
    pub fn create_session(
        &self,
        session_id: Uuid,
        started_at: DateTime<Utc>,
        status: &str,
        minute: i64,
        kwh: f64,
    ) -> Value {
        let updated_at = started_at + TimeDelta::minutes(minute);
        json!({
            "country_code": "DE", "party_id": self.api.party_id, "id": format_partner_session_id(session_id),
            "start_date_time": started_at, "end_date_time": (status == "COMPLETED").then_some(updated_at),
            "kwh": kwh, "cdr_token": { "uid": "TOKEN" }, "auth_method": "COMMAND",
            "authorization_reference": session_id, "location_id": "L1", "evse_uid": "E1", "connector_id": "1",
            "currency": "EUR", "status": status, "last_updated": updated_at,
        })
    }

    /// The CDR `id` for an hour of charging in `session_id`.
    pub fn create_cdr(
        &self,
        id: &str,
        session_id: Uuid,
        started_at: DateTime<Utc>,
        kwh: f64,
    ) -> Value {
        json!({
            "country_code": "DE", "party_id": self.api.party_id, "id": id,
            "session_id": format_partner_session_id(session_id), "authorization_reference": session_id,
            "start_date_time": started_at, "end_date_time": started_at + TimeDelta::hours(1),
            "cdr_token": { "uid": "TOKEN" }, "auth_method": "COMMAND",
            "cdr_location": { "id": "L1", "evse_uid": "E1" }, "currency": "EUR",
            "total_cost": { "excl_vat": 6.0 }, "total_energy": kwh, "total_time": 1.0,
            "last_updated": self.clock.now(),
        })
    }

    fn get_party(&self) -> String {
        format!("DE*{}", self.api.party_id)
    }
}

pub fn format_partner_session_id(session_id: Uuid) -> String {
    format!("s-{}", session_id.simple())
}
