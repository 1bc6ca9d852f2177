//! Tests of `ohmward-server` as a child process.

mod commands;
mod database_outage;
mod database_proxy;
mod fixtures;
mod logs;
mod metrics;
mod shutdown;
mod tls;
