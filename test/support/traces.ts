// Location fixes along a track, and their replay through guidance.
import { moveBy } from "@/lib/geography";
import {
  advanceProgress,
  createProgress,
  type GuidanceEvent,
  type Progress,
} from "@/lib/guidance/progress";
import { getTrackPosition, type Track } from "@/lib/guidance/track";
import type { LocationFix } from "@/platform/driving/types";

export interface TraceFix extends LocationFix {
  /** Where on the track the car really is. */
  offsetM: number;
}

export type TimedEvent = GuidanceEvent & { fix: TraceFix };

/** Returns one exact fix a second, from the start of `track` to its end. */
export function createTrace(
  track: Track,
  getSpeedMps: (offsetM: number) => number,
  startTime = 1000,
): TraceFix[] {
  const fixes: TraceFix[] = [];
  for (let offsetM = 0; ;) {
    const speedMps = getSpeedMps(offsetM);
    const timestamp = startTime + fixes.length * 1000;
    fixes.push({
      ...getTrackPosition(track, offsetM),
      offsetM,
      timestamp,
      speedMps,
      accuracyM: 8,
    });
    if (offsetM === track.lengthM) return fixes;
    offsetM = Math.min(offsetM + speedMps, track.lengthM);
  }
}

export function shiftFix(
  fix: TraceFix,
  bearing: number,
  distanceM: number,
): TraceFix {
  return { ...fix, ...moveBy(fix, bearing, distanceM / 1000) };
}

export function replayTrace(
  track: Track,
  fixes: TraceFix[],
  progress = createProgress("onRoute"),
): { progress: Progress; events: TimedEvent[] } {
  const events: TimedEvent[] = [];
  for (const fix of fixes) {
    const transition = advanceProgress(track, progress, fix);
    progress = transition.progress;
    if (transition.event) events.push({ ...transition.event, fix });
  }
  return { progress, events };
}

/** Returns the steps that had a final prompt, in spoken order, without the arrival. */
export function listAnnouncedSteps(
  track: Track,
  events: GuidanceEvent[],
): number[] {
  return events
    .flatMap((event) => {
      if (event.kind !== "final") return [];
      return event.includesNext
        ? [event.stepIndex, event.stepIndex + 1]
        : [event.stepIndex];
    })
    .filter((stepIndex) => stepIndex < track.steps.length - 1);
}
