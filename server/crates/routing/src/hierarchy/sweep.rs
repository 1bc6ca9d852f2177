//! Extends one label to many vertices at once ("RPHAST" in Delling, Goldberg and Werneck, Faster
//! Batched Shortest Paths in Road Networks). Vertices near each other share most of their
//! ancestors, and each ancestor is visited once.

use rustc_hash::FxHashMap;

use super::{Hierarchy, Label, MAX_WEIGHT, NO_VERTEX};
use crate::network::{Cost, Totals};

const UNREACHED: Cost = Cost {
    weight: MAX_WEIGHT,
    totals: Totals {
        duration_ds: 0,
        distance_dm: 0,
        ferry_distance_dm: 0,
    },
};

/// Some vertices of the elimination tree, with all their ancestors.
pub(crate) struct Subtree<'a> {
    hierarchy: &'a Hierarchy,
    /// Each vertex is followed by its descendants.
    preorder: Vec<u32>,
}

impl Hierarchy {
    pub fn create_subtree(&self, vertices: impl Iterator<Item = u32>) -> Subtree<'_> {
        // The children of a vertex form a linked list. The roots are the children of `NO_VERTEX`.
        let mut first_children = FxHashMap::default();
        let mut next_siblings = FxHashMap::default();
        for mut vertex in vertices {
            while vertex != NO_VERTEX && !next_siblings.contains_key(&vertex) {
                let parent = self.parents[vertex as usize];
                next_siblings.insert(vertex, first_children.insert(parent, vertex));
                vertex = parent;
            }
        }

        let mut preorder = Vec::with_capacity(next_siblings.len());
        let mut stack = Vec::from_iter(first_children.get(&NO_VERTEX).copied());
        while let Some(vertex) = stack.pop() {
            preorder.push(vertex);
            stack.extend(next_siblings[&vertex]);
            stack.extend(first_children.get(&vertex));
        }
        Subtree {
            hierarchy: self,
            preorder,
        }
    }
}

impl Subtree<'_> {
    /// The cost of the best path between the seeds of `label` and each vertex that has one.
    pub fn sweep(&self, label: &Label) -> FxHashMap<u32, Cost> {
        let list = label.opposite_list;
        let mut costs = FxHashMap::with_capacity_and_hasher(self.preorder.len(), <_>::default());
        // By depth, for the ancestors of the current vertex.
        let mut ancestor_costs: Vec<Cost> = Vec::new();
        for &vertex in &self.preorder {
            let depth = self.hierarchy.depths[vertex as usize] as usize;
            ancestor_costs.truncate(depth);
            let best_arc = list
                .get_range(vertex)
                .map(|index| {
                    let arc = list.arcs[index];
                    let weight = ancestor_costs[arc.ancestor_depth as usize].weight + arc.weight;
                    (weight, index)
                })
                .min_by_key(|&(weight, _)| weight);

            let mut cost = label.get_cost(vertex, depth).unwrap_or(UNREACHED);
            if let Some((weight, index)) = best_arc.filter(|&(weight, _)| weight < cost.weight) {
                let ancestor_cost = ancestor_costs[list.arcs[index].ancestor_depth as usize];
                let totals = ancestor_cost.totals + list.totals[index];
                cost = Cost { weight, totals };
            }
            ancestor_costs.push(cost);
            if cost.weight < MAX_WEIGHT {
                costs.insert(vertex, cost);
            }
        }
        costs
    }
}
