//! The built binary on a loopback port.

use std::process::{ExitStatus, Stdio};
use std::sync::{Arc, Mutex};

use serde_json::json;
use sqlx::{ConnectOptions, PgPool, Postgres, Transaction};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use crate::harness::{PASSWORD, TestClient, TestResponse, WAIT_TIMEOUT, wait_until};

/// Returns a command that runs the binary without the settings of the test's own environment.
pub fn create_command(working_directory: &TempDir) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_ohmward-server"));
    command
        .current_dir(working_directory)
        .env_clear()
        .kill_on_drop(true);
    command
}

pub struct ServerProcess {
    child: Child,
    log_lines: Arc<Mutex<Vec<String>>>,
    _working_directory: TempDir,
}

impl ServerProcess {
    /// Starts `serve` on the database of `pool`. `environment` adds or replaces settings.
    pub async fn spawn(pool: &PgPool, environment: &[(&str, &str)]) -> Self {
        let database_url = pool.connect_options().to_url_lossy();
        let working_directory = TempDir::new().unwrap();
        let mut child = create_command(&working_directory)
            .arg("serve")
            .env("DATABASE_URL", database_url.as_str())
            .env("DATABASE_POOL_SIZE", "4")
            .env("JWT_SECRET", "test secret of the child process")
            .env("LISTEN_ADDRESS", "127.0.0.1:0")
            .envs(environment.iter().copied())
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();

        let log_lines = Arc::<Mutex<Vec<String>>>::default();
        let collected_lines = log_lines.clone();
        let mut lines = BufReader::new(child.stderr.take().unwrap()).lines();
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                eprintln!("{line}");
                collected_lines.lock().unwrap().push(line);
            }
        });
        Self {
            child,
            log_lines,
            _working_directory: working_directory,
        }
    }

    /// Returns what follows `text` in the first log line that contains it.
    pub async fn wait_for_log(&self, text: &str) -> String {
        let find_remainder = || {
            let lines = self.log_lines.lock().unwrap();
            (lines.iter()).find_map(|line| Some(line.split_once(text)?.1.to_owned()))
        };
        wait_until(&format!("the log contains {text:?}"), async || {
            find_remainder().is_some()
        })
        .await;
        find_remainder().unwrap()
    }

    pub fn get_log(&self) -> String {
        self.log_lines.lock().unwrap().join("\n")
    }

    /// Returns `127.0.0.1:PORT`.
    pub async fn wait_for_address(&self) -> String {
        self.wait_for_log("listening on ").await
    }

    pub async fn wait_for_url(&self) -> String {
        format!("http://{}", self.wait_for_address().await)
    }

    pub async fn create_client(&self) -> TestClient {
        TestClient::new(&self.wait_for_url().await, None)
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        let exit = tokio::time::timeout(WAIT_TIMEOUT, self.child.wait()).await;
        exit.expect("the process did not exit").unwrap()
    }
}

pub async fn sign_up(client: &TestClient) -> TestResponse {
    let request =
        json!({ "email": "driver@example.com", "password": PASSWORD, "displayName": "Driver" });
    client.post("/auth/signup", request).await
}

/// A request whose query waits for a table lock that the test holds.
pub struct BlockedRequest {
    lock: Transaction<'static, Postgres>,
    response: JoinHandle<TestResponse>,
}

impl BlockedRequest {
    pub async fn start(pool: &PgPool, client: TestClient) -> Self {
        let mut lock = pool.begin().await.unwrap();
        sqlx::query("LOCK TABLE subscription_plans")
            .execute(&mut *lock)
            .await
            .unwrap();
        let response = tokio::spawn(async move { client.get("/subscription-plans").await });

        // Timed jobs read the table too, but only with `FROM subscriptions`.
        let query = "SELECT EXISTS (
            SELECT FROM pg_stat_activity WHERE datname = current_database()
                AND wait_event_type = 'Lock' AND query LIKE '%FROM subscription_plans%')";
        wait_until("the request waits for the lock", async || {
            sqlx::query_scalar(query).fetch_one(pool).await.unwrap()
        })
        .await;
        Self { lock, response }
    }

    /// Releases the lock and returns the response.
    pub async fn finish(self) -> TestResponse {
        self.lock.rollback().await.unwrap();
        self.response.await.unwrap()
    }
}
