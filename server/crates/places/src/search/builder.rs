//! Builds a [`SearchIndex`] from a stream of documents.

use std::collections::HashMap;

use geo::Point;

use super::ranking::{DocumentKind, MAX_ENTRY_TERMS, get_alternate_name_penalty};
use super::terms::split_terms;
use super::vocabulary::{TermId, Vocabulary};
use super::{Entry, SearchIndex};

pub struct Document<'a> {
    pub kind: DocumentKind,
    pub name: &'a str,
    pub alternate_names: &'a [String],
    /// Text that a query may add to the name, such as the city, postcodes and country.
    pub context: &'a str,
    pub position: Point,
}

#[derive(Default)]
pub struct IndexBuilder {
    /// Ids in order of first occurrence, which `build` replaces with alphabetical ones.
    term_ids: HashMap<String, TermId>,
    document_count: u32,
    entries: Vec<Entry>,
    entry_terms: Vec<TermId>,
}

impl IndexBuilder {
    pub fn add_document(&mut self, document: &Document) {
        let context_terms = self.intern_terms(document.context);
        let importance = document.kind.calculate_importance();
        let alternate_names = document
            .alternate_names
            .iter()
            .map(|name| (name.as_str(), importance - get_alternate_name_penalty(name)));

        let (lon, lat) = document.position.x_y();
        let mut added_names = Vec::new();
        for (name, maximum_score) in [(document.name, importance)]
            .into_iter()
            .chain(alternate_names)
        {
            let name_terms = self.intern_terms(name);
            if added_names.contains(&name_terms) {
                continue;
            }
            let start = self.entry_terms.len() as u32;
            self.entry_terms.extend(
                name_terms
                    .iter()
                    .chain(&context_terms)
                    .take(MAX_ENTRY_TERMS),
            );
            self.entries.push(Entry {
                document_index: self.document_count,
                term_range: start..self.entry_terms.len() as u32,
                name_term_count: name_terms.len().min(MAX_ENTRY_TERMS) as u8,
                is_street: document.kind == DocumentKind::Street,
                maximum_score,
                position: Point::new(lon as f32, lat as f32),
            });
            added_names.push(name_terms);
        }
        self.document_count += 1;
    }

    fn intern_terms(&mut self, text: &str) -> Vec<TermId> {
        split_terms(text)
            .into_iter()
            .map(|term| {
                let next_id = self.term_ids.len() as TermId;
                *self.term_ids.entry(term).or_insert(next_id)
            })
            .collect()
    }

    pub fn build(mut self) -> SearchIndex {
        let mut terms: Vec<_> = self.term_ids.into_iter().collect();
        terms.sort_unstable();
        let mut sorted_ids = vec![0; terms.len()];
        for (sorted_id, (_, interned_id)) in terms.iter().enumerate() {
            sorted_ids[*interned_id as usize] = sorted_id as TermId;
        }
        for term_id in &mut self.entry_terms {
            *term_id = sorted_ids[*term_id as usize];
        }
        let (postings, posting_offsets) =
            build_postings(&self.entries, &self.entry_terms, terms.len());

        self.entries.shrink_to_fit();
        self.entry_terms.shrink_to_fit();
        SearchIndex {
            vocabulary: Vocabulary::new(terms.iter().map(|(term, _)| term.as_str())),
            maximum_score: self
                .entries
                .iter()
                .map(|entry| entry.maximum_score)
                .fold(0.0, f32::max),
            entries: self.entries,
            entry_terms: self.entry_terms,
            postings,
            posting_offsets,
        }
    }
}

/// Orders the entry indexes by term with a counting sort. Returns them and each term's offset.
fn build_postings(
    entries: &[Entry],
    entry_terms: &[TermId],
    term_count: usize,
) -> (Vec<u32>, Vec<u32>) {
    let mut offsets = vec![0_u32; term_count + 1];
    for &term_id in entry_terms {
        offsets[term_id as usize + 1] += 1;
    }
    for index in 1..offsets.len() {
        offsets[index] += offsets[index - 1];
    }

    let mut write_offsets = offsets.clone();
    let mut postings = vec![0; entry_terms.len()];
    for (entry_index, entry) in entries.iter().enumerate() {
        for term_index in entry.term_range.clone() {
            let write_offset = &mut write_offsets[entry_terms[term_index as usize] as usize];
            postings[*write_offset as usize] = entry_index as u32;
            *write_offset += 1;
        }
    }
    (postings, offsets)
}
