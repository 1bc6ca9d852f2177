import {
  CONNECTOR_ID,
  createAcSession,
  createCompletedSession,
  createFailedSession,
  createPendingSession,
  createSession,
  PAYMENT,
  QUOTE,
  RECEIPT,
  SESSION_ID,
} from "../app/charging/fixtures";
import { MASTERCARD, VISA } from "../app/wallet/fixtures";
import { expect, test } from "../e2e/fixtures";
import { captureScreen, captureScreenEnd, overrideResponse } from "./capture";

const QUOTE_REQUEST = `GET /connectors/${CONNECTOR_ID}/quote`;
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
  receipt: createCompletedSession,
  "receipt-corrected-unpaid": () =>
    createCompletedSession({
      payment: { ...PAYMENT, status: "outstanding", outstandingEur: 5.3 },
      receipt: { ...RECEIPT, replacesNumber: "2027-000120" },
    }),
};

for (const [name, createState] of Object.entries(SESSION_STATES)) {
  test(name, async ({ page, openApp, createDriver }) => {
    await overrideResponse(page, `GET /sessions/${SESSION_ID}`, createState());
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
  await overrideResponse(page, `GET /sessions/${SESSION_ID}`, createSession());
  await openApp({ driver: await createDriver() });
  const bar = page.getByRole("button", { name: /Open your charge: Charging/ });
  await expect(bar).toBeVisible();
  await captureScreen(page, "session-bar");

  await bar.click();
  await page.getByRole("button", { name: "Stop charging" }).click();
  await captureScreen(page, "charging-confirm-stop");

  await page.getByRole("button", { name: "Keep charging" }).click();
  await context.setOffline(true);
  await captureScreen(page, "charging-reconnecting");
});
