//! Writes the batches of an import within its transaction.

use std::collections::HashSet;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use futures::TryFutureExt;
use ohmward_routing::RoadGraph;
use sqlx::{PgConnection, PgPool};
use tokio::sync::mpsc;
use uuid::Uuid;

use super::sink::Batch;
use crate::stations::{Source, UpsertOutcome, write_stations};
use crate::venues::{derive_surroundings, save_surroundings};

#[derive(Default)]
pub struct WriteOutcome {
    pub stations: UpsertOutcome,
    pub ids_with_new_surroundings: Vec<Uuid>,
}

/// Derives each batch's surroundings through `pool` while `connection` writes its stations.
pub async fn write_batches(
    pool: &PgPool,
    connection: &mut PgConnection,
    graph: Option<&Arc<RoadGraph>>,
    source: &Source,
    mut batches: mpsc::Receiver<Batch>,
    now: DateTime<Utc>,
) -> anyhow::Result<WriteOutcome> {
    let mut total = WriteOutcome::default();
    while let Some(Batch { stations, sites }) = batches.recv().await {
        let (outcome, mut surroundings) = tokio::try_join!(
            write_stations(connection, source, &stations, now).err_into(),
            derive_surroundings(pool, graph, sites.into_values().collect()),
        )?;
        let outdated_ids: HashSet<&Uuid> = outcome.outdated_ids.iter().collect();
        surroundings.retain(|item| !outdated_ids.contains(&item.station_id));
        let changed_ids = save_surroundings(connection, surroundings).await?;

        total.ids_with_new_surroundings.extend(changed_ids);
        total.stations.extend(outcome);
    }
    Ok(total)
}
