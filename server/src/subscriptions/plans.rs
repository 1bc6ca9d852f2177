//! The plans on offer.

use axum::extract::State;
use chrono::Months;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::OptionalUser;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

const COMPARISON_MONTH_COUNT: u32 = 3;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubscriptionPlan {
    id: Uuid,
    name: String,
    network_id: Uuid,
    network_name: String,
    discount_pct: Decimal,
    monthly_eur: Decimal,
    /// The discount on the driver's charges of the last 3 months on this network, less 3 monthly
    /// fees. Negative when the fees are higher, and null when there were no such charges.
    #[schema(required)]
    saved_last_3_months_eur: Option<Decimal>,
}

/// Lists the plans on offer, the one that would have saved most first.
#[utoipa::path(get, path = "/subscription-plans", security((), ("bearer" = [])), responses((status = OK, body = Vec<SubscriptionPlan>)))]
pub async fn list_subscription_plans(
    State(state): State<AppState>,
    OptionalUser(user): OptionalUser,
) -> ApiResult<Json<Vec<SubscriptionPlan>>> {
    let plans = sqlx::query_as!(
        SubscriptionPlan,
        "WITH spending AS (
             SELECT sessions.network_id, sum(receipts.energy_eur + receipts.time_eur) AS undiscounted_eur
             FROM sessions JOIN receipts ON receipts.session_id = sessions.id AND receipts.is_current
             WHERE sessions.user_id = $1 AND sessions.requested_at >= $2
             GROUP BY sessions.network_id
         )
         SELECT plans.id, plans.name, plans.network_id, networks.name AS network_name, discount_pct, monthly_eur,
                round(undiscounted_eur * discount_pct / 100, 2) - monthly_eur * $3 AS saved_last_3_months_eur
         FROM subscription_plans AS plans
         JOIN networks ON networks.id = plans.network_id
         LEFT JOIN spending ON spending.network_id = plans.network_id
         WHERE is_offered
         ORDER BY saved_last_3_months_eur DESC NULLS LAST, plans.name",
        user.map(|user| user.id),
        state.clock.now() - Months::new(COMPARISON_MONTH_COUNT),
        Decimal::from(COMPARISON_MONTH_COUNT),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(plans))
}
