import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, type Route } from "@playwright/test";

import { urls } from "../e2e/addresses";
import { setDeviceLocale, waitForText } from "../e2e/steps";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../.dev/screenshots");
export const SERVER_ERROR = {
  code: "internal_error",
  message: "internal error",
};
const PHONE = { width: 390, height: 844 };
const DARK = {
  name: "dark",
  locale: "en-GB",
  colorScheme: "dark",
  viewport: PHONE,
  fontScale: 1,
} as const;
const LIGHT = { ...DARK, name: "light", colorScheme: "light" } as const;

/** The last variant is the one in which a test continues. */
const VARIANTS = [
  {
    ...DARK,
    name: "small",
    locale: "de-DE",
    viewport: { width: 320, height: 568 },
  },
  { ...DARK, name: "large-text", fontScale: 2 },
  LIGHT,
  DARK,
] as const;

type Variant = (typeof VARIANTS)[number];
type ApiRequest = `${string} /${string}`;

/** Runs in the page. Resolves after 12 frames without a change, or 120 on a screen that keeps moving. */
async function waitForStableLayout(): Promise<void> {
  // A font that is first used offline could not be fetched.
  await Promise.allSettled([...document.fonts].map((font) => font.load()));
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  for (
    let frameIndex = 0;
    frameIndex < 120 && unchangedFrameCount < 12;
    frameIndex += 1
  ) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
  }
  observer.disconnect();
  const transitions = document
    .getAnimations()
    .filter(({ effect }) => effect?.getTiming().iterations === 1);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
}

async function checkAccessibility(
  page: Page,
  name: string,
  variant: Variant,
): Promise<void> {
  const axe = new AxeBuilder({ page })
    // react-native-web takes the role from a modal that another one covers.
    .exclude("[aria-modal]:not([role])")
    .setLegacyMode()
    .options({ resultTypes: ["violations"] });
  // The themes differ only in colour.
  if (variant === DARK) {
    axe
      .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
      // These concern a web page's title, keyboard focus and autofill names, unlike a phone's.
      .disableRules([
        "document-title",
        "scrollable-region-focusable",
        "aria-hidden-focus",
        "autocomplete-valid",
      ]);
  } else {
    axe.withRules("color-contrast");
  }
  const findings = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
  expect.soft(findings, `accessibility of ${name}.${variant.name}`).toEqual([]);
}

/** Saves `.dev/screenshots/NAME.VARIANT.png`, and checks either theme with axe. */
async function saveScreenshot(
  page: Page,
  name: string,
  variant: Variant,
): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
    // A push notification is the system's, and can arrive at any moment.
    style: "[data-testid=notification] { display: none }",
  });
  if (variant === LIGHT || variant === DARK)
    await checkAccessibility(page, name, variant);
}

/** Saves the screen in each variant. `prepare` runs after the variant's settings are applied. */
export async function captureScreen(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
): Promise<void> {
  await page.evaluate(waitForStableLayout);
  await expect(page.getByTestId("toast")).toBeHidden();
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await setDeviceLocale(page, variant.locale);
    await page.evaluate(
      (scale) => window.setFontScale?.(scale),
      variant.fontScale,
    );
    await page.evaluate(waitForStableLayout);
    if (prepare) {
      await prepare();
      await page.evaluate(waitForStableLayout);
    }
    await saveScreenshot(page, name, variant);
  }
}

/** Waits for `text`, and saves the car's dashboard in both themes as `car-NAME.THEME.png`. */
export async function captureDashboard(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await waitForText(page, text);
  for (const variant of [LIGHT, DARK]) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.evaluate(waitForStableLayout);
    await saveScreenshot(page, `car-${name}`, variant);
  }
}

/** Captures the screen without a connection, as `NAME-offline`, and reconnects. */
export async function captureOffline(page: Page, name: string): Promise<void> {
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** Captures a form whose validation failed. An edit validates it again, in each variant's language. */
export function captureInvalidForm(page: Page, name: string): Promise<void> {
  const lastInput = page.getByRole("textbox").last();

  return captureScreen(page, name, async () => {
    await lastInput.fill("1");
    await lastInput.clear();
    await lastInput.blur();
  });
}

/** Captures the screen with each of its visible lists scrolled to the end, and scrolls back. */
export async function captureScreenEnd(
  page: Page,
  name: string,
): Promise<void> {
  const scrollLists = (scrollTop: number) =>
    page.evaluate((top) => {
      for (const element of document.querySelectorAll("div")) {
        if (getComputedStyle(element).overflowY === "auto")
          element.scrollTop = top;
      }
    }, scrollTop);

  await captureScreen(page, `${name}-end`, () => scrollLists(100_000));
  await scrollLists(0);
}

async function interceptRequest(
  page: Page,
  request: ApiRequest,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  const [method, pathname] = request.split(" ");
  await page.route(
    (url) => url.origin === urls.server && url.pathname === pathname,
    (route) =>
      route.request().method() === method
        ? handleRoute(route)
        : route.fallback(),
  );
}

/**
 * Replaces the server's answer for one method and path, to reach a state that is rare or brief.
 * Without `json`, the request stays unanswered.
 */
export function overrideResponse(
  page: Page,
  request: ApiRequest,
  json?: unknown,
  status = 200,
): Promise<void> {
  return interceptRequest(
    page,
    request,
    (route) => json !== undefined && route.fulfill({ status, json }),
  );
}

/** Captures the screen that `openScreen` shows while `requests` are pending, offline and failed. */
export async function captureLoadStates(
  page: Page,
  name: string,
  requests: ApiRequest[],
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const pendingRoutes: Route[] = [];
  // A request is retried once, and a change of language can repeat it.
  const waitForSkeletonRemoval = () =>
    expect(page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(
      0,
    );
  for (const request of requests)
    await interceptRequest(page, request, (route) => pendingRoutes.push(route));
  await openScreen();
  await expect
    .poll(() => pendingRoutes.length, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(requests.length);
  await captureScreen(page, `${name}-loading`);

  await page.context().setOffline(true);
  for (const request of requests)
    await overrideResponse(page, request, SERVER_ERROR, 500);
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await waitForText(page, /You're offline/);
  await captureScreen(
    page,
    `${name}-offline-first-load`,
    waitForSkeletonRemoval,
  );

  await page.context().setOffline(false);
  await waitForText(
    page,
    /didn't load|problem on its side|Can't reach Ohmward/,
  );
  await captureScreen(page, `${name}-error`, waitForSkeletonRemoval);
}
