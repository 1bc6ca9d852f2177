use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::harness::TestServer;
use crate::vehicles::fixtures::create_vehicle;

#[tokio::test]
async fn names_the_stations_at_both_ends_of_a_gap() {
    let server = start_server().await;
    create_station(200.0, 150.0)
        .with_name("Before")
        .insert(&server)
        .await;
    create_station(550.0, 150.0)
        .with_name("After")
        .insert(&server)
        .await;

    let response = request_plan(&server, 700.0, json!({})).await;

    response.assert_error(422, "no_feasible_plan");
    let gap = &response.body["gap"];
    assert_eq!(
        (&gap["fromStation"]["name"], &gap["toStation"]["name"]),
        (&json!("Before"), &json!("After"))
    );
    assert_near(&gap["lengthKm"], 350.0);
    assert_eq!(gap["requiredStartSocPct"], json!(null));
}

#[tokio::test]
async fn names_the_start_charge_that_bridges_a_gap() {
    let server = start_server().await;
    create_station(255.0, 150.0).insert(&server).await;

    let response = request_plan(&server, 400.0, json!({})).await;

    assert_eq!(response.body["gap"]["requiredStartSocPct"], 87);
}

#[tokio::test]
async fn refuses_chosen_stops_that_leave_a_leg_out_of_range() {
    let server = start_server().await;
    create_station(200.0, 150.0).insert(&server).await;
    let too_far = create_station(260.0, 150.0).insert(&server).await;

    let response = request_plan(
        &server,
        400.0,
        json!({ "chosenStops": [{ "stationId": too_far.id }] }),
    )
    .await;

    response.assert_error(422, "chosen_stops_unusable");
}

#[tokio::test]
async fn names_each_invalid_field() {
    let server = start_server().await;
    let create_vehicle = |battery_kwh: f64, model_id: Option<Uuid>| json!({ "batteryKwh": battery_kwh, "consumptionKwhPer100km": 18, "connectorTypes": ["CCS"], "modelId": model_id });
    let cases = [
        ("startSocPct", json!({ "startSocPct": 0 })),
        ("startSocPct", json!({ "startSocPct": 101 })),
        ("minArrivalSocPct", json!({ "minArrivalSocPct": -1 })),
        (
            "extraConsumptionPct",
            json!({ "extraConsumptionPct": 1e300 }),
        ),
        ("objective", json!({ "objective": "scenic" })),
        ("origin.lat", json!({ "origin": { "lat": 91, "lon": 0 } })),
        (
            "waypoints",
            json!({ "waypoints": vec![create_place(1.0, 0.0); 9] }),
        ),
        ("vehicle", json!({ "vehicle": null })),
        (
            "vehicle.batteryKwh",
            json!({ "vehicle": create_vehicle(0.0, None) }),
        ),
        (
            "vehicle.modelId",
            json!({ "vehicle": create_vehicle(60.0, Some(Uuid::new_v4())) }),
        ),
        (
            "chosenStops",
            json!({ "chosenStops": [{ "stationId": Uuid::new_v4(), "sectionIndex": 7 }] }),
        ),
    ];

    for (field, overrides) in cases {
        request_plan(&server, 100.0, overrides)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn names_a_place_that_is_far_from_every_road() {
    let server = start_server().await;

    let response = request_plan(
        &server,
        100.0,
        json!({ "waypoints": [create_place(50.0, 40.0)] }),
    )
    .await;

    response.assert_error(422, "no_road_nearby");
    response.assert_invalid_field("waypoints[0]");
}

#[tokio::test]
async fn the_vehicle_of_another_user_is_unknown() {
    let server = start_server().await;
    let (owner, other_user) = (server.create_user().await, server.create_user().await);
    let request = create_request(
        100.0,
        json!({ "vehicle": null, "vehicleId": create_vehicle(&owner).await }),
    );

    other_user
        .post("/routes", request.clone())
        .await
        .assert_error(404, "vehicle_not_found");
    server
        .guest()
        .post("/routes", request)
        .await
        .assert_error(404, "vehicle_not_found");
}

#[tokio::test]
async fn answers_503_without_a_road_graph() {
    let server = TestServer::start().await;

    request_plan(&server, 100.0, json!({}))
        .await
        .assert_error(503, "road_graph_unavailable");
}
