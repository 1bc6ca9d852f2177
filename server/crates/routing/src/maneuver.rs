//! Decides what, if anything, a driver is told at a junction.

use rayon::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::network::{DirectedEdge, Network, Road, RoadClass};

// Upper bounds of the change of direction, in degrees.
const STRAIGHT_ANGLE: i32 = 30;
const SLIGHT_ANGLE: i32 = 60;
const REGULAR_ANGLE: i32 = 135;
/// Two roads ahead form a fork when their directions differ by less than this.
const FORK_ANGLE: i32 = 45;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Maneuver {
    Depart,
    /// Straight on; the road's name or number changes.
    Continue,
    SlightLeft,
    SlightRight,
    TurnLeft,
    TurnRight,
    SharpLeft,
    SharpRight,
    UTurn,
    KeepLeft,
    KeepRight,
    /// Onto the slip road that leads to a motorway or trunk road.
    RampLeft,
    RampRight,
    /// From a slip road onto a motorway or trunk road.
    Merge,
    /// Off a motorway or trunk road.
    ExitLeft,
    ExitRight,
    /// Into a roundabout and out of it again.
    Roundabout,
    /// Out of the roundabout in which the route starts.
    LeaveRoundabout,
    /// Onto a ferry or car train. The step covers the crossing.
    Ferry,
    LeaveFerry,
    Arrive,
}

/// A road other than the route's that the driver may take at a junction.
pub(crate) struct Alternative<'a> {
    pub road: &'a Road,
    angle: i32,
}

/// The manoeuvre of each turn of `network`, by turn index. Classifying a turn reads every road of
/// its junction, which is too slow to repeat for each junction of each route.
pub(crate) fn classify_turns(network: &Network) -> Vec<Option<Maneuver>> {
    (0..network.vertices.len() as u32)
        .into_par_iter()
        .flat_map_iter(|vertex| {
            network.get_turns(vertex).iter().map(move |turn| {
                classify_turn(network, vertex, network.get_directed_edge(turn.to_vertex))
            })
        })
        .collect()
}

/// Leaves out U-turns, and service roads unless the route itself continues on one.
pub(crate) fn list_alternatives(
    network: &Network,
    from_vertex: u32,
    to: DirectedEdge,
) -> impl Iterator<Item = Alternative<'_>> {
    let from = network.get_directed_edge(from_vertex);
    let is_route_on_service_road = network.get_road(to).class == RoadClass::Service;
    network
        .get_turns(from_vertex)
        .iter()
        .map(|turn| network.get_directed_edge(turn.to_vertex))
        .filter(move |&edge| edge != to && edge != from.reversed())
        .map(move |edge| Alternative {
            road: network.get_road(edge),
            angle: network.get_turn_angle(from, edge),
        })
        .filter(move |alternative| {
            is_route_on_service_road || alternative.road.class != RoadClass::Service
        })
}

/// Returns `None` where a driver who follows the road stays on the route.
fn classify_turn(network: &Network, from_vertex: u32, to: DirectedEdge) -> Option<Maneuver> {
    let from = network.get_directed_edge(from_vertex);
    let (from_road, to_road) = (network.get_road(from), network.get_road(to));
    if to == from.reversed() {
        return Some(Maneuver::UTurn);
    }
    match (from_road.is_ferry(), to_road.is_ferry()) {
        (false, true) => return Some(Maneuver::Ferry),
        (true, false) => return Some(Maneuver::LeaveFerry),
        (true, true) => return None,
        (false, false) => {}
    }
    match (from_road.is_roundabout, to_road.is_roundabout) {
        (false, true) => return Some(Maneuver::Roundabout),
        (true, false) => return Some(Maneuver::LeaveRoundabout),
        (true, true) => return None,
        (false, false) => {}
    }
    if !network.get_edge(to).starts_at_intersection[to.direction()] {
        return None;
    }

    let angle = network.get_turn_angle(from, to);
    let alternatives = || list_alternatives(network, from_vertex, to);
    let has_alternative = || alternatives().next().is_some();
    let fork = alternatives()
        .filter(|alternative| {
            angle.abs() < SLIGHT_ANGLE && (alternative.angle - angle).abs() < FORK_ANGLE
        })
        .min_by_key(|alternative| (alternative.angle - angle).abs());
    let is_left = angle < fork.as_ref().map_or(0, |alternative| alternative.angle);
    let choose_side = |left, right| Some(if is_left { left } else { right });

    let is_onto_ramp = to_road.is_link && to_road.class <= RoadClass::Trunk && !from_road.is_link;
    let is_onto_minor_road = to_road.is_link || to_road.class > RoadClass::Trunk;
    if is_expressway(from_road)
        && is_onto_minor_road
        && has_alternative()
        && (is_onto_ramp || fork.is_some())
    {
        return choose_side(Maneuver::ExitLeft, Maneuver::ExitRight);
    }
    if is_onto_ramp
        && !is_expressway(from_road)
        && (fork.is_some() || angle.abs() >= STRAIGHT_ANGLE)
    {
        return choose_side(Maneuver::RampLeft, Maneuver::RampRight);
    }
    if is_expressway(to_road)
        && !is_expressway(from_road)
        && fork.is_none()
        && angle.abs() < SLIGHT_ANGLE
    {
        return Some(Maneuver::Merge);
    }

    let stays_on_road = from_road.class == to_road.class
        && from_road.is_link == to_road.is_link
        && has_same_identity(from_road, to_road);
    if let Some(fork) = fork {
        let is_main_branch = (to_road.is_link, to_road.class)
            < (fork.road.is_link, fork.road.class)
            || !has_same_identity(from_road, fork.road) && angle.abs() < fork.angle.abs();
        return if stays_on_road && is_main_branch {
            None
        } else {
            choose_side(Maneuver::KeepLeft, Maneuver::KeepRight)
        };
    }

    if angle.abs() < STRAIGHT_ANGLE {
        return None;
    }
    let is_straightest = alternatives().all(|alternative| alternative.angle.abs() > angle.abs());
    let is_bend =
        stays_on_road && is_straightest && (angle.abs() < SLIGHT_ANGLE || !has_alternative());
    match angle.abs() {
        _ if is_bend => None,
        ..SLIGHT_ANGLE => choose_side(Maneuver::SlightLeft, Maneuver::SlightRight),
        SLIGHT_ANGLE..REGULAR_ANGLE => choose_side(Maneuver::TurnLeft, Maneuver::TurnRight),
        _ => choose_side(Maneuver::SharpLeft, Maneuver::SharpRight),
    }
}

/// A carriageway that is entered and left by slip roads.
fn is_expressway(road: &Road) -> bool {
    road.is_motorway_carriageway()
        || road.class == RoadClass::Trunk && !road.is_link && road.is_one_way()
}

/// Whether a driver reads both as one road: by number on motorways, else by name or number.
pub(crate) fn has_same_identity(a: &Road, b: &Road) -> bool {
    let has_same_number = a.number.is_some() && a.number == b.number;
    let has_same_name = a.name.is_some() && a.name == b.name;
    has_same_number
        || has_same_name && !a.is_motorway_carriageway()
        || a.name == b.name && a.number == b.number
}
