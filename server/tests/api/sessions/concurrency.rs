use futures::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::fixtures::{ChargingFixture, create_station};
use crate::harness::TestResponse;

const REQUEST_COUNT: usize = 50;

fn list_statuses(responses: &[TestResponse]) -> Vec<(usize, u16)> {
    responses
        .iter()
        .map(|response| response.status.as_u16())
        .sorted()
        .dedup_with_count()
        .collect()
}

#[tokio::test]
async fn simultaneous_starts_by_one_user_give_one_session_and_one_hold() {
    let station = (0..5).fold(create_station(), |station, index| {
        station.with_evse(&format!("DE*A*E{index}"))
    });
    let fixture = &ChargingFixture::start_with_station(station).await;

    let requests = (0..REQUEST_COUNT).map(|index| async move {
        fixture
            .request_start_with_key(index % 5, &index.to_string())
            .await
    });
    let responses = join_all(requests).await;

    assert_eq!(
        list_statuses(&responses),
        [(1, 201), (REQUEST_COUNT - 1, 409)]
    );
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn simultaneous_starts_with_one_key_all_return_the_same_session() {
    let fixture = ChargingFixture::start().await;

    let responses =
        join_all((0..REQUEST_COUNT).map(|_| fixture.request_start_with_key(0, "key"))).await;

    assert!(
        responses
            .into_iter()
            .map(|response| response.expect_success()["id"].clone())
            .all_equal()
    );
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn two_users_on_one_point_give_one_session() {
    let fixture = ChargingFixture::start().await;
    let other_user = fixture.create_user_with_card().await;
    let body = json!({ "connectorId": fixture.station.connector_ids[0] });

    let responses =
        join_all([&fixture.user, &other_user].map(|user| user.post("/sessions", body.clone())))
            .await;

    assert_eq!(list_statuses(&responses), [(1, 201), (1, 409)]);
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}
