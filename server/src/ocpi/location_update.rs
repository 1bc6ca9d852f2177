//! Applies a pushed change to the JSON of a Location. No I/O.

use serde_json::Value;

use super::document::{Object, get_last_updated, get_text, require_last_updated};
use super::response::{OcpiError, OcpiResult};

/// The child collection at each depth below a Location, and the field that identifies a child.
const LEVELS: [(&str, &str); 2] = [("evses", "uid"), ("connectors", "id")];

#[derive(Clone, Copy, PartialEq)]
pub enum UpdateKind {
    /// PUT: replaces or adds the object.
    Replace,
    /// PATCH: changes the given fields of an existing object.
    Merge,
}

/// Returns the Location itself, or its EVSE or Connector that `child_ids` names.
pub fn find_object<'a>(location: &'a Object, child_ids: &[String]) -> Option<&'a Object> {
    let mut levels = LEVELS.iter().zip(child_ids);
    levels.try_fold(location, |parent, (&(collection, id_field), id)| {
        let children = parent.get(collection)?.as_array()?;
        children[find_child_index(children, id_field, id)?].as_object()
    })
}

/// Applies `update` to the object that `child_ids` names, unless that object is more recent.
pub fn apply_update(
    location: &mut Object,
    child_ids: &[String],
    kind: UpdateKind,
    update: Object,
) -> OcpiResult<()> {
    let updated_at = require_last_updated(&update)?;
    match find_object(location, child_ids) {
        Some(target) if get_last_updated(target) > Some(updated_at) => return Ok(()),
        Some(_) => {}
        None => {
            let parent_ids = &child_ids[..child_ids.len() - 1];
            if kind == UpdateKind::Merge || find_object(location, parent_ids).is_none() {
                return Err(OcpiError::unknown_location());
            }
        }
    }
    check_child_id(child_ids, kind, &update)?;

    let mut target = location;
    for (&level, id) in LEVELS.iter().zip(child_ids) {
        if get_last_updated(target) < Some(updated_at) {
            target.insert("last_updated".to_owned(), update["last_updated"].clone());
        }
        target = get_or_add_child(target, level, id);
    }
    match kind {
        UpdateKind::Replace => *target = update,
        UpdateKind::Merge => merge_fields(target, update, &LEVELS[child_ids.len()..]),
    }
    Ok(())
}

fn check_child_id(child_ids: &[String], kind: UpdateKind, update: &Object) -> OcpiResult<()> {
    let Some(((_, id_field), expected_id)) = LEVELS.iter().zip(child_ids).next_back() else {
        return Ok(());
    };
    match get_text(update, id_field) {
        Some(id) if id.eq_ignore_ascii_case(expected_id) => Ok(()),
        None if kind == UpdateKind::Merge => Ok(()),
        _ => Err(OcpiError::invalid(format!(
            "{id_field} must equal the id in the URL"
        ))),
    }
}

/// OCPI gives a child array in a PATCH no meaning. Merging it by id loses no child.
fn merge_fields(target: &mut Object, mut update: Object, levels: &[(&str, &str)]) {
    if let Some((&level @ (collection, id_field), deeper_levels)) = levels.split_first()
        && let Some(Value::Array(children)) = update.remove(collection)
    {
        for child in children {
            if let Value::Object(mut child) = child
                && let Some(id) = get_text(&child, id_field).map(str::to_owned)
            {
                if let Some(last_updated) = update.get("last_updated") {
                    child.entry("last_updated").or_insert(last_updated.clone());
                }
                merge_fields(get_or_add_child(target, level, &id), child, deeper_levels);
            }
        }
    }
    target.extend(update);
}

fn get_or_add_child<'a>(
    parent: &'a mut Object,
    (collection, id_field): (&str, &str),
    id: &str,
) -> &'a mut Object {
    let children = parent.entry(collection).or_insert(Value::Null);
    if !children.is_array() {
        *children = Value::Array(Vec::new());
    }
    let children = children.as_array_mut().expect("children is an array");
    let index = find_child_index(children, id_field, id).unwrap_or_else(|| {
        children.push(Value::Object(Object::new()));
        children.len() - 1
    });
    children[index]
        .as_object_mut()
        .expect("a child with an id is an object")
}

fn find_child_index(children: &[Value], id_field: &str, id: &str) -> Option<usize> {
    children.iter().position(|child| {
        child[id_field]
            .as_str()
            .is_some_and(|child_id| child_id.eq_ignore_ascii_case(id))
    })
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    const EARLIER: &str = "2027-01-01T09:00:00Z";
    const STORED: &str = "2027-01-01T10:00:00Z";
    const LATER: &str = "2027-01-01T11:00:00Z";

    fn update_location(child_ids: &[&str], kind: UpdateKind, update: Value) -> OcpiResult<Value> {
        let mut location = json!({
            "name": "Old",
            "last_updated": STORED,
            "evses": [
                { "uid": "A", "status": "AVAILABLE", "last_updated": STORED,
                  "connectors": [{ "id": "1", "tariff_ids": ["T1"], "last_updated": STORED }] },
                { "uid": "B", "status": "AVAILABLE", "last_updated": STORED },
            ],
        });
        let child_ids: Vec<String> = child_ids.iter().map(|&id| id.to_owned()).collect();
        let update = update.as_object().unwrap().clone();
        apply_update(location.as_object_mut().unwrap(), &child_ids, kind, update)?;
        Ok(location)
    }

    #[test]
    fn connector_patch_updates_last_updated_of_its_parents() {
        let update = json!({ "tariff_ids": ["T2"], "last_updated": LATER });

        let location = update_location(&["a", "1"], UpdateKind::Merge, update).unwrap();

        assert_eq!(
            location["evses"][0]["connectors"][0]["tariff_ids"],
            json!(["T2"])
        );
        assert_eq!(location["evses"][0]["last_updated"], LATER);
        assert_eq!(location["last_updated"], LATER);
    }

    #[test]
    fn evses_in_a_location_patch_are_merged_by_uid() {
        let update =
            json!({ "evses": [{ "uid": "B", "status": "CHARGING" }], "last_updated": LATER });

        let location = update_location(&[], UpdateKind::Merge, update).unwrap();

        assert_eq!(location["evses"][0]["status"], "AVAILABLE");
        assert_eq!(location["evses"][1]["status"], "CHARGING");
    }

    #[test]
    fn older_update_is_ignored() {
        let update = json!({ "name": "New", "last_updated": EARLIER });

        let location = update_location(&[], UpdateKind::Merge, update).unwrap();

        assert_eq!(location["name"], "Old");
    }

    #[test]
    fn put_adds_an_unknown_evse() {
        let update = json!({ "uid": "C", "status": "AVAILABLE", "last_updated": LATER });

        let location = update_location(&["C"], UpdateKind::Replace, update.clone()).unwrap();

        assert_eq!(location["evses"][2], update);
    }

    #[test]
    fn put_of_a_connector_requires_its_evse() {
        let update = json!({ "id": "1", "last_updated": LATER });

        let error = update_location(&["C", "1"], UpdateKind::Replace, update).unwrap_err();

        assert_eq!(error.to_string(), "unknown Location, EVSE or Connector");
    }

    #[test]
    fn patch_cannot_change_the_uid() {
        let update = json!({ "uid": "B", "last_updated": LATER });

        let error = update_location(&["A"], UpdateKind::Merge, update).unwrap_err();

        assert_eq!(error.to_string(), "uid must equal the id in the URL");
    }
}
