// Exports the iOS and Android bundles and generates the native projects, then checks both.
import assert from "node:assert/strict";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { execa } from "execa";

import { PROJECT_DIRECTORY } from "../../dev/stack/paths";
import { TEST_LOGIN } from "../../dev/test-login";
import { NATIVE_PROJECT_EXPECTATIONS } from "./native-project-expectations";

const PLATFORMS = ["ios", "android"];
const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "client",
  "plugins",
];

async function runExpo(args: string[], cwd: string): Promise<void> {
  await execa(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    stdio: "inherit",
    env: {
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
  });
}

async function checkBundles(outputDirectory: string): Promise<void> {
  // Expo's Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === "linux" && process.arch === "arm64"
      ? ["--no-bytecode"]
      : [];
  await runExpo(
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      ...bytecodeArgs,
      "--output-dir",
      outputDirectory,
    ],
    PROJECT_DIRECTORY,
  );

  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    const mapName = readdirSync(directory).find((name) =>
      name.endsWith(".map"),
    )!;
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(path.join(directory, mapName), "utf8"),
    );
    const projectSources = sources.filter(
      (source) => !source.includes("node_modules"),
    );

    assert.ok(
      projectSources.some((source) => source.endsWith("client/App.tsx")),
      `The ${platform} bundle lacks client/App.tsx`,
    );
    assert.deepEqual(
      projectSources.filter((source) => /^\/?(dev|test)\//.test(source)),
      [],
      `The ${platform} bundle holds development code`,
    );
    const bundle = readFileSync(
      path.join(directory, path.basename(mapName, ".map")),
    );
    assert.ok(
      !bundle.includes(TEST_LOGIN.password),
      `The ${platform} bundle holds the test login`,
    );
  }
}

/** Runs `expo prebuild` on a copy, because it rewrites package.json. */
async function checkNativeProjects(directory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
  );
  await runExpo(["prebuild", "--no-install"], directory);

  for (const { file, patterns } of NATIVE_PROJECT_EXPECTATIONS) {
    const content = readFileSync(path.join(directory, file), "utf8");
    for (const pattern of patterns)
      assert.ok(pattern.test(content), `${file} does not match ${pattern}`);
  }
}

async function checkPhoneBuilds(): Promise<void> {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, "dist");
  const prebuildDirectory = mkdtempSync(
    path.join(tmpdir(), "ohmward-prebuild-"),
  );
  try {
    await checkNativeProjects(prebuildDirectory);
    await checkBundles(bundleDirectory);
  } finally {
    rmSync(prebuildDirectory, { recursive: true });
  }
  console.log("The bundles and the native projects are as expected.");
}

void checkPhoneBuilds();
