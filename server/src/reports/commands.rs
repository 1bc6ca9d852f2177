//! The operator's command for reading problem reports.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::form::ProblemCategory;
use crate::state::AppState;

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Read drivers' problem reports
    #[command(subcommand)]
    Reports(ReportsCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum ReportsCommand {
    /// Print the reports as JSON lines, newest first
    List {
        /// How many days back to look
        #[arg(long, default_value_t = 7)]
        days: u16,
        /// Only reports about this station
        #[arg(long)]
        station: Option<Uuid>,
    },
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct ReportLine {
    id: Uuid,
    created_at: DateTime<Utc>,
    station_id: Uuid,
    station_name: String,
    operator: Option<String>,
    category: ProblemCategory,
    description: String,
    /// Relative to `STORAGE_DIRECTORY`.
    photo_path: Option<String>,
}

pub async fn run_command(state: &AppState, command: Command) -> anyhow::Result<()> {
    let Command::Reports(ReportsCommand::List { days, station }) = command;
    for line in export_reports(state, days, station).await? {
        anstream::println!("{line}");
    }
    Ok(())
}

/// Returns one line of JSON per report. JSON escapes the control characters of a driver's text.
pub async fn export_reports(
    state: &AppState,
    days: u16,
    station_id: Option<Uuid>,
) -> anyhow::Result<Vec<String>> {
    let reports = sqlx::query_as!(
        ReportLine,
        r#"SELECT problem_reports.id, created_at, primary_id AS station_id, name AS station_name,
               operator, category AS "category: ProblemCategory", description, photo_path
           FROM problem_reports JOIN stations ON stations.id = station_id
           WHERE created_at > $1 AND ($2::uuid IS NULL OR $2 IN (station_id, primary_id))
           ORDER BY created_at DESC"#,
        state.clock.now() - TimeDelta::days(days.into()),
        station_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(reports
        .iter()
        .map(serde_json::to_string)
        .collect::<Result<_, _>>()?)
}
