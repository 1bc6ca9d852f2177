//! Migrated databases, each used by one test at a time.
//!
//! Emptying a database is much faster than creating, migrating and dropping one, so a run creates
//! only as many as it has threads. They are named after the checkout, and remain until its next run
//! replaces them.

use std::sync::Mutex;
use std::sync::atomic::{AtomicUsize, Ordering};

use itertools::Itertools;
use ohmward_server::database;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions, PgSslMode};
use sqlx::{AssertSqlSafe, ConnectOptions, PgPool};
use uuid::Uuid;

use super::wait_until;

const MAX_CONNECTIONS: u32 = 8;

static DATABASE_COUNT: AtomicUsize = AtomicUsize::new(0);
static IDLE_DATABASES: Mutex<Vec<PgConnectOptions>> = Mutex::new(Vec::new());

/// Makes its database available to the next test when it is dropped.
struct Lease(PgConnectOptions);

impl Drop for Lease {
    fn drop(&mut self) {
        IDLE_DATABASES.lock().unwrap().push(self.0.clone());
    }
}

/// Returns an empty, migrated database that belongs to the calling test until it ends.
pub async fn acquire_database() -> PgPool {
    let idle_database = IDLE_DATABASES.lock().unwrap().pop();
    let pool = match idle_database {
        Some(options) => reset_database(options).await,
        None => create_database().await,
    };

    // The task is dropped with the test's runtime, and so are the tasks of the test's servers.
    let lease = Lease((*pool.connect_options()).clone());
    tokio::spawn(async move {
        let _lease = lease;
        std::future::pending::<()>().await
    });
    pool
}

async fn create_database() -> PgPool {
    let url = dotenvy::var("DATABASE_URL").expect("DATABASE_URL is not set");
    let mut options: PgConnectOptions = url.parse().unwrap();
    if matches!(options.get_ssl_mode(), PgSslMode::Prefer) {
        // Each test opens several connections, and TLS handshakes are slow in a debug build.
        options = options.ssl_mode(PgSslMode::Disable);
    }
    let checkout_id = Uuid::new_v5(&Uuid::NAMESPACE_URL, env!("CARGO_MANIFEST_DIR").as_bytes());
    let name = format!(
        "_ohmward_api_test_{}_{}",
        checkout_id.simple(),
        DATABASE_COUNT.fetch_add(1, Ordering::Relaxed)
    );
    let mut connection = options.connect().await.unwrap();
    for statement in [
        format!(r#"DROP DATABASE IF EXISTS "{name}" WITH (FORCE)"#),
        format!(r#"CREATE DATABASE "{name}""#),
        format!(r#"ALTER DATABASE "{name}" SET synchronous_commit = off"#),
    ] {
        let query = sqlx::query(AssertSqlSafe(statement));
        query.execute(&mut connection).await.unwrap();
    }

    let pool = create_pool(options.database(&name));
    database::migrate(&pool).await.unwrap();
    pool
}

async fn reset_database(options: PgConnectOptions) -> PgPool {
    let pool = create_pool(options);
    let mut connection = pool.acquire().await.unwrap();

    // A statement of the previous test may still be running.
    let statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()";
    wait_until("the previous test's connections are closed", async || {
        let result = sqlx::query(statement).execute(&mut *connection).await;
        result.unwrap().rows_affected() == 0
    })
    .await;

    let query = "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
         WHERE schemaname IN ('public', 'graphile_worker') AND tablename NOT LIKE '%migrations'";
    let tables: Vec<String> = sqlx::query_scalar(query)
        .fetch_all(&mut *connection)
        .await
        .unwrap();
    // In one statement, foreign keys are checked after all deletions. `TRUNCATE` would sync new files.
    let deletions = (tables.iter().enumerate())
        .map(|(index, table)| format!("deletion_{index} AS (DELETE FROM {table})"))
        .join(", ");
    sqlx::query(AssertSqlSafe(format!("WITH {deletions} SELECT")))
        .execute(&mut *connection)
        .await
        .unwrap();
    pool
}

fn create_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .connect_lazy_with(options)
}
