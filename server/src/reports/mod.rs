//! Problem reports about stations.

mod commands;
mod form;
mod photos;

use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub use self::commands::{Command, export_reports, run_command};
pub use self::photos::delete_user_photos;

use self::form::{ProblemCategory, ProblemReportForm};
use crate::accounts::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::stations::resolve_station_id;

const MAX_REPORTS_PER_PERIOD: i64 = 10;
const LIMIT_PERIOD: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProblemReport {
    id: Uuid,
    created_at: DateTime<Utc>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_problem_report))
        .layer(DefaultBodyLimit::max(form::MAX_BODY_BYTES))
}

/// Reports a problem at a station. A user can send 10 reports an hour.
#[utoipa::path(
    post,
    path = "/stations/{id}/reports",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    request_body(content = ProblemReportForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = ProblemReport))
)]
async fn create_problem_report(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(station_id): Path<Uuid>,
    form: ProblemReportForm,
) -> ApiResult<(StatusCode, Json<ProblemReport>)> {
    let station_id = resolve_station_id(&state.pool, station_id).await?;
    let report = ProblemReport {
        id: Uuid::new_v4(),
        created_at: state.clock.now(),
    };
    check_report_limit(&state, user.id, report.created_at).await?;

    // A photo whose report is not saved stays under the user's prefix, and is deleted with the user.
    let photo_path = match form.photo {
        Some(upload) => Some(photos::store_photo(&state, user.id, report.id, upload).await?),
        None => None,
    };
    sqlx::query!(
        "INSERT INTO problem_reports (id, user_id, station_id, category, description, photo_path, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        report.id,
        user.id,
        station_id,
        form.category as ProblemCategory,
        form.description.unwrap_or_default(),
        photo_path,
        report.created_at,
    )
    .execute(&state.pool)
    .await?;
    Ok((StatusCode::CREATED, Json(report)))
}

async fn check_report_limit(state: &AppState, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let oldest_counted_at = sqlx::query_scalar!(
        "SELECT created_at FROM problem_reports WHERE user_id = $1 AND created_at > $2
         ORDER BY created_at DESC OFFSET $3 LIMIT 1",
        user_id,
        now - LIMIT_PERIOD,
        MAX_REPORTS_PER_PERIOD - 1,
    )
    .fetch_optional(&state.pool)
    .await?;
    match oldest_counted_at {
        Some(time) => Err(ApiError::rate_limited(
            (time + LIMIT_PERIOD - now).to_std().unwrap_or_default(),
        )),
        None => Ok(()),
    }
}
