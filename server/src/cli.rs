//! The command line of `ohmward-server`.

use anyhow::Context;
use clap::{Parser, Subcommand};
use rust_decimal::Decimal;

use crate::accounts::TokenKeys;
use crate::clock::Clock;
use crate::settings::Settings;
use crate::state::AppState;
use crate::{
    billing, database, import, ocpi, ocpp, places, reports, rfid, roads, router, serve, sessions,
    stations, subscriptions, vehicles,
};

/// The Ohmward API server. Settings come from the environment; `.env.example` lists them.
#[derive(Debug, Parser)]
#[command(name = "ohmward-server", version)]
pub struct Cli {
    #[command(subcommand)]
    pub command: Command,
}

#[derive(Debug, Subcommand)]
pub enum Command {
    /// Apply the database migrations
    Migrate,
    /// Serve the API
    Serve,
    /// Print the OpenAPI document
    Openapi,
    #[command(flatten)]
    Operator(OperatorCommand),
}

#[derive(Debug, Subcommand)]
pub enum OperatorCommand {
    /// Import a data file
    #[command(subcommand)]
    Import(ImportCommand),
    #[command(flatten)]
    Stations(stations::Command),
    #[command(flatten)]
    Ocpi(ocpi::Command),
    #[command(flatten)]
    Ocpp(ocpp::Command),
    #[command(flatten)]
    Sessions(sessions::Command),
    #[command(flatten)]
    Billing(billing::Command),
    #[command(flatten)]
    Reports(reports::Command),
    #[command(flatten)]
    Rfid(rfid::Command),
    #[command(flatten)]
    Subscriptions(subscriptions::Command),
}

#[derive(Debug, Subcommand)]
pub enum ImportCommand {
    /// Import stations from a register or an OCPI file
    Stations(import::ImportStationsArguments),
    /// Build the road graph and import addresses and venues from OpenStreetMap PBF files
    Osm(roads::ImportOsmArguments),
    /// Import cities from a GeoNames file
    Places(places::ImportPlacesArguments),
    /// Import the vehicle catalogue from an Open EV Data file
    Vehicles(vehicles::ImportVehiclesArguments),
}

/// Parses an argument that has a decimal comma or point.
pub fn parse_decimal(text: &str) -> Result<Decimal, rust_decimal::Error> {
    Decimal::from_str_exact(&text.replace(',', "."))
}

pub async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Openapi => {
            anstream::println!("{}", router::create_openapi().to_pretty_json()?);
            Ok(())
        }
        Command::Migrate => {
            let pool = database::connect(&Settings::from_environment()?).await?;
            database::migrate(&pool).await
        }
        Command::Serve => {
            let settings = Settings::from_environment()?;
            let secret = settings
                .jwt_secret
                .as_ref()
                .context("JWT_SECRET is not set")?;
            let token_keys = TokenKeys::from_secret(secret)?;
            serve::run_server(create_state(settings, token_keys).await?).await
        }
        Command::Operator(command) => {
            // Operator commands issue and verify no tokens, so they run without JWT_SECRET.
            let state = create_state(Settings::from_environment()?, TokenKeys::generate()?).await?;
            run_operator_command(&state, command).await
        }
    }
}

async fn create_state(settings: Settings, token_keys: TokenKeys) -> anyhow::Result<AppState> {
    let pool = database::connect(&settings).await?;
    database::check_migrations(&pool).await?;
    AppState::new(pool, settings, token_keys, Clock::system())
}

pub async fn run_operator_command(
    state: &AppState,
    command: OperatorCommand,
) -> anyhow::Result<()> {
    match command {
        OperatorCommand::Import(command) => run_import_command(state, command).await,
        OperatorCommand::Stations(command) => stations::run_command(state, command).await,
        OperatorCommand::Ocpi(command) => ocpi::run_command(state, command).await,
        OperatorCommand::Ocpp(command) => ocpp::run_command(state, command).await,
        OperatorCommand::Sessions(command) => sessions::run_command(state, command).await,
        OperatorCommand::Billing(command) => billing::run_command(state, command).await,
        OperatorCommand::Rfid(command) => rfid::run_command(state, command).await,
        OperatorCommand::Subscriptions(command) => subscriptions::run_command(state, command).await,
        OperatorCommand::Reports(command) => reports::run_command(state, command).await,
    }
}

async fn run_import_command(state: &AppState, command: ImportCommand) -> anyhow::Result<()> {
    match command {
        ImportCommand::Stations(arguments) => import::import_stations(state, arguments).await,
        ImportCommand::Osm(arguments) => roads::import_osm(state, arguments).await,
        ImportCommand::Places(arguments) => places::import_places(state, arguments).await,
        ImportCommand::Vehicles(arguments) => vehicles::import_vehicles(state, arguments).await,
    }
}
