//! Carries out the steps of `Ledger::plan_next_step`, and resumes interrupted settlements.

use std::time::{Duration, Instant};

use anyhow::Context;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::bills::{self, Bill, BillChanged, BillKind, SETTLEMENT_LEASE};
use super::payment_methods::find_preferred_card;
use super::plan::{PaymentKind, PaymentStatus, Step};
use super::{receipts, submission};
use crate::card_processor::{self, ProcessorError};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::{jobs, notifications};

const PREAUTHORISATION_ATTEMPT_COUNT: u32 = 4;
const PREAUTHORISATION_RETRY_DELAY: Duration = Duration::from_millis(200);
/// No new attempt starts after this time, because the driver is waiting.
const PREAUTHORISATION_RETRY_WINDOW: Duration = Duration::from_secs(9);
const RECONCILIATION_BATCH_SIZE: i64 = 200;

#[derive(Serialize, Deserialize)]
pub struct SettleBill {
    pub bill_id: Uuid,
}

impl TaskHandler for SettleBill {
    const IDENTIFIER: &'static str = "settle_bill";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        settle_bill(jobs::get_state(&context), self.bill_id).await
    }
}

/// Sends the bill's pre-authorisation, and returns whether the issuer approved it. Fails with 503
/// when the outcome stays unknown.
pub async fn place_preauthorisation(state: &AppState, bill_id: Uuid) -> ApiResult<bool> {
    let bill = bills::load_bill(&state.pool, bill_id).await?;
    let payment = bill
        .ledger
        .payments
        .first()
        .context("the bill has no pre-authorisation")?;
    let started_at = Instant::now();
    let mut status = payment.status;
    let mut attempt_count = 0;
    while status == PaymentStatus::Requested {
        attempt_count += 1;
        match submission::submit_payment(state, &bill, payment).await {
            Ok(new_status) => status = new_status,
            Err(error)
                if attempt_count == PREAUTHORISATION_ATTEMPT_COUNT
                    || started_at.elapsed() > PREAUTHORISATION_RETRY_WINDOW =>
            {
                return Err(ProcessorError::UnknownOutcome(error).into());
            }
            Err(error) => {
                tracing::warn!("pre-authorisation of bill {bill_id} will be retried: {error:#}");
                tokio::time::sleep(PREAUTHORISATION_RETRY_DELAY * attempt_count).await;
            }
        }
    }
    Ok(status == PaymentStatus::Authorised)
}

/// Settles the bill as far as the processor allows. A step that fails is left to reconciliation,
/// with exponential back-off of up to about an hour.
pub async fn settle_bill(state: &AppState, bill_id: Uuid) -> anyhow::Result<()> {
    let Err(error) = run_steps(state, bill_id).await else {
        return Ok(());
    };
    tracing::warn!("settlement of bill {bill_id} will be retried: {error:#}");
    sqlx::query!(
        "UPDATE bills SET failed_attempt_count = failed_attempt_count + 1,
             next_attempt_at = $2::timestamptz + interval '1 second' * power(2, least(failed_attempt_count, 12))
         WHERE id = $1 AND next_attempt_at IS NOT NULL",
        bill_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Queues every settlement that failed or whose instance stopped.
pub async fn reconcile_bills(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let bill_ids = sqlx::query_scalar!(
        "UPDATE bills SET next_attempt_at = $2 WHERE id IN (
             SELECT id FROM bills WHERE next_attempt_at <= $1
             ORDER BY next_attempt_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
         ) RETURNING id",
        now,
        now + SETTLEMENT_LEASE,
        RECONCILIATION_BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for bill_id in bill_ids {
        bills::enqueue_settlement(&state, &mut transaction, bill_id).await?;
    }
    Ok(transaction.commit().await?)
}

async fn run_steps(state: &AppState, bill_id: Uuid) -> anyhow::Result<()> {
    loop {
        // New payments and refunds are committed under the bill's lock before they are sent.
        let mut transaction = state.pool.begin().await?;
        let bill = bills::lock_bill(&mut transaction, bill_id).await?;
        let step = bill.ledger.plan_next_step();
        let is_finished = record_step(state, &mut transaction, &bill, &step).await?;
        transaction.commit().await?;
        if is_finished {
            return Ok(());
        }
        send_step(state, &bill, &step).await?;
    }
}

/// Carries out `step` if it only changes the ledger. Returns whether the settlement is finished.
async fn record_step(
    state: &AppState,
    connection: &mut PgConnection,
    bill: &Bill,
    step: &Step<'_>,
) -> anyhow::Result<bool> {
    match *step {
        Step::CreateCharge { amount_cents } => {
            let card = match bill.user_id {
                Some(user_id) => {
                    find_preferred_card(connection, user_id, bill.payment_method_id).await?
                }
                None => None,
            };
            let Some(card) = card else {
                finish_settlement(state, connection, bill, amount_cents).await?;
                return Ok(true);
            };
            bills::insert_payment(
                state,
                connection,
                bill.id,
                PaymentKind::Charge,
                amount_cents,
                &card,
            )
            .await?;
        }
        Step::CreateRefund {
            payment,
            amount_cents,
        } => {
            sqlx::query!(
                "INSERT INTO refunds (id, payment_id, amount_cents, created_at) VALUES ($1, $2, $3, $4)",
                card_processor::generate_id("ref"),
                payment.id,
                amount_cents,
                state.clock.now(),
            )
            .execute(connection)
            .await?;
        }
        Step::Finish { unpaid_cents } => {
            finish_settlement(state, connection, bill, unpaid_cents).await?;
            return Ok(true);
        }
        Step::SubmitPayment(_)
        | Step::Capture { .. }
        | Step::Release(_)
        | Step::SubmitRefund(_) => {}
    }
    Ok(false)
}

/// Carries out `step` if it needs the processor.
async fn send_step(state: &AppState, bill: &Bill, step: &Step<'_>) -> anyhow::Result<()> {
    match *step {
        Step::SubmitPayment(payment) => submission::submit_payment(state, bill, payment)
            .await
            .map(drop),
        Step::Capture {
            payment,
            amount_cents,
        } => submission::capture_payment(state, payment, amount_cents)
            .await
            .map(drop),
        Step::Release(payment) => submission::release_payment(state, payment).await.map(drop),
        Step::SubmitRefund(refund) => submission::submit_refund(state, refund).await,
        Step::CreateCharge { .. } | Step::CreateRefund { .. } | Step::Finish { .. } => Ok(()),
    }
}

async fn finish_settlement(
    state: &AppState,
    connection: &mut PgConnection,
    bill: &Bill,
    unpaid_cents: i32,
) -> anyhow::Result<()> {
    let outstanding_cents = match bill.kind {
        BillKind::Session => unpaid_cents,
        BillKind::Fee => 0,
    };
    sqlx::query!(
        "UPDATE bills SET paid_cents = $2, outstanding_cents = $3, next_attempt_at = NULL,
             failed_attempt_count = 0, revision = revision + 1
         WHERE id = $1",
        bill.id,
        bill.ledger.get_paid_cents(),
        outstanding_cents,
    )
    .execute(&mut *connection)
    .await?;
    if bill.kind == BillKind::Fee {
        receipts::issue_fee_receipt(state, connection, bill).await?;
    }
    if let Some(user_id) = bill.user_id {
        notifications::publish(
            connection,
            &BillChanged {
                bill_id: bill.id,
                user_id,
            },
        )
        .await?;
    }
    Ok(())
}
