use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;
use rust_decimal::dec;

use super::*;
use crate::stations::{ConnectorType, Price, Schedule};

const CONNECTOR_TYPES: &[ConnectorType] = &[
    ConnectorType::Type2,
    ConnectorType::Ccs,
    ConnectorType::Other,
];
const POWERS_KW: &[f64] = &[0.0, 3.7, 7.36, 7.4, 22.0, 149.96, 150.0];
const STATUSES: &[PointStatus] = &[
    PointStatus::Available,
    PointStatus::Occupied,
    PointStatus::Unknown,
];

fn create_station(lat: f64, lon: f64, points: Vec<IndexedPoint>) -> IndexedStation {
    IndexedStation {
        id: Uuid::new_v4(),
        name: "Station".into(),
        operator: None,
        network_id: None,
        lat,
        lon,
        on_highway: false,
        is_hospitality: false,
        schedule: Schedule::Unknown,
        points: points.into(),
    }
}

fn create_priced_station(price_per_kwh: Decimal) -> IndexedStation {
    let connector = IndexedConnector {
        connector_type: Some(ConnectorType::Ccs),
        current_type: Some(CurrentType::Dc),
        power_kw: Some(50.0),
        price: Price::new(price_per_kwh, Decimal::ZERO),
        is_startable: true,
    };
    let point = IndexedPoint {
        id: Uuid::new_v4(),
        status: PointStatus::Available,
        connectors: [connector].into(),
    };
    create_station(50.0, 8.0, vec![point])
}

fn create_index(stations: &[IndexedStation]) -> StationIndex {
    let mut index = StationIndex::default();
    stations
        .iter()
        .for_each(|station| index.insert_station(station.clone()));
    index
}

prop_compose! {
    fn generate_connector()(
        connector_type in prop::option::of(select(CONNECTOR_TYPES)),
        power_kw in prop::option::of(select(&POWERS_KW[1..])),
    ) -> IndexedConnector {
        IndexedConnector { connector_type, current_type: None, power_kw, price: None, is_startable: false }
    }
}

prop_compose! {
    fn generate_point()(status in select(STATUSES), connectors in prop::collection::vec(generate_connector(), 1..3)) -> IndexedPoint {
        IndexedPoint { id: Uuid::new_v4(), status, connectors: connectors.into() }
    }
}

prop_compose! {
    fn generate_station()(
        lat in 48.0..52.0,
        lon in -2.0..2.0,
        points in prop::collection::vec(generate_point(), 1..3),
        network in prop::option::of(1..4u128),
        on_highway: bool,
        is_hospitality: bool,
    ) -> IndexedStation {
        let network_id = network.map(Uuid::from_u128);
        let operator = network.map(|number| format!("Network {number}").into());
        IndexedStation { operator, network_id, on_highway, is_hospitality, ..create_station(lat, lon, points) }
    }
}

prop_compose! {
    fn generate_filters()(
        connector_types in prop::collection::vec(select(CONNECTOR_TYPES), 0..3),
        min_power_kw in prop::option::of(select(POWERS_KW)),
        flags in prop::array::uniform4(prop::bool::weighted(0.2)),
    ) -> StationFilters {
        StationFilters {
            connector_types,
            min_power_kw,
            highway_only: flags[0],
            available_only: flags[1],
            hospitality_only: flags[2],
            network_ids: if flags[3] { vec![Uuid::from_u128(1)] } else { Vec::new() },
        }
    }
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 48, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn a_viewport_covers_exactly_the_matching_stations(
        stations in prop::collection::vec(generate_station(), 600),
        filters in generate_filters(),
        (south, west) in (47.0..49.5, -3.0..-0.5),
    ) {
        let area = BoundingBox { west, south, east: west + 3.5, north: south + 3.5 };
        let expected_count = stations
            .iter()
            .filter(|station| area.contains(station.lat, station.lon) && filters.matches_station(station))
            .count();

        let viewport = create_index(&stations).get_viewport(&area, &filters);

        let clustered_count: u32 = viewport.clusters.iter().map(|cluster| cluster.station_count).sum();
        prop_assert_eq!(viewport.stations.len() + clustered_count as usize, expected_count);
        prop_assert!(viewport.stations.len() + viewport.clusters.len() <= 300);
    }

    #[test]
    fn unfiltered_clusters_equal_those_of_a_filter_that_matches_all(
        stations in prop::collection::vec(generate_station(), 600),
        (south, west) in (40.0..49.0, -10.0..-1.0),
    ) {
        let area = BoundingBox { west, south, east: west + 11.0, north: south + 11.0 };
        let mut index = create_index(&stations);
        for station in &stations[..100] {
            index.remove_station(station.id);
        }
        let list_clusters = |filters| {
            let clusters = index.get_viewport(&area, &filters).clusters.into_iter();
            clusters.map(|cluster| (cluster.id, cluster.station_count, cluster.bounds)).collect::<Vec<_>>()
        };

        prop_assert_eq!(
            list_clusters(StationFilters::default()),
            list_clusters(StationFilters { min_power_kw: Some(0.0), ..StationFilters::default() })
        );
    }
}

#[test]
fn removing_a_station_keeps_the_others_of_its_cell_addressable() {
    let stations = [dec!(0.3), dec!(0.4), dec!(0.5)].map(create_priced_station);
    let mut index = create_index(&stations);

    index.remove_station(stations[0].id);

    assert_eq!(
        index.get_station(stations[2].id).unwrap().id,
        stations[2].id
    );
}

#[test]
fn the_median_price_follows_removals() {
    let stations =
        [dec!(0.3), dec!(0.4), dec!(0.5), dec!(0.6), dec!(0.7)].map(create_priced_station);
    let mut index = create_index(&stations);

    index.remove_station(stations[3].id);
    index.remove_station(stations[4].id);

    assert_eq!(
        index.get_median_price_per_kwh(CurrentType::Dc),
        Some(dec!(0.4))
    );
}
