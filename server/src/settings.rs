//! Configuration, read from the environment.

use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use axum::http::HeaderValue;
use clap::Parser;
use regex::Regex;
use secrecy::SecretString;
use url::Url;

use crate::{accounts, billing, card_processor, mail, ocpi, push, support};

#[derive(Debug, Clone, Parser)]
#[command(no_binary_name = true)]
pub struct Settings {
    /// Address of the PostgreSQL database.
    #[arg(long, env)]
    pub database_url: SecretString,

    /// Maximum number of database connections of this instance, beside the job queue's 5.
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(4..))]
    pub database_pool_size: u32,

    /// Key that signs session tokens. `serve` requires it.
    #[arg(long, env)]
    pub jwt_secret: Option<SecretString>,

    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Address at which phones and partners reach this server. Optional only on loopback.
    #[arg(long, env)]
    pub public_url: Option<Url>,

    /// Directory that holds the road graph and uploaded files.
    #[arg(long, env, default_value = "storage")]
    pub storage_directory: PathBuf,

    /// Browser origins that may call the API and be returned to. The phone app needs none.
    #[arg(long, env, value_delimiter = ',')]
    pub cors_origins: Vec<HeaderValue>,

    /// Number of reverse proxies in front of the server that append to `X-Forwarded-For`.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// PEM certificate chain. With it, the server speaks only HTTPS.
    #[arg(long, env, requires = "tls_key_file")]
    pub tls_certificate_file: Option<PathBuf>,

    #[arg(long, env, requires = "tls_certificate_file")]
    pub tls_key_file: Option<PathBuf>,

    /// Where `GET /metrics` is served. It has no authentication.
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// Concurrent socket.io sockets of this instance. A signed-in app opens two.
    #[arg(long, env, default_value_t = 20_000)]
    pub max_sockets: usize,

    /// Requests that one client address may make per minute. Many phones can share an address.
    #[arg(long, env, default_value = "3000")]
    pub requests_per_minute: NonZeroU32,

    /// Sign-up and login attempts that one client address may make per minute.
    #[arg(long, env, default_value = "30")]
    pub auth_requests_per_minute: NonZeroU32,

    #[command(flatten)]
    pub accounts: accounts::Settings,

    #[command(flatten)]
    pub mail: mail::Settings,

    #[command(flatten)]
    pub support: support::Settings,

    #[command(flatten)]
    pub billing: billing::Settings,

    #[command(flatten)]
    pub card_processor: card_processor::Settings,

    #[command(flatten)]
    pub ocpi: ocpi::Settings,

    #[command(flatten)]
    pub push: push::Settings,
}

impl Settings {
    pub fn from_environment() -> anyhow::Result<Self> {
        Self::try_parse_from::<_, &str>([]).map_err(|error| {
            let message = error.to_string();
            let cause = message.split("\n\n").next().unwrap_or_default();
            // clap names a setting `--database-url <DATABASE_URL>`, but only the variable exists.
            let flag = Regex::new(r"--[a-z-]+ <(\w+)>").expect("the pattern is valid");
            let cause = flag.replace_all(cause.trim_start_matches("error: "), "$1");
            anyhow::anyhow!("invalid environment: {cause}")
        })
    }

    /// Returns the absolute address of `path`, which starts with `/`, as seen from outside.
    pub fn build_public_url(&self, path: &str) -> String {
        match &self.public_url {
            Some(url) => format!("{}{path}", url.as_str().trim_end_matches('/')),
            None => format!("http://{}{path}", self.listen_address),
        }
    }
}

#[cfg(test)]
mod tests {
    use clap::CommandFactory;

    use super::*;

    #[test]
    fn env_example_lists_every_setting() {
        let example = include_str!("../.env.example");

        for argument in Settings::command().get_arguments() {
            let name = argument.get_env().unwrap().to_str().unwrap();
            assert!(example.contains(&format!("{name}=")), "{name} is missing");
        }
    }
}
