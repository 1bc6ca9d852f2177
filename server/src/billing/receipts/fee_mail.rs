//! Mails the receipt of a fee as a PDF file.

use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use rust_decimal::Decimal;
use rust_i18n::t;
use serde::{Deserialize, Serialize};

use super::{ReceiptDocument, Row};
use crate::billing::Seller;
use crate::formatting::{format_euros, format_receipt_time};
use crate::i18n::Language;
use crate::jobs;
use crate::mail::{Mail, PdfAttachment, enqueue_mail};
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct SendFeeReceipt {
    pub number: String,
}

impl TaskHandler for SendFeeReceipt {
    const IDENTIFIER: &'static str = "send_fee_receipt";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        send_fee_receipt(jobs::get_state(&context), self.number).await
    }
}

async fn send_fee_receipt(state: &AppState, number: String) -> anyhow::Result<()> {
    let receipt = sqlx::query!(
        r#"SELECT email, language AS "language: Language", replaces_number, issued_at, description, fee_eur,
               total_eur, vat_country_code, vat_pct, vat_eur, seller_name, seller_address, seller_vat_id,
               card_brand, card_last4
           FROM fee_receipts JOIN users ON users.id = user_id JOIN payments USING (bill_id)
           WHERE number = $1 ORDER BY sequence_number DESC LIMIT 1"#,
        number,
    )
    .fetch_optional(&state.pool)
    .await?;
    // The receipt of a deleted account has no recipient.
    let Some(receipt) = receipt else {
        return Ok(());
    };

    let locale = receipt.language.code();
    let document = ReceiptDocument {
        locale,
        number,
        replaces_number: receipt.replaces_number,
        issue_time: format_receipt_time(receipt.issued_at, "UTC", locale),
        seller: Seller {
            name: receipt.seller_name,
            address: receipt.seller_address,
            vat_id: receipt.seller_vat_id,
        },
        subject_blocks: None,
        rows: list_rows(
            &receipt.description,
            receipt.fee_eur,
            receipt.total_eur,
            locale,
        ),
        total_eur: receipt.total_eur,
        vat: receipt.vat_pct.zip(receipt.vat_eur),
        vat_country_code: receipt.vat_country_code,
        card: receipt.card_brand.zip(receipt.card_last4),
    };
    let mail = Mail {
        to: receipt.email,
        reply_to: None,
        subject: format!("Ohmward: {}", document.get_title()),
        body: t!(
            "receipts.fee_mail_body",
            locale = locale,
            plan = receipt.description,
            total = format_euros(receipt.total_eur, locale)
        )
        .into_owned(),
        attachment: Some(PdfAttachment {
            file_name: document.get_file_name(),
            content: document.render_pdf().await?,
        }),
    };
    enqueue_mail(state, &mut *state.pool.acquire().await?, mail).await
}

fn list_rows(plan_name: &str, fee_eur: Decimal, total_eur: Decimal, locale: &str) -> Vec<Row> {
    let fee_item = t!("receipts.monthly_fee", locale = locale, plan = plan_name);
    let refund_item = t!("receipts.refund", locale = locale);
    [(fee_item, fee_eur), (refund_item, total_eur - fee_eur)]
        .into_iter()
        .filter(|(_, amount_eur)| !amount_eur.is_zero())
        .map(|(item, amount_eur)| {
            let amount = format_euros(amount_eur, locale);
            [item.into(), String::new(), String::new(), amount]
        })
        .collect()
}
