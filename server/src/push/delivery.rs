//! The durable jobs that deliver notifications to devices.

use std::collections::HashMap;
use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use futures::future::join_all;
use graphile_worker::{
    BatchTaskHandler, BatchTaskResult, IntoBatchTaskHandlerResult, IntoTaskHandlerResult, JobSpec,
    TaskHandler, WorkerContext,
};
use itertools::Itertools;
use reqwest::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use tokio::time::timeout;
use uuid::Uuid;

use super::tokens::PushPlatform;
use super::{PushMessage, PushSubject};
use crate::jobs;
use crate::state::AppState;

/// A job costs two commits, which would limit the delivery rate during a burst of alerts.
const ALERTS_PER_JOB: usize = 25;
/// Deliveries wait in turn for a new access token, so one request's timeout does not bound a job.
const DELIVERY_TIMEOUT: Duration = Duration::from_secs(20);

/// One notification for one device.
#[derive(Serialize, Deserialize)]
pub struct DeliverNotification {
    auth_session_id: Uuid,
    message: PushMessage,
    expires_at: DateTime<Utc>,
}

/// One item of a batch job, of which the queue retries only the failed items.
#[derive(Serialize, Deserialize)]
pub struct DeliverAlert(DeliverNotification);

struct Device {
    platform: PushPlatform,
    token: String,
}

#[derive(Clone, Copy)]
pub struct Attempt<'a> {
    pub device_token: &'a str,
    pub message: &'a PushMessage,
    pub expires_at: DateTime<Utc>,
    pub now: DateTime<Utc>,
}

/// An answer of a push service that a further attempt would not change.
pub enum Outcome {
    Accepted,
    TokenUnregistered { since: DateTime<Utc> },
    Refused { description: String },
}

pub fn is_transient(status: StatusCode) -> bool {
    status == StatusCode::TOO_MANY_REQUESTS || status.is_server_error()
}

/// Queues each message for every signed-in device of its user, with the transaction of `connection`.
pub async fn enqueue_notifications(
    state: &AppState,
    connection: &mut PgConnection,
    messages: &[(Uuid, PushMessage)],
) -> anyhow::Result<()> {
    let now = state.clock.now();
    let devices_by_user = sqlx::query!(
        "SELECT user_id, auth_session_id FROM push_tokens JOIN auth_sessions ON id = auth_session_id
         WHERE user_id = ANY($1) AND expires_at > $2",
        &messages.iter().map(|(user_id, _)| *user_id).collect_vec(),
        now,
    )
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .into_group_map_by(|device| device.user_id);

    let mut alerts = Vec::new();
    for (user_id, message) in messages {
        for device in devices_by_user.get(user_id).into_iter().flatten() {
            let job = DeliverNotification {
                auth_session_id: device.auth_session_id,
                message: message.clone(),
                expires_at: now + message.subject.get_time_to_live(),
            };
            match message.subject {
                PushSubject::Station(_) => alerts.push(DeliverAlert(job)),
                PushSubject::Session(_) => {
                    let spec = JobSpec::default();
                    state.jobs.enqueue(connection, job, spec).await?;
                }
            }
        }
    }
    let spec = JobSpec {
        priority: Some(jobs::ALERT_DELIVERY_PRIORITY),
        ..JobSpec::default()
    };
    while !alerts.is_empty() {
        let batch = alerts.drain(..alerts.len().min(ALERTS_PER_JOB)).collect();
        state
            .jobs
            .enqueue_batch(connection, batch, spec.clone())
            .await?;
    }
    Ok(())
}

impl TaskHandler for DeliverNotification {
    const IDENTIFIER: &'static str = "deliver_notification";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = jobs::get_state(&context);
        let devices = load_devices(&state.pool, &[self.auth_session_id]).await?;
        deliver_notification(state, &self, &devices).await
    }
}

impl BatchTaskHandler for DeliverAlert {
    const IDENTIFIER: &'static str = "deliver_alerts";

    async fn run_batch(
        alerts: Vec<Self>,
        context: WorkerContext,
    ) -> impl IntoBatchTaskHandlerResult {
        let state = jobs::get_state(&context);
        let auth_session_ids = alerts.iter().map(|Self(job)| job.auth_session_id);
        let devices = match load_devices(&state.pool, &auth_session_ids.collect_vec()).await {
            Ok(devices) => devices,
            Err(error) => return BatchTaskResult::FailAll(error.into()),
        };
        let deliveries = alerts
            .iter()
            .map(|Self(job)| deliver_notification(state, job, &devices));
        BatchTaskResult::ItemResults(join_all(deliveries).await)
    }
}

/// Returns the devices that are still signed in, by the id of their sign-in.
async fn load_devices(
    pool: &PgPool,
    auth_session_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Device>> {
    let rows = sqlx::query!(
        r#"SELECT auth_session_id, platform AS "platform: PushPlatform", token FROM push_tokens
           WHERE auth_session_id = ANY($1)"#,
        auth_session_ids,
    )
    .fetch_all(pool)
    .await?;
    let devices = rows.into_iter().map(|row| {
        let device = Device {
            platform: row.platform,
            token: row.token,
        };
        (row.auth_session_id, device)
    });
    Ok(devices.collect())
}

async fn deliver_notification(
    state: &AppState,
    job: &DeliverNotification,
    devices: &HashMap<Uuid, Device>,
) -> anyhow::Result<()> {
    let now = state.clock.now();
    let device = devices.get(&job.auth_session_id);
    let Some(device) = device.filter(|_| now < job.expires_at) else {
        return Ok(());
    };

    let attempt = Attempt {
        device_token: &device.token,
        message: &job.message,
        expires_at: job.expires_at,
        now,
    };
    let outcome = timeout(
        DELIVERY_TIMEOUT,
        send_notification(state, device.platform, &attempt),
    )
    .await
    .context("the push service did not answer")??;

    match outcome {
        Outcome::Accepted => {}
        Outcome::TokenUnregistered { since } => {
            sqlx::query!(
                "DELETE FROM push_tokens WHERE token = $1 AND registered_at <= $2",
                device.token,
                since,
            )
            .execute(&state.pool)
            .await?;
        }
        // A wrong APNs environment or topic is refused like a bad token, so the token is kept.
        Outcome::Refused { description } => tracing::error!("notification refused: {description}"),
    }
    Ok(())
}

async fn send_notification(
    state: &AppState,
    platform: PushPlatform,
    attempt: &Attempt<'_>,
) -> anyhow::Result<Outcome> {
    let sender = &state.push_sender;
    match platform {
        PushPlatform::Ios => {
            let client = sender.apns.as_ref().context("APNS_URL is not set")?;
            client.send_notification(attempt).await
        }
        PushPlatform::Android => {
            let client = sender.fcm.as_ref().context("FCM_URL is not set")?;
            client.send_notification(attempt).await
        }
    }
}
