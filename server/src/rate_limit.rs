//! Request rate limits, counted in memory on each instance.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU32, Ordering};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts, Request, State};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use axum::middleware::Next;
use axum::response::Response;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Number of checks between two removals of idle keys.
const CLEANUP_INTERVAL: u32 = 4096;

/// Partners, stations and the card processor authenticate themselves and send in bulk.
const UNLIMITED_PATH_PREFIXES: [&str; 3] = ["/ocpi/", "/ocpp/", "/webhooks/"];

pub struct RateLimit<K: Hash + Eq + Clone> {
    limiter: DefaultKeyedRateLimiter<K>,
    check_count: AtomicU32,
}

impl<K: Hash + Eq + Clone> RateLimit<K> {
    pub fn per_minute(request_count: NonZeroU32) -> Self {
        Self::new(Quota::per_minute(request_count))
    }

    pub fn per_hour(request_count: NonZeroU32) -> Self {
        Self::new(Quota::per_hour(request_count))
    }

    fn new(quota: Quota) -> Self {
        Self {
            limiter: DefaultKeyedRateLimiter::keyed(quota),
            check_count: AtomicU32::new(0),
        }
    }

    /// Counts one request of `key`, and fails with 429 when it is over the limit.
    pub fn check(&self, key: &K) -> ApiResult<()> {
        if self
            .check_count
            .fetch_add(1, Ordering::Relaxed)
            .is_multiple_of(CLEANUP_INTERVAL)
        {
            self.limiter.retain_recent();
        }
        self.limiter.check_key(key).map_err(|refusal| {
            ApiError::rate_limited(refusal.wait_time_from(self.limiter.clock().now()))
        })
    }
}

/// The client's IPv4 address or IPv6 /64 prefix, read through the trusted proxies.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl From<IpAddr> for ClientAddress {
    fn from(address: IpAddr) -> Self {
        match address.to_canonical() {
            // One subscriber controls a whole /64.
            IpAddr::V6(address) if !address.is_loopback() => {
                Self(Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into())
            }
            address => Self(address),
        }
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("request has no ConnectInfo")?;
        let forwarded = get_forwarded_address(&parts.headers, state.settings.trusted_proxy_count);
        Ok(forwarded.unwrap_or(peer.ip()).into())
    }
}

/// Applies `REQUESTS_PER_MINUTE` to every client but this machine.
pub async fn limit_requests(
    State(state): State<AppState>,
    address: ClientAddress,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let path = request.uri().path();
    if !address.0.is_loopback()
        && !UNLIMITED_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix))
    {
        state.request_rate_limit.check(&address)?;
    }
    Ok(next.run(request).await)
}

/// Returns the address that the outermost trusted proxy appended. The client controls all before it.
fn get_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let values = headers
        .get_all("x-forwarded-for")
        .iter()
        .filter_map(|value| value.to_str().ok());
    let entry = values
        .flat_map(|value| value.split(','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    entry.trim().parse().ok()
}
