use chrono::TimeDelta;
use ohmward_server::alerts::delete_expired_data;
use ohmward_server::stations::{ConnectorType, PointStatus, StatusUpdate, update_statuses};
use serde_json::json;

use super::scenario::Scenario;
use crate::sessions::fixtures::ChargingFixture;
use crate::stations::fixtures::{InsertedStation, StationFixture};

async fn insert_stations(scenario: &Scenario, count: u8) -> Vec<InsertedStation> {
    let mut stations = Vec::new();
    for index in 1..=count {
        stations.push(
            scenario
                .insert_occupied_station(f64::from(index) * 0.5)
                .await,
        );
    }
    stations
}

#[tokio::test]
async fn sends_one_notification_for_two_changes_within_an_hour() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.free_point(&station, 0).await;
    scenario.server.advance_clock(TimeDelta::minutes(59));
    scenario.free_point(&station, 0).await;

    assert_eq!(
        scenario.list_notified_station_ids().await,
        [json!(station.id)]
    );
}

#[tokio::test]
async fn names_distance_station_and_plug() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.free_point(&station, 0).await;

    let expected =
        json!({ "title": "Free charger 3 km away", "body": "Lage Weide · CCS · 150 kW" });
    assert_eq!(
        scenario.push.list_notifications().await[0]["aps"]["alert"],
        expected
    );
}

#[tokio::test]
async fn alerts_again_after_an_hour() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.free_point(&station, 0).await;
    scenario.server.advance_clock(TimeDelta::hours(1));
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 2);
}

#[tokio::test]
async fn ignores_station_outside_radius() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(5.2).await;

    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn ignores_point_that_returns_from_unknown() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario
        .free_point_from(PointStatus::Unknown, &station, 0)
        .await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn ignores_closed_station() {
    let scenario = Scenario::start_with_alerts().await;
    let station = Scenario::create_occupied_station(3.0)
        .with_opening_hours("off")
        .insert(&scenario.server)
        .await;

    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn queues_no_job_when_no_driver_is_near() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(30.0).await;

    station
        .set_status(&scenario.server, 0, PointStatus::Available)
        .await;

    let query =
        "SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'fan_out_alerts'";
    let job_count: i64 = sqlx::query_scalar(query)
        .fetch_one(&scenario.server.state.pool)
        .await
        .unwrap();
    assert_eq!(job_count, 0);
}

#[tokio::test]
async fn applies_connector_filter_to_the_freed_point() {
    let scenario = Scenario::start_with_alerts().await;
    scenario.update_settings(true, &["CCS"]).await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.free_point(&station, 1).await;
    assert_eq!(scenario.count_notifications().await, 0);

    scenario.free_point(&station, 0).await;
    assert_eq!(scenario.count_notifications().await, 1);
}

#[tokio::test]
async fn sends_nothing_when_alerts_are_off() {
    let scenario = Scenario::start().await;
    scenario.send_position().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn ignores_position_older_than_two_hours() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    scenario.server.advance_clock(TimeDelta::hours(2));
    scenario.free_point(&station, 0).await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn ignores_point_that_is_occupied_again_when_job_runs() {
    let scenario = Scenario::start_with_alerts().await;
    let station = scenario.insert_occupied_station(3.0).await;

    station
        .set_status(&scenario.server, 0, PointStatus::Available)
        .await;
    station
        .set_status(&scenario.server, 0, PointStatus::Occupied)
        .await;
    scenario.server.run_jobs().await;

    assert_eq!(scenario.count_notifications().await, 0);
}

#[tokio::test]
async fn sends_at_most_six_alerts_an_hour_from_concurrent_jobs() {
    let scenario = Scenario::start_with_alerts().await;

    for station in insert_stations(&scenario, 8).await {
        station
            .set_status(&scenario.server, 0, PointStatus::Available)
            .await;
    }
    scenario.server.run_jobs().await;

    assert_eq!(scenario.count_notifications().await, 6);
}

#[tokio::test]
async fn resumes_an_hour_after_reaching_the_limit() {
    let scenario = Scenario::start_with_alerts().await;
    let server = &scenario.server;
    let stations = insert_stations(&scenario, 6).await;
    for station in &stations {
        station.set_status(server, 0, PointStatus::Available).await;
    }
    server.run_jobs().await;

    server.advance_clock(TimeDelta::hours(1));
    delete_expired_data(server.state.clone()).await.unwrap();
    scenario.free_point(&stations[0], 1).await;

    assert_eq!(scenario.count_notifications().await, 7);
}

#[tokio::test]
async fn drops_farthest_station_of_a_batch_over_the_limit() {
    let scenario = Scenario::start_with_alerts().await;
    let stations = insert_stations(&scenario, 7).await;
    let now = scenario.server.state.clock.now();
    let updates: Vec<_> = stations
        .iter()
        .flat_map(|station| &station.point_ids)
        .map(|&point_id| StatusUpdate {
            point_id,
            status: PointStatus::Available,
            updated_at: now,
        })
        .collect();

    let mut connection = scenario.server.state.pool.acquire().await.unwrap();
    update_statuses(&mut connection, &updates, now)
        .await
        .unwrap();
    scenario.server.run_jobs().await;

    let notified_ids = scenario.list_notified_station_ids().await;
    assert_eq!(notified_ids.len(), 6);
    assert!(!notified_ids.contains(&json!(stations[6].id)));
}

#[tokio::test]
async fn sends_alerts_only_after_session_has_ended() {
    let fixture = ChargingFixture::start().await;
    let (server, user) = (&fixture.server, &fixture.user);
    let settings = json!({ "enabled": true, "radiusKm": 5, "connectorTypes": [] });
    user.put("/alerts/settings", settings)
        .await
        .expect_success();
    user.put("/alerts/position", json!({ "lat": 51.0, "lon": 5.0 }))
        .await
        .expect_success();
    let station = StationFixture::new(51.0, 5.0)
        .with_point(ConnectorType::Ccs, 150.0, PointStatus::Occupied)
        .with_point(ConnectorType::Ccs, 150.0, PointStatus::Occupied)
        .insert(server)
        .await;
    let causes_alert = async |point_index| {
        station
            .set_status(server, point_index, PointStatus::Available)
            .await;
        server.run_jobs().await;
        let titles = fixture.list_notification_titles().await;
        titles.iter().any(|title| title.starts_with("Free charger"))
    };

    let session = fixture.start_charging().await;
    assert!(!causes_alert(0).await);

    session.end(10, 5.into()).await;
    assert!(causes_alert(1).await);
}

#[tokio::test]
async fn writes_in_language_of_driver() {
    let scenario = Scenario::start_with_alerts().await;
    let statement = sqlx::query("UPDATE users SET language = 'de'");
    statement
        .execute(&scenario.server.state.pool)
        .await
        .unwrap();
    let station = scenario.insert_occupied_station(1.5).await;

    scenario.free_point(&station, 0).await;

    let notification = &scenario.push.list_notifications().await[0];
    assert_eq!(
        notification["aps"]["alert"]["title"],
        "Freier Ladepunkt in 1,5 km"
    );
}

#[tokio::test]
async fn sends_nothing_for_a_removed_point() {
    let scenario = Scenario::start_with_alerts().await;
    let station = StationFixture::new(52.01, 5.0)
        .with_point(ConnectorType::Ccs, 150.0, PointStatus::Occupied)
        .with_point(ConnectorType::Ccs, 150.0, PointStatus::Occupied)
        .with(|station| station.points[1].is_listed = false)
        .insert(&scenario.server)
        .await;
    let state = &scenario.server.state;

    let update = StatusUpdate {
        point_id: station.point_ids[1],
        status: PointStatus::Available,
        updated_at: state.clock.now(),
    };
    state.stations.report_status(update).await.unwrap();
    scenario.server.run_jobs().await;

    assert_eq!(scenario.count_notifications().await, 0);
}
