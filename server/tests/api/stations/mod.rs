mod car_readings;
mod detail;
mod driver;
pub mod fixtures;
mod live;
mod lookup;
mod merging;
mod nearby;
mod price_lists;
mod start_success;
mod status;
mod viewport;

use serde_json::Value;
use uuid::Uuid;

use crate::harness::{TestResponse, TestServer};

pub const EUROPE: &str = "-32,27,45,81";

/// Sends a guest's GET request with URL-encoded `parameters`.
pub async fn get_with_query(
    server: &TestServer,
    path: &str,
    parameters: &[(&str, &str)],
) -> TestResponse {
    let query = url::form_urlencoded::Serializer::new(String::new())
        .extend_pairs(parameters)
        .finish();
    server.guest().get(&format!("{path}?{query}")).await
}

/// Returns the pins of all of Europe.
pub async fn list_pins(server: &TestServer, filters: Value) -> Vec<Value> {
    let response = get_with_query(
        server,
        "/stations",
        &[("bbox", EUROPE), ("filters", &filters.to_string())],
    )
    .await;
    response.expect_success()["stations"]
        .as_array()
        .unwrap()
        .clone()
}

pub async fn get_detail(server: &TestServer, id: Uuid) -> Value {
    server
        .guest()
        .get(&format!("/stations/{id}"))
        .await
        .expect_success()
}

/// Returns one field of each item of a JSON array.
pub fn collect_field<'a>(items: impl IntoIterator<Item = &'a Value>, field: &str) -> Value {
    items.into_iter().map(|item| item[field].clone()).collect()
}
