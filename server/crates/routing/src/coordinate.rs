use geo::{Bearing, Distance, Haversine, Point};
use rkyv::{Archive, Deserialize, Serialize};

/// OpenStreetMap stores coordinates in units of 1e-7 degrees.
pub(crate) const UNITS_PER_DEGREE: f64 = 1e7;

/// A WGS 84 position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Coordinate {
    pub lat: f64,
    pub lon: f64,
}

impl Coordinate {
    pub const fn new(lat: f64, lon: f64) -> Self {
        Self { lat, lon }
    }

    /// Great-circle distance in metres.
    pub fn distance_to(self, other: Self) -> f64 {
        Haversine.distance(Point::from(self), Point::from(other))
    }

    /// Initial bearing in degrees clockwise from north, from 0 to 360.
    pub fn bearing_to(self, other: Self) -> f64 {
        Haversine.bearing(Point::from(self), Point::from(other))
    }
}

impl From<Coordinate> for Point {
    fn from(coordinate: Coordinate) -> Self {
        Self::new(coordinate.lon, coordinate.lat)
    }
}

/// The stored form of a [`Coordinate`], in units of 1e-7 degrees.
#[derive(
    Archive, Serialize, Deserialize, Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash,
)]
pub(crate) struct FixedCoordinate {
    pub lat: i32,
    pub lon: i32,
}

impl From<FixedCoordinate> for Coordinate {
    fn from(fixed: FixedCoordinate) -> Self {
        Self::new(
            f64::from(fixed.lat) / UNITS_PER_DEGREE,
            f64::from(fixed.lon) / UNITS_PER_DEGREE,
        )
    }
}

impl From<Coordinate> for FixedCoordinate {
    fn from(coordinate: Coordinate) -> Self {
        Self {
            lat: (coordinate.lat * UNITS_PER_DEGREE).round() as i32,
            lon: (coordinate.lon * UNITS_PER_DEGREE).round() as i32,
        }
    }
}

/// Length of the polyline through `points`, in metres.
pub(crate) fn measure_length(points: &[FixedCoordinate]) -> f64 {
    points
        .windows(2)
        .map(|pair| Coordinate::from(pair[0]).distance_to(pair[1].into()))
        .sum()
}

/// Signed change from `from_bearing` to `to_bearing`, from -180 (left) to 179 (right) degrees.
pub(crate) fn get_bearing_change(from_bearing: i32, to_bearing: i32) -> i32 {
    (to_bearing - from_bearing + 180).rem_euclid(360) - 180
}
