use chrono::{DateTime, TimeDelta, Utc};
use ohmward_server::stations::ConnectorType::{Ccs, Type2};
use ohmward_server::stations::PointStatus::{Available, Occupied};
use ohmward_server::stations::{CarReading, SourceKind, record_car_reading};
use serde_json::Value;

use super::fixtures::{InsertedStation, StationFixture};
use super::get_detail;
use crate::harness::TestServer;

fn create_occupied_station() -> StationFixture {
    StationFixture::new(52.09, 5.12).with_point(Ccs, 150.0, Occupied)
}

async fn insert_with_reading(
    server: &TestServer,
    fixture: StationFixture,
    soc_pct: f64,
) -> InsertedStation {
    let station = fixture.insert(server).await;
    let reading = CarReading {
        soc_pct,
        power_kw: None,
        read_at: server.state.clock.now(),
    };
    let mut connection = server.state.pool.acquire().await.unwrap();
    record_car_reading(&mut connection, station.point_ids[0], reading)
        .await
        .unwrap();
    station
}

async fn get_point(server: &TestServer, station: &InsertedStation) -> Value {
    get_detail(server, station.id).await["chargePoints"][0].clone()
}

#[tokio::test]
async fn shows_a_reading_that_is_2_minutes_old() {
    let server = TestServer::start().await;
    let station = insert_with_reading(&server, create_occupied_station(), 74.0).await;

    server.advance_clock(TimeDelta::minutes(2));

    assert_eq!(get_point(&server, &station).await["currentSocPct"], 74.0);
}

#[tokio::test]
async fn omits_a_reading_that_is_10_minutes_old() {
    let server = TestServer::start().await;
    let station = insert_with_reading(&server, create_occupied_station(), 74.0).await;

    server.advance_clock(TimeDelta::minutes(10));

    let point = get_point(&server, &station).await;
    assert_eq!(
        [
            &point["currentSocPct"],
            &point["socReadAt"],
            &point["expectedDoneAt"]
        ],
        [&Value::Null; 3]
    );
}

#[tokio::test]
async fn omits_a_reading_of_another_platform() {
    let server = TestServer::start().await;

    let station = insert_with_reading(
        &server,
        create_occupied_station().with_source_kind(SourceKind::Partner),
        74.0,
    )
    .await;

    assert_eq!(
        get_point(&server, &station).await["currentSocPct"],
        Value::Null
    );
}

#[tokio::test]
async fn ignores_a_state_of_charge_above_100() {
    let server = TestServer::start().await;

    let station = insert_with_reading(&server, create_occupied_station(), 255.0).await;

    assert_eq!(
        get_point(&server, &station).await["currentSocPct"],
        Value::Null
    );
}

#[tokio::test]
async fn does_not_show_the_reading_of_the_previous_car() {
    let server = TestServer::start().await;
    let station = insert_with_reading(&server, create_occupied_station(), 74.0).await;

    station.set_status(&server, 0, Available).await;
    station.set_status(&server, 0, Occupied).await;

    assert_eq!(
        get_point(&server, &station).await["currentSocPct"],
        Value::Null
    );
}

#[tokio::test]
async fn estimates_when_a_car_on_a_dc_point_reaches_80_percent() {
    let server = TestServer::start().await;
    let fixture = StationFixture::new(52.09, 5.12).with_point(Ccs, 26.0, Occupied);
    let station = insert_with_reading(&server, fixture, 60.0).await;

    let point = get_point(&server, &station).await;

    // 20% of the typical 65 kWh battery at 26 kW.
    let get_time = |field: &str| {
        point[field]
            .as_str()
            .unwrap()
            .parse::<DateTime<Utc>>()
            .unwrap()
    };
    assert_eq!(
        (get_time("expectedDoneAt") - get_time("socReadAt")).num_minutes(),
        30
    );
}

#[tokio::test]
async fn gives_no_estimate_on_an_ac_point() {
    let server = TestServer::start().await;
    let fixture = StationFixture::new(52.09, 5.12).with_point(Type2, 22.0, Occupied);

    let station = insert_with_reading(&server, fixture, 60.0).await;

    assert_eq!(
        get_point(&server, &station).await["expectedDoneAt"],
        Value::Null
    );
}
