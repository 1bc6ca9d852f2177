//! Issues and corrects the receipts of fees.

use anyhow::Context;
use chrono::Datelike;
use graphile_worker::JobSpec;
use rust_decimal::Decimal;
use sqlx::PgConnection;

use super::{SendFeeReceipt, allocate_receipt_number};
use crate::billing::bills::Bill;
use crate::billing::{calculate_included_vat, convert_to_euros};
use crate::state::AppState;
use crate::stations::get_standard_vat_pct;

/// Issues and mails a receipt when the amount paid differs from the bill's current receipt, or from
/// zero if it has none. The caller holds the bill's lock.
pub async fn issue_fee_receipt(
    state: &AppState,
    connection: &mut PgConnection,
    bill: &Bill,
) -> anyhow::Result<()> {
    let total_eur = convert_to_euros(bill.ledger.get_paid_cents());
    let current_total_eur = sqlx::query_scalar!(
        "SELECT total_eur FROM fee_receipts WHERE bill_id = $1 AND is_current",
        bill.id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if total_eur == current_total_eur.unwrap_or(Decimal::ZERO) {
        return Ok(());
    }
    let replaces_number = sqlx::query_scalar!(
        "UPDATE fee_receipts SET is_current = false WHERE bill_id = $1 AND is_current RETURNING number",
        bill.id
    )
    .fetch_optional(&mut *connection)
    .await?;

    let payment = bill
        .ledger
        .payments
        .last()
        .context("the fee has no payment")?;
    let (seller, now) = (state.settings.billing.get_seller()?, state.clock.now());
    let vat_country_code = get_vat_country_code(&seller.vat_id);
    let vat_pct = get_standard_vat_pct(&vat_country_code);
    let number = allocate_receipt_number(connection, now.year()).await?;
    sqlx::query!(
        "INSERT INTO fee_receipts (
             number, bill_id, user_id, replaces_number, issued_at, description, fee_eur, total_eur,
             vat_country_code, vat_pct, vat_eur, seller_name, seller_address, seller_vat_id
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)",
        number,
        bill.id,
        bill.user_id,
        replaces_number,
        now,
        bill.description,
        convert_to_euros(payment.amount_cents),
        total_eur,
        vat_country_code,
        vat_pct,
        vat_pct.map(|rate_pct| calculate_included_vat(total_eur, rate_pct)),
        seller.name,
        seller.address,
        seller.vat_id,
    )
    .execute(&mut *connection)
    .await?;
    let job = SendFeeReceipt { number };
    state
        .jobs
        .enqueue(connection, job, JobSpec::default())
        .await
}

/// Returns the ISO 3166-1 code of the country that issued `vat_id`.
fn get_vat_country_code(vat_id: &str) -> String {
    let prefix: String = vat_id.trim().to_uppercase().chars().take(2).collect();
    match prefix.as_str() {
        "EL" => "GR".to_owned(),
        "XI" => "GB".to_owned(),
        _ => prefix,
    }
}

/// Parses `SELLER_VAT_ID`, whose prefix selects the VAT rate of fees.
pub fn parse_vat_id(text: &str) -> Result<String, &'static str> {
    match get_standard_vat_pct(&get_vat_country_code(text)) {
        Some(_) => Ok(text.trim().to_owned()),
        None => Err("must begin with a European country code, as in NL123456789B01"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn maps_the_greek_vat_prefix_to_its_country() {
        assert_eq!(get_vat_country_code("EL000000000"), "GR");
    }

    #[test]
    fn refuses_a_vat_id_without_a_country() {
        assert!(parse_vat_id("B12345678").is_err());
    }
}
