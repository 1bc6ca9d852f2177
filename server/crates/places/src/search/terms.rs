//! Normalisation of names, queries and house numbers.

use deunicode::deunicode;

const MAX_HOUSE_NUMBER_LENGTH: usize = 5;
const MAX_HOUSE_NUMBER_SUFFIX_LENGTH: usize = 3;

/// Transliterates `text` to lowercase ASCII and splits it at every other character than a letter
/// or digit.
pub fn split_terms(text: &str) -> Vec<String> {
    deunicode(text)
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|term| !term.is_empty())
        .map(str::to_ascii_lowercase)
        .collect()
}

/// Returns the form in which house numbers are compared: "12 A" is "12a", "12/14" is "12-14".
pub fn normalize_house_number(house_number: &str) -> String {
    let mut normalized = String::new();
    for term in split_terms(house_number) {
        if !normalized.is_empty() && starts_with_digit(&term) {
            normalized.push('-');
        }
        normalized.push_str(&term);
    }
    normalized
}

/// One interpretation of a query as a street and a house number.
#[derive(Debug, PartialEq)]
pub struct AddressQuery {
    pub street_terms: Vec<String>,
    /// The output of [`normalize_house_number`].
    pub house_number: String,
}

/// Lists every way to take a house number, with or without a suffix, out of `terms`.
pub fn list_address_queries(terms: &[String]) -> Vec<AddressQuery> {
    let mut queries = Vec::new();
    for (start, term) in terms.iter().enumerate() {
        if !starts_with_digit(term) || term.len() > MAX_HOUSE_NUMBER_LENGTH {
            continue;
        }
        let has_suffix = terms
            .get(start + 1)
            .is_some_and(|suffix| suffix.len() <= MAX_HOUSE_NUMBER_SUFFIX_LENGTH);
        for end in start + 1..=start + 1 + usize::from(has_suffix) {
            let street_terms = [&terms[..start], &terms[end..]].concat();
            if !street_terms.is_empty() {
                queries.push(AddressQuery {
                    street_terms,
                    house_number: normalize_house_number(&terms[start..end].join(" ")),
                });
            }
        }
    }
    queries
}

pub(super) fn starts_with_digit(term: &str) -> bool {
    term.starts_with(|character: char| character.is_ascii_digit())
}
