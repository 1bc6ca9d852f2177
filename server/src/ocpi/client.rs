//! Requests to partners.

use std::sync::LazyLock;
use std::time::Duration;

use anyhow::{Context, ensure};
use base64::prelude::{BASE64_STANDARD, Engine};
use regex::Regex;
use reqwest::header::{self, HeaderMap};
use reqwest::{Method, RequestBuilder, StatusCode, redirect};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use url::Url;
use uuid::Uuid;

use super::authentication::PartnerCache;
use super::document::Party;
use super::partners::Partner;
use super::response::SUCCESS;
use super::versions::build_own_url;
use crate::settings::Settings;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);
const PAGE_TIMEOUT: Duration = Duration::from_secs(120);
const MAX_RESPONSE_BYTES: usize = 128 * 1024 * 1024;
const PAGE_SIZE: &str = "1000";

static NEXT_LINK: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r#"<([^>]+)>\s*;\s*rel="?next"?"#).expect("the pattern is valid"));

/// The token that we send to one partner.
pub struct AccessToken {
    header_value: SecretString,
    /// Whether the token is sent without Base64.
    pub is_raw: bool,
}

impl AccessToken {
    pub fn new(token: &str, is_raw: bool) -> Self {
        let encoded_token = if is_raw {
            token.to_owned()
        } else {
            BASE64_STANDARD.encode(token)
        };
        Self {
            header_value: format!("Token {encoded_token}").into(),
            is_raw,
        }
    }
}

/// The partner received the request and did not act on it.
#[derive(Debug, thiserror::Error)]
#[error("the partner answered {0}")]
pub struct Rejection(String);

#[derive(Deserialize)]
struct Envelope {
    data: Option<Box<RawValue>>,
    status_code: u16,
    status_message: Option<String>,
}

pub struct Page {
    /// Unparsed, so that an invalid object does not discard the others.
    pub objects: Vec<Box<RawValue>>,
    pub next_url: Option<Url>,
}

pub struct OcpiClient {
    http: reqwest::Client,
    own_party: Party,
    pub(super) partner_cache: PartnerCache,
}

impl OcpiClient {
    pub fn new(settings: &Settings) -> anyhow::Result<Self> {
        let http = reqwest::Client::builder()
            // A public deployment must not be directed to the plain HTTP services on its own host.
            .https_only(build_own_url(settings, "/").starts_with("https:"))
            .redirect(redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            http,
            own_party: Party::new(
                &settings.ocpi.ocpi_country_code,
                &settings.ocpi.ocpi_party_id,
            )
            .context("invalid OCPI_COUNTRY_CODE or OCPI_PARTY_ID")?,
            partner_cache: PartnerCache::default(),
        })
    }

    /// Starts a request. Requests to functional modules name the `recipient` for routing.
    pub(super) fn build_request(
        &self,
        method: Method,
        url: Url,
        token: &AccessToken,
        recipient: Option<&Party>,
    ) -> RequestBuilder {
        let request = self
            .http
            .request(method, url)
            .header(header::AUTHORIZATION, token.header_value.expose_secret())
            .header("X-Request-ID", Uuid::new_v4().to_string())
            .header("X-Correlation-ID", Uuid::new_v4().to_string());
        let Some(recipient) = recipient else {
            return request;
        };
        let (from_country_code, from_party_id) = self.own_party.split();
        let (to_country_code, to_party_id) = recipient.split();
        request
            .header("OCPI-from-country-code", from_country_code)
            .header("OCPI-from-party-id", from_party_id)
            .header("OCPI-to-country-code", to_country_code)
            .header("OCPI-to-party-id", to_party_id)
    }

    pub(super) async fn fetch_page(&self, partner: &Partner, url: &Url) -> anyhow::Result<Page> {
        let recipient = partner.get_sole_party();
        let request = self.build_request(Method::GET, url.clone(), &partner.token, recipient);
        let (objects, headers) =
            fetch_data_and_headers::<Option<Vec<_>>>(request.timeout(PAGE_TIMEOUT))
                .await
                .with_context(|| format!("cannot pull {url}"))?;
        let objects = objects.unwrap_or_default();
        // A complete pull removes every location that it did not see.
        ensure!(
            !objects.is_empty() || !expects_objects(&headers, url),
            "cannot pull {url}: the page is empty although X-Total-Count announces more objects"
        );
        Ok(Page {
            next_url: find_next_url(&headers, url)?.filter(|_| !objects.is_empty()),
            objects,
        })
    }
}

/// Returns whether `X-Total-Count` exceeds the offset of `url`. A partner's own cursor has no known offset.
fn expects_objects(headers: &HeaderMap, url: &Url) -> bool {
    let total_count = headers
        .get("X-Total-Count")
        .and_then(|value| value.to_str().ok()?.parse::<u64>().ok());
    let offset = match url.query_pairs().find(|(name, _)| name == "offset") {
        Some((_, offset)) => offset.parse().ok(),
        None => url
            .query_pairs()
            .all(|(name, _)| name == "limit")
            .then_some(0),
    };
    total_count
        .zip(offset)
        .is_some_and(|(total_count, offset)| total_count > offset)
}

/// Returns the URL of the first page of `module`, if the partner offers it.
pub fn build_first_page_url(partner: &Partner, module: &str) -> Option<Url> {
    let mut url = partner.module_urls.get(module)?.clone();
    url.query_pairs_mut().append_pair("limit", PAGE_SIZE);
    Some(url)
}

/// Sends `request` and returns the `data` of a successful response.
pub async fn send_request<T: DeserializeOwned>(request: RequestBuilder) -> anyhow::Result<T> {
    Ok(fetch_data_and_headers(request).await?.0)
}

async fn fetch_data_and_headers<T: DeserializeOwned>(
    request: RequestBuilder,
) -> anyhow::Result<(T, HeaderMap)> {
    // Errors are logged, and the URL of a Token holds its uid, which authorises payments.
    let mut response = request.send().await.map_err(reqwest::Error::without_url)?;
    let status = response.status();
    if status.is_client_error() && status != StatusCode::REQUEST_TIMEOUT {
        return Err(Rejection(format!("HTTP {status}")).into());
    }
    ensure!(status.is_success(), "the partner answered HTTP {status}");

    let mut body = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        body.extend_from_slice(&chunk);
        ensure!(
            body.len() <= MAX_RESPONSE_BYTES,
            "the response is larger than {MAX_RESPONSE_BYTES} bytes"
        );
    }

    let envelope: Envelope =
        serde_json::from_slice(&body).context("the response is not an OCPI envelope")?;
    if envelope.status_code != SUCCESS {
        let message = envelope.status_message.unwrap_or_default();
        let description = format!("OCPI status {}: {message}", envelope.status_code);
        let is_client_error = (2000..3000).contains(&envelope.status_code);
        ensure!(is_client_error, "the partner answered {description}");
        return Err(Rejection(description).into());
    }
    let data = serde_json::from_str(envelope.data.as_deref().map_or("null", RawValue::get))
        .context("the response has invalid data")?;
    Ok((data, std::mem::take(response.headers_mut())))
}

fn find_next_url(headers: &HeaderMap, page_url: &Url) -> anyhow::Result<Option<Url>> {
    let link = headers
        .get_all(header::LINK)
        .iter()
        .find_map(|value| NEXT_LINK.captures(value.to_str().ok()?));
    let Some(link) = link else { return Ok(None) };

    let next_url = page_url.join(&link[1])?;
    // Following a link to another origin would send our token there.
    ensure!(
        next_url.origin() == page_url.origin() && next_url != *page_url,
        "the Link header of {page_url} names an unusable next page: {next_url}"
    );
    Ok(Some(next_url))
}

/// Appends percent-encoded `segments` to the path of `url`, which may end in a slash.
pub fn append_segments(mut url: Url, segments: &[&str]) -> Url {
    if let Ok(mut path) = url.path_segments_mut() {
        path.pop_if_empty().extend(segments);
    }
    url
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn expects_objects_only_before_the_total_count() {
        let mut headers = HeaderMap::new();
        headers.insert("x-total-count", 100.into());

        for (query, expected) in [
            ("limit=50", true),
            ("offset=50", true),
            ("offset=100", false),
            ("cursor=a", false),
        ] {
            let url = Url::parse(&format!("https://example.com/locations?{query}")).unwrap();
            assert_eq!(expects_objects(&headers, &url), expected, "{query}");
        }
    }
}
