//! Session tokens: signed JWTs that each name one revocable `auth_sessions` row.

use anyhow::ensure;
use chrono::TimeDelta;
use itertools::Itertools;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::state::AppState;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(180);
const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_SECRET_CHARACTERS: usize = 10;

pub struct TokenKeys {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

#[derive(Serialize, Deserialize)]
pub struct Claims {
    /// The user id.
    pub sub: Uuid,
    /// The `auth_sessions` id.
    pub jti: Uuid,
    exp: i64,
}

impl TokenKeys {
    pub fn from_secret(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret();
        ensure!(
            secret.len() >= MIN_SECRET_LENGTH
                && secret.chars().unique().count() >= MIN_DISTINCT_SECRET_CHARACTERS,
            "JWT_SECRET is too weak: it needs at least {MIN_SECRET_LENGTH} characters, \
             {MIN_DISTINCT_SECRET_CHARACTERS} of them distinct; generate one with `openssl rand -hex 32`"
        );
        Self::from_bytes(secret.as_bytes())
    }

    /// Creates keys from a random secret that no other process knows.
    pub fn generate() -> anyhow::Result<Self> {
        Self::from_bytes(&rand::random::<[u8; 32]>())
    }

    fn from_bytes(secret: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding: EncodingKey::from_secret(secret)?,
            decoding: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    /// Returns the claims of a token that has a valid signature and has not expired.
    pub(super) fn verify_token(&self, token: &str) -> Option<Claims> {
        jsonwebtoken::decode(token, &self.decoding, &self.validation)
            .ok()
            .map(|data| data.claims)
    }
}

pub async fn issue_token(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> anyhow::Result<String> {
    let expires_at = state.clock.now() + TOKEN_LIFETIME;
    let auth_session_id = sqlx::query_scalar!(
        "INSERT INTO auth_sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
        user_id,
        expires_at,
    )
    .fetch_one(executor)
    .await?;

    let claims = Claims {
        sub: user_id,
        jti: auth_session_id,
        exp: expires_at.timestamp(),
    };
    Ok(jsonwebtoken::encode(
        &Header::new(Algorithm::HS256),
        &claims,
        &state.token_keys.encoding,
    )?)
}

/// Signs the user out everywhere, except for the token of `kept_auth_session_id`.
pub async fn revoke_tokens(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    kept_auth_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM auth_sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_auth_session_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_a_short_secret() {
        assert!(TokenKeys::from_secret(&"0123456789abcdef".into()).is_err());
    }

    #[test]
    fn rejects_a_repetitive_secret() {
        assert!(TokenKeys::from_secret(&"secret".repeat(10).into()).is_err());
    }

    #[test]
    fn accepts_32_random_bytes_in_hex() {
        let secret = "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08";

        assert!(TokenKeys::from_secret(&secret.into()).is_ok());
    }
}
