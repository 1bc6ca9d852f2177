import { getDistanceKm } from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { matchFix } from "./matching";
import { type Prompt, type PromptState, selectPrompt } from "./prompts";
import type { Track } from "./track";

const MAX_ACCURACY_M = 100;
const MIN_TOLERANCE_M = 30;
const TOLERANCE_PER_ACCURACY = 2;
/** Three fixes at one a second, with room for their jitter. */
const DEVIATION_CONFIRMATION_MS = 1_800;
/** A car that has not reached a new route deviates when it moves this much further from it. */
const JOINING_TOLERANCE_M = 75;
const MAX_SPEED_MPS = 70;
const WINDOW_MARGIN_M = 50;
/** A match this far from the expected offset counts only if the following fix confirms it. */
const MAX_JUMP_M = 40;
const JUMP_CONFIRMATION_S = 1.5;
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
  /** The time of the last fix on the track. */
  matchedAt: number | null;
  /** The time of the first of the latest consecutive fixes off the track. */
  deviatingSince: number | null;
  /** While joining, the smallest error so far. */
  minErrorM: number;
}

export type GuidanceEvent =
  Prompt | { kind: "deviation" } | { kind: "arrival" };

interface Transition {
  progress: Progress;
  event?: GuidanceEvent;
}

export function createProgress(status: "joining" | "onRoute"): Progress {
  return {
    status,
    offsetM: 0,
    furthestOffsetM: 0,
    stepIndex: 1,
    prompts: { advanceStepIndex: 0, finalStepIndex: 0 },
    matchedAt: null,
    deviatingSince: null,
    minErrorM: Infinity,
  };
}

function handleMismatch(
  progress: Progress,
  fix: LocationFix,
  errorM: number,
): Transition {
  if (progress.status === "offRoute") return { progress };
  if (
    progress.status === "joining" &&
    errorM <= progress.minErrorM + JOINING_TOLERANCE_M
  ) {
    const minErrorM = Math.min(progress.minErrorM, errorM);
    return { progress: { ...progress, minErrorM, deviatingSince: null } };
  }
  const deviatingSince = progress.deviatingSince ?? fix.timestamp;
  if (fix.timestamp - deviatingSince < DEVIATION_CONFIRMATION_MS)
    return { progress: { ...progress, deviatingSince } };
  return {
    progress: { ...progress, status: "offRoute" },
    event: { kind: "deviation" },
  };
}

function isParkingAtTarget(
  track: Track,
  progress: Progress,
  fix: LocationFix,
): boolean {
  const { location } = track.directions.destinationAccess;
  return (
    ((fix.speedMps ?? 0) < PARKING_SPEED_MPS ||
      progress.deviatingSince !== null) &&
    track.lengthM - progress.offsetM <= TARGET_APPROACH_M &&
    getDistanceKm(fix, location) * 1000 <= TARGET_RADIUS_M
  );
}

/**
 * Applies `fix` to `progress`. Only the current leg is matched, so a later leg on the same road
 * cannot skip a stop. The search window grows with the time since the last match, which bridges a
 * loss of signal.
 */
export function advanceProgress(
  track: Track,
  progress: Progress,
  fix: LocationFix,
): Transition {
  const accuracyM = fix.accuracyM ?? 0;
  if (progress.status === "arrived" || accuracyM > MAX_ACCURACY_M)
    return { progress };

  const speedMps = fix.speedMps ?? 0;
  const elapsedS =
    progress.matchedAt === null
      ? null
      : (fix.timestamp - progress.matchedAt) / 1000;
  const reachM = (elapsedS ?? Infinity) * Math.max(MAX_SPEED_MPS, 2 * speedMps);
  const expectedOffsetM = progress.offsetM + (elapsedS ?? 0) * speedMps;
  const { offsetM, errorM } = matchFix(track, fix, {
    minOffsetM: progress.furthestOffsetM - WINDOW_MARGIN_M,
    expectedOffsetM,
    maxOffsetM: progress.offsetM + reachM + WINDOW_MARGIN_M,
  });
  const isMatch =
    errorM <= Math.max(MIN_TOLERANCE_M, accuracyM * TOLERANCE_PER_ACCURACY);

  const isJump = Math.abs(offsetM - expectedOffsetM) > MAX_JUMP_M;
  if (isMatch && isJump && (elapsedS ?? Infinity) < JUMP_CONFIRMATION_S)
    return { progress };

  const isAtEnd = isMatch && track.lengthM - offsetM <= ARRIVAL_DISTANCE_M;
  if (isAtEnd || isParkingAtTarget(track, progress, fix)) {
    const stepIndex = track.steps.length - 1;
    return {
      progress: {
        ...progress,
        status: "arrived",
        offsetM: track.lengthM,
        stepIndex,
      },
      event: { kind: "arrival" },
    };
  }
  if (!isMatch) return handleMismatch(progress, fix, errorM);

  let { stepIndex } = progress;
  while (
    (track.steps[stepIndex]?.offsetM ?? Infinity) + PASSING_MARGIN_M <
    offsetM
  )
    stepIndex++;
  const { state, prompt } = selectPrompt(track, progress.prompts, {
    offsetM,
    stepIndex,
    speedMps,
  });
  return {
    progress: {
      ...progress,
      status: "onRoute",
      offsetM,
      furthestOffsetM: Math.max(progress.furthestOffsetM, offsetM),
      stepIndex,
      prompts: state,
      matchedAt: fix.timestamp,
      deviatingSince: null,
    },
    event: prompt,
  };
}
