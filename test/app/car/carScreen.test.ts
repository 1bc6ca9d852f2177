import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { Platform } from "react-native";

import { PREFERENCES_KEY } from "@/lib/storage";

import {
  createCompletedSession,
  createFailedSession,
  createPendingSession,
  createSession,
  QUOTE,
  SESSION_ID,
} from "../charging/fixtures";
import {
  createPin,
  createPoint,
  emitStationChanges,
  mockMapStations,
  mockStation,
  STATION_ID,
} from "../map/fixtures";
import { createFakePermission } from "../map/services";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { createFakeServices } from "../support/services";
import {
  emitSocketEvent,
  getSentSocketEvents,
  setSocketConnected,
} from "../support/socket";
import { connectCar, flushPromises, QUOTE_PATH } from "./connectCar";

const STATION = "Limburg Süd";
const STATION_ROW = "Limburg Süd: 5 of 8 free · 300 kW · 1.1 km";
const START_STEPS = [STATION, "Start charge", "Confirm and start"];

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

  test("the listed stations are watched", async () => {
    await connectCar();

    expect(getSentSocketEvents("/stations", "watch").at(-1)).toEqual({
      stationIds: [STATION_ID],
    });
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

describe("start", () => {
  test("the exact price is shown before any start request", async () => {
    const car = await connectCar();

    await car.press(STATION, "Start charge");

    expect(car.getRows()).toContain(
      "€0.472/kWh: Price, VAT included · Highway Plus",
    );
    expect(getRequests("POST", "/sessions")).toEqual([]);
  });

  test("the request has the shown price and the default card and vehicle", async () => {
    mockApi("POST", "/sessions", createPendingSession());
    const car = await connectCar();

    await car.press(...START_STEPS);

    expect(getRequests("POST", "/sessions")[0].body).toEqual({
      connectorId: "connector-E01",
      paymentMethodId: "card-visa",
      vehicleId: "vehicle",
      confirmedPrice: { pricePerKwh: 0.59, pricePerMin: 0, discountPct: 20 },
    });
  });

  test("a second press sends no second request", async () => {
    mockApiPending("POST", "/sessions");
    const car = await connectCar();

    await car.press(...START_STEPS, "Confirm and start");

    expect(getRequests("POST", "/sessions")).toHaveLength(1);
  });

  test("a retry after a timeout repeats the idempotency key", async () => {
    mockApiTimeout("POST", "/sessions");
    const car = await connectCar();

    await car.press(
      ...START_STEPS,
      "Close",
      "Start charge",
      "Confirm and start",
    );

    const [first, second] = getRequests("POST", "/sessions");
    expect(second.headers["Idempotency-Key"]).toBe(
      first.headers["Idempotency-Key"],
    );
  });

  test("a changed price is shown for a new confirmation", async () => {
    const car = await connectCar();
    await car.press(STATION, "Start charge");
    mockApiError("POST", "/sessions", 409, "price_changed");
    mockApi("GET", QUOTE_PATH, {
      ...QUOTE,
      price: { ...QUOTE.price, discountedPricePerKwh: 0.6 },
    });

    await car.press("Confirm and start");

    expect(car.getRows().join()).toMatch(/has just changed.*€0\.60\/kWh/);
  });

  test("a guest is asked to sign in", async () => {
    const car = await connectCar(createFakeServices({}));

    await car.press(STATION, "Start charge");

    expect(car.getRows()[0]).toMatch(/^Sign in to charge/);
  });

  test("a driver whose token has expired is asked to sign in", async () => {
    mockApiError("GET", "/payment-methods", 401, "unauthorized");
    const car = await connectCar();

    await car.press(STATION, "Start charge");

    expect(car.getRows()[0]).toMatch(/^Sign in to charge/);
  });

  test("a driver without a card is asked to add one", async () => {
    mockApi("GET", "/payment-methods", []);
    const car = await connectCar();

    await car.press(STATION, "Start charge");

    expect(car.getRows()[0]).toMatch(/^No card yet/);
  });

  test("a refused payment is reported under the station's name", async () => {
    mockApiError("POST", "/sessions", 402, "payment_refused");
    const car = await connectCar();

    await car.press(...START_STEPS);

    expect(car.getTemplate().title).toBe(STATION);
    expect(car.getRows()[0]).toMatch(/^Your card was declined/);
  });

  test("offline, no start is sent", async () => {
    const car = await connectCar();
    await car.press(STATION, "Start charge");
    setOnline(false);

    await car.press("Confirm and start");

    expect(car.getRows()[0]).toMatch(/^You're offline/);
    expect(getRequests("POST", "/sessions")).toEqual([]);
  });
});

describe("session", () => {
  async function openRunningSession() {
    mockApi("GET", "/sessions/active", { session: createSession() });
    const car = await connectCar();
    await car.press("Your charge");
    return car;
  }

  test("a meter event updates the values", async () => {
    const car = await openRunningSession();

    emitSocketEvent(
      "/sessions",
      "session",
      createSession({ revision: 6, kwh: 36 }),
    );

    expect(car.getRows()).toEqual([
      "Status: Charging · 96 kW · Battery 64%",
      "Energy: 36 kWh",
      "Duration: 16 min",
      "Cost so far: €16.71",
    ]);
  });

  test("an event with a lower revision is ignored", async () => {
    const car = await openRunningSession();

    emitSocketEvent("/sessions", "session", createPendingSession());

    expect(car.getRows()).toContain("Energy: 35.4 kWh");
  });

  test("Stop asks before it ends the session", async () => {
    const car = await openRunningSession();

    await car.press("Stop charging");

    expect(car.getRows()[0]).toMatch(/^Stop charging\?/);
    expect(getRequests("POST", `/sessions/${SESSION_ID}/stop`)).toEqual([]);
  });

  test("Keep charging returns to the session", async () => {
    const car = await openRunningSession();

    await car.press("Stop charging", "Keep charging");

    expect(car.getRows()).toContain("Energy: 35.4 kWh");
  });

  test("an end at the station closes the stop confirmation", async () => {
    const car = await openRunningSession();
    await car.press("Stop charging");

    emitSocketEvent("/sessions", "session", createCompletedSession());

    expect(car.getRows()[0]).toMatch(/^Charging finished/);
  });

  test("a confirmed Stop ends the session and shows the total", async () => {
    mockApi("POST", `/sessions/${SESSION_ID}/stop`, createCompletedSession());
    const car = await openRunningSession();

    await car.press("Stop charging", "Stop charging");

    expect(car.getRows()).toContain("€22.51: Total");
  });

  test("a confirmed Stop closes the confirmation before the server answers", async () => {
    mockApiPending("POST", `/sessions/${SESSION_ID}/stop`);
    const car = await openRunningSession();

    await car.press("Stop charging", "Stop charging");

    expect(car.getActionLabels()).not.toContain("Keep charging");
  });

  test("a failed Stop is shown after the driver has left the session", async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    mockApi("POST", `/sessions/${SESSION_ID}/stop`, () => response, 404);
    const car = await openRunningSession();
    await car.press("Stop charging", "Stop charging", "Back");

    sendResponse({ code: "session_not_found" });
    await flushPromises();

    expect(car.getRows()[0]).toMatch(/can't find this charge/);
  });

  test("a failure is explained", async () => {
    const car = await openRunningSession();

    emitSocketEvent("/sessions", "session", createFailedSession());

    expect(car.getRows()[0]).toMatch(/^The station didn't start/);
  });

  test("Refresh loads an end that the socket missed", async () => {
    const car = await openRunningSession();
    setSocketConnected("/sessions", false);
    mockApi("GET", `/sessions/${SESSION_ID}`, createCompletedSession());

    await car.press("Refresh");

    expect(car.getRows()[0]).toMatch(/^Charging finished/);
  });

  test("a sign-out removes the session from the screen", async () => {
    const car = await openRunningSession();

    await car.runtime.authStore.signOut("requested");

    expect(car.getRows()).toEqual([STATION_ROW]);
  });
});
