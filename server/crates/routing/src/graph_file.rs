//! The graph file: an 8-byte signature, the format version as a little-endian `u64`, and
//! [`GraphData`] as an rkyv archive.

use std::{
    fs::{self, File},
    io::{BufWriter, Write},
    path::Path,
};

use memmap2::Mmap;
use rkyv::{rancor::BoxedError, ser::writer::IoWriter};

use crate::{GraphFileError, RoadGraph, graph::GraphData};

const SIGNATURE: &[u8; 8] = b"OHMROADS";
/// Increase this with every change to a type inside [`GraphData`].
const FORMAT_VERSION: u64 = 2;

impl RoadGraph {
    /// Replaces the file at `path` atomically: a reader sees the old graph or the new one.
    pub fn save(&self, path: &Path) -> Result<(), GraphFileError> {
        let directory = path.parent().unwrap_or(Path::new("."));
        fs::create_dir_all(directory)?;
        // Unlike `tempfile_in`, this follows the umask, so a server under another user can read the file.
        let file = tempfile::Builder::new().make_in(directory, |path| File::create_new(path))?;

        let mut writer = BufWriter::new(file.as_file());
        writer.write_all(SIGNATURE)?;
        writer.write_all(&FORMAT_VERSION.to_le_bytes())?;
        rkyv::api::high::to_bytes_in::<_, BoxedError>(&self.data, IoWriter::new(&mut writer))?;
        writer.flush()?;
        drop(writer);

        file.as_file().sync_all()?;
        file.persist(path).map_err(|error| error.error)?;
        Ok(())
    }

    /// Reads the whole graph into memory; the file is not used afterwards.
    pub fn load(path: &Path) -> Result<Self, GraphFileError> {
        let file = File::open(path)?;
        #[expect(
            unsafe_code,
            reason = "mapping the file halves the peak memory of a load"
        )]
        // SAFETY: `save` replaces a graph file by renaming, and never modifies one in place.
        let bytes = unsafe { Mmap::map(&file)? };

        let (version, archive) = bytes
            .strip_prefix(SIGNATURE)
            .and_then(<[u8]>::split_first_chunk)
            .ok_or(GraphFileError::UnknownFormat)?;
        let version = u64::from_le_bytes(*version);
        if version != FORMAT_VERSION {
            return Err(GraphFileError::UnsupportedVersion {
                actual: version,
                expected: FORMAT_VERSION,
            });
        }
        Ok(Self::new(rkyv::from_bytes::<GraphData, BoxedError>(
            archive,
        )?))
    }
}
