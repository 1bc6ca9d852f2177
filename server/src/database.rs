//! The connection pool and schema migrations.

use std::time::Duration;

use anyhow::{Context, ensure};
use secrecy::ExposeSecret;
use sqlx::PgPool;
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;

use crate::jobs::JobQueue;
use crate::settings::Settings;

static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(8);

pub async fn connect(settings: &Settings) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(settings.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(settings.database_url.expose_secret())
        .await
        .context("cannot connect to the database at DATABASE_URL")
}

/// Applies the application's migrations and those of the job queue.
pub async fn migrate(pool: &PgPool) -> anyhow::Result<()> {
    MIGRATOR.run(pool).await?;
    JobQueue::new(pool).migrate().await
}

/// Fails when a migration of this build has not been applied.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    const ADVICE: &str = "the database schema is not current: run `ohmward-server migrate`";

    // Unchecked query: SQLx creates this table itself, outside the migrations.
    let applied_versions: Vec<i64> = sqlx::query_scalar("SELECT version FROM _sqlx_migrations")
        .fetch_all(pool)
        .await
        .context(ADVICE)?;
    ensure!(
        MIGRATOR
            .iter()
            .all(|migration| applied_versions.contains(&migration.version)),
        ADVICE
    );
    Ok(())
}
