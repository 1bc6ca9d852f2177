import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./capture";

const link = "ohmward://account";

test("Sign-in and Sign-up", async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByLabel("E-mail")).toBeVisible();
  await captureScreen(page, "sign-in");

  await page.getByLabel("E-mail").fill("nobody@example.com");
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureScreen(page, "sign-in-refused");

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Code")).toBeVisible();
  await captureScreen(page, "reset-password");

  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: "Create an account" }).click();
  await captureScreen(page, "sign-up");

  await page.getByRole("button", { name: "Create account" }).click();
  await captureScreen(page, "sign-up-invalid");
});

test("Account of a guest", async ({ page, openApp }) => {
  await openApp({ link });
  await expect(page.getByText("You're a guest")).toBeVisible();
  await captureScreen(page, "account-guest");

  await page.getByRole("button", { name: /^Support/ }).click();
  await captureScreen(page, "support");

  await page.getByLabel(/back/i).click();
  await page.getByRole("button", { name: "About" }).click();
  await captureScreen(page, "about");
});

test("Account and Profile", async ({ page, openApp, createDriver }) => {
  await openApp({ driver: await createDriver(), link });
  await expect(page.getByText("Test Driver")).toBeVisible();
  await captureScreen(page, "account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await captureScreen(page, "account-confirm-deletion");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: /Edit profile/ }).click();
  await captureScreen(page, "profile");

  await page.getByRole("button", { name: "Change password" }).click();
  await captureScreen(page, "profile-password");
});
