//! HTTP-level tests against the real router and PostgreSQL.

mod accounts;
mod alerts;
mod billing;
mod card_processor;
mod favourites;
mod harness;
mod import;
mod ocpi;
mod ocpp;
mod places;
mod push;
mod reports;
mod requests;
mod roads;
mod sessions;
mod stations;
mod trips;
mod vehicles;
mod venues;
