//! Chooses the charging stops of a trip from a matrix of road legs.
//!
//! The planner has no knowledge of roads, stations or waypoints. The caller lists the chargers in
//! travel order and supplies the legs between them.

mod charging;
mod plan;
mod problem;
mod search;
#[cfg(test)]
mod tests;

pub use charging::{ChargeTimes, ChargingCurve, CurvePoint};
pub use plan::{Plan, Stop};
pub use problem::{Charger, DC_TARGET_SOC_PCT, Leg, LegMatrix, Problem, STOP_OVERHEAD_MIN};
pub use search::{COST_PER_MINUTE, Objective};
