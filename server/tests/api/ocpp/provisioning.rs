use serde_json::json;

use super::fixtures::*;
use crate::harness::TestServer;

#[tokio::test]
async fn imported_station_is_on_the_own_platform_with_an_unknown_status() {
    let server = start_with_station().await;

    let station = get_station(&server).await.expect_success();

    assert_eq!(
        (&station["ownPlatform"], &station["status"]),
        (&json!(true), &json!("unknown"))
    );
}

#[tokio::test]
async fn second_import_keeps_the_connection_and_the_status() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;
    charger.report_status("Available").await;

    import_stations(&server, json!([create_station_record()]))
        .await
        .unwrap();

    charger.call("Heartbeat", json!({})).await;
    assert_eq!(get_point(&server).await["status"], "available");
}

#[tokio::test]
async fn import_does_not_deadlock_with_a_status_report() {
    let server = start_with_station().await;
    let mut report = server
        .begin_with_statement("UPDATE ocpp_chargers SET last_seen_at = now()")
        .await;
    let finish_report = async {
        server.wait_for_blocked_statements(1).await;
        sqlx::query("UPDATE charge_points SET status = 'available'")
            .execute(&mut *report)
            .await?;
        anyhow::Ok(report.commit().await?)
    };

    let import = import_stations(&server, json!([create_station_record()]));
    let result = tokio::try_join!(import, finish_report);

    assert!(result.is_ok(), "{result:?}");
}

#[tokio::test]
async fn new_password_disconnects_the_charger() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;
    let mut record = create_station_record();
    record["chargers"][0]["password"] = json!("a new password of 16");

    import_stations(&server, json!([record])).await.unwrap();

    assert_eq!(charger.receive_frame().await, None);
}

#[tokio::test]
async fn new_password_disconnects_the_charger_when_its_event_is_lost() {
    let mut charge = OwnCharge::prepare(V16).await;
    // Commands arrive in order, so the connection's own revalidation precedes this one.
    charge.request_start().await;
    charge
        .charger
        .answer_call("RemoteStartTransaction", "Accepted")
        .await;

    charge
        .server
        .execute_with_lost_event("UPDATE ocpp_chargers SET password_hash = 'other'")
        .await;

    assert_eq!(charge.charger.receive_frame().await, None);
}

#[tokio::test]
async fn invalid_file_names_the_field() {
    let server = TestServer::start().await;
    let mut record = create_station_record();
    record["chargers"][0]["password"] = json!("short");

    let error = import_stations(&server, json!([record])).await.unwrap_err();

    assert!(
        error.to_string().contains("[0].chargers[0].password"),
        "{error}"
    );
}

#[tokio::test]
async fn charger_of_another_station_cannot_be_reused() {
    let server = start_with_station().await;
    let mut record = create_station_record();
    record["id"] = json!("S2");

    let error = import_stations(&server, json!([record])).await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "charger CP-1 belongs to a station that is not in the file"
    );
}

#[tokio::test]
async fn removal_hides_the_station_and_disconnects_its_charger() {
    let server = start_with_station().await;
    let mut charger = TestCharger::connect(&server, V16).await;

    server
        .run_command(&["own-stations", "remove", "S1"])
        .await
        .unwrap();

    assert_eq!(get_station(&server).await.status, 404);
    assert_eq!(charger.receive_frame().await, None);
}
