//! Placing and listing orders.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use rust_i18n::t;
use serde::{Deserialize, Serialize};
use sqlx::types::Json as Jsonb;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::address::DeliveryAddress;
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::i18n::Language;
use crate::mail::{Mail, enqueue_mail};
use crate::state::AppState;

/// Orders of one user that are neither activated nor blocked.
const MAX_OPEN_ORDERS: i64 = 3;

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "rfid_format", rename_all = "lowercase")]
pub enum RfidFormat {
    Keyfob,
    Minicard,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "rfid_order_status", rename_all = "lowercase")]
pub enum RfidOrderStatus {
    Ordered,
    Shipped,
    Delivered,
    Activated,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RfidOrder {
    id: Uuid,
    format: RfidFormat,
    #[schema(value_type = DeliveryAddress)]
    address: Jsonb<DeliveryAddress>,
    status: RfidOrderStatus,
    /// Null until activation, for which the driver reads it off the token.
    #[schema(required)]
    token_uid: Option<String>,
    #[schema(required)]
    blocked_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CreateRfidOrderRequest {
    #[garde(skip)]
    format: RfidFormat,
    #[garde(dive)]
    address: DeliveryAddress,
}

/// Lists the user's orders, newest first.
#[utoipa::path(get, path = "/rfid-orders", security(("bearer" = [])), responses((status = OK, body = Vec<RfidOrder>)))]
pub async fn list_rfid_orders(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<RfidOrder>>> {
    Ok(Json(load_orders(&pool, user.id, None).await?))
}

/// Places an order and mails a confirmation. Fails with 422 `invalid_postal_code` or 409 `too_many_rfid_orders`.
#[utoipa::path(post, path = "/rfid-orders", security(("bearer" = [])), responses((status = CREATED, body = RfidOrder)))]
pub async fn create_rfid_order(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateRfidOrderRequest>,
) -> ApiResult<(StatusCode, Json<RfidOrder>)> {
    let mut address = request.address;
    address.postal_code = address
        .country
        .normalize_postal_code(&address.postal_code)
        .ok_or_else(|| {
            ApiError::unprocessable(
                "invalid_postal_code",
                format!("postalCode is not a postcode of {:?}", address.country),
            )
            .with_field("address.postalCode")
        })?;

    let mut transaction = state.pool.begin().await?;
    // The row lock makes concurrent orders count each other.
    let account = sqlx::query!(
        r#"SELECT email, language AS "language: Language" FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user.id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let order_id = sqlx::query_scalar!(
        "INSERT INTO rfid_orders (user_id, format, address, created_at, updated_at)
         SELECT $1, $2, $3, $4, $4
         WHERE (SELECT count(*) FROM rfid_orders
                WHERE user_id = $1 AND status <> 'activated' AND blocked_at IS NULL) < $5
         RETURNING id",
        user.id,
        request.format as RfidFormat,
        Jsonb(&address) as _,
        state.clock.now(),
        MAX_OPEN_ORDERS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "too_many_rfid_orders",
            format!("{MAX_OPEN_ORDERS} orders await activation"),
        )
    })?;
    let mail = create_confirmation_mail(account.email, account.language, request.format, &address);
    enqueue_mail(&state, &mut transaction, mail).await?;
    transaction.commit().await?;

    Ok((
        StatusCode::CREATED,
        Json(load_order(&state.pool, user.id, order_id).await?),
    ))
}

pub async fn load_order(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    order_id: Uuid,
) -> ApiResult<RfidOrder> {
    let order = load_orders(executor, user_id, Some(order_id)).await?.pop();
    order.ok_or_else(|| {
        ApiError::not_found(
            "rfid_order_not_found",
            format!("no RFID order has id {order_id}"),
        )
    })
}

async fn load_orders(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    order_id: Option<Uuid>,
) -> sqlx::Result<Vec<RfidOrder>> {
    sqlx::query_as!(
        RfidOrder,
        r#"SELECT id, format AS "format: _", address AS "address: _", status AS "status: _",
                  CASE WHEN status = 'activated' THEN token_uid END AS token_uid, blocked_at, created_at
           FROM rfid_orders
           WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY created_at DESC"#,
        user_id,
        order_id,
    )
    .fetch_all(executor)
    .await
}

fn create_confirmation_mail(
    to: String,
    language: Language,
    format: RfidFormat,
    address: &DeliveryAddress,
) -> Mail {
    let locale = language.code();
    let format_name = match format {
        RfidFormat::Keyfob => t!("rfid.keyfob", locale = locale),
        RfidFormat::Minicard => t!("rfid.minicard", locale = locale),
    };
    Mail {
        to,
        reply_to: None,
        attachment: None,
        subject: t!(
            "rfid.confirmation_subject",
            locale = locale,
            format = format_name
        )
        .into_owned(),
        body: t!("rfid.confirmation_body", locale = locale, address = address).into_owned(),
    }
}
