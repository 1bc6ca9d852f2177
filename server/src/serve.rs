//! Start-up and graceful shutdown of the HTTP server.

use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::state::AppState;
use crate::{
    accounts, alerts, billing, jobs, notifications, ocpi, ocpp, places, roads, router, sessions,
    stations,
};

pub async fn run_server(state: AppState) -> anyhow::Result<()> {
    start_services(&state).await?;

    let address = state.settings.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;
    tracing::info!("listening on {address}");

    jobs::start_scheduler(&state).await?;
    let worker = tokio::spawn(jobs::run_worker(state.clone()));
    tokio::try_join!(
        serve_requests(listener, state.clone()),
        shut_down_on_signal(&state)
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
    sessions::start(state).await
}

/// Serves until `state.shutdown` is cancelled and the open requests have finished.
pub async fn serve_requests(listener: TcpListener, state: AppState) -> anyhow::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let service = router::create_router(&state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    Ok(())
}

async fn shut_down_on_signal(state: &AppState) -> anyhow::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result?,
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    state.shutdown.cancel();
    state.io.close().await;
    Ok(())
}
