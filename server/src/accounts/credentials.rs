//! E-mail addresses and passwords.

use std::sync::LazyLock;

use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use garde::Validate;
use serde::Deserialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

/// Each hash takes 19 MiB and one core, so a burst of logins must queue.
static HASH_PERMITS: LazyLock<Semaphore> =
    LazyLock::new(|| Semaphore::new(std::thread::available_parallelism().map_or(1, usize::from)));

/// An e-mail address. Case and surrounding spaces are ignored.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(from = "String")]
#[garde(transparent)]
#[schema(format = Email, max_length = 254)]
pub struct EmailAddress(#[garde(email, length(chars, max = 254))] pub String);

impl From<String> for EmailAddress {
    fn from(text: String) -> Self {
        Self(text.trim().to_lowercase())
    }
}

/// A password that is being chosen.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(min_length = 8, max_length = 128)]
pub struct NewPassword(#[garde(length(chars, min = 8, max = 128))] pub String);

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
