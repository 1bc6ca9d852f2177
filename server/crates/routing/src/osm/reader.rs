//! Reads each file twice: first the ways and restrictions, then the nodes that those ways use.

use std::path::Path;

use osmpbf::{BlobDecode, BlobReader, PrimitiveBlock};
use rayon::prelude::*;

use super::{
    Restriction, WayProfile,
    access::is_blocking_barrier,
    tags::{Tags, format_values},
};
use crate::{BuildError, coordinate::FixedCoordinate};

#[derive(Clone, Debug, PartialEq, Eq)]
pub(crate) enum NodeKind {
    Barrier,
    TollBooth,
    TrafficSignals,
    MotorwayExit { number: Box<str> },
}

pub(crate) struct OsmNode {
    pub id: i64,
    pub coordinate: FixedCoordinate,
    /// Boxed because few nodes have one.
    pub kind: Option<Box<NodeKind>>,
}

pub(crate) struct OsmWay {
    pub id: i64,
    /// Indexes into [`OsmData::nodes`]. A way with missing nodes has one run for each stretch of
    /// present ones.
    pub node_runs: Vec<Vec<u32>>,
    pub profile: WayProfile,
}

pub(crate) struct OsmData {
    pub nodes: Vec<OsmNode>,
    /// Sorted by id.
    pub ways: Vec<OsmWay>,
    pub restrictions: Vec<Restriction>,
}

struct UnresolvedWay {
    id: i64,
    node_ids: Vec<i64>,
    profile: WayProfile,
}

#[derive(Default)]
struct BlockContent {
    ways: Vec<UnresolvedWay>,
    restrictions: Vec<Restriction>,
    has_nodes: bool,
}

/// Merges `paths`. Two files share a node when its id and coordinate are equal, so adjoining
/// extracts connect, while files from unrelated sources whose ids collide do not.
pub(crate) fn read_files(paths: &[impl AsRef<Path>]) -> Result<OsmData, BuildError> {
    let mut data = OsmData {
        nodes: Vec::new(),
        ways: Vec::new(),
        restrictions: Vec::new(),
    };
    for path in paths {
        let path = path.as_ref();
        append_file(path, &mut data).map_err(|source| BuildError::UnreadableFile {
            path: path.into(),
            source,
        })?;
    }

    let mut node_order: Vec<u32> = (0..data.nodes.len() as u32).collect();
    let get_key = |index: u32| {
        (
            data.nodes[index as usize].id,
            data.nodes[index as usize].coordinate,
        )
    };
    node_order.par_sort_by_key(|&index| get_key(index));
    let mut canonical_nodes = vec![0; data.nodes.len()];
    for duplicates in node_order.chunk_by(|&a, &b| get_key(a) == get_key(b)) {
        for &index in duplicates {
            canonical_nodes[index as usize] = duplicates[0];
        }
    }
    for node in data
        .ways
        .iter_mut()
        .flat_map(|way| &mut way.node_runs)
        .flatten()
    {
        *node = canonical_nodes[*node as usize];
    }
    data.ways
        .par_sort_unstable_by(|a, b| (a.id, &a.node_runs).cmp(&(b.id, &b.node_runs)));
    data.ways
        .dedup_by(|a, b| a.id == b.id && a.node_runs == b.node_runs);
    Ok(data)
}

fn append_file(path: &Path, data: &mut OsmData) -> osmpbf::Result<()> {
    let blocks = map_blocks(path, |_| true, read_ways_and_restrictions)?;

    let mut node_ids: Vec<i64> = blocks
        .iter()
        .flat_map(|block| &block.ways)
        .flat_map(|way| &way.node_ids)
        .copied()
        .collect();
    node_ids.par_sort_unstable();
    node_ids.dedup();
    let node_blocks = map_blocks(
        path,
        |index| blocks[index].has_nodes,
        |block| read_nodes(block, &node_ids),
    )?;
    drop(node_ids);

    let first_node = data.nodes.len();
    data.nodes.extend(node_blocks.into_iter().flatten());
    let nodes = &mut data.nodes[first_node..];
    nodes.par_sort_unstable_by_key(|node| node.id);

    for block in blocks {
        data.restrictions.extend(block.restrictions);
        data.ways.par_extend(block.ways.into_par_iter().map(|way| {
            let indexes: Vec<Option<u32>> = way
                .node_ids
                .iter()
                .map(|id| nodes.binary_search_by_key(id, |node| node.id).ok())
                .map(|index| Some((first_node + index?) as u32))
                .collect();
            let node_runs = indexes
                .split(Option::is_none)
                .map(|run| {
                    let mut run: Vec<u32> = run.iter().flatten().copied().collect();
                    run.dedup();
                    run
                })
                .filter(|run| run.len() >= 2)
                .collect();
            OsmWay {
                id: way.id,
                node_runs,
                profile: way.profile,
            }
        }));
    }
    Ok(())
}

/// Decodes the selected blocks in parallel. Returns one value per block, in file order; it is the
/// default for a block that is not selected or holds no data.
fn map_blocks<T: Default + Send>(
    path: &Path,
    is_selected: impl Fn(usize) -> bool + Sync,
    read_block: impl Fn(&PrimitiveBlock) -> T + Sync,
) -> osmpbf::Result<Vec<T>> {
    let mut results = BlobReader::from_path(path)?
        .enumerate()
        .par_bridge()
        .map(|(index, blob)| {
            let blob = blob?;
            let value = match is_selected(index).then(|| blob.decode()).transpose()? {
                Some(BlobDecode::OsmData(block)) => read_block(&block),
                _ => T::default(),
            };
            Ok((index, value))
        })
        .collect::<osmpbf::Result<Vec<_>>>()?;
    results.sort_unstable_by_key(|&(index, _)| index);
    Ok(results.into_iter().map(|(_, value)| value).collect())
}

fn read_ways_and_restrictions(block: &PrimitiveBlock) -> BlockContent {
    let mut content = BlockContent::default();
    for group in block.groups() {
        content.has_nodes |= group.dense_nodes().len() + group.nodes().len() > 0;
        content.ways.extend(group.ways().filter_map(|way| {
            let profile = WayProfile::parse(&way.tags().collect())?;
            Some(UnresolvedWay {
                id: way.id(),
                node_ids: way.refs().collect(),
                profile,
            })
        }));
        content.restrictions.extend(
            group
                .relations()
                .filter_map(|relation| Restriction::parse(&relation)),
        );
    }
    content.ways.shrink_to_fit();
    content
}

fn read_nodes(block: &PrimitiveBlock, sorted_ids: &[i64]) -> Vec<OsmNode> {
    let is_used = |id: i64| sorted_ids.binary_search(&id).is_ok();
    let create_node = |id, lat, lon, tags: Tags| OsmNode {
        id,
        coordinate: FixedCoordinate { lat, lon },
        kind: parse_node_kind(&tags).map(Box::new),
    };
    let mut nodes = Vec::new();
    for group in block.groups() {
        for node in group.dense_nodes().filter(|node| is_used(node.id())) {
            nodes.push(create_node(
                node.id(),
                node.decimicro_lat(),
                node.decimicro_lon(),
                node.tags().collect(),
            ));
        }
        for node in group.nodes().filter(|node| is_used(node.id())) {
            nodes.push(create_node(
                node.id(),
                node.decimicro_lat(),
                node.decimicro_lon(),
                node.tags().collect(),
            ));
        }
    }
    nodes
}

fn parse_node_kind(tags: &Tags) -> Option<NodeKind> {
    if is_blocking_barrier(tags) {
        return Some(NodeKind::Barrier);
    }
    if tags.has("barrier", "toll_booth") {
        return Some(NodeKind::TollBooth);
    }
    match tags.get("highway")? {
        "traffic_signals" => Some(NodeKind::TrafficSignals),
        "motorway_junction" => Some(NodeKind::MotorwayExit {
            number: format_values(tags.get("ref")?),
        }),
        _ => None,
    }
}
