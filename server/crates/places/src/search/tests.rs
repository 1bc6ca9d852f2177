use geo::Point;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const STREET: DocumentKind = DocumentKind::Street;

const fn city(population: u32) -> DocumentKind {
    DocumentKind::City { population }
}

/// Kind, comma-separated names, context and latitude.
const DOCUMENTS: [(DocumentKind, &str, &str, f64); 15] = [
    (
        city(1_260_000),
        "Munich,München,Monaco di Baviera,Мюнхен",
        "Germany",
        48.1,
    ),
    (city(33_000), "Monaco", "Monaco", 43.7),
    (city(360_000), "Utrecht", "Netherlands", 52.1),
    (city(470_000), "The Hague,Den Haag", "Netherlands", 52.1),
    (city(3_400_000), "Berlin", "Germany", 52.5),
    (city(600), "Berlon", "France", 47.0),
    (city(650_000), "Frankfurt am Main", "Germany", 50.1),
    (
        city(140_000),
        "Clermont-Ferrand,klrmwn fran",
        "France",
        45.8,
    ),
    (city(680_000), "Łódź", "Poland", 51.8),
    (STREET, "Hauptstraße", "Berlin 10827", 52.5),
    (STREET, "Hauptstraße", "Bremen 28199", 53.1),
    (STREET, "Berliner Straße", "Bremen 28203", 53.1),
    (DocumentKind::Postcode, "3511AB", "Utrecht", 52.1),
    (
        DocumentKind::Station,
        "Limburg Süd",
        "Voltway Brüsseler Straße Limburg",
        50.4,
    ),
    (DocumentKind::Station, "Utrecht", "Voltway", 52.1),
];

/// Returns "name, context" of each match.
fn search_from(query: &str, origin_lat: Option<f64>) -> Vec<String> {
    let mut builder = IndexBuilder::default();
    for (kind, names, context, lat) in DOCUMENTS {
        let names: Vec<_> = names.split(',').map(String::from).collect();
        builder.add_document(&Document {
            kind,
            name: &names[0],
            alternate_names: &names[1..],
            context,
            position: Point::new(10.0, lat),
        });
    }
    let options = SearchOptions {
        origin: origin_lat.map(|lat| Point::new(10.0, lat)),
        streets_only: false,
        limit: 5,
        minimum_score: f32::MIN,
    };
    let matches = builder.build().search(&split_terms(query), options);
    matches
        .iter()
        .map(|found| DOCUMENTS[found.document_index])
        .map(|(_, names, context, _)| format!("{}, {context}", names.split(',').next().unwrap()))
        .collect()
}

fn search(query: &str) -> Vec<String> {
    search_from(query, None)
}

#[test]
fn matches_prefix() {
    assert_eq!(search("utr")[0], "Utrecht, Netherlands");
}

#[test]
fn ignores_case_and_accents() {
    assert_eq!(search("LODZ"), ["Łódź, Poland"]);
}

#[test]
fn matches_decomposed_accents() {
    assert_eq!(search("Mu\u{308}nchen"), ["Munich, Germany"]);
}

#[test]
fn matches_names_in_other_languages() {
    for query in ["München", "Monaco di Baviera", "Мюнхен"] {
        assert_eq!(search(query), ["Munich, Germany"], "{query}");
    }
}

#[test]
fn ranks_prefix_above_term_of_romanised_name() {
    assert_eq!(search("fran")[0], "Frankfurt am Main, Germany");
}

#[test]
fn tolerates_each_kind_of_typo() {
    for query in [
        "utrehct", "turecht", "utrcht", "utreecht", "utrexht", "ytrecht",
    ] {
        assert_eq!(search(query)[0], "Utrecht, Netherlands", "{query}");
    }
}

#[test]
fn tolerates_typo_in_prefix() {
    assert_eq!(search("huaptst bremen"), ["Hauptstraße, Bremen 28199"]);
}

#[test]
fn rejects_two_typos_in_one_term() {
    assert!(search("ytrehct").is_empty());
}

#[test]
fn rejects_typo_in_number() {
    assert!(search("10828").is_empty());
}

#[test]
fn tolerates_missing_space() {
    assert_eq!(search("denhaag"), ["The Hague, Netherlands"]);
}

#[test]
fn matches_postcode_with_space() {
    assert_eq!(search("3511 ab"), ["3511AB, Utrecht"]);
}

#[test]
fn ranks_exact_village_above_capital_with_typo() {
    assert_eq!(search("berlon")[..2], ["Berlon, France", "Berlin, Germany"]);
}

#[test]
fn ranks_main_name_above_part_of_alternate_name() {
    assert_eq!(search("monaco"), ["Monaco, Monaco", "Munich, Germany"]);
}

#[test]
fn ranks_city_above_station_of_same_name() {
    assert_eq!(
        search("utrecht")[..2],
        ["Utrecht, Netherlands", "Utrecht, Voltway"]
    );
}

#[test]
fn ranks_distant_city_above_nearby_street_prefix() {
    assert_eq!(search_from("berlin", Some(53.1))[0], "Berlin, Germany");
}

#[test]
fn ranks_nearer_document_first_among_equals() {
    assert_eq!(
        search_from("hauptstrasse", Some(52.4))[0],
        "Hauptstraße, Berlin 10827"
    );
    assert_eq!(
        search_from("hauptstrasse", Some(53.2))[0],
        "Hauptstraße, Bremen 28199"
    );
}

#[test]
fn matches_context_terms_in_any_order() {
    assert_eq!(
        search("voltway limburg"),
        ["Limburg Süd, Voltway Brüsseler Straße Limburg"]
    );
}

#[test]
fn returns_nothing_from_empty_index() {
    let options = SearchOptions {
        origin: None,
        streets_only: false,
        limit: 5,
        minimum_score: f32::MIN,
    };

    assert!(
        SearchIndex::default()
            .search(&split_terms("berlin"), options)
            .is_empty()
    );
}

#[test]
fn normalizes_house_number_spellings() {
    assert_eq!(
        ["12 A", "12a", "12-A"].map(normalize_house_number),
        ["12a"; 3]
    );
    assert_eq!(normalize_house_number("12/14"), "12-14");
}

#[test]
fn takes_each_number_as_possible_house_number() {
    let queries = list_address_queries(&split_terms("Straße des 17. Juni 135 a"));

    let house_numbers: Vec<_> = queries.iter().map(|query| &query.house_number).collect();
    assert_eq!(house_numbers, ["17", "135", "135a"]);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn returns_at_most_limit_for_any_text(query in "\\PC{0,40}") {
        prop_assert!(search(&query).len() <= 5);
    }

    #[test]
    fn finds_city_after_any_substitution(offset in 0_usize..7, letter in "[a-z]") {
        let mut query = String::from("utrecht");
        query.replace_range(offset..=offset, &letter);

        prop_assert_eq!(&search(&query)[0], "Utrecht, Netherlands");
    }
}
