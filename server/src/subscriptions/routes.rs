//! Subscribing, cancelling and listing.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::renewal::{collect_fee, load_due_subscriptions};
use crate::accounts::AuthenticatedUser;
use crate::billing::ChargeOutcome;
use crate::error::{ApiError, ApiResult, ConstraintResult};
use crate::extract::{Json, Path};
use crate::state::AppState;

#[derive(Debug, Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "subscription_status", rename_all = "lowercase")]
pub enum SubscriptionStatus {
    Active,
    Cancelled,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    id: Uuid,
    plan_id: Uuid,
    plan_name: String,
    network_id: Uuid,
    network_name: String,
    discount_pct: Decimal,
    monthly_eur: Decimal,
    status: SubscriptionStatus,
    /// The day on which the paid month is over.
    renews_at: NaiveDate,
    /// False once the driver has cancelled: the subscription then ends on `renewsAt`.
    is_renewing: bool,
    /// Whether the fee that is due was declined. It is tried again on the next day.
    is_payment_overdue: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateSubscriptionRequest {
    #[garde(skip)]
    plan_id: Uuid,
}

/// Lists the user's subscriptions, active ones first.
#[utoipa::path(get, path = "/subscriptions", security(("bearer" = [])), responses((status = OK, body = Vec<Subscription>)))]
pub async fn list_subscriptions(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<Subscription>>> {
    Ok(Json(load_subscriptions(&pool, user.id, None).await?))
}

/// Subscribes and charges the first month to the default card, or resumes a cancelled subscription
/// whose paid month is still running. Fails with 402 `payment_refused` or `payment_method_required`,
/// 409 `already_subscribed`, or 503 `payment_pending`, after which the subscription starts by itself
/// if the payment goes through.
#[utoipa::path(post, path = "/subscriptions", security(("bearer" = [])), responses((status = CREATED, body = Subscription)))]
pub async fn create_subscription(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateSubscriptionRequest>,
) -> ApiResult<(StatusCode, Json<Subscription>)> {
    let id = match resume_subscription(&state.pool, user.id, request.plan_id).await? {
        Some(id) => id,
        None => start_subscription(&state, user.id, request.plan_id).await?,
    };
    Ok((
        StatusCode::CREATED,
        Json(load_subscription(&state.pool, user.id, id).await?),
    ))
}

/// Stops the renewals. The subscription stays active until its paid month is over.
#[utoipa::path(
    delete,
    path = "/subscriptions/{id}",
    params(("id" = Uuid, Path)),
    security(("bearer" = [])),
    responses((status = OK, body = Subscription)),
)]
pub async fn cancel_subscription(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Subscription>> {
    sqlx::query!(
        "UPDATE subscriptions SET is_renewing = false WHERE id = $1 AND user_id = $2",
        id,
        user.id
    )
    .execute(&pool)
    .await?;
    Ok(Json(load_subscription(&pool, user.id, id).await?))
}

async fn resume_subscription(
    pool: &PgPool,
    user_id: Uuid,
    plan_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE subscriptions SET is_renewing = true
         WHERE user_id = $1 AND plan_id = $2 AND status = 'active' AND paid_month_count > 0 AND NOT is_renewing
         RETURNING id",
        user_id,
        plan_id,
    )
    .fetch_optional(pool)
    .await
}

async fn start_subscription(state: &AppState, user_id: Uuid, plan_id: Uuid) -> ApiResult<Uuid> {
    state.card_processor.require_configuration()?;
    let id = sqlx::query_scalar!(
        "INSERT INTO subscriptions (user_id, plan_id, network_id, discount_pct, monthly_eur, started_on)
         SELECT $1, id, network_id, discount_pct, monthly_eur, $3
         FROM subscription_plans WHERE id = $2 AND is_offered
         RETURNING id",
        user_id,
        plan_id,
        state.clock.now().date_naive(),
    )
    .fetch_optional(&state.pool)
    .await
    .on_constraint("subscriptions_one_per_network", || {
        ApiError::conflict("already_subscribed", "the user has a subscription for this plan's network")
    })?
    .ok_or_else(|| ApiError::not_found("plan_not_found", format!("no plan on offer has id {plan_id}")).with_field("planId"))?;

    // Nothing is due when the timed job collected the fee first.
    let Some(due_subscription) = load_due_subscriptions(state, Some(id)).await?.pop() else {
        return Ok(id);
    };
    match collect_fee(state, &due_subscription).await? {
        ChargeOutcome::Paid => Ok(id),
        ChargeOutcome::Declined => Err(ApiError::payment_required(
            "payment_refused",
            "the default card was declined",
        )),
        ChargeOutcome::NoPaymentMethod => Err(ApiError::payment_required(
            "payment_method_required",
            "the user has no saved card",
        )),
        ChargeOutcome::Pending => Err(ApiError::unavailable(
            "payment_pending",
            "the card processor has not decided the payment yet",
        )),
    }
}

async fn load_subscription(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<Subscription> {
    let subscription = load_subscriptions(pool, user_id, Some(id)).await?.pop();
    subscription.ok_or_else(|| {
        ApiError::not_found(
            "subscription_not_found",
            format!("no subscription has id {id}"),
        )
    })
}

async fn load_subscriptions(
    pool: &PgPool,
    user_id: Uuid,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<Subscription>> {
    sqlx::query_as!(
        Subscription,
        r#"SELECT subscriptions.id, plan_id, plans.name AS plan_name, subscriptions.network_id,
                  networks.name AS network_name, subscriptions.discount_pct, subscriptions.monthly_eur,
                  status AS "status: _", renews_at, is_renewing,
                  status = 'active' AND declined_count > 0 AS "is_payment_overdue!"
           FROM subscriptions
           JOIN subscription_plans AS plans ON plans.id = plan_id
           JOIN networks ON networks.id = subscriptions.network_id
           WHERE user_id = $1 AND paid_month_count > 0 AND ($2::uuid IS NULL OR subscriptions.id = $2)
           ORDER BY status, renews_at DESC"#,
        user_id,
        id,
    )
    .fetch_all(pool)
    .await
}
