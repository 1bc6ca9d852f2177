import type { Page } from "@playwright/test";

import { type LocatedPoint, lookUpPoint } from "../support/charging";
import { urls } from "./addresses";
import { clickAndConfirm, clickTopmostButton } from "./steps";

/** Long enough for the simulated car to reach its stop, where the station sheet opens. */
const STATION_TIMEOUT_MS = 90_000;

export function findPoint(evseId: string): Promise<LocatedPoint> {
  return lookUpPoint(urls.server, evseId);
}

/** The link opens the station with `point` listed first, as a scanned code does. */
export function createStationLink({ station, point }: LocatedPoint): string {
  return `ohmward://stations/${station.id}?chargePointId=${point.id}`;
}

export async function findStationLink(evseId: string): Promise<string> {
  return createStationLink(await findPoint(evseId));
}

/** Clicks Charge on the first point of the station sheet. */
export function clickCharge(page: Page): Promise<void> {
  return page
    .getByRole("button", { name: /^Charge at/ })
    .first()
    .click({ timeout: STATION_TIMEOUT_MS });
}

/** Requests a charge from the station sheet. */
export async function startCharge(page: Page): Promise<void> {
  await clickCharge(page);
  await clickTopmostButton(page, "Start charging");
}

/** Stops the charge from Active charging, and waits for its receipt. */
export async function stopCharge(page: Page): Promise<void> {
  await clickAndConfirm(page, "Stop charging");
  await page.getByRole("heading", { name: "Receipt" }).waitFor();
}
