//! The receiver interface of the Locations module.

use axum::extract::State;
use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::authentication::OwnedObject;
use super::document::{
    Document, Object, format_object, get_last_updated, get_text, parse_document,
};
use super::location_store::{
    ParsedLocation, begin_for_partner, derive_station_id, finish_locations, save_locations,
};
use super::location_update::{UpdateKind, apply_update, find_object};
use super::response::{Acknowledgement, Data, OcpiError, OcpiResult};
use crate::import::ocpi::map_status;
use crate::state::AppState;
use crate::stations::{self, PointStatus, StatusUpdate};

pub async fn get_location(
    State(state): State<AppState>,
    object: OwnedObject,
) -> OcpiResult<Data<Object>> {
    let station_id = derive_station_id(&object.partner, &object.key);
    let location = lock_location(&mut *state.pool.acquire().await?, station_id).await?;
    let target = location
        .as_ref()
        .and_then(|location| find_object(location, &object.child_ids));
    Ok(Data(
        target.ok_or_else(OcpiError::unknown_location)?.clone(),
    ))
}

/// Handles `PUT` and `PATCH` of a Location, an EVSE or a Connector.
pub async fn update_location(
    State(state): State<AppState>,
    method: Method,
    object: OwnedObject,
    Document(update): Document,
) -> OcpiResult<Acknowledgement> {
    let station_id = derive_station_id(&object.partner, &object.key);
    let kind = if method == Method::PUT {
        UpdateKind::Replace
    } else {
        UpdateKind::Merge
    };
    if kind == UpdateKind::Merge
        && let Some(status_update) = read_status_update(station_id, &object.child_ids, &update)
        && state.stations.report_status(status_update).await?
    {
        return Ok(Acknowledgement::Updated);
    }

    let mut transaction = begin_for_partner(&state.pool, &object.partner).await?;
    let stored_location = lock_location(&mut transaction, station_id).await?;
    let did_exist = stored_location
        .as_ref()
        .is_some_and(|location| find_object(location, &object.child_ids).is_some());
    let mut location = match stored_location {
        Some(location) => location,
        None if kind == UpdateKind::Replace && object.child_ids.is_empty() => Object::new(),
        None => return Err(OcpiError::unknown_location()),
    };
    apply_update(&mut location, &object.child_ids, kind, update)?;

    let document = format_object(&location);
    object.key.check_document(&document)?;
    let locations = vec![ParsedLocation::parse(&object.partner, &document)?];
    let now = state.clock.now();
    let mut outcome = save_locations(&mut transaction, &object.partner, locations, now).await?;
    if let Some(reason) = outcome.rejections.pop() {
        return Err(OcpiError::invalid(reason));
    }
    transaction.commit().await?;
    finish_locations(&state, &[station_id]).await?;
    Ok(Acknowledgement::for_upsert(did_exist))
}

/// Recognises the most frequent push, an EVSE's status alone, which bypasses the stored document.
fn read_status_update(
    station_id: Uuid,
    child_ids: &[String],
    patch: &Object,
) -> Option<StatusUpdate> {
    let [evse_uid] = child_ids else { return None };
    if patch
        .keys()
        .any(|field| field != "status" && field != "last_updated")
    {
        return None;
    }
    Some(StatusUpdate {
        point_id: stations::derive_point_id(station_id, evse_uid),
        status: map_status(get_text(patch, "status")?)?,
        updated_at: get_last_updated(patch)?,
    })
}

/// Returns the stored Location with the statuses that have arrived since it was written.
async fn lock_location(
    connection: &mut PgConnection,
    station_id: Uuid,
) -> OcpiResult<Option<Object>> {
    let document = sqlx::query_scalar!(
        "SELECT document FROM ocpi_locations WHERE station_id = $1 FOR UPDATE",
        station_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(document) = document else {
        return Ok(None);
    };

    let mut location: Object = parse_document(&document)?;
    let statuses = stations::list_point_statuses(connection, station_id).await?;
    let evses = location.get_mut("evses").and_then(Value::as_array_mut);
    for evse in evses.into_iter().flatten().filter_map(Value::as_object_mut) {
        let point_id = get_text(evse, "uid").map(|uid| stations::derive_point_id(station_id, uid));
        if let Some(update) = statuses
            .iter()
            .find(|update| Some(update.point_id) == point_id)
        {
            overlay_status(evse, update);
        }
    }
    Ok(Some(location))
}

fn overlay_status(evse: &mut Object, update: &StatusUpdate) {
    let stored_status = get_text(evse, "status").and_then(map_status);
    if stored_status.is_none_or(|status| status == update.status) {
        return;
    }
    let status = match update.status {
        PointStatus::Available => "AVAILABLE",
        PointStatus::Occupied => "CHARGING",
        PointStatus::OutOfService => "OUTOFORDER",
        PointStatus::Unknown => "UNKNOWN",
    };
    evse.insert("status".to_owned(), json!(status));
    evse.insert("last_updated".to_owned(), json!(update.updated_at));
}
