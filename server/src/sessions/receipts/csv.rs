//! A driver's receipts as a spreadsheet.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use rust_decimal::Decimal;
use rust_i18n::t;
use sqlx::PgPool;
use uuid::Uuid;

use crate::accounts::AuthenticatedUser;
use crate::error::ApiResult;
use crate::formatting::{format_local_time, format_number};
use crate::i18n;

/// Makes Excel read the file as UTF-8.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];
/// The translation key and unit of each column.
const COLUMNS: [(&str, &str); 12] = [
    ("receipts.number", ""),
    ("receipts.replaces", ""),
    ("receipts.start", ""),
    ("receipts.station", ""),
    ("receipts.address", ""),
    ("receipts.country", ""),
    ("receipts.energy", " (kWh)"),
    ("receipts.duration", " (s)"),
    ("receipts.discount", " (EUR)"),
    ("receipts.total", " (EUR)"),
    ("receipts.vat", " (%)"),
    ("receipts.vat", " (EUR)"),
];

/// Exports the user's current receipts, newest first, with the separators of the user's language.
#[utoipa::path(get, path = "/receipts.csv", security(("bearer" = [])), responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn export_receipts(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<impl IntoResponse> {
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"ohmward-receipts.csv\"",
        ),
    ];
    Ok((headers, write_csv(&pool, user.id).await?))
}

async fn write_csv(pool: &PgPool, user_id: Uuid) -> anyhow::Result<Vec<u8>> {
    let rows = sqlx::query!(
        r#"SELECT number, replaces_number, coalesce(started_at, requested_at) AS "started_at!", time_zone, station_name,
               station_address, country_code, receipts.energy_kwh, duration_seconds, discount_eur, total_eur, vat_pct, vat_eur
           FROM sessions JOIN receipts ON session_id = id AND is_current
           WHERE user_id = $1 ORDER BY id DESC"#,
        user_id,
    )
    .fetch_all(pool)
    .await?;

    let locale = i18n::get_user_language(pool, user_id).await?.code();
    // Spreadsheets expect semicolons wherever the comma is the decimal separator.
    let delimiter = if t!("receipts.decimal_separator", locale = locale) == "," {
        b';'
    } else {
        b','
    };
    let mut writer = csv::WriterBuilder::new()
        .delimiter(delimiter)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer
        .write_record(COLUMNS.map(|(key, unit)| format!("{}{unit}", t!(key, locale = locale))))?;
    let format_amount = |amount: Decimal| format_number(amount, 2, locale);
    let format_quantity = |quantity: Decimal| format_number(quantity, 0, locale);
    for row in rows {
        writer.write_record([
            row.number,
            row.replaces_number.unwrap_or_default(),
            format_local_time(row.started_at, &row.time_zone, "%Y-%m-%d %H:%M:%S"),
            escape_formulas(&row.station_name),
            escape_formulas(&row.station_address),
            escape_formulas(&row.country_code),
            format_quantity(row.energy_kwh),
            row.duration_seconds.to_string(),
            format_amount(row.discount_eur),
            format_amount(row.total_eur),
            row.vat_pct.map(format_quantity).unwrap_or_default(),
            row.vat_eur.map(format_amount).unwrap_or_default(),
        ])?;
    }
    Ok(writer.into_inner()?)
}

/// Puts an apostrophe wherever a spreadsheet could start a cell with a formula: at the start,
/// and after each character that some locale takes for a separator.
fn escape_formulas(text: &str) -> String {
    text.split_inclusive([',', ';', '\t', '\r', '\n'])
        .map(|segment| {
            let content = segment.trim_start_matches(|character: char| {
                character.is_whitespace() || character == '"'
            });
            if content.starts_with(FORMULA_PREFIXES) {
                format!("'{segment}")
            } else {
                segment.to_owned()
            }
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_a_formula_after_a_semicolon() {
        assert_eq!(escape_formulas("Depot; =1+1"), "Depot;' =1+1");
    }

    #[test]
    fn does_not_escape_an_inner_hyphen() {
        assert_eq!(escape_formulas("Aix-en-Provence"), "Aix-en-Provence");
    }
}
