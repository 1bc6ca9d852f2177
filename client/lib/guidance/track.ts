import type { Directions, DirectionsStep } from "@/api/generated";
import { type Coordinates, getBearing, getDistanceKm } from "@/lib/geography";
import { decodeLeg } from "@/lib/tripPlan";

export interface Remainder {
  distanceKm: number;
  /** `distanceKm` without ferries. */
  drivenKm: number;
  durationMin: number;
}

export interface TrackStep extends DirectionsStep {
  offsetM: number;
  /** From this manoeuvre to the end of the leg. */
  remainder: Remainder;
}

/** A leg prepared for guidance. An offset is a distance along it from its first point. */
export interface Track {
  directions: Directions;
  points: Coordinates[];
  offsetsM: number[];
  lengthM: number;
  steps: TrackStep[];
}

export interface TrackPosition extends Coordinates {
  heading: number;
}

export function createTrack(directions: Directions): Track {
  const points = decodeLeg(directions);
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    lengthM += getDistanceKm(points[index - 1] ?? point, point) * 1000;
    return lengthM;
  });

  const { distanceKm, durationMin } = directions.destinationAccess;
  let remainder = { distanceKm, drivenKm: distanceKm, durationMin };
  const reversedSteps = [...directions.steps].reverse().map((step) => {
    remainder = {
      distanceKm: remainder.distanceKm + step.distanceKm,
      drivenKm:
        remainder.drivenKm + (step.maneuver === "ferry" ? 0 : step.distanceKm),
      durationMin: remainder.durationMin + step.durationMin,
    };
    return {
      ...step,
      offsetM: offsetsM[step.pointIndex] ?? lengthM,
      remainder,
    };
  });
  return {
    directions,
    points,
    offsetsM,
    lengthM,
    steps: reversedSteps.reverse(),
  };
}

/** Returns the index of the point that begins the segment at `offsetM`, by binary search. */
export function findSegmentIndex({ offsetsM }: Track, offsetM: number): number {
  let low = 0;
  let high = offsetsM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsetsM[middle]! <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

function getFraction(value: number, start: number, end: number): number {
  if (end <= start) return 1;
  return Math.min(Math.max((value - start) / (end - start), 0), 1);
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function getTrackPosition(track: Track, offsetM: number): TrackPosition {
  const { points, offsetsM, lengthM } = track;
  const index = findSegmentIndex(track, offsetM);
  const start = points[index]!;
  const end = points[index + 1] ?? start;
  const fraction = getFraction(
    offsetM,
    offsetsM[index]!,
    offsetsM[index + 1] ?? lengthM,
  );
  return {
    lat: interpolate(start.lat, end.lat, fraction),
    lon: interpolate(start.lon, end.lon, fraction),
    heading: getBearing(start, end),
  };
}

/** `stepIndex` is the manoeuvre that follows `offsetM`. */
export function getRemainder(
  { steps }: Track,
  { offsetM, stepIndex }: { offsetM: number; stepIndex: number },
): Remainder {
  const start = steps[stepIndex - 1]!;
  const end = steps[stepIndex]!;
  const fraction = getFraction(offsetM, start.offsetM, end.offsetM);
  const getValue = (key: keyof Remainder) =>
    interpolate(start.remainder[key], end.remainder[key], fraction);
  return {
    distanceKm: getValue("distanceKm"),
    drivenKm: getValue("drivenKm"),
    durationMin: getValue("durationMin"),
  };
}

export function getSpeedLimitKmh(track: Track, offsetM: number): number | null {
  const index = findSegmentIndex(track, offsetM);
  return (
    track.directions.speedLimits.findLast(
      ({ pointIndex }) => pointIndex <= index,
    )?.speedLimitKmh ?? null
  );
}
