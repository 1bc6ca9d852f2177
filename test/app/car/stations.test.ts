import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { Platform } from "react-native";

import { PREFERENCES_KEY } from "@/lib/storage";

import {
  createPin,
  createPoint,
  createStation,
  createSummary,
  emitStationChanges,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "../map/fixtures";
import { createFakePermission } from "../map/services";
import { getRequests, mockApiDeferred, mockApiTimeout } from "../support/api";
import { setOnline } from "../support/network";
import { createFakeServices } from "../support/services";
import { acknowledgeWatches, getSentSocketEvents } from "../support/socket";
import { connectCar, flushPromises, STATION, STATION_ROW } from "./connectCar";

describe("nearby stations", () => {
  test("each row has the status, power and distance", async () => {
    const car = await connectCar();

    expect(car.getRows()).toEqual([STATION_ROW]);
  });

  test("a failed first token read shows the list and keeps the sign-in", async () => {
    const services = createFakeServices({ token: "token" });
    services.secureStorage.getItem.mockRejectedValueOnce(new Error("locked"));

    const car = await connectCar(services);

    expect(car.getRows()).toEqual([STATION_ROW]);
    expect(car.runtime.authStore.getState().status).toBe("signedIn");
  });

  test("a status event updates the row", async () => {
    const car = await connectCar();

    emitStationChanges({ stations: [createPin({ status: "out_of_service" })] });

    expect(car.getRows()[0]).toContain("Out of service");
  });

  test("a closed station has the closed icon, although its points are free", async () => {
    mockMapStations([createSummary({ isOpen: false })]);

    const car = await connectCar();

    expect(car.getTemplate().rows[0].icon).toBe("closed");
  });

  test("the listed stations are watched", async () => {
    await connectCar();

    expect(getSentSocketEvents("/stations", "watch").at(-1)).toMatchObject({
      stationIds: [STATION_ID],
    });
  });

  test("a change before the watch began is shown", async () => {
    const car = await connectCar();
    mockMapStations([createSummary({ status: "out_of_service" })]);

    await acknowledgeWatches();
    await flushPromises();

    expect(car.getRows()[0]).toContain("Out of service");
  });

  test("an event that overtakes the list is applied to it", async () => {
    const car = await connectCar();
    const sendResponse = mockApiDeferred("GET", "/stations/nearby", {
      stations: [createSummary()],
    });
    await acknowledgeWatches();
    await flushPromises();

    emitStationChanges({ stations: [createPin({ status: "out_of_service" })] });
    sendResponse();
    await flushPromises();

    expect(car.getRows()[0]).toContain("Out of service");
  });

  test.each([
    { distanceM: 500, lat: 50.3945, expectedCount: 0 },
    { distanceM: 2000, lat: 50.408, expectedCount: 1 },
  ])(
    "a move of $distanceM m sends $expectedCount requests",
    async ({ lat, expectedCount }) => {
      const { services } = await connectCar();
      const [onPosition] = services.location.watchPosition.mock.calls[0];
      const initialCount = getRequests("GET", "/stations/nearby").length;

      onPosition({ lat, lon: 8.09 });
      await flushPromises();

      expect(getRequests("GET", "/stations/nearby")).toHaveLength(
        initialCount + expectedCount,
      );
    },
  );

  test("the stored language applies", async () => {
    await AsyncStorage.setItem(PREFERENCES_KEY, '{"language":"de"}');

    const car = await connectCar();

    expect(car.getTemplate().title).toBe("Stationen in der Nähe");
  });

  test("Try again loads the list once location is allowed", async () => {
    const services = createFakeServices({});
    services.location.permission = createFakePermission("denied");
    const car = await connectCar(services);
    services.location.permission = createFakePermission("granted");

    await car.press("Try again");

    expect(car.getRows()).toEqual([STATION_ROW]);
  });

  test("Try again repeats a failed request", async () => {
    mockApiTimeout("GET", "/stations/nearby");
    const car = await connectCar();
    mockMapStations();

    await car.press("Try again");

    expect(car.getRows()).toEqual([STATION_ROW]);
  });

  test("offline, the stations stay and are marked as outdated", async () => {
    const car = await connectCar();

    setOnline(false);

    expect(car.getRows()).toEqual([
      "You're offline: Status may be outdated.",
      STATION_ROW,
    ]);
  });

  test("offline from the start, the list says that it loads later", async () => {
    setOnline(false);

    const car = await connectCar();

    expect(car.getRows()).toEqual([
      "You're offline: This loads as soon as you're connected again.",
    ]);
  });

  test("the position is watched anew when the phone is locked", async () => {
    const { watchPosition } = (await connectCar()).services.location;
    const stopFirstWatch = await watchPosition.mock.results[0].value;

    focusManager.setFocused(false);
    await flushPromises();

    expect(stopFirstWatch).toHaveBeenCalled();
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  test("a disconnection stops the position updates", async () => {
    const car = await connectCar();
    const stopWatching =
      await car.services.location.watchPosition.mock.results[0].value;

    car.disconnect();
    await flushPromises();

    expect(stopWatching).toHaveBeenCalled();
  });
});

describe("station", () => {
  test("Navigate opens the phone's chosen navigator in CarPlay, and the car's own in Android Auto", async () => {
    await AsyncStorage.setItem("externalNavigator", '"waze"');
    const car = await connectCar();

    await car.press(STATION, "Navigate");

    expect(car.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: "waze://?ll=50.400000,8.090000&navigate=yes",
        android: "geo:50.400000,8.090000",
      }),
    );
  });

  test("an event that overtakes the details is applied to them", async () => {
    const sendResponse = mockApiDeferred(
      "GET",
      `/stations/${STATION_ID}`,
      createStation(),
    );
    const car = await connectCar();
    await car.press(STATION);

    emitStationChanges({ stations: [createPin({ status: "out_of_service" })] });
    sendResponse();
    await flushPromises();

    expect(car.getRows()).toContain("Status: Out of service");
  });

  test("Navigate works offline", async () => {
    const car = await connectCar();
    setOnline(false);

    await car.press(STATION, "Navigate");

    expect(car.openUrl).toHaveBeenCalledTimes(1);
  });

  test("Navigate works when the station's details time out", async () => {
    mockApiTimeout("GET", `/stations/${STATION_ID}`);
    const car = await connectCar();

    await car.press(STATION, "Navigate");

    expect(car.openUrl).toHaveBeenCalledTimes(1);
  });

  test("a navigator that does not open is reported", async () => {
    const car = await connectCar();
    car.openUrl.mockRejectedValue(new Error("no app handles the URL"));

    await car.press(STATION, "Navigate");

    expect(car.getRows()[0]).toMatch(/^Navigation didn't open/);
  });

  test("the price per kWh is rounded to cents", async () => {
    mockStation({
      chargePoints: [
        createPoint({
          connector: { ownPricePerKwh: 0.5324, ownPricePerMin: 0 },
        }),
      ],
    });
    const car = await connectCar();

    await car.press(STATION);

    expect(car.getRows()).toContain("€0.53/kWh: Price, VAT included");
  });

  test("a station that the app cannot start has only Navigate", async () => {
    mockStation({
      chargePoints: [createPoint({ connector: { isStartable: false } })],
    });
    const car = await connectCar();

    await car.press(STATION);

    expect(car.getActionLabels()).toEqual(["Navigate"]);
  });

  test("the points that fit the default vehicle are offered, available first", async () => {
    mockStation({
      chargePoints: [
        createPoint({ label: "A", status: "occupied" }),
        createPoint({ label: "B", status: "out_of_service" }),
        createPoint({ label: "C", connector: { type: "CHAdeMO" } }),
        createPoint({ label: "D" }),
      ],
    });
    const car = await connectCar();

    await car.press(STATION, "Start charge");

    expect(car.getRows()).toEqual([
      "Point D: Available · CCS · 300 kW",
      "Point A: Occupied · CCS · 300 kW",
    ]);
  });
});
