//! E-mail normalisation and password hashing.

use std::sync::LazyLock;

use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use serde::{Deserialize, Deserializer};
use tokio::sync::Semaphore;

/// Each hash takes 19 MiB and one core, so a burst of logins must queue.
static HASH_PERMITS: LazyLock<Semaphore> =
    LazyLock::new(|| Semaphore::new(std::thread::available_parallelism().map_or(1, usize::from)));

/// Deserializes an e-mail address without surrounding whitespace and in lower case.
pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    String::deserialize(deserializer).map(|email| email.trim().to_lowercase())
}

pub async fn hash_password(password: String) -> anyhow::Result<String> {
    let _permit = HASH_PERMITS.acquire().await?;
    tokio::task::spawn_blocking(move || {
        Ok(Argon2::default()
            .hash_password(password.as_bytes())?
            .to_string())
    })
    .await?
}

/// Checks `password` against `password_hash`. Without a hash it takes as long and returns false,
/// so that the response time does not reveal which addresses have an account.
pub async fn verify_password(
    password: String,
    password_hash: Option<String>,
) -> anyhow::Result<bool> {
    let Some(password_hash) = password_hash else {
        return hash_password(password).await.map(|_| false);
    };
    let _permit = HASH_PERMITS.acquire().await?;
    let verify = move || {
        Argon2::default()
            .verify_password(password.as_bytes(), password_hash.as_str())
            .is_ok()
    };
    Ok(tokio::task::spawn_blocking(verify).await?)
}
