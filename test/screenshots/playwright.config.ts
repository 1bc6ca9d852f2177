import { defineConfig } from "@playwright/test";

import endToEndConfig from "../../playwright.config";
import type { PreviewOptions } from "../e2e/fixtures";

export default defineConfig<PreviewOptions>({
  ...endToEndConfig,
  testDir: ".",
  fullyParallel: true,
  workers: "50%",
  timeout: 600_000,
  use: {
    ...endToEndConfig.use,
    contextOptions: { reducedMotion: "reduce" },
    isReleaseBundle: true,
    hasRequestTimeout: false,
  },
});
