import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createStationJourney } from "@/lib/guidance/journey";
import { navigationRef } from "@/navigation/navigationRef";

import { createSession, SESSION_ID, VEHICLE } from "../charging/fixtures";
import { mockMapStations, mockStation } from "../map/fixtures";
import { createFakeMapServices, createFakePermission } from "../map/services";
import { renderStation } from "../station/renderStation";
import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute, renderApp, waitForRoute } from "../support/renderApp";
import { createFakeServices } from "../support/services";
import {
  BACKUP_STATION,
  createFixes,
  createOtherPlan,
  JOURNEY,
  mockStopStatuses,
  PLAN,
  REQUEST,
  sendFixes,
  STATION,
  TO_STOP,
} from "./fixtures";

const STATIONS_AHEAD = [
  { station: BACKUP_STATION, roadDistanceKm: 12, detourKm: null },
  { station: STATION, roadDistanceKm: 8, detourKm: 18 },
];

/** Reports the positions that the car has after each of `seconds` on the way to the stop. */
async function drive({ driving }, ...seconds) {
  await waitFor(() => expect(driving.startTracking).toHaveBeenCalled());
  const fixes = createFixes(TO_STOP);
  await act(() =>
    sendFixes(
      driving,
      seconds.map((second) => fixes.at(second)),
    ),
  );
}

async function enterBatteryLevel(buttonName, socPct) {
  await press(buttonName);
  fireEvent(screen.getByLabelText("Battery now"), "slidingComplete", socPct);
  await press("Done");
}

async function renderJourney() {
  await AsyncStorage.setItem("journey", JSON.stringify(JOURNEY));
  return (await renderApp({ route: "Navigator" })).services;
}

beforeEach(() => {
  mockMapStations([]);
  mockStation();
  mockStopStatuses();
  mockApi("GET", "/stations/ahead", []);
  mockApi("POST", "/directions", TO_STOP);
});

test("Start guides along the stored plan while offline", async () => {
  await AsyncStorage.setItem(
    "lastTrip",
    JSON.stringify({ request: REQUEST, plan: PLAN }),
  );
  const { services } = await renderApp({ route: "Trip" });
  setOnline(false);
  await press(/Last plan/);

  await press("Start");
  await drive(services, 0, 60);

  expect(screen.getByText("800 m")).toBeOnTheScreen();
  expect(
    screen.getByText("Turn right onto Brüsseler Straße"),
  ).toBeOnTheScreen();
});

test("shows the time and distance to the destination, with the stop", async () => {
  await drive(await renderJourney(), 50);

  expect(screen.getByText("35 min · 6 km to Munich")).toBeOnTheScreen();
});

test("says that directions carry on while offline", async () => {
  await drive(await renderJourney(), 0);

  setOnline(false);

  expect(screen.getByText(/offline. Directions carry on/)).toBeOnTheScreen();
});

test("hides the planned charge time when the battery level differs from the plan", async () => {
  mockApiTimeout("POST", "/routes");
  await drive(await renderJourney(), 0);
  expect(screen.getByText(/^Charge .*min$/)).toBeOnTheScreen();

  await enterBatteryLevel("Battery about 20%. Correct it", 50);

  expect(screen.getByText(/^Charge .*80%$/)).toBeOnTheScreen();
});

test("shows the speed limit", async () => {
  await drive(await renderJourney(), 0);

  expect(screen.getByLabelText("Speed limit 70 km/h")).toBeOnTheScreen();
});

test("the camera returns to the car's heading after Recentre", async () => {
  const services = await renderJourney();
  const { moveCamera } = services.MapView.handle;
  fireEvent(screen.getAllByTestId("map").at(-1), "pan");
  await drive(services, 110);
  expect(moveCamera).not.toHaveBeenCalled();

  await press("Recentre");

  expect(moveCamera.mock.lastCall[0].heading).toBeCloseTo(90, 0);
});

describe("a corrected battery level that no plan fits", () => {
  async function renderLowBattery() {
    mockApiError("POST", "/routes", 422, "no_feasible_plan");
    const services = await renderJourney();
    await drive(services, 0);
    await enterBatteryLevel("Battery about 20%. Correct it", 6);
    await drive(services, 10);
  }

  test("gets a warning", async () => {
    await renderLowBattery();

    expect(screen.getByText(/may not last to Limburg Süd/)).toBeOnTheScreen();
  });

  test("Find a station keeps the trip when the driver cancels", async () => {
    await renderLowBattery();

    await press("Find a station");
    await press("Keep going");

    expect(screen.getByText(/km to Munich/)).toBeOnTheScreen();
  });

  test("Find a station starts free drive once the driver confirms", async () => {
    await renderLowBattery();

    await press("Find a station");
    await press("End and find a station");

    expect(await screen.findByText("Stations ahead")).toBeOnTheScreen();
  });
});

test("an arrival below the driver's minimum is shown", async () => {
  mockApi("POST", "/routes", PLAN);
  const services = await renderJourney();
  await drive(services, 0);

  await enterBatteryLevel("Battery about 20%. Correct it", 12);
  await drive(services, 10);

  expect(
    screen.getByText(/about 6%, below your minimum of 10%/),
  ).toBeOnTheScreen();
});

test("a change of the stops is shown", async () => {
  mockApi("POST", "/routes", createOtherPlan());
  const services = await renderJourney();
  await drive(services, 0);

  await enterBatteryLevel("Battery about 20%. Correct it", 12);
  await drive(services, 10);

  expect(screen.getByText(/The next is Bad Camberg/)).toBeOnTheScreen();
});

test("guidance to a station estimates the arrival level from the default vehicle", async () => {
  mockApi("GET", "/vehicles", [
    { ...VEHICLE, batteryKwh: 20, consumptionKwhPer100km: 20 },
  ]);
  await AsyncStorage.setItem(
    "journey",
    JSON.stringify(createStationJourney(STATION)),
  );
  const { services } = await renderApp({
    route: "Navigator",
    isSignedIn: true,
  });
  await drive(services, 0);

  await enterBatteryLevel("Enter your battery level", 50);

  expect(screen.getByText("Arrive with about 47%")).toBeOnTheScreen();
});

test("Active charging at a stop shows the level that the trip needs", async () => {
  mockApi("GET", `/sessions/${SESSION_ID}`, createSession());
  await AsyncStorage.setItem("journey", JSON.stringify(JOURNEY));
  const { services } = await renderApp({
    route: "Navigator",
    isSignedIn: true,
  });
  await drive(services, 0, -1);

  await act(async () =>
    navigationRef.navigate("ActiveCharging", { sessionId: SESSION_ID }),
  );

  expect(await screen.findByText("Your trip needs 80%")).toBeOnTheScreen();
});

test("the backup is offered with its distance and the arrival level", async () => {
  mockStopStatuses("occupied");

  await drive(await renderJourney(), 0);

  expect(
    screen.getByText(/Bad Camberg, 3 km away. You'd arrive with 14%/),
  ).toBeOnTheScreen();
});

test("Go to backup replaces the occupied stop", async () => {
  mockStopStatuses("occupied");
  await drive(await renderJourney(), 0);

  await press("Go to backup");

  expect(await screen.findByText("Bad Camberg · 3 km")).toBeOnTheScreen();
});

test("opens the station on arrival at the stop", async () => {
  await drive(await renderJourney(), 0, -1);

  await waitForRoute("Station");
  expect(getCurrentRoute().params).toEqual({ stationId: STATION.id });
});

test("End keeps the trip when the driver cancels", async () => {
  await drive(await renderJourney(), 0);

  await press("End");
  await press("Keep going");

  expect(screen.getByText(/km to Munich/)).toBeOnTheScreen();
});

test("a confirmed End stops the tracking", async () => {
  const { driving } = await renderJourney();
  await drive({ driving }, 0);

  await press("End");
  await press("End trip");

  const stopTracking = await driving.startTracking.mock.results[0].value;
  await waitFor(() => expect(stopTracking).toHaveBeenCalledTimes(1));
});

test("Navigate on a station says why there is no route", async () => {
  mockApiError("POST", "/directions", 422, "no_route");
  const { services } = await renderStation();

  await press("Navigate");
  await drive(services, 0);

  expect(
    await screen.findByText(/can't find a road or ferry/),
  ).toBeOnTheScreen();
});

test("free drive shows the detour of a station across the motorway", async () => {
  mockApi("GET", "/stations/ahead", STATIONS_AHEAD);
  const { services } = await renderApp({ route: "Navigator" });

  await drive(services, 0);

  expect(await screen.findByText(/18 km detour/)).toBeOnTheScreen();
  expect(getRequests("GET", "/stations/ahead")[0].query.heading).toBe("0");
});

test("free drive names the next free station on this side of the road", async () => {
  mockApi("GET", "/stations/ahead", [...STATIONS_AHEAD].reverse());
  const { services } = await renderApp({ route: "Navigator" });

  await drive(services, 0);

  expect(
    await screen.findByText("Next free station: Bad Camberg"),
  ).toBeOnTheScreen();
});

test("free drive lists a closed station as closed, whatever its status", async () => {
  const station = { ...STATION, status: "out_of_service", isOpen: false };
  mockApi("GET", "/stations/ahead", [{ ...STATIONS_AHEAD[0], station }]);
  const { services } = await renderApp({ route: "Navigator" });

  await drive(services, 0);

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

test("free drive says that the stations did not load", async () => {
  mockApiTimeout("GET", "/stations/ahead");
  const { services } = await renderApp({ route: "Navigator" });

  await drive(services, 0);

  expect(await screen.findByText(/The stations didn't load/)).toBeOnTheScreen();
});

test("one tap in free drive navigates to the station", async () => {
  mockApi("GET", "/stations/ahead", STATIONS_AHEAD);
  const { services } = await renderApp({ route: "Navigator" });
  await drive(services, 0);

  fireEvent.press(await screen.findByText("Bad Camberg"));
  await drive(services, 1, 2);

  expect(await screen.findByText(/3 km to Bad Camberg/)).toBeOnTheScreen();
});

test("with location denied, offers the settings and does not track", async () => {
  const location = {
    ...createFakeMapServices().location,
    permission: createFakePermission("denied"),
  };
  const { services } = await renderApp({
    route: "Navigator",
    services: { location },
  });

  await press("Open settings");

  expect(services.links.openSettings).toHaveBeenCalled();
  expect(services.driving.startTracking).not.toHaveBeenCalled();
});

test("tracks again after location was turned off", async () => {
  const { driving } = createFakeServices({});
  driving.startTracking.mockRejectedValueOnce(new Error("location is off"));
  await renderApp({ route: "Navigator", services: { driving } });

  await press("Try again");

  await waitFor(() => expect(driving.startTracking).toHaveBeenCalledTimes(2));
});
