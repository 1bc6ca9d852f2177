//! Derives the status of each point from the statuses that its charger reports, and handles faults.

use itertools::Itertools;
use rust_decimal::prelude::ToPrimitive;
use sqlx::{PgConnection, PgExecutor};

use super::charger::Charger;
use super::meter_values::Reading;
use super::transactions::report_fault;
use crate::state::AppState;
use crate::stations::{self, CarReading, PointStatus, StatusUpdate};

const WHOLE_CHARGER: i32 = 0;

struct ReportedStatus {
    point_number: i32,
    connector_number: i32,
    status: PointStatus,
}

/// Handles a StatusNotification of either OCPP version. A `point_number` below 1 stands for the
/// whole charger.
pub async fn handle_status_notification(
    state: &AppState,
    charger: &Charger,
    point_number: i32,
    connector_number: i32,
    status_name: &str,
) -> anyhow::Result<()> {
    let report = ReportedStatus {
        point_number: point_number.max(WHOLE_CHARGER),
        connector_number,
        status: map_status(status_name),
    };
    record_status(state, charger, &report).await?;
    if status_name == "Faulted" {
        fail_affected_sessions(state, charger, report.point_number).await?;
    }
    Ok(())
}

/// Fails the sessions at the points that a fault reported for `faulted_number` puts out of service.
/// A fault of an unused connector leaves its point occupied, and the session running.
async fn fail_affected_sessions(
    state: &AppState,
    charger: &Charger,
    faulted_number: i32,
) -> anyhow::Result<()> {
    let point_numbers = match faulted_number {
        WHOLE_CHARGER => charger.list_point_numbers(&state.pool).await?,
        number => vec![number],
    };
    let reports = load_reports(&state.pool, &charger.identity).await?;
    for number in point_numbers {
        if derive_point_status(&reports, number) == PointStatus::OutOfService {
            report_fault(state, charger, number).await?;
        }
    }
    Ok(())
}

/// Maps the status names of both OCPP versions.
fn map_status(name: &str) -> PointStatus {
    match name {
        "Available" => PointStatus::Available,
        "Preparing" | "Charging" | "SuspendedEV" | "SuspendedEVSE" | "Finishing" | "Occupied"
        | "Reserved" => PointStatus::Occupied,
        "Faulted" | "Unavailable" => PointStatus::OutOfService,
        _ => PointStatus::Unknown,
    }
}

async fn record_status(
    state: &AppState,
    charger: &Charger,
    report: &ReportedStatus,
) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    // The update also locks the charger, which orders this report with a disconnection.
    sqlx::query!(
        "WITH charger AS (UPDATE ocpp_chargers SET last_seen_at = $5 WHERE identity = $1 RETURNING identity)
         INSERT INTO ocpp_statuses (identity, point_number, connector_number, status)
         SELECT identity, $2, $3, $4 FROM charger
         ON CONFLICT (identity, point_number, connector_number) DO UPDATE SET status = $4",
        charger.identity,
        report.point_number,
        report.connector_number,
        report.status as PointStatus,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    publish_statuses(state, &mut transaction, &charger.identity).await?;
    Ok(transaction.commit().await?)
}

/// Gives the points of an online charger the statuses that follow from its reports.
pub async fn publish_statuses(
    state: &AppState,
    connection: &mut PgConnection,
    identity: &str,
) -> anyhow::Result<()> {
    let reports = load_reports(&mut *connection, identity).await?;
    let points = sqlx::query!(
        "SELECT number, point_id FROM ocpp_points JOIN ocpp_chargers USING (identity)
         WHERE identity = $1 AND connection_id IS NOT NULL",
        identity,
    )
    .fetch_all(&mut *connection)
    .await?;

    let now = state.clock.now();
    let updates = points.iter().map(|point| StatusUpdate {
        point_id: point.point_id,
        status: derive_point_status(&reports, point.number),
        updated_at: now,
    });
    stations::update_statuses(connection, &updates.collect_vec(), now).await?;
    Ok(())
}

/// Makes the points of an offline charger unknown, dated when the charger was last seen.
pub async fn publish_unknown(
    state: &AppState,
    connection: &mut PgConnection,
    identity: &str,
) -> anyhow::Result<()> {
    let updates = sqlx::query_as!(
        StatusUpdate,
        r#"SELECT point_id, 'unknown'::point_status AS "status!: PointStatus",
               greatest(last_seen_at, status_updated_at) AS "updated_at!"
           FROM ocpp_points
           JOIN ocpp_chargers USING (identity)
           JOIN charge_points ON charge_points.id = point_id
           WHERE identity = $1"#,
        identity,
    )
    .fetch_all(&mut *connection)
    .await?;
    stations::update_statuses(connection, &updates, state.clock.now()).await?;
    Ok(())
}

/// Publishes the latest state of charge among `readings`, which other drivers see at the point.
pub async fn record_car_reading(
    state: &AppState,
    charger: &Charger,
    point_number: i32,
    readings: &[Reading],
) -> anyhow::Result<()> {
    let car_reading = readings.iter().rev().find_map(|reading| {
        Some(CarReading {
            soc_pct: reading.soc_pct?.to_f64()?,
            power_kw: reading.power_kw.and_then(|power| power.to_f64()),
            read_at: reading.read_at.min(state.clock.now()),
        })
    });
    if let Some(car_reading) = car_reading
        && let Some(point) = charger.find_point(&state.pool, point_number).await?
    {
        stations::record_car_reading(
            &mut *state.pool.acquire().await?,
            point.point_id,
            car_reading,
        )
        .await?;
    }
    Ok(())
}

async fn load_reports(
    executor: impl PgExecutor<'_>,
    identity: &str,
) -> sqlx::Result<Vec<ReportedStatus>> {
    sqlx::query_as!(
        ReportedStatus,
        r#"SELECT point_number, connector_number, status AS "status: PointStatus"
           FROM ocpp_statuses WHERE identity = $1"#,
        identity,
    )
    .fetch_all(executor)
    .await
}

/// A point serves one car, so one occupied connector occupies it, whatever the others report.
fn derive_point_status(reports: &[ReportedStatus], point_number: i32) -> PointStatus {
    let has_status = |number: i32, status: PointStatus| {
        reports
            .iter()
            .any(|report| report.point_number == number && report.status == status)
    };
    if has_status(WHOLE_CHARGER, PointStatus::OutOfService) {
        return PointStatus::OutOfService;
    }
    [
        PointStatus::Occupied,
        PointStatus::Available,
        PointStatus::OutOfService,
    ]
    .into_iter()
    .find(|&status| has_status(point_number, status))
    .unwrap_or(PointStatus::Unknown)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn derive_first_point_status(reports: &[(i32, &str)]) -> PointStatus {
        let reports = reports
            .iter()
            .zip(1..)
            .map(|(&(point_number, name), connector_number)| ReportedStatus {
                point_number,
                connector_number,
                status: map_status(name),
            });
        derive_point_status(&reports.collect_vec(), 1)
    }

    #[test]
    fn one_occupied_connector_occupies_the_point() {
        assert_eq!(
            derive_first_point_status(&[(1, "Available"), (1, "Occupied")]),
            PointStatus::Occupied
        );
    }

    #[test]
    fn one_faulted_connector_leaves_the_point_available() {
        assert_eq!(
            derive_first_point_status(&[(1, "Faulted"), (1, "Available")]),
            PointStatus::Available
        );
    }

    #[test]
    fn fault_of_the_whole_charger_overrides_the_point() {
        assert_eq!(
            derive_first_point_status(&[(0, "Faulted"), (1, "Available")]),
            PointStatus::OutOfService
        );
    }

    #[test]
    fn point_without_a_report_is_unknown() {
        assert_eq!(
            derive_first_point_status(&[(0, "Available"), (2, "Available")]),
            PointStatus::Unknown
        );
    }
}
