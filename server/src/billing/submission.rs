//! Sends one ledger step to the processor and records the answer. Every step is safe to repeat,
//! also concurrently.

use anyhow::{Context, bail};

use super::bills::{Bill, BillKind};
use super::plan::{Payment, PaymentKind, PaymentStatus, Refund};
use crate::card_processor::{self, OffSessionPayment, RefundStatus};
use crate::state::AppState;

pub async fn submit_payment(
    state: &AppState,
    bill: &Bill,
    payment: &Payment,
) -> anyhow::Result<PaymentStatus> {
    let request = OffSessionPayment {
        payment_id: &payment.id,
        bill_id: bill.id,
        customer_id: payment
            .customer_id
            .context("the payment's customer_id was erased")?,
        provider_token: payment
            .provider_token
            .as_deref()
            .context("the payment's provider_token was erased")?,
        amount_cents: payment.amount_cents,
        description: &bill.description,
        is_preauthorisation: payment.kind == PaymentKind::Preauthorisation,
        is_recurring: bill.kind == BillKind::Fee,
    };
    let outcome = match state.card_processor.submit_payment(&request).await? {
        // The driver is not present to complete 3-D Secure.
        Some(outcome) if outcome.status.requires_cardholder() => {
            state.card_processor.cancel_payment(&payment.id).await?
        }
        Some(outcome) => outcome,
        None => return record_status(state, payment, PaymentStatus::Declined, 0).await,
    };
    record_outcome(state, payment, outcome).await
}

pub async fn capture_payment(
    state: &AppState,
    payment: &Payment,
    amount_cents: i32,
) -> anyhow::Result<PaymentStatus> {
    let outcome = state
        .card_processor
        .capture_payment(&payment.id, amount_cents)
        .await?;
    record_outcome(state, payment, outcome).await
}

pub async fn release_payment(state: &AppState, payment: &Payment) -> anyhow::Result<PaymentStatus> {
    let outcome = state.card_processor.cancel_payment(&payment.id).await?;
    record_outcome(state, payment, outcome).await
}

/// Fails unless the refund succeeded. After a failed refund, the next attempt creates a new one.
pub async fn submit_refund(state: &AppState, refund: &Refund) -> anyhow::Result<()> {
    let outcome = state
        .card_processor
        .submit_refund(&refund.id, &refund.payment_id, refund.amount_cents)
        .await?;
    let status = outcome.map_or(RefundStatus::Failed, |outcome| outcome.status);
    if status != RefundStatus::Undecided {
        sqlx::query!(
            "UPDATE refunds SET status = CASE WHEN $2 THEN 'succeeded' ELSE 'failed' END::refund_status
             WHERE id = $1 AND status = 'requested'",
            refund.id,
            status == RefundStatus::Succeeded,
        )
        .execute(&state.pool)
        .await?;
    }
    anyhow::ensure!(
        status == RefundStatus::Succeeded,
        "refund {} is {status:?}",
        refund.id
    );
    Ok(())
}

/// Fails when the payment's status has not advanced.
async fn record_outcome(
    state: &AppState,
    payment: &Payment,
    outcome: card_processor::Payment,
) -> anyhow::Result<PaymentStatus> {
    use card_processor::PaymentStatus as ProcessorStatus;

    let (status, captured_cents) = match outcome.status {
        ProcessorStatus::RequiresCapture if payment.status == PaymentStatus::Requested => {
            (PaymentStatus::Authorised, 0)
        }
        ProcessorStatus::Succeeded => (
            PaymentStatus::Captured,
            outcome.amount_received.unwrap_or(payment.amount_cents),
        ),
        ProcessorStatus::PartiallyCaptured => (
            PaymentStatus::Captured,
            outcome
                .amount_received
                .context("a partially captured payment has no amount_received")?,
        ),
        ProcessorStatus::Cancelled | ProcessorStatus::Expired => (PaymentStatus::Released, 0),
        ProcessorStatus::Failed => (PaymentStatus::Declined, 0),
        status => bail!("payment {} is still {status:?}", payment.id),
    };
    record_status(state, payment, status, captured_cents).await
}

/// Never overwrites a final status, because answers to concurrent requests arrive in any order.
async fn record_status(
    state: &AppState,
    payment: &Payment,
    status: PaymentStatus,
    captured_cents: i32,
) -> anyhow::Result<PaymentStatus> {
    sqlx::query!(
        "UPDATE payments SET status = $2, captured_cents = $3
         WHERE id = $1 AND status IN ('requested', 'authorised')",
        payment.id,
        status as PaymentStatus,
        captured_cents,
    )
    .execute(&state.pool)
    .await?;
    Ok(status)
}
