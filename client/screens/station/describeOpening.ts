import type { TFunction } from "i18next";

import type { OpeningStatus } from "@/api/generated";

const DAY_MS = 24 * 60 * 60_000;

/** Returns undefined for unknown hours. The time is the station's local time, not the device's. */
export function describeOpening(
  opening: OpeningStatus,
  now: number,
  t: TFunction<"station">,
): string | undefined {
  if (opening.state === "unknown") return undefined;
  if (opening.isAlwaysOpen) return t("opening.always");

  // A time without a day is ambiguous beyond 24 hours.
  const isChangeSoon =
    opening.nextChangeAt !== null &&
    Date.parse(opening.nextChangeAt) - now < DAY_MS;
  const time = opening.nextChangeLocalTime;
  return isChangeSoon && time
    ? t(`opening.${opening.state}Until`, { time })
    : t(`opening.${opening.state}`);
}
