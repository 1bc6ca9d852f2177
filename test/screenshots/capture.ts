import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { urls } from "../e2e/addresses";

export const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  "../../.dev/screenshots",
);
const LAYOUT_DELAY_MS = 500;
const PHONE = { width: 390, height: 844 };

/** The last variant is the one in which a test continues. */
const VARIANTS = [
  {
    name: "small",
    locale: "de-DE",
    colorScheme: "dark",
    viewport: { width: 320, height: 568 },
  },
  { name: "light", locale: "en-GB", colorScheme: "light", viewport: PHONE },
  { name: "dark", locale: "en-GB", colorScheme: "dark", viewport: PHONE },
] as const;

function setBrowserLocale(locale: string): void {
  Object.defineProperty(navigator, "languages", {
    value: [locale],
    configurable: true,
  });
  window.dispatchEvent(new Event("languagechange"));
}

export async function checkAccessibility(
  page: Page,
  name: string,
): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    // These concern a web page's title and keyboard focus, which a phone does not have.
    .disableRules([
      "document-title",
      "scrollable-region-focusable",
      "aria-hidden-focus",
    ])
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/** Saves the screen as `.dev/screenshots/NAME.VARIANT.png`, and checks both themes with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.evaluate(setBrowserLocale, variant.locale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
      // Metro sees each new file and flashes its refresh indicator.
      style: ".__expo_fast_refresh { display: none !important }",
    });
    if (variant.viewport === PHONE)
      await checkAccessibility(page, `${name}.${variant.name}`);
  }
}

/**
 * Replaces the server's answer for one method and path, to reach a state that is rare or brief.
 * Without `json`, the request stays unanswered.
 */
export async function overrideResponse(
  page: Page,
  request: `${string} /${string}`,
  json?: unknown,
  status = 200,
): Promise<void> {
  const [method, pathname] = request.split(" ");
  await page.route(
    (url) => url.origin === urls.server && url.pathname === pathname,
    async (route) => {
      if (route.request().method() !== method) await route.fallback();
      else if (json !== undefined) await route.fulfill({ status, json });
    },
  );
}
