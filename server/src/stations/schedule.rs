use std::sync::Arc;

use chrono::{DateTime, NaiveDateTime, TimeDelta, TimeZone, Utc};
use chrono_tz::Tz;
use opening_hours::localization::Country;
use opening_hours::{Context, OpeningHours, RuleKind};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const ALWAYS_OPEN: &str = "24/7";

/// Bounds the search for the next change, which is unbounded for some expressions.
const LOOKAHEAD: TimeDelta = TimeDelta::days(8);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OpeningState {
    Open,
    Closed,
    Unknown,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpeningStatus {
    pub state: OpeningState,
    pub is_always_open: bool,
    /// The next opening or closing, if there is one within 8 days.
    #[schema(required)]
    pub next_change_at: Option<DateTime<Utc>>,
    /// `nextChangeAt` as `HH:MM` in the local time zone.
    #[schema(required)]
    pub next_change_local_time: Option<String>,
}

/// Opening hours together with the time zone in which they apply.
#[derive(Clone, Debug)]
pub enum Schedule {
    Unknown,
    AlwaysOpen,
    Limited(Arc<OpeningHours>, Tz),
}

impl Schedule {
    /// Parses `hours` in OpenStreetMap syntax. `country_code` selects the public holidays.
    pub fn new(hours: Option<&str>, time_zone: &str, country_code: &str) -> Self {
        match hours {
            None => Self::Unknown,
            Some(ALWAYS_OPEN) => Self::AlwaysOpen,
            Some(hours) => Self::parse(hours, time_zone, country_code).unwrap_or(Self::Unknown),
        }
    }

    fn parse(text: &str, time_zone: &str, country_code: &str) -> Option<Self> {
        let mut hours: OpeningHours = text.parse().ok()?;
        // The holiday calendars of all countries are loaded on first use.
        if text.contains("PH")
            && let Ok(country) = country_code.parse::<Country>()
        {
            hours = hours.with_context(Context::default().with_holidays(country.holidays()));
        }
        Some(Self::Limited(Arc::new(hours), time_zone.parse().ok()?))
    }

    /// Unknown hours count as open.
    pub fn is_open_at(&self, instant: DateTime<Utc>) -> bool {
        match self {
            Self::Unknown | Self::AlwaysOpen => true,
            Self::Limited(hours, time_zone) => {
                !hours.is_closed(instant.with_timezone(time_zone).naive_local())
            }
        }
    }

    pub fn get_status(&self, instant: DateTime<Utc>) -> OpeningStatus {
        let create_constant_status = |state, is_always_open| OpeningStatus {
            state,
            is_always_open,
            next_change_at: None,
            next_change_local_time: None,
        };
        let (hours, time_zone) = match self {
            Self::Unknown => return create_constant_status(OpeningState::Unknown, false),
            Self::AlwaysOpen => return create_constant_status(OpeningState::Open, true),
            Self::Limited(hours, time_zone) => (hours, time_zone),
        };
        let (state, next_change) =
            evaluate_hours(hours, instant.with_timezone(time_zone).naive_local());
        OpeningStatus {
            state,
            is_always_open: state == OpeningState::Open && next_change.is_none(),
            next_change_at: next_change
                .and_then(|time| time_zone.from_local_datetime(&time).latest())
                .map(|time| time.to_utc()),
            next_change_local_time: next_change.map(|time| time.format("%H:%M").to_string()),
        }
    }
}

fn evaluate_hours(
    hours: &OpeningHours,
    time: NaiveDateTime,
) -> (OpeningState, Option<NaiveDateTime>) {
    let kind = hours.state(time).0;
    let next_change = hours
        .iter_range(time, time + LOOKAHEAD)
        .find(|period| period.kind != kind)
        .map(|period| period.range.start);
    let state = match kind {
        RuleKind::Open => OpeningState::Open,
        RuleKind::Closed => OpeningState::Closed,
        RuleKind::Unknown => OpeningState::Unknown,
    };
    (state, next_change)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_status(hours: &str, time_zone: &str, instant: &str) -> OpeningStatus {
        Schedule::new(Some(hours), time_zone, "DE").get_status(instant.parse().unwrap())
    }

    #[test]
    fn hours_past_midnight_extend_into_the_next_day() {
        let get_state = |instant| get_status("Fr 20:00-02:00", "Europe/Berlin", instant).state;

        assert_eq!(get_state("2027-01-16T01:00:00+01:00"), OpeningState::Open);
        assert_eq!(get_state("2027-01-16T02:30:00+01:00"), OpeningState::Closed);
    }

    #[test]
    fn reports_the_next_change_in_local_time() {
        let status = get_status("08:00-22:00", "Europe/Berlin", "2027-07-01T12:00:00Z");

        assert_eq!(status.next_change_local_time.as_deref(), Some("22:00"));
        assert_eq!(status.next_change_at, "2027-07-01T20:00:00Z".parse().ok());
    }

    #[test]
    fn applies_the_public_holidays_of_the_country() {
        let status = get_status(
            "08:00-22:00; PH off",
            "Europe/Berlin",
            "2027-01-01T12:00:00Z",
        );

        assert_eq!(status.state, OpeningState::Closed);
    }

    #[test]
    fn unparsable_hours_are_unknown() {
        let status = get_status("ask at reception", "Europe/Berlin", "2027-01-01T12:00:00Z");

        assert_eq!(status.state, OpeningState::Unknown);
    }
}
