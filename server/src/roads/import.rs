//! The `import osm` command.

use std::path::PathBuf;
use std::sync::Arc;
use std::time::Instant;

use anyhow::Context;
use ohmward_routing::RoadGraph;

use super::get_graph_path;
use crate::database::{AdvisoryLock, acquire_lock};
use crate::state::AppState;
use crate::{places, venues};

#[derive(Debug, clap::Args)]
pub struct ImportOsmArguments {
    /// PBF files. Together they replace the previous road graph.
    #[arg(required = true, value_name = "FILE")]
    files: Vec<PathBuf>,
}

pub async fn import_osm(state: &AppState, arguments: ImportOsmArguments) -> anyhow::Result<()> {
    let files = arguments.files.clone();
    let graph_path = get_graph_path(&state.settings.storage_directory);
    let graph = tokio::task::spawn_blocking(move || {
        let start_time = Instant::now();
        let get_elapsed_s = || start_time.elapsed().as_secs_f64();
        let graph = RoadGraph::build(&files, |stage| {
            eprintln!("{:7.1} s {stage}", get_elapsed_s())
        })?;
        graph
            .save(&graph_path)
            .with_context(|| format!("cannot write {}", graph_path.display()))?;

        let statistics = graph.get_statistics();
        anstream::println!(
            "Road graph: {} edges, {} turns, {} connected components, built in {:.1} s",
            statistics.edge_count,
            statistics.turn_count,
            statistics.component_count,
            get_elapsed_s()
        );
        anyhow::Ok(Arc::new(graph))
    })
    .await??;

    let mut lock = state.pool.begin().await?;
    acquire_lock(&mut lock, AdvisoryLock::Import).await?;
    anstream::println!(
        "{}",
        places::import_osm(&state.pool, &arguments.files).await?
    );
    venues::update_station_surroundings(&state.pool, Some(&graph), None).await?;
    lock.commit().await?;
    state.road_network.set_graph(graph);
    Ok(())
}
