use chrono::{DateTime, TimeDelta, Utc};
use ohmward_server::ocpi::poll_due_partners;
use ohmward_server::sessions::process_deadlines;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestResponse, TestServer, TestUser, wait_until};
use crate::sessions::fixtures::get_flag_reason;

/// A pending session at a partner's station that costs €0.50 per kWh.
struct Charge {
    server: TestServer,
    processor: FakeProcessor,
    partner: FakePartner,
    user: TestUser,
    id: Uuid,
    started_at: DateTime<Utc>,
    start_command: Value,
}

impl Charge {
    async fn request() -> Self {
        Self::request_with_answer("ACCEPTED").await
    }

    async fn request_with_answer(answer: &str) -> Self {
        let (processor, server) = FakeProcessor::start_with_server().await;
        let partner = FakePartner::register(&server).await;
        partner.push_station().await;
        partner.answer_commands(answer).await;
        let user = server.create_user().await;
        processor.add_card(&user).await;
        let body = json!({ "connectorId": partner.derive_connector_id("L1") });
        let session = user.post("/sessions", body).await.expect_success();
        let id = session["id"].as_str().unwrap().parse().unwrap();
        let start_command = partner.wait_for_command("START_SESSION", id).await;
        let started_at = server.state.clock.now();
        Self {
            server,
            processor,
            partner,
            user,
            id,
            started_at,
            start_command,
        }
    }

    async fn start() -> Self {
        let charge = Self::request().await;
        charge.push_session("ACTIVE", 0, 0.0).await;
        charge
    }

    fn create_session(&self, status: &str, minute: i64, kwh: f64) -> Value {
        self.partner
            .create_session(self.id, self.started_at, status, minute, kwh)
    }

    async fn push_session(&self, status: &str, minute: i64, kwh: f64) {
        expect_data(
            self.partner
                .put_object("sessions", self.create_session(status, minute, kwh))
                .await,
        );
    }

    async fn post_cdr(&self, cdr_id: &str, kwh: f64) -> TestResponse {
        let cdr = self
            .partner
            .create_cdr(cdr_id, self.id, self.started_at, kwh);
        self.partner.send(Method::POST, "cdrs", cdr).await
    }

    /// Cancels the CDR `cdr_id`. A credit CDR negates only `total_cost`.
    async fn post_credit_cdr(&self, cdr_id: &str, kwh: f64) -> TestResponse {
        let mut cdr =
            self.partner
                .create_cdr(&format!("{cdr_id}-credit"), self.id, self.started_at, kwh);
        cdr["credit"] = json!(true);
        cdr["credit_reference_id"] = json!(cdr_id);
        cdr["total_cost"] = json!({ "excl_vat": -6.0 });
        self.partner.send(Method::POST, "cdrs", cdr).await
    }

    async fn post_start_result(&self, sender: &FakePartner, result: &str) -> TestResponse {
        let url = self.start_command["response_url"].as_str().unwrap();
        let path = url.split_once("/2.2.1/").unwrap().1;
        sender
            .send(Method::POST, path, json!({ "result": result }))
            .await
    }

    async fn get(&self) -> Value {
        self.user
            .get(&format!("/sessions/{}", self.id))
            .await
            .expect_success()
    }

    async fn list_payments(&self) -> Vec<String> {
        self.server.run_jobs().await;
        self.processor.list_payments()
    }
}

#[tokio::test]
async fn start_command_names_the_connector_and_the_session() {
    let charge = Charge::request().await;

    let command = &charge.start_command;

    assert_eq!(
        [
            &command["location_id"],
            &command["evse_uid"],
            &command["connector_id"]
        ],
        ["L1", "E1", "1"]
    );
    assert_eq!(command["authorization_reference"], charge.id.to_string());
}

#[tokio::test]
async fn accepted_result_does_not_confirm_the_start() {
    let charge = Charge::request().await;

    expect_data(charge.post_start_result(&charge.partner, "ACCEPTED").await);

    assert_eq!(charge.get().await["state"], "pending");
}

#[tokio::test]
async fn active_session_confirms_the_start() {
    let charge = Charge::start().await;

    assert_eq!(charge.get().await["state"], "charging");
}

#[tokio::test]
async fn rejected_command_releases_the_preauthorisation() {
    let charge = Charge::request_with_answer("REJECTED").await;

    wait_until("the session fails", async || {
        charge.get().await["state"] == "failed"
    })
    .await;

    assert_eq!(charge.list_payments().await, ["cancelled 0/5000"]);
}

#[tokio::test]
async fn negative_result_fails_the_session() {
    let charge = Charge::request().await;

    expect_data(
        charge
            .post_start_result(&charge.partner, "EVSE_OCCUPIED")
            .await,
    );

    assert_eq!(charge.get().await["failureReason"], "start_refused");
}

#[tokio::test]
async fn session_without_a_reference_is_matched_by_token_and_evse() {
    let charge = Charge::request().await;
    let mut session = charge.create_session("ACTIVE", 0, 0.0);
    session["authorization_reference"] = Value::Null;
    session["cdr_token"] = charge.start_command["token"].clone();

    expect_data(charge.partner.put_object("sessions", session).await);

    assert_eq!(charge.get().await["state"], "charging");
}

#[tokio::test]
async fn session_patch_updates_energy_power_and_battery_level() {
    let charge = Charge::start().await;
    let patch = json!({
        "kwh": 15.0,
        "charging_periods": [{ "dimensions": [
            { "type": "POWER", "volume": 120.5 },
            { "type": "STATE_OF_CHARGE", "volume": 55 },
        ] }],
        "last_updated": charge.started_at + TimeDelta::minutes(10),
    });
    let path = format!("sessions/DE/CPO/{}", format_partner_session_id(charge.id));

    expect_data(charge.partner.send(Method::PATCH, &path, patch).await);

    let session = charge.get().await;
    assert_eq!(
        [&session["kwh"], &session["powerKw"], &session["carSocPct"]],
        [15.0, 120.5, 55.0]
    );
}

#[tokio::test]
async fn stop_command_names_the_session_of_the_partner() {
    let charge = Charge::start().await;

    charge
        .user
        .post(&format!("/sessions/{}/stop", charge.id), json!({}))
        .await
        .expect_success();

    let command = charge
        .partner
        .wait_for_command("STOP_SESSION", charge.id)
        .await;
    assert_eq!(command["session_id"], format_partner_session_id(charge.id));
}

#[tokio::test]
async fn completed_session_is_captured() {
    let charge = Charge::start().await;

    charge.push_session("COMPLETED", 60, 20.0).await;

    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 1000/5000"]
    );
}

#[tokio::test]
async fn completed_session_sets_the_final_battery_level() {
    let charge = Charge::start().await;
    let mut session = charge.create_session("COMPLETED", 60, 20.0);
    session["charging_periods"] =
        json!([{ "dimensions": [{ "type": "STATE_OF_CHARGE", "volume": 81 }] }]);

    expect_data(charge.partner.put_object("sessions", session).await);

    assert_eq!(charge.get().await["carSocPct"], 81);
}

#[tokio::test]
async fn session_that_ends_at_a_faulted_evse_fails_with_its_energy() {
    let charge = Charge::start().await;
    expect_data(charge.partner.push_status("OUTOFORDER").await);

    charge.push_session("COMPLETED", 10, 4.0).await;

    assert_eq!(charge.get().await["failureReason"], "station_error");
    assert_eq!(
        charge.list_payments().await,
        ["partially_captured 200/5000"]
    );
}

#[tokio::test]
async fn invalid_session_is_not_billed() {
    let charge = Charge::start().await;

    charge.push_session("INVALID", 10, 4.0).await;

    assert_eq!(charge.list_payments().await, ["cancelled 0/5000"]);
}

#[tokio::test]
async fn start_after_the_timeout_is_stopped() {
    let charge = Charge::request().await;
    charge.server.advance_clock(TimeDelta::seconds(75));
    process_deadlines(charge.server.state.clone())
        .await
        .unwrap();

    charge.push_session("ACTIVE", 1, 0.1).await;

    charge
        .partner
        .wait_for_command("STOP_SESSION", charge.id)
        .await;
    assert_eq!(charge.get().await["failureReason"], "timeout");
}

#[tokio::test]
async fn poll_recovers_an_end_whose_push_was_lost() {
    let charge = Charge::start().await;
    let sessions = json!([charge.create_session("COMPLETED", 60, 20.0)]);
    charge
        .partner
        .api
        .answer_get("/sessions", create_envelope(sessions))
        .await;

    poll_due_partners(charge.server.state.clone())
        .await
        .unwrap();

    assert_eq!(charge.get().await["state"], "completed");
}

#[tokio::test]
async fn cdr_corrects_the_bill() {
    let charge = Charge::start().await;
    charge.push_session("COMPLETED", 60, 20.0).await;

    expect_data(charge.post_cdr("C1", 18.0).await);

    assert_eq!(charge.get().await["costEur"], 9.0);
}

#[tokio::test]
async fn repeated_cdr_id_changes_nothing() {
    let charge = Charge::start().await;
    expect_data(charge.post_cdr("C1", 18.0).await);

    expect_data(charge.post_cdr("c1", 40.0).await);

    assert_eq!(charge.get().await["costEur"], 9.0);
}

#[tokio::test]
async fn credit_cdr_flags_the_session_and_keeps_its_bill() {
    let charge = Charge::start().await;
    expect_data(charge.post_cdr("C1", 18.0).await);

    expect_data(charge.post_credit_cdr("C1", 18.0).await);

    assert_eq!(
        get_flag_reason(&charge.server, charge.id).await.as_deref(),
        Some("charge_record_credited")
    );
    assert_eq!(charge.get().await["costEur"], 9.0);
}

#[tokio::test]
async fn replacement_cdr_applies_when_the_credit_arrives_after_it() {
    let charge = Charge::start().await;
    expect_data(charge.post_cdr("C1", 18.0).await);

    expect_data(charge.post_cdr("C2", 12.0).await);
    expect_data(charge.post_credit_cdr("C1", 18.0).await);

    assert_eq!(charge.get().await["receipt"]["totalEur"], 6.0);
}

#[tokio::test]
async fn cdr_can_be_read_at_the_returned_location() {
    let charge = Charge::start().await;
    let response = charge.post_cdr("C/1", 18.0).await;
    let path = response.headers["Location"]
        .to_str()
        .unwrap()
        .split_once("/2.2.1/")
        .unwrap()
        .1;

    let cdr = expect_data(charge.partner.send(Method::GET, path, Value::Null).await);

    assert_eq!(cdr["id"], "C/1");
}

#[tokio::test]
async fn another_partner_cannot_affect_the_session() {
    let charge = Charge::request().await;
    let other = FakePartner::register_party(&charge.server, "OTH").await;

    let result = charge.post_start_result(&other, "REJECTED").await;
    other
        .put_object(
            "sessions",
            other.create_session(charge.id, charge.started_at, "COMPLETED", 60, 20.0),
        )
        .await;
    other
        .send(
            Method::POST,
            "cdrs",
            other.create_cdr("C1", charge.id, charge.started_at, 20.0),
        )
        .await;

    assert_statuses(&result, 404, 2000);
    assert_eq!(charge.get().await["state"], "pending");
}

#[tokio::test]
async fn impossible_energy_is_billed_at_the_limit_of_the_connector() {
    let charge = Charge::start().await;

    charge.push_session("ACTIVE", 5, 1e28).await;
    charge.push_session("COMPLETED", 10, 1e28).await;

    assert_eq!(charge.get().await["kwh"], 27.5);
}
