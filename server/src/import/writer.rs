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

/// Derives each batch's surroundings through `pool` while `connection` writes its stations. Also
/// returns the ids of the stations whose surroundings changed.
pub async fn write_batches(
    pool: &PgPool,
    connection: &mut PgConnection,
    graph: Option<&Arc<RoadGraph>>,
    source: &Source,
    mut batches: mpsc::Receiver<Batch>,
    now: DateTime<Utc>,
) -> anyhow::Result<(UpsertOutcome, Vec<Uuid>)> {
    let mut total = UpsertOutcome::default();
    let mut surroundings_ids = Vec::new();
    while let Some(Batch { stations, sites }) = batches.recv().await {
        let (outcome, mut surroundings) = tokio::try_join!(
            write_stations(connection, source, &stations, now).err_into(),
            derive_surroundings(pool, graph, sites.into_values().collect()),
        )?;
        let outdated_ids: HashSet<&Uuid> = outcome.outdated_ids.iter().collect();
        surroundings.retain(|item| !outdated_ids.contains(&item.station_id));
        surroundings_ids.extend(save_surroundings(connection, surroundings).await?);

        total.outdated_ids.extend(outcome.outdated_ids);
        total.added_ids.extend(outcome.added_ids);
        total.updated_ids.extend(outcome.updated_ids);
        total.removed_ids.extend(outcome.removed_ids);
    }
    Ok((total, surroundings_ids))
}
