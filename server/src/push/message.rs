//! The content of a notification, independent of the platform.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct PushMessage {
    pub title: String,
    pub body: String,
    pub subject: PushSubject,
}

/// What a tap opens. The app receives its JSON form, such as `{"stationId": "…"}`, as the data.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub enum PushSubject {
    #[serde(rename = "stationId")]
    Station(Uuid),
    #[serde(rename = "sessionId")]
    Session(Uuid),
}

impl PushSubject {
    /// A notification replaces an earlier one with the same id on the device, so a repeated
    /// delivery shows once.
    pub(super) fn get_id(self) -> Uuid {
        match self {
            Self::Station(id) | Self::Session(id) => id,
        }
    }

    /// The app creates these Android notification channels.
    pub(super) fn get_channel_id(self) -> &'static str {
        match self {
            Self::Station(_) => "alerts",
            Self::Session(_) => "charging",
        }
    }

    /// The time after which an undelivered notification is dropped.
    pub(super) fn get_time_to_live(self) -> TimeDelta {
        match self {
            Self::Station(_) => TimeDelta::minutes(10),
            Self::Session(_) => TimeDelta::hours(12),
        }
    }
}
