//! Geographic types of the API.

use garde::Validate;
use geo::{Distance, Haversine};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A WGS 84 position in degrees.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, Validate, ToSchema)]
pub struct Coordinates {
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
}

impl Coordinates {
    /// Returns the great-circle distance to `other`.
    pub fn get_distance_km(self, other: Self) -> f64 {
        Haversine.distance(self.into(), other.into()) / 1000.0
    }
}

impl From<Coordinates> for geo::Point {
    fn from(coordinates: Coordinates) -> Self {
        Self::new(coordinates.lon, coordinates.lat)
    }
}

impl From<geo::Point> for Coordinates {
    fn from(point: geo::Point) -> Self {
        Self {
            lat: point.y(),
            lon: point.x(),
        }
    }
}

/// garde rule for a float from a query string, where `NaN` parses and passes every range check.
pub fn check_finite(value: &f64, _context: &()) -> garde::Result {
    if value.is_finite() {
        Ok(())
    } else {
        Err(garde::Error::new("must be a finite number"))
    }
}
