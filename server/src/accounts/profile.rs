//! The signed-in user's profile.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthenticatedUser;
use crate::error::ApiResult;
use crate::extract::{Json, deserialize_trimmed};
use crate::i18n::Language;
use crate::personal_data::GRACE_PERIOD;

pub const MAX_DISPLAY_NAME_LENGTH: usize = 80;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    pub(super) email: String,
    is_email_verified: bool,
    /// False for an account that signs in only through an identity provider.
    has_password: bool,
    display_name: String,
    language: Language,
    #[schema(required)]
    default_vehicle_id: Option<Uuid>,
    #[schema(required)]
    default_payment_method_id: Option<Uuid>,
    #[schema(required)]
    deletion_requested_at: Option<DateTime<Utc>>,
    /// When the requested deletion is carried out, unless the user cancels it.
    #[schema(required)]
    deletes_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
#[schema(min_length = 1, max_length = 80)]
pub struct DisplayName(
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    pub String,
);

/// Absent fields keep their value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    #[garde(dive)]
    #[schema(nullable = false)]
    display_name: Option<DisplayName>,
    #[garde(skip)]
    #[schema(nullable = false)]
    language: Option<Language>,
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
        "UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language)
         WHERE id = $1",
        user.id,
        request.display_name.map(|name| name.0),
        request.language as Option<Language>,
    )
    .execute(&pool)
    .await?;
    Ok(Json(load_user(&pool, user.id).await?))
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, is_email_verified, password_hash IS NOT NULL AS "has_password!", display_name,
                  language AS "language: _", deletion_requested_at, deletion_requested_at + $2::interval AS deletes_at,
                  (SELECT id FROM vehicles WHERE user_id = $1 AND is_default) AS default_vehicle_id,
                  (SELECT id FROM payment_methods WHERE user_id = $1 AND is_default) AS default_payment_method_id
           FROM users WHERE id = $1"#,
        user_id,
        GRACE_PERIOD as TimeDelta,
    )
    .fetch_one(executor)
    .await
}

/// Serialises the changes to one user's cards, payments, sessions and vehicles until the
/// transaction ends.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}
