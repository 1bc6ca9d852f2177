use serde_json::json;
use uuid::Uuid;

use super::fixtures::{create_model_record, import_models};
use crate::harness::TestServer;

async fn search_names(server: &TestServer, query: &str) -> Vec<String> {
    let models = server
        .guest()
        .get(&format!("/vehicle-models?query={query}"))
        .await
        .expect_success();
    let names = models
        .as_array()
        .unwrap()
        .iter()
        .map(|model| model["name"].as_str().unwrap().to_owned());
    names.collect()
}

#[tokio::test]
async fn returns_the_figures_of_an_imported_model() {
    let server = TestServer::start().await;
    import_models(&server, &[create_model_record("Kia", "EV6")]).await;

    let models = server
        .guest()
        .get("/vehicle-models?query=kia")
        .await
        .expect_success();

    let expected = json!({
        "id": models[0]["id"], "name": "Kia EV6", "releaseYear": 2023, "batteryKwh": 60.0,
        "consumptionKwhPer100km": 18.0, "connectorTypes": ["Type2", "CCS"], "maxDcPowerKw": 40.0,
    });
    assert_eq!(models, json!([expected]));
}

#[tokio::test]
async fn search_ignores_case_accents_punctuation_and_word_order() {
    let server = TestServer::start().await;
    import_models(
        &server,
        &[
            create_model_record("Citroën", "ë-C4"),
            create_model_record("Kia", "EV6"),
        ],
    )
    .await;

    assert_eq!(search_names(&server, "EC4 citroen").await, ["Citroën ë-C4"]);
}

#[tokio::test]
async fn search_finds_volkswagen_by_its_abbreviation() {
    let server = TestServer::start().await;
    import_models(&server, &[create_model_record("Volkswagen", "ID.3")]).await;

    assert_eq!(search_names(&server, "VW id3").await, ["Volkswagen ID.3"]);
}

#[tokio::test]
async fn a_second_import_updates_the_model() {
    let server = TestServer::start().await;
    let mut record = create_model_record("Kia", "EV6");
    import_models(&server, std::slice::from_ref(&record)).await;

    record["variant"] = json!("GT");
    import_models(&server, &[record]).await;

    assert_eq!(search_names(&server, "kia").await, ["Kia EV6 GT"]);
}

#[tokio::test]
async fn import_keeps_only_valid_cars() {
    let server = TestServer::start().await;
    let mut motorbike = create_model_record("Zero", "SR");
    motorbike["vehicle_type"] = json!("motorbike");
    let mut implausible = create_model_record("DS", "3");
    implausible["energy_consumption"]["average_consumption"] = json!(81.1);

    import_models(
        &server,
        &[
            motorbike,
            implausible,
            json!({}),
            create_model_record("Kia", "EV6"),
        ],
    )
    .await;

    assert_eq!(search_names(&server, "").await, ["Kia EV6"]);
}

#[tokio::test]
async fn a_model_gets_a_valid_uuid_when_its_source_id_has_no_version() {
    let server = TestServer::start().await;
    let mut record = create_model_record("Kia", "EV6");
    record["id"] = json!("55bc398d-4462-e98e-6ffa-7e23aedd250a");
    import_models(&server, &[record]).await;

    let models = server.guest().get("/vehicle-models").await.expect_success();

    let id: Uuid = models[0]["id"].as_str().unwrap().parse().unwrap();
    assert_eq!(id.get_version_num(), 5);
}
