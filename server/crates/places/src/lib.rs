//! The text index of the place search, and the extraction of addresses, venues and motorway
//! locations from OpenStreetMap files and station names. No HTTP and no SQL.

pub mod osm;
pub mod search;
pub mod station_text;
