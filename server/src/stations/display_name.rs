//! The name under which a station is shown.

use itertools::Itertools;

use super::{SourceStation, parse_country_code};

const MIN_CODE_DIGIT_COUNT: usize = 4;
/// Among other words, a shorter number is a house number, a year or a postal code.
const MIN_NUMERIC_CODE_DIGIT_COUNT: usize = 6;

/// Returns the source's name without the operator's internal codes, or else the address.
pub fn get_display_name(station: &SourceStation) -> String {
    let name = station
        .name
        .as_deref()
        .and_then(|name| remove_codes(remove_country_prefix(name, station), station));
    [
        name.as_deref(),
        Some(&station.address),
        station.name.as_deref(),
        station.operator.as_deref(),
        station.city.as_deref(),
    ]
    .into_iter()
    .flatten()
    .find(|name| !name.is_empty())
    .unwrap_or(&station.reference)
    .to_owned()
}

/// As in `NLD, Leeuwarden, Cambuurplein 46`.
fn remove_country_prefix<'a>(name: &'a str, station: &SourceStation) -> &'a str {
    match name.split_once(", ") {
        Some((prefix, rest)) if parse_country_code(prefix) == Some(&station.country_code) => rest,
        _ => name,
    }
}

/// Returns `None` if the name has a code and otherwise only the operator and abbreviations.
fn remove_codes(name: &str, station: &SourceStation) -> Option<String> {
    let is_code = |word: &str| {
        let min_digit_count = if word == name || word.chars().any(char::is_alphabetic) {
            MIN_CODE_DIGIT_COUNT
        } else {
            MIN_NUMERIC_CODE_DIGIT_COUNT
        };
        word.bytes().filter(u8::is_ascii_digit).count() >= min_digit_count
            && Some(word.trim_end_matches(',')) != station.postal_code.as_deref()
    };
    if !name.split(' ').any(is_code) {
        return Some(name.to_owned());
    }
    let words = name.split(' ').filter(|word| !is_code(word)).join(" ");
    let words = words.trim_matches([' ', '-', '_', '|', ',', ':', '/']);
    let is_operator_label = station
        .operator
        .as_deref()
        .and_then(|operator| words.strip_prefix(operator))
        .is_some_and(|rest| !rest.chars().any(char::is_lowercase));
    (!is_operator_label).then(|| words.to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_name(name: &str) -> String {
        get_display_name(&SourceStation {
            name: Some(name.to_owned()),
            operator: Some("VOLTWAY".to_owned()),
            address: "Kerkweg 56".to_owned(),
            postal_code: Some("1234-567".to_owned()),
            country_code: "NL".to_owned(),
            ..SourceStation::default()
        })
    }

    #[test]
    fn removes_a_code() {
        assert_eq!(get_name("VW015394 - Hotel Zeist"), "Hotel Zeist");
    }

    #[test]
    fn removes_the_country_prefix() {
        assert_eq!(get_name("NLD, Zeist, Kerkweg 56"), "Zeist, Kerkweg 56");
    }

    #[test]
    fn uses_the_address_for_a_bare_code() {
        for name in ["NL*VWY*P0153940", "VW_0370", "8244"] {
            assert_eq!(get_name(name), "Kerkweg 56", "{name}");
        }
    }

    #[test]
    fn uses_the_address_for_the_operator_with_a_code() {
        assert_eq!(get_name("VOLTWAY ZH 2.0 89254218"), "Kerkweg 56");
    }

    #[test]
    fn keeps_a_name_without_a_code() {
        assert_eq!(get_name("VOLTWAY A12, 23-25"), "VOLTWAY A12, 23-25");
    }

    #[test]
    fn keeps_a_long_postal_code() {
        assert_eq!(get_name("Markt, 1234-567 Zeist"), "Markt, 1234-567 Zeist");
    }
}
