//! The durable job that delivers one notification to one device.

use anyhow::Context;
use chrono::{DateTime, Utc};
use graphile_worker::{IntoTaskHandlerResult, JobSpec, TaskHandler, WorkerContext};
use itertools::Itertools;
use reqwest::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::tokens::PushPlatform;
use super::{PushMessage, PushSubject};
use crate::jobs;
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct DeliverNotification {
    auth_session_id: Uuid,
    message: PushMessage,
    expires_at: DateTime<Utc>,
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

    let session_spec = JobSpec::default();
    let alert_spec = JobSpec {
        priority: Some(jobs::ALERT_DELIVERY_PRIORITY),
        ..JobSpec::default()
    };
    let mut deliveries = Vec::new();
    for (user_id, message) in messages {
        let spec = match message.subject {
            PushSubject::Station(_) => &alert_spec,
            PushSubject::Session(_) => &session_spec,
        };
        for device in devices_by_user.get(user_id).into_iter().flatten() {
            let job = DeliverNotification {
                auth_session_id: device.auth_session_id,
                message: message.clone(),
                expires_at: now + message.subject.get_time_to_live(),
            };
            deliveries.push((job, spec));
        }
    }
    state.jobs.enqueue_all(connection, &deliveries).await
}

impl TaskHandler for DeliverNotification {
    const IDENTIFIER: &'static str = "deliver_notification";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        deliver_notification(jobs::get_state(&context), &self).await
    }
}

async fn deliver_notification(state: &AppState, job: &DeliverNotification) -> anyhow::Result<()> {
    let now = state.clock.now();
    let device = sqlx::query!(
        r#"SELECT platform AS "platform: PushPlatform", token FROM push_tokens
           WHERE auth_session_id = $1"#,
        job.auth_session_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(device) = device.filter(|_| now < job.expires_at) else {
        return Ok(());
    };

    let attempt = Attempt {
        device_token: &device.token,
        message: &job.message,
        expires_at: job.expires_at,
        now,
    };
    let outcome = match device.platform {
        PushPlatform::Ios => {
            let client = state
                .push_sender
                .apns
                .as_ref()
                .context("APNS_URL is not set")?;
            client.send_notification(&attempt).await?
        }
        PushPlatform::Android => {
            let client = state
                .push_sender
                .fcm
                .as_ref()
                .context("FCM_URL is not set")?;
            client.send_notification(&attempt).await?
        }
    };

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
