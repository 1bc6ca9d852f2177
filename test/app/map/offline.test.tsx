import { screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/actions";
import { mockApiTimeout } from "../support/api";
import { setOnline } from "../support/network";
import { renderApp, waitForCacheWrite } from "../support/renderApp";
import { moveMap, setSwitch } from "./actions";
import {
  createSummary,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "./fixtures";

const PIN_NAME = "Limburg Süd, Available, up to 300 kW";

async function loadStationAndQuit() {
  const { unmount } = await renderApp();
  await press(PIN_NAME);
  await waitForCacheWrite("Brüsseler Str. 2");
  unmount();
}

function mockSlowServer() {
  mockApiTimeout("GET", "/stations");
  mockApiTimeout("GET", "/stations/nearby");
  mockApiTimeout("GET", `/stations/${STATION_ID}`);
}

beforeEach(() => {
  mockMapStations();
  mockStation();
});

test("marks the map as outdated when the device goes offline", async () => {
  await renderApp();
  await screen.findByRole("button", { name: PIN_NAME });

  setOnline(false);

  expect(screen.getByRole("alert")).toHaveTextContent(
    "You're offline. Status may be outdated.",
  );
});

test("shows the age of a row in place of its free points", async () => {
  await renderApp();
  await moveMap();
  await screen.findByText("5/8 free");

  setOnline(false);

  expect(screen.getByText("just now")).toBeOnTheScreen();
  expect(screen.queryByText("5/8 free")).not.toBeOnTheScreen();
});

describe.each([
  ["offline", () => setOnline(false)],
  ["with a server that times out", mockSlowServer],
])("after a restart %s", (_, disconnect) => {
  beforeEach(async () => {
    await loadStationAndQuit();
    disconnect();
    await renderApp();
    await moveMap();
  });

  test("shows the saved pins as outdated", async () => {
    expect(await screen.findByText(/Status may be outdated/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: PIN_NAME })).toBeOnTheScreen();
  });

  test("shows the saved station with Charge disabled", async () => {
    await press(PIN_NAME);

    await waitFor(() =>
      expect(screen.getByRole("button", { name: /^Charge at/ })).toBeDisabled(),
    );
  });
});

test("returns to live status when a retry succeeds", async () => {
  mockSlowServer();
  await renderApp();
  await screen.findByText("Can't reach Ohmward.");
  mockMapStations();

  await press("Retry");

  expect(await screen.findByText("5/8 free")).toBeOnTheScreen();
  expect(screen.queryByText("Can't reach Ohmward.")).not.toBeOnTheScreen();
});

test("applies a filter to the saved stations", async () => {
  mockMapStations([
    createSummary(),
    createSummary({ id: "town", name: "Altstadt", onHighway: false }),
  ]);
  await renderApp();
  await moveMap();
  await screen.findByText("Altstadt");
  setOnline(false);

  await press("Filters");
  await setSwitch("Highway only", true);

  await waitFor(() => expect(screen.queryByTestId("marker-town")).toBeNull());
  expect(screen.getByTestId(`marker-${STATION_ID}`)).toBeOnTheScreen();
});
