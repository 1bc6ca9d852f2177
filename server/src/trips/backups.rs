//! Finds the station to drive to when a planned stop cannot be used.

use ohmward_routing::planner::Stop;

use super::candidates::Candidate;
use super::network::convert_to_leg;
use super::offers::{Offer, PowerClass};
use super::response::BackupStation;
use super::trip::Trip;

const MIN_BACKUP_SOC_PCT: f64 = 3.0;
const MAX_BACKUP_RADIUS_KM: f64 = 60.0;
/// The number of nearest stations whose road distance is measured.
const MEASURED_STATION_COUNT: usize = 10;

pub fn find_backup(trip: &Trip, candidate: &Candidate, stop: &Stop) -> Option<BackupStation> {
    [PowerClass::Fast, PowerClass::Any]
        .into_iter()
        .find_map(|power_class| find_backup_in_class(trip, candidate, stop, power_class))
}

fn find_backup_in_class(
    trip: &Trip,
    candidate: &Candidate,
    stop: &Stop,
    power_class: PowerClass,
) -> Option<BackupStation> {
    let range_km = trip.get_range_km(stop.arrival_soc_pct - MIN_BACKUP_SOC_PCT);
    let station = &candidate.offer.station;
    let radius_m = range_km.clamp(0.0, MAX_BACKUP_RADIUS_KM) * 1000.0;
    let neighbors = trip.state.stations.read_index().list_near(
        station.lat,
        station.lon,
        radius_m,
        &power_class.create_filters(),
    );
    let (offers, points): (Vec<_>, Vec<_>) = neighbors
        .into_iter()
        .filter(|(_, neighbor)| neighbor.id != station.id)
        .filter_map(|(_, neighbor)| {
            let offer = Offer::new(trip, neighbor).filter(|offer| power_class.includes(offer))?;
            let point = trip
                .graph
                .snap_to_component(offer.get_coordinate(), candidate.road_point.component)?;
            Some((offer, point))
        })
        .take(MEASURED_STATION_COUNT)
        .unzip();

    let matrix = trip
        .graph
        .create_matrix(&[candidate.road_point], &points, trip.get_avoid());
    let (offer, leg) = offers
        .iter()
        .enumerate()
        .filter_map(|(index, offer)| Some((offer, convert_to_leg(matrix.get(0, index)?))))
        .filter(|(offer, leg)| {
            let arrival_at = trip.get_time_after(stop.arrival_min + leg.duration_min);
            leg.driven_km <= range_km && offer.station.schedule.is_open_at(arrival_at)
        })
        .min_by_key(|(offer, leg)| {
            let total_min = leg.duration_min
                + offer.reference_min
                + offer.get_occupied_penalty_min(stop.arrival_min);
            (!offer.is_plug_confirmed(), (total_min * 60.0) as u32)
        })?;

    Some(BackupStation {
        station: offer.create_summary(trip),
        distance_km: leg.driven_km,
        arrival_soc_pct: stop.arrival_soc_pct - leg.driven_km / trip.get_range_km(1.0),
        connector_type: offer.connector.connector_type,
        is_plug_confirmed: offer.is_plug_confirmed(),
    })
}
