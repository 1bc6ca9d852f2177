//! Interprets the tags of one OpenStreetMap element.

/// The `shop` values at which a driver can spend a charging stop.
const WALK_IN_SHOPS: [&str; 6] = [
    "supermarket",
    "convenience",
    "kiosk",
    "mall",
    "department_store",
    "chemist",
];
const UNADDRESSABLE_HIGHWAYS: [&str; 12] = [
    "motorway_link",
    "trunk_link",
    "footway",
    "cycleway",
    "path",
    "steps",
    "bridleway",
    "platform",
    "corridor",
    "elevator",
    "proposed",
    "construction",
];

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum VenueType {
    Hotel,
    Restaurant,
    Cafe,
    WalkInShop,
    OtherShop,
    Toilets,
    Playground,
    Park,
    /// A fuel station, museum or the like, which can host a station.
    OtherBusiness,
}

#[derive(Clone)]
pub struct VenueTags {
    pub venue_type: VenueType,
    pub name: Option<String>,
    pub opening_hours: Option<String>,
    /// The `stars` tag, from 1 to 5.
    pub rating: Option<f32>,
}

pub(super) struct AddressTags {
    pub street: String,
    pub house_number: String,
    pub postcode: Option<String>,
    pub city: Option<String>,
}

pub(super) enum Feature {
    Address(AddressTags),
    Road {
        name: String,
    },
    /// A city, town or village, whose name applies to streets within about `radius_m`.
    Settlement {
        name: String,
        radius_m: f64,
    },
    Venue {
        element: String,
        tags: VenueTags,
    },
    Motorway {
        road_number: Option<String>,
    },
    ServiceArea,
}

#[derive(Clone, Copy, PartialEq)]
pub(super) enum ElementType {
    Node,
    Way,
    Relation,
}

pub(super) struct Element<'a> {
    pub id: i64,
    pub element_type: ElementType,
    pub tags: Vec<(&'a str, &'a str)>,
}

impl Element<'_> {
    /// One element can be several features: a restaurant usually has an address.
    pub fn list_features(&self) -> impl Iterator<Item = Feature> + use<> {
        [
            self.parse_address(),
            self.parse_highway(),
            self.parse_settlement(),
            self.parse_venue(),
        ]
        .into_iter()
        .flatten()
    }

    fn get_tag(&self, key: &str) -> Option<&str> {
        let (_, value) = self.tags.iter().find(|(tag_key, _)| *tag_key == key)?;
        Some(value.trim()).filter(|value| !value.is_empty() && !value.contains('\0'))
    }

    fn copy_tag(&self, key: &str) -> Option<String> {
        self.get_tag(key).map(String::from)
    }

    fn parse_address(&self) -> Option<Feature> {
        Some(Feature::Address(AddressTags {
            house_number: self.copy_tag("addr:housenumber")?,
            street: self
                .copy_tag("addr:street")
                .or_else(|| self.copy_tag("addr:place"))?,
            postcode: self.copy_tag("addr:postcode"),
            city: self.copy_tag("addr:city"),
        }))
    }

    fn parse_highway(&self) -> Option<Feature> {
        match self.get_tag("highway")? {
            "services" | "rest_area" => Some(Feature::ServiceArea),
            _ if self.element_type != ElementType::Way => None,
            "motorway" => {
                let first_ref = self.get_tag("ref").and_then(|refs| refs.split(';').next());
                Some(Feature::Motorway {
                    road_number: first_ref.map(String::from),
                })
            }
            class if UNADDRESSABLE_HIGHWAYS.contains(&class) => None,
            _ => Some(Feature::Road {
                name: self.copy_tag("name")?,
            }),
        }
    }

    fn parse_settlement(&self) -> Option<Feature> {
        let radius_m = match self.get_tag("place")? {
            "city" => 15_000.0,
            "town" => 4_000.0,
            "village" => 2_000.0,
            _ => return None,
        };
        Some(Feature::Settlement {
            name: self.copy_tag("name")?,
            radius_m,
        })
    }

    fn parse_venue(&self) -> Option<Feature> {
        let venue_type = self
            .tags
            .iter()
            .find_map(|&(key, value)| get_venue_type(key, value))?;
        let name = self.copy_tag("name").or_else(|| self.copy_tag("brand"));
        let needs_name = !matches!(
            venue_type,
            VenueType::Toilets | VenueType::Playground | VenueType::Park
        );
        if (needs_name && name.is_none())
            || matches!(self.get_tag("access"), Some("private" | "no"))
        {
            return None;
        }
        // A "superior" hotel has a suffix, as in "4S".
        let rating = self
            .get_tag("stars")
            .and_then(|stars| stars.trim_end_matches(['S', 's']).parse().ok())
            .filter(|stars| (1.0..=5.0).contains(stars));
        let element_type = match self.element_type {
            ElementType::Node => "node",
            ElementType::Way => "way",
            ElementType::Relation => "relation",
        };
        Some(Feature::Venue {
            element: format!("{element_type}/{}", self.id),
            tags: VenueTags {
                venue_type,
                name,
                opening_hours: self.copy_tag("opening_hours"),
                rating,
            },
        })
    }
}

fn get_venue_type(key: &str, value: &str) -> Option<VenueType> {
    match (key, value) {
        ("tourism", "hotel" | "motel" | "guest_house" | "hostel") => Some(VenueType::Hotel),
        ("amenity", "restaurant" | "fast_food" | "food_court") => Some(VenueType::Restaurant),
        ("amenity", "cafe" | "ice_cream") | ("shop", "bakery") => Some(VenueType::Cafe),
        ("shop", "vacant" | "no") => None,
        ("shop", _) if WALK_IN_SHOPS.contains(&value) => Some(VenueType::WalkInShop),
        ("shop", _) => Some(VenueType::OtherShop),
        ("amenity", "toilets") => Some(VenueType::Toilets),
        ("leisure", "playground") => Some(VenueType::Playground),
        ("leisure", "park") => Some(VenueType::Park),
        ("amenity", "fuel" | "cinema" | "theatre")
        | ("tourism", "museum" | "zoo" | "camp_site")
        | ("leisure", "sports_centre" | "fitness_centre") => Some(VenueType::OtherBusiness),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_venue_tags(tags: &[(&str, &str)]) -> Option<VenueTags> {
        let element = Element {
            id: 1,
            element_type: ElementType::Node,
            tags: tags.to_vec(),
        };
        element.list_features().find_map(|feature| match feature {
            Feature::Venue { tags, .. } => Some(tags),
            _ => None,
        })
    }

    #[test]
    fn reads_stars_with_superior_suffix() {
        let venue = parse_venue_tags(&[("tourism", "hotel"), ("name", "Adler"), ("stars", "4S")]);

        assert_eq!(venue.unwrap().rating, Some(4.0));
    }

    #[test]
    fn skips_private_playground() {
        assert!(parse_venue_tags(&[("leisure", "playground"), ("access", "private")]).is_none());
    }

    #[test]
    fn skips_restaurant_without_name() {
        assert!(parse_venue_tags(&[("amenity", "restaurant")]).is_none());
    }

    #[test]
    fn keeps_toilets_without_name() {
        let venue = parse_venue_tags(&[("amenity", "toilets")]);

        assert_eq!(venue.unwrap().venue_type, VenueType::Toilets);
    }
}
