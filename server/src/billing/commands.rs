//! Operator commands for the payments ledger.

use uuid::Uuid;

use super::bills::load_bill;
use super::money::convert_to_euros;
use super::receipts::{self, ReceiptsCommand};
use super::settlement::settle_bill;
use crate::state::AppState;

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Inspect and settle bills
    #[command(subcommand)]
    Bills(BillsCommand),
    /// List receipts, and act on those of subscription fees
    #[command(subcommand)]
    Receipts(ReceiptsCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum BillsCommand {
    /// List the bills with an outstanding balance or a settlement that keeps failing
    Unsettled,
    /// Settle a bill now and print its payments. A session's bill has the session's id
    Settle { bill_id: Uuid },
}

pub async fn run_command(state: &AppState, command: Command) -> anyhow::Result<()> {
    match command {
        Command::Bills(BillsCommand::Unsettled) => print_unsettled_bills(state).await,
        Command::Bills(BillsCommand::Settle { bill_id }) => {
            if let Err(sqlx::Error::RowNotFound) = load_bill(&state.pool, bill_id).await {
                anyhow::bail!("no bill has the id {bill_id}");
            }
            settle_bill(state, bill_id).await?;
            print_payments(state, bill_id).await
        }
        Command::Receipts(command) => receipts::run_command(state, command).await,
    }
}

async fn print_unsettled_bills(state: &AppState) -> anyhow::Result<()> {
    let bills = sqlx::query!(
        "SELECT id, total_cents, outstanding_cents, failed_attempt_count FROM bills
         WHERE outstanding_cents > 0 OR failed_attempt_count > 0 ORDER BY created_at",
    )
    .fetch_all(&state.pool)
    .await?;
    anstream::println!("bill_id\ttotal_eur\toutstanding_eur\tfailed_attempts");
    for bill in bills {
        let total_eur = convert_to_euros(bill.total_cents.unwrap_or_default());
        let outstanding_eur = convert_to_euros(bill.outstanding_cents);
        anstream::println!(
            "{}\t{total_eur}\t{outstanding_eur}\t{}",
            bill.id,
            bill.failed_attempt_count
        );
    }
    Ok(())
}

async fn print_payments(state: &AppState, bill_id: Uuid) -> anyhow::Result<()> {
    let bill = load_bill(&state.pool, bill_id).await?;
    anstream::println!("payment_id\tkind\tstatus\tamount_eur\tnet_eur");
    for payment in bill.ledger.payments {
        let (amount_eur, net_eur) = (
            convert_to_euros(payment.amount_cents),
            convert_to_euros(payment.net_cents),
        );
        anstream::println!(
            "{}\t{:?}\t{:?}\t{amount_eur}\t{net_eur}",
            payment.id,
            payment.kind,
            payment.status
        );
    }
    Ok(())
}
