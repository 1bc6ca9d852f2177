import type { Page } from "@playwright/test";

import type { TripPlan } from "../../client/api/generated";
import { urls } from "./addresses";

/** Opens the place search from the button `buttonName`, and picks the first result for `name`. */
export async function choosePlace(
  page: Page,
  buttonName: string | RegExp,
  name: string,
): Promise<void> {
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("textbox", { name: /^Search for/ }).fill(name);
  await page.getByRole("dialog").getByRole("button", { name }).first().click();
}

/** Presses "Plan trip" and returns the server's plan. */
export async function submitTrip(page: Page): Promise<TripPlan> {
  const response = page.waitForResponse(
    (response) =>
      response.url() === `${urls.server}/routes` &&
      response.request().method() === "POST",
  );
  await page.getByRole("button", { name: "Plan trip" }).click();
  return (await response).json();
}

export async function chooseCatalogueCar(page: Page): Promise<void> {
  await page.getByRole("button", { name: /Choose your car/ }).click();
  await page.getByRole("button", { name: /Pick from the catalogue/ }).click();
  await page.getByRole("textbox", { name: "Brand or model" }).fill("vw id3");
  await page.getByRole("button", { name: /ID\.3/ }).first().click();
}
