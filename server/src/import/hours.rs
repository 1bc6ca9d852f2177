//! Converts the opening hours of sources to OpenStreetMap syntax.

use std::cell::RefCell;
use std::collections::HashMap;
use std::sync::LazyLock;

use itertools::Itertools;
use opening_hours::OpeningHours;
use regex::Regex;

use crate::stations::ALWAYS_OPEN;

const WEEKDAYS: [&str; 7] = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const MAX_HOURS_BYTES: usize = 2_000;
const MAX_CACHE_ENTRIES: usize = 2_000;

static END_OF_DAY: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"-\s*(23:5[5-9]|00:00)").expect("valid pattern"));

/// The syntax requires a space after a comma that starts another rule.
static NEXT_RULE: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"([0-9]),([A-Z])").expect("valid pattern"));

thread_local! {
    /// Parsing is slow, and a source repeats a few hundred expressions across all of its stations.
    static CACHE: RefCell<HashMap<String, Option<String>>> = RefCell::default();
}

/// Returns the shortest form of `text`, or `None` if it cannot be parsed.
pub fn normalize_hours(text: &str) -> Option<String> {
    let text = text.trim();
    if text == ALWAYS_OPEN {
        return Some(ALWAYS_OPEN.to_owned());
    }
    if text.is_empty() || text.len() > MAX_HOURS_BYTES {
        return None;
    }
    CACHE.with_borrow_mut(|cache| {
        if cache.len() >= MAX_CACHE_ENTRIES {
            cache.clear();
        }
        cache
            .entry(text.to_owned())
            .or_insert_with(|| parse_and_format(text))
            .clone()
    })
}

fn parse_and_format(text: &str) -> Option<String> {
    let text = END_OF_DAY
        .replace_all(text, "-24:00")
        .split_whitespace()
        .join(" ");
    let hours: OpeningHours = NEXT_RULE.replace_all(&text, "$1, $2").parse().ok()?;
    Some(hours.normalize().to_string())
}

/// Formats periods given as a weekday (0 for Monday) and a range such as `08:00-20:00`.
pub fn format_weekly_hours<T: AsRef<str>>(
    periods: impl IntoIterator<Item = (usize, T)>,
) -> Option<String> {
    let rules: Option<Vec<String>> = periods
        .into_iter()
        .map(|(weekday, range)| {
            Some(format!(
                "{} {}",
                WEEKDAYS.get(weekday)?,
                range.as_ref().replace(' ', "")
            ))
        })
        .collect();
    normalize_hours(&rules?.join(", "))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_day_until_just_before_midnight_is_always_open() {
        assert_eq!(
            normalize_hours("Mo-Su 00:00-23:57").as_deref(),
            Some(ALWAYS_OPEN)
        );
    }

    #[test]
    fn accepts_rules_joined_by_a_comma_without_a_space() {
        let hours = normalize_hours("Mo-Fr 08:00-12:00,Mo-Fr 14:00-18:00");

        assert_eq!(hours.as_deref(), Some("Mo-Fr 08:00-12:00,14:00-18:00"));
    }

    #[test]
    fn groups_days_with_equal_hours() {
        let hours = format_weekly_hours((0..5).map(|weekday| (weekday, "08:00 - 20:00")));

        assert_eq!(hours.as_deref(), Some("Mo-Fr 08:00-20:00"));
    }

    #[test]
    fn free_text_is_unknown() {
        assert_eq!(normalize_hours("selon les horaires du magasin"), None);
    }
}
