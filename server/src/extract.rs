//! Extractors that validate their input and reject with `ApiError`.

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use heck::ToLowerCamelCase;
use itertools::Itertools;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::Value;

use crate::error::{ApiError, ApiResult};

/// PostgreSQL cannot store U+0000 in text.
const NUL_REASON: &str = "must not contain the character U+0000";

/// A JSON request body, validated with garde, or a JSON response.
#[derive(Debug)]
pub struct Json<T>(pub T);

/// A query string, validated with garde.
#[derive(Debug)]
pub struct Query<T>(pub T);

/// Path parameters.
#[derive(Debug)]
pub struct Path<T>(pub T);

impl<T, S> FromRequest<S> for Json<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body =
            Bytes::from_request(request, state)
                .await
                .map_err(|rejection| match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => {
                        ApiError::new(rejection.status(), "body_too_large", rejection.body_text())
                    }
                    status => ApiError::new(status, "invalid_body", rejection.body_text()),
                })?;
        parse_json(&body, "body").map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T, S> FromRequestParts<S> for Query<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        if let Some((name, _)) = { pairs }.find(|(_, value)| value.contains('\0')) {
            return Err(ApiError::invalid_field(name, NUL_REASON));
        }
        deserialize_and_validate(serde_urlencoded::Deserializer::new(pairs), "query").map(Self)
    }
}

impl<T, S> FromRequestParts<S> for Path<T>
where
    T: DeserializeOwned + Send,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let field = match axum::extract::RawPathParams::from_request_parts(parts, state).await {
            Ok(parameters) => parameters.iter().map(|(name, _)| name).join(", "),
            Err(rejection) => return Err(ApiError::invalid_field("path", rejection.body_text())),
        };
        if parts.uri.path().contains("%00") {
            return Err(ApiError::invalid_field(field, NUL_REASON));
        }
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(axum::extract::Path(value)) => Ok(Self(value)),
            Err(rejection) => Err(ApiError::invalid_field(field, rejection.body_text())),
        }
    }
}

/// Parses and validates a JSON document. `source` names it in errors that concern no single field.
pub fn parse_json<T>(document: &[u8], source: &str) -> ApiResult<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
{
    let value: Value = serde_json::from_slice(document).map_err(|error| {
        ApiError::new(
            StatusCode::BAD_REQUEST,
            "invalid_json",
            format!("{source} is not valid JSON: {error}"),
        )
        .with_field(source)
    })?;
    if let Some(field) = find_field_with_nul(&value, source) {
        return Err(ApiError::invalid_field(field, NUL_REASON));
    }
    deserialize_and_validate(value, source)
}

/// Deserializes a string without its surrounding whitespace, for `#[serde(deserialize_with)]`.
pub fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    String::deserialize(deserializer).map(|text| text.trim().to_owned())
}

fn deserialize_and_validate<'de, T>(
    deserializer: impl Deserializer<'de>,
    source: &str,
) -> ApiResult<T>
where
    T: Deserialize<'de> + Validate<Context = ()>,
{
    let value: T = serde_path_to_error::deserialize(deserializer).map_err(|error| {
        let reason = error.inner().to_string();
        ApiError::invalid_field(get_field_path(error.path(), &reason, source), reason)
    })?;
    value.validate().map_err(convert_report)?;
    Ok(value)
}

/// serde reports a missing field at the path of its parent, and names it only in the message.
fn get_field_path(path: &serde_path_to_error::Path, reason: &str, source: &str) -> String {
    let missing_field = reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let is_root = path.iter().next().is_none();
    match (missing_field, is_root) {
        (Some(field), true) => field.to_owned(),
        (Some(field), false) => format!("{path}.{field}"),
        (None, true) => source.to_owned(),
        (None, false) => path.to_string(),
    }
}

fn convert_report(report: garde::Report) -> ApiError {
    let fields = report
        .iter()
        .map(|(path, error)| (convert_to_json_path(&path.to_string()), error.to_string()));
    ApiError::invalid_fields(fields.collect())
}

/// Converts garde's `stops[0].station_id` to `stops[0].stationId`.
fn convert_to_json_path(rust_path: &str) -> String {
    rust_path
        .split('.')
        .map(|segment| {
            let (name, index) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
            name.to_lower_camel_case() + index
        })
        .join(".")
}

fn find_field_with_nul<'a>(value: &'a Value, field: &'a str) -> Option<&'a str> {
    match value {
        Value::String(text) => text.contains('\0').then_some(field),
        Value::Array(items) => items
            .iter()
            .find_map(|item| find_field_with_nul(item, field)),
        Value::Object(members) => members
            .iter()
            .find_map(|(name, member)| find_field_with_nul(member, name)),
        _ => None,
    }
}
