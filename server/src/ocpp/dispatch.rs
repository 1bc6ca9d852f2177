//! Carries commands to the instance that holds a charger's connection.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use uuid::Uuid;

use super::charger::Charger;
use crate::notifications::{self, Delivery, Event, Subscription};
use crate::state::AppState;
use crate::stations::ConnectorOffer;

/// Some chargers corrupt an idTag of the full 20 characters.
const ID_TAG_BYTES: usize = 8;

#[derive(Debug, Clone, Serialize, Deserialize)]
pub enum ChargerCommand {
    Start {
        session_id: Uuid,
        remote_start_id: i32,
        point_number: i32,
        id_tag: String,
    },
    Stop {
        transaction_id: i32,
        charger_key: String,
    },
    /// The charger's record has changed, so each of its connections checks that it is still the
    /// current one. The command names no connection, because it can arrive after a later change.
    Revalidate,
}

#[derive(Serialize, Deserialize)]
pub struct CommandIssued {
    identity: String,
    command: ChargerCommand,
}

impl Event for CommandIssued {
    const TOPIC: &'static str = "ocpp_command_issued";
}

type Senders = HashMap<String, Vec<UnboundedSender<ChargerCommand>>>;

/// The chargers that are connected to this instance, by identity.
#[derive(Default)]
pub struct StationConnections(Mutex<Senders>);

impl StationConnections {
    /// Delivers the commands for `charger` until the receiver is dropped.
    pub(super) fn subscribe(&self, charger: &Charger) -> UnboundedReceiver<ChargerCommand> {
        let (sender, receiver) = unbounded_channel();
        self.lock_senders()
            .entry(charger.identity.clone())
            .or_default()
            .push(sender);
        receiver
    }

    fn deliver_command(&self, CommandIssued { identity, command }: CommandIssued) {
        if let Some(senders) = self.lock_senders().get_mut(&identity) {
            senders.retain(|sender| sender.send(command.clone()).is_ok());
        }
    }

    fn revalidate_connections(&self) {
        for senders in self.lock_senders().values_mut() {
            senders.retain(|sender| sender.send(ChargerCommand::Revalidate).is_ok());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, Senders> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// A lost start or stop needs no recovery here: the session times out a start, and repeats a stop.
pub async fn forward_commands(state: &AppState, mut subscription: Subscription<CommandIssued>) {
    loop {
        match subscription.receive().await {
            Delivery::Event(event) => state.station_connections.deliver_command(event),
            Delivery::Resynchronize => state.station_connections.revalidate_connections(),
        }
    }
}

/// Asks the charger to start charging at `offer`. Returns `false` if it is offline.
pub async fn send_start(
    state: &AppState,
    session_id: Uuid,
    offer: &ConnectorOffer,
) -> anyhow::Result<bool> {
    let row = sqlx::query!(
        "INSERT INTO ocpp_remote_starts (session_id, identity, point_number, id_tag, created_at)
         SELECT $1, identity, number, $3, $4 FROM ocpp_points JOIN ocpp_chargers USING (identity)
         WHERE point_id = $2 AND connection_id IS NOT NULL
         ON CONFLICT (session_id) DO UPDATE SET session_id = $1
         RETURNING id, identity, point_number, id_tag",
        session_id,
        offer.charge_point_id,
        hex::encode_upper(rand::random::<[u8; ID_TAG_BYTES]>()),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(false) };

    let command = ChargerCommand::Start {
        session_id,
        remote_start_id: row.id,
        point_number: row.point_number,
        id_tag: row.id_tag,
    };
    publish_command(&state.pool, &row.identity, command).await?;
    Ok(true)
}

/// Asks the charger to stop charging, if it is online and the session's transaction is running.
/// Safe to repeat.
pub async fn send_stop(state: &AppState, session_id: Uuid) -> anyhow::Result<()> {
    let row = sqlx::query!(
        "SELECT id, identity, charger_key FROM ocpp_transactions JOIN ocpp_chargers USING (identity)
         WHERE session_id = $1 AND ended_at IS NULL AND connection_id IS NOT NULL",
        session_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(()) };

    let command = ChargerCommand::Stop {
        transaction_id: row.id,
        charger_key: row.charger_key,
    };
    Ok(publish_command(&state.pool, &row.identity, command).await?)
}

/// Closes the charger's connections that its record no longer admits, on every instance.
pub async fn close_outdated_connections(
    executor: impl PgExecutor<'_>,
    identity: &str,
) -> sqlx::Result<()> {
    publish_command(executor, identity, ChargerCommand::Revalidate).await
}

pub async fn publish_command(
    executor: impl PgExecutor<'_>,
    identity: &str,
    command: ChargerCommand,
) -> sqlx::Result<()> {
    let identity = identity.to_owned();
    notifications::publish(executor, &CommandIssued { identity, command }).await
}
