use super::fixtures::*;
use crate::harness::{TestResponse, TestServer};

async fn reverse_geocode(lat: f64, lon: f64) -> TestResponse {
    let server = TestServer::start().await;
    import_geonames(&server, create_city_row(1, "Berlin", BERLIN, 3_400_000))
        .await
        .unwrap();
    let mut map = create_map();
    add_address(&mut map, "1", 13.405);
    add_address(&mut map, "3", 13.4055);
    import_map(&server, &map).await;
    server
        .guest()
        .get(&format!("/places/reverse?lat={lat}&lon={lon}"))
        .await
}

#[tokio::test]
async fn returns_nearest_address() {
    let place = reverse_geocode(52.5197, 13.4054).await.expect_success();

    assert_eq!(place["name"], "Müllerstraße 3");
}

#[tokio::test]
async fn returns_street_when_no_address_is_near() {
    let place = reverse_geocode(52.522, 13.405).await.expect_success();

    assert_eq!(place["name"], "Müllerstraße");
}

#[tokio::test]
async fn returns_city_when_no_street_is_near() {
    let place = reverse_geocode(52.6, 13.405).await.expect_success();

    assert_eq!(place["name"], "Berlin");
}

#[tokio::test]
async fn answers_404_far_from_any_place() {
    reverse_geocode(90.0, 180.0)
        .await
        .assert_error(404, "place_not_found");
}
