//! Tests of `ohmward-server serve` as a child process.

mod database_outage;
mod database_proxy;
mod fixtures;
mod metrics;
mod shutdown;
mod tls;
