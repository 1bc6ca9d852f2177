import { QueryClient } from "@tanstack/react-query";

import { client } from "@/api/generated/client.gen";
import { GuidanceStore } from "@/lib/guidance/guidanceStore";
import { getSocPct, isAtStop } from "@/lib/guidance/state";
import { i18n } from "@/lib/i18n";
import { storeSession } from "@/lib/sessionCache";

import { createDirections } from "../../support/directions";
import { shiftFix } from "../../support/traces";
import { createSession, SESSION_ID } from "../charging/fixtures";
import { API_URL, getRequests, mockApi, mockApiTimeout } from "../support/api";
import { createFakeServices } from "../support/services";
import {
  BACKUP_STATION,
  createFixes,
  FROM_STOP,
  JOURNEY,
  mockStopStatuses,
  sendFixes,
  STATION,
  TO_STOP,
} from "./fixtures";

const FIXES = createFixes(TO_STOP);
const PARALLEL_FIXES = FIXES.slice(0, 90).map((fix) => shiftFix(fix, 270, 200));
const LATER_FIXES = createFixes(FROM_STOP, FIXES.at(-1).timestamp + 60_000);
const LIMIT_PATH = `/sessions/${SESSION_ID}/limit`;

function createStore() {
  const { driving } = createFakeServices({});
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  return {
    store: new GuidanceStore(driving, queryClient),
    driving,
    drive: (fixes) => sendFixes(driving, fixes),
    listSpokenTexts: () => driving.speak.mock.calls.map(([text]) => text),
    async reportSession(overrides) {
      storeSession(queryClient, createSession(overrides));
      await new Promise(setImmediate);
    },
  };
}

function startJourney() {
  const context = createStore();
  context.store.setJourney(JOURNEY);
  context.store.startTracking();
  return context;
}

beforeEach(async () => {
  client.setConfig({ baseURL: API_URL });
  await i18n.changeLanguage("en");
  mockStopStatuses();
  mockApi("POST", "/directions", TO_STOP);
  mockApi("PUT", LIMIT_PATH, createSession({ revision: 1 }));
});

describe("speech", () => {
  test("speaks the way to the stop without a mounted screen", async () => {
    const { drive, listSpokenTexts } = startJourney();

    await drive(FIXES);

    expect(listSpokenTexts()).toEqual([
      "In 900 metres: Turn right onto Brüsseler Straße",
      "Turn right onto Brüsseler Straße",
      "In 900 metres: Arrive at Limburg Süd",
      "You have arrived at Limburg Süd.",
    ]);
  });

  test("speaks the app's language", async () => {
    await i18n.changeLanguage("de");
    const { drive, driving } = startJourney();

    await drive(FIXES);

    expect(driving.speak).toHaveBeenCalledWith(
      "Rechts abbiegen auf Brüsseler Straße",
      "de",
    );
  });

  test("says nothing while muted", async () => {
    const { store, drive, listSpokenTexts } = startJourney();
    store.setMuted(true);

    await drive(FIXES);

    expect(listSpokenTexts()).toEqual([]);
  });
});

describe("rerouting", () => {
  test("a trace 200 m beside the route is silent and requests one route", async () => {
    const { drive, listSpokenTexts } = startJourney();

    await drive(PARALLEL_FIXES);

    expect(getRequests("POST", "/directions")).toHaveLength(1);
    expect(listSpokenTexts()).toEqual([]);
  });

  test("a car that passes the spur is routed back to the stop with the trip's options", async () => {
    const { drive } = startJourney();

    await drive(
      createFixes(
        createDirections([
          [0, 0],
          [0, 2200],
        ]),
      ),
    );

    expect(getRequests("POST", "/directions")[0].body).toMatchObject({
      destination: { lat: STATION.lat, lon: STATION.lon },
      heading: 0,
      avoidTolls: true,
    });
  });

  test("repeats a failed request every 15 s", async () => {
    mockApiTimeout("POST", "/directions");
    const { drive } = startJourney();

    await drive(PARALLEL_FIXES.slice(0, 40));

    expect(getRequests("POST", "/directions")).toHaveLength(3);
  });
});

describe("the backup", () => {
  test("is offered once when the stop's last point becomes occupied", async () => {
    const { drive, listSpokenTexts } = startJourney();
    await drive(FIXES.slice(0, 5));

    mockStopStatuses("occupied");
    await drive(FIXES.slice(5, 50));

    expect(listSpokenTexts()).toEqual([
      "Nothing is free at Limburg Süd. Your backup is Bad Camberg.",
    ]);
  });

  test("is not offered when it is occupied too", async () => {
    mockStopStatuses("occupied", "occupied");
    const { drive, listSpokenTexts } = startJourney();

    await drive(FIXES.slice(0, 5));

    expect(listSpokenTexts()).toEqual(["Nothing is free at Limburg Süd."]);
  });

  test("becomes the target when accepted", async () => {
    mockStopStatuses("occupied");
    const { store, drive } = startJourney();
    await drive(FIXES.slice(0, 5));

    store.acceptBackup();
    await drive(FIXES.slice(5, 7));

    expect(getRequests("POST", "/directions")[0].body.destination).toEqual({
      lat: BACKUP_STATION.lat,
      lon: BACKUP_STATION.lon,
    });
  });
});

describe("the battery estimate", () => {
  test("falls with the distance", async () => {
    const { store, drive } = startJourney();

    await drive(FIXES.slice(0, 51));

    expect(getSocPct(store.getState())).toBeCloseTo(18, 1);
  });

  test("continues from a correction", async () => {
    const { store, drive } = startJourney();
    await drive(FIXES.slice(0, 51));

    store.correctBattery(40);
    await drive(FIXES.slice(51, 101));

    expect(getSocPct(store.getState())).toBeCloseTo(38, 1);
  });
});

describe("at the stop", () => {
  async function driveToStop() {
    const context = startJourney();
    await context.drive(FIXES);
    return context;
  }

  test("asks for a notification at the planned level and keeps the driver's limit", async () => {
    const { reportSession } = await driveToStop();

    await reportSession({ limit: { stopAtCostEur: 30 } });

    expect(getRequests("PUT", LIMIT_PATH).map(({ body }) => body)).toEqual([
      { stopAtCostEur: 30, notifyAtSocPct: 80 },
    ]);
  });

  test("says once that there is enough charge", async () => {
    const { reportSession, driving, listSpokenTexts } = await driveToStop();
    driving.speak.mockClear();

    for (const carSocPct of [79, 80, 81])
      await reportSession({ carSocPct, revision: carSocPct });

    expect(listSpokenTexts()).toEqual(["Enough charge to go on"]);
  });

  test("resumes with the level that the car reported", async () => {
    const { store, reportSession } = await driveToStop();
    await reportSession({ carSocPct: 64 });

    store.startNextLeg();

    expect(getSocPct(store.getState())).toBeCloseTo(64);
  });

  test("resumes when the car drives on", async () => {
    const { store, drive } = await driveToStop();

    await drive(LATER_FIXES.slice(0, 15));

    expect(store.getState().journey.leg.target.name).toBe("Munich");
  });

  test("waits while the driver walks away", async () => {
    const { store, drive } = await driveToStop();

    await drive(
      LATER_FIXES.slice(0, 30).map((fix) => ({ ...fix, speedMps: 1.4 })),
    );

    expect(isAtStop(store.getState())).toBe(true);
  });

  test("a restart restores the leg after the stop", async () => {
    (await driveToStop()).store.startNextLeg();
    const { store } = createStore();

    await store.restoreJourney();

    expect(store.getState().journey.leg.target.name).toBe("Munich");
  });

  test("the tracking ends at the destination", async () => {
    const { drive, driving } = await driveToStop();

    await drive(LATER_FIXES);

    expect(
      await driving.startTracking.mock.results[0].value,
    ).toHaveBeenCalledTimes(1);
  });
});
