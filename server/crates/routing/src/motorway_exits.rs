//! Road distances from motorway exits, computed during the build.

use std::{
    cmp::Reverse,
    collections::{BTreeMap, BinaryHeap},
};

use rkyv::{Archive, Deserialize, Serialize};

use crate::{Avoid, Coordinate, RoadGraph, matrix::get_cost_before, network::Network};

const MAX_EXIT_DISTANCE_DM: i32 = 50_000;

#[derive(Clone, Debug, PartialEq)]
pub struct MotorwayExit {
    /// By road, from the point where a car leaves the motorway.
    pub distance_m: f64,
    /// Number of the motorway.
    pub road_number: Option<String>,
}

#[derive(Archive, Serialize, Deserialize, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct ExitDistance {
    /// From the exit to the start of the vertex.
    distance_dm: i32,
    motorway_road: u32,
}

/// By vertex, for the vertices near an exit.
#[derive(Archive, Serialize, Deserialize)]
pub(crate) struct MotorwayExits(BTreeMap<u32, ExitDistance>);

impl MotorwayExits {
    /// Runs Dijkstra's algorithm by distance from all exits at once.
    pub fn build(network: &Network) -> Self {
        let is_motorway = |vertex: u32| {
            network
                .get_road(network.get_directed_edge(vertex))
                .is_motorway_carriageway()
        };
        let list_next = |vertex: u32, distance: ExitDistance| {
            let next_vertices = network.get_turns(vertex).iter().map(|turn| turn.to_vertex);
            next_vertices
                .filter(|&next| !is_motorway(next))
                .map(move |next| Reverse((distance, next)))
        };
        let get_edge = |vertex: u32| network.get_edge(network.get_directed_edge(vertex));

        let mut queue: BinaryHeap<_> = (0..network.vertices.len() as u32)
            .filter(|&vertex| is_motorway(vertex))
            .flat_map(|vertex| {
                list_next(
                    vertex,
                    ExitDistance {
                        distance_dm: 0,
                        motorway_road: get_edge(vertex).road,
                    },
                )
            })
            .collect();
        let mut distances = BTreeMap::new();
        while let Some(Reverse((distance, vertex))) = queue.pop() {
            if distance.distance_dm <= MAX_EXIT_DISTANCE_DM && !distances.contains_key(&vertex) {
                distances.insert(vertex, distance);
                let distance_dm = distance.distance_dm + get_edge(vertex).length_dm;
                queue.extend(list_next(
                    vertex,
                    ExitDistance {
                        distance_dm,
                        ..distance
                    },
                ));
            }
        }
        Self(distances)
    }
}

impl RoadGraph {
    /// The motorway exit from which the drive to `coordinate` is shortest, if that is at most 5 km.
    ///
    /// Where the nearest road is the motorway itself, as in data without slip roads, the distance
    /// is the estimated access from there.
    pub fn find_motorway_exit(&self, coordinate: Coordinate) -> Option<MotorwayExit> {
        let network = &self.data.network;
        let point = *self.snap_all(&[coordinate.into()]).ok()?.first()?;
        let edge = &network.edges[point.edge_index];
        let exit = if network.roads[edge.road as usize].is_motorway_carriageway() {
            ExitDistance {
                distance_dm: 0,
                motorway_road: edge.road,
            }
        } else {
            self.data
                .motorway_exits
                .0
                .range(edge.vertices.clone())
                .map(|(&vertex, exit)| ExitDistance {
                    distance_dm: exit.distance_dm
                        + get_cost_before(network, &point, vertex, Avoid::default())
                            .totals
                            .distance_dm,
                    ..*exit
                })
                .min()?
        };
        let distance_m = f64::from(exit.distance_dm) / 10.0 + point.access_distance_m;
        (distance_m * 10.0 <= MAX_EXIT_DISTANCE_DM.into()).then(|| MotorwayExit {
            distance_m,
            road_number: network.roads[exit.motorway_road as usize]
                .number
                .as_deref()
                .map(String::from),
        })
    }
}
