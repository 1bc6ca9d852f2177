use chrono::{DateTime, TimeDelta};
use ohmward_server::personal_data::delete_due_accounts;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use super::fixtures::PopulatedAccount;
use crate::harness::{PASSWORD, TestClient, TestServer, TestUser};
use crate::sessions::fixtures::ChargingFixture;

async fn request_deletion(user: &TestUser) {
    user.post("/account/deletion", json!({}))
        .await
        .expect_success();
}

async fn run_deletion_after_days(server: &TestServer, day_count: i64) {
    server.advance_clock(TimeDelta::days(day_count));
    delete_due_accounts(server.state.clone()).await.unwrap();
}

async fn sign_in_again(server: &TestServer, user: &TestUser) -> TestClient {
    let login = server.log_in(&user.email, PASSWORD).await.expect_success();
    TestClient::new(&server.url, login["token"].as_str())
}

/// Returns the tables that have `text` in any column of any row.
async fn list_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let query = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'";
    let tables: Vec<String> = sqlx::query_scalar(query).fetch_all(pool).await.unwrap();
    let mut matches = Vec::new();
    for table in tables {
        let query = format!(
            "SELECT EXISTS (SELECT FROM {table} AS record WHERE strpos(record::text, $1) > 0)"
        );
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(text)
            .fetch_one(pool)
            .await
            .unwrap()
        {
            matches.push(table);
        }
    }
    matches
}

#[tokio::test]
async fn every_user_id_column_is_deleted_or_detached_with_its_user() {
    let server = TestServer::start().await;
    let query =
        "SELECT attrelid::regclass::text FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
         WHERE attname = 'user_id' AND relkind = 'r' AND NOT EXISTS (
             SELECT FROM pg_constraint WHERE conrelid = attrelid AND conkey = ARRAY[attnum]
                AND confrelid = 'users'::regclass AND confdeltype IN ('c', 'n'))";

    let unlinked_tables: Vec<String> = sqlx::query_scalar(query)
        .fetch_all(&server.state.pool)
        .await
        .unwrap();

    assert_eq!(unlinked_tables, [""; 0]);
}

#[tokio::test]
async fn removes_the_identifiers_of_the_driver_from_every_table() {
    let account = PopulatedAccount::create().await;
    let (server, user) = (&account.charging.server, &account.charging.user);

    request_deletion(user).await;
    run_deletion_after_days(server, 14).await;

    for text in [
        &user.id.to_string(),
        &user.id.simple().to_string(),
        &user.email,
        "Domplein",
    ] {
        assert_eq!(
            list_tables_containing(&server.state.pool, text).await,
            [""; 0],
            "{text}"
        );
    }
}

#[tokio::test]
async fn keeps_the_receipts() {
    let account = PopulatedAccount::create().await;
    let server = &account.charging.server;

    request_deletion(&account.charging.user).await;
    run_deletion_after_days(server, 14).await;

    let tables = list_tables_containing(&server.state.pool, &account.private_ids["sessions"]).await;
    assert!(tables.contains(&"receipts".to_owned()));
}

#[tokio::test]
async fn keeps_the_fee_receipts_without_their_user() {
    let account = PopulatedAccount::create().await;
    let server = &account.charging.server;

    request_deletion(&account.charging.user).await;
    run_deletion_after_days(server, 14).await;

    let query = sqlx::query_scalar("SELECT user_id IS NULL FROM fee_receipts");
    let detached_flags: Vec<bool> = query.fetch_all(&server.state.pool).await.unwrap();
    assert_eq!(detached_flags, [true]);
}

#[tokio::test]
async fn deletes_the_customer_at_the_card_processor() {
    let fixture = ChargingFixture::start().await;

    request_deletion(&fixture.user).await;
    run_deletion_after_days(&fixture.server, 14).await;

    assert_eq!(
        fixture.processor.list_deleted_paths().await,
        [format!("/customers/{}", fixture.user.id)]
    );
}

#[tokio::test]
async fn request_revokes_every_token() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    let second_phone = sign_in_again(&server, &user).await;

    request_deletion(&user).await;

    second_phone
        .get("/account")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn request_stops_renewals_and_alerts() {
    let account = PopulatedAccount::create().await;

    request_deletion(&account.charging.user).await;

    let client = sign_in_again(&account.charging.server, &account.charging.user).await;
    assert_eq!(
        client.get("/subscriptions").await.body[0]["isRenewing"],
        false
    );
    assert_eq!(client.get("/alerts/settings").await.body["enabled"], false);
}

#[tokio::test]
async fn login_within_14_days_reports_the_request() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    request_deletion(&user).await;
    run_deletion_after_days(&server, 13).await;

    assert!(
        server.log_in(&user.email, PASSWORD).await.body["user"]["deletionRequestedAt"].is_string()
    );
}

#[tokio::test]
async fn account_states_the_time_of_deletion() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    request_deletion(&user).await;

    let client = sign_in_again(&server, &user).await;
    let account = client.get("/account").await.expect_success();
    let [requested_at, deletes_at] = ["deletionRequestedAt", "deletesAt"]
        .map(|field| DateTime::parse_from_rfc3339(account[field].as_str().unwrap()).unwrap());
    assert_eq!(deletes_at - requested_at, TimeDelta::days(14));
}

#[tokio::test]
async fn cancelled_request_keeps_the_account() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    request_deletion(&user).await;
    let client = sign_in_again(&server, &user).await;

    client.delete("/account/deletion").await.expect_success();
    run_deletion_after_days(&server, 14).await;

    client.get("/account").await.expect_success();
}

#[tokio::test]
async fn waits_for_a_running_session() {
    let fixture = ChargingFixture::start().await;
    fixture.start_charging().await;

    request_deletion(&fixture.user).await;
    run_deletion_after_days(&fixture.server, 14).await;

    fixture
        .server
        .log_in(&fixture.user.email, PASSWORD)
        .await
        .expect_success();
}
