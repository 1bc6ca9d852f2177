use cch::{Cch, INF_WEIGHT, graph::Graph};

use super::{Arc, ArcList, Expansion, Hierarchy, MAX_WEIGHT, Metric, NO_ARC, NO_VERTEX};
use crate::network::{Avoid, Cost, Network, Totals};

impl Hierarchy {
    /// Contracts the vertices of `network` in the order of their numbers.
    pub fn build(network: &Network) -> Self {
        let vertex_count = network.vertices.len() as u32;
        let mut graph = Graph {
            first_out: vec![0],
            head: Vec::new(),
            weight: Vec::new(),
        };
        for vertex in 0..vertex_count {
            graph
                .head
                .extend(list_arcs(network, vertex, Avoid::default()).map(|(head, _)| head));
            graph.first_out.push(graph.head.len() as u32);
        }
        let cch = Cch::build(&graph, &Vec::from_iter(0..vertex_count));
        drop(graph);

        let parents = cch.elimination_tree_parent.clone();
        let mut depths = vec![0; parents.len()];
        for (vertex, &parent) in parents
            .iter()
            .enumerate()
            .rev()
            .filter(|&(_, &parent)| parent != NO_VERTEX)
        {
            depths[vertex] = depths[parent as usize] + 1;
        }

        let mut roads = network.vertices.iter().map(|&edge| network.get_road(edge));
        let avoidable = Avoid {
            tolls: roads.clone().any(|road| road.is_toll && !road.is_ferry()),
            ferries: roads.any(|road| road.is_ferry()),
        };
        let mut hierarchy = Self {
            parents,
            depths,
            avoidable,
            metrics: Vec::new(),
        };
        for (tolls, ferries) in [(false, false), (true, false), (false, true), (true, true)] {
            if (avoidable.tolls || !tolls) && (avoidable.ferries || !ferries) {
                let metric = hierarchy.build_metric(network, &cch, Avoid { tolls, ferries });
                hierarchy.metrics.push(metric);
            }
        }
        hierarchy
    }

    fn build_metric(&self, network: &Network, cch: &Cch, avoid: Avoid) -> Metric {
        let input_weights: Vec<u32> = (0..network.vertices.len() as u32)
            .flat_map(|vertex| list_arcs(network, vertex, avoid))
            .map(|(_, cost)| cost.map_or(INF_WEIGHT, |cost| cost.weight as u32))
            .collect();
        let weights = cch.customize(&input_weights);
        let exact_weights = compute_exact_weights(cch, weights.clone());
        let mut metric = Metric {
            avoid,
            upward: self.select_arcs(cch, &weights.forward, &exact_weights.forward),
            downward: self.select_arcs(cch, &weights.backward, &exact_weights.backward),
        };
        drop((weights, exact_weights));
        self.add_expansions(network, cch, &mut metric);
        metric
    }

    /// Keeps the arcs that are shortest paths between their ends; no route needs the others.
    fn select_arcs(&self, cch: &Cch, weights: &[u32], exact_weights: &[u32]) -> ArcList {
        let mut list = ArcList {
            first_arc: vec![0],
            arcs: Vec::new(),
            totals: Vec::new(),
            expansions: Vec::new(),
        };
        for bounds in cch.up_first_out.windows(2) {
            list.arcs.extend(
                (bounds[0] as usize..bounds[1] as usize)
                    .filter(|&arc| {
                        weights[arc] == exact_weights[arc] && weights[arc] < MAX_WEIGHT as u32
                    })
                    .map(|arc| Arc {
                        ancestor_depth: self.depths[cch.up_head[arc] as usize],
                        weight: weights[arc] as i32,
                    }),
            );
            list.first_arc.push(list.arcs.len() as u32);
        }
        list.arcs.shrink_to_fit();
        list
    }

    /// Finds for each arc the turn, or the pair of lower arcs, that has its weight.
    fn add_expansions(&self, network: &Network, cch: &Cch, metric: &mut Metric) {
        for list in [&mut metric.upward, &mut metric.downward] {
            list.totals = vec![Totals::default(); list.arcs.len()];
            list.expansions = vec![Expansion::default(); list.arcs.len()];
        }
        let vertices = 0..network.vertices.len() as u32;
        for from in vertices.clone() {
            for (to, cost) in list_arcs(network, from, metric.avoid) {
                if let Some(cost) = cost {
                    let turn = Expansion {
                        downward_arc: NO_ARC,
                        upward_arc_or_vertex: to,
                    };
                    self.offer_expansion(metric, from, to, cost, turn);
                }
            }
        }

        // The arcs of a vertex bypass only lower vertices, so they are complete when it is reached.
        for middle in vertices {
            let neighbors = &cch.up_head[cch.up_first_out[middle as usize] as usize
                ..cch.up_first_out[middle as usize + 1] as usize];
            let get_half = |list: &ArcList, index: usize| {
                let Arc {
                    ancestor_depth,
                    weight,
                } = list.arcs[index];
                let neighbor = neighbors[neighbors
                    .partition_point(|&vertex| self.depths[vertex as usize] > ancestor_depth)];
                (
                    neighbor,
                    Cost {
                        weight,
                        totals: list.totals[index],
                    },
                )
            };
            let second_halves: Vec<_> = metric
                .upward
                .get_range(middle)
                .map(|index| (index, get_half(&metric.upward, index)))
                .collect();
            for downward_arc in metric.downward.get_range(middle) {
                let (from, first_cost) = get_half(&metric.downward, downward_arc);
                for &(upward_arc, (to, second_cost)) in &second_halves {
                    let shortcut = Expansion {
                        downward_arc: downward_arc as u32,
                        upward_arc_or_vertex: upward_arc as u32,
                    };
                    self.offer_expansion(metric, from, to, first_cost + second_cost, shortcut);
                }
            }
        }
    }

    fn offer_expansion(
        &self,
        metric: &mut Metric,
        from: u32,
        to: u32,
        cost: Cost,
        expansion: Expansion,
    ) {
        let (list, lower, upper) = if from < to {
            (&mut metric.upward, from, to)
        } else {
            (&mut metric.downward, to, from)
        };
        if let Some(arc) = list.find_arc(lower, self.depths[upper as usize])
            && list.arcs[arc].weight == cost.weight
        {
            list.totals[arc] = cost.totals;
            list.expansions[arc] = expansion;
        }
    }
}

/// The arcs from `vertex`: each costs the edge of `vertex` and the turn at its end.
///
/// An impassable arc (`None`) joins consecutive vertices of one edge. It puts them on one path of
/// the elimination tree, so that one search can start from all of them.
fn list_arcs(
    network: &Network,
    vertex: u32,
    avoid: Avoid,
) -> impl Iterator<Item = (u32, Option<Cost>)> {
    let edge_cost = network.get_cost(vertex, avoid);
    let edge_vertices = &network.get_edge(network.get_directed_edge(vertex)).vertices;
    let sibling = edge_vertices
        .contains(&(vertex + 1))
        .then_some((vertex + 1, None));
    network
        .get_turns(vertex)
        .iter()
        .map(move |&turn| (turn.to_vertex, Some(edge_cost + turn.into())))
        .chain(sibling)
}

/// Lowers each arc's weight to the distance between its ends ("perfect customization" in Dibbelt,
/// Strasser and Wagner, Customizable Contraction Hierarchies).
fn compute_exact_weights(cch: &Cch, mut weights: cch::Metric) -> cch::Metric {
    let cch::Metric { forward, backward } = &mut weights;
    let get_arcs =
        |vertex: usize| cch.up_first_out[vertex] as usize..cch.up_first_out[vertex + 1] as usize;
    // Visits each triangle x < y < z. Weights are at most INF_WEIGHT, so a sum of two fits in u32.
    for x in (0..cch.node_count()).rev() {
        let x_arcs = get_arcs(x);
        for xy in x_arcs.clone() {
            let y_arcs = get_arcs(cch.up_head[xy] as usize);
            let mut yz = y_arcs.start;
            for xz in xy + 1..x_arcs.end {
                let z = cch.up_head[xz];
                if cch.up_head[yz] != z {
                    yz += cch.up_head[yz..y_arcs.end].partition_point(|&head| head < z);
                }
                forward[xy] = forward[xy].min(forward[xz] + backward[yz]);
                backward[xy] = backward[xy].min(forward[yz] + backward[xz]);
                forward[xz] = forward[xz].min(forward[xy] + forward[yz]);
                backward[xz] = backward[xz].min(backward[yz] + backward[xy]);
                yz += 1;
            }
        }
    }
    weights
}
