//! Typed events between instances, over one PostgreSQL LISTEN/NOTIFY channel.

use std::marker::PhantomData;
use std::sync::Arc;
use std::time::Duration;

use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::postgres::{PgListener, PgNotification};
use sqlx::{Acquire, Connection, PgExecutor, PgPool};
use tokio::sync::broadcast;
use tokio::time::timeout;

use crate::state::AppState;

const CHANNEL: &str = "ohmward_events";
const BUFFER_CAPACITY: usize = 16_384;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const PING_INTERVAL: Duration = Duration::from_secs(5);
const PING_TIMEOUT: Duration = Duration::from_secs(5);

/// An event that every instance receives. Its JSON form must stay under 7,900 bytes.
pub trait Event: Serialize + DeserializeOwned {
    /// Unique name, without spaces.
    const TOPIC: &'static str;
}

#[derive(Clone)]
pub enum Delivery<T> {
    Event(T),
    /// Events may have been lost: reload the state from the database.
    Resynchronize,
}

/// Publishes `event` when the executor's transaction commits.
pub async fn publish<T: Event>(executor: impl PgExecutor<'_>, event: &T) -> sqlx::Result<()> {
    let json = serde_json::to_string(event).map_err(|error| sqlx::Error::Encode(error.into()))?;
    let payload = format!("{} {json}", T::TOPIC);
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(executor)
        .await?;
    Ok(())
}

/// Distributes the channel's payloads within this process.
pub struct Notifications(broadcast::Sender<Delivery<Arc<str>>>);

impl Default for Notifications {
    fn default() -> Self {
        Self(broadcast::Sender::new(BUFFER_CAPACITY))
    }
}

impl Notifications {
    /// Subscribes to the events committed from now on. Subscribe before loading the initial state.
    pub fn subscribe<T: Event>(&self) -> Subscription<T> {
        Subscription {
            receiver: self.0.subscribe(),
            event_type: PhantomData,
        }
    }

    fn distribute(&self, delivery: Delivery<Arc<str>>) {
        // Sending fails only when there is no subscriber.
        self.0.send(delivery).ok();
    }
}

pub struct Subscription<T> {
    receiver: broadcast::Receiver<Delivery<Arc<str>>>,
    event_type: PhantomData<fn() -> T>,
}

impl<T: Event> Subscription<T> {
    /// Waits for the next delivery. Cancel safe.
    pub async fn receive(&mut self) -> Delivery<T> {
        loop {
            let payload = match self.receiver.recv().await {
                Ok(Delivery::Event(payload)) => payload,
                Ok(Delivery::Resynchronize) | Err(broadcast::error::RecvError::Lagged(_)) => {
                    return Delivery::Resynchronize;
                }
                Err(broadcast::error::RecvError::Closed) => std::future::pending().await,
            };
            let Some((_, json)) = payload
                .split_once(' ')
                .filter(|(topic, _)| *topic == T::TOPIC)
            else {
                continue;
            };
            return match serde_json::from_str(json) {
                Ok(event) => Delivery::Event(event),
                Err(error) => {
                    tracing::error!("cannot decode an event of topic {}: {error}", T::TOPIC);
                    Delivery::Resynchronize
                }
            };
        }
    }
}

/// Starts listening, and returns once no later event can be missed unnoticed.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let listener = connect_listener(&state.pool).await?;
    let state = state.clone();
    tokio::spawn(async move {
        state
            .shutdown
            .run_until_cancelled(forward_payloads(&state, listener))
            .await
    });
    Ok(())
}

async fn forward_payloads(state: &AppState, mut listener: PgListener) {
    loop {
        while let Some(notification) = receive_notification(&mut listener).await {
            state
                .notifications
                .distribute(Delivery::Event(notification.payload().into()));
        }
        tracing::warn!("lost the database connection for notifications");
        drop(listener);
        listener = reconnect_listener(&state.pool).await;
        state.notifications.distribute(Delivery::Resynchronize);
    }
}

/// Returns `None` once the connection is lost. A failover can drop it without a TCP reset, which
/// only an unanswered ping reveals.
async fn receive_notification(listener: &mut PgListener) -> Option<PgNotification> {
    loop {
        // `recv` would reconnect silently and lose events; `try_recv` reports the lost connection.
        if let Ok(result) = timeout(PING_INTERVAL, listener.try_recv()).await {
            return result.ok().flatten();
        }
        let connection = listener.acquire().await.ok()?;
        timeout(PING_TIMEOUT, connection.ping()).await.ok()?.ok()?;
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot listen for notifications: {error}"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    // SQLx would retry without a delay, in a busy loop behind a proxy that closes each connection.
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
