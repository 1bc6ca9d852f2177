import { mockApi } from "../support/api";
import { emitSocketEvent } from "../support/socket";

export const STATION_ID = "0b6f4a52-6a1c-4c0e-8a53-3f1d2c9e7a01";

const ALWAYS_OPEN = {
  state: "open",
  isAlwaysOpen: true,
  nextChangeAt: null,
  nextChangeLocalTime: null,
};

export function getTimeFromNow(minutes: number) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

/** A station 1.1 km north of the fake device position. */
export function createPin(overrides = {}) {
  return {
    id: STATION_ID,
    name: "Limburg Süd",
    lat: 50.4,
    lon: 8.09,
    status: "available",
    onHighway: true,
    maxPowerKw: 300,
    availableCount: 5,
    pointCount: 8,
    ...overrides,
  };
}

export function createSummary(overrides = {}) {
  return {
    ...createPin(),
    operator: "Ohmward Network",
    pricePerKwh: 0.59,
    isStartable: true,
    isOpen: true,
    connectorTypes: ["CCS"],
    distanceKm: null,
    ...overrides,
  };
}

export function createPoint({
  connector = {},
  label = "E01",
  ...overrides
} = {}) {
  return {
    id: `point-${label}`,
    stationId: STATION_ID,
    evseId: `DE*OHM*${label}`,
    label,
    status: "available",
    statusUpdatedAt: getTimeFromNow(-1),
    currentSocPct: null,
    socReadAt: null,
    expectedDoneAt: null,
    connectors: [
      {
        id: `connector-${label}`,
        chargePointId: `point-${label}`,
        type: "CCS",
        currentType: "DC",
        powerKw: 300,
        pricePerKwh: 0.59,
        pricePerMin: 0,
        ownPricePerKwh: 0.59,
        ownPricePerMin: 0,
        isStartable: true,
        ...connector,
      },
    ],
    ...overrides,
  };
}

export function createStation(overrides = {}) {
  const { maxPowerKw: _, ...pin } = createPin();
  return {
    ...pin,
    operator: "Ohmward Network",
    networkId: null,
    address: "Brüsseler Str. 2, Limburg",
    countryCode: "DE",
    timeZone: "Europe/Berlin",
    openingHours: "24/7",
    opening: ALWAYS_OPEN,
    roadNumber: "A3",
    ownPlatform: true,
    venueId: null,
    startSuccessPct: null,
    discount: null,
    expectedCharge: {
      minutes: 24,
      fromSocPct: 20,
      toSocPct: 80,
      isForOwnVehicle: true,
    },
    sourceName: "ohmward",
    updatedAt: getTimeFromNow(-60),
    chargePoints: [createPoint()],
    ...overrides,
  };
}

export function mockMapStations(stations = [createSummary()], clusters = []) {
  mockApi("GET", "/stations", { stations, clusters });
  mockApi("GET", "/stations/nearby", { stations, totalCount: stations.length });
}

export function mockStation(overrides = {}) {
  mockApi("GET", `/stations/${STATION_ID}`, createStation(overrides));
  mockApi("GET", `/stations/${STATION_ID}/stop-suggestions`, []);
}

export function createChanges(overrides = {}) {
  return {
    pins: [],
    removedPinIds: [],
    stations: [],
    points: [],
    ...overrides,
  };
}

export function emitStationChanges(overrides) {
  emitSocketEvent("/stations", "changes", createChanges(overrides));
}
