//! Tests of the `roads` module.

mod directions;
mod import;

use ohmward_routing::fixtures::OsmFixture;
use serde_json::{Value, json};

/// An L of two streets: 1.1 km north along `first_street_name`, then 1.4 km east.
fn create_streets(first_street_name: &str) -> OsmFixture {
    let mut osm = OsmFixture::new();
    osm.add_way(
        &[(52.0, 5.0), (52.01, 5.0), (52.02, 5.0)],
        &[
            ("highway", "residential"),
            ("name", first_street_name),
            ("maxspeed", "30"),
        ],
    );
    osm.add_way(
        &[(52.01, 5.0), (52.01, 5.02)],
        &[
            ("highway", "primary"),
            ("name", "Oostweg"),
            ("ref", "N228"),
            ("maxspeed", "80"),
        ],
    );
    osm
}

fn create_request() -> Value {
    json!({ "origin": { "lat": 52.0, "lon": 5.0 }, "destination": { "lat": 52.01, "lon": 5.02 } })
}
