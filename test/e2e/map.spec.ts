import path from "node:path";

import type { Page } from "@playwright/test";

import { callApi } from "../../dev/http";
import { findStationLink } from "./charging-steps";
import { expect, getFromApi, test, urls } from "./fixtures";
import { clickButton, setDeviceLocale } from "./steps";

const HUB_NAME = "Ohmward Hub Utrecht";

function locatePin(page: Page, name: string) {
  return page.getByRole("button", { name: new RegExp(`^${name}, `) });
}

/** Returns the distinct `onHighway` values of the stations that have a pin. */
async function getHighwayFlags(page: Page) {
  const stationIds = await page
    .locator("[data-marker-kind=station]")
    .evaluateAll((pins) => pins.map((pin) => pin.dataset.markerId));
  const stations = await Promise.all(
    stationIds.map((id) => getFromApi(`/stations/${id}`)),
  );
  return [...new Set(stations.map((station) => station.onHighway))].sort();
}

async function findNearbyStations(position: string, filters: object) {
  const [lat, lon] = position.split(",");
  const query = new URLSearchParams({
    lat,
    lon,
    radiusKm: "100",
    filters: JSON.stringify(filters),
  });
  return (await getFromApi(`/stations/nearby?${query}`)).stations;
}

test("acceptance 1: highway only leaves only the stations on a highway", async ({
  page,
  openApp,
  createDriver,
}) => {
  const [motorwayStation] = await findNearbyStations("52.09,5.12", {
    highwayOnly: true,
  });
  await openApp({
    driver: await createDriver(),
    position: `${motorwayStation.lat},${motorwayStation.lon}`,
  });
  await expect(locatePin(page, motorwayStation.name)).toBeVisible();
  await page.mouse.move(30, 400);
  await page.mouse.wheel(0, 600);
  await expect.poll(() => getHighwayFlags(page)).toEqual([false, true]);

  await page.getByRole("checkbox", { name: "Highway" }).click();

  await expect.poll(() => getHighwayFlags(page)).toEqual([true]);
});

test("acceptance 8: another car's battery level is shown at 2 minutes old and not at 15", async ({
  page,
  openApp,
  controlPoint,
}) => {
  const evseId = "NL*OHM*EUTR2";
  const point = controlPoint(evseId);
  await point.parkOtherCar(74, 2 * 60);
  await openApp({ link: await findStationLink(evseId) });
  await expect(page.getByText("Car at 74% · 2 min ago")).toBeVisible();

  await point.parkOtherCar(75, 15 * 60);
  await openApp({ link: await findStationLink(evseId) });

  const row = page.getByText(/^Your point/).locator("../..");
  await expect(row).toContainText("Occupied");
  await expect(row).not.toContainText("Car at");
});

test("acceptance 9: offline, the map shows a banner and Charge is disabled", async ({
  page,
  context,
  openApp,
  createDriver,
}) => {
  await openApp({ driver: await createDriver({ hasCard: true }) });
  const chargeButton = page.getByRole("button", { name: /^Charge at/ }).first();
  await locatePin(page, HUB_NAME).click();
  await expect(chargeButton).toBeEnabled();
  await page.getByRole("button", { name: "Close station" }).click();

  await context.setOffline(true);

  await expect(page.getByRole("alert")).toHaveText(
    "You're offline. Status may be outdated.",
  );
  await locatePin(page, HUB_NAME).click();
  await expect(chargeButton).toBeDisabled();
});

test("acceptance 11: a point 3 km away that becomes free twice sends one alert", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const position = "52.3683,4.8897";
  const point = controlPoint("NL*OHM*EAMS3");
  const nearbyStations = await findNearbyStations(position, {
    availableOnly: true,
  });
  const otherStation = await getFromApi(
    `/stations/${nearbyStations.find(({ operator }) => operator !== "Ohmward").id}`,
  );
  const otherPoint = controlPoint(
    otherStation.chargePoints.find(({ status }) => status === "available")
      .evseId,
  );
  async function freePoint(control) {
    await control.setStatus("occupied");
    await control.setStatus("available");
  }

  const tokenRequest = page.waitForRequest(`${urls.server}/push-token`);
  await openApp({
    driver: await createDriver(),
    position,
    link: "ohmward://account",
  });
  const { token } = (await tokenRequest).postDataJSON();
  await page.getByRole("button", { name: /^Alerts/ }).click();
  await expect(page.getByText("Within 5 km")).toBeVisible();
  const positionResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith("/alerts/position") &&
      response.request().method() === "PUT",
  );
  await page.getByRole("switch", { name: "Free stations nearby" }).click();
  await positionResponse;

  await freePoint(point);
  await page.getByTestId("notification").click();
  await expect(
    page.getByRole("heading", { name: "Ohmward Hub Amsterdam" }),
  ).toBeVisible();
  await freePoint(point);

  // The other station's alert shows that the server has processed the second change.
  await freePoint(otherPoint);
  await expect(page.getByTestId("notification")).toContainText(
    otherStation.name,
  );
  expect(
    await callApi(`${urls.push}/notifications?token=${token}`),
  ).toHaveLength(2);
});

test("acceptance 12: Open in… hands the destination to the chosen navigator", async ({
  page,
  openApp,
}) => {
  await openApp({ link: await findStationLink("NL*OHM*EUTR2") });

  await page.getByRole("button", { name: "Open in…" }).click();
  await page
    .getByRole("dialog", { name: "Open in…" })
    .getByRole("button", { name: "Waze" })
    .click();

  expect(await page.evaluate(() => window.openedUrls)).toEqual([
    "https://waze.com/ul?ll=52.088600,5.106300&navigate=yes",
  ]);
});

test("a favourite's row follows the station's live status", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  await openApp({
    driver: await createDriver(),
    link: await findStationLink("NL*OHM*EUTR2"),
  });
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await page.getByRole("button", { name: "Close station" }).click();
  await page.getByRole("tab", { name: "Favourites" }).click();
  const row = page.getByRole("button", {
    name: new RegExp(`^${HUB_NAME} .*free`),
  });
  await expect(row).toContainText("5/6 free");

  await controlPoint("NL*OHM*EUTR5").setStatus("occupied");

  await expect(row).toContainText("4/6 free");
});

test("a searched city shows its stations, also after a restart without location", async ({
  page,
  openApp,
}) => {
  await openApp({ link: "ohmward://stations", deny: "location" });
  await page.getByRole("button", { name: "Search a place or address" }).click();
  await page
    .getByRole("textbox", { name: "Search a place or address" })
    .fill("Munich");
  await page
    .getByRole("button", { name: /^Munich/ })
    .first()
    .click();
  await expect(locatePin(page, "Ohmward Hub Munich")).toBeVisible();

  await openApp({ link: "ohmward://stations", deny: "location" });

  await expect(locatePin(page, "Ohmward Hub Munich")).toBeVisible();
});

test("a problem report with a photo reaches the server", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({
    driver: await createDriver(),
    link: await findStationLink("NL*OHM*EUTR2"),
  });
  await page.getByRole("button", { name: /^Report a problem/ }).click();
  await page.getByRole("radio", { name: "Something is damaged" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (
    await fileChooser
  ).setFiles(path.resolve(__dirname, "../../assets/icon.png"));
  await expect(
    page.getByRole("button", { name: "Remove photo" }),
  ).toBeVisible();

  await page.getByRole("button", { name: "Send report" }).click();

  await expect(page.getByText("We've got your report.")).toBeVisible();
});

// Jest runs without the React Compiler, whose memoization can keep the previous text.
test("an error on screen follows a change of language", async ({
  page,
  openApp,
}) => {
  await openApp({ link: "ohmward://stations" });
  await clickButton(page, "Scan code");
  await page.getByRole("textbox").fill("DE*XXX*E0");
  await clickButton(page, "Find point");
  await page.getByText("We don't know that charging point").waitFor();

  await setDeviceLocale(page, "de-DE");

  await expect(
    page.getByText("Diesen Ladepunkt kennen wir nicht"),
  ).toBeVisible();
});
