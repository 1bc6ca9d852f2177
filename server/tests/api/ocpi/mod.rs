mod charging;
mod credentials;
pub mod fixtures;
mod locations;
mod pull;
mod tokens;
