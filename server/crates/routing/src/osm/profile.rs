//! Which ways a car can drive, and how fast.

use super::{
    access::{Access, MOTOR_KEYS, get_way_access, is_roundabout},
    speed::{Country, SpeedRule, get_speed_rule, parse_duration_s},
    tags::{Tags, format_values},
};
use crate::network::{Road, RoadClass, Signage};

const UNPAVED_SPEED_KMH: f64 = 30.0;
const UNPAVED_SURFACES: [&str; 13] = [
    "cobblestone",
    "compacted",
    "dirt",
    "earth",
    "fine_gravel",
    "grass",
    "gravel",
    "ground",
    "mud",
    "pebblestone",
    "sand",
    "unhewn_cobblestone",
    "unpaved",
];

/// What the tags of a way say, before its position is known.
pub(crate) struct WayProfile {
    road: Road,
    speed_rules: [SpeedRule; 2],
    is_unpaved: bool,
    ferry_duration_s: Option<f64>,
}

impl WayProfile {
    /// Returns `None` for a way that no car may use.
    pub(super) fn parse(tags: &Tags) -> Option<Self> {
        let (class, is_link) = get_class(tags)?;
        let is_closed = tags.has("area", "yes")
            || tags.has("service", "emergency_access")
            || tags.has("impassable", "yes")
            || tags.has("smoothness", "impassable");
        let accesses = [0, 1].map(|direction| get_way_access(tags, direction));
        let best_access = accesses[0].max(accesses[1]);
        if is_closed || best_access == Access::Forbidden {
            return None;
        }
        let road = Road {
            name: tags.get("name").map(Box::from),
            number: tags.get("ref").map(format_values),
            class,
            is_link,
            is_roundabout: is_roundabout(tags),
            is_tunnel: tags.has("tunnel", "yes"),
            is_toll: tags.get_first(&["toll:motorcar", "toll:motor_vehicle", "toll"])
                == Some("yes"),
            is_destination_only: best_access == Access::DestinationOnly,
            is_left_hand_traffic: false,
            directions: [0, 1].map(|direction| {
                let is_one_way = accesses[1 - direction] == Access::Forbidden;
                (accesses[direction] != Access::Forbidden)
                    .then(|| parse_signage(tags, direction, is_one_way))
            }),
        };
        Some(Self {
            speed_rules: [0, 1].map(|direction| get_speed_rule(tags, direction, class, is_link)),
            is_unpaved: tags
                .get("surface")
                .is_some_and(|surface| UNPAVED_SURFACES.contains(&surface)),
            ferry_duration_s: tags
                .get("duration")
                .filter(|_| road.is_ferry())
                .and_then(parse_duration_s),
            road,
        })
    }

    pub fn create_road(&self, country: Country) -> Road {
        let mut road = self.road.clone();
        road.is_left_hand_traffic = country.is_left_hand_traffic;
        for (signage, rule) in road.directions.iter_mut().zip(self.speed_rules) {
            if let Some(signage) = signage {
                signage.speed_limit_kmh = country.get_limit_kmh(rule);
            }
        }
        road
    }

    /// Average speed in `direction` on a way of `way_length_m`.
    pub fn get_speed_kmh(&self, country: Country, direction: usize, way_length_m: f64) -> f64 {
        if let Some(duration_s) = self.ferry_duration_s {
            return (way_length_m / duration_s * 3.6).max(f64::EPSILON);
        }
        let (typical_kmh, maximum_kmh) = get_class_speeds_kmh(&self.road);
        let rule = self.speed_rules[direction];
        let speed_kmh = match (rule, country.get_limit_kmh(rule)) {
            (SpeedRule::General(_), Some(_)) if self.road.class >= RoadClass::Residential => {
                typical_kmh
            }
            (_, Some(limit_kmh)) => {
                (f64::from(limit_kmh) * get_speed_share(limit_kmh)).min(maximum_kmh)
            }
            (_, None) => typical_kmh,
        };
        if self.is_unpaved {
            speed_kmh.min(UNPAVED_SPEED_KMH)
        } else {
            speed_kmh
        }
    }
}

/// Average speed as a share of the limit. Only roads with free-flowing traffic allow more than 100 km/h.
fn get_speed_share(limit_kmh: u8) -> f64 {
    if limit_kmh > 100 { 0.9 } else { 0.8 }
}

/// The class of a way and whether it is a link road.
fn get_class(tags: &Tags) -> Option<(RoadClass, bool)> {
    let has_motor_access_tag = tags.get_first(&MOTOR_KEYS).is_some();
    match tags.get("route") {
        Some("ferry") => {
            let is_passenger_ferry = tags.get_first(&["foot", "bicycle"]).is_some()
                && !has_motor_access_tag
                && tags.get("vehicle").is_none();
            return (!is_passenger_ferry).then_some((RoadClass::Ferry, false));
        }
        Some("shuttle_train") => return Some((RoadClass::Ferry, false)),
        _ => {}
    }
    let highway = tags.get("highway")?;
    let base_highway = highway.strip_suffix("_link");
    let class = match base_highway.unwrap_or(highway) {
        "motorway" => RoadClass::Motorway,
        "trunk" => RoadClass::Trunk,
        "primary" => RoadClass::Primary,
        "secondary" => RoadClass::Secondary,
        "tertiary" => RoadClass::Tertiary,
        "unclassified" | "road" => RoadClass::Unclassified,
        "residential" => RoadClass::Residential,
        "living_street" => RoadClass::LivingStreet,
        "service" => RoadClass::Service,
        "track" if has_motor_access_tag => RoadClass::Service,
        _ => return None,
    };
    Some((class, base_highway.is_some()))
}

/// The average speed without a known limit, and the highest average under any limit.
fn get_class_speeds_kmh(road: &Road) -> (f64, f64) {
    match road.class {
        _ if road.is_roundabout => (25.0, 40.0),
        RoadClass::Motorway | RoadClass::Trunk if road.is_link => (50.0, 80.0),
        _ if road.is_link => (30.0, 50.0),
        RoadClass::Motorway => (120.0, 125.0),
        RoadClass::Trunk => (80.0, 105.0),
        RoadClass::Primary => (62.0, 85.0),
        RoadClass::Secondary => (54.0, 75.0),
        RoadClass::Tertiary => (42.0, 65.0),
        RoadClass::Unclassified => (30.0, 50.0),
        RoadClass::Residential => (26.0, 40.0),
        RoadClass::LivingStreet => (8.0, 16.0),
        RoadClass::Service => (15.0, 25.0),
        RoadClass::Ferry => (25.0, 60.0),
    }
}

fn parse_signage(tags: &Tags, direction: usize, is_one_way: bool) -> Signage {
    // On a two-way road, a destination without a direction suffix is ambiguous.
    let get_text = |key| {
        tags.get_for_direction(key, direction)
            .or_else(|| tags.get(key).filter(|_| is_one_way))
            .map(format_values)
    };
    Signage {
        speed_limit_kmh: None,
        exit_number: get_text("junction:ref"),
        destination: get_text("destination"),
        destination_number: get_text("destination:ref"),
    }
}
