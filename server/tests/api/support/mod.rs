use serde_json::json;

use crate::harness::{SUPPORT_EMAIL, TestInbox, TestServer};

#[tokio::test]
async fn mails_a_suggestion_to_support() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    inbox.take_messages(&server).await;

    user.post("/suggestions", json!({ "text": "Add bicycle chargers" }))
        .await
        .expect_success();

    let [message] = inbox.take_messages(&server).await.try_into().unwrap();
    assert!(message.contains(&format!("To: {SUPPORT_EMAIL}")));
    assert!(message.contains(&format!("Reply-To: {}", user.email)));
    assert!(message.contains("Add bicycle chargers"));
}

#[tokio::test]
async fn suggestion_limit_counts_characters() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let at_limit = user
        .post("/suggestions", json!({ "text": "🔌".repeat(1000) }))
        .await;
    let over_limit = user
        .post("/suggestions", json!({ "text": "a".repeat(1001) }))
        .await;

    at_limit.expect_success();
    over_limit.assert_invalid_field("text");
}

#[tokio::test]
async fn limits_suggestions_per_hour() {
    let server = TestServer::start().await;
    let user = server.create_user().await;
    for _ in 0..10 {
        user.post("/suggestions", json!({ "text": "Idea" }))
            .await
            .expect_success();
    }

    user.post("/suggestions", json!({ "text": "Idea" }))
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn app_config_has_the_configured_support_line() {
    let server = TestServer::start_with_settings(|settings| {
        settings.support.support_phone = Some("+442079460000".to_owned())
    })
    .await;

    assert_eq!(
        server.guest().get("/app-config").await.body["supportPhone"],
        "+442079460000"
    );
}
