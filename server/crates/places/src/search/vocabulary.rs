//! The sorted list of all indexed terms.

use std::ops::Range;

/// The index of a term in alphabetical order, so that the terms with one prefix are a range.
pub(super) type TermId = u32;

#[derive(Default)]
pub(super) struct Vocabulary {
    /// All terms in one allocation, which keeps a binary search within few cache lines.
    text: String,
    /// The bytes of each term in `text`.
    spans: Vec<Range<u32>>,
}

impl Vocabulary {
    pub fn new<'a>(sorted_terms: impl Iterator<Item = &'a str>) -> Self {
        let mut text = String::new();
        let spans = sorted_terms
            .map(|term| {
                let start = text.len() as u32;
                text.push_str(term);
                start..text.len() as u32
            })
            .collect();
        Self { text, spans }
    }

    pub fn get_all_ids(&self) -> Range<TermId> {
        0..self.spans.len() as TermId
    }

    pub fn contains(&self, term: &str) -> bool {
        self.starts_with_term(&self.find_prefix(term, self.get_all_ids()), term)
    }

    /// Returns the ids within `bounds` of the terms that start with `prefix`.
    pub fn find_prefix(&self, prefix: &str, bounds: Range<TermId>) -> Range<TermId> {
        let prefix = prefix.as_bytes();
        let has_prefix = |span: &Range<u32>| self.get_term(span).starts_with(prefix);
        let spans = &self.spans[bounds.start as usize..bounds.end as usize];
        let offset = spans.partition_point(|span| self.get_term(span) < prefix);
        // Most spellings with a typo match nothing, and need no second search.
        let count = match spans.get(offset) {
            Some(first) if has_prefix(first) => spans[offset..].partition_point(has_prefix),
            _ => 0,
        };
        let start = bounds.start + offset as TermId;
        start..start + count as TermId
    }

    /// Whether the first term of `ids` equals `term`.
    pub fn starts_with_term(&self, ids: &Range<TermId>, term: &str) -> bool {
        !ids.is_empty() && self.get_term(&self.spans[ids.start as usize]) == term.as_bytes()
    }

    fn get_term(&self, span: &Range<u32>) -> &[u8] {
        &self.text.as_bytes()[span.start as usize..span.end as usize]
    }
}
