//! What a station offers to one car and driver.

use std::sync::Arc;

use ohmward_routing::Coordinate;
use ohmward_routing::planner::{Charger, DC_TARGET_SOC_PCT};
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;

use super::trip::Trip;
use crate::stations::{
    ConnectorType, CurrentType, IndexedConnector, IndexedPoint, IndexedStation, PointStatus, Price,
    StationFilters, StationSummary,
};

/// Slower connectors are considered only when the faster ones give no plan.
const MIN_FAST_POWER_KW: f64 = 40.0;
/// A connector of this power with no plug type counts as CCS.
const MIN_UNCONFIRMED_CCS_POWER_KW: f64 = 50.0;
/// Counts against a site with one usable point, which may be taken or broken on arrival.
const SINGLE_POINT_PENALTY_MIN: f64 = 5.0;
/// Counts against a site whose points are all occupied, while that status is still relevant.
const OCCUPIED_PENALTY_MIN: f64 = 15.0;
const OCCUPIED_STATUS_HORIZON_MIN: f64 = 45.0;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PowerClass {
    Fast,
    Any,
}

impl PowerClass {
    /// A station can pass `create_filters` by a connector that the car cannot use at full power.
    pub fn includes(self, offer: &Offer) -> bool {
        let UsableConnector {
            current_type,
            power_kw,
            ..
        } = offer.connector;
        self == Self::Any || (current_type == CurrentType::Dc && power_kw >= MIN_FAST_POWER_KW)
    }

    pub fn create_filters(self) -> StationFilters {
        StationFilters {
            min_power_kw: (self == Self::Fast).then_some(MIN_FAST_POWER_KW),
            ..StationFilters::default()
        }
    }
}

/// The connector that the car would use at a station: the fastest, and of those the cheapest.
#[derive(Clone)]
pub struct Offer {
    pub station: Arc<IndexedStation>,
    pub connector: UsableConnector,
    /// After the driver's discount, or the median price when the connector has none.
    price: Price,
    point_count: usize,
    is_fully_occupied: bool,
    /// The time of the reference charge, with the single-point penalty.
    pub reference_min: f64,
    pub reference_cost: f64,
}

#[derive(Clone, Copy)]
pub struct UsableConnector {
    pub connector_type: Option<ConnectorType>,
    current_type: CurrentType,
    pub power_kw: f64,
    pub list_price: Option<Price>,
    pub is_startable: bool,
}

impl UsableConnector {
    /// Returns `None` if the connector does not fit the car or the request, or has no known power.
    fn new(trip: &Trip, connector: &IndexedConnector) -> Option<Self> {
        let power_kw = connector.power_kw?;
        let assumed_type = (power_kw >= MIN_UNCONFIRMED_CCS_POWER_KW).then_some(ConnectorType::Ccs);
        let connector_type = connector.connector_type.or(assumed_type)?;
        let current_type = match connector_type {
            ConnectorType::Ccs | ConnectorType::Chademo => CurrentType::Dc,
            ConnectorType::Type2 | ConnectorType::Schuko => CurrentType::Ac,
            ConnectorType::Other => return None,
        };
        let is_usable = trip.accepts(connector_type)
            && (connector.is_startable || !trip.request.startable_only);
        is_usable.then_some(Self {
            connector_type: connector.connector_type,
            current_type,
            power_kw,
            list_price: connector.price,
            is_startable: connector.is_startable,
        })
    }

    fn get_rank(&self, trip: &Trip) -> impl PartialOrd + use<> {
        let power_kw = self
            .power_kw
            .min(trip.profile.get_peak_power_kw(self.current_type));
        let price_per_kwh = self.list_price.map_or(Decimal::MAX, |price| price.per_kwh);
        (
            self.current_type == CurrentType::Dc,
            self.connector_type.is_some(),
            power_kw,
            -price_per_kwh,
        )
    }
}

impl Offer {
    /// Offers are compared on a charge of this many percent, up to `DC_TARGET_SOC_PCT`.
    pub const REFERENCE_CHARGE_PCT: f64 = 65.0;

    /// Returns `None` if the station has no point in service that the car can use.
    pub fn new(trip: &Trip, station: Arc<IndexedStation>) -> Option<Self> {
        // Most points of a station share their connectors, which need to be examined only once.
        let list_point_groups = || {
            let groups = (station.points)
                .chunk_by(|left, right| Arc::ptr_eq(&left.connectors, &right.connectors));
            groups.filter(|points| points.iter().any(is_in_service))
        };
        let connector = list_point_groups()
            .flat_map(|points| list_usable_connectors(trip, &points[0]))
            .reduce(|best, other| {
                if other.get_rank(trip) > best.get_rank(trip) {
                    other
                } else {
                    best
                }
            })?;
        let (point_count, is_fully_occupied) = list_point_groups()
            .filter(|points| {
                list_usable_connectors(trip, &points[0])
                    .any(|other| other.current_type == connector.current_type)
            })
            .flatten()
            .filter(|point| is_in_service(point))
            .fold((0, true), |(count, is_occupied), point| {
                (
                    count + 1,
                    is_occupied && point.status == PointStatus::Occupied,
                )
            });

        let price = get_driver_price(trip, &station, &connector);
        let charge_min = trip
            .get_charge_times(connector.current_type, connector.power_kw)
            .get_minutes(
                DC_TARGET_SOC_PCT - Self::REFERENCE_CHARGE_PCT,
                DC_TARGET_SOC_PCT,
            );
        let energy_kwh = Self::REFERENCE_CHARGE_PCT / 100.0 * trip.vehicle.battery_kwh;
        Some(Self {
            station,
            connector,
            price,
            point_count,
            is_fully_occupied,
            reference_min: charge_min + get_point_count_penalty_min(point_count),
            reference_cost: energy_kwh * convert_price(price.per_kwh)
                + charge_min * convert_price(price.per_min),
        })
    }

    pub fn get_coordinate(&self) -> Coordinate {
        self.station.as_ref().into()
    }

    pub fn is_plug_confirmed(&self) -> bool {
        self.connector.connector_type.is_some()
    }

    /// `drive_min` is the driving time from the origin, which decides if the live status matters.
    pub fn get_occupied_penalty_min(&self, drive_min: f64) -> f64 {
        if self.is_fully_occupied && drive_min <= OCCUPIED_STATUS_HORIZON_MIN {
            OCCUPIED_PENALTY_MIN
        } else {
            0.0
        }
    }

    pub fn create_charger(&self, trip: &Trip, drive_min: f64, is_fallback: bool) -> Charger {
        let UsableConnector {
            current_type,
            power_kw,
            ..
        } = self.connector;
        let has_target = current_type == CurrentType::Dc && !trip.request.shorter_stops;
        Charger {
            charge_times: trip.get_charge_times(current_type, power_kw),
            target_soc_pct: if has_target { DC_TARGET_SOC_PCT } else { 0.0 },
            price_per_kwh: convert_price(self.price.per_kwh),
            price_per_min: convert_price(self.price.per_min),
            penalty_min: get_point_count_penalty_min(self.point_count)
                + self.get_occupied_penalty_min(drive_min),
            is_fallback,
        }
    }

    /// Summarises the points that have the plug that the car would use.
    pub fn create_summary(&self, trip: &Trip) -> StationSummary {
        let filters = create_plug_filters(self.connector.connector_type);
        StationSummary::new(&self.station, &filters, &trip.discounts, trip.departure_at)
    }
}

/// Matches the connectors of `connector_type`, or for `None` those that count as CCS.
pub fn create_plug_filters(connector_type: Option<ConnectorType>) -> StationFilters {
    StationFilters {
        connector_types: connector_type.into_iter().collect(),
        min_power_kw: connector_type
            .is_none()
            .then_some(MIN_UNCONFIRMED_CCS_POWER_KW),
        ..StationFilters::default()
    }
}

fn list_usable_connectors(
    trip: &Trip,
    point: &IndexedPoint,
) -> impl Iterator<Item = UsableConnector> {
    (point.connectors.iter()).filter_map(|connector| UsableConnector::new(trip, connector))
}

fn is_in_service(point: &IndexedPoint) -> bool {
    point.status != PointStatus::OutOfService
}

fn get_driver_price(trip: &Trip, station: &IndexedStation, connector: &UsableConnector) -> Price {
    let discount = station
        .network_id
        .and_then(|network_id| trip.discounts.get(&network_id));
    match (connector.list_price, discount) {
        // A subscription applies only to a charge that is paid in the app.
        (Some(price), Some(discount)) if connector.is_startable => {
            price.apply_discount(discount.discount_pct)
        }
        (Some(price), _) => price,
        (None, _) => Price {
            // With no known price anywhere, any constant makes the cheapest plan the one with the least energy.
            per_kwh: trip
                .get_median_price_per_kwh(connector.current_type)
                .unwrap_or(Decimal::ONE),
            per_min: Decimal::ZERO,
        },
    }
}

fn get_point_count_penalty_min(point_count: usize) -> f64 {
    if point_count == 1 {
        SINGLE_POINT_PENALTY_MIN
    } else {
        0.0
    }
}

/// The planner ranks with floats. Amounts that are billed never pass through here.
fn convert_price(price: Decimal) -> f64 {
    price.to_f64().unwrap_or_default()
}
