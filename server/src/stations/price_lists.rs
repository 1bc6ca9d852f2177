//! Operator commands for the retail price of a network.

use anyhow::{Context, ensure};
use rust_decimal::Decimal;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{CurrentType, Price, find_network_id, publish_station_changes};
use crate::cli::parse_decimal;

#[derive(Debug, clap::Subcommand)]
pub enum PriceListCommand {
    /// Set a network's price, in EUR including VAT. It takes precedence over the network's tariffs
    Set {
        #[command(flatten)]
        key: PriceListKey,
        #[arg(long, value_parser = parse_decimal)]
        per_kwh: Decimal,
        #[arg(long, value_parser = parse_decimal, default_value = "0")]
        per_min: Decimal,
    },
    /// Remove a network's price
    Remove {
        #[command(flatten)]
        key: PriceListKey,
    },
    /// Print all prices
    List,
}

#[derive(Debug, clap::Args)]
pub struct PriceListKey {
    /// The operator's name, as its stations show it
    #[arg(long)]
    network: String,
    #[arg(long, ignore_case = true)]
    current_type: CurrentType,
}

pub(super) async fn run_command(pool: &PgPool, command: PriceListCommand) -> anyhow::Result<()> {
    match command {
        PriceListCommand::Set {
            key,
            per_kwh,
            per_min,
        } => {
            let price = Price::new(per_kwh, per_min)
                .context("--per-kwh must be from 0 to 5, and --per-min from 0 to 1")?;
            set_price(pool, &key, price).await
        }
        PriceListCommand::Remove { key } => remove_price(pool, &key).await,
        PriceListCommand::List => print_prices(pool).await,
    }
}

async fn set_price(pool: &PgPool, key: &PriceListKey, price: Price) -> anyhow::Result<()> {
    let network_id = get_network_id(pool, &key.network).await?;
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "INSERT INTO price_lists (network_id, current_type, price_per_kwh, price_per_min) VALUES ($1, $2, $3, $4)
         ON CONFLICT (network_id, current_type) DO UPDATE SET price_per_kwh = $3, price_per_min = $4",
        network_id,
        key.current_type as _,
        price.per_kwh,
        price.per_min,
    )
    .execute(&mut *transaction)
    .await?;
    publish_network_change(&mut transaction, network_id).await?;
    Ok(transaction.commit().await?)
}

async fn remove_price(pool: &PgPool, key: &PriceListKey) -> anyhow::Result<()> {
    let network_id = get_network_id(pool, &key.network).await?;
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "DELETE FROM price_lists WHERE network_id = $1 AND current_type = $2",
        network_id,
        key.current_type as _,
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(
        result.rows_affected() > 0,
        "network {:?} has no price for this --current-type",
        key.network
    );
    publish_network_change(&mut transaction, network_id).await?;
    Ok(transaction.commit().await?)
}

async fn print_prices(pool: &PgPool) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT networks.name, current_type::text AS "current_type!", price_per_kwh, price_per_min
           FROM price_lists JOIN networks ON networks.id = network_id
           ORDER BY 1, 2"#
    )
    .fetch_all(pool)
    .await?;
    for row in rows {
        anstream::println!(
            "{}\t{}\t{} EUR/kWh\t{} EUR/min",
            row.name,
            row.current_type,
            row.price_per_kwh,
            row.price_per_min
        );
    }
    Ok(())
}

async fn get_network_id(pool: &PgPool, name: &str) -> anyhow::Result<Uuid> {
    find_network_id(pool, name)
        .await?
        .with_context(|| format!("no station has the operator {name:?}"))
}

async fn publish_network_change(
    connection: &mut PgConnection,
    network_id: Uuid,
) -> sqlx::Result<()> {
    let station_ids = sqlx::query_scalar!(
        "SELECT id FROM stations WHERE network_id = $1 AND is_listed",
        network_id
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_station_changes(connection, &station_ids).await
}
