pub mod fixtures;
mod import;
mod reverse;
mod search;
