use std::collections::BTreeSet;

use ohmward_server::personal_data::EXPORTED_TABLES;
use rust_decimal::dec;

use super::fixtures::PopulatedAccount;
use crate::harness::TestServer;
use crate::sessions::fixtures::ChargingFixture;

/// `sessions` is exported with its receipts; the others hold only credentials and protocol state.
const TABLES_NOT_EXPORTED_AS_ROWS: [&str; 5] = [
    "auth_sessions",
    "card_setups",
    "email_codes",
    "ocpi_authorizations",
    "sessions",
];

#[tokio::test]
async fn covers_every_table_that_refers_to_a_user() {
    let server = TestServer::start().await;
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

#[tokio::test]
async fn holds_the_profile_and_the_records() {
    let account = PopulatedAccount::create().await;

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

#[tokio::test]
async fn gives_each_session_its_own_receipt() {
    let fixture = ChargingFixture::start().await;
    fixture.complete_session(dec!(10)).await;
    fixture.complete_session(dec!(20)).await;
    fixture.start_charging().await;

    let document = fixture.user.get("/account/export").await.expect_success();

    let totals = [0, 1, 2].map(|index| document["sessions"][index]["receipt"]["totalEur"].as_f64());
    assert_eq!(totals, [None, Some(10.0), Some(5.0)]);
}

#[tokio::test]
async fn holds_no_credentials() {
    let account = PopulatedAccount::create().await;

    let document = account.export_data().await.to_string();

    for credential in ["argon2", "providerToken"] {
        assert!(
            !document.contains(credential),
            "the export holds {credential}"
        );
    }
}
