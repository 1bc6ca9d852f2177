use std::collections::BTreeSet;

use ohmward_server::personal_data::EXPORTED_TABLES;
use sqlx::PgPool;

use super::fixtures::PopulatedAccount;
use crate::harness::TestServer;

/// `sessions` is exported with its receipts; the others hold only credentials and protocol state.
const TABLES_NOT_EXPORTED_AS_ROWS: [&str; 5] = [
    "auth_sessions",
    "card_setups",
    "email_codes",
    "ocpi_authorizations",
    "sessions",
];

#[sqlx::test(migrations = false)]
async fn covers_every_table_that_refers_to_a_user(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let query =
        "SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass";

    let tables: Vec<String> = sqlx::query_scalar(query)
        .fetch_all(&server.state.pool)
        .await
        .unwrap();

    let expected: BTreeSet<&str> = EXPORTED_TABLES
        .iter()
        .copied()
        .chain(TABLES_NOT_EXPORTED_AS_ROWS)
        .collect();
    assert_eq!(
        tables.iter().map(String::as_str).collect::<BTreeSet<_>>(),
        expected
    );
}

#[sqlx::test(migrations = false)]
async fn holds_the_profile_and_the_records(pool: PgPool) {
    let account = PopulatedAccount::create(pool).await;

    let document = account.export_data().await;

    assert_eq!(document["profile"]["email"], account.charging.user.email);
    assert_eq!(
        document["vehicles"][0]["id"],
        account.private_ids["vehicles"]
    );
    assert!(
        document["sessions"]
            .to_string()
            .contains(&account.private_ids["sessions"])
    );
}

#[sqlx::test(migrations = false)]
async fn holds_no_credentials(pool: PgPool) {
    let account = PopulatedAccount::create(pool).await;

    let document = account.export_data().await.to_string();

    for credential in ["argon2", "providerToken"] {
        assert!(
            !document.contains(credential),
            "the export holds {credential}"
        );
    }
}
