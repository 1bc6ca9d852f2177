//! Tests of the `favourites` module.
