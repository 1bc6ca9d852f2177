import { getErrorCode } from "@/api/errors";
import {
  type ChosenStop,
  planRoute,
  type RouteRequest,
  type TripPlan,
} from "@/api/generated";
import type { Coordinates } from "@/lib/geography";
import { listChosenStops } from "@/lib/tripPlan";

import { RESERVE_SOC_PCT } from "./battery";
import {
  createLegs,
  type Journey,
  listLegs,
  type Planning,
  type Target,
} from "./journey";

/** The difference between the estimated and the planned arrival level that outdates a plan. */
const MAX_DRIFT_PCT = 3;
const MAX_DRIFT_BELOW_MINIMUM_PCT = 1;
/** Other stops replace feasible ones only if they save this much time. */
const MIN_SAVING_MIN = 15;
const INFEASIBILITY_CODES = ["no_feasible_plan", "chosen_stops_unusable"];

/** `arrivalSocPct` is the estimate for the next stop, or else for the destination. */
export function isPlanOutdated(
  { expectedSocPct, request }: Planning,
  arrivalSocPct: number,
): boolean {
  if (expectedSocPct === null) return true;
  const isBelowMinimum = arrivalSocPct < (request.minArrivalSocPct ?? 0);
  return (
    Math.abs(arrivalSocPct - expectedSocPct) >=
    (isBelowMinimum ? MAX_DRIFT_BELOW_MINIMUM_PCT : MAX_DRIFT_PCT)
  );
}

/** Returns the remaining waypoints followed by the destination, and the stops between them. */
function listRemainingVisits(journey: Journey): {
  places: Target[];
  stops: ChosenStop[];
} {
  const places: Target[] = [];
  const stops: ChosenStop[] = [];
  for (const { target, stop } of listLegs(journey)) {
    if (stop)
      stops.push({ stationId: stop.stationId, sectionIndex: places.length });
    else places.push(target);
  }
  return { places, stops };
}

/** Returns null if `request` has no feasible plan. */
async function loadPlan(request: RouteRequest): Promise<TripPlan | null> {
  try {
    return (await planRoute({ body: request, throwOnError: true })).data;
  } catch (error) {
    if (INFEASIBILITY_CODES.includes(getErrorCode(error) ?? "")) return null;
    throw error;
  }
}

/** The planner cannot exclude a station, so an avoided one is replaced with its best alternative. */
async function loadBestPlan(
  request: RouteRequest,
  avoidedStationIds: string[],
): Promise<TripPlan | null> {
  const plan = await loadPlan({ ...request, chosenStops: null });
  const [stop, ...laterStops] = plan?.stops ?? [];
  if (!stop || !avoidedStationIds.includes(stop.stationId)) return plan;
  const alternative = stop.alternatives.find(
    ({ station }) => !avoidedStationIds.includes(station.id),
  );
  if (!alternative) return null;
  const chosenStops = listChosenStops([
    { ...stop, stationId: alternative.station.id },
    ...laterStops,
  ]);
  return loadPlan({ ...request, chosenStops });
}

function hasMuchFasterAlternative(
  plan: TripPlan,
  { objective = "fastest" }: RouteRequest,
): boolean {
  return plan.objectives.some(
    (best) =>
      best.objective === objective &&
      best.durationMin <= plan.durationMin - MIN_SAVING_MIN,
  );
}

function clampStartSocPct(socPct: number): number {
  return Math.min(Math.max(socPct, 1), 100);
}

/**
 * Plans the rest of `journey` from `origin` with the level `socPct`, and returns its legs, or null
 * if no plan is feasible. The current stops are preferred to others, and the driver's minimum to
 * the reserve.
 */
export async function loadReplannedLegs(
  journey: Journey,
  { request: firstRequest, avoidedStationIds }: Planning,
  { lat, lon }: Coordinates,
  socPct: number,
): Promise<Pick<Journey, "leg" | "laterLegs"> | null> {
  const { places, stops } = listRemainingVisits(journey);
  const request: RouteRequest = {
    ...firstRequest,
    origin: { lat, lon },
    waypoints: places.slice(0, -1),
    startSocPct: clampStartSocPct(socPct),
    chosenStops: stops,
  };
  // A higher start level lets the first leg end at the reserve, while later legs keep the minimum.
  const allowancePct = Math.max(
    (request.minArrivalSocPct ?? 0) - RESERVE_SOC_PCT,
    0,
  );
  const reserveRequest = {
    ...request,
    startSocPct: clampStartSocPct(socPct + allowancePct),
  };

  // The driver has accepted that a backup may be reached below the minimum.
  const { isBackup } = journey.leg;
  const keptPlan =
    (await loadPlan(request)) ??
    (isBackup ? await loadPlan(reserveRequest) : null);
  const hasChosenStops = isBackup || !!firstRequest.chosenStops;
  if (
    keptPlan &&
    (hasChosenStops || !hasMuchFasterAlternative(keptPlan, request))
  )
    return createLegs(keptPlan, places);

  const plan =
    (await loadBestPlan(request, avoidedStationIds)) ??
    keptPlan ??
    (await loadPlan(reserveRequest)) ??
    (await loadBestPlan(reserveRequest, avoidedStationIds));
  return plan && createLegs(plan, places);
}
