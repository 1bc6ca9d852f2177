import type { TFunction } from "i18next";

const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const MONTHS = [
  "Jan",
  "Feb",
  "Mar",
  "Apr",
  "May",
  "Jun",
  "Jul",
  "Aug",
  "Sep",
  "Oct",
  "Nov",
  "Dec",
];
/** A year that begins on a Monday. */
const REFERENCE_YEAR = 2024;
const TEXT_KEY_BY_KEYWORD = new Map(
  Object.entries({
    PH: "opening.terms.publicHolidays",
    SH: "opening.terms.schoolHolidays",
    off: "opening.terms.closed",
    closed: "opening.terms.closed",
    open: "opening.terms.open",
    sunrise: "opening.terms.sunrise",
    sunset: "opening.terms.sunset",
    "24/7": "opening.always",
  } as const),
);
/** A quoted comment, a separator of rules, a word, a comma or a hyphen. */
const TOKEN_PATTERN = /"[^"]*"|\s*;\s*|24\/7|[A-Za-z]+|,\s*|-/g;

/** Translates `hours`, which is in OpenStreetMap syntax, and puts each rule on its own line. */
export function formatOpeningHours(
  hours: string,
  language: string,
  t: TFunction<"station">,
): string {
  function translateToken(token: string): string {
    if (WEEKDAYS.includes(token)) {
      const date = new Date(REFERENCE_YEAR, 0, 1 + WEEKDAYS.indexOf(token));
      return date.toLocaleDateString(language, { weekday: "short" });
    }
    if (MONTHS.includes(token)) {
      const date = new Date(REFERENCE_YEAR, MONTHS.indexOf(token));
      return date.toLocaleDateString(language, { month: "short" });
    }
    if (token.trim() === ";") return "\n";
    if (token.trim() === ",") return ", ";
    // The word joiner keeps a range on one line.
    if (token === "-") return "–\u2060";
    const textKey = TEXT_KEY_BY_KEYWORD.get(token);
    return textKey ? t(textKey) : token;
  }

  return hours.replace(TOKEN_PATTERN, translateToken).trim();
}
