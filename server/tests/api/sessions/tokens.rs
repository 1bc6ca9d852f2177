use ohmward_server::sessions::{self, TokenRefusal};
use uuid::Uuid;

use super::fixtures::ChargingFixture;
use crate::rfid::fixtures::create_active_token;

const UID: &str = "04A1B2C3";

async fn start_with_token() -> ChargingFixture {
    let fixture = ChargingFixture::start().await;
    create_active_token(&fixture.server, &fixture.user, UID).await;
    fixture
}

async fn present_token(fixture: &ChargingFixture, uid: &str) -> Result<Uuid, TokenRefusal> {
    let connector_id = fixture.station.connector_ids[0];
    sessions::start_token_session(&fixture.server.state, uid, connector_id, "reference")
        .await
        .unwrap()
}

#[tokio::test]
async fn a_token_start_appears_in_the_app_with_a_hold() {
    let fixture = start_with_token().await;

    let session_id = present_token(&fixture, UID).await.unwrap();

    assert_eq!(
        fixture.user.get("/sessions/active").await.body["session"]["id"],
        session_id.to_string()
    );
    assert_eq!(
        fixture.processor.list_payments(),
        ["requires_capture 0/5000"]
    );
}

#[tokio::test]
async fn a_repeated_reference_returns_the_same_session() {
    let fixture = start_with_token().await;
    let session_id = present_token(&fixture, UID).await.unwrap();

    assert_eq!(present_token(&fixture, UID).await, Ok(session_id));
}

#[tokio::test]
async fn refuses_an_unknown_token() {
    let fixture = start_with_token().await;

    assert_eq!(
        present_token(&fixture, "FFFFFFFF").await,
        Err(TokenRefusal::UnknownToken)
    );
}

#[tokio::test]
async fn refuses_a_token_whose_card_declines() {
    let fixture = start_with_token().await;
    fixture.processor.decline_payments();

    assert_eq!(
        present_token(&fixture, UID).await,
        Err(TokenRefusal::NoCredit)
    );
}

#[tokio::test]
async fn refuses_a_token_while_its_driver_is_charging() {
    let fixture = start_with_token().await;
    fixture.start_charging().await;

    let result = sessions::check_token(&fixture.server.state, UID)
        .await
        .unwrap();

    assert_eq!(result, Err(TokenRefusal::SessionInProgress));
}
