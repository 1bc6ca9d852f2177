use std::fs;
use std::process::{Output, Stdio};

use chrono::{Datelike, NaiveTime, Utc};
use rust_decimal::dec;
use sqlx::ConnectOptions;
use tempfile::TempDir;

use super::fixtures::create_command;
use crate::sessions::fixtures::ChargingFixture;
use crate::subscriptions::fixtures::{create_plan, subscribe};

async fn run_with_env_file(content: &str, arguments: &[&str]) -> Output {
    let directory = TempDir::new().unwrap();
    fs::write(directory.path().join(".env"), content).unwrap();
    let output = create_command(&directory).args(arguments).output().await;
    output.unwrap()
}

#[tokio::test]
async fn refuses_a_malformed_env_file() {
    let output = run_with_env_file("SELLER_NAME=Example B.V.", &["migrate"]).await;

    let error = String::from_utf8(output.stderr).unwrap();
    assert!(error.starts_with("error: cannot read .env"), "{error}");
}

#[tokio::test]
async fn does_not_print_the_content_of_a_malformed_env_file() {
    let output = run_with_env_file("SELLER_NAME=O'Brien\nJWT_SECRET=hidden\n", &["migrate"]).await;

    let error = String::from_utf8(output.stderr).unwrap();
    assert!(
        error.contains(".env") && !error.contains("hidden"),
        "{error}"
    );
}

#[tokio::test]
async fn names_the_variable_of_a_missing_setting() {
    let output = run_with_env_file("", &["migrate"]).await;

    let error = String::from_utf8(output.stderr).unwrap();
    assert!(error.ends_with(":\n  DATABASE_URL\n"), "{error}");
}

#[tokio::test]
async fn prints_no_error_when_its_output_pipe_is_closed() {
    let directory = TempDir::new().unwrap();
    let mut command = create_command(&directory);
    command.stdout(Stdio::piped()).stderr(Stdio::piped());
    let mut child = command.arg("openapi").spawn().unwrap();

    drop(child.stdout.take());

    let output = child.wait_with_output().await.unwrap();
    assert_eq!(String::from_utf8(output.stderr).unwrap(), "");
}

#[tokio::test]
async fn lists_the_receipts_of_sessions_and_fees() {
    let fixture = ChargingFixture::start().await;
    let date = Utc::now().date_naive().succ_opt().unwrap();
    fixture
        .server
        .set_clock(date.and_time(NaiveTime::MIN).and_utc());
    let plan = create_plan(&fixture.server, "Test network").await;
    fixture.complete_session(dec!(20)).await;
    subscribe(&fixture.user, &plan).await.expect_success();
    let database_url = fixture.server.state.pool.connect_options().to_url_lossy();

    let output = run_with_env_file(
        &format!("DATABASE_URL='{database_url}'"),
        &[
            "receipts",
            "list",
            "--month",
            &date.format("%Y-%m").to_string(),
        ],
    )
    .await;

    let year = date.year();
    let table = String::from_utf8(output.stdout).unwrap();
    assert_eq!(
        table.lines().skip(1).collect::<Vec<_>>(),
        [
            format!("{year}-000001\t{date}\tsession\t\tDE\t10.00\t19.00\t1.60"),
            format!("{year}-000002\t{date}\tfee\t\tNL\t4.99\t21.00\t0.87"),
        ]
    );
}
