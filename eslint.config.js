const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

module.exports = defineConfig([
  {
    ignores: [".dev", "client/api/generated", "dist", "server", "test-results"],
  },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["client/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/dev/**", "**/test/**"],
              message: "client/ must not import from dev/ or test/.",
            },
          ],
        },
      ],
    },
  },
  {
    // These run in Node, where no bundler inlines the environment.
    files: ["dev/start.ts"],
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  {
    // Playwright's fixture callback is named `use`, which is not a React hook.
    files: ["test/e2e/**", "test/screenshots/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    // iOS stops timers while the phone is locked.
    files: ["client/car/**", "client/platform/car/**"],
    rules: { "no-restricted-globals": ["error", "setTimeout", "setInterval"] },
  },
]);
