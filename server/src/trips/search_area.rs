//! The areas around a route in which stations are looked up.

use geo::{Densify, Haversine, LineString, Simplify};
use ohmward_routing::{Coordinate, Route};

use crate::stations::BoundingBox;

const KM_PER_DEGREE: f64 = 111.2;
const CORRIDOR_RADIUS_M: f64 = 15_000.0;
const MAX_CORRIDOR_SEGMENT_M: f64 = 25_000.0;
const SIMPLIFICATION_TOLERANCE_KM: f64 = 1.0;

/// A flat approximation of the Earth near one latitude.
#[derive(Clone, Copy)]
pub struct Plane {
    km_per_lon_degree: f64,
}

impl Plane {
    pub fn new(lat: f64) -> Self {
        Self {
            km_per_lon_degree: KM_PER_DEGREE * lat.to_radians().cos(),
        }
    }

    pub fn get_distance_km(self, from: Coordinate, to: Coordinate) -> f64 {
        let east_km = (to.lon - from.lon) * self.km_per_lon_degree;
        let north_km = (to.lat - from.lat) * KM_PER_DEGREE;
        (east_km * east_km + north_km * north_km).sqrt()
    }
}

/// The positions through which the straight way between two foci is at most `max_length_km` long.
pub struct Ellipse {
    plane: Plane,
    foci: [Coordinate; 2],
    max_length_km: f64,
}

impl Ellipse {
    /// The ellipse between the ends of `route` that contains it, lengthened by `margin_km`.
    pub fn enclose_route(route: &Route, margin_km: f64) -> Self {
        let foci = [route.origin.coordinate, route.destination.coordinate];
        let mut ellipse = Self {
            plane: Plane::new(foci[0].lat.midpoint(foci[1].lat)),
            foci,
            max_length_km: 0.0,
        };
        let lengths_km = route
            .geometry
            .iter()
            .map(|&point| ellipse.get_length_km(point));
        ellipse.max_length_km = lengths_km.fold(0.0, f64::max) + margin_km;
        ellipse
    }

    pub fn contains(&self, coordinate: Coordinate) -> bool {
        self.get_length_km(coordinate) <= self.max_length_km
    }

    pub fn get_bounds(&self) -> BoundingBox {
        let [start, end] = self.foci;
        let km_per_lon_degree = self.plane.km_per_lon_degree;
        // The extent along one axis follows from the distance of the foci along the other.
        let get_radius_km =
            |across_km: f64| (self.max_length_km.powi(2) - across_km.powi(2)).sqrt() / 2.0;
        let lat_radius = get_radius_km((end.lon - start.lon) * km_per_lon_degree) / KM_PER_DEGREE;
        let lon_radius = get_radius_km((end.lat - start.lat) * KM_PER_DEGREE) / km_per_lon_degree;
        let (lat, lon) = (start.lat.midpoint(end.lat), start.lon.midpoint(end.lon));
        BoundingBox {
            west: (lon - lon_radius).max(-180.0),
            south: (lat - lat_radius).max(-90.0),
            east: (lon + lon_radius).min(180.0),
            north: (lat + lat_radius).min(90.0),
        }
    }

    fn get_length_km(&self, coordinate: Coordinate) -> f64 {
        let [start, end] = self.foci;
        self.plane.get_distance_km(start, coordinate) + self.plane.get_distance_km(coordinate, end)
    }
}

/// Overlapping boxes that cover the roadside of `route`, in travel order.
pub fn list_corridor_boxes(route: &Route) -> Vec<BoundingBox> {
    let line: LineString = [&route.origin.coordinate]
        .into_iter()
        .chain(&route.geometry)
        .chain([&route.destination.coordinate])
        .map(|coordinate| (coordinate.lon, coordinate.lat))
        .collect();
    let line = line.simplify(SIMPLIFICATION_TOLERANCE_KM / KM_PER_DEGREE);
    Haversine
        .densify(&line, MAX_CORRIDOR_SEGMENT_M)
        .lines()
        .map(|segment| {
            let mut bounds = BoundingBox::from_position(segment.start.y, segment.start.x);
            bounds.include(segment.end.y, segment.end.x);
            bounds.expand(CORRIDOR_RADIUS_M)
        })
        .collect()
}
