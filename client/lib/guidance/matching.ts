import { type Coordinates, getBearing, getOffsetKm } from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { findSegmentIndex, type Track } from "./track";

/** Below this speed a receiver's heading is noise. */
const MIN_HEADING_SPEED_MPS = 2.5;
/** Driving across a segment counts as being 25 m from it, and driving against it as 50 m. */
const HEADING_ERROR_M_PER_DEGREE = 25 / 90;
/** Decides between parts of the track that fit equally, in favour of the expected offset. */
const JUMP_COST_PER_M = 0.1;
const MAX_JUMP_COST_M = 20;

interface SearchWindow {
  minOffsetM: number;
  expectedOffsetM: number;
  maxOffsetM: number;
}

export interface Match {
  offsetM: number;
  distanceM: number;
  /** `distanceM` plus the penalty for a different heading. */
  errorM: number;
}

export function getReliableHeading(fix: LocationFix): number | null {
  return (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS ? fix.heading : null;
}

/** Returns how far `heading` is clockwise from the segment's direction, from -180 to 180 degrees. */
export function getHeadingError(
  heading: number,
  from: Coordinates,
  to: Coordinates,
): number {
  return ((heading - getBearing(from, to) + 540) % 360) - 180;
}

/** Returns the position within `window` that explains `fix` best. */
export function matchFix(
  track: Track,
  fix: LocationFix,
  window: SearchWindow,
): Match {
  const { points, offsetsM } = track;
  const heading = getReliableHeading(fix);
  const lastIndex = findSegmentIndex(track, window.maxOffsetM);
  const getAngle = (from: Coordinates, to: Coordinates) =>
    heading === null ? 0 : Math.abs(getHeadingError(heading, from, to));
  let best = { offsetM: 0, distanceM: Infinity, errorM: Infinity };
  let bestCost = Infinity;

  let index = findSegmentIndex(track, window.minOffsetM);
  while (index <= lastIndex) {
    const start = points[index]!;
    const end = points[index + 1] ?? start;
    const startOffsetM = offsetsM[index]!;
    const lengthM = (offsetsM[index + 1] ?? startOffsetM) - startOffsetM;
    const from = getOffsetKm(fix, start);
    const to = getOffsetKm(fix, end);
    const east = to.east - from.east;
    const north = to.north - from.north;
    const projection =
      -(from.east * east + from.north * north) / (east ** 2 + north ** 2);
    const minFraction = Math.max(
      0,
      (window.minOffsetM - startOffsetM) / lengthM,
    );
    const fraction =
      lengthM > 0 ? Math.min(Math.max(projection, minFraction), 1) : 0;

    const offsetM = startOffsetM + fraction * lengthM;
    const distanceM =
      Math.hypot(from.east + fraction * east, from.north + fraction * north) *
      1000;
    // A car beyond the end of a segment should have begun to turn into the next one.
    const nextPoint = projection > 1 ? points[index + 2] : undefined;
    const ownAngle = getAngle(start, end);
    const angle = nextPoint
      ? (ownAngle + getAngle(end, nextPoint)) / 2
      : ownAngle;
    const errorM = distanceM + angle * HEADING_ERROR_M_PER_DEGREE;
    const jumpM = Math.abs(offsetM - window.expectedOffsetM);
    const cost = errorM + Math.min(jumpM * JUMP_COST_PER_M, MAX_JUMP_COST_M);
    if (cost < bestCost) {
      best = { offsetM, distanceM, errorM };
      bestCost = cost;
    }

    // The track must first come closer before it can fit better. Half allows for the projection.
    const skippedM = (distanceM - bestCost) / 2;
    index = Math.max(index + 1, findSegmentIndex(track, offsetM + skippedM));
  }
  return best;
}
