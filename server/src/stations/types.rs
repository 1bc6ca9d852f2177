use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A plug standard. `Other` is a known plug outside the four common ones, such as Type 3.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[sqlx(type_name = "connector_type")]
pub enum ConnectorType {
    Type2,
    #[serde(rename = "CCS")]
    #[sqlx(rename = "CCS")]
    Ccs,
    #[serde(rename = "CHAdeMO")]
    #[sqlx(rename = "CHAdeMO")]
    Chademo,
    Schuko,
    Other,
}

impl ConnectorType {
    /// Returns the current type that the plug standard implies, if it implies one.
    pub fn get_current_type(self) -> Option<CurrentType> {
        match self {
            Self::Type2 | Self::Schuko => Some(CurrentType::Ac),
            Self::Ccs | Self::Chademo => Some(CurrentType::Dc),
            Self::Other => None,
        }
    }
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    clap::ValueEnum,
)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "current_type", rename_all = "UPPERCASE")]
pub enum CurrentType {
    Ac,
    Dc,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "point_status", rename_all = "snake_case")]
pub enum PointStatus {
    Available,
    Occupied,
    OutOfService,
    #[default]
    Unknown,
}

/// The status of a set of charge points.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Availability {
    pub status: PointStatus,
    pub available_count: u32,
    pub point_count: u32,
}

impl FromIterator<PointStatus> for Availability {
    fn from_iter<I: IntoIterator<Item = PointStatus>>(statuses: I) -> Self {
        let (mut available, mut occupied, mut out_of_service, mut unknown) = (0, 0, 0, 0);
        for status in statuses {
            match status {
                PointStatus::Available => available += 1,
                PointStatus::Occupied => occupied += 1,
                PointStatus::OutOfService => out_of_service += 1,
                PointStatus::Unknown => unknown += 1,
            }
        }
        let status = if available > 0 {
            PointStatus::Available
        } else if occupied > 0 {
            PointStatus::Occupied
        } else if out_of_service > 0 && unknown == 0 {
            PointStatus::OutOfService
        } else {
            PointStatus::Unknown
        };
        Self {
            status,
            available_count: available,
            point_count: available + occupied + out_of_service + unknown,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::PointStatus::*;
    use super::*;

    fn get_status(statuses: [PointStatus; 2]) -> PointStatus {
        Availability::from_iter(statuses).status
    }

    #[test]
    fn one_available_point_makes_the_station_available() {
        assert_eq!(get_status([Occupied, Available]), Available);
    }

    #[test]
    fn occupied_takes_precedence_over_out_of_service() {
        assert_eq!(get_status([OutOfService, Occupied]), Occupied);
    }

    #[test]
    fn a_station_is_out_of_service_only_if_all_points_are() {
        assert_eq!(get_status([OutOfService, OutOfService]), OutOfService);
        assert_eq!(get_status([OutOfService, Unknown]), Unknown);
    }
}
