import AsyncStorage from "@react-native-async-storage/async-storage";

import { createStationJourney } from "@/lib/guidance/journey";
import { i18n } from "@/lib/i18n";

import { createDirections } from "../../support/directions";
import { shiftFix } from "../../support/traces";
import {
  createCompletedSession,
  LOCATION,
  SESSION_ID,
} from "../charging/fixtures";
import { getRequests, mockApi, mockApiTimeout } from "../support/api";
import { LIMIT_PATH, restartApp, startJourney } from "./createStore";
import {
  BACKUP_STATION,
  createFixes,
  FROM_STOP,
  JOURNEY,
  mockStopStatuses,
  STATION,
  TO_STOP,
} from "./fixtures";

const FIXES = createFixes(TO_STOP);
const PARALLEL_FIXES = FIXES.slice(0, 90).map((fix) => shiftFix(fix, 270, 200));
const LATER_FIXES = createDepartureFixes(30);

function createDepartureFixes(stayMin) {
  return createFixes(FROM_STOP, FIXES.at(-1).timestamp + stayMin * 60_000);
}

async function driveToStop() {
  const context = startJourney();
  await context.drive(FIXES);
  return context;
}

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

  test("has its status read for its own plug", async () => {
    const { drive } = startJourney();

    await drive(FIXES.slice(0, 5));

    const [request] = getRequests("POST", "/routes/stop-statuses");
    expect(request.body.stops[1]).toEqual({
      stationId: BACKUP_STATION.id,
      connectorType: "Type2",
    });
  });

  test("is not offered when it is occupied too", async () => {
    mockStopStatuses("occupied", "occupied");
    const { drive, listSpokenTexts } = startJourney();

    await drive(FIXES.slice(0, 5));

    expect(listSpokenTexts()).toEqual(["Nothing is free at Limburg Süd."]);
  });

  test("is not offered when the battery does not last to it", async () => {
    mockStopStatuses("occupied");
    mockApi(
      "POST",
      "/directions",
      createDirections([
        [0, 0],
        [0, 9000],
      ]),
    );
    const { drive, listSpokenTexts } = startJourney();

    await drive(FIXES.slice(0, 5));

    expect(listSpokenTexts()).toEqual(["Nothing is free at Limburg Süd."]);
  });

  test("has a route when accepted without a connection", async () => {
    mockStopStatuses("occupied");
    const { store, drive, getTargetName } = startJourney();
    await drive(FIXES.slice(0, 5));
    mockApiTimeout("POST", "/directions");
    mockApiTimeout("POST", "/routes");

    store.acceptBackup();
    await drive(FIXES.slice(5, 7));

    expect(getTargetName()).toBe("Bad Camberg");
    expect(store.getState().progress.status).toBe("onRoute");
  });
});

describe("the battery estimate", () => {
  test("falls with the distance", async () => {
    const { drive, getSocPct } = startJourney();

    await drive(FIXES.slice(0, 51));

    expect(getSocPct()).toBeCloseTo(18, 1);
  });

  test("falls off the route too", async () => {
    mockApiTimeout("POST", "/directions");
    const { drive, getSocPct } = startJourney();

    await drive(
      createFixes(
        createDirections([
          [0, 0],
          [0, 500],
          [2000, 500],
        ]),
      ),
    );

    expect(getSocPct()).toBeCloseTo(15, 1);
  });

  test("continues from a correction", async () => {
    const { drive, getSocPct, setSocPct } = startJourney();
    await drive(FIXES.slice(0, 51));

    setSocPct(40);
    await drive(FIXES.slice(51, 101));

    expect(getSocPct()).toBeCloseTo(38, 1);
  });

  test("carries over to guidance to a single station", async () => {
    const { store, drive, getSocPct } = startJourney();
    await drive(FIXES.slice(0, 51));

    store.setJourney(createStationJourney(BACKUP_STATION));

    expect(getSocPct()).toBeCloseTo(18, 1);
  });
});

describe("at the stop", () => {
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

  test("repeats a failed request for the notification with the next meter value", async () => {
    mockApiTimeout("PUT", LIMIT_PATH);
    const { reportSession } = await driveToStop();
    await reportSession({ revision: 5 });
    const initialCount = getRequests("PUT", LIMIT_PATH).length;

    await reportSession({ revision: 6 });

    expect(getRequests("PUT", LIMIT_PATH).length).toBeGreaterThan(initialCount);
  });

  test("a station that reports no level has enough charge after the planned energy", async () => {
    const { reportSession, listSpokenTexts } = await driveToStop();

    await reportSession({ carSocPct: null, kwh: 40.5 });

    expect(listSpokenTexts().at(-1)).toBe("Enough charge to go on");
  });

  test("resumes with the level at which the session ended", async () => {
    const { store, reportSession, getSocPct } = await driveToStop();
    await reportSession({ carSocPct: 60 });
    await reportSession({
      state: "completed",
      revision: 9,
      carSocPct: 64,
      location: { ...LOCATION, stationId: STATION.id },
    });

    store.startNextLeg();

    expect(getSocPct()).toBeCloseTo(64);
  });

  test("resumes with a level that the driver corrected", async () => {
    const { store, getSocPct, setSocPct } = await driveToStop();

    setSocPct(55);
    store.startNextLeg();

    expect(getSocPct()).toBeCloseTo(55);
  });

  test("a correction outlasts a cache update that leaves the session unchanged", async () => {
    const { queryClient, reportSession, getSocPct, setSocPct } =
      await driveToStop();
    await reportSession({ carSocPct: 60 });

    setSocPct(70);
    queryClient.setQueryData(["unrelated"], 1);

    expect(getSocPct()).toBeCloseTo(70);
  });

  test.each([
    { stayMin: 1, expectedPct: 14 },
    { stayMin: 30, expectedPct: 80 },
  ])(
    "without a session, a stay of $stayMin min counts as $expectedPct%",
    async ({ stayMin, expectedPct }) => {
      const { drive, getSocPct } = await driveToStop();

      await drive(createDepartureFixes(stayMin).slice(0, 12));

      expect(getSocPct()).toBeCloseTo(expectedPct, 0);
    },
  );

  test("skipping the stop after a wait credits no charge", async () => {
    const { store, drive, getSocPct } = await driveToStop();
    await drive(LATER_FIXES.slice(0, 1));

    store.skipTarget();

    expect(getSocPct()).toBeCloseTo(14, 0);
  });

  test("resumes when the car drives on", async () => {
    const { drive, getTargetName } = await driveToStop();

    await drive(LATER_FIXES.slice(0, 15));

    expect(getTargetName()).toBe("Munich");
  });

  test("waits while the driver walks away", async () => {
    const { drive, getTargetName } = await driveToStop();

    await drive(
      LATER_FIXES.slice(0, 30).map((fix) => ({ ...fix, speedMps: 1.4 })),
    );

    expect(getTargetName()).toBe("Limburg Süd");
  });

  test("the tracking ends at the destination", async () => {
    const { drive, driving } = await driveToStop();

    await drive(LATER_FIXES);

    expect(
      await driving.startTracking.mock.results[0].value,
    ).toHaveBeenCalledTimes(1);
  });
});

describe("a restart", () => {
  test("restores the leg after the stop", async () => {
    (await driveToStop()).store.startNextLeg();

    const { getTargetName } = await restartApp();

    expect(getTargetName()).toBe("Munich");
  });

  test("during the charge does not lead back to the stop", async () => {
    await driveToStop();
    const { drive, getTargetName } = await restartApp();

    await drive(LATER_FIXES.slice(100, 105));

    expect(getTargetName()).toBe("Munich");
  });

  test("loads the level of a charge that has ended meanwhile", async () => {
    await (await driveToStop()).reportSession({ carSocPct: 25 });
    const location = { ...LOCATION, stationId: STATION.id };
    mockApi(
      "GET",
      `/sessions/${SESSION_ID}`,
      createCompletedSession({ location }),
    );

    const { getSocPct } = await restartApp();

    expect(getSocPct()).toBe(80);
  });

  test("keeps the battery estimate", async () => {
    await startJourney().drive(FIXES.slice(0, 91));

    const { getSocPct } = await restartApp();

    expect(getSocPct()).toBeCloseTo(16.4, 1);
  });

  test("keeps the directions muted", async () => {
    startJourney().store.setMuted(true);

    const { store } = await restartApp();

    expect(store.getState().isMuted).toBe(true);
  });

  test("guides along a stored journey that has no planning and no checkpoint", async () => {
    const journey = { ...JOURNEY, planning: undefined };
    await AsyncStorage.setItem("journey", JSON.stringify(journey));
    const { store, drive, getSocPct } = await restartApp();

    await drive(FIXES.slice(50, 51));

    expect(store.getState().journey.laterLegs).toEqual(JOURNEY.laterLegs);
    expect(getSocPct()).toBeCloseTo(18, 1);
  });
});
