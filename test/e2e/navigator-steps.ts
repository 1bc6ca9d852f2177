import type { Page } from "@playwright/test";

import type { TripPlan } from "../../client/api/generated";
import { chooseCatalogueCar, choosePlace, submitTrip } from "./trip-steps";

/** 20 km a second. */
export const FAST_FORWARD_KMH = 72_000;

/** Calls a method of the preview's simulated car. */
export async function controlCar(
  page: Page,
  method: "setSpeed" | "leaveRoute" | "loseSignal",
  value?: number,
): Promise<void> {
  await page.evaluate(`simulatedCar.${method}(${value ?? ""})`);
}

export function listSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate("simulatedCar.spokenTexts");
}

/** Plans a trip from the Trip tab, with stops that can be started in the app. */
export async function planTrip(
  page: Page,
  destination: string,
): Promise<TripPlan> {
  await chooseCatalogueCar(page);
  await page.getByRole("button", { name: /Trip options/ }).click();
  await page.getByRole("switch", { name: /Start in the app/ }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await choosePlace(page, /^To/, destination);
  return submitTrip(page);
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

/** Starts a charge from the open station sheet, and waits until it runs. */
export async function startCharge(page: Page): Promise<void> {
  await page
    .getByRole("button", { name: /^Charge at/ })
    .first()
    .click({ timeout: 90_000 });
  await clickButton(page, "Start charging");
  await page.getByRole("button", { name: "Stop charging" }).waitFor();
}

/** Presses the battery slider at `fraction` of its width. */
export async function enterBatteryLevel(
  page: Page,
  fraction: number,
): Promise<void> {
  await clickButton(page, /^(Battery about|Enter your battery level)/);
  const slider = page.getByRole("dialog").getByRole("slider");
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
  await clickButton(page, "Done");
}

/** Stops the charge from Active charging, and returns to the navigator. */
export async function stopCharge(page: Page): Promise<void> {
  await clickButton(page, "Stop charging");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Stop charging" })
    .click();
  await page.getByRole("heading", { name: "Receipt" }).waitFor();
  await clickButton(page, "Close");
}
