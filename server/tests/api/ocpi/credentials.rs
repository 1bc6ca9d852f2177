use ohmward_server::ocpi::issue_registration_token;
use ohmward_server::stations::SourceKind;
use reqwest::Method;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::harness::{TestResponse, TestServer};
use crate::stations::fixtures::StationFixture;
use crate::stations::get_detail;

async fn send_with_token(
    server: &TestServer,
    method: Method,
    path: &str,
    token: &str,
    body: Value,
) -> TestResponse {
    TestResponse::receive(build_ocpi_request(&server.guest(), method, path, token).json(&body))
        .await
}

async fn get_versions(server: &TestServer, token: &str) -> TestResponse {
    send_with_token(server, Method::GET, "versions", token, Value::Null).await
}

async fn invite_partner(server: &TestServer) -> String {
    issue_registration_token(&server.state, "invited", false)
        .await
        .unwrap()
        .1
}

async fn post_credentials(server: &TestServer, token: &str, credentials: Value) -> TestResponse {
    send_with_token(
        server,
        Method::POST,
        "2.2.1/credentials",
        token,
        credentials,
    )
    .await
}

#[tokio::test]
async fn registration_posts_our_credentials_with_the_encoded_token() {
    let server = TestServer::start().await;

    let partner = FakePartner::register(&server).await;

    let request = &partner.api.list_requests("/credentials").await[0];
    let credentials: Value = request.body_json().unwrap();
    assert_eq!(
        request.headers["Authorization"],
        format_authorization("token A")
    );
    assert_eq!(credentials["url"], format!("{}/ocpi/versions", server.url));
    assert_eq!(credentials["roles"][0]["role"], "EMSP");
}

#[tokio::test]
async fn invited_partner_registers_and_gets_a_working_token() {
    let server = TestServer::start().await;
    let api = PartnerApi::start("ABC").await;

    let response = post_credentials(
        &server,
        &invite_partner(&server).await,
        api.create_credentials(),
    )
    .await;

    let token = expect_data(response)["token"].as_str().unwrap().to_owned();
    let tokens = send_with_token(&server, Method::GET, "2.2.1/tokens", &token, Value::Null).await;
    assert_eq!(expect_data(tokens), json!([]));
}

#[tokio::test]
async fn registration_revokes_the_registration_token() {
    let server = TestServer::start().await;
    let api = PartnerApi::start("ABC").await;
    let token = invite_partner(&server).await;

    expect_data(post_credentials(&server, &token, api.create_credentials()).await);

    assert_statuses(&get_versions(&server, &token).await, 401, 2000);
}

#[tokio::test]
async fn registration_fails_if_its_token_is_revoked_meanwhile() {
    let server = TestServer::start().await;
    let api = PartnerApi::start("ABC").await;
    let token = invite_partner(&server).await;
    let removal = server
        .begin_with_statement("UPDATE ocpi_partners SET registration_token_hash = NULL")
        .await;
    let commit_removal = async {
        server.wait_for_blocked_statements(1).await;
        removal.commit().await.unwrap();
    };

    let registration = post_credentials(&server, &token, api.create_credentials());
    let (response, ()) = tokio::join!(registration, commit_removal);

    assert_statuses(&response, 401, 2000);
}

#[tokio::test]
async fn instance_with_a_cached_token_refuses_a_location_after_the_removal() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    let other_server = server.start_other_instance(|_| {}).await;
    let cached_at = server.state.clock.now();
    partner.push_station().await;
    other_server
        .run_command(&["partners", "remove", PARTNER_NAME])
        .await
        .unwrap();
    server.set_clock(cached_at);

    let response = partner
        .put_object("locations", partner.create_location("L2"))
        .await;

    assert_statuses(&response, 401, 2000);
}

#[tokio::test]
async fn registration_token_is_refused_by_functional_modules() {
    let server = TestServer::start().await;
    let token = invite_partner(&server).await;

    let response = send_with_token(&server, Method::GET, "2.2.1/tokens", &token, Value::Null).await;

    assert_statuses(&response, 401, 2000);
}

#[tokio::test]
async fn partner_without_version_2_2_1_cannot_register() {
    let server = TestServer::start().await;
    let api = PartnerApi::start("ABC").await;
    let versions = json!([{ "version": "2.1.1", "url": api.mock.uri() }]);
    api.answer_get("/versions", create_envelope(versions)).await;

    let response = post_credentials(
        &server,
        &invite_partner(&server).await,
        api.create_credentials(),
    )
    .await;

    assert_statuses(&response, 200, 3002);
}

#[tokio::test]
async fn party_of_another_partner_cannot_be_claimed() {
    let server = TestServer::start().await;
    FakePartner::register_party(&server, "ABC").await;
    let api = PartnerApi::start("abc").await;

    let response = post_credentials(
        &server,
        &invite_partner(&server).await,
        api.create_credentials(),
    )
    .await;

    assert_statuses(&response, 200, 2001);
}

#[tokio::test]
async fn registered_partner_cannot_post_credentials_again() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;

    let response = partner
        .send(
            Method::POST,
            "credentials",
            partner.api.create_credentials(),
        )
        .await;

    assert_statuses(&response, 405, 2000);
}

#[tokio::test]
async fn put_replaces_the_token() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    expect_data(partner.send(Method::GET, "tokens", Value::Null).await);

    let credentials = expect_data(
        partner
            .send(Method::PUT, "credentials", partner.api.create_credentials())
            .await,
    );

    assert_statuses(
        &partner.send(Method::GET, "tokens", Value::Null).await,
        401,
        2000,
    );
    assert_statuses(
        &get_versions(&server, credentials["token"].as_str().unwrap()).await,
        200,
        1000,
    );
}

#[tokio::test]
async fn rotation_command_replaces_the_token() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;

    server
        .run_command(&["partners", "rotate-tokens", PARTNER_NAME])
        .await
        .unwrap();

    let credentials = &partner.api.list_bodies("/credentials").await[1];
    assert_statuses(&get_versions(&server, &partner.token).await, 401, 2000);
    assert_statuses(
        &get_versions(&server, credentials["token"].as_str().unwrap()).await,
        200,
        1000,
    );
}

#[tokio::test]
async fn token_is_accepted_without_base64() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    let request = server.guest().build_request(Method::GET, "/ocpi/versions");

    let response =
        TestResponse::receive(request.header("Authorization", format!("Token {}", partner.token)))
            .await;

    assert_statuses(&response, 200, 1000);
}

#[tokio::test]
async fn response_repeats_the_request_id_and_swaps_the_routing_headers() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    let request = build_ocpi_request(&server.guest(), Method::GET, "2.2.1/tokens", &partner.token)
        .header("X-Request-ID", "request 1")
        .header("OCPI-from-party-id", "CPO");

    let headers = TestResponse::receive(request).await.headers;

    assert_eq!(headers["X-Request-ID"], "request 1");
    assert_eq!(headers["OCPI-to-party-id"], "CPO");
}

#[tokio::test]
async fn partner_that_unregisters_loses_its_stations() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    partner.push_station().await;

    expect_data(
        partner
            .send(Method::DELETE, "credentials", Value::Null)
            .await,
    );

    let station = server
        .guest()
        .get(&format!("/stations/{}", partner.derive_station_id("L1")))
        .await;
    assert_eq!(station.status, 404);
}

#[tokio::test]
async fn removal_command_notifies_the_partner_and_revokes_its_token() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;

    server
        .run_command(&["partners", "remove", PARTNER_NAME])
        .await
        .unwrap();

    assert_eq!(
        partner.api.list_requests("/credentials").await[1].method,
        Method::DELETE
    );
    assert_statuses(&get_versions(&server, &partner.token).await, 401, 2000);
}

#[tokio::test]
async fn removal_restores_a_station_that_was_merged_into_the_partners() {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    let fixture = StationFixture::new(52.09, 5.12).with_source_kind(SourceKind::Register);
    let register_station = fixture.clone().insert(&server).await;
    partner.assign_station(fixture).insert(&server).await;

    server
        .run_command(&["partners", "remove", PARTNER_NAME])
        .await
        .unwrap();

    let detail = get_detail(&server, register_station.id).await;
    assert_eq!(detail["id"], json!(register_station.id));
}
