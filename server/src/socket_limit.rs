//! The limit on concurrent socket.io sockets.

use std::sync::Arc;

use socketioxide::extract::SocketRef;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

pub struct SocketLimit {
    permits: Arc<Semaphore>,
    max_socket_count: usize,
}

impl SocketLimit {
    pub fn new(max_socket_count: usize) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(max_socket_count)),
            max_socket_count,
        }
    }

    /// Counts `socket` until it is dropped. For a namespace's connect middleware.
    pub fn admit_socket(&self, socket: &SocketRef) -> ApiResult<()> {
        let permit = self.permits.clone().try_acquire_owned().map_err(|_| {
            ApiError::unavailable(
                "too_many_sockets",
                format!(
                    "this instance has MAX_SOCKETS ({}) sockets",
                    self.max_socket_count
                ),
            )
        })?;
        socket.extensions.insert(Arc::new(permit));
        Ok(())
    }

    pub fn count_sockets(&self) -> usize {
        self.max_socket_count - self.permits.available_permits()
    }
}
