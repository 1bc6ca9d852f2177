import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { emitSocketEvent } from "../support/socket";
import {
  createPlan,
  OTHER_STATION,
  REQUEST,
  SAVED_ROUTE,
  STATION,
} from "./fixtures";

const GAP = {
  fromStation: null,
  toStation: { name: "Königsforst West", lat: 50.95, lon: 7.1 },
  distanceFromStartKm: 0,
  lengthKm: 255,
  rangeKm: 233,
  requiredStartSocPct: 87,
};

function openPlan({ request = REQUEST, isSignedIn = false } = {}) {
  return renderApp({ route: "TripPlan", params: { request }, isSignedIn });
}

async function getSecondRequest() {
  await waitFor(() => expect(getRequests("POST", "/routes")).toHaveLength(2));
  return getRequests("POST", "/routes")[1].body;
}

beforeEach(() => {
  mockApi("POST", "/routes", createPlan());
  mockApi("POST", "/routes/stop-statuses", [STATION]);
});

describe("a plan", () => {
  test("shows its totals", async () => {
    await openPlan();

    expect(
      await screen.findByText("4 h 16 min to Frankfurt"),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("400 km · 1 stop · 31 min charging · €19.80"),
    ).toBeOnTheScreen();
  });

  test("shows the levels, time, cost and surroundings of a stop", async () => {
    await openPlan();

    expect(
      await screen.findByText("14 → 80% · 31 min · €19.80 · café, WC"),
    ).toBeOnTheScreen();
  });

  test("says about when a price is estimated", async () => {
    mockApi("POST", "/routes", createPlan({ isCostEstimated: true }));

    await openPlan();

    expect(
      await screen.findByText(/charging · about €19.80/),
    ).toBeOnTheScreen();
  });

  test("marks a stop whose plug type is not confirmed", async () => {
    mockApi(
      "POST",
      "/routes",
      createPlan({ isPlugConfirmed: false, connectorType: null }),
    );

    await openPlan();

    expect(
      await screen.findByText(/Plug type not confirmed/),
    ).toBeOnTheScreen();
  });

  test("follows the live availability of a stop", async () => {
    await openPlan();
    await screen.findByText("6/8 free");
    await waitFor(() =>
      expect(getRequests("POST", "/routes/stop-statuses")).toHaveLength(1),
    );
    mockApi("POST", "/routes/stop-statuses", [
      { ...STATION, availableCount: 2 },
    ]);

    emitSocketEvent("/stations", "changes", {
      pins: [],
      removedPinIds: [],
      stations: [STATION],
      points: [],
    });

    expect(await screen.findByText("2/8 free")).toBeOnTheScreen();
  });

  test("is planned again for another objective", async () => {
    await openPlan();

    await press("Cheapest · €17.30", "radio");

    expect(await getSecondRequest()).toEqual({
      ...REQUEST,
      objective: "cheapest",
    });
  });

  test("stays readable offline after a restart, marked as outdated", async () => {
    const { unmount } = await openPlan();
    await screen.findByText("1 · Königsforst West");
    unmount();
    setOnline(false);

    await renderApp({ route: "Trip" });
    await press(/Last plan/);

    expect(await screen.findByText("1 · Königsforst West")).toBeOnTheScreen();
    expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
  });

  test("offers an update when it is an hour old", async () => {
    mockApi("POST", "/routes", {
      ...createPlan(),
      departureAt: new Date(Date.now() - 3_700_000).toISOString(),
    });
    await openPlan();

    await press("Update");

    expect(await getSecondRequest()).toEqual(REQUEST);
  });

  test("is saved with its stops", async () => {
    mockApi("GET", "/saved-routes", []);
    mockApi("POST", "/saved-routes", () =>
      mockApi("GET", "/saved-routes", [SAVED_ROUTE]),
    );
    await openPlan({ isSignedIn: true });

    await press("Save route");

    expect(
      await screen.findByRole("button", { name: "Route saved" }),
    ).toBeOnTheScreen();
    expect(getRequests("POST", "/saved-routes")[0].body).toEqual(
      SAVED_ROUTE.request,
    );
  });

  test("sends a guest who saves it to Sign-in", async () => {
    await openPlan();

    await press("Save route");

    expect(getCurrentRoute().name).toBe("SignIn");
  });
});

describe("a stop", () => {
  test("names its backup", async () => {
    await openPlan();

    await press(/1 · Königsforst West/);

    expect(screen.getByText("Rösrath")).toBeOnTheScreen();
    expect(screen.getByText("6 km away, with 12% left")).toBeOnTheScreen();
  });

  test("says when it has no backup", async () => {
    mockApi("POST", "/routes", createPlan({ backup: null }));
    await openPlan();

    await press("Stop 1, Königsforst West");

    expect(screen.getByText("No backup station in reach")).toBeOnTheScreen();
  });

  test("is replaced by the chosen alternative", async () => {
    await openPlan();
    await press(/1 · Königsforst West/);

    await press("150 kW · +\u20604 min · −\u2060€2.50");

    expect((await getSecondRequest()).chosenStops).toEqual([
      { stationId: OTHER_STATION.id, sectionIndex: 0 },
    ]);
  });
});

describe("without a plan", () => {
  test("shows a skeleton while planning", async () => {
    mockApiPending("POST", "/routes");

    await openPlan();

    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  test("says where the gap is", async () => {
    mockApi("POST", "/routes", { code: "no_feasible_plan", gap: GAP }, 422);

    await openPlan();

    expect(
      await screen.findByText(/255 km from the start to Königsforst West/),
    ).toBeOnTheScreen();
  });

  test("plans again with the charge that bridges the gap", async () => {
    mockApi("POST", "/routes", { code: "no_feasible_plan", gap: GAP }, 422);
    await openPlan();

    await press("Plan with 87%");

    expect((await getSecondRequest()).startSocPct).toBe(87);
  });

  test("explains a start below the minimum", async () => {
    mockApi(
      "POST",
      "/routes",
      { code: "no_feasible_plan", gap: { ...GAP, rangeKm: 0 } },
      422,
    );

    await openPlan({ request: { ...REQUEST, startSocPct: 5 } });

    expect(
      await screen.findByText(/5% leaves nothing above “Arrive with at least”/),
    ).toBeOnTheScreen();
  });

  test("names the place that is far from every road", async () => {
    mockApiError("POST", "/routes", 422, "no_road_nearby", {
      destination: "too far",
    });

    await openPlan();

    expect(
      await screen.findByText(/no road within 15 km of Frankfurt/),
    ).toBeOnTheScreen();
  });

  test("offers new stops when the saved ones no longer work", async () => {
    mockApiError("POST", "/routes", 422, "chosen_stops_unusable");
    await openPlan({ request: SAVED_ROUTE.request });

    await press("Plan new stops");

    expect(await getSecondRequest()).toEqual(REQUEST);
  });

  test("offers a retry after a timeout", async () => {
    mockApiTimeout("POST", "/routes");
    await openPlan();
    await screen.findByText(/taking too long/);
    mockApi("POST", "/routes", createPlan());

    await press("Try again");

    expect(
      await screen.findByText("4 h 16 min to Frankfurt"),
    ).toBeOnTheScreen();
  });
});
