//! Collects each month's fee, the first included, and ends subscriptions.
//!
//! Any instance may settle any subscription at any time: the payment's idempotency key and each
//! update's condition both name the month and the attempt.

use rust_decimal::Decimal;
use uuid::Uuid;

use crate::billing::{self, ChargeOutcome, OffSessionCharge};
use crate::error::ApiResult;
use crate::state::AppState;

const MAX_DECLINED_PAYMENTS: i32 = 3;

pub struct DueSubscription {
    id: Uuid,
    user_id: Uuid,
    plan_name: String,
    monthly_eur: Decimal,
    paid_month_count: i32,
    declined_count: i32,
    is_renewing: bool,
}

impl DueSubscription {
    fn get_idempotency_key(&self) -> String {
        format!(
            "subscription:{}:{}:{}",
            self.id, self.paid_month_count, self.declined_count
        )
    }
}

pub async fn settle_due_subscriptions(state: AppState) -> anyhow::Result<()> {
    for subscription in load_due_subscriptions(&state, None).await? {
        let result = if subscription.is_renewing {
            collect_fee(&state, &subscription).await.map(drop)
        } else {
            end_subscription(&state, &subscription).await
        };
        if let Err(error) = result {
            tracing::error!("cannot settle subscription {}: {error}", subscription.id);
        }
    }
    Ok(())
}

/// Loads the active subscriptions whose paid months are over and that were not declined today.
pub async fn load_due_subscriptions(
    state: &AppState,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<DueSubscription>> {
    sqlx::query_as!(
        DueSubscription,
        "SELECT subscriptions.id, user_id, plans.name AS plan_name, subscriptions.monthly_eur,
                paid_month_count, declined_count, is_renewing
         FROM subscriptions JOIN subscription_plans AS plans ON plans.id = plan_id
         WHERE status = 'active' AND renews_at <= $1
           AND (declined_on IS NULL OR declined_on < $1 OR NOT is_renewing)
           AND ($2::uuid IS NULL OR subscriptions.id = $2)",
        state.clock.now().date_naive(),
        id,
    )
    .fetch_all(&state.pool)
    .await
}

pub async fn collect_fee(
    state: &AppState,
    subscription: &DueSubscription,
) -> ApiResult<ChargeOutcome> {
    let charge = OffSessionCharge {
        idempotency_key: &subscription.get_idempotency_key(),
        user_id: subscription.user_id,
        amount_eur: subscription.monthly_eur,
        description: &subscription.plan_name,
    };
    let outcome = billing::charge_off_session(state, charge).await?;
    match outcome {
        ChargeOutcome::Paid => record_payment(state, subscription).await?,
        ChargeOutcome::Declined | ChargeOutcome::NoPaymentMethod => {
            record_decline(state, subscription).await?
        }
        ChargeOutcome::Pending => {}
    }
    Ok(outcome)
}

async fn record_payment(state: &AppState, subscription: &DueSubscription) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE subscriptions
         SET paid_month_count = greatest(paid_month_count, $2 + 1), declined_count = 0, declined_on = NULL
         WHERE id = $1 AND status = 'active'",
        subscription.id,
        subscription.paid_month_count,
    )
    .execute(&state.pool)
    .await?;
    if update.rows_affected() == 0 {
        // The subscription ended while the payment was under way.
        billing::cancel_off_session_charge(state, &subscription.get_idempotency_key()).await?;
    }
    Ok(())
}

async fn record_decline(state: &AppState, subscription: &DueSubscription) -> sqlx::Result<()> {
    if subscription.paid_month_count == 0 {
        sqlx::query!(
            "DELETE FROM subscriptions WHERE id = $1 AND paid_month_count = 0",
            subscription.id
        )
        .execute(&state.pool)
        .await?;
        return Ok(());
    }
    sqlx::query!(
        "UPDATE subscriptions
         SET declined_count = declined_count + 1, declined_on = $4,
             status = CASE WHEN declined_count + 1 >= $5 THEN 'expired' ELSE status END
         WHERE id = $1 AND status = 'active' AND paid_month_count = $2 AND declined_count = $3",
        subscription.id,
        subscription.paid_month_count,
        subscription.declined_count,
        state.clock.now().date_naive(),
        MAX_DECLINED_PAYMENTS,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn end_subscription(state: &AppState, subscription: &DueSubscription) -> ApiResult<()> {
    // The row stays locked until the charge is withdrawn, so `record_payment` sees the final status.
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE subscriptions SET status = 'cancelled'
         WHERE id = $1 AND status = 'active' AND paid_month_count = $2 AND NOT is_renewing",
        subscription.id,
        subscription.paid_month_count,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 1 {
        // The driver may have cancelled while a renewal payment was undecided.
        billing::cancel_off_session_charge(state, &subscription.get_idempotency_key()).await?;
    }
    Ok(transaction.commit().await?)
}
