//! The sorted list of all indexed terms.

use std::ops::Range;

/// The index of a term in alphabetical order, so that the terms with one prefix are a range.
pub(super) type TermId = u32;

#[derive(Default)]
pub(super) struct Vocabulary {
    sorted_terms: Vec<Box<str>>,
}

impl Vocabulary {
    pub fn new(sorted_terms: Vec<Box<str>>) -> Self {
        Self { sorted_terms }
    }

    pub fn get_all_ids(&self) -> Range<TermId> {
        0..self.sorted_terms.len() as TermId
    }

    pub fn contains(&self, term: &str) -> bool {
        self.starts_with_term(&self.find_prefix(term, self.get_all_ids()), term)
    }

    /// Returns the ids within `bounds` of the terms that start with `prefix`.
    pub fn find_prefix(&self, prefix: &str, bounds: Range<TermId>) -> Range<TermId> {
        let terms = &self.sorted_terms[bounds.start as usize..bounds.end as usize];
        let offset = terms.partition_point(|term| **term < *prefix);
        let count = terms[offset..].partition_point(|term| term.starts_with(prefix));
        let start = bounds.start + offset as TermId;
        start..start + count as TermId
    }

    /// Whether the first term of `ids` equals `term`.
    pub fn starts_with_term(&self, ids: &Range<TermId>, term: &str) -> bool {
        !ids.is_empty() && *self.sorted_terms[ids.start as usize] == *term
    }
}
