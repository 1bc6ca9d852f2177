//! Operator commands for plans.

use anyhow::{Context, ensure};
use rust_decimal::Decimal;

use crate::cli::parse_decimal;
use crate::state::AppState;
use crate::stations::find_network_id;

const MAX_MONTHLY_EUR: Decimal = Decimal::ONE_THOUSAND;

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Manage subscription plans
    #[command(subcommand)]
    Plans(PlanCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum PlanCommand {
    /// Print every plan
    List,
    /// Create or change a plan. Running subscriptions keep their terms
    Set(PlanTerms),
    /// Stop offering a plan. Running subscriptions continue
    Withdraw { name: String },
}

#[derive(Debug, clap::Args)]
pub struct PlanTerms {
    name: String,
    /// The name of the network that the plan covers
    #[arg(long)]
    network: String,
    #[arg(long, value_parser = parse_decimal)]
    discount_pct: Decimal,
    /// The monthly fee, VAT included
    #[arg(long, value_parser = parse_decimal)]
    monthly_eur: Decimal,
}

pub async fn run_command(state: &AppState, Command::Plans(command): Command) -> anyhow::Result<()> {
    match command {
        PlanCommand::List => print_plans(state).await,
        PlanCommand::Set(terms) => set_plan(state, terms).await,
        PlanCommand::Withdraw { name } => withdraw_plan(state, &name).await,
    }
}

async fn print_plans(state: &AppState) -> anyhow::Result<()> {
    let plans = sqlx::query!(
        "SELECT plans.name, networks.name AS network_name, discount_pct, monthly_eur, is_offered
         FROM subscription_plans AS plans JOIN networks ON networks.id = network_id ORDER BY plans.name",
    )
    .fetch_all(&state.pool)
    .await?;
    for plan in plans {
        let availability = if plan.is_offered {
            "offered"
        } else {
            "withdrawn"
        };
        anstream::println!(
            "{}\t{}\t{}%\t{:.2} EUR\t{availability}",
            plan.name,
            plan.network_name,
            plan.discount_pct.normalize(),
            plan.monthly_eur
        );
    }
    Ok(())
}

async fn set_plan(state: &AppState, terms: PlanTerms) -> anyhow::Result<()> {
    let PlanTerms {
        name,
        network,
        discount_pct,
        monthly_eur,
    } = terms;
    ensure!(!name.trim().is_empty(), "the plan's name is empty");
    ensure!(
        discount_pct > Decimal::ZERO && discount_pct <= Decimal::ONE_HUNDRED,
        "--discount-pct {discount_pct} must be above 0 and at most 100"
    );
    ensure!(
        monthly_eur > Decimal::ZERO
            && monthly_eur <= MAX_MONTHLY_EUR
            && monthly_eur.normalize().scale() <= 2,
        "--monthly-eur {monthly_eur} must be above 0, at most {MAX_MONTHLY_EUR} and in whole cents"
    );
    let network_id = find_network_id(&state.pool, &network)
        .await?
        .with_context(|| format!("no network is named {network:?}"))?;

    let upsert = sqlx::query!(
        "INSERT INTO subscription_plans (name, network_id, discount_pct, monthly_eur) VALUES ($1, $2, $3, $4)
         ON CONFLICT (name) DO UPDATE SET discount_pct = $3, monthly_eur = $4, is_offered = true
         WHERE subscription_plans.network_id = $2",
        name,
        network_id,
        discount_pct,
        monthly_eur,
    )
    .execute(&state.pool)
    .await?;
    ensure!(
        upsert.rows_affected() == 1,
        "plan {name:?} belongs to another network"
    );
    println!("Plan {name:?} is on offer");
    Ok(())
}

async fn withdraw_plan(state: &AppState, name: &str) -> anyhow::Result<()> {
    let update = sqlx::query!(
        "UPDATE subscription_plans SET is_offered = false WHERE name = $1",
        name
    )
    .execute(&state.pool)
    .await?;
    ensure!(update.rows_affected() == 1, "no plan is named {name:?}");
    println!("Plan {name:?} is withdrawn");
    Ok(())
}
