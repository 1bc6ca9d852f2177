import { signIn } from "../e2e/account-steps";
import { expect, test } from "../e2e/fixtures";
import {
  clickAndConfirm,
  clickButton,
  clickTopmostButton,
  waitForText,
} from "../e2e/steps";
import {
  captureInvalidForm,
  captureOffline,
  captureScreen,
  captureScreenEnd,
  overrideResponse,
  SERVER_ERROR,
} from "./capture";

const link = "ohmward://account";
const WALLET_TAB_INDEX = 3;

test("Sign-in and Sign-up", async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByLabel("E-mail")).toBeVisible();
  await captureScreen(page, "sign-in");

  await captureOffline(page, "sign-in");

  await page.getByLabel("E-mail").fill("nobody@example.com");
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureScreen(page, "sign-in-refused");

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await captureScreen(page, "reset-password-request");

  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Code")).toBeVisible();
  await captureScreen(page, "reset-password");

  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: "Create an account" }).click();
  await captureScreen(page, "sign-up");
  await captureOffline(page, "sign-up");

  await page.getByRole("button", { name: "Create account" }).click();
  await captureInvalidForm(page, "sign-up-invalid");
});

test("Account of a guest", async ({ page, openApp }) => {
  await openApp({ link });
  await expect(page.getByText("You're a guest")).toBeVisible();
  await captureScreen(page, "account-guest");

  for (const name of ["Vehicles", "Alerts"]) {
    await clickButton(page, new RegExp(`^${name}`));
    await captureScreen(page, `${name.toLowerCase()}-guest`);
    await page.getByLabel(/back/i).click();
  }

  await clickButton(page, /^Language/);
  await captureScreen(page, "account-language");
  await clickButton(page, "Close");

  await clickButton(page, /^Appearance/);
  await captureScreen(page, "account-theme");
  await clickButton(page, "Close");

  await clickButton(page, /^Navigation app/);
  await captureScreen(page, "account-navigator");
  await clickButton(page, "Close");

  await page.getByRole("button", { name: /^Support/ }).click();
  await captureScreen(page, "support");
  await captureOffline(page, "support");

  await page.getByLabel(/back/i).click();
  await page.getByRole("button", { name: "About" }).click();
  await captureScreen(page, "about");
});

test("Account and Profile", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), link });
  await expect(page.getByText("Test Driver")).toBeVisible();
  await captureScreen(page, "account");
  await captureOffline(page, "account");
  await captureScreenEnd(page, "account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await captureScreen(page, "account-confirm-deletion");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: /Edit profile/ }).click();
  await captureScreen(page, "profile");

  await clickButton(page, /Unconfirmed/);
  await captureScreen(page, "profile-verify-email");

  await clickButton(page, "Close");
  await page.getByRole("button", { name: "Change password" }).click();
  await captureScreen(page, "profile-password");
});

test("Account dialogs", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, "POST /account/deletion", SERVER_ERROR, 500);
  await openApp({ driver: await createDriver(), link });
  await clickButton(page, "Sign out");
  await captureScreen(page, "account-confirm-sign-out");
  await clickTopmostButton(page, "Cancel");

  await clickAndConfirm(page, "Delete my account");
  await waitForText(page, /problem on its side/);
  await captureScreen(page, "account-deletion-error");
  await clickTopmostButton(page, "Cancel");

  await clickButton(page, /Edit profile/);
  await page.getByLabel("Name").fill("Mara Visser");
  await captureOffline(page, "profile");
  await page.getByLabel(/back/i).click();
  await captureScreen(page, "profile-confirm-discard");
});

test("Expired sign-in", async ({ page, openApp, createDriver }) => {
  const driver = await createDriver();
  await driver.callApi("POST", "/auth/logout");
  await openApp({ driver });
  await waitForText(page, "You were signed out.");
  await captureScreen(page, "sign-in-expired");
});

test("Account with a long name", async ({ page, openApp, createDriver }) => {
  const driver = await createDriver({
    email: `maximiliane.vanderlinden-hohenzollern.${Date.now()}@example.com`,
  });
  await driver.callApi("PATCH", "/account", {
    displayName: "Maximiliane Alexandra van der Linden-Hohenzollern",
  });
  await openApp({ driver, link });
  await waitForText(page, /^Maximiliane/);
  await captureScreen(page, "account-long");

  await clickButton(page, /Edit profile/);
  await captureScreen(page, "profile-long");
});

test("Pending deletion", async ({ page, openApp, createDriver }) => {
  const driver = await createDriver();
  await driver.callApi("POST", "/account/deletion");
  await openApp();
  await signIn(page, driver);
  await waitForText(page, "Keep your account?");
  await captureScreen(page, "pending-deletion");
  await captureOffline(page, "pending-deletion");
});

test("Crash", async ({ page, openApp, createDriver }) => {
  await overrideResponse(page, "GET /wallet", { balance: null });
  await openApp({ driver: await createDriver() });
  await page.getByRole("tablist").waitFor();
  const restartButton = page.getByRole("button", {
    name: /^Restart Ohmward|neu starten$/,
  });

  // The crash screen keeps the language in which the app crashed, so each variant crashes anew.
  await captureScreen(page, "crash", async () => {
    if (await restartButton.isVisible()) await restartButton.click();
    await page.getByRole("tab").nth(WALLET_TAB_INDEX).click();
    await restartButton.waitFor();
  });
});
