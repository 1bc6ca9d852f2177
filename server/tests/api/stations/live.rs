use ohmward_server::stations::PointStatus::{Available, Occupied};
use ohmward_server::stations::{StatusUpdate, update_statuses};
use serde_json::{Value, json};

use super::collect_field;
use super::fixtures::StationFixture;
use crate::harness::{TestServer, TestSocket, wait_until};

const UTRECHT: &str = "5.0,52.0,5.2,52.2";

async fn watch(server: &TestServer, request: Value) -> TestSocket {
    let mut socket = TestSocket::connect(server, "/stations", json!({}))
        .await
        .unwrap();
    assert_eq!(
        socket.emit_with_ack("watch", request).await,
        json!({ "error": null })
    );
    socket
}

#[tokio::test]
async fn sends_changed_pins_of_the_watched_area_only() {
    let server = TestServer::start().await;
    let outside = StationFixture::new(53.2, 6.5).insert(&server).await;
    let inside = StationFixture::new(52.09, 5.12).insert(&server).await;
    let mut socket = watch(&server, json!({ "bbox": UTRECHT })).await;

    outside.set_status(&server, 0, Occupied).await;
    inside.set_status(&server, 0, Occupied).await;

    let changes = socket.receive_event("changes").await;
    let pins = changes["pins"].as_array().unwrap();
    assert_eq!(
        [collect_field(pins, "id"), collect_field(pins, "status")],
        [json!([inside.id]), json!(["occupied"])]
    );
}

#[tokio::test]
async fn ignores_a_watch_with_a_lower_sequence() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let mut socket = watch(&server, json!({ "bbox": UTRECHT, "sequence": 2 })).await;

    socket
        .emit_with_ack("watch", json!({ "sequence": 1 }))
        .await;

    station.set_status(&server, 0, Occupied).await;
    let changes = socket.receive_event("changes").await;
    assert_eq!(changes["pins"][0]["id"], json!(station.id));
}

#[tokio::test]
async fn removes_a_pin_that_no_longer_matches_the_filters() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let mut socket = watch(
        &server,
        json!({ "bbox": UTRECHT, "filters": { "availableOnly": true } }),
    )
    .await;

    station.set_status(&server, 0, Occupied).await;

    assert_eq!(
        socket.receive_event("changes").await["removedPinIds"],
        json!([station.id])
    );
}

#[tokio::test]
async fn sends_changes_of_a_watched_station_outside_the_area() {
    let server = TestServer::start().await;
    let station = StationFixture::new(53.2, 6.5).insert(&server).await;
    let mut socket = watch(
        &server,
        json!({ "bbox": UTRECHT, "stationIds": [station.id] }),
    )
    .await;

    station.set_status(&server, 0, Occupied).await;

    assert_eq!(
        socket.receive_event("changes").await["stations"][0]["status"],
        "occupied"
    );
}

#[tokio::test]
async fn loses_nothing_of_a_burst_larger_than_the_socket_buffer() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let mut socket = watch(&server, json!({ "bbox": UTRECHT })).await;
    let now = server.state.clock.now();
    let statuses = [Occupied, Available].repeat(100);
    let updates: Vec<StatusUpdate> = statuses
        .iter()
        .map(|&status| StatusUpdate {
            point_id: station.point_ids[0],
            status,
            updated_at: now,
        })
        .collect();

    update_statuses(
        &mut server.state.pool.acquire().await.unwrap(),
        &updates,
        now,
    )
    .await
    .unwrap();

    let mut received = Vec::new();
    while received.len() < statuses.len() {
        received.extend(
            socket.receive_event("changes").await["points"]
                .as_array()
                .unwrap()
                .clone(),
        );
    }
    assert_eq!(collect_field(&received, "status"), json!(statuses));
}

#[tokio::test]
async fn asks_for_a_refetch_when_a_station_is_added_to_the_area() {
    let server = TestServer::start().await;
    let mut socket = watch(&server, json!({ "bbox": UTRECHT })).await;

    StationFixture::new(52.09, 5.12).insert(&server).await;

    assert_eq!(socket.receive_event("refetch").await, Value::Null);
}

#[tokio::test]
async fn answers_an_invalid_watch_with_the_field() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server, "/stations", json!({}))
        .await
        .unwrap();

    let reply = socket
        .emit_with_ack("watch", json!({ "bbox": "1,2" }))
        .await;

    assert!(
        reply["error"].as_str().unwrap().starts_with("bbox:"),
        "{reply}"
    );
}

#[tokio::test]
async fn makes_a_client_with_a_full_buffer_refetch() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12).insert(&server).await;
    let mut slow_socket = watch(&server, json!({ "bbox": UTRECHT })).await;
    let namespace = server.state.io.of("/stations").unwrap();
    let server_socket = namespace.sockets().remove(0);
    let mut fast_socket = watch(&server, json!({ "bbox": UTRECHT })).await;
    let padding = "x".repeat(100_000);
    // The buffer stays full only once the TCP connection takes no more.
    wait_until("the socket's buffer stays full", async || {
        let mut sent_count = 0;
        while server_socket.emit("padding", &padding).is_ok() {
            sent_count += 1;
        }
        sent_count == 0
    })
    .await;

    station.set_status(&server, 0, Occupied).await;
    fast_socket.receive_event("changes").await;

    assert_eq!(slow_socket.receive_event("refetch").await, Value::Null);
}

#[tokio::test]
async fn every_client_of_a_changed_area_is_told_to_refetch() {
    let server = TestServer::start().await;
    let mut sockets = Vec::new();
    for _ in 0..3 {
        sockets.push(watch(&server, json!({ "bbox": UTRECHT })).await);
    }

    StationFixture::new(52.09, 5.12).insert(&server).await;

    for socket in &mut sockets {
        assert_eq!(socket.receive_event("refetch").await, Value::Null);
    }
}

#[tokio::test]
async fn refuses_a_flood_of_watch_events() {
    let server = TestServer::start().await;
    let mut socket = watch(&server, json!({})).await;

    let mut error_count = 0;
    for _ in 0..1000 {
        let reply = socket.emit_with_ack("watch", json!({})).await;
        error_count += usize::from(!reply["error"].is_null());
    }

    assert!((1..=401).contains(&error_count), "{error_count}");
}
