//! The export of everything stored about a driver.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use heck::ToLowerCamelCase;
use serde::Serialize;
use serde_json::{Map, Value};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::accounts::{AuthenticatedUser, User, load_user};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::sessions::{self, Session};
use crate::state::AppState;

/// The tables whose rows are exported as they are, by their `user_id` column.
pub const EXPORTED_TABLES: &[&str] = &[
    "alert_settings",
    "bills",
    "favourites",
    "fee_receipts",
    "identities",
    "payment_methods",
    "problem_reports",
    "rfid_orders",
    "routes",
    "sent_alerts",
    "station_watches",
    "subscriptions",
    "suggestions",
    "vehicles",
];

/// Credentials and internal references, which no export holds.
const OMITTED_COLUMNS: &[&str] = &[
    "user_id",
    "provider_token",
    "token_uid",
    "idempotency_key",
    "photo_path",
];

#[derive(Serialize)]
struct AccountExport {
    profile: User,
    sessions: Vec<Session>,
    #[serde(flatten)]
    tables: Map<String, Value>,
}

/// Returns the user's profile, charging sessions and other records as one JSON document.
#[utoipa::path(get, path = "/account/export", security(("bearer" = [])), responses((status = OK, body = Object)))]
pub async fn export_account_data(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<impl IntoResponse> {
    let mut document = AccountExport {
        profile: load_user(&state.pool, user.id).await?,
        sessions: sessions::export_sessions(&state, user.id).await?,
        tables: Map::new(),
    };
    for table in EXPORTED_TABLES {
        document.tables.insert(
            table.to_lower_camel_case(),
            export_table(&state.pool, table, user.id).await?,
        );
    }
    Ok((
        [(
            header::CONTENT_DISPOSITION,
            r#"attachment; filename="ohmward-data.json""#,
        )],
        Json(document),
    ))
}

async fn export_table(pool: &PgPool, table: &'static str, user_id: Uuid) -> sqlx::Result<Value> {
    let statement =
        format!("SELECT to_jsonb({table}) - $2::text[] FROM {table} WHERE user_id = $1");
    let rows: Vec<sqlx::types::Json<Map<String, Value>>> =
        sqlx::query_scalar(AssertSqlSafe(statement))
            .bind(user_id)
            .bind(OMITTED_COLUMNS)
            .fetch_all(pool)
            .await?;

    let convert_row = |row: Map<String, Value>| -> Value {
        row.into_iter()
            .map(|(column, value)| (column.to_lower_camel_case(), value))
            .collect()
    };
    Ok(rows.into_iter().map(|row| convert_row(row.0)).collect())
}
