//! Numbered VAT receipts.

pub mod csv;
pub mod pdf;
mod pdf_canvas;

use chrono::{DateTime, Datelike, Utc};
use rust_decimal::{Decimal, dec};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;

use super::pricing::{Cost, calculate_included_vat};
use super::store::SessionRecord;
use crate::billing::Seller;
use crate::state::AppState;
use crate::stations;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    /// The year and a gapless serial number, such as `2027-000123`.
    number: String,
    /// The earlier receipt that this one corrects.
    #[schema(required)]
    replaces_number: Option<String>,
    issued_at: DateTime<Utc>,
    kwh: Decimal,
    duration_seconds: i32,
    /// Their amounts add up to `totalEur`.
    lines: Vec<ReceiptLine>,
    total_eur: Decimal,
    /// The standard rate of the station's country.
    #[schema(required)]
    vat_pct: Option<Decimal>,
    /// Included in `totalEur`.
    #[schema(required)]
    vat_eur: Option<Decimal>,
    seller: Seller,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReceiptLineKind {
    Energy,
    Time,
    Discount,
    Refund,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptLine {
    kind: ReceiptLineKind,
    /// kWh for energy, minutes for time, percent for a discount.
    #[schema(required)]
    quantity: Option<Decimal>,
    #[schema(required)]
    unit_price_eur: Option<Decimal>,
    /// Negative for a discount or refund.
    amount_eur: Decimal,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Issuance {
    Issued,
    Corrected,
    /// The current receipt already has this total.
    Unchanged,
}

/// Issues the session's receipt, or replaces it when the total has changed. The caller holds the
/// session's lock.
pub async fn issue_receipt(
    state: &AppState,
    connection: &mut PgConnection,
    record: &SessionRecord,
    cost: &Cost,
) -> anyhow::Result<Issuance> {
    let current = sqlx::query!(
        "SELECT number, total_eur FROM receipts WHERE session_id = $1 AND is_current",
        record.id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let replaces_number = match current {
        Some(receipt) if receipt.total_eur == cost.total_eur => return Ok(Issuance::Unchanged),
        Some(receipt) => {
            sqlx::query!(
                "UPDATE receipts SET is_current = false WHERE number = $1",
                receipt.number
            )
            .execute(&mut *connection)
            .await?;
            Some(receipt.number)
        }
        None => None,
    };

    let (seller, now) = (state.settings.billing.get_seller()?, state.clock.now());
    let vat_pct = stations::get_standard_vat_pct(&record.location.country_code);
    let number = take_next_number(connection, now.year()).await?;
    sqlx::query!(
        "INSERT INTO receipts (
             number, session_id, replaces_number, issued_at, energy_kwh, duration_seconds, energy_eur, time_eur,
             discount_eur, refund_eur, total_eur, vat_pct, vat_eur, seller_name, seller_address, seller_vat_id
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)",
        number, record.id, replaces_number, now, cost.energy_kwh, cost.get_duration_seconds(), cost.energy_eur, cost.time_eur,
        cost.discount_eur, cost.refund_eur, cost.total_eur, vat_pct,
        vat_pct.map(|rate_pct| calculate_included_vat(cost.total_eur, rate_pct)),
        seller.name, seller.address, seller.vat_id,
    )
    .execute(connection)
    .await?;
    Ok(if replaces_number.is_some() {
        Issuance::Corrected
    } else {
        Issuance::Issued
    })
}

/// Locks the year's counter until the transaction ends.
async fn take_next_number(connection: &mut PgConnection, year: i32) -> sqlx::Result<String> {
    let serial_number = sqlx::query_scalar!(
        "INSERT INTO receipt_counters (year, last_number) VALUES ($1, 1)
         ON CONFLICT (year) DO UPDATE SET last_number = receipt_counters.last_number + 1
         RETURNING last_number",
        year,
    )
    .fetch_one(connection)
    .await?;
    Ok(format!("{year}-{serial_number:06}"))
}

/// Returns the session's current receipt.
pub async fn load_receipt(
    executor: impl PgExecutor<'_>,
    record: &SessionRecord,
) -> sqlx::Result<Option<Receipt>> {
    let row = sqlx::query!(
        "SELECT number, replaces_number, issued_at, energy_kwh, duration_seconds, energy_eur, time_eur, discount_eur,
             refund_eur, total_eur, vat_pct, vat_eur, seller_name, seller_address, seller_vat_id
         FROM receipts WHERE session_id = $1 AND is_current",
        record.id,
    )
    .fetch_optional(executor)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };

    let tariff = record.terms.tariff;
    let minutes = (Decimal::from(row.duration_seconds) / dec!(60)).round_dp(2);
    let lines = [
        (
            ReceiptLineKind::Energy,
            Some(row.energy_kwh),
            Some(tariff.price_per_kwh),
            row.energy_eur,
        ),
        (
            ReceiptLineKind::Time,
            Some(minutes),
            Some(tariff.price_per_min),
            row.time_eur,
        ),
        (
            ReceiptLineKind::Discount,
            Some(tariff.discount_pct),
            None,
            -row.discount_eur,
        ),
        (ReceiptLineKind::Refund, None, None, -row.refund_eur),
    ]
    .into_iter()
    .map(|(kind, quantity, unit_price_eur, amount_eur)| ReceiptLine {
        kind,
        quantity,
        unit_price_eur,
        amount_eur,
    })
    .filter(|line| line.kind == ReceiptLineKind::Energy || !line.amount_eur.is_zero());

    Ok(Some(Receipt {
        number: row.number,
        replaces_number: row.replaces_number,
        issued_at: row.issued_at,
        kwh: row.energy_kwh,
        duration_seconds: row.duration_seconds,
        lines: lines.collect(),
        total_eur: row.total_eur,
        vat_pct: row.vat_pct,
        vat_eur: row.vat_eur,
        seller: Seller {
            name: row.seller_name,
            address: row.seller_address,
            vat_id: row.seller_vat_id,
        },
    }))
}
