use ohmward_routing::fixtures::Member;
use serde_json::{Value, json};
use uuid::Uuid;

use super::move_north;
use crate::harness::{TestServer, wait_until};
use crate::places::fixtures::{BERLIN, create_map, import_map};
use crate::stations::fixtures::{InsertedStation, StationFixture};
use crate::stations::get_detail;

fn create_station() -> StationFixture {
    StationFixture::new(BERLIN.0, BERLIN.1)
}

/// Imports a restaurant for each name, at its distance from the station.
async fn import_restaurants(server: &TestServer, restaurants: &[(&str, f64)]) {
    let mut map = create_map();
    for &(name, distance_m) in restaurants {
        map.add_node(
            move_north(distance_m),
            &[("amenity", "restaurant"), ("name", name)],
        );
    }
    import_map(server, &map).await;
}

/// Returns `Null` when the station has no host.
async fn get_host(server: &TestServer, station: &InsertedStation) -> Value {
    match get_detail(server, station.id).await["venueId"].as_str() {
        Some(id) => server
            .guest()
            .get(&format!("/venues/{id}"))
            .await
            .expect_success(),
        None => Value::Null,
    }
}

#[tokio::test]
async fn returns_details_of_sole_business_beside_station() {
    let server = TestServer::start().await;
    let mut map = create_map();
    let tags = [
        ("tourism", "hotel"),
        ("name", "Lahnblick"),
        ("stars", "4"),
        ("opening_hours", "24/7"),
    ];
    map.add_node(move_north(30.0), &tags);
    import_map(&server, &map).await;

    let station = create_station().insert(&server).await;

    let host = get_host(&server, &station).await;
    let fields = json!([
        host["name"],
        host["category"],
        host["rating"],
        host["hours"]
    ]);
    assert_eq!(fields, json!(["Lahnblick", "hotel", 4.0, "24/7"]));
}

#[tokio::test]
async fn station_among_several_businesses_has_no_host() {
    let server = TestServer::start().await;
    import_restaurants(&server, &[("Adler", 20.0), ("Krone", 30.0)]).await;

    let station = create_station().insert(&server).await;

    assert_eq!(get_host(&server, &station).await, Value::Null);
}

#[tokio::test]
async fn minor_shop_beside_station_is_not_its_host() {
    let server = TestServer::start().await;
    let mut map = create_map();
    map.add_node(
        move_north(20.0),
        &[("shop", "hairdresser"), ("name", "Haarscharf")],
    );
    import_map(&server, &map).await;

    let station = create_station().insert(&server).await;

    assert_eq!(get_host(&server, &station).await, Value::Null);
}

#[tokio::test]
async fn prefers_business_that_station_is_named_after() {
    let server = TestServer::start().await;
    import_restaurants(&server, &[("Adler", 20.0), ("Krone", 120.0)]).await;

    let station = create_station()
        .with_name("Parkplatz Krone")
        .insert(&server)
        .await;

    assert_eq!(get_host(&server, &station).await["name"], "Krone");
}

#[tokio::test]
async fn takes_host_from_owner_and_facilities() {
    let server = TestServer::start().await;
    let fixture = create_station().with(|station| {
        station.host_name = Some("De Gouden Leeuw".into());
        station.facilities = vec!["WIFI".into(), "HOTEL".into()];
    });

    let host = get_host(&server, &fixture.insert(&server).await).await;

    let fields = json!([host["name"], host["category"], host["rating"]]);
    assert_eq!(fields, json!(["De Gouden Leeuw", "hotel", null]));
}

#[tokio::test]
async fn drops_host_that_new_map_lacks() {
    let server = TestServer::start().await;
    let station = create_station().insert(&server).await;
    import_restaurants(&server, &[("Adler", 20.0)]).await;
    let venue_id = get_host(&server, &station).await["id"]
        .as_str()
        .unwrap()
        .to_owned();

    import_restaurants(&server, &[]).await;

    server
        .guest()
        .get(&format!("/venues/{venue_id}"))
        .await
        .assert_error(404, "venue_not_found");
}

#[tokio::test]
async fn hospitality_filter_follows_imported_venue() {
    let server = TestServer::start().await;
    let station = create_station().insert(&server).await;
    StationFixture::new(52.53, 13.42).insert(&server).await;
    let path = r#"/stations?bbox=13.39,52.51,13.43,52.54&filters={"hospitalityOnly":true}"#;
    let list_stations =
        async || server.guest().get(path).await.expect_success()["stations"].clone();

    import_restaurants(&server, &[("Adler", 20.0)]).await;

    wait_until("the filter matches", async || {
        list_stations().await != json!([])
    })
    .await;
    let stations = list_stations().await;
    assert_eq!(
        json!([stations[0]["id"], stations[1]]),
        json!([station.id, null])
    );
}

#[tokio::test]
async fn answers_404_for_unknown_venue() {
    let server = TestServer::start().await;

    let response = server
        .guest()
        .get(&format!("/venues/{}", Uuid::new_v4()))
        .await;

    response.assert_error(404, "venue_not_found");
}

#[tokio::test]
async fn finds_host_that_is_mapped_as_multipolygon() {
    let server = TestServer::start().await;
    let mut map = create_map();
    let (lat, lon) = move_north(20.0);
    let outline = map.add_way(
        &[
            (lat, lon),
            (lat + 0.0002, lon),
            (lat, lon + 0.0002),
            (lat, lon),
        ],
        &[],
    );
    map.add_relation(
        &[("outer", Member::Way(outline))],
        &[
            ("type", "multipolygon"),
            ("tourism", "hotel"),
            ("name", "Lahnblick"),
        ],
    );
    import_map(&server, &map).await;

    let station = create_station().insert(&server).await;

    assert_eq!(get_host(&server, &station).await["name"], "Lahnblick");
}
