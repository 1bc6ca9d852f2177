//! The gapless series of receipt numbers.

use sqlx::PgConnection;

/// Locks the year's counter until the transaction ends.
pub async fn allocate_receipt_number(
    connection: &mut PgConnection,
    year: i32,
) -> sqlx::Result<String> {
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
