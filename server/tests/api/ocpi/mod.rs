//! Tests of the `ocpi` module.
