//! Writes small OpenStreetMap PBF files, for the tests of this crate and of its users.
//!
//! The field numbers are those of <https://wiki.openstreetmap.org/wiki/PBF_Format>.

use std::{collections::BTreeMap, fs, path::Path};

use protobuf::CodedOutputStream;

use crate::{Coordinate, RoadGraph, coordinate::FixedCoordinate};

/// Latitude and longitude in degrees.
pub type Position = (f64, f64);

/// A member of a relation.
#[derive(Clone, Copy)]
pub enum Member {
    Node(Position),
    Way(i64),
}

/// Nodes at equal positions are one node, so ways connect where they share a position.
#[derive(Default)]
pub struct OsmFixture {
    strings: Vec<String>,
    nodes: BTreeMap<FixedCoordinate, Node>,
    /// Encoded `Way` and `Relation` messages.
    ways: Vec<Vec<u8>>,
    relations: Vec<Vec<u8>>,
}

struct Node {
    id: i64,
    tags: EncodedTags,
    is_omitted: bool,
}

/// Keys and values as indexes into the string table.
type EncodedTags = (Vec<u32>, Vec<u32>);

impl OsmFixture {
    pub fn new() -> Self {
        Self::default()
    }

    /// Adds a node, or sets the tags of the node at `position`. Returns its id.
    pub fn add_node(&mut self, position: Position, tags: &[(&str, &str)]) -> i64 {
        let tags = self.encode_tags(tags);
        let node = self.get_or_add_node(position);
        node.tags = tags;
        node.id
    }

    /// Leaves the node at `position` out of the file, as the border of an extract does.
    pub fn omit_node(&mut self, position: Position) {
        self.get_or_add_node(position).is_omitted = true;
    }

    /// Returns the id of the way.
    pub fn add_way(&mut self, positions: &[Position], tags: &[(&str, &str)]) -> i64 {
        let id = self.ways.len() as i64 + 1;
        let node_ids: Vec<i64> = positions
            .iter()
            .map(|&position| self.get_or_add_node(position).id)
            .collect();
        let tags = self.encode_tags(tags);
        self.ways.push(encode_message(|output| {
            output.write_int64(1, id)?;
            write_tags(output, &tags)?;
            output.write_repeated_packed_sint64(8, &encode_deltas(&node_ids))
        }));
        id
    }

    /// `members` are pairs of role and member.
    pub fn add_relation(&mut self, members: &[(&str, Member)], tags: &[(&str, &str)]) {
        let id = self.relations.len() as i64 + 1;
        let roles: Vec<u32> = members
            .iter()
            .map(|(role, _)| self.add_string(role))
            .collect();
        let (member_ids, member_types): (Vec<i64>, Vec<u32>) = members
            .iter()
            .map(|&(_, member)| match member {
                Member::Node(position) => (self.get_or_add_node(position).id, 0),
                Member::Way(way_id) => (way_id, 1),
            })
            .unzip();
        let tags = self.encode_tags(tags);
        self.relations.push(encode_message(|output| {
            output.write_int64(1, id)?;
            write_tags(output, &tags)?;
            output.write_repeated_packed_uint32(8, &roles)?;
            output.write_repeated_packed_sint64(9, &encode_deltas(&member_ids))?;
            output.write_repeated_packed_uint32(10, &member_types)
        }));
    }

    pub fn write(&self, path: &Path) {
        let header = encode_message(|output| output.write_string(4, "OsmSchema-V0.6"));
        let bytes = [
            encode_blob("OSMHeader", &header),
            encode_blob("OSMData", &self.encode_block()),
        ]
        .concat();
        fs::write(path, bytes).expect("the fixture file is writable");
    }

    pub fn build_graph(&self) -> RoadGraph {
        let file = tempfile::NamedTempFile::new().expect("a temporary file can be created");
        self.write(file.path());
        RoadGraph::build(&[file.path()], |_| {}).expect("the fixture has connected roads")
    }

    fn get_or_add_node(&mut self, (lat, lon): Position) -> &mut Node {
        let id = self.nodes.len() as i64 + 1;
        self.nodes
            .entry(Coordinate::new(lat, lon).into())
            .or_insert(Node {
                id,
                tags: EncodedTags::default(),
                is_omitted: false,
            })
    }

    /// Index 0 of the string table is reserved.
    fn add_string(&mut self, text: &str) -> u32 {
        self.strings.push(text.into());
        self.strings.len() as u32
    }

    fn encode_tags(&mut self, tags: &[(&str, &str)]) -> EncodedTags {
        tags.iter()
            .map(|(key, value)| (self.add_string(key), self.add_string(value)))
            .unzip()
    }

    fn encode_block(&self) -> Vec<u8> {
        let string_table = encode_message(|output| {
            output.write_string(1, "")?;
            self.strings
                .iter()
                .try_for_each(|text| output.write_string(1, text))
        });
        let mut nodes: Vec<_> = self
            .nodes
            .iter()
            .filter(|(_, node)| !node.is_omitted)
            .collect();
        nodes.sort_by_key(|(_, node)| node.id);
        let nodes: Vec<Vec<u8>> = nodes
            .into_iter()
            .map(|(coordinate, node)| {
                encode_message(|output| {
                    output.write_sint64(1, node.id)?;
                    write_tags(output, &node.tags)?;
                    output.write_sint64(8, coordinate.lat.into())?;
                    output.write_sint64(9, coordinate.lon.into())
                })
            })
            .collect();
        encode_message(|output| {
            output.write_bytes(1, &string_table)?;
            [(1, &nodes), (3, &self.ways), (4, &self.relations)]
                .into_iter()
                .try_for_each(|(field, elements)| {
                    let group = encode_message(|group| {
                        elements
                            .iter()
                            .try_for_each(|element| group.write_bytes(field, element))
                    });
                    output.write_bytes(2, &group)
                })
        })
    }
}

fn write_tags(
    output: &mut CodedOutputStream,
    (keys, values): &EncodedTags,
) -> protobuf::Result<()> {
    output.write_repeated_packed_uint32(2, keys)?;
    output.write_repeated_packed_uint32(3, values)
}

fn encode_deltas(ids: &[i64]) -> Vec<i64> {
    ids.iter()
        .scan(0, |previous, &id| {
            Some(id - std::mem::replace(previous, id))
        })
        .collect()
}

/// An uncompressed blob with its header.
fn encode_blob(blob_type: &str, content: &[u8]) -> Vec<u8> {
    let blob = encode_message(|output| output.write_bytes(1, content));
    let header = encode_message(|output| {
        output.write_string(1, blob_type)?;
        output.write_int32(3, blob.len() as i32)
    });
    [&(header.len() as u32).to_be_bytes()[..], &header, &blob].concat()
}

fn encode_message(
    write_fields: impl FnOnce(&mut CodedOutputStream) -> protobuf::Result<()>,
) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut output = CodedOutputStream::vec(&mut bytes);
    write_fields(&mut output)
        .and_then(|()| output.flush())
        .expect("writing to memory succeeds");
    drop(output);
    bytes
}
