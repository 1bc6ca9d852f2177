//! Converts OCPI `opening_times` to OpenStreetMap syntax.

use std::sync::LazyLock;

use chrono::{DateTime, NaiveDateTime, Utc};
use chrono_tz::Tz;
use itertools::Itertools;
use regex::Regex;
use serde::Deserialize;
use serde::de::IgnoredAny;

use super::scalar::{Scalar, parse_timestamp};
use crate::import::hours::format_weekly_hours;
use crate::stations::{ALWAYS_OPEN, VerifiedPosition, find_time_zone};

const MAX_EXCEPTION_COUNT: usize = 20;
const SPANISH_WEEKDAYS: [&str; 7] = ["Lu", "Ma", "Mi", "Ju", "Vi", "S", "Do"];
const EMPTY_RANGE: &str = "00:00 - 00:00";

static SPANISH_PERIOD: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(\p{L}+) \(([0-9:]{5} - [0-9:]{5})\)").expect("valid pattern"));

#[derive(Debug, Deserialize)]
#[serde(untagged)]
pub enum OpeningTimes {
    /// The Spanish national feed sends `Lunes (09:00 - 21:30) Martes (…)`.
    Text(String),
    Hours(Hours),
    Invalid(IgnoredAny),
}

#[derive(Debug, Deserialize)]
pub struct Hours {
    twentyfourseven: Option<bool>,
    regular_hours: Option<Vec<RegularHours>>,
    exceptional_openings: Option<Vec<ExceptionalPeriod>>,
    exceptional_closings: Option<Vec<ExceptionalPeriod>>,
}

#[derive(Debug, Deserialize)]
struct RegularHours {
    /// 1 for Monday.
    weekday: Scalar,
    period_begin: String,
    period_end: String,
}

#[derive(Debug, Deserialize)]
struct ExceptionalPeriod {
    period_begin: String,
    period_end: String,
}

impl OpeningTimes {
    pub fn format_hours(&self, position: VerifiedPosition, now: DateTime<Utc>) -> Option<String> {
        match self {
            Self::Text(text) => format_spanish_hours(text),
            Self::Hours(hours) => hours.format(position, now),
            Self::Invalid(_) => None,
        }
    }
}

impl Hours {
    fn format(&self, position: VerifiedPosition, now: DateTime<Utc>) -> Option<String> {
        let mut text = if self.twentyfourseven == Some(true) {
            ALWAYS_OPEN.to_owned()
        } else {
            format_weekly_hours(self.regular_hours.iter().flatten().map(|hours| {
                (
                    (hours.weekday.to_positive_number().unwrap_or(0.0) as usize).wrapping_sub(1),
                    format!("{}-{}", hours.period_begin, hours.period_end),
                )
            }))?
        };
        // Closings come last, because a later rule takes precedence.
        for (periods, state) in [
            (&self.exceptional_openings, "open"),
            (&self.exceptional_closings, "closed"),
        ] {
            let periods = periods
                .iter()
                .flatten()
                .filter_map(|period| period.to_local_times(position, now));
            for selector in periods
                .take(MAX_EXCEPTION_COUNT)
                .flat_map(|(begin, end)| format_selectors(begin, end))
            {
                text.push_str(&format!(", {selector} {state}"));
            }
        }
        Some(text)
    }
}

impl ExceptionalPeriod {
    /// Returns `None` for a period that is invalid or over.
    fn to_local_times(
        &self,
        position: VerifiedPosition,
        now: DateTime<Utc>,
    ) -> Option<(NaiveDateTime, NaiveDateTime)> {
        let (begin, end) = (
            parse_timestamp(&self.period_begin)?,
            parse_timestamp(&self.period_end)?,
        );
        let time_zone: Tz = find_time_zone(position.lat, position.lon).parse().ok()?;
        let to_local = |time: DateTime<Utc>| time.with_timezone(&time_zone).naive_local();
        (begin < end && now < end).then(|| (to_local(begin), to_local(end)))
    }
}

/// Splits a period into its first day, the whole days between, and its last day.
fn format_selectors(begin: NaiveDateTime, end: NaiveDateTime) -> Vec<String> {
    const DATE: &str = "%Y %b %d";
    let (begin_time, end_time) = (
        begin.format("%H:%M").to_string(),
        end.format("%H:%M").to_string(),
    );
    if begin.date() == end.date() {
        let selector = format!("{} {begin_time}-{end_time}", begin.format(DATE));
        return (begin_time < end_time)
            .then_some(selector)
            .into_iter()
            .collect();
    }
    let mut selectors = vec![format!("{} {begin_time}-24:00", begin.format(DATE))];
    if let (Some(first), Some(last)) = (begin.date().succ_opt(), end.date().pred_opt())
        && first <= last
    {
        selectors.push(format!(
            "{}-{} 00:00-24:00",
            first.format(DATE),
            last.format(DATE)
        ));
    }
    if end_time != "00:00" {
        selectors.push(format!("{} 00:00-{end_time}", end.format(DATE)));
    }
    selectors
}

/// `00:00 - 00:00` means all day if every day has it, and closed beside days with real hours.
fn format_spanish_hours(text: &str) -> Option<String> {
    let mut periods = SPANISH_PERIOD
        .captures_iter(text)
        .filter_map(|captures| {
            let (_, [name, range]) = captures.extract();
            Some((
                SPANISH_WEEKDAYS
                    .iter()
                    .position(|prefix| name.starts_with(prefix))?,
                range,
            ))
        })
        .collect_vec();
    if periods.iter().any(|(_, range)| *range != EMPTY_RANGE) {
        periods.retain(|(_, range)| *range != EMPTY_RANGE);
    }
    format_weekly_hours(periods)
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;
    use crate::stations::{Schedule, verify_position};

    fn format_hours(times: Value) -> Option<String> {
        let position = verify_position(52.1, 5.1, "NL").unwrap();
        OpeningTimes::deserialize(times)
            .unwrap()
            .format_hours(position, "2027-01-01T00:00:00Z".parse().unwrap())
    }

    fn is_open_at(times: &Value, instant: &str) -> bool {
        Schedule::new(
            format_hours(times.clone()).as_deref(),
            "Europe/Amsterdam",
            "NL",
        )
        .is_open_at(instant.parse().unwrap())
    }

    #[test]
    fn an_exceptional_closing_covers_exactly_its_period() {
        let period =
            json!({ "period_begin": "2027-03-01T10:00:00Z", "period_end": "2027-03-04T08:00:00Z" });
        let times = json!({ "twentyfourseven": true, "exceptional_closings": [period] });

        let states = ["01T09:59", "01T10:00", "02T12:00", "04T07:59", "04T08:00"]
            .map(|time| is_open_at(&times, &format!("2027-03-{time}:00Z")));

        assert_eq!(states, [true, false, false, false, true]);
    }

    #[test]
    fn an_exceptional_opening_adds_to_the_regular_hours() {
        let times = json!({
            "twentyfourseven": false,
            "regular_hours": [{ "weekday": 1, "period_begin": "08:00", "period_end": "12:00" }],
            "exceptional_openings": [{ "period_begin": "2027-03-01T15:00:00Z", "period_end": "2027-03-01T16:00:00Z" }],
        });

        let states = ["08:00", "13:00", "15:30"]
            .map(|time| is_open_at(&times, &format!("2027-03-01T{time}:00Z")));

        assert_eq!(states, [true, false, true]);
    }

    #[test]
    fn an_empty_spanish_range_beside_real_hours_is_closed() {
        let hours = format_hours(json!(
            "Domingo (00:00 - 00:00) Martes (09:00 - 21:30) Lunes (09:00 - 21:30)"
        ));

        assert_eq!(hours.as_deref(), Some("Mo-Tu 09:00-21:30"));
    }

    #[test]
    fn hours_without_any_period_are_unknown() {
        assert_eq!(format_hours(json!({ "twentyfourseven": false })), None);
    }
}
