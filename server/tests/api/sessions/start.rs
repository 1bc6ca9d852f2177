use ohmward_server::stations::{ConnectorType, PointStatus};
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{ChargingFixture, create_station};
use crate::billing::fixtures::reconcile_bills;
use crate::card_processor::fixtures::Fault;

#[tokio::test]
async fn quotes_the_price_and_the_preauthorisation() {
    let fixture = ChargingFixture::start().await;

    let quote = fixture
        .user
        .get(&format!(
            "/connectors/{}/quote",
            fixture.station.connector_ids[0]
        ))
        .await
        .expect_success();

    assert_eq!(
        [
            &quote["price"]["discountedPricePerKwh"],
            &quote["preauthorisationEur"]
        ],
        [0.5, 50.0]
    );
}

#[tokio::test]
async fn holds_50_euros_and_commands_the_station() {
    let fixture = ChargingFixture::start().await;

    let session = fixture.start_pending().await;

    assert_eq!(session.get().await["state"], "pending");
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
    session.wait_for_command("START_SESSION").await;
}

#[tokio::test]
async fn requires_a_card() {
    let fixture = ChargingFixture::start().await;
    let user = fixture.server.create_user().await;

    let response = user
        .post(
            "/sessions",
            json!({ "connectorId": fixture.station.connector_ids[0] }),
        )
        .await;

    response.assert_error(402, "payment_method_required");
}

#[tokio::test]
async fn a_refused_card_leaves_no_session() {
    let fixture = ChargingFixture::start().await;
    fixture.processor.decline_payments();

    fixture
        .request_start(json!({}))
        .await
        .assert_error(402, "payment_refused");

    assert_eq!(
        fixture.user.get("/sessions/active").await.body["session"],
        Value::Null
    );
    assert_eq!(
        fixture.user.get("/sessions").await.body["sessions"],
        json!([])
    );
    assert!(
        fixture
            .partner
            .list_commands("START_SESSION")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn the_key_of_a_refused_start_can_be_used_again() {
    let fixture = ChargingFixture::start().await;
    fixture.processor.decline_payments();
    fixture.request_start_with_key(0, "key").await;
    fixture.processor.approve_payments();

    let response = fixture.request_start_with_key(0, "key").await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn uses_the_chosen_card() {
    let fixture = ChargingFixture::start().await;
    let card_id = fixture.processor.add_card(&fixture.user).await;
    let cards = fixture.user.get("/payment-methods").await.body;

    fixture
        .request_start(json!({ "paymentMethodId": card_id }))
        .await
        .expect_success();

    assert_eq!(
        fixture.processor.get_last_payment()["recurring_details"]["data"],
        cards[1]["providerToken"]
    );
}

#[tokio::test]
async fn rejects_the_card_of_another_user() {
    let fixture = ChargingFixture::start().await;
    let card_id = fixture
        .processor
        .add_card(&fixture.server.create_user().await)
        .await;

    let response = fixture
        .request_start(json!({ "paymentMethodId": card_id }))
        .await;

    response.assert_invalid_field("paymentMethodId");
}

#[tokio::test]
async fn names_each_invalid_field() {
    let fixture = ChargingFixture::start().await;

    fixture
        .user
        .post("/sessions", json!({ "connectorId": Uuid::nil() }))
        .await
        .assert_invalid_field("connectorId");
    fixture
        .request_start_with_key(0, &"k".repeat(201))
        .await
        .assert_invalid_field("Idempotency-Key");
    for (fields, name) in [
        (json!({ "vehicleId": Uuid::nil() }), "vehicleId"),
        (
            json!({ "limit": { "stopAtSocPct": 101 } }),
            "limit.stopAtSocPct",
        ),
        (
            json!({ "limit": { "stopAtCostEur": -1 } }),
            "limit.stopAtCostEur",
        ),
        (
            json!({ "limit": { "stopAtCostEur": 1e300 } }),
            "limit.stopAtCostEur",
        ),
    ] {
        fixture
            .request_start(fields)
            .await
            .assert_invalid_field(name);
    }
    assert!(fixture.processor.list_payments().is_empty());
}

#[tokio::test]
async fn rejects_a_confirmed_price_that_differs() {
    let fixture = ChargingFixture::start().await;
    let confirm_price = |per_kwh: f64| json!({ "confirmedPrice": { "pricePerKwh": per_kwh, "pricePerMin": 0, "discountPct": 0 } });

    fixture
        .request_start(confirm_price(0.49))
        .await
        .assert_error(409, "price_changed");
    fixture
        .request_start(confirm_price(0.5))
        .await
        .expect_success();
}

#[tokio::test]
async fn refuses_a_connector_without_a_price() {
    let fixture = ChargingFixture::start_with_station(create_station().without_price()).await;

    fixture
        .request_start(json!({}))
        .await
        .assert_error(409, "connector_not_startable");
}

#[tokio::test]
async fn refuses_a_point_that_is_out_of_service() {
    let station = create_station().with_point(ConnectorType::Ccs, 150.0, PointStatus::OutOfService);
    let fixture = ChargingFixture::start_with_station(station).await;

    fixture
        .request_start(json!({}))
        .await
        .assert_error(409, "point_out_of_service");
}

#[tokio::test]
async fn a_repeated_key_returns_the_same_session() {
    let fixture = ChargingFixture::start().await;
    let first = fixture
        .request_start_with_key(0, "key")
        .await
        .expect_success();

    let second = fixture
        .request_start_with_key(0, "key")
        .await
        .expect_success();

    assert_eq!(second["id"], first["id"]);
}

#[tokio::test]
async fn rejects_a_key_that_was_used_for_another_connector() {
    let fixture = ChargingFixture::start_with_station(
        create_station().with_evse("DE*A*E1").with_evse("DE*A*E2"),
    )
    .await;
    fixture
        .request_start_with_key(0, "key")
        .await
        .expect_success();

    fixture
        .request_start_with_key(1, "key")
        .await
        .assert_error(422, "idempotency_key_reused");
}

#[tokio::test]
async fn a_lost_answer_gives_one_hold() {
    let fixture = ChargingFixture::start().await;
    fixture.processor.inject_faults(Fault::ErrorAfter, 1);

    fixture.request_start(json!({})).await.expect_success();

    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn releases_a_hold_whose_outcome_stayed_unknown() {
    let fixture = ChargingFixture::start().await;
    fixture.processor.inject_faults(Fault::ErrorAfter, 5);

    fixture
        .request_start(json!({}))
        .await
        .assert_error(503, "card_processor_unavailable");
    fixture.server.run_jobs().await;
    reconcile_bills(&fixture.server).await;

    assert_eq!(fixture.processor.list_payments(), ["cancelled 0/5000"]);
}

#[tokio::test]
async fn the_card_of_a_running_session_cannot_be_removed() {
    let fixture = ChargingFixture::start().await;
    fixture.start_charging().await;

    let response = fixture
        .user
        .delete(&format!("/payment-methods/{}", fixture.card_id))
        .await;

    response.assert_error(409, "payment_method_in_use");
}

#[tokio::test]
async fn hides_a_session_from_other_users() {
    let fixture = ChargingFixture::start().await;
    let path = fixture.start_charging().await.path;
    let other_user = fixture.server.create_user().await;

    for response in [
        other_user.get(&path).await,
        other_user.get(&format!("{path}/receipt.pdf")).await,
        other_user.post(&format!("{path}/stop"), json!({})).await,
        other_user.put(&format!("{path}/limit"), json!({})).await,
    ] {
        response.assert_error(404, "session_not_found");
    }
}
