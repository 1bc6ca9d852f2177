use chrono::TimeDelta;
use ohmward_server::ocpi::{poll_due_partners, pull_due_partners};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::fixtures::*;
use super::locations::{get_point, get_station};
use crate::harness::TestServer;

async fn start_with_partner() -> (TestServer, FakePartner) {
    let server = TestServer::start().await;
    let partner = FakePartner::register(&server).await;
    (server, partner)
}

async fn run_pull(server: &TestServer) -> anyhow::Result<()> {
    server
        .run_command(&["partners", "pull", PARTNER_NAME])
        .await
}

async fn serve_locations(partner: &FakePartner, locations: Value) {
    partner
        .api
        .answer_get("/locations", create_envelope(locations))
        .await;
}

/// Serves the location `L1` on a first page that links to `next_url`.
async fn serve_first_page(partner: &FakePartner, next_url: &str) {
    let response = create_envelope(json!([partner.create_location("L1")]))
        .insert_header("Link", format!("<{next_url}>; rel=\"next\""));
    partner.api.answer_get("/locations", response).await;
}

async fn serve_second_page(partner: &FakePartner) {
    partner
        .api
        .answer_get(
            "/page-2",
            create_envelope(json!([partner.create_location("L2")])),
        )
        .await;
}

async fn fail_version_requests(partner: &FakePartner) {
    partner
        .api
        .answer_get("/versions", ResponseTemplate::new(503))
        .await;
}

async fn poll_after_minutes(server: &TestServer, minutes: i64) {
    server.advance_clock(TimeDelta::minutes(minutes));
    poll_due_partners(server.state.clone()).await.unwrap();
}

#[tokio::test]
async fn pulled_location_has_the_price_of_the_pulled_tariff() {
    let (server, partner) = start_with_partner().await;
    partner
        .api
        .answer_get(
            "/tariffs",
            create_envelope(json!([partner.create_tariff(0.4)])),
        )
        .await;
    serve_locations(&partner, json!([partner.create_location("L1")])).await;

    run_pull(&server).await.unwrap();

    assert_eq!(
        get_point(&server, &partner).await["connectors"][0]["pricePerKwh"],
        0.5
    );
}

#[tokio::test]
async fn pull_follows_the_link_header() {
    let (server, partner) = start_with_partner().await;
    serve_first_page(&partner, "/page-2").await;
    serve_second_page(&partner).await;

    run_pull(&server).await.unwrap();

    assert_eq!(get_station(&server, &partner, "L2").await.status, 200);
}

#[tokio::test]
async fn pull_does_not_follow_a_link_to_another_origin() {
    let (server, partner) = start_with_partner().await;
    let other_api = PartnerApi::start("OTH").await;
    serve_first_page(&partner, &format!("{}/locations", other_api.mock.uri())).await;

    let error = run_pull(&server).await.unwrap_err();

    assert!(error.to_string().contains("unusable next page"), "{error}");
    assert_eq!(other_api.list_requests("/locations").await.len(), 0);
}

#[tokio::test]
async fn interrupted_pull_resumes_at_the_failed_page() {
    let (server, partner) = start_with_partner().await;
    serve_first_page(&partner, "/page-2").await;
    run_pull(&server).await.unwrap_err();
    serve_second_page(&partner).await;

    run_pull(&server).await.unwrap();

    assert_eq!(partner.api.list_requests("/locations").await.len(), 1);
    assert_eq!(get_station(&server, &partner, "L1").await.status, 200);
    assert_eq!(get_station(&server, &partner, "L2").await.status, 200);
}

#[tokio::test]
async fn invalid_objects_do_not_discard_their_page() {
    let (server, partner) = start_with_partner().await;
    let mut with_nul = partner.create_location("L2");
    with_nul["evses"][0]["connectors"][0]["tariff_ids"] = json!(["\0"]);
    serve_locations(
        &partner,
        json!([7, { "id": "L3" }, with_nul, partner.create_location("L1")]),
    )
    .await;

    run_pull(&server).await.unwrap();

    assert_eq!(get_station(&server, &partner, "L1").await.status, 200);
}

#[tokio::test]
async fn pull_skips_the_locations_of_undeclared_parties() {
    let (server, partner) = start_with_partner().await;
    let mut location = partner.create_location("L1");
    location["party_id"] = json!("OTH");
    serve_locations(&partner, json!([location])).await;

    run_pull(&server).await.unwrap();

    let count: i64 = sqlx::query_scalar("SELECT count(*) FROM stations")
        .fetch_one(&server.state.pool)
        .await
        .unwrap();
    assert_eq!(count, 0);
}

#[tokio::test]
async fn complete_pull_removes_a_location_that_is_no_longer_listed() {
    let (server, partner) = start_with_partner().await;
    partner.push_station().await;
    server.advance_clock(TimeDelta::seconds(1));

    run_pull(&server).await.unwrap();

    assert_eq!(get_station(&server, &partner, "L1").await.status, 404);
}

#[tokio::test]
async fn failed_pull_removes_nothing() {
    let (server, partner) = start_with_partner().await;
    partner.push_station().await;
    let error = json!({ "status_code": 3000, "timestamp": server.state.clock.now() });
    partner
        .api
        .answer_get(
            "/locations",
            ResponseTemplate::new(200).set_body_json(error),
        )
        .await;

    run_pull(&server).await.unwrap_err();

    assert_eq!(get_station(&server, &partner, "L1").await.status, 200);
}

#[tokio::test]
async fn new_partner_is_pulled_in_the_background() {
    let (server, partner) = start_with_partner().await;
    serve_locations(&partner, json!([partner.create_location("L1")])).await;

    pull_due_partners(server.state.clone()).await.unwrap();

    assert_eq!(get_station(&server, &partner, "L1").await.status, 200);
}

#[tokio::test]
async fn one_failed_contact_keeps_the_statuses() {
    let (server, partner) = start_with_partner().await;
    partner.push_station().await;
    fail_version_requests(&partner).await;

    poll_after_minutes(&server, 1).await;

    assert_eq!(get_point(&server, &partner).await["status"], "available");
}

#[tokio::test]
async fn lost_partner_makes_its_points_unknown() {
    let (server, partner) = start_with_partner().await;
    partner.push_station().await;
    fail_version_requests(&partner).await;

    poll_after_minutes(&server, 5).await;

    assert_eq!(get_point(&server, &partner).await["status"], "unknown");
}

#[tokio::test]
async fn contact_after_a_lost_connection_restores_the_statuses() {
    let (server, partner) = start_with_partner().await;
    let locations = json!([partner.create_location("L1")]);
    serve_locations(&partner, locations.clone()).await;
    run_pull(&server).await.unwrap();
    fail_version_requests(&partner).await;
    poll_after_minutes(&server, 5).await;
    partner.api.restore_defaults().await;
    serve_locations(&partner, locations).await;

    poll_after_minutes(&server, 1).await;
    pull_due_partners(server.state.clone()).await.unwrap();

    assert_eq!(get_point(&server, &partner).await["status"], "available");
}

#[tokio::test]
async fn contact_after_a_lost_connection_restarts_an_interrupted_pull() {
    let (server, partner) = start_with_partner().await;
    serve_first_page(&partner, "/page-2").await;
    run_pull(&server).await.unwrap_err();
    fail_version_requests(&partner).await;
    poll_after_minutes(&server, 5).await;
    partner.api.restore_defaults().await;
    serve_first_page(&partner, "/page-2").await;
    serve_second_page(&partner).await;

    poll_after_minutes(&server, 1).await;
    pull_due_partners(server.state.clone()).await.unwrap();

    assert_eq!(get_point(&server, &partner).await["status"], "available");
}
