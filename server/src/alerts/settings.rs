//! A driver's alert settings and last position.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;

use crate::accounts::AuthenticatedUser;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::geography::Coordinates;
use crate::state::AppState;
use crate::stations::ConnectorType;

const DEFAULT_RADIUS_KM: f64 = 5.0;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertSettings {
    #[garde(skip)]
    enabled: bool,
    #[garde(range(min = 1.0, max = 20.0))]
    #[schema(minimum = 1, maximum = 20)]
    radius_km: f64,
    /// Empty means any connector.
    #[garde(length(max = 5))]
    #[schema(max_items = 5)]
    connector_types: Vec<ConnectorType>,
}

/// Returns the user's alert settings. Alerts are off until the user turns them on.
#[utoipa::path(get, path = "/alerts/settings", security(("bearer" = [])), responses((status = OK, body = AlertSettings)))]
pub async fn get_alert_settings(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
) -> ApiResult<Json<AlertSettings>> {
    let settings = sqlx::query_as!(
        AlertSettings,
        r#"SELECT enabled, radius_km, connector_types AS "connector_types: Vec<ConnectorType>"
           FROM alert_settings WHERE user_id = $1"#,
        user.id,
    )
    .fetch_optional(&pool)
    .await?;
    Ok(Json(settings.unwrap_or(AlertSettings {
        enabled: false,
        radius_km: DEFAULT_RADIUS_KM,
        connector_types: Vec::new(),
    })))
}

/// Replaces the user's alert settings. Turning alerts off deletes the stored position.
#[utoipa::path(put, path = "/alerts/settings", security(("bearer" = [])), responses((status = OK, body = AlertSettings)))]
pub async fn update_alert_settings(
    State(pool): State<PgPool>,
    user: AuthenticatedUser,
    Json(settings): Json<AlertSettings>,
) -> ApiResult<Json<AlertSettings>> {
    sqlx::query!(
        "INSERT INTO alert_settings AS old (user_id, enabled, radius_km, connector_types)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id) DO UPDATE SET enabled = $2, radius_km = $3, connector_types = $4,
             lat = CASE WHEN $2 THEN old.lat END,
             lon = CASE WHEN $2 THEN old.lon END,
             position_updated_at = CASE WHEN $2 THEN old.position_updated_at END",
        user.id,
        settings.enabled,
        settings.radius_km,
        &settings.connector_types as &[ConnectorType],
    )
    .execute(&pool)
    .await?;
    Ok(Json(settings))
}

/// Replaces the user's position. It is rounded to about 100 m and kept for 2 hours, and is ignored
/// while alerts are off.
#[utoipa::path(put, path = "/alerts/position", security(("bearer" = [])), responses((status = NO_CONTENT)))]
pub async fn update_alert_position(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(position): Json<Coordinates>,
) -> ApiResult<StatusCode> {
    let round_degrees = |degrees: f64| (degrees * 1000.0).round() / 1000.0;
    sqlx::query!(
        "UPDATE alert_settings SET lat = $2, lon = $3, position_updated_at = $4
         WHERE user_id = $1 AND enabled",
        user.id,
        round_degrees(position.lat),
        round_degrees(position.lon),
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
