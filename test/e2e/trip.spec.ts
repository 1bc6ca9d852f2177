import type { Page } from "@playwright/test";

import { expect, test, urls } from "./fixtures";
import { chooseCatalogueCar, choosePlace, submitTrip } from "./trip-steps";

const link = "ohmward://trip";

async function addVehicle(page: Page): Promise<void> {
  await page.getByRole("button", { name: /Choose your car/ }).click();
  await page.getByRole("button", { name: /Add a vehicle/ }).click();
  await page.getByRole("textbox", { name: "Model" }).fill("Family car");
  await page.getByRole("textbox", { name: "Usable battery" }).fill("60");
  await page.getByRole("textbox", { name: "Consumption" }).fill("18");
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

test("acceptance 7: a 400 km trip has a stop and never arrives below 10%", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({ driver: await createDriver(), link });
  await addVehicle(page);
  await choosePlace(page, /^From/, "Amsterdam");
  await choosePlace(page, /^To/, "Frankfurt");

  const plan = await submitTrip(page);

  expect(plan.startSocPct).toBe(80);
  expect(Math.abs(plan.distanceKm - 400)).toBeLessThan(40);
  expect(plan.stops.length).toBeGreaterThanOrEqual(1);
  for (const { arrivalSocPct } of [...plan.stops, plan])
    expect(arrivalSocPct).toBeGreaterThanOrEqual(10);
  await expect(
    page.getByText(`1 · ${plan.stops[0].station.name}`),
  ).toBeVisible();
});

test("a driver chooses another station, saves the route and reopens it", async ({
  page,
  openApp,
  createDriver,
}) => {
  await openApp({ driver: await createDriver(), link });
  await addVehicle(page);
  await choosePlace(page, /^To/, "Frankfurt");
  const [stop] = (await submitTrip(page)).stops;
  const chosenName = stop.alternatives[0].station.name;

  await page.getByText(`1 · ${stop.station.name}`).click();
  await page
    .getByRole("dialog")
    .getByText(chosenName, { exact: true })
    .last()
    .click();
  await expect(page.getByText("Your stops")).toBeVisible();
  await expect(page.getByText(`1 · ${chosenName}`)).toBeVisible();
  await page.getByRole("button", { name: "Save route" }).click();
  await expect(page.getByRole("button", { name: "Route saved" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /to Frankfurt.* min/ }).click();

  await expect(page.getByText(`1 · ${chosenName}`)).toBeVisible();
});

test("a guest's last plan is readable after a restart without the server", async ({
  page,
  openApp,
}) => {
  await openApp({ link });
  await chooseCatalogueCar(page);
  await choosePlace(page, /^To/, "Munich");
  const stopTitle = `1 · ${(await submitTrip(page)).stops[0].station.name}`;
  await expect(page.getByText(stopTitle)).toBeVisible();

  await page.route(`${urls.server}/**`, (route) => route.abort());
  await openApp({ link });
  await page.getByRole("button", { name: /Last plan/ }).click();

  await expect(page.getByText(stopTitle)).toBeVisible();
  await expect(page.getByText(/may be outdated/)).toBeVisible();
});
