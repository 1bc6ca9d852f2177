//! Creates the vertices and the permitted turns between them.
//!
//! Vertex `n` is directed edge `n`. After those comes one vertex for each proper prefix of a
//! forbidden path that has two or more edges. It stands for the last edge of the prefix, reached
//! along that prefix, as a state does in the Aho-Corasick automaton.

use rustc_hash::{FxHashMap, FxHashSet};

use super::{edges::Topology, restrictions::EdgePath};
use crate::network::{DirectedEdge, Network, Turn};

const STRAIGHT_ANGLE: i32 = 35;
const SHARP_ANGLE: i32 = 140;

const NEAR_SIDE_TURN_DS: u16 = 30;
const ACROSS_TRAFFIC_TURN_DS: u16 = 60;
const SHARP_TURN_DS: u16 = 100;
const U_TURN_DS: u16 = 200;

// Penalties add to the weight of a turn, but not to its duration.
const SHARP_TURN_PENALTY: u16 = 200;
const U_TURN_PENALTY: u16 = 1_800;
const DESTINATION_ONLY_PENALTY: u16 = 9_000;

pub(super) fn add_turns(network: &mut Network, topology: &Topology, forbidden_paths: &[EdgePath]) {
    network.vertices = (0..network.edges.len() as u32 * 2)
        .map(DirectedEdge)
        .collect();
    let plain_vertex_count = network.vertices.len();

    let forbidden: FxHashSet<&[DirectedEdge]> = forbidden_paths.iter().map(Vec::as_slice).collect();
    let mut prefixes: Vec<&[DirectedEdge]> = Vec::new();
    let mut prefix_vertices: FxHashMap<&[DirectedEdge], u32> = FxHashMap::default();
    for path in forbidden_paths {
        for prefix in (2..path.len()).map(|length| &path[..length]) {
            prefix_vertices.entry(prefix).or_insert_with(|| {
                prefixes.push(prefix);
                network.vertices.push(prefix[prefix.len() - 1]);
                network.vertices.len() as u32 - 1
            });
        }
    }

    let mut first_turn = vec![0];
    let mut turns = Vec::new();
    let mut path = EdgePath::new();
    for (vertex, &from) in network.vertices.iter().enumerate() {
        let history = vertex
            .checked_sub(plain_vertex_count)
            .map_or(std::slice::from_ref(&from), |index| prefixes[index]);
        for to in list_next_edges(network, topology, from) {
            path.clear();
            path.extend(history.iter().chain([&to]));
            let mut suffixes = (0..path.len() - 1).map(|start| &path[start..]);
            if suffixes.clone().any(|suffix| forbidden.contains(suffix)) {
                continue;
            }
            let to_vertex = suffixes
                .find_map(|suffix| prefix_vertices.get(suffix))
                .map_or(to.0, |&vertex| vertex);
            turns.push(create_turn(network, from, to, to_vertex));
        }
        first_turn.push(turns.len() as u32);
    }
    network.first_turn = first_turn;
    network.turns = turns;
}

/// The edges that can follow `from`. A U-turn is possible at an intersection, at a dead end, and
/// where a two-way road becomes one-way.
fn list_next_edges(
    network: &Network,
    topology: &Topology,
    from: DirectedEdge,
) -> impl Iterator<Item = DirectedEdge> {
    let is_open = |edge: DirectedEdge| network.get_signage(edge).is_some();
    let outgoing_edges = &topology.outgoing_edges[topology.get_end_junction(from)];
    let other_edges = || {
        outgoing_edges
            .iter()
            .filter(|&&edge| edge != from.reversed())
    };
    let is_dead_end = !other_edges().any(|&edge| is_open(edge));
    let is_only_entry = !other_edges().any(|&edge| is_open(edge.reversed()));
    let allows_u_turn = outgoing_edges.len() >= 3 || is_dead_end || is_only_entry;
    outgoing_edges
        .iter()
        .copied()
        .filter(move |&to| is_open(from) && is_open(to) && (allows_u_turn || to != from.reversed()))
}

fn create_turn(network: &Network, from: DirectedEdge, to: DirectedEdge, to_vertex: u32) -> Turn {
    let (from_road, to_road) = (network.get_road(from), network.get_road(to));
    let angle = network.get_turn_angle(from, to);
    let is_intersection = network.get_edge(to).starts_at_intersection[to.direction()];
    let (duration_ds, mut penalty) = if to == from.reversed() {
        (U_TURN_DS, U_TURN_PENALTY)
    } else if !is_intersection || from_road.is_roundabout || angle.abs() < STRAIGHT_ANGLE {
        (0, 0)
    } else if angle.abs() > SHARP_ANGLE {
        (SHARP_TURN_DS, SHARP_TURN_PENALTY)
    } else if (angle < 0) == from_road.is_left_hand_traffic {
        (NEAR_SIDE_TURN_DS, 0)
    } else {
        (ACROSS_TRAFFIC_TURN_DS, 0)
    };
    if to_road.is_destination_only && !from_road.is_destination_only {
        penalty += DESTINATION_ONLY_PENALTY;
    }
    Turn {
        to_vertex,
        duration_ds,
        weight: duration_ds + penalty,
    }
}
