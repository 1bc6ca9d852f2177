use chrono::TimeDelta;
use ohmward_server::stations::PointStatus::{self, Available, Occupied, OutOfService};
use ohmward_server::stations::{Source, StatusUpdate, mark_source_unknown, update_statuses};
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{InsertedStation, StationFixture};
use super::{collect_field, get_detail, list_pins};
use crate::harness::{TestServer, wait_until};

fn create_update(
    server: &TestServer,
    station: &InsertedStation,
    status: PointStatus,
    offset: TimeDelta,
) -> StatusUpdate {
    StatusUpdate {
        point_id: station.point_ids[0],
        status,
        updated_at: server.state.clock.now() + offset,
    }
}

async fn apply_updates(server: &TestServer, updates: &[StatusUpdate]) {
    let mut connection = server.state.pool.acquire().await.unwrap();
    update_statuses(&mut connection, updates, server.state.clock.now())
        .await
        .unwrap();
}

async fn mark_own_platform_unknown(server: &TestServer) {
    let mut connection = server.state.pool.acquire().await.unwrap();
    mark_source_unknown(&mut connection, Source::own_platform().id)
        .await
        .unwrap();
}

async fn wait_for_pin_statuses(server: &TestServer, expected: Value) {
    wait_until("the pins have the statuses", async || {
        collect_field(&list_pins(server, json!({})).await, "status") == expected
    })
    .await;
}

#[tokio::test]
async fn ignores_an_update_older_than_the_stored_status() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let newer = create_update(&server, &station, Occupied, TimeDelta::minutes(-1));
    let older = create_update(&server, &station, OutOfService, TimeDelta::minutes(-2));

    apply_updates(&server, &[newer, older]).await;

    assert_eq!(get_detail(&server, station.id).await["status"], "occupied");
}

#[tokio::test]
async fn a_timestamp_in_the_future_does_not_block_later_updates() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    apply_updates(
        &server,
        &[create_update(
            &server,
            &station,
            Occupied,
            TimeDelta::days(1),
        )],
    )
    .await;

    apply_updates(
        &server,
        &[create_update(
            &server,
            &station,
            OutOfService,
            TimeDelta::zero(),
        )],
    )
    .await;

    assert_eq!(
        get_detail(&server, station.id).await["status"],
        "out_of_service"
    );
}

#[tokio::test]
async fn reports_an_unknown_point() {
    let server = TestServer::start().await;
    let update = StatusUpdate {
        point_id: Uuid::new_v4(),
        status: Available,
        updated_at: server.state.clock.now(),
    };

    assert!(!server.state.stations.report_status(update).await.unwrap());
}

#[tokio::test]
async fn a_lost_source_makes_its_points_unknown() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12).insert(&server).await;

    mark_own_platform_unknown(&server).await;

    wait_for_pin_statuses(&server, json!(["unknown"])).await;
}

#[tokio::test]
async fn the_last_status_applies_again_after_a_lost_source_returns() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let update = create_update(&server, &station, Occupied, TimeDelta::hours(-1));
    apply_updates(&server, &[update]).await;
    mark_own_platform_unknown(&server).await;

    apply_updates(&server, &[update]).await;

    assert_eq!(get_detail(&server, station.id).await["status"], "occupied");
}

#[tokio::test]
async fn a_change_reaches_the_index_of_another_instance() {
    let server = TestServer::start().await;
    let other_server = server.start_other_instance(|_| {}).await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;

    station.set_status(&server, 0, Occupied).await;

    wait_for_pin_statuses(&other_server, json!(["occupied"])).await;
}

#[tokio::test]
async fn the_index_is_rebuilt_after_a_lost_database_connection() {
    let server = TestServer::start().await;
    StationFixture::new(52.09, 5.12).insert(&server).await;

    server
        .execute_with_lost_event("UPDATE charge_points SET status = 'occupied'")
        .await;

    wait_for_pin_statuses(&server, json!(["occupied"])).await;
}
