import type { Page } from "@playwright/test";

import type { Driver } from "../../dev/drivers";

/** Fills in and submits the open Sign-in screen. */
export async function signIn(
  page: Page,
  { email, password }: Driver,
): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}
