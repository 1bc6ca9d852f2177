//! The discounts that a driver's subscriptions give.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sqlx::PgExecutor;
use uuid::Uuid;

#[derive(Debug, Clone, PartialEq)]
pub struct Discount {
    pub plan_name: String,
    pub discount_pct: Decimal,
}

/// Discounts by network id.
pub type Discounts = HashMap<Uuid, Discount>;

/// Returns the user's discounts. A subscription keeps its discount while a renewal is retried.
pub async fn get_discounts(
    executor: impl PgExecutor<'_>,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Discounts> {
    let Some(user_id) = user_id else {
        return Ok(Discounts::default());
    };
    let rows = sqlx::query!(
        "SELECT subscriptions.network_id, subscriptions.discount_pct, plans.name
         FROM subscriptions JOIN subscription_plans AS plans ON plans.id = plan_id
         WHERE user_id = $1 AND status = 'active' AND paid_month_count > 0
           AND (is_renewing OR renews_at > $2)",
        user_id,
        now.date_naive(),
    )
    .fetch_all(executor)
    .await?;

    Ok(rows
        .into_iter()
        .map(|row| {
            (
                row.network_id,
                Discount {
                    plan_name: row.name,
                    discount_pct: row.discount_pct,
                },
            )
        })
        .collect())
}
