//! Finds the service and rest areas that belong to a motorway.

use geo::{Destination, Distance, Haversine, MultiPoint, Point, Rect};
use rstar::RTree;
use rstar::primitives::{GeomWithData, Line};

/// Other roads have service and rest areas too.
const MAX_MOTORWAY_DISTANCE_M: f64 = 400.0;
/// Covers imprecise station coordinates, and the extent of an area that is mapped as a node.
const MARGIN_M: f64 = 100.0;

pub struct ServiceArea {
    pub bounds: Rect,
    pub road_number: Option<String>,
}

pub(super) struct Motorway {
    pub road_number: Option<String>,
    pub points: MultiPoint,
}

pub(super) fn match_motorways(area_bounds: &[Rect], motorways: &[Motorway]) -> Vec<ServiceArea> {
    let segments = motorways.iter().flat_map(|motorway| {
        motorway
            .points
            .0
            .windows(2)
            .filter(|ends| ends[0] != ends[1])
            .map(move |ends| {
                GeomWithData::new(
                    Line::<[f64; 2]>::new(ends[0].into(), ends[1].into()),
                    motorway,
                )
            })
    });
    let segment_tree = RTree::bulk_load(segments.collect());

    area_bounds
        .iter()
        .filter_map(|bounds| {
            let center = Point::from(bounds.center());
            let segment = segment_tree.nearest_neighbor(center.into())?;
            let nearest_point = Point::from(segment.geom().nearest_point(&center.into()));
            (Haversine.distance(center, nearest_point) <= MAX_MOTORWAY_DISTANCE_M).then(|| {
                ServiceArea {
                    bounds: add_margin(*bounds),
                    road_number: segment.data.road_number.clone(),
                }
            })
        })
        .collect()
}

fn add_margin(bounds: Rect) -> Rect {
    let diagonal_m = MARGIN_M * std::f64::consts::SQRT_2;
    Rect::new(
        Haversine.destination(bounds.min().into(), 225.0, diagonal_m),
        Haversine.destination(bounds.max().into(), 45.0, diagonal_m),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn match_area_at(lon: f64) -> Vec<ServiceArea> {
        let motorway = Motorway {
            road_number: Some("A3".into()),
            points: vec![(8.0, 50.0), (8.0, 50.2)].into(),
        };
        match_motorways(&[Rect::new((lon, 50.1), (lon, 50.1))], &[motorway])
    }

    #[test]
    fn takes_road_number_from_adjacent_motorway() {
        assert_eq!(match_area_at(8.002)[0].road_number.as_deref(), Some("A3"));
    }

    #[test]
    fn skips_area_far_from_motorway() {
        assert!(match_area_at(8.02).is_empty());
    }
}
