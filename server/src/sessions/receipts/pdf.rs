//! A receipt as a one-page A4 document.

use anyhow::Context;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use chrono::{DateTime, Utc};
use krilla::Document;
use krilla::metadata::Metadata;
use krilla::page::PageSettings;
use rust_i18n::t;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::pdf_canvas::{Canvas, TextStyle};
use super::{Receipt, ReceiptLine, ReceiptLineKind, load_receipt};
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::i18n;
use crate::sessions::formatting::{format_euros, format_local_time, format_number};
use crate::sessions::store::{SessionRecord, load_user_session};

const PAGE_WIDTH: f32 = 595.0;
const PAGE_HEIGHT: f32 = 842.0;
const LEFT: f32 = 56.0;
const RIGHT: f32 = PAGE_WIDTH - LEFT;
const SECOND_COLUMN: f32 = 310.0;
const COLUMN_WIDTH: f32 = RIGHT - SECOND_COLUMN;
const QUANTITY_RIGHT: f32 = 350.0;
const UNIT_PRICE_RIGHT: f32 = 455.0;
const ROW_HEIGHT: f32 = 24.0;
const SECTION_GAP: f32 = 20.0;
const RULE_GAP: f32 = 8.0;
const HEADER_BASELINE: f32 = 84.0;

const BODY: TextStyle = TextStyle {
    size: 10.5,
    is_bold: false,
    color: [0x14, 0x18, 0x1c],
};
const STRONG: TextStyle = TextStyle {
    is_bold: true,
    ..BODY
};
const MUTED: TextStyle = TextStyle {
    color: [0x56, 0x60, 0x6b],
    ..BODY
};
const LABEL: TextStyle = TextStyle {
    size: 8.5,
    is_bold: true,
    ..MUTED
};
const HEADING: TextStyle = TextStyle {
    size: 15.0,
    ..STRONG
};
const BRAND: TextStyle = TextStyle {
    size: 26.0,
    is_bold: true,
    color: [0x04, 0x70, 0x4f],
};

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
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
    let headers = [
        (header::CONTENT_TYPE, "application/pdf".to_owned()),
        (
            header::CONTENT_DISPOSITION,
            format!(
                "attachment; filename=\"ohmward-receipt-{}.pdf\"",
                receipt.number
            ),
        ),
    ];
    let locale = i18n::get_user_language(&pool, user.id).await?.code();
    let page = ReceiptPage {
        record,
        receipt,
        locale,
    };
    let PdfFile(bytes) = tokio::task::spawn_blocking(move || page.render()).await??;
    Ok((headers, bytes))
}

/// Each `draw_` method takes the baseline at which it starts, and returns the one below its content.
struct ReceiptPage {
    record: SessionRecord,
    receipt: Receipt,
    locale: &'static str,
}

/// The translation key of a label, and the lines below it.
type Block = (&'static str, Vec<String>);

impl ReceiptPage {
    fn render(&self) -> anyhow::Result<PdfFile> {
        let title = self.translate(if self.receipt.replaces_number.is_some() {
            "receipts.corrected_title"
        } else {
            "receipts.title"
        });
        let mut document = Document::new();
        document.set_metadata(
            Metadata::new()
                .title(format!("{title} {}", self.receipt.number))
                .language(self.locale.to_owned()),
        );
        let mut page = document.start_page_with(
            PageSettings::from_wh(PAGE_WIDTH, PAGE_HEIGHT).context("invalid page size")?,
        );

        let mut canvas = Canvas::new(page.surface())?;
        canvas.draw_text(LEFT, HEADER_BASELINE, BRAND, "Ohmward");
        canvas.draw_right_aligned_text(RIGHT, HEADER_BASELINE, HEADING, &title);
        canvas.draw_rule(LEFT, RIGHT, HEADER_BASELINE + SECTION_GAP)?;
        let mut y = HEADER_BASELINE + SECTION_GAP + ROW_HEIGHT + RULE_GAP;
        for [left_block, right_block] in [self.list_document_blocks(), self.list_session_blocks()] {
            let left_end = self.draw_block(&mut canvas, LEFT, y, left_block);
            y = left_end.max(self.draw_block(&mut canvas, SECOND_COLUMN, y, right_block))
                + SECTION_GAP;
        }
        y = self.draw_lines(&mut canvas, y + SECTION_GAP)?;
        y = self.draw_totals(&mut canvas, y);
        if let Some((brand, last4)) = self
            .record
            .bill
            .card_brand
            .as_ref()
            .zip(self.record.bill.card_last4.as_ref())
        {
            self.draw_block(
                &mut canvas,
                LEFT,
                y + SECTION_GAP,
                ("receipts.card", vec![format!("{brand} •••• {last4}")]),
            );
        }
        drop(canvas);

        page.finish();
        let bytes = document
            .finish()
            .map_err(|error| anyhow::anyhow!("cannot write the PDF: {error:?}"))?;
        Ok(PdfFile(bytes))
    }

    fn list_document_blocks(&self) -> [Block; 2] {
        let Receipt {
            seller,
            number,
            issued_at,
            replaces_number,
            ..
        } = &self.receipt;
        let seller_lines = vec![
            seller.name.clone(),
            seller.address.clone(),
            self.add_label("receipts.vat_id", &seller.vat_id),
        ];
        let mut number_lines = vec![
            number.clone(),
            self.add_label("receipts.issued", &self.format_time(*issued_at)),
        ];
        number_lines.extend(
            replaces_number
                .as_ref()
                .map(|number| self.add_label("receipts.replaces", number)),
        );
        [
            ("receipts.seller", seller_lines),
            ("receipts.number", number_lines),
        ]
    }

    fn list_session_blocks(&self) -> [Block; 2] {
        let location = &self.record.location;
        let mut station_lines = vec![
            location.station_name.clone(),
            format!("{}, {}", location.address, location.country_code),
        ];
        station_lines.extend(
            location
                .point_label
                .as_ref()
                .map(|label| self.add_label("receipts.point", label)),
        );

        let Receipt {
            kwh,
            duration_seconds,
            ..
        } = self.receipt;
        let energy = format_number(kwh, 0, self.locale);
        let mut charge_lines = vec![
            format!(
                "{energy} kWh · {} min {} s",
                duration_seconds / 60,
                duration_seconds % 60
            ),
            self.add_label(
                "receipts.start",
                &self.format_time(self.record.get_started_at()),
            ),
        ];
        charge_lines.extend(
            self.record
                .get_ended_at()
                .map(|time| self.add_label("receipts.end", &self.format_time(time))),
        );
        [
            ("receipts.station", station_lines),
            ("receipts.charge", charge_lines),
        ]
    }

    fn draw_block(
        &self,
        canvas: &mut Canvas<'_>,
        x: f32,
        mut y: f32,
        (label_key, lines): Block,
    ) -> f32 {
        canvas.draw_text(x, y, LABEL, &self.translate(label_key).to_uppercase());
        y += BODY.get_line_height();
        for (index, line) in lines.iter().enumerate() {
            y = canvas.draw_paragraph(
                x,
                y,
                COLUMN_WIDTH,
                if index == 0 { STRONG } else { BODY },
                line,
            );
        }
        y
    }

    fn draw_lines(&self, canvas: &mut Canvas<'_>, mut y: f32) -> anyhow::Result<f32> {
        let header_keys = [
            "receipts.item",
            "receipts.quantity",
            "receipts.unit_price",
            "receipts.amount",
        ];
        draw_row(
            canvas,
            y,
            LABEL,
            header_keys.map(|key| self.translate(key).to_uppercase()),
        );
        y += RULE_GAP;
        canvas.draw_rule(LEFT, RIGHT, y)?;
        for line in &self.receipt.lines {
            y += ROW_HEIGHT;
            draw_row(canvas, y, BODY, self.format_line(line));
        }
        y += 2.0 * RULE_GAP;
        canvas.draw_rule(LEFT, RIGHT, y)?;
        Ok(y + ROW_HEIGHT + RULE_GAP)
    }

    fn draw_totals(&self, canvas: &mut Canvas<'_>, mut y: f32) -> f32 {
        let Receipt {
            total_eur,
            vat_pct,
            vat_eur,
            ..
        } = self.receipt;
        let mut rows = vec![(HEADING, self.translate("receipts.total"), total_eur)];
        if let Some((vat_pct, vat_eur)) = vat_pct.zip(vat_eur) {
            let percent = format_number(vat_pct, 0, self.locale);
            let country = &self.record.location.country_code;
            let label = t!(
                "receipts.included_vat",
                locale = self.locale,
                percent = percent,
                country = country
            );
            rows.push((MUTED, label.into(), vat_eur));
            rows.push((
                MUTED,
                self.translate("receipts.net_total"),
                total_eur - vat_eur,
            ));
        }
        for (style, label, amount) in rows {
            draw_row(
                canvas,
                y,
                style,
                [
                    label,
                    String::new(),
                    String::new(),
                    format_euros(amount, self.locale),
                ],
            );
            y += style.get_line_height();
        }
        y
    }

    fn format_line(&self, line: &ReceiptLine) -> [String; 4] {
        let quantity = format_number(line.quantity.unwrap_or_default(), 0, self.locale);
        let unit_price = format_euros(line.unit_price_eur.unwrap_or_default(), self.locale);
        let amount = format_euros(line.amount_eur, self.locale);
        let (item, unit) = match line.kind {
            ReceiptLineKind::Energy => (self.translate("receipts.energy"), Some("kWh")),
            ReceiptLineKind::Time => (self.translate("receipts.time"), Some("min")),
            ReceiptLineKind::Discount => {
                let plan = self.record.plan_name.as_deref().unwrap_or_default();
                (
                    t!(
                        "receipts.plan_discount",
                        locale = self.locale,
                        plan = plan,
                        percent = quantity
                    )
                    .into(),
                    None,
                )
            }
            ReceiptLineKind::Refund => (self.translate("receipts.refund"), None),
        };
        match unit {
            Some(unit) => [
                item,
                format!("{quantity} {unit}"),
                format!("{unit_price}/{unit}"),
                amount,
            ],
            None => [item, String::new(), String::new(), amount],
        }
    }

    fn format_time(&self, time: DateTime<Utc>) -> String {
        format_local_time(
            time,
            &self.record.location.time_zone,
            &self.translate("receipts.time_format"),
        )
    }

    fn add_label(&self, label_key: &str, value: &str) -> String {
        format!("{} {value}", self.translate(label_key))
    }

    fn translate(&self, key: &str) -> String {
        t!(key, locale = self.locale).into()
    }
}

fn draw_row(
    canvas: &mut Canvas<'_>,
    y: f32,
    style: TextStyle,
    [item, quantity, unit_price, amount]: [String; 4],
) {
    canvas.draw_text(LEFT, y, style, &item);
    canvas.draw_right_aligned_text(QUANTITY_RIGHT, y, style, &quantity);
    canvas.draw_right_aligned_text(UNIT_PRICE_RIGHT, y, style, &unit_price);
    canvas.draw_right_aligned_text(RIGHT, y, style, &amount);
}
