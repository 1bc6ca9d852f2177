use ohmward_routing::fixtures::OsmFixture;
use serde_json::{Value, json};

use crate::harness::TestServer;
use crate::places::fixtures::import_map;
use crate::stations::fixtures::StationFixture;
use crate::stations::get_detail;

/// A motorway along longitude 8, with an exit at latitude 50. A road leads 3.5 km east from the
/// exit, and then back to a dead end beside the motorway.
fn create_motorway_map() -> OsmFixture {
    let mut map = OsmFixture::new();
    map.add_way(
        &[(49.9, 8.0), (50.0, 8.0), (50.1, 8.0)],
        &[("highway", "motorway"), ("oneway", "no"), ("ref", "A 3")],
    );
    map.add_node((50.0, 8.0), &[("highway", "motorway_junction")]);
    map.add_way(
        &[(50.0, 8.0), (50.0, 8.003)],
        &[("highway", "motorway_link"), ("oneway", "no")],
    );
    map.add_way(
        &[(50.0, 8.003), (50.0, 8.05), (50.01, 8.002)],
        &[("highway", "secondary")],
    );
    map
}

async fn derive_highway_fields(map: OsmFixture, fixture: StationFixture) -> Value {
    let server = TestServer::start().await;
    let station = fixture.insert(&server).await;
    import_map(&server, &map).await;
    let detail = get_detail(&server, station.id).await;
    json!([detail["onHighway"], detail["roadNumber"]])
}

#[tokio::test]
async fn station_within_2_km_of_exit_is_on_highway() {
    let fields =
        derive_highway_fields(create_motorway_map(), StationFixture::new(50.0, 8.02)).await;

    assert_eq!(fields, json!([true, "A3"]));
}

#[tokio::test]
async fn station_beside_motorway_but_far_by_road_is_not_on_highway() {
    let fields =
        derive_highway_fields(create_motorway_map(), StationFixture::new(50.01, 8.002)).await;

    assert_eq!(fields, json!([false, null]));
}

#[tokio::test]
async fn station_at_service_area_is_on_highway() {
    let mut map = create_motorway_map();
    let outline = [
        (50.05, 8.001),
        (50.052, 8.001),
        (50.052, 8.003),
        (50.05, 8.001),
    ];
    map.add_way(&outline, &[("highway", "services")]);

    let fields = derive_highway_fields(map, StationFixture::new(50.051, 8.002)).await;

    assert_eq!(fields, json!([true, "A3"]));
}

#[tokio::test]
async fn station_named_after_service_area_is_on_highway_without_map() {
    let server = TestServer::start().await;
    let station = StationFixture::new(50.0, 8.0)
        .with_name("Raststätte Medenbach, BAB 3")
        .insert(&server)
        .await;

    let detail = get_detail(&server, station.id).await;

    assert_eq!(
        json!([detail["onHighway"], detail["roadNumber"]]),
        json!([true, "A3"])
    );
}
