//! Tests of the `ocpp` module.
