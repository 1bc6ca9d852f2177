//! Whether a car may use a way or pass a node (<https://wiki.openstreetmap.org/wiki/Key:access>).

use super::tags::{Tags, split_values};

/// The transport modes that include a car, most specific first.
pub(super) const MOTOR_KEYS: [&str; 2] = ["motorcar", "motor_vehicle"];
const ACCESS_KEYS: [&str; 4] = ["motorcar", "motor_vehicle", "vehicle", "access"];

/// Barriers that a car passes unless access tags forbid it. All others block unless access tags allow it.
const PASSABLE_BARRIERS: [&str; 14] = [
    "arch",
    "border_control",
    "bump_gate",
    "cattle_grid",
    "checkpoint",
    "entrance",
    "gate",
    "height_restrictor",
    "lift_gate",
    "no",
    "sally_port",
    "sliding_gate",
    "swing_gate",
    "toll_booth",
];

/// Ordered from the least to the most permissive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum Access {
    Forbidden,
    DestinationOnly,
    Allowed,
}

fn parse_access(value: &str) -> Access {
    split_values(value)
        .map(|item| match item {
            "yes" | "designated" | "official" | "permissive" | "public" | "unknown" => {
                Access::Allowed
            }
            "destination" | "customers" | "discouraged" => Access::DestinationOnly,
            _ => Access::Forbidden,
        })
        .max()
        .unwrap_or(Access::Allowed)
}

/// Access to a way in `direction`, from its access and one-way tags.
pub(super) fn get_way_access(tags: &Tags, direction: usize) -> Access {
    if !get_one_way_directions(tags)[direction] {
        return Access::Forbidden;
    }
    ACCESS_KEYS
        .iter()
        .find_map(|key| {
            tags.get_for_direction(key, direction)
                .or_else(|| tags.get(key))
        })
        .map_or(Access::Allowed, parse_access)
}

fn get_one_way_directions(tags: &Tags) -> [bool; 2] {
    let is_one_way_by_default = tags.has("highway", "motorway") || is_roundabout(tags);
    match tags.get_first(&["oneway:motorcar", "oneway:motor_vehicle", "oneway"]) {
        Some("yes" | "true" | "1") => [true, false],
        Some("-1" | "reverse") => [false, true],
        Some("no" | "false" | "0" | "alternating") => [true, true],
        // The direction changes during the day, so neither is safe.
        Some("reversible") => [false, false],
        _ => [true, !is_one_way_by_default],
    }
}

pub(super) fn is_roundabout(tags: &Tags) -> bool {
    matches!(tags.get("junction"), Some("roundabout" | "circular"))
}

pub(super) fn is_blocking_barrier(tags: &Tags) -> bool {
    let Some(barrier) = tags.get("barrier") else {
        return false;
    };
    if tags.has("locked", "yes") {
        return true;
    }
    if let Some(access) = tags.get_first(&ACCESS_KEYS) {
        return parse_access(access) == Access::Forbidden;
    }
    match barrier {
        "kerb" => tags.has("kerb", "raised"),
        _ => !PASSABLE_BARRIERS.contains(&barrier),
    }
}
