import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Driver } from "../../dev/drivers";

export function createEmail(prefix = "driver"): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Fills in and submits the open Sign-in screen. */
export async function signIn(
  page: Page,
  { email, password }: Driver,
): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Signs in and consents on the identity provider's pages, where any password is accepted. */
export async function signInAtProvider(
  page: Page,
  email: string,
): Promise<void> {
  await page.getByPlaceholder("Enter any login").fill(email);
  await page.getByPlaceholder("and password").fill("any");
  await page.getByRole("button", { name: "Sign-in" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
}
