//! Tests of the `roads` module.
