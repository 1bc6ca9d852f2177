//! Car routing on OpenStreetMap data, and the charging-stop planner on top of it.
//!
//! [`RoadGraph::build`] turns PBF files into a graph with one vertex per directed road edge and one
//! arc per permitted turn, and contracts it. Queries snap locations to [`RoadPoint`]s, then ask for
//! a [`Route`] or a [`TravelMatrix`].

mod build;
mod coordinate;
mod error;
pub mod fixtures;
mod graph;
mod graph_file;
mod hierarchy;
mod maneuver;
mod matrix;
mod motorway_exits;
mod network;
mod osm;
pub mod planner;
mod route;
mod snap;
mod steps;
mod via;

pub use build::BuildStage;
pub use coordinate::Coordinate;
pub use error::{BuildError, GraphFileError, RoutingError};
pub use graph::{GraphStatistics, RoadGraph};
pub use maneuver::Maneuver;
pub use matrix::{Travel, TravelMatrix};
pub use motorway_exits::MotorwayExit;
pub use network::{Avoid, ComponentId};
pub use route::{Route, SpeedLimit};
pub use snap::{Location, MAX_SNAP_DISTANCE_M, RoadPoint};
pub use steps::Step;
pub use via::ViaTravel;
