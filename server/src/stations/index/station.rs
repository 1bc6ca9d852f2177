use std::hash::{Hash, Hasher};
use std::sync::Arc;

use uuid::Uuid;

use crate::stations::{ConnectorType, CurrentType, PointStatus, Price, Schedule};

/// A visible station, with what the map, lists, alerts and the planner need of it.
#[derive(Clone, Debug)]
pub struct IndexedStation {
    pub id: Uuid,
    pub name: Box<str>,
    pub operator: Option<Arc<str>>,
    pub network_id: Option<Uuid>,
    pub lat: f64,
    pub lon: f64,
    pub on_highway: bool,
    pub is_hospitality: bool,
    pub schedule: Schedule,
    pub points: Box<[IndexedPoint]>,
}

impl IndexedStation {
    pub fn iter_connectors(&self) -> impl Iterator<Item = &IndexedConnector> {
        self.points.iter().flat_map(|point| point.connectors.iter())
    }
}

#[derive(Clone, Debug)]
pub struct IndexedPoint {
    pub id: Uuid,
    pub status: PointStatus,
    /// Shared between points with equal connectors.
    pub connectors: Arc<[IndexedConnector]>,
}

/// `None` means unknown.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct IndexedConnector {
    pub connector_type: Option<ConnectorType>,
    pub current_type: Option<CurrentType>,
    pub power_kw: Option<f64>,
    pub price: Option<Price>,
    pub is_startable: bool,
}

// `power_kw` is never NaN.
impl Eq for IndexedConnector {}

impl Hash for IndexedConnector {
    fn hash<H: Hasher>(&self, state: &mut H) {
        (
            self.connector_type,
            self.power_kw.map(f64::to_bits),
            self.price,
        )
            .hash(state);
    }
}
