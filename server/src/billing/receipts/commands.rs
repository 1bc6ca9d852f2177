//! Operator commands for receipts.

use anyhow::Context;
use chrono::{Months, NaiveDate, NaiveTime};
use graphile_worker::JobSpec;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::SendFeeReceipt;
use crate::billing::set_bill_total;
use crate::state::AppState;

#[derive(Debug, clap::Subcommand)]
pub enum ReceiptsCommand {
    /// Print the receipts of sessions and fees that were issued in one month
    List {
        /// The month in UTC, such as 2027-01
        #[arg(long, value_parser = parse_month)]
        month: NaiveDate,
    },
    /// Refund a subscription fee in full, and mail a corrected receipt
    RefundFee { receipt_number: String },
    /// Mail the receipt of a subscription fee again
    MailFee { receipt_number: String },
}

pub async fn run_command(state: &AppState, command: ReceiptsCommand) -> anyhow::Result<()> {
    match command {
        ReceiptsCommand::List { month } => print_receipts(state, month).await,
        ReceiptsCommand::RefundFee { receipt_number } => refund_fee(state, &receipt_number).await,
        ReceiptsCommand::MailFee { receipt_number } => {
            mail_fee_receipt(state, receipt_number).await
        }
    }
}

/// Returns the first day of the month.
fn parse_month(text: &str) -> anyhow::Result<NaiveDate> {
    format!("{text}-01").parse().context("expected YYYY-MM")
}

async fn print_receipts(state: &AppState, month: NaiveDate) -> anyhow::Result<()> {
    let start = month.and_time(NaiveTime::MIN).and_utc();
    let receipts = sqlx::query!(
        r#"SELECT number AS "number!", issued_at AS "issued_at!", kind AS "kind!", replaces_number,
               country_code AS "country_code!", total_eur AS "total_eur!", vat_pct, vat_eur
           FROM (
               SELECT number, issued_at, 'session' AS kind, replaces_number, country_code, total_eur, vat_pct, vat_eur
               FROM receipts JOIN sessions ON sessions.id = session_id
               UNION ALL
               SELECT number, issued_at, 'fee', replaces_number, vat_country_code, total_eur, vat_pct, vat_eur
               FROM fee_receipts
           ) AS all_receipts
           WHERE issued_at >= $1 AND issued_at < $2 ORDER BY length(number), number"#,
        start,
        start + Months::new(1),
    )
    .fetch_all(&state.pool)
    .await?;

    let format_decimal =
        |value: Option<Decimal>| value.map_or_else(String::new, |value| format!("{value:.2}"));
    anstream::println!("number\tissued_on\tkind\treplaces\tcountry\ttotal_eur\tvat_pct\tvat_eur");
    for receipt in receipts {
        anstream::println!(
            "{}\t{}\t{}\t{}\t{}\t{:.2}\t{}\t{}",
            receipt.number,
            receipt.issued_at.date_naive(),
            receipt.kind,
            receipt.replaces_number.unwrap_or_default(),
            receipt.country_code,
            receipt.total_eur,
            format_decimal(receipt.vat_pct),
            format_decimal(receipt.vat_eur),
        );
    }
    Ok(())
}

async fn refund_fee(state: &AppState, receipt_number: &str) -> anyhow::Result<()> {
    let bill_id = find_fee_bill(state, receipt_number).await?;
    let mut transaction = state.pool.begin().await?;
    set_bill_total(state, &mut transaction, bill_id, Decimal::ZERO).await?;
    transaction.commit().await?;
    println!("Queued the refund of whatever remains paid on bill {bill_id}.");
    Ok(())
}

async fn mail_fee_receipt(state: &AppState, number: String) -> anyhow::Result<()> {
    state.mailer.check_configured()?;
    let bill_id = find_fee_bill(state, &number).await?;
    let mut connection = state.pool.acquire().await?;
    let job = SendFeeReceipt { number };
    state
        .jobs
        .enqueue(&mut connection, job, JobSpec::default())
        .await?;
    println!("Queued the mail for bill {bill_id}. A deleted account gets none.");
    Ok(())
}

async fn find_fee_bill(state: &AppState, receipt_number: &str) -> anyhow::Result<Uuid> {
    let current = sqlx::query!(
        "SELECT bill_id, current.number
         FROM fee_receipts AS requested JOIN fee_receipts AS current USING (bill_id)
         WHERE requested.number = $1 AND current.is_current",
        receipt_number
    )
    .fetch_optional(&state.pool)
    .await?
    .with_context(|| format!("no fee has the receipt number {receipt_number}"))?;
    anyhow::ensure!(
        current.number == receipt_number,
        "receipt {receipt_number} was replaced by {}",
        current.number
    );
    Ok(current.bill_id)
}
