use chrono::TimeDelta;
use ohmward_server::stations::{PointStatus, SourceKind};
use serde_json::{Value, json};

use super::scenario::Scenario;
use crate::stations::fixtures::{InsertedStation, StationFixture};

async fn watch_station(scenario: &Scenario, station: &InsertedStation, request: Value) {
    scenario
        .user
        .put(&format!("/alerts/watches/{}", station.id), request)
        .await
        .expect_success();
}

/// Radius alerts are off, and the station is far away.
async fn start_with_watch(request: Value) -> (Scenario, InsertedStation) {
    let scenario = Scenario::start().await;
    let station = scenario.insert_occupied_station(50.0).await;
    watch_station(&scenario, &station, request).await;
    (scenario, station)
}

#[tokio::test]
async fn alerts_once_and_ends() {
    let (scenario, station) = start_with_watch(json!({})).await;

    scenario.free_point(&station, 0).await;
    scenario.free_point(&station, 1).await;

    assert_eq!(
        scenario.list_notified_station_ids().await,
        [json!(station.id)]
    );
    assert_eq!(
        scenario.user.get("/alerts/watches").await.expect_success(),
        json!([])
    );
}

#[tokio::test]
async fn alerts_for_point_that_returns_from_unknown() {
    let (scenario, station) = start_with_watch(json!({})).await;

    scenario
        .free_point_from(PointStatus::Unknown, &station, 0)
        .await;

    assert_eq!(scenario.count_notifications().await, 1);
}

#[tokio::test]
async fn expires_after_two_hours() {
    let (scenario, station) = start_with_watch(json!({})).await;

    scenario.server.advance_clock(TimeDelta::hours(2));
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn continues_after_point_with_other_connector() {
    let (scenario, station) = start_with_watch(json!({ "connectorTypes": ["CCS"] })).await;

    scenario.free_point(&station, 1).await;

    let watches = scenario.user.get("/alerts/watches").await.expect_success();
    assert_eq!(watches[0]["stationId"], json!(station.id));
}

#[tokio::test]
async fn sends_nothing_after_cancellation() {
    let (scenario, station) = start_with_watch(json!({})).await;

    scenario
        .user
        .delete(&format!("/alerts/watches/{}", station.id))
        .await
        .expect_success();
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn other_user_neither_sees_nor_cancels_watch() {
    let (scenario, station) = start_with_watch(json!({})).await;
    let other_user = scenario.server.create_user().await;

    assert_eq!(
        other_user.get("/alerts/watches").await.expect_success(),
        json!([])
    );
    other_user
        .delete(&format!("/alerts/watches/{}", station.id))
        .await
        .expect_success();
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 1);
}

#[tokio::test]
async fn watched_station_within_radius_alerts_once() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;
    watch_station(&scenario, &station, json!({})).await;

    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 1);
}

#[tokio::test]
async fn alerts_although_station_had_radius_alert_this_hour() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;
    scenario.free_point(&station, 0).await;

    watch_station(&scenario, &station, json!({})).await;
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 2);
}

/// Watches a register's station, which is then merged into a live one. Returns the live one.
async fn start_with_merged_watch() -> (Scenario, InsertedStation) {
    let scenario = Scenario::start().await;
    let fixture = StationFixture::new(53.0, 6.0);
    let register_fixture = fixture.clone().with_source_kind(SourceKind::Register);
    let watched_station = register_fixture.insert(&scenario.server).await;
    watch_station(&scenario, &watched_station, json!({})).await;
    let live_station = fixture.insert(&scenario.server).await;
    (scenario, live_station)
}

#[tokio::test]
async fn follows_a_merged_station() {
    let (scenario, live_station) = start_with_merged_watch().await;

    scenario.free_point(&live_station, 0).await;

    assert_eq!(
        scenario.list_notified_station_ids().await,
        [json!(live_station.id)]
    );
}

#[tokio::test]
async fn is_cancelled_by_the_id_after_a_merge() {
    let (scenario, live_station) = start_with_merged_watch().await;

    let path = format!("/alerts/watches/{}", live_station.id);
    scenario.user.delete(&path).await.expect_success();

    assert_eq!(
        scenario.user.get("/alerts/watches").await.expect_success(),
        json!([])
    );
}
