import { json } from "node:stream/consumers";

import { createEmail, signIn, signInAtProvider } from "./account-steps";
import { expect, test } from "./fixtures";
import { clickAndConfirm } from "./steps";

const link = "ohmward://account";

test("a driver signs in with a provider", async ({ page, openApp }) => {
  const email = createEmail();
  await openApp();

  const popupEvent = page.waitForEvent("popup");
  await page.getByRole("button", { name: /^Continue with/ }).click();
  await signInAtProvider(await popupEvent, email);
  await page.getByRole("tab", { name: "Account" }).click();

  await expect(page.getByText(email)).toBeVisible();
});

test("the export holds the driver's data", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver({ hasVehicle: true });
  await openApp({ driver, link });

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();
  const exported = await json(await (await downloadEvent).createReadStream());

  expect(JSON.stringify(exported)).toContain(driver.email);
  expect(JSON.stringify(exported)).toContain("Volkswagen ID.4");
});

test("a deletion request returns to Sign-in and revokes the token", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver();
  await openApp({ driver, link });

  await clickAndConfirm(page, "Delete my account");

  await expect(page.getByLabel("E-mail")).toBeVisible();
  await expect(driver.callApi("GET", "/account")).rejects.toThrow("401");
});

test("signing in offers to cancel a deletion request", async ({
  page,
  openApp,
  createDriver,
}) => {
  const driver = await createDriver();
  await driver.callApi("POST", "/account/deletion");
  await openApp();

  await signIn(page, driver);
  await page.getByRole("button", { name: "Keep my account" }).click();
  await page.getByRole("tab", { name: "Map" }).waitFor();

  const { email, password } = driver;
  const { user } = await driver.callApi("POST", "/auth/login", {
    email,
    password,
  });
  expect(user.deletionRequestedAt).toBeNull();
});
