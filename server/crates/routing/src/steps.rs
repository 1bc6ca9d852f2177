//! Groups the edges of a route into the steps that a driver is told.

use crate::{
    Coordinate, Maneuver, Travel,
    maneuver::{has_same_identity, list_alternatives},
    network::{DirectedEdge, Network, Totals},
    route::Traversal,
};

/// A first or last edge on which the route is shorter than this gets no step of its own.
const MIN_END_DISTANCE_DM: i32 = 10;
/// Two turns to one side within this distance, back onto the same road, are one U-turn.
const MAX_MEDIAN_WIDTH_DM: i32 = 350;

/// A manoeuvre and the drive from there to the next one. The road is the one after the manoeuvre.
#[derive(Clone, Debug, PartialEq)]
pub struct Step {
    pub maneuver: Maneuver,
    /// Index of the manoeuvre's position in the route's geometry.
    pub point_index: usize,
    pub coordinate: Coordinate,
    pub distance_m: f64,
    pub duration_s: f64,
    pub road_name: Option<String>,
    /// On a slip road without a number, the number of the road that it is signposted for.
    pub road_number: Option<String>,
    pub exit_number: Option<String>,
    /// The places on the signpost.
    pub destination: Option<String>,
    /// Counted from 1. `None` if the route ends in the roundabout.
    pub roundabout_exit: Option<u8>,
    pub speed_limit_kmh: Option<u8>,
    pub is_left_hand_traffic: bool,
}

struct DraftStep {
    maneuver: Maneuver,
    point_index: usize,
    /// The edge that describes the road after the manoeuvre.
    edge: DirectedEdge,
    totals: Totals,
    passed_exit_count: u8,
    roundabout_exit: Option<u8>,
}

impl DraftStep {
    fn new(maneuver: Maneuver, point_index: usize, edge: DirectedEdge) -> Self {
        Self {
            maneuver,
            point_index,
            edge,
            totals: Totals::default(),
            passed_exit_count: 0,
            roundabout_exit: None,
        }
    }
}

/// `traversals` is not empty.
pub(crate) fn create_steps(
    network: &Network,
    traversals: &[Traversal],
    geometry: &[Coordinate],
) -> Vec<Step> {
    let mut drafts = Vec::new();
    let mut current = DraftStep::new(Maneuver::Depart, 0, traversals[0].edge);
    current.totals = traversals[0].totals;
    // The last road that had a name or number.
    let mut known_road = traversals[0].road;

    for (index, pair) in traversals.windows(2).enumerate() {
        let (from, to) = (&pair[0], &pair[1]);
        let road = to.road;
        let is_identified = road.name.is_some() || road.number.is_some();
        let is_renamed = is_identified
            && !road.is_roundabout
            && !road.is_ferry()
            && !has_same_identity(known_road, road);
        let is_in_roundabout =
            current.maneuver == Maneuver::Roundabout && current.roundabout_exit.is_none();
        let is_negligible_end =
            index + 2 == traversals.len() && to.totals.distance_dm < MIN_END_DISTANCE_DM;

        match to.maneuver.or(is_renamed.then_some(Maneuver::Continue)) {
            _ if is_negligible_end => {}
            _ if index == 0
                && from.totals.distance_dm < MIN_END_DISTANCE_DM
                && !road.is_ferry() =>
            {
                current.edge = to.edge
            }
            Some(Maneuver::LeaveRoundabout) if is_in_roundabout => {
                current.roundabout_exit = Some(current.passed_exit_count.saturating_add(1));
                current.edge = to.edge;
            }
            None if is_in_roundabout => {
                let has_exit = list_alternatives(network, from.vertex, to.edge)
                    .any(|alternative| !alternative.road.is_roundabout);
                current.passed_exit_count =
                    current.passed_exit_count.saturating_add(has_exit.into());
            }
            Some(maneuver)
                if completes_u_turn(network, drafts.last(), &current, maneuver, to.edge) =>
            {
                current.maneuver = Maneuver::UTurn;
                current.edge = to.edge;
            }
            Some(maneuver) => drafts.push(std::mem::replace(
                &mut current,
                DraftStep::new(maneuver, to.point_index, to.edge),
            )),
            None => {}
        }
        current.totals = current.totals + to.totals;
        if is_identified {
            known_road = road;
        }
    }

    let arrival = DraftStep::new(
        Maneuver::Arrive,
        geometry.len() - 1,
        traversals[traversals.len() - 1].edge,
    );
    drafts
        .into_iter()
        .chain([current, arrival])
        .map(|draft| describe_step(network, &draft, geometry))
        .collect()
}

fn completes_u_turn(
    network: &Network,
    previous: Option<&DraftStep>,
    current: &DraftStep,
    maneuver: Maneuver,
    edge: DirectedEdge,
) -> bool {
    let road = network.get_road(edge);
    matches!(maneuver, Maneuver::TurnLeft | Maneuver::TurnRight)
        && maneuver == current.maneuver
        && current.totals.distance_dm <= MAX_MEDIAN_WIDTH_DM
        && road.is_one_way()
        && road.name.is_some()
        && previous.is_some_and(|previous| network.get_road(previous.edge).name == road.name)
}

fn describe_step(network: &Network, draft: &DraftStep, geometry: &[Coordinate]) -> Step {
    let road = network.get_road(draft.edge);
    let signage = network
        .get_signage(draft.edge)
        .expect("a route uses only open directions");
    let to_text = |text: &Option<Box<str>>| text.as_deref().map(String::from);
    let travel = Travel::from(draft.totals);
    let has_signpost = !matches!(draft.maneuver, Maneuver::Depart | Maneuver::Arrive);
    Step {
        maneuver: draft.maneuver,
        point_index: draft.point_index,
        coordinate: geometry[draft.point_index],
        distance_m: travel.distance_m,
        duration_s: travel.duration_s,
        road_name: to_text(&road.name),
        road_number: to_text(&road.number)
            .or_else(|| to_text(&signage.destination_number).filter(|_| road.is_link)),
        exit_number: to_text(&signage.exit_number).filter(|_| has_signpost),
        destination: to_text(&signage.destination).filter(|_| has_signpost),
        roundabout_exit: draft.roundabout_exit,
        speed_limit_kmh: signage.speed_limit_kmh,
        is_left_hand_traffic: road.is_left_hand_traffic,
    }
}
