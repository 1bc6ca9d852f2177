//! A receipt as a one-page A4 document.

use std::iter;

use anyhow::Context;
use krilla::Document;
use krilla::metadata::Metadata;
use krilla::page::PageSettings;
use rust_decimal::Decimal;
use rust_i18n::t;

use super::canvas::{Canvas, TextStyle};
use crate::billing::Seller;
use crate::formatting::{add_label, format_euros, format_number};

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

/// The translation key of a label, and the lines below it.
pub type Block = (&'static str, Vec<String>);
/// The item, quantity, unit price and amount.
pub type Row = [String; 4];

pub struct ReceiptDocument {
    pub locale: &'static str,
    pub number: String,
    pub replaces_number: Option<String>,
    pub issue_time: String,
    pub seller: Seller,
    /// What was sold, in two columns.
    pub subject_blocks: Option<[Block; 2]>,
    pub rows: Vec<Row>,
    pub total_eur: Decimal,
    /// The rate in percent, and the amount in euros that `total_eur` includes.
    pub vat: Option<(Decimal, Decimal)>,
    pub vat_country_code: String,
    /// The brand and the last four digits.
    pub card: Option<(String, String)>,
}

/// Each `draw_` method takes the baseline at which it starts, and returns the one below its content.
impl ReceiptDocument {
    pub fn get_file_name(&self) -> String {
        format!("ohmward-receipt-{}.pdf", self.number)
    }

    /// Returns the kind of document and its number.
    pub fn get_title(&self) -> String {
        format!("{} {}", self.get_heading(), self.number)
    }

    pub async fn render_pdf(self) -> anyhow::Result<Vec<u8>> {
        tokio::task::spawn_blocking(move || self.draw_document()).await?
    }

    fn get_heading(&self) -> String {
        self.translate(if self.replaces_number.is_some() {
            "receipts.corrected_title"
        } else {
            "receipts.title"
        })
    }

    fn draw_document(&self) -> anyhow::Result<Vec<u8>> {
        let mut document = Document::new();
        document.set_metadata(
            Metadata::new()
                .title(self.get_title())
                .language(self.locale.to_owned()),
        );
        let mut page = document.start_page_with(
            PageSettings::from_wh(PAGE_WIDTH, PAGE_HEIGHT).context("invalid page size")?,
        );

        let mut canvas = Canvas::new(page.surface())?;
        canvas.draw_text(LEFT, HEADER_BASELINE, BRAND, "Ohmward");
        canvas.draw_right_aligned_text(RIGHT, HEADER_BASELINE, HEADING, &self.get_heading());
        canvas.draw_rule(LEFT, RIGHT, HEADER_BASELINE + SECTION_GAP)?;
        let mut y = HEADER_BASELINE + SECTION_GAP + ROW_HEIGHT + RULE_GAP;
        for [left_block, right_block] in
            iter::once(&self.list_document_blocks()).chain(&self.subject_blocks)
        {
            let left_end = self.draw_block(&mut canvas, LEFT, y, left_block);
            y = left_end.max(self.draw_block(&mut canvas, SECOND_COLUMN, y, right_block))
                + SECTION_GAP;
        }
        y = self.draw_rows(&mut canvas, y + SECTION_GAP)?;
        y = self.draw_totals(&mut canvas, y);
        if let Some((brand, last4)) = &self.card {
            let block = ("receipts.card", vec![format!("{brand} •••• {last4}")]);
            self.draw_block(&mut canvas, LEFT, y + SECTION_GAP, &block);
        }
        drop(canvas);

        page.finish();
        document
            .finish()
            .map_err(|error| anyhow::anyhow!("cannot write the PDF: {error:?}"))
    }

    fn list_document_blocks(&self) -> [Block; 2] {
        let seller_lines = vec![
            self.seller.name.clone(),
            self.seller.address.clone(),
            add_label("receipts.vat_id", &self.seller.vat_id, self.locale),
        ];
        let mut number_lines = vec![
            self.number.clone(),
            add_label("receipts.issued", &self.issue_time, self.locale),
        ];
        number_lines.extend(
            self.replaces_number
                .as_ref()
                .map(|number| add_label("receipts.replaces", number, self.locale)),
        );
        [
            ("receipts.seller", seller_lines),
            ("receipts.number", number_lines),
        ]
    }

    fn draw_block(
        &self,
        canvas: &mut Canvas<'_>,
        x: f32,
        mut y: f32,
        (label_key, lines): &Block,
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

    fn draw_rows(&self, canvas: &mut Canvas<'_>, mut y: f32) -> anyhow::Result<f32> {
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
            &header_keys.map(|key| self.translate(key).to_uppercase()),
        );
        y += RULE_GAP;
        canvas.draw_rule(LEFT, RIGHT, y)?;
        for row in &self.rows {
            y += ROW_HEIGHT;
            draw_row(canvas, y, BODY, row);
        }
        y += 2.0 * RULE_GAP;
        canvas.draw_rule(LEFT, RIGHT, y)?;
        Ok(y + ROW_HEIGHT + RULE_GAP)
    }

    fn draw_totals(&self, canvas: &mut Canvas<'_>, mut y: f32) -> f32 {
        let mut rows = vec![(HEADING, self.translate("receipts.total"), self.total_eur)];
        if let Some((vat_pct, vat_eur)) = self.vat {
            let percent = format_number(vat_pct, 0, self.locale);
            let label = t!(
                "receipts.included_vat",
                locale = self.locale,
                percent = percent,
                country = self.vat_country_code
            );
            rows.push((MUTED, label.into(), vat_eur));
            rows.push((
                MUTED,
                self.translate("receipts.net_total"),
                self.total_eur - vat_eur,
            ));
        }
        for (style, label, amount) in rows {
            draw_row(
                canvas,
                y,
                style,
                &[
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

    fn translate(&self, key: &str) -> String {
        t!(key, locale = self.locale).into()
    }
}

fn draw_row(
    canvas: &mut Canvas<'_>,
    y: f32,
    style: TextStyle,
    [item, quantity, unit_price, amount]: &Row,
) {
    canvas.draw_text(LEFT, y, style, item);
    canvas.draw_right_aligned_text(QUANTITY_RIGHT, y, style, quantity);
    canvas.draw_right_aligned_text(UNIT_PRICE_RIGHT, y, style, unit_price);
    canvas.draw_right_aligned_text(RIGHT, y, style, amount);
}
