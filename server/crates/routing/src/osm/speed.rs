//! Speed limits and ferry durations (<https://wiki.openstreetmap.org/wiki/Key:maxspeed>).

use std::sync::LazyLock;

use country_boundaries::{BOUNDARIES_ODBL_360X180, CountryBoundaries, LatLon};

use super::tags::{Tags, split_values};
use crate::{Coordinate, network::RoadClass};

const KMH_PER_MPH: f64 = 1.609_344;
const WALKING_SPEED_KMH: u8 = 7;
const LEFT_HAND_TRAFFIC_COUNTRIES: [&str; 7] = ["CY", "GB", "GG", "IE", "IM", "JE", "MT"];

static BOUNDARIES: LazyLock<CountryBoundaries> = LazyLock::new(|| {
    CountryBoundaries::from_reader(BOUNDARIES_ODBL_360X180)
        .expect("the bundled country boundaries are valid")
});

/// A kind of road for which each country sets a general limit.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(super) enum Zone {
    Urban,
    Rural,
    Motorway,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(super) enum SpeedRule {
    Posted(u8),
    General(Zone),
    /// No limit applies, or the tags do not tell whether the road is in a built-up area.
    Unknown,
}

/// The traffic rules of the country at a position.
#[derive(Clone, Copy)]
pub(crate) struct Country {
    limits_kmh: Option<(u8, u8, Option<u8>)>,
    pub is_left_hand_traffic: bool,
}

impl Country {
    pub fn find(coordinate: Coordinate) -> Self {
        // Smallest region first, so that a subdivision overrides its country.
        let region_codes = LatLon::new(coordinate.lat, coordinate.lon)
            .map(|position| BOUNDARIES.ids(position))
            .unwrap_or_default();
        Self {
            limits_kmh: region_codes
                .iter()
                .find_map(|code| get_general_limits(code)),
            is_left_hand_traffic: region_codes
                .iter()
                .any(|code| LEFT_HAND_TRAFFIC_COUNTRIES.contains(code)),
        }
    }

    pub(super) fn get_limit_kmh(self, rule: SpeedRule) -> Option<u8> {
        match rule {
            SpeedRule::Posted(limit_kmh) => Some(limit_kmh),
            SpeedRule::General(Zone::Urban) => Some(self.limits_kmh?.0),
            SpeedRule::General(Zone::Rural) => Some(self.limits_kmh?.1),
            SpeedRule::General(Zone::Motorway) => self.limits_kmh?.2,
            SpeedRule::Unknown => None,
        }
    }
}

/// The urban, rural and motorway limits for cars in km/h, by ISO 3166 code.
fn get_general_limits(region_code: &str) -> Option<(u8, u8, Option<u8>)> {
    Some(match region_code {
        "DE" => (50, 100, None),
        "AT" => (50, 100, Some(130)),
        "BG" | "PL" => (50, 90, Some(140)),
        "CZ" | "GR" | "HR" | "HU" | "IT" | "LT" | "LU" | "RO" | "SI" | "SK" | "UA" => {
            (50, 90, Some(130))
        }
        "BE" | "ES" | "PT" => (50, 90, Some(120)),
        "EE" | "IS" | "LV" | "MD" => (50, 90, None),
        "BA" | "DK" | "FR" | "MK" | "NL" | "RS" => (50, 80, Some(130)),
        "CH" | "FI" | "IE" => (50, 80, Some(120)),
        "CY" => (50, 80, Some(100)),
        "LI" | "ME" | "MT" | "NO" => (50, 80, None),
        "BE-VLG" => (50, 70, Some(120)),
        "SE" => (50, 70, Some(110)),
        "GB" => (48, 97, Some(113)),
        "AL" => (40, 80, Some(110)),
        "BE-BRU" => (30, 70, Some(120)),
        _ => return None,
    })
}

pub(super) fn get_speed_rule(
    tags: &Tags,
    direction: usize,
    class: RoadClass,
    is_link: bool,
) -> SpeedRule {
    let tagged_values = [
        tags.get_for_direction("maxspeed", direction),
        tags.get("maxspeed"),
        tags.get_first(&[
            "maxspeed:type",
            "zone:maxspeed",
            "source:maxspeed",
            "zone:traffic",
        ]),
    ];
    let default_rule = match class {
        RoadClass::Motorway if !is_link => SpeedRule::General(Zone::Motorway),
        RoadClass::Residential => SpeedRule::General(Zone::Urban),
        _ => SpeedRule::Unknown,
    };
    tagged_values
        .into_iter()
        .flatten()
        .find_map(parse_speed_rule)
        .unwrap_or(default_rule)
}

/// Parses `50`, `30 mph`, `none`, `walk`, `DE:urban`, `DE:zone30` and `DE:30`.
fn parse_speed_rule(value: &str) -> Option<SpeedRule> {
    let value = split_values(value).next()?;
    let rule = value.rsplit(':').next()?;
    match rule {
        "none" => Some(SpeedRule::Unknown),
        "walk" => Some(SpeedRule::Posted(WALKING_SPEED_KMH)),
        "urban" | "nsl_restricted" => Some(SpeedRule::General(Zone::Urban)),
        "rural" | "nsl_single" => Some(SpeedRule::General(Zone::Rural)),
        "motorway" | "nsl_dual" => Some(SpeedRule::General(Zone::Motorway)),
        _ => {
            let is_mph = rule.ends_with("mph") || value.starts_with("GB:");
            let number: f64 = rule
                .trim_matches(|character: char| !character.is_ascii_digit())
                .parse()
                .ok()?;
            let limit_kmh = if is_mph { number * KMH_PER_MPH } else { number }.round();
            (1.0..=200.0)
                .contains(&limit_kmh)
                .then_some(SpeedRule::Posted(limit_kmh as u8))
        }
    }
}

/// Parses `MM`, `HH:MM`, `HH:MM:SS` and `PT1H30M` into seconds, up to four days.
pub(super) fn parse_duration_s(value: &str) -> Option<f64> {
    let duration_s: f64 = if let Some(period) = value.strip_prefix("PT") {
        period
            .split_inclusive(['H', 'M', 'S'])
            .map(|part| {
                let units = [("H", 3600.0), ("M", 60.0), ("S", 1.0)];
                units.iter().find_map(|(unit, unit_s)| {
                    Some(part.strip_suffix(unit)?.parse::<f64>().ok()? * unit_s)
                })
            })
            .sum::<Option<f64>>()?
    } else {
        let parts: Vec<f64> = value
            .split(':')
            .map(|part| part.trim().parse().ok())
            .collect::<Option<_>>()?;
        match parts[..] {
            [minutes] => minutes * 60.0,
            [hours, minutes] => hours * 3600.0 + minutes * 60.0,
            [hours, minutes, seconds] => hours * 3600.0 + minutes * 60.0 + seconds,
            _ => return None,
        }
    };
    (1.0..=4.0 * 86_400.0)
        .contains(&duration_s)
        .then_some(duration_s)
}
