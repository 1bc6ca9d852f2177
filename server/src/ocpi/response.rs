//! The envelope and headers of our OCPI responses.

use axum::extract::Request;
use axum::http::StatusCode;
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, SubsecRound, Utc};
use serde::Serialize;

use crate::error::ApiError;

pub const SUCCESS: u16 = 1000;
const CLIENT_ERROR: u16 = 2000;
const INVALID_PARAMETER: u16 = 2001;
pub const NOT_ENOUGH_INFORMATION: u16 = 2002;
pub const UNKNOWN_LOCATION: u16 = 2003;
pub const UNKNOWN_TOKEN: u16 = 2004;
const SERVER_ERROR: u16 = 3000;
pub const UNUSABLE_CLIENT_API: u16 = 3001;
pub const UNSUPPORTED_VERSION: u16 = 3002;
pub const MISSING_ENDPOINTS: u16 = 3003;

/// Pairs of a request header and the response header that repeats its value.
const ECHOED_HEADERS: [(&str, &str); 6] = [
    ("x-request-id", "x-request-id"),
    ("x-correlation-id", "x-correlation-id"),
    ("ocpi-from-country-code", "ocpi-to-country-code"),
    ("ocpi-from-party-id", "ocpi-to-party-id"),
    ("ocpi-to-country-code", "ocpi-from-country-code"),
    ("ocpi-to-party-id", "ocpi-from-party-id"),
];

pub type OcpiResult<T> = Result<T, OcpiError>;

#[derive(Serialize)]
struct Envelope<T> {
    #[serde(skip_serializing_if = "Option::is_none")]
    data: Option<T>,
    status_code: u16,
    #[serde(skip_serializing_if = "Option::is_none")]
    status_message: Option<String>,
    timestamp: DateTime<Utc>,
}

fn create_envelope<T: Serialize>(
    data: Option<T>,
    status_code: u16,
    status_message: Option<String>,
) -> axum::Json<Envelope<T>> {
    axum::Json(Envelope {
        data,
        status_code,
        status_message,
        timestamp: Utc::now().trunc_subsecs(3),
    })
}

/// A successful response with `data`.
pub struct Data<T>(pub T);

impl<T: Serialize> IntoResponse for Data<T> {
    fn into_response(self) -> Response {
        create_envelope(Some(self.0), SUCCESS, None).into_response()
    }
}

/// A successful response without `data`.
#[derive(Clone, Copy)]
pub enum Acknowledgement {
    Created,
    Updated,
}

impl Acknowledgement {
    pub fn for_upsert(did_exist: bool) -> Self {
        if did_exist {
            Self::Updated
        } else {
            Self::Created
        }
    }
}

impl IntoResponse for Acknowledgement {
    fn into_response(self) -> Response {
        let status = match self {
            Self::Created => StatusCode::CREATED,
            Self::Updated => StatusCode::OK,
        };
        (status, create_envelope(None::<()>, SUCCESS, None)).into_response()
    }
}

#[derive(Debug, thiserror::Error)]
pub enum OcpiError {
    #[error("{message}")]
    Refusal {
        http_status: StatusCode,
        status_code: u16,
        message: String,
    },
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl OcpiError {
    pub fn new(http_status: StatusCode, status_code: u16, message: impl Into<String>) -> Self {
        Self::Refusal {
            http_status,
            status_code,
            message: message.into(),
        }
    }

    /// OCPI reports an error in a well-formed request with HTTP 200.
    pub fn with_code(status_code: u16, message: impl Into<String>) -> Self {
        Self::new(StatusCode::OK, status_code, message)
    }

    pub fn invalid(message: impl Into<String>) -> Self {
        Self::with_code(INVALID_PARAMETER, message)
    }

    pub fn with_http_status(http_status: StatusCode, message: impl Into<String>) -> Self {
        Self::new(http_status, CLIENT_ERROR, message)
    }

    pub fn not_found(object_name: &str) -> Self {
        Self::with_http_status(StatusCode::NOT_FOUND, format!("unknown {object_name}"))
    }

    pub fn unknown_location() -> Self {
        let message = "unknown Location, EVSE or Connector";
        Self::new(StatusCode::NOT_FOUND, UNKNOWN_LOCATION, message)
    }
}

impl From<sqlx::Error> for OcpiError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<ApiError> for OcpiError {
    fn from(error: ApiError) -> Self {
        match error.status() {
            StatusCode::UNPROCESSABLE_ENTITY => Self::invalid(error.to_string()),
            status if status.is_client_error() => {
                Self::new(status, INVALID_PARAMETER, error.to_string())
            }
            _ => Self::Internal(error.into()),
        }
    }
}

impl IntoResponse for OcpiError {
    fn into_response(self) -> Response {
        let (http_status, status_code, message) = match self {
            Self::Refusal {
                http_status,
                status_code,
                message,
            } => (http_status, status_code, message),
            Self::Internal(cause) => {
                tracing::error!("OCPI request failed: {cause:#}");
                let message = "the server failed to handle the request".to_owned();
                (StatusCode::INTERNAL_SERVER_ERROR, SERVER_ERROR, message)
            }
        };
        let envelope = create_envelope(None::<()>, status_code, Some(message));
        (http_status, envelope).into_response()
    }
}

pub async fn echo_headers(request: Request, next: Next) -> Response {
    let values = ECHOED_HEADERS.map(|(name, _)| request.headers().get(name).cloned());
    let mut response = next.run(request).await;
    for ((_, name), value) in ECHOED_HEADERS.into_iter().zip(values) {
        if let Some(value) = value {
            response.headers_mut().insert(name, value);
        }
    }
    response
}
