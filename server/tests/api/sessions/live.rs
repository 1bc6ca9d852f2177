use rust_decimal::dec;
use serde_json::{Value, json};

use super::fixtures::ChargingFixture;
use crate::harness::{TestServer, TestSocket, TestUser, wait_until};

async fn connect_socket(server: &TestServer, user: &TestUser) -> TestSocket {
    TestSocket::connect(server, "/sessions", json!({ "token": user.token }))
        .await
        .unwrap()
}

async fn receive_session_where(
    socket: &mut TestSocket,
    predicate: impl Fn(&Value) -> bool,
) -> Value {
    loop {
        let session = socket.receive_event("session").await;
        if predicate(&session) {
            return session;
        }
    }
}

#[tokio::test]
async fn refuses_an_invalid_token() {
    let server = TestServer::start().await;

    let result = TestSocket::connect(&server, "/sessions", json!({ "token": "invalid" })).await;

    assert!(result.is_err_and(|packet| packet.contains("unauthenticated")));
}

#[tokio::test]
async fn sends_meter_values_to_a_socket_on_another_instance() {
    let fixture = ChargingFixture::start().await;
    let other_server = fixture.server.start_other_instance(|_| {}).await;
    let mut socket = connect_socket(&other_server, &fixture.user).await;

    fixture
        .start_charging()
        .await
        .report_reading(10, dec!(16), None)
        .await;

    let session = receive_session_where(&mut socket, |session| session["kwh"] != 0.0).await;
    assert_eq!(session["costEur"], 8.0);
}

#[tokio::test]
async fn sends_the_outcome_of_the_capture() {
    let fixture = ChargingFixture::start().await;
    let mut socket = connect_socket(&fixture.server, &fixture.user).await;

    fixture.complete_session(dec!(20)).await;

    let session = receive_session_where(&mut socket, |session| {
        session["payment"]["status"] == "paid"
    })
    .await;
    assert_eq!(session["payment"]["releasedEur"], 40.0);
}

#[tokio::test]
async fn does_not_send_the_sessions_of_other_users() {
    let fixture = ChargingFixture::start().await;
    let other_user = fixture.create_user_with_card().await;
    let mut socket = connect_socket(&fixture.server, &other_user).await;

    fixture.complete_session(dec!(20)).await;
    let body = json!({ "connectorId": fixture.station.connector_ids[0] });
    let own_session = other_user.post("/sessions", body).await.expect_success();

    assert_eq!(
        socket.receive_event("session").await["id"],
        own_session["id"]
    );
}

#[tokio::test]
async fn closes_the_socket_of_a_revoked_token() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.start_charging().await;
    let _socket = connect_socket(&fixture.server, &fixture.user).await;
    fixture
        .user
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    session.report_reading(10, dec!(16), None).await;

    let io = &fixture.server.state.io;
    wait_until("the socket is closed", async || {
        io.of("/sessions").unwrap().sockets().is_empty()
    })
    .await;
}
