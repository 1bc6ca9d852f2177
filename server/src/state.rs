//! The services that handlers, jobs and commands share.

use std::ops::Deref;
use std::sync::Arc;

use axum::extract::FromRef;
use socketioxide::SocketIo;
use socketioxide::layer::SocketIoLayer;
use sqlx::PgPool;
use tokio::sync::OnceCell;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::sync::CancellationToken;

use crate::accounts::{AuthRateLimits, TokenKeys};
use crate::card_processor::CardProcessor;
use crate::clock::Clock;
use crate::jobs::JobQueue;
use crate::mail::Mailer;
use crate::notifications::Notifications;
use crate::ocpi::OcpiClient;
use crate::ocpp::StationConnections;
use crate::places::PlaceIndex;
use crate::push::PushSender;
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::roads::RoadNetwork;
use crate::settings::Settings;
use crate::socket_limit::SocketLimit;
use crate::stations::StationService;
use crate::trips::TripPlanner;

const MAX_SOCKET_MESSAGE_BYTES: usize = 32 * 1024;

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub pool: PgPool,
    pub settings: Settings,
    pub clock: Clock,
    /// Cancelled when the process shuts down; background tasks stop on it.
    pub shutdown: CancellationToken,
    pub jobs: JobQueue,
    pub scheduler: OnceCell<JobScheduler>,
    pub notifications: Notifications,
    pub io: SocketIo,
    pub socket_layer: SocketIoLayer,
    pub socket_limit: SocketLimit,
    pub request_rate_limit: RateLimit<ClientAddress>,
    pub token_keys: TokenKeys,
    pub auth_rate_limits: AuthRateLimits,
    pub card_processor: CardProcessor,
    pub mailer: Mailer,
    pub ocpi_client: OcpiClient,
    pub place_index: PlaceIndex,
    pub push_sender: PushSender,
    pub road_network: RoadNetwork,
    pub station_connections: StationConnections,
    pub stations: StationService,
    pub trip_planner: TripPlanner,
}

impl AppState {
    /// Creates the services without loading data; `serve::start_services` does that.
    pub fn new(
        pool: PgPool,
        settings: Settings,
        token_keys: TokenKeys,
        clock: Clock,
    ) -> anyhow::Result<Self> {
        let (socket_layer, io) = SocketIo::builder()
            .ws_max_message_size(MAX_SOCKET_MESSAGE_BYTES)
            .max_payload(MAX_SOCKET_MESSAGE_BYTES as u64)
            .build_layer();

        Ok(Self(Arc::new(Services {
            shutdown: CancellationToken::new(),
            jobs: JobQueue::new(&pool),
            scheduler: OnceCell::new(),
            notifications: Notifications::default(),
            socket_limit: SocketLimit::new(settings.max_sockets),
            request_rate_limit: RateLimit::per_minute(settings.requests_per_minute),
            auth_rate_limits: AuthRateLimits::new(&settings),
            card_processor: CardProcessor::new(&settings)?,
            mailer: Mailer::new(&settings.mail)?,
            ocpi_client: OcpiClient::new(&settings)?,
            place_index: PlaceIndex::default(),
            push_sender: PushSender::new(&settings)?,
            road_network: RoadNetwork::default(),
            station_connections: StationConnections::default(),
            stations: StationService::default(),
            trip_planner: TripPlanner::new()?,
            pool,
            settings,
            clock,
            io,
            socket_layer,
            token_keys,
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}

impl FromRef<AppState> for PgPool {
    fn from_ref(state: &AppState) -> Self {
        state.pool.clone()
    }
}

impl std::fmt::Debug for AppState {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.debug_struct("AppState").finish_non_exhaustive()
    }
}
