//! The full, resumable pull of a partner's Tariffs and Locations.

use chrono::{DateTime, TimeDelta, Utc};
use futures::future::{OptionFuture, join_all};
use itertools::Itertools;
use sqlx::postgres::PgAdvisoryLock;
use url::Url;
use uuid::Uuid;

use super::client::{Page, build_first_page_url};
use super::location_store::{ParsedLocation, begin_for_partner, finish_locations, save_locations};
use super::partners::Partner;
use super::response::OcpiError;
use super::tariffs::{ValidTariff, save_tariffs};
use crate::state::AppState;
use crate::stations;

const PULL_INTERVAL: TimeDelta = TimeDelta::hours(6);
/// The delay before a failed or interrupted pull is resumed.
const RETRY_DELAY: TimeDelta = TimeDelta::minutes(2);

/// Counts for one run, without the pages that an interrupted run had already saved.
#[derive(Default)]
pub struct PullReport {
    pub tariff_count: usize,
    pub location_count: usize,
    pub point_count: usize,
    /// One message for each invalid object.
    pub rejections: Vec<String>,
}

#[derive(Clone, Copy)]
enum Module {
    Tariffs,
    Locations,
}

struct FetchedPage {
    requested_at: DateTime<Utc>,
    page: Page,
}

/// Pulls every partner whose pull is due and is not running on another instance.
pub async fn pull_due_partners(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let rows = sqlx::query!(
        "UPDATE ocpi_partners SET pull_due_at = $2 WHERE pull_due_at <= $1 RETURNING id, name",
        now,
        now + RETRY_DELAY,
    )
    .fetch_all(&state.pool)
    .await?;

    let pulls = rows.iter().map(async |row| {
        if let Err(error) = pull_unless_running(&state, row.id).await {
            tracing::error!(partner = row.name, "pull failed: {error:#}");
        }
    });
    join_all(pulls).await;
    Ok(())
}

async fn pull_unless_running(state: &AppState, partner_id: Uuid) -> anyhow::Result<()> {
    let Some(partner) = Partner::find(&state.pool, partner_id).await? else {
        return Ok(());
    };
    let connection = state.pool.acquire().await?;
    let lock = create_pull_lock(&partner);
    let sqlx::Either::Left(_guard) = lock.try_acquire(connection).await? else {
        return Ok(());
    };
    let report = run_pull(state, &partner).await?;
    tracing::info!(
        partner = partner.name,
        location_count = report.location_count,
        rejection_count = report.rejections.len(),
        "pull finished"
    );
    Ok(())
}

/// Pulls `partner` now, after any pull of it that is already running.
pub async fn pull_partner(state: &AppState, partner: &Partner) -> anyhow::Result<PullReport> {
    let lock = create_pull_lock(partner);
    let _guard = lock.acquire(state.pool.acquire().await?).await?;
    run_pull(state, partner).await
}

fn create_pull_lock(partner: &Partner) -> PgAdvisoryLock {
    PgAdvisoryLock::new(format!("ocpi pull {}", partner.id))
}

async fn run_pull(state: &AppState, partner: &Partner) -> anyhow::Result<PullReport> {
    let now = state.clock.now();
    // An old position is discarded, because the partner's page links may have expired.
    sqlx::query!(
        "INSERT INTO ocpi_pulls (partner_id, started_at, tariffs_url, locations_url)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (partner_id) DO UPDATE SET started_at = $2, tariffs_url = $3, locations_url = $4
         WHERE ocpi_pulls.started_at < $5",
        partner.id,
        now,
        build_first_page_url(partner, "tariffs").map(String::from),
        build_first_page_url(partner, "locations").map(String::from),
        now - PULL_INTERVAL,
    )
    .execute(&state.pool)
    .await?;
    let position = sqlx::query!(
        "SELECT started_at, tariffs_url, locations_url FROM ocpi_pulls WHERE partner_id = $1",
        partner.id,
    )
    .fetch_one(&state.pool)
    .await?;

    let mut report = PullReport::default();
    if let Some(url) = position.tariffs_url {
        pull_module(state, partner, Module::Tariffs, url.parse()?, &mut report).await?;
    }
    sqlx::query!(
        "DELETE FROM ocpi_tariffs WHERE partner_id = $1 AND received_at < $2",
        partner.id,
        position.started_at,
    )
    .execute(&state.pool)
    .await?;
    if let Some(url) = position.locations_url {
        pull_module(state, partner, Module::Locations, url.parse()?, &mut report).await?;
    }
    finish_pull(state, partner, position.started_at).await?;
    Ok(report)
}

/// Fetches each page while the one before it is being saved.
async fn pull_module(
    state: &AppState,
    partner: &Partner,
    module: Module,
    first_url: Url,
    report: &mut PullReport,
) -> anyhow::Result<()> {
    let mut current = Some(fetch_page(state, partner, &first_url).await?);
    while let Some(fetched) = current {
        let next_url = fetched.page.next_url.as_ref();
        let (next, saved) = tokio::join!(
            OptionFuture::from(next_url.map(|url| fetch_page(state, partner, url))),
            save_page(state, partner, module, &fetched, report),
        );
        saved?;
        current = next.transpose()?;
    }
    Ok(())
}

async fn fetch_page(state: &AppState, partner: &Partner, url: &Url) -> anyhow::Result<FetchedPage> {
    Ok(FetchedPage {
        requested_at: state.clock.now(),
        page: state.ocpi_client.fetch_page(partner, url).await?,
    })
}

/// Commits the objects of the page together with the position after it.
async fn save_page(
    state: &AppState,
    partner: &Partner,
    module: Module,
    FetchedPage { requested_at, page }: &FetchedPage,
    report: &mut PullReport,
) -> anyhow::Result<()> {
    let next_url = page.next_url.as_ref().map(Url::as_str);
    let mut transaction = begin_for_partner(&state.pool, partner).await?;
    let position_update = match module {
        Module::Tariffs => sqlx::query!(
            "UPDATE ocpi_pulls SET tariffs_url = $2 WHERE partner_id = $1",
            partner.id,
            next_url,
        ),
        Module::Locations => sqlx::query!(
            "UPDATE ocpi_pulls SET locations_url = $2 WHERE partner_id = $1",
            partner.id,
            next_url,
        ),
    };
    anyhow::ensure!(
        position_update
            .execute(&mut *transaction)
            .await?
            .rows_affected()
            == 1,
        "the pull of partner {:?} must restart: its registration changed, or contact with it was lost",
        partner.name
    );

    match module {
        Module::Tariffs => {
            let tariffs = parse_objects(page, report, |text| ValidTariff::parse(partner, text));
            save_tariffs(&mut transaction, partner, &tariffs, *requested_at).await?;
            report.tariff_count += tariffs.len();
        }
        Module::Locations => {
            let locations =
                parse_objects(page, report, |text| ParsedLocation::parse(partner, text));
            let parsed_count = locations.len();
            let outcome =
                save_locations(&mut transaction, partner, locations, *requested_at).await?;
            report.location_count += parsed_count - outcome.rejections.len();
            report.point_count += outcome.point_count;
            report.rejections.extend(outcome.rejections);
        }
    }
    Ok(transaction.commit().await?)
}

fn parse_objects<'a, T>(
    page: &'a Page,
    report: &mut PullReport,
    parse: impl Fn(&'a str) -> Result<T, OcpiError>,
) -> Vec<T> {
    let results = page.objects.iter().map(|object| parse(object.get()));
    let (objects, errors): (Vec<T>, Vec<OcpiError>) = results.partition_result();
    report
        .rejections
        .extend(errors.iter().map(OcpiError::to_string));
    objects
}

/// Removes the locations that the partner no longer lists, and schedules the next pull.
async fn finish_pull(
    state: &AppState,
    partner: &Partner,
    started_at: DateTime<Utc>,
) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let dropped_ids = sqlx::query_scalar!(
        "DELETE FROM ocpi_locations WHERE partner_id = $1 AND received_at < $2 RETURNING station_id",
        partner.id,
        started_at,
    )
    .fetch_all(&mut *transaction)
    .await?;
    stations::remove_stations(&mut transaction, &dropped_ids).await?;
    transaction.commit().await?;

    let mut station_ids = sqlx::query_scalar!(
        "SELECT station_id FROM ocpi_locations WHERE partner_id = $1",
        partner.id,
    )
    .fetch_all(&state.pool)
    .await?;
    station_ids.extend(dropped_ids);
    finish_locations(state, &station_ids).await?;

    let now = state.clock.now();
    sqlx::query!(
        "WITH finished AS (DELETE FROM ocpi_pulls WHERE partner_id = $1 RETURNING partner_id)
         UPDATE ocpi_partners SET last_pull_finished_at = $2, pull_due_at = $3
         WHERE id IN (SELECT partner_id FROM finished)",
        partner.id,
        now,
        now + PULL_INTERVAL,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
