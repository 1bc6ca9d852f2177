import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { EMPTY_FILTER_SELECTION } from "@/lib/stationFilters";

import { overridePermission, setSwitch } from "../map/actions";
import {
  createPoint,
  getTimeFromNow,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "../map/fixtures";
import { renderStation } from "../station/renderStation";
import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiDeferred,
  mockApiError,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { getCurrentRoute, renderApp } from "../support/renderApp";

const SETTINGS = { enabled: false, radiusKm: 5, connectorTypes: [] };
const ALERTS_SWITCH = "Free stations nearby";

function renderAlerts(services = {}) {
  return renderApp({ route: "Alerts", isSignedIn: true, services });
}

async function expectSaved(changes: object) {
  await waitFor(() =>
    expect(getRequests("PUT", "/alerts/settings").at(-1)?.body).toEqual({
      ...SETTINGS,
      ...changes,
    }),
  );
}

beforeEach(() => {
  mockMapStations([]);
  mockApi("GET", "/alerts/settings", SETTINGS);
  mockApi("PUT", "/alerts/settings", ({ body }) => body);
  mockApi("PUT", "/alerts/position", "", 204);
  mockApi("PUT", "/push-token", "", 204);
  mockApi("DELETE", "/push-token", "", 204);
});

describe("Alerts", () => {
  test("asks a guest to sign in", async () => {
    await renderApp({ route: "Alerts" });

    expect(
      await screen.findByRole("button", { name: "Sign in" }),
    ).toBeOnTheScreen();
  });

  test("turns on once notifications are allowed", async () => {
    await renderAlerts();

    await setSwitch(ALERTS_SWITCH, true);

    await expectSaved({ enabled: true });
  });

  test("keeps a change that is made while it is turning on", async () => {
    const sendResponse = mockApiDeferred("PUT", "/push-token", "");
    await renderAlerts();
    // `setSwitch` would wait for the registration.
    fireEvent(
      await screen.findByRole("switch", { name: ALERTS_SWITCH }),
      "valueChange",
      true,
    );
    await userEvent.press(screen.getByLabelText("CCS"));
    await expectSaved({ connectorTypes: ["CCS"] });

    sendResponse();

    await expectSaved({ enabled: true, connectorTypes: ["CCS"] });
  });

  test("stays off when notifications are refused", async () => {
    await renderAlerts(
      overridePermission("notifications", "undetermined", "denied"),
    );

    await setSwitch(ALERTS_SWITCH, true);

    expect(await screen.findByText("Notifications are off.")).toBeOnTheScreen();
    expect(getRequests("PUT", "/alerts/settings")).toEqual([]);
  });

  test("stays off when the server cannot send notifications", async () => {
    mockApiError("PUT", "/push-token", 503, "push_unavailable");
    await renderAlerts();

    await setSwitch(ALERTS_SWITCH, true);

    expect(
      await screen.findByText(/Notifications aren't available/),
    ).toBeOnTheScreen();
    expect(getRequests("PUT", "/alerts/settings")).toEqual([]);
  });

  test("saves the radius", async () => {
    await renderAlerts();

    fireEvent(
      await screen.findByLabelText("Alert distance"),
      "slidingComplete",
      12,
    );

    await expectSaved({ radiusKm: 12 });
  });

  test("saves the connectors", async () => {
    await renderAlerts();

    await userEvent.press(await screen.findByRole("checkbox", { name: "CCS" }));

    await expectSaved({ connectorTypes: ["CCS"] });
  });

  test("reverts and says why when saving fails", async () => {
    mockApiTimeout("PUT", "/alerts/settings");
    await renderAlerts();

    await userEvent.press(await screen.findByRole("checkbox", { name: "CCS" }));

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByRole("checkbox", { name: "CCS" })).not.toBeChecked(),
    );
  });

  test("offers the settings without location", async () => {
    const { services } = await renderAlerts(
      overridePermission("location", "denied"),
    );

    await press("Open settings");

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test("cannot be changed offline", async () => {
    await renderAlerts();
    await screen.findByText("Within 5 km");

    setOnline(false);

    expect(screen.getByRole("checkbox", { name: "CCS" })).toBeDisabled();
  });
});

describe("Tell me when it's free", () => {
  const WATCH_SWITCH = "Tell me when it's free";
  const WATCH_PATH = `/alerts/watches/${STATION_ID}`;
  const WATCH = { stationId: STATION_ID, expiresAt: getTimeFromNow(120) };

  beforeEach(() => {
    mockStation({ chargePoints: [createPoint({ status: "occupied" })] });
    mockApi("GET", "/alerts/watches", []);
  });

  test("is absent while a point is free", async () => {
    mockStation();
    await renderStation();
    await screen.findByText("5 of 8 free");

    expect(screen.queryByText(WATCH_SWITCH)).not.toBeOnTheScreen();
  });

  test("is offered when only a connector outside the filter is free", async () => {
    const freePoint = createPoint({
      label: "E02",
      connector: { type: "Type2" },
    });
    mockStation({
      chargePoints: [createPoint({ status: "occupied" }), freePoint],
    });
    await AsyncStorage.setItem(
      "stationFilters",
      JSON.stringify({ ...EMPTY_FILTER_SELECTION, connectorTypes: ["CCS"] }),
    );

    await renderStation();

    expect(await screen.findByText(WATCH_SWITCH)).toBeOnTheScreen();
  });

  test("watches the station and says until when", async () => {
    mockApi("PUT", WATCH_PATH, () =>
      mockApi("GET", "/alerts/watches", [WATCH]),
    );
    await renderStation({ isSignedIn: true });

    await setSwitch(WATCH_SWITCH, true);

    expect(await screen.findByText(/^Watching until/)).toBeOnTheScreen();
  });

  test("stops watching", async () => {
    mockApi("GET", "/alerts/watches", [WATCH]);
    mockApi(
      "DELETE",
      WATCH_PATH,
      () => mockApi("GET", "/alerts/watches", []),
      204,
    );
    await renderStation({ isSignedIn: true });
    await screen.findByText(/^Watching until/);

    await setSwitch(WATCH_SWITCH, false);

    expect(
      await screen.findByText("We'll watch it for 2 hours"),
    ).toBeOnTheScreen();
  });

  test("asks a guest to sign in", async () => {
    await renderStation();

    await setSwitch(WATCH_SWITCH, true);

    expect(getCurrentRoute().name).toBe("SignIn");
  });
});
