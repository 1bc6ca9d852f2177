const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// The expected dates and times must not depend on the machine's time zone.
process.env.TZ = "UTC";

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/client", "<rootDir>/test/app"],
  testMatch: ["<rootDir>/test/app/**/*.test.ts?(x)"],
  setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
  // @gorhom/bottom-sheet needs the worklets Babel transform.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(@gorhom|"),
  ),
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    // Jest ignores the package's react-native field, which Metro resolves to src.
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
  },
});

module.exports = {
  // With an empty cache, the first test of a worker also waits for Babel.
  testTimeout: 240_000,
  // Each test file loads the whole app, so a worker is replaced before it grows large.
  workerIdleMemoryLimit: "1500MB",
  projects: ["ios", "android"].map(createProject),
};
