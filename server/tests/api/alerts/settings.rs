use chrono::TimeDelta;
use ohmward_server::alerts::delete_expired_data;
use serde_json::json;

use super::scenario::Scenario;
use crate::harness::TestServer;

async fn read_stored_position(scenario: &Scenario) -> (Option<f64>, Option<f64>) {
    let query = sqlx::query_as("SELECT lat, lon FROM alert_settings");
    query.fetch_one(&scenario.server.state.pool).await.unwrap()
}

#[tokio::test]
async fn alerts_are_off_for_new_user() {
    let scenario = Scenario::start_with_alerts().await;
    let new_user = scenario.server.create_user().await;

    let settings = new_user.get("/alerts/settings").await.expect_success();

    assert_eq!(
        settings,
        json!({ "enabled": false, "radiusKm": 5.0, "connectorTypes": [] })
    );
}

#[tokio::test]
async fn returns_saved_settings() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let settings = json!({ "enabled": true, "radiusKm": 20.0, "connectorTypes": ["CCS", "Type2"] });

    user.put("/alerts/settings", settings.clone())
        .await
        .expect_success();

    assert_eq!(
        user.get("/alerts/settings").await.expect_success(),
        settings
    );
}

#[tokio::test]
async fn rejects_radius_outside_1_to_20_km() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    for radius_km in [0.9, 20.1] {
        let settings = json!({ "enabled": true, "radiusKm": radius_km, "connectorTypes": [] });
        user.put("/alerts/settings", settings)
            .await
            .assert_invalid_field("radiusKm");
    }
}

#[tokio::test]
async fn stores_only_last_position_rounded() {
    let scenario = Scenario::start_with_alerts().await;

    scenario
        .user
        .put(
            "/alerts/position",
            json!({ "lat": 52.09083, "lon": 5.12222 }),
        )
        .await
        .expect_success();

    assert_eq!(
        read_stored_position(&scenario).await,
        (Some(52.091), Some(5.122))
    );
}

#[tokio::test]
async fn deletes_position_after_two_hours() {
    let scenario = Scenario::start_with_alerts().await;

    scenario.server.advance_clock(TimeDelta::hours(2));
    delete_expired_data(scenario.server.state.clone())
        .await
        .unwrap();

    assert_eq!(read_stored_position(&scenario).await, (None, None));
}

#[tokio::test]
async fn turning_alerts_off_deletes_position() {
    let scenario = Scenario::start_with_alerts().await;

    scenario.update_settings(false, &[]).await;

    assert_eq!(read_stored_position(&scenario).await, (None, None));
}

#[tokio::test]
async fn stores_no_position_while_alerts_are_off() {
    let scenario = Scenario::start().await;
    scenario.update_settings(false, &[]).await;

    scenario.send_position().await;

    assert_eq!(read_stored_position(&scenario).await, (None, None));
}
