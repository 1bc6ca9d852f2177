//! The deletion of a driver's payment data.

use uuid::Uuid;

use crate::error::ApiResult;
use crate::state::AppState;

/// Deletes the user's cards at the processor, and erases the copies in the ledger. Call it once
/// `sessions::has_unsettled_sessions` is false. Safe to repeat.
pub async fn delete_customer(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let is_customer = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM card_setups WHERE user_id = $1)
               OR EXISTS (SELECT FROM payment_methods WHERE user_id = $1) AS "is_customer!""#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    if is_customer {
        state.card_processor.delete_customer(user_id).await?;
    }
    sqlx::query!(
        "WITH deleted_cards AS (DELETE FROM payment_methods WHERE user_id = $1)
         UPDATE payments SET customer_id = NULL, provider_token = NULL, card_brand = NULL, card_last4 = NULL
         WHERE bill_id IN (SELECT id FROM bills WHERE user_id = $1)",
        user_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
