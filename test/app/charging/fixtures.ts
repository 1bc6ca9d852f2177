export const SESSION_ID = "5f0d7c52-0a3e-4d5b-8f0e-1c2d3e4f5a6b";
export const CONNECTOR_ID = "0b6e1c9a-7f4d-4c2b-9a1e-2d3c4b5a6f70";

export const LOCATION = {
  stationId: "3c9a2f10-6b7e-4d8c-a1f2-9e8d7c6b5a40",
  stationName: "Limburg Süd",
  address: "Brüsseler Str. 2, Limburg",
  countryCode: "DE",
  timeZone: "Europe/Berlin",
  pointLabel: "E01",
  connectorType: "CCS",
  currentType: "DC",
  powerKw: 300,
};

const PRICE = {
  pricePerKwh: 0.59,
  pricePerMin: 0,
  discountPct: 20,
  planName: "Highway Plus",
  discountedPricePerKwh: 0.472,
  discountedPricePerMin: 0,
};

export const QUOTE = {
  connectorId: CONNECTOR_ID,
  location: LOCATION,
  pointStatus: "available",
  price: PRICE,
  preauthorisationEur: 50,
};

export const VEHICLE = {
  id: "vehicle",
  model: "Volkswagen ID.4",
  batteryKwh: 77,
  connectorTypes: ["CCS", "Type2"],
  isDefault: true,
};

export const PAYMENT = {
  status: "reserved",
  brand: "Visa",
  last4: "4242",
  preauthorisationEur: 50,
  releasedEur: 0,
  paidEur: 0,
  outstandingEur: 0,
};

export const RECEIPT = {
  number: "2027-000123",
  replacesNumber: null,
  issuedAt: "2027-01-10T13:56:00Z",
  kwh: 47.7,
  durationSeconds: 1440,
  lines: [
    { kind: "energy", quantity: 47.7, unitPriceEur: 0.59, amountEur: 28.14 },
    { kind: "discount", quantity: 20, unitPriceEur: null, amountEur: -5.63 },
  ],
  totalEur: 22.51,
  vatPct: 19,
  vatEur: 3.59,
  seller: {
    name: "Ohmward B.V.",
    address: "Stationsplein 1, Utrecht",
    vatId: "NL000099998B57",
  },
};

function getTimeIn(seconds: number) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

/** A DC session in the charging state. */
export function createSession(overrides = {}) {
  return {
    id: SESSION_ID,
    connectorId: CONNECTOR_ID,
    revision: 5,
    state: "charging",
    failureReason: null,
    location: LOCATION,
    price: PRICE,
    limit: {},
    requestedAt: getTimeIn(-975),
    startDeadlineAt: null,
    startedAt: getTimeIn(-972),
    stopRequestedAt: null,
    isStopOverdue: false,
    endedAt: null,
    durationSeconds: 972,
    kwh: 35.4,
    costEur: 16.71,
    powerKw: 96,
    powerSamples: [
      40, 168, 171, 174, 175, 166, 151, 137, 124, 113, 104, 96,
    ].map((powerKw, index) => ({
      readAt: getTimeIn(index * 88 - 972),
      powerKw,
    })),
    carSocPct: 64,
    startSocPct: 18,
    estimate: { targetSocPct: 80, remainingMin: 8 },
    payment: PAYMENT,
    receipt: null,
    ...overrides,
  };
}

const NO_READINGS = {
  kwh: 0,
  costEur: 0,
  durationSeconds: 0,
  powerKw: null,
  powerSamples: [],
  carSocPct: null,
  startSocPct: null,
  estimate: null,
};

export function createPendingSession() {
  return createSession({
    ...NO_READINGS,
    revision: 1,
    state: "pending",
    requestedAt: getTimeIn(-15),
    startDeadlineAt: getTimeIn(45),
  });
}

export function createAcSession() {
  return createSession({
    location: {
      ...LOCATION,
      stationName: "Hotel Lahnblick",
      connectorType: "Type2",
      currentType: "AC",
      powerKw: 11,
    },
    kwh: 2.9,
    costEur: 1.37,
    powerKw: 10.8,
    powerSamples: [3, 10.7, 10.9, 10.8, 10.9, 10.8].map((powerKw, index) => ({
      readAt: getTimeIn(index * 190 - 972),
      powerKw,
    })),
    carSocPct: null,
    startSocPct: null,
    estimate: null,
  });
}

export function createFailedSession(overrides = {}) {
  return createSession({
    ...NO_READINGS,
    revision: 9,
    state: "failed",
    failureReason: "timeout",
    payment: { ...PAYMENT, status: "released", releasedEur: 50 },
    ...overrides,
  });
}

export function createCompletedSession(overrides = {}) {
  return createSession({
    revision: 9,
    state: "completed",
    kwh: 47.7,
    costEur: 22.51,
    carSocPct: 80,
    payment: { ...PAYMENT, status: "paid", paidEur: 22.51, releasedEur: 27.49 },
    receipt: RECEIPT,
    ...overrides,
  });
}
