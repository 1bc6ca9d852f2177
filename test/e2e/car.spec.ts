import { findPoint } from "./charging-steps";
import { expect, test } from "./fixtures";

const EVSE_ID = "NL*OHM*EAMS2";

test("a driver starts and stops a charge from the car screen", async ({
  page,
  openApp,
  createDriver,
  controlPoint,
}) => {
  const { station } = await findPoint(EVSE_ID);
  await controlPoint(EVSE_ID).setBehaviour({ behaviour: "confirm" });
  const driver = await createDriver({ hasCard: true, hasVehicle: true });
  await openApp({
    driver,
    screen: "car",
    position: `${station.lat},${station.lon}`,
  });

  await page.getByRole("button", { name: station.name }).first().click();
  await page.getByRole("button", { name: "Start charge" }).click();
  await page.getByRole("button", { name: "Point EAMS2" }).click();
  await expect(page.getByText("€0.50/kWh")).toBeVisible();
  await page.getByRole("button", { name: "Confirm and start" }).click();
  await expect(page.getByText(/^Charging · \d+ kW/)).toBeVisible();
  await page.getByRole("button", { name: "Stop charging" }).click();
  await expect(page.getByText("Stop charging?")).toBeVisible();
  await page.getByRole("button", { name: "Stop charging" }).click();

  await expect(page.getByText("Charging finished")).toBeVisible();
});
