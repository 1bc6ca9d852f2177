import {
  createCompletedSession,
  createFailedSession,
  createPendingSession,
  createSession,
  QUOTE,
  SESSION_ID,
} from "../charging/fixtures";
import {
  getRequests,
  mockApi,
  mockApiDeferred,
  mockApiError,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { createFakeServices } from "../support/services";
import { emitSocketEvent, setSocketConnected } from "../support/socket";
import {
  connectCar,
  flushPromises,
  QUOTE_PATH,
  STATION,
  STATION_ROW,
} from "./connectCar";

const START_STEPS = [STATION, "Start charge", "Confirm and start"];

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
    const sendResponse = mockApiDeferred(
      "POST",
      `/sessions/${SESSION_ID}/stop`,
      { code: "session_not_found" },
      404,
    );
    const car = await openRunningSession();
    await car.press("Stop charging", "Stop charging", "Back");

    sendResponse();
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
