//! What a station's name and address say about its surroundings.

use crate::osm::VenueType;
use crate::search::split_terms;

/// Phrases that name a motorway service area, in the form that `split_terms` gives.
const SERVICE_AREA_PHRASES: [&str; 7] = [
    "autobahnraststatte",
    "autobahnraststaette",
    "autobahntankstelle",
    "rastanlage",
    "verzorgingsplaats",
    "motorway services",
    "bab raststatte",
];
/// Phrases that locate a station on a motorway only together with its road number.
const ROADSIDE_PHRASES: [&str; 13] = [
    "raststatte",
    "rasthof",
    "rastplatz",
    "autohof",
    "autobahn",
    "bab",
    "aire",
    "autoroute",
    "autostrada",
    "area di servizio",
    "autopista",
    "autovia",
    "area de servicio",
];
const ROAD_NUMBER_PREFIXES: [(&str, &str); 3] = [("a", "A"), ("bab", "A"), ("ap", "AP-")];
const HOTEL_TERMS: [&str; 6] = [
    "hotel",
    "motel",
    "parkhotel",
    "landhotel",
    "albergo",
    "hotell",
];
const RESTAURANT_TERMS: [&str; 7] = [
    "restaurant",
    "restaurante",
    "ristorante",
    "gasthof",
    "gasthaus",
    "mcdonald",
    "mcdonalds",
];
/// French public buildings: "Hôtel de Ville", "Hôtel du Département", "Hôtel-Dieu".
const PUBLIC_BUILDING_TERMS: [&str; 6] = ["de", "du", "des", "d", "dieu", "communautaire"];

#[derive(Debug, PartialEq)]
pub struct MotorwayMention {
    pub is_on_motorway: bool,
    /// Without `is_on_motorway` this may be anything, such as the number of a parking bay.
    pub road_number: Option<String>,
}

pub fn find_motorway_mention(text: &str) -> MotorwayMention {
    let terms = split_terms(text);
    let road_number = (0..terms.len()).find_map(|index| parse_road_number(&terms[index..]));
    let mentions_any = |phrases: &[&str]| phrases.iter().any(|phrase| has_phrase(&terms, phrase));
    let has_bab_number = || {
        terms
            .iter()
            .any(|term| term.strip_prefix("bab").is_some_and(is_short_number))
    };
    MotorwayMention {
        is_on_motorway: mentions_any(&SERVICE_AREA_PHRASES)
            || (road_number.is_some() && (mentions_any(&ROADSIDE_PHRASES) || has_bab_number())),
        road_number,
    }
}

/// Parses a road number at the start of `terms`, written as "A3" or "A 3".
fn parse_road_number(terms: &[String]) -> Option<String> {
    ROAD_NUMBER_PREFIXES
        .iter()
        .find_map(|(prefix, display_prefix)| {
            let number = match terms[0].strip_prefix(prefix)? {
                "" => terms.get(1)?,
                number => number,
            };
            is_short_number(number).then(|| format!("{display_prefix}{number}"))
        })
}

fn is_short_number(text: &str) -> bool {
    (1..=3).contains(&text.len())
        && !text.starts_with('0')
        && text.bytes().all(|byte| byte.is_ascii_digit())
}

/// Returns the part of `text` that names a hotel or restaurant, and its type.
pub fn find_named_venue(text: &str) -> Option<(&str, VenueType)> {
    text.split(" - ")
        .flat_map(|part| part.split(['|', ',']))
        .find_map(|part| Some((part.trim(), find_named_venue_type(part)?)))
}

fn find_named_venue_type(name: &str) -> Option<VenueType> {
    let terms = split_terms(name);
    terms.iter().enumerate().find_map(|(index, term)| {
        let is_public_building = terms
            .get(index + 1)
            .is_some_and(|next| PUBLIC_BUILDING_TERMS.contains(&next.as_str()));
        if HOTEL_TERMS.contains(&term.as_str()) && !is_public_building {
            return Some(VenueType::Hotel);
        }
        RESTAURANT_TERMS
            .contains(&term.as_str())
            .then_some(VenueType::Restaurant)
    })
}

/// Whether the terms of `name` occur consecutively in `text`.
pub fn mentions_name(text: &str, name: &str) -> bool {
    has_phrase(&split_terms(text), &split_terms(name).join(" "))
}

fn has_phrase(terms: &[String], phrase: &str) -> bool {
    terms
        .windows(phrase.split(' ').count())
        .any(|window| window.iter().eq(phrase.split(' ')))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn finds_service_area_with_road_number() {
        for (text, road_number) in [
            ("Raststätte Garbsen Süd, BAB2", "A2"),
            ("Vierwinden Süd, BAB 46", "A46"),
            ("Aire de Rely Ouest, A26, 62120 Rely", "A26"),
            ("Área de servicio La Plana, AP-7", "AP-7"),
        ] {
            let expected = MotorwayMention {
                is_on_motorway: true,
                road_number: Some(road_number.into()),
            };
            assert_eq!(find_motorway_mention(text), expected, "{text}");
        }
    }

    #[test]
    fn finds_service_area_without_road_number() {
        assert!(find_motorway_mention("Autobahnraststätte Mosel West").is_on_motorway);
    }

    #[test]
    fn ignores_other_areas_and_numbers() {
        for text in [
            "Aire de covoiturage",
            "Parkhaus Ebene A3",
            "Zum Autohof 4",
            "A24393020062",
        ] {
            assert!(!find_motorway_mention(text).is_on_motorway, "{text}");
        }
    }

    #[test]
    fn finds_hotel_in_name() {
        assert_eq!(
            find_named_venue("Voltway - Hôtel Ibis Lyon | P2"),
            Some(("Hôtel Ibis Lyon", VenueType::Hotel))
        );
    }

    #[test]
    fn does_not_take_town_hall_for_hotel() {
        assert_eq!(find_named_venue("Parking Hôtel de Ville"), None);
    }

    #[test]
    fn matches_name_by_whole_terms() {
        assert!(mentions_name("3050_Lidl Herzogenrath", "LIDL"));
        assert!(!mentions_name("Lidlweg 4", "Lidl"));
    }
}
