//! One-tap sign-in. The app keeps the PKCE verifier, so an intercepted redirect is useless, and
//! the session token travels only in a response body.

use axum::extract::State;
use axum::response::Redirect;
use chrono::TimeDelta;
use garde::Validate;
use openidconnect::{Nonce, PkceCodeChallenge, PkceCodeVerifier};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::EmailAddress;
use super::login::{AuthResponse, commit_sign_in};
use super::profile::MAX_DISPLAY_NAME_LENGTH;
use super::providers::{Identity, get_provider};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::i18n::Language;
use crate::rate_limit::ClientAddress;
use crate::return_url::parse_return_url;
use crate::state::AppState;

const SIGN_IN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartProviderSignInRequest {
    #[garde(length(max = 100))]
    provider_id: String,
    /// Where the browser goes afterwards, with `code` in the query, `error` if the provider
    /// failed, or neither if the driver declined.
    #[garde(length(max = 500))]
    return_url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProviderSignIn {
    authorization_url: String,
    code_verifier: String,
}

#[derive(Deserialize, Validate)]
pub struct CallbackQuery {
    #[garde(skip)]
    state: String,
    #[garde(skip)]
    code: Option<String>,
    #[garde(skip)]
    error: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompleteProviderSignInRequest {
    #[garde(length(min = 1, max = 4096))]
    code: String,
    #[garde(length(min = 43, max = 128))]
    #[schema(min_length = 43, max_length = 128)]
    code_verifier: String,
    /// The language of a new account.
    #[serde(default)]
    #[garde(skip)]
    language: Language,
}

/// Starts a sign-in. The app opens `authorizationUrl` in the system browser.
#[utoipa::path(post, path = "/auth/providers/start", responses((status = OK, body = ProviderSignIn)))]
pub async fn start_provider_sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<StartProviderSignInRequest>,
) -> ApiResult<Json<ProviderSignIn>> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    let provider = get_provider(&state, &request.provider_id)?;
    let return_url = parse_return_url(&state.settings, &request.return_url)?;
    let (challenge, verifier) = PkceCodeChallenge::new_random_sha256();
    let (authorization_url, csrf_token, nonce) = provider
        .create_authorization_url(&state, challenge.clone())
        .await?;

    sqlx::query!(
        "INSERT INTO provider_sign_ins (state, code_challenge, provider_id, nonce, return_url, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        csrf_token.secret(),
        challenge.as_str(),
        request.provider_id,
        nonce.secret(),
        return_url.as_str(),
        state.clock.now() + SIGN_IN_LIFETIME,
    )
    .execute(&state.pool)
    .await?;

    Ok(Json(ProviderSignIn {
        authorization_url: authorization_url.into(),
        code_verifier: verifier.into_secret(),
    }))
}

/// Forwards the provider's redirect to the app.
pub async fn return_to_app(
    State(state): State<AppState>,
    Query(query): Query<CallbackQuery>,
) -> ApiResult<Redirect> {
    let return_url = sqlx::query_scalar!(
        "SELECT return_url FROM provider_sign_ins WHERE state = $1",
        query.state
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_expiry_error)?;
    let mut return_url = Url::parse(&return_url).map_err(ApiError::internal)?;
    if let Some(code) = query.code {
        return_url.query_pairs_mut().append_pair("code", &code);
    } else if let Some(error) = query.error.filter(|error| error != "access_denied") {
        tracing::warn!("an identity provider answered with the error {error:?}");
        return_url.query_pairs_mut().append_pair("error", &error);
    }
    Ok(Redirect::to(return_url.as_str()))
}

/// Signs in, and creates the account on first use. Fails with 422 `provider_sign_in_failed` or
/// `provider_email_unverified`, or 409 `account_email_unverified`.
#[utoipa::path(post, path = "/auth/providers/complete", responses((status = OK, body = AuthResponse)))]
pub async fn complete_provider_sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<CompleteProviderSignInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.auth_rate_limits.requests_by_address.check(&address)?;
    let verifier = PkceCodeVerifier::new(request.code_verifier);
    let challenge = PkceCodeChallenge::from_code_verifier_sha256(&verifier);
    let sign_in = sqlx::query!(
        "DELETE FROM provider_sign_ins WHERE code_challenge = $1 AND expires_at > $2 RETURNING provider_id, nonce",
        challenge.as_str(),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_expiry_error)?;

    let provider = get_provider(&state, &sign_in.provider_id)?;
    let identity = provider
        .fetch_identity(&state, request.code, verifier, Nonce::new(sign_in.nonce))
        .await?;

    let mut transaction = state.pool.begin().await?;
    let linked_user_id = sqlx::query_scalar!(
        "SELECT user_id FROM identities WHERE issuer = $1 AND subject = $2",
        provider.issuer.as_str(),
        identity.subject,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let user_id = match linked_user_id {
        Some(user_id) => user_id,
        None => {
            link_identity(
                &state,
                &mut transaction,
                &provider.issuer,
                identity,
                request.language,
            )
            .await?
        }
    };
    commit_sign_in(&state, transaction, user_id).await
}

/// Creates an account for `identity`, or joins the one with its address when both sides have verified it.
async fn link_identity(
    state: &AppState,
    connection: &mut PgConnection,
    issuer: &str,
    identity: Identity,
    language: Language,
) -> ApiResult<Uuid> {
    let EmailAddress(email) = identity
        .verified_email
        .ok_or_else(|| {
            ApiError::unprocessable(
                "provider_email_unverified",
                "the provider has no verified email for this identity",
            )
        })?
        .into();
    let name = identity
        .name
        .as_deref()
        .map(str::trim)
        .filter(|name| !name.is_empty())
        .unwrap_or(&email);

    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, is_email_verified, display_name, language, created_at)
         VALUES ($1, true, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE SET email = $1 WHERE users.is_email_verified
         RETURNING id",
        email,
        name.chars()
            .take(MAX_DISPLAY_NAME_LENGTH)
            .collect::<String>(),
        language as Language,
        state.clock.now(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "account_email_unverified",
            "an account has this email but has not verified it",
        )
    })?;

    sqlx::query!(
        "INSERT INTO identities (issuer, subject, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        issuer,
        identity.subject,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(user_id)
}

fn create_expiry_error() -> ApiError {
    ApiError::unprocessable(
        "provider_sign_in_failed",
        "the sign-in is unknown, expired or already completed",
    )
}
