//! The contraction hierarchy.
//!
//! The `cch` crate contracts the graph and computes the shortcut weights. This module keeps the
//! shortcuts that lie on shortest paths, adds their duration and distance, and searches them.
//!
//! Every arc leads from a vertex up to one of its ancestors in the elimination tree, so it names
//! its head by depth. A search thus needs memory only for one path to the root, however large the
//! graph is.

mod build;
mod label;
mod sweep;
#[cfg(test)]
mod tests;

use std::{iter, ops::Range};

use rkyv::{Archive, Deserialize, Serialize};

pub(crate) use label::{Label, Meeting, Seed};

use crate::network::{Avoid, Totals};

const NO_VERTEX: u32 = u32::MAX;
const NO_ARC: u32 = u32::MAX;
/// Weights from this value up mean "unreachable". Two unreached weights still add up within `i32`.
const MAX_WEIGHT: i32 = 1 << 28;

#[derive(Archive, Serialize, Deserialize)]
pub(crate) struct Hierarchy {
    /// By vertex: its parent in the elimination tree, or `NO_VERTEX` for a root.
    parents: Vec<u32>,
    /// By vertex: its number of ancestors.
    depths: Vec<u32>,
    /// The kinds of road that the network contains. Avoiding others needs no metric of its own.
    avoidable: Avoid,
    metrics: Vec<Metric>,
}

/// The arcs under the weights of one [`Avoid`] setting.
#[derive(Archive, Serialize, Deserialize)]
struct Metric {
    avoid: Avoid,
    /// Arcs that are driven from a vertex up to an ancestor.
    upward: ArcList,
    /// Arcs that are driven from an ancestor down to a vertex, listed at that vertex.
    downward: ArcList,
}

#[derive(Archive, Serialize, Deserialize)]
struct ArcList {
    first_arc: Vec<u32>,
    /// Grouped by the lower vertex, then by descending `ancestor_depth`.
    arcs: Vec<Arc>,
    /// By arc. Searching, summing and unpacking each read only one of the three vectors.
    totals: Vec<Totals>,
    expansions: Vec<Expansion>,
}

#[derive(Archive, Serialize, Deserialize, Clone, Copy)]
struct Arc {
    ancestor_depth: u32,
    weight: i32,
}

/// What an arc stands for: two lower arcs, or a turn of the network.
#[derive(Archive, Serialize, Deserialize, Clone, Copy, Default)]
struct Expansion {
    /// For a shortcut, the downward arc to the vertex that it bypasses. `NO_ARC` for a turn.
    downward_arc: u32,
    /// For a shortcut, the upward arc from that vertex. For a turn, the vertex that it leads to.
    upward_arc_or_vertex: u32,
}

impl ArcList {
    fn get_range(&self, vertex: u32) -> Range<usize> {
        self.first_arc[vertex as usize] as usize..self.first_arc[vertex as usize + 1] as usize
    }

    fn find_arc(&self, vertex: u32, ancestor_depth: u32) -> Option<usize> {
        let range = self.get_range(vertex);
        let offset = self.arcs[range.clone()]
            .binary_search_by(|arc| ancestor_depth.cmp(&arc.ancestor_depth))
            .ok()?;
        Some(range.start + offset)
    }
}

impl Metric {
    /// The vertices that the turns of `arcs`, which are in reverse driving order, lead to.
    fn unpack_arcs(&self, mut arcs: Vec<Expansion>) -> impl Iterator<Item = u32> {
        iter::from_fn(move || {
            let mut arc = arcs.pop()?;
            while arc.downward_arc != NO_ARC {
                arcs.push(self.upward.expansions[arc.upward_arc_or_vertex as usize]);
                arc = self.downward.expansions[arc.downward_arc as usize];
            }
            Some(arc.upward_arc_or_vertex)
        })
    }
}

impl Hierarchy {
    pub fn count_arcs(&self) -> usize {
        self.metrics
            .iter()
            .map(|metric| metric.upward.arcs.len() + metric.downward.arcs.len())
            .sum()
    }

    fn get_metric(&self, avoid: Avoid) -> &Metric {
        let avoid = Avoid {
            tolls: avoid.tolls && self.avoidable.tolls,
            ferries: avoid.ferries && self.avoidable.ferries,
        };
        self.metrics
            .iter()
            .find(|metric| metric.avoid == avoid)
            .expect("each applicable setting has a metric")
    }

    /// The vertices from the root down to `vertex`, so that the index is the depth.
    fn list_ancestors(&self, mut vertex: u32) -> Vec<u32> {
        let mut ancestors = vec![0; self.depths[vertex as usize] as usize + 1];
        for ancestor in ancestors.iter_mut().rev() {
            *ancestor = vertex;
            vertex = self.parents[vertex as usize];
        }
        ancestors
    }
}
