//! An immutable in-memory index that finds documents by the terms of their names.
//!
//! A query term matches a whole term or a prefix, with at most one typo. Every query term must
//! match a different term of one name or of the document's context (city, postcode, country).

mod builder;
mod matcher;
mod ranking;
mod terms;
#[cfg(test)]
mod tests;
mod vocabulary;

use std::ops::Range;

use geo::Point;

pub use builder::{Document, IndexBuilder};
pub use ranking::{DocumentKind, Match};
pub use terms::{AddressQuery, list_address_queries, normalize_house_number, split_terms};

use matcher::TermMatcher;
use ranking::{BestMatches, Origin};
use vocabulary::{TermId, Vocabulary};

/// Each respacing is a search of its own, so this bounds the cost of a long query.
const MAX_TERMS_FOR_RESPACING: usize = 6;

/// One name of a document, with the document's context.
struct Entry {
    document_index: u32,
    /// Indexes into `SearchIndex::entry_terms`: the name's terms, then the context's.
    term_range: Range<u32>,
    name_term_count: u8,
    is_street: bool,
    /// The score of an exact match at distance 0.
    maximum_score: f32,
    position: Point<f32>,
}

#[derive(Default)]
pub struct SearchIndex {
    vocabulary: Vocabulary,
    /// The highest `maximum_score` of all entries.
    maximum_score: f32,
    entries: Vec<Entry>,
    entry_terms: Vec<TermId>,
    /// Entry indexes ordered by term, so that the postings of a prefix are one slice.
    postings: Vec<u32>,
    posting_offsets: Vec<u32>,
}

#[derive(Clone, Copy)]
pub struct SearchOptions {
    /// Nearer documents score higher when this is set.
    pub origin: Option<Point>,
    pub streets_only: bool,
    pub limit: usize,
    /// Only higher scores are returned. A high value lets the search skip most of its work.
    pub minimum_score: f32,
}

impl SearchIndex {
    /// Returns the best matches of `terms`, the output of [`split_terms`], best first.
    pub fn search(&self, terms: &[String], options: SearchOptions) -> Vec<Match> {
        let mut best = BestMatches::new(options.limit, options.minimum_score);
        let matchers: Vec<_> = terms
            .iter()
            .map(|term| TermMatcher::with_typos(&self.vocabulary, term))
            .collect();
        self.collect_matches(&matchers, 0.0, options, &mut best);

        for (respaced_terms, penalty) in self.list_respacings(terms) {
            let matchers: Vec<_> = respaced_terms
                .iter()
                .map(|term| TermMatcher::without_typos(&self.vocabulary, term))
                .collect();
            self.collect_matches(&matchers, penalty, options, &mut best);
        }
        best.into_matches()
    }

    /// Lists `terms` with one space removed ("3511 ab") or inserted ("denhaag"), and the penalty.
    fn list_respacings(&self, terms: &[String]) -> Vec<(Vec<String>, f32)> {
        let mut respacings = Vec::new();
        if terms.len() > MAX_TERMS_FOR_RESPACING {
            return respacings;
        }
        for (index, term) in terms.iter().enumerate() {
            if let Some(next_term) = terms.get(index + 1) {
                let joined = [format!("{term}{next_term}")];
                let joined_terms = [&terms[..index], &joined, &terms[index + 2..]].concat();
                respacings.push((joined_terms, ranking::EXTRA_SPACE_PENALTY));
            }
            for (head, tail) in (1..term.len()).map(|length| term.split_at(length)) {
                if tail.len() > 1 && self.vocabulary.contains(head) {
                    let parts = [head.to_owned(), tail.to_owned()];
                    let split_terms = [&terms[..index], &parts, &terms[index + 1..]].concat();
                    respacings.push((split_terms, ranking::TYPO_PENALTY));
                }
            }
        }
        respacings
    }

    /// Scores the entries of the rarest query term against all of `matchers`.
    fn collect_matches(
        &self,
        matchers: &[TermMatcher],
        query_penalty: f32,
        options: SearchOptions,
        best: &mut BestMatches,
    ) {
        let Some(rarest) = matchers
            .iter()
            .min_by_key(|matcher| self.count_postings(matcher))
        else {
            return;
        };
        let origin = options.origin.map(Origin::new);
        for (term_ids, term_penalty) in rarest.list_ranges() {
            if !best.accepts(self.maximum_score - query_penalty - term_penalty) {
                break;
            }
            for &entry_index in self.get_postings(term_ids) {
                let entry = &self.entries[entry_index as usize];
                if options.streets_only && !entry.is_street {
                    continue;
                }
                // The distance is much cheaper than the text, and rules out most entries.
                let distance_penalty =
                    origin.map_or(0.0, |origin| origin.calculate_penalty(entry.position));
                let maximum_score = entry.maximum_score - query_penalty - distance_penalty;
                if !best.accepts(maximum_score - term_penalty) {
                    continue;
                }
                let Range { start, end } = entry.term_range;
                let Some(text_penalty) = ranking::calculate_text_penalty(
                    matchers,
                    &self.entry_terms[start as usize..end as usize],
                    entry.name_term_count.into(),
                ) else {
                    continue;
                };
                best.insert(Match {
                    document_index: entry.document_index as usize,
                    score: maximum_score - text_penalty,
                });
            }
        }
    }

    fn count_postings(&self, matcher: &TermMatcher) -> usize {
        matcher
            .list_ranges()
            .map(|(term_ids, _)| self.get_postings(term_ids).len())
            .sum()
    }

    fn get_postings(&self, term_ids: Range<TermId>) -> &[u32] {
        if term_ids.is_empty() {
            return &[];
        }
        let start = self.posting_offsets[term_ids.start as usize];
        let end = self.posting_offsets[term_ids.end as usize];
        &self.postings[start as usize..end as usize]
    }
}
