use serde_json::{Value, json};

use crate::harness::{TestServer, TestUser};

pub fn create_order_request(postal_code: &str) -> Value {
    json!({
        "format": "minicard",
        "address": { "name": "Driver", "street": "Domplein 1", "postalCode": postal_code, "city": "Utrecht", "country": "NL" },
    })
}

/// Orders a token, ships it with `uid`, and returns the order's id.
pub async fn create_shipped_token(server: &TestServer, user: &TestUser, uid: &str) -> String {
    let order = user
        .post("/rfid-orders", create_order_request("3512 JC"))
        .await
        .expect_success();
    let order_id = order["id"].as_str().unwrap();
    server
        .run_command(&["rfid-orders", "ship", order_id, "--uid", uid])
        .await
        .unwrap();
    order_id.to_owned()
}

/// Gives `user` an activated token with `uid`, and returns the order's id.
pub async fn create_active_token(server: &TestServer, user: &TestUser, uid: &str) -> String {
    let order_id = create_shipped_token(server, user, uid).await;
    user.post(
        &format!("/rfid-orders/{order_id}/activation"),
        json!({ "tokenUid": uid }),
    )
    .await
    .expect_success();
    order_id
}
