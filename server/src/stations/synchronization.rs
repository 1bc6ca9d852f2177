//! Applies the events of all instances to this instance's index, and passes them on to its clients.

use std::time::Duration;

use uuid::Uuid;

use super::events::{PointStatusChange, StationEvent};
use super::index::load::{load_index, load_update};
use crate::notifications::{Delivery, Subscription};
use crate::state::AppState;

const RETRY_DELAY: Duration = Duration::from_secs(1);

/// A reload may already contain the events queued behind it. Applying them again, in order, ends
/// in the same state.
pub(super) async fn follow_events(state: &AppState, mut subscription: Subscription<StationEvent>) {
    loop {
        let mut result = match subscription.receive().await {
            Delivery::Event(StationEvent::Statuses(changes)) => {
                apply_status_changes(state, changes);
                Ok(())
            }
            Delivery::Event(StationEvent::CarReading { station_id }) => {
                state.stations.watchers.queue_detail_change(station_id);
                Ok(())
            }
            Delivery::Event(StationEvent::Stations(station_ids)) => {
                reload_stations(state, &station_ids).await
            }
            Delivery::Event(StationEvent::All) | Delivery::Resynchronize => {
                // The full reload covers everything that is queued so far.
                subscription = state.notifications.subscribe();
                reload_index(state).await
            }
        };
        while let Err(error) = result {
            tracing::warn!("cannot update the station index: {error:#}");
            tokio::time::sleep(RETRY_DELAY).await;
            result = reload_index(state).await;
        }
    }
}

pub(super) async fn reload_index(state: &AppState) -> anyhow::Result<()> {
    let index = load_index(&state.pool).await?;
    let previous = std::mem::replace(&mut *state.stations.write_index(), index);
    // Freeing a million allocations would stall this thread's requests.
    tokio::task::spawn_blocking(|| drop(previous));
    state.stations.watchers.request_refetch_everywhere();
    Ok(())
}

async fn reload_stations(state: &AppState, station_ids: &[Uuid]) -> anyhow::Result<()> {
    let update = load_update(&state.pool, station_ids).await?;
    let affected = state.stations.write_index().apply_update(update);
    state.stations.watchers.request_refetch(&affected);
    Ok(())
}

fn apply_status_changes(state: &AppState, mut changes: Vec<PointStatusChange>) {
    let mut index = state.stations.write_index();
    changes.retain_mut(|change| {
        // The station may have been merged while the transaction of this change was open.
        if let Some(station) = index.get_station(change.station_id) {
            change.station_id = station.id;
        }
        index.set_point_status(change.station_id, change.charge_point_id, change.status)
    });
    drop(index);
    state.stations.watchers.queue_status_changes(changes);
}
