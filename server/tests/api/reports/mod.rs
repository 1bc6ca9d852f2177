mod photos;

use chrono::TimeDelta;
use ohmward_server::reports::export_reports;
use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{TestResponse, TestServer, TestUser};
use crate::stations::fixtures::StationFixture;

struct Scenario {
    server: TestServer,
    user: TestUser,
    station_id: Uuid,
}

impl Scenario {
    async fn start() -> Self {
        let server = TestServer::start().await;
        let user = server.create_user().await;
        let station_id = StationFixture::new(52.0, 5.0).insert(&server).await.id;
        Self {
            server,
            user,
            station_id,
        }
    }

    async fn send_report(&self, form: Form) -> TestResponse {
        let path = format!("/stations/{}/reports", self.station_id);
        TestResponse::receive(self.user.build_request(Method::POST, &path).multipart(form)).await
    }

    async fn list_reports(&self) -> Vec<Value> {
        let lines = export_reports(&self.server.state, 7, None).await.unwrap();
        lines
            .iter()
            .map(|line| serde_json::from_str(line).unwrap())
            .collect()
    }
}

fn create_form() -> Form {
    Form::new().text("category", "damaged")
}

#[tokio::test]
async fn operator_sees_report() {
    let scenario = Scenario::start().await;

    scenario
        .send_report(create_form().text("description", "Kabel\r\ndefekt "))
        .await
        .expect_success();

    let report = &scenario.list_reports().await[0];
    let fields = json!([
        report["stationId"],
        report["category"],
        report["description"],
        report["photoPath"]
    ]);
    assert_eq!(
        fields,
        json!([scenario.station_id, "damaged", "Kabel\ndefekt", null])
    );
}

#[tokio::test]
async fn counts_description_in_characters() {
    let scenario = Scenario::start().await;
    let create_long_form = |length| create_form().text("description", "ü".repeat(length));

    scenario
        .send_report(create_long_form(1000))
        .await
        .expect_success();
    scenario
        .send_report(create_long_form(1001))
        .await
        .assert_invalid_field("description");
}

#[tokio::test]
async fn rejects_missing_or_unknown_category() {
    let scenario = Scenario::start().await;

    for form in [
        Form::new().text("description", "Broken"),
        Form::new().text("category", "loud"),
    ] {
        scenario
            .send_report(form)
            .await
            .assert_invalid_field("category");
    }
}

#[tokio::test]
async fn rejects_json_body() {
    let scenario = Scenario::start().await;
    let path = format!("/stations/{}/reports", scenario.station_id);

    scenario
        .user
        .post(&path, json!({ "category": "damaged" }))
        .await
        .assert_error(400, "invalid_body");
}

#[tokio::test]
async fn answers_404_for_unknown_station() {
    let scenario = Scenario {
        station_id: Uuid::new_v4(),
        ..Scenario::start().await
    };

    scenario
        .send_report(create_form())
        .await
        .assert_error(404, "station_not_found");
}

#[tokio::test]
async fn accepts_ten_reports_an_hour() {
    let scenario = Scenario::start().await;
    for _ in 0..10 {
        scenario.send_report(create_form()).await.expect_success();
    }

    scenario
        .send_report(create_form())
        .await
        .assert_error(429, "rate_limited");
    scenario.server.advance_clock(TimeDelta::hours(1));
    scenario.send_report(create_form()).await.expect_success();
}
