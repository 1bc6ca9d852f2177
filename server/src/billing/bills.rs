//! Writes to the ledger. Each takes the caller's transaction and sends nothing to the processor.

use chrono::TimeDelta;
use graphile_worker::JobSpec;
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::money::convert_to_cents;
use super::payment_methods::PaymentMethod;
use super::plan::{Ledger, Payment, PaymentKind, PaymentStatus, Refund};
use super::settlement::SettleBill;
use crate::state::AppState;
use crate::{card_processor, notifications};

pub const PREAUTHORISATION_EUR: Decimal = dec!(50);
/// How long a settlement may take before reconciliation starts another.
pub const SETTLEMENT_LEASE: TimeDelta = TimeDelta::seconds(30);

/// Published when a settlement finishes. A session's bill has the session's id.
#[derive(Clone, Serialize, Deserialize)]
pub struct BillChanged {
    pub bill_id: Uuid,
    pub user_id: Uuid,
}

impl notifications::Event for BillChanged {
    const TOPIC: &'static str = "bill_changed";
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "bill_kind", rename_all = "snake_case")]
pub enum BillKind {
    /// Energy was delivered, so a declined payment leaves an outstanding balance.
    Session,
    /// Paid in advance, so a declined payment leaves nothing to pay.
    Fee,
}

pub struct Bill {
    pub id: Uuid,
    pub user_id: Option<Uuid>,
    pub kind: BillKind,
    pub description: String,
    pub payment_method_id: Option<Uuid>,
    pub ledger: Ledger,
}

/// Records a bill with no total yet, and its pre-authorisation, which `place_preauthorisation` sends.
pub async fn open_session_bill(
    state: &AppState,
    connection: &mut PgConnection,
    session_id: Uuid,
    card: &PaymentMethod,
) -> anyhow::Result<()> {
    sqlx::query!(
        "INSERT INTO bills (id, user_id, kind, description, payment_method_id, created_at)
         VALUES ($1, $2, 'session', 'Ohmward charging session', $3, $4)",
        session_id,
        card.user_id,
        card.id,
        state.clock.now(),
    )
    .execute(&mut *connection)
    .await?;
    let amount_cents = convert_to_cents(PREAUTHORISATION_EUR)?;
    Ok(insert_payment(
        state,
        connection,
        session_id,
        PaymentKind::Preauthorisation,
        amount_cents,
        card,
    )
    .await?)
}

/// Sets or corrects what the driver owes, and queues the settlement.
pub async fn set_bill_total(
    state: &AppState,
    connection: &mut PgConnection,
    bill_id: Uuid,
    total_eur: Decimal,
) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE bills SET total_cents = $2, next_attempt_at = $3, revision = revision + 1 WHERE id = $1",
        bill_id,
        convert_to_cents(total_eur)?,
        state.clock.now() + SETTLEMENT_LEASE,
    )
    .execute(&mut *connection)
    .await?;
    enqueue_settlement(state, connection, bill_id).await
}

pub async fn enqueue_settlement(
    state: &AppState,
    connection: &mut PgConnection,
    bill_id: Uuid,
) -> anyhow::Result<()> {
    state
        .jobs
        .enqueue(connection, SettleBill { bill_id }, JobSpec::default())
        .await
}

pub async fn insert_payment(
    state: &AppState,
    connection: &mut PgConnection,
    bill_id: Uuid,
    kind: PaymentKind,
    amount_cents: i32,
    card: &PaymentMethod,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO payments
             (id, bill_id, kind, amount_cents, customer_id, provider_token, card_brand, card_last4, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        card_processor::generate_id("pay"),
        bill_id,
        kind as PaymentKind,
        amount_cents,
        card.user_id,
        card.provider_token,
        card.brand,
        card.last4,
        state.clock.now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Reads the bill outside a transaction, so it holds no lock afterwards.
pub async fn load_bill(pool: &PgPool, bill_id: Uuid) -> sqlx::Result<Bill> {
    lock_bill(&mut *pool.acquire().await?, bill_id).await
}

/// Locks the bill until the transaction ends, so that only one caller adds a payment or refund.
pub async fn lock_bill(connection: &mut PgConnection, bill_id: Uuid) -> sqlx::Result<Bill> {
    let bill = sqlx::query!(
        r#"SELECT user_id, kind AS "kind: BillKind", description, payment_method_id, total_cents
           FROM bills WHERE id = $1 FOR NO KEY UPDATE"#,
        bill_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    // Read before the payments: a refund that succeeds in between is then submitted again, which
    // is harmless, whereas in the other order it would be missing from both results.
    let requested_refund = sqlx::query_as!(
        Refund,
        "SELECT refunds.id, payment_id, refunds.amount_cents
         FROM refunds JOIN payments ON payments.id = payment_id
         WHERE bill_id = $1 AND refunds.status = 'requested'",
        bill_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let payments = sqlx::query_as!(
        Payment,
        r#"SELECT id, kind AS "kind: PaymentKind", status AS "status: PaymentStatus", amount_cents,
               captured_cents - (
                   SELECT coalesce(sum(amount_cents), 0)::integer FROM refunds
                   WHERE payment_id = payments.id AND status = 'succeeded'
               ) AS "net_cents!",
               customer_id, provider_token
           FROM payments WHERE bill_id = $1 ORDER BY sequence_number"#,
        bill_id,
    )
    .fetch_all(connection)
    .await?;

    Ok(Bill {
        id: bill_id,
        user_id: bill.user_id,
        kind: bill.kind,
        description: bill.description,
        payment_method_id: bill.payment_method_id,
        ledger: Ledger {
            total_cents: bill.total_cents,
            payments,
            requested_refund,
        },
    })
}
