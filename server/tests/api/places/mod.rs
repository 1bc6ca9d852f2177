//! Tests of the `places` module.
