use ohmward_server::stations::CurrentType;
use ohmward_server::vehicles::get_default_charging_profile;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{create_vehicle, create_vehicle_request, import_model};
use crate::harness::{TestClient, TestServer};

async fn list_default_ids(user: &TestClient) -> Vec<Value> {
    let vehicles = user.get("/vehicles").await.expect_success();
    let defaults = vehicles
        .as_array()
        .unwrap()
        .iter()
        .filter(|vehicle| vehicle["isDefault"] == true);
    defaults.map(|vehicle| vehicle["id"].clone()).collect()
}

#[tokio::test]
async fn the_first_vehicle_is_the_default() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let first_id = create_vehicle(&user).await;
    create_vehicle(&user).await;

    assert_eq!(list_default_ids(&user).await, [first_id]);
}

#[tokio::test]
async fn concurrent_additions_give_one_default() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    futures::future::join_all((0..4).map(|_| create_vehicle(&user))).await;

    assert_eq!(list_default_ids(&user).await.len(), 1);
}

#[tokio::test]
async fn changes_the_default() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    create_vehicle(&user).await;
    let second_id = create_vehicle(&user).await;

    user.put(&format!("/vehicles/{second_id}/default"), json!({}))
        .await
        .expect_success();

    assert_eq!(list_default_ids(&user).await, [second_id]);
}

#[tokio::test]
async fn deleting_the_default_promotes_another_vehicle() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let first_id = create_vehicle(&user).await;
    let second_id = create_vehicle(&user).await;

    user.delete(&format!("/vehicles/{first_id}"))
        .await
        .expect_success();

    assert_eq!(list_default_ids(&user).await, [second_id]);
}

#[tokio::test]
async fn updates_a_vehicle() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let id = create_vehicle(&user).await;
    let mut request = create_vehicle_request();
    request["batteryKwh"] = json!(77.4);

    user.put(&format!("/vehicles/{id}"), request)
        .await
        .expect_success();

    assert_eq!(user.get("/vehicles").await.body[0]["batteryKwh"], 77.4);
}

#[tokio::test]
async fn another_user_cannot_read_or_change_a_vehicle() {
    let server = TestServer::start().await;
    let (owner, other_user) = (server.create_user().await, server.create_user().await);
    let path = format!("/vehicles/{}", create_vehicle(&owner).await);

    assert_eq!(other_user.get("/vehicles").await.body, json!([]));
    other_user
        .put(&path, create_vehicle_request())
        .await
        .assert_error(404, "vehicle_not_found");
    other_user
        .put(&format!("{path}/default"), json!({}))
        .await
        .assert_error(404, "vehicle_not_found");
    other_user
        .delete(&path)
        .await
        .assert_error(404, "vehicle_not_found");
}

#[tokio::test]
async fn names_each_invalid_field() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let invalid_values = [
        ("model", json!("  ")),
        ("modelId", json!(Uuid::new_v4())),
        ("batteryKwh", json!(0)),
        ("consumptionKwhPer100km", json!(180)),
        ("connectorTypes", json!([])),
        ("maxDcPowerKw", json!(-50)),
    ];

    for (field, value) in invalid_values {
        let mut request = create_vehicle_request();
        request[field] = value;
        user.post("/vehicles", request)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn refuses_more_than_20_vehicles() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    for _ in 0..20 {
        create_vehicle(&user).await;
    }

    user.post("/vehicles", create_vehicle_request())
        .await
        .assert_error(409, "too_many_vehicles");
}

#[tokio::test]
async fn charge_time_follows_the_curve_of_the_catalogue_model() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let mut request = create_vehicle_request();
    request["modelId"] = import_model(&server).await;
    user.post("/vehicles", request).await.expect_success();

    let profile = get_default_charging_profile(&server.state.pool, user.id)
        .await
        .unwrap()
        .unwrap();

    assert_eq!(
        profile
            .estimate_charge_minutes(CurrentType::Dc, 350.0, 10.0, 80.0)
            .round(),
        63.0
    );
}
