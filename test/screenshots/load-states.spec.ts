// Each screen that depends on a request: loading, offline with nothing cached, and failed.
import { CONNECTOR_ID, SESSION_ID } from "../app/charging/fixtures";
import { SESSION_SUMMARY } from "../app/wallet/fixtures";
import { test } from "../e2e/fixtures";
import { clickButton } from "../e2e/steps";
import { choosePlace } from "../e2e/trip-steps";
import { captureLoadStates, overrideResponse } from "./capture";

const STATION_ID = "0b6f4a52-6a1c-4c0e-8a53-3f1d2c9e7a01";

/** `path` is the link that launches the app, and `button` leads on from there. */
const SCREENS = [
  {
    name: "map",
    path: "stations",
    requests: ["/stations", "/stations/nearby"],
  },
  {
    name: "station",
    path: `stations/${STATION_ID}`,
    requests: [`/stations/${STATION_ID}`],
  },
  { name: "favourites", path: "favourites", requests: ["/favourites"] },
  {
    name: "start-charge",
    path: `connectors/${CONNECTOR_ID}`,
    requests: [`/connectors/${CONNECTOR_ID}/quote`],
  },
  {
    name: "charging",
    path: `sessions/${SESSION_ID}`,
    requests: [`/sessions/${SESSION_ID}`],
  },
  {
    name: "wallet",
    path: "wallet",
    requests: [
      "/wallet",
      "/payment-methods",
      "/subscriptions",
      "/rfid-orders",
      "/sessions",
    ],
  },
  {
    name: "subscriptions",
    path: "wallet",
    button: /^Subscriptions/,
    requests: ["/subscription-plans"],
  },
  {
    name: "tokens",
    path: "wallet",
    button: /Keyfob or minicard/,
    requests: ["/rfid-orders"],
  },
  {
    name: "free-drive",
    path: "trip",
    button: /Free drive/,
    requests: ["/stations/ahead"],
  },
  { name: "account", path: "account", requests: ["/account"] },
  {
    name: "vehicles",
    path: "account",
    button: /^Vehicles/,
    requests: ["/vehicles"],
  },
  {
    name: "alerts",
    path: "account",
    button: /^Alerts/,
    requests: ["/alerts/settings"],
  },
  {
    name: "support",
    path: "account",
    button: /^Support/,
    requests: ["/app-config"],
  },
];

for (const { name, path, button, requests } of SCREENS) {
  test(name, async ({ page, openApp, createDriver }) => {
    const driver = await createDriver({ hasCard: name === "start-charge" });
    await captureLoadStates(
      page,
      name,
      requests.map((request) => `GET ${request}`),
      async () => {
        await openApp({ driver, link: `ohmward://${path}` });
        if (button) await clickButton(page, button);
      },
    );
  });
}

test("receipt", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, "GET /sessions", {
    sessions: [SESSION_SUMMARY],
    nextCursor: null,
  });
  await openApp({ driver: await createDriver(), link: "ohmward://wallet" });
  await captureLoadStates(
    page,
    "receipt",
    [`GET /sessions/${SESSION_ID}`],
    () => clickButton(page, SESSION_SUMMARY.stationName),
  );
});

test("history", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, "GET /sessions", {
    sessions: [SESSION_SUMMARY],
    nextCursor: null,
  });
  await openApp({ driver: await createDriver(), link: "ohmward://wallet" });
  await page.getByRole("button", { name: "All charges" }).waitFor();
  await captureLoadStates(page, "history", ["GET /sessions"], () =>
    clickButton(page, "All charges"),
  );
});

test("search", async ({ page, openApp }) => {
  await openApp({ link: "ohmward://stations" });
  await clickButton(page, "Search a place or address");
  await captureLoadStates(page, "search", ["GET /places"], () =>
    page.getByRole("textbox").fill("fran"),
  );
});

test("trip-plan", async ({ page, openApp, createDriver }) => {
  await openApp({
    driver: await createDriver({ hasVehicle: true }),
    link: "ohmward://trip",
  });
  await choosePlace(page, /^To/, "Munich");
  await captureLoadStates(page, "trip-plan", ["POST /routes"], () =>
    clickButton(page, "Plan trip"),
  );
});

test("vehicle-catalogue", async ({ page, openApp }) => {
  await openApp({ link: "ohmward://trip" });
  await clickButton(page, /Choose your car/);
  await captureLoadStates(
    page,
    "vehicle-catalogue",
    ["GET /vehicle-models"],
    () => clickButton(page, /Pick from the catalogue/),
  );
});
