import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { press } from "../support/actions";
import {
  getRequests,
  mockApi,
  mockApiError,
  mockApiPending,
  mockApiTimeout,
} from "../support/api";
import { setOnline } from "../support/network";
import { renderApp, waitForRoute } from "../support/renderApp";
import { MASTERCARD, VISA } from "../wallet/fixtures";
import { mockCardSetup, mockWallet } from "../wallet/mockWallet";
import {
  CONNECTOR_ID,
  createPendingSession,
  createSession,
  LOCATION,
  QUOTE,
  SESSION_ID,
  VEHICLE,
} from "./fixtures";

const QUOTE_PATH = `/connectors/${CONNECTOR_ID}/quote`;

function renderStartCharge() {
  return renderApp({
    route: "StartCharge",
    params: { connectorId: CONNECTOR_ID },
    isSignedIn: true,
  });
}

function getStartRequests() {
  return getRequests("POST", "/sessions");
}

async function startAgain() {
  mockApi("POST", "/sessions", createPendingSession(), 201);
  await press("Start charging");
  await waitForRoute("ActiveCharging");
}

beforeEach(() => {
  mockWallet();
  mockApi("GET", QUOTE_PATH, QUOTE);
  mockApi("POST", "/sessions", createPendingSession(), 201);
  mockApi("GET", `/sessions/${SESSION_ID}`, createPendingSession());
});

test("shows the connector, the driver's price and the default card", async () => {
  await renderStartCharge();

  expect(await screen.findByText("CCS · 300 kW")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Highway Plus discount: −20%"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("You pay: €0.472/kWh")).toBeOnTheScreen();
  expect(screen.getByText("Visa •••• 4242")).toBeOnTheScreen();
});

test("includes a time fee in what the driver pays", async () => {
  mockApi("GET", QUOTE_PATH, {
    ...QUOTE,
    price: { ...QUOTE.price, pricePerMin: 0.05, discountedPricePerMin: 0.04 },
  });

  await renderStartCharge();

  expect(
    await screen.findByLabelText("You pay: €0.472/kWh + €0.04/min"),
  ).toBeOnTheScreen();
});

test("shows a skeleton while the price loads", async () => {
  mockApiPending("GET", QUOTE_PATH);

  await renderStartCharge();

  expect(
    screen.getByRole("progressbar", { name: "Loading" }),
  ).toBeOnTheScreen();
});

test("loads the price again after an error", async () => {
  mockApiTimeout("GET", QUOTE_PATH);
  await renderStartCharge();
  await screen.findByText(/taking too long/);
  mockApi("GET", QUOTE_PATH, QUOTE);

  await press("Try again");

  expect(await screen.findByText("CCS · 300 kW")).toBeOnTheScreen();
});

test("starts with the price that was shown", async () => {
  await renderStartCharge();

  await press("Start charging");

  await waitForRoute("ActiveCharging");
  expect(getStartRequests()[0].body).toMatchObject({
    connectorId: CONNECTOR_ID,
    paymentMethodId: VISA.id,
    confirmedPrice: { pricePerKwh: 0.59, pricePerMin: 0, discountPct: 20 },
  });
});

test("warns when the plug does not fit the car", async () => {
  mockApi("GET", "/vehicles", [{ ...VEHICLE, connectorTypes: ["CHAdeMO"] }]);

  await renderStartCharge();

  expect(
    await screen.findByText("Doesn't have a CCS socket"),
  ).toBeOnTheScreen();
});

test("starts with the chosen car", async () => {
  mockApi("GET", "/vehicles", [
    VEHICLE,
    { ...VEHICLE, id: "second", model: "Renault 5", isDefault: false },
  ]);
  await renderStartCharge();
  await press(/Volkswagen/);
  await press(/Renault/, "radio");

  await press("Start charging");

  await waitForRoute("ActiveCharging");
  expect(getStartRequests()[0].body.vehicleId).toBe("second");
});

test("starts with the chosen limit", async () => {
  await renderStartCharge();
  await press(/Set a limit/);
  await press("80%", "radio");
  await press("Save");

  await press("Start charging");

  await waitForRoute("ActiveCharging");
  expect(getStartRequests()[0].body.limit).toEqual({ stopAtSocPct: 80 });
});

test("offers no battery limit on an AC connector", async () => {
  mockApi("GET", QUOTE_PATH, {
    ...QUOTE,
    location: { ...LOCATION, currentType: "AC" },
  });
  await renderStartCharge();

  await press(/Set a limit/);

  expect(screen.getByRole("radio", { name: "€20" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "80%" })).toBeNull();
});

test("sends a driver without a card to Wallet", async () => {
  mockApi("GET", "/payment-methods", []);

  await renderStartCharge();

  await waitForRoute("Wallet");
  expect(screen.getByText("Add a card to charge")).toBeOnTheScreen();
});

test("returns to Start charge once the first card is added", async () => {
  mockApi("GET", "/payment-methods", []);
  mockCardSetup("succeeded", [VISA]);
  await renderStartCharge();

  await press("Add a card");

  expect(
    await screen.findByRole("button", { name: "Start charging" }),
  ).toBeOnTheScreen();
});

test("lets the driver pick another card after a refusal", async () => {
  mockApi("GET", "/payment-methods", [VISA, MASTERCARD]);
  mockApiError("POST", "/sessions", 402, "payment_refused");
  await renderStartCharge();
  await press("Start charging");

  await press(/Mastercard/, "radio");
  await startAgain();

  expect(getStartRequests()[1].body.paymentMethodId).toBe(MASTERCARD.id);
});

test("shows the new price when it changed before the start", async () => {
  mockApiError("POST", "/sessions", 409, "price_changed");
  await renderStartCharge();
  await screen.findByText("CCS · 300 kW");
  mockApi("GET", QUOTE_PATH, {
    ...QUOTE,
    price: { ...QUOTE.price, pricePerKwh: 0.65, discountedPricePerKwh: 0.52 },
  });

  await press("Start charging");

  expect(await screen.findByLabelText("You pay: €0.52/kWh")).toBeOnTheScreen();
  expect(screen.getByText(/has just changed to €0.52\/kWh/)).toBeOnTheScreen();
});

test("repeats the idempotency key after a timeout", async () => {
  mockApiTimeout("POST", "/sessions");
  await renderStartCharge();
  await press("Start charging");
  await screen.findByText(/taking too long/);

  await startAgain();

  const [first, second] = getStartRequests().map(
    ({ headers }) => headers["Idempotency-Key"],
  );
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});

test("uses a new idempotency key after a refusal", async () => {
  mockApiError("POST", "/sessions", 409, "point_in_use");
  await renderStartCharge();
  await press("Start charging");
  await screen.findByText(/Someone else is using/);

  await startAgain();

  const [first, second] = getStartRequests().map(
    ({ headers }) => headers["Idempotency-Key"],
  );
  expect(second).not.toBe(first);
});

test("leads to Wallet when a balance is open", async () => {
  mockApiError("POST", "/sessions", 402, "balance_outstanding");
  await renderStartCharge();
  await press("Start charging");

  await press("Open Wallet");

  await waitForRoute("Wallet");
});

test("offers the running charge in place of a second one", async () => {
  mockApi("GET", "/sessions/active", { session: createSession() });

  await renderStartCharge();

  expect(
    await screen.findByRole("button", { name: "View your charge" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start charging" })).toBeNull();
});

test("cannot start while offline", async () => {
  await renderStartCharge();
  const button = await screen.findByRole("button", { name: "Start charging" });
  await waitFor(() => expect(button).toBeEnabled());

  setOnline(false);

  expect(button).toBeDisabled();
});

describe("on a short screen", () => {
  const window = Dimensions.get("window");

  beforeEach(() => Dimensions.set({ window: { ...window, height: 568 } }));
  afterEach(() => act(() => Dimensions.set({ window })));

  test("shows the hold and the card above the button", async () => {
    await renderStartCharge();

    expect(
      await screen.findByText("€50.00 hold on Visa •••• 4242"),
    ).toBeOnTheScreen();
  });
});
