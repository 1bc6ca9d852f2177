//! Turn restrictions (<https://wiki.openstreetmap.org/wiki/Relation:restriction>).

use osmpbf::{RelMemberType, Relation};

use super::{
    access::MOTOR_KEYS,
    tags::{Tags, split_values},
};

const RESTRICTION_KEYS: [&str; 4] = [
    "restriction:motorcar",
    "restriction:motor_vehicle",
    "restriction:vehicle",
    "restriction",
];
const CONDITIONAL_KEYS: [&str; 3] = [
    "restriction:motorcar:conditional",
    "restriction:motor_vehicle:conditional",
    "restriction:conditional",
];
/// A condition on one of these properties is aimed at larger vehicles.
const SIZE_PROPERTIES: [&str; 4] = ["weight", "length", "height", "width"];

pub(crate) enum Via {
    Node(i64),
    Ways(Vec<i64>),
}

pub(crate) struct Restriction {
    /// True for `only_*`, which forbids every other turn; false for `no_*`.
    pub is_mandatory: bool,
    pub from_ways: Vec<i64>,
    pub via: Via,
    pub to_ways: Vec<i64>,
}

impl Restriction {
    /// Returns `None` for a relation that is malformed or does not restrict cars.
    pub(super) fn parse(relation: &Relation) -> Option<Self> {
        let tags: Tags = relation.tags().collect();
        let is_car_exempt = tags
            .get("except")
            .is_some_and(|modes| split_values(modes).any(|mode| MOTOR_KEYS.contains(&mode)));
        if !matches!(
            tags.get("type"),
            Some("restriction" | "restriction:motorcar")
        ) || is_car_exempt
        {
            return None;
        }
        // Routes have no departure time, so a restriction for some hours applies at all hours.
        let value = tags.get_first(&RESTRICTION_KEYS).or_else(|| {
            tags.get_first(&CONDITIONAL_KEYS).filter(|value| {
                !SIZE_PROPERTIES
                    .iter()
                    .any(|property| value.contains(property))
            })
        })?;
        let is_mandatory = value.starts_with("only_");
        if !(is_mandatory || value.starts_with("no_")) || value.ends_with("_on_red") {
            return None;
        }

        let get_members = |role: &str, member_type: RelMemberType| -> Vec<i64> {
            relation
                .members()
                .filter(|member| {
                    member.member_type == member_type
                        && member.role().is_ok_and(|actual| actual == role)
                })
                .map(|member| member.member_id)
                .collect()
        };
        let via_ways = get_members("via", RelMemberType::Way);
        let via = match get_members("via", RelMemberType::Node)[..] {
            [node_id] if via_ways.is_empty() => Via::Node(node_id),
            [] if !via_ways.is_empty() => Via::Ways(via_ways),
            _ => return None,
        };
        Some(Self {
            is_mandatory,
            from_ways: get_members("from", RelMemberType::Way),
            via,
            to_ways: get_members("to", RelMemberType::Way),
        })
    }
}
