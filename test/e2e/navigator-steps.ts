import type { Page } from "@playwright/test";

import type { TripPlan, TripStop } from "../../client/api/generated";
import { clickTopmostButton } from "./steps";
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

/** Presses the battery slider at `fraction` of its width. */
export async function enterBatteryLevel(
  page: Page,
  fraction: number,
): Promise<void> {
  await clickTopmostButton(page, /^(Battery about|Enter your battery level)/);
  const slider = page.getByRole("dialog").getByRole("slider");
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
  await clickTopmostButton(page, "Done");
}

/** Plans a trip as `planTrip` does, starts guidance, and returns the plan's first stop. */
export async function startTrip(
  page: Page,
  destination: string,
): Promise<TripStop> {
  const { stops } = await planTrip(page, destination);
  await clickTopmostButton(page, "Start");
  return stops[0]!;
}
