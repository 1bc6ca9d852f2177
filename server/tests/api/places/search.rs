use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::harness::{TestResponse, TestServer};
use crate::stations::fixtures::StationFixture;

async fn start_with_munich() -> TestServer {
    let server = TestServer::start().await;
    let row = create_city_row(1, "Munich,München,Monaco di Baviera", MUNICH, 1_260_000);
    import_geonames(&server, row).await.unwrap();
    server
}

async fn start_with_addresses() -> TestServer {
    let server = TestServer::start().await;
    let mut map = create_map();
    for (house_number, lon) in [
        ("12", 13.401),
        ("120", 13.402),
        ("7 a", 13.403),
        ("30", 13.404),
    ] {
        add_address(&mut map, house_number, lon);
    }
    import_map(&server, &map).await;
    server
}

#[tokio::test]
async fn returns_city_with_position_and_country() {
    let server = start_with_munich().await;

    let expected = json!({
        "kind": "city", "name": "Munich", "description": "Germany",
        "lat": 48.137, "lon": 11.575, "stationId": null,
    });
    assert_eq!(wait_for_place(&server, "mun").await, expected);
}

#[tokio::test]
async fn finds_city_by_other_language_with_swapped_letters() {
    let server = start_with_munich().await;

    assert_eq!(wait_for_place(&server, "Münhcen").await["name"], "Munich");
}

#[tokio::test]
async fn ignores_unknown_last_part_of_pasted_address() {
    let server = start_with_munich().await;

    assert_eq!(
        wait_for_place(&server, "München, Deutschland").await["name"],
        "Munich"
    );
}

#[tokio::test]
async fn puts_nearer_of_two_equal_cities_first() {
    let server = TestServer::start().await;
    let rows = create_city_row(1, "Neustadt", BERLIN, 5000)
        + &create_city_row(2, "Neustadt", MUNICH, 5000);
    import_geonames(&server, rows).await.unwrap();

    assert_eq!(
        wait_for_place(&server, "neustadt&lat=53&lon=13").await["lat"],
        BERLIN.0
    );
    assert_eq!(
        wait_for_place(&server, "neustadt&lat=48&lon=11").await["lat"],
        MUNICH.0
    );
}

#[tokio::test]
async fn describes_city_with_shared_name_by_nearest_large_city() {
    let server = TestServer::start().await;
    let rows = [
        create_city_row(1, "Neustadt", (52.8, 12.4), 5000),
        create_city_row(2, "Neustadt", (48.8, 11.8), 4000),
        create_city_row(3, "Berlin", BERLIN, 3_400_000),
        create_city_row(4, "Munich", MUNICH, 1_260_000),
    ];
    import_geonames(&server, rows.concat()).await.unwrap();

    let place = wait_for_place(&server, "neustadt munich").await;

    assert_eq!(place["description"], "near Munich, Germany");
}

#[tokio::test]
async fn describes_place_in_accepted_language() {
    let server = start_with_munich().await;
    wait_for_place(&server, "munich").await;

    let request = server
        .guest()
        .build_request(Method::GET, "/places?query=munich");
    let response = TestResponse::receive(request.header("accept-language", "fr")).await;

    assert_eq!(response.body[0]["description"], "Allemagne");
}

#[tokio::test]
async fn finds_street() {
    let server = start_with_addresses().await;

    let place = wait_for_place(&server, "mullerstr").await;

    assert_eq!(
        [&place["kind"], &place["name"], &place["description"]],
        ["street", "Müllerstraße", "Berlin, Germany"]
    );
}

#[tokio::test]
async fn finds_full_address() {
    let server = start_with_addresses().await;

    let place = wait_for_place(&server, "Müllerstraße 12, 13353 Berlin").await;

    assert_eq!(
        [&place["name"], &place["description"]],
        ["Müllerstraße 12", "13353 Berlin, Germany"]
    );
    assert!((place["lon"].as_f64().unwrap() - 13.401).abs() < 1e-6);
}

#[tokio::test]
async fn finds_house_number_with_or_without_suffix() {
    let server = start_with_addresses().await;

    for query in ["Müllerstraße 7A", "7 a Müllerstraße", "Müllerstraße 7"] {
        assert_eq!(
            wait_for_place(&server, query).await["name"],
            "Müllerstraße 7 a",
            "{query}"
        );
    }
}

#[tokio::test]
async fn returns_street_for_unknown_house_number() {
    let server = start_with_addresses().await;

    assert_eq!(
        wait_for_place(&server, "Müllerstraße 3").await["kind"],
        "street"
    );
}

#[tokio::test]
async fn finds_postcode() {
    let server = start_with_addresses().await;

    let place = wait_for_place(&server, "13353").await;

    assert_eq!([&place["kind"], &place["name"]], ["postcode", "13353"]);
}

#[tokio::test]
async fn finds_station_by_operator_and_name() {
    let server = TestServer::start().await;
    let fixture = StationFixture::new(50.38, 8.09)
        .with_name("Limburg Süd")
        .with_operator("Voltway");
    let station = fixture.insert(&server).await;

    assert_eq!(
        wait_for_place(&server, "voltway limburg").await["stationId"],
        json!(station.id)
    );
}

#[tokio::test]
async fn omits_removed_station() {
    let server = TestServer::start().await;
    let station = StationFixture::new(50.38, 8.09)
        .with_name("Limburg")
        .insert(&server)
        .await;
    wait_for_place(&server, "limburg").await;

    let mut connection = server.state.pool.acquire().await.unwrap();
    ohmward_server::stations::remove_stations(&mut connection, &[station.id])
        .await
        .unwrap();

    assert!(search_places(&server, "limburg").await.is_empty());
}

#[tokio::test]
async fn returns_nothing_for_query_without_letters_or_digits() {
    let server = start_with_munich().await;
    wait_for_place(&server, "munich").await;

    for query in ["", "%20", "%25_'"] {
        assert!(search_places(&server, query).await.is_empty(), "{query}");
    }
}

#[tokio::test]
async fn names_invalid_parameter() {
    let server = TestServer::start().await;
    let long_query = format!("query={}", "a".repeat(201));

    for (parameters, field) in [
        ("", "query"),
        (long_query.as_str(), "query"),
        ("query=a&lat=52", "lon"),
        ("query=a&lat=NaN&lon=5", "lat"),
        ("query=a&lat=52&lon=181", "lon"),
    ] {
        server
            .guest()
            .get(&format!("/places?{parameters}"))
            .await
            .assert_invalid_field(field);
    }
}
