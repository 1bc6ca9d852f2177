//! Operator commands for fulfilment.

use anyhow::ensure;
use uuid::Uuid;

use super::tokens::normalize_uid;
use crate::error::{ApiError, ConstraintResult};
use crate::state::AppState;

/// ISO 14443 UIDs have 4, 7 or 10 bytes, and ISO 15693 UIDs have 8.
const UID_DIGIT_COUNTS: [usize; 4] = [8, 14, 16, 20];

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Fulfil RFID orders
    #[command(subcommand)]
    RfidOrders(OrderCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum OrderCommand {
    /// Print the orders that await shipment, one JSON object a line
    List,
    /// Record the shipment of an order, or correct its UID until the driver has activated it
    Ship {
        order_id: Uuid,
        /// The chip's UID, as printed on the token
        #[arg(long)]
        uid: String,
    },
    /// Record the delivery of an order
    Deliver { order_id: Uuid },
}

pub async fn run_command(
    state: &AppState,
    Command::RfidOrders(command): Command,
) -> anyhow::Result<()> {
    match command {
        OrderCommand::List => print_open_orders(state).await,
        OrderCommand::Ship { order_id, uid } => {
            ship_order(state, order_id, &normalize_uid(&uid)).await
        }
        OrderCommand::Deliver { order_id } => deliver_order(state, order_id).await,
    }
}

async fn print_open_orders(state: &AppState) -> anyhow::Result<()> {
    let orders = sqlx::query_scalar!(
        r#"SELECT jsonb_build_object('id', id, 'format', format, 'address', address, 'createdAt', created_at) AS "order!"
           FROM rfid_orders WHERE status = 'ordered' AND blocked_at IS NULL ORDER BY created_at"#,
    )
    .fetch_all(&state.pool)
    .await?;
    for order in orders {
        anstream::println!("{order}");
    }
    Ok(())
}

async fn ship_order(state: &AppState, order_id: Uuid, uid: &str) -> anyhow::Result<()> {
    ensure!(
        UID_DIGIT_COUNTS.contains(&uid.len()) && uid.chars().all(|digit| digit.is_ascii_hexdigit()),
        "--uid {uid} must have 8, 14, 16 or 20 hex digits"
    );
    let update = sqlx::query!(
        "UPDATE rfid_orders SET status = greatest(status, 'shipped'), token_uid = $2, updated_at = $3
         WHERE id = $1 AND status <> 'activated' AND blocked_at IS NULL",
        order_id,
        uid,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await
    .on_constraint("rfid_orders_token_uid_unique", || {
        ApiError::conflict(
            "token_uid_taken",
            format!("--uid {uid} belongs to another order"),
        )
    })?;
    ensure!(
        update.rows_affected() == 1,
        "order {order_id} does not exist, or is activated or blocked"
    );
    println!("Order {order_id} shipped with token {uid}");
    Ok(())
}

async fn deliver_order(state: &AppState, order_id: Uuid) -> anyhow::Result<()> {
    let update = sqlx::query!(
        "UPDATE rfid_orders SET status = 'delivered', updated_at = $2 WHERE id = $1 AND status = 'shipped'",
        order_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    ensure!(
        update.rows_affected() == 1,
        "order {order_id} does not exist, or does not have the status shipped"
    );
    println!("Order {order_id} delivered");
    Ok(())
}
