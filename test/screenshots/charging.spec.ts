import {
  CONNECTOR_ID,
  createAcSession,
  createCompletedSession,
  createFailedSession,
  createPendingSession,
  createSession,
  LOCATION,
  PAYMENT,
  QUOTE,
  RECEIPT,
  SESSION_ID,
} from "../app/charging/fixtures";
import { MASTERCARD, VISA } from "../app/wallet/fixtures";
import { expect, test } from "../e2e/fixtures";
import { clickAndConfirm, clickButton, waitForText } from "../e2e/steps";
import {
  captureOffline,
  captureScreen,
  captureScreenEnd,
  overrideResponse,
  SERVER_ERROR,
} from "./capture";
import { LONG_STATION_NAME } from "./long-content";

const QUOTE_REQUEST = `GET /connectors/${CONNECTOR_ID}/quote`;
const SESSION_REQUEST = `GET /sessions/${SESSION_ID}`;
const LONG_LOCATION = { ...LOCATION, stationName: LONG_STATION_NAME };
const START_LINK = `ohmward://connectors/${CONNECTOR_ID}`;
const SESSION_LINK = `ohmward://sessions/${SESSION_ID}`;

test("Start charge", async ({ page, openApp, createDriver, context }) => {
  await overrideResponse(page, QUOTE_REQUEST, QUOTE);
  await overrideResponse(page, "GET /payment-methods", [VISA, MASTERCARD]);
  await overrideResponse(
    page,
    "POST /sessions",
    { code: "payment_refused" },
    402,
  );
  await openApp({
    driver: await createDriver({ hasVehicle: true }),
    link: START_LINK,
  });
  await expect(page.getByText("CCS · 300 kW")).toBeVisible();
  await captureScreen(page, "start-charge");
  await captureScreenEnd(page, "start-charge");

  await page.getByRole("button", { name: /Set a limit/ }).click();
  await page.getByRole("radio", { name: "80%" }).click();
  await captureScreen(page, "start-charge-limit");

  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Start charging" }).click();
  await expect(page.getByText("Choose another card")).toBeVisible();
  await captureScreen(page, "start-charge-refused");

  await page.getByRole("radio", { name: /Mastercard/ }).click();
  await context.setOffline(true);
  await captureScreen(page, "start-charge-offline");
});

test("Start charge that cannot go ahead", async ({
  page,
  openApp,
  createDriver,
}) => {
  await overrideResponse(page, QUOTE_REQUEST, {
    ...QUOTE,
    location: LONG_LOCATION,
  });
  const driver = await createDriver({ hasCard: true });
  await openApp({ driver, link: START_LINK });
  await waitForText(page, "CCS · 300 kW");
  await captureScreen(page, "start-charge-long");

  await overrideResponse(page, QUOTE_REQUEST, {
    ...QUOTE,
    price: { ...QUOTE.price, pricePerKwh: 0.65, discountedPricePerKwh: 0.52 },
  });
  for (const [name, code, text] of [
    ["price-changed", "price_changed", /^The price has just changed to/],
    ["balance", "balance_outstanding", /^Pay your open balance/],
  ]) {
    await overrideResponse(page, "POST /sessions", { code }, 409);
    await clickButton(page, "Start charging");
    await waitForText(page, text);
    await captureScreen(page, `start-charge-${name}`);
  }

  await overrideResponse(page, "GET /sessions/active", {
    session: createSession(),
  });
  await openApp({ driver, link: START_LINK });
  await waitForText(page, /^You already have a charge running/);
  await captureScreen(page, "start-charge-already-charging");
});

test("Links of a guest", async ({ page, openApp }) => {
  for (const [name, link] of [
    ["start-charge-guest", START_LINK],
    ["charging-guest", SESSION_LINK],
  ]) {
    await openApp({ link });
    await page.getByRole("button", { name: "Sign in" }).waitFor();
    await captureScreen(page, name);
  }
});

const SESSION_STATES = {
  "charging-pending": createPendingSession,
  "charging-dc": createSession,
  "charging-ac": createAcSession,
  "charging-stopping": () =>
    createSession({ state: "stopping", isStopOverdue: true }),
  "charging-timeout": createFailedSession,
  "charging-fault": () =>
    createCompletedSession({ state: "failed", failureReason: "station_error" }),
  "charging-long": () => createSession({ location: LONG_LOCATION }),
  receipt: createCompletedSession,
  "receipt-long": () => createCompletedSession({ location: LONG_LOCATION }),
  "receipt-corrected-unpaid": () =>
    createCompletedSession({
      payment: { ...PAYMENT, status: "outstanding", outstandingEur: 5.3 },
      receipt: { ...RECEIPT, replacesNumber: "2027-000120" },
    }),
};

for (const [name, createState] of Object.entries(SESSION_STATES)) {
  test(name, async ({ page, openApp, createDriver }) => {
    await overrideResponse(page, SESSION_REQUEST, createState());
    await openApp({ driver: await createDriver(), link: SESSION_LINK });
    await expect(page.getByText(/€/).first()).toBeVisible();
    await captureScreen(page, name);
    if (name === "charging-dc" || name === "receipt")
      await captureScreenEnd(page, name);
  });
}

test("the session bar, stopping and reconnecting", async ({
  page,
  openApp,
  createDriver,
  context,
}) => {
  await overrideResponse(page, "GET /sessions/active", {
    session: createSession(),
  });
  await overrideResponse(page, SESSION_REQUEST, createSession());
  await openApp({ driver: await createDriver() });
  const bar = page.getByRole("button", { name: /Open your charge: Charging/ });
  await expect(bar).toBeVisible();
  await captureScreen(page, "session-bar");

  await bar.click();
  await page.getByRole("button", { name: "Stop charging" }).click();
  await captureScreen(page, "charging-confirm-stop");
  await clickButton(page, "Keep charging");

  await overrideResponse(
    page,
    `POST /sessions/${SESSION_ID}/stop`,
    SERVER_ERROR,
    500,
  );
  await clickAndConfirm(page, "Stop charging");
  await waitForText(page, /problem on its side/);
  await captureScreen(page, "charging-stop-error");
  await clickButton(page, "Keep charging");

  await context.setOffline(true);
  await captureScreen(page, "charging-reconnecting");
});

test("cancelling a start", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, SESSION_REQUEST, createPendingSession());
  await openApp({ driver: await createDriver(), link: SESSION_LINK });
  await clickButton(page, "Cancel start");
  await captureScreen(page, "charging-confirm-cancel");
});

test("the receipt of a charge that ended early", async ({
  page,
  openApp,
  createDriver,
}) => {
  await overrideResponse(
    page,
    SESSION_REQUEST,
    createCompletedSession({ state: "failed", failureReason: "station_error" }),
  );
  await overrideResponse(
    page,
    `GET /sessions/${SESSION_ID}/receipt.pdf`,
    SERVER_ERROR,
    500,
  );
  await openApp({ driver: await createDriver(), link: SESSION_LINK });
  await clickButton(page, "View receipt");
  await captureScreen(page, "receipt-ended-early");
  await captureOffline(page, "receipt");

  await captureScreen(page, "receipt-share-error", async () => {
    await expect(page.getByTestId("toast")).toBeHidden();
    await clickButton(page, /PDF/);
    await page.getByTestId("toast").waitFor();
  });
});
