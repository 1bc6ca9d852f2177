//! Separates equally named things, such as the many "Kerkstraat"s of a country, by position.

use std::collections::BTreeMap;

use geo::{Centroid, Distance, Euclidean, MultiPoint, Point};

/// Groups `items` whose grid cells of `cell_size_degrees` are connected, also diagonally.
pub(super) fn split_into_clusters<T>(
    items: Vec<T>,
    cell_size_degrees: f64,
    get_position: impl Fn(&T) -> Point,
) -> Vec<Vec<T>> {
    let mut cells: BTreeMap<(i32, i32), Vec<T>> = BTreeMap::new();
    for item in items {
        let (column, row) = (get_position(&item) / cell_size_degrees).x_y();
        cells
            .entry((column.floor() as i32, row.floor() as i32))
            .or_default()
            .push(item);
    }

    let mut clusters = Vec::new();
    while let Some((first_cell, mut cluster)) = cells.pop_first() {
        let mut unvisited_cells = vec![first_cell];
        while let Some((column, row)) = unvisited_cells.pop() {
            for neighbor in itertools::iproduct!(column - 1..=column + 1, row - 1..=row + 1) {
                if let Some(neighbor_items) = cells.remove(&neighbor) {
                    cluster.extend(neighbor_items);
                    unvisited_cells.push(neighbor);
                }
            }
        }
        clusters.push(cluster);
    }
    clusters
}

/// Returns the one of `points` nearest to their centroid, which, unlike the centroid of a curved
/// street, is on the street. `points` must not be empty.
pub(super) fn find_central_point(points: MultiPoint) -> Point {
    let centroid = points.centroid().expect("points is not empty");
    let get_distance = |point: &Point| Euclidean.distance(centroid, *point);
    points
        .into_iter()
        .min_by(|left, right| get_distance(left).total_cmp(&get_distance(right)))
        .expect("points is not empty")
}
