//! Tests of the `card_processor` module.
