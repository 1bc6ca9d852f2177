import { act, screen, waitFor } from "@testing-library/react-native";

import { overridePermission } from "../map/actions";
import { mockMapStations, mockStation, STATION_ID } from "../map/fixtures";
import { createFakeMapServices, createFakePermission } from "../map/services";
import { getRequests, mockApi } from "../support/api";
import { getCurrentRoute, renderApp } from "../support/renderApp";

function mockAlertsEnabled(enabled: boolean) {
  mockApi("GET", "/alerts/settings", {
    enabled,
    radiusKm: 5,
    connectorTypes: [],
  });
}

function getBodies(method: string, path: string) {
  return getRequests(method, path).map((request) => request.body);
}

async function moveDevice(services, position) {
  await act(async () =>
    services.location.watchPosition.mock.calls.forEach(([onPosition]) =>
      onPosition(position),
    ),
  );
}

beforeEach(() => {
  mockMapStations([]);
  mockStation();
  mockAlertsEnabled(true);
  mockApi("PUT", "/alerts/position", "", 204);
  mockApi("PUT", "/push-token", "", 204);
  mockApi("DELETE", "/push-token", "", 204);
});

describe("push token", () => {
  test("is uploaded at launch", async () => {
    await renderApp({
      isSignedIn: true,
      services: overridePermission("notifications", "granted"),
    });

    await waitFor(() =>
      expect(getBodies("PUT", "/push-token")).toEqual([
        { platform: "ios", token: "a1b2" },
      ]),
    );
  });

  test("is uploaded again when it changes", async () => {
    const { services } = await renderApp({
      isSignedIn: true,
      services: overridePermission("notifications", "granted"),
    });
    await waitFor(() =>
      expect(services.notifications.addPushTokenListener).toHaveBeenCalled(),
    );

    await services.notifications.addPushTokenListener.mock.lastCall[0]({
      platform: "ios",
      token: "c3d4",
    });

    expect(getBodies("PUT", "/push-token")).toContainEqual({
      platform: "ios",
      token: "c3d4",
    });
  });

  test("is removed when the permission is withdrawn", async () => {
    await renderApp({
      isSignedIn: true,
      services: overridePermission("notifications", "denied"),
    });

    await waitFor(() =>
      expect(getRequests("DELETE", "/push-token")).toHaveLength(1),
    );
  });

  test("is not read for a guest", async () => {
    const { services } = await renderApp({
      services: overridePermission("notifications", "granted"),
    });
    await screen.findByText("No stations here");

    expect(services.notifications.getPushToken).not.toHaveBeenCalled();
  });
});

describe("position", () => {
  test("is uploaded after a real movement only, rounded to about 100 m", async () => {
    const { services } = await renderApp({ isSignedIn: true });
    await waitFor(() =>
      expect(getRequests("PUT", "/alerts/position")).toHaveLength(1),
    );

    await moveDevice(services, { lat: 50.3904, lon: 8.09 });
    await moveDevice(services, { lat: 50.412345, lon: 8.09 });

    await waitFor(() =>
      expect(getBodies("PUT", "/alerts/position")).toEqual([
        { lat: 50.39, lon: 8.09 },
        { lat: 50.412, lon: 8.09 },
      ]),
    );
  });

  test("stays on the device while alerts are off", async () => {
    mockAlertsEnabled(false);
    const { services } = await renderApp({ isSignedIn: true });

    await waitFor(() =>
      expect(
        services.location.setBackgroundUpdatesEnabled,
      ).toHaveBeenCalledWith(false),
    );
    expect(getRequests("PUT", "/alerts/position")).toEqual([]);
  });

  test.each([
    ["granted", true, true],
    ["denied", true, false],
    ["granted", false, false],
  ])(
    "with background permission %s and isSignedIn %s, background updates are %s",
    async (state, isSignedIn, isEnabled) => {
      const location = {
        ...createFakeMapServices().location,
        backgroundPermission: createFakePermission(state),
      };

      await renderApp({ isSignedIn, services: { location } });

      await waitFor(() =>
        expect(location.setBackgroundUpdatesEnabled.mock.calls).toEqual([
          [isEnabled],
        ]),
      );
    },
  );
});

describe("notification tap", () => {
  function launchWithTap(data: unknown) {
    const addTapListener = (onTap) => {
      onTap(data);
      return jest.fn();
    };
    return renderApp({
      isSignedIn: true,
      services: {
        notifications: {
          ...createFakeMapServices().notifications,
          addTapListener,
        },
      },
    });
  }

  test("opens the station, also when it launches the app", async () => {
    await launchWithTap({ stationId: STATION_ID });

    expect(
      await screen.findByRole("heading", { name: "Limburg Süd" }),
    ).toBeOnTheScreen();
  });

  test("opens the session", async () => {
    await launchWithTap({ sessionId: STATION_ID });

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: "ActiveCharging",
        params: { sessionId: STATION_ID },
      }),
    );
  });

  test("ignores data that names neither", async () => {
    await launchWithTap({ stationId: 7 });

    expect(getCurrentRoute().name).toBe("Map");
  });
});
