//! Station file importers. One thread reads the file while one transaction writes it.

mod bnetza;
mod hours;
mod irve;
mod ocm;
pub mod ocpi;
mod report;
mod sink;
mod table;
mod values;
mod writer;

use std::fs::File;
use std::io::Read;
use std::path::{Path, PathBuf};

use anyhow::{Context, bail, ensure};
use chrono::{DateTime, Utc};
use encoding_rs::{Encoding, WINDOWS_1252};
use encoding_rs_io::DecodeReaderBytesBuilder;
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};
use itertools::Itertools;
use sqlx::PgConnection;
use tokio::sync::mpsc;

pub use self::report::{ImportReport, RowNote};
use self::sink::{ReadOutcome, StationSink};
use self::writer::{WriteOutcome, write_batches};
use crate::database::{AdvisoryLock, acquire_lock};
use crate::notifications;
use crate::places::IndexOutdated;
use crate::roads::load_graph;
use crate::state::AppState;
use crate::stations::{
    BoundingBox, Source, SourceKind, find_extent, merge_stations, publish_station_changes,
    retain_stations,
};

/// A file cut at the end of a row looks complete, except that much of its source disappears.
const MAX_UNCONFIRMED_REMOVAL_COUNT: usize = 100;
const MAX_UNCONFIRMED_REMOVAL_PCT: usize = 20;

/// Keeps batches and joins in memory, and lets `ANALYZE` read a small sample.
const BEGIN_IMPORT: &str =
    "BEGIN; SET LOCAL work_mem = '64MB'; SET LOCAL default_statistics_target = 10";

#[derive(Clone, Debug, clap::Args)]
pub struct ImportStationsArguments {
    #[arg(long)]
    pub format: StationFormat,
    /// The name of the data set. The file replaces everything imported under this name
    #[arg(long, value_name = "NAME")]
    pub source: String,
    /// The OCPI tariffs to which the locations refer
    #[arg(long, value_name = "FILE")]
    pub tariffs: Option<PathBuf>,
    /// Accept a file that drops more than 100 stations and more than 20% of the source
    #[arg(long)]
    pub allow_mass_removal: bool,
    pub file: PathBuf,
}

#[derive(Clone, Copy, Debug, PartialEq, clap::ValueEnum)]
pub enum StationFormat {
    /// OCPI 2.2.1 locations, as a JSON array or a response envelope
    Ocpi,
    /// The German register (Ladesäulenregister)
    Bnetza,
    /// The French consolidated IRVE file
    Irve,
    /// Open Charge Map, flattened to CSV
    OcmCsv,
}

impl StationFormat {
    fn get_source_kind(self) -> SourceKind {
        match self {
            Self::Ocpi => SourceKind::Feed,
            Self::Bnetza | Self::Irve => SourceKind::Register,
            Self::OcmCsv => SourceKind::Directory,
        }
    }
}

pub async fn import_stations(
    state: &AppState,
    arguments: ImportStationsArguments,
) -> anyhow::Result<()> {
    anstream::println!("{}", import_station_file(state, arguments).await?);
    Ok(())
}

/// Replaces the source's stations with those of the file, or changes nothing.
pub async fn import_station_file(
    state: &AppState,
    arguments: ImportStationsArguments,
) -> anyhow::Result<ImportReport> {
    ensure!(!arguments.source.trim().is_empty(), "--source is empty");
    ensure!(
        arguments.tariffs.is_none() || arguments.format == StationFormat::Ocpi,
        "--tariffs requires --format ocpi"
    );
    let now = state.clock.now();
    let source = Source::for_file(arguments.source.trim(), arguments.format.get_source_kind());
    let mut transaction = state.pool.begin_with(BEGIN_IMPORT).await?;
    acquire_lock(&mut transaction, AdvisoryLock::Import).await?;
    check_source_kind(&mut transaction, &source).await?;
    let graph = load_graph(&state.settings.storage_directory)?;

    let (sender, batches) = mpsc::channel(2);
    let sink = StationSink::new(source.id, sender);
    let reader_arguments = arguments.clone();
    let reader = tokio::task::spawn_blocking(move || read_files(&reader_arguments, sink, now));
    let WriteOutcome {
        stations: written,
        ids_with_new_surroundings,
    } = write_batches(
        &state.pool,
        &mut transaction,
        graph.as_ref(),
        &source,
        batches,
        now,
    )
    .await?;
    let (read, tariff_rejections) = reader.await??;

    let retained_ids = read
        .stations
        .keys()
        .chain(&read.retained_ids)
        .copied()
        .collect_vec();
    let dropped_ids = retain_stations(&mut transaction, source.id, &retained_ids).await?;
    let (file_extent, lacks_final_line_break) = (read.extent, read.lacks_final_line_break);
    let mut report = ImportReport::new(read, &written, dropped_ids.len(), tariff_rejections);
    if !arguments.allow_mass_removal {
        let previous_count = report.updated_count + report.unchanged_count + report.removed_count;
        check_removal_count(dropped_ids.len(), previous_count, lacks_final_line_break)
            .with_context(|| format!("cannot import {}", arguments.file.display()))?;
    }

    let mut changed_ids = [written.updated_ids, written.removed_ids, dropped_ids].concat();
    update_statistics(
        &mut transaction,
        changed_ids.len() + written.added_ids.len(),
    )
    .await?;
    let changed_extent = find_extent(&mut transaction, &changed_ids).await?;
    let area = file_extent
        .into_iter()
        .chain(changed_extent)
        .reduce(BoundingBox::union);
    let merge = merge_stations(&mut transaction, graph.as_ref(), area).await?;
    report.merged_count = merge.merged_counts.get(&source.id).copied().unwrap_or(0);

    changed_ids.extend(written.added_ids);
    changed_ids.extend(ids_with_new_surroundings);
    changed_ids.extend(merge.changed_ids);
    publish_station_changes(&mut transaction, &changed_ids).await?;
    notifications::publish(&mut *transaction, &IndexOutdated::Stations).await?;
    transaction.commit().await?;
    Ok(report)
}

async fn check_source_kind(connection: &mut PgConnection, source: &Source) -> anyhow::Result<()> {
    let stored_kind = sqlx::query_scalar!(
        r#"SELECT kind AS "kind: SourceKind" FROM station_sources WHERE id = $1"#,
        source.id,
    )
    .fetch_optional(connection)
    .await?;
    ensure!(
        stored_kind.is_none_or(|kind| kind == source.kind),
        "source {:?} was imported with another --format",
        source.name,
    );
    Ok(())
}

/// Returns the outcome for the station file, and the rejections of the tariff file.
fn read_files(
    arguments: &ImportStationsArguments,
    mut sink: StationSink,
    now: DateTime<Utc>,
) -> anyhow::Result<(ReadOutcome, Vec<RowNote>)> {
    let (tariffs, tariff_rejections) = match &arguments.tariffs {
        Some(path) => read_file(path, None, |input| ocpi::read_tariffs(input))?,
        None => Default::default(),
    };
    let encoding = (arguments.format == StationFormat::Bnetza).then_some(WINDOWS_1252);
    let outcome = read_file(&arguments.file, encoding, |input| {
        match arguments.format {
            StationFormat::Ocpi => ocpi::read_locations(input, &tariffs, now, &mut sink),
            StationFormat::Bnetza => bnetza::read_stations(input, &mut sink),
            StationFormat::Irve => irve::read_stations(input, &mut sink),
            StationFormat::OcmCsv => ocm::read_stations(input, &mut sink),
        }?;
        let outcome = sink.finish();
        match (outcome.stations.is_empty(), outcome.rejections.first()) {
            (true, Some(note)) => bail!(
                "it has no valid station; row {}: {}",
                note.row_number,
                note.reason
            ),
            (true, None) => bail!("it has no stations"),
            (false, _) => Ok(outcome),
        }
    })?;
    Ok((outcome, tariff_rejections))
}

/// Calls `read` with the file as UTF-8. A byte order mark overrides `encoding`, where `None` is UTF-8.
fn read_file<T>(
    path: &Path,
    encoding: Option<&'static Encoding>,
    read: impl FnOnce(&mut dyn Read) -> anyhow::Result<T>,
) -> anyhow::Result<T> {
    let file = File::open(path).with_context(|| format!("cannot open {}", path.display()))?;
    let progress = ProgressBar::new(file.metadata()?.len())
        .with_style(ProgressStyle::with_template(
            "{msg} {wide_bar} {bytes}/{total_bytes}",
        )?)
        .with_message(path.display().to_string())
        .with_finish(ProgressFinish::AndClear);
    let mut decoder = DecodeReaderBytesBuilder::new()
        .encoding(encoding)
        .bom_override(true)
        .strip_bom(true)
        .build(progress.wrap_read(file));
    read(&mut decoder).with_context(|| format!("cannot import {}", path.display()))
}

fn check_removal_count(
    removed_count: usize,
    previous_count: usize,
    lacks_final_line_break: bool,
) -> anyhow::Result<()> {
    ensure!(
        removed_count == 0 || !lacks_final_line_break,
        "it ends without a line break and would remove {removed_count} stations, so it may be truncated; \
         pass --allow-mass-removal if that is intended",
    );
    ensure!(
        removed_count <= MAX_UNCONFIRMED_REMOVAL_COUNT
            || removed_count * 100 <= previous_count * MAX_UNCONFIRMED_REMOVAL_PCT,
        "it would remove {removed_count} of the source's {previous_count} stations, so it may be truncated or \
         belong to another --source; pass --allow-mass-removal if that is intended",
    );
    Ok(())
}

/// Without current statistics, the queries that follow a large import are planned for the old table sizes.
async fn update_statistics(
    connection: &mut PgConnection,
    changed_count: usize,
) -> sqlx::Result<()> {
    const MIN_CHANGED_COUNT: usize = 5_000;
    if changed_count >= MIN_CHANGED_COUNT {
        sqlx::query!(
            "ANALYZE (SKIP_LOCKED) station_sources, stations (id, primary_id, source_id, is_listed, lat, lon),
                 charge_points (id, station_id, is_listed, is_duplicate), connectors (id, charge_point_id)"
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}
