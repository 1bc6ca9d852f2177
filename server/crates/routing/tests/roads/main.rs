//! Tests of the road router through its public interface, on small generated networks.

mod access;
mod avoid;
mod files;
mod matrix;
mod motorway;
mod restrictions;
mod snapping;
mod speeds;
mod steps;
mod support;
