//! A driver's saved cards.

use axum::extract::State;
use axum::http::StatusCode;
use graphile_worker::{IntoTaskHandlerResult, JobSpec, TaskHandler, WorkerContext};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::{AuthenticatedUser, lock_user};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethod {
    pub id: Uuid,
    pub user_id: Uuid,
    /// The processor's reference. It is no card number, and is useless without the server's key.
    pub provider_token: String,
    pub brand: String,
    pub last4: String,
    pub is_default: bool,
}

#[derive(Serialize, Deserialize)]
pub struct DeleteProcessorCard {
    provider_token: String,
}

impl TaskHandler for DeleteProcessorCard {
    const IDENTIFIER: &'static str = "delete_processor_card";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        jobs::get_state(&context)
            .card_processor
            .delete_payment_method(&self.provider_token)
            .await
    }
}

/// Lists the saved cards, the default first.
#[utoipa::path(get, path = "/payment-methods", security(("bearer" = [])), responses((status = OK, body = Vec<PaymentMethod>)))]
pub async fn list_payment_methods(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    Ok(Json(load_payment_methods(&pool, user.id).await?))
}

/// Makes a card the default, and returns the new list.
#[utoipa::path(
    put, path = "/payment-methods/{id}/default", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = Vec<PaymentMethod>)),
)]
pub async fn set_default_payment_method(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    let mut transaction = pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let card = select_card(&mut transaction, user.id, Some(id)).await?;
    sqlx::query!(
        "UPDATE payment_methods SET is_default = false WHERE user_id = $1 AND is_default",
        user.id
    )
    .execute(&mut *transaction)
    .await?;
    mark_as_default(&mut transaction, card.id).await?;
    let cards = load_payment_methods(&mut *transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(cards))
}

/// Removes a card. Answers 409 `payment_method_in_use` while a session or payment needs it.
#[utoipa::path(
    delete, path = "/payment-methods/{id}", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_payment_method(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let card = select_card(&mut transaction, user.id, Some(id)).await?;
    let is_in_use = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM bills WHERE payment_method_id = $1 AND (total_cents IS NULL OR next_attempt_at IS NOT NULL)
           ) AS "is_in_use!""#,
        id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if is_in_use {
        return Err(ApiError::conflict(
            "payment_method_in_use",
            "a running session or payment uses this card",
        ));
    }

    sqlx::query!("DELETE FROM payment_methods WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    if let Some(next_default) = find_preferred_card(&mut transaction, user.id, None).await? {
        mark_as_default(&mut transaction, next_default.id).await?;
    }
    let job = DeleteProcessorCard {
        provider_token: card.provider_token,
    };
    state
        .jobs
        .enqueue(&mut transaction, job, JobSpec::default())
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn load_payment_methods(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<PaymentMethod>> {
    sqlx::query_as!(
        PaymentMethod,
        "SELECT id, user_id, provider_token, brand, last4, is_default FROM payment_methods
         WHERE user_id = $1 ORDER BY is_default DESC, created_at DESC",
        user_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns the user's card `payment_method_id`, or the default card when that is `None`.
pub async fn select_card(
    connection: &mut PgConnection,
    user_id: Uuid,
    payment_method_id: Option<Uuid>,
) -> ApiResult<PaymentMethod> {
    let card = find_preferred_card(connection, user_id, payment_method_id).await?;
    match payment_method_id {
        None => card.ok_or_else(|| {
            ApiError::payment_required("payment_method_required", "the user has no saved card")
        }),
        Some(id) => card.filter(|card| card.id == id).ok_or_else(|| {
            ApiError::not_found(
                "payment_method_not_found",
                "the user has no card with this id",
            )
            .with_field("paymentMethodId")
        }),
    }
}

/// Returns the card `preferred_id` if it still exists, else the default or newest card.
pub async fn find_preferred_card(
    connection: &mut PgConnection,
    user_id: Uuid,
    preferred_id: Option<Uuid>,
) -> sqlx::Result<Option<PaymentMethod>> {
    let cards = load_payment_methods(connection, user_id).await?;
    Ok(cards
        .into_iter()
        .find_or_first(|card| Some(card.id) == preferred_id))
}

async fn mark_as_default(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payment_methods SET is_default = true WHERE id = $1",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
