use ohmward_server::stations::{ConnectorType, PointStatus, SourceKind};
use rust_decimal::dec;
use serde_json::json;

use super::fixtures::*;
use crate::stations::fixtures::StationFixture;
use crate::vehicles::fixtures::{create_vehicle, import_model};

#[tokio::test]
async fn a_trip_within_range_has_no_stop() {
    let server = start_server().await;
    create_station(100.0, 150.0).insert(&server).await;

    let plan = plan_trip(&server, 200.0, json!({})).await;

    assert_eq!(plan["stops"], json!([]));
    assert_near(&plan["arrivalSocPct"], 20.0);
}

#[tokio::test]
async fn follows_the_energy_formula_and_charges_to_80_percent() {
    let server = start_server().await;
    create_station(210.0, 150.0).insert(&server).await;

    let plan = plan_trip(&server, 400.0, json!({})).await;

    assert_near(&plan["distanceKm"], 400.0);
    assert_near(&plan["stops"][0]["distanceFromStartKm"], 210.0);
    assert_near(&plan["stops"][0]["arrivalSocPct"], 17.0);
    assert_eq!(plan["stops"][0]["chargeToPct"], 80.0);
    assert_near(&plan["arrivalSocPct"], 23.0);
}

#[tokio::test]
async fn plans_with_a_saved_vehicle() {
    let server = start_server().await;
    let user = server.create_user().await;
    let request = create_request(
        100.0,
        json!({ "vehicle": null, "vehicleId": create_vehicle(&user).await }),
    );

    let plan = user.post("/routes", request).await.expect_success();

    assert_near(&plan["arrivalSocPct"], 50.0);
}

#[tokio::test]
async fn a_catalogue_car_charges_along_its_own_curve() {
    let server = start_server().await;
    create_station(200.0, 350.0).insert(&server).await;
    let mut request = create_request(400.0, json!({}));
    request["vehicle"]["modelId"] = import_model(&server).await;

    let plan = server
        .guest()
        .post("/routes", request)
        .await
        .expect_success();

    assert_near(&plan["stops"][0]["chargeMin"], 54.0);
}

#[tokio::test]
async fn the_objective_decides_between_a_fast_and_a_cheap_station() {
    let server = start_server().await;
    let fast = create_station(200.0, 150.0).insert(&server).await;
    let cheap = create_station(201.0, 50.0)
        .with_price(dec!(0.3), dec!(0))
        .insert(&server)
        .await;

    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({})).await),
        [fast.id]
    );
    assert_eq!(
        list_stop_ids(&plan_trip(&server, 400.0, json!({ "objective": "cheapest" })).await),
        [cheap.id]
    );
}

#[tokio::test]
async fn reports_the_totals_of_every_objective() {
    let server = start_server().await;
    for (north_km, power_kw) in [(150.0, 150.0), (200.0, 50.0), (320.0, 150.0)] {
        create_station(north_km, power_kw).insert(&server).await;
    }

    let objectives = &plan_trip(&server, 490.0, json!({})).await["objectives"];

    assert_eq!(
        (&objectives[0]["objective"], &objectives[0]["stopCount"]),
        (&json!("fastest"), &json!(2))
    );
    assert_eq!(
        (&objectives[2]["objective"], &objectives[2]["stopCount"]),
        (&json!("fewest_stops"), &json!(1))
    );
}

#[tokio::test]
async fn an_unknown_price_counts_as_the_median_and_is_marked() {
    let server = start_server().await;
    create_station(200.0, 150.0)
        .without_price()
        .insert(&server)
        .await;
    create_station(690.0, 150.0)
        .with_price(dec!(0.6), dec!(0))
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 400.0, json!({})).await;

    assert_near(&plan["costEur"], 36.0 * 0.6);
    assert_eq!(plan["isCostEstimated"], true);
}

#[tokio::test]
async fn the_cost_is_null_when_no_price_is_known() {
    let server = start_server().await;
    create_station(200.0, 150.0)
        .without_price()
        .insert(&server)
        .await;

    assert_eq!(
        plan_trip(&server, 400.0, json!({})).await["costEur"],
        json!(null)
    );
}

#[tokio::test]
async fn the_cost_includes_the_subscription_discount() {
    let server = start_server().await;
    let user = server.create_user().await;
    let station = create_station(200.0, 150.0).insert(&server).await;
    let subscribe = "WITH plan AS (
            INSERT INTO subscription_plans (network_id, name, discount_pct, monthly_eur)
            VALUES ($2, 'Plus', 20, 5) RETURNING id)
        INSERT INTO subscriptions (user_id, plan_id, network_id, discount_pct, monthly_eur, started_on, paid_month_count)
        SELECT $1, id, $2, 20, 5, current_date, 1 FROM plan";
    sqlx::query(subscribe)
        .bind(user.id)
        .bind(station.network_id)
        .execute(&server.state.pool)
        .await
        .unwrap();

    let plan = user
        .post("/routes", create_request(400.0, json!({})))
        .await
        .expect_success();

    assert_near(&plan["costEur"], 36.0 * 0.4);
}

#[tokio::test]
async fn shorter_stops_charge_only_what_the_next_leg_needs() {
    let server = start_server().await;
    create_station(200.0, 150.0).insert(&server).await;

    let plan = plan_trip(&server, 300.0, json!({ "shorterStops": true })).await;

    assert_near(&plan["stops"][0]["chargeToPct"], 40.0);
}

#[tokio::test]
async fn extra_consumption_shortens_the_range() {
    let server = start_server().await;

    let plan = plan_trip(&server, 100.0, json!({ "extraConsumptionPct": 50 })).await;

    assert_near(&plan["arrivalSocPct"], 35.0);
}

#[tokio::test]
async fn startable_only_skips_a_station_from_a_register() {
    let server = start_server().await;
    create_station(200.0, 150.0)
        .with_source_kind(SourceKind::Register)
        .insert(&server)
        .await;
    let startable = create_station(205.0, 50.0).insert(&server).await;

    let plan = plan_trip(&server, 400.0, json!({ "startableOnly": true })).await;

    assert_eq!(list_stop_ids(&plan), [startable.id]);
}

#[tokio::test]
async fn an_ac_station_bridges_a_gap_with_no_more_than_the_needed_charge() {
    let server = start_server().await;
    let (lat, lon) = get_position(200.0, 0.0);
    StationFixture::new(lat, lon)
        .with_point(ConnectorType::Type2, 22.0, PointStatus::Available)
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 300.0, json!({})).await;

    assert_near(&plan["stops"][0]["chargeToPct"], 40.0);
}

#[tokio::test]
async fn reports_the_arrival_at_a_waypoint() {
    let server = start_server().await;

    let plan = plan_trip(
        &server,
        50.0,
        json!({ "waypoints": [create_place(100.0, 0.0)] }),
    )
    .await;

    assert_near(&plan["distanceKm"], 150.0);
    assert_near(&plan["waypoints"][0]["arrivalSocPct"], 50.0);
}

#[tokio::test]
async fn a_round_trip_can_stop_twice_at_one_station() {
    let server = start_server().await;
    let station = create_station(200.0, 150.0).insert(&server).await;

    let plan = plan_trip(
        &server,
        0.0,
        json!({ "waypoints": [create_place(300.0, 0.0)] }),
    )
    .await;

    assert_eq!(list_stop_ids(&plan), [station.id, station.id]);
}

#[tokio::test]
async fn the_cheapest_plan_does_not_charge_on_ac_when_a_fast_charger_will_do() {
    let server = start_server().await;
    let fast = create_station(205.0, 150.0).insert(&server).await;
    let (lat, lon) = get_position(200.0, 0.0);
    StationFixture::new(lat, lon)
        .with_point(ConnectorType::Type2, 43.0, PointStatus::Available)
        .with_price(dec!(0.2), dec!(0))
        .insert(&server)
        .await;

    let plan = plan_trip(&server, 400.0, json!({ "objective": "cheapest" })).await;

    assert_eq!(list_stop_ids(&plan), [fast.id]);
}
