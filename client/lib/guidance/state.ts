import type { Directions, StationPin, StationSummary } from "@/api/generated";
import type { LocationFix } from "@/platform/driving/types";

import type { Battery } from "./battery";
import type { Journey } from "./journey";
import { getReliableHeading } from "./matching";
import { createProgress, type Progress } from "./progress";
import {
  createTrack,
  getTrackPosition,
  type Track,
  type TrackPosition,
} from "./track";

export interface Backup {
  station: StationSummary;
  /** From where the car was when the status was loaded. */
  directions: Directions;
}

export interface StopStatus {
  station: StationPin;
  /** Set while `station` is unusable and its backup is not. */
  backup: Backup | null;
}

/** The car's stay at a charging stop. */
export interface StopVisit {
  /** When `battery` was last right: at the arrival or at a correction. In epoch milliseconds. */
  estimatedAt: number;
  /** The level according to a session in the app. */
  chargedSocPct: number | null;
  sessionId?: string;
}

/** The state that begins anew with each leg. */
interface LegState {
  /** Null in free drive. */
  journey: Journey | null;
  /** Null while the leg has no directions. */
  track: Track | null;
  progress: Progress;
  routeError: Error | null;
  planError: Error | null;
  /** Whether a new plan has changed the stops, until the driver dismisses the notice. */
  hasNewStops: boolean;
  stopStatus: StopStatus | null;
  isStopStatusOutdated: boolean;
  isBackupDeclined: boolean;
  visit: StopVisit | null;
  /** The estimate with which the car reached the destination. */
  finalSocPct: number | null;
}

export interface GuidanceState extends LegState {
  /** Null until a plan or the driver gives a level. It outlasts a change of the journey. */
  battery: Battery | null;
  fix: LocationFix | null;
  /** The last reliable heading, which a standing car keeps. */
  heading: number | null;
  hasLocationFailed: boolean;
  isMuted: boolean;
}

/** What the parts of the guidance store may do with its state. */
export interface StateAccess {
  getState: () => GuidanceState;
  setState: (changes: Partial<GuidanceState>) => void;
  /** Applies and stores a change of the journey, after which all periodic tasks are due. */
  setJourneyState: (changes: Partial<GuidanceState>) => void;
}

export function createLegState(
  journey: Journey | null,
  progress = createProgress("onRoute"),
): LegState {
  const directions = journey?.leg.directions;
  return {
    journey,
    track: directions ? createTrack(directions) : null,
    progress,
    routeError: null,
    planError: null,
    hasNewStops: false,
    stopStatus: null,
    isStopStatusOutdated: false,
    isBackupDeclined: false,
    visit: null,
    finalSocPct: null,
  };
}

export function createInitialState(): GuidanceState {
  return {
    ...createLegState(null),
    battery: null,
    fix: null,
    heading: null,
    hasLocationFailed: false,
    isMuted: false,
  };
}

export function createStartBattery({ battery }: Journey): Battery | null {
  return battery && { socPct: battery.startSocPct, pctPerKm: battery.pctPerKm };
}

export function getHeading(
  state: GuidanceState,
  fix: LocationFix,
): number | null {
  return getReliableHeading(fix) ?? state.heading;
}

/** Returns the position on the road while the car follows the route, and the raw fix otherwise. */
export function getCarPosition({
  track,
  progress,
  fix,
  heading,
}: GuidanceState): TrackPosition | null {
  if (!fix) return null;
  if (track && progress.status === "onRoute" && progress.matchedAt !== null)
    return getTrackPosition(track, progress.offsetM);
  return { lat: fix.lat, lon: fix.lon, heading: heading ?? 0 };
}

export function isUnusable({ status }: Pick<StationPin, "status">): boolean {
  return status === "occupied" || status === "out_of_service";
}

export function hasCharged({ visit }: GuidanceState): boolean {
  return !!visit && visit.chargedSocPct !== null;
}

/** Whether the driver has yet to decide what to do about an unusable stop. */
export function isBackupOffered(state: GuidanceState): boolean {
  const { stopStatus, isBackupDeclined } = state;
  return (
    !!stopStatus &&
    isUnusable(stopStatus.station) &&
    !isBackupDeclined &&
    !hasCharged(state)
  );
}

export function needsRoute({ track, progress }: GuidanceState): boolean {
  return !track || progress.status === "offRoute";
}

export function isAtDestination({ journey, progress }: GuidanceState): boolean {
  return progress.status === "arrived" && journey?.laterLegs.length === 0;
}

export function hasEnoughCharge({ journey, visit }: GuidanceState): boolean {
  const stop = journey?.leg.stop;
  return !!stop && (visit?.chargedSocPct ?? -Infinity) >= stop.chargeToPct;
}
