//! Reads OpenStreetMap PBF files and interprets their tags for a car.

mod access;
mod profile;
mod reader;
mod restriction;
mod speed;
mod tags;

pub(crate) use profile::WayProfile;
pub(crate) use reader::{NodeKind, OsmData, OsmNode, OsmWay, read_files};
pub(crate) use restriction::{Restriction, Via};
pub(crate) use speed::Country;
