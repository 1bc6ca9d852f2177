//! Prometheus metrics, served on their own address.

use std::net::SocketAddr;
use std::time::{Duration, Instant};

use anyhow::Context;
use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use axum::routing::get;
use metrics::{gauge, histogram};
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use tokio::net::TcpListener;

use crate::state::AppState;

const DURATION_BUCKETS_SECONDS: &[f64] = &[0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1.0, 5.0];
/// The recorder keeps raw samples until its upkeep runs.
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

/// Records the duration of each request by its route pattern.
pub async fn record_request(request: Request, next: Next) -> Response {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(|path| format!("{} {}", request.method(), path.as_str()));
    let start_time = Instant::now();
    let response = next.run(request).await;
    if let Some(route) = route {
        let status = response.status().as_str().to_owned();
        histogram!("http_request_duration_seconds", "route" => route, "status" => status)
            .record(start_time.elapsed());
    }
    response
}

/// Serves `GET /metrics` at `address` for the life of the process.
pub async fn start(state: &AppState, address: SocketAddr) -> anyhow::Result<()> {
    let recorder = PrometheusBuilder::new()
        .set_buckets(DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on METRICS_ADDRESS {address}"))?;
    tracing::info!("serving metrics on {}", listener.local_addr()?);

    tokio::spawn(run_upkeep(recorder.clone()));
    let state = state.clone();
    let router = Router::new().route(
        "/metrics",
        get(async move || render_metrics(&state, &recorder)),
    );
    tokio::spawn(axum::serve(listener, router).into_future());
    Ok(())
}

async fn run_upkeep(recorder: PrometheusHandle) {
    loop {
        tokio::time::sleep(UPKEEP_INTERVAL).await;
        recorder.run_upkeep();
    }
}

fn render_metrics(state: &AppState, recorder: &PrometheusHandle) -> String {
    gauge!("database_connections").set(state.pool.size());
    gauge!("database_idle_connections").set(state.pool.num_idle() as f64);
    gauge!("sockets").set(state.socket_limit.count_sockets() as f64);
    recorder.render()
}
