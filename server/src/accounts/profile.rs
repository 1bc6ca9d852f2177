//! The signed-in user's profile.

use axum::extract::State;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthenticatedUser;
use crate::error::ApiResult;
use crate::extract::{Json, deserialize_trimmed};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    display_name: String,
    #[schema(required)]
    deletion_requested_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 80))]
    #[schema(min_length = 1, max_length = 80)]
    display_name: String,
}

/// Returns the profile of the authenticated user.
#[utoipa::path(get, path = "/account", security(("bearer" = [])), responses((status = OK, body = User)))]
pub async fn get_account(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&pool, user.id).await?))
}

/// Changes the profile of the authenticated user.
#[utoipa::path(patch, path = "/account", security(("bearer" = [])), responses((status = OK, body = User)))]
pub async fn update_account(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1",
        user.id,
        request.display_name
    )
    .execute(&pool)
    .await?;
    Ok(Json(load_user(&pool, user.id).await?))
}

pub async fn load_user(pool: &PgPool, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, display_name, deletion_requested_at FROM users WHERE id = $1",
        user_id
    )
    .fetch_one(pool)
    .await
}
