//! The country and time zone of a position.

use std::sync::LazyLock;

use country_boundaries::{BOUNDARIES_ODBL_360X180, CountryBoundaries, LatLon};
use tzf_rs::EmbeddedFinder;

static BOUNDARIES: LazyLock<CountryBoundaries> = LazyLock::new(|| {
    CountryBoundaries::from_reader(BOUNDARIES_ODBL_360X180).expect("bundled boundaries are valid")
});
static TIME_ZONES: LazyLock<EmbeddedFinder> = LazyLock::new(EmbeddedFinder::new);

/// The ISO 3166-1 alpha-2 and alpha-3 codes of the countries and territories served.
#[rustfmt::skip]
const COUNTRY_CODES: [(&str, &str); 53] = [
    ("AD", "AND"), ("AL", "ALB"), ("AT", "AUT"), ("AX", "ALA"), ("BA", "BIH"), ("BE", "BEL"),
    ("BG", "BGR"), ("BY", "BLR"), ("CH", "CHE"), ("CY", "CYP"), ("CZ", "CZE"), ("DE", "DEU"),
    ("DK", "DNK"), ("EE", "EST"), ("ES", "ESP"), ("FI", "FIN"), ("FO", "FRO"), ("FR", "FRA"),
    ("GB", "GBR"), ("GG", "GGY"), ("GI", "GIB"), ("GR", "GRC"), ("HR", "HRV"), ("HU", "HUN"),
    ("IE", "IRL"), ("IM", "IMN"), ("IS", "ISL"), ("IT", "ITA"), ("JE", "JEY"), ("LI", "LIE"),
    ("LT", "LTU"), ("LU", "LUX"), ("LV", "LVA"), ("MC", "MCO"), ("MD", "MDA"), ("ME", "MNE"),
    ("MK", "MKD"), ("MT", "MLT"), ("NL", "NLD"), ("NO", "NOR"), ("PL", "POL"), ("PT", "PRT"),
    ("RO", "ROU"), ("RS", "SRB"), ("SE", "SWE"), ("SI", "SVN"), ("SJ", "SJM"), ("SK", "SVK"),
    ("SM", "SMR"), ("TR", "TUR"), ("UA", "UKR"), ("VA", "VAT"), ("XK", "XKX"),
];

/// Converts an alpha-2 or alpha-3 code of a European country to alpha-2.
pub fn parse_country_code(code: &str) -> Option<&'static str> {
    let code = code.trim();
    COUNTRY_CODES
        .iter()
        .find(|(alpha2, alpha3)| {
            code.eq_ignore_ascii_case(alpha2) || code.eq_ignore_ascii_case(alpha3)
        })
        .map(|(alpha2, _)| *alpha2)
}

/// Returns the alpha-2 code of the European country at a position. Overseas territories are excluded.
pub fn find_country(lat: f64, lon: f64) -> Option<&'static str> {
    // From the Canary Islands to Svalbard, and from the Azores to eastern Turkey.
    if !(27.0..=81.0).contains(&lat) || !(-32.0..=45.0).contains(&lon) {
        return None;
    }
    let position = LatLon::new(lat, lon).ok()?;
    BOUNDARIES
        .ids(position)
        .into_iter()
        .find_map(parse_country_code)
}

/// Returns the IANA name of the time zone at a position.
pub fn find_time_zone(lat: f64, lon: f64) -> &'static str {
    match TIME_ZONES.get_tz_name(lon, lat) {
        "" => "UTC",
        name => name,
    }
}

/// A position that was checked against the country that its source states.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct VerifiedPosition {
    pub lat: f64,
    pub lon: f64,
    pub country_code: &'static str,
    pub was_swapped: bool,
}

/// Swaps `lat` and `lon` if only the swapped position lies in `stated_country`.
pub fn verify_position(
    lat: f64,
    lon: f64,
    stated_country: &str,
) -> Result<VerifiedPosition, String> {
    let stated_country = parse_country_code(stated_country);
    let country = find_country(lat, lon);
    if let Some(country_code) = stated_country
        && country != stated_country
        && find_country(lon, lat) == stated_country
    {
        return Ok(VerifiedPosition {
            lat: lon,
            lon: lat,
            country_code,
            was_swapped: true,
        });
    }
    let country_code = country.ok_or_else(|| {
        format!(
            "position is outside the European countries served: latitude {lat}, longitude {lon}"
        )
    })?;
    Ok(VerifiedPosition {
        lat,
        lon,
        country_code,
        was_swapped: false,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn swaps_coordinates_that_are_in_the_stated_country_only_when_swapped() {
        let position = verify_position(2.35, 48.85, "FRA").unwrap();

        assert_eq!(
            (position.lat, position.lon, position.was_swapped),
            (48.85, 2.35, true)
        );
    }

    #[test]
    fn takes_the_country_from_the_position() {
        assert_eq!(
            verify_position(50.85, 4.35, "NLD").unwrap().country_code,
            "BE"
        );
    }

    #[test]
    fn rejects_positions_outside_europe() {
        for (lat, lon) in [(0.0, 0.0), (-21.1, 55.5), (f64::NAN, 5.0), (36.75, 3.06)] {
            assert!(verify_position(lat, lon, "FR").is_err(), "{lat}, {lon}");
        }
    }

    #[test]
    fn the_canary_islands_have_their_own_time_zone() {
        assert_eq!(find_time_zone(28.12, -15.43), "Atlantic/Canary");
    }
}
