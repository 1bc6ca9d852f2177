// The evidence that a car has left the track, summed over fixes as in a CUSUM test.
import {
  type Coordinates,
  getDistanceKm,
  getOffsetKm,
  moveBy,
} from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { getHeadingError, getReliableHeading, type Match } from "./matching";
import { findSegmentIndex, getTrackPosition, type Track } from "./track";

/** The sum of scores that confirms a deviation. */
export const DEVIATION_SCORE = 2;
/** Below `DEVIATION_SCORE`, so that no single fix confirms a deviation or a return. */
const MAX_FIX_SCORE = 1.2;

/** The next five values apply up to this accuracy, and grow in proportion beyond it. */
const BASE_ACCURACY_M = 8;
/** Distance alone scores above zero from here, which allows for the lanes of a wide road. */
const NEUTRAL_DISTANCE_M = 24;
const DISTANCE_M_PER_SCORE = 6;
const NEUTRAL_ANGLE = 8;
const ANGLE_PER_SCORE = 10;
/** A car begins and ends a turn up to this far from the corner on the map. */
const TURN_MARGIN_M = 16;

const OUTLIER_MARGIN_M = 25;
/** A jump that lasts this long is real. */
const MAX_OUTLIER_DURATION_S = 2.5;

/** Whether `fix` is too far from where the speed and heading of both fixes put the car. */
export function isOutlier(
  previous: LocationFix | null,
  fix: LocationFix,
): boolean {
  if (!previous) return false;
  const elapsedS = (fix.timestamp - previous.timestamp) / 1000;
  if (elapsedS > MAX_OUTLIER_DURATION_S) return false;

  let expected: Coordinates = previous;
  let toleranceM = Math.max(OUTLIER_MARGIN_M, fix.accuracyM ?? 0);
  for (const { heading, speedMps } of [previous, fix]) {
    const distanceM = ((speedMps ?? 0) * elapsedS) / 2;
    if (heading !== null)
      expected = moveBy(expected, heading, distanceM / 1000);
    // A turn between the fixes shifts the car by up to half of its way.
    toleranceM += heading === null ? distanceM : distanceM / 2;
  }
  return getDistanceKm(expected, fix) * 1000 > toleranceM;
}

/** Returns the angle between `heading` and the nearest direction that the track has between two offsets. */
function getMinHeadingError(
  track: Track,
  heading: number,
  startOffsetM: number,
  endOffsetM: number,
): number {
  const lastIndex = findSegmentIndex(track, endOffsetM);
  let minError = Infinity;
  let previousError: number | undefined;
  for (
    let index = findSegmentIndex(track, startOffsetM);
    index <= lastIndex;
    index++
  ) {
    const start = track.points[index]!;
    const error = getHeadingError(
      heading,
      start,
      track.points[index + 1] ?? start,
    );
    // A turn passes through all directions between those of its two segments.
    const isWithinTurn =
      previousError !== undefined &&
      previousError * error <= 0 &&
      Math.abs(previousError - error) <= 180;
    if (isWithinTurn) return 0;
    minError = Math.min(minError, Math.abs(error));
    previousError = error;
  }
  return minError;
}

function measureHeadingError(
  track: Track,
  match: Match,
  fix: LocationFix,
  marginM: number,
): number {
  const heading = getReliableHeading(fix);
  if (heading === null) return 0;
  // A car that misses a turn is matched to the corner, but should be as far beyond it as it drove.
  const { east, north } = getOffsetKm(
    getTrackPosition(track, match.offsetM),
    fix,
  );
  const angle = (heading * Math.PI) / 180;
  const offsetM =
    match.offsetM + (east * Math.sin(angle) + north * Math.cos(angle)) * 1000;
  return getMinHeadingError(
    track,
    heading,
    offsetM - marginM,
    offsetM + marginM,
  );
}

/** Returns the evidence of one fix: positive for a deviation, and negative against it. */
export function scoreFix(track: Track, match: Match, fix: LocationFix): number {
  const scale = Math.max((fix.accuracyM ?? 0) / BASE_ACCURACY_M, 1);
  const distanceM = match.distanceM / scale;
  const angle =
    measureHeadingError(track, match, fix, TURN_MARGIN_M * scale) / scale;
  const score =
    (distanceM - NEUTRAL_DISTANCE_M) / DISTANCE_M_PER_SCORE +
    Math.max(angle - NEUTRAL_ANGLE, 0) / ANGLE_PER_SCORE;
  return Math.min(Math.max(score, -MAX_FIX_SCORE), MAX_FIX_SCORE);
}
