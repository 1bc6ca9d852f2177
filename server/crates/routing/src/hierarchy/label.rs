use std::{hint::select_unpredictable, iter, sync::OnceLock};

use super::{ArcList, Expansion, Hierarchy, MAX_WEIGHT, Metric};
use crate::network::{Avoid, Cost, Totals};

const UNREACHED_WEIGHT: i32 = 3 * MAX_WEIGHT;

/// A vertex at which a search starts, and the cost so far, which may be negative.
#[derive(Clone, Copy)]
pub(crate) struct Seed {
    pub vertex: u32,
    pub cost: Cost,
}

/// The ancestor at which the best path between two labels is highest.
#[derive(Clone, Copy)]
pub(crate) struct Meeting {
    pub weight: i32,
    depth: usize,
}

#[derive(Clone, Copy)]
struct Predecessor {
    depth: u32,
    arc: u32,
}

/// The result of one upward search: the best weight between the seeds and each of their ancestors.
/// The vectors are indexed by depth.
pub(crate) struct Label<'a> {
    hierarchy: &'a Hierarchy,
    metric: &'a Metric,
    list: &'a ArcList,
    /// The arcs on which a path continues down from the ancestors.
    pub(super) opposite_list: &'a ArcList,
    seeds: Vec<Seed>,
    ancestors: Vec<u32>,
    weights: Vec<i32>,
    predecessors: Vec<Option<Predecessor>>,
    totals: OnceLock<Vec<Totals>>,
}

impl Hierarchy {
    /// Searches the paths that start at `seeds`, which are vertices of one edge.
    pub fn search_from(&self, seeds: Vec<Seed>, avoid: Avoid) -> Label<'_> {
        let metric = self.get_metric(avoid);
        Label::search(self, metric, [&metric.upward, &metric.downward], seeds)
    }

    /// Searches the paths that end at `seeds`, which are vertices of one edge.
    pub fn search_to(&self, seeds: Vec<Seed>, avoid: Avoid) -> Label<'_> {
        let metric = self.get_metric(avoid);
        Label::search(self, metric, [&metric.downward, &metric.upward], seeds)
    }
}

impl<'a> Label<'a> {
    fn search(
        hierarchy: &'a Hierarchy,
        metric: &'a Metric,
        [list, opposite_list]: [&'a ArcList; 2],
        seeds: Vec<Seed>,
    ) -> Self {
        let lowest_vertex = seeds.iter().map(|seed| seed.vertex).min();
        let ancestors = lowest_vertex
            .map(|vertex| hierarchy.list_ancestors(vertex))
            .unwrap_or_default();
        let mut weights = vec![UNREACHED_WEIGHT; ancestors.len()];
        let mut predecessors = vec![None; ancestors.len()];
        for seed in &seeds {
            weights[hierarchy.depths[seed.vertex as usize] as usize] = seed.cost.weight;
        }

        for (depth, &vertex) in ancestors.iter().enumerate().rev() {
            let weight = weights[depth];
            if weight >= MAX_WEIGHT {
                continue;
            }
            let range = list.get_range(vertex);
            for (index, arc) in range.clone().zip(&list.arcs[range]) {
                let ancestor_depth = arc.ancestor_depth as usize;
                if weight + arc.weight < weights[ancestor_depth] {
                    weights[ancestor_depth] = weight + arc.weight;
                    predecessors[ancestor_depth] = Some(Predecessor {
                        depth: depth as u32,
                        arc: index as u32,
                    });
                }
            }
        }
        Self {
            hierarchy,
            metric,
            list,
            opposite_list,
            seeds,
            ancestors,
            weights,
            predecessors,
            totals: OnceLock::new(),
        }
    }

    /// Finds the best path from the seeds of `self` to those of `target`.
    pub fn find_meeting(&self, target: &Self) -> Option<Meeting> {
        let shared_count = count_common_prefix(&self.ancestors, &target.ancestors);
        let mut sums = iter::zip(
            &self.weights[..shared_count],
            &target.weights[..shared_count],
        )
        .map(|(a, b)| a + b);
        // Two passes are faster than one, because the compiler vectorises the first.
        let weight = sums.clone().fold(MAX_WEIGHT, i32::min);
        (weight < MAX_WEIGHT).then_some(Meeting {
            weight,
            depth: sums.rposition(|sum| sum == weight)?,
        })
    }

    pub fn get_totals(&self, target: &Self, meeting: Meeting) -> Totals {
        self.list_totals()[meeting.depth] + target.list_totals()[meeting.depth]
    }

    /// Returns `None` unless `vertex`, which is at `depth`, is an ancestor that the search reached.
    pub(super) fn get_cost(&self, vertex: u32, depth: usize) -> Option<Cost> {
        let is_reached =
            self.ancestors.get(depth) == Some(&vertex) && self.weights[depth] < MAX_WEIGHT;
        is_reached.then(|| Cost {
            weight: self.weights[depth],
            totals: self.list_totals()[depth],
        })
    }

    /// All vertices of the path, from a seed of `self` to a seed of `target`.
    pub fn get_path(&self, target: &Self, meeting: Meeting) -> Vec<u32> {
        let mut arcs: Vec<Expansion> = target
            .trace_back(meeting)
            .map(|predecessor| target.list.expansions[predecessor.arc as usize])
            .collect();
        arcs.reverse();
        arcs.extend(
            self.trace_back(meeting)
                .map(|predecessor| self.list.expansions[predecessor.arc as usize]),
        );
        let seed_depth = self
            .trace_back(meeting)
            .last()
            .map_or(meeting.depth, |predecessor| predecessor.depth as usize);
        iter::once(self.ancestors[seed_depth])
            .chain(self.metric.unpack_arcs(arcs))
            .collect()
    }

    /// The arcs between `meeting` and a seed, highest first.
    fn trace_back(&self, meeting: Meeting) -> impl Iterator<Item = Predecessor> {
        iter::successors(self.predecessors[meeting.depth], |predecessor| {
            self.predecessors[predecessor.depth as usize]
        })
    }

    fn list_totals(&self) -> &[Totals] {
        self.totals.get_or_init(|| self.compute_totals())
    }

    fn compute_totals(&self) -> Vec<Totals> {
        let mut totals = vec![Totals::default(); self.ancestors.len()];
        for seed in &self.seeds {
            totals[self.hierarchy.depths[seed.vertex as usize] as usize] = seed.cost.totals;
        }
        for (depth, predecessor) in self.predecessors.iter().enumerate().rev() {
            if let Some(predecessor) = predecessor {
                totals[depth] =
                    totals[predecessor.depth as usize] + self.list.totals[predecessor.arc as usize];
            }
        }
        totals
    }
}

/// Two paths from the root never rejoin, so a binary search finds where they part.
fn count_common_prefix(a: &[u32], b: &[u32]) -> usize {
    let (mut common_count, mut unknown_count) = (0, a.len().min(b.len()));
    while unknown_count > 0 {
        let half = unknown_count / 2;
        let is_common = a[common_count + half] == b[common_count + half];
        common_count += select_unpredictable(is_common, unknown_count - half, 0);
        unknown_count = half;
    }
    common_count
}
