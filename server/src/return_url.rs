//! The addresses to which a browser flow may send the driver back.

use url::Url;

use crate::error::{ApiError, ApiResult};
use crate::settings::Settings;

const APP_SCHEME: &str = "ohmward";

/// Parses the request field `returnUrl`, and refuses any address that does not lead to the app.
pub fn parse_return_url(settings: &Settings, text: &str) -> ApiResult<Url> {
    let is_allowed = |url: &Url| {
        url.scheme() == APP_SCHEME
            || settings
                .cors_origins
                .iter()
                .any(|origin| *origin == url.origin().ascii_serialization())
    };
    Url::parse(text).ok().filter(is_allowed).ok_or_else(|| {
        ApiError::invalid_field(
            "returnUrl",
            "must be an ohmward:// address or have an origin in CORS_ORIGINS",
        )
    })
}
