import { defineConfig } from "@playwright/test";

import endToEndConfig from "../../playwright.config";

export default defineConfig({
  ...endToEndConfig,
  testDir: ".",
  use: { ...endToEndConfig.use, contextOptions: { reducedMotion: "reduce" } },
});
