//! Small GeoNames and OpenStreetMap files, imported through the operator commands.

use ohmward_routing::fixtures::OsmFixture;
use serde_json::Value;
use tempfile::NamedTempFile;

use crate::harness::{TestServer, wait_until};

pub const BERLIN: (f64, f64) = (52.52, 13.405);
pub const MUNICH: (f64, f64) = (48.137, 11.575);

/// `names` is the name and then the alternate names, separated by commas.
pub fn create_city_row(id: u32, names: &str, (lat, lon): (f64, f64), population: u32) -> String {
    let (name, alternate_names) = names.split_once(',').unwrap_or((names, ""));
    format!(
        "{id}\t{name}\t{name}\t{alternate_names}\t{lat}\t{lon}\tP\tPPL\tDE\t\t\t\t\t\t{population}\t\t0\tEurope/Berlin\t2023-01-01\n"
    )
}

pub async fn import_geonames(server: &TestServer, content: impl AsRef<[u8]>) -> anyhow::Result<()> {
    let file = NamedTempFile::with_suffix("cities.txt").unwrap();
    std::fs::write(&file, content).unwrap();
    server
        .run_command(&["import", "places", file.path().to_str().unwrap()])
        .await
}

/// Returns a map with one street in Berlin, since `import osm` needs a road.
pub fn create_map() -> OsmFixture {
    let mut map = OsmFixture::new();
    map.add_way(
        &[(52.52, 13.4), BERLIN, (52.52, 13.41)],
        &[("highway", "residential"), ("name", "Müllerstraße")],
    );
    map
}

/// Adds a house on the street of `create_map`.
pub fn add_address(map: &mut OsmFixture, house_number: &str, lon: f64) {
    let tags = [
        ("addr:street", "Müllerstraße"),
        ("addr:housenumber", house_number),
        ("addr:postcode", "13353"),
        ("addr:city", "Berlin"),
    ];
    map.add_node((52.5201, lon), &tags);
}

pub async fn import_map(server: &TestServer, map: &OsmFixture) {
    let file = NamedTempFile::with_suffix(".osm.pbf").unwrap();
    map.write(file.path());
    server
        .run_command(&["import", "osm", file.path().to_str().unwrap()])
        .await
        .unwrap();
}

/// `query` may be followed by further parameters.
pub async fn search_places(server: &TestServer, query: &str) -> Vec<Value> {
    let body = server
        .guest()
        .get(&format!("/places?query={query}"))
        .await
        .expect_success();
    serde_json::from_value(body).unwrap()
}

/// Waits until the reloaded index has a match for `query`, and returns the best one.
pub async fn wait_for_place(server: &TestServer, query: &str) -> Value {
    wait_until(&format!("a place matches {query}"), async || {
        !search_places(server, query).await.is_empty()
    })
    .await;
    search_places(server, query).await.remove(0)
}
