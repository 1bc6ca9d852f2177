use serde_json::json;

use super::fixtures::StationFixture;
use super::get_with_query;
use crate::harness::{TestResponse, TestServer};

async fn look_up(server: &TestServer, code: &str) -> TestResponse {
    get_with_query(server, "/charge-points/lookup", &[("code", code)]).await
}

#[tokio::test]
async fn finds_a_point_by_typed_id_or_qr_text() {
    let server = TestServer::start().await;
    let station = StationFixture::new(52.09, 5.12)
        .with_evse("NL*OHM*E100*1")
        .with_evse("NL*OHM*E100*2")
        .insert(&server)
        .await;
    let codes = [
        "nl ohm e100 2",
        "https://pay.example/NL%2AOHM%2AE100%2A2?lang=en",
        "https://pay.example/qr?lang=en&evseid=NL*OHM*E100*2",
        "https://pay.example/#/points/NLOHME1002",
    ];

    for code in codes {
        let body = look_up(&server, code).await.expect_success();

        assert_eq!(
            body,
            json!({ "stationId": station.id, "chargePointId": station.point_ids[1] }),
            "{code}"
        );
    }
}

#[tokio::test]
async fn an_unknown_code_is_not_found() {
    let server = TestServer::start().await;

    look_up(&server, "https://example.com/menu")
        .await
        .assert_error(404, "charge_point_not_found");
}

#[tokio::test]
async fn does_not_guess_between_two_stations_with_one_id() {
    let server = TestServer::start().await;
    for lat in [52.0, 53.0] {
        StationFixture::new(lat, 6.0)
            .with_evse("NL*OHM*E100*1")
            .insert(&server)
            .await;
    }

    look_up(&server, "NL*OHM*E100*1")
        .await
        .assert_error(409, "evse_id_ambiguous");
}
