//! Road graph, manoeuvres and charging-stop planner. No HTTP and no SQL.

pub mod planner;
