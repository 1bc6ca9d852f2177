//! Groups addresses and named roads into streets and postcodes.

use geo::{Distance, Haversine, Point};
use itertools::Itertools;
use rstar::RTree;
use rstar::primitives::GeomWithData;

use super::clusters::{find_central_point, split_into_clusters};
use super::tags::AddressTags;
use crate::search::normalize_house_number;

const STREET_CELL_SIZE_DEGREES: f64 = 0.01;
const POSTCODE_CELL_SIZE_DEGREES: f64 = 0.2;
const SETTLEMENT_CANDIDATE_COUNT: usize = 20;

pub struct Street {
    pub name: String,
    pub locality: Option<String>,
    /// Most frequent first.
    pub postcodes: Vec<String>,
    pub position: Point,
    /// One for each `normalized_house_number`.
    pub addresses: Vec<Address>,
}

pub struct Address {
    pub house_number: String,
    pub normalized_house_number: String,
    pub postcode: Option<String>,
    pub position: Point,
}

pub struct Postcode {
    pub code: String,
    pub locality: Option<String>,
    pub position: Point,
}

pub(super) struct Settlement {
    pub name: String,
    pub position: Point,
    pub radius_m: f64,
}

/// An address or a section of road that carries a street's name.
pub(super) struct Member {
    street: String,
    house_number: Option<String>,
    postcode: Option<String>,
    city: Option<String>,
    position: Point,
}

impl Member {
    pub fn from_address(tags: AddressTags, position: Point) -> Self {
        let AddressTags {
            street,
            house_number,
            postcode,
            city,
        } = tags;
        Self {
            street,
            house_number: Some(house_number),
            postcode,
            city,
            position,
        }
    }

    pub fn from_road(street: String, position: Point) -> Self {
        Self {
            street,
            house_number: None,
            postcode: None,
            city: None,
            position,
        }
    }

    fn into_address(self) -> Option<Address> {
        let house_number = self.house_number?;
        Some(Address {
            normalized_house_number: normalize_house_number(&house_number),
            house_number,
            postcode: self.postcode,
            position: self.position,
        })
    }
}

type SettlementTree = RTree<GeomWithData<[f64; 2], Settlement>>;

pub(super) fn group_streets(members: Vec<Member>, settlements: Vec<Settlement>) -> Vec<Street> {
    let settlements = settlements
        .into_iter()
        .map(|settlement| GeomWithData::new(settlement.position.into(), settlement));
    let settlement_tree = RTree::bulk_load(settlements.collect());
    members
        .into_iter()
        .into_group_map_by(|member| member.street.clone())
        .into_values()
        .flat_map(|members| {
            split_into_clusters(members, STREET_CELL_SIZE_DEGREES, |member| member.position)
        })
        .flat_map(split_by_city)
        .map(|members| build_street(members, &settlement_tree))
        .collect()
}

/// Adjacent villages often have a street of the same name, each with its own house numbers.
/// Members without a city go to the city that has most members.
fn split_by_city(members: Vec<Member>) -> Vec<Vec<Member>> {
    let main_city = find_main_city(members.iter());
    members
        .into_iter()
        .into_group_map_by(|member| member.city.clone().or_else(|| main_city.clone()))
        .into_values()
        .collect()
}

fn build_street(members: Vec<Member>, settlement_tree: &SettlementTree) -> Street {
    let position = find_central_point(members.iter().map(|member| member.position).collect());
    Street {
        name: members[0].street.clone(),
        locality: find_main_city(members.iter())
            .or_else(|| find_settlement_name(settlement_tree, position)),
        postcodes: sort_by_frequency(members.iter().flat_map(|member| &member.postcode)),
        position,
        addresses: members
            .into_iter()
            .filter_map(Member::into_address)
            .unique_by(|address| address.normalized_house_number.clone())
            .collect(),
    }
}

pub(super) fn group_postcodes(members: &[Member]) -> Vec<Postcode> {
    members
        .iter()
        .filter_map(|member| {
            Some((
                member.postcode.as_ref()?.to_uppercase().replace(' ', ""),
                member,
            ))
        })
        .into_group_map()
        .into_values()
        .flat_map(|members| {
            split_into_clusters(members, POSTCODE_CELL_SIZE_DEGREES, |member| {
                member.position
            })
        })
        .map(|members| Postcode {
            code: sort_by_frequency(members.iter().flat_map(|member| &member.postcode)).remove(0),
            locality: find_main_city(members.iter().copied()),
            position: find_central_point(members.iter().map(|member| member.position).collect()),
        })
        .collect()
}

fn find_main_city<'a>(members: impl Iterator<Item = &'a Member>) -> Option<String> {
    sort_by_frequency(members.flat_map(|member| &member.city))
        .into_iter()
        .next()
}

/// Returns the distinct `values`, most frequent first.
fn sort_by_frequency<'a>(values: impl Iterator<Item = &'a String>) -> Vec<String> {
    values
        .counts()
        .into_iter()
        .sorted_by_key(|&(value, count)| (std::cmp::Reverse(count), value))
        .map(|(value, _)| value.clone())
        .collect()
}

/// Returns the settlement whose distance is the smallest fraction of its radius, if that is
/// below 1.
fn find_settlement_name(settlement_tree: &SettlementTree, position: Point) -> Option<String> {
    settlement_tree
        .nearest_neighbor_iter(position.into())
        .take(SETTLEMENT_CANDIDATE_COUNT)
        .map(|item| &item.data)
        .map(|settlement| {
            (
                Haversine.distance(position, settlement.position) / settlement.radius_m,
                settlement,
            )
        })
        .filter(|(fraction, _)| *fraction < 1.0)
        .min_by(|left, right| left.0.total_cmp(&right.0))
        .map(|(_, settlement)| settlement.name.clone())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_address(house_number: &str, city: &str, lat: f64) -> Member {
        let tags = AddressTags {
            street: "Kerkstraat".into(),
            house_number: house_number.into(),
            postcode: Some("3581RA".into()),
            city: Some(city.into()),
        };
        Member::from_address(tags, Point::new(5.0, lat))
    }

    fn create_road(lat: f64) -> Member {
        Member::from_road("Kerkstraat".into(), Point::new(5.0, lat))
    }

    #[test]
    fn joins_road_and_addresses_into_one_street() {
        let members = vec![create_road(52.0), create_address("1", "Utrecht", 52.001)];

        let streets = group_streets(members, vec![]);

        assert_eq!(streets.len(), 1);
        assert_eq!(streets[0].locality.as_deref(), Some("Utrecht"));
    }

    #[test]
    fn separates_distant_streets_of_same_name() {
        assert_eq!(
            group_streets(vec![create_road(52.0), create_road(52.1)], vec![]).len(),
            2
        );
    }

    #[test]
    fn separates_adjacent_streets_of_different_cities() {
        let members = vec![
            create_address("1", "Zeist", 52.0),
            create_address("1", "Bunnik", 52.001),
        ];

        assert_eq!(group_streets(members, vec![]).len(), 2);
    }

    #[test]
    fn keeps_one_address_per_house_number() {
        let members = vec![
            create_address("1 a", "Zeist", 52.0),
            create_address("1A", "Zeist", 52.0),
        ];

        assert_eq!(group_streets(members, vec![])[0].addresses.len(), 1);
    }

    #[test]
    fn takes_locality_from_settlement_when_street_has_no_address() {
        let zeist = Settlement {
            name: "Zeist".into(),
            position: Point::new(5.0, 52.01),
            radius_m: 4000.0,
        };

        let streets = group_streets(vec![create_road(52.0)], vec![zeist]);

        assert_eq!(streets[0].locality.as_deref(), Some("Zeist"));
    }
}
