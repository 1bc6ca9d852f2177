//! The road network before contraction.
//!
//! An *edge* is a piece of road between two junctions. A *vertex* is an edge in one driving
//! direction; an edge inside a via-way turn restriction has further vertices, which remember where
//! the car came from. A *turn* leads from the end of one vertex to the start of the next.
//! Durations and weights are in deciseconds (`_ds`) and lengths in decimetres (`_dm`).

use std::ops::{Add, Neg, Range};

use rkyv::{Archive, Deserialize, Serialize};

use crate::coordinate::{FixedCoordinate, get_bearing_change};

/// Weight multiplier of an avoided toll road or ferry: it is used only where the alternative takes
/// this many times as long.
const AVOIDED_WEIGHT_FACTOR: i32 = 50;
/// Weight multiplier that keeps through traffic out of car parks and driveways.
const SERVICE_WEIGHT_FACTOR: i32 = 2;

/// Kinds of road that a route uses only where there is no reasonable alternative.
#[derive(Archive, Serialize, Deserialize, Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Avoid {
    pub tolls: bool,
    pub ferries: bool,
}

/// Identifies a strongly connected component: each of its points is reachable from every other.
#[derive(Archive, Serialize, Deserialize, Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ComponentId(pub(crate) u32);

/// Ordered from the most to the least important.
#[derive(
    Archive, Serialize, Deserialize, Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash,
)]
pub(crate) enum RoadClass {
    Motorway,
    Trunk,
    Primary,
    Secondary,
    Tertiary,
    Unclassified,
    Residential,
    LivingStreet,
    Service,
    Ferry,
}

/// What the signs say in one driving direction.
#[derive(Archive, Serialize, Deserialize, Clone, Debug, Default, PartialEq, Eq, Hash)]
pub(crate) struct Signage {
    pub speed_limit_kmh: Option<u8>,
    pub exit_number: Option<Box<str>>,
    pub destination: Option<Box<str>>,
    pub destination_number: Option<Box<str>>,
}

/// Attributes that many edges share.
#[derive(Archive, Serialize, Deserialize, Clone, Debug, PartialEq, Eq, Hash)]
pub(crate) struct Road {
    pub name: Option<Box<str>>,
    pub number: Option<Box<str>>,
    pub class: RoadClass,
    pub is_link: bool,
    pub is_roundabout: bool,
    pub is_tunnel: bool,
    pub is_toll: bool,
    pub is_destination_only: bool,
    pub is_left_hand_traffic: bool,
    /// By direction; `None` where cars may not drive in that direction.
    pub directions: [Option<Signage>; 2],
}

impl Road {
    pub fn is_motorway_carriageway(&self) -> bool {
        self.class == RoadClass::Motorway && !self.is_link
    }

    pub fn is_ferry(&self) -> bool {
        self.class == RoadClass::Ferry
    }

    pub fn is_one_way(&self) -> bool {
        self.directions.iter().any(Option::is_none)
    }
}

#[derive(Archive, Serialize, Deserialize, Clone, Debug)]
pub(crate) struct Edge {
    pub road: u32,
    pub points: Range<u32>,
    /// Empty for an edge outside every routable component.
    pub vertices: Range<u32>,
    pub component: Option<ComponentId>,
    pub length_dm: i32,
    /// By direction.
    pub durations_ds: [i32; 2],
    /// By direction: the bearing in degrees with which a car enters the edge.
    pub entry_bearings: [u16; 2],
    /// By direction: whether three or more edges meet where a car enters the edge.
    pub starts_at_intersection: [bool; 2],
}

/// An edge index and a direction: 0 along the order of the edge's points, 1 against it.
#[derive(Archive, Serialize, Deserialize, Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub(crate) struct DirectedEdge(pub u32);

impl DirectedEdge {
    pub fn new(edge_index: usize, direction: usize) -> Self {
        Self((edge_index * 2 + direction) as u32)
    }

    pub fn edge_index(self) -> usize {
        self.0 as usize / 2
    }

    pub fn direction(self) -> usize {
        self.0 as usize % 2
    }

    pub fn reversed(self) -> Self {
        Self(self.0 ^ 1)
    }
}

#[derive(Archive, Serialize, Deserialize, Clone, Copy, Debug)]
pub(crate) struct Turn {
    pub to_vertex: u32,
    pub duration_ds: u16,
    pub weight: u16,
}

/// The weight that a search minimises, and the totals that are reported for the path it finds.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub(crate) struct Cost {
    pub weight: i32,
    pub totals: Totals,
}

#[derive(Archive, Serialize, Deserialize, Clone, Copy, Debug, Default, PartialEq, Eq)]
pub(crate) struct Totals {
    pub duration_ds: i32,
    pub distance_dm: i32,
    pub ferry_distance_dm: i32,
}

impl Add for Totals {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            duration_ds: self.duration_ds + other.duration_ds,
            distance_dm: self.distance_dm + other.distance_dm,
            ferry_distance_dm: self.ferry_distance_dm + other.ferry_distance_dm,
        }
    }
}

impl Cost {
    pub fn scale(self, factor: f64) -> Self {
        self.map(|value| (f64::from(value) * factor).round() as i32)
    }

    fn map(self, transform: impl Fn(i32) -> i32) -> Self {
        Self {
            weight: transform(self.weight),
            totals: Totals {
                duration_ds: transform(self.totals.duration_ds),
                distance_dm: transform(self.totals.distance_dm),
                ferry_distance_dm: transform(self.totals.ferry_distance_dm),
            },
        }
    }
}

impl Add for Cost {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            weight: self.weight + other.weight,
            totals: self.totals + other.totals,
        }
    }
}

impl Neg for Cost {
    type Output = Self;

    fn neg(self) -> Self {
        self.map(i32::neg)
    }
}

impl From<Turn> for Cost {
    fn from(turn: Turn) -> Self {
        Self {
            weight: turn.weight.into(),
            totals: Totals {
                duration_ds: turn.duration_ds.into(),
                ..Totals::default()
            },
        }
    }
}

#[derive(Archive, Serialize, Deserialize, Default)]
pub(crate) struct Network {
    pub roads: Vec<Road>,
    pub points: Vec<FixedCoordinate>,
    pub edges: Vec<Edge>,
    /// In contraction order. The vertices of one edge are consecutive, unrestricted ones first.
    pub vertices: Vec<DirectedEdge>,
    /// The turns from `vertex` are `turns[first_turn[vertex]..first_turn[vertex + 1]]`.
    pub first_turn: Vec<u32>,
    pub turns: Vec<Turn>,
}

impl Network {
    pub fn get_edge(&self, edge: DirectedEdge) -> &Edge {
        &self.edges[edge.edge_index()]
    }

    pub fn get_road(&self, edge: DirectedEdge) -> &Road {
        &self.roads[self.get_edge(edge).road as usize]
    }

    pub fn get_signage(&self, edge: DirectedEdge) -> Option<&Signage> {
        self.get_road(edge).directions[edge.direction()].as_ref()
    }

    pub fn get_points(&self, edge: &Edge) -> &[FixedCoordinate] {
        &self.points[edge.points.start as usize..edge.points.end as usize]
    }

    pub fn get_directed_edge(&self, vertex: u32) -> DirectedEdge {
        self.vertices[vertex as usize]
    }

    pub fn get_turns(&self, vertex: u32) -> &[Turn] {
        let vertex = vertex as usize;
        &self.turns[self.first_turn[vertex] as usize..self.first_turn[vertex + 1] as usize]
    }

    /// The index in `turns` of the turn from `from_vertex` to `to_vertex`.
    pub fn find_turn_index(&self, from_vertex: u32, to_vertex: u32) -> Option<usize> {
        let mut turns = self.get_turns(from_vertex).iter();
        let offset = turns.position(|turn| turn.to_vertex == to_vertex)?;
        Some(self.first_turn[from_vertex as usize] as usize + offset)
    }

    /// Change of direction in degrees between the end of `from` and the start of `to`; negative is left.
    pub fn get_turn_angle(&self, from: DirectedEdge, to: DirectedEdge) -> i32 {
        let reverse_bearing = self.get_edge(from).entry_bearings[from.reversed().direction()];
        let entry_bearing = self.get_edge(to).entry_bearings[to.direction()];
        get_bearing_change(i32::from(reverse_bearing) + 180, entry_bearing.into())
    }

    /// Cost of driving the whole edge of `vertex`.
    pub fn get_cost(&self, vertex: u32, avoid: Avoid) -> Cost {
        let directed_edge = self.get_directed_edge(vertex);
        let (edge, road) = (self.get_edge(directed_edge), self.get_road(directed_edge));
        let duration_ds = edge.durations_ds[directed_edge.direction()];
        let is_avoided = if road.is_ferry() {
            avoid.ferries
        } else {
            avoid.tolls && road.is_toll
        };
        let weight_factor = match road.class {
            _ if is_avoided => AVOIDED_WEIGHT_FACTOR,
            RoadClass::Service => SERVICE_WEIGHT_FACTOR,
            _ => 1,
        };
        Cost {
            weight: duration_ds * weight_factor,
            totals: Totals {
                duration_ds,
                distance_dm: edge.length_dm,
                ferry_distance_dm: if road.is_ferry() { edge.length_dm } else { 0 },
            },
        }
    }
}
