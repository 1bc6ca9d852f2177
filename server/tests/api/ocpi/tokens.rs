use chrono::TimeDelta;
use ohmward_server::ocpi::poll_due_partners;
use reqwest::Method;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestResponse, TestServer, TestUser};
use crate::rfid::fixtures::create_active_token;

const UID: &str = "04A22B9C";

/// A driver with a card and the RFID token `UID`, and a partner with the location `L1`.
struct TokenFixture {
    server: TestServer,
    processor: FakeProcessor,
    partner: FakePartner,
    user: TestUser,
    order_id: String,
}

impl TokenFixture {
    async fn start() -> Self {
        let (processor, server) = FakeProcessor::start_with_server().await;
        let partner = FakePartner::register(&server).await;
        partner.push_station().await;
        let user = server.create_user().await;
        processor.add_card(&user).await;
        let order_id = create_active_token(&server, &user, UID).await;
        Self {
            server,
            processor,
            partner,
            user,
            order_id,
        }
    }

    async fn authorize(&self, uid: &str) -> TestResponse {
        let body = json!({ "location_id": "L1", "evse_uids": ["E1"] });
        self.partner
            .send(Method::POST, &format!("tokens/{uid}/authorize"), body)
            .await
    }

    async fn block_token(&self) {
        self.user
            .post(&format!("/rfid-orders/{}/block", self.order_id), json!({}))
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn allowed_token_has_a_preauthorisation() {
    let fixture = TokenFixture::start().await;

    let info = expect_data(fixture.authorize(&UID.to_lowercase()).await);

    assert_eq!(info["allowed"], "ALLOWED");
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn charge_started_by_a_token_appears_in_the_app() {
    let fixture = TokenFixture::start().await;
    let info = expect_data(fixture.authorize(UID).await);
    let session_id = info["authorization_reference"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    let session = fixture.partner.create_session(
        session_id,
        fixture.server.state.clock.now(),
        "ACTIVE",
        0,
        0.0,
    );

    expect_data(fixture.partner.put_object("sessions", session).await);

    let session = fixture
        .user
        .get(&format!("/sessions/{session_id}"))
        .await
        .expect_success();
    assert_eq!(session["state"], "charging");
}

#[tokio::test]
async fn repeated_request_returns_the_same_authorisation() {
    let fixture = TokenFixture::start().await;
    let first = expect_data(fixture.authorize(UID).await);

    let second = expect_data(fixture.authorize(UID).await);

    assert_eq!(second, first);
}

#[tokio::test]
async fn request_after_a_cancelled_session_gets_a_new_preauthorisation() {
    let fixture = TokenFixture::start().await;
    let info = expect_data(fixture.authorize(UID).await);
    let session_id = info["authorization_reference"].as_str().unwrap();
    fixture
        .user
        .post(&format!("/sessions/{session_id}/stop"), json!({}))
        .await
        .expect_success();
    fixture.server.run_jobs().await;

    expect_data(fixture.authorize(UID).await);

    assert_eq!(
        fixture.processor.list_payments(),
        ["cancelled 0/5000", "requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn declined_card_means_no_credit() {
    let fixture = TokenFixture::start().await;
    fixture.processor.decline_payments();

    assert_eq!(
        expect_data(fixture.authorize(UID).await)["allowed"],
        "NO_CREDIT"
    );
}

#[tokio::test]
async fn blocked_token_is_refused_at_once() {
    let fixture = TokenFixture::start().await;

    fixture.block_token().await;

    assert_eq!(
        expect_data(fixture.authorize(UID).await)["allowed"],
        "BLOCKED"
    );
}

#[tokio::test]
async fn unknown_token_is_not_found() {
    let fixture = TokenFixture::start().await;

    assert_statuses(&fixture.authorize("FFFFFFFF").await, 404, 2004);
}

#[tokio::test]
async fn request_without_a_location_has_not_enough_information() {
    let fixture = TokenFixture::start().await;

    let response = fixture
        .partner
        .send(
            Method::POST,
            &format!("tokens/{UID}/authorize"),
            Value::Null,
        )
        .await;

    assert_statuses(&response, 200, 2002);
}

#[tokio::test]
async fn token_is_not_allowed_at_a_connector_without_a_price() {
    let fixture = TokenFixture::start().await;
    expect_data(
        fixture
            .partner
            .send(Method::DELETE, "tariffs/DE/CPO/T1", Value::Null)
            .await,
    );

    assert_eq!(
        expect_data(fixture.authorize(UID).await)["allowed"],
        "NOT_ALLOWED"
    );
}

#[tokio::test]
async fn app_token_is_allowed_for_its_start_command() {
    let fixture = TokenFixture::start().await;
    let (partner, user) = (&fixture.partner, &fixture.user);
    let body = json!({ "connectorId": partner.derive_connector_id("L1") });
    let session = user.post("/sessions", body).await.expect_success();
    let command = partner
        .wait_for_command(
            "START_SESSION",
            session["id"].as_str().unwrap().parse().unwrap(),
        )
        .await;
    let path = format!(
        "tokens/{}/authorize?type=APP_USER",
        command["token"]["uid"].as_str().unwrap()
    );

    let info = expect_data(partner.send(Method::POST, &path, Value::Null).await);

    assert_eq!(info["authorization_reference"], session["id"]);
}

#[tokio::test]
async fn token_list_links_to_its_next_page() {
    let fixture = TokenFixture::start().await;
    create_active_token(&fixture.server, &fixture.user, "FFFFFFFF").await;
    let first_page = fixture
        .partner
        .send(
            Method::GET,
            "tokens?limit=1&date_from=2020-01-01T00:00:00",
            Value::Null,
        )
        .await;
    let link = first_page.headers["Link"].to_str().unwrap();
    let next_path = link
        .split_once("/2.2.1/")
        .unwrap()
        .1
        .split_once('>')
        .unwrap()
        .0;

    let second_page = fixture
        .partner
        .send(Method::GET, next_path, Value::Null)
        .await;

    assert_eq!(second_page.headers["X-Total-Count"], "2");
    assert!(!second_page.headers.contains_key("Link"));
    assert_eq!(expect_data(second_page)[0]["uid"], "FFFFFFFF");
}

#[tokio::test]
async fn each_change_of_a_token_is_pushed_once() {
    let fixture = TokenFixture::start().await;
    let poll = async || {
        fixture.server.advance_clock(TimeDelta::minutes(1));
        poll_due_partners(fixture.server.state.clone())
            .await
            .unwrap();
    };

    poll().await;
    poll().await;
    fixture.block_token().await;
    poll().await;

    let tokens = fixture
        .partner
        .api
        .list_bodies(&format!("/tokens/NL/OHM/{UID}"))
        .await;
    assert_eq!(
        tokens
            .iter()
            .map(|token| &token["valid"])
            .collect::<Vec<_>>(),
        [true, false]
    );
}
