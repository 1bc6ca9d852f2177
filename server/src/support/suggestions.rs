//! Suggestions, stored and mailed to the support mailbox.

use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, deserialize_trimmed};
use crate::mail::{Mail, enqueue_mail};
use crate::state::AppState;

const MAX_SUGGESTIONS_PER_WINDOW: i64 = 10;
const RATE_WINDOW: Duration = Duration::from_secs(3600);

#[derive(Deserialize, Validate, ToSchema)]
pub struct CreateSuggestionRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    text: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Suggestion {
    id: Uuid,
    text: String,
    created_at: DateTime<Utc>,
}

/// Sends a suggestion. A user may send 10 an hour.
#[utoipa::path(post, path = "/suggestions", security(("bearer" = [])), responses((status = CREATED, body = Suggestion)))]
pub async fn create_suggestion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateSuggestionRequest>,
) -> ApiResult<(StatusCode, Json<Suggestion>)> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // The row lock makes concurrent suggestions count each other.
    let author_email = sqlx::query_scalar!(
        "SELECT email FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user.id
    )
    .fetch_one(&mut *transaction)
    .await?;
    let suggestion = sqlx::query_as!(
        Suggestion,
        "INSERT INTO suggestions (user_id, text, created_at)
         SELECT $1, $2, $3
         WHERE (SELECT count(*) FROM suggestions WHERE user_id = $1 AND created_at > $4) < $5
         RETURNING id, text, created_at",
        user.id,
        request.text,
        now,
        now - RATE_WINDOW,
        MAX_SUGGESTIONS_PER_WINDOW,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::rate_limited(RATE_WINDOW))?;

    if let Some(support_email) = &state.settings.support.support_email {
        let mail = Mail {
            to: support_email.to_string(),
            reply_to: Some(author_email),
            attachment: None,
            subject: format!("Suggestion {}", suggestion.id),
            body: request.text,
        };
        enqueue_mail(&state, &mut transaction, mail).await?;
    }
    transaction.commit().await?;

    Ok((StatusCode::CREATED, Json(suggestion)))
}
