//! Tests of the `stations` module.
