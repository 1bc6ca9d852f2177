import {
  createCompletedSession,
  createSession,
  SESSION_ID,
} from "../app/charging/fixtures";
import { test } from "../e2e/fixtures";
import { clickButton } from "../e2e/steps";
import { captureDashboard, overrideResponse, SERVER_ERROR } from "./capture";

test.use({ viewport: { width: 832, height: 512 } });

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

  await clickButton(page, /[2-9] of \d+ free/);
  await captureDashboard(page, "station", "Fastest plug");
  await clickButton(page, "Start charge");
  await captureDashboard(page, "points", "Choose your point");
  await clickButton(page, /^Point/);
  await captureDashboard(page, "confirmation", "We reserve");
  await clickButton(page, "Confirm and start");
  await captureDashboard(page, "refused", "Your card was declined");

  await clickButton(page, "Close");
  await clickButton(page, "Back");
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

  await clickButton(page, "Your charge");
  await captureDashboard(page, "session", /^Charging ·/);
  await clickButton(page, "Stop charging");
  await captureDashboard(page, "confirm-stop", "Stop charging?");
  await clickButton(page, "Stop charging");
  await captureDashboard(page, "completed", "Charging finished");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("Car screen: German", async ({ page, openApp, createDriver }) => {
    await openApp({
      driver: await createDriver({ hasCard: true, hasVehicle: true }),
      screen: "car",
    });

    await clickButton(page, /[2-9] von \d+ frei/);
    await captureDashboard(page, "station-de", "Schnellster Stecker");
    await clickButton(page, "Ladung starten");
    await clickButton(page, /^(Lade)?punkt/i);
    await captureDashboard(page, "confirmation-de", "Schließe dein Auto an");
  });
});

test("Car screen: signed out", async ({ page, openApp }) => {
  await openApp({ screen: "car" });

  await clickButton(page, /[2-9] of \d+ free/);
  await clickButton(page, "Start charge");
  await captureDashboard(page, "signed-out", "Sign in to charge");
});

test("Car screen: no card", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), screen: "car" });

  await clickButton(page, /[2-9] of \d+ free/);
  await clickButton(page, "Start charge");
  await captureDashboard(page, "no-card", "No card yet");
});

const LIST_STATES = [
  { name: "loading", text: "Finding stations…" },
  { name: "empty", text: "No stations nearby", json: { stations: [] } },
  {
    name: "error",
    text: "Stations didn't load",
    json: SERVER_ERROR,
    status: 500,
  },
];

for (const { name, text, json, status } of LIST_STATES) {
  test(`Car screen: ${name}`, async ({ page, openApp }) => {
    await overrideResponse(page, "GET /stations/nearby", json, status);
    await openApp({ screen: "car" });
    await captureDashboard(page, name, text);
  });
}
