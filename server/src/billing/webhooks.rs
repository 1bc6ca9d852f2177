//! The processor's webhooks. An event only triggers a fresh read of its payment, so repeated and
//! reordered events are harmless.

use axum::body::Bytes;
use axum::extract::State;
use axum::http::HeaderMap;
use graphile_worker::JobSpec;

use super::bills;
use super::card_setups::CompleteCardSetup;
use crate::card_processor::WebhookEvent;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const SIGNATURE_HEADER: &str = "x-webhook-signature-512";

pub async fn receive_webhook(
    State(state): State<AppState>,
    headers: HeaderMap,
    body: Bytes,
) -> ApiResult<()> {
    let signature = headers
        .get(SIGNATURE_HEADER)
        .map(|value| value.as_bytes())
        .unwrap_or_default();
    if !state.card_processor.is_signature_valid(&body, signature)? {
        return Err(ApiError::unauthorized(
            "invalid_signature",
            "X-Webhook-Signature-512 does not match the body",
        ));
    }
    // Events about other objects are acknowledged, since the processor would repeat them for a day.
    let event = serde_json::from_slice::<WebhookEvent>(&body).ok();
    let Some(payment_id) = event.and_then(|event| event.content.object.payment_id) else {
        return Ok(());
    };

    let mut connection = state.pool.acquire().await?;
    let pending = sqlx::query!(
        "SELECT
             (SELECT id FROM card_setups WHERE processor_payment_id = $1 AND status = 'pending') AS setup_id,
             (SELECT bill_id FROM payments JOIN bills ON bills.id = bill_id
              WHERE payments.id = $1 AND failed_attempt_count > 0) AS bill_id",
        payment_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if let Some(setup_id) = pending.setup_id {
        state
            .jobs
            .enqueue(
                &mut connection,
                CompleteCardSetup { setup_id },
                JobSpec::default(),
            )
            .await?;
    }
    if let Some(bill_id) = pending.bill_id {
        bills::enqueue_settlement(&state, &mut connection, bill_id).await?;
    }
    Ok(())
}
