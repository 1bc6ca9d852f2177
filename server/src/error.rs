//! The one error type of the HTTP API.

use std::collections::BTreeMap;
use std::fmt;
use std::time::Duration;

use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug)]
pub struct ApiError {
    status: StatusCode,
    body: ErrorBody,
    retry_after_seconds: Option<u32>,
    /// Logged, and never sent to the client.
    cause: Option<anyhow::Error>,
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable identifier by which the app chooses its words.
    code: &'static str,
    /// Description for developers.
    message: String,
    /// For validation errors: the reason for each invalid field, by its path in the request.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, String>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self {
            status,
            body: ErrorBody {
                code,
                message: message.into(),
                fields: BTreeMap::new(),
            },
            retry_after_seconds: None,
            cause: None,
        }
    }

    /// 422 `validation_failed` for one field, named as in the JSON request.
    pub fn invalid_field(field: impl Into<String>, reason: impl Into<String>) -> Self {
        Self::invalid_fields(BTreeMap::from([(field.into(), reason.into())]))
    }

    pub fn invalid_fields(fields: BTreeMap<String, String>) -> Self {
        let reasons: Vec<String> = fields
            .iter()
            .map(|(field, reason)| format!("{field}: {reason}"))
            .collect();
        let mut error = Self::unprocessable("validation_failed", reasons.join("; "));
        error.body.fields = fields;
        error
    }

    pub fn unauthorized(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, code, message)
    }

    pub fn payment_required(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::PAYMENT_REQUIRED, code, message)
    }

    pub fn not_found(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, code, message)
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn unavailable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, message)
    }

    pub fn rate_limited(retry_after: Duration) -> Self {
        let seconds = retry_after.as_secs_f64().ceil() as u32;
        Self {
            retry_after_seconds: Some(seconds),
            ..Self::new(
                StatusCode::TOO_MANY_REQUESTS,
                "rate_limited",
                format!("too many requests: retry after {seconds} s"),
            )
        }
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal_error",
            "the server failed to handle the request",
        )
        .with_cause(cause)
    }

    /// Names the request field that caused this error.
    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.body
            .fields
            .insert(field.into(), self.body.message.clone());
        self
    }

    /// Attaches a cause for the log.
    pub fn with_cause(mut self, cause: impl Into<anyhow::Error>) -> Self {
        self.cause = Some(cause.into());
        self
    }

    pub fn status(&self) -> StatusCode {
        self.status
    }

    pub fn code(&self) -> &'static str {
        self.body.code
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.cause {
            Some(cause) => write!(formatter, "{}: {cause:#}", self.body.message),
            None => formatter.write_str(&self.body.message),
        }
    }
}

impl std::error::Error for ApiError {}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if self.cause.is_some() {
            tracing::error!(code = self.body.code, "{self}");
        }
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(header::RETRY_AFTER, seconds.to_string())]);
        (self.status, retry_after, axum::Json(self.body)).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let is_unavailable = match &error {
            sqlx::Error::PoolTimedOut | sqlx::Error::Io(_) => true,
            // The SQLSTATE codes of a server that is shutting down or starting.
            sqlx::Error::Database(cause) => {
                cause.code().is_some_and(|code| code.starts_with("57P"))
            }
            _ => false,
        };
        if is_unavailable {
            Self::unavailable("database_unavailable", "the database cannot be reached")
                .with_cause(error)
        } else {
            Self::internal(error)
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error
            .downcast::<Self>()
            .or_else(|error| error.downcast::<sqlx::Error>().map(Self::from))
            .unwrap_or_else(Self::internal)
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::internal(error)
    }
}

/// Converts the violation of a named database constraint to a client error.
pub trait ConstraintResult<T> {
    fn on_constraint(self, name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> ConstraintResult<T> for Result<T, sqlx::Error> {
    fn on_constraint(self, name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| {
            match error
                .as_database_error()
                .and_then(|cause| cause.constraint())
            {
                Some(constraint) if constraint == name => create_error(),
                _ => error.into(),
            }
        })
    }
}
