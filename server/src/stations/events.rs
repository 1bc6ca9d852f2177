//! The events by which every instance keeps its index current.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::PointStatus;
use crate::notifications::{Event, publish};

/// Chunk sizes that keep a payload under the NOTIFY limit.
const STATUS_CHANGES_PER_EVENT: usize = 40;
const STATION_IDS_PER_EVENT: usize = 190;

/// Above this many changes, reloading the whole index is cheaper than applying them.
const MAX_INCREMENTAL_CHANGES: usize = 10_000;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PointStatusChange {
    pub station_id: Uuid,
    pub charge_point_id: Uuid,
    pub status: PointStatus,
    #[schema(required)]
    pub status_updated_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, Deserialize)]
pub(super) enum StationEvent {
    Statuses(Vec<PointStatusChange>),
    Stations(Vec<Uuid>),
    All,
    CarReading { station_id: Uuid },
}

impl Event for StationEvent {
    const TOPIC: &'static str = "stations";
}

/// Makes every instance reload `station_ids` once the transaction commits.
pub async fn publish_station_changes(
    connection: &mut PgConnection,
    station_ids: &[Uuid],
) -> sqlx::Result<()> {
    publish_in_chunks(
        connection,
        station_ids,
        STATION_IDS_PER_EVENT,
        StationEvent::Stations,
    )
    .await
}

pub(super) async fn publish_status_changes(
    connection: &mut PgConnection,
    changes: &[PointStatusChange],
) -> sqlx::Result<()> {
    publish_in_chunks(
        connection,
        changes,
        STATUS_CHANGES_PER_EVENT,
        StationEvent::Statuses,
    )
    .await
}

async fn publish_in_chunks<T: Clone>(
    connection: &mut PgConnection,
    changes: &[T],
    chunk_size: usize,
    create_event: fn(Vec<T>) -> StationEvent,
) -> sqlx::Result<()> {
    if changes.len() > MAX_INCREMENTAL_CHANGES {
        return publish(connection, &StationEvent::All).await;
    }
    for chunk in changes.chunks(chunk_size) {
        publish(&mut *connection, &create_event(chunk.to_vec())).await?;
    }
    Ok(())
}
