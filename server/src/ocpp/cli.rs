//! Operator commands for own-platform stations.

use std::path::{Path, PathBuf};

use anyhow::{Context, bail, ensure};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::dispatch::close_outdated_connections;
use super::handshake::hash_password;
use super::station_file::{ChargerRecord, StationRecord, parse_station_file};
use super::statuses::publish_statuses;
use crate::roads;
use crate::state::AppState;
use crate::stations::{self, Source};

#[derive(Debug, clap::Subcommand)]
pub enum Command {
    /// Manage the stations that connect over OCPP
    #[command(subcommand)]
    OwnStations(OwnStationCommand),
}

#[derive(Debug, clap::Subcommand)]
pub enum OwnStationCommand {
    /// Add or update the stations in a JSON file, with their chargers and passwords
    Import { file: PathBuf },
    /// Remove a station and disconnect its chargers
    Remove {
        /// The station's id in the imported file
        id: String,
    },
    /// List the chargers and whether they are online
    List,
}

pub async fn run_command(
    state: &AppState,
    Command::OwnStations(command): Command,
) -> anyhow::Result<()> {
    match command {
        OwnStationCommand::Import { file } => import_stations(state, &file).await,
        OwnStationCommand::Remove { id } => remove_station(state, &id).await,
        OwnStationCommand::List => print_chargers(state).await,
    }
}

fn derive_station_id(reference: &str) -> Uuid {
    stations::derive_station_id(Source::own_platform().id, "", reference)
}

async fn import_stations(state: &AppState, path: &Path) -> anyhow::Result<()> {
    let content = tokio::fs::read(path)
        .await
        .with_context(|| format!("cannot read {}", path.display()))?;
    let records = parse_station_file(&content)?;
    let source_stations = records
        .iter()
        .map(StationRecord::to_source_station)
        .collect_vec();
    let station_ids = records
        .iter()
        .map(|record| derive_station_id(&record.id))
        .collect_vec();

    let mut transaction = state.pool.begin().await?;
    lock_chargers(&mut transaction, &station_ids).await?;
    stations::upsert_stations(
        &mut transaction,
        &Source::own_platform(),
        &source_stations,
        state.clock.now(),
    )
    .await?;
    for (record, &station_id) in records.iter().zip(&station_ids) {
        delete_other_chargers(&mut transaction, station_id, &record.chargers).await?;
    }
    for (record, &station_id) in records.iter().zip(&station_ids) {
        for charger in &record.chargers {
            save_charger(&mut transaction, station_id, charger).await?;
            save_points(&mut transaction, station_id, charger).await?;
            publish_statuses(state, &mut transaction, &charger.identity).await?;
        }
    }
    transaction.commit().await?;
    update_merges_and_surroundings(state, &station_ids).await?;
    println!("Imported {} stations", records.len());
    Ok(())
}

/// A charger's messages lock the charger and then its points, so an import keeps the same order.
async fn lock_chargers(connection: &mut PgConnection, station_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT identity FROM ocpp_chargers WHERE station_id = ANY($1) ORDER BY identity
         FOR NO KEY UPDATE",
        station_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

async fn update_merges_and_surroundings(
    state: &AppState,
    station_ids: &[Uuid],
) -> anyhow::Result<()> {
    let road_graph = roads::load_graph(&state.settings.storage_directory)?;
    stations::update_merges_and_surroundings(&state.pool, road_graph.as_ref(), station_ids).await
}

async fn save_charger(
    connection: &mut PgConnection,
    station_id: Uuid,
    charger: &ChargerRecord,
) -> anyhow::Result<()> {
    let identity = &charger.identity;
    let password_hash = hash_password(charger.password.as_bytes());
    let stored = sqlx::query!(
        "SELECT station_id, password_hash FROM ocpp_chargers WHERE identity = $1",
        identity
    )
    .fetch_optional(&mut *connection)
    .await?;
    match stored {
        Some(stored) if stored.station_id != station_id => {
            bail!("charger {identity} belongs to a station that is not in the file")
        }
        Some(stored) if stored.password_hash != password_hash => {
            close_outdated_connections(&mut *connection, identity).await?;
        }
        _ => {}
    }
    sqlx::query!(
        "INSERT INTO ocpp_chargers (identity, station_id, password_hash, has_dc_connector)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (identity) DO UPDATE SET password_hash = $3, has_dc_connector = $4",
        identity,
        station_id,
        password_hash,
        charger.has_dc_connector(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn save_points(
    connection: &mut PgConnection,
    station_id: Uuid,
    charger: &ChargerRecord,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM ocpp_points WHERE identity = $1",
        charger.identity
    )
    .execute(&mut *connection)
    .await?;
    for point in &charger.points {
        let point_id =
            stations::derive_point_id(station_id, &charger.format_point_reference(point));
        sqlx::query!(
            "INSERT INTO ocpp_points (identity, number, point_id, token_connector_id) VALUES ($1, $2, $3, $4)",
            charger.identity,
            point.number,
            point_id,
            stations::derive_connector_id(point_id, &point.get_token_connector_reference()),
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Deletes and disconnects the station's chargers that are not in `chargers`. Returns their count.
async fn delete_other_chargers(
    connection: &mut PgConnection,
    station_id: Uuid,
    chargers: &[ChargerRecord],
) -> sqlx::Result<usize> {
    let deleted_identities = sqlx::query_scalar!(
        "DELETE FROM ocpp_chargers WHERE station_id = $1 AND identity <> ALL($2) RETURNING identity",
        station_id,
        &chargers.iter().map(|charger| charger.identity.clone()).collect_vec(),
    )
    .fetch_all(&mut *connection)
    .await?;
    for identity in &deleted_identities {
        close_outdated_connections(&mut *connection, identity).await?;
    }
    Ok(deleted_identities.len())
}

async fn remove_station(state: &AppState, reference: &str) -> anyhow::Result<()> {
    let station_id = derive_station_id(reference);
    let mut transaction = state.pool.begin().await?;
    let charger_count = delete_other_chargers(&mut transaction, station_id, &[]).await?;
    ensure!(charger_count > 0, "no own station has the id {reference:?}");
    stations::remove_stations(&mut transaction, &[station_id]).await?;
    transaction.commit().await?;
    update_merges_and_surroundings(state, &[station_id]).await?;
    println!("Removed {reference}");
    Ok(())
}

async fn print_chargers(state: &AppState) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        "SELECT identity, stations.name, connection_id, last_seen_at
         FROM ocpp_chargers JOIN stations ON stations.id = station_id ORDER BY identity",
    )
    .fetch_all(&state.pool)
    .await?;

    anstream::println!("identity\tstation\tstate\tlast seen");
    for row in rows {
        let connection_state = if row.connection_id.is_some() {
            "online"
        } else {
            "offline"
        };
        let last_seen = row
            .last_seen_at
            .map_or_else(|| "never".to_owned(), |time| time.to_string());
        anstream::println!(
            "{}\t{}\t{connection_state}\t{last_seen}",
            row.identity,
            row.name
        );
    }
    Ok(())
}
