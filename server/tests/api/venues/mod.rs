//! Tests of the `venues` module.
