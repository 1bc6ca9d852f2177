use std::collections::BTreeMap;

use reqwest::Method;
use reqwest::multipart::Form;
use rust_decimal::dec;
use serde_json::{Value, json};

use crate::harness::TestResponse;
use crate::rfid::fixtures::create_shipped_token;
use crate::sessions::fixtures::{ChargingFixture, create_station};
use crate::subscriptions::fixtures::{create_plan, subscribe};
use crate::trips::fixtures::{create_motorway, create_request};
use crate::vehicles::fixtures::create_vehicle;

const NETWORK: &str = "Kestrel Charge";

/// A driver who has used every feature.
pub struct PopulatedAccount {
    pub charging: ChargingFixture,
    /// The id of the driver's resource, by the first segment of its path.
    pub private_ids: BTreeMap<&'static str, String>,
    pub plan_id: String,
}

impl PopulatedAccount {
    pub async fn create() -> Self {
        let charging =
            ChargingFixture::start_with_station(create_station().with_operator(NETWORK)).await;
        let (server, user, station_id) = (&charging.server, &charging.user, charging.station.id);
        server
            .state
            .road_network
            .set_graph(create_motorway().build_graph());

        let plan = create_plan(server, NETWORK).await;
        let private_ids = BTreeMap::from([
            (
                "card-setups",
                get_id(
                    user.post("/card-setups", json!({ "returnUrl": "ohmward://" }))
                        .await,
                ),
            ),
            ("payment-methods", charging.card_id.clone()),
            (
                "rfid-orders",
                create_shipped_token(server, user, "04A22B9C").await,
            ),
            (
                "saved-routes",
                get_id(
                    user.post("/saved-routes", create_request(100.0, json!({})))
                        .await,
                ),
            ),
            (
                "sessions",
                charging.complete_session(dec!(20)).await.id.to_string(),
            ),
            ("subscriptions", get_id(subscribe(user, &plan).await)),
            ("vehicles", create_vehicle(user).await),
        ]);

        let alert_settings = json!({ "enabled": true, "radiusKm": 5, "connectorTypes": [] });
        let report = user.build_request(Method::POST, &format!("/stations/{station_id}/reports"));
        for response in [
            user.put(&format!("/favourites/{station_id}"), json!({}))
                .await,
            user.put("/alerts/settings", alert_settings).await,
            user.put("/alerts/position", json!({ "lat": 50.0, "lon": 8.0 }))
                .await,
            user.put(&format!("/alerts/watches/{station_id}"), json!({}))
                .await,
            user.post("/suggestions", json!({ "text": "Idea" })).await,
            TestResponse::receive(report.multipart(Form::new().text("category", "damaged"))).await,
        ] {
            response.expect_success();
        }
        server.run_jobs().await;

        let plan_id = plan["id"].as_str().unwrap().to_owned();
        Self {
            charging,
            private_ids,
            plan_id,
        }
    }

    pub async fn export_data(&self) -> Value {
        self.charging
            .user
            .get("/account/export")
            .await
            .expect_success()
    }

    /// Returns the values that identify the driver or one of the driver's resources.
    pub fn list_private_values(&self) -> Vec<String> {
        let user = &self.charging.user;
        self.private_ids
            .values()
            .cloned()
            .chain([user.id.to_string(), user.email.clone()])
            .collect()
    }
}

fn get_id(response: TestResponse) -> String {
    response.expect_success()["id"].as_str().unwrap().to_owned()
}
