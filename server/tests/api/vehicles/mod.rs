//! Tests of the `vehicles` module.
