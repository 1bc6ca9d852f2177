//! Numbered VAT receipts.

pub mod csv;
mod issuance;
pub mod pdf;

use std::collections::HashMap;
use std::slice;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use rust_decimal::{Decimal, dec};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::issuance::{Issuance, issue_receipt};
use super::pricing::Tariff;
use super::store::SessionRecord;
use crate::billing::Seller;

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

/// Returns the session's current receipt.
pub async fn load_receipt(
    executor: impl PgExecutor<'_>,
    record: &SessionRecord,
) -> sqlx::Result<Option<Receipt>> {
    let mut receipts = load_receipts(executor, slice::from_ref(record)).await?;
    Ok(receipts.remove(&record.id))
}

/// Returns the current receipts of `records`, by session id.
pub async fn load_receipts(
    executor: impl PgExecutor<'_>,
    records: &[SessionRecord],
) -> sqlx::Result<HashMap<Uuid, Receipt>> {
    let tariffs: HashMap<Uuid, Tariff> = records
        .iter()
        .filter(|record| record.progress.state.is_final())
        .map(|record| (record.id, record.terms.tariff))
        .collect();
    // A running session is loaded for every meter value, and needs no query.
    if tariffs.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query_as!(
        ReceiptRow,
        "SELECT session_id, number, replaces_number, issued_at, energy_kwh, duration_seconds, energy_eur, time_eur,
             discount_eur, refund_eur, total_eur, vat_pct, vat_eur, seller_name, seller_address, seller_vat_id
         FROM receipts WHERE session_id = ANY($1) AND is_current",
        &tariffs.keys().copied().collect_vec(),
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let session_id = row.session_id;
            (session_id, row.into_receipt(&tariffs[&session_id]))
        })
        .collect())
}

struct ReceiptRow {
    session_id: Uuid,
    number: String,
    replaces_number: Option<String>,
    issued_at: DateTime<Utc>,
    energy_kwh: Decimal,
    duration_seconds: i32,
    energy_eur: Decimal,
    time_eur: Decimal,
    discount_eur: Decimal,
    refund_eur: Decimal,
    total_eur: Decimal,
    vat_pct: Option<Decimal>,
    vat_eur: Option<Decimal>,
    seller_name: String,
    seller_address: String,
    seller_vat_id: String,
}

impl ReceiptRow {
    fn into_receipt(self, tariff: &Tariff) -> Receipt {
        Receipt {
            lines: self.list_lines(tariff),
            number: self.number,
            replaces_number: self.replaces_number,
            issued_at: self.issued_at,
            kwh: self.energy_kwh,
            duration_seconds: self.duration_seconds,
            total_eur: self.total_eur,
            vat_pct: self.vat_pct,
            vat_eur: self.vat_eur,
            seller: Seller {
                name: self.seller_name,
                address: self.seller_address,
                vat_id: self.seller_vat_id,
            },
        }
    }

    /// Returns the energy line, and each other line whose amount is not zero.
    fn list_lines(&self, tariff: &Tariff) -> Vec<ReceiptLine> {
        let minutes = (Decimal::from(self.duration_seconds) / dec!(60)).round_dp(2);
        let mut lines = vec![
            ReceiptLine {
                kind: ReceiptLineKind::Energy,
                quantity: Some(self.energy_kwh),
                unit_price_eur: Some(tariff.price_per_kwh),
                amount_eur: self.energy_eur,
            },
            ReceiptLine {
                kind: ReceiptLineKind::Time,
                quantity: Some(minutes),
                unit_price_eur: Some(tariff.price_per_min),
                amount_eur: self.time_eur,
            },
            ReceiptLine {
                kind: ReceiptLineKind::Discount,
                quantity: Some(tariff.discount_pct),
                unit_price_eur: None,
                amount_eur: -self.discount_eur,
            },
            ReceiptLine {
                kind: ReceiptLineKind::Refund,
                quantity: None,
                unit_price_eur: None,
                amount_eur: -self.refund_eur,
            },
        ];
        lines.retain(|line| line.kind == ReceiptLineKind::Energy || !line.amount_eur.is_zero());
        lines
    }
}
