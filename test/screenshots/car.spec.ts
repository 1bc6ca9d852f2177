import path from "node:path";

import type { Page } from "@playwright/test";

import {
  createCompletedSession,
  createSession,
  SESSION_ID,
} from "../app/charging/fixtures";
import { expect, test } from "../e2e/fixtures";
import {
  checkAccessibility,
  OUTPUT_DIRECTORY,
  overrideResponse,
} from "./capture";

test.use({ viewport: { width: 832, height: 512 } });

/** Waits for `text` and saves the dashboard, which has one size and one theme. */
async function captureDashboard(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(page.getByText(text).first()).toBeVisible();
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `car-${name}.png`),
    style: ".__expo_fast_refresh { display: none !important }",
  });
  await checkAccessibility(page, `car-${name}`);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

test("Car screen: start", async ({ page, openApp, createDriver, context }) => {
  await overrideResponse(
    page,
    "POST /sessions",
    { code: "payment_refused" },
    402,
  );
  await openApp({
    driver: await createDriver({ hasCard: true, hasVehicle: true }),
    screen: "car",
  });
  await captureDashboard(page, "nearby", / free/);

  await pressButton(page, /[2-9] of \d+ free/);
  await captureDashboard(page, "station", "Fastest plug");
  await pressButton(page, "Start charge");
  await captureDashboard(page, "points", "Choose your point");
  await pressButton(page, /^Point/);
  await captureDashboard(page, "confirmation", "We reserve");
  await pressButton(page, "Confirm and start");
  await captureDashboard(page, "refused", "Your card was declined");

  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await context.setOffline(true);
  await captureDashboard(page, "offline", "You're offline");
});

test("Car screen: session", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, "GET /sessions/active", {
    session: createSession(),
  });
  await overrideResponse(
    page,
    `POST /sessions/${SESSION_ID}/stop`,
    createCompletedSession(),
  );
  await openApp({
    driver: await createDriver(),
    screen: "car",
    deny: "location",
  });
  await captureDashboard(page, "no-location", "Your charge");

  await pressButton(page, "Your charge");
  await captureDashboard(page, "session", /^Charging ·/);
  await pressButton(page, "Stop charging");
  await captureDashboard(page, "completed", "Charging finished");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("Car screen: German", async ({ page, openApp, createDriver }) => {
    await openApp({
      driver: await createDriver({ hasCard: true, hasVehicle: true }),
      screen: "car",
    });

    await pressButton(page, /[2-9] von \d+ frei/);
    await captureDashboard(page, "station-de", "Schnellster Stecker");
    await pressButton(page, "Ladung starten");
    await pressButton(page, /^(Lade)?punkt/i);
    await captureDashboard(page, "confirmation-de", "Schließe dein Auto an");
  });
});

test("Car screen: signed out", async ({ page, openApp }) => {
  await openApp({ screen: "car" });

  await pressButton(page, /[2-9] of \d+ free/);
  await pressButton(page, "Start charge");
  await captureDashboard(page, "signed-out", "Sign in to charge");
});

test("Car screen: no card", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), screen: "car" });

  await pressButton(page, /[2-9] of \d+ free/);
  await pressButton(page, "Start charge");
  await captureDashboard(page, "no-card", "No card yet");
});
