import { createTripJourney } from "@/lib/guidance/journey";
import { createTrack } from "@/lib/guidance/track";

import { createDirections, getCoordinates } from "../../support/directions";
import { createTrace } from "../../support/traces";
import { createSummary } from "../map/fixtures";
import { mockApi } from "../support/api";

export const SPEED_MPS = 20;

/** 2 km north, then 1 km east along a spur to the stop. */
export const TO_STOP = createDirections([
  [0, 0],
  [0, 2000, { maneuver: "turn_right", roadName: "Brüsseler Straße" }],
  [1000, 2000],
]);

/** Back along the spur, then 3 km north. */
export const FROM_STOP = createDirections([
  [1000, 2000],
  [0, 2000, { maneuver: "turn_right", roadName: "Hauptstraße" }],
  [0, 5000],
]);

export const STATION = createSummary(getCoordinates(1000, 2000));
export const BACKUP_STATION = createSummary({
  ...getCoordinates(0, 3000),
  id: "0b6f4a52-6a1c-4c0e-8a53-3f1d2c9e7a02",
  name: "Bad Camberg",
});

export const TO_BACKUP = createDirections([
  [0, 0],
  [0, 3000],
]);

export const REQUEST = {
  origin: getCoordinates(0, 0),
  destination: { ...getCoordinates(0, 5000), name: "Munich" },
  startSocPct: 20,
  avoidTolls: true,
  vehicleId: "6d1f0c1e-3b7a-4f52-9c11-5a8e2b7d4c90",
};

/** The car uses 2% a kilometre. */
export const PLAN = {
  departureAt: "2027-01-15T09:00:00Z",
  arrivalAt: "2027-01-15T09:36:00Z",
  distanceKm: 7,
  durationMin: 36,
  chargeMin: 24,
  startSocPct: 20,
  minArrivalSocPct: 10,
  arrivalSocPct: 72,
  costEur: 20,
  isCostEstimated: false,
  legs: [TO_STOP, FROM_STOP],
  waypoints: [],
  objectives: [],
  stops: [
    {
      stationId: STATION.id,
      station: STATION,
      sectionIndex: 0,
      legIndex: 0,
      distanceFromStartKm: 3,
      detourKm: 2,
      arrivalAt: "2027-01-15T09:03:00Z",
      arrivalSocPct: 14,
      chargeToPct: 80,
      chargeMin: 24,
      energyKwh: 40,
      powerKw: 300,
      connectorType: "CCS",
      costEur: 20,
      isCostEstimated: false,
      isPlugConfirmed: true,
      isStartable: true,
      nearby: [],
      backup: {
        station: BACKUP_STATION,
        distanceKm: 2,
        arrivalSocPct: 10,
        connectorType: "Type2",
        isPlugConfirmed: true,
      },
      alternatives: [],
    },
  ],
};

export const JOURNEY = createTripJourney(REQUEST, PLAN, "Place");

/** A plan whose only stop is `station`, at the place of the backup. */
export function createOtherPlan(station = BACKUP_STATION, stopOverrides = {}) {
  const stop = {
    ...PLAN.stops[0],
    station,
    stationId: station.id,
    backup: null,
  };
  return {
    ...PLAN,
    legs: [
      TO_BACKUP,
      createDirections([
        [0, 3000],
        [0, 5000],
      ]),
    ],
    stops: [{ ...stop, ...stopOverrides }],
  };
}

export function createFixes(directions, startTime = Date.now()) {
  return createTrace(createTrack(directions), () => SPEED_MPS, startTime);
}

export function mockStopStatuses(
  stopStatus = "available",
  backupStatus = "available",
) {
  mockApi("POST", "/routes/stop-statuses", [
    { ...STATION, status: stopStatus },
    { ...BACKUP_STATION, status: backupStatus },
  ]);
}

/** Delivers `fixes` to the listener that the app gave to the fake `driving` service. */
export async function sendFixes(driving, fixes) {
  await new Promise(setImmediate);
  const [onFix] = driving.startTracking.mock.lastCall;
  for (const fix of fixes) {
    onFix(fix);
    await new Promise(setImmediate);
  }
}
