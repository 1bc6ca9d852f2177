//! A Hyperswitch fake with a ledger, which rejects repeated requests as the real API does.

use std::collections::VecDeque;
use std::sync::{Arc, Mutex};

use ohmward_server::settings::Settings;
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::header;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::harness::{TestServer, TestUser};

pub const WEBHOOK_KEY: &str = "a webhook key of 32 characters..";
const API_KEY: &str = "test_api_key";

#[derive(Clone, Copy, PartialEq)]
pub enum Fault {
    /// HTTP 500 without carrying out the request.
    ErrorBefore,
    /// HTTP 500 after carrying out the request.
    ErrorAfter,
}

pub struct FakeProcessor {
    mock_server: MockServer,
    ledger: Arc<Mutex<Ledger>>,
}

#[derive(Default)]
struct Ledger {
    /// Response bodies by path, oldest first.
    objects: Vec<(String, Value)>,
    /// Replaces the status of each new off-session payment.
    forced_status: Option<&'static str>,
    /// The status of the next refund, in place of `succeeded`.
    next_refund_status: Option<&'static str>,
    faults: VecDeque<Fault>,
}

impl FakeProcessor {
    pub async fn start() -> Self {
        let mock_server = MockServer::start().await;
        let ledger = Arc::new(Mutex::new(Ledger::default()));
        let shared_ledger = ledger.clone();
        Mock::given(header("api-key", API_KEY))
            .respond_with(move |request: &Request| shared_ledger.lock().unwrap().respond(request))
            .mount(&mock_server)
            .await;
        Self {
            mock_server,
            ledger,
        }
    }

    pub async fn start_with_server() -> (Self, TestServer) {
        let processor = Self::start().await;
        let server =
            TestServer::start_with_settings(|settings| processor.configure(settings)).await;
        (processor, server)
    }

    pub fn configure(&self, settings: &mut Settings) {
        settings.card_processor.card_processor_url = self.mock_server.uri().parse().ok();
        settings.card_processor.card_processor_api_key = Some(API_KEY.into());
        settings.card_processor.card_processor_webhook_key = Some(WEBHOOK_KEY.into());
        settings.billing.seller_name = Some("Ohmward B.V.".into());
        settings.billing.seller_address = Some("Voorbeeldstraat 1, 3511 AA Utrecht".into());
        settings.billing.seller_vat_id = Some("NL000000000B01".into());
    }

    /// Saves a card through the API, and returns its id.
    pub async fn add_card(&self, user: &TestUser) -> String {
        let (setup_path, payment_id) = self.create_setup(user).await;
        self.enter_card(&payment_id);
        let setup = user.get(&setup_path).await.expect_success();
        setup["paymentMethodId"].as_str().unwrap().to_owned()
    }

    /// Returns the set-up's API path and the processor's `payment_id`.
    pub async fn create_setup(&self, user: &TestUser) -> (String, String) {
        let setup = user
            .post("/card-setups", json!({ "returnUrl": "ohmward://wallet" }))
            .await
            .expect_success();
        let payment_id = setup["url"].as_str().unwrap().rsplit('/').next().unwrap();
        (
            format!("/card-setups/{}", setup["id"].as_str().unwrap()),
            payment_id.to_owned(),
        )
    }

    /// Completes the hosted page of the set-up `payment_id`.
    pub fn enter_card(&self, payment_id: &str) {
        let mut ledger = self.ledger.lock().unwrap();
        let payment = ledger
            .find_object(&format!("/payments/{payment_id}"))
            .unwrap();
        payment["status"] = json!("succeeded");
        payment["payment_method_id"] = json!(format!("pm_{}", Uuid::new_v4().simple()));
        payment["payment_method_data"] =
            json!({ "card": { "card_network": "Visa", "last4": "4242" } });
    }

    pub fn set_status(&self, payment_id: &str, status: &str) {
        self.ledger
            .lock()
            .unwrap()
            .find_object(&format!("/payments/{payment_id}"))
            .unwrap()["status"] = json!(status);
    }

    pub fn decline_payments(&self) {
        self.force_status(Some("failed"));
    }

    pub fn approve_payments(&self) {
        self.force_status(None);
    }

    pub fn force_status(&self, status: Option<&'static str>) {
        self.ledger.lock().unwrap().forced_status = status;
    }

    pub fn set_next_refund_status(&self, status: &'static str) {
        self.ledger.lock().unwrap().next_refund_status = Some(status);
    }

    /// Makes the next `request_count` requests fail, and all later ones succeed.
    pub fn inject_faults(&self, fault: Fault, request_count: usize) {
        self.ledger.lock().unwrap().faults = vec![fault; request_count].into();
    }

    /// Lists the off-session payments, oldest first, as `"STATUS CAPTURED_CENTS/REQUESTED_CENTS"`.
    pub fn list_payments(&self) -> Vec<String> {
        let format_payment = |payment: &Value| {
            format!(
                "{} {}/{}",
                payment["status"].as_str().unwrap(),
                payment["amount_received"],
                payment["amount"]
            )
        };
        self.list_objects("/payments/")
            .iter()
            .map(format_payment)
            .collect()
    }

    pub fn get_last_payment(&self) -> Value {
        self.list_objects("/payments/").pop().unwrap()
    }

    /// Lists the refunds, oldest first, as `"STATUS CENTS"`.
    pub fn list_refunds(&self) -> Vec<String> {
        self.list_objects("/refunds/")
            .iter()
            .map(|refund| {
                format!(
                    "{} {}",
                    refund["status"].as_str().unwrap(),
                    refund["amount"]
                )
            })
            .collect()
    }

    pub async fn list_deleted_paths(&self) -> Vec<String> {
        let requests = self.mock_server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.method == "DELETE")
            .map(|request| request.url.path().to_owned())
            .collect()
    }

    fn list_objects(&self, path_prefix: &str) -> Vec<Value> {
        let ledger = self.ledger.lock().unwrap();
        let is_listed = |(path, object): &&(String, Value)| {
            path.starts_with(path_prefix) && object["amount"] != 0
        };
        ledger
            .objects
            .iter()
            .filter(is_listed)
            .map(|(_, object)| object.clone())
            .collect()
    }
}

impl Ledger {
    fn respond(&mut self, request: &Request) -> ResponseTemplate {
        let outcome = match self.faults.pop_front() {
            None => self.run_request(request),
            Some(Fault::ErrorBefore) => Err((500, "HE_00")),
            Some(Fault::ErrorAfter) => {
                self.run_request(request).ok();
                Err((500, "HE_00"))
            }
        };
        match outcome {
            Ok(body) => ResponseTemplate::new(200).set_body_json(body),
            Err((status, code)) => {
                ResponseTemplate::new(status).set_body_json(json!({ "error": { "code": code } }))
            }
        }
    }

    fn run_request(&mut self, request: &Request) -> Result<Value, (u16, &'static str)> {
        let mut body: Value = request.body_json().unwrap_or_default();
        match (request.method.as_str(), request.url.path()) {
            ("DELETE", _) => Ok(json!({ "deleted": true })),
            ("GET", path) => self.find_object(path).cloned().ok_or((404, "HE_02")),
            (_, "/payments") => self.create_payment(body),
            (_, "/refunds") => {
                body["status"] = json!(self.next_refund_status.take().unwrap_or("succeeded"));
                self.insert_object(
                    format!("/refunds/{}", body["refund_id"].as_str().unwrap()),
                    body,
                )
            }
            (_, path) => {
                let (payment_path, action) = path.rsplit_once('/').unwrap();
                let payment = self.find_object(payment_path).ok_or((404, "HE_02"))?;
                if !payment["status"].as_str().unwrap().starts_with("requires_") {
                    return Err((400, "IR_14"));
                }
                payment["amount_received"] = json!(body["amount_to_capture"].as_i64().unwrap_or(0));
                payment["status"] = json!(match action {
                    "cancel" => "cancelled",
                    _ if payment["amount_received"] == payment["amount"] => "succeeded",
                    _ => "partially_captured",
                });
                Ok(payment.clone())
            }
        }
    }

    fn create_payment(&mut self, mut payment: Value) -> Result<Value, (u16, &'static str)> {
        let path = format!("/payments/{}", payment["payment_id"].as_str().unwrap());
        let status = match payment["capture_method"].as_str() {
            None => "requires_payment_method",
            Some("manual") => self.forced_status.unwrap_or("requires_capture"),
            Some(_) => self.forced_status.unwrap_or("succeeded"),
        };
        payment["status"] = json!(status);
        payment["amount_received"] = if status == "succeeded" {
            payment["amount"].clone()
        } else {
            json!(0)
        };
        payment["payment_link"] = json!({ "link": format!("https://processor.example{path}") });
        self.insert_object(path, payment)
    }

    fn insert_object(&mut self, path: String, object: Value) -> Result<Value, (u16, &'static str)> {
        if self.find_object(&path).is_some() {
            return Err((400, "HE_01"));
        }
        self.objects.push((path, object.clone()));
        Ok(object)
    }

    fn find_object(&mut self, path: &str) -> Option<&mut Value> {
        self.objects
            .iter_mut()
            .find(|(other, _)| other == path)
            .map(|(_, object)| object)
    }
}
