import { test as base, expect } from "@playwright/test";

import {
  createDriver,
  type Driver,
  type DriverOptions,
} from "../../dev/drivers";
import { callApi } from "../../dev/http";
import { PointControl } from "../station/control";
import { urls } from "./addresses";

export interface OpenAppOptions {
  /** Opens the app signed in as this driver. */
  driver?: Driver;
  /** The `ohmward://` link that launches the app. */
  link?: string;
  /** The device's position as `LAT,LON`. */
  position?: string;
  /** Comma-separated permissions to deny: location, backgroundLocation, notifications, camera. */
  deny?: string;
  /** Shows the car's dashboard in place of the phone's screens. */
  screen?: "car";
  /** The speed in km/h at which the simulated car follows a route. */
  speed?: string;
}

export interface PreviewOptions {
  /** Loads the bundle without development checks and overlays, as a release build runs. */
  isReleaseBundle: boolean;
  /** When false, the app waits for an unanswered request, so its loading state stays on screen. */
  hasRequestTimeout: boolean;
}

interface Fixtures extends PreviewOptions {
  openApp(options?: OpenAppOptions): Promise<void>;
  createDriver(options?: DriverOptions): Promise<Driver>;
  /** Controls the stand-in point with this EVSE id, and resets it after the test. */
  controlPoint(evseId: string): PointControl;
}

/** Without an icon, the browser would ask Expo for one. */
const BLANK_PAGE = '<link rel="icon" href="data:,">';

export const test = base.extend<Fixtures>({
  isReleaseBundle: [false, { option: true }],
  hasRequestTimeout: [true, { option: true }],

  openApp: async ({ page, isReleaseBundle, hasRequestTimeout }, use) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    if (isReleaseBundle) {
      await page.route("**/index.bundle?*", (route) =>
        route.continue({
          url: route.request().url().replace("dev=true", "dev=false"),
        }),
      );
    }
    if (!hasRequestTimeout) {
      await page.addInitScript(() =>
        Object.defineProperty(XMLHttpRequest.prototype, "timeout", {
          set() {},
        }),
      );
    }

    await use(async ({ driver, ...parameters } = {}) => {
      if (driver) {
        // The preview's secure storage is the tab's session storage.
        await page.route("**/blank", (route) =>
          route.fulfill({ contentType: "text/html", body: BLANK_PAGE }),
        );
        await page.goto("/blank");
        await page.evaluate(
          (token) => sessionStorage.setItem("sessionToken", token),
          driver.token,
        );
      }
      const query = new URLSearchParams({
        api: urls.server,
        push: urls.push,
        ...parameters,
      });
      await page.goto(`/preview.html?${query}`);
    });

    expect(pageErrors).toEqual([]);
  },

  createDriver: async ({}, use) => {
    await use((options) => createDriver(urls.server, options));
  },

  controlPoint: async ({}, use) => {
    const controls: PointControl[] = [];
    await use((evseId) => {
      const control = new PointControl(urls.station, evseId);
      controls.push(control);
      return control;
    });
    await Promise.all(controls.map((control) => control.reset()));
  },
});

/** Reads `path` from the API as a guest. */
export function getFromApi<T>(path: string): Promise<T> {
  return callApi<T>(urls.server + path);
}

export { expect, urls };
