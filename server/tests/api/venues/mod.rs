mod highway;
mod hosts;
mod suggestions;

/// Returns the position `distance_m` north of `places::fixtures::BERLIN`.
fn move_north(distance_m: f64) -> (f64, f64) {
    let (lat, lon) = crate::places::fixtures::BERLIN;
    (lat + distance_m / 111_195.0, lon)
}
