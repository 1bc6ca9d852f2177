//! OpenID Connect providers: their configuration and the authorization code flow.

use std::sync::LazyLock;
use std::time::Duration;

use anyhow::Context;
use oauth2_reqwest::ReqwestClient;
use openidconnect::core::{
    CoreAuthenticationFlow, CoreClient, CoreProviderMetadata, CoreUserInfoClaims,
};
use openidconnect::{
    AuthorizationCode, ClientId, ClientSecret, CsrfToken, EndpointMaybeSet, EndpointNotSet,
    EndpointSet, IssuerUrl, Nonce, OAuth2TokenResponse, PkceCodeChallenge, PkceCodeVerifier,
    RedirectUrl, Scope, TokenResponse,
};
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::outbound::parse_secure_url;
use crate::state::AppState;

pub const CALLBACK_PATH: &str = "/auth/providers/callback";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(4);

static HTTP_CLIENT: LazyLock<ReqwestClient> = LazyLock::new(|| {
    let builder = reqwest::Client::builder()
        .redirect(reqwest::redirect::Policy::none())
        .timeout(REQUEST_TIMEOUT);
    builder.build().expect("the TLS backend initialises").into()
});

/// A client whose endpoints come from the provider's discovery document.
type DiscoveredClient = CoreClient<
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// A JSON array of `{id, name, issuer, clientId, clientSecret}`.
    #[arg(long, env, default_value = "[]", value_parser = parse_providers)]
    pub oidc_providers: IdentityProviders,
}

#[derive(Debug, Clone)]
pub struct IdentityProviders(Vec<IdentityProvider>);

#[derive(Debug, Clone, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct IdentityProvider {
    id: String,
    name: String,
    pub issuer: IssuerUrl,
    client_id: ClientId,
    client_secret: Option<ClientSecret>,
}

#[derive(Serialize, ToSchema)]
pub struct IdentityProviderSummary {
    id: String,
    /// Shown on the sign-in button.
    name: String,
}

/// What a provider asserts about the person who signed in.
pub struct Identity {
    pub subject: String,
    pub verified_email: Option<String>,
    pub name: Option<String>,
}

fn parse_providers(json: &str) -> Result<IdentityProviders, String> {
    let providers: Vec<IdentityProvider> =
        serde_json::from_str(json).map_err(|error| error.to_string())?;
    for provider in &providers {
        parse_secure_url(&provider.issuer)?;
    }
    Ok(IdentityProviders(providers))
}

pub fn list_identity_providers(state: &AppState) -> Vec<IdentityProviderSummary> {
    let providers = state.settings.accounts.oidc_providers.0.iter();
    providers
        .map(|provider| IdentityProviderSummary {
            id: provider.id.clone(),
            name: provider.name.clone(),
        })
        .collect()
}

pub fn get_provider<'a>(state: &'a AppState, id: &str) -> ApiResult<&'a IdentityProvider> {
    let provider = state
        .settings
        .accounts
        .oidc_providers
        .0
        .iter()
        .find(|provider| provider.id == id);
    provider.ok_or_else(|| {
        ApiError::not_found("provider_not_found", format!("no provider has id {id}"))
            .with_field("providerId")
    })
}

impl IdentityProvider {
    /// Returns the address of the provider's sign-in page, with the `state` and `nonce` that it holds.
    pub async fn create_authorization_url(
        &self,
        state: &AppState,
        challenge: PkceCodeChallenge,
    ) -> ApiResult<(Url, CsrfToken, Nonce)> {
        let client = self.discover_client(state).await?;
        Ok(client
            .authorize_url(
                CoreAuthenticationFlow::AuthorizationCode,
                CsrfToken::new_random,
                Nonce::new_random,
            )
            .add_scopes(["email", "profile"].map(|scope| Scope::new(scope.to_owned())))
            .set_pkce_challenge(challenge)
            .url())
    }

    /// Exchanges an authorization code, and verifies the ID token that it yields.
    pub async fn fetch_identity(
        &self,
        state: &AppState,
        code: String,
        verifier: PkceCodeVerifier,
        nonce: Nonce,
    ) -> ApiResult<Identity> {
        let client = self.discover_client(state).await?;
        exchange_code(&client, AuthorizationCode::new(code), verifier, &nonce)
            .await
            .map_err(|error| {
                ApiError::unprocessable(
                    "provider_sign_in_failed",
                    format!("provider {} did not confirm the sign-in", self.id),
                )
                .with_cause(error)
            })
    }

    async fn discover_client(&self, state: &AppState) -> ApiResult<DiscoveredClient> {
        let metadata = CoreProviderMetadata::discover_async(self.issuer.clone(), &*HTTP_CLIENT)
            .await
            .map_err(|error| {
                ApiError::unavailable(
                    "provider_unavailable",
                    format!("provider {} cannot be reached", self.id),
                )
                .with_cause(error)
            })?;
        let redirect_url = RedirectUrl::new(state.settings.build_public_url(CALLBACK_PATH))
            .map_err(ApiError::internal)?;
        Ok(CoreClient::from_provider_metadata(
            metadata,
            self.client_id.clone(),
            self.client_secret.clone(),
        )
        .set_redirect_uri(redirect_url))
    }
}

async fn exchange_code(
    client: &DiscoveredClient,
    code: AuthorizationCode,
    verifier: PkceCodeVerifier,
    nonce: &Nonce,
) -> anyhow::Result<Identity> {
    let tokens = client
        .exchange_code(code)?
        .set_pkce_verifier(verifier)
        .request_async(&*HTTP_CLIENT)
        .await?;
    let id_token = tokens
        .id_token()
        .context("the token response has no ID token")?;
    let subject = id_token
        .claims(&client.id_token_verifier(), nonce)?
        .subject();

    // In the code flow, the standard puts the scopes' claims in UserInfo, not in the ID token.
    let claims: CoreUserInfoClaims = client
        .user_info(tokens.access_token().clone(), Some(subject.clone()))?
        .request_async(&*HTTP_CLIENT)
        .await?;
    Ok(Identity {
        subject: subject.to_string(),
        verified_email: claims
            .email()
            .filter(|_| claims.email_verified() == Some(true))
            .map(|email| email.to_string()),
        name: claims
            .name()
            .and_then(|name| name.get(None))
            .map(|name| name.to_string()),
    })
}
