import type { Page } from "@playwright/test";

import { expect, getFromApi, test } from "../e2e/fixtures";
import { clickButton, waitForText } from "../e2e/steps";
import {
  captureOffline,
  captureScreen,
  captureScreenEnd,
  overrideResponse,
} from "./capture";
import { LONG_STATION_NAME } from "./long-content";

const BASEMAP_TIMEOUT_MS = 90_000;
const MAP_LINK = "ohmward://stations";
const NEARBY_PATH = "/stations/nearby?lat=52.0908&lon=5.1222";

async function findUtrechtStation(namePrefix: string) {
  const { stations } = await getFromApi(NEARBY_PATH);
  return stations.find(({ name }) => name.startsWith(namePrefix));
}

async function waitForMap(page: Page) {
  await expect(page.getByTestId("preview-map")).toHaveAttribute(
    "aria-busy",
    "false",
    { timeout: BASEMAP_TIMEOUT_MS },
  );
}

async function removeStations(page: Page) {
  await overrideResponse(page, "GET /stations", { stations: [], clusters: [] });
  await overrideResponse(page, "GET /stations/nearby", {
    stations: [],
    totalCount: 0,
  });
}

test("map", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver({ hasVehicle: true }) });
  await waitForMap(page);
  await page.getByRole("checkbox", { name: "Fits my car" }).click();
  await waitForText(page, /^\d+ stations$/);
  await captureScreen(page, "map");

  await clickButton(page, /^Filters/);
  await captureScreen(page, "map-filters");
  await captureScreenEnd(page, "map-filters");
  await clickButton(page, "Show stations");

  await clickButton(page, /^Nearby/);
  await captureScreen(page, "map-nearby");
  await clickButton(page, /^Nearby/);

  await captureOffline(page, "map");
});

test("map without stations", async ({ page, openApp }) => {
  await removeStations(page);
  await openApp({ link: MAP_LINK });
  await waitForText(page, "No stations here");
  await waitForMap(page);
  await captureScreen(page, "map-empty");

  await clickButton(page, "Scan code");
  await page.getByRole("textbox").fill("DE*XXX*E0");
  await captureOffline(page, "scan");
  await clickButton(page, "Find point");
  await waitForText(page, /don't know that charging point/);
  await captureScreen(page, "scan-unknown");
});

test("map with filters that match nothing", async ({ page, openApp }) => {
  await removeStations(page);
  await openApp({ link: MAP_LINK });
  await page.getByRole("checkbox", { name: "Highway" }).click();
  await waitForText(page, "No stations match");
  await waitForMap(page);
  await captureScreen(page, "map-filtered-empty");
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
  await waitForText(page, /^Frankfurt/);
  await captureScreen(page, "search-results");

  await page.getByRole("textbox").fill("qqqqqq");
  await waitForText(page, "No places found");
  await captureScreen(page, "search-empty");
});

test("station", async ({ page, openApp, createDriver }) => {
  const hub = await findUtrechtStation("Ohmward Hub");
  await openApp({
    driver: await createDriver({ hasVehicle: true }),
    link: `${MAP_LINK}/${hub.id}`,
  });
  await waitForMap(page);
  await waitForText(page, /^Details updated/);
  await captureScreen(page, "station");

  await clickButton(page, "Open in…");
  await captureScreen(page, "station-open-in");
  await clickButton(page, "Apple Maps");

  await captureOffline(page, "station");

  await clickButton(page, /^Report a problem/);
  await page.getByRole("radio", { name: "Something is damaged" }).click();
  await captureScreen(page, "station-report");
  await captureScreenEnd(page, "station-report");
  await captureOffline(page, "station-report");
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
    await waitForText(page, /^Details updated/);
    await captureScreen(page, name);
    await captureScreenEnd(page, name);
  });
}

test("station with long content", async ({ page, openApp }) => {
  const { id } = await findUtrechtStation("Ohmward Hub");
  const station = await getFromApi(`/stations/${id}`);
  await overrideResponse(page, `GET /stations/${id}`, {
    ...station,
    name: LONG_STATION_NAME,
    operator: "Syndicat Départemental d'Énergies de la Drôme",
    address:
      "Autoroute du Soleil, direction Marseille, 26140 Saint-Rambert-d'Albon",
    openingHours: "Mo-Fr 06:00-12:00,13:00-22:00; Sa,Su 08:00-20:00; PH off",
    opening: { ...station.opening, isAlwaysOpen: false },
  });
  await openApp({ link: `${MAP_LINK}/${id}` });
  await waitForText(page, /^Aire de Service/);
  await waitForMap(page);
  await captureScreen(page, "station-long");
  await captureScreenEnd(page, "station-long");
});

test("station with many points", async ({ page, openApp }) => {
  const { id } = await findUtrechtStation("Ohmward Hub");
  const station = await getFromApi(`/stations/${id}`);
  const statuses = ["available", "occupied", "out_of_service", "unknown"];
  const chargePoints = Array.from({ length: 24 }, (_, index) => {
    const point = station.chargePoints[index % station.chargePoints.length];
    return {
      ...point,
      id: `point-${index}`,
      evseId: `NL*OHM*EUTR${index + 1}`,
      status: statuses[index % statuses.length],
      connectors: [{ ...point.connectors[0], id: `connector-${index}` }],
    };
  });
  await overrideResponse(page, `GET /stations/${id}`, {
    ...station,
    chargePoints,
    pointCount: 24,
    availableCount: 6,
  });
  await openApp({ link: `${MAP_LINK}/${id}` });
  await waitForText(page, "Show all 24 points");
  await waitForMap(page);
  await captureScreenEnd(page, "station-many-points");

  await clickButton(page, "Show all 24 points");
  await captureScreen(page, "station-all-points", () =>
    page.getByText(/UTR18/).scrollIntoViewIfNeeded(),
  );
});

test("station that no longer exists", async ({ page, openApp }) => {
  await openApp({ link: `${MAP_LINK}/${crypto.randomUUID()}` });
  await waitForText(page, "Station not found");
  await captureScreen(page, "station-gone");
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

test("favourites of a guest", async ({ page, openApp }) => {
  await openApp({ link: "ohmward://favourites" });
  await waitForText(page, "Keep your stations close");
  await captureScreen(page, "favourites-guest");
});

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
  await waitForText(page, /^Flora Market/);
  await captureScreen(page, "favourites");

  await captureOffline(page, "favourites");

  await clickButton(page, /^Hotel Panorama/);
  await captureScreen(page, "favourites-station");
});

test("favourites with long names", async ({ page, openApp, createDriver }) => {
  const { stations } = await getFromApi(NEARBY_PATH);
  await overrideResponse(
    page,
    "GET /favourites",
    stations.map((station) => ({
      ...station,
      name: LONG_STATION_NAME,
      city: "Saint-Rambert-d'Albon",
    })),
  );
  await openApp({ driver: await createDriver(), link: "ohmward://favourites" });
  await page.getByText(LONG_STATION_NAME).first().waitFor();
  await captureScreen(page, "favourites-long");
});

test("a report without the camera", async ({ page, openApp, createDriver }) => {
  const { id } = await findUtrechtStation("Ohmward Hub");
  await openApp({
    driver: await createDriver(),
    link: `${MAP_LINK}/${id}`,
    deny: "camera",
  });
  await clickButton(page, /^Report a problem/);
  await waitForText(page, "Allow camera access to add a photo.");
  await captureScreenEnd(page, "station-report-camera-denied");
});

test("alerts", async ({ page, openApp, createDriver }) => {
  await openApp({
    driver: await createDriver(),
    link: "ohmward://account",
    deny: "backgroundLocation",
  });
  await clickButton(page, /^Alerts/);
  await page.getByRole("switch", { name: "Free stations nearby" }).click();
  await page.getByRole("button", { name: "Allow" }).waitFor();
  await captureScreen(page, "alerts");
  await captureOffline(page, "alerts");
});

test("alerts without notifications", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({
    driver: await createDriver(),
    link: "ohmward://account",
    deny: "notifications",
  });
  await clickButton(page, /^Alerts/);
  await waitForText(page, "Notifications are off.");
  await captureScreen(page, "alerts-notifications-denied");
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
