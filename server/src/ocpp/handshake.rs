//! Authenticates a charger and upgrades its request to a WebSocket.

use aws_lc_rs::constant_time::verify_slices_are_equal;
use aws_lc_rs::digest::{SHA256, digest};
use axum::extract::{State, WebSocketUpgrade};
use axum::http::{HeaderMap, header};
use axum::response::{IntoResponse, Response};
use base64::prelude::{BASE64_STANDARD, Engine};
use uuid::Uuid;

use super::charger::Charger;
use super::connection::serve_connection;
use super::frame::Version;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 256 * 1024;
const READ_BUFFER_BYTES: usize = 4 * 1024;
const PROTOCOL_16: &str = "ocpp1.6";
const PROTOCOL_201: &str = "ocpp2.0.1";

pub fn hash_password(password: &[u8]) -> Vec<u8> {
    digest(&SHA256, password).as_ref().to_vec()
}

pub async fn connect_charger(
    State(state): State<AppState>,
    Path(identity): Path<String>,
    headers: HeaderMap,
    upgrade: WebSocketUpgrade,
) -> ApiResult<Response> {
    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM ocpp_chargers WHERE identity = $1",
        identity
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("charger_not_found", "no charger has this identity"))?;
    if !read_password(&headers, &identity)
        .is_some_and(|password| verify_password(&password, &password_hash))
    {
        let message = "Basic authentication with the charger's identity and password is required";
        let error = ApiError::unauthorized("invalid_credentials", message);
        return Ok(([(header::WWW_AUTHENTICATE, "Basic realm=\"ocpp\"")], error).into_response());
    }

    let upgrade = upgrade
        .protocols([PROTOCOL_201, PROTOCOL_16])
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES);
    let version = match upgrade.selected_protocol() {
        Some(protocol) if protocol == PROTOCOL_201 => Some(Version::V201),
        Some(_) => Some(Version::V16),
        // Some OCPP 1.6 chargers offer no subprotocol.
        None if !headers.contains_key(header::SEC_WEBSOCKET_PROTOCOL) => Some(Version::V16),
        None => None,
    };
    Ok(upgrade.on_upgrade(async move |socket| {
        // Without a common version, OCPP completes the handshake and closes at once.
        if let Some(version) = version {
            let charger = Charger {
                identity,
                password_hash,
                connection_id: Uuid::new_v4(),
            };
            serve_connection(state, charger, version, socket).await;
        }
    }))
}

/// Returns bytes, because an OCPP 1.6 password need not be valid UTF-8.
fn read_password(headers: &HeaderMap, identity: &str) -> Option<Vec<u8>> {
    let encoded = headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .strip_prefix("Basic ")?;
    let credentials = BASE64_STANDARD.decode(encoded).ok()?;
    Some(
        credentials
            .strip_prefix(identity.as_bytes())?
            .strip_prefix(b":")?
            .to_vec(),
    )
}

/// An OCPP 1.6 key is configured in hex, and chargers send either that text or its bytes.
fn verify_password(password: &[u8], expected_hash: &[u8]) -> bool {
    let (lower_hex, upper_hex) = (hex::encode(password), hex::encode_upper(password));
    [password, lower_hex.as_bytes(), upper_hex.as_bytes()]
        .into_iter()
        .any(|candidate| verify_slices_are_equal(&hash_password(candidate), expected_hash).is_ok())
}
