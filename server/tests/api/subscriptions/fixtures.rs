use serde_json::{Value, json};

use crate::harness::{TestResponse, TestServer, TestUser};

/// Offers a plan with a 20% discount for EUR 4.99 a month on the network named `network`.
pub async fn create_plan(server: &TestServer, network: &str) -> Value {
    let arguments = [
        "plans",
        "set",
        "Plus",
        "--network",
        network,
        "--discount-pct=20",
        "--monthly-eur=4.99",
    ];
    server.run_command(&arguments).await.unwrap();
    server
        .guest()
        .get("/subscription-plans")
        .await
        .expect_success()[0]
        .clone()
}

pub async fn subscribe(user: &TestUser, plan: &Value) -> TestResponse {
    user.post("/subscriptions", json!({ "planId": plan["id"] }))
        .await
}
