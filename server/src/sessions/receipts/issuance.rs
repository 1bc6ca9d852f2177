//! Issues and corrects receipts.

use chrono::Datelike;
use sqlx::PgConnection;

use crate::billing::calculate_included_vat;
use crate::billing::receipts::allocate_receipt_number;
use crate::sessions::pricing::Cost;
use crate::sessions::store::SessionRecord;
use crate::state::AppState;
use crate::stations;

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
    let number = allocate_receipt_number(connection, now.year()).await?;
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
