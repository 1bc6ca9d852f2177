use std::{io, path::PathBuf};

use thiserror::Error;

use crate::MAX_SNAP_DISTANCE_M;

#[derive(Clone, Copy, Debug, Error, PartialEq, Eq)]
pub enum RoutingError {
    #[error("location {location_index} is more than {MAX_SNAP_DISTANCE_M} m from every road")]
    FarFromRoad { location_index: usize },
    #[error("no road or ferry connects the locations")]
    NotConnected,
}

#[derive(Debug, Error)]
pub enum BuildError {
    #[error("cannot read {} as an OpenStreetMap PBF file", path.display())]
    UnreadableFile {
        path: PathBuf,
        source: osmpbf::Error,
    },
    #[error("the input files contain no connected roads that are open to cars")]
    NoRoads,
}

#[derive(Debug, Error)]
pub enum GraphFileError {
    #[error(transparent)]
    Io(#[from] io::Error),
    #[error("the file is not a road graph")]
    UnknownFormat,
    #[error("the road graph has format version {actual}, expected {expected}")]
    UnsupportedVersion { actual: u64, expected: u64 },
    #[error("the road graph cannot be encoded or decoded")]
    Encoding(#[from] rkyv::rancor::BoxedError),
}
