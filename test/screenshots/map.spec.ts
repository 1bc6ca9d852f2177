import type { Page } from "@playwright/test";

import { expect, getFromApi, test } from "../e2e/fixtures";
import { captureScreen, overrideResponse } from "./capture";

const BASEMAP_TIMEOUT_MS = 90_000;
const MAP_LINK = "ohmward://stations";
const SERVER_ERROR = { code: "internal", message: "internal error" };

async function findUtrechtStation(namePrefix: string) {
  const { stations } = await getFromApi(
    "/stations/nearby?lat=52.0908&lon=5.1222",
  );
  return stations.find(({ name }) => name.startsWith(namePrefix));
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

async function waitForMap(page: Page) {
  await expect(page.getByTestId("preview-map")).toHaveAttribute(
    "aria-busy",
    "false",
    { timeout: BASEMAP_TIMEOUT_MS },
  );
}

test("map", async ({ page, context, openApp, createDriver }) => {
  await openApp({ driver: await createDriver({ hasVehicle: true }) });
  await waitForMap(page);
  await page.getByRole("checkbox", { name: "Fits my car" }).click();
  await captureScreen(page, "map");

  await clickButton(page, /^Filters/);
  await captureScreen(page, "map-filters");
  await page
    .getByRole("textbox", { name: "Find a network" })
    .scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "map-filters-networks");
  await clickButton(page, "Show stations");

  await clickButton(page, /^Nearby/);
  await captureScreen(page, "map-nearby");
  await clickButton(page, /^Nearby/);

  await context.setOffline(true);
  await captureScreen(page, "map-offline");
});

test("map without location, and search", async ({ page, openApp }) => {
  await openApp({ link: MAP_LINK, deny: "location" });
  await waitForMap(page);
  await captureScreen(page, "map-location-denied");

  await clickButton(page, "Search a place or address");
  await captureScreen(page, "search-start");
  await page
    .getByRole("textbox", { name: "Search a place or address" })
    .fill("fran");
  await captureScreen(page, "search-results");
});

test("map without an answer", async ({ page, openApp }) => {
  await overrideResponse(page, "GET /stations", SERVER_ERROR, 500);
  await overrideResponse(page, "GET /stations/nearby", SERVER_ERROR, 500);
  await openApp({ link: MAP_LINK });
  await waitForMap(page);
  await expect(page.getByText("Can't reach Ohmward.")).toBeVisible();
  await captureScreen(page, "map-unreachable");
});

test("station", async ({ page, context, openApp, createDriver }) => {
  const hub = await findUtrechtStation("Ohmward Hub");
  await openApp({
    driver: await createDriver({ hasVehicle: true }),
    link: `${MAP_LINK}/${hub.id}`,
  });
  await waitForMap(page);
  await captureScreen(page, "station");

  await clickButton(page, "Open in…");
  await captureScreen(page, "station-open-in");
  await clickButton(page, "Apple Maps");

  await context.setOffline(true);
  await captureScreen(page, "station-offline");
  await context.setOffline(false);

  await clickButton(page, /^Report a problem/);
  await page.getByRole("radio", { name: "Something is damaged" }).click();
  await captureScreen(page, "station-report");
});

for (const [name, namePrefix] of [
  ["station-venue", "Hotel Panorama"],
  ["station-occupied", "Eindhovenstraat"],
]) {
  test(name, async ({ page, openApp }) => {
    await openApp({
      link: `${MAP_LINK}/${(await findUtrechtStation(namePrefix)).id}`,
    });
    await waitForMap(page);
    await captureScreen(page, name);
    await page.getByText(/^Details updated/).scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-end`);
  });
}

test("station-loading", async ({ page, openApp }) => {
  const { id } = await findUtrechtStation("Ohmward Hub");
  await overrideResponse(page, `GET /stations/${id}`);
  await openApp({ link: `${MAP_LINK}/${id}` });
  await waitForMap(page);
  await captureScreen(page, "station-loading");
});

for (const [name, deny] of [
  ["scan", ""],
  ["scan-camera-denied", "camera"],
]) {
  test(name, async ({ page, openApp }) => {
    await openApp({ link: MAP_LINK, deny });
    await clickButton(page, "Scan code");
    await captureScreen(page, name);
  });
}

test("favourites", async ({ page, openApp, createDriver }) => {
  const driver = await createDriver();
  await openApp({ driver, link: "ohmward://favourites" });
  await expect(page.getByText("No favourites yet")).toBeVisible();
  await captureScreen(page, "favourites-empty");

  for (const namePrefix of [
    "Ohmward Hub",
    "Hotel Panorama",
    "Eindhovenstraat",
    "Flora Market",
  ]) {
    await driver.callApi(
      "PUT",
      `/favourites/${(await findUtrechtStation(namePrefix)).id}`,
    );
  }
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("tab", { name: "Favourites" }).click();
  await captureScreen(page, "favourites");

  await clickButton(page, /^Hotel Panorama/);
  await captureScreen(page, "favourites-station");
});

test("alerts", async ({ page, openApp, createDriver }) => {
  await openApp({
    driver: await createDriver(),
    link: "ohmward://account",
    deny: "backgroundLocation",
  });
  await clickButton(page, /^Alerts/);
  await page.getByRole("switch", { name: "Free stations nearby" }).click();
  await captureScreen(page, "alerts");
});

test("alerts without location", async ({ page, openApp, createDriver }) => {
  await openApp({
    driver: await createDriver(),
    link: "ohmward://account",
    deny: "location",
  });
  await clickButton(page, /^Alerts/);
  await captureScreen(page, "alerts-location-denied");
});
