//! Stations, charge points and connectors: storage, search and live status.

mod bounding_box;
mod charge_points;
mod charge_time;
mod detail;
mod display_name;
mod events;
mod filters;
mod index;
mod live;
mod lookup;
mod merge;
mod networks;
mod offer;
mod price_lists;
mod pricing;
mod schedule;
mod search;
mod source;
mod status;
mod status_writer;
mod summary;
mod synchronization;
mod territory;
mod types;
mod upsert;
mod vat;

use std::sync::{PoisonError, RwLock, RwLockReadGuard, RwLockWriteGuard};

use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::bounding_box::BoundingBox;
pub use self::detail::resolve_station_id;
pub use self::display_name::get_display_name;
pub use self::events::publish_station_changes;
pub use self::filters::StationFilters;
pub use self::index::{IndexedConnector, IndexedPoint, IndexedStation, StationIndex};
pub use self::merge::{MergeOutcome, find_extent, merge_stations, update_merges_and_surroundings};
pub use self::networks::{derive_network_id, find_network_id};
pub use self::offer::{ConnectorOffer, format_address, get_connector_offer};
pub use self::pricing::Price;
pub use self::schedule::{ALWAYS_OPEN, OpeningState, OpeningStatus, Schedule};
pub use self::source::{
    Source, SourceConnector, SourceKind, SourcePoint, SourceStation, derive_connector_id,
    derive_point_id, derive_station_id, normalize_evse_id,
};
pub use self::status::{
    CarReading, StatusUpdate, list_point_statuses, mark_source_unknown, record_car_reading,
    update_statuses,
};
pub use self::summary::{StationPin, StationSummary};
pub use self::territory::{
    VerifiedPosition, find_country, find_time_zone, parse_country_code, verify_position,
};
pub use self::types::{Availability, ConnectorType, CurrentType, PointStatus};
pub use self::upsert::{
    UpsertOutcome, remove_stations, retain_stations, upsert_stations, write_stations,
};
pub use self::vat::get_standard_vat_pct;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Default)]
pub struct StationService {
    index: RwLock<StationIndex>,
    status_writer: status_writer::StatusWriter,
    watchers: live::Watchers,
}

impl StationService {
    /// Status updates wait for the guard, so collect what is needed and drop it before long work.
    pub fn read_index(&self) -> RwLockReadGuard<'_, StationIndex> {
        self.index.read().unwrap_or_else(PoisonError::into_inner)
    }

    fn write_index(&self) -> RwLockWriteGuard<'_, StationIndex> {
        self.index.write().unwrap_or_else(PoisonError::into_inner)
    }

    /// Commits a live status together with those of concurrent callers. Returns false if the point
    /// is unknown or unlisted. Needs a serving instance; commands call [`update_statuses`].
    pub async fn report_status(&self, update: StatusUpdate) -> ApiResult<bool> {
        self.status_writer.write(update).await
    }
}

#[derive(OpenApi)]
#[openapi(components(schemas(live::StationWatchRequest, live::StationChanges)))]
struct SocketPayloads;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(SocketPayloads::openapi())
        .routes(routes!(search::list_stations))
        .routes(routes!(search::list_nearby_stations))
        .routes(routes!(search::list_networks))
        .routes(routes!(detail::get_station))
        .routes(routes!(lookup::find_charge_point))
}

/// Loads the index and starts the tasks that keep it and the clients current.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let subscription = state.notifications.subscribe();
    synchronization::reload_index(state).await?;
    live::register_namespace(state);

    let task_state = state.clone();
    tokio::spawn(
        state
            .shutdown
            .clone()
            .run_until_cancelled_owned(async move {
                synchronization::follow_events(&task_state, subscription).await
            }),
    );
    let task_state = state.clone();
    tokio::spawn(
        state
            .shutdown
            .clone()
            .run_until_cancelled_owned(async move { live::send_batches(&task_state).await }),
    );
    let task_state = state.clone();
    tokio::spawn(async move { task_state.stations.status_writer.run(&task_state).await });
    Ok(())
}

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Manage the retail prices of networks
    #[command(subcommand)]
    PriceLists(price_lists::PriceListCommand),
}

pub async fn run_command(state: &AppState, command: Command) -> anyhow::Result<()> {
    match command {
        Command::PriceLists(command) => price_lists::run_command(&state.pool, command).await,
    }
}
