//! Scores. A match starts at its document's importance and loses points for each inexactness.
//!
//! The weights are set so that an exact village (about 2) outranks a capital with a typo, and a
//! capital (about 4.5) found by prefix outranks the exact name of a street or station.

use geo::Point;

use super::matcher::TermMatcher;
use super::vocabulary::TermId;

pub(super) const PREFIX_PENALTY: f32 = 2.0;
pub(super) const TYPO_PENALTY: f32 = 3.0;
pub(super) const EXTRA_SPACE_PENALTY: f32 = 0.3;
const ALTERNATE_NAME_PENALTY: f32 = 1.0;
const TRANSLITERATED_NAME_PENALTY: f32 = 2.8;
const CONTEXT_TERM_PENALTY: f32 = 0.2;
const CONTEXT_ONLY_PENALTY: f32 = 2.0;
const TERM_ORDER_PENALTY: f32 = 0.3;
const UNMATCHED_TERM_PENALTY: f32 = 0.4;
/// After a prefix or a typo, the rest of the name is probably just not typed yet.
const UNTYPED_TERM_PENALTY: f32 = 0.1;
const MAX_PENALIZED_UNMATCHED_TERMS: usize = 3;
const PENALTY_PER_TENFOLD_DISTANCE: f32 = 0.6;
const IMPORTANCE_PER_TENFOLD_POPULATION: f32 = 0.7;
const KM_PER_DEGREE: f32 = 111.2;
/// The end of Unicode's Latin Extended-B block.
const LAST_LATIN_LETTER: char = '\u{24f}';
/// GeoNames gives 0 for an unknown population.
const MIN_POPULATION: u32 = 500;

/// The width of the bit set in `calculate_text_penalty`.
pub(super) const MAX_ENTRY_TERMS: usize = u64::BITS as usize;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum DocumentKind {
    City { population: u32 },
    Postcode,
    Street,
    Station,
}

impl DocumentKind {
    pub(super) fn calculate_importance(self) -> f32 {
        match self {
            Self::City { population } => {
                (population.max(MIN_POPULATION) as f32).log10() * IMPORTANCE_PER_TENFOLD_POPULATION
            }
            Self::Postcode => 1.8,
            Self::Street => 1.5,
            Self::Station => 1.0,
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct Match {
    /// The number of documents that were added before this one.
    pub document_index: usize,
    /// Higher is better. Comparable between indexes.
    pub score: f32,
}

/// A name without a Latin capital is in another script, or is its romanisation, as in "klrmwn fran".
/// Its terms match Latin queries only by chance.
pub(super) fn get_alternate_name_penalty(name: &str) -> f32 {
    let is_latin_capital = |letter: char| letter.is_uppercase() && letter <= LAST_LATIN_LETTER;
    if name.chars().any(is_latin_capital) {
        ALTERNATE_NAME_PENALTY
    } else {
        TRANSLITERATED_NAME_PENALTY
    }
}

/// Assigns each matcher its best unused term, or returns `None` if one of them has none. The
/// first `name_term_count` of `entry_terms` are the name, and the rest are context.
pub(super) fn calculate_text_penalty(
    matchers: &[TermMatcher],
    entry_terms: &[TermId],
    name_term_count: usize,
) -> Option<f32> {
    let mut used_terms = 0_u64;
    let mut matched_name_term_count = 0;
    let mut total = 0.0;
    for (matcher_index, matcher) in matchers.iter().enumerate() {
        let (term_index, penalty) = entry_terms
            .iter()
            .enumerate()
            .filter(|(index, _)| used_terms & (1 << index) == 0)
            .filter_map(|(index, &term_id)| Some((index, matcher.get_penalty(term_id)?)))
            .min_by(|left, right| left.1.total_cmp(&right.1))?;
        used_terms |= 1 << term_index;
        total += penalty;
        if term_index < name_term_count {
            matched_name_term_count += 1;
        } else {
            total += CONTEXT_TERM_PENALTY;
        }
        if matcher_index == 0 && term_index != 0 {
            total += TERM_ORDER_PENALTY;
        }
    }
    if matched_name_term_count == 0 {
        return Some(total + CONTEXT_ONLY_PENALTY);
    }
    let unmatched_count = name_term_count - matched_name_term_count;
    let penalty_per_term = if total < PREFIX_PENALTY {
        UNMATCHED_TERM_PENALTY
    } else {
        UNTYPED_TERM_PENALTY
    };
    Some(total + unmatched_count.min(MAX_PENALIZED_UNMATCHED_TERMS) as f32 * penalty_per_term)
}

/// The driver's position, with a flat projection around it, which is exact enough for ranking.
#[derive(Clone, Copy)]
pub(super) struct Origin {
    position: Point<f32>,
    longitude_scale: f32,
}

impl Origin {
    pub fn new(position: Point) -> Self {
        Self {
            position: Point::new(position.x() as f32, position.y() as f32),
            longitude_scale: position.y().to_radians().cos() as f32,
        }
    }

    pub fn calculate_penalty(self, position: Point<f32>) -> f32 {
        let (east, north) = (position - self.position).x_y();
        let distance_km =
            ((east * self.longitude_scale).powi(2) + north.powi(2)).sqrt() * KM_PER_DEGREE;
        (1.0 + distance_km).log10() * PENALTY_PER_TENFOLD_DISTANCE
    }
}

/// The `limit` best matches so far, best first, with one match per document.
pub(super) struct BestMatches {
    matches: Vec<Match>,
    limit: usize,
    /// The score that a further match must exceed.
    threshold: f32,
}

impl BestMatches {
    pub fn new(limit: usize, minimum_score: f32) -> Self {
        Self {
            matches: Vec::new(),
            limit,
            threshold: minimum_score,
        }
    }

    pub fn accepts(&self, score: f32) -> bool {
        score > self.threshold
    }

    pub fn insert(&mut self, new: Match) {
        if !self.accepts(new.score) {
            return;
        }
        match self
            .matches
            .iter_mut()
            .find(|old| old.document_index == new.document_index)
        {
            Some(old) => old.score = old.score.max(new.score),
            None => self.matches.push(new),
        }
        self.matches
            .sort_by(|left, right| right.score.total_cmp(&left.score));
        self.matches.truncate(self.limit);
        if let Some(last) = self
            .matches
            .last()
            .filter(|_| self.matches.len() == self.limit)
        {
            self.threshold = last.score;
        }
    }

    pub fn into_matches(self) -> Vec<Match> {
        self.matches
    }
}
