use ohmward_server::billing;
use serde_json::{Value, json};

use crate::card_processor::fixtures::FakeProcessor;
use crate::harness::{TestServer, TestUser};

async fn list_cards(user: &TestUser) -> Vec<Value> {
    serde_json::from_value(user.get("/payment-methods").await.expect_success()).unwrap()
}

async fn list_default_ids(user: &TestUser) -> Vec<String> {
    let cards = list_cards(user)
        .await
        .into_iter()
        .filter(|card| card["isDefault"] == true);
    cards
        .map(|card| card["id"].as_str().unwrap().to_owned())
        .collect()
}

#[tokio::test]
async fn saves_the_brand_and_last_digits() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;

    processor.add_card(&user).await;

    let cards = list_cards(&user).await;
    assert_eq!([&cards[0]["brand"], &cards[0]["last4"]], ["Visa", "4242"]);
}

#[tokio::test]
async fn keeps_the_first_card_as_the_default() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let first_id = processor.add_card(&user).await;

    processor.add_card(&user).await;

    assert_eq!(list_default_ids(&user).await, [first_id]);
}

#[tokio::test]
async fn changes_the_default() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    processor.add_card(&user).await;
    let second_id = processor.add_card(&user).await;

    user.put(&format!("/payment-methods/{second_id}/default"), json!({}))
        .await
        .expect_success();

    assert_eq!(list_default_ids(&user).await, [second_id]);
}

#[tokio::test]
async fn removing_the_default_promotes_another_card() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let first_id = processor.add_card(&user).await;
    let second_id = processor.add_card(&user).await;

    user.delete(&format!("/payment-methods/{first_id}"))
        .await
        .expect_success();

    assert_eq!(list_default_ids(&user).await, [second_id]);
}

#[tokio::test]
async fn removing_a_card_deletes_it_at_the_processor() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let id = processor.add_card(&user).await;
    let token = list_cards(&user).await[0]["providerToken"].clone();

    user.delete(&format!("/payment-methods/{id}"))
        .await
        .expect_success();
    server.run_jobs().await;

    assert_eq!(
        processor.list_deleted_paths().await,
        [format!("/payment_methods/{}", token.as_str().unwrap())]
    );
}

#[tokio::test]
async fn hides_cards_and_setups_from_other_users() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let (owner, other_user) = (server.create_user().await, server.create_user().await);
    let card_path = format!("/payment-methods/{}", processor.add_card(&owner).await);
    let (setup_path, _) = processor.create_setup(&owner).await;

    other_user
        .delete(&card_path)
        .await
        .assert_error(404, "payment_method_not_found");
    other_user
        .put(&format!("{card_path}/default"), json!({}))
        .await
        .assert_error(404, "payment_method_not_found");
    other_user
        .get(&setup_path)
        .await
        .assert_error(404, "card_setup_not_found");
}

#[tokio::test]
async fn reports_a_failed_setup() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    let (setup_path, payment_id) = processor.create_setup(&user).await;

    processor.set_status(&payment_id, "failed");

    assert_eq!(
        user.get(&setup_path).await.expect_success()["status"],
        "failed"
    );
}

#[tokio::test]
async fn redirects_the_browser_to_the_app() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let (setup_path, _) = processor.create_setup(&server.create_user().await).await;

    let response = server
        .guest()
        .get(&format!("{setup_path}/return?status=succeeded"))
        .await;

    assert_eq!(
        response.headers["location"],
        setup_path.replace("/card-setups/", "ohmward://wallet?setupId=")
    );
}

#[tokio::test]
async fn accepts_only_listed_web_origins_as_return_url() {
    let processor = FakeProcessor::start().await;
    let server = TestServer::start_with_settings(|settings| {
        processor.configure(settings);
        settings.cors_origins = vec!["https://preview.example".parse().unwrap()];
    })
    .await;
    let user = server.create_user().await;
    let create_setup =
        async |url: &str| user.post("/card-setups", json!({ "returnUrl": url })).await;

    create_setup("https://preview.example/wallet")
        .await
        .expect_success();
    for url in [
        "https://preview.example.org",
        "https://preview.example@other.example",
        "wallet",
    ] {
        create_setup(url).await.assert_invalid_field("returnUrl");
    }
}

#[tokio::test]
async fn limits_the_setups_per_hour() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    for _ in 0..20 {
        processor.create_setup(&user).await;
    }

    let response = user
        .post("/card-setups", json!({ "returnUrl": "ohmward://wallet" }))
        .await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn answers_503_without_a_processor() {
    let server = TestServer::start().await;
    let user = server.create_user().await;

    let response = user
        .post("/card-setups", json!({ "returnUrl": "ohmward://wallet" }))
        .await;

    response.assert_error(503, "card_processor_not_configured");
}

#[tokio::test]
async fn deletes_the_customer_at_the_processor() {
    let (processor, server) = FakeProcessor::start_with_server().await;
    let user = server.create_user().await;
    processor.add_card(&user).await;

    billing::delete_customer(&server.state, user.id)
        .await
        .unwrap();

    assert_eq!(
        processor.list_deleted_paths().await,
        [format!("/customers/{}", user.id)]
    );
    assert!(list_cards(&user).await.is_empty());
}
