use serde_json::json;

use super::fixtures::*;
use crate::vehicles::fixtures::create_vehicle;

#[tokio::test]
async fn a_saved_route_reopens_with_its_stops_after_a_better_station_appears() {
    let server = start_server().await;
    let user = server.create_user().await;
    let saved_station = create_station(200.0, 50.0).insert(&server).await;
    user.post("/saved-routes", create_request(400.0, json!({})))
        .await
        .expect_success();
    create_station(205.0, 150.0).insert(&server).await;

    let routes = user.get("/saved-routes").await.expect_success();
    let plan = user
        .post("/routes", routes[0]["request"].clone())
        .await
        .expect_success();

    assert_eq!(list_stop_ids(&plan), [saved_station.id]);
}

#[tokio::test]
async fn a_saved_route_outlives_its_vehicle() {
    let server = start_server().await;
    let user = server.create_user().await;
    let vehicle_id = create_vehicle(&user).await;
    let request = create_request(100.0, json!({ "vehicle": null, "vehicleId": vehicle_id }));
    user.post("/saved-routes", request).await.expect_success();
    user.delete(&format!("/vehicles/{vehicle_id}"))
        .await
        .expect_success();

    let routes = user.get("/saved-routes").await.expect_success();
    let plan = user
        .post("/routes", routes[0]["request"].clone())
        .await
        .expect_success();

    assert_near(&plan["arrivalSocPct"], 50.0);
}

#[tokio::test]
async fn deletes_a_saved_route() {
    let server = start_server().await;
    let user = server.create_user().await;
    let route = user
        .post("/saved-routes", create_request(100.0, json!({})))
        .await
        .expect_success();

    user.delete(&format!("/saved-routes/{}", route["id"].as_str().unwrap()))
        .await
        .expect_success();

    assert_eq!(user.get("/saved-routes").await.body, json!([]));
}

#[tokio::test]
async fn another_user_cannot_read_or_delete_a_saved_route() {
    let server = start_server().await;
    let (owner, other_user) = (server.create_user().await, server.create_user().await);
    let route = owner
        .post("/saved-routes", create_request(100.0, json!({})))
        .await
        .expect_success();
    let path = format!("/saved-routes/{}", route["id"].as_str().unwrap());

    assert_eq!(other_user.get("/saved-routes").await.body, json!([]));
    other_user
        .delete(&path)
        .await
        .assert_error(404, "saved_route_not_found");
}

#[tokio::test]
async fn a_guest_cannot_save_a_route() {
    let server = start_server().await;

    let response = server
        .guest()
        .post("/saved-routes", create_request(100.0, json!({})))
        .await;

    assert_eq!(response.status, 401);
}
