use ohmward_server::stations::{ConnectorType, PointStatus};
use serde_json::json;

use super::fixtures::*;
use crate::harness::TestServer;
use crate::places::fixtures::import_map;
use crate::stations::fixtures::StationFixture;

fn create_single_point(
    north_km: f64,
    connector_type: ConnectorType,
    status: PointStatus,
) -> StationFixture {
    let (lat, lon) = get_position(north_km, 0.0);
    StationFixture::new(lat, lon).with_point(connector_type, 150.0, status)
}

fn create_station_without_plug_type(north_km: f64) -> StationFixture {
    create_station(north_km, 150.0).with(|station| {
        for point in &mut station.points {
            (
                point.connectors[0].connector_type,
                point.connectors[0].current_type,
            ) = (None, None);
        }
    })
}

#[tokio::test]
async fn skips_a_station_whose_plug_does_not_fit() {
    let server = start_server().await;
    create_single_point(200.0, ConnectorType::Chademo, PointStatus::Available)
        .insert(&server)
        .await;
    let fitting = create_station(205.0, 50.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [fitting.id]
    );
}

#[tokio::test]
async fn skips_a_station_whose_fitting_point_is_removed() {
    let server = start_server().await;
    create_single_point(200.0, ConnectorType::Ccs, PointStatus::Available)
        .with_point(ConnectorType::Chademo, 150.0, PointStatus::Available)
        .with(|station| station.points[0].is_listed = false)
        .insert(&server)
        .await;
    let listed = create_station(205.0, 50.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [listed.id]
    );
}

#[tokio::test]
async fn skips_a_station_that_is_out_of_service() {
    let server = start_server().await;
    create_single_point(200.0, ConnectorType::Ccs, PointStatus::OutOfService)
        .insert(&server)
        .await;
    let working = create_station(205.0, 50.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [working.id]
    );
}

#[tokio::test]
async fn skips_a_station_that_is_open_now_but_closed_on_arrival() {
    let server = start_server().await;
    server.set_clock("2027-01-15T21:00:00+01:00".parse().unwrap());
    create_station(200.0, 150.0)
        .with_opening_hours("08:00-22:00")
        .insert(&server)
        .await;
    let open = create_station(205.0, 50.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [open.id]
    );
}

#[tokio::test]
async fn prefers_a_site_with_several_points() {
    let server = start_server().await;
    create_single_point(200.0, ConnectorType::Ccs, PointStatus::Available)
        .insert(&server)
        .await;
    let larger = create_station(205.0, 150.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [larger.id]
    );
}

#[tokio::test]
async fn avoids_a_nearby_station_that_is_fully_occupied() {
    let server = start_server().await;
    let occupied = create_station(20.0, 150.0).insert(&server).await;
    let available = create_station(25.0, 150.0).insert(&server).await;
    for point_index in 0..2 {
        occupied
            .set_status(&server, point_index, PointStatus::Occupied)
            .await;
    }

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 200.0, json!({ "startSocPct": 20 })).await),
        [available.id]
    );
}

#[tokio::test]
async fn prefers_a_slower_confirmed_plug_to_an_unconfirmed_one() {
    let server = start_server().await;
    create_station_without_plug_type(200.0)
        .insert(&server)
        .await;
    let confirmed = create_station(220.0, 50.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [confirmed.id]
    );
}

#[tokio::test]
async fn uses_and_marks_an_unconfirmed_plug_when_there_is_no_other() {
    let server = start_server().await;
    create_station_without_plug_type(200.0)
        .insert(&server)
        .await;

    assert_eq!(
        plan_trip(&server, 400.0, json!({})).await["stops"][0]["isPlugConfirmed"],
        false
    );
}

#[tokio::test]
async fn names_a_backup_that_is_reached_with_3_percent() {
    let server = start_server().await;
    create_station(230.0, 150.0).insert(&server).await;
    let backup = create_station(255.0, 150.0).insert(&server).await;

    let stop = &plan_trip(&server, 400.0, json!({})).await["stops"][0];

    assert_eq!(stop["backup"]["station"]["id"], json!(backup.id));
    assert_near(&stop["backup"]["arrivalSocPct"], 3.5);
}

#[tokio::test]
async fn names_no_backup_that_is_in_reach_only_in_a_straight_line() {
    let server = start_server().await;
    create_station(230.0, 150.0).insert(&server).await;
    create_station_beside(250.0, 8.0, 150.0)
        .insert(&server)
        .await;

    assert_eq!(
        plan_trip(&server, 400.0, json!({})).await["stops"][0]["backup"],
        json!(null)
    );
}

#[tokio::test]
async fn choosing_an_alternative_changes_the_duration_by_the_announced_time() {
    let server = start_server().await;
    create_station(200.0, 150.0).insert(&server).await;
    let slower = create_station(220.0, 50.0).insert(&server).await;
    let plan = plan_trip(&server, 400.0, json!({})).await;
    let alternative = &plan["stops"][0]["alternatives"][0];

    let chosen_stops = json!([{ "stationId": alternative["station"]["id"] }]);
    let changed_plan = plan_trip(&server, 400.0, json!({ "chosenStops": chosen_stops })).await;

    assert_eq!(list_stop_ids(&changed_plan), [slower.id]);
    let expected_min =
        plan["durationMin"].as_f64().unwrap() + alternative["extraMin"].as_f64().unwrap();
    assert_near(&changed_plan["durationMin"], expected_min);
}

#[tokio::test]
async fn the_live_status_of_a_stop_counts_only_points_with_its_plug() {
    let server = start_server().await;
    let station = create_station(200.0, 150.0)
        .with_point(ConnectorType::Type2, 22.0, PointStatus::Available)
        .insert(&server)
        .await;
    station.set_status(&server, 0, PointStatus::Occupied).await;
    let request = json!({ "stops": [{ "stationId": station.id, "connectorType": "CCS" }] });

    let pins = server
        .guest()
        .post("/routes/stop-statuses", request)
        .await
        .expect_success();

    assert_eq!(
        (&pins[0]["availableCount"], &pins[0]["pointCount"]),
        (&json!(1), &json!(2))
    );
}

#[tokio::test]
async fn lists_the_places_near_a_stop_that_are_open_on_arrival() {
    let server = TestServer::start().await;
    server.set_clock("2027-01-15T11:00:00+01:00".parse().unwrap());
    let mut map = create_motorway();
    for (east_km, amenity, hours) in [
        (0.1, "cafe", "08:00-12:00"),
        (-0.1, "restaurant", "12:00-22:00"),
    ] {
        let position = get_position(200.1, east_km);
        map.add_node(
            position,
            &[
                ("amenity", amenity),
                ("name", "Rasthof"),
                ("opening_hours", hours),
            ],
        );
    }
    import_map(&server, &map).await;
    create_station(200.0, 150.0).insert(&server).await;

    let plan = plan_trip(&server, 400.0, json!({})).await;

    assert_eq!(plan["stops"][0]["nearby"], json!(["food"]));
}

#[tokio::test]
async fn finds_the_only_station_of_a_cluster_that_saves_a_second_stop() {
    let server = start_server().await;
    create_station(222.0, 150.0).insert(&server).await;
    let slower = create_station(230.0, 100.0).insert(&server).await;
    create_station(400.0, 150.0).insert(&server).await;

    let plan = plan_trip(&server, 528.0, json!({ "objective": "fewest_stops" })).await;

    assert_eq!(list_stop_ids(&plan), [slower.id]);
}

#[tokio::test]
async fn uses_a_slower_station_beside_one_that_is_closed_on_arrival() {
    let server = start_server().await;
    server.set_clock("2027-01-15T21:00:00+01:00".parse().unwrap());
    create_station(200.0, 150.0)
        .with_opening_hours("08:00-22:00")
        .insert(&server)
        .await;
    let open = create_station(200.5, 50.0)
        .with_opening_hours("08:00-23:30")
        .insert(&server)
        .await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [open.id]
    );
}

#[tokio::test]
async fn uses_the_slower_stations_at_both_edges_of_a_gap() {
    let server = start_server().await;
    create_station(186.0, 150.0).insert(&server).await;
    let before = create_station(200.0, 100.0).insert(&server).await;
    let after = create_station(495.0, 100.0).insert(&server).await;
    create_station(509.0, 150.0).insert(&server).await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 650.0, json!({})).await),
        [before.id, after.id]
    );
}
