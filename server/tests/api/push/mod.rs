//! Tests of the `push` module.
