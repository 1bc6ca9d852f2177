use ohmward_server::import::StationFormat::{Irve, Ocpi};
use serde_json::json;

use super::ocpi::create_location;
use super::{import, list_connector_fields, list_details};
use crate::harness::TestServer;
use crate::stations::collect_field;

const HEADER: &str = "nom_operateur,id_station_itinerance,id_pdc_itinerance,coordonneesXY,puissance_nominale,\
    prise_type_2,prise_type_combo_ccs,prise_type_ef,adresse_station,date_maj";

fn create_file(rows: &[&str]) -> String {
    format!("{HEADER}\n{}\n", rows.join("\n"))
}

#[tokio::test]
async fn one_evse_id_from_two_sources_is_one_point_beside_another_operator() {
    let server = TestServer::start().await;
    let mut location = create_location("Feed");
    location["coordinates"] = json!({ "latitude": "48.85", "longitude": "2.35" });
    location["evses"][0]["evse_id"] = json!("FR*ABC*E1*A");
    import(&server, Ocpi, json!([location]).to_string())
        .await
        .unwrap();
    let file = create_file(&[
        r#"Abc,FRABCP1,fr abc e1 a,"[2.35, 48.85036]",22,true,false,false,,"#,
        r#"Other,FRXYZP1,FRXYZE1,"[2.35, 48.85018]",22,true,false,false,,"#,
    ]);

    import(&server, Irve, &file).await.unwrap();

    let details = list_details(&server).await;
    assert_eq!(
        [
            collect_field(&details, "name"),
            collect_field(&details, "pointCount")
        ],
        [json!(["Feed", "Other"]), json!([1, 1])]
    );
    import(&server, Irve, &file).await.unwrap();
    assert_eq!(list_details(&server).await, details);
}

#[tokio::test]
async fn corrects_and_reports_swapped_coordinates() {
    let server = TestServer::start().await;

    let report = import(
        &server,
        Irve,
        create_file(&[r#"Abc,FRABCP1,FRABCE1,"[48.85, 2.35]",22,true,false,false,,"#]),
    )
    .await
    .unwrap();

    assert_eq!(report.corrections[0].row_number, 2);
    assert_eq!(list_details(&server).await[0]["lat"], 48.85);
}

#[tokio::test]
async fn rejects_a_position_of_zero_with_its_row_number() {
    let server = TestServer::start().await;
    let file = create_file(&[
        "Abc,FRABCP1,FRABCE1,\"[2.35, 48.85]\",22,true,false,false,\"Two\nlines\",",
        r#"Abc,FRABCP2,FRABCE2,"[0, 0]",22,true,false,false,,"#,
    ]);

    let report = import(&server, Irve, file).await.unwrap();

    assert_eq!(
        (report.added_count, report.rejections[0].row_number),
        (1, 3)
    );
}

#[tokio::test]
async fn reads_power_with_a_decimal_comma_in_watts_or_missing() {
    let server = TestServer::start().await;
    let file = create_file(&[
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",22,true,false,false,,"#,
        r#"Abc,FRABCP1,FRABCE2,"[2.35, 48.85]","22,0",true,false,false,,"#,
        r#"Abc,FRABCP1,FRABCE3,"[2.35, 48.85]",22000,true,false,false,,"#,
        r#"Abc,FRABCP1,FRABCE4,"[2.35, 48.85]",0,true,false,false,,"#,
        r#"Abc,FRABCP1,FRABCE5,"[2.35, 48.85]",,true,false,false,,"#,
    ]);

    import(&server, Irve, file).await.unwrap();

    let powers = list_connector_fields(&list_details(&server).await[0], &["powerKw"]);
    assert_eq!(powers, json!([[22.0], [22.0], [22.0], [null], [null]]));
}

#[tokio::test]
async fn does_not_give_the_dc_power_of_a_point_to_its_ac_plugs() {
    let server = TestServer::start().await;

    import(
        &server,
        Irve,
        create_file(&[r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",150,TRUE,1,Oui,,"#]),
    )
    .await
    .unwrap();

    let connectors = list_connector_fields(&list_details(&server).await[0], &["type", "powerKw"]);
    assert_eq!(
        connectors,
        json!([["CCS", 150.0], ["Schuko", 3.7], ["Type2", null]])
    );
}

#[tokio::test]
async fn keeps_the_latest_row_of_a_repeated_point() {
    let server = TestServer::start().await;
    let file = create_file(&[
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",7,true,false,false,,2025-01-01"#,
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",22,true,false,false,,2026-01-01"#,
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",11,true,false,false,,2024-01-01"#,
    ]);

    import(&server, Irve, file).await.unwrap();

    assert_eq!(
        list_connector_fields(&list_details(&server).await[0], &["powerKw"]),
        json!([[22.0]])
    );
}

#[tokio::test]
async fn groups_points_without_roaming_ids_by_position() {
    let server = TestServer::start().await;
    let file = create_file(&[
        r#"Abc,Non concerné,Non concerné,"[2.35, 48.85]",22,true,false,false,1 rue A 75001 Paris,"#,
        r#"Abc,Non concerné,Non concerné,"[4.83, 45.76]",22,true,false,false,2 rue B 69001 Lyon,"#,
        r#"Abc,Non concerné,Non concerné,"[2.35, 48.85]",22,true,false,false,1 rue A 75001 Paris,"#,
    ]);

    import(&server, Irve, file).await.unwrap();

    assert_eq!(
        collect_field(&list_details(&server).await, "pointCount"),
        json!([2, 1])
    );
}

#[tokio::test]
async fn takes_the_address_from_the_newest_row() {
    let server = TestServer::start().await;
    let file = create_file(&[
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",22,true,false,false,Rue Vieille,2025-01-01"#,
        r#"Abc,FRABCP1,FRABCE1,"[2.35, 48.85]",22,true,false,false,Rue Neuve,2026-01-01"#,
    ]);

    import(&server, Irve, file).await.unwrap();

    assert_eq!(list_details(&server).await[0]["address"], "Rue Neuve");
}
