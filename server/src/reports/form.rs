//! The multipart body of a problem report.

use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::extract::parse_json;

const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_BODY_BYTES: usize = MAX_PHOTO_BYTES + 64 * 1024;

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "problem_category", rename_all = "snake_case")]
pub enum ProblemCategory {
    NotCharging,
    Damaged,
    Blocked,
    WrongInformation,
    NotFound,
    Other,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProblemReportForm {
    #[garde(skip)]
    pub category: ProblemCategory,
    #[garde(length(chars, max = 1000))]
    #[schema(max_length = 1000, nullable = false)]
    pub description: Option<String>,
    /// JPEG, PNG or WebP, up to 10 MiB and 8,192 pixels a side. Stored without its metadata.
    #[garde(skip)]
    #[schema(value_type = Option<String>, format = Binary, nullable = false)]
    pub photo: Option<Vec<u8>>,
}

impl<S: Send + Sync> FromRequest<S> for ProblemReportForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| {
                ApiError::new(rejection.status(), "invalid_body", rejection.body_text())
                    .with_field("body")
            })?;

        let mut text_fields = Map::new();
        let mut photo = None;
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            let name = field.name().unwrap_or_default().to_owned();
            if name == "photo" {
                photo = Some(field.bytes().await.map_err(convert_error)?.to_vec());
            } else {
                // Multipart encoders send line breaks as CRLF, which would count as two characters.
                let text = field.text().await.map_err(convert_error)?;
                text_fields.insert(name, text.trim().replace("\r\n", "\n").into());
            }
        }
        if photo
            .as_ref()
            .is_some_and(|bytes| bytes.len() > MAX_PHOTO_BYTES)
        {
            return Err(create_size_error());
        }
        let form = parse_json(Value::Object(text_fields).to_string().as_bytes(), "body")?;
        Ok(Self {
            photo: photo.filter(|bytes| !bytes.is_empty()),
            ..form
        })
    }
}

fn convert_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => create_size_error(),
        _ => ApiError::new(StatusCode::BAD_REQUEST, "invalid_body", error.body_text())
            .with_field("body"),
    }
}

fn create_size_error() -> ApiError {
    let message = format!("photo is larger than {MAX_PHOTO_BYTES} bytes");
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large", message).with_field("photo")
}
