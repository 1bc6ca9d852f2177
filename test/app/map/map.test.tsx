import { screen, waitFor } from "@testing-library/react-native";

import { containsPoint, EUROPE_BOUNDS } from "@/lib/geography";

import { press } from "../support/actions";
import { getRequests, mockApiPending } from "../support/api";
import { renderApp } from "../support/renderApp";
import {
  acknowledgeWatches,
  emitSocketEvent,
  getSentSocketEvents,
  setSocketConnected,
} from "../support/socket";
import { LIMBURG_BOUNDS, moveMap, overridePermission } from "./actions";
import {
  createPin,
  createSummary,
  emitStationChanges,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "./fixtures";
import { DEVICE_POSITION } from "./services";

const PIN_NAME = "Limburg Süd, Available, up to 300 kW";

function getShownBounds(services) {
  return services.MapView.handle.showBounds.mock.lastCall?.[0];
}

beforeEach(() => mockMapStations());

describe("location", () => {
  test("moves to the device at its first fix", async () => {
    const { services } = await renderApp();

    await waitFor(() =>
      expect(containsPoint(getShownBounds(services), DEVICE_POSITION)).toBe(
        true,
      ),
    );
  });

  test("asks for the permission at the first launch", async () => {
    const { services } = await renderApp({
      services: overridePermission("location", "undetermined"),
    });

    await screen.findByRole("button", { name: "Your location" });
    expect(services.location.permission.request).toHaveBeenCalledTimes(1);
  });

  test("opens on Europe without the permission", async () => {
    await renderApp({ services: overridePermission("location", "denied") });

    expect(await screen.findByTestId("map")).toHaveProp(
      "initialBounds",
      EUROPE_BOUNDS,
    );
  });

  test("offers the settings without the permission", async () => {
    const { services } = await renderApp({
      services: overridePermission("location", "denied"),
    });

    await press("Settings");

    expect(screen.getByText("Location is off.")).toBeOnTheScreen();
    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test("recentres on the device", async () => {
    const { services } = await renderApp();
    await screen.findByRole("button", { name: "Show my location" });
    services.MapView.handle.showBounds.mockClear();

    await press("Show my location");

    expect(containsPoint(getShownBounds(services), DEVICE_POSITION)).toBe(true);
  });
});

describe("markers", () => {
  test("requests the viewport with a margin", async () => {
    await renderApp();

    await moveMap();

    await waitFor(() =>
      expect(getRequests("GET", "/stations").at(-1).query.bbox).toBe(
        "8.04500,50.36000,8.13500,50.42000",
      ),
    );
  });

  test("opens the station when its pin is pressed", async () => {
    mockStation();
    await renderApp();

    await press(PIN_NAME);

    expect(
      await screen.findByRole("heading", { name: "Limburg Süd" }),
    ).toBeOnTheScreen();
  });

  test("names no power on a pin whose power is unknown", async () => {
    mockMapStations([createSummary({ maxPowerKw: null, status: "unknown" })]);
    await renderApp();

    expect(
      await screen.findByRole("button", { name: "Limburg Süd, No status" }),
    ).toBeOnTheScreen();
  });

  test("zooms to a cluster's stations when it is pressed", async () => {
    mockMapStations(
      [],
      [
        {
          id: "1:2",
          lat: 48.1,
          lon: 11.5,
          stationCount: 24,
          bounds: { west: 11, south: 48, east: 12, north: 49 },
        },
      ],
    );
    const { services } = await renderApp();

    await press("24 stations, zoom in");

    expect(getShownBounds(services)).toEqual({
      west: 10.8,
      south: 47.8,
      east: 12.2,
      north: 49.2,
    });
  });

  test("opens the station of a link", async () => {
    mockStation();

    await renderApp({ link: `ohmward://stations/${STATION_ID}` });

    expect(
      await screen.findByRole("heading", { name: "Limburg Süd" }),
    ).toBeOnTheScreen();
  });
});

describe("nearby list", () => {
  test("shows the distance, power, price and free points", async () => {
    await renderApp();

    await moveMap();

    expect(
      await screen.findByText("1.1 km · 300 kW · €0.59/kWh"),
    ).toBeOnTheScreen();
    expect(screen.getByText("5/8 free")).toBeOnTheScreen();
  });

  test("lists the area when the device is outside the viewport", async () => {
    await renderApp();

    await moveMap({ west: 11, south: 48, east: 12, north: 49 });

    expect(await screen.findByText("Near the map centre")).toBeOnTheScreen();
    expect(getRequests("GET", "/stations/nearby").at(-1).query).toMatchObject({
      lat: "48.5",
      lon: "11.5",
    });
  });

  test("shows a skeleton while loading", async () => {
    mockApiPending("GET", "/stations/nearby");
    await renderApp();

    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  test("says when the area has no stations", async () => {
    mockMapStations([]);
    await renderApp();

    expect(await screen.findByText("No stations here")).toBeOnTheScreen();
  });
});

describe("live status", () => {
  async function renderLiveMap() {
    const { queryClient } = await renderApp();
    await moveMap(LIMBURG_BOUNDS);
    await screen.findByText("1.1 km · 300 kW · €0.59/kWh");
    await acknowledgeWatches();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  test("watches only the requested area", async () => {
    await renderLiveMap();

    expect(getSentSocketEvents("/stations", "watch").at(-1).bbox).toBe(
      getRequests("GET", "/stations").at(-1).query.bbox,
    );
  });

  test("numbers its watches in ascending order", async () => {
    await renderLiveMap();

    const [previous, latest] = getSentSocketEvents("/stations", "watch").slice(
      -2,
    );

    expect(latest.sequence).toBeGreaterThan(previous.sequence);
  });

  test("updates a pin and its row", async () => {
    await renderLiveMap();

    emitStationChanges({
      pins: [createPin({ status: "occupied", availableCount: 0 })],
    });

    expect(
      await screen.findByRole("button", {
        name: "Limburg Süd, Occupied, up to 300 kW",
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText("0/8 free")).toBeOnTheScreen();
  });

  test("loads the stations again after a reconnection", async () => {
    await renderLiveMap();
    mockMapStations([createSummary({ availableCount: 2 })]);

    setSocketConnected("/stations", false);
    setSocketConnected("/stations", true);
    await acknowledgeWatches();

    expect(await screen.findByText("2/8 free")).toBeOnTheScreen();
  });

  test("loads the stations again when the server asks", async () => {
    await renderLiveMap();
    mockMapStations([createSummary({ availableCount: 2 })]);

    emitSocketEvent("/stations", "refetch", undefined);

    expect(await screen.findByText("2/8 free")).toBeOnTheScreen();
  });
});

test("lists a closed station as closed, whatever its status", async () => {
  mockMapStations([createSummary({ isOpen: false })]);
  await renderApp();

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
  expect(screen.queryByText("5/8 free")).not.toBeOnTheScreen();
});
