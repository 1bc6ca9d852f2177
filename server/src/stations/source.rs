//! The normalised records that file imports, OCPI and OCPP write, and the ids derived from them.

use chrono::{DateTime, Utc};
use uuid::{Uuid, uuid};

use super::{ConnectorType, CurrentType, PointStatus, Price};

const OWN_PLATFORM_SOURCE_ID: Uuid = uuid!("6f0c2a4e-5b1d-4c7a-9e38-0d2f7a61b5c4");
const FILE_SOURCE_NAMESPACE: Uuid = uuid!("b3e1f7d2-8a46-4f0b-a5c9-72d4e08c1f63");

/// In order of precedence when two sources describe the same station.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, sqlx::Type)]
#[sqlx(type_name = "source_kind", rename_all = "snake_case")]
pub enum SourceKind {
    /// Our own stations, connected by OCPP.
    OwnPlatform,
    /// A registered OCPI roaming partner.
    Partner,
    /// A file of OCPI locations.
    Feed,
    /// A national register, which lists devices rather than sites.
    Register,
    /// A community directory without operators or plug types.
    Directory,
}

impl SourceKind {
    /// Whether the app can start a connector of this source that has the given `price`.
    pub fn can_start(self, price: Option<Price>) -> bool {
        matches!(self, Self::OwnPlatform | Self::Partner) && price.is_some()
    }
}

#[derive(Clone, Debug)]
pub struct Source {
    pub id: Uuid,
    pub name: String,
    pub kind: SourceKind,
}

impl Source {
    pub fn own_platform() -> Self {
        Self {
            id: OWN_PLATFORM_SOURCE_ID,
            name: "Ohmward".to_owned(),
            kind: SourceKind::OwnPlatform,
        }
    }

    pub fn for_file(name: &str, kind: SourceKind) -> Self {
        Self {
            id: derive_id(FILE_SOURCE_NAMESPACE, name),
            name: name.to_owned(),
            kind,
        }
    }
}

#[derive(Clone, Debug, Default, PartialEq)]
pub struct SourceStation {
    /// The scope of `reference`: `NL*ALL` for an OCPI party, otherwise empty.
    pub party: String,
    pub reference: String,
    pub is_published: bool,
    pub name: Option<String>,
    pub operator: Option<String>,
    pub address: String,
    pub postal_code: Option<String>,
    pub city: Option<String>,
    /// ISO 3166-1 alpha-2.
    pub country_code: String,
    pub lat: f64,
    pub lon: f64,
    /// OpenStreetMap `opening_hours` syntax.
    pub opening_hours: Option<String>,
    pub on_highway: bool,
    /// OCPI `Facility` values.
    pub facilities: Vec<String>,
    pub host_name: Option<String>,
    /// When the source last changed the record. A record older than the stored one is ignored.
    pub revised_at: Option<DateTime<Utc>>,
    pub points: Vec<SourcePoint>,
}

impl SourceStation {
    pub fn derive_id(&self, source_id: Uuid) -> Uuid {
        derive_station_id(source_id, &self.party, &self.reference)
    }

    pub fn is_listed(&self) -> bool {
        self.is_published && self.points.iter().any(SourcePoint::is_visible)
    }

    pub(super) fn get_update_time(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        self.revised_at.map_or(now, |time| time.min(now))
    }
}

#[derive(Clone, Debug, Default, PartialEq)]
pub struct SourcePoint {
    pub reference: String,
    pub evse_id: Option<String>,
    /// The short name printed on the point.
    pub label: Option<String>,
    /// False for a planned or removed point.
    pub is_listed: bool,
    pub status: PointStatus,
    /// A status without a timestamp never replaces one that has a timestamp.
    pub status_updated_at: Option<DateTime<Utc>>,
    pub connectors: Vec<SourceConnector>,
}

impl SourcePoint {
    pub fn is_visible(&self) -> bool {
        self.is_listed && !self.connectors.is_empty()
    }
}

/// `None` means unknown.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct SourceConnector {
    pub reference: String,
    pub connector_type: Option<ConnectorType>,
    pub current_type: Option<CurrentType>,
    pub power_kw: Option<f64>,
    pub price: Option<Price>,
}

pub fn derive_station_id(source_id: Uuid, party: &str, reference: &str) -> Uuid {
    derive_id(source_id, &format!("{party}/{reference}"))
}

pub fn derive_point_id(station_id: Uuid, point_reference: &str) -> Uuid {
    derive_child_id(station_id, point_reference)
}

pub fn derive_connector_id(point_id: Uuid, connector_reference: &str) -> Uuid {
    derive_child_id(point_id, connector_reference)
}

fn derive_id(namespace: Uuid, reference: &str) -> Uuid {
    Uuid::new_v5(&namespace, reference.to_ascii_uppercase().as_bytes())
}

/// A child shares the first 32 bits of its parent's id, so rows written in station order are also
/// nearly in primary key order, which keeps B-tree writes local.
fn derive_child_id(parent_id: Uuid, reference: &str) -> Uuid {
    let mut bytes = derive_id(parent_id, reference).into_bytes();
    bytes[..4].copy_from_slice(&parent_id.as_bytes()[..4]);
    Uuid::from_bytes(bytes)
}

/// Returns `evse_id` in upper case without separators, or `None` if it is too short to identify a
/// point: registers also hold bare operator ids and socket numbers in this field.
pub fn normalize_evse_id(evse_id: &str) -> Option<String> {
    let key: String = evse_id
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .map(|character| character.to_ascii_uppercase())
        .collect();
    (7..=64).contains(&key.len()).then_some(key)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn evse_ids_match_regardless_of_case_and_separators() {
        assert_eq!(
            normalize_evse_id("FR*ABC*E1*A").as_deref(),
            Some("FRABCE1A")
        );
        assert_eq!(
            normalize_evse_id("fr abc e1 a").as_deref(),
            Some("FRABCE1A")
        );
    }

    #[test]
    fn a_bare_operator_id_is_not_an_evse_id() {
        assert_eq!(normalize_evse_id("DE*BGL"), None);
    }

    #[test]
    fn a_station_reference_is_scoped_by_its_party() {
        let derive = |party| derive_station_id(Uuid::nil(), party, "1");

        assert_ne!(derive("NL*AAA"), derive("NL*BBB"));
    }
}
