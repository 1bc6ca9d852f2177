import { CONNECTOR_ID } from "../app/charging/fixtures";
import {
  MASTERCARD,
  PLAN,
  RFID_ORDER,
  SESSION_SUMMARY,
  SUBSCRIPTION,
  VISA,
  WALLET,
} from "../app/wallet/fixtures";
import { expect, test, urls } from "../e2e/fixtures";
import { clickButton, clickTopmostButton, waitForText } from "../e2e/steps";
import {
  captureInvalidForm,
  captureOffline,
  captureScreen,
  captureScreenEnd,
  overrideResponse,
} from "./capture";
import { LONG_STATION_NAME } from "./long-content";

const link = "ohmward://wallet";

const SESSIONS = [
  {},
  {
    stationName: "Hotel Lahnblick",
    kwh: 31,
    costEur: 13.39,
    startedAt: "2027-01-07T18:00:00Z",
  },
  {
    stationName: LONG_STATION_NAME,
    state: "failed",
    kwh: 0,
    costEur: 0,
    startedAt: "2027-01-03T09:00:00Z",
  },
  {
    stationName: "Würzburg Süd",
    kwh: 70,
    costEur: 55.3,
    startedAt: "2026-12-28T12:00:00Z",
  },
  {
    stationName: "Königsforst West",
    state: "failed",
    kwh: 8.2,
    costEur: 4.84,
    startedAt: "2026-12-22T12:00:00Z",
  },
].map((overrides, index) => ({
  ...SESSION_SUMMARY,
  id: `session-${index}`,
  ...overrides,
}));

test("Wallet of a guest", async ({ page, openApp }) => {
  await openApp({ link });
  await expect(page.getByText("Pay from your phone")).toBeVisible();
  await captureScreen(page, "wallet-guest");
});

test("Wallet of a new driver", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), link });
  await expect(page.getByText("No charges yet")).toBeVisible();
  await captureScreen(page, "wallet-empty");

  await page.getByRole("button", { name: /Keyfob or minicard/ }).click();
  await captureScreen(page, "tokens-empty");

  await page.getByRole("button", { name: "Order yours" }).click();
  await captureScreen(page, "token-order");
  await captureOffline(page, "token-order");

  await clickButton(page, /^Deliver to/);
  await captureScreen(page, "token-order-country");
  await clickTopmostButton(page, "Close");

  await page.getByRole("button", { name: "Order keyfob" }).click();
  await captureInvalidForm(page, "token-order-invalid");
});

test("Wallet asks for a first card", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({
    driver: await createDriver(),
    link: `ohmward://connectors/${CONNECTOR_ID}`,
  });
  await expect(page.getByText("Add a card to charge")).toBeVisible();
  await captureScreen(page, "wallet-first-card");
});

test.describe("a regular driver", () => {
  test.beforeEach(async ({ page }) => {
    await overrideResponse(page, "GET /wallet", WALLET);
    await overrideResponse(page, "GET /payment-methods", [VISA, MASTERCARD]);
    await overrideResponse(page, "GET /sessions", {
      sessions: SESSIONS,
      nextCursor: null,
    });
    await overrideResponse(page, "GET /subscriptions", [SUBSCRIPTION]);
    await overrideResponse(page, "GET /subscription-plans", [
      PLAN,
      {
        ...PLAN,
        id: "city",
        name: "City Pass",
        networkId: "city",
        networkName: "Lumen",
        discountPct: 15,
        monthlyEur: 3.99,
      },
      {
        ...PLAN,
        id: "own",
        name: "Ohmward Plus",
        networkId: "own",
        networkName: "Ohmward",
        savedLast3MonthsEur: null,
      },
    ]);
    await overrideResponse(page, "GET /rfid-orders", [
      RFID_ORDER,
      {
        ...RFID_ORDER,
        id: "active",
        format: "minicard",
        status: "activated",
        tokenUid: "04A22B9C",
      },
      {
        ...RFID_ORDER,
        id: "blocked",
        status: "activated",
        tokenUid: "04F1077D",
        blockedAt: RFID_ORDER.createdAt,
      },
    ]);
  });

  test("cards and history", async ({ page, openApp, createDriver }) => {
    await openApp({ driver: await createDriver(), link });
    await expect(page.getByText("€86.40")).toBeVisible();
    await captureScreen(page, "wallet");
    await captureOffline(page, "wallet");
    await captureScreenEnd(page, "wallet");

    await page.getByRole("button", { name: /Mastercard/ }).click();
    await captureScreen(page, "wallet-card");

    await clickButton(page, "Remove card");
    await captureScreen(page, "wallet-confirm-remove-card");
    await clickTopmostButton(page, "Cancel");

    await page.getByRole("button", { name: "Close" }).click();
    await page.getByRole("button", { name: "All charges" }).click();
    await captureScreen(page, "history");

    await captureOffline(page, "history");
  });

  test("empty lists", async ({ page, openApp, createDriver }) => {
    await overrideResponse(page, "GET /subscriptions", []);
    await overrideResponse(page, "GET /subscription-plans", []);
    await openApp({ driver: await createDriver(), link });
    // Wallet asks with a limit, and History without one.
    await page.route(`${urls.server}/sessions`, (route) =>
      route.fulfill({ json: { sessions: [], nextCursor: null } }),
    );
    await clickButton(page, "All charges");
    await waitForText(page, "No charges yet");
    await captureScreen(page, "history-empty");

    await page.getByLabel(/back/i).click();
    await clickButton(page, /^Subscriptions/);
    await captureScreen(page, "subscriptions-empty");
  });

  test("an outstanding balance", async ({ page, openApp, createDriver }) => {
    await overrideResponse(page, "GET /wallet", {
      ...WALLET,
      balance: { outstandingEur: 5.3, isPaymentPending: false },
    });
    await overrideResponse(page, "GET /sessions", {
      sessions: [{ ...SESSIONS[3], paymentStatus: "outstanding" }],
      nextCursor: null,
    });
    await openApp({ driver: await createDriver(), link });
    await expect(page.getByText("€5.30 still to pay")).toBeVisible();
    await captureScreen(page, "wallet-balance");
    await captureScreenEnd(page, "wallet-balance");
  });

  test("subscriptions", async ({ page, openApp, createDriver }) => {
    await openApp({ driver: await createDriver(), link });
    await page.getByRole("button", { name: /Highway Plus/ }).click();
    await captureScreen(page, "subscriptions");
    await captureOffline(page, "subscriptions");

    await clickButton(page, "Cancel subscription");
    await captureScreen(page, "subscriptions-confirm-cancel");
    await clickButton(page, "Keep subscription");

    await page.getByRole("button", { name: "Subscribe to City Pass" }).click();
    await captureScreen(page, "subscriptions-confirm");
  });

  test("an overdue and an expired subscription", async ({
    page,
    openApp,
    createDriver,
  }) => {
    await overrideResponse(page, "GET /subscriptions", [
      { ...SUBSCRIPTION, isPaymentOverdue: true },
      {
        ...SUBSCRIPTION,
        id: "expired",
        planName: "City Pass",
        networkId: "city",
        networkName: "Lumen",
        status: "expired",
      },
    ]);
    await openApp({ driver: await createDriver(), link });
    await clickButton(page, /Highway Plus/);
    await captureScreen(page, "subscriptions-overdue");
    await captureScreenEnd(page, "subscriptions-overdue");
  });

  test("tokens", async ({ page, openApp, createDriver }) => {
    await openApp({ driver: await createDriver(), link });
    await page.getByRole("button", { name: /Shipped/ }).click();
    await captureScreen(page, "tokens");
    await captureOffline(page, "tokens");

    await clickButton(page, "Lost it? Block");
    await captureScreen(page, "tokens-confirm-block");
    await clickButton(page, "Keep it");

    await page.getByRole("button", { name: "Activate" }).click();
    await captureScreen(page, "token-activation");
  });
});
