import { createFormatter } from "@/lib/formatter";
import { i18n } from "@/lib/i18n";

const english = createFormatter("en-GB", i18n.t);
const german = createFormatter("de-DE", i18n.t);

test("formats money in the device's locale", () => {
  expect(english.formatMoney(1234.5)).toBe("€1,234.50");
  expect(german.formatMoney(1234.5)).toBe("1.234,50\u00a0€");
});

test.each([
  [0.5, "€0.50"],
  [0.472, "€0.472"],
  [0.2841, "€0.2841"],
])("shows the unit price %d with all its decimals", (price, expected) => {
  expect(english.formatUnitPrice(price)).toBe(expected);
});

test.each([
  [0.804, "800 m"],
  [0.998, "1 km"],
  [1.24, "1.2 km"],
  [826.4, "826 km"],
])("formats %d km as %s", (distanceKm, expected) => {
  expect(english.formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [24.2, "24 min"],
  [59.7, "1 h 00 min"],
  [542, "9 h 02 min"],
])("formats %d minutes as %s", (durationMin, expected) => {
  expect(english.formatDuration(durationMin)).toBe(expected);
});

test.each([
  [-3, "0:00"],
  [972, "16:12"],
  [3723, "1:02:03"],
])("formats %d elapsed seconds as %s", (seconds, expected) => {
  expect(english.formatElapsed(seconds)).toBe(expected);
});

test.each([
  [0.5, "just now"],
  [2, "2 min ago"],
  [150, "2 h ago"],
  [1500, "1 day ago"],
])("formats an age of %d minutes as %s", (minutes, expected) => {
  expect(english.formatAge(0, minutes * 60_000)).toBe(expected);
});

test("adds the year to a date of another year", () => {
  expect(english.formatDate("2020-03-07T12:00:00Z")).toBe("7 Mar 2020");
});
