//! Saved cards and the payments ledger.
//!
//! A bill holds what a driver owes. Settlement moves money until the bill's payments equal its
//! total, and any instance can resume it at any point.

mod balance;
mod bills;
mod card_setups;
mod commands;
mod customers;
mod fees;
mod money;
mod payment_methods;
mod plan;
pub mod receipts;
mod settlement;
mod submission;
mod webhooks;

use axum::routing::{get, post};
use graphile_worker::WorkerOptions;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::balance::{Balance, get_balance};
pub use self::bills::{BillChanged, PREAUTHORISATION_EUR, open_session_bill, set_bill_total};
pub use self::commands::{Command, run_command};
pub use self::customers::delete_customer;
pub use self::fees::{
    ChargeOutcome, OffSessionCharge, cancel_off_session_charge, charge_off_session,
};
pub use self::money::{calculate_included_vat, convert_to_euros, round_to_cents};
pub use self::payment_methods::{PaymentMethod, select_card};
pub use self::settlement::{place_preauthorisation, reconcile_bills};
use crate::error::{ApiError, ApiResult};
use crate::jobs;
use crate::state::AppState;

#[derive(Debug, Clone, clap::Args)]
#[group(skip)]
pub struct Settings {
    /// The seller's legal name on receipts.
    #[arg(long, env)]
    pub seller_name: Option<String>,

    #[arg(long, env)]
    pub seller_address: Option<String>,

    #[arg(long, env, value_parser = receipts::parse_vat_id)]
    pub seller_vat_id: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Seller {
    pub name: String,
    pub address: String,
    pub vat_id: String,
}

impl Settings {
    pub fn get_seller(&self) -> ApiResult<Seller> {
        let (Some(name), Some(address), Some(vat_id)) = (
            self.seller_name.clone(),
            self.seller_address.clone(),
            self.seller_vat_id.clone(),
        ) else {
            return Err(ApiError::unavailable(
                "seller_not_configured",
                "receipts need SELLER_NAME, SELLER_ADDRESS and SELLER_VAT_ID",
            ));
        };
        Ok(Seller {
            name,
            address,
            vat_id,
        })
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(payment_methods::list_payment_methods))
        .routes(routes!(payment_methods::set_default_payment_method))
        .routes(routes!(payment_methods::delete_payment_method))
        .routes(routes!(card_setups::create_card_setup))
        .routes(routes!(card_setups::get_card_setup))
        .routes(routes!(balance::pay_balance))
        .route("/card-setups/{id}/return", get(card_setups::return_to_app))
        .route("/webhooks/card-processor", post(webhooks::receive_webhook))
}

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options
        .define_job::<settlement::SettleBill>()
        .define_job::<receipts::SendFeeReceipt>()
        .define_job::<card_setups::CompleteCardSetup>()
        .define_job::<payment_methods::DeleteProcessorCard>()
}

pub async fn start(state: &AppState) -> anyhow::Result<()> {
    jobs::schedule_task(state, "reconcile_bills", "*/2 * * * * *", reconcile_bills).await
}
