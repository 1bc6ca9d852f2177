//! Reads a PBF file in three passes: the tagged elements, the ways of their multipolygons, and
//! the positions of all those ways' nodes.

use std::collections::{HashMap, HashSet};
use std::path::Path;

use geo::{BoundingRect, MultiPoint, Point, Rect};
use osmpbf::{
    BlobDecode, BlobReader, Element as PbfElement, PrimitiveBlock, RelMemberType, Relation,
};
use rayon::prelude::*;

use super::tags::{Element, ElementType, Feature};

pub(super) struct LocatedFeature {
    pub feature: Feature,
    /// Never empty.
    pub points: MultiPoint,
}

impl LocatedFeature {
    pub fn calculate_bounds(&self) -> Rect {
        self.points.bounding_rect().expect("points is not empty")
    }
}

enum Geometry {
    Position(Point),
    NodeIds(Vec<i64>),
    /// The members of a multipolygon.
    WayIds(Vec<i64>),
}

pub(super) fn read_features(path: &Path) -> Result<Vec<LocatedFeature>, osmpbf::Error> {
    let features = map_blocks(path, list_block_features)?;

    let mut node_ids = Vec::new();
    let mut way_ids = HashSet::new();
    for (_, geometry) in &features {
        match geometry {
            Geometry::Position(_) => {}
            Geometry::NodeIds(ids) => node_ids.extend(ids),
            Geometry::WayIds(ids) => way_ids.extend(ids),
        }
    }
    let node_ids_by_way: HashMap<i64, Vec<i64>> =
        map_blocks(path, |block| list_way_node_ids(block, &way_ids))?
            .into_iter()
            .collect();
    node_ids.extend(node_ids_by_way.values().flatten());
    node_ids.par_sort_unstable();
    let positions: HashMap<i64, Point> =
        map_blocks(path, |block| list_node_positions(block, &node_ids))?
            .into_iter()
            .collect();

    Ok(features
        .into_iter()
        .map(|(feature, geometry)| {
            let points = match geometry {
                Geometry::Position(position) => position.into(),
                Geometry::NodeIds(ids) => ids
                    .iter()
                    .filter_map(|id| positions.get(id).copied())
                    .collect(),
                Geometry::WayIds(ids) => ids
                    .iter()
                    .filter_map(|id| node_ids_by_way.get(id))
                    .flatten()
                    .filter_map(|id| positions.get(id).copied())
                    .collect(),
            };
            LocatedFeature { feature, points }
        })
        .filter(|located| !located.points.is_empty())
        .collect())
}

/// Decodes the blocks in parallel, and concatenates the results of `map_block` in file order.
fn map_blocks<T: Send>(
    path: &Path,
    map_block: impl Fn(&PrimitiveBlock) -> Vec<T> + Sync,
) -> Result<Vec<T>, osmpbf::Error> {
    let mut results = BlobReader::from_path(path)?
        .enumerate()
        .par_bridge()
        .map(|(index, blob)| match blob?.decode()? {
            BlobDecode::OsmData(block) => Ok((index, map_block(&block))),
            _ => Ok((index, Vec::new())),
        })
        .collect::<Result<Vec<_>, osmpbf::Error>>()?;
    results.sort_unstable_by_key(|(index, _)| *index);
    Ok(results.into_iter().flat_map(|(_, items)| items).collect())
}

fn list_block_features(block: &PrimitiveBlock) -> Vec<(Feature, Geometry)> {
    let mut features = Vec::new();
    for pbf_element in block.elements() {
        let (id, tags, position) = match &pbf_element {
            PbfElement::Node(node) => (
                node.id(),
                node.tags().collect(),
                Point::new(node.lon(), node.lat()),
            ),
            PbfElement::DenseNode(node) => (
                node.id(),
                node.tags().collect(),
                Point::new(node.lon(), node.lat()),
            ),
            PbfElement::Way(way) => {
                let element = Element {
                    id: way.id(),
                    element_type: ElementType::Way,
                    tags: way.tags().collect(),
                };
                features.extend(element.list_features().map(|feature| {
                    let node_ids = select_node_ids(&feature, way.refs().collect());
                    (feature, Geometry::NodeIds(node_ids))
                }));
                continue;
            }
            PbfElement::Relation(relation) => {
                features.extend(list_multipolygon_features(relation));
                continue;
            }
        };
        let element = Element {
            id,
            element_type: ElementType::Node,
            tags,
        };
        features.extend(
            element
                .list_features()
                .map(|feature| (feature, Geometry::Position(position))),
        );
    }
    features
}

fn list_multipolygon_features(relation: &Relation) -> Vec<(Feature, Geometry)> {
    if !relation.tags().any(|tag| tag == ("type", "multipolygon")) {
        return Vec::new();
    }
    let way_ids: Vec<i64> = relation
        .members()
        .filter(|member| member.member_type == RelMemberType::Way)
        .map(|member| member.member_id)
        .collect();
    let element = Element {
        id: relation.id(),
        element_type: ElementType::Relation,
        tags: relation.tags().collect(),
    };
    element
        .list_features()
        .map(|feature| (feature, Geometry::WayIds(way_ids.clone())))
        .collect()
}

/// Keeps only the nodes that locate `feature`: the middle of a road, and two opposite corners of a
/// building.
fn select_node_ids(feature: &Feature, node_ids: Vec<i64>) -> Vec<i64> {
    let middle = node_ids.get(node_ids.len() / 2).copied();
    match feature {
        Feature::Road { .. } => middle.into_iter().collect(),
        Feature::Address(_) => node_ids
            .first()
            .copied()
            .into_iter()
            .chain(middle)
            .collect(),
        _ => node_ids,
    }
}

fn list_way_node_ids(block: &PrimitiveBlock, way_ids: &HashSet<i64>) -> Vec<(i64, Vec<i64>)> {
    block
        .groups()
        .flat_map(|group| group.ways())
        .filter(|way| way_ids.contains(&way.id()))
        .map(|way| (way.id(), way.refs().collect()))
        .collect()
}

fn list_node_positions(block: &PrimitiveBlock, sorted_node_ids: &[i64]) -> Vec<(i64, Point)> {
    block
        .elements()
        .filter_map(|element| match element {
            PbfElement::Node(node) => Some((node.id(), Point::new(node.lon(), node.lat()))),
            PbfElement::DenseNode(node) => Some((node.id(), Point::new(node.lon(), node.lat()))),
            _ => None,
        })
        .filter(|(id, _)| sorted_node_ids.binary_search(id).is_ok())
        .collect()
}
