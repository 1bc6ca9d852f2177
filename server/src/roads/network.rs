//! Holds the current road graph, and reloads it when its file is replaced.

use std::io::ErrorKind;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::{Duration, SystemTime};

use anyhow::Context;
use arc_swap::ArcSwapOption;
use ohmward_routing::{GraphFileError, RoadGraph};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const GRAPH_FILE_NAME: &str = "roads.graph";
const POLL_INTERVAL: Duration = Duration::from_secs(1);

#[derive(Default)]
pub struct RoadNetwork {
    graph: ArcSwapOption<RoadGraph>,
}

impl RoadNetwork {
    /// A request keeps the graph that it got here, even if the file is replaced meanwhile.
    pub fn get_graph(&self) -> ApiResult<Arc<RoadGraph>> {
        self.graph.load_full().ok_or_else(|| {
            ApiError::unavailable(
                "road_graph_unavailable",
                "the server has no road graph: run `ohmward-server import osm`",
            )
        })
    }

    pub fn set_graph(&self, graph: impl Into<Arc<RoadGraph>>) {
        self.graph.store(Some(graph.into()));
    }
}

pub fn get_graph_path(storage_directory: &Path) -> PathBuf {
    storage_directory.join(GRAPH_FILE_NAME)
}

/// Returns `None` if no graph has been imported. Blocks while it reads the file.
pub fn load_graph(storage_directory: &Path) -> anyhow::Result<Option<Arc<RoadGraph>>> {
    let path = get_graph_path(storage_directory);
    match RoadGraph::load(&path) {
        Err(GraphFileError::Io(error)) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Arc::new).map(Some).with_context(|| {
            format!(
                "cannot load {}: run `ohmward-server import osm` again",
                path.display()
            )
        }),
    }
}

/// Loads the graph, and then watches its file until shutdown.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let path = get_graph_path(&state.settings.storage_directory);
    let mut loaded_time = get_modification_time(&path).await;
    reload_graph(state).await;

    let shutdown = state.shutdown.clone();
    let state = state.clone();
    tokio::spawn(shutdown.run_until_cancelled_owned(async move {
        loop {
            tokio::time::sleep(POLL_INTERVAL).await;
            let modification_time = get_modification_time(&path).await;
            if modification_time != loaded_time {
                loaded_time = modification_time;
                reload_graph(&state).await;
            }
        }
    }));
    Ok(())
}

async fn get_modification_time(path: &Path) -> Option<SystemTime> {
    tokio::fs::metadata(path).await.ok()?.modified().ok()
}

/// A missing or unreadable file leaves the current graph in use.
async fn reload_graph(state: &AppState) {
    let state = state.clone();
    let task =
        tokio::task::spawn_blocking(
            move || match load_graph(&state.settings.storage_directory) {
                Ok(Some(graph)) => {
                    tracing::info!(
                        edge_count = graph.get_statistics().edge_count,
                        "loaded the road graph"
                    );
                    state.road_network.set_graph(graph);
                }
                Ok(None) => tracing::warn!(
                    "STORAGE_DIRECTORY has no {GRAPH_FILE_NAME}: run `ohmward-server import osm`"
                ),
                Err(error) => tracing::error!("{error:#}"),
            },
        );
    if let Err(error) = task.await {
        tracing::error!("loading the road graph failed: {error}");
    }
}
