// The changes of the guidance state that involve the plan or the battery. All are pure.
import type { Directions } from "@/api/generated";
import { getDistanceKm } from "@/lib/geography";
import type { LocationFix } from "@/platform/driving/types";

import { type Battery, estimateChargedSocPct } from "./battery";
import { estimateArrivalSocPct, getBattery } from "./estimates";
import {
  type Journey,
  listStops,
  removeLeg,
  skipLeg,
  updatePlanning,
} from "./journey";
import { createProgress } from "./progress";
import { createLegState, type GuidanceState, isUnusable } from "./state";
import { createTrack } from "./track";

/** A driver who is this far from the stop, and faster than a runner, has driven on. */
const DEPARTURE_DISTANCE_KM = 0.2;
const DEPARTURE_SPEED_MPS = 7;

export function hasDeparted(
  { visit, track }: GuidanceState,
  fix: LocationFix,
): boolean {
  if (!visit || !track) return false;
  const { location, roadLocation } = track.directions.destinationAccess;
  return (
    (fix.speedMps ?? 0) >= DEPARTURE_SPEED_MPS &&
    getDistanceKm(fix, location) >=
      getDistanceKm(roadLocation, location) + DEPARTURE_DISTANCE_KM
  );
}

/** Makes the current battery estimate the one that the plan expects. */
export function acceptEstimate(state: GuidanceState): GuidanceState {
  const expectedSocPct = estimateArrivalSocPct(state);
  return {
    ...state,
    journey: state.journey && updatePlanning(state.journey, { expectedSocPct }),
    planError: null,
  };
}

/** Drops the current leg's target, without a charge there. */
export function skipTarget(state: GuidanceState): GuidanceState {
  const journey = state.journey && skipLeg(state.journey);
  if (!journey) return state;
  // Without a connection, the car is guided again once it meets the next leg's stored route.
  return {
    ...state,
    ...createLegState(journey, createProgress("offRoute")),
    battery: getBattery(state),
  };
}

/** Continues after the arrival at a stop or waypoint. */
export function startNextLeg(state: GuidanceState, now: number): GuidanceState {
  const { journey, visit, battery, stopStatus } = state;
  if (!journey || journey.laterLegs.length === 0) return state;

  const { stop } = journey.leg;
  const avoidedStationIds = stop ? [stop.stationId] : [];
  const nextState = {
    ...state,
    ...createLegState(
      removeLeg(updatePlanning(journey, { avoidedStationIds })),
    ),
  };
  if (!stop || !visit || !battery) return nextState;

  // The plan expects the planned charge, so a different level outdates it.
  const plannedState = acceptEstimate({
    ...nextState,
    battery: { ...battery, socPct: stop.chargeToPct },
  });
  // The time at an unusable stop may have been spent waiting.
  const wasUnusable = !!stopStatus && isUnusable(stopStatus.station);
  const elapsedMin = wasUnusable ? 0 : (now - visit.estimatedAt) / 60_000;
  const socPct =
    visit.chargedSocPct ??
    estimateChargedSocPct(stop, battery.socPct, elapsedMin);
  return { ...plannedState, battery: { ...battery, socPct } };
}

/** Applies the level that the driver has entered. */
export function correctBattery(
  state: GuidanceState,
  battery: Battery,
  now: number,
): GuidanceState {
  const { visit, battery: previous } = state;
  if (!visit) return { ...state, battery };
  if (visit.chargedSocPct === null || !previous)
    return { ...state, battery, visit: { ...visit, estimatedAt: now } };
  // During a session, `battery` is the level to which its energy is added.
  const socPct = previous.socPct + battery.socPct - visit.chargedSocPct;
  return {
    ...state,
    battery: { ...battery, socPct },
    visit: { ...visit, chargedSocPct: battery.socPct },
  };
}

export function applyDirections(
  state: GuidanceState,
  journey: Journey,
  directions: Directions,
): GuidanceState {
  return {
    ...state,
    journey: { ...journey, leg: { ...journey.leg, directions } },
    track: createTrack(directions),
    progress: createProgress("joining"),
    routeError: null,
  };
}

function serializeStops(journey: Journey): string {
  return listStops(journey)
    .map(({ stationId }) => stationId)
    .join();
}

/** Replaces the legs of `journey`. If the next target stays, so do its route and the progress. */
export function applyPlan(
  state: GuidanceState,
  journey: Journey,
  { leg, laterLegs }: Pick<Journey, "leg" | "laterLegs">,
): GuidanceState {
  const hasSameTarget = leg.target.stationId === journey.leg.target.stationId;
  const nextJourney = {
    ...journey,
    leg: hasSameTarget ? { ...journey.leg, stop: leg.stop } : leg,
    laterLegs,
  };
  return acceptEstimate({
    ...state,
    ...(hasSameTarget
      ? { journey: nextJourney }
      : createLegState(nextJourney, createProgress("joining"))),
    hasNewStops: serializeStops(nextJourney) !== serializeStops(journey),
  });
}
