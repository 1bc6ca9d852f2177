import { getDistanceKm } from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { DEVIATION_SCORE, isOutlier, scoreFix } from "./deviation";
import { type Match, matchFix } from "./matching";
import { type Prompt, type PromptState, selectPrompt } from "./prompts";
import type { Track } from "./track";

const MAX_ACCURACY_M = 100;
/** A car that has not reached a new route deviates when it moves this much further from it. */
const JOINING_TOLERANCE_M = 75;
/** A ship does not keep to its line on the map. */
const FERRY_TOLERANCE_M = 5_000;
const MAX_SPEED_MPS = 70;
const WINDOW_MARGIN_M = 50;
/** A manoeuvre stays current until the car is this far past it. */
const PASSING_MARGIN_M = 10;
const ARRIVAL_DISTANCE_M = 25;
/** Near the end of a leg, stopping or turning off this close to the target is an arrival. */
const TARGET_RADIUS_M = 50;
const TARGET_APPROACH_M = 200;
const PARKING_SPEED_MPS = 2;

export interface Progress {
  /** `joining` is a car that has not yet reached a route which was computed for it. */
  status: "joining" | "onRoute" | "offRoute" | "arrived";
  offsetM: number;
  furthestOffsetM: number;
  /** The next manoeuvre. */
  stepIndex: number;
  prompts: PromptState;
  /** The last fix that was neither inaccurate nor an outlier. */
  lastFix: LocationFix | null;
  /** The time of the last fix on the track. */
  matchedAt: number | null;
  /** From 0 to `DEVIATION_SCORE`. The car is off the route from the maximum until the next 0. */
  deviationScore: number;
  /** While joining, the smallest error so far. */
  minErrorM: number;
}

export type GuidanceEvent =
  Prompt | { kind: "deviation" } | { kind: "arrival" };

interface Transition {
  progress: Progress;
  event?: GuidanceEvent;
}

export function createProgress(status: Progress["status"]): Progress {
  return {
    status,
    offsetM: 0,
    furthestOffsetM: 0,
    stepIndex: 1,
    prompts: { advanceStepIndex: 0, finalStepIndex: 0 },
    lastFix: null,
    matchedAt: null,
    deviationScore: status === "offRoute" ? DEVIATION_SCORE : 0,
    minErrorM: Infinity,
  };
}

/** Returns `progress` at `offsetM`. A manoeuvre that was passed stays passed. */
export function moveProgress(
  { steps }: Track,
  progress: Progress,
  offsetM: number,
): Progress {
  let { stepIndex } = progress;
  while ((steps[stepIndex]?.offsetM ?? Infinity) + PASSING_MARGIN_M < offsetM)
    stepIndex++;
  const furthestOffsetM = Math.max(progress.furthestOffsetM, offsetM);
  return { ...progress, offsetM, furthestOffsetM, stepIndex };
}

/** The search window grows with the time since the last match, which bridges a loss of signal. */
function findMatch(track: Track, progress: Progress, fix: LocationFix): Match {
  const speedMps = fix.speedMps ?? 0;
  const elapsedS =
    progress.matchedAt === null
      ? null
      : (fix.timestamp - progress.matchedAt) / 1000;
  const reachM = (elapsedS ?? Infinity) * Math.max(MAX_SPEED_MPS, 2 * speedMps);
  return matchFix(track, fix, {
    minOffsetM: progress.furthestOffsetM - WINDOW_MARGIN_M,
    expectedOffsetM: progress.offsetM + (elapsedS ?? 0) * speedMps,
    maxOffsetM: progress.offsetM + reachM + WINDOW_MARGIN_M,
  });
}

function isNearTarget(
  track: Track,
  progress: Progress,
  fix: LocationFix,
): boolean {
  const { location } = track.directions.destinationAccess;
  return (
    track.lengthM - progress.offsetM <= TARGET_APPROACH_M &&
    getDistanceKm(fix, location) * 1000 <= TARGET_RADIUS_M
  );
}

function createArrivalTransition(track: Track, progress: Progress): Transition {
  return {
    progress: {
      ...progress,
      status: "arrived",
      offsetM: track.lengthM,
      stepIndex: track.steps.length - 1,
    },
    event: { kind: "arrival" },
  };
}

function followTrack(
  track: Track,
  progress: Progress,
  fix: LocationFix,
  { offsetM }: Match,
): Transition {
  const moved = moveProgress(track, progress, offsetM);
  const { state: prompts, prompt } = selectPrompt(track, progress.prompts, {
    offsetM,
    stepIndex: moved.stepIndex,
    speedMps: fix.speedMps ?? 0,
  });
  return {
    progress: {
      ...moved,
      status: "onRoute",
      prompts,
      matchedAt: fix.timestamp,
    },
    event: prompt,
  };
}

/**
 * Applies `fix` to `previous`. Only the current leg is matched, so a later leg on the same road
 * cannot skip a stop.
 */
export function advanceProgress(
  track: Track,
  previous: Progress,
  fix: LocationFix,
): Transition {
  const { status } = previous;
  if (
    status === "arrived" ||
    (fix.accuracyM ?? 0) > MAX_ACCURACY_M ||
    isOutlier(previous.lastFix, fix)
  )
    return { progress: previous };

  const match = findMatch(track, previous, fix);
  const score = scoreFix(track, match, fix);
  const isMatch = score <= 0;
  const isOnFerry =
    track.steps[previous.stepIndex - 1]?.maneuver === "ferry" &&
    match.distanceM <= FERRY_TOLERANCE_M;
  const isJoining =
    status === "joining" &&
    match.errorM <= previous.minErrorM + JOINING_TOLERANCE_M;
  const deviationScore =
    isOnFerry || isJoining
      ? 0
      : Math.min(Math.max(previous.deviationScore + score, 0), DEVIATION_SCORE);
  const minErrorM = Math.min(previous.minErrorM, match.errorM);
  const progress = { ...previous, lastFix: fix, deviationScore, minErrorM };

  const isDeviation = deviationScore === DEVIATION_SCORE;
  const isParking = (fix.speedMps ?? 0) < PARKING_SPEED_MPS;
  if (
    (isMatch && track.lengthM - match.offsetM <= ARRIVAL_DISTANCE_M) ||
    ((isParking || isDeviation) && isNearTarget(track, progress, fix))
  )
    return createArrivalTransition(track, progress);
  if (status === "offRoute" && deviationScore > 0) return { progress };
  if (isDeviation)
    return {
      progress: { ...progress, status: "offRoute" },
      event: { kind: "deviation" },
    };
  return isMatch ? followTrack(track, progress, fix, match) : { progress };
}
