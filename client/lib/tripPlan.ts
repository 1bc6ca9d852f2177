import polyline from "@mapbox/polyline";

import type {
  ChosenStop,
  Directions,
  RouteRequest,
  TripPlace,
  TripPlan,
  TripStop,
  WaypointArrival,
} from "@/api/generated";
import type { Coordinates } from "@/lib/geography";
import type { MapPolyline } from "@/platform/map/types";

/** A shorter way from the road is hidden by the marker at its end. */
const MIN_DRAWN_ACCESS_KM = 0.03;

export type Visit =
  | { kind: "stop"; stop: TripStop; stopIndex: number; legIndex: number }
  | {
      kind: "waypoint";
      place: TripPlace;
      arrival: WaypointArrival;
      legIndex: number;
    };

export interface BatteryPoint {
  distanceKm: number;
  socPct: number;
}

/** Returns the stops and waypoints between the origin and the destination, in travel order. */
export function listVisits(
  plan: TripPlan,
  waypoints: TripPlace[] = [],
): Visit[] {
  const stopVisits = plan.stops.map((stop, stopIndex): Visit => ({
    kind: "stop",
    stop,
    stopIndex,
    legIndex: stop.legIndex,
  }));
  const waypointVisits = plan.waypoints.flatMap((arrival, index): Visit[] => {
    const place = waypoints[index];
    return place
      ? [{ kind: "waypoint", place, arrival, legIndex: arrival.legIndex }]
      : [];
  });
  return [...stopVisits, ...waypointVisits].sort(
    (left, right) => left.legIndex - right.legIndex,
  );
}

export function listChosenStops(stops: TripStop[]): ChosenStop[] {
  return stops.map(({ stationId, sectionIndex }) => ({
    stationId,
    sectionIndex,
  }));
}

export function decodeLeg(leg: Directions): Coordinates[] {
  return polyline.decode(leg.polyline).map(([lat, lon]) => ({ lat, lon }));
}

/** Roads are solid. The way between a road and a place is an estimate, and is dashed. */
export function createRoutePolylines(legs: Directions[]): MapPolyline[] {
  return legs.flatMap((leg, legIndex) => {
    const accesses =
      legIndex === 0
        ? [leg.originAccess, leg.destinationAccess]
        : [leg.destinationAccess];
    const accessLines = accesses
      .filter((access) => access.distanceKm >= MIN_DRAWN_ACCESS_KM)
      .map((access, accessIndex) => ({
        id: `access-${legIndex}-${accessIndex}`,
        coordinates: [access.roadLocation, access.location],
        isDashed: true,
      }));
    return [
      { id: `leg-${legIndex}`, coordinates: decodeLeg(leg) },
      ...accessLines,
    ];
  });
}

/** Returns the corners of the battery curve: the start, both ends of each charge, and the arrival. */
export function listBatteryPoints(plan: TripPlan): BatteryPoint[] {
  return [
    { distanceKm: 0, socPct: plan.startSocPct },
    ...plan.stops.flatMap((stop) => [
      { distanceKm: stop.distanceFromStartKm, socPct: stop.arrivalSocPct },
      { distanceKm: stop.distanceFromStartKm, socPct: stop.chargeToPct },
    ]),
    { distanceKm: plan.distanceKm, socPct: plan.arrivalSocPct },
  ];
}

/** Whether both requests pass the same places and stop at the same stations. */
export function isSameRoute(left: RouteRequest, right: RouteRequest): boolean {
  const createKey = ({
    origin,
    waypoints = [],
    destination,
    chosenStops,
  }: RouteRequest) =>
    JSON.stringify([
      [origin, ...waypoints, destination].map(({ lat, lon }) => [
        lat.toFixed(5),
        lon.toFixed(5),
      ]),
      chosenStops?.map(({ stationId }) => stationId),
    ]);
  return createKey(left) === createKey(right);
}
