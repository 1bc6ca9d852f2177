//! Extracts streets, addresses, postcodes, venues and motorway service areas from a PBF file.

mod clusters;
mod reader;
mod service_areas;
mod streets;
mod tags;

use std::path::Path;

use geo::{Distance, Haversine, Point, Rect};

pub use service_areas::ServiceArea;
pub use streets::{Address, Postcode, Street};
pub use tags::{VenueTags, VenueType};

use tags::Feature;

pub struct Venue {
    /// The OpenStreetMap element, such as "node/123".
    pub element: String,
    pub tags: VenueTags,
    pub position: Point,
    /// The distance from `position` to the nearest side of the bounding box; 0 for a node.
    pub radius_m: f64,
}

pub struct Extract {
    pub streets: Vec<Street>,
    pub postcodes: Vec<Postcode>,
    pub venues: Vec<Venue>,
    pub service_areas: Vec<ServiceArea>,
}

/// Reads the nodes, ways and multipolygons of the PBF file at `path`.
pub fn read_extract(path: &Path) -> Result<Extract, osmpbf::Error> {
    let mut street_members = Vec::new();
    let mut settlements = Vec::new();
    let mut venues = Vec::new();
    let mut motorways = Vec::new();
    let mut service_area_bounds = Vec::new();

    for located in reader::read_features(path)? {
        let bounds = located.calculate_bounds();
        let position = Point::from(bounds.center());
        match located.feature {
            Feature::Address(tags) => {
                street_members.push(streets::Member::from_address(tags, position));
            }
            Feature::Road { name } => {
                street_members.push(streets::Member::from_road(name, position));
            }
            Feature::Settlement { name, radius_m } => {
                settlements.push(streets::Settlement {
                    name,
                    position,
                    radius_m,
                });
            }
            Feature::Venue { element, tags } => {
                let radius_m = calculate_inner_radius_m(bounds);
                venues.push(Venue {
                    element,
                    tags,
                    position,
                    radius_m,
                });
            }
            Feature::Motorway { road_number } => {
                motorways.push(service_areas::Motorway {
                    road_number,
                    points: located.points,
                });
            }
            Feature::ServiceArea => service_area_bounds.push(bounds),
        }
    }

    Ok(Extract {
        postcodes: streets::group_postcodes(&street_members),
        streets: streets::group_streets(street_members, settlements),
        venues,
        service_areas: service_areas::match_motorways(&service_area_bounds, &motorways),
    })
}

fn calculate_inner_radius_m(bounds: Rect) -> f64 {
    let center = Point::from(bounds.center());
    let east_m = Haversine.distance(center, Point::new(bounds.max().x, center.y()));
    let north_m = Haversine.distance(center, Point::new(center.x(), bounds.max().y));
    east_m.min(north_m)
}
