//! A cache for the short-lived token that authorises requests to a push service.

use chrono::{DateTime, Utc};
use tokio::sync::Mutex;

pub struct BearerToken {
    pub value: String,
    pub renew_at: DateTime<Utc>,
}

#[derive(Default)]
pub struct BearerTokenCache(Mutex<Option<BearerToken>>);

impl BearerTokenCache {
    /// Returns the cached token, or else awaits `create_token`. Concurrent callers share the result.
    pub async fn get_or_create(
        &self,
        now: DateTime<Utc>,
        create_token: impl Future<Output = anyhow::Result<BearerToken>>,
    ) -> anyhow::Result<String> {
        let mut cached = self.0.lock().await;
        let token = match cached.take().filter(|token| now < token.renew_at) {
            Some(token) => token,
            None => create_token.await?,
        };
        Ok(cached.insert(token).value.clone())
    }

    /// Discards the cached token, unless it has been renewed since `refused_value` was read.
    pub async fn discard(&self, refused_value: &str) {
        self.0
            .lock()
            .await
            .take_if(|token| token.value == refused_value);
    }
}
