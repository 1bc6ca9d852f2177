//! HTTP-level tests against the real router and PostgreSQL.

mod accounts;
mod alerts;
mod authorization;
mod billing;
mod card_processor;
mod favourites;
mod free_drive;
mod harness;
mod import;
mod ocpi;
mod ocpp;
mod personal_data;
mod places;
mod process;
mod push;
mod reports;
mod requests;
mod rfid;
mod roads;
mod sessions;
mod stations;
mod subscriptions;
mod support;
mod trips;
mod vehicles;
mod venues;
