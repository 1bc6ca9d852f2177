//! Finds the indexed terms that one query term can stand for.

use std::ops::Range;

use super::ranking::{PREFIX_PENALTY, TYPO_PENALTY};
use super::terms::starts_with_digit;
use super::vocabulary::{TermId, Vocabulary};

/// Shorter terms are one edit away from too many others.
const MIN_LENGTH_FOR_TYPO: usize = 3;
const MIN_LENGTH_FOR_TYPO_IN_PREFIX: usize = 5;

/// Sorted, disjoint ranges of term ids that match with the same `penalty`.
struct MatchClass {
    ranges: Vec<Range<TermId>>,
    penalty: f32,
}

impl MatchClass {
    /// Any two `ranges` are disjoint or nested, as the ranges of prefixes are.
    fn new(mut ranges: Vec<Range<TermId>>, penalty: f32) -> Self {
        ranges.sort_unstable_by_key(|range| (range.start, std::cmp::Reverse(range.end)));
        ranges.dedup_by(|range, previous| range.end <= previous.end);
        Self { ranges, penalty }
    }

    fn contains(&self, term_id: TermId) -> bool {
        let index = self.ranges.partition_point(|range| range.end <= term_id);
        self.ranges
            .get(index)
            .is_some_and(|range| range.start <= term_id)
    }
}

pub(super) struct TermMatcher {
    /// In order of increasing penalty.
    classes: Vec<MatchClass>,
}

impl TermMatcher {
    pub fn without_typos(vocabulary: &Vocabulary, term: &str) -> Self {
        let prefix_ids = vocabulary.find_prefix(term, vocabulary.get_all_ids());
        let mut classes = Vec::new();
        if vocabulary.starts_with_term(&prefix_ids, term) {
            classes.push(MatchClass::new(vec![get_first_id_range(&prefix_ids)], 0.0));
        }
        classes.push(MatchClass::new(vec![prefix_ids], PREFIX_PENALTY));
        Self { classes }
    }

    /// Numbers get no typos: another digit is another house or postcode.
    pub fn with_typos(vocabulary: &Vocabulary, term: &str) -> Self {
        let mut matcher = Self::without_typos(vocabulary, term);
        if term.len() < MIN_LENGTH_FOR_TYPO || starts_with_digit(term) {
            return matcher;
        }
        let mut whole_terms = Vec::new();
        let mut prefixes = Vec::new();
        for edit_offset in 0..=term.len() {
            let bounds = vocabulary.find_prefix(&term[..edit_offset], vocabulary.get_all_ids());
            if bounds.is_empty() {
                break;
            }
            for edited_term in list_edits(term, edit_offset) {
                let ids = vocabulary.find_prefix(&edited_term, bounds.clone());
                if vocabulary.starts_with_term(&ids, &edited_term) {
                    whole_terms.push(get_first_id_range(&ids));
                }
                if term.len() >= MIN_LENGTH_FOR_TYPO_IN_PREFIX && !ids.is_empty() {
                    prefixes.push(ids);
                }
            }
        }
        matcher.classes.extend([
            MatchClass::new(whole_terms, TYPO_PENALTY),
            MatchClass::new(prefixes, TYPO_PENALTY + PREFIX_PENALTY),
        ]);
        matcher
    }

    pub fn get_penalty(&self, term_id: TermId) -> Option<f32> {
        let class = self.classes.iter().find(|class| class.contains(term_id))?;
        Some(class.penalty)
    }

    /// Lists the matching ranges with their penalties, lowest penalty first.
    pub fn list_ranges(&self) -> impl Iterator<Item = (Range<TermId>, f32)> {
        self.classes.iter().flat_map(|class| {
            class
                .ranges
                .iter()
                .map(|range| (range.clone(), class.penalty))
        })
    }
}

fn get_first_id_range(ids: &Range<TermId>) -> Range<TermId> {
    ids.start..ids.start + 1
}

/// Lists the insertions, substitutions, the deletion and the transposition at `offset` of the
/// ASCII `term`.
fn list_edits(term: &str, offset: usize) -> Vec<String> {
    let (head, tail) = term.split_at(offset);
    let mut edits: Vec<_> = ('a'..='z')
        .map(|letter| format!("{head}{letter}{tail}"))
        .collect();
    if let Some((first, rest)) = tail.split_at_checked(1) {
        edits.extend(('a'..='z').map(|letter| format!("{head}{letter}{rest}")));
        edits.push(format!("{head}{rest}"));
        if let Some((second, rest)) = rest.split_at_checked(1) {
            edits.push(format!("{head}{second}{first}{rest}"));
        }
    }
    edits
}
