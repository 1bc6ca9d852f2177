import { expect, test } from "../e2e/fixtures";
import { clickButton, clickTopmostButton, waitForText } from "../e2e/steps";
import { choosePlace, submitTrip } from "../e2e/trip-steps";
import {
  captureInvalidForm,
  captureOffline,
  captureScreen,
  captureScreenEnd,
  overrideResponse,
  SERVER_ERROR,
} from "./capture";

const link = "ohmward://trip";

test("Trip of a guest", async ({ page, openApp }) => {
  await openApp({ link });
  await expect(page.getByText("Where to?")).toBeVisible();
  await captureScreen(page, "trip-empty");

  await page.getByRole("button", { name: /Choose your car/ }).click();
  await captureScreen(page, "trip-car");

  await page.getByRole("button", { name: /Pick from the catalogue/ }).click();
  await expect(
    page.getByRole("button", { name: /ID\.3/ }).first(),
  ).toBeAttached();
  await captureScreen(page, "vehicle-catalogue");

  await page.getByRole("textbox").fill("qqqqqq");
  await waitForText(page, "No such model");
  await captureScreen(page, "vehicle-catalogue-empty");
  await clickButton(page, "Clear search");

  await page.getByRole("button", { name: /ID\.3/ }).first().click();
  await page.getByRole("button", { name: /Trip options/ }).click();
  await page.getByRole("radio", { name: "Winter" }).click();
  await captureScreen(page, "trip-options");

  await page.getByRole("button", { name: "Done" }).click();
  await choosePlace(page, /^To/, "Munich");
  await page
    .getByRole("slider", { name: "Battery now" })
    .click({ position: { x: 16, y: 20 } });
  await submitTrip(page);
  await expect(page.getByText("Your battery is too low")).toBeVisible();
  await captureScreen(page, "trip-plan-low-battery");

  const gap = {
    fromStation: null,
    toStation: { name: "Würzburg South" },
    lengthKm: 255,
    rangeKm: 233,
    requiredStartSocPct: 87,
  };
  await overrideResponse(
    page,
    "POST /routes",
    { code: "no_feasible_plan", gap },
    422,
  );
  await page.getByRole("button", { name: "Edit trip" }).click();
  await submitTrip(page);
  await expect(page.getByText("No charger in reach")).toBeVisible();
  await captureScreen(page, "trip-plan-gap");

  await overrideResponse(page, "POST /routes", { code: "no_route" }, 422);
  await clickButton(page, "Plan with 87%");
  await waitForText(page, "We can't plan this trip");
  await captureScreen(page, "trip-plan-no-route");
});

test("Trip without location", async ({ page, openApp }) => {
  await openApp({ link, deny: "location" });
  await waitForText(page, "Choose a start");
  await captureScreen(page, "trip-location-denied");
});

test("Saved routes that do not load", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver();
  await overrideResponse(page, "GET /saved-routes");
  await openApp({ driver, link });
  await waitForText(page, "Saved routes");
  await captureScreenEnd(page, "trip-loading");

  await overrideResponse(page, "GET /saved-routes", SERVER_ERROR, 500);
  await openApp({ driver, link });
  await waitForText(page, "Your saved routes didn't load.");
  await captureScreenEnd(page, "trip-error");
});

test("Trip plan", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver({ hasVehicle: true }), link });
  await choosePlace(page, /^From/, "Amsterdam");
  await choosePlace(page, /^To/, "Munich");
  await submitTrip(page);
  await expect(page.getByText(/^1 · /)).toBeVisible();
  await captureScreen(page, "trip-plan");

  await page.getByText(/^1 · /).click();
  await captureScreen(page, "trip-stop");
  await captureScreenEnd(page, "trip-stop");

  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Save route" }).click();
  await expect(page.getByRole("button", { name: "Route saved" })).toBeVisible();
  await captureOffline(page, "trip-plan");
  // The plan scrolls only while its sheet is fully open.
  await page.getByTestId("sheet-handle").last().hover();
  await page.mouse.down();
  await page.mouse.move(195, 60, { steps: 20 });
  await page.mouse.up();
  await captureScreenEnd(page, "trip-plan");
  await page.getByRole("button", { name: "Back" }).click();
  await choosePlace(page, "Add a place on the way", "Strasbourg");
  await captureScreen(page, "trip-filled");

  await captureScreenEnd(page, "trip-filled");
  await captureOffline(page, "trip");

  await clickButton(page, /^Delete /);
  await captureScreen(page, "trip-confirm-delete");
  await clickTopmostButton(page, "Cancel");

  await submitTrip(page);
  await waitForText(page, /^1 · /);
  await captureScreen(page, "trip-plan-via");
});

test("Vehicles", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), link: "ohmward://account" });
  await page.getByRole("button", { name: /Vehicles/ }).click();
  await expect(page.getByText("No vehicles yet")).toBeVisible();
  await captureScreen(page, "vehicles-empty");

  await page.getByRole("button", { name: "Add a vehicle" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await captureInvalidForm(page, "vehicle-form-invalid");

  await page.getByRole("button", { name: /Find your model/ }).click();
  await page.getByRole("button", { name: /ID\.3/ }).first().click();
  await captureScreen(page, "vehicle-form");

  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Default", { exact: true })).toBeVisible();
  await captureScreen(page, "vehicles");
  await captureOffline(page, "vehicles");

  await clickButton(page, /ID\.3/);
  await captureScreenEnd(page, "vehicle-edit");
  await captureOffline(page, "vehicle-edit");

  await clickButton(page, "Delete vehicle");
  await captureScreen(page, "vehicle-confirm-delete");
});

test("Vehicles with long names", async ({ page, openApp, createDriver }) => {
  const driver = await createDriver();
  for (const [model, batteryKwh, consumptionKwhPer100km] of [
    [
      "Mercedes-Benz EQS SUV 580 4MATIC Electric Art Business Class",
      108.4,
      23.5,
    ],
    ["Volkswagen ID. Buzz Cargo Pro 4MOTION long wheelbase", 86, 24.8],
    ["Renault Zoe", 52, 17.2],
  ]) {
    await driver.callApi("POST", "/vehicles", {
      model,
      batteryKwh,
      consumptionKwhPer100km,
      connectorTypes: ["CCS", "Type2", "CHAdeMO", "Schuko"],
    });
  }
  await openApp({ driver, link: "ohmward://account" });
  await clickButton(page, /^Vehicles/);
  await waitForText(page, "Renault Zoe");
  await captureScreen(page, "vehicles-long");
});
