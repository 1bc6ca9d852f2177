//! Builds a request for each operation of the OpenAPI document, aimed at one account's resources.

use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::{TestClient, TestResponse};
use crate::personal_data::fixtures::PopulatedAccount;
use crate::stations::EUROPE;

pub struct Operation {
    pub name: String,
    pub requires_token: bool,
    /// Whether the path names a resource of the account.
    pub has_private_path: bool,
    method: Method,
    path: String,
    body: Option<Value>,
}

impl Operation {
    pub async fn send_request(&self, client: &TestClient) -> TestResponse {
        let request = client.build_request(self.method.clone(), &self.path);
        TestResponse::receive(match &self.body {
            Some(body) => request.json(body),
            None => request,
        })
        .await
    }
}

pub fn list_operations(account: &PopulatedAccount) -> Vec<Operation> {
    let document = serde_json::to_value(ohmward_server::router::create_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        let collection = path.split('/').nth(1).unwrap();
        for (method, operation) in item.as_object().unwrap() {
            let body_schema = operation.pointer("/requestBody/content/application~1json/schema");
            operations.push(Operation {
                name: format!("{method} {path}"),
                requires_token: operation["security"] == json!([{ "bearer": [] }]),
                has_private_path: path.contains('{')
                    && account.private_ids.contains_key(collection),
                method: method.to_uppercase().parse().unwrap(),
                path: fill_path(path, collection, account) + &create_query(operation),
                body: body_schema.map(|schema| create_value(&document, schema, account)),
            });
        }
    }
    operations
}

fn fill_path(path: &str, collection: &str, account: &PopulatedAccount) -> String {
    let segments = path
        .split('/')
        .map(|segment| match (segment.starts_with('{'), collection) {
            (false, _) => segment.to_owned(),
            (true, "alerts" | "favourites" | "stations" | "venues") => {
                account.charging.station.id.to_string()
            }
            (true, "connectors") => account.charging.station.connector_ids[0].to_string(),
            (true, _) => account
                .private_ids
                .get(collection)
                .unwrap_or_else(|| panic!("PopulatedAccount has no resource for {path}"))
                .clone(),
        });
    segments.collect::<Vec<_>>().join("/")
}

/// Returns a query string with the required parameters, around the account's station.
fn create_query(operation: &Value) -> String {
    let parameters = operation["parameters"].as_array().into_iter().flatten();
    let pairs: Vec<_> = parameters
        .filter(|parameter| parameter["in"] == "query" && parameter["required"] == true)
        .map(|parameter| {
            let name = parameter["name"].as_str().unwrap();
            let value = match name {
                "bbox" => EUROPE,
                "lat" => "52.09",
                "lon" => "5.12",
                "query" => "test",
                _ => "10",
            };
            format!("{name}={value}")
        })
        .collect();
    format!("?{}", pairs.join("&"))
}

/// Creates a value that satisfies `schema`, with the account's ids in the fields that take one.
fn create_value(document: &Value, schema: &Value, account: &PopulatedAccount) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return create_value(
            document,
            document.pointer(&reference[1..]).unwrap(),
            account,
        );
    }
    if let Some(first_variant) = schema.pointer("/enum/0") {
        return first_variant.clone();
    }
    match (schema["type"].as_str(), schema["format"].as_str()) {
        (Some("object"), _) => create_object(document, schema, account),
        (Some("array"), _) => json!([create_value(document, &schema["items"], account)]),
        (Some("string"), Some("email")) => json!("other@example.com"),
        (Some("string"), _) => {
            json!("a".repeat(schema["minLength"].as_u64().unwrap_or(1) as usize))
        }
        (Some("number" | "integer"), _) => schema.get("minimum").cloned().unwrap_or(json!(1)),
        (Some("boolean"), _) => json!(true),
        _ => Value::Null,
    }
}

fn create_object(document: &Value, schema: &Value, account: &PopulatedAccount) -> Value {
    let is_required = |name: &str| {
        schema["required"]
            .as_array()
            .is_some_and(|names| names.contains(&json!(name)))
    };
    let properties = schema["properties"].as_object().into_iter().flatten();
    properties
        .filter_map(|(name, property)| {
            let value = match name.as_str() {
                "connectorId" => json!(account.charging.station.connector_ids[0]),
                "paymentMethodId" => json!(account.private_ids["payment-methods"]),
                "planId" => json!(account.plan_id),
                "vehicleId" => json!(account.private_ids["vehicles"]),
                _ if is_required(name) => create_value(document, property, account),
                _ => return None,
            };
            Some((name.clone(), value))
        })
        .collect()
}
