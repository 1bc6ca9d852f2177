use std::sync::Arc;

use ohmward_routing::fixtures::OsmFixture;
use ohmward_server::database::{AdvisoryLock, acquire_lock};
use ohmward_server::stations::ConnectorType::Type2;
use ohmward_server::stations::PointStatus::{Occupied, Unknown};
use ohmward_server::stations::SourceKind::{Directory, Partner, Register};
use ohmward_server::stations::{
    SourceKind, StatusUpdate, find_extent, merge_stations, remove_stations,
    update_merges_and_surroundings, update_statuses,
};
use serde_json::{Value, json};

use super::fixtures::{InsertedStation, StationFixture};
use super::{collect_field, get_detail, list_pins};
use crate::harness::{TestServer, wait_until};

const METRES_PER_DEGREE: f64 = 111_195.0;
const LOCK_STATIONS: &str = "SELECT FROM stations FOR NO KEY UPDATE";

/// Returns a station `north_m` north of a fixed position.
fn create_station(kind: SourceKind, north_m: f64) -> StationFixture {
    StationFixture::new(48.85 + north_m / METRES_PER_DEGREE, 2.35).with_source_kind(kind)
}

async fn is_merged_into(
    server: &TestServer,
    station: &InsertedStation,
    target: &InsertedStation,
) -> bool {
    get_detail(server, station.id).await["id"] == json!(target.id)
}

async fn wait_for_available_counts(server: &TestServer, expected: Value) {
    wait_until(
        &format!("the pins have {expected} available points"),
        async || collect_field(&list_pins(server, json!({})).await, "availableCount") == expected,
    )
    .await;
}

#[tokio::test]
async fn the_live_source_wins_whichever_came_first() {
    let server = TestServer::start().await;
    let register = create_station(Register, 0.0).insert(&server).await;

    let partner = create_station(Partner, 40.0).insert(&server).await;

    assert!(is_merged_into(&server, &register, &partner).await);
}

#[tokio::test]
async fn a_merged_station_adds_only_the_points_with_new_ids() {
    let server = TestServer::start().await;
    let partner = create_station(Partner, 0.0)
        .with_evse("FR*ABC*E1*A")
        .insert(&server)
        .await;

    create_station(Register, 300.0)
        .with_evse("FRABCE1A")
        .with_evse("FR*ABC*E1*B")
        .insert(&server)
        .await;

    let detail = get_detail(&server, partner.id).await;
    assert_eq!(
        collect_field(detail["chargePoints"].as_array().unwrap(), "evseId"),
        json!(["FR*ABC*E1*A", "FR*ABC*E1*B"])
    );
}

#[tokio::test]
async fn the_same_operator_beyond_50_m_stays_separate() {
    let server = TestServer::start().await;
    let partner = create_station(Partner, 0.0).insert(&server).await;

    let register = create_station(Register, 55.0).insert(&server).await;

    assert!(!is_merged_into(&server, &register, &partner).await);
}

#[tokio::test]
async fn a_site_without_operator_joins_a_fuller_station_and_adds_no_points() {
    let server = TestServer::start().await;
    let register = create_station(Register, 0.0).insert(&server).await;

    let site = create_station(Directory, 30.0)
        .with(|station| station.operator = None)
        .insert(&server)
        .await;

    let detail = get_detail(&server, site.id).await;
    assert_eq!(
        [&detail["id"], &detail["pointCount"]],
        [&json!(register.id), &json!(1)]
    );
}

#[tokio::test]
async fn the_devices_of_a_register_add_up_to_one_station() {
    let server = TestServer::start().await;
    let first = create_station(Register, 0.0).insert(&server).await;

    create_station(Register, 10.0)
        .with_point(Type2, 22.0, Unknown)
        .insert(&server)
        .await;

    assert_eq!(get_detail(&server, first.id).await["pointCount"], 2);
}

#[tokio::test]
async fn service_areas_named_after_opposite_sides_stay_separate() {
    let server = TestServer::start().await;
    let partner = create_station(Partner, 0.0)
        .with_name("Aire du Bois Sud")
        .insert(&server)
        .await;

    let register = create_station(Register, 45.0)
        .with_name("Aire du Bois Nord")
        .insert(&server)
        .await;

    assert!(!is_merged_into(&server, &register, &partner).await);
}

#[tokio::test]
async fn stations_on_opposite_carriageways_stay_separate() {
    let server = TestServer::start().await;
    let (south, north) = (48.85, 48.85 + 45.0 / METRES_PER_DEGREE);
    let mut osm = OsmFixture::new();
    osm.add_way(
        &[
            (south, 2.25),
            (south, 2.45),
            (north, 2.45),
            (north, 2.25),
            (south, 2.25),
        ],
        &[("highway", "trunk"), ("oneway", "yes")],
    );
    let partner = create_station(Partner, 0.0).insert(&server).await;
    let register = create_station(Register, 45.0).insert(&server).await;

    let graph = Arc::new(osm.build_graph());
    update_merges_and_surroundings(&server.state.pool, Some(&graph), &[register.id])
        .await
        .unwrap();

    assert!(!is_merged_into(&server, &register, &partner).await);
}

#[tokio::test]
async fn a_merged_station_reappears_when_its_target_is_dropped() {
    let server = TestServer::start().await;
    let partner = create_station(Partner, 0.0).insert(&server).await;
    let register = create_station(Register, 10.0).insert(&server).await;

    remove_stations(
        &mut server.state.pool.acquire().await.unwrap(),
        &[partner.id],
    )
    .await
    .unwrap();
    update_merges_and_surroundings(&server.state.pool, None, &[partner.id])
        .await
        .unwrap();

    wait_until("only the register's station is on the map", async || {
        collect_field(&list_pins(&server, json!({})).await, "id") == json!([register.id])
    })
    .await;
}

#[tokio::test]
async fn an_import_outlasts_a_merge_that_waits_for_its_rows() {
    let server = TestServer::start().await;
    let pool = &server.state.pool;
    let register = create_station(Register, 0.0).insert(&server).await;
    let mut import = server.begin_with_statement(LOCK_STATIONS).await;
    let area = find_extent(&mut import, &[register.id]).await.unwrap();
    // Longer than `deadlock_timeout`, so that the import's deadlock check falls within this wait.
    let begin_merge = "BEGIN; SET LOCAL lock_timeout = '1500ms'";
    let mut merge = pool.begin_with(begin_merge).await.unwrap();
    acquire_lock(&mut merge, AdvisoryLock::Merge).await.unwrap();

    let (import_result, merge_result) = tokio::join!(
        merge_stations(&mut import, None, area),
        sqlx::query(LOCK_STATIONS).execute(&mut *merge)
    );

    import_result.unwrap();
    let error = merge_result.unwrap_err().into_database_error().unwrap();
    assert_eq!(error.code().unwrap(), "55P03", "{error}");
}

#[tokio::test]
async fn a_merge_that_waits_for_an_import_lets_the_import_finish() {
    let server = TestServer::start().await;
    let pool = &server.state.pool;
    let partner = create_station(Partner, 0.0).insert(&server).await;
    let register = create_station(Register, 40.0).insert(&server).await;
    sqlx::query("UPDATE stations SET merged_into_id = NULL")
        .execute(pool)
        .await
        .unwrap();
    let mut import = server.begin_with_statement(LOCK_STATIONS).await;
    let finish_import = async {
        server.wait_for_blocked_statements(1).await;
        let area = find_extent(&mut import, &[register.id]).await?;
        merge_stations(&mut import, None, area).await?;
        anyhow::Ok(import.commit().await?)
    };

    let station_ids = [partner.id];
    tokio::try_join!(
        update_merges_and_surroundings(pool, None, &station_ids),
        finish_import
    )
    .unwrap();

    assert!(is_merged_into(&server, &register, &partner).await);
}

#[tokio::test]
async fn a_status_that_commits_after_a_merge_reaches_the_merged_pin() {
    let server = TestServer::start().await;
    let register = create_station(Register, 300.0)
        .with_evse("FR*ABC*E1*A")
        .with_evse("FR*ABC*E1*B")
        .insert(&server)
        .await;
    let now = server.state.clock.now();
    let update = StatusUpdate {
        point_id: register.point_ids[1],
        status: Occupied,
        updated_at: now,
    };
    let mut status_change = server.state.pool.begin().await.unwrap();
    update_statuses(&mut status_change, &[update], now)
        .await
        .unwrap();
    create_station(Partner, 0.0)
        .with_evse("FR*ABC*E1*A")
        .insert(&server)
        .await;
    wait_for_available_counts(&server, json!([2])).await;

    status_change.commit().await.unwrap();

    wait_for_available_counts(&server, json!([1])).await;
}
