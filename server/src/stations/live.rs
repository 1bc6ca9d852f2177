//! The `/stations` socket.io namespace: batched status changes for what each client shows.

use std::collections::{HashMap, HashSet};
use std::num::NonZeroU32;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use garde::Validate;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use socketioxide::extract::{AckSender, Data, SocketRef};
use socketioxide::handler::ConnectHandler;
use socketioxide::socket::Sid;
use tokio::time::{Instant, MissedTickBehavior};
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::PointStatusChange;
use super::{BoundingBox, IndexedStation, StationFilters, StationIndex, StationPin};
use crate::error::{ApiError, ApiResult};
use crate::extract::parse_json;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const BATCH_INTERVAL: Duration = Duration::from_millis(100);
/// Keeps a long import from making clients refetch continuously.
const MIN_REFETCH_INTERVAL: Duration = Duration::from_secs(2);
/// When an import concerns every client, their refetches are spread over this many batches.
const REFETCH_BATCH_COUNT: usize = 20;
const MAX_WATCHES_PER_MINUTE: NonZeroU32 = NonZeroU32::new(600).unwrap();

/// The payload of `watch`, which replaces the client's previous one.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationWatchRequest {
    /// `west,south,east,north`, as sent to `GET /stations`.
    #[garde(skip)]
    bbox: Option<String>,
    #[serde(default)]
    #[garde(dive)]
    filters: StationFilters,
    #[serde(default)]
    #[garde(length(max = 500))]
    #[schema(max_items = 500)]
    station_ids: Vec<Uuid>,
    /// Messages are handled concurrently, so a watch is ignored if the active one has a higher
    /// `sequence`.
    #[serde(default)]
    #[garde(skip)]
    sequence: u32,
}

/// The payload of `changes`.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationChanges {
    /// Pins of the watched area that changed or now match the filters.
    pins: Vec<StationPin>,
    /// Stations of the watched area that changed and do not match the filters.
    removed_pin_ids: Vec<Uuid>,
    /// The changed stations among `stationIds`, without filters.
    stations: Vec<StationPin>,
    /// Every status change behind the other fields, in order for each point.
    points: Vec<PointStatusChange>,
}

struct Watcher {
    socket: SocketRef,
    sequence: u32,
    area: Option<BoundingBox>,
    filters: StationFilters,
    /// The stations drawn as pins, if the others in `area` are inside clusters.
    unclustered_ids: Option<HashSet<Uuid>>,
    station_ids: HashSet<Uuid>,
    needs_refetch: bool,
    next_refetch_at: Instant,
}

struct ChangedStation {
    station: Arc<IndexedStation>,
    points: Vec<PointStatusChange>,
}

impl Watcher {
    fn update_unclustered_ids(&mut self, index: &StationIndex) {
        self.unclustered_ids = self
            .area
            .map(|area| index.get_viewport(&area, &self.filters))
            .filter(|viewport| !viewport.clusters.is_empty())
            .map(|viewport| viewport.stations.iter().map(|station| station.id).collect());
    }

    fn is_in_area(&self, station: &IndexedStation) -> bool {
        self.area
            .is_some_and(|area| area.contains(station.lat, station.lon))
    }

    fn select_changes(&self, changed_stations: &[ChangedStation]) -> StationChanges {
        let mut changes = StationChanges::default();
        for ChangedStation { station, points } in changed_stations {
            let is_pin = self.is_in_area(station)
                && self
                    .unclustered_ids
                    .as_ref()
                    .is_none_or(|ids| ids.contains(&station.id));
            let is_watched = self.station_ids.contains(&station.id);
            if is_pin && self.filters.matches_station(station) {
                changes.pins.push(StationPin::new(station, &self.filters));
            } else if is_pin {
                changes.removed_pin_ids.push(station.id);
            }
            if is_watched {
                changes
                    .stations
                    .push(StationPin::new(station, &StationFilters::default()));
            }
            if is_pin || is_watched {
                changes.points.extend_from_slice(points);
            }
        }
        changes
    }

    /// `emit` fails when the client's buffer is full. The client then refetches once it has caught up.
    fn send_changes(&mut self, changed_stations: &[ChangedStation]) {
        let changes = self.select_changes(changed_stations);
        if !changes.points.is_empty() && self.socket.emit("changes", &changes).is_err() {
            self.needs_refetch = true;
        }
    }

    fn is_refetch_due(&self, now: Instant) -> bool {
        self.needs_refetch && now >= self.next_refetch_at
    }

    fn send_refetch(&mut self, state: &AppState, now: Instant) {
        self.next_refetch_at = now + MIN_REFETCH_INTERVAL;
        if self.socket.emit("refetch", &()).is_ok() {
            self.needs_refetch = false;
            self.update_unclustered_ids(&state.stations.read_index());
        }
    }
}

/// The clients of this instance, and the changes that await the next batch.
#[derive(Default)]
pub(super) struct Watchers {
    by_socket: Mutex<HashMap<Sid, Watcher>>,
    queued_changes: Mutex<Vec<PointStatusChange>>,
    queued_detail_ids: Mutex<HashSet<Uuid>>,
}

impl Watchers {
    pub fn queue_status_changes(&self, changes: Vec<PointStatusChange>) {
        lock_mutex(&self.queued_changes).extend(changes);
    }

    /// For a change that only the station's detail shows.
    pub fn queue_detail_change(&self, station_id: Uuid) {
        lock_mutex(&self.queued_detail_ids).insert(station_id);
    }

    pub fn request_refetch(&self, stations: &[Arc<IndexedStation>]) {
        for watcher in lock_mutex(&self.by_socket)
            .values_mut()
            .filter(|watcher| !watcher.needs_refetch)
        {
            watcher.needs_refetch = stations.iter().any(|station| {
                watcher.is_in_area(station) || watcher.station_ids.contains(&station.id)
            });
        }
    }

    pub fn request_refetch_everywhere(&self) {
        for watcher in lock_mutex(&self.by_socket).values_mut() {
            watcher.needs_refetch = true;
        }
    }
}

fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}

pub(super) fn register_namespace(state: &AppState) {
    let namespace_state = state.clone();
    let rate_limit = Arc::new(RateLimit::<Sid>::per_minute(MAX_WATCHES_PER_MINUTE));
    let handle_connection = async move |socket: SocketRef| {
        let state = namespace_state.clone();
        let rate_limit = rate_limit.clone();
        socket.on(
            "watch",
            async move |socket: SocketRef, Data(request): Data<Value>, ack: AckSender| {
                let error = rate_limit
                    .check(&socket.id)
                    .and_then(|()| start_watching(&state, socket, &request))
                    .err();
                // Sending fails only when the client has gone or its buffer is full.
                ack.send(&json!({ "error": error.map(|error| error.to_string()) }))
                    .ok();
            },
        );
    };
    let admission_state = state.clone();
    let admit_socket = async move |socket: SocketRef| {
        admission_state
            .socket_limit
            .admit_socket(&socket)
            .map_err(|error| error.code())
    };
    state
        .io
        .ns("/stations", handle_connection.with(admit_socket));
}

fn start_watching(state: &AppState, socket: SocketRef, request: &Value) -> ApiResult<()> {
    let request: StationWatchRequest = parse_json(request.to_string().as_bytes(), "watch")?;
    let area = request.bbox.map(|bbox| bbox.parse()).transpose();
    let mut watcher = Watcher {
        socket,
        sequence: request.sequence,
        area: area.map_err(|reason: &str| ApiError::invalid_field("bbox", reason))?,
        filters: request.filters,
        unclustered_ids: None,
        station_ids: HashSet::new(),
        needs_refetch: false,
        next_refetch_at: Instant::now(),
    };
    let index = state.stations.read_index();
    watcher.update_unclustered_ids(&index);
    watcher.station_ids = request
        .station_ids
        .iter()
        .map(|&id| index.get_station(id).map_or(id, |station| station.id))
        .collect();
    drop(index);

    let mut watchers = lock_mutex(&state.stations.watchers.by_socket);
    if let Some(previous) = watchers.get(&watcher.socket.id) {
        if previous.sequence > watcher.sequence {
            return Ok(());
        }
        watcher.needs_refetch = previous.needs_refetch;
    }
    watchers.insert(watcher.socket.id, watcher);
    Ok(())
}

pub(super) async fn send_batches(state: &AppState) {
    let mut interval = tokio::time::interval(BATCH_INTERVAL);
    interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let watchers = &state.stations.watchers;
    loop {
        let now = interval.tick().await;
        let changed_stations = group_by_station(
            state,
            std::mem::take(&mut lock_mutex(&watchers.queued_changes)),
        );
        let detail_ids = std::mem::take(&mut *lock_mutex(&watchers.queued_detail_ids));
        let mut by_socket = lock_mutex(&watchers.by_socket);
        by_socket.retain(|_, watcher| {
            watcher.needs_refetch |= !watcher.station_ids.is_disjoint(&detail_ids);
            watcher.send_changes(&changed_stations);
            watcher.socket.connected()
        });

        let max_refetch_count = by_socket.len().div_ceil(REFETCH_BATCH_COUNT);
        by_socket
            .values_mut()
            .filter(|watcher| watcher.is_refetch_due(now))
            .k_smallest_by_key(max_refetch_count, |watcher| watcher.next_refetch_at)
            .for_each(|watcher| watcher.send_refetch(state, now));
    }
}

fn group_by_station(state: &AppState, changes: Vec<PointStatusChange>) -> Vec<ChangedStation> {
    let index = state.stations.read_index();
    changes
        .into_iter()
        .into_group_map_by(|change| change.station_id)
        .into_iter()
        .filter_map(|(id, points)| {
            Some(ChangedStation {
                station: index.get_station(id)?.clone(),
                points,
            })
        })
        .collect()
}
