//! Group commit for status updates. PostgreSQL commits transactions that call NOTIFY one at a
//! time, so one transaction per update would cap the rate at one update per disk flush.

use std::collections::HashSet;

use anyhow::anyhow;
use itertools::Itertools;
use tokio::sync::{Mutex, mpsc, oneshot};
use uuid::Uuid;

use super::{StatusUpdate, update_statuses};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const QUEUE_CAPACITY: usize = 10_000;
const MAX_BATCH_SIZE: usize = 1_000;

struct Request {
    update: StatusUpdate,
    /// Dropped without a value when the batch fails.
    reply: oneshot::Sender<bool>,
}

pub(super) struct StatusWriter {
    sender: mpsc::Sender<Request>,
    receiver: Mutex<mpsc::Receiver<Request>>,
}

impl Default for StatusWriter {
    fn default() -> Self {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        Self {
            sender,
            receiver: Mutex::new(receiver),
        }
    }
}

impl StatusWriter {
    pub async fn write(&self, update: StatusUpdate) -> ApiResult<bool> {
        let create_error =
            || ApiError::unavailable("database_unavailable", "the status could not be stored");
        let (reply, outcome) = oneshot::channel();
        self.sender
            .send(Request { update, reply })
            .await
            .map_err(|_| create_error())?;
        outcome
            .await
            .map_err(|_| create_error().with_cause(anyhow!("status batch failed")))
    }

    /// Commits queued updates. It outlives the shutdown signal, as the open requests do.
    pub async fn run(&self, state: &AppState) {
        let mut receiver = self.receiver.lock().await;
        let mut requests = Vec::new();
        while receiver.recv_many(&mut requests, MAX_BATCH_SIZE).await > 0 {
            let batch = std::mem::take(&mut requests);
            match commit_batch(state, &batch).await {
                Ok(listed_ids) => {
                    for request in batch {
                        // Sending fails only when the caller has gone.
                        request
                            .reply
                            .send(listed_ids.contains(&request.update.point_id))
                            .ok();
                    }
                }
                Err(error) => {
                    tracing::error!("cannot store {} status updates: {error}", batch.len())
                }
            }
        }
    }
}

async fn commit_batch(state: &AppState, batch: &[Request]) -> sqlx::Result<HashSet<Uuid>> {
    let updates = batch.iter().map(|request| request.update).collect_vec();
    let mut transaction = state.pool.begin().await?;
    let listed_ids = update_statuses(&mut transaction, &updates, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(listed_ids)
}
