//! Tests of the `import` module.
