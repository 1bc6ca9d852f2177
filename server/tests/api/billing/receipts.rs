use ohmward_server::sessions::StationEvent;
use rust_decimal::dec;
use serde_json::{Value, json};

use crate::sessions::fixtures::{ChargingFixture, create_station};

fn get_serial_number(session: &Value) -> &str {
    session["receipt"]["number"]
        .as_str()
        .unwrap()
        .split_once('-')
        .unwrap()
        .1
}

#[tokio::test]
async fn itemises_energy_and_time() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_price(dec!(0.2841), dec!(0.05)))
            .await;

    let session = fixture.complete_session(dec!(20)).await.get().await;

    let expected = json!([
        { "kind": "energy", "quantity": 20.0, "unitPriceEur": 0.2841, "amountEur": 5.68 },
        { "kind": "time", "quantity": 60.0, "unitPriceEur": 0.05, "amountEur": 3.0 },
    ]);
    assert_eq!(session["receipt"]["lines"], expected);
}

#[tokio::test]
async fn states_the_vat_of_the_station_country() {
    let fixture = ChargingFixture::start().await;

    let session = fixture.complete_session(dec!(20)).await.get().await;

    assert_eq!(
        [&session["receipt"]["vatPct"], &session["receipt"]["vatEur"]],
        [19.0, 1.6]
    );
}

#[tokio::test]
async fn a_start_that_failed_leaves_no_gap_in_the_numbers() {
    let fixture = ChargingFixture::start().await;

    let first = fixture.complete_session(dec!(1)).await.get().await;
    fixture
        .start_pending()
        .await
        .report(StationEvent::StartRefused)
        .await;
    let second = fixture.complete_session(dec!(2)).await.get().await;

    assert_eq!(
        [get_serial_number(&first), get_serial_number(&second)],
        ["000001", "000002"]
    );
}

#[tokio::test]
async fn a_differing_charge_record_replaces_the_receipt() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    let original = session.get().await;

    session.correct_energy(dec!(21)).await;

    let receipt = &session.get().await["receipt"];
    assert_eq!(receipt["replacesNumber"], original["receipt"]["number"]);
    assert_eq!(receipt["totalEur"], 10.5);
}

#[tokio::test]
async fn a_charge_record_with_the_same_total_keeps_the_receipt() {
    let fixture = ChargingFixture::start().await;
    let session = fixture.complete_session(dec!(20)).await;
    let original = session.get().await;

    session
        .report(StationEvent::ChargeRecord(
            session.create_final_values(61, dec!(20)),
        ))
        .await;

    assert_eq!(session.get().await["receipt"], original["receipt"]);
}

#[tokio::test]
async fn serves_the_receipt_as_pdf() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_name("Σταθμός\nSüd")).await;
    let session = fixture.complete_session(dec!(20)).await;

    let response = fixture
        .user
        .get(&format!("{}/receipt.pdf", session.path))
        .await;

    assert_eq!(response.headers["content-type"], "application/pdf");
    assert!(response.bytes.starts_with(b"%PDF-"));
}

#[tokio::test]
async fn exports_a_station_name_that_looks_like_a_formula_as_text() {
    let fixture =
        ChargingFixture::start_with_station(create_station().with_name("=SUM(1,2)")).await;
    fixture.complete_session(dec!(20)).await;

    let bytes = fixture.user.get("/receipts.csv").await.bytes;

    let row = csv::Reader::from_reader(bytes.as_slice())
        .records()
        .next()
        .unwrap()
        .unwrap();
    assert_eq!([&row[3], &row[9]], ["'=SUM(1,2)", "10.00"]);
}

#[tokio::test]
async fn a_receipt_outlives_its_user() {
    let fixture = ChargingFixture::start().await;
    fixture.complete_session(dec!(20)).await;

    sqlx::query("DELETE FROM users")
        .execute(&fixture.server.state.pool)
        .await
        .unwrap();

    let receipt_count: i64 = sqlx::query_scalar("SELECT count(*) FROM receipts")
        .fetch_one(&fixture.server.state.pool)
        .await
        .unwrap();
    assert_eq!(receipt_count, 1);
}
