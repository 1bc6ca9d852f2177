//! Fees that are paid in advance with the default card, such as a subscription's month.

use rust_decimal::Decimal;
use uuid::Uuid;

use super::bills::{self, SETTLEMENT_LEASE};
use super::money::convert_to_cents;
use super::payment_methods::find_preferred_card;
use super::plan::{PaymentKind, PaymentStatus};
use super::settlement::settle_bill;
use crate::accounts::lock_user;
use crate::error::ApiResult;
use crate::state::AppState;

pub struct OffSessionCharge<'a> {
    /// Unique across all users. A repeated key charges nothing more, so a retry after a decline
    /// needs a new one.
    pub idempotency_key: &'a str,
    pub user_id: Uuid,
    /// Must be positive.
    pub amount_eur: Decimal,
    pub description: &'a str,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ChargeOutcome {
    Paid,
    /// Declined by the issuer, or cancelled with `cancel_off_session_charge`.
    Declined,
    NoPaymentMethod,
    /// The outcome is not known yet, and the charge may still succeed. Call again with the same
    /// key, or cancel it.
    Pending,
}

pub async fn charge_off_session(
    state: &AppState,
    charge: OffSessionCharge<'_>,
) -> ApiResult<ChargeOutcome> {
    state.card_processor.require_configuration()?;
    let Some(bill_id) = find_or_open_bill(state, &charge).await? else {
        return Ok(ChargeOutcome::NoPaymentMethod);
    };
    settle_bill(state, bill_id).await?;

    let ledger = bills::load_bill(&state.pool, bill_id).await?.ledger;
    let is_cancelled = ledger.total_cents == Some(0);
    if is_cancelled {
        return Ok(ChargeOutcome::Declined);
    }
    Ok(match ledger.payments.last().map(|payment| payment.status) {
        Some(PaymentStatus::Captured) => ChargeOutcome::Paid,
        Some(PaymentStatus::Requested | PaymentStatus::Authorised) => ChargeOutcome::Pending,
        _ => ChargeOutcome::Declined,
    })
}

/// Refunds the charge with `idempotency_key` if it succeeded or later succeeds.
pub async fn cancel_off_session_charge(state: &AppState, idempotency_key: &str) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let bill_id = sqlx::query_scalar!(
        "SELECT id FROM bills WHERE idempotency_key = $1",
        idempotency_key
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(bill_id) = bill_id {
        bills::set_bill_total(state, &mut transaction, bill_id, Decimal::ZERO).await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns `None` when a new bill is needed and the user has no card.
async fn find_or_open_bill(
    state: &AppState,
    charge: &OffSessionCharge<'_>,
) -> anyhow::Result<Option<Uuid>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, charge.user_id).await?;
    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM bills WHERE idempotency_key = $1 AND user_id = $2",
        charge.idempotency_key,
        charge.user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if existing_id.is_some() {
        return Ok(existing_id);
    }
    let Some(card) = find_preferred_card(&mut transaction, charge.user_id, None).await? else {
        return Ok(None);
    };

    let (bill_id, now) = (Uuid::now_v7(), state.clock.now());
    let amount_cents = convert_to_cents(charge.amount_eur)?;
    sqlx::query!(
        "INSERT INTO bills
             (id, user_id, kind, idempotency_key, description, payment_method_id, total_cents, next_attempt_at, created_at)
         VALUES ($1, $2, 'fee', $3, $4, $5, $6, $7, $8)",
        bill_id,
        charge.user_id,
        charge.idempotency_key,
        charge.description,
        card.id,
        amount_cents,
        now + SETTLEMENT_LEASE,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    bills::insert_payment(
        state,
        &mut transaction,
        bill_id,
        PaymentKind::Charge,
        amount_cents,
        &card,
    )
    .await?;
    transaction.commit().await?;
    Ok(Some(bill_id))
}
