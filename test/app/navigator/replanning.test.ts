import { createTripJourney, listStops } from "@/lib/guidance/journey";

import { createDirections, getCoordinates } from "../../support/directions";
import { shiftFix } from "../../support/traces";
import {
  getRequests,
  mockApi,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { startJourney } from "./createStore";
import {
  BACKUP_STATION,
  createFixes,
  createOtherPlan,
  FROM_STOP,
  mockStopStatuses,
  PLAN,
  REQUEST,
  STATION,
  TO_BACKUP,
  TO_STOP,
} from "./fixtures";

// The store compares fixes with the clock, so it stands still at the first fix.
let fixes;

beforeEach(() => {
  const startTime = Date.now();
  jest.spyOn(Date, "now").mockReturnValue(startTime);
  fixes = createFixes(TO_STOP, startTime);
});

afterEach(() => jest.mocked(Date.now).mockRestore());

function listPlanRequests() {
  return getRequests("POST", "/routes").map(({ body }) => body);
}

/** Answers with the plan that `selectPlan` returns for the request, or else refuses it. */
function mockPlanner(selectPlan) {
  mockApi("POST", "/routes", ({ body }) => {
    const plan = selectPlan(body);
    if (plan) return plan;
    const code = body.chosenStops
      ? "chosen_stops_unusable"
      : "no_feasible_plan";
    throw { isAxiosError: true, response: { status: 422, data: { code } } };
  });
}

async function correctLevel(socPct, journey?) {
  const context = startJourney(journey);
  await context.drive(fixes.slice(0, 1));
  context.setSocPct(socPct);
  await context.drive(fixes.slice(1, 10));
  return context;
}

async function driveBesideRoute(newDirections) {
  mockApi("POST", "/directions", newDirections);
  const context = startJourney();
  await context.drive(fixes.slice(0, 6).map((fix) => shiftFix(fix, 270, 200)));
  return context;
}

const LONG_WAY = createDirections([
  [-200, 0],
  [-200, 3000],
  [1000, 3000],
  [1000, 2000],
]);

describe("a corrected level", () => {
  test("that is close to the estimate requests no plan", async () => {
    await correctLevel(18);

    expect(listPlanRequests()).toEqual([]);
  });

  test("requests one plan from the car's position, with the trip's car and options", async () => {
    await correctLevel(40);

    expect(listPlanRequests()).toEqual([
      expect.objectContaining({
        origin: { lat: expect.closeTo(50.0007, 3), lon: 8 },
        startSocPct: expect.closeTo(39.8, 0),
        chosenStops: [{ stationId: STATION.id, sectionIndex: 0 }],
        vehicleId: REQUEST.vehicleId,
        avoidTolls: true,
      }),
    ]);
  });

  test("updates the charge at a stop that stays, without an announcement", async () => {
    mockPlanner(() => ({
      ...PLAN,
      stops: [{ ...PLAN.stops[0], chargeMin: 15 }],
    }));

    const { store, listSpokenTexts } = await correctLevel(40);

    expect(store.getState().journey.leg.stop.chargeMin).toBe(15);
    expect(listSpokenTexts()).toEqual([]);
  });

  test("that makes the stop unreachable leads to another stop", async () => {
    mockPlanner(({ chosenStops }) => !chosenStops && createOtherPlan());

    const { listSpokenTexts } = await correctLevel(12);

    expect(listSpokenTexts()).toEqual([
      "Your stops have changed. The next is Bad Camberg.",
    ]);
  });

  test("below the minimum may use the reserve on the first leg", async () => {
    mockPlanner(
      ({ chosenStops, startSocPct }) =>
        !chosenStops && startSocPct > 10 && createOtherPlan(),
    );

    const { getTargetName } = await correctLevel(9);

    expect(getTargetName()).toBe("Bad Camberg");
  });

  test("with no feasible plan gets one spoken warning", async () => {
    mockPlanner(() => undefined);
    const { drive, listSpokenTexts } = await correctLevel(5);

    await drive(fixes.slice(10, 50));

    expect(listSpokenTexts()).toEqual([
      "Your battery may not last to Limburg Süd.",
    ]);
  });

  test("keeps the waypoints, and each stop in its section", async () => {
    const request = {
      ...REQUEST,
      waypoints: [{ ...getCoordinates(0, 3000), name: "Café" }],
    };
    const plan = {
      ...PLAN,
      legs: [TO_BACKUP, TO_STOP, FROM_STOP],
      stops: [{ ...PLAN.stops[0], legIndex: 1, sectionIndex: 1 }],
    };

    await correctLevel(60, createTripJourney(request, plan, "Place"));

    expect(listPlanRequests()[0]).toMatchObject({
      waypoints: request.waypoints,
      chosenStops: [{ stationId: STATION.id, sectionIndex: 1 }],
    });
  });
});

describe("a new route", () => {
  test("of a similar length requests no plan", async () => {
    await driveBesideRoute(TO_STOP);

    expect(listPlanRequests()).toEqual([]);
  });

  test("that is longer replaces the stop if another saves 15 minutes", async () => {
    const objectives = [
      { objective: "fastest", durationMin: PLAN.durationMin - 15 },
    ];
    mockPlanner(({ chosenStops }) =>
      chosenStops ? { ...PLAN, objectives } : createOtherPlan(),
    );

    const { getTargetName } = await driveBesideRoute(LONG_WAY);

    expect(getTargetName()).toBe("Bad Camberg");
  });

  test("that is longer keeps the stop if another saves less", async () => {
    const objectives = [
      { objective: "fastest", durationMin: PLAN.durationMin - 5 },
    ];
    mockPlanner(({ chosenStops }) =>
      chosenStops ? { ...PLAN, objectives } : createOtherPlan(),
    );

    const { getTargetName } = await driveBesideRoute(LONG_WAY);

    expect(listPlanRequests()).toHaveLength(1);
    expect(getTargetName()).toBe("Limburg Süd");
  });
});

describe("a skipped stop", () => {
  async function skipStop() {
    const context = startJourney();
    await context.drive(fixes.slice(0, 1));
    context.store.skipTarget();
    await context.drive(fixes.slice(1, 5));
    return context;
  }

  test("is replaced with an alternative when the planner chooses it again", async () => {
    const alternatives = [{ station: BACKUP_STATION }];
    mockPlanner(({ chosenStops }) => {
      if (!chosenStops) return createOtherPlan(STATION, { alternatives });
      return (
        chosenStops[0]?.stationId === BACKUP_STATION.id && createOtherPlan()
      );
    });

    const { getTargetName } = await skipStop();

    expect(getTargetName()).toBe("Bad Camberg");
  });

  test("does not return when it has no alternative", async () => {
    mockPlanner(({ chosenStops }) => !chosenStops && PLAN);

    const { store } = await skipStop();

    expect(listStops(store.getState().journey)).toEqual([]);
  });

  test("leaves the next leg's route in use without a connection", async () => {
    mockApiTimeout("POST", "/directions");
    mockApiTimeout("POST", "/routes");
    const { store, drive } = await skipStop();

    await drive(createFixes(TO_BACKUP, fixes[0].timestamp).slice(5));

    expect(store.getState().progress.status).toBe("onRoute");
  });
});

test("the backup gets its own charge, and may be reached below the minimum", async () => {
  mockStopStatuses("occupied");
  mockPlanner(({ chosenStops, startSocPct }) =>
    chosenStops?.[0].stationId === BACKUP_STATION.id && startSocPct > 20
      ? createOtherPlan(BACKUP_STATION, { chargeToPct: 90 })
      : !chosenStops && PLAN,
  );
  const { store, drive } = startJourney();
  await drive(fixes.slice(0, 1));

  store.acceptBackup();
  await drive(fixes.slice(1, 3));

  expect(listStops(store.getState().journey)).toMatchObject([
    { stationId: BACKUP_STATION.id, chargeToPct: 90 },
  ]);
});

test("leaving a stop with less than the planned level requests a plan", async () => {
  const { store, drive, reportSession } = startJourney();
  await drive(fixes);
  await reportSession({ carSocPct: 40 });

  store.startNextLeg();
  await drive(
    createFixes(FROM_STOP, fixes.at(-1).timestamp + 1000).slice(0, 1),
  );

  expect(listPlanRequests()[0]).toMatchObject({
    startSocPct: 40,
    chosenStops: [],
  });
});

test("a plan request that is still pending is not repeated", async () => {
  mockApiPending("POST", "/routes");
  const { drive } = await correctLevel(40);

  await drive(fixes.slice(10, 60));

  expect(listPlanRequests()).toHaveLength(1);
});

describe("without a connection", () => {
  beforeEach(() => mockApiTimeout("POST", "/routes"));

  test("guidance continues", async () => {
    const { drive, listSpokenTexts } = await correctLevel(40);

    await drive(fixes.slice(10, 100));

    expect(listSpokenTexts()).toContain("Turn right onto Brüsseler Straße");
  });

  test("a level that becomes too low after a failed request gets a warning", async () => {
    const { drive, setSocPct, listSpokenTexts } = await correctLevel(40);

    setSocPct(5);
    await drive(fixes.slice(10, 20));

    expect(listSpokenTexts()).toEqual([
      "Your battery may not last to Limburg Süd.",
    ]);
  });

  test("the plan follows once the server answers", async () => {
    const { drive, getTargetName } = await correctLevel(12);

    mockPlanner(({ chosenStops }) => !chosenStops && createOtherPlan());
    await drive(fixes.slice(10, 30));

    expect(getTargetName()).toBe("Bad Camberg");
  });
});
