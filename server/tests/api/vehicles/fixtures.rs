use serde_json::{Value, json};
use tempfile::NamedTempFile;

use crate::harness::{TestClient, TestServer};

/// A car with 60 kWh that uses 18 kWh/100 km, which is 0.3 percent a kilometre.
pub fn create_vehicle_request() -> Value {
    json!({
        "model": "Family car",
        "batteryKwh": 60,
        "consumptionKwhPer100km": 18,
        "connectorTypes": ["Type2", "CCS"],
    })
}

/// Returns the id of the new vehicle.
pub async fn create_vehicle(user: &TestClient) -> String {
    let vehicle = user
        .post("/vehicles", create_vehicle_request())
        .await
        .expect_success();
    vehicle["id"].as_str().unwrap().to_owned()
}

/// An Open EV Data record of a car that charges at a constant 40 kW on DC.
pub fn create_model_record(brand: &str, model: &str) -> Value {
    json!({
        "id": format!("{brand} {model}"),
        "brand": brand,
        "model": model,
        "variant": "",
        "vehicle_type": "car",
        "release_year": 2023,
        "usable_battery_size": 60,
        "energy_consumption": { "average_consumption": 18 },
        "ac_charger": { "ports": ["type2"], "max_power": 11 },
        "dc_charger": {
            "ports": ["ccs", "tesla_ccs"],
            "max_power": 40,
            "charging_curve": [{ "percentage": 0, "power": 40 }, { "percentage": 100, "power": 40 }],
        },
    })
}

pub async fn import_models(server: &TestServer, records: &[Value]) {
    let file = NamedTempFile::new().unwrap();
    serde_json::to_writer(&file, &json!({ "data": records })).unwrap();
    server
        .run_command(&["import", "vehicles", file.path().to_str().unwrap()])
        .await
        .unwrap();
}

/// Imports the car of `create_model_record` and returns its id in the catalogue.
pub async fn import_model(server: &TestServer) -> Value {
    import_models(server, &[create_model_record("Kia", "Soul")]).await;
    server.guest().get("/vehicle-models").await.expect_success()[0]["id"].clone()
}
