import polyline from "@mapbox/polyline";

import { VEHICLE } from "../vehicles/fixtures";

export const REQUEST = {
  origin: { name: "Utrecht", lat: 52.09, lon: 5.12 },
  destination: { name: "Frankfurt", lat: 50.11, lon: 8.68 },
  vehicleId: VEHICLE.id,
  startSocPct: 80,
};

function createStation(number: number, name: string) {
  return {
    id: `5a1f0c3e-7d42-4b8e-9c10-00000000000${number}`,
    name,
    lat: 50.95,
    lon: 7.1,
    status: "available",
    onHighway: true,
    maxPowerKw: 300,
    availableCount: 6,
    pointCount: 8,
    operator: "Voltway",
    pricePerKwh: 0.5,
    isStartable: true,
    isOpen: true,
    connectorTypes: ["CCS"],
    distanceKm: null,
  };
}

export function createLeg(from, to, accessKm = 0) {
  const createAccess = ({ lat, lon }, distanceKm) => ({
    location: { lat, lon },
    roadLocation: { lat, lon },
    distanceKm,
    durationMin: distanceKm * 2,
  });
  return {
    distanceKm: 200,
    durationMin: 110,
    ferryDistanceKm: 0,
    hasToll: false,
    polyline: polyline.encode([from, to].map(({ lat, lon }) => [lat, lon])),
    steps: [],
    speedLimits: [],
    originAccess: createAccess(from, 0),
    destinationAccess: createAccess(to, accessKm),
  };
}

export const STATION = createStation(1, "Königsforst West");
export const OTHER_STATION = createStation(2, "Siegburg Ost");

export function createPlan(stopChanges = {}) {
  const stop = {
    stationId: STATION.id,
    station: STATION,
    sectionIndex: 0,
    legIndex: 0,
    distanceFromStartKm: 220,
    detourKm: 1.2,
    arrivalAt: "2027-01-15T10:00:00.123456789Z",
    arrivalSocPct: 14,
    chargeToPct: 80,
    chargeMin: 31,
    energyKwh: 39.6,
    powerKw: 300,
    connectorType: "CCS",
    costEur: 19.8,
    isCostEstimated: false,
    isPlugConfirmed: true,
    isStartable: true,
    nearby: ["coffee", "toilets"],
    backup: {
      station: createStation(3, "Rösrath"),
      distanceKm: 6,
      arrivalSocPct: 12.2,
      connectorType: "CCS",
      isPlugConfirmed: true,
    },
    alternatives: [
      {
        station: OTHER_STATION,
        sectionIndex: 0,
        powerKw: 150,
        arrivalSocPct: 11,
        extraMin: 4,
        extraCostEur: -2.5,
        isPlugConfirmed: true,
      },
    ],
    ...stopChanges,
  };
  return {
    departureAt: new Date().toISOString(),
    arrivalAt: new Date().toISOString(),
    distanceKm: 400,
    durationMin: 256,
    chargeMin: 31,
    startSocPct: 80,
    minArrivalSocPct: 10,
    arrivalSocPct: 26,
    costEur: stop.costEur,
    isCostEstimated: stop.isCostEstimated,
    stops: [stop],
    waypoints: [],
    legs: [
      createLeg(REQUEST.origin, STATION),
      createLeg(STATION, REQUEST.destination),
    ],
    objectives: [
      { objective: "fastest", durationMin: 256, costEur: 19.8, stopCount: 1 },
      { objective: "cheapest", durationMin: 260, costEur: 17.3, stopCount: 1 },
      {
        objective: "fewest_stops",
        durationMin: 256,
        costEur: 19.8,
        stopCount: 1,
      },
    ],
  };
}

export const SAVED_ROUTE = {
  id: "5a1f0c3e-7d42-4b8e-9c10-000000000009",
  vehicleId: VEHICLE.id,
  request: {
    ...REQUEST,
    chosenStops: [{ stationId: STATION.id, sectionIndex: 0 }],
  },
  distanceKm: 400,
  durationMin: 256,
  stops: [{ stationId: STATION.id, arrivalSocPct: 14, chargeToPct: 80 }],
  createdAt: "2027-01-15T08:00:00Z",
};
