mod highway;
mod hosts;
mod suggestions;

use serde_json::Value;

use crate::harness::TestServer;
use crate::stations::fixtures::InsertedStation;

async fn get_station(server: &TestServer, station: &InsertedStation) -> Value {
    server
        .guest()
        .get(&format!("/stations/{}", station.id))
        .await
        .expect_success()
}

/// Returns the position `distance_m` north of `places::fixtures::BERLIN`.
fn move_north(distance_m: f64) -> (f64, f64) {
    let (lat, lon) = crate::places::fixtures::BERLIN;
    (lat + distance_m / 111_195.0, lon)
}
