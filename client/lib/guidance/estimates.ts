// The battery levels that follow from the guidance state.
import { getDistanceKm } from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { type Battery, estimateSocPct, RESERVE_SOC_PCT } from "./battery";
import { findNextCharge, getDrivenKm } from "./journey";
import { getReliableHeading } from "./matching";
import type { Progress } from "./progress";
import { isPlanOutdated } from "./replanning";
import type { Backup, GuidanceState } from "./state";
import { getRemainder, getTrackPosition } from "./track";

/** Returns the distance between `state` and the update that `fix` and `progress` describe. */
function measureDrivenKm(
  { track, progress: previous, fix: previousFix }: GuidanceState,
  fix: LocationFix,
  progress: Progress,
): number {
  if (previous.status === "arrived") return 0;
  if (!track || previous.status !== "onRoute") {
    const isMoving = getReliableHeading(fix) !== null;
    return previousFix && isMoving ? getDistanceKm(previousFix, fix) : 0;
  }
  if (progress.status !== "offRoute")
    return (
      getRemainder(track, previous).drivenKm -
      getRemainder(track, progress).drivenKm
    );
  // A car that was never on the track has not come from its start.
  return previous.offsetM > 0
    ? getDistanceKm(getTrackPosition(track, previous.offsetM), fix)
    : 0;
}

export function dischargeBattery(
  state: GuidanceState,
  fix: LocationFix,
  progress: Progress,
): Battery | null {
  const { battery } = state;
  return (
    battery && {
      ...battery,
      socPct: estimateSocPct(battery, measureDrivenKm(state, fix, progress)),
    }
  );
}

/** Returns the current estimate, with what the car has charged at the stop. */
export function getBattery({ battery, visit }: GuidanceState): Battery | null {
  return (
    battery && { ...battery, socPct: visit?.chargedSocPct ?? battery.socPct }
  );
}

/** Returns the level at the next stop, or else at the destination. It can be negative. */
export function estimateArrivalSocPct({
  journey,
  track,
  progress,
  battery,
}: GuidanceState): number | null {
  if (!journey || !track || !battery) return null;
  return estimateSocPct(
    battery,
    getRemainder(track, progress).drivenKm +
      findNextCharge(journey).laterDrivenKm,
  );
}

export function isBatteryLow(state: GuidanceState): boolean {
  return (
    state.progress.status !== "arrived" &&
    (estimateArrivalSocPct(state) ?? Infinity) < RESERVE_SOC_PCT
  );
}

export function needsPlan(state: GuidanceState): boolean {
  const planning = state.journey?.planning;
  const arrivalSocPct = estimateArrivalSocPct(state);
  return (
    !!planning &&
    arrivalSocPct !== null &&
    state.progress.status !== "arrived" &&
    isPlanOutdated(planning, arrivalSocPct)
  );
}

/** Returns the backup of an unusable stop, if the car reaches it with the reserve. */
export function findReachableBackup({
  stopStatus,
  battery,
}: GuidanceState): (Backup & { arrivalSocPct: number }) | null {
  const backup = stopStatus?.backup;
  if (!backup || !battery) return null;
  const arrivalSocPct = estimateSocPct(battery, getDrivenKm(backup.directions));
  return Math.round(arrivalSocPct) >= RESERVE_SOC_PCT
    ? { ...backup, arrivalSocPct }
    : null;
}
