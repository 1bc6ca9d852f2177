//! A rectangular area of the map.

use std::str::FromStr;

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

/// An area in WGS 84 degrees, edges included.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct BoundingBox {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl BoundingBox {
    /// Slightly under the true length of a degree of latitude, so that expanded boxes err on the large side.
    const METRES_PER_DEGREE: f64 = 110_500.0;

    pub fn from_position(lat: f64, lon: f64) -> Self {
        Self {
            west: lon,
            south: lat,
            east: lon,
            north: lat,
        }
    }

    pub fn contains(&self, lat: f64, lon: f64) -> bool {
        lat >= self.south && lat <= self.north && lon >= self.west && lon <= self.east
    }

    pub fn contains_box(&self, other: &Self) -> bool {
        self.contains(other.south, other.west) && self.contains(other.north, other.east)
    }

    pub fn include(&mut self, lat: f64, lon: f64) {
        self.west = self.west.min(lon);
        self.south = self.south.min(lat);
        self.east = self.east.max(lon);
        self.north = self.north.max(lat);
    }

    /// Returns the smallest box that contains both.
    pub fn union(mut self, other: Self) -> Self {
        self.include(other.south, other.west);
        self.include(other.north, other.east);
        self
    }

    /// Returns a box that contains every position within `distance_m` of this one.
    pub fn expand(&self, distance_m: f64) -> Self {
        let lat_margin = distance_m / Self::METRES_PER_DEGREE;
        let (south, north) = (
            (self.south - lat_margin).max(-90.0),
            (self.north + lat_margin).min(90.0),
        );
        let lon_margin = lat_margin / south.abs().max(north.abs()).to_radians().cos();
        Self {
            west: (self.west - lon_margin).max(-180.0),
            south,
            east: (self.east + lon_margin).min(180.0),
            north,
        }
    }
}

impl FromStr for BoundingBox {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let numbers = text
            .split(',')
            .map(|part| part.trim().parse::<f64>())
            .collect_tuple();
        let Some((Ok(west), Ok(south), Ok(east), Ok(north))) = numbers else {
            return Err("must be four numbers: west,south,east,north");
        };
        if !(-180.0 <= west && west <= east && east <= 180.0) {
            return Err("must satisfy -180 <= west <= east <= 180");
        }
        if !(-90.0 <= south && south <= north && north <= 90.0) {
            return Err("must satisfy -90 <= south <= north <= 90");
        }
        Ok(Self {
            west,
            south,
            east,
            north,
        })
    }
}
