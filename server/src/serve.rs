//! Start-up and graceful shutdown of the HTTP server.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::{Context, ensure};
use axum_server::Handle;
use axum_server::accept::NoDelayAcceptor;
use axum_server::tls_rustls::{RustlsAcceptor, RustlsConfig};
use tokio::net::TcpListener;
use tokio::signal::unix::{Signal, SignalKind, signal};

use crate::settings::Settings;
use crate::state::AppState;
use crate::{
    accounts, alerts, billing, jobs, monitoring, notifications, ocpi, ocpp, personal_data, places,
    roads, router, sessions, stations, subscriptions,
};

const SHUTDOWN_GRACE_PERIOD: Duration = Duration::from_secs(25);

pub async fn run_server(state: AppState) -> anyhow::Result<()> {
    check_encryption(&state.settings)?;
    let tls_config = load_tls_config(&state.settings).await?;
    start_services(&state).await?;

    let address = state.settings.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;
    let terminate = signal(SignalKind::terminate())?;

    if let Some(address) = state.settings.metrics_address {
        monitoring::start(&state, address).await?;
    }
    jobs::start_scheduler(&state).await?;
    let worker = tokio::spawn(jobs::run_worker(state.clone()));
    tracing::info!("listening on {}", listener.local_addr()?);
    tokio::try_join!(
        serve_requests(listener, tls_config, state.clone()),
        shut_down_on_signal(&state, terminate)
    )?;
    Ok(worker.await?)
}

/// Loads the in-memory data and starts each feature's background tasks.
pub async fn start_services(state: &AppState) -> anyhow::Result<()> {
    notifications::start(state).await?;
    tokio::try_join!(
        stations::start(state),
        roads::start(state),
        places::start(state)
    )?;
    accounts::start(state).await?;
    alerts::start(state).await?;
    billing::start(state).await?;
    ocpi::start(state).await?;
    ocpp::start(state).await?;
    personal_data::start(state).await?;
    subscriptions::start(state).await?;
    sessions::start(state).await
}

/// Serves until `state.shutdown` is cancelled and the open requests have finished.
pub async fn serve_requests(
    listener: TcpListener,
    tls_config: Option<RustlsConfig>,
    state: AppState,
) -> anyhow::Result<()> {
    let handle = Handle::new();
    let server = axum_server::from_tcp(listener.into_std()?)?.handle(handle.clone());
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        shutdown.cancelled().await;
        handle.graceful_shutdown(Some(SHUTDOWN_GRACE_PERIOD));
    });

    let service = router::create_router(&state).into_make_service_with_connect_info::<SocketAddr>();
    match tls_config {
        Some(config) => {
            server
                .acceptor(RustlsAcceptor::new(config).acceptor(NoDelayAcceptor))
                .serve(service)
                .await?
        }
        None => server.acceptor(NoDelayAcceptor).serve(service).await?,
    }
    Ok(())
}

/// Refuses to serve plain HTTP to a network unless a proxy in front terminates TLS.
fn check_encryption(settings: &Settings) -> anyhow::Result<()> {
    let address = settings.listen_address;
    ensure!(
        address.ip().is_loopback()
            || settings.tls_certificate_file.is_some()
            || settings.trusted_proxy_count > 0,
        "LISTEN_ADDRESS {address} is not loopback: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, \
         or TRUSTED_PROXY_COUNT behind a proxy that terminates TLS"
    );
    let is_local = address.ip().is_loopback() && settings.trusted_proxy_count == 0;
    ensure!(
        is_local
            || settings
                .public_url
                .as_ref()
                .is_some_and(|url| url.scheme() == "https"),
        "PUBLIC_URL must be the https address at which phones and partners reach this server"
    );
    Ok(())
}

async fn load_tls_config(settings: &Settings) -> anyhow::Result<Option<RustlsConfig>> {
    let (Some(certificate_file), Some(key_file)) =
        (&settings.tls_certificate_file, &settings.tls_key_file)
    else {
        return Ok(None);
    };
    let config = RustlsConfig::from_pem_file(certificate_file, key_file).await;
    config
        .map(Some)
        .context("cannot load TLS_CERTIFICATE_FILE and TLS_KEY_FILE")
}

async fn shut_down_on_signal(state: &AppState, mut terminate: Signal) -> anyhow::Result<()> {
    tokio::select! {
        result = tokio::signal::ctrl_c() => result?,
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    state.shutdown.cancel();
    state.io.close().await;
    Ok(())
}

#[cfg(test)]
mod tests {
    use clap::{CommandFactory, FromArgMatches};

    use super::*;

    fn check_arguments(arguments: &str) -> Result<(), String> {
        let command = Settings::command().mut_args(|argument| argument.env(None));
        let arguments = ["--database-url=unused"]
            .into_iter()
            .chain(arguments.split(' '));
        let settings = Settings::from_arg_matches(&command.get_matches_from(arguments)).unwrap();
        check_encryption(&settings).map_err(|error| error.to_string())
    }

    #[test]
    fn refuses_plain_http_on_a_network() {
        let error = check_arguments("--listen-address=0.0.0.0:8080").unwrap_err();

        assert!(error.contains("TLS_CERTIFICATE_FILE"), "{error}");
    }

    #[test]
    fn refuses_a_proxy_without_an_https_public_url() {
        let error = check_arguments("--trusted-proxy-count=1").unwrap_err();

        assert!(error.contains("PUBLIC_URL"), "{error}");
    }

    #[test]
    fn accepts_a_proxy_with_an_https_public_url() {
        let arguments = "--trusted-proxy-count=1 --public-url=https://api.example.com";

        assert_eq!(check_arguments(arguments), Ok(()));
    }
}
