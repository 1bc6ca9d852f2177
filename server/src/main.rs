use std::io::IsTerminal;
use std::process::ExitCode;

use anyhow::{Context, bail};
use clap::Parser;
use mimalloc::MiMalloc;
use ohmward_server::cli::{self, Cli};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,sqlx::query=error,ohmward_server=info";

/// Faster than the system allocator for the many small allocations of imports and requests.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    match run_program().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_program() -> anyhow::Result<()> {
    load_env_file()?;
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_ansi(std::io::stderr().is_terminal())
        .with_writer(std::io::stderr)
        .init();

    cli::run_command(Cli::parse().command).await
}

/// The file is optional: deployments set the environment directly.
fn load_env_file() -> anyhow::Result<()> {
    match dotenvy::dotenv().map(drop) {
        // This error quotes the rest of the file, with its secrets.
        Err(dotenvy::Error::LineParse(..)) => {
            bail!("cannot read .env: a value has an unclosed quote, or spaces without quotes")
        }
        Err(error) if error.not_found() => Ok(()),
        result => result.context("cannot read .env"),
    }
}
