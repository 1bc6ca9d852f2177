//! A session's receipt as a PDF file.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use rust_i18n::t;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Receipt, ReceiptLine, ReceiptLineKind, load_receipt};
use crate::accounts::AuthenticatedUser;
use crate::billing::receipts::{Block, ReceiptDocument, Row};
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::formatting::{add_label, format_euros, format_number, format_receipt_time};
use crate::i18n;
use crate::sessions::store::{SessionRecord, load_user_session};

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes the response body")]
struct PdfFile(Vec<u8>);

/// Returns the session's current receipt as a PDF file.
#[utoipa::path(
    get, path = "/sessions/{id}/receipt.pdf", security(("bearer" = [])), params(("id" = Uuid, Path)),
    responses((status = OK, body = inline(PdfFile), content_type = "application/pdf")),
)]
pub async fn get_receipt_pdf(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let record = load_user_session(&pool, user.id, id).await?;
    let receipt = load_receipt(&pool, &record).await?.ok_or_else(|| {
        ApiError::not_found("receipt_not_found", "the session has no receipt").with_field("id")
    })?;
    let locale = i18n::get_user_language(&pool, user.id).await?.code();
    let document = create_document(record, receipt, locale);
    let headers = [
        (header::CONTENT_TYPE, "application/pdf".to_owned()),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"{}\"", document.get_file_name()),
        ),
    ];
    Ok((headers, document.render_pdf().await?))
}

fn create_document(
    record: SessionRecord,
    receipt: Receipt,
    locale: &'static str,
) -> ReceiptDocument {
    let plan_name = record.plan_name.as_deref().unwrap_or_default();
    ReceiptDocument {
        locale,
        subject_blocks: Some(list_session_blocks(&record, &receipt, locale)),
        rows: receipt
            .lines
            .iter()
            .map(|line| format_line(line, plan_name, locale))
            .collect(),
        number: receipt.number,
        replaces_number: receipt.replaces_number,
        issue_time: format_receipt_time(receipt.issued_at, &record.location.time_zone, locale),
        seller: receipt.seller,
        total_eur: receipt.total_eur,
        vat: receipt.vat_pct.zip(receipt.vat_eur),
        vat_country_code: record.location.country_code,
        card: record.bill.card_brand.zip(record.bill.card_last4),
    }
}

fn list_session_blocks(record: &SessionRecord, receipt: &Receipt, locale: &str) -> [Block; 2] {
    let location = &record.location;
    let mut station_lines = vec![
        location.station_name.clone(),
        format!("{}, {}", location.address, location.country_code),
    ];
    station_lines.extend(
        location
            .point_label
            .as_ref()
            .map(|label| add_label("receipts.point", label, locale)),
    );

    let format_time = |label_key, time| {
        let time = format_receipt_time(time, &location.time_zone, locale);
        add_label(label_key, &time, locale)
    };
    let mut charge_lines = vec![
        format!(
            "{} kWh · {} min {} s",
            format_number(receipt.kwh, 0, locale),
            receipt.duration_seconds / 60,
            receipt.duration_seconds % 60
        ),
        format_time("receipts.start", record.get_started_at()),
    ];
    charge_lines.extend(
        record
            .get_ended_at()
            .map(|time| format_time("receipts.end", time)),
    );
    [
        ("receipts.station", station_lines),
        ("receipts.charge", charge_lines),
    ]
}

fn format_line(line: &ReceiptLine, plan_name: &str, locale: &str) -> Row {
    let quantity = format_number(line.quantity.unwrap_or_default(), 0, locale);
    let unit_price = format_euros(line.unit_price_eur.unwrap_or_default(), locale);
    let amount = format_euros(line.amount_eur, locale);
    let (item, unit) = match line.kind {
        ReceiptLineKind::Energy => (t!("receipts.energy", locale = locale), Some("kWh")),
        ReceiptLineKind::Time => (t!("receipts.time", locale = locale), Some("min")),
        ReceiptLineKind::Discount => {
            let item = t!(
                "receipts.plan_discount",
                locale = locale,
                plan = plan_name,
                percent = quantity
            );
            (item, None)
        }
        ReceiptLineKind::Refund => (t!("receipts.refund", locale = locale), None),
    };
    match unit {
        Some(unit) => [
            item.into(),
            format!("{quantity} {unit}"),
            format!("{unit_price}/{unit}"),
            amount,
        ],
        None => [item.into(), String::new(), String::new(), amount],
    }
}
