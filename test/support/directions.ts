// Directions on a flat plane, for the guidance tests and benchmarks.
import polyline from "@mapbox/polyline";

import type { Directions, DirectionsStep } from "@/api/generated";
import { type Coordinates, moveBy } from "@/lib/geography";

const ORIGIN = { lat: 50, lon: 8 };
const MINUTES_PER_KM = 1;

/** Metres east and north of the origin, and the manoeuvre there, if any. */
export type RoutePoint = [
  eastM: number,
  northM: number,
  step?: Partial<DirectionsStep>,
];

export function getCoordinates(eastM: number, northM: number): Coordinates {
  return moveBy(moveBy(ORIGIN, 90, eastM / 1000), 0, northM / 1000);
}

/** Returns directions through `routePoints` at 60 km/h, with a speed limit of 70. */
export function createDirections(routePoints: RoutePoint[]): Directions {
  const points = routePoints.map(([eastM, northM]) =>
    getCoordinates(eastM, northM),
  );
  const steps: DirectionsStep[] = [];
  routePoints.forEach(([eastM, northM, step], pointIndex) => {
    const next = routePoints[pointIndex + 1];
    if (step || pointIndex === 0 || !next) {
      steps.push({
        maneuver: next ? "depart" : "arrive",
        pointIndex,
        location: points[pointIndex]!,
        distanceKm: 0,
        durationMin: 0,
        roadName: null,
        roadNumber: null,
        exitNumber: null,
        destination: null,
        roundaboutExit: null,
        speedLimitKmh: 70,
        isLeftHandTraffic: false,
        ...step,
      });
    }
    const currentStep = steps.at(-1)!;
    if (next)
      currentStep.distanceKm +=
        Math.hypot(next[0] - eastM, next[1] - northM) / 1000;
    currentStep.durationMin = currentStep.distanceKm * MINUTES_PER_KM;
  });

  const sumDistances = (included: DirectionsStep[]): number =>
    included.reduce((sum, step) => sum + step.distanceKm, 0);
  const createAccess = (location: Coordinates): Directions["originAccess"] => ({
    location,
    roadLocation: location,
    distanceKm: 0,
    durationMin: 0,
  });
  return {
    distanceKm: sumDistances(steps),
    durationMin: sumDistances(steps) * MINUTES_PER_KM,
    ferryDistanceKm: sumDistances(
      steps.filter(({ maneuver }) => maneuver === "ferry"),
    ),
    hasToll: false,
    polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
    steps,
    speedLimits: [{ pointIndex: 0, speedLimitKmh: 70 }],
    originAccess: createAccess(points[0]!),
    destinationAccess: createAccess(points.at(-1)!),
  };
}
