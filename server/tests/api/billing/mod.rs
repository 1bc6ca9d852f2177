//! Tests of the `billing` module.
