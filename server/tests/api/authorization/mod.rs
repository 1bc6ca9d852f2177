//! Calls every operation of the OpenAPI document on one driver's data as someone else.

mod operations;

use self::operations::{Operation, list_operations};
use crate::harness::TestResponse;
use crate::personal_data::fixtures::PopulatedAccount;

/// Sends each operation as a new user, because some of them revoke the caller's token.
async fn send_all_as_other_users(account: &PopulatedAccount) -> Vec<(Operation, TestResponse)> {
    let mut results = Vec::new();
    for operation in list_operations(account) {
        let response = operation
            .send_request(&*account.charging.server.create_user().await)
            .await;
        results.push((operation, response));
    }
    results
}

#[track_caller]
fn assert_no_leak(account: &PopulatedAccount, operation: &Operation, response: &TestResponse) {
    let body = String::from_utf8_lossy(&response.bytes);
    // An error message may repeat an id from the request.
    let leaked_value = account
        .list_private_values()
        .into_iter()
        .find(|value| response.status.is_success() && body.contains(value));
    assert_eq!(leaked_value, None, "{}", operation.name);
    assert_ne!(response.status, 500, "{}", operation.name);
}

#[tokio::test]
async fn guest_is_refused_or_sees_nothing_private() {
    let account = PopulatedAccount::create().await;

    for operation in list_operations(&account) {
        let response = operation
            .send_request(&account.charging.server.guest())
            .await;

        assert_eq!(
            response.body["code"] == "unauthenticated",
            operation.requires_token,
            "{}",
            operation.name
        );
        assert_no_leak(&account, &operation, &response);
    }
}

#[tokio::test]
async fn other_user_sees_nothing_private() {
    let account = PopulatedAccount::create().await;

    for (operation, response) in send_all_as_other_users(&account).await {
        assert!(
            !operation.has_private_path || response.status == 404,
            "{}: {}",
            operation.name,
            response.body
        );
        assert_no_leak(&account, &operation, &response);
    }
}

#[tokio::test]
async fn other_user_changes_nothing() {
    let account = PopulatedAccount::create().await;
    let expected = account.export_data().await;

    send_all_as_other_users(&account).await;

    assert_eq!(account.export_data().await, expected);
}
