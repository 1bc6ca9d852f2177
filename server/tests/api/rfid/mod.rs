pub mod fixtures;

use ohmward_server::rfid;
use serde_json::json;
use uuid::Uuid;

use self::fixtures::{create_active_token, create_order_request, create_shipped_token};
use crate::harness::{TestInbox, TestServer};

const UID: &str = "04A22B9C";

async fn find_token_owner(server: &TestServer) -> Option<Uuid> {
    rfid::find_token_owner(&server.state.pool, UID)
        .await
        .unwrap()
}

#[tokio::test]
async fn order_is_listed_as_ordered_with_a_normalized_postcode() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    user.post("/rfid-orders", create_order_request("3512jc"))
        .await
        .expect_success();

    let order = &user.get("/rfid-orders").await.body[0];
    assert_eq!(order["status"], "ordered");
    assert_eq!(order["address"]["postalCode"], "3512 JC");
}

#[tokio::test]
async fn order_mails_a_confirmation() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    inbox.take_messages(&server).await;

    user.post("/rfid-orders", create_order_request("3512 JC"))
        .await
        .expect_success();

    assert!(inbox.take_messages(&server).await[0].contains("3512 JC Utrecht"));
}

#[tokio::test]
async fn rejects_a_postcode_of_another_country() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let response = user
        .post("/rfid-orders", create_order_request("10115"))
        .await;

    response.assert_invalid_field("address.postalCode");
}

#[tokio::test]
async fn limits_orders_that_await_activation() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let orders = (0..5).map(|_| user.post("/rfid-orders", create_order_request("3512 JC")));
    futures::future::join_all(orders).await;

    assert_eq!(
        user.get("/rfid-orders")
            .await
            .body
            .as_array()
            .unwrap()
            .len(),
        3
    );
}

#[tokio::test]
async fn shipped_token_is_inactive_and_its_number_hidden() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    create_shipped_token(&server, &user, UID).await;

    assert_eq!(find_token_owner(&server).await, None);
    assert_eq!(
        user.get("/rfid-orders").await.body[0]["tokenUid"],
        json!(null)
    );
}

#[tokio::test]
async fn activation_ignores_case_and_separators() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_shipped_token(&server, &user, UID).await;

    user.post(
        &format!("/rfid-orders/{order_id}/activation"),
        json!({ "tokenUid": "04:a2 2b-9c" }),
    )
    .await
    .expect_success();

    assert_eq!(find_token_owner(&server).await, Some(user.id));
}

#[tokio::test]
async fn activation_rejects_a_wrong_number() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_shipped_token(&server, &user, UID).await;

    let response = user
        .post(
            &format!("/rfid-orders/{order_id}/activation"),
            json!({ "tokenUid": "00000000" }),
        )
        .await;

    response.assert_error(422, "wrong_token_number");
}

#[tokio::test]
async fn blocked_token_is_inactive_at_once() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_active_token(&server, &user, UID).await;

    user.post(&format!("/rfid-orders/{order_id}/block"), json!({}))
        .await
        .expect_success();

    assert_eq!(find_token_owner(&server).await, None);
}

#[tokio::test]
async fn delivery_command_updates_the_status() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_shipped_token(&server, &user, UID).await;

    server
        .run_command(&["rfid-orders", "deliver", &order_id])
        .await
        .unwrap();

    assert_eq!(
        user.get("/rfid-orders").await.body[0]["status"],
        "delivered"
    );
}

#[tokio::test]
async fn shipping_again_corrects_a_mistyped_number() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_shipped_token(&server, &user, "04A22B00").await;

    let arguments = ["rfid-orders", "ship", &order_id, "--uid", UID];
    server.run_command(&arguments).await.unwrap();

    let path = format!("/rfid-orders/{order_id}/activation");
    user.post(&path, json!({ "tokenUid": UID })).await;
    assert_eq!(find_token_owner(&server).await, Some(user.id));
}

#[tokio::test]
async fn shipping_again_cannot_change_an_activated_token() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let order_id = create_active_token(&server, &user, UID).await;

    let arguments = ["rfid-orders", "ship", &order_id, "--uid", "04A22B00"];
    server.run_command(&arguments).await.unwrap_err();

    assert_eq!(find_token_owner(&server).await, Some(user.id));
}
