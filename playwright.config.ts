import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { urls } from "./test/e2e/addresses";

const FIRST_BUILD_TIMEOUT_MS = 30 * 60_000;

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser || true")
      .toString()
      .trim();
  if (!path)
    throw new Error(
      "chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  return path;
}

const webServerDefaults = {
  cwd: __dirname,
  reuseExistingServer: !process.env.CI,
  timeout: FIRST_BUILD_TIMEOUT_MS,
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: "test/e2e",
  reporter: "list",
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: urls.preview,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Amsterdam",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...webServerDefaults,
      command: "tsx test/e2e/start-stack.ts",
      url: `${urls.station}/health`,
    },
    {
      ...webServerDefaults,
      command: "tsx test/e2e/start-preview.ts",
      url: `${urls.preview}/preview.html`,
    },
  ],
});
