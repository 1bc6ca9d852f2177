//! Splits ways into edges at junctions and barriers.

use std::ops::Range;

use rustc_hash::FxHashMap;

use crate::{
    Coordinate,
    coordinate::{FixedCoordinate, measure_length},
    network::{DirectedEdge, Edge, Network, Road},
    osm::{Country, NodeKind, OsmData, OsmNode, OsmWay},
};

const TRAFFIC_SIGNAL_DELAY_S: f64 = 3.0;
const FERRY_BOARDING_DELAY_S: f64 = 600.0;
/// Bearings are measured over this distance, because the first metres of a road often curve.
const BEARING_DISTANCE_M: f64 = 15.0;

/// How the edges of a [`Network`] connect, and where they came from. Needed only during the build.
#[derive(Default)]
pub(super) struct Topology {
    /// By edge, ascending.
    way_ids: Vec<i64>,
    /// By edge: the junctions at its first and last point.
    pub edge_junctions: Vec<[u32; 2]>,
    /// By junction.
    pub node_ids: Vec<i64>,
    /// By junction: the edges that start there, whether or not cars may drive that direction.
    pub outgoing_edges: Vec<Vec<DirectedEdge>>,
}

impl Topology {
    pub fn get_start_junction(&self, edge: DirectedEdge) -> usize {
        self.edge_junctions[edge.edge_index()][edge.direction()] as usize
    }

    pub fn get_end_junction(&self, edge: DirectedEdge) -> usize {
        self.get_start_junction(edge.reversed())
    }

    /// Indexes of the edges of a way, in the way's direction.
    pub fn get_way_edges(&self, way_id: i64) -> Range<usize> {
        self.way_ids.partition_point(|&id| id < way_id)
            ..self.way_ids.partition_point(|&id| id <= way_id)
    }
}

struct EdgeBuilder<'a> {
    nodes: &'a [OsmNode],
    network: Network,
    topology: Topology,
    road_indexes: FxHashMap<Road, u32>,
    junctions_by_node: FxHashMap<u32, u32>,
}

pub(super) fn split_ways(data: &OsmData) -> (Network, Topology) {
    let mut use_counts = vec![0_u8; data.nodes.len()];
    for &node in data.ways.iter().flat_map(|way| &way.node_runs).flatten() {
        use_counts[node as usize] = use_counts[node as usize].saturating_add(1);
    }

    let mut builder = EdgeBuilder {
        nodes: &data.nodes,
        network: Network::default(),
        topology: Topology::default(),
        road_indexes: FxHashMap::default(),
        junctions_by_node: FxHashMap::default(),
    };
    for way in &data.ways {
        for run in &way.node_runs {
            builder.add_run(way, run, &use_counts);
        }
    }

    let EdgeBuilder {
        mut network,
        topology,
        ..
    } = builder;
    for (edge, junctions) in network.edges.iter_mut().zip(&topology.edge_junctions) {
        edge.starts_at_intersection =
            junctions.map(|junction| topology.outgoing_edges[junction as usize].len() >= 3);
    }
    (network, topology)
}

impl<'a> EdgeBuilder<'a> {
    fn add_run(&mut self, way: &OsmWay, run: &[u32], use_counts: &[u8]) {
        let points: Vec<FixedCoordinate> = run
            .iter()
            .map(|&node| self.nodes[node as usize].coordinate)
            .collect();
        let country = Country::find(points[0].into());
        let road = way.profile.create_road(country);
        let run_length_m = measure_length(&points);
        let speeds_kmh =
            [0, 1].map(|direction| way.profile.get_speed_kmh(country, direction, run_length_m));

        let mut start = 0;
        for (end, &node) in run.iter().enumerate().skip(1) {
            if end == run.len() - 1
                || use_counts[node as usize] > 1
                || self.get_kind(node) == Some(&NodeKind::Barrier)
            {
                let delay_s = if road.is_ferry() && start == 0 {
                    FERRY_BOARDING_DELAY_S
                } else {
                    0.0
                };
                self.add_edge(
                    &road,
                    &run[start..=end],
                    &points[start..=end],
                    speeds_kmh,
                    delay_s,
                );
                self.topology.way_ids.push(way.id);
                start = end;
            }
        }
    }

    fn add_edge(
        &mut self,
        road: &Road,
        nodes: &[u32],
        points: &[FixedCoordinate],
        speeds_kmh: [f64; 2],
        delay_s: f64,
    ) {
        let length_m = measure_length(points);
        // A signal at a junction delays the edge that arrives there.
        let passed_nodes = [&nodes[1..], &nodes[..nodes.len() - 1]];
        let durations_ds = [0, 1].map(|direction| {
            let signal_count = passed_nodes[direction]
                .iter()
                .filter(|&&node| self.get_kind(node) == Some(&NodeKind::TrafficSignals))
                .count();
            let duration_s = length_m / speeds_kmh[direction] * 3.6
                + signal_count as f64 * TRAFFIC_SIGNAL_DELAY_S
                + delay_s;
            ((duration_s * 10.0).round() as i32).max(1)
        });

        let end_nodes = [nodes[0], nodes[nodes.len() - 1]];
        let mut road = road.clone();
        road.is_toll |= nodes
            .iter()
            .any(|&node| self.get_kind(node) == Some(&NodeKind::TollBooth));
        for (signage, node) in road.directions.iter_mut().zip(end_nodes) {
            if let (Some(signage), Some(NodeKind::MotorwayExit { number })) =
                (signage, self.get_kind(node))
                && road.is_link
            {
                signage.exit_number.get_or_insert_with(|| number.clone());
            }
        }

        let edge_index = self.network.edges.len();
        let junctions = end_nodes.map(|node| self.get_or_add_junction(node));
        for (direction, junction) in junctions.into_iter().enumerate() {
            self.topology.outgoing_edges[junction as usize]
                .push(DirectedEdge::new(edge_index, direction));
        }
        self.topology.edge_junctions.push(junctions);

        let first_point = self.network.points.len() as u32;
        self.network.points.extend(points);
        let road = self.get_or_add_road(road);
        self.network.edges.push(Edge {
            road,
            points: first_point..self.network.points.len() as u32,
            vertices: 0..0,
            component: None,
            length_dm: ((length_m * 10.0).round() as i32).max(1),
            durations_ds,
            entry_bearings: [
                measure_entry_bearing(points.iter()),
                measure_entry_bearing(points.iter().rev()),
            ],
            starts_at_intersection: [false; 2],
        });
    }

    fn get_kind(&self, node: u32) -> Option<&'a NodeKind> {
        self.nodes[node as usize].kind.as_deref()
    }

    /// Each edge that ends at a barrier gets a junction of its own there, which makes it a dead end.
    fn get_or_add_junction(&mut self, node: u32) -> u32 {
        let new_junction = self.topology.node_ids.len() as u32;
        let junction = match self.get_kind(node) {
            Some(NodeKind::Barrier) => new_junction,
            _ => *self.junctions_by_node.entry(node).or_insert(new_junction),
        };
        if junction == new_junction {
            self.topology.node_ids.push(self.nodes[node as usize].id);
            self.topology.outgoing_edges.push(Vec::new());
        }
        junction
    }

    fn get_or_add_road(&mut self, road: Road) -> u32 {
        *self.road_indexes.entry(road).or_insert_with_key(|road| {
            self.network.roads.push(road.clone());
            self.network.roads.len() as u32 - 1
        })
    }
}

fn measure_entry_bearing<'a>(points: impl Iterator<Item = &'a FixedCoordinate>) -> u16 {
    let mut points = points.map(|&point| Coordinate::from(point));
    let start = points.next().expect("an edge has at least two points");
    let mut end = start;
    for point in points {
        end = point;
        if start.distance_to(end) >= BEARING_DISTANCE_M {
            break;
        }
    }
    start.bearing_to(end).round() as u16
}
