import { expect, type Page } from "@playwright/test";

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
}

/** Clicks the first button whose name contains `name`. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

/** Clicks the button with exactly this `name` on the topmost screen, sheet or dialog. */
export function clickTopmostButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

/** Clicks a button that asks for confirmation, and the dialog's button of the same `name`. */
export async function clickAndConfirm(page: Page, name: string): Promise<void> {
  await clickTopmostButton(page, name);
  await page
    .getByTestId("confirm-dialog")
    .getByRole("button", { name })
    .click();
}

/** Changes the phone's language while the app runs. */
export function setDeviceLocale(page: Page, locale: string): Promise<void> {
  return page.evaluate((languageTag) => {
    if (navigator.languages[0] === languageTag) return;
    Object.defineProperty(navigator, "languages", {
      value: [languageTag],
      configurable: true,
    });
    window.dispatchEvent(new Event("languagechange"));
  }, locale);
}
