//! The message loop of one charger's WebSocket.

use std::collections::VecDeque;
use std::time::Duration;

use anyhow::{bail, ensure};
use axum::extract::ws::{Message, WebSocket};
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use tokio::time::{Instant, interval_at, sleep_until, timeout};
use uuid::Uuid;

use super::charger::{Charger, HEARTBEAT_INTERVAL_SECONDS};
use super::configuration::take_pending_configuration;
use super::dispatch::ChargerCommand;
use super::frame::{
    Call, CallError, Frame, Version, format_call, format_error, format_result, parse_frame,
};
use super::{v16, v201};
use crate::sessions::{StationEvent, apply_station_event};
use crate::state::AppState;

const CALL_TIMEOUT: Duration = Duration::from_secs(30);
const PING_INTERVAL: Duration = Duration::from_secs(60);
/// A connection that delivers nothing for this long, not even a pong, is half-open.
const IDLE_TIMEOUT: Duration = Duration::from_secs(150);
/// `last_seen_at` is written at most this often.
const ACTIVITY_INTERVAL: TimeDelta = TimeDelta::seconds(30);

struct QueuedCall {
    call: Call,
    /// The session that fails if the charger refuses this call.
    starting_session_id: Option<Uuid>,
    queued_at: Instant,
}

struct SentCall {
    id: String,
    queued: QueuedCall,
    deadline: Instant,
}

struct Connection<'a> {
    state: &'a AppState,
    charger: &'a Charger,
    version: Version,
    socket: WebSocket,
    queue: VecDeque<QueuedCall>,
    /// OCPP allows one unanswered request in each direction.
    sent_call: Option<SentCall>,
    activity_recorded_at: DateTime<Utc>,
    needs_revalidation: bool,
}

pub async fn serve_connection(
    state: AppState,
    charger: Charger,
    version: Version,
    socket: WebSocket,
) {
    let mut connection = Connection {
        state: &state,
        charger: &charger,
        version,
        socket,
        queue: VecDeque::new(),
        sent_call: None,
        activity_recorded_at: state.clock.now(),
        needs_revalidation: false,
    };
    if let Err(error) = connection.exchange_messages().await {
        tracing::info!(charger = charger.identity, "connection ended: {error:#}");
    }
    drop(connection);
    if let Err(error) = charger.record_disconnection(&state).await {
        tracing::warn!(
            charger = charger.identity,
            "cannot record the disconnection: {error:#}"
        );
    }
}

impl Connection<'_> {
    async fn exchange_messages(&mut self) -> anyhow::Result<()> {
        let mut commands = self.state.station_connections.subscribe(self.charger);
        self.charger.record_connection(self.state).await?;
        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        let mut received_at = Instant::now();
        loop {
            let call_deadline = self.sent_call.as_ref().map(|call| call.deadline);
            tokio::select! {
                message = self.socket.recv() => {
                    received_at = Instant::now();
                    match message.transpose()? {
                        Some(Message::Text(text)) => self.receive_frame(&text).await?,
                        Some(_) => {}
                        None => return Ok(()),
                    }
                }
                Some(command) = commands.recv() => self.receive_command(command),
                () = sleep_until(call_deadline.unwrap_or(received_at)), if call_deadline.is_some() => {
                    self.sent_call = None;
                }
                _ = ping_timer.tick() => {
                    ensure!(received_at.elapsed() < IDLE_TIMEOUT, "the charger answers no ping");
                    self.send_message(Message::Ping(Default::default())).await?;
                }
                () = self.state.shutdown.cancelled() => return Ok(()),
            }
            if self.needs_revalidation {
                self.revalidate().await?;
            }
            self.send_next_call().await?;
        }
    }

    async fn receive_frame(&mut self, text: &str) -> anyhow::Result<()> {
        self.record_activity().await?;
        match parse_frame(text) {
            Some(Frame::Call {
                id,
                action,
                payload,
            }) => {
                let reply = match self.handle_call(&action, payload).await {
                    Ok(result) => format_result(&id, &result),
                    Err(error) => {
                        tracing::warn!(
                            charger = self.charger.identity,
                            "{action:?} failed: {error:?}"
                        );
                        format_error(&id, &error, self.version)
                    }
                };
                self.send_message(Message::text(reply)).await?;
            }
            Some(Frame::CallResult { id, payload }) => {
                self.finish_call(&id, payload["status"].as_str()).await;
            }
            Some(Frame::CallError { id, code }) => self.finish_call(&id, Some(&code)).await,
            None => tracing::warn!(
                charger = self.charger.identity,
                "ignored a message that is not a frame"
            ),
        }
        Ok(())
    }

    async fn handle_call(&mut self, action: &str, payload: Value) -> Result<Value, CallError> {
        let now = self.state.clock.now();
        match (action, self.version) {
            ("BootNotification", version) => {
                for call in take_pending_configuration(self.state, self.charger, version).await? {
                    self.enqueue_call(call, None);
                }
                Ok(
                    json!({ "status": "Accepted", "currentTime": now, "interval": HEARTBEAT_INTERVAL_SECONDS }),
                )
            }
            ("Heartbeat", _) => Ok(json!({ "currentTime": now })),
            ("DataTransfer", _) => Ok(json!({ "status": "UnknownVendorId" })),
            (_, Version::V16) => v16::handle_call(self.state, self.charger, action, payload).await,
            (_, Version::V201) => {
                v201::handle_call(self.state, self.charger, action, payload).await
            }
        }
    }

    /// Handles the charger's answer to our request: its `status`, or the code of its error.
    async fn finish_call(&mut self, id: &str, status: Option<&str>) {
        let Some(SentCall { queued, .. }) = self.sent_call.take_if(|call| call.id == id) else {
            return;
        };
        if status.is_none_or(|status| status == "Accepted") {
            return;
        }
        let identity = &self.charger.identity;
        tracing::info!(
            charger = identity,
            status,
            "{} was not accepted",
            queued.call.action
        );
        if let Some(session_id) = queued.starting_session_id
            && let Err(error) =
                apply_station_event(self.state, session_id, StationEvent::StartRefused).await
        {
            tracing::error!(%session_id, "cannot record the refused start: {error}");
        }
    }

    fn receive_command(&mut self, command: ChargerCommand) {
        match command {
            ChargerCommand::Start {
                session_id,
                remote_start_id,
                point_number,
                id_tag,
            } => {
                let call = match self.version {
                    Version::V16 => v16::create_start_call(point_number, &id_tag),
                    Version::V201 => {
                        v201::create_start_call(point_number, &id_tag, remote_start_id)
                    }
                };
                self.enqueue_call(call, Some(session_id));
            }
            ChargerCommand::Stop {
                transaction_id,
                charger_key,
            } => {
                let call = match self.version {
                    Version::V16 => v16::create_stop_call(transaction_id),
                    Version::V201 => v201::create_stop_call(&charger_key),
                };
                self.enqueue_call(call, None);
            }
            ChargerCommand::Revalidate => self.needs_revalidation = true,
        }
    }

    /// A database error keeps the connection, and leaves the check to the next message or ping.
    async fn revalidate(&mut self) -> anyhow::Result<()> {
        match self.charger.is_current(&self.state.pool).await {
            Ok(true) => self.needs_revalidation = false,
            Ok(false) => bail!("the charger reconnected, or its record changed"),
            Err(error) => tracing::warn!(
                charger = self.charger.identity,
                "cannot revalidate the connection: {error}"
            ),
        }
        Ok(())
    }

    fn enqueue_call(&mut self, call: Call, starting_session_id: Option<Uuid>) {
        let queued_at = Instant::now();
        self.queue.push_back(QueuedCall {
            call,
            starting_session_id,
            queued_at,
        });
    }

    async fn send_next_call(&mut self) -> anyhow::Result<()> {
        // A start that waited behind unanswered calls would reach the charger after its session failed.
        self.queue.retain(|queued| {
            queued.starting_session_id.is_none() || queued.queued_at.elapsed() < CALL_TIMEOUT
        });
        if self.sent_call.is_none()
            && let Some(queued) = self.queue.pop_front()
        {
            let id = Uuid::new_v4().to_string();
            self.send_message(Message::text(format_call(&id, &queued.call)))
                .await?;
            let deadline = Instant::now() + CALL_TIMEOUT;
            self.sent_call = Some(SentCall {
                id,
                queued,
                deadline,
            });
        }
        Ok(())
    }

    async fn send_message(&mut self, message: Message) -> anyhow::Result<()> {
        Ok(timeout(CALL_TIMEOUT, self.socket.send(message)).await??)
    }

    async fn record_activity(&mut self) -> anyhow::Result<()> {
        let now = self.state.clock.now();
        if now - self.activity_recorded_at >= ACTIVITY_INTERVAL {
            let is_current = self.charger.record_activity(self.state).await?;
            ensure!(
                is_current,
                "the charger has a newer connection, or was removed"
            );
            self.activity_recorded_at = now;
        }
        Ok(())
    }
}
