import type { BackupStation, StationPin } from "@/api/generated";
import type { LocationFix } from "@/platform/driving/types";

import { estimateSocPct, type Journey } from "./journey";
import { getReliableHeading } from "./matching";
import { createProgress, type Progress } from "./progress";
import {
  createTrack,
  getRemainder,
  getTrackPosition,
  type Track,
  type TrackPosition,
} from "./track";

export interface StopStatus {
  station: StationPin;
  /** Null if the stop has no backup, or the backup has no usable point either. */
  backup: BackupStation | null;
}

/** The state that begins anew with each leg. */
interface LegState {
  /** Null in free drive. */
  journey: Journey | null;
  /** Null while the leg has no directions. */
  track: Track | null;
  progress: Progress;
  routeError: Error | null;
  stopStatus: StopStatus | null;
  isStopStatusOutdated: boolean;
  isBackupDeclined: boolean;
  /** The level that the car last reported while charging at the stop. */
  chargedSocPct: number | null;
}

export interface GuidanceState extends LegState {
  fix: LocationFix | null;
  /** The last reliable heading, which a standing car keeps. */
  heading: number | null;
  hasLocationFailed: boolean;
  isMuted: boolean;
}

export function createLegState(journey: Journey | null): LegState {
  const directions = journey?.leg.directions;
  return {
    journey,
    track: directions ? createTrack(directions) : null,
    progress: createProgress("onRoute"),
    routeError: null,
    stopStatus: null,
    isStopStatusOutdated: false,
    isBackupDeclined: false,
    chargedSocPct: null,
  };
}

export function createFixState(
  state: GuidanceState,
  fix: LocationFix,
): Pick<GuidanceState, "fix" | "heading"> {
  return { fix, heading: getReliableHeading(fix) ?? state.heading };
}

export function getRemainingDrivenKm({
  track,
  progress,
}: GuidanceState): number {
  return track ? getRemainder(track, progress).drivenKm : 0;
}

export function getSocPct(state: GuidanceState): number | null {
  return (
    state.chargedSocPct ??
    (state.journey &&
      estimateSocPct(state.journey, getRemainingDrivenKm(state)))
  );
}

/** Returns the position on the road while the car follows the route, and the raw fix otherwise. */
export function getCarPosition({
  track,
  progress,
  fix,
  heading,
}: GuidanceState): TrackPosition | null {
  if (!fix) return null;
  if (track && progress.matchedAt === fix.timestamp)
    return getTrackPosition(track, progress.offsetM);
  return { lat: fix.lat, lon: fix.lon, heading: heading ?? 0 };
}

export function isUnusable({ status }: Pick<StationPin, "status">): boolean {
  return status === "occupied" || status === "out_of_service";
}

export function isAtStop({ journey, progress }: GuidanceState): boolean {
  return progress.status === "arrived" && !!journey?.leg.stop;
}

export function isAtDestination({ journey, progress }: GuidanceState): boolean {
  return progress.status === "arrived" && journey?.laterLegs.length === 0;
}

export function hasEnoughCharge({
  journey,
  chargedSocPct,
}: GuidanceState): boolean {
  const stop = journey?.leg.stop;
  return !!stop && chargedSocPct !== null && chargedSocPct >= stop.chargeToPct;
}
