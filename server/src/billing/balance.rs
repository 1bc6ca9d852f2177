//! The amount that a driver's card refused after a session.

use axum::extract::State;
use garde::Validate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::bills::{self, SETTLEMENT_LEASE};
use super::money::convert_to_euros;
use super::payment_methods::select_card;
use super::plan::{PaymentKind, Step};
use super::settlement::settle_bill;
use crate::accounts::{AuthenticatedUser, lock_user};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balance {
    /// No session starts while this is above zero.
    pub outstanding_eur: Decimal,
    /// A payment of the balance awaits the processor's answer.
    pub is_payment_pending: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PayBalanceRequest {
    /// Defaults to the default card.
    payment_method_id: Option<Uuid>,
}

pub async fn get_balance(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Balance> {
    let row = sqlx::query!(
        r#"SELECT coalesce(sum(outstanding_cents), 0) AS "outstanding_cents!",
               count(next_attempt_at) > 0 AS "is_payment_pending!"
           FROM bills WHERE user_id = $1 AND outstanding_cents > 0"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(Balance {
        outstanding_eur: convert_to_euros(row.outstanding_cents),
        is_payment_pending: row.is_payment_pending,
    })
}

/// Pays the outstanding balance. Answers 402 `payment_refused` or `payment_method_required`.
#[utoipa::path(post, path = "/balance/payments", security(("bearer" = [])), responses((status = OK, body = Balance)))]
pub async fn pay_balance(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<PayBalanceRequest>,
) -> ApiResult<Json<Balance>> {
    state.card_processor.require_configuration()?;
    for bill_id in create_charges(&state, user.id, request.payment_method_id).await? {
        settle_bill(&state, bill_id).await?;
    }
    let balance = get_balance(&state.pool, user.id).await?;
    if balance.outstanding_eur > Decimal::ZERO && !balance.is_payment_pending {
        return Err(ApiError::payment_required(
            "payment_refused",
            "the card issuer declined the payment",
        ));
    }
    Ok(Json(balance))
}

/// Adds a charge to each outstanding bill that has none under way, and returns the ids of all
/// outstanding bills.
async fn create_charges(
    state: &AppState,
    user_id: Uuid,
    payment_method_id: Option<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let card = select_card(&mut transaction, user_id, payment_method_id).await?;
    let bill_ids = sqlx::query_scalar!(
        "UPDATE bills SET payment_method_id = $2, next_attempt_at = $3, revision = revision + 1
         WHERE user_id = $1 AND outstanding_cents > 0 RETURNING id",
        user_id,
        card.id,
        state.clock.now() + SETTLEMENT_LEASE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for &bill_id in &bill_ids {
        let bill = bills::lock_bill(&mut transaction, bill_id).await?;
        if let Step::Finish {
            unpaid_cents: amount_cents @ 1..,
        } = bill.ledger.plan_next_step()
        {
            bills::insert_payment(
                state,
                &mut transaction,
                bill_id,
                PaymentKind::Charge,
                amount_cents,
                &card,
            )
            .await?;
        }
    }
    transaction.commit().await?;
    Ok(bill_ids)
}
