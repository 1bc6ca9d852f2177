//! A real server on a loopback port, with an empty database and a movable clock.

mod client;
mod database;
mod smtp;
mod socket;

use std::num::NonZeroU32;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use clap::{CommandFactory, FromArgMatches, Parser};
use ohmward_server::accounts::TokenKeys;
use ohmward_server::cli::{self, OperatorCommand};
use ohmward_server::clock::Clock;
use ohmward_server::settings::Settings;
use ohmward_server::state::AppState;
use ohmward_server::{jobs, serve};
use serde_json::json;
use sqlx::{PgPool, PgTransaction};
use tempfile::TempDir;
use tokio::net::TcpListener;
use uuid::Uuid;

pub use self::client::{TestClient, TestResponse};
pub use self::database::acquire_database;
pub use self::smtp::{SUPPORT_EMAIL, TestInbox};
pub use self::socket::TestSocket;

pub const PASSWORD: &str = "correct horse battery";
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestServer {
    pub state: AppState,
    /// `http://127.0.0.1:PORT`, without a trailing slash.
    pub url: String,
    clock_offset: Arc<Mutex<TimeDelta>>,
    _storage_directory: TempDir,
}

/// A signed-in user. Dereferences to a client that sends the user's token.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    client: TestClient,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with_settings(|_| {}).await
    }

    pub async fn start_with_settings(configure: impl FnOnce(&mut Settings)) -> Self {
        Self::start_on_database(acquire_database().await, configure).await
    }

    /// Starts a further instance on this one's database.
    pub async fn start_other_instance(&self, configure: impl FnOnce(&mut Settings)) -> Self {
        let options = (*self.state.pool.connect_options()).clone();
        let pool = self.state.pool.options().clone().connect_lazy_with(options);
        Self::start_on_database(pool, configure).await
    }

    async fn start_on_database(pool: PgPool, configure: impl FnOnce(&mut Settings)) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let storage_directory = TempDir::new().unwrap();
        let mut settings = create_default_settings();
        settings.listen_address = listener.local_addr().unwrap();
        settings.storage_directory = storage_directory.path().to_owned();
        settings.auth_requests_per_minute = NonZeroU32::MAX;
        configure(&mut settings);

        let clock_offset = Arc::new(Mutex::new(TimeDelta::zero()));
        let offset = clock_offset.clone();
        let clock = Clock::new(move || Utc::now() + *offset.lock().unwrap());
        let token_keys =
            TokenKeys::from_secret(&"test secret shared by all instances".into()).unwrap();
        let url = format!("http://{}", settings.listen_address);
        let state = AppState::new(pool, settings, token_keys, clock).unwrap();
        serve::start_services(&state).await.unwrap();
        tokio::spawn(serve::serve_requests(listener, None, state.clone()));

        Self {
            state,
            url,
            clock_offset,
            _storage_directory: storage_directory,
        }
    }

    pub fn guest(&self) -> TestClient {
        TestClient::new(&self.url, None)
    }

    pub async fn create_user(&self) -> TestUser {
        let email = format!("{}@example.com", Uuid::new_v4());
        let request = json!({ "email": email, "password": PASSWORD, "displayName": "Driver" });
        let body = self
            .guest()
            .post("/auth/signup", request)
            .await
            .expect_success();
        let token = body["token"].as_str().unwrap().to_owned();

        TestUser {
            id: body["user"]["id"].as_str().unwrap().parse().unwrap(),
            client: TestClient::new(&self.url, Some(&token)),
            email,
            token,
        }
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.guest()
            .post(
                "/auth/login",
                json!({ "email": email, "password": password }),
            )
            .await
    }

    pub fn advance_clock(&self, duration: TimeDelta) {
        *self.clock_offset.lock().unwrap() += duration;
    }

    pub fn set_clock(&self, time: DateTime<Utc>) {
        *self.clock_offset.lock().unwrap() = time - Utc::now();
    }

    /// Runs the queued jobs that are due by the server's clock, and those that they queue.
    /// A job that fails is tried again by the next call after the clock has passed its back-off.
    pub async fn run_jobs(&self) {
        let worker = jobs::create_worker(&self.state, &self.state.pool)
            .await
            .unwrap();
        let mut max_attempts = i32::from(i16::MAX);
        while self.release_due_jobs(max_attempts).await > 0 {
            worker.run_once().await.unwrap();
            max_attempts = 0;
        }
    }

    /// The queue compares `run_at` with the database's time, which does not follow the test clock.
    async fn release_due_jobs(&self, max_attempts: i32) -> u64 {
        let statement = "UPDATE graphile_worker._private_jobs SET run_at = now()
             WHERE run_at <= greatest($1, now()) AND attempts <= $2 AND attempts < max_attempts AND locked_at IS NULL";
        let query = sqlx::query(statement)
            .bind(self.state.clock.now())
            .bind(max_attempts);
        query
            .execute(&self.state.pool)
            .await
            .unwrap()
            .rows_affected()
    }

    /// Runs `statement` in a transaction, which keeps its locks until the caller ends it.
    pub async fn begin_with_statement(&self, statement: &'static str) -> PgTransaction<'static> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        let query = sqlx::query(statement);
        query.execute(&mut *transaction).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_statements(&self, count: i64) {
        let query = "SELECT count(*) >= $1 FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(&format!("{count} statements wait for a lock"), async || {
            let query = sqlx::query_scalar(query).bind(count);
            query.fetch_one(&self.state.pool).await.unwrap()
        })
        .await;
    }

    /// Makes a change without an event, and then terminates the connections that listen for events.
    pub async fn execute_with_lost_event(&self, change: &'static str) {
        let terminate_listeners = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN%'";
        for statement in [change, terminate_listeners] {
            let query = sqlx::query(statement);
            query.execute(&self.state.pool).await.unwrap();
        }
    }

    /// Runs an operator command, given without the binary's name.
    pub async fn run_command(&self, arguments: &[&str]) -> anyhow::Result<()> {
        #[derive(Parser)]
        #[command(no_binary_name = true)]
        struct Arguments {
            #[command(subcommand)]
            command: OperatorCommand,
        }

        cli::run_operator_command(&self.state, Arguments::try_parse_from(arguments)?.command).await
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

impl std::ops::Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

/// Polls `condition` until it holds, for effects that arrive through LISTEN/NOTIFY.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    if tokio::time::timeout(WAIT_TIMEOUT, poll).await.is_err() {
        panic!("timed out waiting until {description}");
    }
}

/// Returns the default settings, whatever the environment holds.
fn create_default_settings() -> Settings {
    let command = Settings::command().mut_args(|argument| argument.env(None));
    Settings::from_arg_matches(&command.get_matches_from(["--database-url", "unused"])).unwrap()
}
