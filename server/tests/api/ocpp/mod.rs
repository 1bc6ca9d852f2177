mod connection;
mod fixtures;
mod provisioning;
mod v16;
mod v201;
